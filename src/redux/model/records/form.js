// A form is a record plus the fields that the user changed. Numbers stay text until they are read,
// and an untouched field keeps its stored value exactly.
import { t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';
import round from 'lodash/round';

import { asTyped, parseGrouped, parseNumber } from '@/redux/model/values/numbers';
import { addDays, deviceOffsetAt, fromWallClock, isDay, today, wallClockOf } from '@/redux/model/values/time';
import { scaleOf } from '@/redux/model/values/units';
import { describeFault, rangeMessage } from './faults';
import { FIELD_GROUPS } from './fieldGroups';
import { DATE_FIELDS, ENTITY_FIELDS } from './fields';
import { validateRecord } from './validation';

/** @import { TempUnit } from '@/redux/model/values/units' */
/** @import { Field } from './fields' */
/** @import { Entity, Records } from './records' */
/** @typedef {Record<string, any>} FormValues Text for typed fields; the stored value for the others. */

/**
 * @param {Field} field
 * @param {FormValues} record
 * @param {TempUnit} tempUnit
 */
function toFormValue(field, record, tempUnit) {
  const value = record[field.key];
  if (DATE_FIELDS.includes(field))
    return wallClockOf({ pulledAt: value, utcOffsetMinutes: record.utcOffsetMinutes ?? null }).slice(0, 16);
  if (['rating', 'flag', 'id', 'ids', 'choice'].includes(field.kind)) return value;
  if (value === null) return '';
  if (!field.range) return String(value);
  return asTyped(field.kind === 'temperature' ? round(scaleOf(field, tempUnit).toShown(value), 2) : value);
}

/**
 * @param {Entity} entity
 * @param {FormValues} record
 * @param {TempUnit} tempUnit
 * @returns {FormValues}
 */
export const toFormValues = (entity, record, tempUnit) =>
  Object.fromEntries(ENTITY_FIELDS[entity].map((field) => [field.key, toFormValue(field, record, tempUnit)]));

/**
 * A shot dated ahead would stay the last shot until then. Tomorrow can be today in another zone.
 * @param {Field} field
 * @param {string} wallClock
 */
function dateErrorOf(field, wallClock) {
  const day = wallClock.slice(0, 10);
  const label = field.label();
  if (day !== '' && !isDay(day)) return t`${label} needs a year of four digits.`;
  return day > addDays(today(), 1) ? t`${label} is in the future.` : null;
}

/**
 * @param {Field} field
 * @param {string} typed
 * @param {TempUnit} tempUnit
 */
function describeOutOfRange(field, typed, tempUnit) {
  const message = rangeMessage(field, tempUnit);
  const { unit, toStored } = scaleOf(field, tempUnit === 'C' ? 'F' : 'C');
  const [stored, [least, most] = [0, 0]] = [toStored(parseNumber(typed) ?? NaN), field.range];
  const fitsOther = field.kind === 'temperature' && stored >= least && stored <= most;
  return fitsOther ? t`${message} ${typed} fits ${unit}, which you can choose in Settings.` : message;
}

/**
 * A shot pulled in another zone is edited on that zone's clock.
 * @param {string} wallClock
 * @param {FormValues} shot
 */
function readPulledAt(wallClock, shot) {
  if (!isDay(wallClock.slice(0, 10))) return { pulledAt: null };
  const isElsewhere = 'pulledAt' in shot && shot.utcOffsetMinutes !== deviceOffsetAt(shot.pulledAt);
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
  if (field.key === 'happenedAt') return { happenedAt: readPulledAt(value, {}).pulledAt };
  if (!field.range) return { [field.key]: typeof value === 'string' ? value.trim() : value };
  const typed = field.kind === 'ratio' ? value.replace(/^\s*1\s*[:：](?=.)/, '') : value;
  const number = (field.range[1] >= 1000 ? parseGrouped : parseNumber)(typed);
  return { [field.key]: number === null ? null : scaleOf(field, tempUnit).toStored(number) };
}

/**
 * @template {Entity} E
 * @param {E} entity
 * @param {Records[E]} base
 * @param {FormValues} changes
 * @param {TempUnit} tempUnit
 * @returns {{ values: FormValues, isChanged: boolean, changedKeys: string[], errors: Record<string, string>, valid: Records[E], record?: Records[E] }}
 *   `valid` has null for the fields at fault; `record` is there when none is.
 */
export function readForm(entity, base, changes, tempUnit) {
  const initial = toFormValues(entity, base, tempUnit);
  const changed = ENTITY_FIELDS[entity].filter(({ key }) => key in changes && changes[key] !== initial[key]);
  const read = Object.assign({}, ...changed.map((field) => readChange(field, changes[field.key], base, tempUnit)));
  const valid = { ...base, ...read };
  const checked = validateRecord(entity, valid);
  /** @type {Record<string, string>} */
  const errors = Object.fromEntries((checked.faults ?? []).map((fault) => [fault.key, describeFault(fault)]));
  for (const field of ENTITY_FIELDS[entity].filter(({ key, range }) => range && key in errors)) {
    errors[field.key] = describeOutOfRange(field, changes[field.key] ?? '', tempUnit);
  }
  for (const field of DATE_FIELDS.filter((each) => changed.includes(each))) {
    const dateError = dateErrorOf(field, changes[field.key]);
    if (dateError) errors[field.key] = dateError;
  }
  for (const { keys, at, isBroken, describe } of FIELD_GROUPS.flatMap(({ rules }) => rules)) {
    if (keys.some((key) => key in read) && isBroken(valid)) errors[at] ??= describe(valid);
  }
  const record = isEmpty(errors) ? checked.record : undefined;
  for (const { key } of ENTITY_FIELDS[entity]) if (key in errors) valid[key] = null;
  return {
    values: { ...initial, ...changes },
    isChanged: changed.length > 0,
    changedKeys: Object.keys(read),
    errors,
    valid,
    record,
  };
}
