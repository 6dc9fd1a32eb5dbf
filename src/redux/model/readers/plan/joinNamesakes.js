// A tag's id comes from its first name. After a renaming, two devices can so have one name under two ids.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { decide, rankOf } from '@/redux/model/records/deletions';
import { timesOf } from '@/redux/model/records/fieldTimes';
import { keyOfItem } from '@/redux/model/records/merges';
import { mergeVersions } from '@/redux/model/records/mergeVersions';
import { caseless } from '@/redux/model/values/text';

/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { LocalLog } from './localLog' */

/**
 * Merges the tags that will have the same name once the two logs are one. Both devices keep the same one of them.
 * @param {Map<string, any>} inFile The file's tags, by id.
 * @param {Map<string, Deletion>} theirDeletions
 * @param {LocalLog} local
 * @returns {Deletion[]}
 */
export function joinNamesakes(inFile, theirDeletions, { library, deletions }) {
  /** @type {Map<string, any>} */
  const here = library.tags;
  const tags = union([...here.keys()], [...inFile.keys()]).flatMap((id) => {
    const key = keyOfItem({ entity: 'tags', id });
    const marker = maxBy([deletions.get(key), theirDeletions.get(key)], rankOf);
    if (marker?.intoId) return [];
    const [ours, theirs] = [here.get(id), inFile.get(id)];
    const tag =
      ours && theirs
        ? mergeVersions('tags', ours, theirs, ours.createdAt !== theirs.createdAt).merged
        : (ours ?? theirs);
    return { ...tag, marker, isDeleted: Boolean(marker && !marker.isUndone) };
  });
  return Object.values(groupBy(tags, ({ type, name }) => `${type} ${caseless(name)}`))
    .filter((namesakes) => [here, inFile].every((log) => namesakes.some(({ id }) => log.has(id))))
    .flatMap((namesakes) => {
      const [kept, ...others] = sortBy(namesakes, ['isDeleted', 'id']);
      return others.map((tag) =>
        decide({ entity: 'tags', id: tag.id, intoId: kept.id, fieldTimes: timesOf(tag) }, tag.marker),
      );
    });
}
