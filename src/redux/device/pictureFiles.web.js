import { fromByteArray } from 'base64-js';

import { readWhole } from '@/redux/model/values/byteFile';
import { files } from './files';

/** @type {typeof import('./pictureFiles').consumePicture} */
export async function consumePicture(uri) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}

/**
 * A data URI, unlike a blob's, needs no one to revoke it.
 * @type {typeof import('./pictureFiles').storedPictureUri}
 */
export const storedPictureUri = async (folder, name) =>
  `data:image/jpeg;base64,${fromByteArray(await readWhole(await files.read(folder, name)))}`;
