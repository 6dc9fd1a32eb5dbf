import memoize from 'lodash/memoize';

import { oneAtATime } from '@/redux/model/values/oneAtATime';

/** @typedef {(append: import('@/redux/model/values/byteFile').Append) => Promise<string | null>} FillAndName Gives the file's name, or null to drop it. */
/** @typedef {(folder: string, fill: FillAndName) => Promise<void>} Stream */
/** @typedef {(folder: string, name: string, bytes: Uint8Array) => Promise<void>} Write */

/**
 * Each folder has one temporary file for a write in progress, so its writes take turns. If the app is killed, the next
 * write reuses that file. One queue for all folders could deadlock: an automatic copy waits for the database, which a
 * snapshot may be holding.
 * @param {Stream} writeWhole
 * @param {(folder: string) => Promise<void>} removeFolder
 * @param {Write} append
 */
export function writersOn(writeWhole, removeFolder, append) {
  const turnsIn = memoize((/** @type {string} */ _folder) => oneAtATime());
  /** @type {Stream} */
  const stream = (folder, fill) => turnsIn(folder)(() => writeWhole(folder, fill));
  return {
    stream,

    /** @type {Write} */
    write: (folder, name, bytes) =>
      stream(folder, async (add) => {
        await add(new Uint8Array(bytes));
        return name;
      }),

    /** @type {Write} Adds to the end of a file, which it makes if need be. A failure can leave a part of the bytes. */
    append: (folder, name, bytes) => turnsIn(folder)(() => append(folder, name, bytes)),

    /** @type {typeof removeFolder} */
    removeFolder: (folder) => turnsIn(folder)(() => removeFolder(folder)),
  };
}
