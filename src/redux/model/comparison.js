import { FIELD, RATING_KEYS } from './fields';
import { formatRatio, formatValue, RATIO_PLACES } from './format';
import { formatDifference, ratioOf } from './numbers';
import { MISSING } from './text';
import { scaleOf } from './units';

/** @import { Display } from './format' */
/** @import { NamedShot } from './records' */

/**
 * @typedef {object} ComparisonRow
 * @property {string} label
 * @property {string} reference
 * @property {string} current
 * @property {string} difference
 * @property {boolean} changed
 */

/** @typedef {(reference: NamedShot, current: NamedShot, display: Display) => ComparisonRow} Comparer */

/**
 * @param {string} label
 * @param {(number | null)[]} values The reference, then the current value.
 * @param {number} leastPlaces
 * @param {string} unit
 * @param {(side: number, places: number) => string} show
 * @returns {ComparisonRow}
 */
function numberRow(label, [from, to], leastPlaces, unit, show) {
  const isWhole = from !== null && to !== null;
  const { text, places, changed } = isWhole
    ? formatDifference(from, to, leastPlaces)
    : { text: MISSING, places: leastPlaces, changed: false };
  const difference = isWhole && unit ? `${text} ${unit}` : text;
  return { label, reference: show(0, places), current: show(1, places), difference, changed };
}

/**
 * @param {'doseG' | 'yieldG' | 'timeS' | 'tempC' | 'preinfusionS' | typeof RATING_KEYS[number]} key
 * @returns {Comparer}
 */
const byNumber = (key) => (reference, current, display) => {
  const field = FIELD[key];
  const { unit, toShown } = scaleOf(field, display.tempUnit);
  const stored = [reference[key], current[key]];
  const shown = stored.map((value) => (value === null ? null : toShown(value)));
  return numberRow(field.label, shown, field.kind === 'rating' ? 0 : display.decimals, unit, (side, decimals) =>
    formatValue(field, stored[side], { ...display, decimals }),
  );
};

/** @type {Comparer} */
const byRatio = (reference, current) => {
  const ratios = [ratioOf(reference), ratioOf(current)];
  return numberRow('Ratio', ratios, RATIO_PLACES, '', (side, places) => formatRatio(ratios[side], places));
};

/**
 * Two items can share a name, so what is compared can differ from what is shown.
 * @param {'grindSetting' | 'notes' | 'beanId' | 'machineId' | 'grinderId' | 'basketId'} key
 * @param {'grindSetting' | 'notes' | 'beanName' | 'machineName' | 'grinderName' | 'basketName'} shownKey
 * @returns {Comparer}
 */
const byText = (key, shownKey) => (reference, current) => {
  const isWhole = reference[key] !== null && current[key] !== null;
  const changed = isWhole && reference[key] !== current[key];
  return {
    label: FIELD[key].label,
    reference: reference[shownKey] ?? MISSING,
    current: current[shownKey] ?? MISSING,
    difference: !isWhole ? MISSING : changed ? 'changed' : 'same',
    changed,
  };
};

/** @type {Comparer} */
const byGrind = (reference, current, display) => {
  const row = byText('grindSetting', 'grindSetting')(reference, current, display);
  return row.changed
    ? { ...row, label: 'Grind:', difference: `${row.reference} → ${row.current}` }
    : { ...row, label: 'Grind' };
};

const COMPARERS = [
  byGrind,
  byNumber('doseG'),
  byNumber('yieldG'),
  byNumber('timeS'),
  byRatio,
  byNumber('tempC'),
  byNumber('preinfusionS'),
  ...RATING_KEYS.map(byNumber),
  byText('machineId', 'machineName'),
  byText('grinderId', 'grinderName'),
  byText('basketId', 'basketName'),
  byText('notes', 'notes'),
];

/**
 * Every field of two shots, side by side, with current − reference.
 * @param {NamedShot} reference
 * @param {NamedShot} current
 * @param {Display} display
 */
export function compareShots(reference, current, display) {
  const comparers = reference.beanId === current.beanId ? COMPARERS : [byText('beanId', 'beanName'), ...COMPARERS];
  return comparers.map((compare) => compare(reference, current, display));
}
