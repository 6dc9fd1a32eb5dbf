// Merges a table or another app's log, which may have been imported before in another version.
import omit from 'lodash/omit';

import { eachWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';
import { createBagFinder } from './bagInUse';
import { createNeedTest, createRepointer } from './itemReferences';
import { keepUnsaid, comparableRow } from './keepUnsaid';
import { isUnchangedInFile } from './importEntries';
import { mergeMatch } from './mergeMatch';
import { findRenamedItems, recogniseItems } from './recogniseItems';
import { recogniseShots } from './recogniseShots';
import { confirmSameFile, doubtRenames } from './sameFile';
import { contentKeys, isBlank } from '@/redux/model/records/fields';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { LocalLog } from './localLog' */
/** @import { Match } from './mergeMatch' */
/** @import { Merged } from './plan' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { Step, Values } from './versions' */

/**
 * A field that is blank in every row is taken for a column that the file does not have.
 * @param {CheckedRecords} checked
 * @param {Pause} pause
 */
async function keysInFile({ records, hasDates }, pause) {
  const keys = [];
  for (const key of contentKeys('shots').filter(
    (each) => each !== 'utcOffsetMinutes' && (each !== 'pulledAt' || hasDates),
  )) {
    await pause(1, 1);
    if (records.shots.some((/** @type {Values} */ shot) => !isBlank(shot[key]))) keys.push(key);
  }
  return keys;
}

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 * @param {Answers} answers
 * @param {boolean} addsAgain
 * @returns {Promise<Merged>}
 */
export async function mergeRows(checked, local, pause, answers, addsAgain) {
  const { table } = checked;
  const isOurCsv = checked.source === 'ourCsv';
  const items = await recogniseItems(checked, local);
  const rejectedIds = checked.rejected.map(({ itemId }) => itemId);
  const context = { keys: await keysInFile(checked, pause), isOurCsv, table, rejectedIds, local, pause };
  const records = await mapWithPauses(checked.records.shots, pause, createRepointer(items));
  const { shots, left } = await recogniseShots(records, context);
  const unmatched = items.filter(({ localId }) => !localId);
  await findRenamedItems(items, shots, local);
  if (isOurCsv) await doubtRenames(items, shots, local);
  await eachWithPauses(shots, pause, (match) => (match.ownLength = table?.rows.get(match.record.id)?.ownLength));
  /** @param {Match} match */
  const asSaid = (match) => (table && match.entity === 'shots' ? keepUnsaid(match, table) : match);
  const renamed = unmatched.filter(({ localId }) => localId);
  const source =
    (await confirmSameFile(shots, renamed, left, asSaid, pause)) ??
    stableId(JSON.stringify([shots[0]?.fileValues, shots.at(-1)?.fileValues])).slice(0, 8);
  const bags = createBagFinder(local.library.beans, checked.records.beans);
  /** @type {Merged} */
  const merged = { steps: [], rejected: [], newEntries: [], obsoleteEntries: [], putRight: [] };

  /**
   * Merges a match with its local record. Where the user keeps both, it becomes a new record.
   * @param {Match} match Changed in place.
   * @returns {Step}
   */
  function stepOf(match) {
    const { entity, record, before } = match;
    const said = asSaid(match);
    const { after, offer } = (before && mergeMatch(said, before, isOurCsv, answers)) ?? {};
    if (offer?.choice === 'both') {
      Object.assign(match, { localId: undefined, before: undefined, entry: undefined });
      if (match.spareId) Object.assign(match, { id: match.spareId, isIdTaken: true });
    } else if (said !== match) Object.assign(match, said);
    return { entity, record, before: match.before, after, offer, isGone: match.isGone || match.isMerged };
  }

  /** @param {Match} match @param {Step} step Changed in place. */
  function add(match, step) {
    match.localId ??= match.isIdTaken ? stableId(`${match.id} ${Date.now()}`) : match.record.id;
    step.after = match.localId === match.record.id ? match.record : { ...match.record, id: match.localId };
  }

  /** @param {Match} match */
  function remember(match) {
    const { entity, id, localId, keys, entry } = match;
    // Our CSV names its items by their own ids, under which another file may be remembered.
    if (!localId || match.isMerged || (isOurCsv && entity !== 'shots')) return;
    if (entry?.id === id && isUnchangedInFile(match)) return;
    if (entry) merged.obsoleteEntries.push(entry);
    const fileValues = entry?.fileValues
      ? { ...omit(entry.fileValues, keys, keys.includes('notes') ? 'ownLength' : []), ...match.fileValues }
      : match.fileValues;
    if (match.ownLength !== undefined && keys.includes('notes')) fileValues.ownLength = match.ownLength;
    merged.newEntries.push({ entity, id, localId, source, fileValues });
  }

  const itemSteps = items.map(stepOf);
  const parted = items.filter(({ isIdTaken }) => isIdTaken);
  for (const item of parted) Object.assign(item, { localId: item.id, isGone: true });
  const repoint = createRepointer([...unmatched, ...parted]);
  /** @type {Step[]} */
  const shotSteps = [];
  await eachWithPauses(shots, pause, (match) => {
    const record = repoint(match.record);
    if (record !== match.record)
      Object.assign(match, { record, fileValues: comparableRow(record, match.keys, table), isRenamed: true });
    const step = stepOf(match);
    const isAdded = match.isGone ? addsAgain : !match.localId;
    if (isAdded) add(match, step);
    // The file's own bean is what is remembered, so a later import leaves the shot in its bag.
    if (step.after && step.after.beanId !== step.before?.beanId && table?.rows.get(record.id)?.namesBag === false) {
      const beanId = bags.bagOf(step.after);
      if (beanId !== step.after.beanId) step.after = { ...step.after, beanId };
    }
    // A mark that the file has had before was settled then.
    const { isPersonalBest: wasMarked, beanId } = match.entry?.fileValues ?? {};
    step.claimsBest = record.isPersonalBest && (isAdded || !wasMarked || beanId !== record.beanId);
    if (match.itemId) merged.putRight.push(match.itemId);
    remember(match);
    shotSteps.push(step);
  });

  const repointAll = createRepointer(items);
  merged.rejected = checked.rejected.map((item) => ({ ...item, raw: repointAll(item.raw) }));
  const isNeeded = await createNeedTest(
    shotSteps,
    merged.rejected.map(({ raw }) => raw),
    pause,
  );
  items.forEach((match, index) => {
    if ((match.isGone || !match.localId) && isNeeded(match)) add(match, itemSteps[index]);
    remember(match);
  });
  for (const record of bags.added.values()) itemSteps.push({ entity: 'beans', record, after: record });
  return { ...merged, steps: [...itemSteps, ...shotSteps] };
}
