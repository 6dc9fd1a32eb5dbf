// What a snapshot keeps beyond a backup, so that a restore takes back all that an import did.
import chunk from 'lodash/chunk';

import { insertRows, versionOf } from '@/redux/database/schema';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';

/** @import { Sql } from '@/redux/database/database' */
/** @typedef {Record<string, import('@/redux/database/schema').Row[]>} SideTables By name. */

/**
 * Which rows of which tables. A damaged file in quarantine came from no import, and can be very large.
 * @type {Record<string, string>}
 */
const KEPT_ROWS = { quarantine: "entity IS NOT 'file'" };

/**
 * Makes an object `{ version, TABLE: [rows] }`.
 * @param {Sql} sql
 * @param {import('@/redux/model/formats/backupFormat').JsonObject} object
 */
export async function addSideTables(sql, object, pageSize = RECORDS_PER_PAGE) {
  await object.addValue('version', await versionOf(sql));
  for (const [table, isKept] of Object.entries(KEPT_ROWS)) {
    const query = `SELECT rowid AS _rowid, * FROM ${table} WHERE rowid > ? AND ${isKept} ORDER BY rowid LIMIT ?`;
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
 * Makes room for `addSideRows` to bring these tables back as they were.
 * @param {Sql} sql
 * @param {SideTables} tables
 */
export async function deleteSideRows(sql, tables) {
  for (const table of Object.keys(tables)) await sql.run(`DELETE FROM ${table} WHERE ${KEPT_ROWS[table]}`);
}
