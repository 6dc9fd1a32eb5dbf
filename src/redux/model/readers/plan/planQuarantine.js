// What cannot be stored goes to quarantine once. What the user corrected or discarded there does not come back.
import countBy from 'lodash/countBy';

import { ENTITIES } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { LocalLog } from './localLog' */
/** @typedef {Omit<Reading['rejected'][number], 'raw'> & { raw: any, contentId: string, itemId: string }} Rejected */

/**
 * An item's id comes from its content and its place among identical ones, so a file adds its items once.
 * A row of another app's file has such an id already, which outlasts changes to its reader.
 * @param {(Reading['rejected'][number] & { raw: any })[]} rejected
 * @param {boolean} isBackup
 * @param {Pause} pause
 * @param {Rejected[]} [earlier] Those of the same file that have their ids.
 * @returns {Promise<Rejected[]>} Both.
 */
export async function withItemIds(rejected, isBackup, pause, earlier = []) {
  if (rejected.length === 0) return earlier;
  const fileValues = new Map(Object.entries(countBy(earlier, 'contentId')));
  const items = [...earlier];
  await eachWithPauses(rejected, pause, ({ entity, raw, reasons }) => {
    const id = (!isBackup && raw?.id) || stableId(entity + JSON.stringify(raw));
    const place = fileValues.get(id) ?? 0;
    fileValues.set(id, place + 1);
    items.push({ entity, raw, reasons, contentId: id, itemId: place ? stableId(`${id} ${place}`) : id });
  });
  return items;
}

/**
 * @param {Rejected[]} rejected
 * @param {boolean} isBackup
 * @param {LocalLog} local
 * @returns {Promise<{ corrected: Set<Rejected>, discarded: Set<Rejected> }>}
 */
export async function findSettled(rejected, isBackup, local) {
  const [corrected, discarded] = [new Set(), new Set()];
  for (const entity of ENTITIES) {
    const items = rejected.filter((item) => item.entity === entity);
    const entries = await local.entriesById(
      entity,
      items.map(({ itemId }) => itemId),
    );
    /** @param {Rejected} item */
    const localIdOf = ({ itemId, raw }) => entries.get(itemId)?.localId ?? (typeof raw?.id === 'string' ? raw.id : '');
    const times = await local.updateTimes(entity, items.map(localIdOf));
    for (const item of items) {
      const localTime = times.get(localIdOf(item));
      if (entries.has(item.itemId)) (localTime ? corrected : discarded).add(item);
      // Release 1.0.0 remembered nothing, but a corrected record kept its id and got a later update time.
      else if (localTime && (!isBackup || localTime > item.raw.updatedAt)) corrected.add(item);
    }
  }
  return { corrected, discarded };
}

/** @typedef {Pick<Rejected, 'entity' | 'reasons'> & { count: number }} Cause */

/**
 * How many items have each set of reasons, in the order of the file.
 * @param {Rejected[]} items
 * @param {Pause} pause
 */
export async function countCauses(items, pause) {
  /** @type {Map<string, Cause>} */
  const causes = new Map();
  await eachWithPauses(items, pause, ({ entity, reasons }) => {
    const key = entity + JSON.stringify(reasons);
    const cause = causes.get(key);
    if (cause) cause.count += 1;
    else causes.set(key, { entity, reasons, count: 1 });
  });
  return [...causes.values()];
}
