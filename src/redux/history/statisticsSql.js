// Sums over the matching shots. They are taken a slice of the table at a time, so a tap never waits for all of them.
import { eachIdIn } from '@/redux/database/idSetsSql';
import { selectLibrary } from '@/redux/library/librarySql';
import { AVERAGED, toStatistics } from '@/redux/model/display/statistics';
import { compareByTags, SUMMED_COLUMNS } from '@/redux/model/display/tagStatistics';
import { RATING_VALUES } from '@/redux/model/records/fields';
import { TAG_KEYS } from '@/redux/model/records/tags';
import { deviceOffsetsBetween } from '@/redux/model/values/time';
import { whereOf } from './filterSql';
import { DERIVED } from './historySql';

/** @import { Database, Params, Sql } from '@/redux/database/database' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

const SHOTS_PER_SLICE = 5000;

const SUMS = [
  'count(*) AS count',
  ...AVERAGED.map(
    ({ key }) => `count(${DERIVED[key] ?? key}) AS ${key}_count, total(${DERIVED[key] ?? key}) AS ${key}_sum`,
  ),
  ...RATING_VALUES.map((rating) => `total(overall = ${rating}) AS rated${rating}`),
];

/**
 * A shot's day as SQL. One without an offset goes by the device's zone, which SQLite does not know.
 * @param {string | null} first The time of the earliest shot without an offset.
 * @param {string | null} last
 */
function dayExpression(first, last) {
  if (!first || !last) return 'localDay';
  const offsets = deviceOffsetsBetween(Date.parse(first), Date.parse(last))
    .reverse()
    .map(({ from, offset }) => `WHEN pulledAt >= '${new Date(from).toISOString()}' THEN '${offset} minutes'`);
  return `coalesce(localDay, date(pulledAt, CASE ${offsets.join(' ')} END))`;
}

/**
 * The sums of the shots with each tag.
 * @param {Sql} sql
 * @param {string} key
 * @param {string} where
 * @param {Params} params
 */
const selectTagSums = (sql, key, where, params) =>
  sql.all(
    `SELECT value AS tagId, ${SUMMED_COLUMNS.map((column) => `sum(${column}) AS ${column}`)}
     FROM (SELECT ${key} AS ids, ${SUMS} FROM shots NOT INDEXED ${where} AND ${key} NOT NULL GROUP BY ${key}),
       ${eachIdIn('ids')} GROUP BY value`,
    params,
  );

/**
 * @param {Sql} sql
 * @param {string} where
 * @param {Params} params
 * @param {string[]} tagKeys The fields that can hold a tag.
 */
async function selectSlice(sql, where, params, tagKeys) {
  const groups = await sql.all(
    `SELECT beanId, grinderId, ${SUMS}, min(iif(localDay IS NULL, pulledAt, NULL)) AS first, max(iif(localDay IS NULL, pulledAt, NULL)) AS last
     FROM shots NOT INDEXED ${where} GROUP BY beanId, grinderId`,
    params,
  );
  if (groups.length === 0) return { groups, tagGroups: [], days: [] };
  const tagGroups = [];
  for (const key of tagKeys) tagGroups.push(...(await selectTagSums(sql, key, where, params)));
  const [first, last] = ['first', 'last'].map((key) => groups.flatMap((group) => group[key] ?? []).sort());
  const day = dayExpression(first[0], last[last.length - 1]);
  return {
    groups,
    tagGroups,
    days: await sql.all(`SELECT ${day} AS day, count(*) AS count FROM shots NOT INDEXED ${where} GROUP BY day`, params),
  };
}

/**
 * @param {Database} database
 * @param {HistoryFilter} filter
 */
export async function selectStatistics(database, filter) {
  const { where, params, library, lastSerial } = await database.enqueue(async (sql) => ({
    ...(await whereOf(sql, filter, [['serial >= ? AND serial < ?']])),
    library: await selectLibrary(sql),
    lastSerial: (await sql.one('SELECT max(serial) AS last FROM shots')).last,
  }));
  const tagKeys = [...new Set(library.tags.map(({ type }) => TAG_KEYS[type]))];
  const slices = [];
  for (let start = 0; start <= lastSerial; start += SHOTS_PER_SLICE) {
    slices.push(
      await database.enqueue((sql) => selectSlice(sql, where, [...params, start, start + SHOTS_PER_SLICE], tagKeys)),
    );
  }
  const [groups, tagGroups, days] = [
    slices.flatMap((slice) => slice.groups),
    slices.flatMap((slice) => slice.tagGroups),
    slices.flatMap((slice) => slice.days),
  ];
  return { ...toStatistics(groups, days, library), byTag: compareByTags(groups, tagGroups, library.tags) };
}
