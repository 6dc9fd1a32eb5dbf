// Snapshot files and their index.
import { t } from '@lingui/core/macro';
import orderBy from 'lodash/orderBy';

import { MOST_SNAPSHOTS, snapshotFileName, snapshotOfFile } from '@/redux/model/formats/snapshots';
import { isLogUnreadable, problemOf, UserError } from '@/redux/model/problems/errors';
import { nextUpdateTime } from '@/redux/model/values/time';
import { selectBackup } from '@/redux/transfer/log/backupSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Device } from '@/redux/device/device' */
/** @import { Snapshot, SnapshotReason } from '@/redux/model/formats/snapshots' */
/** @typedef {{ device: Device, preferences: import('@/redux/model/records/preferences').Preferences, pace: import('@/redux/transfer/job/progress').Pace }} JobContext */

const FOLDER = 'snapshots';

/**
 * Newest first. The files decide, since they outlast a damaged database and its index.
 * @param {Device} device
 */
export async function listSnapshots({ files }) {
  const snapshots = (await files.list(FOLDER)).flatMap((name) => snapshotOfFile(name) ?? []);
  return orderBy(snapshots, 'createdAt', 'desc');
}

/** @param {Device} device @param {Snapshot} snapshot */
export const readSnapshot = ({ files }, { filePath }) => files.read(FOLDER, filePath);

/** @param {Sql} sql @param {Snapshot} snapshot */
const indexSnapshot = (sql, { id, createdAt, reason, filePath, counts }) =>
  sql.run(
    'INSERT INTO snapshots (id, createdAt, reason, filePath, counts) VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING',
    [id, createdAt, reason, filePath, JSON.stringify(counts)],
  );

/** @param {Sql} sql @param {Device} device @param {Snapshot} snapshot */
export async function removeSnapshot(sql, { files }, { id, filePath }) {
  await files.remove(FOLDER, filePath);
  await sql.run('DELETE FROM snapshots WHERE id = ?', [id]);
}

/**
 * Writes the log to a file, reads it back, and indexes it.
 * @param {Sql} sql
 * @param {SnapshotReason} reason
 * @param {JobContext} context
 */
export async function takeSnapshot(sql, reason, { device, preferences, pace }) {
  const { files, sha256 } = device;
  // A clock that was set back must not make the new snapshot the first to be pruned.
  const createdAt = nextUpdateTime((await listSnapshots(device))[0]?.createdAt);
  const pause = pace(t`Taking a snapshot`);
  const { counts, pieces } = await selectBackup(sql, { createdAt, preferences, sha256, pause });
  const facts = { id: device.newId(), createdAt, reason, counts };
  const snapshot = { ...facts, filePath: snapshotFileName(facts) };
  try {
    await files.write(FOLDER, snapshot.filePath, pieces);
    const isIntact = (await sha256([await readSnapshot(device, snapshot)])) === (await sha256(pieces));
    if (!isIntact) throw new UserError({ code: 'notReadBack' });
    await indexSnapshot(sql, snapshot);
  } catch (error) {
    if (!isLogUnreadable(error)) await files.remove(FOLDER, snapshot.filePath).catch(() => {});
    throw new UserError({ code: 'snapshotNotSaved', cause: problemOf(error) });
  }
  return snapshot;
}

/**
 * Deletes all but the newest, and brings the index in line with the files. What a failure leaves
 * undone, the next call does.
 * @param {Sql} sql
 * @param {Device} device
 */
export async function pruneSnapshots(sql, device) {
  try {
    const snapshots = await listSnapshots(device);
    for (const snapshot of snapshots.splice(MOST_SNAPSHOTS)) await removeSnapshot(sql, device, snapshot);
    const indexed = new Set((await sql.all('SELECT id FROM snapshots')).map(({ id }) => id));
    for (const snapshot of snapshots) if (!indexed.delete(snapshot.id)) await indexSnapshot(sql, snapshot);
    for (const id of indexed) await sql.run('DELETE FROM snapshots WHERE id = ?', [id]);
  } catch {
    // A spare snapshot harms nothing, and an error here would read as a failed import.
  }
}

/** @param {Device} device */
export const removeAllSnapshots = ({ files }) => files.removeFolder(FOLDER);
