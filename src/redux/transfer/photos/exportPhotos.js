import { t } from '@lingui/core/macro';

import { readPhotoFile } from '@/redux/photos/photoFiles';

/**
 * The photos for a backup's list `photoFiles`, read one at a time.
 * @param {string[]} names
 * @param {Pick<import('@/redux/transfer/snapshots/snapshotFiles').JobContext, 'device' | 'pace'>} context
 * @returns {import('@/redux/model/formats/backupFormat').PhotoFiles}
 */
export function photoFilesOf(names, { device, pace }) {
  const pause = pace(t`Writing photos`);
  return {
    names,
    async read(sha256, index) {
      await pause(index, names.length);
      return readPhotoFile(device, sha256);
    },
  };
}
