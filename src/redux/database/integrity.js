import { UserError } from '@/redux/model/problems/errors';

/** @import { Sql } from './database' */

/** About 2,000 shots. Checking that many blocks the queue for less than a frame, where 100,000 take a second. */
const QUICKLY_CHECKED_PAGES = 150;

/**
 * Throws when any page is damaged, including an index that skips rows without an error.
 * @param {Sql} sql
 */
export async function checkEveryPage(sql) {
  const { integrity_check: verdict } = await sql.one('PRAGMA integrity_check(1)');
  if (verdict !== 'ok') throw new UserError({ code: 'logDamaged' });
}

/** @param {Sql} sql */
export async function checkIfQuick(sql) {
  const { page_count: pages } = await sql.one('PRAGMA page_count');
  if (pages <= QUICKLY_CHECKED_PAGES) await checkEveryPage(sql);
}
