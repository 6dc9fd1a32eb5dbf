// Decides what an import does to each record. The preview shows a plan, and the import writes one.
import { byEntity } from '@/redux/model/records/counts';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { ADD_AGAIN } from './addAgain';
import { mergeBackup } from './mergeBackup';
import { mergeOurCsv } from './mergeOurCsv';
import { mergeRows } from './mergeRows';
import { describePlan } from './outcome';
import { planBests } from './planBests';
import { keepDeletedAway, offerDeletions } from './planDeletions';
import { findSettled, withItemIds } from './planQuarantine';
import { checkReferences } from './planReferences';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Deletion } from '@/redux/model/records/deletions' */
/** @import { ItemIdOf } from '@/redux/model/records/merges' */
/** @import { LocalLog } from './localLog' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Difference, Outcome } from './outcome' */
/** @import { Rejected } from './planQuarantine' */
/** @import { CheckedRecords, RecordLists } from './planRecords' */
/** @import { Step, Values } from './versions' */

export { EMPTY_LOG } from './localLog';

/** @typedef {'merge' | 'replace'} Mode */
/** @typedef {(checked: CheckedRecords, local: LocalLog, pause: Pause, answers: Answers) => Promise<Merged>} Merge */

const MERGES = {
  backup: mergeBackup,
  ourCsv: mergeOurCsv,
  csv: mergeRows,
  beanconqueror: mergeRows,
  shotFiles: mergeRows,
};

/**
 * What the records of one kind of file become, before references, bests and quarantine are settled.
 * @typedef {object} Merged
 * @property {Step[]} steps
 * @property {Rejected[]} rejected
 * @property {ImportEntry[]} newEntries
 * @property {ImportEntry[]} obsoleteEntries
 * @property {Deletion[]} [deletions] The markers that this log takes over from a backup.
 * @property {ItemIdOf} [follow] To the item that one is merged into.
 * @property {Outcome['mergedItems']} [mergedItems]
 * @property {number} [leftRows]
 * @property {string[]} putRight Items in quarantine whose rows the file now has right.
 */

/**
 * @typedef {Omit<Merged, 'steps' | 'rejected' | 'follow' | 'mergedItems' | 'leftRows'> & {
 *   writes: RecordLists,
 *   removals: { entity: Step['entity'], id: string, isMerged: boolean }[],
 *   deletions: Deletion[],
 *   releasedBests: Values[],
 *   quarantined: Rejected[],
 *   addedShots: Values[],
 *   differences: Difference[],
 *   isOpen: boolean,
 *   outcome: Outcome,
 * }} Plan While it `isOpen`, a difference waits for the user's choice.
 */

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 * @param {Answers} [answers]
 * @returns {Promise<Plan>}
 */
export async function planImport(checked, local, pause, answers = {}) {
  const { source, isBackup, originals, hasLocalIds } = checked;
  const addsAgain = answers[ADD_AGAIN] === 'yes';
  const merged = await MERGES[source](checked, local, pause, answers);
  const { steps, rejected, deletions = [], follow = (_, id) => id, mergedItems = [], leftRows = 0, ...rest } = merged;
  const undone = await keepDeletedAway(steps, deletions, local, addsAgain);
  const { sound, dangling } = await checkReferences(steps, originals, local, pause);
  await offerDeletions(sound, deletions, local, answers);
  await pause(1, 1);
  const bests = planBests(sound, local.bests, { follow, hasTimes: isBackup && !hasLocalIds, answers });
  await pause(1, 1);
  const unfit = await withItemIds(dangling, isBackup, pause, rejected);
  const { corrected, discarded } = await findSettled(unfit, isBackup, local);
  const quarantined = unfit.filter((item) => !corrected.has(item) && (addsAgain || !discarded.has(item)));

  const writes = byEntity(() => /** @type {Values[]} */ ([]));
  /** @type {[Plan['addedShots'], Plan['removals']]} */
  const [addedShots, removals] = [[], []];
  await eachWithPauses(sound, pause, ({ entity, record, before, after, isRemoved, isGone = false }) => {
    if (after) writes[entity].push(after);
    if (after && !before && entity === 'shots') addedShots.push(after);
    if (isRemoved) removals.push({ entity, id: record.id, isMerged: isGone });
  });
  const fates = { unfit, quarantined, discarded, addsAgain };
  const { differences, ...counts } = await describePlan(sound, fates, source, pause);
  const beans = new Map([...local.library.beans.values(), ...writes.beans].map(({ id, name }) => [id, name]));
  const conflicts = bests.conflicts.map((conflict) => ({ ...conflict, beanName: beans.get(conflict.beanId) }));
  return {
    ...rest,
    writes: /** @type {RecordLists} */ (writes),
    removals,
    deletions: [...deletions, ...undone],
    releasedBests: bests.released,
    quarantined,
    addedShots,
    differences,
    isOpen: differences.some(({ offer }) => offer?.choice === null),
    outcome: { ...counts, conflicts, mergedItems, addsAgain, leftRows, putRight: rest.putRight.length },
  };
}
