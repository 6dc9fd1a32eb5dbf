import { getDocumentAsync } from 'expo-document-picker';

import { readPath, removePath, SYSTEM_FOLDERS } from './files';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {import('@/redux/model/values/byteFile').ByteFile} file
 * @property {() => Promise<void>} [release] Call it once the file has been read.
 */

/** The picker copies a file before the app can read it, and a kill leaves that copy behind. */
export const erasePickedCopies = () => removePath(`${SYSTEM_FOLDERS.cache}/DocumentPicker`);

/**
 * Offers files of every type, since Android greys out a .json that it takes for something else.
 * @returns {Promise<PickedFile[]>} None when nothing was chosen.
 */
export async function pickDocuments() {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, copyToCacheDirectory: true });
  return Promise.all(
    (assets ?? []).map(async ({ name, uri }) => {
      const copy = decodeURIComponent(uri.replace(/^file:\/\//, ''));
      // The system clears the cache in time, so a copy that stays is no reason to refuse the file.
      return { name, file: await readPath(copy), release: () => removePath(copy).catch(() => {}) };
    }),
  );
}
