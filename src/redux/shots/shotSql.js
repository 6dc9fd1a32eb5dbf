import { findRecord, firstShot, NEWEST_FIRST, selectRecords, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges } from '@/redux/model/records/edits';
import { freezesOf } from '@/redux/model/records/portions';
import { whereLastOf } from './orderSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { NamedShot, Shot } from '@/redux/model/records/records' */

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
export const selectLast = (sql, beanId) => firstShot(sql, ...whereLastOf('shots WHERE beanId = ?', [beanId]));

/**
 * The shot of a bean that comes just before a place in the order.
 * @param {Sql} sql
 * @param {Pick<Shot, 'beanId' | 'pulledAt' | 'createdAt' | 'id'>} place
 */
export const selectPrevious = (sql, { beanId, pulledAt, createdAt, id }) =>
  firstShot(sql, `WHERE beanId = ? AND (pulledAt, createdAt, id) < (?, ?, ?) ${NEWEST_FIRST}`, [
    beanId,
    pulledAt,
    createdAt,
    id,
  ]);

/**
 * A shot with what its age depends on.
 * @param {Sql} sql
 * @param {NamedShot} shot
 * @returns {Promise<NamedShot>}
 */
async function withFreezes(sql, shot) {
  const portions = await selectRecords(sql, 'portions', 'WHERE beanId = ?', [shot.beanId]);
  const bean = portions.length > 0 && (await findRecord(sql, 'beans', shot.beanId));
  if (!bean) return shot;
  const portion = portions.find(({ id }) => id === shot.portionId);
  return { ...shot, portion, freezes: freezesOf(bean, portions, shot.portionId) };
}

/**
 * A shot, with the two that it is compared against.
 * @param {Sql} sql
 * @param {string} id
 */
export async function selectShotDetail(sql, id) {
  const shot = await selectShot(sql, id);
  if (!shot) return null;
  return {
    shot: await withFreezes(sql, shot),
    previous: await selectPrevious(sql, shot),
    best: await selectBest(sql, shot.beanId),
  };
}

/**
 * A draft can name a portion that has been deleted since, and a shot can move to another bag.
 * @param {Sql} sql
 * @param {Pick<Shot, 'beanId' | 'portionId'>} shot
 */
const portionIdFor = async (sql, { beanId, portionId }) =>
  (await findRecord(sql, 'portions', portionId))?.beanId === beanId ? portionId : null;

/**
 * Writes a shot. When it is marked best and its bean has another, nothing is written unless the
 * user has agreed to replace that one.
 * @param {Sql} sql
 * @param {Shot} shot
 * @param {boolean | undefined} replacesBest
 * @returns {Promise<'saved' | 'bestIsTaken'>}
 */
async function writeShot(sql, shot, replacesBest) {
  const best = shot.isPersonalBest ? await selectBest(sql, shot.beanId) : null;
  if (best && best.id !== shot.id) {
    if (!replacesBest) return 'bestIsTaken';
    await changeShot(sql, { id: best.id, changes: { isPersonalBest: false } });
  }
  await upsertRecords(sql, 'shots', [shot]);
  return 'saved';
}

/**
 * A new shot never takes the place of a stored one.
 * @param {Sql} sql
 * @param {{ shot: Shot, replacesBest?: boolean }} change
 */
export async function addShot(sql, { shot, replacesBest }) {
  if (await findRecord(sql, 'shots', shot.id)) throw new UserError({ code: 'shotExists' });
  return writeShot(sql, { ...shot, portionId: await portionIdFor(sql, shot) }, replacesBest);
}

/**
 * Changes some fields of a stored shot.
 * @param {Sql} sql
 * @param {{ id: string, changes: Partial<Shot>, replacesBest?: boolean, noteEdit?: string }} change
 *   `noteEdit` is one id for all the saves of a note that is saved as it is typed.
 * @returns {ReturnType<typeof writeShot>}
 */
export async function changeShot(sql, { id, changes, replacesBest, noteEdit }) {
  const stored = await findRecord(sql, 'shots', id);
  if (!stored) throw new UserError({ code: 'shotGone' });
  const portionId = await portionIdFor(sql, { ...stored, ...changes });
  return writeShot(sql, withChanges(stored, { ...changes, portionId }, { noteEdit }), replacesBest);
}
