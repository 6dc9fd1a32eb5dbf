import { t } from '@lingui/core/macro';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/redux/api';
import { logEmptied } from '@/redux/app/erasing';
import { toastShown } from '@/redux/app/toastSlice';
import { changesApi } from './changesApi';
import { undoChange } from './undoSql';

/** @import { Thunk } from '@/redux/store' */
/** @import { Change } from './journalSql' */
/** @import { Losses } from './undoSql' */

const { deleteShots, setItems, archiveItems, mergeItems } = changesApi.endpoints;

/** The changes that the Undo bar offers, the last one last. Recovery offers them for longer. */
export const undoSlice = createSlice({
  name: 'undoable',
  initialState: /** @type {Change[]} */ ([]),
  reducers: {
    undone: (changes, /** @type {{ payload: number }} */ { payload }) => changes.filter(({ id }) => id !== payload),
    undoDismissed: () => [],
  },
  extraReducers: (builder) => {
    builder.addCase(logEmptied, () => []);
    builder.addMatcher(
      isAnyOf(
        deleteShots.matchFulfilled,
        setItems.matchFulfilled,
        archiveItems.matchFulfilled,
        mergeItems.matchFulfilled,
      ),
      (changes, { payload }) => [...changes, payload],
    );
  },
});

export const { undoDismissed } = undoSlice.actions;

/** @param {Losses} losses */
const describeLosses = ({ kinds, marks }) =>
  [
    kinds.has('machines') && t`A machine has been deleted since, so that field is blank.`,
    kinds.has('grinders') && t`A grinder has been deleted since, so that field is blank.`,
    kinds.has('baskets') && t`A basket has been deleted since, so that field is blank.`,
    marks > 0 && t`A personal best that was marked since keeps its mark.`,
  ].filter(Boolean);

/**
 * If it fails, Undo is still on offer.
 * @param {number} changeId
 * @returns {Thunk<Promise<void>>}
 */
export const undo =
  (changeId) =>
  async (dispatch, _getState, { database }) => {
    const losses = describeLosses(await database.write((sql) => undoChange(sql, changeId)));
    dispatch(undoSlice.actions.undone(changeId));
    dispatch(api.util.invalidateTags(['log', 'library']));
    if (losses.length > 0) dispatch(toastShown([t`Undone.`, ...losses].join(' ')));
  };
