// Where snapshots and automatic copies are. The files decide, since they outlast a damaged database.
import { isAutomatic, snapshotOfFile } from '@/redux/model/formats/snapshots';

/** @import { Snapshot } from '@/redux/model/formats/snapshots' */

export const SNAPSHOTS = 'snapshots';
export const COPIES = 'copies';

/** Among the key-values: how things stood when the log was last read for a copy. */
export const LAST_COPY_CHECK_KEY = 'lastCopyCheck';

/** @param {Pick<Snapshot, 'reason'>} snapshot */
export const folderOf = (snapshot) => (isAutomatic(snapshot) ? COPIES : SNAPSHOTS);

/**
 * Newest first.
 * @param {import('@/redux/device/device').Device} device
 * @param {string[]} folders
 */
export async function listSaved({ files }, ...folders) {
  const names = (await Promise.all(folders.map((folder) => files.list(folder)))).flat();
  return names.flatMap((name) => snapshotOfFile(name) ?? []).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}
