// A browser's own digest takes only a whole buffer, and copies it.
import { toHex } from '@/redux/model/values/byteFile';

const STEP_BYTES = 2 ** 16;

/** @type {typeof import('./longHash').withLongHash} */
export async function withLongHash(job) {
  const hash = (await import('@noble/hashes/sha2.js')).sha256.create();
  const [encoder, room] = [new TextEncoder(), new Uint8Array(STEP_BYTES)];
  return job({
    add(text) {
      for (let at = 0; at < text.length;) {
        // Half a pair at the end of such a slice finds no room, and so stays with its other half.
        const { read, written } = encoder.encodeInto(text.slice(at, at + STEP_BYTES), room);
        hash.update(room.subarray(0, written));
        at += read;
      }
    },
    digest: async () => toHex(hash.digest()),
  });
}
