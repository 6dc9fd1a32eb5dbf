// What a user does with tags, on an app of `freshApps`.
import { addTags, tagShot } from '@/redux/changes/tagChangeSql';
import { formatTags, tagNamesOf } from '@/redux/model/display/tagText';
import { toIdSet } from '@/redux/model/values/idSets';

export const setOf = (...tags) => toIdSet(tags.map(({ id }) => id));

/** Types a tag's name for a shot, and returns the tag's id. */
export const tag = (app, shotId, name, type = 'setup', isOn = true) =>
  app.database.write(async (sql) => {
    const [tagId] = await addTags(sql, { type, names: [name] });
    await tagShot(sql, { shotId, tagId, isOn });
    return tagId;
  });

export const untag = (app, shotId, name, type = 'setup') => tag(app, shotId, name, type, false);

/** A shot's tags as "Puck screen, WDT / Plum". */
export const describeTagsOf = ({ setupTagIds, tasteTagIds }, tags) =>
  [formatTags(setupTagIds, tagNamesOf(tags)) ?? '', formatTags(tasteTagIds, tagNamesOf(tags)) ?? []].flat().join(' / ');

/** Each shot's tags, by its id. */
export async function tagsIn(app) {
  const { shots, tags } = await app.records();
  return Object.fromEntries(shots.map((shot) => [shot.id, describeTagsOf(shot, tags)]));
}
