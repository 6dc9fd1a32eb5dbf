import { t } from '@lingui/core/macro';
import { createSlice } from '@reduxjs/toolkit';

import { api } from '@/redux/api';
import { logEmptied } from '@/redux/app/erasing';
import { toastShown } from '@/redux/app/toastSlice';
import { deleteShot, restoreShot } from './shotSql';

/** @import { Shot } from '@/redux/model/records/records' */
/** @import { Thunk } from '@/redux/store' */

/** The shots that were just deleted, the last one last. */
export const undoSlice = createSlice({
  name: 'deletedShots',
  initialState: /** @type {Shot[]} */ ([]),
  reducers: {
    shotDeleted: (shots, /** @type {{ payload: Shot }} */ { payload }) => [...shots, payload],
    undoEnded: (shots, /** @type {{ payload: string }} */ { payload }) => shots.filter(({ id }) => id !== payload),
    undoDismissed: () => [],
  },
  extraReducers: (builder) => {
    builder.addCase(logEmptied, () => []);
  },
});

const { shotDeleted, undoEnded } = undoSlice.actions;
export const { undoDismissed } = undoSlice.actions;

/**
 * @param {string} id
 * @returns {Thunk<Promise<void>>}
 */
export const deleteWithUndo =
  (id) =>
  async (dispatch, _getState, { database }) => {
    const shot = await database.write((sql) => deleteShot(sql, id));
    if (shot) dispatch(shotDeleted(shot));
    dispatch(api.util.invalidateTags(['log']));
  };

/** @param {Awaited<ReturnType<typeof restoreShot>>} losses */
const describeLosses = ({ lostKinds, lostMark }) =>
  [
    lostKinds.includes('machines') && t`Its machine has been deleted, so that field is blank.`,
    lostKinds.includes('grinders') && t`Its grinder has been deleted, so that field is blank.`,
    lostKinds.includes('baskets') && t`Its basket has been deleted, so that field is blank.`,
    lostMark && t`Another shot is the personal best now.`,
  ].filter(Boolean);

/**
 * Restores the last deletion. If that fails, Undo is still on offer.
 * @returns {Thunk<Promise<void>>}
 */
export const undoDeletion =
  () =>
  async (dispatch, getState, { database }) => {
    const shot = getState().deletedShots.at(-1);
    if (!shot) return;
    const losses = describeLosses(await database.write((sql) => restoreShot(sql, shot)));
    dispatch(undoEnded(shot.id));
    dispatch(api.util.invalidateTags(['log']));
    if (losses.length > 0) dispatch(toastShown([t`The shot is back.`, ...losses].join(' ')));
  };
