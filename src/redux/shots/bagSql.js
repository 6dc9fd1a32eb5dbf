// The bags of one coffee.
import { findRecord, selectRecords } from '@/redux/database/tables';
import { bagsOfCoffee } from '@/redux/model/records/coffees';

/** @import { Sql } from '@/redux/database/database' */

/**
 * The latest of a bean's earlier bags that has shots.
 * @param {Sql} sql
 * @param {string | null} beanId
 * @returns {Promise<string | null>}
 */
export async function selectEarlierBag(sql, beanId) {
  // UNION ends at a circle of links, which a merge of two logs can make.
  const [bag] = await sql.all(
    `WITH RECURSIVE bags (id) AS (SELECT ? UNION SELECT previousBagId FROM beans JOIN bags USING (id))
     SELECT id FROM bags WHERE id <> ? AND EXISTS (SELECT 1 FROM shots WHERE beanId = bags.id) LIMIT 1`,
    [beanId, beanId],
  );
  return bag?.id ?? null;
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
