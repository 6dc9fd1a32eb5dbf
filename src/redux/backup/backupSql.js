import { OLDEST_FIRST, selectRecords } from '../database/tables';
import { createJsonObject, wrapBackup } from '../model/backupFormat';
import { totalOf } from '../model/counts';
import { ENTITIES } from '../model/records';
import { selectCounts } from './countSql';

/** @import { Sql } from '../database/database' */
/** @import { Sha256 } from '../model/backupFormat' */
/** @import { Pause } from '../model/importing/fileLimits' */
/** @import { Preferences } from '../model/preferences' */
/** @import { Entity } from '../model/records' */

export const RECORDS_PER_PAGE = 2000;

/**
 * Visits page after page, until one is not full.
 * @template T
 * @param {(last: T | undefined) => Promise<T[]>} selectAfter
 * @param {(page: T[]) => void | Promise<void>} visit
 */
export async function eachPage(selectAfter, visit) {
  let page = await selectAfter(undefined);
  while (page.length > 0) {
    // The database reads the next page while this one is visited.
    const next = page.length === RECORDS_PER_PAGE ? selectAfter(page.at(-1)) : [];
    [page] = await Promise.all([next, visit(page)]);
  }
}

/**
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {any} last
 */
function selectRecordsAfter(sql, entity, last) {
  const limit = `LIMIT ${RECORDS_PER_PAGE}`;
  if (entity !== 'shots') return selectRecords(sql, entity, `WHERE id > ? ORDER BY id ${limit}`, [last?.id ?? '']);
  const key = last ? [last.pulledAt, last.createdAt, last.id] : ['', '', ''];
  return selectRecords(sql, entity, `WHERE (pulledAt, createdAt, id) > (?, ?, ?) ${OLDEST_FIRST} ${limit}`, key);
}

/**
 * The whole log as the pieces of a backup file. Call it within one queued job, so that no save falls between pages.
 * @param {Sql} sql
 * @param {{ createdAt: string, preferences: Preferences, sha256: Sha256, pause: Pause }} context
 */
export async function selectBackup(sql, { createdAt, preferences, sha256, pause }) {
  const counts = await selectCounts(sql);
  const data = createJsonObject();
  let done = 0;
  for (const entity of ENTITIES) {
    await data.addList(entity, (append) =>
      eachPage(
        (last) => selectRecordsAfter(sql, entity, last),
        (/** @type {unknown[]} */ page) => {
          append(page);
          done += page.length;
          return pause(done, totalOf(counts));
        },
      ),
    );
  }
  // A damaged index can skip rows without an error.
  if (done !== totalOf(counts)) throw new Error('The database disk image is malformed.');
  data.addValue('preferences', preferences);
  return { counts, pieces: await wrapBackup(data.finish(), createdAt, sha256) };
}
