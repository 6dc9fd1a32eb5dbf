import max from 'lodash/max';
import min from 'lodash/min';
import sum from 'lodash/sum';

import { MEASURES, selectBlockTotals, selectTotals } from '../database/shotTotals';
import { NEWEST_FIRST, selectNamedShots } from '../database/tables';
import { RATING_KEYS } from '../model/fields';
import { isFiltering } from '../model/historyFilter';
import { REFERENCE_KEYS } from '../model/records';
import { foldText } from '../model/text';
import { addDays, fromWallClock } from '../model/time';

/** @import { Params, Sql } from '../database/database' */
/** @import { HistoryFilter } from '../model/historyFilter' */
/** @typedef {{ pulledAt: string, createdAt: string, id: string }} PageKey */
/** @typedef {{ n: number, mean: number | null }} Mean */
/** @typedef {Mean & { min: number | null, max: number | null }} Spread */
/**
 * @typedef {{ count: number } & Record<'doseG' | 'yieldG' | 'timeS' | 'ratio', Spread>
 *   & Record<typeof RATING_KEYS[number], Mean>} Summary
 */

export const PAGE_SIZE = 40;

/** @param {string} day */
const deviceMidnight = (day) => fromWallClock(`${day}T00:00`).pulledAt;

/**
 * @param {HistoryFilter} filter
 * @returns {[condition: string, ...params: Params][]}
 */
function conditionsOf(filter) {
  const { fromDay, toDay, minRating, maxRating } = filter;
  /** @type {[string, ...Params][]} */
  const conditions = [];
  for (const key of Object.values(REFERENCE_KEYS)) {
    if (filter[key]) conditions.push([`${key} = ?`, filter[key]]);
  }
  // The first bound of each pair is a day wider and lets the index narrow the search. localDay is
  // null for a shot without an offset, which goes by the device's zone.
  if (fromDay) {
    conditions.push([
      'pulledAt >= ? AND coalesce(localDay >= ?, pulledAt >= ?)',
      addDays(fromDay, -1),
      fromDay,
      deviceMidnight(fromDay),
    ]);
  }
  if (toDay) {
    conditions.push([
      'pulledAt < ? AND coalesce(localDay <= ?, pulledAt < ?)',
      addDays(toDay, 2),
      toDay,
      deviceMidnight(addDays(toDay, 1)),
    ]);
  }
  if (minRating) conditions.push(['overall >= ?', minRating]);
  if (maxRating) conditions.push(['overall <= ?', maxRating]);
  if (filter.unrated) conditions.push(['overall IS NULL']);
  if (filter.bestOnly) conditions.push(['isPersonalBest = 1']);
  // instr has no wildcards, so % and _ are plain characters.
  for (const word of new Set(foldText(filter.search).split(/\s+/).filter(Boolean))) {
    conditions.push([
      '(instr(searchText, ?) OR beanId IN (SELECT id FROM beans WHERE instr(searchText, ?)))',
      word,
      word,
    ]);
  }
  return conditions;
}

/** @param {[string, ...Params][]} conditions */
const whereOf = (conditions) => ({
  where: conditions.length ? `WHERE ${conditions.map(([condition]) => condition).join(' AND ')}` : '',
  params: conditions.flatMap(([, ...params]) => params),
});

/**
 * The matching shots that come after a key, newest first.
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @param {PageKey | null} after
 * @param {number} [size]
 */
export function selectPage(sql, filter, after, size = PAGE_SIZE) {
  const conditions = conditionsOf(filter);
  if (after) conditions.push(['(pulledAt, createdAt, id) < (?, ?, ?)', after.pulledAt, after.createdAt, after.id]);
  const { where, params } = whereOf(conditions);
  return selectNamedShots(sql, `${where} ${NEWEST_FIRST} LIMIT ?`, [...params, size]);
}

/**
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @returns {Promise<Summary>}
 */
export async function selectSummary(sql, filter) {
  const { where, params } = whereOf(conditionsOf(filter));
  // That index holds the searched text, in a third of the table's size.
  const index = isFiltering({ ...filter, search: '' }) ? '' : 'INDEXED BY shots_in_order';
  const parts = where ? [await selectTotals(sql, `${index} ${where}`, params)] : await selectBlockTotals(sql);

  const figures = (/** @type {string} */ column) => parts.map((part) => part[column]);
  const meanOf = (/** @type {string} */ key) => {
    const n = sum(figures(`${key}_n`));
    return { n, mean: n > 0 ? sum(figures(`${key}_sum`)) / n : null };
  };
  const spreadOf = (/** @type {string} */ key) => ({
    ...meanOf(key),
    min: min(figures(`${key}_min`)) ?? null,
    max: max(figures(`${key}_max`)) ?? null,
  });
  return {
    count: sum(figures('count')),
    ...Object.fromEntries([
      ...Object.keys(MEASURES).map((key) => [key, spreadOf(key)]),
      ...RATING_KEYS.map((key) => [key, meanOf(key)]),
    ]),
  };
}
