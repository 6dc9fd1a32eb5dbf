import { bothOf } from '@/redux/model/values/bothOf';

/** Larger pages are no quicker, block a phone's screen for longer, and use more memory. */
export const RECORDS_PER_PAGE = 500;

/**
 * Visits page after page, until one is not full.
 * @template T
 * @param {(last: T | undefined) => Promise<T[]>} selectAfter
 * @param {(page: T[]) => unknown} visit
 */
export async function eachPage(selectAfter, visit, size = RECORDS_PER_PAGE) {
  let page = await selectAfter(undefined);
  while (page.length > 0) {
    // The database works on the next page while this one is visited, so its query has to leave its queue first.
    const next = page.length === size ? selectAfter(page.at(-1)) : [];
    [page] = await bothOf(next, Promise.resolve(page).then(visit));
  }
}
