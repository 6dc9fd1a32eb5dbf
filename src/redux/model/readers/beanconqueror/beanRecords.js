// Beanconqueror's beans as our beans and portions.
import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';

import { buildRecord, NO_TIME } from '@/redux/model/readers/foreign/foreignRecords';
import { BLANK, fitText, notADate, remarkOf } from '@/redux/model/readers/foreign/foreignValues';
import { remarksOnTube } from '@/redux/model/readers/foreign/tubeRemarks';
import { FIELD } from '@/redux/model/records/fields';
import { stableId } from '@/redux/model/values/ids';
import { deviceDayOf, isDay } from '@/redux/model/values/time';
import { NEVER_FROZEN } from './bags';
import { nameFlavours } from './brewTags';
import { remarkOnDetail } from './otherDetails';
import { fitEntered, toItem } from './toRecords';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Records } from '@/redux/model/records/records' */
/** @import { Bean } from './backupContent' */

const ROASTS = {
  light: ['CINNAMON_ROAST', 'AMERICAN_ROAST', 'NEW_ENGLAND_ROAST', 'HALF_CITY_ROAST', 'MODERATE_LIGHT_ROAST'],
  medium: ['CITY_ROAST', 'CITY_PLUS_ROAST', 'FULL_CITY_ROAST'],
  dark: ['FULL_CITY_PLUS_ROAST', 'ITALIAN_ROAST', 'VIEANNA_ROAST', 'VIENNA_ROAST', 'FRENCH_ROAST'],
};

/** @param {string} roast @returns {Fitted} */
function fitRoastLevel(roast) {
  if (roast === '' || roast === 'UNKNOWN') return BLANK;
  return { value: Object.entries(ROASTS).find(([, names]) => names.includes(roast))?.[0] ?? 'other' };
}

/** An instant becomes its day here, and any other text stays. @param {string} text */
const asDay = (text) =>
  isDay(text.slice(0, 10)) && text[10] === 'T' && !Number.isNaN(Date.parse(text)) ? deviceDayOf(text) : text;

/** @param {Field} field @param {string} text @returns {Fitted} */
function fitDay(field, text) {
  if (text === '') return BLANK;
  return isDay(asDay(text)) ? { value: asDay(text) } : notADate(field, text);
}

/** @param {Bean['freezer']} freezer */
const fitFreeze = ({ frozenDate, thawedDate }) => ({
  frozenDate: fitDay(FIELD.frozenDate, frozenDate),
  thawedDate: fitDay(FIELD.thawedDate, thawedDate),
});

/**
 * @param {Bean} bean
 * @param {number | null} ratingScale
 * @returns {Fitted}
 */
function fitOtherDetails({ rating, tastes, freezer, others }, ratingScale) {
  const taste = compact(nameFlavours(tastes)).join(', ');
  const remark = compact([
    (typeof rating === 'string' || rating > 0) &&
      remarkOf(t`Rating`, ratingScale ? t`${{ value: rating }} of ${{ scale: ratingScale }}` : rating),
    taste && remarkOf(t`Taste`, taste),
    freezer.code && remarkOf(t`Freezer code`, freezer.code),
    freezer.note && remarkOf(t`Freezer note`, freezer.note),
    remarkOnDetail('frozenStorageType', freezer.storage),
    ...others.map(([key, text]) => remarkOnDetail(key, asDay(text))),
  ]).join('\n');
  return remark ? { value: null, remark, notice: t`The details that have no field here are in the notes.` } : BLANK;
}

/**
 * @param {Bean} bean
 * @param {number | null} ratingScale
 * @param {Notices | null} notices
 */
export const toBean = (bean, ratingScale, notices) =>
  toItem('beans', bean, notices, {
    roaster: fitText(FIELD.roaster, bean.roaster),
    origin: fitText(FIELD.origin, bean.origin),
    process: fitText(FIELD.process, bean.process),
    roastLevel: fitRoastLevel(bean.roast),
    roastDate: fitDay(FIELD.roastDate, bean.roastingDate),
    ...fitFreeze(bean.freezer),
    bagWeightG: fitEntered(FIELD.bagWeightG, bean.weight),
    price: fitEntered(FIELD.price, bean.cost),
    region: fitText(FIELD.region, bean.region),
    variety: fitText(FIELD.variety, bean.variety),
    flavours: fitText(FIELD.flavours, bean.flavours),
    link: fitText(FIELD.link, bean.link),
    openedDate: fitDay(FIELD.openedDate, bean.openDate),
    isDecaf: { value: bean.isDecaf },
    buyAgain: { value: bean.isFavourite },
    others: fitOtherDetails(bean, ratingScale),
  });

/** What releases 1.0.0 and 1.1.0 read in the fields that now get more. @param {Bean} bean */
export const asReadEarlier = ({ note, weight, cost }) => ({
  notes: note || null,
  bagWeightG: Number(weight) || null,
  price: Number(cost) || null,
});

/**
 * @param {Bean} tube
 * @param {Records['beans']} bag
 * @param {number | null} ratingScale
 * @param {Notices} notices
 */
export function toPortion(tube, bag, ratingScale, notices) {
  const { code, note, storage } = tube.freezer;
  const createdAt = tube.createdAt ?? NO_TIME;
  const details = toBean({ ...tube, weight: 0, cost: 0, freezer: NEVER_FROZEN }, ratingScale, null);
  return buildRecord(
    'portions',
    {
      id: stableId(`portion ${tube.id}`),
      beanId: bag.id,
      // A portion needs a day, and without a weight it would stand for the whole bag.
      frozenDate: deviceDayOf(createdAt),
      weightG: 0,
      isUsedUp: tube.archived,
      notes: compact([note, remarkOnDetail('frozenStorageType', storage), ...remarksOnTube(details, bag)]).join('\n'),
      createdAt,
      updatedAt: createdAt,
    },
    { label: fitText(FIELD.label, code), weightG: fitEntered(FIELD.weightG, tube.weight), ...fitFreeze(tube.freezer) },
    notices,
  );
}
