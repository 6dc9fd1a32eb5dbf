import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';

import { storeMerges } from '@/redux/changes/mergedItemsSql';
import { upsertRecords } from '@/redux/database/tables';
import { byEntity, totalOf } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { deleteImportEntries, storeImportEntries } from './importEntriesSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Plan } from '@/redux/model/readers/plan/plan' */
/** @import { Entity, Records, Shot } from '@/redux/model/records/records' */
/** @import { Pace } from '@/redux/transfer/job/progress' */

/** @param {Sql} sql */
export async function deleteRecords(sql) {
  await sql.run('DELETE FROM changes');
  for (const entity of [...ENTITIES].reverse()) await sql.run(`DELETE FROM ${entity}`);
  await sql.run('DELETE FROM imported');
  await sql.run('DELETE FROM merged_items');
}

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {Plan} plan
 * @param {Pace} pace
 */
export async function writePlan(sql, { writes, releasedBests, newEntries, obsoleteEntries, merges }, pace) {
  const pause = pace(t`Writing records`);
  const total = totalOf(byEntity((entity) => writes[entity].length));
  let done = 0;
  for (const entity of ENTITIES) {
    if (entity === 'shots' && releasedBests.length > 0)
      await upsertRecords(sql, entity, /** @type {Shot[]} */ (releasedBests));
    for (const records of chunk(/** @type {Records[Entity][]} */ (writes[entity]), RECORDS_PER_PAGE)) {
      await pause(done, total);
      await upsertRecords(sql, entity, records);
      done += records.length;
    }
  }
  if (merges?.length) await storeMerges(sql, merges);
  if (obsoleteEntries.length > 0) await deleteImportEntries(sql, obsoleteEntries);
  await storeImportEntries(sql, newEntries, pace(t`Noting what was imported`));
}
