// The JSON backup. It is built in pieces, so that a large log never holds the screen or becomes one string.

/** @typedef {(pieces: Uint8Array[]) => Promise<string>} Sha256 */

const BACKUP_FORMAT = 'espresso-log-backup';
export const SCHEMA_VERSION = 1;

/** @param {string} text */
export const toUtf8 = (text) => new TextEncoder().encode(text);

/** Builds the UTF-8 bytes that `JSON.stringify` gives for an object, a member or a few records at a time. */
export function createJsonObject() {
  /** @type {Uint8Array[]} */
  const pieces = [];
  const add = (/** @type {string} */ text) => void pieces.push(toUtf8(text));
  const addKey = (/** @type {string} */ key) => add(`${pieces.length ? ',' : '{'}${JSON.stringify(key)}:`);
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
    finish: () => [...pieces, toUtf8(pieces.length ? '}' : '{}')],
  };
}

/**
 * The whole file around its `data`.
 * @param {{ createdAt: string, checksumSha256: string, data: Uint8Array[] }} content
 * @param {Uint8Array[]} [more] Further members, each after a comma.
 */
export function wrapBackup({ createdAt, checksumSha256, data }, more = []) {
  const head = { format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, createdAt, checksumSha256 };
  return [toUtf8(`${JSON.stringify(head).slice(0, -1)},"data":`), ...data, ...more, toUtf8('}\n')];
}
