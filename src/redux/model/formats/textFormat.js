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

/** The first line, by which Import knows this file. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- It is the same in every language.
export const TEXT_TITLE = 'Espresso shot log';

const LABEL_WIDTH = 15;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
const NEXT_LINE = `\n${'|'.padStart(LABEL_WIDTH + 1)} `;

/** @type {(label: string, value: string | null) => string} */
const line = (label, value) =>
  value === null ? '' : `  ${`${label} `.padEnd(LABEL_WIDTH)}${value.replace(LINE_BREAK, NEXT_LINE)}\n`;

/** @param {string} pulledAt @param {number | null} [utcOffsetMinutes] */
const minuteOf = (pulledAt, utcOffsetMinutes = null) =>
  wallClockOf({ pulledAt, utcOffsetMinutes }).slice(0, 16).replace('T', ' ');

/**
 * @param {{ createdAt: string, count: number, filterLabels: string[] }} about
 */
export const textStart = ({ createdAt, count, filterLabels }) =>
  inFixedFormats(
    () =>
      `${TEXT_TITLE}\n${line(t`Exported`, minuteOf(createdAt))}` +
      line(t`Holds`, plural(count, { one: '# shot, newest first', other: '# shots, newest first' })) +
      line(t`Filter`, filterLabels.join('; ') || null),
  );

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

/** @param {Field} field @param {string | number} value @param {Display} display */
const textOf = (field, value, display) =>
  field.kind === 'rating' ? t`${value} of 5` : formatValue(field, value, display);

/**
 * The blocks that follow `textStart`, one for each shot.
 * @param {NamedShot[]} shots
 * @param {Display} display
 */
export const toTextBlocks = (shots, display) => {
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
