import { plural, t } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { fittedPhotoSize, MOST_PHOTOS, refusalOf } from '@/redux/model/records/photos';
import { holdPhotoFiles, locatePhotoFile, locateThumbnail } from './photoFiles';

/** @import { Refusal, ShownPhoto } from '@/redux/model/records/photos' */
/** @import { Thunk } from '@/redux/store' */

/**
 * @param {Set<Refusal>} refusals
 * @param {unknown[]} failures
 */
const describeLeftOut = (refusals, failures) =>
  [
    failures.length > 0 &&
      plural(failures.length, { one: '# photo was not added.', other: '# photos were not added.' }),
    ...new Set(failures.map(describeError)),
    refusals.has('isDouble') && t`A chosen photo is here already.`,
    refusals.has('noRoom') && t`The limit is ${{ most: MOST_PHOTOS }} photos. The rest were left out.`,
  ]
    .filter(Boolean)
    .join(' ');

/**
 * Opens the camera or the photo library, and stores a downscaled copy of each choice. One that fails costs only itself.
 * @param {'camera' | 'library'} source
 * @param {ShownPhoto[]} present The photos that the bean or shot has already.
 * @param {(photo: ShownPhoto) => Promise<Refusal | null | void> | void} keep Stores what names the file.
 * @returns {Thunk<Promise<void>>}
 */
export const choosePhotos =
  (source, present, keep) =>
  async (dispatch, _getState, { device }) => {
    const { uris, release } = await (source === 'camera'
      ? device.takePhoto()
      : device.pickPhotos(MOST_PHOTOS - present.length));
    // Never released, since a form may name a file before its draft is stored.
    const { store } = holdPhotoFiles(device);
    const photos = [...present];

    /** @param {string} uri @returns {Promise<Refusal | null | void>} */
    async function add(uri) {
      if (photos.length >= MOST_PHOTOS) return 'noRoom';
      const { downscale } = await device.loadPictureTools();
      const photo = { id: device.newId(), sha256: await store(await downscale(uri, fittedPhotoSize)) };
      const refusal = refusalOf(photos, photo) ?? (await keep(photo));
      if (!refusal) photos.push(photo);
      return refusal;
    }

    /** @type {[Set<Refusal>, unknown[]]} */
    const [refusals, failures] = [new Set(), []];
    for (const uri of uris) {
      await add(uri).then(
        (refusal) => refusal && refusals.add(refusal),
        (error) => failures.push(error),
      );
    }
    await release();
    const leftOut = describeLeftOut(refusals, failures);
    if (leftOut) dispatch(toastShown(leftOut));
  };

/**
 * @param {string} sha256
 * @param {{ isWhole: boolean, isWanted: () => boolean }} use
 * @returns {Thunk<Promise<string>>} The URI of a photo or of its thumbnail. It fails when the file is gone.
 */
export const locatePhoto =
  (sha256, { isWhole, isWanted }) =>
  (_dispatch, _getState, { device }) =>
    isWhole ? locatePhotoFile(device, sha256) : locateThumbnail(device, sha256, isWanted);
