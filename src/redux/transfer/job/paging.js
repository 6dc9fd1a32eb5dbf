/** Larger pages are no quicker, hold a phone for longer, and make an engine's young heap grow. */
export const RECORDS_PER_PAGE = 500;

/**
 * Visits page after page, until one is not full.
 * @template T
 * @param {(last: T | undefined) => Promise<T[]>} selectAfter
 * @param {(page: T[]) => void | Promise<void>} visit
 */
export async function eachPage(selectAfter, visit, size = RECORDS_PER_PAGE) {
  let page = await selectAfter(undefined);
  while (page.length > 0) {
    // The database reads the next page while this one is visited.
    const next = page.length === size ? selectAfter(page.at(-1)) : [];
    [page] = await Promise.all([next, visit(page)]);
  }
}

/**
 * For a step of one pass over the whole log, which would fill SQLite's cache with pages that it does not read again.
 * @template T
 * @param {import('@/redux/database/database').Sql} sql
 * @param {() => Promise<T>} select
 */
export const uncached = (sql, select) => sql.exec('PRAGMA shrink_memory').then(select);
