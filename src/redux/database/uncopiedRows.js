// Which rows were written and are in no second file yet. Triggers list them in `uncopied_rows`, within the transaction
// that writes them, so no feature has to report its writes and a kill forgets none.
import groupBy from 'lodash/groupBy';

import { ENTITIES } from '@/redux/model/records/records';
import { selectAsText, selectManyRecords } from './tables';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Sql } from './database' */

/**
 * By table: the rows as they are now, and the keys of those that are gone. A key is its columns as a JSON list.
 * @typedef {Record<string, { rows: Record<string, any>[], deleted: string[] }>} ChangedRows
 */

/**
 * The tables that a copy holds, each with the columns of its key.
 * @type {Record<string, string[]>}
 */
const KEY_COLUMNS = {
  ...Object.fromEntries(ENTITIES.map((entity) => [entity, ['id']])),
  deletions: ['entity', 'id'],
  imported: ['entity', 'id', 'source'],
  quarantine: ['id'],
};

export const COPIED_TABLES = Object.keys(KEY_COLUMNS);

/**
 * @param {string} table
 * @param {Record<string, any>} row
 */
export const keyOf = (table, row) => JSON.stringify(KEY_COLUMNS[table].map((column) => row[column]));

/**
 * The keys of all the rows of a table.
 * @param {Sql} sql
 * @param {string} table
 */
export const selectKeys = async (sql, table) =>
  new Set((await sql.all(`SELECT ${KEY_COLUMNS[table]} FROM ${table}`)).map((row) => keyOf(table, row)));

/**
 * A WHERE clause for the rows whose keys are bound as one JSON list.
 * @param {string} table
 */
const amongKeys = (table) =>
  `WHERE (${KEY_COLUMNS[table]}) IN (SELECT ${KEY_COLUMNS[table].map((_, at) => `value ->> ${at}`)} FROM json_each(?))`;

/**
 * The statement that lists a row.
 * @param {string} table
 * @param {string} row What the statement calls it.
 */
const listRow = (table, row) =>
  `INSERT INTO uncopied_rows SELECT '${table}', json_array(${KEY_COLUMNS[table].map((column) => `${row}.${column}`)})`;

/** @param {string} table */
function triggersOn(table) {
  const [listOld, listNew] = [listRow(table, 'old'), listRow(table, 'new')];
  const hasNewKey = KEY_COLUMNS[table].map((column) => `new.${column} IS NOT old.${column}`).join(' OR ');
  const listing = { INSERT: listNew, UPDATE: `${listOld}; ${listNew} WHERE ${hasNewKey}`, DELETE: listOld };
  return Object.entries(listing).map(
    ([event, statements]) =>
      `CREATE TEMP TRIGGER IF NOT EXISTS uncopied_${table}_${event} AFTER ${event} ON ${table} BEGIN ${statements}; END`,
  );
}

/**
 * Call it on each new connection. The triggers are temporary, so a new table needs no migration for them.
 * @param {Sql} sql
 */
export const watchWrites = (sql) => sql.exec(COPIED_TABLES.flatMap(triggersOn).join(';'));

/**
 * Deletes all rows of a copied table. It lists them itself, since a trigger would make SQLite delete them one by one.
 * Call it within a transaction, whose rollback brings the trigger back.
 * @param {Sql} sql
 * @param {string} table
 */
export const emptyTable = (sql, table) =>
  sql.exec(
    `DROP TRIGGER IF EXISTS uncopied_${table}_DELETE;
     ${listRow(table, table)} FROM ${table};
     DELETE FROM ${table};
     ${triggersOn(table).join(';')}`,
  );

/**
 * Keeps only the latest mention of each row.
 * @param {Sql} sql
 */
export const dropRepeats = (sql) =>
  sql.run(
    'DELETE FROM uncopied_rows WHERE rowid NOT IN (SELECT max(rowid) FROM uncopied_rows GROUP BY tableName, key)',
  );

/**
 * The latest writes first, so that a shot does not wait for the rest of a large import.
 * @param {Sql} sql
 * @param {number} most
 * @param {(table: string) => string} conditionOf Which rows of a table are copied.
 * @returns {Promise<{ changes: ChangedRows, span: [number, number] } | null>} `span` is for `markCopied`.
 */
export async function selectUncopied(sql, most, conditionOf) {
  const listed = await selectAsText(
    sql,
    ['place', 'tableName', 'key'],
    'SELECT rowid AS place, tableName, key FROM uncopied_rows WHERE key NOT NULL ORDER BY rowid DESC LIMIT ?',
    [most],
  );
  if (listed.length === 0) return null;
  /** @type {ChangedRows} */
  const changes = {};
  for (const [table, some] of Object.entries(groupBy(listed, 'tableName'))) {
    // Through JavaScript's JSON, since SQLite's may spell the same text in another way.
    const keys = new Set(some.map(({ key }) => JSON.stringify(JSON.parse(key))));
    const [clauses, params] = [`${amongKeys(table)} AND ${conditionOf(table)}`, [`[${[...keys]}]`]];
    const entity = /** @type {Entity} */ (table);
    const rows = await (ENTITIES.includes(entity)
      ? selectManyRecords(sql, entity, clauses, params)
      : sql.all(`SELECT * FROM ${table} ${clauses}`, params));
    for (const row of rows) keys.delete(keyOf(table, row));
    changes[table] = { rows, deleted: [...keys] };
  }
  return { changes, span: [listed.at(-1).place, listed[0].place] };
}

/**
 * @param {Sql} sql
 * @param {[number, number]} span
 */
export const markCopied = (sql, span) =>
  sql.run('DELETE FROM uncopied_rows WHERE rowid BETWEEN ? AND ? AND key NOT NULL', span);

/**
 * Whether no whole copy was taken of this database file yet. Every new file starts so: see the table's migration.
 * @param {Sql} sql
 */
export const needsWholeCopy = async (sql) =>
  Boolean(await sql.one('SELECT 1 FROM uncopied_rows WHERE key IS NULL LIMIT 1'));

/** @param {Sql} sql */
export const markWhollyCopied = (sql) => sql.run('DELETE FROM uncopied_rows WHERE key IS NULL');
