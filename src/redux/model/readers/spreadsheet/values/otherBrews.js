// Where a column names each row's brew method, only espresso is imported.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import {
  askWhatIsEspresso,
  guessStyle,
  isTooLargeForShot,
  namesOtherMethod,
} from '@/redux/model/readers/foreign/methods';
import { shortened } from '@/redux/model/readers/foreign/questions';
import { readAmount, readDuration } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { cellOf } from './rows';

/** @import { BrewFigures } from '@/redux/model/readers/foreign/methods' */
/** @import { Settled } from '@/redux/model/readers/spreadsheet/columns/columnQuestions' */
/** @import { Asking, LogRow } from './rows' */

/**
 * People without such a column write "V60" under Machine.
 * @param {Settled} layout
 */
const methodKeyOf = ({ matches: { method, machineName }, isExact }) =>
  method ? 'method' : !isExact && machineName?.samples.some(namesOtherMethod) ? 'machineName' : null;

/**
 * @param {LogRow[]} rows
 * @param {Asking} asking
 * @returns {Promise<Set<LogRow>>} None until the user has answered.
 */
export async function findOtherBrews(rows, { questions, notices, pause }) {
  const [keyOf, idOf, numberIn] = [onceForEach(methodKeyOf), onceForEach(nameKey), onceForEach(readAmount)];
  /** @type {(BrewFigures & { row: LogRow, name: string })[]} */
  const brews = [];
  await eachWithPauses(rows, pause, (row) => {
    const key = keyOf(row.layout);
    if (!key) return;
    const [dose, beverage] = ['doseG', 'yieldG'].map((figure) => numberIn(cellOf(row, figure)).value);
    const time = readDuration(cellOf(row, 'timeS'), row.layout.matches.timeS?.unit ?? null).value;
    const figures = { preparationId: '', dose, yield: beverage, time };
    const [written, above] = [cellOf(row, key), brews.at(-1)?.name ?? ''];
    // An empty cell can mean "as above" or "espresso, as usual", and the row's own size tells which.
    const name = !written && isTooLargeForShot(figures) ? above : written;
    brews.push({ ...figures, preparationId: `method ${idOf(name)}`, row, name });
  });
  if (brews.length === 0) return new Set();

  const methods = Object.entries(groupBy(brews, 'preparationId')).map(([id, own]) => ({
    id,
    name: shortened(own[0].name, 60) || t`No method`,
    style: guessStyle(own[0].name, own),
  }));
  const espresso = askWhatIsEspresso(methods, brews, questions);
  const left = new Set(
    brews.filter(({ preparationId }) => espresso?.has(preparationId) === false).map(({ row }) => row),
  );
  left.forEach(() => notices.count('brews', t`Left out, because the preparation is not espresso.`));
  return left;
}
