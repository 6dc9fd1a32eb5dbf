import pick from 'lodash/pick';

import { findRecord, NEWEST_FIRST, selectNamedShots, selectRecords, upsertRecords } from '@/redux/database/tables';
import { selectLibrary } from '@/redux/library/librarySql';
import { UserError } from '@/redux/model/problems/errors';
import { keysOf, SHOT_FIELDS } from '@/redux/model/records/fields';
import { EQUIPMENT_KINDS, REFERENCE_KEYS, withKnownItems } from '@/redux/model/records/records';
import { nextUpdateTime } from '@/redux/model/values/time';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { NamedShot, Shot } from '@/redux/model/records/records' */
/** @typedef {{ sourceId: string | null, carried: Partial<Shot>, last: Partial<Shot> }} CarryOver `last` is shown as a hint. */

/**
 * @param {Sql} sql
 * @param {string} clauses
 * @param {Params} params
 * @returns {Promise<NamedShot | null>}
 */
const firstShot = async (sql, clauses, params) =>
  (await selectNamedShots(sql, `${clauses} LIMIT 1`, params))[0] ?? null;

/**
 * @param {Sql} sql
 * @param {string | null} id
 */
export const selectShot = (sql, id) => firstShot(sql, 'WHERE id = ?', [id]);

/**
 * @param {Sql} sql
 * @param {string} beanId
 */
export const selectBest = (sql, beanId) => firstShot(sql, 'WHERE beanId = ? AND isPersonalBest = 1', [beanId]);

/**
 * @param {Sql} sql
 * @param {string | null} beanId
 */
export const selectLast = (sql, beanId) => firstShot(sql, `WHERE beanId = ? ${NEWEST_FIRST}`, [beanId]);

/**
 * A shot, with the two that it is compared against.
 * @param {Sql} sql
 * @param {string} id
 */
export async function selectShotDetail(sql, id) {
  const shot = await selectShot(sql, id);
  if (!shot) return null;
  const previous = await firstShot(sql, `WHERE beanId = ? AND (pulledAt, createdAt, id) < (?, ?, ?) ${NEWEST_FIRST}`, [
    shot.beanId,
    shot.pulledAt,
    shot.createdAt,
    shot.id,
  ]);
  return { shot, previous, best: await selectBest(sql, shot.beanId) };
}

/**
 * What a new shot starts from: the shot to copy or else the bean's last, without archived equipment.
 * A bean without shots takes only the equipment, from the last shot of any bean.
 * @param {Sql} sql
 * @param {{ sourceId: string | null, isCopy: boolean }} source The id of the shot to copy, or of the bean.
 * @returns {Promise<CarryOver>}
 */
export async function selectCarryOver(sql, { sourceId, isCopy }) {
  const earlier = isCopy ? await selectShot(sql, sourceId) : await selectLast(sql, sourceId);
  const equipped = earlier ?? (await selectRecords(sql, 'shots', `${NEWEST_FIRST} LIMIT 1`))[0];
  const [equipment] = await sql.all(
    `SELECT (SELECT id FROM machines WHERE id = ? AND NOT archived) AS machineId,
            (SELECT id FROM grinders WHERE id = ? AND NOT archived) AS grinderId,
            (SELECT id FROM baskets WHERE id = ? AND NOT archived) AS basketId`,
    EQUIPMENT_KINDS.map((kind) => equipped?.[REFERENCE_KEYS[kind]] ?? null),
  );
  const recipe = pick(
    earlier,
    'beanId',
    ...keysOf(SHOT_FIELDS.filter(({ carried, refersTo }) => carried && !refersTo)),
  );
  return { sourceId, carried: { ...equipment, ...recipe }, last: pick(earlier, 'yieldG', 'timeS') };
}

/**
 * Adds or updates a shot. When it is marked best and its bean has another, nothing is written
 * unless the user has agreed to replace that one.
 * @param {Sql} sql
 * @param {{ shot: Shot, replacesBest?: boolean }} change
 * @returns {Promise<'saved' | 'bestIsTaken'>}
 */
export async function saveShot(sql, { shot, replacesBest }) {
  const best = shot.isPersonalBest ? await selectBest(sql, shot.beanId) : null;
  if (best && best.id !== shot.id) {
    if (!replacesBest) return 'bestIsTaken';
    await upsertRecords(sql, 'shots', [{ ...best, isPersonalBest: false, updatedAt: nextUpdateTime(best.updatedAt) }]);
  }
  await upsertRecords(sql, 'shots', [{ ...shot, updatedAt: nextUpdateTime(shot.updatedAt) }]);
  return 'saved';
}

/**
 * Changes some fields of a stored shot.
 * @param {Sql} sql
 * @param {{ id: string, changes: Partial<Shot>, replacesBest?: boolean }} change
 */
export async function changeShot(sql, { id, changes, replacesBest }) {
  const shot = await findRecord(sql, 'shots', id);
  if (!shot) throw new UserError({ code: 'shotGone' });
  return saveShot(sql, { shot: { ...shot, ...changes }, replacesBest });
}

/**
 * @param {Sql} sql
 * @param {string} id
 */
export async function deleteShot(sql, id) {
  await sql.run('DELETE FROM shots WHERE id = ?', [id]);
  return null;
}

/**
 * Puts deleted shots back. A best that was marked in the meantime keeps its mark.
 * @param {Sql} sql
 * @param {Shot[]} shots
 */
export async function restoreShots(sql, shots) {
  const library = await selectLibrary(sql);
  for (const shot of shots.map((deleted) => withKnownItems(deleted, library))) {
    if (!shot.beanId) throw new UserError({ code: 'beanOfShotGone' });
    const isPersonalBest = shot.isPersonalBest && !(await selectBest(sql, shot.beanId));
    await upsertRecords(sql, 'shots', [{ ...shot, isPersonalBest }]);
  }
  return null;
}
