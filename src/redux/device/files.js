// The only file that uses react-native-fs. Its own text conversion is slow JavaScript, so bytes cross as base64.
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { UserError } from '@/redux/model/problems/errors';
import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { nextTurn } from './nextTurn';

/** A multiple of 3, so that each piece is whole base64. */
const PIECE_BYTES = 3 * 65_536;
const PIECE_CHARACTERS = (PIECE_BYTES / 3) * 4;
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

/**
 * On iOS a write to a full disk fails as "no such file", or with no cause at all.
 * @param {any} error
 */
async function withCause(error) {
  if (Platform.OS !== 'ios' || !['ENOENT', 'ERNFS0'].includes(error?.code)) return error;
  const { freeSpace } = await RNFS.getFSInfo();
  return new UserError({ code: freeSpace < NEARLY_FULL_BYTES ? 'diskFull' : 'storageFailed' });
}

/**
 * The file gets its name only when it is whole.
 * @param {string} path
 * @param {Uint8Array[]} pieces
 */
async function writeWhole(path, pieces) {
  const unfinished = path.slice(0, path.lastIndexOf('/') + 1) + UNFINISHED;
  try {
    await RNFS.writeFile(unfinished, '', 'base64');
    for (const piece of pieces) {
      for (let start = 0; start < piece.length; start += PIECE_BYTES) {
        await RNFS.appendFile(unfinished, fromByteArray(piece.subarray(start, start + PIECE_BYTES)), 'base64');
      }
    }
    await removePath(path);
    await RNFS.moveFile(unfinished, path);
  } catch (error) {
    throw await withCause(error).finally(() => removePath(unfinished).catch(() => {}));
  }
}

/** A folder has one unfinished file: the next write reuses what a kill left. */
const inTurn = oneAtATime();

/** @type {typeof writeWhole} */
export const writePath = (path, pieces) => inTurn(() => writeWhole(path, pieces));

/**
 * Android's heap cannot hold a large file as one string. On iOS, `read` declares its numbers as
 * pointers, which the New Architecture cannot pass.
 * @param {string} path
 * @returns {Promise<(index: number) => Promise<string>>}
 */
async function openPieces(path) {
  if (Platform.OS === 'android') return (index) => RNFS.read(path, PIECE_BYTES, index * PIECE_BYTES, 'base64');
  const whole = await RNFS.readFile(path, 'base64');
  return (index) => nextTurn().then(() => whole.slice(index * PIECE_CHARACTERS, (index + 1) * PIECE_CHARACTERS));
}

/**
 * @param {string} path
 * @returns {Promise<Uint8Array>}
 */
export async function readPath(path) {
  const bytes = new Uint8Array(await sizeOfPath(path));
  const pieceAt = await openPieces(path);
  for (let index = 0; index * PIECE_BYTES < bytes.length; index += 1) {
    bytes.set(toByteArray(await pieceAt(index)), index * PIECE_BYTES);
  }
  return bytes;
}

/** Durable files that only this app sees, each in a named folder. */
export const files = {
  /** @type {(folder: string, name: string, pieces: Uint8Array[]) => Promise<void>} */
  write: async (folder, name, pieces) => writePath(`${await privateFolder(folder)}/${name}`, pieces),

  /** @type {(folder: string, name: string) => Promise<Uint8Array>} */
  read: async (folder, name) => readPath(`${await privateFolder(folder)}/${name}`),

  /** @type {(folder: string) => Promise<string[]>} The names of the whole files. */
  list: async (folder) => (await RNFS.readdir(await privateFolder(folder))).filter((name) => name !== UNFINISHED),

  /** @type {(folder: string, name: string) => Promise<void>} */
  remove: async (folder, name) => removePath(`${await privateFolder(folder)}/${name}`),

  /** @type {(folder: string) => Promise<void>} */
  removeFolder: async (folder) => removePath(await privateFolder(folder)),
};
