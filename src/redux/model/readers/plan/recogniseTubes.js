// Finds what this log has of each tube in a Beanconqueror file: its portion, or the bean that an earlier release made of it.
import { contentKeys, isBlank } from '@/redux/model/records/fields';
import { keyOfItem } from '@/redux/model/records/merges';
import { byId } from '@/redux/model/values/ids';
import { comparable } from './comparable';
import { isForeign, NO_SHEET } from './importEntries';

/** @import { Context, Match } from './matches' */
/** @import { ItemMatch } from './recogniseItems' */
/** @import { Values } from './versions' */

/**
 * @typedef {Match & { beanIdInFile: string, bag: ItemMatch, isNew: boolean, bean?: Values }} TubeMatch
 *   Its record is the portion. `bean` is the local one that becomes this portion, which can be the bag itself.
 */

/**
 * @param {ItemMatch[]} items
 * @param {Context} context
 * @returns {Promise<TubeMatch[]>}
 */
export async function recogniseTubes(items, { checked: { records, tubes }, local }) {
  const bags = new Map(items.filter(({ entity }) => entity === 'beans').map((bag) => [bag.referredAs, bag]));
  const ids = records.portions.map(({ id }) => id);
  const entries = byId((await local.entriesById('portions', ids)).filter(isForeign));
  const stored = await local.records('portions', ids);
  const matches = records.portions.flatMap((portion) => {
    const [bag, beanIdInFile] = [bags.get(portion.beanId), tubes.get(portion.id)];
    if (!bag || !beanIdInFile) return [];
    /** @type {Values} */
    const record = { ...portion, beanId: bag.localId ?? bag.record.id };
    const [entry, before] = [entries.get(portion.id), stored.get(portion.id)];
    const isNew = !entry && !before;
    // A blank in the file is no reason to clear anything.
    const keys = contentKeys('portions').filter((key) => !isBlank(record[key]));
    /** @type {TubeMatch} */
    const match = {
      entity: 'portions',
      record,
      keys,
      fileValues: comparable(record, keys),
      source: NO_SHEET,
      entry,
      localId: isNew ? undefined : portion.id,
      before,
      isGone: !isNew && !before,
      beanIdInFile,
      bag,
      isNew,
      bean: isNew ? local.library.beans.get(beanIdInFile) : undefined,
    };
    return match;
  });

  // A bag that was deleted here comes back only for those of its tubes that were not.
  const wanted = new Set(matches.flatMap(({ bean, bag }) => (bean ? bag : [])));
  for (const match of matches) {
    const { beanId } = match.record;
    const marker = local.deletions.get(keyOfItem({ entity: 'beans', id: beanId }));
    const wasDeleted = !local.library.beans.has(beanId) && (match.bag.isGone || (marker && !marker.isUndone));
    if (wasDeleted && !wanted.has(match.bag)) match.isGone = true;
  }
  return matches;
}
