// What was deleted here stays away, and what was deleted on the other device goes only if the user says so.
// Either way, a record stays or comes back when another needs it.
import { decide } from '@/redux/model/records/deletions';
import { REFERENCES } from '@/redux/model/records/kinds';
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
 * Those of some records that can be missing after the import, since no other record then refers to them.
 * @param {Step[]} candidates
 * @param {Step[]} steps
 * @param {LocalLog} local
 */
async function unneededAmong(candidates, steps, local) {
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
  return [...unneeded.values()];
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
  for (const step of await unneededAmong(returning, steps, local)) {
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
  const offered = await unneededAmong(candidates, steps, local);
  for (const step of offered) {
    const id = `${keyOf(step)} deleted`;
    step.offer = makeOffer(
      { id, topic: 'deleted', local: step.record, values: {}, choices: ['local', 'delete'], usual: 'local' },
      answers,
    );
    if (!byKey.has(keyOf(step))) steps.push(step);
  }
  const chosen = offered.filter(({ offer }) => offer?.choice === 'delete');
  for (const step of await unneededAmong(chosen, steps, local))
    Object.assign(step, { after: undefined, isRemoved: true });
}
