import { ENTITIES } from '@/redux/model/records/records';

/**
 * @param {import('@/redux/database/database').Sql} sql
 * @returns {Promise<import('@/redux/model/records/counts').Counts>}
 */
export const selectCounts = async (sql) =>
  (await sql.all(`SELECT ${ENTITIES.map((entity) => `(SELECT count(*) FROM ${entity}) AS ${entity}`)}`))[0];
