// Beanconqueror's beans, equipment and brews as our records.
import { t } from '@lingui/core/macro';

import { buildRecord, NO_TIME } from '@/redux/model/readers/foreign/foreignRecords';
import {
  BLANK,
  fitNumber,
  fitRating,
  fitTemperature,
  fitText,
  inNotes,
  millilitresAsGrams,
  notADate,
  storable,
} from '@/redux/model/readers/foreign/foreignValues';
import { FIELD } from '@/redux/model/records/fields';
import { deviceDayOf, isDay } from '@/redux/model/values/time';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { LibraryKind, Shot } from '@/redux/model/records/records' */
/** @import { Bean, Brew, Item } from './backupContent' */

const ROASTS = {
  light: ['CINNAMON_ROAST', 'AMERICAN_ROAST', 'NEW_ENGLAND_ROAST', 'HALF_CITY_ROAST', 'MODERATE_LIGHT_ROAST'],
  medium: ['CITY_ROAST', 'CITY_PLUS_ROAST', 'FULL_CITY_ROAST'],
  dark: ['FULL_CITY_PLUS_ROAST', 'ITALIAN_ROAST', 'VIEANNA_ROAST', 'VIENNA_ROAST', 'FRENCH_ROAST'],
};

/** @param {Field} field @param {number | string} value */
const fitEntered = (field, value) => (value === 0 ? BLANK : fitNumber(field, Number(value), value));

/** @param {string} roast @returns {Fitted} */
function fitRoastLevel(roast) {
  if (roast === '' || roast === 'UNKNOWN') return BLANK;
  return { value: Object.entries(ROASTS).find(([, names]) => names.includes(roast))?.[0] ?? 'other' };
}

/** @param {Field} field @param {string} text @returns {Fitted} */
function fitDay(field, text) {
  if (text === '') return BLANK;
  const isInstant = isDay(text.slice(0, 10)) && text[10] === 'T' && !Number.isNaN(Date.parse(text));
  const day = isInstant ? deviceDayOf(text) : text;
  return isDay(day) ? { value: day } : notADate(field, text);
}

/** @param {LibraryKind} kind */
const unnamed = (kind) =>
  ({ beans: t`Unnamed bean`, machines: t`Unnamed machine`, grinders: t`Unnamed grinder`, baskets: t`Unnamed basket` })[
    kind
  ];

/** @param {Bean} bean */
const fitBean = (bean) => ({
  roaster: fitText(FIELD.roaster, bean.roaster),
  origin: fitText(FIELD.origin, bean.origin),
  process: fitText(FIELD.process, bean.process),
  roastLevel: fitRoastLevel(bean.roast),
  roastDate: fitDay(FIELD.roastDate, bean.roastingDate),
  frozenDate: fitDay(FIELD.frozenDate, bean.frozenDate),
  thawedDate: fitDay(FIELD.thawedDate, bean.unfrozenDate),
  bagWeightG: fitEntered(FIELD.bagWeightG, bean.weight),
  price: fitEntered(FIELD.price, bean.cost),
});

/**
 * @param {LibraryKind} kind
 * @param {Item | Bean} item
 * @param {Notices | null} notices
 */
export function toItem(kind, item, notices) {
  const createdAt = item.createdAt ?? NO_TIME;
  const name = fitText(FIELD.name, storable(item.name).trim() || unnamed(kind));
  const known = { id: item.id, notes: item.note, archived: item.archived, createdAt, updatedAt: createdAt };
  return buildRecord(kind, known, { name, ...('roast' in item && fitBean(item)) }, notices);
}

/** @param {Brew} brew @returns {Fitted} */
function fitYield(brew) {
  if (!brew.isYieldInMl || brew.yield === 0) return fitEntered(FIELD.yieldG, brew.yield);
  const original = `${brew.yield} ml`;
  return { ...millilitresAsGrams(original), ...fitNumber(FIELD.yieldG, Number(brew.yield), original) };
}

/**
 * @param {Brew} brew
 * @param {Partial<Shot>} ids The shot's own and those that it refers to.
 * @param {Record<string, Fitted>} tags
 * @param {number} ratingScale
 * @param {Notices | null} notices
 */
export function toShot(brew, ids, tags, ratingScale, notices) {
  const createdAt = brew.pulledAt ?? NO_TIME;
  const { beanWeight, firstDrip, rpm, tds, profile } = brew.details;
  const rating = Math.max(0, Number(brew.rating));
  return buildRecord(
    'shots',
    {
      pulledAt: brew.pulledAt ?? '',
      createdAt,
      updatedAt: createdAt,
      notes: brew.note,
      isPersonalBest: brew.isBest,
      ...ids,
    },
    {
      doseG: fitEntered(FIELD.doseG, brew.dose || beanWeight),
      yieldG: fitYield(brew),
      timeS: fitEntered(FIELD.timeS, brew.time),
      preinfusionS: fitEntered(FIELD.preinfusionS, brew.preinfusion),
      tempC: fitTemperature(Number(brew.temperature), null, brew.temperature),
      grindSetting: fitText(FIELD.grindSetting, brew.grind),
      firstDripS: fitEntered(FIELD.firstDripS, firstDrip),
      grinderRpm: fitEntered(FIELD.grinderRpm, rpm),
      tdsPercent: fitEntered(FIELD.tdsPercent, tds),
      overall: fitRating(FIELD.overall, rating, ratingScale, brew.rating),
      ...tags,
      profile: profile
        ? { ...inNotes(t`Profile`, profile), notice: t`The name of its profile is in the notes.` }
        : BLANK,
    },
    notices,
  );
}
