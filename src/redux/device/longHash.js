// A phone can hash off the JavaScript thread only by hashing a file, so the data is written to a temporary file first.
import { randomUUID } from 'expo-crypto';
import once from 'lodash/once';

import { toBytes } from '@/redux/model/formats/backupFormat';
import { appendNow, files, privateFolder, removePath, sha256OfPath } from './files';
import { SCRATCH_FOLDER } from './scratchFolder';

const removeLeftovers = once(() => files.removeFolder(SCRATCH_FOLDER).catch(() => {}));

/**
 * Runs a job that feeds a SHA-256 piece by piece. The pieces are not kept in the JavaScript heap.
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
