// The limits on a picked file, each checked before the work that it guards.
import { UserError } from '@/redux/model/problems/errors';
import { LIMITS } from '@/redux/model/values/limits';

/** @typedef {import('@/redux/model/readers/reading').ReadContext['pause']} Pause */

/**
 * @param {number} bytes
 * @param {'fileTooLarge' | 'unzippedTooLarge' | 'shotFilesTooLarge'} [code]
 */
export function checkSize(bytes, code = 'fileTooLarge', most = LIMITS.fileBytes) {
  if (bytes > most) throw new UserError({ code, most });
}

/** @param {number} bytes Without its photos. */
export const checkBackupSize = (bytes) => checkSize(bytes, 'fileTooLarge', LIMITS.backupBytes);

/** @param {number} bytes */
export const checkSizeWithPhotos = (bytes) => checkSize(bytes, 'fileTooLarge', LIMITS.withPhotosBytes);

/** @param {number} count */
export function checkFileCount(count) {
  if (count > LIMITS.files) throw new UserError({ code: 'tooManyFiles', most: LIMITS.files });
}

/** @param {number} count */
export function checkRecordCount(count, most = LIMITS.records) {
  if (count > most) throw new UserError({ code: 'tooManyRecords', most });
}
