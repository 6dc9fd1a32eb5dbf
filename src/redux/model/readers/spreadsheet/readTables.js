// Takes the tables of a file through the later stages: columns, values and records.
import { t } from '@lingui/core/macro';
import uniq from 'lodash/uniq';

import { UserError } from '@/redux/model/problems/errors';
import { createLibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher';
import { createNotices } from '@/redux/model/readers/foreign/notices';
import { createQuestions } from '@/redux/model/readers/foreign/questions';
import { byEntity } from '@/redux/model/records/counts';
import { describeNotes, settleColumns } from './columns/columnQuestions';
import { findLayouts } from './columns/columns';
import { askTables, mayHoldShots, placeOf } from './columns/tableQuestion';
import { findOwnItems } from './records/ownItems';
import { toShots } from './records/toShots';
import { fillDown } from './values/fillDown';
import { createRowFitter } from './values/fitCells';
import { applyHeadings } from './values/headings';
import { findOtherBrews } from './values/otherBrews';
import { repeatCells } from './values/repeatedCells';
import { sortRows } from './values/rows';
import { withoutTemplateRows } from './values/templateRows';
import { dateRows } from './values/timeline';
import { withoutTotals } from './values/totals';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Answers, ReadContext, Reading, Source } from '@/redux/model/readers/reading' */
/** @import { Settled } from './columns/columnQuestions' */
/** @import { Layout } from './columns/columns' */
/** @import { Table } from './tables/tables' */
/** @import { Asking, LogRow } from './values/rows' */

/**
 * The chosen tables in the file's order, each with its columns.
 * @param {Table[]} tables
 * @param {Layout[]} layouts
 * @param {Asking} asking
 */
function settleTables(tables, layouts, { questions, notices }) {
  const chosen = askTables(layouts, questions, notices) ?? new Set();
  const possible = layouts.filter(mayHoldShots);
  const used = possible.filter((layout) => layout.tables.some((table) => chosen.has(table)));
  /** @type {Map<Table, Settled>} */
  const layoutOf = new Map();
  for (const layout of used) {
    const place = used.length > 1 ? placeOf(layout.tables[0], layouts) : undefined;
    const settled = settleColumns(layout, questions.about(possible.indexOf(layout), place), notices);
    for (const table of layout.tables.filter((own) => chosen.has(own))) layoutOf.set(table, settled);
  }
  return tables.flatMap((table) => {
    const layout = layoutOf.get(table);
    return layout ? { table, layout } : [];
  });
}

/**
 * @param {LogRow[]} rows Changed in place.
 * @param {Questions} questions
 */
function askBean(rows, questions) {
  const nameless = rows.filter(({ bean, layout }) => !bean && !layout.matches.beanName);
  if (nameless.length === 0) return;
  const prompt =
    nameless.length === rows.length
      ? t`This file names no bean. Which bean are these shots of?`
      : t`Some tables name no bean. Which bean are their shots of?`;
  const bean = questions.ask({ id: 'bean', prompt, kind: 'text' })?.trim() ?? '';
  for (const row of nameless) row.bean = bean;
}

/** @param {Questions} questions @param {RegExp} ids */
const isAsking = ({ list }, ids) => list.some(({ id, open }) => open && ids.test(id));

/**
 * The rows that are brews, each with the date and the bean that apply to it.
 * @param {LogRow[]} sorted
 * @param {Asking} asking
 */
async function findBrews(sorted, asking) {
  const rows = await withoutTemplateRows(await withoutTotals(sorted, asking), asking);
  await repeatCells(rows, asking);
  applyHeadings(rows, asking);
  await fillDown(rows, 'date', asking);
  await fillDown(rows, 'bean', asking);
  return rows.filter(({ role }) => role === 'shot');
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
  // Whether to ask for a date or a bean depends on these two.
  if (isAsking(questions, /^column:(pulledAt|beanName)/)) return result();
  for (const { table } of settled) table.sheet.notices.forEach(notices.add);

  const { rows, shifted } = await sortRows(settled, asking);
  const brews = await findBrews(rows, asking);
  const others = await findOtherBrews(brews, asking);
  const shotRows = brews.filter((row) => !others.has(row));
  if (!isAsking(questions, /^headings/)) askBean(shotRows, questions);
  const valuesOf = await createRowFitter(shotRows, pause);
  // The other brews are dated too, since each row tells the next one its year.
  const dated = (await dateRows(brews, asking))?.filter(({ row }) => !others.has(row));
  if (!dated || isAsking(questions, /^(headings|bean|date|year|turn-of-year)/)) return result();

  const own = await findOwnItems(dated, library, pause);
  const matcher = createLibraryMatcher(library, new Set(own.items.map(({ id }) => id)), notices);
  const { shots, rejected, facts } = await toShots(dated, valuesOf, { matcher, notices, own, pause });
  const hasOpenDates = questions.list.some(({ id }) => /^(date-|year|turn-of-year)/.test(id));
  const table = { rows: facts, hasOpenDates, ...describeNotes(uniq(settled.map(({ layout }) => layout))) };
  const reading = { ...result({ ...matcher.added, shots }, [...rejected, ...shifted]), matched: matcher.matched };
  return shotRows.some(({ layout }) => layout.isExact) ? { ...reading, source: 'ourCsv' } : { ...reading, table };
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
