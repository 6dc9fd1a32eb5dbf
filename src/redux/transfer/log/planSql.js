import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';

import { selectRecords, upsertRecords } from '@/redux/database/tables';
import { byEntity, totalOf } from '@/redux/model/records/counts';
import { ENTITIES, LIBRARY_KINDS } from '@/redux/model/records/records';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';

/** @import { Sql } from '@/redux/database/database' */
/** @import { LocalLog, Plan } from '@/redux/model/readers/plan/plan' */
/** @import { CheckedRecords } from '@/redux/model/readers/plan/planRecords' */
/** @import { Entity, Records } from '@/redux/model/records/records' */
/** @import { Pace } from '@/redux/transfer/job/progress' */

/**
 * The whole library, and of the shots only those that the file names and the personal bests.
 * @param {Sql} sql
 * @param {CheckedRecords} checked
 * @param {Pace} pace
 * @returns {Promise<LocalLog>}
 */
export async function selectLocalLog(sql, { records }, pace) {
  const pause = pace(t`Comparing with your log`);
  const updateTimes = byEntity(() => new Map());
  /** @param {Entity} entity @param {string} [where] @param {string[]} [params] */
  async function load(entity, where = '', params = []) {
    for (const { id, updatedAt } of await sql.all(`SELECT id, updatedAt FROM ${entity} ${where}`, params)) {
      updateTimes[entity].set(id, updatedAt);
    }
  }
  for (const kind of LIBRARY_KINDS) await load(kind);
  for (const [index, shots] of chunk(records.shots, RECORDS_PER_PAGE).entries()) {
    await pause(index * RECORDS_PER_PAGE, records.shots.length);
    await load('shots', 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(shots.map(({ id }) => id))]);
  }
  return { updateTimes, bests: await selectRecords(sql, 'shots', 'WHERE isPersonalBest = 1') };
}

/** @param {Sql} sql */
export async function deleteRecords(sql) {
  await sql.run('DELETE FROM changes');
  for (const entity of [...ENTITIES].reverse()) await sql.run(`DELETE FROM ${entity}`);
}

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {Plan} plan
 * @param {Pace} pace
 */
export async function writePlan(sql, { writes, releasedBests }, pace) {
  const pause = pace(t`Writing records`);
  const total = totalOf(byEntity((entity) => writes[entity].length));
  let done = 0;
  for (const entity of ENTITIES) {
    if (entity === 'shots' && releasedBests.length > 0) await upsertRecords(sql, entity, releasedBests);
    for (const records of chunk(/** @type {Records[Entity][]} */ (writes[entity]), RECORDS_PER_PAGE)) {
      await pause(done, total);
      await upsertRecords(sql, entity, records);
      done += records.length;
    }
  }
}
