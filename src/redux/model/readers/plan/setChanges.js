// A file's tags never replace a shot's. The shot gains and loses those that the file has, and keeps its others.
import { editTimeOf } from '@/redux/model/records/fieldTimes';
import { SET_KEYS } from '@/redux/model/records/kinds';
import { memberKey } from '@/redux/model/records/setTimes';
import { differingIds, hasId, withId, withSameChange } from '@/redux/model/values/idSets';

/** @import { Match } from './matches' */
/** @import { Values } from './versions' */

/**
 * Without an import entry, a tag that was put on or taken off here stays so, unless our own CSV was exported after that.
 * Only that CSV can take one off.
 * @param {Match} match
 * @param {any} before
 * @param {string} key
 * @param {string} [seenUntil] The file knew of the edits up to this time.
 */
function withoutEntry({ fileValues, exportedAt }, before, key, seenUntil = '') {
  return differingIds(before[key], fileValues[key])
    .filter((id) => (editTimeOf(before, memberKey(key, id)) ?? '') <= seenUntil)
    .filter((id) => exportedAt || hasId(fileValues[key], id))
    .reduce((set, id) => withId(set, id, hasId(fileValues[key], id)), before[key]);
}

/**
 * The sets of a record that a file changes, with their new values.
 * @param {Match} match
 * @param {Values} before
 * @param {string} [seenUntil]
 * @returns {Values}
 */
export function findSetChanges(match, before, seenUntil) {
  const { keys, fileValues, entry } = match;
  const sets = SET_KEYS.filter((key) => keys.includes(key)).map((key) => [
    key,
    entry?.fileValues
      ? withSameChange(before[key], entry.fileValues[key], fileValues[key])
      : withoutEntry(match, before, key, seenUntil),
  ]);
  return Object.fromEntries(sets.filter(([key, set]) => set !== before[key]));
}
