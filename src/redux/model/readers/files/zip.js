// A zip as a list of named files, each read only when it is needed. fflate's own unzip keeps inflating past the size
// that an entry states, so we use it only to inflate.
import { Inflate, ZipPassThrough } from 'fflate';

import { UserError } from '@/redux/model/problems/errors';
import { eachPiece, fileOf, partOf } from '@/redux/model/values/byteFile';
import { checkSize } from './fileLimits';
import { findData, readDirectory } from './zipDirectory';

/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Pause } from './fileLimits' */
/** @typedef {(piece: Uint8Array, start: number) => void} Visit */
/** @typedef {import('./namedFiles').NamedFile & { eachPiece: (pause: Pause, visit: Visit) => Promise<void> }} ZipEntry */

const STORED = 0;

/** Deflate packs at most 1,032 to 1, so a step yields 4 MB at most. */
const STEP_BYTES = 4096;

const DAMAGED = /** @type {const} */ ({ code: 'zipDamaged' });

/** @param {unknown} error @returns {never} */
function refuseIfDamaged(error) {
  throw error instanceof RangeError ? new UserError(DAMAGED) : error;
}

/**
 * Unpacks one entry a piece at a time, and never more than the size that it states.
 * @param {ByteFile} zip
 * @param {Awaited<ReturnType<typeof readDirectory>>[number]} entry
 * @param {Pause} pause
 * @param {Visit} visit
 */
async function eachUnzipped(zip, { size, packedSize, headerAt, method, crc, isLocked }, pause, visit) {
  if (isLocked) throw new UserError({ code: 'zipLocked' });
  const dataAt = await findData(zip, headerAt).catch(refuseIfDamaged);
  if (dataAt + packedSize > zip.size) throw new UserError(DAMAGED);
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
  await eachPiece(partOf(zip, dataAt, packedSize), async (packed, start) => {
    for (let at = 0; at < packed.length; at += STEP_BYTES) {
      try {
        unpacker.push(packed.subarray(at, at + STEP_BYTES), start + at + STEP_BYTES >= packedSize);
      } catch (error) {
        throw error instanceof UserError ? error : new UserError(DAMAGED);
      }
      await pause(dataAt + start + at, zip.size);
    }
  });
  checksum.push(new Uint8Array(0), true);
  if (length !== size || checksum.crc >>> 0 !== crc) throw new UserError(DAMAGED);
}

/**
 * @param {Pick<ZipEntry, 'size' | 'eachPiece'>} entry
 * @param {Pause} pause
 */
export async function unzipEntry(entry, pause) {
  checkSize(entry.size, 'unzippedTooLarge');
  const content = new Uint8Array(entry.size);
  await entry.eachPiece(pause, (piece, start) => content.set(piece, start));
  return content;
}

/**
 * @param {ByteFile} zip
 * @returns {Promise<ZipEntry[]>}
 */
export const listZip = async (zip) =>
  (await readDirectory(zip).catch(refuseIfDamaged)).map((listed) => {
    /** @type {ZipEntry} */
    const entry = {
      name: listed.name,
      size: listed.size,
      modifiedAt: listed.modifiedAt,
      eachPiece: (pause, visit) => eachUnzipped(zip, listed, pause, visit),
      open: async (pause) => fileOf([await unzipEntry(entry, pause)]),
    };
    return entry;
  });
