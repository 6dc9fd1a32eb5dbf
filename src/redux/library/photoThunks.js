import { plural, t } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { fittedPhotoSize, MOST_PHOTOS } from '@/redux/model/records/photos';
import { fileNameOf, holdPhotoFiles, PHOTOS } from './photoFiles';
import { photosApi } from './photosApi';

/** @import { PhotoOwner, ShownPhoto } from '@/redux/model/records/photos' */
/** @import { Thunk } from '@/redux/store' */
/** @typedef {'camera' | 'library'} PhotoSource */
/** @typedef {(photo: ShownPhoto) => Promise<'added' | 'isDouble' | 'noRoom'>} KeepPhoto Stores what names the file. */

/**
 * Call it before the tap that chooses a photo: a browser opens its file chooser only right after a tap.
 * @returns {Thunk<Promise<unknown>>}
 */
export const loadPhotoPicker =
  () =>
  (_dispatch, _getState, { device }) =>
    // `choosePhotos` tries again, and reports a failure.
    device.loadPictureTools().catch(() => {});

/**
 * @param {Set<string>} results Of `KeepPhoto`.
 * @param {unknown[]} failures
 */
const describeLeftOut = (results, failures) =>
  [
    failures.length > 0 &&
      plural(failures.length, { one: '# photo was not added.', other: '# photos were not added.' }),
    ...new Set(failures.map(describeError)),
    results.has('isDouble') && t`A chosen photo is here already.`,
    results.has('noRoom') && t`The limit is ${{ most: MOST_PHOTOS }} photos. The rest were left out.`,
  ]
    .filter(Boolean)
    .join(' ');

/**
 * Opens the camera or the photo library, and stores a downscaled copy of each choice. One that fails costs only itself.
 * @param {PhotoSource} source
 * @param {number} room
 * @param {KeepPhoto} keep
 * @returns {Thunk<Promise<void>>}
 */
export const choosePhotos =
  (source, room, keep) =>
  async (dispatch, _getState, { device }) => {
    const { pickPhotos, takePhoto, downscale } = await device.loadPictureTools();
    const { uris, release } = await (source === 'camera' ? takePhoto() : pickPhotos(room));
    const hold = holdPhotoFiles(device);
    const [results, failures] = [new Set(), /** @type {unknown[]} */ ([])];
    let added = 0;
    for (const uri of uris) {
      try {
        const result =
          added < room
            ? await keep({ id: device.newId(), sha256: await hold.store(await downscale(uri, fittedPhotoSize)) })
            : 'noRoom';
        results.add(result);
        if (result === 'added') added += 1;
      } catch (error) {
        failures.push(error);
      }
    }
    hold.release();
    await release();
    const leftOut = describeLeftOut(results, failures);
    if (leftOut) dispatch(toastShown(leftOut));
  };

/**
 * @param {PhotoOwner} owner
 * @param {PhotoSource} source
 * @param {number} room
 * @returns {Thunk<Promise<void>>}
 */
export const addPhotos = (owner, source, room) => (dispatch) =>
  dispatch(
    choosePhotos(source, room, (photo) =>
      dispatch(photosApi.endpoints.addPhoto.initiate({ owner, ...photo })).unwrap(),
    ),
  );

/**
 * @param {string} sha256
 * @returns {Thunk<Promise<string>>} Its URI. It fails when the file is gone.
 */
export const locatePhoto =
  (sha256) =>
  (_dispatch, _getState, { device }) =>
    device.storedPictureUri(PHOTOS, fileNameOf(sha256));
