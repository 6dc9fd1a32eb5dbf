// Turns the names that another log gives a shot into tags.
import { t } from '@lingui/core/macro';

import { FIELD } from '@/redux/model/records/fields';
import { newTag, tagFieldOf, tagIdOf, tidyTagName } from '@/redux/model/records/tags';
import { toIdSet } from '@/redux/model/values/idSets';
import { LIMITS } from '@/redux/model/values/limits';
import { formatCount } from '@/redux/model/values/text';
import { NO_TIME } from './foreignRecords';
import { fitText, remarkOf, storable } from './foreignValues';

/** @import { Tag, TagType } from '@/redux/model/records/records' */
/** @import { Fitted } from './foreignValues' */
/** @import { LibraryMatcher } from './libraryMatcher' */
/** @typedef {{ name: string, archived?: boolean }} Named */

/**
 * @param {LibraryMatcher} matcher
 * @param {(tag: Pick<Tag, 'type' | 'name'>) => string} [idOf] The id that a name has in the file.
 * @returns {(type: TagType, named: Named[]) => Fitted} The value of a shot's field of tags.
 */
export function createTagFitter(matcher, idOf = tagIdOf) {
  /** By type and name as written. @type {Map<string, Fitted>} */
  const known = new Map();
  const ids = new Set();

  /** @param {TagType} type @param {Named} named @returns {Fitted} */
  function fitOne(type, { name: written, archived = false }) {
    const fitted = fitText(FIELD.name, tidyTagName(storable(written)));
    if (fitted.value === null) return fitted;
    const [name, label] = [String(fitted.value), tagFieldOf(type).label()];
    const id = idOf({ type, name });
    if (!ids.has(id) && ids.size >= LIMITS.importedTags) {
      const notice = t`A file can bring at most ${{ most: formatCount(LIMITS.importedTags) }} different tags. The others are in the notes.`;
      return { value: null, remark: remarkOf(label, written), notice };
    }
    ids.add(id);
    return {
      value: matcher.resolve('tags', id, () => newTag({ id, type, name, archived, createdAt: NO_TIME })),
      ...(fitted.remark && {
        remark: remarkOf(label, written),
        notice: t`A tag’s name is cut to ${{ most: LIMITS.nameLength }} characters. The whole of it is in the notes.`,
      }),
    };
  }

  return (type, named) => {
    const fitted = named.map((each) => {
      const key = `${type} ${each.name}`;
      if (!known.has(key)) known.set(key, fitOne(type, each));
      return /** @type {Fitted} */ (known.get(key));
    });
    return {
      value: toIdSet(fitted.flatMap(({ value }) => (value === null ? [] : String(value)))),
      remark: fitted.flatMap(({ remark }) => remark ?? []).join('\n'),
      notice: fitted.find(({ notice }) => notice)?.notice,
    };
  };
}
