import { t } from '@lingui/core/macro';
import { useCallback, useEffect, useRef, useState } from 'react';

import { toastShown } from '@/redux/app/toastSlice';
import { storeItemDraft } from '@/redux/library/itemDrafts';
import { describeError } from '@/redux/model/problems/errors';
import { useAppDispatch } from './useStore';

/** @import { FormValues } from '@/redux/model/records/form' */

/**
 * A form's changes, stored as they are typed so that they survive the app being killed.
 * @param {{ id: string, changes: FormValues }} stored
 */
export function useItemDraft({ id, changes: initial }) {
  const dispatch = useAppDispatch();
  const changesState = useState(initial);
  const [changes] = changesState;
  const hasFailed = useRef(false);

  const store = useCallback(
    (/** @type {FormValues} */ values) =>
      void dispatch(storeItemDraft(id, values)).catch((error) => {
        if (!hasFailed.current)
          dispatch(toastShown(t`What you typed could not be stored yet. ${{ cause: describeError(error) }}`));
        hasFailed.current = true;
      }),
    [dispatch, id],
  );
  useEffect(() => {
    if (changes !== initial) store(changes);
  }, [changes, initial, store]);

  return { changesState, discard: () => store({}) };
}
