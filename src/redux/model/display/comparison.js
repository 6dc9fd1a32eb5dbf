import { t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';

import {
  appliesTo,
  FIELD,
  fieldValue,
  keysOf,
  MEASURES,
  shortLabelOf,
  SHOT_FIELDS,
  TAG_FIELDS,
} from '@/redux/model/records/fields';
import { isolate } from '@/redux/model/values/isolate';
import { formatDifference, grindKey } from '@/redux/model/values/numbers';
import { MISSING } from '@/redux/model/values/text';
import { scaleOf } from '@/redux/model/values/units';
import { listEventsBetween } from './eventText';
import { formatField, formatGrind, formatValue, placesOf } from './format';
import { bagNameOf } from './itemText';
import { listTagChanges } from './tagText';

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

/**
 * A note stands whole on its own shot.
 * @param {string} note
 */
const excerptOf = (note) => truncate(note.replace(/\s+/g, ' '), { length: 22, omission: '…' });

/** @type {typeof formatField} */
function textOf(field, shot, display) {
  if (field === FIELD.beanId) return bagNameOf(/** @type {NamedShot} */ (shot), display);
  return field.kind === 'note' ? excerptOf(formatField(field, shot, display)) : formatField(field, shot, display);
}

/** @type {(field: Field, records: object[], display: Display) => ComparisonRow} */
export function byNumber(field, shots, display) {
  const { unit, toShown } = scaleOf(field, display.tempUnit);
  const [from, to] = shots.map((shot) => fieldValue(field, shot));
  const found =
    from === null || to === null ? null : formatDifference(toShown(from), toShown(to), placesOf(field, display));
  const [reference, current] = [from, to].map((value) => formatValue(field, value, display, found?.places));
  const difference = found ? `${found.text} ${unit}`.trimEnd() : MISSING;
  return { key: field.key, label: field.label(), reference, current, difference, changed: found?.changed ?? false };
}

/**
 * What is compared can differ from what is shown: two items can share a name, and one grind has several spellings.
 * @type {Comparer}
 */
function byText(field, shots, display) {
  const [from, to] = shots.map((shot) => fieldValue(field, shot));
  const [reference, current] = shots.map((shot) => textOf(field, shot, display));
  const row = { key: field.key, label: shortLabelOf(field), reference, current, changed: false };
  if (from === null || to === null) return { ...row, difference: MISSING };
  const changed = field === FIELD.grindSetting ? grindKey(from) !== grindKey(to) : from !== to;
  return { ...row, difference: changed ? t`changed` : t`same`, changed };
}

/**
 * One setting on two grinders is not the same grind.
 * @type {Comparer}
 */
function byGrind(field, shots, display) {
  const row = byText(field, shots, display);
  const isOtherGrinder = shots.every(({ grinderId }) => grinderId) && shots[0].grinderId !== shots[1].grinderId;
  if (row.difference === MISSING || !(row.changed || isOtherGrinder)) return row;
  const [from, to] = [
    formatGrind(shots[0], isOtherGrinder),
    formatGrind(shots[1], isOtherGrinder || Boolean(shots[1].beanHasOtherGrinder)),
  ];
  return {
    ...row,
    label: `${row.label}:`,
    difference: [from, to].map((grind) => isolate(String(grind))).join(' → '),
    changed: true,
  };
}

/**
 * No tags at all is a setup too, so it is compared like any other.
 * @type {Comparer}
 */
function byTags(field, shots, display) {
  const [from, to] = shots.map((shot) => fieldValue(field, shot));
  const row = byText(field, shots, display);
  if (from === to) return row;
  const difference = listTagChanges(from, to, display.tagNames).join(', ');
  return { ...row, label: `${row.label}:`, difference, changed: true };
}

/** @param {Field} field */
function comparerOf(field) {
  if (field === FIELD.grindSetting) return byGrind;
  return field.kind === 'ids' ? byTags : MEASURES.includes(field) ? byNumber : byText;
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
    .map((field) => ({
      ...comparerOf(field)(field, [reference, current], display),
      isItem: Boolean(field.refersTo),
      isBlankInBoth: fieldValue(field, reference) === null && fieldValue(field, current) === null,
    }));
}

/**
 * Only what differs, as "Dose +0.5 g", and the events between. Notes and taste tags nearly always differ, and are
 * left to the full comparison.
 * @param {NamedShot} reference
 * @param {NamedShot} current
 * @param {Display} display
 */
export const listChanges = (reference, current, display) => [
  ...compareShots(reference, current, display)
    .filter(({ key, changed }) => changed && !keysOf([FIELD.notes, ...TAG_FIELDS]).some((each) => each === key))
    .map(({ label, difference }) => `${label} ${difference}`),
  ...listTagChanges(reference.setupTagIds, current.setupTagIds, display.tagNames),
  ...listEventsBetween([reference, current], display),
];
