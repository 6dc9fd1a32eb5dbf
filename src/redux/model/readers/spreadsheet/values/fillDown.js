// Some people write a date or a bean only where it changes.
import { t } from '@lingui/core/macro';
import once from 'lodash/once';

import { isDitto } from '@/redux/model/readers/spreadsheet/notation/dittos';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { isText } from './rows';

/** @import { Asking, LogRow } from './rows' */

const FILLED = {
  date: () => ({
    column: 'pulledAt',
    prompt: t`What does an empty date cell mean?`,
    labels: [t`The same date as the row above`, t`The date is unknown`],
    notice: t`The date is taken from the row above.`,
  }),
  bean: () => ({
    column: 'beanName',
    prompt: t`What does an empty bean cell mean?`,
    labels: [t`The same bean as the row above`, t`The bean is unknown`],
    notice: t`The bean is taken from the row above.`,
  }),
};

/**
 * An empty cell repeats the value above. But someone who wrote the same value twice in a row before the first empty
 * cell may mean something else by it, and is asked.
 * @param {LogRow[]} rows Changed in place.
 * @param {keyof FILLED} key
 * @param {Asking} asking
 */
export async function fillDown(rows, key, { questions, notices, pause }) {
  const { column, prompt, labels, notice } = FILLED[key]();
  const options = [
    { value: 'above', label: labels[0] },
    { value: 'unknown', label: labels[1], detail: t`The row goes into quarantine.` },
  ];
  let [above, hasRepeat] = ['', false];
  const repeatsAbove = once(
    () => questions.ask({ id: `blank-${key}`, prompt, kind: 'one', options }, hasRepeat ? null : 'above') === 'above',
  );
  await eachWithPauses(rows, pause, (row, index) => {
    const [previous, cell, hasColumn] = [rows[index - 1], row[key], Boolean(row.layout.matches[column])];
    // A table without the column gets its values from its own headings alone.
    const isNewTable = row.layout !== previous?.layout && !hasColumn;
    if (row.sheet !== previous?.sheet || isNewTable || (key === 'date' && row.endsDate)) above = '';
    if (row.role === 'shot' && above) {
      hasRepeat ||= hasColumn && cell === above;
      if (cell ? isDitto(cell) : !hasColumn || (key === 'bean' && row.remark) || repeatsAbove()) {
        row[key] = above;
        notices.count('rows', notice);
      }
    }
    if (row.role === 'shot' || isText(row)) above = row[key] || above;
  });
}
