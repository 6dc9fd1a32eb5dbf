// Where snapshots and automatic copies are. They are listed from their folders, which outlast a damaged database.
import { isAutomatic, newestFirst, snapshotOfFile } from '@/redux/model/formats/snapshots';

/** @import { Device } from '@/redux/device/device' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */

export const SNAPSHOTS = 'snapshots';
export const COPIES = 'copies';

/** Among the key-values: how things stood when the log was last read for a copy. */
export const LAST_COPY_CHECK_KEY = 'lastCopyCheck';

/** @param {Pick<Snapshot, 'reason'>} snapshot */
export const folderOf = (snapshot) => (isAutomatic(snapshot) ? COPIES : SNAPSHOTS);

/**
 * Newest first.
 * @param {Device} device
 * @param {string[]} folders
 */
export async function listSaved({ files }, ...folders) {
  const names = (await Promise.all(folders.map((folder) => files.list(folder)))).flat();
  return names.flatMap((name) => snapshotOfFile(name) ?? []).sort(newestFirst);
}

/** @param {Device} device */
export const nextSerial = async (device) => ((await listSaved(device, SNAPSHOTS, COPIES))[0]?.serial ?? 0) + 1;

/** @param {Device} device @param {Snapshot} snapshot */
export const readSnapshot = ({ files }, snapshot) => files.read(folderOf(snapshot), snapshot.filePath);

/** @param {Device} device @param {Snapshot} snapshot */
export const removeFile = ({ files }, snapshot) => files.remove(folderOf(snapshot), snapshot.filePath);

/**
 * Newest first, each with its size in bytes. A file that is deleted meanwhile is left out.
 * @param {Device} device
 * @param {string} folder
 * @returns {Promise<(Snapshot & { size: number })[]>}
 */
export async function listWithSizes(device, folder) {
  /** @param {Snapshot} snapshot */
  const withSize = (snapshot) =>
    readSnapshot(device, snapshot).then(
      ({ size }) => [{ ...snapshot, size }],
      () => [],
    );
  return (await Promise.all((await listSaved(device, folder)).map(withSize))).flat();
}
