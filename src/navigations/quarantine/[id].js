import { lazy } from '@/components/ui/lazy';

export default lazy(async () => ({
  default: (await import('@/screens/Recovery/recoveryScreens')).QuarantineItemScreen,
}));
