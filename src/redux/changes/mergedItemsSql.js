// Which items the user has merged into others. It is part of the log: backups carry it, and it goes when the records go.
import { createFollower, keyOfItem } from '@/redux/model/records/merges';
import { LIBRARY_KINDS } from '@/redux/model/records/records';
import { nextUpdateTime } from '@/redux/model/values/time';

/** @import { Sql } from '@/redux/database/database' */
/** @import { ItemMerge } from '@/redux/model/records/merges' */
/** @typedef {Omit<ItemMerge, 'decidedAt'>} Decision */

/**
 * @param {Sql} sql
 * @returns {Promise<ItemMerge[]>}
 */
export const selectMerges = (sql) => sql.all('SELECT entity, id, intoId, decidedAt FROM merged_items ORDER BY rowid');

/**
 * @param {Sql} sql
 * @param {ItemMerge[]} merges
 */
export const storeMerges = (sql, merges) =>
  sql.run(
    `INSERT OR REPLACE INTO merged_items (entity, id, intoId, decidedAt)
     SELECT value ->> 'entity', value ->> 'id', value ->> 'intoId', value ->> 'decidedAt' FROM json_each(?)`,
    [JSON.stringify(merges)],
  );

/**
 * Undo is a later decision and erases nothing, so that it reaches a device that the merge has reached.
 * @param {Sql} sql
 * @param {Decision} decision
 * @returns {Promise<Decision>} The one that undoes it.
 */
export async function decideMerge(sql, decision) {
  const last = await sql.one('SELECT * FROM merged_items WHERE entity = ? AND id = ?', [decision.entity, decision.id]);
  await storeMerges(sql, [{ ...decision, decidedAt: nextUpdateTime(last?.decidedAt) }]);
  return { ...decision, intoId: last?.intoId ?? null };
}

/**
 * Gives the item that took the place of one that has been merged away.
 * @param {Sql} sql
 */
export async function selectFollower(sql) {
  const merges = await selectMerges(sql);
  const items = new Set();
  for (const entity of merges.length > 0 ? LIBRARY_KINDS : []) {
    for (const { id } of await sql.all(`SELECT id FROM ${entity}`)) items.add(keyOfItem({ entity, id }));
  }
  return createFollower(merges, (entity, id) => items.has(keyOfItem({ entity, id })));
}
