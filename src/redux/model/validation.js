// The rules that every record meets before it is stored, whether typed or imported.
import * as v from '@badrap/valita';
import memoize from 'lodash/memoize';

import { ENTITY_FIELDS } from './fields';
import { LIMITS, MAX_UTC_OFFSET } from './limits';
import { formatCount, isLongerThan } from './text';
import { isDay } from './time';
import { scaleOf } from './units';

/** @import { Field } from './fields' */
/** @import { Entity, Records } from './records' */
/** @import { TempUnit } from './units' */

const INSTANT = /^\d{4}-\d\d-\d\d[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-](0\d|1[0-8]):?[0-5]\d)$/;

/** SQLite cuts text at a NUL, and UTF-8 cannot hold half of a surrogate pair. */
export const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/**
 * @param {Field} field A field with a range.
 * @param {TempUnit} tempUnit
 */
export function rangeMessage(field, tempUnit) {
  const { unit, toShown } = scaleOf(field, tempUnit);
  const [least, most] = (field.range ?? []).map((bound) => formatCount(toShown(bound)));
  return `${field.label} must be a number from ${least} to ${most} ${unit}.`;
}

/**
 * @param {string} message
 * @param {(text: string) => boolean} isValid
 */
const textThat = (message, isValid) =>
  v.unknown().assert((value) => typeof value === 'string' && isValid(value), message);

/**
 * @param {string} message
 * @param {number} least
 * @param {number} most
 * @param {(value: number) => boolean} isOfKind
 */
const numberWithin = (message, least, most, isOfKind) =>
  v
    .unknown()
    .assert((value) => typeof value === 'number' && isOfKind(value) && value >= least && value <= most, message);

/**
 * @param {Field} field
 * @param {number} most
 */
const freeText = ({ label, required }, most) =>
  v
    .unknown()
    .chain((value) => (typeof value === 'string' ? v.ok(value) : v.err(`${label} must be text.`)))
    .assert((text) => !isLongerThan(text, most), `${label} can have at most ${formatCount(most)} characters.`)
    .assert((text) => text.search(UNSTORABLE_CHARACTERS) < 0, `${label} has a character that cannot be stored.`)
    .assert((text) => !required || text.trim() !== '', `${label} is required.`);

/**
 * @param {Field} field
 * @returns {v.Type<unknown>}
 */
function schemaOf(field) {
  const { label, range = [0, 0], choices = [] } = field;
  switch (field.kind) {
    case 'id':
      return textThat(`${label} must be an id of letters, digits and hyphens.`, (id) => /^[\w-]{1,64}$/.test(id));
    case 'text':
      return freeText(field, LIMITS.nameLength);
    case 'note':
      return freeText(field, LIMITS.noteLength);
    case 'number':
    case 'temperature':
      return numberWithin(rangeMessage(field, 'C'), ...range, Number.isFinite);
    case 'rating':
      return numberWithin(`${label} must be a whole number from 1 to 5.`, 1, 5, Number.isInteger);
    case 'offset':
      return numberWithin(
        `${label} must be whole minutes, within 18 hours.`,
        -MAX_UTC_OFFSET,
        MAX_UTC_OFFSET,
        Number.isInteger,
      );
    case 'flag':
      return v.unknown().assert((value) => typeof value === 'boolean', `${label} must be true or false.`);
    case 'choice':
      return textThat(`${label} must be one of: ${choices.join(', ')}.`, (text) => choices.includes(text));
    case 'day':
      return textThat(`${label} must be a date such as 2026-11-14.`, isDay);
    case 'instant':
      return textThat(
        `${label} must be a date and time such as 2026-11-14T07:10:00Z.`,
        (text) => INSTANT.test(text) && isDay(text.slice(0, 10)),
      );
  }
}

const rulesOf = memoize((/** @type {Entity} */ entity) =>
  ENTITY_FIELDS[entity].map((field) => ({ field, schema: schemaOf(field) })),
);

/** @param {string} instant */
const inUtc = (instant) =>
  /^.{10}T.{12}Z$/.test(instant)
    ? instant
    : new Date(instant.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).toISOString();

/**
 * Checks a record, and returns it as it is stored: known keys only, null for absent or empty
 * values, instants in UTC. Otherwise returns a message for each field at fault.
 * @template {Entity} E
 * @param {E} entity
 * @param {unknown} input
 * @returns {{ record: Records[E], errors?: undefined } | { record?: undefined, errors: Record<string, string> }}
 */
export function validateRecord(entity, input) {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return { errors: { record: 'This is not a record with named fields.' } };
  }
  /** @type {Record<string, unknown>} */
  const record = {};
  /** @type {Record<string, string> | undefined} */
  let errors;
  for (const { field, schema } of rulesOf(entity)) {
    const value = /** @type {Record<string, any>} */ (input)[field.key];
    if (value === undefined || value === null || value === '') {
      if (field.required) errors = { ...errors, [field.key]: `${field.label} is required.` };
      record[field.key] = field.kind === 'flag' ? false : null;
      continue;
    }
    const result = schema.try(value);
    if (result.ok) record[field.key] = field.kind === 'instant' ? inUtc(value) : value;
    else errors = { ...errors, [field.key]: String(/** @type {{ message?: string }} */ (result.issues[0]).message) };
  }
  return errors ? { errors } : { record: /** @type {Records[E]} */ (record) };
}
