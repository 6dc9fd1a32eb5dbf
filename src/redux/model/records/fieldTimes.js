// When each field of a record was last changed. A merge compares these times field by field.
import * as v from '@badrap/valita';
import isEmpty from 'lodash/isEmpty';
import mergeWith from 'lodash/mergeWith';
import pickBy from 'lodash/pickBy';
import union from 'lodash/union';

import { nextUpdateTime } from '@/redux/model/values/time';

/** @import { Stamps } from './records' */

/**
 * A record that was never changed has none: all of its fields have the time `updatedAt`.
 * @typedef {object} FieldTimes
 * @property {string} base The time of every field that is not in `changed`.
 * @property {Record<string, string>} changed By the field's key.
 * @property {Record<string, string[]>} [replaced] By the field's key, the times of its last few edits before that one.
 *   They tell a value that was typed over from one that the other device never saw.
 * @property {import('./noteEdits').NoteEdits} [noteEdits]
 * @property {Record<string, string>} [turnedDown] By the field's key, the time of another device's value that a merge
 *   showed and did not take. It is not shown again.
 */

/** @typedef {Pick<Stamps, 'updatedAt' | 'fieldTimes'>} Timed */

/** A mark of personal best has a time, but it is not an edit of its shot, and so does not move `updatedAt`. */
export const BEST = 'isPersonalBest';

/** The offset is a part of the moment, so both have one time. @param {string} key */
export const timeKeyOf = (key) => (key === 'utcOffsetMinutes' ? 'pulledAt' : key);

/** @param {Timed} record @returns {FieldTimes} */
export const timesOf = ({ fieldTimes, updatedAt }) => fieldTimes ?? { base: updatedAt, changed: {} };

/**
 * Undefined for a field that has not been changed since its record was made or migrated.
 * @param {Timed} record
 * @param {string} key
 */
export const editTimeOf = ({ fieldTimes }, key) => fieldTimes?.changed[timeKeyOf(key)];

/**
 * @param {Timed} record
 * @param {string} key
 */
export const timeOf = (record, key) => editTimeOf(record, key) ?? record.fieldTimes?.base ?? record.updatedAt;

/** @param {string} a @param {string} b */
export const laterOf = (a, b) => (a > b ? a : b);

/** @param {string} time */
export const justAfter = (time) => nextUpdateTime(time, time);

/** A device that is more edits behind than this is shown a conflict, which loses nothing. */
const MOST_REPLACED = 5;

/** @param {FieldTimes['replaced']} a @param {FieldTimes['replaced']} b */
export const replacedInBoth = (a, b) =>
  mergeWith({ ...a }, b, (times, others) => union(times, others).sort().slice(-MOST_REPLACED));

/**
 * Whether a record is, or once was, the version that has this `updatedAt`.
 * @param {Timed} record
 * @param {string} updatedAt
 */
export function hasBeenAt(record, updatedAt) {
  const { base, changed, replaced = {} } = timesOf(record);
  return updatedAt <= base || [Object.values(changed), ...Object.values(replaced)].flat().includes(updatedAt);
}

/** @param {FieldTimes} times */
const latestEditIn = ({ base, changed }) =>
  Object.keys(changed).reduce((latest, key) => (key === BEST ? latest : laterOf(latest, changed[key])), base);

/**
 * The record with these times in their shortest form, and with the `updatedAt` that follows from them.
 * @template {Timed} T
 * @param {T} record
 * @param {FieldTimes} times
 * @returns {T}
 */
export function withTimes(record, { base, changed: all, ...optional }) {
  const changed = pickBy(all, (time, key) => time !== base || key === BEST);
  const fieldTimes = { base, changed, ...pickBy(optional, (part) => !isEmpty(part)) };
  const updatedAt = latestEditIn(fieldTimes);
  const saysMore = !isEmpty(changed) || Object.keys(fieldTimes).length > 2;
  if (saysMore) return { ...record, updatedAt, fieldTimes };
  const { fieldTimes: _, ...untimed } = record;
  return /** @type {T} */ ({ ...untimed, updatedAt });
}

/** Times are compared as text, which holds only for years of four digits. */
export const UTC_INSTANT = v.string().assert((text) => /^\d/.test(text) && new Date(text).toJSON() === text);

/** A key such as "constructor" would be found in every record's times. @template T @param {v.Type<T>} type */
const byKey = (type) =>
  v.record(type).assert((entries) => Object.keys(entries).every((key) => !(key in Object.prototype)));

export const FIELD_TIMES = v.object({
  base: UTC_INSTANT,
  changed: byKey(UTC_INSTANT),
  replaced: byKey(v.array(UTC_INSTANT)).optional(),
  noteEdits: byKey(v.number().assert(Number.isSafeInteger)).optional(),
  turnedDown: byKey(UTC_INSTANT).optional(),
});

/**
 * The field times that a file gives for a record. They count only while they agree with its `updatedAt`: another one
 * means that a program that does not know them has changed the record.
 * @param {unknown} given
 * @param {string} updatedAt
 * @returns {FieldTimes | undefined}
 */
export function readFieldTimes(given, updatedAt) {
  const result = FIELD_TIMES.try(given, { mode: 'strip' });
  return result.ok && latestEditIn(result.value) === updatedAt ? result.value : undefined;
}
