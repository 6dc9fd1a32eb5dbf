export { default } from '../screens/Compare/CompareScreen';
