// How a shot's tags read, alone and against another shot's.
import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { FIELD } from '@/redux/model/records/fields';
import { differingIds, hasId, idsIn } from '@/redux/model/values/idSets';
import { isolate } from '@/redux/model/values/isolate';
import { joinFacts, nameSortKey } from '@/redux/model/values/text';

/** @import { Tag, TagType } from '@/redux/model/records/records' */
/** @import { IdSet } from '@/redux/model/values/idSets' */
/** @typedef {Record<string, string>} TagNames By the tag's id. */

/** @param {{ id: string, name: string }[]} [tags] @returns {TagNames} */
export const tagNamesOf = (tags = []) => Object.fromEntries(tags.map(({ id, name }) => [id, name]));

/**
 * The names of some tags, in alphabetical order.
 * @param {string[]} ids
 * @param {TagNames} names
 */
function namesOf(ids, names) {
  const known = ids.flatMap((id) => (typeof names[id] === 'string' ? names[id] : []));
  return known.length > 1 ? sortBy(known, nameSortKey) : known;
}

/** @param {IdSet | undefined} set @param {TagNames} [names] */
export const listTags = (set, names = {}) => namesOf(idsIn(set), names);

/** "Puck screen, WDT", or null without any. @param {IdSet | undefined} set @param {TagNames} [names] */
export const formatTags = (set, names) => listTags(set, names).join(', ') || null;

/** "+ Puck screen", or "− WDT". @param {string} name @param {boolean} isAdded */
export const signedTag = (name, isAdded) => `${isAdded ? '+' : '−'}\u00a0${isolate(name)}`;

/**
 * What was added and what was taken away.
 * @param {IdSet | undefined} from
 * @param {IdSet | undefined} to
 * @param {TagNames} [names]
 */
export function listTagChanges(from, to, names = {}) {
  const [added, removed] = partition(differingIds(from, to), (id) => hasId(to, id));
  return [
    ...namesOf(added, names).map((name) => signedTag(name, true)),
    ...namesOf(removed, names).map((name) => signedTag(name, false)),
  ];
}

/** What tells a tag from another of the same name. @param {Pick<Tag, 'type' | 'archived'>} tag */
export const describeTag = ({ type, archived }) => joinFacts(FIELD.type.choices?.[type](), archived && t`Archived`);

/** @param {TagType} type */
export const describeTagType = (type) =>
  type === 'setup'
    ? t`A setup tag names a tool, a water, a drink or a person. The next shot keeps it.`
    : t`A taste tag describes one shot, and is not carried over to the next.`;
