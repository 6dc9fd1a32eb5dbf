import { randomUUID } from 'expo-crypto';

import { readWhole } from '@/redux/model/values/byteFile';
import { appendNow, cacheFolder, privateFolder, readPath, removePath, sizeOfPath } from './files';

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
 * Gives some bytes a URI for as long as a job takes.
 * @template T
 * @param {Uint8Array} bytes
 * @param {(uri: string) => Promise<T>} job
 */
export async function withPictureUri(bytes, job) {
  // The manipulator's own folder, so that photoCopies.js removes what a kill leaves behind.
  // eslint-disable-next-line lingui/no-unlocalized-strings -- A folder.
  const path = `${await cacheFolder('ImageManipulator')}/${randomUUID()}`;
  try {
    await appendNow(path, bytes);
    return await job(`file://${encodeURI(path)}`);
  } finally {
    await removePath(path);
  }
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
