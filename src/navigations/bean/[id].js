export { default } from '@/screens/Bean/BeanScreen';
