export { default } from '../screens/App/NotFoundScreen';
