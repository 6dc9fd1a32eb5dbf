// Numbers, durations and ratings as people write them in cells.
import { parseNumber } from '@/redux/model/values/numbers';
import { UNITS } from './headers';

const BLANK_CELL = /^([-–—?.]*|n\/?a|null|nan|none|#(n\/a|nv|div\/0!|value!|ref!))$/i;
const AMOUNT = /^([+-]?[\d.,]+)(?:e([+-]?\d+))? ?°? ?([a-z\u3040-\ud7ff]*|%)\.?$/;
const MINUTES_AND_SECONDS = /^(\d{1,2})? ?(?::|'|′|m|min|分) ?(\d{1,2}(?:[.,]\d+)?) ?(?:s|sec|"|′′|min|秒)?$/;
const HOURS_MINUTES_AND_SECONDS = /^(\d{1,2}):(\d\d):(\d\d(?:[.,]\d+)?)$/;
const RATING = /^([+-]?[\d.,]+) ?(?:(?:\/|of|out of|von|sur|su|de) ?(\d+)|(%))? ?(stars?|sterne?|[★⭐*点分星])?$/;
const STARS = /^([★⭐🌟*]*)(½?)([☆✩]*)$/u;
const YES =
  /^(true|yes|y|x|1|best|pb|ja|wahr|oui|vrai|s[iíì]m?|vero|verdadero|verdadeiro|waar|tak|prawda|はい|[*★⭐✓✔✅是○◎])$/;
const NO = /^(false|no|n|0|nein|falsch|non|faux|falso|não|nee|onwaar|nie|fałsz|いいえ|否)$/;
const VALUE = /^\s*[-+]?\d[\d\s.,:/T+Z-]*[a-z秒克]{0,2}\s*$/i;
const BEFORE_VALUE = /^(?:[~≈∼±*_`\s]|(?:circa|ca|approx|about|around|etwa|env|aprox)\b\.?)+/;
const AFTER_VALUE = /[?!*_`~\s]*(?:[([].*|(?:\s[-–]|[,;])\s\D*|-?ish)?$/;
/** What a spreadsheet makes of "1:2" and "1:2.5": "01:02", "1:02:00 AM", "01:02.5" or "0:01:02.5". */
const RATIO_AS_TIME = /^(?:1:(\d\d):00|(?:0?0:)?01:(\d\d(?:[.,]\d+)?)(?::00)?)(?: am)?$/;
const PAIR_SIGN = /->|=>|[/→➔>:]|\bin\b[ ,/]*(?=\d)/;

/** No number, duration, rating or date is written at greater length. */
const LONGEST_VALUE = 80;

/** @param {string} cell Trimmed. */
export const isBlank = (cell) => cell.length < 8 && BLANK_CELL.test(cell);

/**
 * Whether a cell is plainly a number, a time or a date, and so cannot be a header.
 * @param {string} cell
 */
export const isValue = (cell) => cell.length <= LONGEST_VALUE && VALUE.test(cell);

/**
 * Lower case, with plain digits, signs and spaces, and without the apostrophe that marks text in a spreadsheet.
 * @param {string} cell
 */
export function plainText(cell) {
  if (cell.length > LONGEST_VALUE) return '';
  const ascii = /[^ -~]/.test(cell)
    ? cell.replace('º', '°').normalize('NFKC').replace('−', '-').replace('’', "'")
    : cell;
  return ascii.toLowerCase().replace(/^'/, '');
}

/**
 * The value within "~37", "**33**", "36?" or "29 (by hand)".
 * @param {string} cell
 */
export const withoutAsides = (cell) => plainText(cell).replace(BEFORE_VALUE, '').replace(AFTER_VALUE, '');

/**
 * The two sides of "17.5/36 g", "18 → 36" or "In/Out".
 * @param {string} cell
 */
export function splitPair(cell) {
  const sign = PAIR_SIGN.exec(cell);
  if (!sign) return [cell, ''];
  return [cell.slice(0, sign.index), cell.slice(sign.index + sign[0].length).replace(/(?<=[\dg]) ?out$/, '')];
}

/** @param {string} text */
const numberIn = (text) => parseNumber(text) ?? NaN;

/**
 * "18,5", "18 g" or "200°F".
 * @param {string} cell
 * @returns {{ value: number, unit: string | null }} NaN for anything else.
 */
export function readAmount(cell) {
  const [, digits = '', exponent, word] = AMOUNT.exec(plainText(cell)) ?? [];
  const unit = UNITS.get(word === '%' ? 'percent' : word) ?? null;
  if (word && !unit) return { value: NaN, unit };
  return { value: exponent ? Number(`${digits.replace(',', '.')}e${exponent}`) : numberIn(digits), unit };
}

/** @param {string} cell */
export const isAmount = (cell) => !Number.isNaN(readAmount(cell).value);

/** @param {string} cell */
export const hasAmount = (cell) => isAmount(withoutAsides(cell));

/** @param {string} minutes @param {string} seconds */
function toSeconds(minutes, seconds) {
  const rest = numberIn(seconds);
  return rest < 60 ? Math.round((Number(minutes) * 60 + rest) * 1000) / 1000 : NaN;
}

/**
 * "28", "28 s", "0:28", "1m 5s" or "00:00:28", in seconds.
 * @param {string} cell
 * @param {string | null} columnUnit
 * @returns {{ value: number, wasHours?: boolean }} `wasHours` for "0:28:00", which a spreadsheet makes of "0:28".
 */
export function readDuration(cell, columnUnit) {
  const text = plainText(cell).replace(/^12(:\d\d:00) am$/, '0$1');
  const short = MINUTES_AND_SECONDS.exec(text);
  if (short) return { value: toSeconds(short[1] ?? '0', short[2]) };
  const [, hours, minutes, seconds] = HOURS_MINUTES_AND_SECONDS.exec(text) ?? [];
  if (hours) {
    const wasHours = seconds === '00' && Number(hours) <= 1 && Number(hours) * 60 + Number(minutes) > 1;
    return wasHours
      ? { value: toSeconds(hours, minutes), wasHours }
      : { value: Number(hours) * 3600 + toSeconds(minutes, seconds) };
  }
  const amount = readAmount(text.replace(/("|''|′′)$/, 's'));
  const unit = amount.unit ?? (columnUnit === 'ms' || columnUnit === 'min' ? columnUnit : 's');
  if (unit === 'ms') return { value: readAmount(text.replace(/^(\d{1,3})[.,](\d{3})\b/, '$1$2')).value / 1000 };
  return { value: unit === 'min' ? Math.round(amount.value * 60_000) / 1000 : unit === 's' ? amount.value : NaN };
}

/** A dose, a yield or a time, as a number. @param {string} key @param {string} cell @param {string | null} [unit] */
export const readFigure = (key, cell, unit = null) =>
  (key === 'timeS' ? readDuration(cell, unit) : readAmount(cell)).value;

/**
 * "4", "7/10", "80%" or "★★★★☆".
 * @param {string} cell
 * @returns {{ value: number, scale: number | null }} The scale, when the cell itself shows it.
 */
export function readRating(cell) {
  const [, full, half, empty] = STARS.exec(cell.replace(/[\s\ufe0f]/g, '')) ?? [];
  if (full !== undefined) {
    const value = [...full].length + half.length / 2;
    return { value, scale: empty ? Math.ceil(value) + empty.length : null };
  }
  const [, digits = '', scale, percent] = RATING.exec(plainText(cell).replace('\ufe0f', '')) ?? [];
  return { value: numberIn(digits), scale: percent ? 100 : Number(scale) || null };
}

/**
 * "1:2.1" or "2.1", as grams of yield for a gram of dose.
 * @param {string} cell
 */
export function readRatio(cell) {
  const text = plainText(cell);
  const ratio = numberIn(text.replace(RATIO_AS_TIME, '$1$2').replace(/^1 ?[:/] ?/, ''));
  return { value: ratio >= 1 && ratio <= 10 ? ratio : NaN, wasTime: RATIO_AS_TIME.test(text) };
}

/**
 * @param {string} cell
 * @returns {boolean | null} null when it is neither yes nor no.
 */
export function readFlag(cell) {
  const text = plainText(cell).replace('\ufe0f', '');
  if (YES.test(text)) return true;
  return NO.test(text) ? false : null;
}
