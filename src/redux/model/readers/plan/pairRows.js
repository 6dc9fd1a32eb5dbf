// A row's id comes from its content, so a corrected row has a new one. This pairs rows that are not known
// with shots whose rows have left the file.
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { isSame } from './importEntries';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Values } from './versions' */

/**
 * @typedef {object} Row
 * @property {string} id A shot can be among the former rows twice: as its file had it, and as it is now.
 * @property {Values} fileValues
 * @property {number} place Among the rows of one instant. NaN when it is not known.
 * @property {boolean} [isOfFile] An earlier version of this very file held it.
 */

/**
 * @template {Row} Former
 * @typedef {{ row: Row, former: Former, isSure: boolean, rank: number, isRedated?: boolean }} Pair
 *   `isRedated`: they differ only as two readings of one date do.
 */

const MEASURES = ['doseG', 'yieldG', 'timeS', 'grindSetting'];
const IDENTITY = ['pulledAt', 'beanId', ...MEASURES];
export const EQUIPMENT_KEYS = EQUIPMENT_KINDS.map((kind) => /** @type {string} */ (REFERENCE_KEYS[kind]));

/** A row is compared with no more than this many, which keeps the work in proportion to the file. */
const MOST_COMPARED = 100;

/** @param {{ fileValues: Values }} row */
export const identityOf = ({ fileValues }) => [...IDENTITY, ...EQUIPMENT_KEYS].map((key) => fileValues[key]).join();

/** @param {Row} row */
const dayOf = ({ fileValues }) => String(fileValues.pulledAt ?? '').slice(0, 10);

/**
 * Noon and midnight stand in for a time of day that the file does not give.
 * @param {{ fileValues: Values }} row
 */
export const hasClock = ({ fileValues }) => /T(?!12:00|00:00)/.test(fileValues.pulledAt ?? '');

/**
 * What stays of a date when it is read in another year, or in another order: its numbers.
 * @type {((row: Row) => string)[]}
 */
const DATE_NUMBERS = [5, 2].map((from) => (row) => dayOf(row).slice(from).split('-').sort().join());

/**
 * @param {Row} row
 * @param {Row} former
 * @param {string[]} keys
 */
function likenessOf(row, former, keys) {
  // A value that was filled in is no difference.
  const given = keys.filter((key) => key in former.fileValues);
  const agreed = given.filter((key) => isSame(row.fileValues[key], former.fileValues[key]));
  const replaced = given.filter((key) => IDENTITY.includes(key) && !agreed.includes(key));
  const isSamePlace = row.place === former.place;
  return {
    replaced: replaced.length,
    measuresReplaced: replaced.some((key) => MEASURES.includes(key)),
    measuresAgreed: agreed.filter((key) => MEASURES.includes(key)).length,
    isOtherDay: given.includes('pulledAt') && dayOf(row) !== dayOf(former),
    isSameMinute: agreed.includes('pulledAt') && hasClock(row),
    isOtherEquipment: given.some((key) => EQUIPMENT_KEYS.includes(key) && !agreed.includes(key)),
    isSameNote: agreed.includes('notes'),
    isSamePlace,
    rank: replaced.length * 1000 - agreed.length * 2 - Number(isSamePlace),
  };
}

/**
 * Shots of one bean are much alike, so likeness alone is never enough to be sure.
 * @param {ReturnType<typeof likenessOf>} likeness
 * @param {boolean} [isOfFile]
 * @returns {'sure' | 'unsure' | null}
 */
function verdictOf({ replaced, measuresAgreed, isOtherDay, isOtherEquipment, isSameMinute, isSamePlace }, isOfFile) {
  if (isSameMinute) return replaced <= (isOfFile ? 2 : 1) ? 'sure' : 'unsure';
  if (isOtherDay) return isOfFile && replaced === 1 && measuresAgreed >= 2 ? 'unsure' : null;
  if (!isOfFile) return replaced <= Math.min(measuresAgreed, isSamePlace ? 2 : 1) ? 'unsure' : null;
  if (replaced <= Number(isSamePlace) && !isOtherEquipment) return 'sure';
  return replaced <= 2 || isSamePlace ? 'unsure' : null;
}

/**
 * @template {Row} Former
 * @param {Row[]} rows
 * @param {Former[]} formers
 * @param {{ keys: string[], table?: { hasOpenDates: boolean }, pause: Pause }} file `keys` are the fields that it has.
 * @returns {Promise<Map<string, Pair<Former>>>} By the row's id.
 */
export async function pairRows(rows, formers, { keys, table, pause }) {
  /** @type {Map<string, Pair<Former>>} */
  const pairs = new Map();
  const paired = new Set();
  let isSameFile = false;

  /**
   * Pairs what is left, the most alike first.
   * @param {(row: Row) => string} groupOf Only rows of one group are compared.
   * @param {(likeness: ReturnType<typeof likenessOf>) => boolean} [accepts]
   * @param {typeof verdictOf} [judge]
   * @returns {Promise<Pair<Former>[]>} The new pairs.
   */
  async function pairWithin(groupOf, accepts = () => true, judge = verdictOf) {
    const before = pairs.size;
    if (before === rows.length) return [];
    const groups = groupBy(
      formers.filter(({ id }) => !paired.has(id)),
      groupOf,
    );
    /** @type {Pair<Former>[]} */
    const found = [];
    await eachWithPauses(rows, pause, (row) => {
      if (pairs.has(row.id)) return;
      for (const former of groups[groupOf(row)]?.slice(-MOST_COMPARED) ?? []) {
        const likeness = likenessOf(row, former, keys);
        const verdict = accepts(likeness) && judge(likeness, isSameFile || former.isOfFile);
        if (verdict) found.push({ row, former, isSure: verdict === 'sure', rank: likeness.rank });
      }
    });
    const distinct = [
      ...new Map(found.map((pair) => [`${pair.rank} ${pair.row.id} ${pair.former.id}`, pair])).values(),
    ];
    const ofRow = countBy(distinct, ({ rank, row }) => `${rank} ${row.id}`);
    const ofFormer = countBy(distinct, ({ rank, former }) => `${rank} ${former.id}`);
    for (const pair of sortBy(distinct, 'rank')) {
      const { row, former, rank } = pair;
      if (pairs.has(row.id) || paired.has(former.id)) continue;
      // Among rows that are equal in everything, it does not matter which is which.
      const hasRival =
        (ofRow[`${rank} ${row.id}`] > 1 || ofFormer[`${rank} ${former.id}`] > 1) &&
        !keys.every((key) => isSame(row.fileValues[key], former.fileValues[key]));
      pairs.set(row.id, { ...pair, isSure: pair.isSure && !hasRival });
      paired.add(former.id);
    }
    return [...pairs.values()].slice(before);
  }

  const isDated = keys.includes('pulledAt');
  const measures = MEASURES.filter((key) => keys.includes(key));
  /** @param {Row} row */
  const byMeasures = ({ fileValues }) => `with ${measures.map((key) => fileValues[key])}`;

  // A note tells apart the rows that are alike in all else, wherever they stand now.
  await pairWithin(
    (row) => (row.fileValues.notes ? `as ${identityOf(row)} ${row.fileValues.notes}` : `alone ${row.id}`),
    ({ replaced, isSameNote }) => replaced === 0 && isSameNote,
    (_, isOfFile) => (isOfFile ? 'sure' : null),
  );
  await pairWithin(
    ({ fileValues, place }) => `at ${isDated && fileValues.pulledAt} ${place}`,
    ({ isSameMinute, measuresReplaced, isOtherEquipment }) => isSameMinute || !(measuresReplaced || isOtherEquipment),
  );
  // Most of the shots, with different figures, each in its place: it is the same file, even if no row kept its id.
  const inPlace = [...pairs.values()];
  if (uniqBy(inPlace, ({ row }) => byMeasures(row)).length > 1 && paired.size * 2 > uniqBy(formers, 'id').length) {
    isSameFile = true;
    for (const pair of inPlace) pair.isSure ||= verdictOf(likenessOf(pair.row, pair.former, keys), true) === 'sure';
  }
  await pairWithin(byMeasures, ({ replaced }) => replaced === 0);
  for (const numbersOf of table?.hasOpenDates ? DATE_NUMBERS : []) {
    const redated = await pairWithin(
      (row) => `${byMeasures(row)} on ${numbersOf(row)}`,
      // With the roast date, the bag can be another too.
      ({ isOtherDay, replaced, measuresAgreed }) => isOtherDay && (replaced === 1 || measuresAgreed >= 2),
      () => 'unsure',
    );
    for (const pair of redated) pair.isRedated = true;
    if (redated.length < 2) continue;
    // Then the dates were read in another way, and so was that of a row that was also corrected.
    await pairWithin(
      numbersOf,
      ({ isOtherDay, replaced }) => isOtherDay && replaced <= 2,
      () => 'unsure',
    );
  }
  await pairWithin((row) => `on ${isDated && dayOf(row)}`);
  await pairWithin(byMeasures);
  return pairs;
}
