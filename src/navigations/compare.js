import { lazy } from '../components/lazy';

export default lazy(() => import('../screens/Compare/CompareScreen'));
