import { lazy } from '../components/lazy';

export default lazy(async () => ({ default: (await import('../screens/Recovery/recoveryScreens')).RecoveryScreen }));
