import { api } from '@/redux/api';
import { UserError } from '@/redux/model/problems/errors';
import { contextOf } from '@/redux/transfer/job/jobContext';
import { listSaved, listWithSizes, removeFile, SNAPSHOTS } from './shelves';
import { pruneSnapshots, takeSnapshot } from './snapshotIndex';

/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */

/**
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<void>>}
 */
export const takeManualSnapshot =
  (onProgress) =>
  async (dispatch, getState, { database, device }) => {
    await database.enqueue(async (sql) => {
      const { id } = await takeSnapshot(sql, 'manual', contextOf(getState(), device, onProgress));
      await pruneSnapshots(sql, device);
      if ((await listSaved(device, SNAPSHOTS))[0].id !== id) throw new UserError({ code: 'emptySnapshotNotKept' });
    });
    dispatch(api.util.invalidateTags(['recovery']));
  };

/**
 * It works on a full disk, and without the database.
 * @param {Snapshot} snapshot
 * @returns {Thunk<Promise<void>>}
 */
export const deleteSnapshot =
  (snapshot) =>
  async (dispatch, _getState, { database, device }) => {
    await removeFile(device, snapshot);
    await database.enqueue((sql) => pruneSnapshots(sql, device)).catch(() => {});
    dispatch(api.util.invalidateTags(['recovery']));
  };

/** @returns {Thunk<Promise<(Snapshot & { size: number })[]>>} */
export const findSnapshots =
  () =>
  (_dispatch, _getState, { device }) =>
    listWithSizes(device, SNAPSHOTS);
