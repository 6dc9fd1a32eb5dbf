// No record is stored with the id of one that is neither in the log nor in the file.
import groupBy from 'lodash/groupBy';

import { withFieldsOf } from '@/redux/model/records/edits';
import { outlivesLoss, referencesFrom } from '@/redux/model/records/kinds';
import { ENTITIES } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { filterIds, idsIn } from '@/redux/model/values/idSets';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { LocalLog } from './localLog' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { Step } from './versions' */

/**
 * Takes out the records that need an unknown one, and leaves out any other link to one.
 * @param {Step[]} steps Changed in place.
 * @param {CheckedRecords['originals']} originals
 * @param {LocalLog} local
 * @param {Pause} pause
 * @returns {Promise<{ sound: Step[], dangling: Reading['rejected'] }>}
 */
export async function checkReferences(steps, originals, local, pause) {
  /** @type {Map<Step, Reading['rejected'][number]>} */
  const dangling = new Map();
  const ofKind = groupBy(steps, 'entity');
  /** @param {string} entity */
  const writing = (entity) => (ofKind[entity] ?? []).filter((step) => step.after && !dangling.has(step));

  for (const entity of ENTITIES) {
    const written = writing(entity);
    for (const reference of written.length > 0 ? referencesFrom(entity) : []) {
      await pause(1, 1);
      const { key, to, isSet } = reference;
      const unknown = new Set([...new Set(written.map(({ after }) => after?.[key]))].flatMap(idsIn));
      for (const { after } of writing(to)) unknown.delete(after?.id);
      for (const id of (await local.updateTimes(to, [...unknown])).keys()) unknown.delete(id);
      await eachWithPauses(unknown.size > 0 ? written : [], pause, (step) => {
        const { record, original, before, after } = /** @type {Step & { before: any, after: any }} */ (step);
        const known = filterIds(after[key], (id) => !unknown.has(id));
        if (known === after[key]) return;
        // Quarantining a bean for this link alone would take all its shots along.
        if (outlivesLoss(reference)) {
          step.after = before && !isSet ? withFieldsOf(after, before, [key]) : { ...after, [key]: known };
          return void (step.unlinkedFrom = [...(step.unlinkedFrom ?? []), to]);
        }
        const reasons = [
          ...(dangling.get(step)?.reasons ?? []),
          /** @type {const} */ ({ code: 'notInLibrary', kind: to }),
        ];
        dangling.set(step, { entity, raw: original ?? originals.get(record) ?? record, reasons });
      });
    }
  }
  return {
    sound: dangling.size > 0 ? steps.filter((step) => !dangling.has(step)) : steps,
    dangling: steps.flatMap((step) => dangling.get(step) ?? []),
  };
}
