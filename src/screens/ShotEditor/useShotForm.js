import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAddedItem } from '@/hooks/useAddedItem';
import { useFormOver } from '@/hooks/useForm';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { baseOf } from '@/redux/model/records/shotDraft';
import { changeFields, chooseItem } from '@/redux/shots/editor/editDraft';
import { useNow } from './useNow';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Library, LibraryKind } from '@/redux/model/records/records' */
/** @import { Editor } from '@/redux/shots/editor/editorSlice' */
/** @typedef {ReturnType<typeof useShotForm>} Form */

/**
 * The open draft as a form.
 * @param {Editor} editor
 * @param {Library} library
 */
export function useShotForm({ draft, edited }, library) {
  const dispatch = useAppDispatch();
  const change = useCallback((/** @type {FormValues} */ values) => dispatch(changeFields(values)), [dispatch]);
  const form = useFormOver('shots', baseOf(draft, edited, useNow()), draft.changes, change, draft.tempUnit);

  const choose = useCallback(
    (/** @type {LibraryKind} */ kind, /** @type {string | null} */ id) => {
      // The address names the bean that the form was opened for, so a reload needs the draft's own id.
      if (kind === 'beans') router.setParams({ draft: draft.id });
      dispatch(chooseItem(kind, id)).catch((error) => dispatch(toastShown(describeError(error))));
    },
    [dispatch, draft.id],
  );
  useAddedItem(library, choose);
  return { ...form, choose };
}
