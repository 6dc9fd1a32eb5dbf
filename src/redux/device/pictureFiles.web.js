import memoize from 'lodash/memoize';

import { storedFile } from './files.web';

/** @type {typeof import('./pictureFiles').consumePicture} */
export async function consumePicture(uri) {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}

/** @type {typeof import('./pictureFiles').withPictureUri} */
export function withPictureUri(bytes, job) {
  const uri = URL.createObjectURL(new Blob([/** @type {BlobPart} */ (bytes)]));
  return job(uri).finally(() => URL.revokeObjectURL(uri));
}

/** Such a URI only points at the file on the disk, so one for each file can stay until the page closes. */
const uriOf = memoize(
  (/** @type {File} */ file) => URL.createObjectURL(file),
  ({ name, lastModified }) => `${name} ${lastModified}`,
);

/** @type {typeof import('./pictureFiles').storedPictureUri} */
export const storedPictureUri = async (folder, name) => uriOf(await storedFile(folder, name));
