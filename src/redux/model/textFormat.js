// The readable text export. Every line starts with the app's own words, so none can be a formula.
import { FIELD, RATING_KEYS } from './fields';
import { formatRatio, formatValue } from './format';
import { ratioOf } from './numbers';
import { countOf } from './text';
import { wallClockOf } from './time';

/** @import { Display } from './format' */
/** @import { NamedShot } from './records' */

/** The first line, by which Import knows this file. */
export const TEXT_TITLE = 'Espresso shot log';

const LABEL_WIDTH = 15;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
const NEXT_LINE = `\n${'|'.padStart(LABEL_WIDTH + 1)} `;

/** @type {(label: string, value: string | null) => string} */
const line = (label, value) =>
  value === null ? '' : `  ${label.padEnd(LABEL_WIDTH)}${value.replace(LINE_BREAK, NEXT_LINE)}\n`;

/** @param {string} pulledAt @param {number | null} [utcOffsetMinutes] */
const minuteOf = (pulledAt, utcOffsetMinutes = null) =>
  wallClockOf({ pulledAt, utcOffsetMinutes }).slice(0, 16).replace('T', ' ');

/**
 * @param {{ createdAt: string, count: number, filterLabels: string[] }} about
 */
export const textStart = ({ createdAt, count, filterLabels }) =>
  `${TEXT_TITLE}\n${line('Exported', minuteOf(createdAt))}` +
  line('Holds', `${countOf(count, 'shot')}, newest first`) +
  line('Filter', filterLabels.join('; ') || null);

/** @param {NamedShot} shot @param {Display} display */
function toBlock(shot, display) {
  const ratio = ratioOf(shot);
  /** @param {keyof NamedShot & keyof typeof FIELD} key */
  function field(key) {
    const value = /** @type {string | number | null} */ (shot[key]);
    return value === null ? '' : line(FIELD[key].label, formatValue(FIELD[key], value, display));
  }
  return [
    `\n${minuteOf(shot.pulledAt, shot.utcOffsetMinutes)}${shot.isPersonalBest ? ` (${FIELD.isPersonalBest.label})` : ''}\n`,
    line(FIELD.beanId.label, shot.beanName),
    field('roaster'),
    field('roastDate'),
    line(FIELD.machineId.label, shot.machineName),
    line(FIELD.grinderId.label, shot.grinderName),
    line(FIELD.basketId.label, shot.basketName),
    field('grindSetting'),
    field('doseG'),
    field('yieldG'),
    ratio === null ? '' : line('Ratio', formatRatio(ratio)),
    field('timeS'),
    field('tempC'),
    field('preinfusionS'),
    ...RATING_KEYS.map((key) => line(FIELD[key].label, shot[key] === null ? null : `${shot[key]} of 5`)),
    field('notes'),
  ].join('');
}

/**
 * The blocks that follow `textStart`, one for each shot.
 * @param {NamedShot[]} shots
 * @param {Display} display
 */
export const toTextBlocks = (shots, display) => shots.map((shot) => toBlock(shot, display)).join('');
