export { default } from '@/screens/ShotDetail/ShotDetailScreen';
