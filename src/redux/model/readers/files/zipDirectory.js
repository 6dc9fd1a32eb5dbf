// Reads the list of entries at the end of a zip. fflate lists only a zip that is in memory whole, and one with photos
// can have gigabytes.
import { strFromU8 } from 'fflate';

import { checkFileCount, checkSize } from './fileLimits';

/** @import { ByteFile } from '@/redux/model/values/byteFile' */

const [END, END_64_LOCATOR, ENTRY, LOCAL_HEADER] = [0x06054b50, 0x07064b50, 0x02014b50, 0x04034b50];
const [END_BYTES, LOCATOR_BYTES, END_64_BYTES, ENTRY_BYTES, LOCAL_HEADER_BYTES] = [22, 20, 56, 46, 30];
const LONGEST_COMMENT = 0xffff;
const [IS_LOCKED, HAS_UTF8_NAME] = [1, 2048];

/** Stands for a number that is too large for its place, and is in the entry's Zip64 field. */
const IN_ZIP_64 = 0xffffffff;
const ZIP_64_FIELD = 1;

/**
 * A stretch of the file, with readers for its numbers of 2, 4 and 8 bytes. They throw past its end.
 * @param {ByteFile} file
 * @param {number} start
 * @param {number} length
 */
async function readStretch(file, start, length) {
  if (start > file.size) throw new RangeError();
  const bytes = await file.slice(start, start + length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const short = (/** @type {number} */ at) => view.getUint16(at, true);
  const long = (/** @type {number} */ at) => view.getUint32(at, true);
  return { bytes, short, long, huge: (/** @type {number} */ at) => long(at) + long(at + 4) * 2 ** 32 };
}

/** @param {ByteFile} file */
async function findDirectory(file) {
  const tailBytes = Math.min(file.size, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
  const tail = await readStretch(file, file.size - tailBytes, tailBytes);
  let at = tailBytes - END_BYTES;
  while (tail.long(at) !== END) at -= 1;
  if (at < LOCATOR_BYTES || tail.long(at - LOCATOR_BYTES) !== END_64_LOCATOR)
    return { count: tail.short(at + 10), length: tail.long(at + 12), start: tail.long(at + 16) };
  const end = await readStretch(file, tail.huge(at - LOCATOR_BYTES + 8), END_64_BYTES);
  return { count: end.huge(32), length: end.huge(40), start: end.huge(48) };
}

/**
 * Throws a RangeError for a damaged zip.
 * @param {ByteFile} file
 */
export async function readDirectory(file) {
  const { count, length, start } = await findDirectory(file);
  checkFileCount(count);
  checkSize(length, 'unzippedTooLarge');
  const { bytes, short, long, huge } = await readStretch(file, start, length);
  const entries = [];
  for (let at = 0; entries.length < count;) {
    if (long(at) !== ENTRY) throw new RangeError();
    const [flags, nameEnd] = [short(at + 8), at + ENTRY_BYTES + short(at + 28)];
    const stated = [long(at + 24), long(at + 20), long(at + 42)];
    let field = nameEnd;
    while (stated.includes(IN_ZIP_64) && short(field) !== ZIP_64_FIELD) field += 4 + short(field + 2);
    let taken = 0;
    const [size, packedSize, headerAt] = stated.map((value) =>
      value === IN_ZIP_64 ? huge(field + 4 + 8 * taken++) : value,
    );
    const [time, day] = [short(at + 12), short(at + 14)];
    entries.push({
      name: strFromU8(bytes.subarray(at + ENTRY_BYTES, nameEnd), !(flags & HAS_UTF8_NAME)).replaceAll('\\', '/'),
      modifiedAt: Date.UTC(1980 + (day >> 9), ((day >> 5) & 15) - 1, day & 31, time >> 11, (time >> 5) & 63),
      size,
      packedSize,
      headerAt,
      method: short(at + 10),
      crc: long(at + 16),
      isLocked: Boolean(flags & IS_LOCKED),
    });
    at = nameEnd + short(at + 30) + short(at + 32);
  }
  return entries;
}

/**
 * Where an entry's packed bytes begin. Throws a RangeError for a damaged zip.
 * @param {ByteFile} file
 * @param {number} headerAt
 */
export async function findData(file, headerAt) {
  const { short, long } = await readStretch(file, headerAt, LOCAL_HEADER_BYTES);
  if (long(0) !== LOCAL_HEADER) throw new RangeError();
  return headerAt + LOCAL_HEADER_BYTES + short(26) + short(28);
}
