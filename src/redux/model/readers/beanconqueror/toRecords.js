// Beanconqueror's items and brews as our records.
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
  storable,
} from '@/redux/model/readers/foreign/foreignValues';
import { FIELD } from '@/redux/model/records/fields';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { LibraryKind, Records, Shot } from '@/redux/model/records/records' */
/** @import { Brew, Item } from './backupContent' */

/** @param {Field} field @param {number | string} value */
export const fitEntered = (field, value) => (value === 0 ? BLANK : fitNumber(field, Number(value), value));

/** @param {LibraryKind} kind */
const unnamed = (kind) =>
  ({ beans: t`Unnamed bean`, machines: t`Unnamed machine`, grinders: t`Unnamed grinder`, baskets: t`Unnamed basket` })[
    kind
  ];

/**
 * @template {LibraryKind} K
 * @param {K} kind
 * @param {Item} item
 * @param {Notices | null} notices
 * @param {Record<string, Fitted>} [details]
 */
export function toItem(kind, item, notices, details) {
  const createdAt = item.createdAt ?? NO_TIME;
  const name = fitText(FIELD.name, storable(item.name).trim() || unnamed(kind));
  const known = { id: item.id, notes: item.note, archived: item.archived, createdAt, updatedAt: createdAt };
  return buildRecord(kind, /** @type {Partial<Records[K]>} */ (known), { name, ...details }, notices);
}

/** @param {Brew} brew @returns {Fitted} */
function fitYield(brew) {
  if (!brew.isYieldInMl || brew.yield === 0) return fitEntered(FIELD.yieldG, brew.yield);
  const original = `${brew.yield} ml`;
  return { ...millilitresAsGrams(original), ...fitNumber(FIELD.yieldG, Number(brew.yield), original) };
}

/**
 * @param {Brew} brew
 * @param {number} ratingScale
 */
export function fitBrew(brew, ratingScale) {
  const { beanWeight, firstDrip, rpm, tds, profile } = brew.details;
  const rating = Math.max(0, Number(brew.rating));
  return {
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
    profile: profile ? { ...inNotes(t`Profile`, profile), notice: t`The name of its profile is in the notes.` } : BLANK,
  };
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
    { ...fitBrew(brew, ratingScale), ...tags },
    notices,
  );
}
