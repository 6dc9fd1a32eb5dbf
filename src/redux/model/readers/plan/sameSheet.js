// Two sheets can share a row by chance, so a shared row alone does not make one the corrected version of the other.
import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { isUnchanged } from './comparable';
import { NO_SHEET } from './importEntries';
import { labelOf } from './missingColumns';
import { figuresOf, isCorrectedInPlace, mainValuesOf } from './pairRows';

/** @import { EarlierRow } from './earlierRows' */
/** @typedef {import('./pairRows').Pair<import('./matches').Match, EarlierRow>} Pair */

/** @param {Pair} pair */
const isSameRow = ({ row, earlier }) => row.record.id === earlier.id || mainValuesOf(row) === mainValuesOf(earlier);

/**
 * The sheet that has the most of these rows. A tie goes to the first, and entries are read newest first.
 * @param {{ source: string }[]} earlierRows
 */
export function mostCommonSheet(earlierRows) {
  const sources = earlierRows.map(({ source }) => source).filter((source) => source !== NO_SHEET);
  const counts = countBy(sources);
  return maxBy(sources, (source) => counts[source]);
}

/**
 * The sheet that a file may be a version of, although every row has changed. Rows that are merely alike point to one
 * only if their figures vary, since any two sheets can have 18 g and 36 g on the same days.
 * @param {Pair[]} pairs
 */
export function findSheetByLikeness(pairs) {
  const bySheet = groupBy(
    pairs.filter(({ isSameMinute, hasOtherFigures }) => isSameMinute || !hasOtherFigures),
    ({ earlier }) => earlier.source,
  );
  const telling = Object.values(bySheet).filter(
    (some) => some.some(isSameRow) || uniqBy(some, ({ row }) => figuresOf(row)).length > 1,
  );
  return mostCommonSheet(telling.flat().map(({ earlier }) => earlier));
}

/**
 * Whether a line of the notes was replaced by another text. A remark counts only against one with the same label.
 * @param {Pair} pair
 */
function isNoteRewritten({ row, earlier }) {
  const [now, then] = [row.record, earlier.shot].map((shot) => groupBy(shot?.notes?.split('\n'), labelOf));
  return Object.entries(now).some(
    ([label, lines]) => difference(lines, then[label]).length > 0 && difference(then[label], lines).length > 0,
  );
}

/**
 * Whether a row is still much as it was. Another name for its bean, or more or fewer lines of notes, do not count.
 * @param {Pair} pair
 */
const agrees = (pair) =>
  (pair.isSameMinute && !pair.hasOtherEquipment) ||
  pair.replaced.every((key) => key === 'beanId' || (key === 'notes' && !isNoteRewritten(pair)));

/**
 * A file is a version of a sheet if at least half of that sheet's rows are still in it, much as they were.
 * @param {string | undefined} sheet
 * @param {EarlierRow[]} unchanged
 * @param {Pair[]} pairs
 * @param {EarlierRow[]} unpaired
 */
export function isVersionOf(sheet, unchanged, pairs, unpaired) {
  const [agreeing, differing] = partition(pairs, agrees).map((some) => some.map(({ earlier }) => earlier));
  /** @param {EarlierRow[]} rows */
  const count = (rows) => rows.filter(({ source }) => source === sheet).length;
  const kept = count([...unchanged, ...agreeing]);
  return kept > 0 && kept >= count([...differing, ...unpaired.filter(({ shot }) => shot)]);
}

/**
 * Whether a pair is one shot without asking. Shots of one bean are much alike, so likeness alone is never enough.
 * @param {Pair} pair
 * @param {boolean} isSameSheet The file is a version of the sheet that the earlier row is from.
 */
export function isCertain(pair, isSameSheet) {
  const { row, earlier, differences, isSameMinute, hasOtherEquipment, hasRival } = pair;
  if (isSameRow(pair) && (earlier.isQuarantined || isUnchanged(row, earlier))) return true;
  if (hasRival) return false;
  if (!isSameSheet) return isSameMinute && differences <= 1 && !hasOtherEquipment;
  return row.record.id === earlier.id || (isSameMinute && differences <= 2) || isCorrectedInPlace(pair);
}
