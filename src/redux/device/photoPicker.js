import ImagePicker from 'react-native-image-crop-picker';

import { UserError } from '@/redux/model/problems/errors';

/**
 * iOS gives a bare path. Android puts `file://` before it, and escapes nothing.
 * @param {{ path: string }} photo
 */
const uriOf = ({ path }) => `file://${path.replace('file://', '').split('/').map(encodeURIComponent).join('/')}`;

/** @param {{ code?: string }} error */
function onRefusal(error) {
  if (error.code === 'E_PICKER_CANCELLED') return [];
  if (error.code !== 'E_NO_LIBRARY_PERMISSION') throw error;
  throw new UserError({ code: 'noPhotoAccess' });
}

/**
 * Lets the user choose photos. Older Android pickers ignore `most`, so more may come back.
 * @param {number} most
 * @returns {Promise<{ uris: string[], release: () => Promise<void> }>} No URIs on cancel. `release` ends their use.
 */
export async function pickPhotos(most) {
  const photos = await ImagePicker.openPicker({ mediaType: 'photo', multiple: true, maxFiles: most }).catch(onRefusal);
  // Never `cleanSingle`: up to Android 9 a path is the user's own photo. `clean` fails when it has nothing to remove.
  return { uris: photos.map(uriOf), release: () => ImagePicker.clean().catch(() => {}) };
}
