// The bags of one coffee, and of one roaster.
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import { findRecord, NEWEST_FIRST, selectRecords } from '@/redux/database/tables';
import { coffeeKey, earlierBags, onlyOpenBag, valueKey } from '@/redux/model/records/coffees';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Bag } from '@/redux/model/records/coffees' */

const MOST_ROASTER_SETTINGS = 3;

/**
 * Every bean, with only the fields that relate bags to each other.
 * @param {Sql} sql
 * @returns {Promise<(Bag & { createdAt: string })[]>}
 */
async function selectBags(sql) {
  const { list } = await sql.one(
    `SELECT json_group_array(json_object('id', id, 'name', name, 'roaster', roaster, 'previousBagId', previousBagId, 'createdAt', createdAt)) AS list FROM beans`,
  );
  return JSON.parse(list);
}

/**
 * The earlier bags of a bean's coffee that have shots, latest first.
 * @param {Sql} sql
 * @param {string | null} beanId
 * @returns {Promise<string[]>}
 */
export async function selectEarlierBags(sql, beanId) {
  const ids = earlierBags(beanId, await selectBags(sql)).map(({ id }) => id);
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
  return onlyOpenBag(bean.id, await selectRecords(sql, 'beans'))?.id ?? null;
}

/**
 * The last setting on a grinder of each of the latest coffees from a bean's roaster.
 * @param {Sql} sql
 * @param {string} beanId
 * @param {string | null} grinderId
 * @returns {Promise<{ name: string, grindSetting: string }[]>}
 */
export async function selectRoasterSettings(sql, beanId, grinderId) {
  const bags = await selectBags(sql);
  const roaster = valueKey(bags.find(({ id }) => id === beanId)?.roaster ?? null);
  if (!roaster) return [];
  const others = bags.filter((bag) => bag.id !== beanId && valueKey(bag.roaster) === roaster);
  // EXISTS saves reading every shot of a bag that was never on this grinder.
  const rows = await sql.all(
    `SELECT bag.key AS place, grindSetting, pulledAt FROM json_each(?) AS bag CROSS JOIN shots ON serial = (
       SELECT serial FROM shots INDEXED BY shots_by_bean
       WHERE beanId = bag.value AND grinderId IS ? AND grindSetting IS NOT NULL ${NEWEST_FIRST} LIMIT 1)
     WHERE ? IS NULL OR EXISTS (SELECT 1 FROM shots WHERE beanId = bag.value AND grinderId = ?)`,
    [JSON.stringify(others.map(({ id }) => id)), grinderId, grinderId, grinderId],
  );
  return uniqBy(orderBy(rows, 'pulledAt', 'desc'), ({ place }) => coffeeKey(others[place]))
    .slice(0, MOST_ROASTER_SETTINGS)
    .map(({ place, grindSetting }) => ({ name: others[place].name, grindSetting }));
}
