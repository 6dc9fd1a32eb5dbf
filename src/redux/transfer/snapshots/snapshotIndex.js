// The ten snapshots, and their index in the database.
import { surplusSnapshots } from '@/redux/model/formats/snapshots';
import { isLogUnreadable, problemOf, UserError } from '@/redux/model/problems/errors';
import { listSaved, nextSerial, removeFile, SNAPSHOTS } from './shelves';
import { selectContent, writeSnapshot } from './snapshotFiles';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Device } from '@/redux/device/device' */
/** @import { Snapshot, SnapshotReason } from '@/redux/model/formats/snapshots' */
/** @import { JobContext } from './snapshotFiles' */

/** @param {Sql} sql @param {Snapshot} snapshot */
const indexSnapshot = (sql, { id, createdAt, reason, filePath, counts }) =>
  sql.run(
    'INSERT INTO snapshots (id, createdAt, reason, filePath, counts) VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [id, createdAt, reason, filePath, JSON.stringify(counts)],
  );

/** @param {Sql} sql @param {Device} device @param {Snapshot} snapshot */
export async function removeSnapshot(sql, device, snapshot) {
  await removeFile(device, snapshot);
  await sql.run('DELETE FROM snapshots WHERE id = ?', [snapshot.id]);
}

/**
 * Writes the log to a file, reads it back, and indexes it.
 * @param {Sql} sql
 * @param {SnapshotReason} reason
 * @param {JobContext} context
 */
export async function takeSnapshot(sql, reason, context) {
  const content = await selectContent(sql, context);
  let snapshot;
  try {
    const idOf = async () => context.device.newId();
    const serial = await nextSerial(context.device);
    snapshot = /** @type {Snapshot} */ (await writeSnapshot(content, { serial, reason, idOf }, context));
    await indexSnapshot(sql, snapshot);
    return snapshot;
  } catch (error) {
    if (snapshot && !isLogUnreadable(error)) await removeFile(context.device, snapshot).catch(() => {});
    throw new UserError({ code: 'snapshotNotSaved', cause: problemOf(error) });
  }
}

/**
 * Deletes those beyond the limit, and brings the index in line with the files. What a failure leaves
 * undone, the next call does.
 * @param {Sql} sql
 * @param {Device} device
 */
export async function pruneSnapshots(sql, device) {
  try {
    for (const snapshot of surplusSnapshots(await listSaved(device, SNAPSHOTS))) await removeFile(device, snapshot);
    const indexed = new Set((await sql.all('SELECT id FROM snapshots')).map(({ id }) => id));
    for (const kept of await listSaved(device, SNAPSHOTS)) if (!indexed.delete(kept.id)) await indexSnapshot(sql, kept);
    for (const id of indexed) await sql.run('DELETE FROM snapshots WHERE id = ?', [id]);
  } catch {
    // One snapshot too many does no harm, and an error here would make a finished import look failed.
  }
}
