// Lets the user say which sheets and tables of a file hold the shots.
import { plural, t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { shortened } from '@/redux/model/readers/foreign/questions';
import { filledCells } from '@/redux/model/readers/spreadsheet/tables/headerRows';
import { countOf } from '@/redux/model/values/countOf';
import { formatCount, joinFacts } from '@/redux/model/values/text';
import { isCurve } from './curves';

/** @import { Notices } from '@/redux/model/readers/foreign/notices' */
/** @import { Questions } from '@/redux/model/readers/foreign/questions' */
/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */
/** @import { Layout } from './columns' */
/** @typedef {{ layout: Layout, tables: Table[] }} Part The tables of one sheet that have one header. */

const FIGURE_KEYS = ['doseG', 'yieldG', 'timeS', 'grindSetting'];
const LABELS_SHOWN = 5;

/**
 * One unknown column of numbers casts doubt on several fields, so all doubts count as one.
 * @param {Layout} layout
 * @param {string[]} keys
 */
const countFields = ({ matches, doubts }, keys) =>
  keys.filter((key) => matches[key]).length + Number(keys.some((key) => !matches[key] && doubts.has(key)));

/**
 * A list of beans, with their ratings, passes this too.
 * @param {Layout} layout
 */
export const mayHoldShots = (layout) =>
  !isCurve(layout.tables[0]) &&
  (Boolean(layout.matches.pulledAt && layout.matches.beanName) || countFields(layout, [...FIGURE_KEYS, 'overall']) > 0);

/** @param {Layout} layout */
const holdsShots = (layout) => countFields(layout, FIGURE_KEYS) + countFields(layout, ['pulledAt']) > 1;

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

/** @param {Part} part */
function describe(part) {
  const labels = filledCells(part.tables[0].labels).slice(0, LABELS_SHOWN);
  return joinFacts(countOf(countRows(part), 'rows'), shortened(labels.join(', '), 60));
}

/**
 * Tables of one sheet are one log, unless only some have dates: the others may be recipes.
 * @param {Part[]} parts
 */
const isOneLog = (parts) =>
  uniqBy(parts, ({ tables }) => tables[0].sheet).length === 1 &&
  uniqBy(parts, ({ layout }) => countFields(layout, ['pulledAt'])).length === 1;

/**
 * @param {Layout[]} layouts
 * @param {Questions} questions
 * @param {Notices} notices
 * @returns {Set<Table> | null} null until the user has answered.
 */
export function askTables(layouts, questions, notices) {
  const parts = layouts.flatMap((layout) =>
    Object.values(groupBy(layout.tables, ({ sheet }) => `:${sheet.name}`)).map((tables) => ({ layout, tables })),
  );
  const possible = parts.filter(({ layout }) => mayHoldShots(layout));
  const likely = possible.some(({ layout }) => holdsShots(layout))
    ? possible.filter(({ layout }) => holdsShots(layout))
    : possible;

  let chosen = possible;
  if (possible.length > 1) {
    const prompt = possible[0].tables[0].sheet.name
      ? t`Which sheets hold your shots?`
      : t`Which tables hold your shots?`;
    const options = possible.map((part, index) => ({
      value: `${index}`,
      label: placeOf(part.tables[0], layouts),
      detail: describe(part),
    }));
    const answer = questions.ask(
      { id: 'tables', prompt, kind: 'many', options },
      isOneLog(likely) ? likely.map((part) => `${possible.indexOf(part)}`) : null,
    );
    if (!answer) return null;
    chosen = possible.filter((_, index) => answer.includes(`${index}`));
  }
  for (const part of parts.filter((other) => !chosen.includes(other))) {
    const place = placeOf(part.tables[0], layouts);
    notices.add(
      plural(
        { count: countRows(part) },
        { one: `${place}: # row not imported.`, other: `${place}: # rows not imported.` },
      ),
    );
  }
  return new Set(chosen.flatMap(({ tables }) => tables));
}
