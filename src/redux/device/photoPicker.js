import ImagePicker from 'react-native-image-crop-picker';

import { UserError } from '@/redux/model/problems/errors';
import { erasePhotoCopies } from './photoCopies';

/**
 * iOS gives a bare path. Android puts `file://` before it, and escapes nothing.
 * @param {{ path: string }} photo
 */
const uriOf = ({ path }) => `file://${path.replace('file://', '').split('/').map(encodeURIComponent).join('/')}`;

/** If this fails, the copies are removed after the next pick, or when everything is erased. */
const release = () => erasePhotoCopies().catch(() => {});

const REFUSALS = /** @type {const} */ ({
  E_NO_LIBRARY_PERMISSION: 'noPhotoAccess',
  E_NO_CAMERA_PERMISSION: 'noCameraAccess',
  E_CAMERA_IS_NOT_AVAILABLE: 'noCamera',
  E_CANNOT_LAUNCH_CAMERA: 'noCamera',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'noCamera',
  E_NO_IMAGE_DATA_FOUND: 'notPicture',
});

/** @param {{ code?: string }} error */
async function onRefusal(error) {
  // One bad photo fails the whole pick, after the others were copied.
  await release();
  if (error.code === 'E_PICKER_CANCELLED') return [];
  const code = REFUSALS[/** @type {keyof typeof REFUSALS} */ (error.code)];
  throw code ? new UserError({ code }) : error;
}

/**
 * Lets the user choose photos. Older Android pickers ignore `most`, so more may come back.
 * @param {number} most
 * @returns {Promise<{ uris: string[], release: () => Promise<void> }>} No URIs on cancel. Call `release` once the
 *   photos have been read.
 */
export async function pickPhotos(most) {
  const photos = await ImagePicker.openPicker({ mediaType: 'photo', multiple: true, maxFiles: most }).catch(onRefusal);
  return { uris: photos.map(uriOf), release };
}

/**
 * Opens the camera. The library asks for the permission the first time. The photo does not go to the photo library.
 * @type {() => ReturnType<typeof pickPhotos>}
 */
export async function takePhoto() {
  const photos = await ImagePicker.openCamera({ mediaType: 'photo' }).then((photo) => [photo], onRefusal);
  return { uris: photos.map(uriOf), release };
}
