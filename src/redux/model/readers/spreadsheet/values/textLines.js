// Reads a row that is no shot: a title, a date, or labelled values such as "Roaster: Quay".
import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { TARGETS } from '@/redux/model/readers/spreadsheet/columns/targets';
import { isValue } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { readDate } from '@/redux/model/readers/spreadsheet/notation/dates';
import { isClosestMeaning, isLabel, readHeader, wordsOf } from '@/redux/model/readers/spreadsheet/notation/headers';
import { withoutMarkup } from '@/redux/model/readers/spreadsheet/notation/names';
import {
  CALENDAR_WORD,
  LOG_WORD,
  OTHER_DATE_WORD,
  REMARK_WORD,
  TITLE_WORD,
} from '@/redux/model/readers/spreadsheet/notation/rowVocabulary';
import { foldText } from '@/redux/model/values/text';

/** @typedef {{ name: string, isLikelyBean: boolean }} Title */

const LONGEST_TITLE = 80;
/** Where a date may begin. Two bare numbers, as in "4/5", are none. */
const DATE_IN_TEXT =
  /(?=\b(\d+[-/.]\d+[-/.]\d+(?: \d+:\d\d)?|(?:\d+年)?\d+月\d+[日号]|\d\d?(?:[a-z]{2}|\.)? (?:de |of )?[^\s\d,]+(?:,? (?:de )?\d{4})?|[^\s\d,]+ \d\d?(?:[a-z]{2})?\b(?:,? \d{4})?))/gi;

/** "Roaster: Quay" is a label and a value, but "Kenya: AA" is one name. @param {string} cell */
function splitLabel(cell) {
  const [, label, value] = /^([^:：]+)[:：]\s*(.*)/.exec(cell) ?? [];
  return label && isLabel(label) ? [label, value].filter(Boolean) : [cell];
}

/**
 * The field that a label and its value fit. "Bag: second", "coffee: true" and a sentence name no bean,
 * "Grinder: cleaned" names no equipment, and "created: 2 Nov" dates no shot.
 * @param {string[]} pair
 */
function fieldOf([label, value = '']) {
  const header = readHeader(label);
  if (isLabel(value) && !isClosestMeaning(readHeader(value), 'beanName')) return undefined;
  const isName = !/^(bag|blend|espresso):|:(true|false)$|[.!?]$/i.test(`${label}:${value}`);
  if (isName && !isValue(value) && isClosestMeaning(header, 'beanName')) return 'beanName';
  if ('pulledAt' in header.ranks && OTHER_DATE_WORD.test(foldText(label))) return undefined;
  const closestFirst = sortBy(Object.entries(header.ranks), 1).map(([key]) => key);
  const field = closestFirst.find((key) => key !== 'beanName' && TARGETS[key].fits(withoutMarkup(value), header));
  const isRemark = !isName || REMARK_WORD.test(foldText(withoutMarkup(value)));
  return isRemark && /Name$/.test(`${field}`) ? undefined : field;
}

/**
 * @param {string[]} cells Those that are filled. A label and its value are in one cell or in two.
 * @returns {Record<string, string> | null} The values by field, or null when the line does not start with a label.
 */
export function readLabelled(cells) {
  const parts = cells
    .join('\t')
    .split(/\t| [·•] /)
    .flatMap(splitLabel);
  if (parts.length < 2 || !isLabel(parts[0])) return null;
  const pairs = chunk(parts, 2).filter(([label, value]) => value && isLabel(label));
  return Object.fromEntries(pairs.map((pair) => [fieldOf(pair), pair[1]]).filter(([key]) => key));
}

/** @param {string} text */
export const isOnlyDate = (text) =>
  readDate(text) !== null && wordsOf(foldText(withoutMarkup(text))).every((word) => CALENDAR_WORD.test(word));

/**
 * The one date among other words, as in "Session 2026-11-02 (before work)". Two dates are a period, and date nothing.
 * @param {string} text
 */
export function findDate(text) {
  const plain = withoutMarkup(text.replace(/\s/g, ' ')).slice(0, 2 * LONGEST_TITLE);
  const dates = Array.from(plain.matchAll(DATE_IN_TEXT), ([, date]) => date).filter(isOnlyDate);
  const date = maxBy(dates, 'length');
  if (!date || OTHER_DATE_WORD.test(foldText(plain))) return null;
  const rest = plain.replace(date, ' ').replace(/^[\s,:–—-]+|[\s,:–—-]+$|\( \)| (?= )/g, '');
  return dates.some((other) => rest.includes(other)) ? null : { date, rest };
}

/**
 * @param {string} name
 * @returns {Title | null} null for words that only name the log or a period.
 */
export function readTitle(name) {
  const text = withoutMarkup(name);
  const words = wordsOf(foldText(text.slice(0, LONGEST_TITLE))).filter((word) => !CALENDAR_WORD.test(word));
  const namesLog = words.some((word) => LOG_WORD.test(word));
  const hasOwnWord = words.some((word) => !LOG_WORD.test(word) && !TITLE_WORD.test(word));
  if (words.length === 0 || (namesLog && !hasOwnWord)) return null;
  return {
    name,
    isLikelyBean: hasOwnWord && !namesLog && !REMARK_WORD.test(foldText(text)) && text.length < LONGEST_TITLE,
  };
}
