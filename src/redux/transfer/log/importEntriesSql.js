// What the log remembers of imported files. It is part of the log: backups carry it, and it goes when the records go.
import { BOUND_ROWS } from '@/redux/database/schema';
import { toBackupGroups } from '@/redux/model/readers/plan/importEntries';
import { eachChunk } from '@/redux/model/values/eachChunk';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ImportEntry } from '@/redux/model/readers/plan/importEntries' */

/**
 * As one text, which the web's SQLite hands over several times faster than rows.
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
  sql.run('DELETE FROM imported WHERE (entity, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))', [
    JSON.stringify(entries.map(({ entity, id }) => [entity, id])),
  ]);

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
          `WHERE rowid > coalesce((SELECT rowid FROM imported WHERE entity = ? AND id = ?), 0)
           ORDER BY rowid LIMIT ${pageSize}`,
          [last?.entity ?? '', last?.id ?? ''],
        ),
      (page) => append(toBackupGroups(page)),
      pageSize,
    ),
  );
}
