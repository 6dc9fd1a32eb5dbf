// No record is stored with the id of one that is neither in the log nor in the file.
import { byEntity } from '@/redux/model/records/counts';
import { withFieldsOf } from '@/redux/model/records/edits';
import { outlivesLoss, referencesFrom } from '@/redux/model/records/kinds';
import { ENTITIES } from '@/redux/model/records/records';
import { eachWithPauses, filterWithPauses } from '@/redux/model/values/eachWithPauses';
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
  const ofKind = byEntity(() => /** @type {Step[]} */ ([]));
  await eachWithPauses(steps, pause, (step) => step.after && ofKind[step.entity].push(step));
  /** @param {Step['entity']} entity */
  const writing = (entity) => filterWithPauses(ofKind[entity], pause, (step) => !dangling.has(step));

  for (const entity of ENTITIES) {
    const written = await writing(entity);
    for (const reference of written.length > 0 ? referencesFrom(entity) : []) {
      const { key, to, isSet } = reference;
      const values = new Set();
      await eachWithPauses(written, pause, ({ after }) => values.add(after?.[key]));
      const unknown = new Set([...values].flatMap(idsIn));
      await eachWithPauses(await writing(to), pause, ({ after }) => unknown.delete(after?.id));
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
  if (dangling.size === 0) return { sound: steps, dangling: [] };
  return {
    sound: await filterWithPauses(steps, pause, (step) => !dangling.has(step)),
    dangling: steps.flatMap((step) => dangling.get(step) ?? []),
  };
}
