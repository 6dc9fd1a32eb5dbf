import { api } from '@/redux/api';
import { exportName } from '@/redux/model/formats/exportName';
import { contextOf } from '@/redux/transfer/job/jobContext';
import { listSnapshots, pruneSnapshots, readSnapshot, takeSnapshot } from './snapshotFiles';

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
      await takeSnapshot(sql, 'manual', contextOf(getState(), device, onProgress));
      await pruneSnapshots(sql, device);
    });
    dispatch(api.util.invalidateTags(['recovery']));
  };

/**
 * @param {Snapshot} snapshot
 * @returns {Thunk<Promise<boolean>>}
 */
export const exportSnapshot =
  (snapshot) =>
  async (_dispatch, _getState, { device }) =>
    device.sharing.share({
      name: exportName('snapshot', snapshot.createdAt, 'json'),
      type: 'application/json',
      pieces: [await readSnapshot(device, snapshot)],
    });

/** @returns {Thunk<Promise<Snapshot[]>>} */
export const findSnapshots =
  () =>
  (_dispatch, _getState, { device }) =>
    listSnapshots(device);
