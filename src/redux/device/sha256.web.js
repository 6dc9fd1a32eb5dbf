// A browser's own digest takes only a whole buffer, and copies it.
import { toHex } from '@/redux/model/values/byteFile';

/** @type {typeof import('./sha256').sha256} */
export async function sha256(fill) {
  const hash = (await import('@noble/hashes/sha2.js')).sha256.create();
  await fill((piece) => void hash.update(piece));
  return toHex(hash.digest());
}
