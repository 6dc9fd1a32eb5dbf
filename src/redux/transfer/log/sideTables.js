// What the database holds beside the records, such as quarantine. A backup leaves it out. A snapshot keeps it,
// so that a restore takes back all that an import did.
import chunk from 'lodash/chunk';

import { insertRows, listTables, versionOf } from '@/redux/database/schema';
import { createJsonObject } from '@/redux/model/formats/backupFormat';
import { ENTITIES } from '@/redux/model/records/records';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';

/** @import { Sql } from '@/redux/database/database' */
/** @typedef {Record<string, import('@/redux/database/schema').Row[]>} SideTables By name. */

/** Facts about this device, and what is being typed: a restore leaves them as they are. Any other table is kept. */
const LEFT_ALONE = ['snapshots', 'backed_up_shots', 'shots_in_no_backup', 'shot_drafts', 'carried_drafts'];

/**
 * A damaged file in quarantine came from no import, and can be very large.
 * @param {string} table
 */
const keptRowsOf = (table) => (table === 'quarantine' ? "entity IS NOT 'file'" : 'true');

/**
 * The UTF-8 pieces of `{ version, TABLE: [rows] }`.
 * @param {Sql} sql
 */
export async function selectSideTables(sql, pageSize = RECORDS_PER_PAGE) {
  const object = createJsonObject();
  object.addValue('version', await versionOf(sql));
  for (const table of await listTables(sql)) {
    if ([...ENTITIES, ...LEFT_ALONE].includes(table)) continue;
    const query = `SELECT rowid AS _rowid, * FROM ${table} WHERE rowid > ? AND ${keptRowsOf(table)} ORDER BY rowid LIMIT ?`;
    await object.addList(table, (append) =>
      eachPage(
        (/** @type {any} */ last) => sql.all(query, [last?._rowid ?? -1, pageSize]),
        (page) => append(page.map(({ _rowid, ...row }) => row)),
        pageSize,
      ),
    );
  }
  return object.finish();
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
  for (const table of Object.keys(tables).reverse()) await sql.run(`DELETE FROM ${table} WHERE ${keptRowsOf(table)}`);
}
