import { t } from '@lingui/core/macro';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/redux/api';
import { logEmptied } from '@/redux/app/erasing';
import { toastShown } from '@/redux/app/toastSlice';
import { changesApi } from './changesApi';
import { undoChange } from './undoSql';

/** @import { Thunk } from '@/redux/store' */
/** @import { Change } from './journalSql' */
/** @import { Undone } from './undoSql' */

const {
  deleteShots,
  deleteItem,
  setItems,
  archiveItems,
  mergeItems,
  freeze,
  thaw,
  weighBag,
  deletePortion,
  deletePhoto,
} = changesApi.endpoints;

/** The changes that the Undo bar offers, the last one last. Recovery offers them for longer. */
export const undoSlice = createSlice({
  name: 'undoable',
  initialState: /** @type {Change[]} */ ([]),
  reducers: {
    undone: (changes, /** @type {{ payload: number[] }} */ { payload }) =>
      changes.filter(({ id }) => !payload.includes(id)),
    undoDismissed: () => [],
  },
  extraReducers: (builder) => {
    builder.addCase(logEmptied, () => []);
    builder.addMatcher(
      isAnyOf(
        deleteShots.matchFulfilled,
        deleteItem.matchFulfilled,
        setItems.matchFulfilled,
        archiveItems.matchFulfilled,
        mergeItems.matchFulfilled,
        freeze.matchFulfilled,
        thaw.matchFulfilled,
        weighBag.matchFulfilled,
        deletePortion.matchFulfilled,
        deletePhoto.matchFulfilled,
      ),
      (changes, { payload }) => [...changes, payload],
    );
  },
});

export const { undoDismissed } = undoSlice.actions;

/** What an Undo did beyond putting things back. @param {Undone} undone */
const describeUndone = ({ deletions, blanked, marksLost }) =>
  [
    ...deletions.map(({ summary }) => 'name' in summary && t`${{ name: summary.name }} is back too.`),
    blanked.has('machines') && t`A machine has been deleted since, so that field is blank.`,
    blanked.has('grinders') && t`A grinder has been deleted since, so that field is blank.`,
    blanked.has('baskets') && t`A basket has been deleted since, so that field is blank.`,
    marksLost > 0 && t`A personal best that you have marked since then is kept.`,
  ].filter(Boolean);

/**
 * If it fails, Undo is still on offer.
 * @param {number} changeId
 * @returns {Thunk<Promise<void>>}
 */
export const undo =
  (changeId) =>
  async (dispatch, _getState, { database }) => {
    const undone = await database.write((sql) => undoChange(sql, changeId));
    dispatch(undoSlice.actions.undone([changeId, ...undone.deletions.map(({ id }) => id)]));
    dispatch(api.util.invalidateTags(['log', 'library']));
    const remarks = describeUndone(undone);
    if (remarks.length > 0) dispatch(toastShown([t`Undone.`, ...remarks].join(' ')));
  };
