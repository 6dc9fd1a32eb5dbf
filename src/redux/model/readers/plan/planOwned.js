// The records that belong to another app's beans and shots, such as photos. Their ids come from the file, so one that
// is here already stays as it is. The others are added, where their owner is in the log afterwards.
import { referencesFrom } from '@/redux/model/records/kinds';
import { keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { ADD_AGAIN } from './addAgain';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Context, Match } from './matches' */
/** @import { Step, Values } from './versions' */

/** @param {Entity} entity */
const ownersOf = (entity) => referencesFrom(entity).filter(({ onDelete }) => onDelete === 'delete');

/**
 * @param {(Match & { referredAs?: string })[]} matches Of the file's items, portions and shots, with their local ids settled.
 * @param {Step[]} steps Those of the matches.
 * @param {Context} context
 * @returns {Promise<Step[]>}
 */
export async function planOwned(matches, steps, { checked: { records }, local, answers }) {
  const matched = new Set(matches.map(({ entity }) => entity));
  const kinds = ENTITIES.filter(
    (entity) => !matched.has(entity) && ownersOf(entity).length > 0 && records[entity].length > 0,
  );
  if (kinds.length === 0) return [];
  const localIds = new Map(
    matches.map(({ entity, record, referredAs = record.id, localId }) => [
      keyOfItem({ entity, id: referredAs }),
      localId,
    ]),
  );
  /** @type {import('@/redux/model/records/merges').ItemIdOf} */
  const localIdOf = (entity, id) => localIds.get(keyOfItem({ entity, id })) ?? id;
  /** A new photo is no reason to bring back a shot that was deleted here. @param {string} key */
  const staysAway = (key) =>
    answers[ADD_AGAIN] !== 'yes' && local.deletions.has(key) && !local.deletions.get(key)?.isUndone;
  const present = new Set(
    steps
      .flatMap(({ entity, after }) => (after ? keyOfItem({ entity, id: after.id }) : []))
      .filter((key) => !staysAway(key)),
  );

  /** @type {Step[][]} */
  const planned = [];
  for (const entity of kinds) {
    const owned = /** @type {Values[]} */ (records[entity]).map((record) => withItemsOf(record, localIdOf));
    for (const { key, to } of ownersOf(entity)) {
      const stored = await local.updateTimes(
        to,
        owned.flatMap((record) => record[key] ?? []),
      );
      for (const id of stored.keys()) present.add(keyOfItem({ entity: to, id }));
    }
    /** @param {Values} record */
    const hasOwner = (record) =>
      ownersOf(entity).some(({ key, to }) => present.has(keyOfItem({ entity: to, id: record[key] })));
    const here = await local.updateTimes(
      entity,
      owned.map(({ id }) => id),
    );
    planned.push(
      owned.map((record) => {
        if (here.has(record.id)) return { entity, record };
        return hasOwner(record) ? { entity, record, after: record } : { entity, record, isGone: true };
      }),
    );
  }
  return planned.flat();
}
