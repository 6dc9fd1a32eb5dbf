// The photos of one import. Their files are stored while the preview is made, so that it can count those that fail, and
// no more than one is ever in memory. If the import is then called off, they are removed again.
import { t } from '@lingui/core/macro';

import { describeError, mayBeDiskFull, problemOf } from '@/redux/model/problems/errors';
import { fittedPhotoSize, isSha256 } from '@/redux/model/records/photos';
import { readWhole } from '@/redux/model/values/byteFile';
import { countedSentence } from '@/redux/model/values/countOf';
import { LIMITS } from '@/redux/model/values/limits';
import { holdPhotoFiles } from '@/redux/photos/photoFiles';
import { removeUnusedPhotos } from './unusedPhotos';

/** @import { Device } from '@/redux/device/device' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { NamedFile } from '@/redux/model/readers/files/namedFiles' */
/** @import { Dispatch } from '@/redux/store' */
/** @typedef {ReturnType<typeof createPhotoIntake>} PhotoIntake */

/**
 * @param {Dispatch} dispatch
 * @param {Device} device
 */
export function createPhotoIntake(dispatch, device) {
  const hold = holdPhotoFiles(device);
  /** @type {Map<NamedFile, string | null>} */
  const converted = new Map();
  let [hasStored, noRoom] = [false, /** @type {unknown} */ (null)];

  async function release() {
    hold.release();
    // If this fails, the app removes them at rest.
    if (hasStored) await dispatch(removeUnusedPhotos()).catch(() => {});
    hasStored = false;
  }

  /**
   * On a full disk all the photos give way, so that the records still have room.
   * @template T
   * @param {() => Promise<T>} store
   */
  async function whileRoom(store) {
    if (noRoom) return null;
    hasStored = true;
    return store().catch(async (error) => {
      if (!mayBeDiskFull(error)) throw error;
      noRoom = error;
      await release();
      return null;
    });
  }

  /** @param {NamedFile} file @param {Pause} pause */
  async function convert(file, pause) {
    if (file.size > LIMITS.pictureBytes) return null;
    const bytes = await file
      .open(pause)
      .then(readWhole)
      .catch(() => null);
    if (!bytes) return null;
    const { downscaleBytes } = await device.loadPictureTools();
    return downscaleBytes(bytes, fittedPhotoSize).then(hold.store, (error) =>
      problemOf(error).code === 'notPicture' ? null : Promise.reject(error),
    );
  }

  /** Why no photo is taken in, or null. */
  const describeNoRoom = () =>
    noRoom
      ? t`${{ cause: describeError(noRoom) }} To get the photos, free some space and import the file again.`
      : null;

  return {
    /** @type {import('@/redux/model/readers/files/photoFiles').OnPhotoFile} */
    fromBackup: (sha256, bytes) => whileRoom(() => hold.store(bytes, String(sha256))),

    /**
     * Stores another app's picture as a photo of ours.
     * @param {NamedFile} file
     * @param {Pause} pause
     * @returns {Promise<string | null>} Its SHA-256, or null if it cannot be read.
     */
    async fromPicture(file, pause) {
      if (!converted.has(file)) converted.set(file, await whileRoom(() => convert(file, pause)));
      return noRoom ? null : (converted.get(file) ?? null);
    },

    /**
     * Counts a backup's photos whose file is neither in it nor on this device. Their records are imported all the same,
     * so a later import can bring the file.
     * @param {any[]} photos
     */
    async describeMissing(photos) {
      if (photos.length === 0) return [];
      const names = photos.map((photo) => String(photo?.sha256)).filter(isSha256);
      const missing = await hold.keep(names);
      const cause = describeNoRoom() ?? t`The picture is missing from this backup, or damaged.`;
      return missing.length > 0 ? [countedSentence(missing.length, 'photos', cause)] : [];
    },

    describeNoRoom,
    keep: hold.keep,

    /** Call it when the import is done or called off. */
    release,
  };
}
