// Merges a table or another app's log, which may have been imported before in another version.
import omit from 'lodash/omit';

import { byEntity } from '@/redux/model/records/counts';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';
import { isAsSeen, seenIn } from './memory';
import { mergeMatch } from './mergeMatch';
import { findRenamedItems, recallItems } from './recogniseItems';
import { recogniseShots } from './recogniseShots';
import { contentKeys, isBlank } from './versions';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { LocalLog } from './localLog' */
/** @import { Match } from './mergeMatch' */
/** @import { Merged } from './plan' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { ItemMatch } from './recogniseItems' */
/** @import { Step, Values } from './versions' */

/**
 * A field that is blank in every row is taken for a column that the file does not have.
 * @param {CheckedRecords} checked
 */
const keysInFile = ({ records, hasDates }) =>
  contentKeys('shots').filter(
    (key) =>
      key !== 'utcOffsetMinutes' &&
      (key !== 'pulledAt' || hasDates) &&
      records.shots.some((/** @type {Values} */ shot) => !isBlank(shot[key])),
  );

/**
 * Gives a shot the local ids of these items, and returns the same object when it has none of them.
 * @param {ItemMatch[]} items
 * @returns {(shot: any) => any}
 */
function createRepointer(items) {
  const moved = items.filter(({ localId, referredAs }) => localId && localId !== referredAs);
  const localIds = new Map(moved.map((item) => [`${item.entity} ${item.referredAs}`, item.localId]));
  const kinds = LIBRARY_KINDS.filter((kind) => moved.some(({ entity }) => entity === kind));
  return (shot) =>
    kinds.reduce((pointed, kind) => {
      const localId = localIds.get(`${kind} ${shot?.[REFERENCE_KEYS[kind]]}`);
      return localId ? { ...pointed, [REFERENCE_KEYS[kind]]: localId } : pointed;
    }, shot);
}

/**
 * An item comes with the shots that are written. One that no row uses comes unless it was deleted here.
 * @param {Step[]} shots
 * @param {Values[]} rejected
 * @param {Pause} pause
 * @returns {Promise<(item: ItemMatch) => boolean>}
 */
async function createNeedTest(shots, rejected, pause) {
  const [needed, named] = [byEntity(() => new Set()), byEntity(() => new Set())];
  /** @param {typeof needed} ids @param {Values} [shot] */
  const note = (ids, shot) => LIBRARY_KINDS.forEach((kind) => ids[kind].add(shot?.[REFERENCE_KEYS[kind]]));
  await eachWithPauses(rejected, pause, (shot) => note(needed, shot));
  await eachWithPauses(shots, pause, ({ after, record }) => {
    note(needed, after);
    note(named, record);
  });
  return ({ entity, id, localId = id, isGone }) =>
    needed[entity].has(localId) || !(isGone || named[entity].has(localId));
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
  const { isOurCsv } = checked;
  const items = await recallItems(checked, local);
  const rejectedIds = checked.rejected.map(({ itemId }) => itemId);
  const context = { keys: keysInFile(checked), isOurCsv, rejectedIds, local, pause };
  const shots = await recogniseShots(checked.records.shots.map(createRepointer(items)), context);
  const unmatched = items.filter(({ localId }) => !localId);
  await findRenamedItems(items, shots, local);

  const source =
    shots.find(({ memory, guess }) => memory?.source && !guess)?.memory?.source ??
    stableId(shots[0]?.id ?? '').slice(0, 8);
  /** @type {Merged} */
  const merged = { steps: [], rejected: [], remembered: [], forgotten: [], putRight: [] };

  /**
   * Merges a match with its local record. Where the user keeps both, it becomes a new record.
   * @param {Match} match Changed in place.
   * @returns {Step}
   */
  function stepOf(match) {
    const { entity, record, before } = match;
    const { after, offer } = (before && mergeMatch(match, before, isOurCsv, answers)) ?? {};
    if (offer?.choice === 'both') Object.assign(match, { localId: undefined, before: undefined, memory: undefined });
    return { entity, record, before: match.before, after, offer };
  }

  /** @param {Match} match @param {Step} step Changed in place. */
  function add(match, step) {
    match.localId ??= match.isIdTaken ? stableId(`${match.id} ${Date.now()}`) : match.record.id;
    step.after = match.localId === match.record.id ? match.record : { ...match.record, id: match.localId };
  }

  /** @param {Match} match */
  function remember(match) {
    const { entity, id, localId, keys, memory } = match;
    // Our CSV names its items by their own ids, under which another file may be remembered.
    if (!localId || (isOurCsv && entity !== 'shots')) return;
    if (memory?.id === id && isAsSeen(match)) return;
    if (memory) merged.forgotten.push(memory);
    const seen = memory?.seen ? { ...omit(memory.seen, keys), ...match.seen } : match.seen;
    merged.remembered.push({ entity, id, localId, source, seen });
  }

  const itemSteps = items.map(stepOf);
  const repoint = createRepointer(unmatched);
  /** @type {Step[]} */
  const shotSteps = [];
  await eachWithPauses(shots, pause, (match) => {
    const record = repoint(match.record);
    if (record !== match.record) Object.assign(match, { record, seen: seenIn(record, match.keys), isRenamed: true });
    const step = stepOf(match);
    step.isGone = match.isGone;
    const isAdded = match.isGone ? addsAgain : !match.localId;
    if (isAdded) add(match, step);
    // A mark that the file has had before was settled then.
    const { isPersonalBest: wasMarked, beanId } = match.memory?.seen ?? {};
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
  return { ...merged, steps: [...itemSteps, ...shotSteps] };
}
