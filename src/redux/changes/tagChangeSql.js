// Makes tags, and puts them on shots. Call each within a transaction.
import { findRecord, selectRecords, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges } from '@/redux/model/records/edits';
import { findNamesake, newTag, tagIdOf, withTag } from '@/redux/model/records/tags';
import { byId } from '@/redux/model/values/ids';
import { nextUpdateTime } from '@/redux/model/values/time';
import { markDeletions, selectDeletions } from './deletionsSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Tag, TagType } from '@/redux/model/records/records' */

/**
 * A name that a tag has already gives that tag, which leaves the archive. That of a deleted tag brings it back.
 * @param {Sql} sql
 * @param {Pick<Tag, 'type' | 'name'>} wanted
 */
async function addTag(sql, wanted) {
  const tags = await selectRecords(sql, 'tags');
  const namesake = findNamesake(tags, wanted);
  if (namesake?.archived) await upsertRecords(sql, 'tags', [withChanges(namesake, { archived: false })]);
  if (namesake) return namesake.id;

  const markers = byId(await selectDeletions(sql, "WHERE entity = 'tags' AND NOT isUndone"));
  /** @param {string} id */
  const isTaken = (id) => tags.some((tag) => tag.id === id) || markers.get(id)?.intoId;
  let id = tagIdOf(wanted);
  for (let attempt = 1; isTaken(id); attempt += 1) id = tagIdOf(wanted, attempt);
  const tag = newTag({ ...wanted, id, createdAt: nextUpdateTime() });
  await upsertRecords(sql, 'tags', [tag]);
  if (markers.has(id)) await markDeletions(sql, 'tags', [id], { isUndone: true });
  return id;
}

/**
 * @param {Sql} sql
 * @param {{ type: TagType, names: string[] }} typed
 * @returns {Promise<string[]>} The ids of the tags that have these names.
 */
export async function addTags(sql, { type, names }) {
  const ids = [];
  for (const name of names) ids.push(await addTag(sql, { type, name }));
  return ids;
}

/**
 * Changes the shot as it is stored, so that quick taps on two tags both count.
 * @param {Sql} sql
 * @param {{ shotId: string, tagId: string, isOn: boolean }} change
 * @returns {Promise<null>}
 */
export async function tagShot(sql, { shotId, tagId, isOn }) {
  const [shot, tag] = [await findRecord(sql, 'shots', shotId), await findRecord(sql, 'tags', tagId)];
  if (!shot || !tag) throw new UserError({ code: shot ? 'itemGone' : 'shotGone' });
  await upsertRecords(sql, 'shots', [withChanges(shot, withTag(shot, tag, isOn))]);
  return null;
}
