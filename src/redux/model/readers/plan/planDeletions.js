// What was deleted here stays away, and what was deleted on the other device goes only if the user says so.
// Either way, a record stays or comes back when another needs it. What was deleted with its owner, such as a shot's
// curve, shares that owner's fate.
import { decide } from '@/redux/model/records/deletions';
import { REFERENCES, referencesFrom } from '@/redux/model/records/kinds';
import { keyOfItem } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { idsIn } from '@/redux/model/values/idSets';
import { makeOffer } from './versions';

/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { LocalLog } from './localLog' */
/** @import { Step } from './versions' */

/** @param {Step} step */
const keyOf = ({ entity, record, after = record }) => keyOfItem({ entity, id: after.id });

/**
 * The owner, among some deleted records, of each that was deleted with it. Its marker is no earlier than the owner's.
 * @param {Step[]} deleted
 * @param {(step: Step) => Deletion | undefined} markerOf
 */
function findOwners(deleted, markerOf) {
  const byKey = new Map(deleted.map((step) => [keyOf(step), step]));
  /** @param {Step} step */
  const timeOf = (step) => String(markerOf(step)?.decidedAt);
  /** @type {Map<Step, Step>} */
  const owners = new Map();
  for (const step of deleted) {
    for (const { key, to, onDelete } of referencesFrom(step.entity)) {
      const owner = onDelete === 'delete' && byKey.get(keyOfItem({ entity: to, id: (step.after ?? step.record)[key] }));
      if (owner && timeOf(owner) <= timeOf(step)) owners.set(step, owner);
    }
  }
  return owners;
}

/**
 * Those of some records that can be missing after the import, since no other record then refers to them, and their
 * owners are missing too.
 * @param {Step[]} candidates
 * @param {Map<Step, Step>} owners
 * @param {Step[]} steps
 * @param {LocalLog} local
 */
async function unneededAmong(candidates, owners, steps, local) {
  const unneeded = new Map(candidates.filter(({ mustStay }) => !mustStay).map((step) => [keyOf(step), step]));
  // From the last kind to the first, so that a record that has to stay keeps its own owner too.
  for (const reference of [...REFERENCES].reverse()) {
    const { from, to, key } = reference;
    const ids = candidates.filter(({ entity }) => entity === to).map(({ record }) => record.id);
    if (ids.length === 0) continue;
    const users = new Map((await local.referrers(reference, ids)).map((record) => [record.id, record]));
    for (const { entity, after } of steps) if (entity === from && after) users.set(after.id, after);
    for (const [id, user] of users) {
      if (unneeded.has(keyOfItem({ entity: from, id }))) continue;
      for (const needed of idsIn(user[key])) unneeded.delete(keyOfItem({ entity: to, id: needed }));
    }
  }
  return [...unneeded.values()].filter((step) => unneeded.has(keyOf(owners.get(step) ?? step)));
}

/**
 * @param {Step[]} steps Changed in place.
 * @param {Deletion[]} decisions Those of the file that are later than this log's.
 * @param {LocalLog} local
 * @param {boolean} addsAgain
 * @returns {Promise<Deletion[]>} A marker for each deleted record that comes back.
 */
export async function keepDeletedAway(steps, decisions, local, addsAgain) {
  if (local.deletions.size === 0) return [];
  const later = new Map(decisions.map((decision) => [keyOfItem(decision), decision]));
  /** @param {Step} step */
  const markerOf = (step) => later.get(keyOf(step)) ?? local.deletions.get(keyOf(step));
  const returning = steps.filter((step) => {
    const ours = step.after && !step.before && local.deletions.get(keyOf(step));
    return ours && !ours.isUndone && !markerOf(step)?.isUndone;
  });
  for (const step of await unneededAmong(returning, findOwners(returning, markerOf), steps, local)) {
    Object.assign(step, { isDeletedHere: true }, !addsAgain && { after: undefined, isGone: true });
  }
  return returning.flatMap((step) =>
    step.after ? decide({ entity: step.entity, id: step.after.id, isUndone: true }, markerOf(step)) : [],
  );
}

/**
 * Adds a step with an offer for each local record that the other device has deleted since the last merge.
 * @param {Step[]} steps Changed in place.
 * @param {Deletion[]} decisions Those of the file that are later than this log's.
 * @param {LocalLog} local
 * @param {Answers} answers
 */
export async function offerDeletions(steps, decisions, local, answers) {
  if (decisions.length === 0) return;
  const byKey = new Map(steps.map((step) => [keyOf(step), step]));
  /** @type {Step[]} */
  const candidates = [];
  for (const entity of ENTITIES) {
    const ids = decisions.filter((each) => each.entity === entity && !each.isUndone).map(({ id }) => id);
    for (const [id, before] of await local.records(entity, ids)) {
      /** @type {Step} */
      const step = byKey.get(keyOfItem({ entity, id })) ?? { entity, record: before, before, isLocalOnly: true };
      if (step.isLocalOnly && !step.isRemoved) candidates.push(step);
    }
  }
  const markers = new Map(decisions.map((decision) => [keyOfItem(decision), decision]));
  const owners = findOwners(candidates, (step) => markers.get(keyOf(step)));
  const offered = await unneededAmong(candidates, owners, steps, local);
  for (const step of offered) {
    if (!byKey.has(keyOf(step))) steps.push(step);
    if (owners.has(step)) continue;
    const id = `${keyOf(step)} deleted`;
    step.offer = makeOffer(
      { id, topic: 'deleted', local: step.record, values: {}, choices: ['local', 'delete'], usual: 'local' },
      answers,
    );
  }
  const chosen = offered.filter((step) => (owners.get(step) ?? step).offer?.choice === 'delete');
  for (const step of await unneededAmong(chosen, owners, steps, local))
    Object.assign(step, { after: undefined, isRemoved: true });
}
