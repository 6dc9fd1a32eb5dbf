// A change to many records leaves each only just newer than it was, so an edit on another device wins against it, even
// an earlier one. That edit cannot have been meant against the change, so both hold.
import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import min from 'lodash/min';
import pickBy from 'lodash/pickBy';

import { withBulkChanges } from '@/redux/model/records/edits';
import { keyOfItem } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { areSavesApart } from './versions';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Arrival } from './inLocalIds' */
/** @import { LocalLog } from './localLog' */
/** @import { Values } from './versions' */

/**
 * @param {Record<Entity, Arrival[]>} arrivals
 * @param {Record<Entity, Map<string, Values>>} stored Their local versions.
 * @param {LocalLog} local
 * @returns {Promise<Map<Values, Values>>} The file's records that predate such a change here, as it would have left them.
 */
export async function findOvertaken(arrivals, stored, local) {
  const newer = ENTITIES.flatMap((entity) =>
    arrivals[entity].flatMap(({ record }) => {
      const before = stored[entity].get(record.id);
      return before && record.updatedAt > before.updatedAt ? { entity, record, before } : [];
    }),
  );
  const since = min(newer.map(({ record }) => record.updatedAt));
  const edits = groupBy(since ? await local.editsSince(since) : [], keyOfItem);
  const overtaken = new Map();
  for (const { entity, record, before } of isEmpty(edits) ? [] : newer) {
    const made = edits[keyOfItem({ entity, id: record.id })];
    if (!made || !areSavesApart(record, before)) continue;
    const changed = { ...record };
    for (const { from, to, madeAt } of made) {
      if (madeAt > record.updatedAt)
        Object.assign(
          changed,
          pickBy(to, (_, key) => changed[key] === from[key]),
        );
    }
    const kept = pickBy(changed, (value, key) => value !== record[key] && value === before[key]);
    if (!isEmpty(kept)) overtaken.set(record, withBulkChanges(/** @type {any} */ (record), kept));
  }
  return overtaken;
}
