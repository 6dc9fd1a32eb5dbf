// The bags of one coffee.
import { findRecord, selectRecords } from '@/redux/database/tables';
import { bagsOfCoffee, earlierBags } from '@/redux/model/records/coffees';

/** @import { Sql } from '@/redux/database/database' */

/**
 * The earlier bags of a bean's coffee that have shots, latest first.
 * @param {Sql} sql
 * @param {string | null} beanId
 * @returns {Promise<string[]>}
 */
export async function selectEarlierBags(sql, beanId) {
  const { list } = await sql.one(
    `SELECT json_group_array(json_object('id', id, 'name', name, 'roaster', roaster, 'previousBagId', previousBagId, 'createdAt', createdAt)) AS list FROM beans`,
  );
  const ids = earlierBags(beanId, JSON.parse(list)).map(({ id }) => id);
  if (ids.length === 0) return [];
  const used = await sql.all(
    'SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM shots WHERE beanId = value) ORDER BY key',
    [JSON.stringify(ids)],
  );
  return used.map(({ value }) => value);
}

/**
 * The bag that a new shot of a bean goes into: that one or, when it is archived, the one open bag of its coffee.
 * @param {Sql} sql
 * @param {string | null} beanId
 * @returns {Promise<string | null>} null when the user has to choose.
 */
export async function selectOpenBag(sql, beanId) {
  const bean = await findRecord(sql, 'beans', beanId);
  if (!bean?.archived) return bean?.id ?? null;
  const open = bagsOfCoffee(beanId, await selectRecords(sql, 'beans')).filter(({ archived }) => !archived);
  return open.length === 1 ? open[0].id : null;
}
