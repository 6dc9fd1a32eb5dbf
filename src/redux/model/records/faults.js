// Why a record cannot be stored. Quarantine keeps these codes and values, so a released one never changes.
import { t } from '@lingui/core/macro';

import { LIMITS } from '@/redux/model/values/limits';
import { formatCount } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';
import { FIELD } from './fields';

/** @import { TempUnit } from '@/redux/model/values/units' */
/** @import { Field } from './fields' */
/** @typedef {{ key: string }} AtField */

/** @param {string} key */
const fieldOf = (key) => FIELD[/** @type {keyof typeof FIELD} */ (key)];

/**
 * @param {(field: Field, label: string) => string} describe
 * @returns {(fault: AtField) => string}
 */
const ofField =
  (describe) =>
  ({ key }) =>
    describe(fieldOf(key), fieldOf(key).label());

/** @param {Field} field */
export const lengthLimitOf = ({ kind, longest = LIMITS.nameLength }) => (kind === 'note' ? LIMITS.noteLength : longest);

/**
 * @param {Field} field A field with a range.
 * @param {TempUnit} tempUnit
 */
export function rangeMessage(field, tempUnit) {
  const { unit, toShown } = scaleOf(field, tempUnit);
  const [least, most] = (field.range ?? []).map((bound) => formatCount(toShown(bound)));
  const label = field.label();
  return unit
    ? t`${label} must be a number from ${least} to ${most} ${unit}.`
    : t`${label} must be a number from ${least} to ${most}.`;
}

export const FIELD_FAULTS = {
  notRecord: () => t`This is not a record with named fields.`,
  noEquipment: () => t`An event needs a machine, a grinder or a basket.`,
  noOwner: () => t`This record does not say which bean or shot it belongs to.`,
  required: ofField((_, label) => t`${label} is required.`),
  notText: ofField((_, label) => t`${label} must be text.`),
  tooLong: ofField(
    (field, label) => t`${label} can have at most ${{ most: formatCount(lengthLimitOf(field)) }} characters.`,
  ),
  unstorable: ofField((_, label) => t`${label} has a character that cannot be stored.`),
  notId: ofField((_, label) => t`${label} must be an id of letters, digits and hyphens.`),
  notIds: ofField((_, label) => t`${label} must be the ids of tags, with a space between them.`),
  outOfRange: ofField((field) => rangeMessage(field, 'C')),
  notRating: ofField((_, label) => t`${label} must be a whole number from 1 to 5.`),
  notOffset: ofField((_, label) => t`${label} must be whole minutes, within 18 hours.`),
  notFlag: ofField((_, label) => t`${label} must be true or false.`),
  notChoice: ofField(
    ({ choices = {} }, label) => t`${label} must be one of: ${{ choices: Object.keys(choices).join(', ') }}.`,
  ),
  notSamples: () => t`The values of this curve cannot be read.`,
  notSha256: () => t`This photo does not name its file.`,
  notDay: ofField((_, label) => t`${label} must be a date such as 2026-11-14.`),
  notInstant: ofField((_, label) => t`${label} must be a date and time such as 2026-11-14T07:10:00Z.`),
};

/** @typedef {AtField & { code: keyof typeof FIELD_FAULTS }} Fault */

/** @param {Fault} fault */
export const describeFault = (fault) => FIELD_FAULTS[fault.code](fault);
