// What the user is told of a plan.
import { byEntity } from '@/redux/model/records/counts';
import { changedKeys } from '@/redux/model/records/edits';
import { isItemKind } from '@/redux/model/records/records';
import { eachWithPauses, filterWithPauses } from '@/redux/model/values/eachWithPauses';
import { isInFuture } from '@/redux/model/values/time';

/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { Counts } from '@/redux/model/records/counts' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { BestConflict } from './planBests' */
/** @import { Rejected } from './planQuarantine' */
/** @import { Offer, Step, Values } from './versions' */

/**
 * @typedef {{ added: number, updated: number, unchanged: number, quarantined: number, leftOut?: number }} Tally
 *   `leftOut`, where there are any: deleted, discarded or merged away here, and not brought back.
 */

/**
 * A local record that changes, or that the file has in another version.
 * @typedef {object} Difference
 * @property {Entity} entity
 * @property {Values} local
 * @property {Values} record The file's version.
 * @property {Values} offered Those of its values that differ.
 * @property {Values} result What becomes of the local record.
 * @property {Offer} [offer] Absent when only the mark of personal best changes.
 */

/**
 * @typedef {object} Outcome
 * @property {Record<Entity, Tally>} tallies
 * @property {(BestConflict & { beanName: string })[]} conflicts
 * @property {number} changedOnBoth Records in which one field was changed both here and in the backup.
 * @property {number} keptNewer Other records that the backup holds in an older version.
 * @property {number} keptEdits Records of any other file whose local values stay, since they may be edits.
 * @property {Counts} deleted Local records that go, as they went on the other device.
 * @property {{ name: string, into: string }[]} mergedItems Local items that are merged, as they were on the other device.
 * @property {{ count: number, latest: string }} future The file's update times that are still to come.
 * @property {number} unlinkedBags Beans that arrive without their link to a previous bag.
 * @property {number} unlinkedFromPortions Shots and portions that arrive without the portion that they came from.
 * @property {number} unlinkedFromTags Shots that arrive without one of their tags.
 * @property {number} gone Records of the file that were deleted or discarded here.
 * @property {boolean} addsAgain Whether those come back.
 * @property {number} leftRows Rows of an earlier import that the file no longer has.
 * @property {number} putRight Rows that leave quarantine.
 */

/**
 * @param {Step} step
 * @returns {Difference[]}
 */
function differencesOf({ entity, record, before, after, offer: whole, offers = [], isLocalOnly }) {
  /** @type {Difference[]} */
  const differences = [...(whole ? [whole] : []), ...offers].map((offer) => {
    const result = (before?.id === offer.local.id && after) || offer.local;
    return { entity, local: offer.local, record, offered: offer.values, result, offer };
  });
  const isNewMark = before && after && after.isPersonalBest !== before.isPersonalBest;
  if (!isNewMark || isLocalOnly || offers.some(({ topic }) => topic === 'best')) return differences;
  const [first = { entity, local: before, record, offered: {}, result: after }, ...others] = differences;
  return [{ ...first, offered: { ...first.offered, isPersonalBest: after.isPersonalBest } }, ...others];
}

/**
 * @param {Step} step
 * @returns {keyof Tally}
 */
function fateOf({ before, after, isGone }) {
  if (!after) return isGone ? 'leftOut' : 'unchanged';
  if (!before) return 'added';
  return changedKeys(before, after).length > 0 ? 'updated' : 'unchanged';
}

/**
 * @param {Step[]} steps
 * @param {{ unfit: Rejected[], quarantined: Rejected[], discarded: Set<Rejected>, addsAgain: boolean }} rejected
 *   An unfit record that is neither quarantined nor discarded has been corrected here.
 * @param {Reading['source']} source
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 */
export async function describePlan(steps, { unfit, quarantined, discarded, addsAgain }, source, pause) {
  const tallies = byEntity(() => /** @type {Tally} */ ({ added: 0, updated: 0, unchanged: 0, quarantined: 0 }));
  /** @param {Entity} entity @param {keyof Tally} fate */
  const count = (entity, fate) => (tallies[entity][fate] = (tallies[entity][fate] ?? 0) + 1);
  await eachWithPauses(steps, pause, (step) => step.isLocalOnly || count(step.entity, fateOf(step)));
  const isQuarantined = new Set(quarantined);
  for (const item of unfit) {
    count(
      item.entity,
      isQuarantined.has(item) ? 'quarantined' : discarded.has(item) && !addsAgain ? 'leftOut' : 'unchanged',
    );
  }

  /** @param {(step: Step) => unknown} test */
  const stepsWith = (test) => filterWithPauses(steps, pause, test);
  const compared = await stepsWith(({ before, offer, offers }) => before || offer || offers);
  const unlinked = await stepsWith(({ unlinkedFrom }) => unlinkedFrom);
  const gone = await stepsWith((step) => step.isDeletedHere || (step.isGone && !isItemKind(step.entity)));
  /** @param {(offer: Offer) => unknown} test */
  const recordsWith = (test) =>
    compared.filter(({ offer, offers = [] }) => (offer && test(offer)) || offers.some(test)).length;
  /** @param {Entity} kind */
  const countUnlinked = (kind) => unlinked.filter(({ unlinkedFrom }) => unlinkedFrom?.includes(kind)).length;
  const isBackup = source === 'backup';
  const now = new Date(Date.now()).toISOString();
  const later =
    isBackup || source === 'ourCsv' ? await stepsWith((step) => step.record.updatedAt > now && !step.isLocalOnly) : [];
  const ahead = later.map(({ record }) => record.updatedAt).filter(isInFuture);
  return {
    differences: compared.flatMap(differencesOf),
    tallies,
    changedOnBoth: isBackup
      ? recordsWith(({ topic, isOlder }) => (topic === 'conflict' && !isOlder) || topic === 'unclear')
      : 0,
    keptNewer: recordsWith(({ isOlder, choice }) => isOlder && choice === 'local'),
    keptEdits: isBackup ? 0 : recordsWith(({ topic, choice }) => topic === 'conflict' && choice === 'local'),
    deleted: byEntity(
      (entity) => compared.filter((step) => step.entity === entity && step.isRemoved && !step.isGone).length,
    ),
    future: { count: ahead.length, latest: ahead.reduce((a, b) => (a > b ? a : b), '') },
    unlinkedBags: countUnlinked('beans'),
    unlinkedFromPortions: countUnlinked('portions'),
    unlinkedFromTags: countUnlinked('tags'),
    gone: discarded.size + gone.length,
  };
}
