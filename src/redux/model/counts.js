import { ENTITIES, ENTITY_NAMES, LIBRARY_KINDS } from './records';
import { countOf } from './text';

/** @import { Entity } from './records' */
/** @typedef {Record<Entity, number>} Counts */

/**
 * @template T
 * @param {(entity: Entity, index: number) => T} valueOf
 */
export const byEntity = (valueOf) =>
  /** @type {Record<Entity, T>} */ (
    Object.fromEntries(ENTITIES.map((entity, index) => [entity, valueOf(entity, index)]))
  );

/** @param {Counts} counts */
export const totalOf = (counts) => ENTITIES.reduce((total, entity) => total + counts[entity], 0);

/**
 * "3 shots, 2 beans, 1 grinder". Shots are named even when there are none.
 * @param {Counts} counts
 */
export const describeCounts = (counts) =>
  [
    countOf(counts.shots, 'shot'),
    ...LIBRARY_KINDS.filter((kind) => counts[kind] > 0).map((kind) => countOf(counts[kind], ENTITY_NAMES[kind].one)),
  ].join(', ');
