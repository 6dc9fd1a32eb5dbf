// The part of a plan that depends on the file alone, and so is done once.
import { byEntity } from '../counts';
import { ENTITIES, ENTITY_NAMES } from '../records';
import { validateRecord } from '../validation';
import { eachWithPauses } from './eachWithPauses';

/** @import { Entity, Records } from '../records' */
/** @import { Pause } from './fileLimits' */
/** @import { Reading } from './reading' */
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
    const reason = `Another ${ENTITY_NAMES[entity].one} in the file has the same id.`;
    await eachWithPauses(reading.records[entity], pause, (raw) => {
      const { record, errors } = validateRecord(entity, raw);
      if (!record) return void rejected.push({ entity, raw, reason: Object.values(errors).join(' ') });
      const twin = kept[entity].get(record.id);
      const wins = !twin || record.updatedAt > twin.updatedAt;
      if (wins) kept[entity].set(record.id, record);
      if (twin) rejected.push({ entity, raw: wins ? twin : record, reason });
    });
  }
  const records = /** @type {RecordLists} */ (byEntity((entity) => [...kept[entity].values()]));
  // Other apps' files have no update times of their own to compare.
  return { mayUpdate: reading.source === 'backup', records, rejected };
}
