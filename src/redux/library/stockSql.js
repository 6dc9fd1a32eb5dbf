// What is left of bags, and where it is.
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { findRecord, LISTED, selectManyRecords, selectRecords } from '@/redux/database/tables';
import { hasFrozen, stockOf } from '@/redux/model/records/stock';
import { nameSortKey } from '@/redux/model/values/text';
import { today } from '@/redux/model/values/time';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Bean } from '@/redux/model/records/records' */
/** @import { Stock } from '@/redux/model/records/stock' */
/** @typedef {{ bean: Bean, stock: Stock }} StockedBag */

export const OF_BAGS = `beanId IN ${LISTED}`;

/** @param {Bean[]} beans */
const listOf = (beans) => JSON.stringify(beans.map(({ id }) => id));

/**
 * @param {Sql} sql
 * @param {Bean[]} beans
 * @returns {Promise<StockedBag[]>}
 */
async function withStocks(sql, beans) {
  if (beans.length === 0) return [];
  const portions = await selectManyRecords(sql, 'portions', `WHERE ${OF_BAGS}`, [listOf(beans)]);
  const uses = await sql.all(
    `SELECT beanId, portionId, count(*) AS shots, total(doseG) AS grams, max(pulledAt) AS lastUse,
       total(doseG) FILTER (WHERE pulledAt > weighedAt) AS gramsSinceWeighing
     FROM shots JOIN beans ON beans.id = beanId WHERE ${OF_BAGS} GROUP BY beanId, portionId`,
    [listOf(beans)],
  );
  const [portionsOf, usesOf] = [portions, uses].map((rows) => groupBy(rows, ({ beanId }) => `:${beanId}`));
  return beans.map((bean) => ({
    bean,
    stock: stockOf(bean, portionsOf[`:${bean.id}`] ?? [], usesOf[`:${bean.id}`] ?? [], today()),
  }));
}

/** Of any other bag, its weight and its doses say all. */
const HAS_STOCK =
  '(frozenDate NOT NULL OR weighedAt NOT NULL OR EXISTS (SELECT 1 FROM portions WHERE beanId = beans.id))';

/**
 * @param {Sql} sql
 * @param {string | null} beanId
 * @returns {Promise<Stock | null>} null for a bag that was never frozen or weighed.
 */
export async function selectStock(sql, beanId) {
  const [bag] = await withStocks(sql, await selectRecords(sql, 'beans', `WHERE id = ? AND ${HAS_STOCK}`, [beanId]));
  return bag?.stock ?? null;
}

/**
 * Any bag, with its stock.
 * @param {Sql} sql
 * @param {string} beanId
 * @returns {Promise<StockedBag | null>}
 */
export async function selectStockedBag(sql, beanId) {
  const bean = await findRecord(sql, 'beans', beanId);
  return bean ? (await withStocks(sql, [bean]))[0] : null;
}

/**
 * The open bags that were ever frozen or weighed.
 * @param {Sql} sql
 */
export const selectOpenStocks = async (sql) =>
  withStocks(sql, await selectRecords(sql, 'beans', `WHERE NOT archived AND ${HAS_STOCK}`));

/**
 * The bags with coffee in the freezer, by name. An archived bag is among them while it has untouched portions there.
 * @param {Sql} sql
 */
export async function selectFreezer(sql) {
  const beans = await selectRecords(
    sql,
    'beans',
    `WHERE frozenDate NOT NULL AND NOT archived OR id IN (
       SELECT beanId FROM portions JOIN beans AS bag ON bag.id = beanId WHERE portions.thawedDate IS NULL AND NOT isUsedUp
       AND (NOT archived OR weightG NOT NULL AND NOT EXISTS (SELECT 1 FROM shots WHERE portionId = portions.id)))`,
  );
  const bags = (await withStocks(sql, beans)).filter(({ stock }) => hasFrozen(stock));
  return sortBy(bags, ({ bean }) => nameSortKey(bean.name), 'bean.roastDate');
}

/**
 * A portion, with its bag.
 * @param {Sql} sql
 * @param {string} id
 */
export async function selectPortion(sql, id) {
  const portion = await findRecord(sql, 'portions', id);
  const bag = portion && (await selectStockedBag(sql, portion.beanId));
  return portion && bag ? { portion, ...bag } : null;
}
