import { getDocumentAsync } from 'expo-document-picker';

/** @type {typeof import('./pickDocument').pickDocument} */
export async function pickDocument(checkSize) {
  const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  checkSize(asset.file.size);
  return { name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
}
