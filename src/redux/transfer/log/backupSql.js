import intersection from 'lodash/intersection';

import { selectDeletions } from '@/redux/changes/deletionsSql';
import { listColumns, listTables } from '@/redux/database/schema';
import { selectManyRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { byEntity, totalOf } from '@/redux/model/records/counts';
import { storedKeys } from '@/redux/model/records/fields';
import { KINDS } from '@/redux/model/records/kinds';
import { isOptional } from '@/redux/model/records/records';
import { listEntities } from '@/redux/transfer/job/countSql';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { addImportEntries } from './importEntriesSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { AddMembers } from '@/redux/model/formats/backupFormat' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { Entity } from '@/redux/model/records/records' */

/** Counting a row takes a fraction of the time of reading it. */
const PAGES_PER_COUNT = 8;

/**
 * Counts in the table itself, since a damaged index can skip rows without an error.
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {number} step
 */
async function countRows(sql, entity, step) {
  for (let [total, after] = [0, 0]; ;) {
    const { count, last } = await sql.one(
      `SELECT count(*) AS count, max(place) AS last
       FROM (SELECT rowid AS place FROM ${entity} NOT INDEXED WHERE rowid > ? ORDER BY rowid LIMIT ${step})`,
      [after],
    );
    [total, after] = [total + count, last];
    if (count < step) return total;
  }
}

/**
 * @param {Entity} entity
 * @param {any} last
 * @returns {[clauses: string, params: string[]]}
 */
function after(entity, last) {
  const keys = KINDS[entity].pagedBy ?? ['id'];
  return [`WHERE (${keys}) > (${keys.map(() => '?')}) ORDER BY ${keys}`, keys.map((key) => last?.[key] ?? '')];
}

/**
 * Adds the list `deletions` to a backup's data, unless it would be empty.
 * @param {Sql} sql
 * @param {Parameters<AddMembers>[0]} data
 * @param {number} pageSize
 */
async function addDeletions(sql, data, pageSize) {
  /** @param {import('@/redux/model/records/deletions').Deletion} [last] */
  const selectAfter = (last) =>
    selectDeletions(sql, `WHERE (entity, id) > (?, ?) ORDER BY entity, id LIMIT ${pageSize}`, [
      last?.entity ?? '',
      last?.id ?? '',
    ]);
  if (await sql.one('SELECT 1 FROM deletions LIMIT 1'))
    await data.addList('deletions', (append) => eachPage(selectAfter, append, pageSize));
}

/**
 * Counts a log of any version, for `addData` to read as the `data` of a backup. No save may fall before that ends.
 * @param {Sql} sql
 * @param {{ preferences: Preferences, pause: Pause, pageSize?: number }} context
 */
export async function selectBackup(sql, { preferences, pause, pageSize = RECORDS_PER_PAGE }) {
  const counts = byEntity(() => 0);
  const entities = await listEntities(sql);
  for (const entity of entities) counts[entity] = await countRows(sql, entity, pageSize * PAGES_PER_COUNT);
  /** @type {AddMembers} */
  async function addData(object) {
    let done = 0;
    for (const entity of entities.filter((each) => !isOptional(each) || counts[each] > 0)) {
      const columns = (await listColumns(sql, entity)).map(({ name }) => name);
      const keys = intersection(storedKeys(entity), columns);
      /** @param {unknown} last */
      function selectAfter(last) {
        const [clauses, params] = after(entity, last);
        return selectManyRecords(sql, entity, `${clauses} LIMIT ${pageSize}`, params, keys);
      }
      await object.addList(entity, (append) =>
        eachPage(
          selectAfter,
          async (/** @type {unknown[]} */ records) => {
            await append(records);
            await pause((done += records.length), totalOf(counts));
          },
          pageSize,
        ),
      );
    }
    if (done !== totalOf(counts)) throw new UserError({ code: 'logDamaged' });
    const tables = await listTables(sql);
    if (tables.includes('imported')) await addImportEntries(sql, object, pageSize);
    if (tables.includes('deletions')) await addDeletions(sql, object, pageSize);
    // The copy before an update reads a database of release 1.1.0.
    if (tables.includes('merged_items'))
      await object.addValue('mergedItems', await sql.all('SELECT * FROM merged_items'));
    await object.addValue('preferences', preferences);
  }
  return { counts, addData };
}
