// A row's id comes from its content, so a corrected row has a new one.
// This pairs such rows with the rows of earlier imports that are missing from the file.
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { dayIn, isSame } from './comparable';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Values } from './versions' */

/**
 * @typedef {object} Row
 * @property {Values} fileValues
 * @property {string} [source] Its sheet.
 * @property {Values} [record] For a new row, what the reader made of it.
 * @property {Values} [shot] For an earlier row, its shot, unless that was deleted.
 */

/** @typedef {ReturnType<typeof likenessOf>} Likeness */

/**
 * @template New, Earlier
 * @typedef {Likeness & { row: New, earlier: Earlier, hasRival?: boolean }} Pair With a rival, another is just as alike.
 */

/**
 * @template New, Earlier
 * @typedef {{ rows: Set<New>, earlierRows: Set<Earlier>, keys: string[], pause: Pause }} Pairing `keys` are compared.
 */

/**
 * One round of pairing. Two rows are compared if `groupOf` gives both the same list.
 * @typedef {{ groupOf: (row: Row) => unknown, accepts?: (likeness: Likeness, earlier: Row) => unknown }} Round
 */

const FIGURES = ['doseG', 'yieldG', 'timeS', 'grindSetting'];
const EQUIPMENT_KEYS = EQUIPMENT_KINDS.map((kind) => /** @type {string} */ (REFERENCE_KEYS[kind]));
/** What tells one shot from another. Notes and ratings only help to choose among rows that are alike in these. */
const MAIN_KEYS = ['pulledAt', 'beanId', ...FIGURES, ...EQUIPMENT_KEYS];

/** Comparing every row with every other would take minutes for a long sheet. */
const COMPARISONS_PER_ROUND = 200_000;

/** @param {Row} row */
export const mainValuesOf = ({ fileValues }) => MAIN_KEYS.map((key) => fileValues[key]).join();
/** @param {Row} row */
export const figuresOf = ({ fileValues }) => FIGURES.map((key) => fileValues[key]).join();
/** @param {Row} row */
const dayOf = ({ fileValues }) => dayIn(fileValues);
/** Noon and midnight stand in for a time of day that the file does not give. @param {Row} row */
const hasClock = ({ fileValues }) => /T(?!12:00|00:00)/.test(fileValues.pulledAt ?? '');
/** Readers order the rows of one instant by adding milliseconds to their creation times. @param {Row} row */
const placeOf = ({ record, shot = record }) => Date.parse(shot?.createdAt) % 60_000;

/**
 * A value that was blank before is no difference.
 * @param {Row} row
 * @param {Row} earlier
 * @param {string[]} keys The fields that the file has.
 */
function likenessOf(row, earlier, keys) {
  const given = keys.filter((key) => key !== 'isPersonalBest' && key in earlier.fileValues);
  const haveClocks = hasClock(row) && hasClock(earlier);
  const replaced = given.filter((key) =>
    key === 'pulledAt' && !haveClocks
      ? dayOf(row) !== dayOf(earlier)
      : !isSame(row.fileValues[key], earlier.fileValues[key]),
  );
  const differences = replaced.filter((key) => MAIN_KEYS.includes(key)).length;
  const isSamePlace = placeOf(row) === placeOf(earlier);
  return {
    replaced,
    differences,
    sameFigures: given.filter((key) => FIGURES.includes(key) && !replaced.includes(key)).length,
    hasOtherFigures: replaced.some((key) => FIGURES.includes(key)),
    hasOtherEquipment: replaced.some((key) => EQUIPMENT_KEYS.includes(key)),
    isOtherDay: given.includes('pulledAt') && dayOf(row) !== dayOf(earlier),
    isSameMinute: haveClocks && !replaced.includes('pulledAt'),
    isSamePlace,
    rank: differences * 1000 - (given.length - replaced.length) * 2 - Number(isSamePlace),
  };
}

/** One value was corrected, and the row is still where it was. @param {Likeness} likeness */
export const isCorrectedInPlace = ({ isOtherDay, differences, isSamePlace }) =>
  !isOtherDay && differences <= Number(isSamePlace);

/**
 * Within one sheet, any new row may be the correction of any missing one. A deleted shot cannot be shown in a question,
 * so its row is paired only where no question is needed.
 * @param {(row: Row) => string | undefined} keyOf
 * @returns {Round}
 */
const inOneSheet = (keyOf) => ({
  groupOf: (row) => row.source && keyOf(row) !== undefined && [row.source, keyOf(row)],
  accepts: (likeness, { shot }) => shot || isCorrectedInPlace(likeness),
});

/**
 * The same row, the same note, or the same figures on the same day.
 * @type {Round[]}
 */
export const CLOSE = [
  { groupOf: (row) => [mainValuesOf(row), row.fileValues.notes] },
  inOneSheet(({ fileValues }) => fileValues.notes),
  {
    groupOf: (row) => [row.fileValues.pulledAt, placeOf(row)],
    accepts: (it) => it.isSameMinute || (!it.hasOtherFigures && it.differences <= 2),
  },
  { groupOf: (row) => [figuresOf(row)], accepts: ({ differences }) => differences === 0 },
];

/**
 * A date that is read in another year, or with day, month and year in another order, keeps its numbers.
 * @type {Round[]}
 */
export const READ_DIFFERENTLY = [5, 2].map((from) => ({
  groupOf: (row) => [figuresOf(row), ...dayOf(row).slice(from).split('-').sort()],
  accepts: ({ isOtherDay, differences, sameFigures }) => isOtherDay && (differences === 1 || sameFigures >= 2),
}));

/** For rows that are known to differ only in their day and their bean. @type {Round[]} */
export const SAME_FIGURES = [{ groupOf: (row) => [figuresOf(row)] }];

/**
 * A like row of the same day in any file, and then whatever else is missing from the row's own sheet.
 * @type {Round[]}
 */
export const LOOSE = [
  {
    groupOf: (row) => [dayOf(row)],
    accepts: (it) => it.isSameMinute || it.differences <= Math.min(it.sameFigures, it.isSamePlace ? 2 : 1),
  },
  ...[dayOf, figuresOf, () => ''].map(inOneSheet),
];

/**
 * Every pair that a round accepts. In a large group, a row is compared only with those around its own position.
 * @template {Row} New
 * @template {Row} Earlier
 * @param {Pairing<New, Earlier>} pairing
 * @param {Round} round
 */
async function compareRows({ rows, earlierRows, keys, pause }, { groupOf, accepts = () => true }) {
  const groups = groupBy([...earlierRows].filter(groupOf), (earlier) => `:${groupOf(earlier)}`);
  const reach = Math.ceil(COMPARISONS_PER_ROUND / rows.size / 2);
  const positions = new Map();
  /** @type {Pair<New, Earlier>[]} */
  const found = [];
  await eachWithPauses([...rows], pause, (row) => {
    const key = `:${groupOf(row)}`;
    const position = positions.get(key) ?? 0;
    positions.set(key, position + 1);
    for (const earlier of groups[key]?.slice(Math.max(0, position - reach), position + reach + 1) ?? []) {
      const likeness = likenessOf(row, earlier, keys);
      if (accepts(likeness, earlier)) found.push({ ...likeness, row, earlier });
    }
  });
  return found;
}

/**
 * Pairs each row with one earlier row at most. In each round, the most alike are paired first.
 * @template {Row} New
 * @template {Row} Earlier
 * @param {Pairing<New, Earlier>} pairing Rows that are paired are taken out of its two sets.
 * @param {Round[]} rounds
 */
export async function pairRows(pairing, rounds) {
  const { rows, earlierRows, pause } = pairing;
  if (rows.size === 0 || earlierRows.size === 0) return [];
  const numbers = new Map([...rows, ...earlierRows].map((row, index) => [row, index]));
  /** @param {Pair<New, Earlier>} pair */
  const endsOf = ({ rank, row, earlier }) => [row, earlier].map((end) => `${rank} ${numbers.get(end)}`);
  /** @type {Pair<New, Earlier>[]} */
  const pairs = [];
  for (const round of rounds) {
    // A round is repeated for the rows that were out of each other's reach.
    while (rows.size > 0 && earlierRows.size > 0) {
      const found = await compareRows(pairing, round);
      if (found.length === 0) break;
      const equallyAlike = countBy(found.flatMap(endsOf));
      await eachWithPauses(sortBy(found, 'rank'), pause, (pair) => {
        if (!rows.has(pair.row) || !earlierRows.delete(pair.earlier)) return;
        rows.delete(pair.row);
        pairs.push({ ...pair, hasRival: endsOf(pair).some((end) => equallyAlike[end] > 1) });
      });
    }
  }
  return pairs;
}
