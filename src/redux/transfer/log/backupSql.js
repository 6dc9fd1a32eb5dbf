import intersection from 'lodash/intersection';

import { selectMerges } from '@/redux/changes/mergedItemsSql';
import { listColumns, listTables } from '@/redux/database/schema';
import { OLDEST_FIRST, selectManyRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { byEntity, totalOf } from '@/redux/model/records/counts';
import { ENTITY_FIELDS, keysOf } from '@/redux/model/records/fields';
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
  if (entity !== 'shots') return ['WHERE id > ? ORDER BY id', [last?.id ?? '']];
  const key = last ? [last.pulledAt, last.createdAt, last.id] : ['', '', ''];
  return [`WHERE (pulledAt, createdAt, id) > (?, ?, ?) ${OLDEST_FIRST}`, key];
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
      const keys = intersection(keysOf(ENTITY_FIELDS[entity]), columns);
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
    const merges = tables.includes('merged_items') ? await selectMerges(sql) : [];
    if (merges.length > 0) await object.addValue('mergedItems', merges);
    await object.addValue('preferences', preferences);
  }
  return { counts, addData };
}
