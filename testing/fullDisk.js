import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The bytes of all the files in a folder. */
export const usedBytes = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => statSync(join(folder, name)))
    .reduce((total, entry) => total + (entry.isFile() ? entry.size : 0), 0);

/** An app's `onCall` that refuses every commit and every file, as long as its folder holds more than `most` bytes. */
export const diskOf =
  (folder, most) =>
  (name, [statement]) => {
    const isCommit = statement === 'COMMIT';
    if (!(isCommit || /^files\.(stream|write|append)/.test(name)) || usedBytes(folder) <= most) return;
    throw new Error(isCommit ? 'database or disk is full' : 'ENOSPC: no space left on device');
  };
