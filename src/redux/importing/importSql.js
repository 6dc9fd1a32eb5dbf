import chunk from 'lodash/chunk';

import { RECORDS_PER_PAGE } from '../backup/backupSql';
import { selectRecords, upsertRecords } from '../database/tables';
import { byEntity, totalOf } from '../model/counts';
import { ENTITIES, LIBRARY_KINDS } from '../model/records';
import { quarantineRecords } from '../recovery/quarantineSql';

/** @import { Pace } from '../backup/progress' */
/** @import { Sql } from '../database/database' */
/** @import { LocalLog, Plan } from '../model/importing/plan' */
/** @import { CheckedRecords } from '../model/importing/planRecords' */
/** @import { Entity, Records } from '../model/records' */

/**
 * The whole library, and of the shots only those that the file names and the personal bests.
 * @param {Sql} sql
 * @param {CheckedRecords} checked
 * @param {Pace} pace
 * @returns {Promise<LocalLog>}
 */
export async function selectLocalLog(sql, { records }, pace) {
  const pause = pace('Comparing with your log');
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
  for (const entity of [...ENTITIES].reverse()) await sql.run(`DELETE FROM ${entity}`);
}

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {Plan} plan
 * @param {string} sourceFile
 * @param {Pace} pace
 */
export async function writePlan(sql, { writes, releasedBests, quarantined }, sourceFile, pace) {
  const pause = pace('Writing records');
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
  await quarantineRecords(sql, sourceFile, quarantined, pace('Filling quarantine'));
}
