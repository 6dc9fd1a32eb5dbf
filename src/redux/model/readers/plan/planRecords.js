// The part of a plan that depends on the file alone, and so is done once.
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { validateRecord } from '@/redux/model/records/validation';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { Entity, Records } from '@/redux/model/records/records' */
/** @typedef {{ [E in Entity]: Records[E][] }} RecordLists */
/** @typedef {Reading['rejected'][number]} Rejected */

/**
 * @typedef {object} CheckedRecords
 * @property {boolean} mayUpdate Whether a newer record takes the place of the local one with its id.
 * @property {RecordLists} records Valid, and each id once.
 * @property {Rejected[]} rejected
 */

/**
 * Validates every record. Of two with one id, the one updated last is kept.
 * @param {Pick<Reading, 'source' | 'records' | 'rejected'>} reading
 * @param {Pause} pause
 * @returns {Promise<CheckedRecords>}
 */
export async function checkRecords(reading, pause) {
  const rejected = [...reading.rejected];
  const kept = byEntity(() => /** @type {Map<string, Records[Entity]>} */ (new Map()));
  for (const entity of ENTITIES) {
    await eachWithPauses(reading.records[entity], pause, (raw) => {
      const { record, faults } = validateRecord(entity, raw);
      if (!record) return void rejected.push({ entity, raw, reasons: faults });
      const twin = kept[entity].get(record.id);
      const wins = !twin || record.updatedAt > twin.updatedAt;
      if (wins) kept[entity].set(record.id, record);
      if (twin) rejected.push({ entity, raw: wins ? twin : record, reasons: [{ code: 'sameId', entity }] });
    });
  }
  const records = /** @type {RecordLists} */ (byEntity((entity) => [...kept[entity].values()]));
  // Other apps' files have no update times of their own to compare.
  return { mayUpdate: reading.source === 'backup', records, rejected };
}
