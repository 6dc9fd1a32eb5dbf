// What Log and the bean page show of one bean.
import { findRecord, NEWEST_FIRST, OLDEST_FIRST, selectRecords } from '@/redux/database/tables';
import { keysOf, MEASURES } from '@/redux/model/records/fields';
import { selectBest, selectLast } from './shotSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Bean } from '@/redux/model/records/records' */

const RECENT_SHOTS = 8;

/**
 * @param {Sql} sql
 * @param {string} beanId
 * @returns {Promise<{ shotCount: number, gramsLogged: number }>}
 */
const selectBagUse = async (sql, beanId) =>
  (await sql.all('SELECT count(*) AS shotCount, total(doseG) AS gramsLogged FROM shots WHERE beanId = ?', [beanId]))[0];

/**
 * The bean that the user last chose or, when that is gone or archived, the one last used.
 * @param {Sql} sql
 * @param {string | null} chosenId
 * @returns {Promise<Bean | undefined>}
 */
async function selectActiveBean(sql, chosenId) {
  const chosen = await findRecord(sql, 'beans', chosenId);
  if (chosen && !chosen.archived) return chosen;
  const lastUse = '(SELECT max(pulledAt) FROM shots WHERE beanId = beans.id)';
  return (
    await selectRecords(sql, 'beans', `WHERE NOT archived ORDER BY coalesce(${lastUse}, createdAt) DESC, id LIMIT 1`)
  )[0];
}

/**
 * @param {Sql} sql
 * @param {string} beanId
 */
async function selectPreviousBag(sql, beanId) {
  const last = await selectLast(sql, beanId);
  return last && { last, best: await selectBest(sql, beanId) };
}

/**
 * @param {Sql} sql
 * @param {string | null} chosenBeanId
 */
export async function selectLog(sql, chosenBeanId) {
  const bean = await selectActiveBean(sql, chosenBeanId);
  if (!bean) return null;
  const recent = await selectRecords(sql, 'shots', `WHERE beanId = ? ${NEWEST_FIRST} LIMIT ${RECENT_SHOTS}`, [bean.id]);
  return {
    bean,
    recent,
    best: await selectBest(sql, bean.id),
    previousBag: recent.length === 0 && bean.previousBagId ? await selectPreviousBag(sql, bean.previousBagId) : null,
    ...(await selectBagUse(sql, bean.id)),
  };
}

/**
 * @param {Sql} sql
 * @param {string} beanId
 */
export async function selectBeanPage(sql, beanId) {
  const bean = await findRecord(sql, 'beans', beanId);
  if (!bean) return null;
  /** @type {import('@/redux/model/display/dialIn').DialInShot[]} */
  const shots = await sql.all(
    `SELECT id, pulledAt, utcOffsetMinutes, grinderId, grindSetting, ${keysOf(MEASURES.filter(({ derive }) => !derive))}
     FROM shots WHERE beanId = ? ${OLDEST_FIRST}`,
    [beanId],
  );
  return { bean, shots, best: await selectBest(sql, beanId), ...(await selectBagUse(sql, beanId)) };
}
