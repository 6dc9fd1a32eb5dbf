// The JSON backup. It is built in pieces, so that a large log never holds the screen or becomes one string.
import { eachChunk } from '@/redux/model/values/eachChunk';

/** @typedef {(text: string) => void} AddText */
/** @typedef {(fill: (add: AddText) => unknown) => Promise<string>} Sha256 The lower-case hex digest of what `fill` adds, as UTF-8. */
/** @typedef {ReturnType<typeof createJsonObject>} JsonObject */

const BACKUP_FORMAT = 'espresso-log-backup';
export const SCHEMA_VERSION = 1;

const RECORDS_PER_PIECE = 200;

/** @param {string} text */
export const toUtf8 = (text) => new TextEncoder().encode(text);

/**
 * Gives the text that `JSON.stringify` gives for an object, a member or a few records at a time.
 * @param {AddText} add
 */
export function createJsonObject(add) {
  let isEmpty = true;
  /** @param {string} key */
  function addKey(key) {
    add(`${isEmpty ? '{' : ','}${JSON.stringify(key)}:`);
    isEmpty = false;
  }
  return {
    /** @param {string} key @param {unknown} value */
    addValue(key, value) {
      addKey(key);
      add(JSON.stringify(value));
    },
    /**
     * @param {string} key
     * @param {(append: (records: unknown[]) => void) => Promise<void>} fill Appends lists that are not empty.
     */
    async addList(key, fill) {
      addKey(key);
      let lead = '[';
      await fill((records) => {
        add(lead + JSON.stringify(records).slice(1, -1));
        lead = ',';
      });
      add(lead === '[' ? '[]' : ']');
    },
    finish: () => add(isEmpty ? '{}' : '}'),
  };
}

/**
 * The pieces of an object, and their SHA-256.
 * @param {Sha256} sha256
 * @param {(object: JsonObject) => Promise<void>} fill
 */
export async function buildJson(sha256, fill) {
  /** @type {Uint8Array[]} */
  const pieces = [];
  const digest = await sha256(async (add) => {
    const object = createJsonObject((text) => {
      pieces.push(toUtf8(text));
      add(text);
    });
    await fill(object);
    object.finish();
  });
  return { pieces, digest };
}

/**
 * The SHA-256 of `JSON.stringify(parsed)`.
 * @param {Sha256} sha256
 * @param {object} parsed
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 */
export const digestOfJson = (sha256, parsed, pause) =>
  sha256(async (add) => {
    const object = createJsonObject(add);
    for (const [key, value] of Object.entries(parsed)) {
      if (!Array.isArray(value)) object.addValue(key, value);
      else await object.addList(key, (append) => eachChunk(value, RECORDS_PER_PIECE, pause, append));
    }
    object.finish();
  });

/**
 * The whole file around its `data`.
 * @param {{ createdAt: string, checksumSha256: string, data: Uint8Array[] }} content
 * @param {Uint8Array[]} [more] Further members, each after a comma.
 */
export function wrapBackup({ createdAt, checksumSha256, data }, more = []) {
  const head = { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, createdAt, checksumSha256 };
  return [toUtf8(`${JSON.stringify(head).slice(0, -1)},"data":`), ...data, ...more, toUtf8('}\n')];
}
