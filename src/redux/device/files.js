// The only file that uses react-native-fs. Its own text conversion is slow JavaScript, so bytes cross as base64.
// It cannot append raw bytes, and its ranged read fails on iOS, and past 2 GB on Android. expo-file-system, which is
// part of Expo, does those.
import { fromByteArray } from 'base64-js';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { UserError } from '@/redux/model/problems/errors';
import { writersOn } from './folderWriters';

/** @import { ByteFile } from '@/redux/model/values/byteFile' */

/** A multiple of 3, so that each piece is whole base64. */
const PIECE_BYTES = 3 * 65_536;
const UNFINISHED = '.unfinished';

/** iOS refuses writes while it still reports some free space. */
const NEARLY_FULL_BYTES = 100_000_000;

/**
 * The absolute path of a folder in the app's own storage, which is kept out of iCloud.
 * Store only relative paths: the iOS container can move.
 * @param {string} name
 */
export async function privateFolder(name) {
  const path = `${RNFS.DocumentDirectoryPath}/${name}`;
  await RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}

/** @param {string} name */
export async function cacheFolder(name) {
  const path = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.mkdir(path);
  return path;
}

/** The app's own folders, in which libraries leave files. Only Android has the external ones. */
export const SYSTEM_FOLDERS = {
  temporary: RNFS.TemporaryDirectoryPath,
  cache: RNFS.CachesDirectoryPath,
  externalCache: RNFS.ExternalCachesDirectoryPath,
  externalFiles: RNFS.ExternalDirectoryPath,
};

/** @param {string} path A file or a folder, which need not exist. */
export async function removePath(path) {
  if (await RNFS.exists(path)) await RNFS.unlink(path);
}

/** @param {string} path */
export const sizeOfPath = async (path) => Number((await RNFS.stat(path)).size);

/** On iOS a write to a full disk fails as "no such file", in the phone's language, or with no cause at all. */
async function failureOnIos() {
  const { freeSpace } = await RNFS.getFSInfo();
  return new UserError({ code: freeSpace < NEARLY_FULL_BYTES ? 'diskFull' : 'storageFailed' });
}

/**
 * The file gets its name only when it is whole. Write one at a time into a folder.
 * @param {string} folderPath
 * @param {import('./folderWriters').FillAndName} fill
 */
export async function writeWhole(folderPath, fill) {
  const unfinished = `${folderPath}/${UNFINISHED}`;
  try {
    await RNFS.writeFile(unfinished, '', 'base64');
    let size = 0;
    const name = await fill(async (bytes) => {
      size += bytes.length;
      for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
        await RNFS.appendFile(unfinished, fromByteArray(bytes.subarray(start, start + PIECE_BYTES)), 'base64');
      }
    });
    if (name === null) return;
    // An append makes the file anew if the system has cleared it, and on iOS can fail without an error.
    if ((await sizeOfPath(unfinished)) !== size) throw new UserError({ code: 'storageFailed' });
    await removePath(`${folderPath}/${name}`);
    await RNFS.moveFile(unfinished, `${folderPath}/${name}`);
  } catch (/** @type {any} */ error) {
    throw Platform.OS === 'ios' && ['ENOENT', 'ERNFS0'].includes(error?.code) ? await failureOnIos() : error;
  } finally {
    await removePath(unfinished).catch(() => {});
  }
}

/** @param {string} path */
const fileAt = (path) => new File(`file://${path.split('/').map(encodeURIComponent).join('/')}`);

/**
 * @template T
 * @param {File} file
 * @param {FileMode} mode
 * @param {(handle: import('expo-file-system').FileHandle) => T} work
 */
function withHandle(file, mode, work) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/**
 * Adds to a file, without the cost of base64. The library's own `write` crashes iOS on a full disk.
 * @param {string} path
 * @param {Uint8Array} bytes
 */
export async function appendNow(path, bytes) {
  try {
    const file = fileAt(path);
    if (!file.exists) file.create();
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  } catch (error) {
    throw Platform.OS === 'ios' ? await failureOnIos() : error;
  }
}

/**
 * @param {File} file
 * @returns {ByteFile}
 */
export const readInPlace = (file, size = file.size) => ({
  size,
  slice: async (start, end) =>
    withHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = start;
      return handle.readBytes(Math.max(0, Math.min(end, size) - start));
    }),
});

/** @param {string} path */
export const readPath = async (path) => readInPlace(fileAt(path), await sizeOfPath(path));

/**
 * Hashes on a native thread. iOS reads the file whole for that, outside the JavaScript heap.
 * @param {string} path
 */
export const sha256OfPath = (path) => RNFS.hash(path, 'sha256');

/** Durable files that only this app sees, each in a named folder. */
export const files = {
  ...writersOn(
    async (folder, fill) => writeWhole(await privateFolder(folder), fill),
    async (folder) => removePath(await privateFolder(folder)),
    async (folder, name, bytes) => appendNow(`${await privateFolder(folder)}/${name}`, bytes),
  ),

  /** @type {(folder: string, name: string) => Promise<ByteFile>} */
  read: async (folder, name) => readPath(`${await privateFolder(folder)}/${name}`),

  /** @type {(folder: string) => Promise<string[]>} The names of the whole files. */
  list: async (folder) => (await RNFS.readdir(await privateFolder(folder))).filter((name) => name !== UNFINISHED),

  /** @type {(folder: string, name: string) => Promise<void>} */
  remove: async (folder, name) => removePath(`${await privateFolder(folder)}/${name}`),
};
