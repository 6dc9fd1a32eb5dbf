// expo-crypto hashes only a whole buffer, on the JavaScript thread. So what is long is hashed as it arrives.
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { toUtf8 } from '@/redux/model/formats/backupFormat';
import { toHex } from '@/redux/model/values/byteFile';
import { withLongHash } from './longHash';

const MOST_HELD_CHARACTERS = 2_000_000;

/** @type {import('@/redux/model/formats/backupFormat').Sha256} */
export const sha256 = (fill) =>
  withLongHash(async (long) => {
    /** @type {string[] | null} */
    let held = [];
    let length = 0;
    await fill((text) => {
      if (!held) return long.add(text);
      held.push(text);
      if ((length += text.length) <= MOST_HELD_CHARACTERS) return;
      held.forEach(long.add);
      held = null;
    });
    if (!held) return long.digest();
    return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, toUtf8(held.join('')))));
  });
