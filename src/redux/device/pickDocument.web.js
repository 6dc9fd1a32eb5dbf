import { getDocumentAsync } from 'expo-document-picker';

import { fileOfBlob } from './files.web';

/** @type {typeof import('./pickDocument').pickDocument} */
export async function pickDocument() {
  const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return { name: asset.name, file: fileOfBlob(asset.file) };
}

/**
 * A browser reads the picked file itself.
 * @type {typeof import('./pickDocument').erasePickedCopies}
 */
export async function erasePickedCopies() {}
