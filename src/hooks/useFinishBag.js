import { changesApi } from '@/redux/changes/changesApi';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

/** @import { Bean } from '@/redux/model/records/records' */

/** Archives a bag, with Undo. */
export function useFinishBag() {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  return (/** @type {Bean} */ { id }) =>
    run(() =>
      dispatch(changesApi.endpoints.archiveItems.initiate({ kind: 'beans', ids: [id], archived: true })).unwrap(),
    );
}
