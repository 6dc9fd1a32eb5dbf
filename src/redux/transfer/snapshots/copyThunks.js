// Automatic copies. guardLog.js says when.
import { api } from '@/redux/api';
import { checkEveryPage } from '@/redux/database/integrity';
import { holdsRecords, surplusCopies } from '@/redux/model/formats/snapshots';
import { isLogDamaged } from '@/redux/model/problems/errors';
import { contextOf } from '@/redux/transfer/job/jobContext';
import { COPIES, listSaved, listWithSizes, nextSerial, removeFile } from './shelves';
import { selectContent, writeSnapshot } from './snapshotFiles';

/** @import { Sql } from '@/redux/database/database' */
/** @import { CopyReason, Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Thunk } from '@/redux/store' */
/** @import { JobContext } from './snapshotFiles' */

/** A tap waits for one such page at most: a few milliseconds. */
const BACKGROUND_PAGE_SIZE = 200;

/**
 * Takes none of an empty log, or of one that the newest copy holds already.
 * @param {Sql} sql
 * @param {CopyReason} reason
 * @param {JobContext} context
 */
async function takeCopy(sql, reason, context) {
  const { device } = context;
  const content = await selectContent(sql, context);
  if (!holdsRecords(content)) return;
  /** @param {string[]} checksums */
  async function idOf(checksums) {
    const id = await device.sha256((add) => add(checksums.join('')));
    return id === (await listSaved(device, COPIES))[0]?.id ? null : id;
  }
  const copy = await writeSnapshot(content, { serial: await nextSerial(device), reason, idOf }, context);
  if (!copy) return;
  // This fails if the log changed meanwhile. It may have been erased, and then no copy must appear afterwards.
  await sql.all('SELECT 1').catch((error) => removeFile(device, copy).then(() => Promise.reject(error)));
  for (const old of surplusCopies(await listSaved(device, COPIES))) await removeFile(device, old);
}

/**
 * Copies the log between other jobs. It fails with `logChanged` when one of them writes.
 * @param {string} revision
 * @returns {Thunk<Promise<void>>}
 */
export const copyInBackground =
  (revision) =>
  async (dispatch, getState, { database, device }) => {
    const context = { ...contextOf(getState(), device), pageSize: BACKGROUND_PAGE_SIZE };
    await takeCopy(database.asOf(revision), 'at_rest', context).catch(async (error) => {
      // Rows that do not add up show only here, outside the queue that repairs.
      if (isLogDamaged(error)) await database.enqueue(checkEveryPage);
      throw error;
    });
    dispatch(api.util.invalidateTags(['copies']));
  };

/**
 * @param {Sql} sql
 * @returns {Thunk<Promise<void>>}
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
