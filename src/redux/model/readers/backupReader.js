// Reads a parsed backup of this app, and decides whether it may replace the log.
import { plural } from '@lingui/core/macro';
import isPlainObject from 'lodash/isPlainObject';
import truncate from 'lodash/truncate';

import { digestOfJson, SCHEMA_VERSION } from '@/redux/model/formats/backupFormat';
import { byEntity } from '@/redux/model/records/counts';
import { readDeletion, readMergedItem } from '@/redux/model/records/deletions';
import { storedKeys } from '@/redux/model/records/fields';
import { DEFAULT_PREFERENCES, readPreferences } from '@/redux/model/records/preferences';
import { ENTITIES, isOptional } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { fromBackupGroup } from './plan/importEntries';

/** @import { Sha256 } from '@/redux/model/formats/backupFormat' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { Pause } from './files/fileLimits' */
/** @import { Reading } from './reading' */

/**
 * @typedef {object} BackupFacts
 * @property {number | null} schemaVersion
 * @property {boolean} isKnownSchema
 * @property {string | null} createdAt
 * @property {'valid' | 'invalid' | 'missing'} checksum
 * @property {Problem | null} replaceBlocker Why the backup can only be merged.
 * @property {Preferences} preferences
 */

const MOST_NAMED_KEYS = 20;

/** @param {unknown} value */
const listOf = (value) => (Array.isArray(value) ? value : []);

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
  return (await digestOfJson(sha256, data, pause)) === checksumSha256.toLowerCase() ? 'valid' : 'invalid';
}

/**
 * @param {any} json
 * @param {BackupFacts['checksum']} checksum
 * @returns {Problem | null}
 */
function replaceBlockerOf({ schemaVersion, data }, checksum) {
  if (schemaVersion !== SCHEMA_VERSION) return { code: 'unknownSchema' };
  if (checksum === 'missing') return { code: 'noChecksum' };
  if (checksum === 'invalid') return { code: 'wrongChecksum' };
  const absent = ENTITIES.find((entity) => !Array.isArray(data[entity] ?? (isOptional(entity) && [])));
  return absent ? { code: 'listAbsent', section: absent } : null;
}

/**
 * Names every key of the data that no import reads, as "shots.flowRate".
 * @param {any} data
 * @param {Pause} pause
 */
async function describeUnknownKeys(data, pause) {
  const unknown = new Set();
  /** @param {string} path @param {unknown[]} objects @param {string[]} keys */
  function look(path, objects, keys) {
    const known = new Set(keys);
    return eachWithPauses(objects, pause, (object) => {
      if (!isPlainObject(object)) return;
      for (const key of Object.keys(/** @type {object} */ (object))) if (!known.has(key)) unknown.add(path + key);
    });
  }
  await look('', [data], [...ENTITIES, 'imported', 'deletions', 'mergedItems', 'preferences']);
  await look('preferences.', [data.preferences], Object.keys(DEFAULT_PREFERENCES));
  for (const entity of ENTITIES) await look(`${entity}.`, listOf(data[entity]), storedKeys(entity));
  if (unknown.size === 0) return [];

  const named = [...unknown].slice(0, MOST_NAMED_KEYS).map((key) => truncate(key, { length: 50, omission: '…' }));
  const keys = [...named, ...(unknown.size > named.length ? ['…'] : [])].join(', ');
  return [
    plural(unknown.size, {
      one: `# unknown key is not imported: ${keys}`,
      other: `# unknown keys are not imported: ${keys}`,
    }),
  ];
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
      records: byEntity((entity) => listOf(data[entity])),
      rejected: ENTITIES.filter((entity) => !Array.isArray(data[entity] ?? [])).map((entity) => ({
        entity,
        raw: data[entity],
        reasons: [{ code: 'notList', section: entity }],
      })),
      notices: await describeUnknownKeys(data, pause),
      importEntries: listOf(data.imported).flatMap(fromBackupGroup),
      deletions: [...listOf(data.deletions).flatMap(readDeletion), ...listOf(data.mergedItems).flatMap(readMergedItem)],
      questions: [],
    },
  };
}
