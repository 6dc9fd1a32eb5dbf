import { transaction } from '@/redux/database/database';
import { dropRepeats } from '@/redux/database/uncopiedRows';
import { isLogUnreadable } from '@/redux/model/problems/errors';
import { pruneSnapshots, removeSnapshot, takeSnapshot } from './snapshotIndex';

/**
 * Runs a change as one transaction, after a verified snapshot. Old snapshots go only once it has
 * committed, so failed attempts never push out the one that the user is trying to restore.
 * @template T
 * @param {import('@/redux/database/database').Sql} sql
 * @param {import('@/redux/model/formats/snapshots').SnapshotReason} reason
 * @param {import('./snapshotFiles').JobContext} context
 * @param {() => Promise<T>} change
 */
export async function guardedChange(sql, reason, context, change) {
  const snapshot = await takeSnapshot(sql, reason, context);
  async function apply() {
    const changed = await change();
    // Most rows were deleted and added again, and would go to the change file twice.
    if (reason === 'before_replace') await dropRepeats(sql);
    return changed;
  }
  const result = await transaction(sql, apply).catch(async (error) => {
    // If the database turned out to be damaged, this snapshot is its last good copy, so it stays.
    if (!isLogUnreadable(error)) await removeSnapshot(sql, context.device, snapshot).catch(() => {});
    throw error;
  });
  await pruneSnapshots(sql, context.device);
  return result;
}
