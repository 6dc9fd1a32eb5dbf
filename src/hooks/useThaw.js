import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { changesApi } from '@/redux/changes/changesApi';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

/** Thaws a portion or, with null, the bag itself, with Undo. Log then shows that bag. */
export function useThaw() {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  return (/** @type {string} */ beanId, /** @type {string | null} */ portionId) =>
    run(async () => {
      await dispatch(changesApi.endpoints.thaw.initiate({ beanId, portionId })).unwrap();
      dispatch(preferencesChanged({ lastBeanId: beanId }));
    });
}
