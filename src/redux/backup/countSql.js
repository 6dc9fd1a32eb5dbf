import { ENTITIES } from '../model/records';

/**
 * @param {import('../database/database').Sql} sql
 * @returns {Promise<import('../model/counts').Counts>}
 */
export const selectCounts = async (sql) =>
  (await sql.all(`SELECT ${ENTITIES.map((entity) => `(SELECT count(*) FROM ${entity}) AS ${entity}`)}`))[0];
