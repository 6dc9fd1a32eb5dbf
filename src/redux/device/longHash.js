// A phone hashes on a native thread only what is in a file.
import { randomUUID } from 'expo-crypto';
import once from 'lodash/once';

import { toBytes } from '@/redux/model/formats/backupFormat';
import { appendNow, files, privateFolder, removePath, sha256OfPath } from './files';
import { SCRATCH_FOLDER } from './scratchFolder';

const removeLeftovers = once(() => files.removeFolder(SCRATCH_FOLDER).catch(() => {}));

/**
 * Lends a job a SHA-256 that holds none of its text in the JavaScript heap.
 * @param {(hash: { add: import('@/redux/model/formats/backupFormat').AddToHash, digest: () => Promise<string> }) => Promise<string>} job
 */
export async function withLongHash(job) {
  await removeLeftovers();
  const path = `${await privateFolder(SCRATCH_FOLDER)}/${randomUUID()}`;
  try {
    return await job({ add: (piece) => appendNow(path, toBytes(piece)), digest: () => sha256OfPath(path) });
  } finally {
    await removePath(path);
  }
}
