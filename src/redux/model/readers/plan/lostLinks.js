// A shot that came through a CSV file or an earlier release lacks its portion or its tags, though nobody took them off.
// That blank is as new as the shot's last edit, and must not win a merge.
import { withFieldsOf } from '@/redux/model/records/edits';
import { editTimeOf, hasBeenAt, timeOf } from '@/redux/model/records/fieldTimes';
import { LOSABLE_KEYS, SET_KEYS } from '@/redux/model/records/kinds';
import { memberKey } from '@/redux/model/records/setTimes';
import { idsIn } from '@/redux/model/values/idSets';

/** @import { Version } from '@/redux/model/records/mergeVersions' */

/** @param {Version} version @param {string} key */
const lacksLink = (version, key) => LOSABLE_KEYS.includes(key) && version[key] === null && !editTimeOf(version, key);

/**
 * The local version, with the file's links that its blanks would otherwise outlast.
 * @param {Version} local
 * @param {Version} file
 */
export function withLostLinks(local, file) {
  /** @param {string} key */
  const isOutlasted = (key) =>
    idsIn(file[key]).some(
      (id) => timeOf(file, SET_KEYS.includes(key) ? memberKey(key, id) : key) <= timeOf(local, key),
    );
  return withFieldsOf(
    local,
    file,
    LOSABLE_KEYS.filter((key) => lacksLink(local, key) && isOutlasted(key)),
  );
}

/**
 * Whether the file's blank says nothing. In a new version without field times it clears the link, as any null does.
 * @param {Version} file
 * @param {Version} local
 * @param {string} key
 */
export const isLostIn = (file, local, key) =>
  lacksLink(file, key) && local[key] !== null && (Boolean(file.fieldTimes) || hasBeenAt(local, file.updatedAt));
