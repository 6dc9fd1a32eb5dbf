import { changedKeys } from '@/redux/model/records/edits';
import { ENTITIES } from '@/redux/model/records/records';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Step } from './versions' */

/**
 * What a log takes over from a backup's entry of imports. What it remembers of a record stays, unless it takes the
 * backup's version of that record, to which the backup's entry belongs.
 * @param {Record<Entity, ImportEntry[]>} entries
 * @param {Step[]} steps
 * @param {LocalLog} local
 * @returns {Promise<ImportEntry[]>}
 */
export async function mergeImportEntries(entries, steps, local) {
  const changed = steps.filter(({ before, after }) => before && after);
  /** Each log has its own token for a file. A row that both remember gives the local one. */
  const sources = new Map();
  const merged = [];
  for (const entity of ENTITIES) {
    const takenKeys = new Map(
      changed
        .filter((step) => step.entity === entity)
        .map(({ before = {}, after = {} }) => [after.id, changedKeys(before, after)]),
    );
    const known = await local.entriesById(
      entity,
      entries[entity].map(({ id }) => id),
    );
    for (const entry of entries[entity]) {
      const ours = known.get(entry.id);
      if (entity === 'shots' && entry.source && ours?.source) sources.set(entry.source, ours.source);
      const isNewer = takenKeys.get(entry.localId)?.some((key) => entry.fileValues?.[key] !== ours?.fileValues?.[key]);
      if (!ours || isNewer) merged.push(entry);
    }
  }
  return merged.map((entry) => ({ ...entry, source: sources.get(entry.source) ?? entry.source }));
}
