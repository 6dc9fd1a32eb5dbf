import { api } from '../api';
import { contextOf, logChanged } from '../backup/jobContext';
import { LAST_BACKUP_KEY } from '../backup/lastBackup';
import { transaction } from '../database/database';
import { everythingErased } from '../erasing';
import { FEEDBACK_FOLDER } from '../feedback/feedbackSlices';
import { filterCleared } from '../history/filterSlice';
import { deleteRecords, writePlan } from '../importing/importSql';
import { applyImport, logReplaced } from '../importing/importThunks';
import { describeError, isLogUnreadable, UserError } from '../model/errors';
import { exportName } from '../model/exportName';
import { hasData, readBackup } from '../model/importing/backupReader';
import { EMPTY_LOG, planImport } from '../model/importing/plan';
import { checkRecords } from '../model/importing/planRecords';
import { preferencesChanged } from '../preferences/preferencesSlice';
import { guardedChange } from './guardedChange';
import { pruneSnapshots, readSnapshot, removeAllSnapshots, takeSnapshot } from './snapshotFiles';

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

/**
 * Empties the log, after a snapshot.
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<void>>}
 */
export const deleteAllData =
  (onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const context = contextOf(getState(), device, onProgress);
    await database.enqueue((sql) => guardedChange(sql, 'before_replace', context, () => deleteRecords(sql)));
    dispatch(preferencesChanged({ lastBeanId: null }));
    dispatch(filterCleared());
    dispatch(logChanged());
  };

/**
 * Empties the log, and leaves no copy of it on the device.
 * @returns {Thunk<Promise<void>>}
 */
export const eraseEverything =
  () =>
  async (dispatch, _getState, { database, device }) => {
    await database.write(async (sql) => {
      await deleteRecords(sql);
      await sql.exec('DELETE FROM quarantine; DELETE FROM snapshots');
    });
    dispatch(preferencesChanged({ lastBeanId: null }));
    dispatch(everythingErased());
    const results = await Promise.allSettled([
      removeAllSnapshots(device),
      device.files.removeFolder(FEEDBACK_FOLDER),
      device.sharing.eraseCopies(),
      device.keyValues.set(LAST_BACKUP_KEY, null),
      database.eraseSetAside(),
      // Deleted rows stay in the file's free pages until it is rewritten.
      database.enqueue((sql) => sql.exec('VACUUM')),
    ]);
    dispatch(logChanged());
    const failure = results.find((result) => result.status === 'rejected');
    if (failure)
      throw new UserError(`The log is empty, but a copy could not be erased. ${describeError(failure.reason)}`);
  };
