// A log that cannot be used: why, and the ways on from there.
import { t } from '@lingui/core/macro';

import { dropUnreadableSteps } from '@/redux/changes/journalSql';
import { checkEveryPage, checkIfQuick } from '@/redux/database/integrity';
import { salvage } from '@/redux/database/salvage';
import { listTables, migrate } from '@/redux/database/schema';
import { isLogUnreadable, problemOf } from '@/redux/model/problems/errors';
import { totalOf } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { pruneSnapshots } from '@/redux/transfer/snapshots/snapshotIndex';
import { fillGaps } from './fillGaps';
import { keepLastSaved } from './keepLastSaved';
import { openLastSaved } from './lastSaved';
import { mendReferences } from './standIns';

/** @import { Database, Sql } from '@/redux/database/database' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Counts } from '@/redux/model/records/counts' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */

/**
 * @typedef {object} Findings
 * @property {Counts} read From the damaged file.
 * @property {boolean} isWhole Whether that was every record.
 * @property {{ added: Counts, endsAt: string | null } | null} copy What filled the gaps. `endsAt` is set if it lacks later saves.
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
 * Makes a new log of every row that can still be read, and of the newest copy and its changes for the rest.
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
      await dropUnreadableSteps(sql);
      const read = await selectCounts(sql);
      const lastSaved = await openLastSaved(context);
      const tables = await listTables(damaged).catch(() => /** @type {string[]} */ ([]));
      const oldLog = tables.length > 0 && !tables.includes('uncopied_rows') ? damaged : undefined;
      // Release 1.1.0 kept the markers of merges in a table of another name.
      if (gaps.has('merged_items')) gaps.set('deletions', 0);
      const added = await fillGaps(sql, lastSaved, gaps, context.pace(t`Writing records`), oldLog);
      const copy = lastSaved.copy || totalOf(added) > 0 ? { added, endsAt: lastSaved.endsAt } : null;
      const shotsLost = Math.max(0, (gaps.get('shots') ?? 0) - (await selectCounts(sql)).shots);
      const isWhole = !ENTITIES.some((entity) => gaps.has(entity));
      return { read, isWhole, copy, shotsLost, standIns: await mendReferences(sql, lastSaved.copy?.checked.records) };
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
  async (dispatch, getState, { database, device }) => {
    await rebuildUnreadable(database, async (blank) => {
      await migrate(blank);
      await keepLastSaved(blank, contextOf(getState(), device));
    });
    dispatch(logChanged());
  };
