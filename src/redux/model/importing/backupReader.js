// Reads a parsed backup of this app, and decides whether it may replace the log.
import chunk from 'lodash/chunk';
import isPlainObject from 'lodash/isPlainObject';

import { createJsonObject, SCHEMA_VERSION } from '../backupFormat';
import { byEntity } from '../counts';
import { readPreferences } from '../preferences';
import { ENTITIES } from '../records';

/** @import { Sha256 } from '../backupFormat' */
/** @import { Preferences } from '../preferences' */
/** @import { Pause } from './fileLimits' */
/** @import { Reading } from './reading' */

/**
 * @typedef {object} BackupFacts
 * @property {number | null} schemaVersion
 * @property {boolean} isKnownSchema
 * @property {string | null} createdAt
 * @property {'valid' | 'invalid' | 'missing'} checksum
 * @property {string | null} replaceBlocker Why the backup can only be merged.
 * @property {Preferences} preferences
 */

const RECORDS_PER_PIECE = 1000;

export const NO_DATA = 'This backup has no “data” section with records in it.';

/** @param {any} json */
export const hasData = (json) => isPlainObject(json?.data);

/**
 * @param {any} json
 * @param {Sha256} sha256
 * @param {Pause} pause
 * @returns {Promise<BackupFacts['checksum']>}
 */
async function checkChecksum({ checksumSha256, data }, sha256, pause) {
  if (typeof checksumSha256 !== 'string' || checksumSha256 === '') return 'missing';
  const object = createJsonObject();
  for (const [key, value] of Object.entries(data)) {
    if (!Array.isArray(value)) {
      object.addValue(key, value);
      continue;
    }
    await object.addList(key, async (append) => {
      for (const [index, records] of chunk(value, RECORDS_PER_PIECE).entries()) {
        await pause(index * RECORDS_PER_PIECE, value.length);
        append(records);
      }
    });
  }
  return (await sha256(object.finish())) === checksumSha256.toLowerCase() ? 'valid' : 'invalid';
}

/**
 * @param {any} json
 * @param {BackupFacts['checksum']} checksum
 */
function replaceBlockerOf({ schemaVersion, data }, checksum) {
  if (schemaVersion !== SCHEMA_VERSION) return 'This version of the app does not know the schema of this backup.';
  if (checksum === 'missing') return 'This backup has no checksum.';
  if (checksum === 'invalid') return 'The checksum does not match: the file was changed or damaged after its export.';
  const absent = ENTITIES.find((entity) => !Array.isArray(data[entity]));
  return absent ? `This backup has no list of ${absent}.` : null;
}

/**
 * @param {any} json A backup for which `hasData` holds.
 * @param {Sha256} sha256
 * @param {Pause} pause
 * @returns {Promise<{ facts: BackupFacts, reading: Reading }>}
 */
export async function readBackup(json, sha256, pause) {
  const { schemaVersion, createdAt, data } = json;
  const checksum = await checkChecksum(json, sha256, pause);
  const isDated = typeof createdAt === 'string' && /^\d{4}-/.test(createdAt) && !Number.isNaN(Date.parse(createdAt));
  const hasOtherSections = Object.keys(data).some((key) => ![...ENTITIES, 'preferences'].includes(key));
  return {
    facts: {
      schemaVersion: Number.isFinite(schemaVersion) ? schemaVersion : null,
      isKnownSchema: schemaVersion === SCHEMA_VERSION,
      createdAt: isDated ? new Date(createdAt).toISOString() : null,
      checksum,
      replaceBlocker: replaceBlockerOf(json, checksum),
      preferences: readPreferences(data.preferences),
    },
    reading: {
      source: 'backup',
      records: byEntity((entity) => (Array.isArray(data[entity]) ? data[entity] : [])),
      rejected: ENTITIES.filter((entity) => !Array.isArray(data[entity] ?? [])).map((entity) => ({
        entity,
        raw: data[entity],
        reason: `The backup's ${entity} are not a list.`,
      })),
      notices: hasOtherSections ? ['This backup has sections that the app does not know. They are not imported.'] : [],
      questions: [],
    },
  };
}
