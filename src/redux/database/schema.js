// The database's version, and helpers that work on any of its tables.
import { UserError } from '@/redux/model/problems/errors';
import { MIGRATIONS } from './migrations';

/** @import { Sql } from './database' */
/** @typedef {Record<string, string | number | null>} Row */

export const LATEST_VERSION = MIGRATIONS.length;

/**
 * The rows of a bound JSON list of lists, whose cells are `value ->> 0` and so on. In SQLite's binary JSON a row is
 * not looked over again for each cell, which halves the time of an import. The OFFSET keeps SQLite from merging the
 * subquery into the outer query, which would undo that.
 */
export const BOUND_ROWS = '(SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)';

/**
 * The expression for each column of some rows in `BOUND_ROWS`. Taking cells out of the JSON is nearly half the time of
 * an import, so a column that is empty throughout is not looked at.
 * @param {unknown[][]} rows At least one.
 */
export const boundCellsOf = (rows) =>
  rows[0].map((_, at) => (rows.some((row) => row[at] != null) ? `value ->> '$[${at}]'` : 'NULL'));

/**
 * 0 for a blank file.
 * @param {Sql} sql
 * @returns {Promise<number>}
 */
export async function versionOf(sql) {
  const { user_version: version } = await sql.one('PRAGMA user_version');
  if (version > LATEST_VERSION) throw new UserError({ code: 'logIsNewer' });
  return version;
}

/**
 * How many rows this connection has written.
 * @param {Sql} sql
 * @returns {Promise<number>}
 */
export const selectWriteCount = async (sql) => (await sql.one('SELECT total_changes() AS count')).count;

/**
 * Call it within a transaction.
 * @param {Sql} sql
 */
export async function migrate(sql, version = LATEST_VERSION) {
  for (let next = await versionOf(sql); next < version; next += 1) {
    await sql.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`);
  }
}

/**
 * The tables' names, in the order in which they were made.
 * @param {Sql} sql
 * @returns {Promise<string[]>}
 */
export const listTables = async (sql) =>
  (
    await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid")
  ).map(({ name }) => name);

/**
 * A table's columns, without the generated ones.
 * @param {Sql} sql
 * @param {string} table
 * @returns {Promise<{ name: string, type: string }[]>}
 */
export const listColumns = (sql, table) => sql.all('SELECT name, type FROM pragma_table_info(?)', [table]);

/**
 * Adds rows in one statement, except those whose key is taken or that break a constraint.
 * @param {Sql} sql
 * @param {string} table
 * @param {Row[]} rows
 * @returns {Promise<number>} How many were added.
 */
export async function insertRows(sql, table, rows) {
  const names = (await listColumns(sql, table)).map(({ name }) => name);
  const { changes } = await sql.run(
    `INSERT OR IGNORE INTO ${table} (${names.map((name) => `"${name}"`)})
     SELECT ${names.map((_, index) => `value ->> ${index}`)} FROM ${BOUND_ROWS}`,
    [JSON.stringify(rows.map((row) => names.map((name) => row[name])))],
  );
  return changes;
}
