import { api } from '../api';
import { selectCounts } from '../backup/countSql';
import { contextOf, logChanged } from '../backup/jobContext';
import { transaction } from '../database/database';
import { deleteRecords, writePlan } from '../importing/importSql';
import { applyImport, logReplaced } from '../importing/importThunks';
import { describeError, isLogUnreadable, UserError } from '../model/errors';
import { exportName } from '../model/exportName';
import { hasData, readBackup } from '../model/importing/backupReader';
import { EMPTY_LOG, planImport } from '../model/importing/plan';
import { checkRecords } from '../model/importing/planRecords';
import { listSnapshots, pruneSnapshots, readSnapshot, takeSnapshot } from './snapshotFiles';

/** @import { OnProgress } from '../backup/progress' */
/** @import { Snapshot } from '../model/snapshots' */
/** @import { Thunk } from '../store' */

const DAMAGED = 'This snapshot is damaged, so it was not restored. Export it, and Import shows what it still holds.';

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
    dispatch(api.util.invalidateTags(['Recovery']));
  };

/** @param {Uint8Array} bytes */
function parseSnapshot(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/**
 * @param {Snapshot} snapshot
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<void>>}
 */
export const restoreSnapshot =
  (snapshot, onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const { pace } = contextOf(getState(), device, onProgress);
    const json = parseSnapshot(await readSnapshot(device, snapshot));
    if (!hasData(json)) throw new UserError(DAMAGED);
    const { facts: backup, reading } = await readBackup(json, device.sha256, pace('Checking the checksum'));
    if (backup.replaceBlocker) throw new UserError(backup.isKnownSchema ? DAMAGED : backup.replaceBlocker);
    const checked = await checkRecords(reading, pace('Checking records'));
    const name = exportName('snapshot', snapshot.createdAt, 'json');
    try {
      await dispatch(applyImport({ name, backup, checked, questions: [] }, 'replace', onProgress));
    } catch (error) {
      if (!isLogUnreadable(error)) throw error;
      const plan = await planImport(checked, EMPTY_LOG, pace('Checking records'));
      await database.rebuild((sql) =>
        transaction(sql, async () => {
          // An earlier attempt may have filled this file, and been cut short before it became the log.
          await deleteRecords(sql);
          await writePlan(sql, plan, name, pace);
        }),
      );
      await database.enqueue((sql) => pruneSnapshots(sql, device));
      dispatch(logReplaced(plan, backup));
      dispatch(logChanged());
    }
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

/**
 * Why the log cannot be used, or null. Checking every page would take seconds, so damage deep in
 * the file is taken from the screens that have met it.
 * @returns {Thunk<Promise<{ message: string, isUnreadable: boolean } | null>>}
 */
export const findLogFault =
  () =>
  async (_dispatch, getState, { database }) => {
    const failure = await database.enqueue(selectCounts).then(
      () =>
        Object.values(getState().api.queries)
          .map((query) => query?.status === 'rejected' && query.error?.message)
          .find(isLogUnreadable),
      (error) => error,
    );
    return failure ? { message: describeError(failure), isUnreadable: isLogUnreadable(failure) } : null;
  };

/**
 * Sets an unreadable database aside, so that shots can be logged and a backup imported again.
 * @returns {Thunk<Promise<void>>}
 */
export const startEmptyLog =
  () =>
  async (dispatch, _getState, { database }) => {
    await database.rebuild((sql) => transaction(sql, () => deleteRecords(sql)));
    dispatch(logChanged());
  };
