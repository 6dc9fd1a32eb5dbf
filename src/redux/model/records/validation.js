// The rules that every record meets before it is stored, whether typed or imported.
import * as v from '@badrap/valita';

import { isId } from '@/redux/model/values/ids';
import { idsIn, toIdSet } from '@/redux/model/values/idSets';
import { MAX_UTC_OFFSET } from '@/redux/model/values/limits';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { isSamples } from '@/redux/model/values/samples';
import { isLongerThan } from '@/redux/model/values/text';
import { isDay } from '@/redux/model/values/time';
import { lengthLimitOf } from './faults';
import { blankRecord, ENTITY_FIELDS } from './fields';
import { readFieldTimes } from './fieldTimes';
import { referencesFrom } from './kinds';
import { isSha256 } from './photos';

/** @import { Fault } from './faults' */
/** @import { Field } from './fields' */
/** @import { Entity, Records } from './records' */

const INSTANT = /^\d{4}-\d\d-\d\d[T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-](0\d|1[0-8]):?[0-5]\d)$/;

/** SQLite cuts text at a NUL, and UTF-8 cannot hold half of a surrogate pair. */
export const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/**
 * @param {Fault['code']} code
 * @param {(text: string) => boolean} isValid
 */
const textThat = (code, isValid) => v.unknown().assert((value) => typeof value === 'string' && isValid(value), code);

/**
 * @param {Fault['code']} code
 * @param {number} least
 * @param {number} most
 * @param {(value: number) => boolean} isOfKind
 */
const numberWithin = (code, least, most, isOfKind) =>
  v.unknown().assert((value) => typeof value === 'number' && isOfKind(value) && value >= least && value <= most, code);

/** @param {Field} field */
const freeText = (field) =>
  v
    .unknown()
    .chain((value) => (typeof value === 'string' ? v.ok(value) : v.err('notText')))
    .assert((text) => !isLongerThan(text, lengthLimitOf(field)), 'tooLong')
    .assert((text) => text.search(UNSTORABLE_CHARACTERS) < 0, 'unstorable')
    .assert((text) => !field.required || text.trim() !== '', 'required');

/**
 * Each refusal's message is the code of its fault.
 * @param {Field} field
 * @returns {v.Type<unknown>}
 */
function schemaOf(field) {
  const { range = [0, 0], choices = {} } = field;
  switch (field.kind) {
    case 'id':
      return textThat('notId', isId);
    case 'ids':
      return textThat('notIds', (text) => idsIn(text).every(isId)).map((text) => toIdSet(idsIn(text)));
    case 'text':
    case 'note':
      return freeText(field);
    case 'rating':
      return numberWithin('notRating', 1, 5, Number.isInteger);
    case 'offset':
      return numberWithin('notOffset', -MAX_UTC_OFFSET, MAX_UTC_OFFSET, Number.isInteger);
    case 'flag':
      return v.unknown().assert((value) => typeof value === 'boolean', 'notFlag');
    case 'choice':
      return textThat('notChoice', (text) => Object.keys(choices).includes(text));
    case 'samples':
      return textThat('notSamples', isSamples);
    case 'sha256':
      return textThat('notSha256', isSha256);
    case 'day':
      return textThat('notDay', isDay);
    case 'instant':
      return textThat('notInstant', (text) => INSTANT.test(text) && isDay(text.slice(0, 10)));
    default:
      return numberWithin('outOfRange', ...range, Number.isFinite);
  }
}

const rulesOf = onceForEach((/** @type {Entity} */ entity) =>
  ENTITY_FIELDS[entity].map((field) => ({ field, schema: schemaOf(field) })),
);

/** A record that can have one of several owners needs at least one. */
const ownerKeysOf = onceForEach((/** @type {Entity} */ entity) =>
  referencesFrom(entity).flatMap(({ key, onDelete }) => (onDelete === 'delete' ? key : [])),
);

/** @param {string} instant */
export const inUtc = (instant) =>
  /^.{10}T.{12}Z$/.test(instant)
    ? instant
    : new Date(instant.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).toISOString();

/**
 * Checks a record, and returns it as it is stored: known keys only, null for absent or empty
 * values, instants in UTC. Otherwise returns the fault of each field that has one.
 * @template {Entity} E
 * @param {E} entity
 * @param {unknown} input
 * @returns {{ record: Records[E], faults?: undefined } | { record?: undefined, faults: Fault[] }}
 */
export function validateRecord(entity, input) {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return { faults: [{ code: 'notRecord', key: '' }] };
  }
  /** @type {Record<string, unknown>} */
  const record = blankRecord(entity);
  /** @type {Fault[]} */
  const faults = [];
  for (const { field, schema } of rulesOf(entity)) {
    const value = /** @type {Record<string, any>} */ (input)[field.key];
    if (value === undefined || value === null || value === '') {
      if (field.required) faults.push({ code: 'required', key: field.key });
      continue;
    }
    const result = schema.try(value);
    if (result.ok) record[field.key] = field.kind === 'instant' ? inUtc(value) : result.value;
    else faults.push({ code: /** @type {any} */ (result.issues[0]).message, key: field.key });
  }
  const owners = ownerKeysOf(entity);
  if (faults.length === 0 && owners.length > 0 && !owners.some((key) => record[key])) {
    faults.push({ code: entity === 'events' ? 'noEquipment' : 'noOwner', key: owners[0] });
  }
  const fieldTimes = 'fieldTimes' in input && readFieldTimes(input.fieldTimes, String(record.updatedAt));
  if (fieldTimes) record.fieldTimes = fieldTimes;
  return faults.length > 0 ? { faults } : { record: /** @type {Records[E]} */ (record) };
}
