// The JSON backup. It is written in pieces, so that a large log never freezes the screen and is never in memory whole.
import { encode as toBase64 } from 'uint8-base64';

import { joinBytes } from '@/redux/model/values/byteFile';
import { eachChunk } from '@/redux/model/values/eachChunk';

/** @import { Append } from '@/redux/model/values/byteFile' */
/** @typedef {(text: string) => unknown} AddText Await each call before making the next. */
/** @typedef {(piece: string | Uint8Array) => unknown} AddToHash Text counts as UTF-8. Await it. */
/** @typedef {(fill: (add: AddToHash) => unknown) => Promise<string>} Sha256 The lower-case hex digest of what `fill` adds. */
/** @typedef {{ size: number, digest: string }} Part A stretch of a file's bytes, with its SHA-256. */

/**
 * @typedef {object} JsonObject
 * @property {(key: string, value: unknown) => Promise<unknown>} addValue
 * @property {(key: string, fill: (append: (records: unknown[]) => unknown) => Promise<void>) => Promise<void>} addList
 *   `fill` appends lists that are not empty, and awaits each.
 */

/** @typedef {(object: JsonObject) => Promise<void>} AddMembers */

/**
 * @typedef {object} PhotoFiles
 * @property {string[]} names The SHA-256 of each.
 * @property {(sha256: string, index: number) => Promise<Uint8Array | null>} read null for one that is lost.
 */

const BACKUP_FORMAT = 'espresso-log-backup';
export const SCHEMA_VERSION = 1;

const RECORDS_PER_PIECE = 100;

/** The last bytes of every backup and snapshot. */
export const END_OF_BACKUP = '}\n';

/** @param {string} text */
export const toUtf8 = (text) => new TextEncoder().encode(text);

/** @param {string | Uint8Array} piece */
export const toBytes = (piece) => (typeof piece === 'string' ? toUtf8(piece) : piece);

/**
 * Gives the text that `JSON.stringify` gives for an object, a member or a few records at a time.
 * @param {AddText} add
 * @param {AddMembers} addMembers
 */
export async function addObject(add, addMembers) {
  let isEmpty = true;
  /** @param {string} key */
  function keyOf(key) {
    const text = `${isEmpty ? '{' : ','}${JSON.stringify(key)}:`;
    isEmpty = false;
    return text;
  }
  await addMembers({
    addValue: async (key, value) => add(keyOf(key) + JSON.stringify(value)),
    async addList(key, fill) {
      let lead = `${keyOf(key)}[`;
      await fill((records) => {
        const text = lead + JSON.stringify(records).slice(1, -1);
        lead = ',';
        return add(text);
      });
      await add(lead === ',' ? ']' : `${lead}]`);
    },
  });
  await add(isEmpty ? '{}' : '}');
}

/**
 * The SHA-256 of `JSON.stringify(parsed)`.
 * @param {Sha256} sha256
 * @param {object} parsed
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 */
export const digestOfJson = (sha256, parsed, pause) =>
  sha256((add) =>
    addObject(add, async (object) => {
      for (const [key, value] of Object.entries(parsed)) {
        if (!Array.isArray(value)) await object.addValue(key, value);
        else await object.addList(key, (append) => eachChunk(value, RECORDS_PER_PIECE, pause, append));
      }
    }),
  );

/**
 * Writes the member `photoFiles`, if there are photos, with one photo on each line. A photo's name is its checksum.
 * @param {Append} append
 * @param {PhotoFiles} [photoFiles]
 * @returns {Promise<{ size: number, lost: number }>} The bytes written, and how many photos could not be read.
 */
export async function writePhotoFiles(append, photoFiles) {
  const written = { size: 0, lost: 0 };
  /** @param {(string | Uint8Array)[]} pieces */
  function add(...pieces) {
    const bytes = joinBytes(pieces.map(toBytes));
    written.size += bytes.length;
    return append(bytes);
  }
  for (const [index, sha256] of photoFiles?.names.entries() ?? []) {
    const bytes = await photoFiles?.read(sha256, index);
    const lead = written.size === 0 ? ',"photoFiles":[' : ',';
    if (bytes) await add(`${lead}\n{"sha256":"${sha256}","base64":"`, toBase64(bytes), '"}');
    else written.lost += 1;
  }
  if (written.size > 0) await add(']');
  return written;
}

/**
 * Writes a backup, or with `addTables` a snapshot. Each checksum comes after the data that it covers, so no data has to
 * stay in memory.
 * @param {Append} append
 * @param {Sha256} sha256
 * @param {{ createdAt: string, addData: AddMembers, addTables?: AddMembers, photoFiles?: PhotoFiles }} content
 * @returns {Promise<{ checksums: string[], parts: Part[], photos: { size: number, lost: number } }>} The parts make up
 *   the whole file but for its photos.
 */
export async function writeBackup(append, sha256, { createdAt, addData, addTables, photoFiles }) {
  /** @type {Part[]} */
  const parts = [];
  /** @param {(add: AddText) => unknown} fill */
  async function writePart(fill) {
    let size = 0;
    const digest = await sha256((addToHash) =>
      fill(async (text) => {
        const bytes = toUtf8(text);
        size += bytes.length;
        await addToHash(bytes);
        await append(bytes);
      }),
    );
    parts.push({ size, digest });
    return digest;
  }
  /** @type {(key: string, addMembers: AddMembers, checksumKey: string) => Promise<string>} */
  async function writeSummed(key, addMembers, checksumKey) {
    await writePart((add) => add(`,"${key}":`));
    const checksum = await writePart((add) => addObject(add, addMembers));
    await writePart((add) => add(`,"${checksumKey}":"${checksum}"`));
    return checksum;
  }

  const head = { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, createdAt };
  await writePart((add) => add(JSON.stringify(head).slice(0, -1)));
  const checksums = [await writeSummed('data', addData, 'checksumSha256')];
  if (addTables) checksums.push(await writeSummed('tables', addTables, 'tablesSha256'));
  const photos = await writePhotoFiles(append, photoFiles);
  await writePart((add) => add(END_OF_BACKUP));
  return { checksums, parts, photos };
}
