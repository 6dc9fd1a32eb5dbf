// expo-crypto hashes only a whole buffer, on the JavaScript thread. Longer data therefore goes to longHash.js, piece by
// piece.
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { toBytes } from '@/redux/model/formats/backupFormat';
import { joinBytes, toHex } from '@/redux/model/values/byteFile';
import { withLongHash } from './longHash';

const MOST_BUFFERED_LENGTH = 2_000_000;

/** @type {import('@/redux/model/formats/backupFormat').Sha256} */
export const sha256 = (fill) =>
  withLongHash(async (long) => {
    /** @type {Uint8Array[]} */
    const buffered = [];
    let length = 0;
    const isLong = () => length > MOST_BUFFERED_LENGTH;
    await fill((piece) => {
      length += piece.length;
      if (isLong()) return Promise.all([...buffered.splice(0), piece].map(long.add));
      // A copy, since the caller may reuse its bytes as soon as this returns.
      buffered.push(new Uint8Array(toBytes(piece)));
    });
    if (isLong()) return long.digest();
    return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, joinBytes(buffered))));
  });
