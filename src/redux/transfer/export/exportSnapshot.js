import intersection from 'lodash/intersection';

import { END_OF_BACKUP, writePhotoFiles } from '@/redux/model/formats/backupFormat';
import { snapshotExportName } from '@/redux/model/formats/exportName';
import { eachPiece, partOf } from '@/redux/model/values/byteFile';
import { listPhotoFiles } from '@/redux/photos/photoFiles';
import { createPace } from '@/redux/transfer/job/progress';
import { photoFilesOf } from '@/redux/transfer/photos/exportPhotos';
import { findNamesInFile } from '@/redux/transfer/photos/namedPhotos';
import { readSnapshot } from '@/redux/transfer/snapshots/shelves';

/**
 * Shares a snapshot or a copy as a complete backup: its own bytes, with the photos that it names put in before its end.
 * @param {import('@/redux/model/formats/snapshots').Snapshot} snapshot
 * @returns {import('@/redux/store').Thunk<Promise<unknown>>}
 */
export const exportSnapshot =
  (snapshot) =>
  async (_dispatch, _getState, { device }) => {
    const pace = createPace(device);
    const stored = await readSnapshot(device, snapshot);
    const here = await listPhotoFiles(device);
    const names = here.length > 0 ? intersection(await findNamesInFile(stored, pace('')), here) : [];
    const endAt = Math.max(0, stored.size - END_OF_BACKUP.length);
    const file = await device.sharing.prepare(snapshotExportName(snapshot), 'application/json', async (append) => {
      await eachPiece(partOf(stored, 0, endAt), append);
      await writePhotoFiles(append, photoFilesOf(names, { device, pace }));
      await append(await stored.slice(endAt, stored.size));
    });
    return device.sharing.share(file);
  };
