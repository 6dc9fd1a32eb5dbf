// What the log remembers of imported files, so that the next version of one is recognised.
import * as v from '@badrap/valita';
import groupBy from 'lodash/groupBy';
import omitBy from 'lodash/omitBy';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { ENTITIES } from '@/redux/model/records/records';
import { inUtc, validateRecord } from '@/redux/model/records/validation';
import { isId, stableId } from '@/redux/model/values/ids';
import { wallClockOf } from '@/redux/model/values/time';
import { isBlank } from '@/redux/model/records/fields';

/** @import { Entity, Shot } from '@/redux/model/records/records' */
/** @import { Values } from './versions' */

/**
 * "That record of a file is this local one". Where the local one is gone, it was deleted or discarded here.
 * @typedef {object} ImportEntry
 * @property {Entity} entity
 * @property {string} id The file's id for the record, that of its item in quarantine, or a link (links.js).
 * @property {string} localId
 * @property {string} source The same for all versions of one file. Empty when it is not known.
 * @property {Values | null} fileValues What the file said last, as `comparable` gives it.
 */

/**
 * Whether the local record has another id than the file gives it. A row of our CSV is remembered as "id version".
 * @param {ImportEntry} entry
 */
export const isMoved = ({ id, localId }) => id !== localId && !id.startsWith(`${localId} `);

/** @type {Record<string, (record: any) => string>} */
const SEEN_AS = {
  // On the file's own clock, and without the seconds that a spreadsheet drops on saving.
  pulledAt: (/** @type {Shot} */ shot) => wallClockOf(shot).slice(0, 16),
  name: ({ name }) => nameKey(name),
  // A digest, so that the words of a deleted shot are really gone.
  notes: ({ notes }) => stableId(notes.replace(/\r\n?/g, '\n')).slice(0, 13),
};

/**
 * A record's values in the form in which they are compared and remembered. Blank ones are left out.
 * @param {Values} record
 * @param {string[]} keys
 */
export function comparable(record, keys) {
  /** @type {Values} */
  const fileValues = {};
  for (const key of keys) if (!isBlank(record[key])) fileValues[key] = SEEN_AS[key]?.(record) ?? record[key];
  return fileValues;
}

/**
 * The same for a record in quarantine, of which only the valid values count.
 * @param {Entity} entity
 * @param {any} raw
 * @param {string[]} keys
 */
export function comparableInQuarantine(entity, raw, keys) {
  const faultyKeys = validateRecord(entity, { ...raw }).faults?.map(({ key }) => key) ?? [];
  const values = omitBy({ ...raw }, (value, key) => value === '' || faultyKeys.includes(key));
  if (entity === 'shots' && values.pulledAt) values.pulledAt = inUtc(values.pulledAt);
  return comparable(values, keys);
}

/**
 * Whether two fileValues values agree. Saving a spreadsheet makes 12 of "12.0", and 93.33333 of 93.33333333333333.
 * @param {any} a
 * @param {any} b
 */
export const isSame = (a, b) => a === b || Math.abs(a - b) < 1e-4;

/** @param {{ keys: string[], fileValues: Values, entry?: ImportEntry }} match */
export const isUnchangedInFile = ({ keys, fileValues, entry }) =>
  keys.every((key) => entry?.fileValues && isSame(fileValues[key], entry.fileValues[key]));

/**
 * As a backup holds them: in groups, which count as one record each against the limit on files.
 * @param {ImportEntry[]} entries
 */
export const toBackupGroups = (entries) =>
  Object.values(groupBy(entries, ({ entity, source }) => `${entity} ${source}`)).map((group) => ({
    entity: group[0].entity,
    source: group[0].source,
    records: group.map(({ id, localId, fileValues }) => ({
      id,
      localId: localId === id ? undefined : localId,
      seen: fileValues,
    })),
  }));

const BACKUP_GROUP = v.object({
  entity: v.union(...ENTITIES.map((entity) => v.literal(entity))),
  source: v.string(),
  records: v.array(
    v.object({
      id: v.string(),
      localId: v.string().assert(isId).optional(),
      seen: v.record(v.union(v.string(), v.number(), v.boolean())).nullable(),
    }),
  ),
});

/**
 * @param {unknown} group
 * @returns {ImportEntry[]} None, when it cannot be read.
 */
export function fromBackupGroup(group) {
  const result = BACKUP_GROUP.try(group, { mode: 'strip' });
  if (!result.ok) return [];
  const { entity, source, records } = result.value;
  return records.map(({ id, localId = id, seen }) => ({ entity, id, localId, source, fileValues: seen }));
}
