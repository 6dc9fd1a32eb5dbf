// What a snapshot keeps beyond a backup, so that a restore takes back all that an import did.
import chunk from 'lodash/chunk';
import pickBy from 'lodash/pickBy';

import { insertRows, LATEST_VERSION, versionOf } from '@/redux/database/schema';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';

/** @import { Sql } from '@/redux/database/database' */
/** @typedef {Record<string, import('@/redux/database/schema').Row[]>} SideTables By name. */

/**
 * @typedef {object} SideTable
 * @property {number} since The database version from which its rows have today's form.
 * @property {string} [rows] Which of its rows are kept.
 * @property {boolean} [isDraft] Only "Delete all data" removes these rows, so only its snapshot holds them.
 */

/** @type {Record<string, SideTable>} */
const SIDE_TABLES = {
  // A damaged file in quarantine came from no import, and can be very large.
  quarantine: { since: 6, rows: "entity IS NOT 'file'" },
  shot_drafts: { since: 4, isDraft: true },
  item_drafts: { since: 5, isDraft: true },
};

/** The condition for the rows of a table that snapshots and copies keep. @param {string} table */
export const keptRowsOf = (table) => SIDE_TABLES[table]?.rows ?? 'true';

/**
 * Makes an object `{ version, TABLE: [rows] }`.
 * @param {Sql} sql
 * @param {import('@/redux/model/formats/backupFormat').JsonObject} object
 * @param {{ pageSize?: number, withDrafts?: boolean }} options
 */
export async function addSideTables(sql, object, { pageSize = RECORDS_PER_PAGE, withDrafts }) {
  await object.addValue('version', await versionOf(sql));
  for (const [table, { isDraft }] of Object.entries(SIDE_TABLES)) {
    if (isDraft && !withDrafts) continue;
    const query = `SELECT rowid AS _rowid, * FROM ${table} WHERE rowid > ? AND ${keptRowsOf(table)} ORDER BY rowid LIMIT ?`;
    await object.addList(table, (append) =>
      eachPage(
        (/** @type {any} */ last) => sql.all(query, [last?._rowid ?? -1, pageSize]),
        (page) => append(page.map(({ _rowid, ...row }) => row)),
        pageSize,
      ),
    );
  }
}

/**
 * The tables of a file whose rows fit today's database.
 * @param {{ version?: number }} stored What `addSideTables` made.
 */
export const usableSideTables = ({ version = 0, ...tables }) =>
  /** @type {SideTables} */ (
    pickBy(tables, (_, table) => version >= SIDE_TABLES[table]?.since && version <= LATEST_VERSION)
  );

/**
 * Adds the rows that are not there.
 * @param {Sql} sql
 * @param {SideTables} tables
 */
export async function addSideRows(sql, tables) {
  for (const [table, rows] of Object.entries(tables)) {
    for (const some of chunk(rows, RECORDS_PER_PAGE)) await insertRows(sql, table, some);
  }
}

/**
 * Makes room for `addSideRows` to bring these tables back as they were. Drafts that were begun since stay.
 * @param {Sql} sql
 * @param {SideTables} tables
 */
export async function deleteSideRows(sql, tables) {
  for (const table of Object.keys(tables)) {
    if (!SIDE_TABLES[table].isDraft) await sql.run(`DELETE FROM ${table} WHERE ${keptRowsOf(table)}`);
  }
}
