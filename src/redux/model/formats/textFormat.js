// The readable text export. Every line starts with the app's own words, so none can be a formula.
import { plural, t } from '@lingui/core/macro';

import { formatValue, shownValue } from '@/redux/model/display/format';
import { FIELD, SHOT_FIELDS } from '@/redux/model/records/fields';
import { inFixedFormats } from '@/redux/model/values/deviceFormats';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { wallClockOf } from '@/redux/model/values/time';

/** @import { Display } from '@/redux/model/display/format' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { NamedShot } from '@/redux/model/records/records' */

/**
 * Whether a file is this export, in any language: a title, then a label with the time of the export, then another label.
 * @param {string} head The start of the file.
 */
export const isTextExport = (head) => /^[^\n,;\t|]+\n {2}[^\n\d,;\t|]+ \d{4}-\d\d-\d\d \d\d:\d\d\r?\n {2}\S/.test(head);

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;

/**
 * A Japanese or Chinese letter takes two columns of a fixed-width font.
 * @param {string} label
 */
const columnsOf = (label) => label.replace(/[\u2e80-\uff60]/g, '  ').length;

/**
 * Returns a function that writes a label and its value, with all values in one column.
 * @param {string[]} labels
 * @returns {(label: string, value: string | null) => string}
 */
function alignedLines(labels) {
  const width = Math.max(...labels.map(columnsOf)) + 2;
  const nextLine = `\n${'|'.padStart(width + 1)} `;
  return (label, value) =>
    value === null ? '' : `  ${label}${' '.repeat(width - columnsOf(label))}${value.replace(LINE_BREAK, nextLine)}\n`;
}

/** @param {string} pulledAt @param {number | null} [utcOffsetMinutes] */
const minuteOf = (pulledAt, utcOffsetMinutes = null) =>
  wallClockOf({ pulledAt, utcOffsetMinutes }).slice(0, 16).replace('T', ' ');

/** What was brewed, on what, and how much. The other fields follow in the table's order. */
const FIRST_KEYS = /** @type {const} */ ([
  'beanId',
  'roaster',
  'roastDate',
  'machineId',
  'grinderId',
  'basketId',
  'grindSetting',
  'doseG',
  'yieldG',
  'ratio',
]);
const FIELDS = [...new Set([...FIRST_KEYS.map((key) => FIELD[key]), ...SHOT_FIELDS])];

const startLabels = () => [t`Exported`, t`Holds`, t`Filter`];
const lineWriter = () => alignedLines([...startLabels(), ...FIELDS.map((field) => field.label())]);

/** @param {{ createdAt: string, count: number, filterLabels: string[] }} about */
export function textStart({ createdAt, count, filterLabels }) {
  const [line, [exported, holds, filter]] = [lineWriter(), startLabels()];
  return inFixedFormats(
    () =>
      `${t`Espresso shot log`}\n${line(exported, minuteOf(createdAt))}` +
      line(holds, plural(count, { one: '# shot, newest first', other: '# shots, newest first' })) +
      line(filter, filterLabels.join('; ') || null),
  );
}

/** @param {Field} field @param {string | number} value @param {Display} display */
const textOf = (field, value, display) =>
  field.kind === 'rating' ? t`${value} of 5` : formatValue(field, value, display);

/**
 * The blocks that follow `textStart`, one for each shot.
 * @param {NamedShot[]} shots
 * @param {Display} display
 */
export const toTextBlocks = (shots, display) => {
  const line = lineWriter();
  // Shot after shot has the same bean, dose or rating, so each line is made once.
  const linesOf = FIELDS.map((field) => {
    const label = field.label();
    return onceForEach((/** @type {string | number | null} */ value) =>
      value === null ? '' : line(label, textOf(field, value, display)),
    );
  });
  const mark = ` (${FIELD.isPersonalBest.label()})`;
  /** @param {NamedShot} shot */
  function blockOf(shot) {
    const lines = FIELDS.map((field, index) => linesOf[index](shownValue(field, shot)));
    return `\n${minuteOf(shot.pulledAt, shot.utcOffsetMinutes)}${shot.isPersonalBest ? mark : ''}\n${lines.join('')}`;
  }
  return inFixedFormats(() => shots.map(blockOf).join(''));
};
