import zipObjectDeep from 'lodash/zipObjectDeep';

import { LISTED, NEWEST_FIRST, selectNamedShots } from '@/redux/database/tables';
import { summariseGrinds } from '@/redux/model/display/grindUse';
import { SUMMARISED } from '@/redux/model/records/fields';
import { isFiltering } from '@/redux/model/records/historyFilter';
import { whereOf } from './filterSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @typedef {{ pulledAt: string, createdAt: string, id: string }} PageKey */
/** @typedef {{ n: number, mean: number | null, min?: number | null, max?: number | null }} Figures A rating has no range. */
/** @typedef {{ count: number } & Record<string, any>} Summary With the Figures of each summarised field, by its key. */

/**
 * The screen waits for the first page, so that is a short one.
 * @param {PageKey | null} after
 */
export const pageSizeAfter = (after) => (after ? 50 : 25);

/** Division by a zero dose gives null, which every aggregate leaves out. */
export const DERIVED = /** @type {Record<string, string>} */ ({
  ratio: 'yieldG / doseG',
  extraction: 'yieldG / doseG * tdsPercent',
});

const MEANS = ['doseG', 'yieldG', 'timeS', 'ratio'].map((key) => `avg(${DERIVED[key] ?? key}) AS "${key}.mean"`);

const AGGREGATES = SUMMARISED.flatMap(({ key, kind }) =>
  Object.entries({ n: 'count', mean: 'avg', ...(kind !== 'rating' && { min: 'min', max: 'max' }) }).map(
    ([name, sqlName]) => `${sqlName}(${DERIVED[key] ?? key}) AS "${key}.${name}"`,
  ),
);

/**
 * The matching shots that come after a key, newest first.
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @param {PageKey | null} after
 * @param {number} [size]
 */
export async function selectPage(sql, filter, after, size = pageSizeAfter(after), select = selectNamedShots) {
  const { where, params } = await whereOf(
    sql,
    filter,
    after ? [['(pulledAt, createdAt, id) < (?, ?, ?)', after.pulledAt, after.createdAt, after.id]] : [],
  );
  if (!filter.withTags) return select(sql, `${where} ${NEWEST_FIRST} LIMIT ?`, [...params, size]);
  // A tag's shots lie in several stretches of its index. Knowing where the page ends spares reading and sorting them all.
  const last = await sql.one(`SELECT pulledAt FROM shots ${where} ORDER BY pulledAt DESC LIMIT 1 OFFSET ?`, [
    ...params,
    size - 1,
  ]);
  return select(sql, `${where} AND pulledAt >= ? ${NEWEST_FIRST} LIMIT ?`, [...params, last?.pulledAt ?? '', size]);
}

/**
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @returns {Promise<Summary>}
 * @param {string[]} columns
 */
async function aggregate(sql, filter, columns) {
  const { where, params } = await whereOf(sql, filter);
  // With only a search, scan this index: it holds the searched text, and is a third of the table's size.
  const index = where && !isFiltering({ ...filter, search: '' }) ? 'INDEXED BY shots_in_order' : '';
  const row = await sql.one(`SELECT count(*) AS count, ${columns} FROM shots ${index} ${where}`, params);
  return /** @type {Summary} */ (zipObjectDeep(Object.keys(row), Object.values(row)));
}

/**
 * The count, and the means of dose, yield, time and ratio.
 * @type {(sql: Sql, filter: HistoryFilter) => Promise<Summary>}
 */
export const selectMeans = (sql, filter) => aggregate(sql, filter, MEANS);

/** @type {typeof selectMeans} */
export const selectSummary = (sql, filter) => aggregate(sql, filter, AGGREGATES);

/**
 * Each grinder's settings among the matching shots.
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 */
export async function selectGrindUse(sql, filter) {
  const { where, params } = await whereOf(sql, filter, [['grindSetting IS NOT NULL']]);
  return summariseGrinds(
    await sql.all(
      `SELECT grinderId, grindSetting, count(*) AS count FROM shots ${where} GROUP BY +grinderId, grindSetting`,
      params,
    ),
  );
}

/**
 * Counts in the table itself, to tell whether a damaged index left shots out of the pages.
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @returns {Promise<number>}
 */
export async function countWithoutIndex(sql, filter) {
  const { where, params } = await whereOf(sql, filter);
  return (await sql.one(`SELECT count(*) AS count FROM shots NOT INDEXED ${where}`, params)).count;
}

/**
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @param {string[]} [among]
 * @returns {Promise<string[]>}
 */
export async function selectMatchingIds(sql, filter, among) {
  const { where, params } = await whereOf(sql, filter, among && [[`id IN ${LISTED}`, JSON.stringify(among)]]);
  return JSON.parse((await sql.one(`SELECT json_group_array(id) AS ids FROM shots ${where}`, params)).ids);
}

/**
 * @param {Sql} sql
 * @returns {Promise<{ id: string, beanId: string }[]>}
 */
export const selectMarkedBests = (sql) => sql.all('SELECT id, beanId FROM shots WHERE isPersonalBest = 1');
