export { default } from '@/screens/Log/LogScreen';
