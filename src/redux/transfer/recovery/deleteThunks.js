import { everythingErased, logEmptied } from '@/redux/app/erasing';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { FEEDBACK_FOLDER } from '@/redux/feedback/feedbackSlices';
import { filterCleared } from '@/redux/history/filterSlice';
import { problemOf, UserError } from '@/redux/model/problems/errors';
import { deleteDrafts } from '@/redux/shots/editor/draftSql';
import { LAST_BACKUP_KEY } from '@/redux/transfer/export/lastBackup';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { deleteRecords } from '@/redux/transfer/log/planSql';
import { guardedChange } from '@/redux/transfer/snapshots/guardedChange';
import { removeAllSnapshots } from '@/redux/transfer/snapshots/snapshotFiles';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */

/** @param {Sql} sql */
async function emptyLog(sql) {
  await deleteRecords(sql);
  await deleteDrafts(sql);
}

/**
 * Empties the log, after a snapshot.
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<void>>}
 */
export const deleteAllData =
  (onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const context = contextOf(getState(), device, onProgress);
    await database.enqueue((sql) => guardedChange(sql, 'before_replace', context, () => emptyLog(sql)));
    dispatch(logEmptied());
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
      await emptyLog(sql);
      await sql.exec('DELETE FROM quarantine; DELETE FROM snapshots');
    });
    dispatch(preferencesChanged({ lastBeanId: null }));
    dispatch(logEmptied());
    dispatch(everythingErased());
    const results = await Promise.allSettled([
      removeAllSnapshots(device),
      device.files.removeFolder(FEEDBACK_FOLDER),
      device.sharing.eraseCopies(),
      device.erasePhotoCopies(),
      device.keyValues.set(LAST_BACKUP_KEY, null),
      database.eraseSetAside(),
      // Deleted rows stay in the file's free pages until it is rewritten.
      database.enqueue((sql) => sql.exec('VACUUM')),
    ]);
    dispatch(logChanged());
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw new UserError({ code: 'copyNotErased', cause: problemOf(failure.reason) });
  };
