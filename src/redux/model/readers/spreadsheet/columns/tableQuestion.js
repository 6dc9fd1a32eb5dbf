// Lets the user say which sheets and tables of a file hold the shots.
import { plural, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { namesOtherMethod } from '@/redux/model/readers/foreign/methods';
import { shortened } from '@/redux/model/readers/foreign/questions';
import { TARGET_TITLE } from '@/redux/model/readers/spreadsheet/notation/qualifierVocabulary';
import { filledCells } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { countOf } from '@/redux/model/values/countOf';
import { foldText, formatCount, joinFacts } from '@/redux/model/values/text';
import { isCurve } from './curves';
import { FIGURE_KEYS } from './targets';

/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */
/** @import { Layout } from './columns' */
/** @typedef {{ layout: Layout, tables: Table[] }} Part Tables with one header, in one sheet and of one purpose. */

const SHOT_KEYS = [...FIGURE_KEYS, 'grindSetting'];
const LABELS_SHOWN = 5;

/**
 * How many of these fields have a column. One unknown column can put several in doubt, so doubts count as one.
 * @param {Layout} layout
 * @param {string[]} keys
 */
const countFields = ({ matches, doubts }, keys) =>
  keys.filter((key) => matches[key]).length + Number(keys.some((key) => !matches[key] && doubts.has(key)));

/**
 * A loose test, which a list of beans with ratings passes too.
 * @param {Layout} layout
 */
export const mayHoldShots = (layout) =>
  !isCurve(layout.tables[0]) &&
  (Boolean(layout.matches.pulledAt && layout.matches.beanName) || countFields(layout, [...SHOT_KEYS, 'overall']) > 0);

/** @param {Layout} layout */
const holdsShots = (layout) => countFields(layout, SHOT_KEYS) + countFields(layout, ['pulledAt']) > 1;

/**
 * @param {Table} table
 * @param {Layout[]} layouts All of the file's.
 */
export function placeOf({ sheet, start }, layouts) {
  const [name, row] = [sheet.name, formatCount(start)];
  if (!name) return t`Table at row ${row}`;
  const ofSheet = layouts.filter(({ tables }) => tables.some((table) => table.sheet === sheet));
  return ofSheet.length === 1 ? t`Sheet “${name}”` : t`Sheet “${name}”, table at row ${row}`;
}

/** @param {Part} part */
const countRows = ({ tables }) => sumBy(tables, ({ rows }) => rows.length);

/** @param {Table} table */
const titleOf = ({ above }) =>
  filledCells((above.findLast(({ level }) => level) ?? above.at(-1))?.cells ?? []).join(' ');

/** Under "Targets" or "Filter", a table may hold no shots. @param {Table} table @param {Layout} layout */
const isSetApart = (table, { matches }) =>
  TARGET_TITLE.test(foldText(titleOf(table))) || (!matches.method && namesOtherMethod(titleOf(table)));

/** @param {Part} part @param {number} index @param {Layout[]} layouts */
function toOption(part, index, layouts) {
  const [first] = part.tables;
  const labels = shortened(filledCells(first.labels).slice(0, LABELS_SHOWN).join(', '), 60);
  const detail = joinFacts(shortened(titleOf(first), 40), countOf(countRows(part), 'rows'), labels);
  return { value: `${index}`, label: placeOf(first, layouts), detail };
}

/**
 * Tables in one sheet are one log if all have dates. One without them may hold recipes.
 * @param {Part[]} parts
 */
const isOneLog = (parts) =>
  parts.length === 1 ||
  parts.every(
    ({ layout, tables: [table] }) =>
      table.sheet === parts[0].tables[0].sheet && countFields(layout, ['pulledAt']) && !isSetApart(table, layout),
  );

/**
 * @param {Layout[]} layouts
 * @param {import('@/redux/model/readers/spreadsheet/values/rows').Asking} asking
 * @returns {Map<Table, Layout>} Empty until the user has answered.
 */
export function askTables(layouts, { questions, notices }) {
  const parts = layouts.flatMap((layout) => {
    const groups = groupBy(layout.tables, (table) => `${isSetApart(table, layout)} ${table.sheet.name}`);
    return Object.values(groups).map((tables) => ({ layout, tables }));
  });
  const possible = parts.filter(({ layout }) => mayHoldShots(layout));
  const likely = possible.filter(({ layout }) => holdsShots(layout));
  const guess = likely.length > 0 ? likely : possible;
  const prompt = parts[0].tables[0].sheet.name ? t`Which sheets hold your shots?` : t`Which tables hold your shots?`;
  const options = possible.map((part, index) => toOption(part, index, layouts));
  const own = isOneLog(guess) ? guess.map((part) => `${possible.indexOf(part)}`) : null;
  const answer = possible.length > 1 ? questions.ask({ id: 'tables', prompt, kind: 'many', options }, own) : own;
  if (!answer) return new Map();
  const chosen = possible.filter((_, index) => answer.includes(`${index}`));
  for (const part of parts.filter((other) => !chosen.includes(other))) {
    const [place, count] = [placeOf(part.tables[0], layouts), countRows(part)];
    notices.add(plural({ count }, { one: `${place}: # row not imported.`, other: `${place}: # rows not imported.` }));
  }
  return new Map(chosen.flatMap(({ layout, tables }) => tables.map((table) => [table, layout])));
}
