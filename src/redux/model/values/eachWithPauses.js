const RECORDS_PER_PAUSE = 100;

/**
 * Visits every item, and lets the screen draw in between.
 * @template T
 * @param {T[]} items
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 * @param {(item: T, index: number) => void} visit
 */
export async function eachWithPauses(items, pause, visit) {
  for (let start = 0; start < items.length; start += RECORDS_PER_PAUSE) {
    if (start > 0) await pause(start, items.length);
    const end = Math.min(start + RECORDS_PER_PAUSE, items.length);
    for (let index = start; index < end; index += 1) visit(items[index], index);
  }
}
