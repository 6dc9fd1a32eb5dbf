// A form is a record plus the fields that the user changed. Numbers stay text until they are read,
// and an untouched field keeps its stored value exactly.
import round from 'lodash/round';

import { ENTITY_FIELDS, FIELD } from './fields';
import { parseNumber } from './numbers';
import { addDays, deviceOffsetAt, fromWallClock, isDay, today, wallClockOf } from './time';
import { scaleOf } from './units';
import { rangeMessage, validateRecord } from './validation';

/** @import { Field } from './fields' */
/** @import { Entity, Records } from './records' */
/** @import { TempUnit } from './units' */
/** @typedef {Record<string, any>} FormValues Text for typed fields; the stored value for the others. */

/**
 * @param {Field} field
 * @param {FormValues} record
 * @param {TempUnit} tempUnit
 */
function toFormValue(field, record, tempUnit) {
  const value = record[field.key];
  if (field.key === 'pulledAt') return wallClockOf(/** @type {Records['shots']} */ (record)).slice(0, 16);
  if (field.kind === 'rating' || field.kind === 'flag' || field.kind === 'id' || field.kind === 'choice') return value;
  if (value === null) return '';
  return field.kind === 'temperature' ? String(round(scaleOf(field, tempUnit).toShown(value), 2)) : String(value);
}

/**
 * @param {Entity} entity
 * @param {FormValues} record
 * @param {TempUnit} tempUnit
 * @returns {FormValues}
 */
const toFormValues = (entity, record, tempUnit) =>
  Object.fromEntries(ENTITY_FIELDS[entity].map((field) => [field.key, toFormValue(field, record, tempUnit)]));

/**
 * A shot dated ahead would stay the last shot until then. Tomorrow can be today in another zone.
 * @param {string} wallClock
 */
function pulledAtError(wallClock) {
  const day = wallClock.slice(0, 10);
  if (day !== '' && !isDay(day)) return `${FIELD.pulledAt.label} needs a year of four digits.`;
  return day > addDays(today(), 1) ? `${FIELD.pulledAt.label} is in the future.` : null;
}

/**
 * A shot pulled in another zone is edited on that zone's clock.
 * @param {string} wallClock
 * @param {FormValues} shot
 */
function readPulledAt(wallClock, shot) {
  if (!isDay(wallClock.slice(0, 10))) return { pulledAt: null };
  const isElsewhere = shot.utcOffsetMinutes !== deviceOffsetAt(shot.pulledAt);
  return fromWallClock(wallClock, isElsewhere ? shot.utcOffsetMinutes : null);
}

/**
 * @param {Field} field
 * @param {any} value
 * @param {FormValues} base
 * @param {TempUnit} tempUnit
 */
function readChange(field, value, base, tempUnit) {
  if (field.key === 'pulledAt') return readPulledAt(value, base);
  if (!field.range) return { [field.key]: typeof value === 'string' ? value.trim() : value };
  const number = parseNumber(value);
  return { [field.key]: number === null ? null : scaleOf(field, tempUnit).toStored(number) };
}

/**
 * @template {Entity} E
 * @param {E} entity
 * @param {Records[E]} base
 * @param {FormValues} changes
 * @param {TempUnit} tempUnit
 * @returns {{ values: FormValues, isChanged: boolean, errors: Record<string, string>, valid: Records[E], record?: Records[E] }}
 *   `valid` has null for the fields at fault; `record` is there when none is.
 */
export function readForm(entity, base, changes, tempUnit) {
  const initial = toFormValues(entity, base, tempUnit);
  const changed = ENTITY_FIELDS[entity].filter(({ key }) => key in changes && changes[key] !== initial[key]);
  const valid = Object.assign(
    {},
    base,
    ...changed.map((field) => readChange(field, changes[field.key], base, tempUnit)),
  );
  const checked = validateRecord(entity, valid);
  const dateError = changed.includes(FIELD.pulledAt) && pulledAtError(changes.pulledAt);
  /** @type {Record<string, string>} */
  const errors = { ...checked.errors, ...(dateError && { pulledAt: dateError }) };
  const record = dateError ? undefined : checked.record;
  for (const field of ENTITY_FIELDS[entity].filter(({ key }) => key in errors)) {
    valid[field.key] = null;
    if (field.range) errors[field.key] = rangeMessage(field, tempUnit);
  }
  return { values: { ...initial, ...changes }, isChanged: changed.length > 0, errors, valid, record };
}
