// The conditions of a filter that are about tags.
import { selectIdSets, selectSetsWithAny } from '@/redux/database/idSetsSql';
import { LISTED, selectRecords } from '@/redux/database/tables';
import { TAG_KEYS, TAG_TYPES } from '@/redux/model/records/tags';
import { hasId, idsIn } from '@/redux/model/values/idSets';
import { foldForSearch, hasWords } from '@/redux/model/values/search';

/** @import { Sql } from '@/redux/database/database' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Tag } from '@/redux/model/records/records' */
/** @typedef {[condition: string, param: string]} Condition */

/**
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 */
export async function selectTagConditions(sql, { withTags, withoutTags }) {
  const tags = withTags || withoutTags ? await selectRecords(sql, 'tags') : [];
  /** @type {Condition[]} */
  const conditions = [];
  for (const type of TAG_TYPES) {
    const column = { from: 'shots', key: TAG_KEYS[type] };
    const [wanted, unwanted] = [withTags, withoutTags].map((set) =>
      tags.filter((tag) => tag.type === type && hasId(set, tag.id)).map(({ id }) => id),
    );
    if (wanted.length > 0) {
      const sets = (await selectIdSets(sql, column)).filter((set) => {
        const ids = idsIn(set);
        return wanted.every((id) => ids.includes(id)) && !unwanted.some((id) => ids.includes(id));
      });
      conditions.push([`${column.key} IN ${LISTED}`, JSON.stringify(sets)]);
    } else if (unwanted.length > 0) {
      const sets = await selectSetsWithAny(sql, column, unwanted);
      conditions.push([`coalesce(${column.key}, '') NOT IN ${LISTED}`, JSON.stringify(sets)]);
    }
  }
  return conditions;
}

/**
 * The conditions under which one of a shot's tags has a word in its name. They go by `serial`, since the index that a
 * search reads has no tags.
 * @param {Sql} sql
 * @param {string} word
 * @param {Tag[]} tags
 */
export async function selectTagPlaces(sql, word, tags) {
  const found = tags.filter(({ name }) => hasWords(foldForSearch(name), [word]));
  /** @type {Condition[]} */
  const conditions = [];
  for (const type of TAG_TYPES) {
    const [key, ids] = [TAG_KEYS[type], found.filter((tag) => tag.type === type).map(({ id }) => id)];
    const sets = await selectSetsWithAny(sql, { from: 'shots', key }, ids);
    if (sets.length > 0)
      conditions.push([`serial IN (SELECT serial FROM shots WHERE ${key} IN ${LISTED})`, JSON.stringify(sets)]);
  }
  return conditions;
}
