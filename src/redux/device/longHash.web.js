// A browser's own digest takes only a whole buffer, and copies it, so a large backup would be in memory twice.
import once from 'lodash/once';

import { toHex } from '@/redux/model/values/byteFile';

const STEP_BYTES = 2 ** 16;

/** @type {typeof import('./longHash').withLongHash} */
export function withLongHash(job) {
  const start = once(async () => ({
    hash: (await import('@noble/hashes/sha2.js')).sha256.create(),
    room: new Uint8Array(STEP_BYTES),
  }));
  const encoder = new TextEncoder();
  return job({
    async add(piece) {
      const { hash, room } = await start();
      if (typeof piece !== 'string') return void hash.update(piece);
      for (let at = 0; at < piece.length;) {
        // If the slice ends inside a surrogate pair, that half does not fit into `room`, so the next round encodes the
        // pair whole.
        const { read, written } = encoder.encodeInto(piece.slice(at, at + STEP_BYTES), room);
        hash.update(room.subarray(0, written));
        at += read;
      }
    },
    digest: async () => toHex((await start()).hash.digest()),
  });
}
