/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */

const RECORDS_PER_PAUSE = 100;

/**
 * Visits every item, and lets the screen draw in between.
 * @template T
 * @param {T[]} items
 * @param {Pause} pause
 * @param {(item: T, index: number) => void} visit
 */
export async function eachWithPauses(items, pause, visit) {
  for (let start = 0; start < items.length; start += RECORDS_PER_PAUSE) {
    if (start > 0) await pause(start, items.length);
    const end = Math.min(start + RECORDS_PER_PAUSE, items.length);
    for (let index = start; index < end; index += 1) visit(items[index], index);
  }
}

/**
 * @template T, U
 * @param {T[]} items
 * @param {Pause} pause
 * @param {(item: T, index: number) => U} map
 */
export async function mapWithPauses(items, pause, map) {
  /** @type {U[]} */
  const mapped = [];
  await eachWithPauses(items, pause, (item, index) => mapped.push(map(item, index)));
  return mapped;
}

/**
 * @template T
 * @param {T[]} items
 * @param {Pause} pause
 * @param {(item: T) => unknown} isKept
 */
export async function filterWithPauses(items, pause, isKept) {
  /** @type {T[]} */
  const kept = [];
  await eachWithPauses(items, pause, (item) => isKept(item) && kept.push(item));
  return kept;
}

/**
 * @template T
 * @param {T[]} items
 * @param {Pause} pause
 * @param {(item: T) => unknown} test
 */
export async function partitionWithPauses(items, pause, test) {
  /** @type {[passed: T[], failed: T[]]} */
  const parts = [[], []];
  await eachWithPauses(items, pause, (item) => parts[test(item) ? 0 : 1].push(item));
  return parts;
}
