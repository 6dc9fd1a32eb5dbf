// The markers of deleted and merged records. They are part of the log: backups carry them, and they go when all records go.
import { BOUND_ROWS } from '@/redux/database/schema';
import { AMONG_IDS } from '@/redux/database/tables';
import { decide } from '@/redux/model/records/deletions';
import { createFollower, keyOfItem } from '@/redux/model/records/merges';
import { ITEM_KINDS } from '@/redux/model/records/records';
import { byId } from '@/redux/model/values/ids';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { Entity } from '@/redux/model/records/records' */

/**
 * @param {Sql} sql
 * @param {string} [clauses] WHERE, ORDER BY and LIMIT.
 * @param {Params} [params]
 * @returns {Promise<Deletion[]>}
 */
export async function selectDeletions(sql, clauses = '', params = []) {
  const { list } = await sql.one(
    `SELECT json_group_array(json_array(entity, id, decidedAt, isUndone, intoId, iif(json_valid(fieldTimes), json(fieldTimes), NULL))) AS list
     FROM (SELECT * FROM deletions ${clauses})`,
    params,
  );
  return JSON.parse(list).map((/** @type {any[]} */ [entity, id, decidedAt, isUndone, intoId, fieldTimes]) => ({
    entity,
    id,
    decidedAt,
    ...(isUndone && { isUndone: true }),
    ...(intoId && { intoId }),
    ...(fieldTimes && { fieldTimes }),
  }));
}

/**
 * Each takes the place of the one that its record had. Of two for one record, the second holds.
 * @param {Sql} sql
 * @param {Deletion[]} deletions
 */
export const storeDeletions = (sql, deletions) =>
  sql.run(
    `INSERT INTO deletions (entity, id, decidedAt, isUndone, intoId, fieldTimes)
     SELECT value ->> 'entity', value ->> 'id', value ->> 'decidedAt', coalesce(value ->> 'isUndone', 0),
       value ->> 'intoId', value ->> 'fieldTimes' FROM ${BOUND_ROWS} WHERE true
     ON CONFLICT (entity, id) DO UPDATE SET
       (decidedAt, isUndone, intoId, fieldTimes) = (excluded.decidedAt, excluded.isUndone, excluded.intoId, excluded.fieldTimes)`,
    [JSON.stringify(deletions)],
  );

/**
 * Notes that some records were deleted, merged into another or brought back just now.
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {string[]} ids
 * @param {Pick<Deletion, 'isUndone' | 'intoId' | 'fieldTimes'>} [decision]
 */
export async function markDeletions(sql, entity, ids, decision) {
  if (ids.length === 0) return;
  const earlier = byId(await selectDeletions(sql, `${AMONG_IDS} AND entity = ?`, [JSON.stringify(ids), entity]));
  await storeDeletions(
    sql,
    ids.map((id) => decide({ entity, id, ...decision }, earlier.get(id))),
  );
}

/**
 * Gives the item that took the place of one that has been merged away.
 * @param {Sql} sql
 */
export async function selectFollower(sql) {
  const merges = await selectDeletions(sql, 'WHERE intoId IS NOT NULL');
  const items = new Set();
  for (const entity of merges.length > 0 ? ITEM_KINDS : []) {
    for (const { id } of await sql.all(`SELECT id FROM ${entity}`)) items.add(keyOfItem({ entity, id }));
  }
  return createFollower(merges, (entity, id) => items.has(keyOfItem({ entity, id })));
}
