import { migrate } from '@/redux/database/schema';
import { LISTED } from '@/redux/database/tables';
import { snapshotExportName } from '@/redux/model/formats/exportName';
import { isLogUnreadable } from '@/redux/model/problems/errors';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { logReplaced } from '@/redux/transfer/log/logReplaced';
import { deleteRecords } from '@/redux/transfer/log/planSql';
import { deleteSideRows } from '@/redux/transfer/log/sideTables';
import { copyInBackground } from '@/redux/transfer/snapshots/copyThunks';
import { guardedChange } from '@/redux/transfer/snapshots/guardedChange';
import { readSnapshot } from '@/redux/transfer/snapshots/shelves';
import { openSnapshot } from '@/redux/transfer/snapshots/snapshotFiles';
import { pruneSnapshots } from '@/redux/transfer/snapshots/snapshotIndex';
import { keepLastSaved } from './keepLastSaved';
import { mergeSnapshot } from './mergeSnapshot';

/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @import { OpenSnapshot } from '@/redux/transfer/snapshots/snapshotFiles' */

/** @typedef {{ opened: OpenSnapshot, removedShots: number | null }} RestorePreview The count is null for a log that cannot be read. */

/**
 * Reads a snapshot, and counts the log's shots that it lacks. It changes nothing.
 * @param {Snapshot} snapshot
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<RestorePreview>>}
 */
export const previewRestore =
  (snapshot, onProgress) =>
  async (_dispatch, getState, { database, device }) => {
    const opened = await openSnapshot(await readSnapshot(device, snapshot), contextOf(getState(), device, onProgress));
    const ids = JSON.stringify(opened.checked.records.shots.map(({ id }) => id));
    const query = `SELECT count(*) AS count FROM shots WHERE id NOT IN ${LISTED}`;
    const removedShots = await database
      .enqueue(async (sql) => (await sql.one(query, [ids])).count)
      .catch((error) => (isLogUnreadable(error) ? null : Promise.reject(error)));
    return { opened, removedShots };
  };

/**
 * Makes the log, with its quarantine, what it was then. The settings stay as they are now.
 * @param {Snapshot} snapshot Or an automatic copy.
 * @param {OnProgress} [onProgress]
 * @param {RestorePreview} [preview] With it, the file is not read again.
 * @returns {Thunk<Promise<void>>}
 */
export const restoreSnapshot =
  (snapshot, onProgress, preview) =>
  async (dispatch, getState, { database, device }) => {
    const name = snapshotExportName(snapshot);
    const context = { ...contextOf(getState(), device, onProgress), precedes: name };
    const { opened } = preview ?? (await dispatch(previewRestore(snapshot, onProgress)));
    /** @param {import('@/redux/database/database').Sql} sql */
    async function store(sql) {
      await deleteSideRows(sql, opened.tables);
      await deleteRecords(sql);
      return mergeSnapshot(sql, opened, name, context.pace);
    }
    const plan = await database
      .enqueue((sql) => guardedChange(sql, 'before_replace', context, () => store(sql)))
      .catch(async (error) => {
        if (!isLogUnreadable(error)) throw error;
        const stored = await database.rebuild(async (blank) => {
          await migrate(blank);
          await keepLastSaved(blank, { ...context, precedes: undefined });
          return store(blank);
        });
        await database.enqueue((sql) => pruneSnapshots(sql, device));
        // No change file holds what a new database starts with. If this copy fails, the app takes one at rest.
        await dispatch(copyInBackground(await database.revision())).catch(() => {});
        return stored;
      });
    const preferences = { ...getState().preferences, lastBeanId: opened.facts.preferences.lastBeanId };
    dispatch(logReplaced(plan, { ...opened.facts, preferences }));
    dispatch(logChanged());
  };
