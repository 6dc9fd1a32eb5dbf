/** It holds the indexes of 100,000 shots. */
const CACHE_KB = 16_384;

/**
 * For work that looks up or changes every shot, which with the everyday cache would read the same pages again and again.
 * @template T
 * @param {import('@/redux/database/database').Sql} sql
 * @param {() => Promise<T>} work
 */
export async function withLargeCache(sql, work) {
  const [{ cache_size: usual }] = await sql.all('PRAGMA cache_size');
  await sql.exec(`PRAGMA cache_size = -${CACHE_KB}`);
  return work().finally(() => sql.exec(`PRAGMA cache_size = ${usual}`).catch(() => {}));
}
