// What Log and the bean page show of one bean.
import memoize from 'lodash/memoize';

import { findRecord, LISTED, NEWEST_FIRST, selectNamedShots, selectRecords, selectSome } from '@/redux/database/tables';
import { selectOpenStocks, selectStock } from '@/redux/library/stockSql';
import { keysOf, MEASURES } from '@/redux/model/records/fields';
import { freezesOf } from '@/redux/model/records/portions';
import { addDays, today } from '@/redux/model/values/time';
import { selectEarlierBags } from './bagSql';
import { selectBest, selectLast } from './shotSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { StockedBag } from '@/redux/library/stockSql' */
/** @import { Doses } from '@/redux/model/display/doseText' */
/** @import { Bean } from '@/redux/model/records/records' */

const RECENT_SHOTS = 8;
const SHOTS_OF_PAGE = 500;
const RECENT_BAGS = 8;
const RECENT_DAYS = 30;

const LAST_USE = '(SELECT max(pulledAt) FROM shots WHERE beanId = beans.id)';
const IS_LISTED = `id IN ${LISTED}`;

/**
 * @param {Sql} sql
 * @param {string} beanId
 * @returns {Promise<{ shotCount: number } & Doses>}
 */
const selectBagUse = (sql, beanId) =>
  sql.one(
    'SELECT count(*) AS shotCount, total(doseG) AS gramsLogged, count(*) - count(doseG) AS withoutDose FROM shots WHERE beanId = ?',
    [beanId],
  );

/** The ids of the bags that are wholly frozen. @param {StockedBag[]} bags */
const frozenIdsOf = (bags) => bags.filter(({ stock }) => stock.isAllFrozen).map(({ bean }) => bean.id);

/**
 * The bean that the user last chose or, when that is gone or archived, the one last used. A bean that was
 * only added does not take the place of another, and one that is wholly frozen comes last.
 * @param {Sql} sql
 * @param {string | null} chosenId
 * @returns {Promise<Bean | undefined>}
 */
export async function selectActiveBean(sql, chosenId) {
  const chosen = await findRecord(sql, 'beans', chosenId);
  if (chosen && !chosen.archived) return chosen;

  const clauses = `WHERE NOT archived ORDER BY ${IS_LISTED}, ${LAST_USE} DESC, createdAt, id LIMIT 1`;
  const frozenIds = frozenIdsOf(await selectOpenStocks(sql));
  return (await selectRecords(sql, 'beans', clauses, [JSON.stringify(frozenIds)]))[0];
}

/**
 * The open bags that were used lately, the latest first.
 * @param {Sql} sql
 * @param {string[]} leftOut
 */
function selectRecentBags(sql, leftOut) {
  const clauses = `WHERE NOT archived AND NOT ${IS_LISTED} AND ${LAST_USE} >= ?
    ORDER BY ${LAST_USE} DESC LIMIT ${RECENT_BAGS}`;
  return selectRecords(sql, 'beans', clauses, [JSON.stringify(leftOut), addDays(today(), -RECENT_DAYS)]);
}

/**
 * @param {Sql} sql
 * @param {string} beanId
 */
async function selectPreviousBag(sql, beanId) {
  const last = await selectLast(sql, (await selectEarlierBags(sql, beanId))[0] ?? null);
  return last && { last, best: await selectBest(sql, last.beanId) };
}

/**
 * @param {Sql} sql
 * @param {Bean} bean
 * @param {StockedBag[]} openStocks
 */
async function selectBag(sql, bean, openStocks) {
  const best = await selectBest(sql, bean.id);
  return {
    bean,
    best,
    stock: openStocks.find((bag) => bag.bean.id === bean.id)?.stock ?? null,
    last: await selectLast(sql, bean.id),
    recent: await selectNamedShots(sql, `WHERE beanId = ? ${NEWEST_FIRST} LIMIT ${RECENT_SHOTS}`, [bean.id]),
    previousBag: best ? null : await selectPreviousBag(sql, bean.id),
    ...(await selectBagUse(sql, bean.id)),
  };
}

/** @typedef {Awaited<ReturnType<typeof selectBag>>} BagLog */

/**
 * @param {Sql} sql
 * @param {string | null} chosenBeanId
 */
export async function selectLog(sql, chosenBeanId) {
  const bean = await selectActiveBean(sql, chosenBeanId);
  if (!bean) return null;
  const stocks = await selectOpenStocks(sql);
  const frozenIds = frozenIdsOf(stocks);
  return { ...(await selectBag(sql, bean, stocks)), frozenIds, recentBags: await selectRecentBags(sql, frozenIds) };
}

/**
 * The bags of a tablet's board. They are read in one job, so that they all appear at once.
 * @param {Sql} sql
 * @param {string[]} beanIds
 */
export async function selectBoard(sql, beanIds) {
  const stocks = await selectOpenStocks(sql);
  const bags = [];
  for (const bean of await selectSome(sql, 'beans', beanIds)) bags.push(await selectBag(sql, bean, stocks));
  return bags;
}

/**
 * @param {Sql} sql
 * @param {{ beanId: string, isWhole?: boolean }} asked Without `isWhole`, only the latest shots are read.
 */
export async function selectBeanPage(sql, { beanId, isWhole }) {
  const bean = await findRecord(sql, 'beans', beanId);
  if (!bean) return null;
  /** @type {import('@/redux/model/display/dialIn').DialInShot[]} */
  const shots = await sql.all(
    `SELECT id, pulledAt, utcOffsetMinutes, portionId, machineId, grinderId, basketId, setupTagIds, grindSetting, ${keysOf(MEASURES.filter(({ derive }) => !derive))},
       substr(notes, 1, 200) AS notes
     FROM shots WHERE beanId = ? ${NEWEST_FIRST} LIMIT ?`,
    [beanId, isWhole ? -1 : SHOTS_OF_PAGE],
  );
  const stock = await selectStock(sql, beanId);
  if (stock) {
    const portions = [...stock.portions, ...stock.bagFreezes];
    const freezesFor = memoize((/** @type {string | null} */ portionId) => freezesOf(bean, portions, portionId));
    for (const shot of shots) shot.freezes = freezesFor(shot.portionId);
  }
  return {
    bean,
    stock,
    shots: shots.reverse(),
    best: await selectBest(sql, beanId),
    ...(await selectBagUse(sql, beanId)),
  };
}
