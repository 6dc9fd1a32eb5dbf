// Beanconqueror's Excel export, or its first sheet saved as CSV. Its headers are in the user's language, so it is read
// by position, into what a backup would hold.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';

import { contentOf } from '@/redux/model/readers/beanconqueror/backupContent';
import { readBeanconqueror } from '@/redux/model/readers/beanconqueror/readBeanconqueror';
import { fitNumber } from '@/redux/model/readers/foreign/foreignValues';
import { guessStyle } from '@/redux/model/readers/foreign/methods';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { createQuestions } from '@/redux/model/readers/foreign/questions';
import { FIELD } from '@/redux/model/records/fields';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';
import { readAmount, readFlag } from './notation/amounts';
import { readDate, toDay } from './notation/dates';
import { createRowIds } from './records/rowIds';
import { filledCells } from './tables/headerRows';
import { askDateOrder } from './values/dateOrder';
import { fitForeignGrind } from './values/fitters';
import { NOON, toMoment } from './values/timeline';

/** @import { Answers, ReadContext, Reading, Source } from '@/redux/model/readers/reading' */
/** @import { Sheet } from './cells/sheet' */
/** @import { Order, WrittenDate } from './notation/dates' */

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
  note: 15,
  id: 18,
  archived: 19,
  origin: 20,
  process: 26,
};
const METHOD = { name: 1, style: 2, note: 4, archived: 5, id: 7 };
const MILL = { name: 0, note: 1, archived: 2, id: 4 };

/** Without and with the column of water. */
const BREW_WIDTHS = [29, 30];

/** @param {Sheet[]} sheets */
export function isBeanconquerorExport([first]) {
  const [header, brew] = first?.rows ?? [];
  if (!brew || !BREW_WIDTHS.includes(filledCells(header.cells).length)) return false;
  return /^1 \/ \S+$/.test(brew.cells[BREW.ratio] ?? '');
}

/**
 * @template {Record<string, number>} Places
 * @param {Sheet | undefined} sheet
 * @param {Places} places
 */
const recordsOf = (sheet, places) =>
  (sheet?.rows.slice(1) ?? []).map(({ cells }) => mapValues(places, (place) => (cells[place] ?? '').trim()));

/** @typedef {Record<keyof BREW, string>} BrewRow */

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
 * A brew has no id in the export. It gets that of any spreadsheet's row.
 * @param {BrewRow} brew
 */
const valuesInId = ({ dose, beverage, time, grind }) => ({
  doseG: fitNumber(FIELD.doseG, readAmount(dose).value, dose),
  yieldG: fitNumber(FIELD.yieldG, readAmount(beverage).value, beverage),
  timeS: fitNumber(FIELD.timeS, readAmount(time).value, time),
  grindSetting: fitForeignGrind(grind),
});

/**
 * @param {BrewRow} brew
 * @param {WrittenDate | null} date
 * @param {Order} order
 * @param {ReturnType<typeof createRowIds>} idOfRow
 */
function toBrew(brew, date, order, idOfRow) {
  const day = date && toDay(date, order, 0);
  const clock = date?.clock ?? null;
  const seconds = day && Date.parse(toMoment(day, clock ?? NOON).pulledAt) / 1000;
  const [time, preinfusion, firstDrip] = [brew.time, brew.preinfusion, brew.firstDrip].map(timeParts);
  return {
    config: { uuid: idOfRow(day ?? brew.date, clock, brew.bean, valuesInId(brew)), unix_timestamp: seconds },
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
function libraryOf([, beanSheet, methodSheet, millSheet], brews, toRoastDay) {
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

/**
 * @param {Sheet[]} sheets
 * @param {Answers} answers
 * @param {ReadContext} context
 * @returns {Promise<Reading>}
 */
async function readExport(sheets, answers, context) {
  const [questions, notices] = [createQuestions(answers), createNotices()];
  const rows = recordsOf(sheets[0], BREW);
  /** @type {(WrittenDate | null)[]} */
  const dates = [];
  await eachWithPauses(rows, context.pause, ({ date }) => dates.push(readDate(date)));
  const roastDates = recordsOf(sheets[1], BEAN).map(({ roastDate }) => readDate(roastDate));
  const order = askDateOrder([...dates, ...roastDates], questions, notices) ?? 'dmy';

  const idOfRow = createRowIds();
  /** @type {unknown[]} */
  const brews = [];
  await eachWithPauses(rows, context.pause, (row, index) => brews.push(toBrew(row, dates[index], order, idOfRow)));
  /** @param {string} cell */
  const toRoastDay = (cell) => {
    const date = readDate(cell);
    return date ? (toDay(date, order, 0) ?? cell) : '';
  };
  const content = contentOf({ ...libraryOf(sheets, rows, toRoastDay), BREWS: brews });
  for (const preparation of content.preparations) {
    preparation.style ||= guessStyle(
      preparation.name,
      content.brews.filter(({ preparationId }) => preparationId === preparation.id),
    );
  }
  const reading = await readBeanconqueror(content, notices.list(), answers, context);
  return { ...reading, source: 'csv', questions: [...questions.list, ...reading.questions] };
}

/**
 * @param {Sheet[]} sheets
 * @returns {Source}
 */
export const openBeanconquerorExport = (sheets) => ({
  read: (answers, context) => readExport(sheets, answers, context),
});
