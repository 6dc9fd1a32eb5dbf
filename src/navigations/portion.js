import { lazy } from '@/components/ui/lazy';

export default lazy(() => import('@/screens/PortionEditor/PortionEditorScreen'));
