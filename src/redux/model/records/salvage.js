// Turns what quarantine holds into a form: what is valid stays, and what is not waits to be corrected.
import isPlainObject from 'lodash/isPlainObject';
import round from 'lodash/round';

import { asTyped, parseNumber } from '@/redux/model/values/numbers';
import { scaleOf } from '@/redux/model/values/units';
import { DATE_FIELDS, ENTITY_FIELDS } from './fields';
import { validateRecord } from './validation';

/** @import { TempUnit } from '@/redux/model/values/units' */
/** @import { FormValues } from './form' */
/** @import { Entity, Library, Records } from './records' */

const TYPED_KINDS = ['text', 'note', 'number', 'temperature'];

/**
 * @param {Entity} entity
 * @param {unknown} raw
 * @param {Library} library
 * @param {{ id: string, createdAt: string }} stamps For a record that lacks valid ones of its own.
 * @param {TempUnit} [tempUnit] The form's. A file's temperature is in °C.
 * @returns {{ base: Records[Entity], changes: FormValues, faults: Record<string, string | null> }}
 *   `faults` has the file's value for each field at fault, as text.
 */
export function salvageRecord(entity, raw, library, { id, createdAt }, tempUnit = 'C') {
  const input = /** @type {FormValues} */ (isPlainObject(raw) ? raw : {});
  const faultyKeys = validateRecord(entity, input).faults?.map(({ key }) => key) ?? [];
  /** @type {FormValues} */
  const standIns = { id, createdAt, updatedAt: createdAt, pulledAt: createdAt, happenedAt: createdAt };
  /** @type {[FormValues, FormValues, FormValues]} */
  const [base, changes, faults] = [{}, {}, {}];

  for (const field of ENTITY_FIELDS[entity]) {
    const { key, kind } = field;
    const value = input[key] === '' ? null : (input[key] ?? null);
    const referred = field.refersTo;
    const isDangling = referred && value !== null && !library[referred].some((item) => item.id === value);
    const isFaulty = faultyKeys.includes(key) || isDangling;
    base[key] = (isFaulty ? standIns[key] : value) ?? (kind === 'flag' ? false : null);
    if (!isFaulty) continue;
    faults[key] = value === null || typeof value === 'string' ? value : JSON.stringify(value);
    // The stand-in date must not be stored unseen.
    if (DATE_FIELDS.includes(field)) changes[key] = '';
    if (TYPED_KINDS.includes(kind)) changes[key] = faults[key] ?? '';
    const degrees = kind === 'temperature' ? parseNumber(changes[key]) : null;
    if (degrees !== null && !Number.isNaN(degrees))
      changes[key] = asTyped(round(scaleOf(field, tempUnit).toShown(degrees), 2));
  }
  return { base: /** @type {Records[Entity]} */ (base), changes, faults };
}
