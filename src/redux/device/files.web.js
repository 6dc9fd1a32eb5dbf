// The browser's private file system. expo-sqlite keeps a folder of its own at the root.
import { joinBytes } from '@/redux/model/values/byteFile';
import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { withWorker } from './withWorker.web';

const APP_FOLDER = 'files';
const UNFINISHED = '.unfinished';

/**
 * @param {Blob} blob
 * @returns {import('@/redux/model/values/byteFile').ByteFile}
 */
export const fileOfBlob = (blob) => ({
  size: blob.size,
  async slice(start, end, room) {
    const buffer = await blob.slice(start, end).arrayBuffer();
    const bytes = joinBytes([new Uint8Array(buffer)], room);
    // This frees it at once.
    buffer.transfer?.(0);
    return bytes;
  },
});

const appFolder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle(APP_FOLDER, { create: true });

/** @param {string} name */
const privateFolder = async (name) => (await appFolder()).getDirectoryHandle(name, { create: true });

/** @param {Error} error */
function ignoreMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
}

/** @type {typeof files.remove} */
const remove = async (folder, name) => (await privateFolder(folder)).removeEntry(name).catch(ignoreMissing);

/**
 * The file gets its name only when it is whole.
 * @type {typeof files.write}
 */
const writeWhole = (folder, name, pieces) =>
  withWorker(async (take) => {
    try {
      await take('start', [APP_FOLDER, folder, UNFINISHED]);
      for (const piece of pieces) await take('append', piece);
      await remove(folder, name);
      await take('finish', name);
    } catch (error) {
      await remove(folder, UNFINISHED).catch(() => {});
      throw error;
    }
  });

/** A folder has one unfinished file: the next write reuses what a kill left. */
const inTurn = oneAtATime();

/** @type {typeof import('./files').files} */
export const files = {
  write: (folder, name, pieces) => inTurn(() => writeWhole(folder, name, pieces)),

  read: async (folder, name) => fileOfBlob(await (await (await privateFolder(folder)).getFileHandle(name)).getFile()),

  async list(folder) {
    const names = [];
    for await (const handle of /** @type {any} */ (await privateFolder(folder)).values()) {
      if (handle.name === UNFINISHED) continue;
      // Where release 1.0.0 was cut short in a write, it left an empty file.
      if ((await handle.getFile().catch(ignoreMissing))?.size) names.push(handle.name);
    }
    return names;
  },

  remove,

  removeFolder: async (folder) => (await appFolder()).removeEntry(folder, { recursive: true }).catch(ignoreMissing),
};
