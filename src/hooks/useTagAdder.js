import { tagsApi } from '@/redux/changes/tagsApi';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

/**
 * Makes tags of typed names, and gives their ids.
 * @returns {import('@/components/fields/TagNames').TagAdder}
 */
export function useTagAdder() {
  const dispatch = useAppDispatch();
  const { run, isBusy, error } = useAction('inline');
  return {
    isBusy,
    error,
    add: (type, names, onAdded) =>
      run(() => dispatch(tagsApi.endpoints.addTags.initiate({ type, names })).unwrap().then(onAdded)),
  };
}
