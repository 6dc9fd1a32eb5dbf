// The part of a plan that depends on the file alone, and so is done once.
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { validateRecord } from '@/redux/model/records/validation';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { withItemIds } from './planQuarantine';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { Entity, Records } from '@/redux/model/records/records' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Rejected } from './planQuarantine' */
/** @import { Values } from './versions' */
/** @typedef {{ [E in Entity]: Records[E][] }} RecordLists */

/**
 * @typedef {object} CheckedRecords
 * @property {Reading['source']} source
 * @property {boolean} isBackup
 * @property {RecordLists} records Valid, and each id once.
 * @property {Map<Values, Values>} originals How the file has those that it has otherwise.
 * @property {Rejected[]} rejected
 * @property {ImportEntry[]} importEntries Those that a backup brings.
 * @property {NonNullable<Reading['deletions']>} deletions
 * @property {boolean} [hasLocalIds] The records come from this log's quarantine, and have its ids already.
 * @property {NonNullable<Reading['matched']>} matched
 * @property {Reading['withoutBean']} [withoutBean]
 * @property {NonNullable<Reading['tubes']>} tubes
 * @property {NonNullable<Reading['earlierBeans']>} earlierBeans
 * @property {Reading['table']} table
 * @property {boolean} hasDates False when the user gave one day for all rows.
 */

/** @param {Values} record @param {any} raw */
function isAlike(record, raw) {
  const keys = Object.keys(record);
  return Object.keys(raw).length === keys.length && keys.every((key) => record[key] === raw[key]);
}

/**
 * Validates every record. Of two with one id, the one updated last is kept.
 * @param {Pick<Reading, 'source' | 'records' | 'rejected'> & Partial<Reading>} reading
 * @param {Pause} pause
 * @returns {Promise<CheckedRecords>}
 */
export async function checkRecords(reading, pause) {
  const rejected = [...reading.rejected];
  const kept = byEntity(() => /** @type {Map<string, Records[Entity]>} */ (new Map()));
  const originals = new Map();
  for (const entity of ENTITIES) {
    await eachWithPauses(reading.records[entity], pause, (raw) => {
      const { record: valid, faults } = validateRecord(entity, raw);
      if (!valid) return void rejected.push({ entity, raw, reasons: faults });
      // Nearly every record is in its stored form already, and a second of each would double a large file in memory.
      const record = isAlike(valid, raw) ? /** @type {typeof valid} */ (raw) : valid;
      if (record !== raw) originals.set(record, raw);
      const twin = kept[entity].get(record.id);
      const wins = !twin || record.updatedAt > twin.updatedAt;
      if (wins) kept[entity].set(record.id, record);
      if (twin)
        rejected.push({
          entity,
          raw: wins ? (originals.get(twin) ?? twin) : raw,
          reasons: [{ code: 'sameId', entity }],
        });
    });
  }
  const isBackup = reading.source === 'backup';
  return {
    source: reading.source,
    isBackup,
    records: /** @type {RecordLists} */ (byEntity((entity) => [...kept[entity].values()])),
    originals,
    rejected: await withItemIds(rejected, isBackup, pause),
    importEntries: reading.importEntries ?? [],
    deletions: reading.deletions ?? [],
    matched: reading.matched ?? [],
    withoutBean: reading.withoutBean,
    tubes: reading.tubes ?? new Map(),
    earlierBeans: reading.earlierBeans ?? new Map(),
    table: reading.table,
    hasDates: !reading.questions?.some(({ kind }) => kind === 'day'),
  };
}
