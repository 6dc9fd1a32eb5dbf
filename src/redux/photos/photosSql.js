import groupBy from 'lodash/groupBy';

import { findRecord, selectRecords, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges } from '@/redux/model/records/edits';
import { blankRecord } from '@/redux/model/records/fields';
import { nextPosition, refusalOf } from '@/redux/model/records/photos';
import { nextUpdateTime } from '@/redux/model/values/time';

/** @import { Sql } from '@/redux/database/database' */
/** @import { PhotoOwner, Refusal, ShownPhoto } from '@/redux/model/records/photos' */

const IN_ORDER = 'ORDER BY position, createdAt, id';

/**
 * @param {Sql} sql
 * @param {{ beanId?: string | null, shotId?: string | null }} owner
 */
export const selectPhotos = (sql, { beanId, shotId }) =>
  selectRecords(sql, 'photos', `WHERE ${beanId ? 'beanId' : 'shotId'} = ? ${IN_ORDER}`, [beanId ?? shotId ?? null]);

/**
 * The photos of one bag whose pictures another has too.
 * @param {Sql} sql
 * @param {string} beanId
 * @param {string} otherId
 */
export const selectSharedPhotos = (sql, beanId, otherId) =>
  selectRecords(sql, 'photos', 'WHERE beanId = ? AND sha256 IN (SELECT sha256 FROM photos WHERE beanId = ?)', [
    beanId,
    otherId,
  ]);

/**
 * The photos of every bag that has any, by its id.
 * @param {Sql} sql
 * @returns {Promise<Record<string, ShownPhoto[] | undefined>>}
 */
export async function selectBagPhotos(sql) {
  const { list } = await sql.one(
    `SELECT json_group_array(json_object('id', id, 'beanId', beanId, 'sha256', sha256) ${IN_ORDER}) AS list
     FROM photos WHERE beanId NOT NULL`,
  );
  return Object.assign(Object.create(null), groupBy(JSON.parse(list), 'beanId'));
}

/**
 * The SHA-256 of each file that a photo's record names, once.
 * @param {Sql} sql
 * @returns {Promise<string[]>}
 */
export const selectPhotoFiles = async (sql) =>
  JSON.parse((await sql.one('SELECT json_group_array(DISTINCT sha256) AS list FROM photos')).list);

/**
 * Adds a photo after its owner's others. Its file is stored already.
 * @param {Sql} sql
 * @param {{ owner: PhotoOwner } & ShownPhoto} photo
 * @returns {Promise<Refusal | null>}
 */
export async function addPhoto(sql, { owner, id, sha256 }) {
  if (!(await (owner.beanId ? findRecord(sql, 'beans', owner.beanId) : findRecord(sql, 'shots', owner.shotId ?? null))))
    throw new UserError({ code: owner.beanId ? 'itemGone' : 'shotGone' });
  const others = await selectPhotos(sql, owner);
  const refusal = refusalOf(others, { id, sha256 });
  if (refusal) return refusal;
  const now = nextUpdateTime();
  const values = { ...owner, id, sha256, position: nextPosition(others), createdAt: now, updatedAt: now };
  await upsertRecords(sql, 'photos', [blankRecord('photos', values)]);
  return null;
}

/**
 * Puts a photo before its owner's others, which keep their positions.
 * @param {Sql} sql
 * @param {string} id
 */
export async function putPhotoFirst(sql, id) {
  const photo = await findRecord(sql, 'photos', id);
  if (!photo) return null;
  const [first] = await selectPhotos(sql, photo);
  await upsertRecords(sql, 'photos', [withChanges(photo, { position: first.position - 1 })]);
  return null;
}
