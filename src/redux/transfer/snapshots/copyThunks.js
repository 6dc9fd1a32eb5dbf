// Automatic copies. guardLog.js says when.
import { api } from '@/redux/api';
import { checkEveryPage } from '@/redux/database/integrity';
import { markWhollyCopied } from '@/redux/database/uncopiedRows';
import { isLogDamaged } from '@/redux/model/problems/errors';
import { contextOf } from '@/redux/transfer/job/jobContext';
import { COPIES, listWithSizes } from './shelves';
import { takeCopy } from './takeCopy';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Thunk } from '@/redux/store' */

/** A tap waits for one such page at most: a few milliseconds. */
const BACKGROUND_PAGE_SIZE = 200;

/**
 * Copies the log between other jobs. It fails with `logChanged` when one of them writes.
 * @param {string} revision
 * @returns {Thunk<Promise<void>>}
 */
export const copyInBackground =
  (revision) =>
  async (dispatch, getState, { database, device }) => {
    const context = { ...contextOf(getState(), device), pageSize: BACKGROUND_PAGE_SIZE };
    const sql = database.asOf(revision);
    const isCopied = await takeCopy(sql, 'at_rest', context).catch(async (error) => {
      // The copy finds missing rows outside the database's queue. Only a job in that queue starts a repair.
      if (isLogDamaged(error)) await database.enqueue(checkEveryPage);
      throw error;
    });
    dispatch(api.util.invalidateTags(['copies']));
    if (isCopied) await markWhollyCopied(sql);
  };

/**
 * @param {Sql} sql
 * @returns {Thunk<Promise<unknown>>}
 */
export const copyBeforeMigration =
  (sql) =>
  (_dispatch, getState, { device }) =>
    takeCopy(sql, 'before_update', contextOf(getState(), device));

/** @returns {Thunk<Promise<(Snapshot & { size: number })[]>>} */
export const findCopies =
  () =>
  (_dispatch, _getState, { device }) =>
    listWithSizes(device, COPIES);
