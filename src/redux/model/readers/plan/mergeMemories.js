import { ENTITIES } from '@/redux/model/records/records';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { Memory } from './memory' */
/** @import { Step } from './versions' */

/**
 * What a log takes over from a backup's memory of imports. What it remembers of a record stays, unless it takes the
 * backup's version of that record, to which the backup's memory belongs.
 * @param {Record<Entity, Memory[]>} memories
 * @param {Step[]} steps
 * @param {LocalLog} local
 * @returns {Promise<Memory[]>}
 */
export async function mergeMemories(memories, steps, local) {
  const taken = steps.filter(({ offer }) => offer?.choice === 'file');
  /** Each log has its own token for a file. A row that both remember gives the local one. */
  const sources = new Map();
  const merged = [];
  for (const entity of ENTITIES) {
    const takenIds = new Set(taken.filter((step) => step.entity === entity).map(({ record }) => record.id));
    const known = await local.recall(
      entity,
      memories[entity].map(({ id }) => id),
    );
    for (const memory of memories[entity]) {
      const ours = known.get(memory.id);
      if (entity === 'shots' && memory.source && ours?.source) sources.set(memory.source, ours.source);
      if (!ours || takenIds.has(memory.localId)) merged.push(memory);
    }
  }
  return merged.map((memory) => ({ ...memory, source: sources.get(memory.source) ?? memory.source }));
}
