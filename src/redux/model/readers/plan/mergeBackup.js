// Merges a backup's records by id, and each record field by field.
import memoize from 'lodash/memoize';

import { rankOf } from '@/redux/model/records/deletions';
import { isSameVersion } from '@/redux/model/records/edits';
import { LOSABLE_KEYS } from '@/redux/model/records/kinds';
import { keyOfItem } from '@/redux/model/records/merges';
import { ENTITIES, isItemKind } from '@/redux/model/records/records';
import { eachWithPauses, filterWithPauses } from '@/redux/model/values/eachWithPauses';
import { withChosenValues } from './correctedElsewhere';
import { mergeWithOffers } from './fieldOffers';
import { inLocalIds } from './inLocalIds';
import { findItemMerges, planItemMerges } from './itemMerges';
import { mergeImportEntries } from './mergeImportEntries';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Answers } from '@/redux/model/readers/reading' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Arrival } from './inLocalIds' */
/** @import { LocalLog } from './localLog' */
/** @import { Merged } from './plan' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { Step } from './versions' */

/**
 * Most shots of a backup are here already, untouched on both sides. Only the others are read, and those with a link
 * that this log may lack.
 * @param {Entity} entity
 * @param {Arrival[]} arrivals
 * @param {LocalLog} local
 * @param {Pause} pause
 */
async function findStored(entity, arrivals, local, pause) {
  /** @param {Arrival[]} some */
  const idsOf = (some) => some.map(({ record }) => record.id);
  const times = await local.updateTimes(entity, idsOf(arrivals));
  /** @param {Arrival['record']} record */
  const mayDiffer = (record) =>
    record.fieldTimes ||
    record.isPersonalBest ||
    times.get(record.id) !== record.updatedAt ||
    LOSABLE_KEYS.some((key) => record[key]);
  const toCompare = await filterWithPauses(
    arrivals,
    pause,
    ({ record, isFirstMeeting }) => times.has(record.id) && (isItemKind(entity) || isFirstMeeting || mayDiffer(record)),
  );
  return { times, stored: await local.records(entity, idsOf(toCompare)) };
}

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 * @param {Answers} answers
 * @returns {Promise<Merged>}
 */
export async function mergeBackup(checked, local, pause, answers) {
  const { arrivals, importEntries, deletions } = await inLocalIds({ checked, local, pause, answers });
  const itemMerges = findItemMerges(arrivals, deletions, local, answers);
  const { afterMerges } = itemMerges;

  /** @type {Step[]} */
  const steps = [];
  for (const entity of ENTITIES) {
    const { times, stored } = await findStored(entity, arrivals[entity], local, pause);
    await eachWithPauses(arrivals[entity], pause, ({ record: given, original, isFirstMeeting, offer }) => {
      const [record, before] = [afterMerges(given), stored.get(given.id)];
      /** @type {Step} */
      const step = { entity, record, original, before, offer, claimsBest: record.isPersonalBest };
      steps.push(step);
      if (!times.has(record.id)) step.after = record;
      if (!before) return;
      // An item with another creation time was made from its name: in a CSV file, or as a tag typed on both devices.
      const wereMadeApart = isFirstMeeting || (isItemKind(entity) && record.createdAt !== before.createdAt);
      const [ours, theirs] = offer
        ? withChosenValues(offer, afterMerges(before), record)
        : [afterMerges(before), record];
      const { merged, offers } = isSameVersion(ours, theirs)
        ? { merged: ours, offers: [] }
        : mergeWithOffers(entity, ours, theirs, { original, wereMadeApart, answers });
      Object.assign(step, { offers, after: isSameVersion(merged, before) ? undefined : merged });
    });
  }
  const mergedItems = await planItemMerges(steps, itemMerges, local);

  // A device that kept a record passes on no deletion of it, or this one would never be offered that deletion.
  const inFile = memoize((/** @type {Entity} */ entity) => new Set(arrivals[entity].map(({ record }) => record.id)));
  const laterDecisions = deletions.filter(
    (each) =>
      rankOf(each) > rankOf(local.deletions.get(keyOfItem(each))) &&
      (each.isUndone || !inFile(each.entity).has(each.id)),
  );
  return {
    steps,
    newEntries: await mergeImportEntries(importEntries, steps, local),
    deletions: [...laterDecisions, ...itemMerges.decided],
    follow: itemMerges.follow,
    mergedItems,
    rejected: checked.rejected,
    obsoleteEntries: [],
    putRight: [],
  };
}
