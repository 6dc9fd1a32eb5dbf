// Sums over shots. Those of each full block of rows are stored, so that the summary of a whole log reads
// one row for each block. A trigger drops a block's sums when any of its shots changes.
import { RATING_KEYS } from '../model/fields';

/** @import { Params, Sql } from './database' */
/** @typedef {Record<string, number | null>} Totals `count`, and `<key>_n`, `_sum`, `_min` and `_max`. */

/** A block is the shots whose `serial >> 11` is the same. The triggers in migrations.js have this number too. */
const BLOCK_BITS = 11;

/** Division by a zero dose gives null, which every aggregate leaves out. */
export const MEASURES = { doseG: 'doseG', yieldG: 'yieldG', timeS: 'timeS', ratio: 'yieldG / doseG' };

const COLUMNS = [
  'count(*) AS count',
  ...[...Object.entries(MEASURES), ...RATING_KEYS.map((key) => [key, key])].map(
    ([key, value]) => `count(${value}) AS ${key}_n, total(${value}) AS ${key}_sum`,
  ),
  ...Object.entries(MEASURES).map(([key, value]) => `min(${value}) AS ${key}_min, max(${value}) AS ${key}_max`),
].join(', ');

/**
 * @param {Sql} sql
 * @param {string} clauses
 * @param {Params} params
 * @returns {Promise<Totals>}
 */
export const selectTotals = async (sql, clauses, params) =>
  (await sql.all(`SELECT ${COLUMNS} FROM shots ${clauses}`, params))[0];

/**
 * @param {Sql} sql
 * @param {number} block
 */
const sumBlock = (sql, block) =>
  selectTotals(sql, 'WHERE serial >= ? AND serial < ?', [block << BLOCK_BITS, (block + 1) << BLOCK_BITS]);

/** Every block up to the one that is being filled, with its stored sums or null. */
const BLOCKS = `
  WITH RECURSIVE blocks (block) AS (
    SELECT 0 UNION ALL SELECT block + 1 FROM blocks WHERE block < (SELECT max(serial) FROM shots) >> ${BLOCK_BITS}
  ) SELECT block, totals FROM blocks LEFT JOIN shot_totals USING (block)`;

/**
 * The sums of the whole log, block by block.
 * @param {Sql} sql
 */
export async function selectBlockTotals(sql) {
  /** @type {Totals[]} */
  const parts = [];
  for (const { block, totals } of await sql.all(BLOCKS))
    parts.push(totals ? JSON.parse(totals) : await sumBlock(sql, block));
  return parts;
}

/**
 * Stores the sums of the full blocks that lack them.
 * @param {Sql} sql
 */
export async function storeBlockTotals(sql) {
  const unsummed = await sql.all(
    `${BLOCKS} WHERE totals IS NULL AND block < (SELECT max(serial) FROM shots) >> ${BLOCK_BITS}`,
  );
  for (const { block } of unsummed) {
    await sql.run('INSERT INTO shot_totals (block, totals) VALUES (?, ?)', [
      block,
      JSON.stringify(await sumBlock(sql, block)),
    ]);
  }
}
