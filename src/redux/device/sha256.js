// expo-crypto hashes only a whole buffer, on the JavaScript thread. So what is long is hashed as it arrives.
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { toBytes } from '@/redux/model/formats/backupFormat';
import { joinBytes, toHex } from '@/redux/model/values/byteFile';
import { withLongHash } from './longHash';

const MOST_HELD_LENGTH = 2_000_000;

/** @type {import('@/redux/model/formats/backupFormat').Sha256} */
export const sha256 = (fill) =>
  withLongHash(async (long) => {
    /** @type {Uint8Array[]} */
    const held = [];
    let length = 0;
    const isLong = () => length > MOST_HELD_LENGTH;
    await fill((piece) => {
      length += piece.length;
      if (isLong()) return Promise.all([...held.splice(0), piece].map(long.add));
      // Bytes are the caller's again once they are added.
      held.push(new Uint8Array(toBytes(piece)));
    });
    if (isLong()) return long.digest();
    return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, joinBytes(held))));
  });
