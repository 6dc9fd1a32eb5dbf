// A log that cannot be used: why, and the ways on from there.
import { t } from '@lingui/core/macro';

import { dropUnreadableSteps } from '@/redux/changes/journalSql';
import { checkEveryPage, checkIfQuick } from '@/redux/database/integrity';
import { salvage } from '@/redux/database/salvage';
import { migrate } from '@/redux/database/schema';
import { isLogUnreadable, problemOf } from '@/redux/model/problems/errors';
import { ENTITIES } from '@/redux/model/records/records';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { pruneSnapshots } from '@/redux/transfer/snapshots/snapshotIndex';
import { fillGaps } from './fillGaps';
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
      await dropUnreadableSteps(sql);
      const read = await selectCounts(sql);
      const copy = await fillGaps(sql, damaged, gaps, context);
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
