// Takes the tables of a file through the later stages: columns, values and records.
import uniq from 'lodash/uniq';

import { UserError } from '@/redux/model/problems/errors';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { createQuestions } from '@/redux/model/readers/foreign/questions';
import { byEntity } from '@/redux/model/records/counts';
import { describeNotes, settleColumns } from './columns/columnQuestions';
import { findLayouts } from './columns/columns';
import { askTables, mayHoldShots, placeOf } from './columns/tableQuestion';
import { toShots } from './records/toShots';
import { filledCells } from './tables/headerRows';
import { applyDetails, askAboutRemarks, askBean, nameBeans } from './values/beans';
import { markDoubtfulRows } from './values/doubtfulRows';
import { fillDown } from './values/fillDown';
import { createRowFitter } from './values/fitCells';
import { findSections } from './values/headings';
import { markOtherBrews } from './values/otherBrews';
import { repeatCells } from './values/repeatedCells';
import { countLeftOut, sortRows } from './values/rows';
import { readLabelled } from './values/textLines';
import { dateRows } from './values/timeline';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers, ReadContext, Reading, Source } from '@/redux/model/readers/reading' */
/** @import { Layout } from './columns/columns' */
/** @import { Table } from './tables/tables' */
/** @import { Asking, Step } from './values/rows' */

/**
 * The chosen tables in the file's order, each with its columns.
 * @param {Table[]} tables
 * @param {Layout[]} layouts
 * @param {Asking} asking
 */
function settleTables(tables, layouts, asking) {
  const chosen = askTables(layouts, asking);
  const [possible, used] = [layouts.filter(mayHoldShots), uniq([...chosen.values()])];
  const settled = used.map((layout) => {
    const place = used.length > 1 ? placeOf(layout.tables[0], layouts) : undefined;
    return settleColumns(layout, { ...asking, questions: asking.questions.about(possible.indexOf(layout), place) });
  });
  // The headings and details above a table that is left out can be about the next table too.
  /** @type {Table['above']} */
  let carried = [];
  return tables.flatMap((table, index) => {
    const layout = settled[used.findIndex((each) => each === chosen.get(table))];
    const above = [...(table.sheet === tables[index - 1]?.sheet ? carried : []), ...table.above];
    carried = layout ? [] : above.filter(({ level, cells }) => level || readLabelled(filledCells(cells)));
    return layout ? { table: { ...table, above }, layout } : [];
  });
}

/** @param {Asking} asking @param {RegExp} ids */
const isAsking = ({ questions }, ids) => questions.list.some(({ id, open }) => open && ids.test(id));

/**
 * Gives each row of another app's file the date and the bean that apply to it, and the role that it really has.
 * @type {Step}
 */
async function interpretRows(rows, asking) {
  await markDoubtfulRows(rows, asking);
  await repeatCells(rows, asking);
  askAboutRemarks(rows, asking);
  const sections = await findSections(rows, asking.pause);
  await asking.pause(1, 1);
  nameBeans(rows, sections, asking);
  await fillDown(rows, 'date', asking);
  await fillDown(rows, 'bean', asking);
  await markOtherBrews(rows, asking);
  if (!isAsking(asking, /^headings/)) askBean(rows, sections, asking);
  applyDetails(rows);
  await asking.pause(1, 1);
  countLeftOut(rows, asking);
}

/**
 * @param {Table[]} tables
 * @param {Layout[]} layouts
 * @param {Answers} answers
 * @param {ReadContext} context
 * @returns {Promise<Reading>}
 */
async function readTables(tables, layouts, answers, { library, pause }) {
  const [questions, notices] = [createQuestions(answers), createNotices()];
  const asking = { questions, notices, pause };
  /** @param {Partial<Reading['records']>} records @param {Reading['rejected']} rejected @returns {Reading} */
  const result = (records = {}, rejected = []) => ({
    source: 'csv',
    records: { ...byEntity(() => []), ...records },
    rejected,
    notices: notices.list(),
    questions: questions.list,
  });

  const settled = settleTables(tables, layouts, asking);
  // Until these two columns are chosen, it is not known whether to ask for a date or a bean.
  if (isAsking(asking, /^column:(pulledAt|beanName)/)) return result();
  for (const { table } of settled) table.sheet.notices.forEach(notices.add);

  const { rows, shifted } = await sortRows(settled, asking);
  // In this app's own CSV, every row is a shot that states all its values.
  const isOurCsv = rows.some(({ layout }) => layout.isExact);
  if (!isOurCsv) await interpretRows(rows, asking);
  const valuesOf = await createRowFitter(rows);
  const dated = await dateRows(rows, asking);
  if (!dated || isAsking(asking, /^(headings|bean|date|year|turn-of-year)/)) return result();

  const { records, rejected, matched, facts } = await toShots(dated, valuesOf, library, asking);
  const hasOpenDates = questions.list.some(({ id }) => /^(date-|year|turn-of-year)/.test(id));
  const table = { ...facts, hasOpenDates, ...describeNotes(uniq(settled.map(({ layout }) => layout))) };
  return { ...result(records, [...rejected, ...shifted]), source: isOurCsv ? 'ourCsv' : 'csv', matched, table };
}

/**
 * @param {Table[]} tables
 * @param {Parameters<typeof findLayouts>[1]} matchColumns
 * @param {Pause} pause
 * @returns {Promise<Source>}
 */
export async function openTables(tables, matchColumns, pause) {
  const layouts = await findLayouts(tables, matchColumns, pause);
  if (!layouts.some(mayHoldShots)) throw new UserError({ code: 'noShotColumns' });
  return { read: (answers, context) => readTables(tables, layouts, answers, context) };
}
