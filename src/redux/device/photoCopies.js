import { removePath, SYSTEM_FOLDERS } from './files';

/**
 * Removes what the photo picker and the image manipulator have left in the app's folders. The picker's own `clean`
 * reaches only the first of these, and may ask for a permission. Its `cleanSingle` can delete the user's own photo.
 */
export async function erasePhotoCopies() {
  const { temporary, cache, externalCache, externalFiles } = SYSTEM_FOLDERS;
  const places = [
    [temporary, 'react-native-image-crop-picker'],
    // From Android 10, every pick is copied whole.
    [externalCache, 'temp'],
    // Android converts HEIC and WebP.
    // eslint-disable-next-line lingui/no-unlocalized-strings -- A folder.
    [externalFiles, 'Pictures'],
    // eslint-disable-next-line lingui/no-unlocalized-strings -- A folder.
    [cache, 'ImageManipulator'],
  ];
  for (const [root, name] of places) if (root) await removePath(`${root}/${name}`);
}
