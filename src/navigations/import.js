import { lazy } from '../components/lazy';

export default lazy(() => import('../screens/Import/ImportScreen'));
