import groupBy from 'lodash/groupBy';

import { changedKeys } from '@/redux/model/records/edits';
import { keyOfItem } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { isForeign, isOfRow, OTHER_DEVICE } from './importEntries';

/** @import { ImportEntry } from './importEntries' */

/**
 * Whether two logs' entries with one id are about the same record of the same file.
 * @param {ImportEntry} a
 * @param {ImportEntry} b
 */
const areCounterparts = (a, b) =>
  a.source === b.source || (isForeign(a) && isForeign(b) && (!isOfRow(a) || a.localId === b.localId));

/**
 * The entries that this log takes over from a backup. It keeps its own entry for a record, unless the backup brings a
 * value that came from a later version of the file.
 * @param {Record<ImportEntry['entity'], ImportEntry[]>} entries With local ids.
 * @param {import('./versions').Step[]} steps
 * @param {import('./localLog').LocalLog} local
 * @returns {Promise<ImportEntry[]>}
 */
export async function mergeImportEntries(entries, steps, local) {
  const takenKeys = new Map();
  for (const { entity, before, after } of steps) {
    if (before && after) takenKeys.set(keyOfItem({ entity, id: after.id }), changedKeys(before, after));
  }
  /** Each log has its own token for a sheet. A row that both have imported tells which two belong together. */
  const tokens = new Map();
  const merged = [];
  for (const entity of ENTITIES) {
    const ids = entries[entity].map(({ id }) => id);
    const oursById = groupBy(await local.entriesById(entity, ids), ({ id }) => `:${id}`);
    for (const entry of entries[entity].filter(
      ({ id, localId, source }) => source !== OTHER_DEVICE || id !== localId,
    )) {
      const ours = oursById[`:${entry.id}`]?.find((other) => areCounterparts(entry, other));
      if (isOfRow(entry) && entry.source && ours?.source) tokens.set(entry.source, ours.source);
      /** @param {string} key */
      const differs = (key) => entry.fileValues?.[key] !== ours?.fileValues?.[key];
      if (!ours) merged.push(entry);
      else if (takenKeys.get(keyOfItem({ entity, id: entry.localId }))?.some(differs))
        merged.push({ ...entry, source: ours.source });
    }
  }
  return merged.map((entry) => ({ ...entry, source: (isOfRow(entry) && tokens.get(entry.source)) || entry.source }));
}
