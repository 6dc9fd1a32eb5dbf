import { everythingErased, logEmptied } from '@/redux/app/erasing';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { SCRATCH_FOLDER } from '@/redux/device/scratchFolder';
import { FEEDBACK_FOLDER } from '@/redux/feedback/feedbackSlices';
import { filterCleared } from '@/redux/history/filterSlice';
import { problemOf, UserError } from '@/redux/model/problems/errors';
import { erasePhotoFiles } from '@/redux/photos/photoFiles';
import { deleteDrafts } from '@/redux/shots/editor/draftSql';
import { LAST_BACKUP_KEY } from '@/redux/transfer/export/lastBackup';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { deleteRecords } from '@/redux/transfer/log/planSql';
import { guardedChange } from '@/redux/transfer/snapshots/guardedChange';
import { CHANGES, COPIES, PHOTO_LISTS, SNAPSHOTS } from '@/redux/transfer/snapshots/shelves';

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
    const context = { ...contextOf(getState(), device, onProgress), withDrafts: true };
    await database.enqueue((sql) => guardedChange(sql, 'before_replace', context, () => emptyLog(sql)));
    dispatch(logEmptied());
    dispatch(preferencesChanged({ lastBeanId: null }));
    dispatch(filterCleared());
    dispatch(logChanged());
  };

/**
 * Erases all that is left once the database files are gone. The next start calls it if a kill cut it short.
 * @returns {Thunk<Promise<void>>}
 */
export const finishErasing =
  () =>
  async (dispatch, _getState, { database, device }) => {
    dispatch(preferencesChanged({ lastBeanId: null }));
    dispatch(logEmptied());
    dispatch(everythingErased());
    const results = await Promise.allSettled([
      ...[SNAPSHOTS, COPIES, CHANGES, PHOTO_LISTS, FEEDBACK_FOLDER, SCRATCH_FOLDER].map((folder) =>
        device.files.removeFolder(folder),
      ),
      erasePhotoFiles(device),
      device.sharing.eraseCopies(),
      device.erasePhotoCopies(),
      device.erasePickedCopies(),
      database.beside((files) => files.eraseSetAside()),
    ]);
    // This takes a little space, so it comes last.
    results.push(...(await Promise.allSettled([device.keyValues.set(LAST_BACKUP_KEY, null)])));
    // Opens the new log if it had no room before. If it still has none, the screens say so.
    await database.revision().catch(() => {});
    await database.beside((files) => files.endErasing());
    dispatch(logChanged());
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw new UserError({ code: 'copyNotErased', cause: problemOf(failure.reason) });
  };

/**
 * Leaves nothing of the log on the device. Its file is deleted, since deleted rows would stay in free pages.
 * @returns {Thunk<Promise<void>>}
 */
export const eraseEverything =
  () =>
  async (dispatch, _getState, { database }) => {
    await database.erase();
    await dispatch(finishErasing());
  };
