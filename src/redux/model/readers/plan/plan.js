// Decides what an import does to each record. The preview shows a plan, and the import writes one.
import { byEntity } from '@/redux/model/records/counts';
import { isLibraryKind, LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { ADD_AGAIN } from './addAgain';
import { mergeBackup } from './mergeBackup';
import { mergeOurCsv } from './mergeOurCsv';
import { mergeRows } from './mergeRows';
import { describePlan } from './outcome';
import { planBests } from './planBests';
import { findSettled, withItemIds } from './planQuarantine';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers, Reading } from '@/redux/model/readers/reading' */
/** @import { ItemMerge } from '@/redux/model/records/merges' */
/** @import { LibraryKind } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Difference, Outcome } from './outcome' */
/** @import { Rejected } from './planQuarantine' */
/** @import { CheckedRecords, RecordLists } from './planRecords' */
/** @import { Step, Values } from './versions' */

export { EMPTY_LOG } from './localLog';

/** @typedef {'merge' | 'replace'} Mode */

const MERGES = { backup: mergeBackup, ourCsv: mergeOurCsv, csv: mergeRows, beanconqueror: mergeRows };

/**
 * What the records of one kind of file become, before references, bests and quarantine are settled.
 * @typedef {object} Merged
 * @property {Step[]} steps
 * @property {Rejected[]} rejected
 * @property {ImportEntry[]} newEntries
 * @property {ImportEntry[]} obsoleteEntries
 * @property {ItemMerge[]} [merges] Those that this log takes over from a backup.
 * @property {string[]} putRight Items in quarantine whose rows the file now has right.
 */

/**
 * @typedef {Omit<Merged, 'steps' | 'rejected'> & {
 *   writes: RecordLists,
 *   releasedBests: Values[],
 *   quarantined: Rejected[],
 *   addedShots: Values[],
 *   differences: Difference[],
 *   isOpen: boolean,
 *   outcome: Outcome,
 * }} Plan While it `isOpen`, a difference waits for the user's choice.
 */

/**
 * Takes out the shots and events whose bean or equipment is unknown.
 * @param {Step[]} steps
 * @param {CheckedRecords['originals']} originals
 * @param {LocalLog} local
 * @param {Pause} pause
 */
async function checkReferences(steps, originals, local, pause) {
  const arriving = byEntity(() => new Set());
  for (const { entity, after } of steps) if (after && isLibraryKind(entity)) arriving[entity].add(after.id);
  /** @param {LibraryKind} kind @param {string | null} [id] */
  const isUnknown = (kind, id) => typeof id === 'string' && !arriving[kind].has(id) && !local.library[kind].has(id);

  /** @type {Step[]} */
  const sound = [];
  /** @type {Reading['rejected']} */
  const dangling = [];
  await eachWithPauses(steps, pause, (step) => {
    const { entity, record, original, after } = step;
    const unknown = after ? LIBRARY_KINDS.filter((kind) => isUnknown(kind, after[REFERENCE_KEYS[kind]])) : [];
    if (unknown.length === 0) return void sound.push(step);
    /** @type {Problem[]} */
    const reasons = unknown.map((kind) => ({ code: 'notInLibrary', kind }));
    dangling.push({ entity, raw: original ?? originals.get(record) ?? record, reasons });
  });
  return { sound, dangling };
}

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 * @param {Answers} [answers]
 * @returns {Promise<Plan>}
 */
export async function planImport(checked, local, pause, answers = {}) {
  const { source, isBackup, originals } = checked;
  const addsAgain = answers[ADD_AGAIN] === 'yes';
  const { steps, rejected, ...rest } = await MERGES[source](checked, local, pause, answers, addsAgain);
  const { sound, dangling } = await checkReferences(steps, originals, local, pause);
  const shots = sound.filter(({ entity }) => entity === 'shots');
  const bests = planBests(shots, local.bests);
  await pause(1, 1);
  const unfit = await withItemIds(dangling, isBackup, pause, rejected);
  const { corrected, discarded } = await findSettled(unfit, isBackup, local);
  const quarantined = unfit.filter((item) => !corrected.has(item) && (addsAgain || !discarded.has(item)));
  const rejects = { unfit, quarantined, leftOut: addsAgain ? [] : [...discarded] };

  const writes = byEntity(() => /** @type {Values[]} */ ([]));
  for (const { entity, after } of sound) if (after) writes[entity].push(after);
  const { differences, ...counts } = describePlan(sound, rejects, isBackup || source === 'ourCsv');
  await pause(1, 1);
  const beans = new Map([...local.library.beans.values(), ...writes.beans].map(({ id, name }) => [id, name]));
  const conflicts = bests.conflicts.map((conflict) => ({ ...conflict, beanName: beans.get(conflict.beanId) }));
  const unlinkedBags = sound.filter(({ isUnlinked, after }) => isUnlinked && after).length;
  const gone = discarded.size + shots.filter(({ isGone }) => isGone).length;
  return {
    ...rest,
    writes: /** @type {RecordLists} */ (writes),
    releasedBests: bests.released,
    quarantined,
    addedShots: /** @type {Values[]} */ (
      shots.filter(({ before, after }) => after && !before).map(({ after }) => after)
    ),
    differences,
    isOpen: differences.some(({ offer }) => offer?.choice === null),
    outcome: { ...counts, conflicts, unlinkedBags, gone, addsAgain, putRight: rest.putRight.length },
  };
}
