// Beanconqueror's Excel export, or its first sheet saved as CSV, is turned into the shape of its backup and read as one.
import { contentOf } from '@/redux/model/readers/beanconqueror/backupContent';
import { readBeanconqueror } from '@/redux/model/readers/beanconqueror/readBeanconqueror';
import { fitNumber } from '@/redux/model/readers/foreign/foreignValues';
import { guessStyle } from '@/redux/model/readers/foreign/methods';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { createQuestions } from '@/redux/model/readers/foreign/questions';
import { FIELD } from '@/redux/model/records/fields';
import { mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { brewRowsOf, roastDatesOf, toBackupBrew, toBackupLibrary } from './beanconquerorColumns';
import { readAmount } from './notation/amounts';
import { readDate, toDay } from './notation/dates';
import { createRowIds } from './records/rowIds';
import { askDateOrder } from './values/dateOrder';
import { fitForeignGrind } from './values/fitters';
import { NOON, toMoment } from './values/timeline';

/** @import { Source } from '@/redux/model/readers/reading' */
/** @import { BrewRow } from './beanconquerorColumns' */
/** @import { Sheet } from './cells/sheet' */
/** @import { Asking } from './values/rows' */

/**
 * The export gives a brew no id, so it gets one from these values, like a row of any spreadsheet.
 * @param {BrewRow} brew
 */
const valuesInId = ({ grind_weight: dose, brew_beverage_quantity: beverage, brew_time: time, grind_size: grind }) => ({
  doseG: fitNumber(FIELD.doseG, readAmount(dose).value, dose),
  yieldG: fitNumber(FIELD.yieldG, readAmount(beverage).value, beverage),
  timeS: fitNumber(FIELD.timeS, readAmount(time).value, time),
  grindSetting: fitForeignGrind(grind),
});

/**
 * @param {Sheet[]} sheets
 * @param {Asking} asking
 */
async function toBackup(sheets, asking) {
  const rows = brewRowsOf(sheets);
  const dates = await mapWithPauses(rows, asking.pause, ({ date }) => readDate(date));
  const roastCells = roastDatesOf(sheets);
  const order = askDateOrder([...dates, ...roastCells.map(readDate)], asking) ?? 'dmy';

  const idOfRow = createRowIds();
  const brews = await mapWithPauses(rows, asking.pause, (row, index) => {
    const date = dates[index];
    const [day, clock] = [date && toDay(date, order, 0), date?.clock ?? null];
    const seconds = day ? Date.parse(toMoment(day, clock ?? NOON).pulledAt) / 1000 : null;
    return toBackupBrew(row, idOfRow(day ?? row.date, clock, row.bean, valuesInId(row)), seconds);
  });

  // A bean without a roast date has words in that cell.
  const roastDays = roastCells.map(readDate).map((date, at) => (date ? (toDay(date, order, 0) ?? roastCells[at]) : ''));
  return { ...toBackupLibrary(sheets, rows, roastDays), BREWS: brews };
}

/**
 * @param {Sheet[]} sheets
 * @returns {Source}
 */
export const openBeanconquerorExport = (sheets) => ({
  async read(answers, context) {
    const [questions, notices] = [createQuestions(answers), createNotices()];
    const content = contentOf(await toBackup(sheets, { questions, notices, pause: context.pause }));
    // The brewing styles are in the third sheet, which a CSV of the first one lacks.
    for (const preparation of content.preparations.filter(({ style }) => !style)) {
      const brews = content.brews.filter(({ preparationId }) => preparationId === preparation.id);
      preparation.style = guessStyle(preparation.name, brews);
    }
    const reading = await readBeanconqueror(content, notices.list(), answers, context);
    return { ...reading, source: 'csv', questions: [...questions.list, ...reading.questions] };
  },
});
