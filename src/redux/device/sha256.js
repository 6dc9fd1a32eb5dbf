// expo-crypto hashes only a whole buffer, on the JavaScript thread. So what is large goes through a file.
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import once from 'lodash/once';

import { joinBytes, toHex } from '@/redux/model/values/byteFile';
import { appendNow, files, privateFolder, removePath, sha256OfPath } from './files';
import { SCRATCH_FOLDER } from './scratchFolder';

const MOST_HELD_BYTES = 4_000_000;

const removeLeftovers = once(() => files.removeFolder(SCRATCH_FOLDER).catch(() => {}));

/** @param {Uint8Array<ArrayBuffer>} bytes */
const sha256OfBytes = async (bytes) => toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));

/** @type {import('@/redux/model/formats/backupFormat').Sha256} */
export async function sha256(fill) {
  await removeLeftovers();
  const path = `${await privateFolder(SCRATCH_FOLDER)}/${randomUUID()}`;
  /** @type {Uint8Array[]} */
  const held = [];
  let [heldBytes, isInFile] = [0, false];
  function moveToFile() {
    appendNow(path, joinBytes(held.splice(0)));
    [heldBytes, isInFile] = [0, true];
  }
  try {
    await fill((piece) => {
      held.push(piece);
      heldBytes += piece.length;
      if (heldBytes > MOST_HELD_BYTES) moveToFile();
    });
    if (!isInFile) return await sha256OfBytes(joinBytes(held));
    moveToFile();
    return await sha256OfPath(path);
  } finally {
    await removePath(path);
  }
}
