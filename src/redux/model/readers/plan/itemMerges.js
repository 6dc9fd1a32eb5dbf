// "Merge into…" on one device is made on the other too: in the file's records, and in the local ones.
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { decide, rankOf } from '@/redux/model/records/deletions';
import { isSameVersion, withConsequences } from '@/redux/model/records/edits';
import { contentKeys } from '@/redux/model/records/fields';
import { timesOf } from '@/redux/model/records/fieldTimes';
import { withGains, withLaterEdits } from '@/redux/model/records/gains';
import { KINDS, REFERENCES } from '@/redux/model/records/kinds';
import { createFollower, keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { joinNotes } from '@/redux/model/records/noteEdits';
import { LIBRARY_KINDS } from '@/redux/model/records/records';
import { makeOffer } from './versions';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Arrival } from './inLocalIds' */
/** @import { LocalLog } from './localLog' */
/** @import { Offer, Step, Values } from './versions' */

/**
 * Offers to join each item that is new here with a local one that the other device has never had, and that looks the same.
 * @param {Map<string, Values>} inFile By `keyOfItem`.
 * @param {Map<string, Deletion>} theirDeletions
 * @param {LocalLog} local
 * @param {Answers} answers
 * @returns {{ entity: Entity, record: any, offer: Offer }[]}
 */
const offerJoins = (inFile, theirDeletions, local, answers) =>
  LIBRARY_KINDS.flatMap((entity) => {
    /** @param {Values} item */
    const lookOf = (item) => JSON.stringify(KINDS[entity].sameIf?.map((key) => nameKey(`${item[key] ?? ''}`)));
    const onlyHere = new Map();
    for (const [id, item] of local.library[entity]) {
      const key = keyOfItem({ entity, id });
      if (!inFile.has(key) && !theirDeletions.has(key)) onlyHere.set(lookOf(item), item);
    }
    return [...inFile].flatMap(([key, record]) => {
      const isNew = key === keyOfItem({ entity, id: record.id }) && !local.library[entity].has(record.id);
      const twin = isNew && !local.deletions.has(key) && onlyHere.get(lookOf(record));
      if (!twin || !joinNotes(twin.notes, record.notes).fit) return [];
      const values = pick(record, contentKeys(entity));
      const offer = makeOffer(
        { id: `${key} twin`, topic: 'twin', local: twin, values, choices: ['both', 'join'], usual: 'both' },
        answers,
      );
      return { entity, record, offer };
    });
  });

/**
 * @param {Record<Entity, Arrival[]>} arrivals
 * @param {Deletion[]} deletions The file's.
 * @param {LocalLog} local
 * @param {Answers | null} answers null when nobody is asked.
 */
export function findItemMerges(arrivals, deletions, local, answers) {
  const inFile = new Map(
    LIBRARY_KINDS.flatMap((entity) =>
      arrivals[entity].map(({ record }) => [keyOfItem({ entity, id: record.id }), record]),
    ),
  );
  const theirs = new Map(deletions.map((deletion) => [keyOfItem(deletion), deletion]));
  /** @param {{ entity: Entity, id: string }} item */
  const isHere = ({ entity, id }) => local.library[/** @type {'beans'} */ (entity)]?.has(id);

  const joins = answers ? offerJoins(inFile, theirs, local, answers) : [];
  /** The decisions that this import makes. */
  const decided = joins
    .filter(({ offer }) => offer.choice === 'join')
    .map(({ entity, record, offer }) =>
      decide({ entity, id: record.id, intoId: offer.local.id, fieldTimes: timesOf(record) }),
    );
  const joined = new Set(decided);
  // A marker counts if it is the latest for its item, and the log that has it no longer has the item.
  const carriedOut = [
    ...[...local.deletions.values()].filter((merge) => merge.intoId && !isHere(merge)),
    ...deletions.filter((merge) => merge.intoId && !inFile.has(keyOfItem(merge))),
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
    chainFrom(entity, first).findLast((id) => isHere({ entity, id }) || inFile.has(keyOfItem({ entity, id })));
  const follow = createFollower([...merges.values()], (entity, id) => lastThere(entity, id) === id);

  return {
    decided,
    joins,
    follow,
    /** Each merge whose target is here or in the file. It `hasGains` when that target has the source's details already. */
    moves: [...merges.values()].flatMap((merge) => {
      const { entity, id } = merge;
      const intoId = follow(entity, id);
      const hasGains = !joined.has(merge) && (isHere({ entity, id: intoId }) || theirs.has(keyOfItem(merge)));
      return intoId === id ? [] : { ...merge, intoId, hasGains };
    }),
    /** The record, naming the items that took the place of its own. @param {any} record @returns {Values} */
    afterMerges(record) {
      const moved = merges.size > 0 ? withItemsOf(record, follow) : record;
      return moved === record ? record : withConsequences(record, moved);
    },
  };
}

/**
 * Takes each merged item out, gives its target what was typed into it, and moves the local records that name it.
 * @param {Step[]} steps Changed in place.
 * @param {ReturnType<typeof findItemMerges>} itemMerges
 * @param {LocalLog} local
 * @returns {Promise<{ name: string, into: string }[]>} The local items that are merged into others.
 */
export async function planItemMerges(steps, { joins, moves, afterMerges }, local) {
  if (joins.length + moves.length === 0) return [];
  const byKey = new Map(steps.map((step) => [keyOfItem({ entity: step.entity, id: step.record.id }), step]));
  /** Its step, which is added if the file does not have the record. @param {Entity} entity @param {Values} before */
  function stepOf(entity, before) {
    const key = keyOfItem({ entity, id: before.id });
    const step = byKey.get(key) ?? { entity, record: before, isLocalOnly: true };
    if (!byKey.has(key)) steps.push(step);
    byKey.set(key, step);
    return Object.assign(step, { before });
  }
  /** @param {Entity} entity @param {string} id */
  async function itemStep(entity, id) {
    const before = (await local.records(entity, [id])).get(id);
    return before ? stepOf(entity, before) : byKey.get(keyOfItem({ entity, id }));
  }

  for (const { entity, record, offer } of joins) Object.assign((await itemStep(entity, record.id)) ?? {}, { offer });
  for (const reference of REFERENCES) {
    const ids = moves.filter(({ entity }) => entity === reference.to).map(({ id }) => id);
    for (const before of await local.referrers(reference, ids))
      stepOf(reference.from, before).after ??= afterMerges(before);
  }
  const mergedHere = [];
  for (const { entity, id, intoId, hasGains, fieldTimes, decidedAt } of moves) {
    const from = await itemStep(entity, id);
    const into = from && (await itemStep(entity, intoId));
    if (!from || !into) continue;
    const [source, target] = /** @type {any[]} */ ([from, into].map(({ before, after }) => after ?? before));
    const gained = hasGains
      ? withLaterEdits(entity, source, target, fieldTimes ?? { base: decidedAt, changed: {} })
      : { target: withGains(entity, source, target), isWhole: true };
    if (!isSameVersion(gained.target, target)) into.after = gained.target;
    // An item whose note has no room in the target stays, without its shots.
    if (!gained.isWhole && from.before) continue;
    Object.assign(from, { after: undefined, offers: [], isGone: true, isRemoved: Boolean(from.before) });
    if (from.before) mergedHere.push({ name: source.name, into: target.name });
  }
  return mergedHere;
}
