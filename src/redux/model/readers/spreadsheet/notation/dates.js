// Dates and times of day as people write them in cells.
import round from 'lodash/round';

import { MAX_UTC_OFFSET } from '@/redux/model/values/limits';
import { twoDigits } from '@/redux/model/values/numbers';
import { foldText } from '@/redux/model/values/text';
import { DAY_MS, isDay } from '@/redux/model/values/time';
import { plainText } from './amounts';
import { withoutMarkup } from './names';

/** @typedef {'dmy' | 'mdy' | 'ymd'} Order */
/** @typedef {{ time: string, offset: number | 'utc' | null }} Clock `time` is `HH:mm:ss.SSS`. */

/**
 * @typedef {object} WrittenDate
 * @property {number[]} parts The numbers as they stand. Two of them when the year is not written.
 * @property {Order | null} order When the cell itself shows it.
 * @property {string} separator
 * @property {Clock | null} clock
 */

const MONTHS = [
  /^(jan|ene|gen|sty(cz|$))/,
  /^(feb|fev|lut(y|ego)?$)/,
  /^(mar(s|z|ch|zo|co|zec|ca)?$|maart|maer|mrz|mrt)/,
  /^(apr|avr|abr|kwi(e[tc]|$))/,
  /^(may|mai|mag|mei|maja?$)/,
  /^(jun|juin|giu|cze(rw|$))/,
  /^(jul|juil|lug|lip(iec|ca)?$)/,
  /^(aug|aou|ago|sie(rp|$))/,
  /^(sep|set|wrz)/,
  /^(oct|okt|ott|out|paz(dz|$))/,
  /^(nov|lis(top|$))/,
  /^(dec|dez|dic|gru(d[nz]|$))/,
];

const CLOCK =
  /(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?: ?([ap])\.? ?m?\b\.?)?(?: ?(z\b|utc|gmt)? ?(?:([+-])(\d{1,2}):?(\d\d)?)?)?/;
const ISO = /^(\d{4})-(\d\d)-(\d\d)[T ](\d\d):(\d\d)(?::(\d\d)(?:\.(\d{1,9}))?)?(?:(Z)|([+-])(\d\d):(\d\d))?$/;
const NUMERIC = /^(\d{1,4}) ?([-/. ]) ?(\d{1,2})(?: ?[-/. ] ?(\d{1,4}))?\.?$/;

/** Stands in for a missing year, because it has 29 February too. */
export const LEAP_YEAR = 2024;

/** Spreadsheets count days from here. The range covers 1982 to 2119. */
const SERIAL = { epoch: Date.UTC(1899, 11, 30), least: 30_000, most: 80_000 };

/**
 * Rewrites the other ways to give a time of day as `H:mm`, with am or pm after it.
 * @param {string} text
 */
const withPlainClock = (text) =>
  text
    .replace(/(\d)[時时点](?:(\d\d?)分?|(半))?/, (_, h, m = '0', half) => `${h}:${half ? 30 : m.padStart(2, '0')}`)
    .replace(
      /(上午|午前|오전|下午|午後|오후) ?([\d:]+)/,
      (_, half, time) => ` ${time} ${/[上前전]/.test(half) ? 'am' : 'pm'}`,
    )
    .replace(/(^|[ ,])(\d{1,2})\.(\d\d)(?= ?(uhr|h|[ap]m)\b)/, '$1$2:$3')
    .replace(/(\d{4},? )(\d{1,2})\.(\d\d)(?:\.(\d\d))?$/, (_, year, h, m, s = '00') => `${year}${h}:${m}:${s}`)
    .replace(/(^|[ ,])(\d{1,2}) ?([ap]\.?m\b|uhr\b|h$)/, '$1$2:00 $3');

/**
 * @param {string[]} match In the order of CLOCK's groups.
 * @returns {Clock | null}
 */
function toClock([, hours, minutes, seconds = '00', fraction = '', half, zone, sign, zoneHours, zoneMinutes = '0']) {
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const distance = sign ? Number(zoneHours) * 60 + Number(zoneMinutes) : 0;
  if (hour > 23 || minutes > '59' || seconds > '59' || distance > MAX_UTC_OFFSET) return null;
  return {
    time: `${twoDigits(hour)}:${minutes}:${seconds}.${`${fraction}000`.slice(0, 3)}`,
    offset: sign ? (sign === '-' ? 0 - distance : distance) : zone ? 'utc' : null,
  };
}

/** The local date and time of a spreadsheet's serial number, as ISO text. @param {number} days */
const fromSerial = (days) => new Date(SERIAL.epoch + round(days * DAY_MS, -3)).toISOString().slice(0, -1);

/**
 * A spreadsheet's serial number, or Unix time in seconds or milliseconds.
 * @param {string} text
 */
function readCount(text) {
  const count = Number(text.replace(',', '.'));
  if (count >= SERIAL.least && count <= SERIAL.most) return readDate(fromSerial(count).slice(0, count % 1 ? 23 : 10));
  const milliseconds = count < 1e11 ? count * 1000 : count;
  return milliseconds >= 1e12 && milliseconds < 4e12 ? readDate(new Date(round(milliseconds)).toISOString()) : null;
}

/**
 * @param {string} text Without its time of day.
 * @param {Clock | null} clock
 * @returns {WrittenDate | null}
 */
function readNumeric(text, clock) {
  const [, first, separator, second, third] = NUMERIC.exec(text) ?? [];
  // "3.1" is no certain date: a spreadsheet drops the last zero of "3.10".
  if (!first || (/^\d+\.1$/.test(text) && !clock)) return null;
  const parts = third ? [Number(first), Number(second), Number(third)] : [Number(first), Number(second)];
  if (!third && Math.min(...parts) > 12) return null;
  if (first.length > 2) return third ? { parts, order: 'ymd', separator, clock } : null;
  return third && third.length % 2 === 1 ? null : { parts, order: null, separator, clock };
}

/**
 * "Sat 14 Nov 2026", "November 14th, 2026", "14 de noviembre de 2026", or numbers beside a weekday.
 * @param {string} text
 * @param {Clock | null} clock
 * @returns {WrittenDate | null}
 */
function readWorded(text, clock) {
  const folded = foldText(text.replace(/\(.*\)/, '').replace(/[年月년월] ?/g, '-'));
  const figures = folded.replace(/^\D+|[^\d.]+$| ?r\.$/g, '');
  const numbers = folded.match(/\d+/g) ?? [];
  // The last month name counts, because "mar." before a French or Spanish date means Tuesday.
  const month = (folded.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTHS.findIndex((name) => name.test(word)) + 1)
    .filter(Boolean)
    .at(-1);
  if (!month || numbers.length === 3) {
    const date = readNumeric(figures, clock);
    // A date such as "11月3日" always has its month before its day.
    return date && /[月월] ?\d+ ?[日号일]/.test(text)
      ? { ...date, order: date.parts.length > 2 ? 'ymd' : 'mdy' }
      : date;
  }
  if (numbers.length === 0 || numbers.length > 2) return null;
  const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  if (!day || (year && year.length % 2 === 1)) return null;
  return { parts: [day, month, year].filter(Boolean).map(Number), order: 'dmy', separator: ' ', clock };
}

/**
 * @param {string} cell
 * @returns {WrittenDate | null}
 */
export function readDate(cell) {
  // Most large files have ISO dates, which need none of the rewriting below.
  const iso = ISO.exec(cell);
  if (iso) {
    const clock = toClock([...iso.slice(3, 8), '', ...iso.slice(8)]);
    return clock && { parts: [Number(iso[1]), Number(iso[2]), Number(iso[3])], order: 'ymd', separator: '-', clock };
  }
  let text = plainText(/[[(]/.test(cell) ? withoutMarkup(cell) : cell);
  if (/^(19|20)\d{6}(t?\d{4,6}z?)?$/.test(text) && text.length !== 13) {
    text = text
      .replace(/^(\d{4})(\d\d)(\d\d)t?/, '$1-$2-$3 ')
      .replace(/ (\d\d)(\d\d)(\d\d)?/, (_, h, m, s = '00') => ` ${h}:${m}:${s}`);
  }
  if (/^\d{3,}([.,]\d+)?$/.test(text)) return readCount(text);
  if (/[^\d\s:/,+tz-]/.test(text)) text = withPlainClock(text);
  const match = CLOCK.exec(text);
  const clock = match && toClock(match);
  if (match && !clock) return null;
  const rest = (match ? text.replace(match[0], ' ').replace(/(\d)t /, '$1') : text).replace(/[ ,@_-]+$/, '').trim();
  return readNumeric(rest, clock) ?? readWorded(rest, clock);
}

/**
 * A cell with only a time of day: "07:10", "7:10 pm", "7h10", "7.10", "0710" or a spreadsheet's fraction of a day.
 * @param {string} cell
 */
export function readClock(cell) {
  const text = plainText(cell);
  if (/^0[.,]\d+$/.test(text)) return readDate(fromSerial(Number(text.replace(',', '.'))))?.clock ?? null;
  const match = CLOCK.exec(
    withPlainClock(text)
      .trim()
      .replace(/^(\d{1,2})\.?(\d\d)$/, '$1:$2'),
  );
  return match && match.index === 0 ? toClock(match) : null;
}

/**
 * @param {WrittenDate} date
 * @param {Order} order For a date that does not show its own.
 * @param {number} yearIfAbsent
 * @returns {string | null} `YYYY-MM-DD`, or null when the calendar has no such day.
 */
export function toDay({ parts: [a, b, c], order: own }, order, yearIfAbsent) {
  const used = own ?? order;
  const written = (used === 'ymd' ? a : c) ?? yearIfAbsent;
  const year = written >= 100 ? written : written + (written < 80 ? 2000 : 1900);
  const day = `${year}-${twoDigits(used === 'mdy' ? a : b)}-${twoDigits(used === 'dmy' ? a : used === 'mdy' ? b : c)}`;
  return year >= 1900 && year < 3000 && isDay(day) ? day : null;
}
