import { transaction } from '@/redux/database/database';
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
  const result = await transaction(sql, change).catch(async (error) => {
    // If the database turned out to be damaged, this snapshot is its last good copy, so it stays.
    if (!isLogUnreadable(error)) await removeSnapshot(sql, context.device, snapshot).catch(() => {});
    throw error;
  });
  await pruneSnapshots(sql, context.device);
  return result;
}
