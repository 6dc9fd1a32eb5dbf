import { readWhole } from '@/redux/model/values/byteFile';
import { privateFolder, readPath, removePath, sizeOfPath } from './files';

/**
 * Reads a temporary picture, and removes it.
 * @param {string} uri
 */
export async function consumePicture(uri) {
  const path = decodeURIComponent(uri.replace('file://', ''));
  return readPath(path)
    .then(readWhole)
    .finally(() => removePath(path));
}

/**
 * The URI by which a stored JPEG is shown and sent. It fails when the file is gone.
 * @param {string} folder
 * @param {string} name
 */
export async function storedPictureUri(folder, name) {
  const path = `${await privateFolder(folder)}/${name}`;
  await sizeOfPath(path);
  return `file://${encodeURI(path)}`;
}
