// SQL over a column that holds a set of ids. A log has far fewer different sets than rows, so a question is put to the
// sets in JavaScript, and the column's index then finds their rows.
import { idsIn } from '@/redux/model/values/idSets';

/** @import { Sql } from './database' */
/** @typedef {{ from: string, key: string }} Column */

/**
 * The different sets in a column. It steps through the index from each to the next, and reads no other entry.
 * @param {Sql} sql
 * @param {Column} column
 * @returns {Promise<string[]>}
 */
export async function selectIdSets(sql, { from, key }) {
  const { list } = await sql.one(
    `WITH RECURSIVE sets (ids) AS (
       SELECT min(${key}) FROM ${from} WHERE ${key} NOT NULL
       UNION ALL SELECT (SELECT min(${key}) FROM ${from} WHERE ${key} > ids) FROM sets WHERE ids NOT NULL
     ) SELECT json_group_array(CAST(ids AS TEXT)) AS list FROM sets WHERE ids NOT NULL`,
  );
  return JSON.parse(list);
}

/**
 * The sets in a column that hold any of some ids.
 * @param {Sql} sql
 * @param {Column} column
 * @param {string[]} ids
 */
export async function selectSetsWithAny(sql, column, ids) {
  const wanted = new Set(ids);
  if (wanted.size === 0) return [];
  return (await selectIdSets(sql, column)).filter((set) => idsIn(set).some((id) => wanted.has(id)));
}

/**
 * A table of the ids in a set, each in the column `value`.
 * @param {string} column
 */
export const eachIdIn = (column) =>
  `json_each(iif(${column} IS NULL, '[]', replace(json_array(CAST(${column} AS TEXT)), ' ', '","')))`;
