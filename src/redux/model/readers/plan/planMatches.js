// Turns the matches of a file into the steps of a plan, and into the import entries for the next import.
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses, filterWithPauses, mapWithPauses } from '@/redux/model/values/eachWithPauses';
import { ADD_AGAIN } from './addAgain';
import { createBagFinder } from './bagInUse';
import { isUnchanged } from './comparable';
import { NO_SHEET } from './importEntries';
import { createNeedTest, createRepointer } from './itemReferences';
import { mergeMatch } from './mergeMatch';
import { allowForMissingColumns } from './missingColumns';
import { findRenamedItems } from './recogniseItems';

/** @import { Context, Match } from './matches' */
/** @import { Merged } from './plan' */
/** @import { MissingRows } from './recogniseRows' */
/** @import { Step } from './versions' */

/**
 * Merges a match with its local record. If the user keeps both, the match is left without one.
 * @param {Match} match Changed in place.
 * @param {Context} context
 * @returns {Step}
 */
function stepOf(match, { checked: { table }, answers }) {
  const { entity, record, before } = match;
  const adjusted = before && table && match.facts ? allowForMissingColumns(match, before, table) : match;
  const { after, offer } = (before && mergeMatch(adjusted, before, answers)) ?? {};
  if (offer?.choice === 'both') Object.assign(match, { localId: undefined, before: undefined, entry: undefined });
  else match.fileValues = adjusted.fileValues;
  return { entity, record, before: match.before, after, offer, isGone: match.isGone || match.isMerged };
}

/** @param {Match} match @param {Step} step Both are changed in place. */
function add(match, step) {
  const id = (match.localId ??= match.newId ?? match.record.id);
  step.after = id === match.record.id ? match.record : { ...match.record, id };
}

/**
 * @param {Match[]} matches
 * @param {MissingRows} missing
 * @param {Context} context
 * @returns {Promise<Pick<Merged, 'newEntries' | 'obsoleteEntries' | 'leftRows'>>}
 */
async function planEntries(matches, missing, { pause }) {
  const byLocalId = new Map(missing.rows.length > 0 ? matches.map((match) => [match.localId, match]) : []);
  const left = missing.rows.filter(({ localId }) => !byLocalId.has(localId));
  const askedAbout = missing.rows.filter(({ localId }) => byLocalId.get(localId)?.guess === 'unsure');
  // A row that has left stops counting as a row of this sheet, so that it is reported and asked about only once.
  const obsoleteEntries = missing.isSameSheet ? left.flatMap(({ entry }) => entry ?? []) : [];
  const newEntries = obsoleteEntries.map((entry) => ({ ...entry, source: NO_SHEET }));

  await eachWithPauses(matches, pause, (match) => {
    const { entity, record, localId, source, keys, entry } = match;
    // Undo can separate merged items again, and the old entry is then right again.
    if (!localId || source === undefined || match.isMerged) return;
    if (entry && entry.id === record.id && entry.source === source && isUnchanged(match, entry)) return;
    // A shot that is in two sheets keeps an entry for each.
    if (entry && (entity !== 'shots' || [source, NO_SHEET].includes(entry.source))) obsoleteEntries.push(entry);
    const fileValues = entry ? { ...omit(entry.fileValues, keys), ...match.fileValues } : match.fileValues;
    newEntries.push({ entity, id: record.id, localId, source, fileValues });
  });
  return { newEntries, obsoleteEntries, leftRows: [...left, ...askedAbout].filter(({ shot }) => shot).length };
}

/**
 * @param {import('./recogniseItems').ItemMatch[]} items
 * @param {Match[]} shots
 * @param {MissingRows} missing
 * @param {Context} context
 * @param {Match[]} [portions]
 * @returns {Promise<Merged>}
 */
export async function planMatches(items, shots, missing, context, portions = []) {
  const { checked, local, pause, answers } = context;
  const changed = await filterWithPauses(shots, pause, (it) => it.localId && !it.before && !isUnchanged(it, it.entry));
  const stored = await local.records(
    'shots',
    changed.map(({ localId }) => String(localId)),
  );
  for (const match of changed) match.before = stored.get(String(match.localId));

  const renamed = await findRenamedItems(items, shots, local);
  const itemSteps = items.map((item) => stepOf(item, context));
  const keptApart = items.filter(({ localId, newId }) => !localId && newId);
  for (const item of keptApart) Object.assign(item, { localId: item.newId, isGone: true });
  const repoint = createRepointer([...renamed, ...keptApart]);
  const bags = createBagFinder(local.library.beans, checked.records.beans);
  /** @param {Match} match */
  const isToAdd = ({ isGone, localId }) => (isGone ? answers[ADD_AGAIN] === 'yes' : !localId);

  const portionSteps = portions.map((match) => {
    const step = stepOf(match, context);
    if (isToAdd(match)) add(match, step);
    return step;
  });
  const shotSteps = await mapWithPauses(shots, pause, (match) => {
    const record = repoint(match.record);
    if (record !== match.record) {
      const references = Object.values(REFERENCE_KEYS).filter((key) => key in match.fileValues);
      Object.assign(match.fileValues, pick(record, references));
      Object.assign(match, { record, namesRenamedItem: true });
    }
    const step = stepOf(match, context);
    const isAdded = isToAdd(match);
    if (isAdded) add(match, step);
    // The entry keeps the bean that the row names, so a later import sees no change and leaves the shot in its bag.
    if (step.after && step.after.beanId !== step.before?.beanId && match.facts?.namesBag === false) {
      const beanId = bags.bagOf(step.after);
      if (beanId !== step.after.beanId) step.after = { ...step.after, beanId };
    }
    // A mark counts only the first time that the file has it, so the user can remove it here for good.
    const { isPersonalBest: wasMarked, beanId } = match.entry?.fileValues ?? {};
    step.claimsBest = record.isPersonalBest && (isAdded || !wasMarked || beanId !== record.beanId);
    return step;
  });

  const repointAll = createRepointer(items);
  const rejected = checked.rejected.map((item) => ({ ...item, raw: repointAll(item.raw) }));
  const isNeeded = await createNeedTest([...portionSteps, ...shotSteps], rejected, pause);
  items.forEach((match, index) => (match.isGone || !match.localId) && isNeeded(match) && add(match, itemSteps[index]));
  for (const record of bags.added.values()) itemSteps.push({ entity: 'beans', record, after: record });
  return {
    steps: [...itemSteps, ...portionSteps, ...shotSteps],
    rejected,
    putRight: shots.flatMap(({ quarantineId }) => quarantineId ?? []),
    ...(await planEntries([...shots, ...portions, ...items], missing, context)),
  };
}
