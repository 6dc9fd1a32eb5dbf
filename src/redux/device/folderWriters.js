import memoize from 'lodash/memoize';

import { oneAtATime } from '@/redux/model/values/oneAtATime';

/** @typedef {(append: import('@/redux/model/values/byteFile').Append) => Promise<string | null>} FillAndName Gives the file's name, or null to drop it. */
/** @typedef {(folder: string, fill: FillAndName) => Promise<void>} Stream */

/**
 * Each folder has one temporary file for a write in progress, so its writes take turns. If the app is killed, the next
 * write reuses that file. One queue for all folders could deadlock: an automatic copy waits for the database, which a
 * snapshot may be holding.
 * @param {Stream} writeWhole
 * @param {(folder: string) => Promise<void>} removeFolder
 */
export function writersOn(writeWhole, removeFolder) {
  const turnsIn = memoize((/** @type {string} */ _folder) => oneAtATime());
  /** @type {Stream} */
  const stream = (folder, fill) => turnsIn(folder)(() => writeWhole(folder, fill));
  return {
    stream,

    /** @type {(folder: string, name: string, bytes: Uint8Array) => Promise<void>} */
    write: (folder, name, bytes) =>
      stream(folder, async (append) => {
        await append(new Uint8Array(bytes));
        return name;
      }),

    /** @type {typeof removeFolder} */
    removeFolder: (folder) => turnsIn(folder)(() => removeFolder(folder)),
  };
}
