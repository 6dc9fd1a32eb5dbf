export { default } from '@/screens/Root/NotFoundScreen';
