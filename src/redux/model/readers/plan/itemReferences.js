// The beans, equipment and tags that a file's shots refer to, once those items are matched with local ones.
import { byEntity } from '@/redux/model/records/counts';
import { referencesFrom } from '@/redux/model/records/kinds';
import { keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { idsIn } from '@/redux/model/values/idSets';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ItemMatch } from './recogniseItems' */
/** @import { Step, Values } from './versions' */

/**
 * Makes a function that gives a shot the local ids of these items. A shot that uses none of them is returned as it is.
 * @param {ItemMatch[]} items
 * @returns {(shot: any) => any}
 */
export function createRepointer(items) {
  const moved = items.filter(({ localId, referredAs }) => localId && localId !== referredAs);
  if (moved.length === 0) return (shot) => shot;
  const localIds = new Map(
    moved.map(({ entity, referredAs, localId }) => [keyOfItem({ entity, id: referredAs }), localId]),
  );
  return (shot) => withItemsOf(shot, (entity, id) => localIds.get(keyOfItem({ entity, id })) ?? id);
}

/**
 * Which missing items to add: those that a written or quarantined shot needs, and new ones that no row names.
 * @param {Step[]} shots
 * @param {{ raw: Values }[]} rejected
 * @param {Pause} pause
 * @returns {Promise<(item: ItemMatch) => boolean>}
 */
export async function createNeedTest(shots, rejected, pause) {
  const [needed, named] = [byEntity(() => new Set()), byEntity(() => new Set())];
  const references = referencesFrom('shots');
  /** @param {typeof needed} ids @param {Values} [shot] */
  function note(ids, shot = {}) {
    for (const { key, to, isSet } of references) {
      if (isSet) for (const id of idsIn(shot[key])) ids[to].add(id);
      else ids[to].add(shot[key]);
    }
  }
  await eachWithPauses(rejected, pause, ({ raw }) => note(needed, raw));
  await eachWithPauses(shots, pause, ({ after, record }) => {
    note(needed, after);
    note(named, record);
  });
  return ({ entity, record, localId = record.id, isGone }) =>
    needed[entity].has(localId) || !(isGone || named[entity].has(localId));
}
