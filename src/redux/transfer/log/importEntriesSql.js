// The table `imported` holds the import entries. They are part of the log: backups carry them, and they are deleted with it.
import { BOUND_ROWS } from '@/redux/database/schema';
import { OTHER_DEVICE, OUR_CSV, toBackupGroups } from '@/redux/model/readers/plan/importEntries';
import { eachChunk } from '@/redux/model/values/eachChunk';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ImportEntry } from '@/redux/model/readers/plan/importEntries' */

/** What `isStableId` accepts. */
const STABLE_ID = "'????????-????-8???-8?00-0000????????'";

/** An entry of a sheet's row, whose shot was made from a row too. */
export const IS_OF_ROW = `id GLOB ${STABLE_ID} AND localId GLOB ${STABLE_ID} AND source NOT IN ('${OUR_CSV}', '${OTHER_DEVICE}')`;

/**
 * Reads them as one JSON text, which SQLite hands over several times faster than rows.
 * @param {Sql} sql
 * @param {string} clauses
 * @param {Params} params
 * @returns {Promise<ImportEntry[]>}
 */
export async function selectImportEntries(sql, clauses, params) {
  const { list } = await sql.one(
    `SELECT json_group_array(json_array(entity, id, localId, source, json(seen))) AS list
     FROM (SELECT * FROM imported ${clauses})`,
    params,
  );
  return JSON.parse(list).map((/** @type {any[]} */ [entity, id, localId, source, fileValues]) => ({
    entity,
    id,
    localId,
    source,
    fileValues,
  }));
}

/**
 * @param {Sql} sql
 * @param {ImportEntry[]} entries
 * @param {Pause} pause
 */
export const storeImportEntries = (sql, entries, pause) =>
  eachChunk(entries, RECORDS_PER_PAGE, pause, (page) =>
    sql.run(
      `INSERT OR REPLACE INTO imported (entity, id, localId, source, seen)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM ${BOUND_ROWS}`,
      [
        JSON.stringify(
          page.map(({ entity, id, localId, source, fileValues }) => [entity, id, localId, source, fileValues]),
        ),
      ],
    ),
  );

/**
 * @param {Sql} sql
 * @param {ImportEntry[]} entries
 */
export const deleteImportEntries = (sql, entries) =>
  sql.run(
    `DELETE FROM imported WHERE (entity, id, source) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [JSON.stringify(entries.map(({ entity, id, source }) => [entity, id, source]))],
  );

/**
 * The ids of the shots that were made from a sheet's rows and have no import entry, as in release 1.0.0.
 * @param {Sql} sql
 * @param {import('@/redux/model/readers/plan/localLog').Span} span
 * @returns {Promise<string[]>}
 */
export async function selectShotsWithoutEntry(sql, span) {
  const { list } = await sql.one(
    `SELECT json_group_array(id) AS list FROM shots WHERE id GLOB ${STABLE_ID} AND pulledAt BETWEEN ? AND ?
     AND id NOT IN (SELECT localId FROM imported WHERE entity = 'shots' AND ${IS_OF_ROW})`,
    span,
  );
  return JSON.parse(list);
}

/**
 * Adds the list `imported` to a backup's data, unless it would be empty.
 * @param {Sql} sql
 * @param {import('@/redux/model/formats/backupFormat').JsonObject} data
 */
export async function addImportEntries(sql, data, pageSize = RECORDS_PER_PAGE) {
  if ((await sql.all('SELECT 1 FROM imported LIMIT 1')).length === 0) return;
  await data.addList('imported', (append) =>
    eachPage(
      (/** @type {ImportEntry | undefined} */ last) =>
        selectImportEntries(
          sql,
          `WHERE rowid > coalesce((SELECT rowid FROM imported WHERE entity = ? AND id = ? AND source = ?), 0)
           ORDER BY rowid LIMIT ${pageSize}`,
          [last?.entity ?? '', last?.id ?? '', last?.source ?? ''],
        ),
      (page) => append(toBackupGroups(page)),
      pageSize,
    ),
  );
}
