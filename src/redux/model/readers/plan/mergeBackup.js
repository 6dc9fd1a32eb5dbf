// Merges a backup's records by id. The later edit wins.
import pick from 'lodash/pick';

import { ENTITIES, isLibraryKind } from '@/redux/model/records/records';
import { eachWithPauses, filterWithPauses } from '@/redux/model/values/eachWithPauses';
import { STAND_IN_TIME } from '@/redux/model/values/time';
import { findOvertaken } from './bulkChanges';
import { inLocalIds } from './inLocalIds';
import { mergeImportEntries } from './mergeImportEntries';
import { areSavesApart, contentKeys, isBlank, justAfter, offerValues, wasEdited } from './versions';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Entity, Shot } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { Merged } from './plan' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { Step, Values } from './versions' */

/** @param {(Shot | undefined)[]} pair */
const wereSavedTogether = ([a, b]) => a && b && !areSavesApart(a, b);

/**
 * Release 1.0.0 gave the old and the new best a new update time when the mark moved. Such a time tells of no edit.
 * @param {Shot[]} inFile
 * @param {Map<string, Shot>} here With the shots that the file marks.
 * @param {Shot[]} localBests
 * @returns {Set<Values>} The versions, of either log, that have such a time.
 */
function findMarkTimes(inFile, here, localBests) {
  const bests = new Map(localBests.map((shot) => [shot.beanId, shot]));
  const bestIds = new Set(localBests.map(({ id }) => id));
  const theirs = new Map(inFile.filter(({ id }) => bestIds.has(id)).map((shot) => [shot.id, shot]));
  const pairs = inFile.flatMap((shot) => {
    const best = shot.isPersonalBest && bests.get(shot.beanId);
    if (!best || best.id === shot.id) return [];
    return [
      [shot, theirs.get(best.id)],
      [here.get(shot.id), here.get(best.id)],
    ];
  });
  return new Set(/** @type {Shot[]} */ (pairs.filter(wereSavedTogether).flat()));
}

/**
 * @param {Entity} entity
 * @param {Values} record
 * @param {Values} before
 * @param {{ original: Values, isFirstMeeting: boolean, markTimes: Set<Values>, answers: Answers }} context
 * @returns {Pick<Step, 'after' | 'offer'>}
 */
function mergeVersions(entity, record, before, { original, isFirstMeeting, markTimes, answers }) {
  // An item with another creation time was made from its name in a table. Its blanks were never cleared,
  // and until it is edited, its update time is only that of a shot. The same holds for what each log made of one row.
  const hasStandIn = [record, before].some(({ updatedAt }) => updatedAt === STAND_IN_TIME);
  const areApart = !hasStandIn && (isFirstMeeting || (isLibraryKind(entity) && record.createdAt !== before.createdAt));
  const [fileTime, localTime] = [record, before].map((one) => (areApart && !wasEdited(one) ? '' : one.updatedAt));
  if (fileTime === localTime && !areApart) return {};

  const isNewer = fileTime > localTime;
  const differing = contentKeys(entity).filter((key) => key in original && record[key] !== before[key]);
  const keys = areApart ? differing.filter((key) => !isBlank(record[key])) : differing;
  const replaced = keys.filter((key) => !isBlank(before[key]));
  const isUndated = markTimes.has(isNewer ? record : before) && areSavesApart(record, before);
  const wins = isUndated ? replaced.length === 0 : isNewer;
  const contested = wins ? [] : areApart ? replaced : keys;
  const { offer, taken } = offerValues(
    { id: `${entity} ${record.id}`, local: before, values: pick(record, keys), contested },
    answers,
  );

  const merged = { ...before, ...taken };
  const count = Object.keys(taken).length;
  const result = { offer: keys.length > 0 ? { ...offer, isOlder: !isNewer && !isUndated } : undefined };
  if (count === differing.length && (count > 0 || isNewer)) {
    return { ...result, after: { ...merged, createdAt: record.createdAt, updatedAt: record.updatedAt } };
  }
  const wouldLoseNext = isFirstMeeting && differing.length > 0 && record.updatedAt >= before.updatedAt;
  if (count === 0 && offer.choice === offer.usual && !wouldLoseNext) return result;
  // A mix of the two, or one that the user chose, has to win against both in the next merge.
  return { ...result, after: { ...merged, updatedAt: justAfter([record.updatedAt, before.updatedAt].sort()[1]) } };
}

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 * @param {Answers} answers
 * @returns {Promise<Merged>}
 */
export async function mergeBackup(checked, local, pause, answers) {
  const { arrivals, importEntries, merges } = await inLocalIds(checked, local, pause);
  const inFile = /** @type {Shot[]} */ (arrivals.shots.map(({ record }) => record));
  const times = await local.updateTimes(
    'shots',
    inFile.map(({ id }) => id),
  );
  const toCompare = await filterWithPauses(
    arrivals.shots,
    pause,
    ({ record: { id, updatedAt, isPersonalBest }, isFirstMeeting }) =>
      times.has(id) && (isPersonalBest || isFirstMeeting || times.get(id) !== updatedAt),
  );
  const shots = await local.shots([...toCompare.map(({ record }) => record), ...local.bests].map(({ id }) => id));
  const stored = { ...local.library, shots };
  const markTimes = findMarkTimes(inFile, shots, local.bests);
  await pause(1, 1);
  const overtaken = await findOvertaken(arrivals, stored, local);
  const bags = new Set([null, ...local.library.beans.keys(), ...arrivals.beans.map(({ record }) => record.id)]);

  /** @type {Step[]} */
  const steps = [];
  for (const entity of ENTITIES) {
    await eachWithPauses(arrivals[entity], pause, ({ record: given, original, isFirstMeeting, isMerged }) => {
      // Quarantining a bean for this link alone would take all its shots along.
      const isUnlinked = entity === 'beans' && !bags.has(given.previousBagId);
      const changed = overtaken.get(given) ?? given;
      const record = isUnlinked ? { ...changed, previousBagId: null } : changed;
      const before = stored[entity].get(record.id);
      const isNew = !before && !isMerged && !(entity === 'shots' && times.has(record.id));
      const merged = before && mergeVersions(entity, record, before, { original, isFirstMeeting, markTimes, answers });
      steps.push({
        entity,
        record,
        original,
        before,
        after: isNew ? record : merged?.after,
        offer: merged?.offer,
        claimsBest: record.isPersonalBest && record.beanId === given.beanId,
        isUnlinked,
        isGone: isMerged,
      });
    });
  }
  const newEntries = await mergeImportEntries(importEntries, steps, local);
  return { steps, newEntries, merges, rejected: checked.rejected, obsoleteEntries: [], putRight: [] };
}
