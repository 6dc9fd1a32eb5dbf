import { migrate } from '@/redux/database/schema';
import { snapshotExportName } from '@/redux/model/formats/exportName';
import { isLogUnreadable } from '@/redux/model/problems/errors';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { logReplaced } from '@/redux/transfer/log/logReplaced';
import { deleteRecords } from '@/redux/transfer/log/planSql';
import { deleteSideRows } from '@/redux/transfer/log/sideTables';
import { guardedChange } from '@/redux/transfer/snapshots/guardedChange';
import { openSnapshot, readSnapshot } from '@/redux/transfer/snapshots/snapshotFiles';
import { pruneSnapshots } from '@/redux/transfer/snapshots/snapshotIndex';
import { mergeSnapshot } from './mergeSnapshot';

/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */

/**
 * Makes the log, with its quarantine, what it was then. The units and decimal places stay as they are now.
 * @param {Snapshot} snapshot Or an automatic copy.
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<void>>}
 */
export const restoreSnapshot =
  (snapshot, onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const name = snapshotExportName(snapshot);
    const context = { ...contextOf(getState(), device, onProgress), precedes: name };
    const opened = await openSnapshot(await readSnapshot(device, snapshot), context);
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
        const stored = await database.rebuild((blank) => migrate(blank).then(() => store(blank)));
        await database.enqueue((sql) => pruneSnapshots(sql, device));
        return stored;
      });
    const preferences = { ...getState().preferences, lastBeanId: opened.facts.preferences.lastBeanId };
    dispatch(logReplaced(plan, { ...opened.facts, preferences }));
    dispatch(logChanged());
  };
