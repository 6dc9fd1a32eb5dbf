import { listTables } from '@/redux/database/schema';
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES, isOptional } from '@/redux/model/records/records';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Counts } from '@/redux/model/records/counts' */

/**
 * The entities that a database has. One that was set aside, or is not migrated yet, may lack the optional ones.
 * @param {Sql} sql
 */
export async function listEntities(sql) {
  const tables = await listTables(sql);
  return ENTITIES.filter((entity) => !isOptional(entity) || tables.includes(entity));
}

/**
 * @param {Sql} sql
 * @returns {Promise<Counts>}
 */
export async function selectCounts(sql) {
  const counts = (await listEntities(sql)).map((entity) => `(SELECT count(*) FROM ${entity}) AS ${entity}`);
  return { ...byEntity(() => 0), ...(await sql.one(`SELECT ${counts}`)) };
}
