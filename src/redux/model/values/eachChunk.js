/**
 * Visits a list a few items at a time, and lets the screen draw in between.
 * @template T
 * @param {T[]} items
 * @param {number} size
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 * @param {(some: T[]) => unknown} visit
 */
export async function eachChunk(items, size, pause, visit) {
  for (let start = 0; start < items.length; start += size) {
    await pause(start, items.length);
    await visit(items.slice(start, start + size));
  }
}
