import zipObjectDeep from 'lodash/zipObjectDeep';

import { NEWEST_FIRST, selectNamedShots } from '@/redux/database/tables';
import { SUMMARISED } from '@/redux/model/records/fields';
import { isFiltering } from '@/redux/model/records/historyFilter';
import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { foldText } from '@/redux/model/values/text';
import { addDays, fromWallClock } from '@/redux/model/values/time';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @typedef {{ pulledAt: string, createdAt: string, id: string }} PageKey */
/** @typedef {{ n: number, mean: number | null, min?: number | null, max?: number | null }} Figures A rating has no range. */
/** @typedef {{ count: number } & Record<string, any>} Summary With the Figures of each summarised field, by its key. */

export const PAGE_SIZE = 40;

/** Division by a zero dose gives null, which every aggregate leaves out. */
const DERIVED = /** @type {Record<string, string>} */ ({
  ratio: 'yieldG / doseG',
  extraction: 'yieldG / doseG * tdsPercent',
});

const AGGREGATES = SUMMARISED.flatMap(({ key, kind }) =>
  Object.entries({ n: 'count', mean: 'avg', ...(kind !== 'rating' && { min: 'min', max: 'max' }) }).map(
    ([name, aggregate]) => `${aggregate}(${DERIVED[key] ?? key}) AS "${key}.${name}"`,
  ),
);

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
  const index = where && !isFiltering({ ...filter, search: '' }) ? 'INDEXED BY shots_in_order' : '';
  const [row] = await sql.all(`SELECT count(*) AS count, ${AGGREGATES} FROM shots ${index} ${where}`, params);
  return /** @type {Summary} */ (zipObjectDeep(Object.keys(row), Object.values(row)));
}

/**
 * Counts in the table itself, to tell whether a damaged index left shots out of the pages.
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @returns {Promise<number>}
 */
export async function countWithoutIndex(sql, filter) {
  const { where, params } = whereOf(conditionsOf(filter));
  return (await sql.all(`SELECT count(*) AS count FROM shots NOT INDEXED ${where}`, params))[0].count;
}
