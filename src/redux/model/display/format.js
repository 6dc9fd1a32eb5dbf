// How values read on screen and in the text export.
import { plural } from '@lingui/core/macro';

import { FIELD, fieldValue } from '@/redux/model/records/fields';
import { frozenDaysBetween, ownFreezeOf } from '@/redux/model/records/portions';
import { NAME_KEYS } from '@/redux/model/records/records';
import { isolate } from '@/redux/model/values/isolate';
import { formatNumber } from '@/redux/model/values/numbers';
import { decodeSamples, lengthOf } from '@/redux/model/values/samples';
import { joinFacts, MISSING } from '@/redux/model/values/text';
import { daysBetween, localDayOf } from '@/redux/model/values/time';
import { scaleOf } from '@/redux/model/values/units';
import { formatTags } from './tagText';

/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Freeze } from '@/redux/model/records/portions' */
/** @import { Bean, EquipmentEvent, NamedShot, Shot } from '@/redux/model/records/records' */
/** @import { NamedBag } from './itemText' */
/** @typedef {{ tempUnit: import('@/redux/model/values/units').TempUnit, decimals: number, bags?: Map<string, NamedBag>, events?: EquipmentEvent[], tagNames?: import('./tagText').TagNames }} Display */

/** @typedef {Display & { today: string }} ScreenDisplay */

/**
 * @param {Field} field
 * @param {Display} display
 */
export const placesOf = (field, display) => field.places ?? display.decimals;

/**
 * A stored number in the user's unit, without the unit.
 * @param {Field} field
 * @param {string | number | null} value
 * @param {Display} display
 * @param {number} [places]
 */
export function formatAmount(field, value, display, places = placesOf(field, display)) {
  if (typeof value !== 'number') return value ?? MISSING;
  // Yen and won have no cents.
  const isWholePrice = field === FIELD.price && Number.isInteger(value);
  const digits = formatNumber(scaleOf(field, display.tempUnit).toShown(value), isWholePrice ? 0 : places);
  return field.kind === 'ratio' ? `1:${digits}` : digits;
}

/**
 * A field's value with its unit: "18.5 g".
 * @param {Field} field
 * @param {string | number | null} value
 * @param {Display} display
 * @param {number} [places]
 */
export function formatValue(field, value, display, places) {
  if (field.kind === 'ids') return formatTags(/** @type {string | null} */ (value), display.tagNames) ?? MISSING;
  if (field.kind === 'samples' && value)
    return formatValue(FIELD.timeS, lengthOf(decodeSamples(String(value))), display);
  if (typeof value !== 'number') return value ?? MISSING;
  return `${formatAmount(field, value, display, places)} ${scaleOf(field, display.tempUnit).unit}`.trimEnd();
}

/**
 * What a shot holds in a field, or null. A bean or a piece of equipment is its name.
 * @param {Field} field
 * @param {Partial<NamedShot>} shot
 * @returns {string | number | null}
 */
export const shownValue = (field, shot) =>
  (field.refersTo ? shot[NAME_KEYS[field.refersTo]] : fieldValue(field, shot)) ?? null;

/**
 * @param {Field} field
 * @param {Partial<NamedShot>} shot
 * @param {Display} display
 */
export const formatField = (field, shot, display) => formatValue(field, shownValue(field, shot), display);

/**
 * A shot's grind, with its grinder when the bean has been on more than one.
 * @param {Partial<NamedShot>} shot
 * @param {boolean} [namesGrinder]
 */
export const formatGrind = (
  { grindSetting = null, grinderName, beanHasOtherGrinder },
  namesGrinder = Boolean(beanHasOtherGrinder),
) =>
  grindSetting !== null && namesGrinder && grinderName
    ? `${isolate(grindSetting)} (${isolate(grinderName)})`
    : grindSetting;

/**
 * "18.0 → 36.0 g".
 * @param {Pick<Shot, 'doseG' | 'yieldG'>} shot
 * @param {Display} display
 */
export const formatWeights = ({ doseG, yieldG }, display) =>
  `${formatAmount(FIELD.doseG, doseG, display)} → ${formatValue(FIELD.yieldG, yieldG, display)}`;

/**
 * "18.0 → 36.0 g · 28.0 s".
 * @param {Pick<Shot, 'doseG' | 'yieldG' | 'timeS'>} shot
 * @param {Display} display
 */
export const formatRecipe = (shot, display) =>
  joinFacts(formatWeights(shot, display), formatValue(FIELD.timeS, shot.timeS, display));

/**
 * "Dose (g)".
 * @param {Field} field
 * @param {Display} display
 */
export function labelWithUnit(field, { tempUnit }) {
  const { unit } = scaleOf(field, tempUnit);
  return unit ? `${field.label()} (${unit})` : field.label();
}

/**
 * The days from a bean's roast date to a day, and how many of them the coffee spent frozen.
 * @param {{ roastDate: string } & Partial<Pick<Bean, 'frozenDate' | 'thawedDate'>>} bean
 * @param {string} day
 * @param {Freeze[]} [freezes] For a bag that has portions.
 */
export const roastAgeOn = (bean, day, freezes = ownFreezeOf(bean)) => ({
  days: daysBetween(bean.roastDate, day),
  frozen: frozenDaysBetween(freezes, bean.roastDate, day),
});

/**
 * "12 days since roast", "104 days since roast, 90 frozen", or null without a roast date.
 * @param {Pick<Bean, 'roastDate'> & Partial<Bean>} bean
 * @param {string} day
 * @param {Freeze[]} [freezes] For a bag that has portions.
 */
export function formatRoastAge({ roastDate, frozenDate, thawedDate }, day, freezes) {
  if (roastDate === null) return null;
  const { days, frozen } = roastAgeOn({ roastDate, frozenDate, thawedDate }, day, freezes);
  if (days < 0)
    return plural({ days: -days }, { one: '# day before the roast date', other: '# days before the roast date' });
  return frozen > 0
    ? plural(days, { one: `# day since roast, ${frozen} frozen`, other: `# days since roast, ${frozen} frozen` })
    : plural(days, { one: '# day since roast', other: '# days since roast' });
}

/**
 * The age of a shot's coffee on the day when it was pulled.
 * @param {NamedShot} shot
 * @param {Display} display
 */
export const formatShotAge = (shot, { bags }) =>
  formatRoastAge(bags?.get(shot.beanId)?.bean ?? shot, localDayOf(shot), shot.freezes);
