// "Merge into…" on one device is made on the other too: in the file's records, and in the local ones.
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { decide, rankOf } from '@/redux/model/records/deletions';
import { isSameVersion, withConsequences } from '@/redux/model/records/edits';
import { timesOf } from '@/redux/model/records/fieldTimes';
import { withGains, withLaterEdits } from '@/redux/model/records/gains';
import { REFERENCES } from '@/redux/model/records/kinds';
import { createFollower, keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { ITEM_KINDS } from '@/redux/model/records/records';
import { withRemovalsFollowed } from '@/redux/model/records/setTimes';
import { byId } from '@/redux/model/values/ids';
import { joinNamesakes } from './joinNamesakes';
import { offerJoins } from './offerJoins';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { Entity, Tag } from '@/redux/model/records/records' */
/** @import { Arrival } from './inLocalIds' */
/** @import { LocalLog } from './localLog' */
/** @import { Step, Values } from './versions' */

/**
 * @param {Record<Entity, Arrival[]>} arrivals
 * @param {Deletion[]} deletions The file's.
 * @param {LocalLog} local
 * @param {Answers} answers
 */
export function findItemMerges(arrivals, deletions, local, answers) {
  const inFile = new Map(
    ITEM_KINDS.flatMap((entity) =>
      arrivals[entity].map(({ record }) => [keyOfItem({ entity, id: record.id }), record]),
    ),
  );
  const theirs = new Map(deletions.map((deletion) => [keyOfItem(deletion), deletion]));
  /** An item as this log has it, and as the file has it. @param {{ entity: Entity, id: string }} item @returns {any[]} */
  const versionsOf = (item) => [
    local.library[/** @type {'beans'} */ (item.entity)]?.get(item.id),
    inFile.get(keyOfItem(item)),
  ];

  const joins = offerJoins(inFile, theirs, local, answers);
  /** The decisions that this import makes. */
  const decided = joins
    .filter(({ offer }) => offer.choice === 'join')
    .map(({ entity, record, offer }) =>
      decide({ entity, id: record.id, intoId: offer.local.id, fieldTimes: timesOf(record) }),
    );
  const tagsInFile = byId(arrivals.tags.map(({ record }) => /** @type {Tag} */ (record)));
  decided.push(...joinNamesakes(tagsInFile, theirs, local));
  const joined = new Set(decided);
  // A marker counts if it is the latest for its item, and the log that has it no longer has the item.
  const carriedOut = [
    ...[...local.deletions.values()].filter((merge) => merge.intoId && !versionsOf(merge)[0]),
    ...deletions.filter((merge) => merge.intoId && !versionsOf(merge)[1]),
  ].filter((merge) => [local.deletions, theirs].every((log) => rankOf(log.get(keyOfItem(merge))) <= rankOf(merge)));

  /** @type {Map<string, Deletion>} */
  const merges = new Map();
  /** @param {Entity} entity @param {string} [id] @returns {string[]} It, and each that it was merged into. */
  const chainFrom = (entity, id) =>
    id ? [id, ...chainFrom(entity, merges.get(keyOfItem({ entity, id }))?.intoId)] : [];
  for (const merge of sortBy([...carriedOut, ...joined], [rankOf, 'id']).reverse()) {
    const { entity, id, intoId, decidedAt } = merge;
    // Where two devices merged two items in opposite directions, the later merge holds.
    if (chainFrom(entity, intoId).includes(id)) decided.push(decide({ entity, id, isUndone: true }, merge, decidedAt));
    else merges.set(keyOfItem(merge), merge);
  }
  /** @param {Entity} entity @param {string} first */
  const lastThere = (entity, first) =>
    chainFrom(entity, first).findLast((id) => versionsOf({ entity, id }).some(Boolean));
  const follow = createFollower([...merges.values()], (entity, id) => lastThere(entity, id) === id);

  /** Each version of a target, with what was typed into the item that is merged into it. @type {Map<Values, any>} */
  const withSources = new Map();
  const moves = [...merges.values()].flatMap((merge) => {
    const { entity, id, fieldTimes } = merge;
    const intoId = follow(entity, id);
    if (intoId === id) return [];
    const [sources, targets] = [id, intoId].map((each) => versionsOf({ entity, id: each }));
    const hasGains = !joined.has(merge) && (targets[0] || theirs.has(keyOfItem(merge)));
    const areWhole = sources.map((source, side) => {
      // A target that release 1.1.0 changed later wins in every field, and so would drop what the other one gained.
      const version = maxBy(compact([targets[side], targets[1 - side]]), (each) => timesOf(each).base);
      const before = withSources.get(version) ?? version;
      const { target, isWhole } =
        source && hasGains
          ? withLaterEdits(entity, source, before, fieldTimes)
          : { target: source ? withGains(entity, source, before) : before, isWhole: true };
      withSources.set(version, target);
      return isWhole;
    });
    // An item whose note has no room in the target stays, without its shots.
    return {
      entity,
      id,
      source: sources[0],
      target: targets[0],
      intoId,
      isJoin: joined.has(merge),
      stays: areWhole.includes(false),
      into: targets.find(Boolean).name,
    };
  });

  return {
    decided,
    joins,
    follow,
    moves,
    /** A record of this log or of the file, as the merges leave it. @param {any} record @returns {Values} */
    afterMerges(record) {
      if (moves.length === 0) return record;
      const gained = withSources.get(record) ?? record;
      const moved = withItemsOf(gained, follow);
      return withRemovalsFollowed(moved === gained ? gained : withConsequences(gained, moved), follow);
    },
  };
}

/**
 * Takes each merged item out, and adds the steps of the local records that the merges change but the file lacks.
 * @param {Step[]} steps Changed in place.
 * @param {ReturnType<typeof findItemMerges>} itemMerges
 * @param {LocalLog} local
 * @returns {Promise<{ name: string, into: string }[]>} The local items that are merged into others.
 */
export async function planItemMerges(steps, { joins, moves, afterMerges }, local) {
  if (joins.length + moves.length === 0) return [];
  const byKey = new Map(steps.map((step) => [keyOfItem({ entity: step.entity, id: step.record.id }), step]));
  /** @param {Entity} entity @param {Values} before */
  function include(entity, before) {
    const key = keyOfItem({ entity, id: before.id });
    const step = byKey.get(key) ?? { entity, record: before, isLocalOnly: true };
    if (step.before) return;
    if (!byKey.has(key)) steps.push(step);
    const after = afterMerges(before);
    byKey.set(key, Object.assign(step, { before, after: isSameVersion(after, before) ? undefined : after }));
  }

  for (const { entity, record, offer } of joins)
    Object.assign(byKey.get(keyOfItem({ entity, id: record.id })) ?? {}, { offer });
  for (const reference of REFERENCES) {
    const ids = moves.filter(({ entity }) => entity === reference.to).map(({ id }) => id);
    for (const before of await local.referrers(reference, ids)) include(reference.from, before);
  }
  return moves.flatMap(({ entity, id, source, target, intoId, isJoin, stays, into }) => {
    for (const item of [source, target].filter(Boolean)) include(entity, item);
    const step = byKey.get(keyOfItem({ entity, id }));
    if (!step) return [];
    // What was typed into the item lives on in this one, so it has to be there even if one device deleted it.
    const heir = stays ? step : source && byKey.get(keyOfItem({ entity, id: intoId }));
    if (heir) heir.mustStay = true;
    if (stays) return [];
    Object.assign(step, { after: undefined, offers: [], isGone: true, isRemoved: Boolean(source) });
    return source && !isJoin ? { name: source.name, into } : [];
  });
}
