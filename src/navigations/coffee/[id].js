import { lazy } from '@/components/ui/lazy';

export default lazy(() => import('@/screens/Coffee/CoffeeScreen'));
