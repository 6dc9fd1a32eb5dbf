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
  const taken = steps.filter(({ offer }) => offer?.choice === 'file');
  /** Each log has its own token for a file. A row that both remember gives the local one. */
  const sources = new Map();
  const merged = [];
  for (const entity of ENTITIES) {
    const takenIds = new Set(taken.filter((step) => step.entity === entity).map(({ record }) => record.id));
    const known = await local.entriesById(
      entity,
      entries[entity].map(({ id }) => id),
    );
    for (const entry of entries[entity]) {
      const ours = known.get(entry.id);
      if (entity === 'shots' && entry.source && ours?.source) sources.set(entry.source, ours.source);
      if (!ours || takenIds.has(entry.localId)) merged.push(entry);
    }
  }
  return merged.map((entry) => ({ ...entry, source: sources.get(entry.source) ?? entry.source }));
}
