// The columns of Beanconqueror's Excel export, by position and under their keys in its backup. The headers are in
// the user's language, but the order is the same in all.
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';
import zipObject from 'lodash/zipObject';

import { stableId } from '@/redux/model/values/ids';
import { HEAD_ROWS } from './cells/sheet';
import { readFlag } from './notation/amounts';
import { filledCells } from './tables/headerRows';

/** @import { Row, Sheet } from './cells/sheet' */

const BREW = {
  grind_size: 0,
  grind_weight: 1,
  brew_temperature: 2,
  method: 3,
  bean: 4,
  mill: 5,
  mill_speed: 6,
  pressure_profile: 8,
  tools: 9,
  brew_time: 11,
  coffee_blooming_time: 12,
  coffee_first_drip_time: 13,
  brew_quantity: 14,
  coffee_type: 15,
  rating: 17,
  note: 18,
  brew_beverage_quantity: 19,
  tds: 20,
  date: 22,
  ratio: 23,
  beanArchived: 25,
  beanId: 26,
  methodId: 27,
  millId: 28,
  waterName: 29,
};
const BEAN = {
  name: 0,
  roaster: 1,
  roastDate: 2,
  bean_roasting_type: 3,
  roast_range: 4,
  roast: 5,
  roast_custom: 6,
  beanMix: 7,
  weight: 8,
  cost: 9,
  aromatics: 10,
  cupping_points: 11,
  decaffeinated: 12,
  url: 13,
  ean_article_number: 14,
  note: 15,
  rating: 16,
  id: 18,
  archived: 19,
};
/** These columns follow, once for each part of a blend. */
const FIRST_PART = 20;
const PART = [
  'country',
  'region',
  'farm',
  'farmer',
  'elevation',
  'variety',
  'processing',
  'harvest_time',
  'percentage',
  'certification',
];
const METHOD = { name: 1, style: 2, note: 4, archived: 5, id: 7 };
const MILL = { name: 0, note: 1, archived: 2, id: 4 };

/**
 * No other file has a time, a ratio such as "1 / 2.06" and an id in just these columns.
 * @param {Row} row
 */
const isBrew = ({ cells }) =>
  /^\s*1 \/ \S+\s*$/.test(cells[BREW.ratio] ?? '') && cells[BREW.date].includes(':') && Boolean(cells[BREW.beanId]);

/** @param {Sheet[]} sheets */
export const isBeanconquerorExport = ([first]) => Boolean(first?.rows.slice(0, HEAD_ROWS).some(isBrew));

/**
 * @template {Record<string, number>} Places
 * @param {Sheet | undefined} sheet
 * @param {Places} places
 * @param {number} [start] The first row under the header.
 */
const recordsOf = (sheet, places, start = 1) =>
  (sheet?.rows.slice(start) ?? []).map(({ cells }) => mapValues(places, (place) => (cells[place] ?? '').trim()));

/** @typedef {Record<keyof BREW, string>} BrewRow */

/** @param {Sheet[]} sheets */
export function brewRowsOf([first]) {
  const start = first.rows.findIndex(({ cells }) => /^\s*\d/.test(cells[BREW.date] ?? ''));
  return recordsOf(first, BREW, start);
}

/** @param {Sheet[]} sheets */
export const roastDatesOf = (sheets) => recordsOf(sheets[1], BEAN).map(({ roastDate }) => roastDate);

/** @param {string} id @param {string} [archived] */
const stamps = (id, archived = '') => ({ config: { uuid: id }, finished: readFlag(archived) === true });

/** @param {BrewRow} brew */
const toolsOf = ({ tools, methodId }) =>
  filledCells(tools.split(',')).map((name) => ({ name, ...stamps(stableId(`${methodId} ${name}`)) }));

/**
 * @param {BrewRow} brew
 * @param {string} uuid
 * @param {number | null} seconds Since 1970.
 */
export function toBackupBrew(brew, uuid, seconds) {
  // A time is seconds, a point and the unpadded milliseconds: "27.50" is 27.05 s.
  const times = /** @type {const} */ (['brew_time', 'coffee_blooming_time', 'coffee_first_drip_time']).map((key) =>
    zipObject([key, `${key}_milliseconds`], brew[key].split(/[.,]/)),
  );
  return Object.assign({}, brew, ...times, {
    config: { uuid, unix_timestamp: seconds },
    bean: brew.beanId,
    mill: brew.millId,
    water: stableId(brew.waterName),
    method_of_preparation: brew.methodId,
    method_of_preparation_tools: toolsOf(brew).map(({ config }) => config.uuid),
    grind_size: brew.grind_size === '0' ? '' : brew.grind_size,
  });
}

/**
 * The beans, grinders, waters and preparations. Where their sheets are missing, the brews still name them.
 * @param {Sheet[]} sheets
 * @param {BrewRow[]} brews
 * @param {string[]} roastDays For each bean of its sheet.
 */
export function toBackupLibrary([, beanSheet, methodSheet, millSheet], brews, roastDays) {
  const methods = keyBy(recordsOf(methodSheet, METHOD), 'id');
  return {
    BEANS: [
      ...recordsOf(beanSheet, BEAN).map(({ id, archived, roastDate: _, roast, ...bean }, index) => ({
        ...bean,
        decaffeinated: readFlag(bean.decaffeinated),
        bean_information: chunk(beanSheet.rows[index + 1].cells.slice(FIRST_PART), PART.length).map((cells) =>
          zipObject(PART, cells),
        ),
        ...stamps(id, archived),
        roastingDate: roastDays[index],
        roast: roast.toUpperCase().replace('+', ' PLUS').replace(/\W+/g, '_'),
      })),
      ...uniqBy(brews, 'beanId').map(({ bean, beanId, beanArchived }) => ({
        name: bean,
        ...stamps(beanId, beanArchived),
      })),
    ],
    MILL: [
      ...recordsOf(millSheet, MILL).map(({ id, archived, ...mill }) => ({ ...mill, ...stamps(id, archived) })),
      ...uniqBy(brews, 'millId').map(({ mill, millId }) => ({ name: mill, ...stamps(millId) })),
    ],
    WATER: uniqBy(brews, 'waterName').map(({ waterName: name }) => ({ name, ...stamps(stableId(name)) })),
    PREPARATION: Object.entries(groupBy(brews, 'methodId')).map(([id, own]) => ({
      name: own[0].method,
      note: methods[id]?.note,
      ...stamps(id, methods[id]?.archived),
      style_type: methods[id]?.style,
      tools: uniqBy(own, 'tools').flatMap(toolsOf),
    })),
  };
}
