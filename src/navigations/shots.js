export { default } from '@/screens/History/ListedShotsScreen';
