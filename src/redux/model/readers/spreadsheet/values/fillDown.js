// Some people write a date or a bean only where it changes.
import { t } from '@lingui/core/macro';

import { isDitto } from '@/redux/model/readers/spreadsheet/notation/dittos';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';

/** @import { Asking, LogRow } from './rows' */

const KEYS = /** @type {const} */ ({ date: 'pulledAt', bean: 'beanName' });

const WORDS = {
  date: () => ({
    prompt: t`What does an empty date cell mean?`,
    above: t`The same date as the row above`,
    unknown: t`The date is unknown`,
    taken: t`The date is taken from the row above.`,
  }),
  bean: () => ({
    prompt: t`What does an empty bean cell mean?`,
    above: t`The same bean as the row above`,
    unknown: t`The bean is unknown`,
    taken: t`The bean is taken from the row above.`,
  }),
};

/**
 * Calls `visit` with each row and the nearest value above it in its sheet. A table without the column has only its headings.
 * @param {LogRow[]} rows
 * @param {keyof KEYS} key
 * @param {Asking['pause']} pause
 * @param {(row: LogRow, above: string) => void} visit
 */
function eachWithAbove(rows, key, pause, visit) {
  let above = '';
  return eachWithPauses(rows, pause, (row, index) => {
    const previous = rows[index - 1];
    if (row.sheet !== previous?.sheet || (row.layout !== previous.layout && !row.layout.matches[KEYS[key]])) above = '';
    if (row.role === 'shot' && !row.layout.isExact) visit(row, above);
    above = row[key] || above;
  });
}

/**
 * Only the rows before the first empty cell count, so that rows added later change nothing. Whoever has written a
 * value twice running by then may mean something else by leaving it out.
 * @param {LogRow[]} rows
 * @param {keyof KEYS} key
 * @param {Asking} asking
 */
async function repeatsAbove(rows, key, { questions, pause }) {
  let [hasBlank, hasRepeat] = [false, false];
  await eachWithAbove(rows, key, pause, (row, above) => {
    if (hasBlank || !above || !row.layout.matches[KEYS[key]]) return;
    hasBlank = row[key] === '';
    hasRepeat ||= row[key] === above;
  });
  if (!hasBlank) return false;
  const { prompt, above, unknown } = WORDS[key]();
  const options = [
    { value: 'above', label: above },
    { value: 'unknown', label: unknown, detail: t`The row goes to quarantine.` },
  ];
  return questions.ask({ id: `blank-${key}`, prompt, kind: 'one', options }, hasRepeat ? null : 'above') === 'above';
}

/**
 * @param {LogRow[]} rows Changed in place.
 * @param {keyof KEYS} key
 * @param {Asking} asking
 */
export async function fillDown(rows, key, asking) {
  const { notices, pause } = asking;
  const fillsBlanks = await repeatsAbove(rows, key, asking);
  const { taken } = WORDS[key]();
  await eachWithAbove(rows, key, pause, (row, above) => {
    const cell = row[key];
    const repeats = cell === '' ? fillsBlanks || !row.layout.matches[KEYS[key]] : isDitto(cell);
    if (!above || !repeats) return;
    row[key] = above;
    notices.count('rows', taken);
  });
}
