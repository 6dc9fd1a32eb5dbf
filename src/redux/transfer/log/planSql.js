import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import partition from 'lodash/partition';

import { storeDeletions } from '@/redux/changes/deletionsSql';
import { beginChange, idsOf } from '@/redux/changes/journalSql';
import { upsertRecords } from '@/redux/database/tables';
import { emptyTable } from '@/redux/database/uncopiedRows';
import { byEntity, totalOf } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { eachChunk } from '@/redux/model/values/eachChunk';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { deleteImportEntries, storeImportEntries } from './importEntriesSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Plan } from '@/redux/model/readers/plan/plan' */
/** @import { Entity, Records, Shot } from '@/redux/model/records/records' */
/** @import { Pace } from '@/redux/transfer/job/progress' */

/**
 * Call it within a transaction.
 * @param {Sql} sql
 */
export async function deleteRecords(sql) {
  await sql.run('DELETE FROM changes');
  for (const table of ['imported', 'deletions', ...ENTITIES].reverse()) await emptyTable(sql, table);
}

/**
 * What the user chose to delete can be undone like any deletion. After that, nothing names a merged item any more.
 * @param {Sql} sql
 * @param {Plan['removals']} removals
 */
async function removeRecords(sql, removals) {
  const [merged, deleted] = partition(removals, 'isMerged');
  if (deleted.length > 0) {
    const { remove } = await beginChange(sql, { did: 'deleteByImport', count: deleted.length });
    for (const entity of [...ENTITIES].reverse())
      await remove(entity, idsOf(deleted.filter((each) => each.entity === entity)));
  }
  for (const { entity, id } of merged) await sql.run(`DELETE FROM ${entity} WHERE id = ?`, [id]);
}

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {Plan} plan
 * @param {Pace} pace
 */
export async function writePlan(
  sql,
  { writes, releasedBests, newEntries, obsoleteEntries, removals, deletions },
  pace,
) {
  const pause = pace(t`Writing records`);
  const total = totalOf(byEntity((entity) => writes[entity].length));
  let done = 0;
  if (releasedBests.length > 0) await upsertRecords(sql, 'shots', /** @type {Shot[]} */ (releasedBests));
  for (const entity of ENTITIES) {
    for (const records of chunk(/** @type {Records[Entity][]} */ (writes[entity]), RECORDS_PER_PAGE)) {
      await pause(done, total);
      await upsertRecords(sql, entity, records);
      done += records.length;
    }
  }
  await removeRecords(sql, removals);
  await eachChunk(deletions, RECORDS_PER_PAGE, pause, (some) => storeDeletions(sql, some));
  if (obsoleteEntries.length > 0) await deleteImportEntries(sql, obsoleteEntries);
  await storeImportEntries(sql, newEntries, pace(t`Recording what was imported`));
}
