// A record that cannot be stored goes to quarantine, once. If the user has corrected or discarded it there, importing
// its file again does not bring it back.
import countBy from 'lodash/countBy';

import { ENTITIES } from '@/redux/model/records/records';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { byId, stableId } from '@/redux/model/values/ids';
import { isForeign } from './importEntries';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Reading } from '@/redux/model/readers/reading' */
/** @import { LocalLog } from './localLog' */
/** @typedef {Omit<Reading['rejected'][number], 'raw'> & { raw: any, contentId: string, itemId: string }} Rejected */

/**
 * Gives each rejected record an id that is the same at every import, from its content and its place among identical ones.
 * A row of another app's file keeps the id that its reader gave it, since that stays the same across releases.
 * @param {(Reading['rejected'][number] & { raw: any })[]} rejected
 * @param {boolean} isBackup
 * @param {Pause} pause
 * @param {Rejected[]} [earlier] Those of the same file that have their ids already.
 * @returns {Promise<Rejected[]>} Both lists.
 */
export async function withItemIds(rejected, isBackup, pause, earlier = []) {
  if (rejected.length === 0) return earlier;
  const counts = new Map(Object.entries(countBy(earlier, 'contentId')));
  const items = [...earlier];
  await eachWithPauses(rejected, pause, ({ entity, raw, reasons }) => {
    const id = (!isBackup && raw?.id) || stableId(entity + JSON.stringify(raw));
    const place = counts.get(id) ?? 0;
    counts.set(id, place + 1);
    items.push({ entity, raw, reasons, contentId: id, itemId: place ? stableId(`${id} ${place}`) : id });
  });
  return items;
}

/**
 * The records that the user has already dealt with in quarantine.
 * @param {Rejected[]} rejected
 * @param {boolean} isBackup
 * @param {LocalLog} local
 * @returns {Promise<{ corrected: Set<Rejected>, discarded: Set<Rejected> }>}
 */
export async function findSettled(rejected, isBackup, local) {
  const [corrected, discarded] = [new Set(), new Set()];
  for (const entity of ENTITIES) {
    const items = rejected.filter((item) => item.entity === entity);
    const ids = items.map(({ itemId }) => itemId);
    const entries = byId((await local.entriesById(entity, ids)).filter(isForeign));
    /** @param {Rejected} item */
    const localIdOf = ({ itemId, raw }) => entries.get(itemId)?.localId ?? (typeof raw?.id === 'string' ? raw.id : '');
    const times = await local.updateTimes(entity, items.map(localIdOf));
    for (const item of items) {
      const localTime = times.get(localIdOf(item));
      if (entries.has(item.itemId)) (localTime ? corrected : discarded).add(item);
      // Release 1.0.0 wrote no import entries, but a corrected record kept its id and got a later update time.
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
