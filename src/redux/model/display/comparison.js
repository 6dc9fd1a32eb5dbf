import { t } from '@lingui/core/macro';

import { appliesTo, FIELD, fieldValue, MEASURES, shortLabelOf, SHOT_FIELDS } from '@/redux/model/records/fields';
import { isolate } from '@/redux/model/values/isolate';
import { formatDifference } from '@/redux/model/values/numbers';
import { MISSING } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';
import { formatField, formatValue, placesOf } from './format';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { NamedShot } from '@/redux/model/records/records' */
/** @import { Display } from './format' */

/**
 * @typedef {object} ComparisonRow
 * @property {string} key
 * @property {string} label
 * @property {string} reference
 * @property {string} current
 * @property {string} difference
 * @property {boolean} changed
 */

/** @typedef {(field: Field, shots: NamedShot[], display: Display) => ComparisonRow} Comparer The reference comes first. */

/** @type {Comparer} */
function byNumber(field, shots, display) {
  const { unit, toShown } = scaleOf(field, display.tempUnit);
  const [from, to] = shots.map((shot) => fieldValue(field, shot));
  const found =
    from === null || to === null ? null : formatDifference(toShown(from), toShown(to), placesOf(field, display));
  const [reference, current] = [from, to].map((value) => formatValue(field, value, display, found?.places));
  const difference = found ? `${found.text} ${unit}`.trimEnd() : MISSING;
  return { key: field.key, label: field.label(), reference, current, difference, changed: found?.changed ?? false };
}

/**
 * Two items can share a name, so what is compared can differ from what is shown.
 * @type {Comparer}
 */
function byText(field, shots, display) {
  const [from, to] = shots.map((shot) => fieldValue(field, shot));
  const [reference, current] = shots.map((shot) => formatField(field, shot, display));
  const row = { key: field.key, label: shortLabelOf(field), reference, current, changed: false };
  if (from === null || to === null) return { ...row, difference: MISSING };
  if (from === to) return { ...row, difference: t`same` };
  return field === FIELD.grindSetting
    ? { ...row, label: `${row.label}:`, difference: [reference, current].map(isolate).join(' → '), changed: true }
    : { ...row, difference: t`changed`, changed: true };
}

/**
 * Every field of two shots, side by side, with current − reference.
 * @param {NamedShot} reference
 * @param {NamedShot} current
 * @param {Display} display
 */
export function compareShots(reference, current, display) {
  const fields = reference.beanId === current.beanId ? SHOT_FIELDS : [FIELD.beanId, ...SHOT_FIELDS];
  return fields
    .filter((field) => appliesTo(field, [reference, current]))
    .map((field) => (MEASURES.includes(field) ? byNumber : byText)(field, [reference, current], display));
}
