// A log that cannot be used: why, and the ways on from there.
import { t } from '@lingui/core/macro';
import pickBy from 'lodash/pickBy';

import { checkEveryPage, checkIfQuick } from '@/redux/database/integrity';
import { salvage } from '@/redux/database/salvage';
import { migrate } from '@/redux/database/schema';
import { snapshotExportName } from '@/redux/model/formats/exportName';
import { isLogUnreadable, problemOf } from '@/redux/model/problems/errors';
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { COPIES, listSaved, SNAPSHOTS } from '@/redux/transfer/snapshots/shelves';
import { openSnapshot, readSnapshot } from '@/redux/transfer/snapshots/snapshotFiles';
import { pruneSnapshots } from '@/redux/transfer/snapshots/snapshotIndex';
import { mergeSnapshot } from './mergeSnapshot';
import { mendReferences } from './standIns';

/** @import { Database, Sql } from '@/redux/database/database' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { RecordLists } from '@/redux/model/readers/plan/planRecords' */
/** @import { Counts } from '@/redux/model/records/counts' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @import { JobContext } from '@/redux/transfer/snapshots/snapshotFiles' */

/**
 * @typedef {object} Findings
 * @property {Counts} read From the damaged file.
 * @property {boolean} isWhole Whether that was every record.
 * @property {{ createdAt: string, added: Counts } | null} copy The one that filled the gaps.
 * @property {number} shotsLost At least. They are in neither.
 * @property {number} standIns
 */

/**
 * Why the log cannot be used, or null. A large one is checked whole only when a screen has failed to read it.
 * @returns {Thunk<Promise<{ problem: Problem, isUnreadable: boolean } | null>>}
 */
export const findLogFault =
  () =>
  (_dispatch, getState, { database }) => {
    const hasFailed = Object.values(getState().api.queries).some((query) => query?.status === 'rejected');
    return database.enqueue(hasFailed ? checkEveryPage : checkIfQuick).then(
      () => null,
      (error) => ({ problem: problemOf(error), isUnreadable: isLogUnreadable(error) }),
    );
  };

/**
 * Rebuilds a log that is damaged or missing. One that is sound, or only failed to open, is never set aside.
 * @template T
 * @param {Database} database
 * @param {(blank: Sql, old: Sql) => Promise<T>} fill
 */
const rebuildUnreadable = (database, fill) =>
  database.revision().then(
    () => null,
    (error) => (isLogUnreadable(error) ? database.rebuild(fill) : Promise.reject(error)),
  );

/**
 * The newest copy or snapshot that is intact.
 * @param {JobContext} context
 */
async function openNewest(context) {
  for (const saved of await listSaved(context.device, COPIES, SNAPSHOTS)) {
    try {
      return { saved, ...(await openSnapshot(await readSnapshot(context.device, saved), context)) };
    } catch (error) {
      if (problemOf(error).code !== 'snapshotDamaged') throw error;
    }
  }
  return null;
}

/**
 * A table that was read whole takes nothing from the copy, so what was deleted from it since stays deleted.
 * @param {Sql} sql
 * @param {Map<string, number>} gaps By table.
 * @param {JobContext} context
 * @returns {Promise<Findings['copy']>}
 */
async function fillGaps(sql, gaps, context) {
  const copy = await openNewest(context);
  if (!copy) return null;
  const records = /** @type {RecordLists} */ (
    byEntity((entity) => (gaps.has(entity) ? copy.checked.records[entity] : []))
  );
  const parts = { checked: { ...copy.checked, records }, tables: pickBy(copy.tables, (_, table) => gaps.has(table)) };
  const { tallies } = (await mergeSnapshot(sql, parts, snapshotExportName(copy.saved), context.pace)).outcome;
  return { createdAt: copy.saved.createdAt, added: byEntity((entity) => tallies[entity].added) };
}

/**
 * Makes a new log of every row that can still be read, and of the newest copy for the rest.
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Findings | null>>} null when the log needed nothing.
 */
export const recoverLog =
  (onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const context = contextOf(getState(), device, onProgress);
    const findings = await rebuildUnreadable(database, async (sql, damaged) => {
      const gaps = new Map();
      const pause = context.pace(t`Reading the damaged log`);
      await salvage(damaged, sql, { onGap: (table, rowsOnce) => gaps.set(table, rowsOnce), pause });
      const read = await selectCounts(sql);
      const copy = await fillGaps(sql, gaps, context);
      const shotsLost = Math.max(0, (gaps.get('shots') ?? 0) - (await selectCounts(sql)).shots);
      const isWhole = !ENTITIES.some((entity) => gaps.has(entity));
      return { read, isWhole, copy, shotsLost, standIns: await mendReferences(sql) };
    });
    await database.enqueue((sql) => pruneSnapshots(sql, device));
    dispatch(logChanged());
    return findings;
  };

/**
 * Sets an unreadable database aside, so that shots can be logged and a backup imported again.
 * @returns {Thunk<Promise<void>>}
 */
export const startEmptyLog =
  () =>
  async (dispatch, _getState, { database }) => {
    await rebuildUnreadable(database, (blank) => migrate(blank));
    dispatch(logChanged());
  };
