// fflate's unzipSync keeps inflating past the size that an entry states, and its Unzip stream can mistake data
// for a header. So we use fflate only to list and to inflate, and find each entry's data ourselves.
import { Inflate, strFromU8, unzipSync, ZipPassThrough } from 'fflate';

import { UserError } from '@/redux/model/problems/errors';

/** @import { Pause } from './fileLimits' */
/** @typedef {{ name: string, size: number, start: number, end: number, method: number, crc: number, isLocked: boolean }} ZipEntry */

const [LOCAL_HEADER, DESCRIPTOR] = [0x04034b50, 0x08074b50];
const [IS_LOCKED, HAS_DESCRIPTOR, HAS_UTF8_NAME] = [1, 8, 2048];
const STORED = 0;

/** Deflate packs at most 1,032 to 1, so a step yields 4 MB at most. */
const STEP_BYTES = 4096;

const DAMAGED = /** @type {const} */ ({ code: 'zipDamaged' });

/**
 * @param {Uint8Array} bytes
 * @returns {ZipEntry[]}
 */
export function listZip(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (/** @type {number} */ at) => view.getUint16(at, true);
  const long = (/** @type {number} */ at) => view.getInt32(at, true);
  /** @type {Map<string, import('fflate').UnzipFileInfo>} */
  const directory = new Map();
  const entries = [];
  try {
    unzipSync(bytes, { filter: (file) => !directory.set(file.name, file) });
    for (let at = 0; entries.length < directory.size;) {
      while (long(at) !== LOCAL_HEADER) at += 1;
      const flags = short(at + 6);
      const nameEnd = at + 30 + short(at + 26);
      const file = directory.get(strFromU8(bytes.subarray(at + 30, nameEnd), !(flags & HAS_UTF8_NAME)));
      if (!file) throw new UserError(DAMAGED);
      const start = nameEnd + short(at + 28);
      const end = start + file.size;
      const crc = long(flags & HAS_DESCRIPTOR ? (long(end) === DESCRIPTOR ? end + 4 : end) : at + 14);
      const isLocked = Boolean(flags & IS_LOCKED);
      entries.push({ name: file.name, size: file.originalSize, method: file.compression, start, end, crc, isLocked });
      at = end;
    }
  } catch {
    throw new UserError(DAMAGED);
  }
  return entries;
}

/**
 * Unpacks one entry a piece at a time, and never more than the size that it states.
 * @param {Uint8Array} bytes
 * @param {ZipEntry} entry
 * @param {Pause} pause
 * @param {(piece: Uint8Array, start: number) => void} visit
 */
export async function eachUnzipped(bytes, { size, start, end, method, crc, isLocked }, pause, visit) {
  if (isLocked) throw new UserError({ code: 'zipLocked' });
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => {};
  let length = 0;
  /** @param {Uint8Array} piece */
  const append = (piece) => {
    if (length + piece.length > size) throw new UserError({ code: 'zipOverflows' });
    visit(piece, length);
    checksum.push(piece);
    length += piece.length;
  };
  const unpacker = method === STORED ? { push: append } : new Inflate(append);
  for (let at = start; at < end; at += STEP_BYTES) {
    try {
      unpacker.push(bytes.subarray(at, Math.min(at + STEP_BYTES, end)), at + STEP_BYTES >= end);
    } catch (error) {
      throw error instanceof UserError ? error : new UserError(DAMAGED);
    }
    await pause(at, bytes.length);
  }
  checksum.push(new Uint8Array(0), true);
  if (length !== size || (checksum.crc | 0) !== crc) throw new UserError(DAMAGED);
}

/**
 * @param {Uint8Array} bytes
 * @param {ZipEntry} entry
 * @param {Pause} pause
 */
export async function unzipEntry(bytes, entry, pause) {
  const content = new Uint8Array(entry.size);
  await eachUnzipped(bytes, entry, pause, (piece, start) => content.set(piece, start));
  return content;
}
