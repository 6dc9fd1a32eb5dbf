// The browser's private file system. expo-sqlite keeps a folder of its own at the root.
import { writersOn } from './folderWriters';
import { withWorker } from './withWorker.web';

const APP_FOLDER = 'files';
const UNFINISHED = '.unfinished';

/**
 * @param {Blob} blob
 * @returns {import('@/redux/model/values/byteFile').ByteFile}
 */
export const fileOfBlob = (blob) => ({
  size: blob.size,
  slice: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
});

const appFolder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle(APP_FOLDER, { create: true });

/** @param {string} name */
const privateFolder = async (name) => (await appFolder()).getDirectoryHandle(name, { create: true });

/** The folders that are being opened. A screenful of thumbnails asks for one folder all at once. */
const opening = new Map();

/** @type {typeof privateFolder} */
function folderToRead(name) {
  if (!opening.has(name))
    opening.set(
      name,
      privateFolder(name).finally(() => opening.delete(name)),
    );
  return opening.get(name);
}

/** @param {string} folder @param {string} name */
export const storedFile = async (folder, name) => (await (await folderToRead(folder)).getFileHandle(name)).getFile();

/** @param {Error} error */
function ignoreMissing(error) {
  if (error.name !== 'NotFoundError') throw error;
}

/** @type {typeof files.remove} */
const remove = async (folder, name) => (await privateFolder(folder)).removeEntry(name).catch(ignoreMissing);

/**
 * The file gets its name only when it is whole.
 * @type {import('./folderWriters').Stream}
 */
const writeWhole = (folder, fill) =>
  withWorker(async (take) => {
    try {
      await take('start', [APP_FOLDER, folder, UNFINISHED]);
      // A copy of each piece would stay in memory until the worker's next collection of garbage.
      const name = await fill((bytes) => take('append', bytes, [/** @type {ArrayBuffer} */ (bytes.buffer)]));
      if (name === null) return;
      await remove(folder, name);
      await take('finish', name);
    } finally {
      await take('close')
        .then(() => remove(folder, UNFINISHED))
        .catch(() => {});
    }
  });

/** @type {import('./folderWriters').Write} */
const append = (folder, name, bytes) =>
  withWorker(async (take) => {
    try {
      await take('resume', [APP_FOLDER, folder, name]);
      await take('append', bytes);
      await take('flush');
    } finally {
      await take('close').catch(() => {});
    }
  });

/** @param {string} folder */
const removeFolder = async (folder) =>
  (await appFolder()).removeEntry(folder, { recursive: true }).catch(ignoreMissing);

/** @type {typeof import('./files').files} */
export const files = {
  ...writersOn(writeWhole, removeFolder, append),

  read: async (folder, name) => fileOfBlob(await storedFile(folder, name)),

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
};
