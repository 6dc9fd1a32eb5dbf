import { countOf } from '@/redux/model/values/countOf';
import { formatCount } from '@/redux/model/values/text';
import { ENTITIES, ENTITY_NAMES, isOptional } from './records';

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

/** The order in which people think of them. */
const SHOTS_FIRST = /** @type {Entity[]} */ ([...new Set(['shots', ...ENTITIES])]);

/**
 * The kinds of which there are any. Shots come first, and are named even when there are none.
 * @param {(entity: Entity) => number} countOfKind
 */
export const kindsToName = (countOfKind) =>
  SHOTS_FIRST.filter((entity, place) => place === 0 || countOfKind(entity) > 0);

/**
 * "3 shots, 2 beans, 1 grinder".
 * @param {Counts} counts
 */
export const describeCounts = (counts) =>
  kindsToName((entity) => counts[entity])
    .map((entity) => countOf(counts[entity], entity))
    .join(', ');

/**
 * @param {Counts} counts
 * @returns {[label: string, count: string][]}
 */
export const listCounts = (counts) =>
  SHOTS_FIRST.filter((entity) => !isOptional(entity) || counts[entity] > 0).map((entity) => [
    ENTITY_NAMES[entity].titles(),
    formatCount(counts[entity]),
  ]);
