import { contextOf, logChanged } from '../backup/jobContext';
import { LAST_BACKUP_KEY } from '../backup/lastBackup';
import { everythingErased } from '../erasing';
import { FEEDBACK_FOLDER } from '../feedback/feedbackSlices';
import { filterCleared } from '../history/filterSlice';
import { deleteRecords } from '../importing/importSql';
import { describeError, UserError } from '../model/errors';
import { preferencesChanged } from '../preferences/preferencesSlice';
import { guardedChange } from './guardedChange';
import { removeAllSnapshots } from './snapshotFiles';

/** @import { OnProgress } from '../backup/progress' */
/** @import { Thunk } from '../store' */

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
