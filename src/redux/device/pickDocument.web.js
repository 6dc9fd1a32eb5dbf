import { getDocumentAsync } from 'expo-document-picker';

import { fileOfBlob } from './files.web';

/** @type {typeof import('./pickDocument').pickDocuments} */
export async function pickDocuments() {
  const { assets } = await getDocumentAsync({ type: '*/*', multiple: true, base64: false });
  for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
  return (assets ?? []).flatMap(({ name, file }) => (file ? { name, file: fileOfBlob(file) } : []));
}

/**
 * A browser reads the picked file itself.
 * @type {typeof import('./pickDocument').erasePickedCopies}
 */
export async function erasePickedCopies() {}
