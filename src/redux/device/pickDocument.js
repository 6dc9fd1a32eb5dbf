import { getDocumentAsync } from 'expo-document-picker';

import { readPath, removePath, sizeOfPath } from './files';

/**
 * Offers files of every type, since Android greys out a .json that it takes for something else.
 * @param {(bytes: number) => void} checkSize Throws to refuse the file before it is read.
 * @returns {Promise<{ name: string, bytes: Uint8Array } | null>} null when nothing was chosen.
 */
export async function pickDocument(checkSize) {
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = decodeURIComponent(asset.uri.replace(/^file:\/\//, ''));
  try {
    checkSize(await sizeOfPath(copy));
    return { name: asset.name, bytes: await readPath(copy) };
  } finally {
    // The system clears the cache in time, so a copy that stays is no reason to refuse the file.
    await removePath(copy).catch(() => {});
  }
}
