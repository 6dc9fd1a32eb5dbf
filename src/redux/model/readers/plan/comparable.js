// Saving a file in a spreadsheet program changes how its values are written. These comparisons ignore such changes.
import omitBy from 'lodash/omitBy';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { isBlank } from '@/redux/model/records/fields';
import { inUtc, validateRecord } from '@/redux/model/records/validation';
import { stableId } from '@/redux/model/values/ids';
import { wallClockOf } from '@/redux/model/values/time';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Values } from './versions' */

/** @type {Record<string, (record: any) => string>} */
const COMPARED_AS = {
  // The local time, without the seconds that a spreadsheet drops.
  pulledAt: (shot) => wallClockOf(shot).slice(0, 16),
  name: ({ name }) => nameKey(name),
  // A digest, so that an import entry does not keep the words of a deleted shot.
  notes: ({ notes }) => stableId(notes.replace(/\r\n?/g, '\n')).slice(0, 13),
};

/**
 * A record's values in the form in which they are compared, and stored in an import entry. Blank ones are left out.
 * @param {Values} record
 * @param {string[]} keys
 */
export function comparable(record, keys) {
  /** @type {Values} */
  const values = {};
  for (const key of keys) if (!isBlank(record[key])) values[key] = COMPARED_AS[key]?.(record) ?? record[key];
  return values;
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

/** A spreadsheet makes 12 of "12.0", and 93.33333 of 93.33333333333333. @param {any} a @param {any} b */
export const isSame = (a, b) => a === b || Math.abs(a - b) < 1e-4;

/**
 * Whether a file says what it said at an earlier import.
 * @param {{ keys: string[], fileValues: Values }} now
 * @param {{ fileValues: Values | null }} [earlier]
 */
export const isUnchanged = ({ keys, fileValues }, earlier) =>
  keys.every((key) => earlier?.fileValues && isSame(fileValues[key], earlier.fileValues[key]));

/** The day of a comparable `pulledAt`. @param {Values} values @returns {string} */
export const dayIn = ({ pulledAt }) => pulledAt?.slice(0, 10) ?? '';
