// What Beanconqueror's Excel export holds in which column, and what its backup calls that. The headers are in the
// user's language, but the order is the same in all.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
/** @import { Row } from './cells/sheet' */
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';

import { stableId } from '@/redux/model/values/ids';
import { HEAD_ROWS } from './cells/sheet';
import { readFlag } from './notation/amounts';
import { filledCells } from './tables/headerRows';

/** @import { Sheet } from './cells/sheet' */

const BREW = {
  grind: 0,
  dose: 1,
  temperature: 2,
  method: 3,
  bean: 4,
  mill: 5,
  rpm: 6,
  profile: 8,
  tools: 9,
  time: 11,
  preinfusion: 12,
  firstDrip: 13,
  quantity: 14,
  rating: 17,
  note: 18,
  beverage: 19,
  tds: 20,
  date: 22,
  ratio: 23,
  beanArchived: 25,
  beanId: 26,
  methodId: 27,
  millId: 28,
};
const BEAN = {
  name: 0,
  roaster: 1,
  roastDate: 2,
  roast: 5,
  weight: 8,
  cost: 9,
  note: 15,
  id: 18,
  archived: 19,
  origin: 20,
  process: 26,
};
const METHOD = { name: 1, style: 2, note: 4, archived: 5, id: 7 };
const MILL = { name: 0, note: 1, archived: 2, id: 4 };

/**
 * A ratio such as "1 / 2.06" between a time of day and an id, each in its place, is in no other file.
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
export const brewRowsOf = ([first]) =>
  recordsOf(
    first,
    BREW,
    first.rows.findIndex(({ cells }) => /^\s*\d/.test(cells[BREW.date] ?? '')),
  );

/** @param {Sheet[]} sheets */
export const roastDatesOf = (sheets) => recordsOf(sheets[1], BEAN).map(({ roastDate }) => roastDate);

/**
 * A time is seconds, a point and the unpadded milliseconds: "27.50" is 27.05 s.
 * @param {string} cell
 */
const timeParts = (cell) => cell.split(/[.,]/);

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
  const [time, preinfusion, firstDrip] = [brew.time, brew.preinfusion, brew.firstDrip].map(timeParts);
  return {
    config: { uuid, unix_timestamp: seconds },
    bean: brew.beanId,
    mill: brew.millId,
    method_of_preparation: brew.methodId,
    method_of_preparation_tools: toolsOf(brew).map(({ config }) => config.uuid),
    grind_size: brew.grind === '0' ? '' : brew.grind,
    grind_weight: brew.dose,
    brew_temperature: brew.temperature,
    brew_time: time[0],
    brew_time_milliseconds: time[1],
    coffee_blooming_time: preinfusion[0],
    coffee_blooming_time_milliseconds: preinfusion[1],
    coffee_first_drip_time: firstDrip[0],
    coffee_first_drip_time_milliseconds: firstDrip[1],
    brew_quantity: brew.quantity,
    brew_beverage_quantity: brew.beverage,
    mill_speed: brew.rpm,
    pressure_profile: brew.profile,
    tds: brew.tds,
    rating: brew.rating,
    note: brew.note,
  };
}

/**
 * The beans, grinders and preparations. Where their sheets are missing, the brews still name them.
 * @param {Sheet[]} sheets
 * @param {BrewRow[]} brews
 * @param {(cell: string) => string} toRoastDay
 */
export function toBackupLibrary([, beanSheet, methodSheet, millSheet], brews, toRoastDay) {
  const methods = keyBy(recordsOf(methodSheet, METHOD), 'id');
  const brewsByMethod = groupBy(brews, 'methodId');
  return {
    BEANS: [
      ...recordsOf(beanSheet, BEAN).map(({ id, archived, roastDate, roast, origin, process, ...bean }) => ({
        ...bean,
        ...stamps(id, archived),
        roastingDate: toRoastDay(roastDate),
        roast: roast.toUpperCase().replace('+', ' PLUS').replace(/\W+/g, '_'),
        country: origin,
        processing: process,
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
    PREPARATION: Object.entries(brewsByMethod).map(([id, own]) => ({
      name: own[0].method,
      note: methods[id]?.note,
      ...stamps(id, methods[id]?.archived),
      style_type: methods[id]?.style,
      tools: uniqBy(own, 'tools').flatMap(toolsOf),
    })),
  };
}
