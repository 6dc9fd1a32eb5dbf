// Which beans and equipment the shots of a file refer to, once those are matched.
import { byEntity } from '@/redux/model/records/counts';
import { keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ItemMatch } from './recogniseItems' */
/** @import { Step, Values } from './versions' */

/**
 * Gives a shot the local ids of these items, and returns the same object when it has none of them.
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
 * An item comes with the shots that are written. One that no row uses comes unless it was deleted here.
 * @param {Step[]} shots
 * @param {Values[]} rejected
 * @param {Pause} pause
 * @returns {Promise<(item: ItemMatch) => boolean>}
 */
export async function createNeedTest(shots, rejected, pause) {
  const [needed, named] = [byEntity(() => new Set()), byEntity(() => new Set())];
  /** @param {typeof needed} ids @param {Values} [shot] */
  const note = (ids, shot) => LIBRARY_KINDS.forEach((kind) => ids[kind].add(shot?.[REFERENCE_KEYS[kind]]));
  await eachWithPauses(rejected, pause, (shot) => note(needed, shot));
  await eachWithPauses(shots, pause, ({ after, record }) => {
    note(needed, after);
    note(named, record);
  });
  return ({ entity, id, localId = id, isGone }) =>
    needed[entity].has(localId) || !(isGone || named[entity].has(localId));
}
