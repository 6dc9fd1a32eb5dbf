// A folder and a zip are the same to a reader: a list of named files.

/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './fileLimits' */

/**
 * @typedef {object} NamedFile
 * @property {string} name Its path within the folder or zip, with `/` between the parts.
 * @property {number} size In bytes. Check it before `open`, which unpacks a zip's entry into memory.
 * @property {number} modifiedAt In milliseconds, or 0. It only serves to compare the files of one list.
 * @property {(pause: Pause) => Promise<ByteFile>} open
 */

/** @param {string} path */
export const baseNameOf = (path) => path.slice(path.lastIndexOf('/') + 1);

/**
 * Leaves out the hidden files and folders that systems add, such as those of a zip that was made on a Mac.
 * @template {NamedFile} T
 * @param {T[]} files
 */
export const withoutHidden = (files) => files.filter(({ name }) => !/(^|\/)(\.[^./]|__MACOSX\/)/.test(name));

/**
 * Makes a function that finds a file by its name alone, whatever its folder and its case.
 * @param {NamedFile[]} files
 * @returns {(path: string) => NamedFile | undefined}
 */
export function createFileFinder(files) {
  const keyOf = (/** @type {string} */ path) => baseNameOf(path).toLowerCase();
  const byName = new Map(files.map((file) => [keyOf(file.name), file]));
  return (path) => byName.get(keyOf(path));
}
