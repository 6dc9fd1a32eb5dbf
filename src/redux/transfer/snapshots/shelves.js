// Where snapshots, automatic copies and change files are. They are listed from their folders, which outlast a damaged database.
import { isAutomatic, newestFirst, snapshotOfFile } from '@/redux/model/formats/snapshots';

/** @import { Device } from '@/redux/device/device' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */

export const SNAPSHOTS = 'snapshots';
export const COPIES = 'copies';
export const CHANGES = 'changes';

/** Says which photos each of those files names (photos/unusedPhotos.js). */
export const PHOTO_LISTS = 'photo-lists';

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

/**
 * The serials of the change files, oldest first.
 * @param {Device} device
 */
export const listChangeFiles = async ({ files }) =>
  (await files.list(CHANGES))
    .flatMap((name) => /^(\d+)\.jsonl$/.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((a, b) => a - b);

/** @param {Device} device */
export async function nextSerial(device) {
  const [[newest], changeFiles] = await Promise.all([listSaved(device, SNAPSHOTS, COPIES), listChangeFiles(device)]);
  return Math.max(newest?.serial ?? 0, ...changeFiles) + 1;
}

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
