// Decides what an import does to each record. The preview shows a plan, and the import writes one.
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES, LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { planBests } from './planBests';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Bean, Entity, Records, Shot } from '@/redux/model/records/records' */
/** @import { CheckedRecords, RecordLists, Rejected } from './planRecords' */
/** @typedef {'merge' | 'replace'} Mode */
/** @typedef {{ added: number, updated: number, unchanged: number, quarantined: number }} Tally */

/**
 * What a plan needs of the log on this device.
 * @typedef {object} LocalLog
 * @property {Record<Entity, Map<string, string>>} updateTimes By id.
 * @property {Shot[]} bests
 */

/**
 * @typedef {object} Outcome
 * @property {Record<Entity, Tally>} tallies
 * @property {ReturnType<typeof planBests>['conflicts']} conflicts Shots that arrive without their personal-best mark.
 * @property {number} keptNewer Records that the file holds in an older version.
 * @property {number} unlinkedBags Beans that arrive without their link to a previous bag.
 */

/** @typedef {{ writes: RecordLists, releasedBests: Shot[], quarantined: Rejected[], outcome: Outcome }} Plan */

/**
 * Replace is a merge into this.
 * @type {LocalLog}
 */
export const EMPTY_LOG = { updateTimes: byEntity(() => new Map()), bests: [] };

/**
 * @param {Shot} shot
 * @param {(entity: Entity, id: string) => boolean} exists
 * @returns {Problem[]}
 */
const danglingReasons = (shot, exists) =>
  LIBRARY_KINDS.filter((kind) => {
    const id = shot[REFERENCE_KEYS[kind]];
    return id !== null && !exists(kind, id);
  }).map((kind) => ({ code: 'notInLibrary', kind }));

/**
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 * @param {Pause} pause
 * @returns {Promise<Plan>}
 */
export async function planImport({ mayUpdate, records, rejected }, local, pause) {
  const tallies = byEntity(() => ({ added: 0, updated: 0, unchanged: 0, quarantined: 0 }));
  const lists = byEntity(() => /** @type {Records[Entity][]} */ ([]));
  const quarantined = [...rejected];
  const incoming = byEntity((entity) => new Set(entity === 'shots' ? [] : records[entity].map(({ id }) => id)));
  /** @param {Entity} entity @param {string} id */
  const exists = (entity, id) => incoming[entity].has(id) || local.updateTimes[entity].has(id);
  let keptNewer = 0;

  for (const entity of ENTITIES) {
    await eachWithPauses(/** @type {Records[Entity][]} */ (records[entity]), pause, (record) => {
      const localTime = local.updateTimes[entity].get(record.id);
      if (localTime !== undefined && !(mayUpdate && record.updatedAt > localTime)) {
        tallies[entity].unchanged += 1;
        if (mayUpdate && record.updatedAt < localTime) keptNewer += 1;
        return;
      }
      const reasons = entity === 'shots' ? danglingReasons(/** @type {Shot} */ (record), exists) : [];
      if (reasons.length > 0) return void quarantined.push({ entity, raw: record, reasons });
      tallies[entity][localTime === undefined ? 'added' : 'updated'] += 1;
      lists[entity].push(record);
    });
  }
  for (const { entity } of quarantined) tallies[entity].quarantined += 1;

  const writes = /** @type {RecordLists} */ (lists);
  // Quarantining a bean for this link alone would take all its shots along.
  const isUnlinked = (/** @type {Bean} */ bean) => bean.previousBagId !== null && !exists('beans', bean.previousBagId);
  const beans = writes.beans.map((bean) => (isUnlinked(bean) ? { ...bean, previousBagId: null } : bean));
  const { shots, released, conflicts } = planBests(writes.shots, local.bests);
  return {
    writes: { ...writes, beans, shots },
    releasedBests: released,
    quarantined,
    outcome: { tallies, conflicts, keptNewer, unlinkedBags: writes.beans.filter(isUnlinked).length },
  };
}
