import { OLDEST_FIRST, selectRecords } from '@/redux/database/tables';
import { createJsonObject, wrapBackup } from '@/redux/model/formats/backupFormat';
import { UserError } from '@/redux/model/problems/errors';
import { totalOf } from '@/redux/model/records/counts';
import { ENTITIES } from '@/redux/model/records/records';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { addMemories } from './memorySql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Sha256 } from '@/redux/model/formats/backupFormat' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Preferences } from '@/redux/model/records/preferences' */
/** @import { Entity } from '@/redux/model/records/records' */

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
  if (done !== totalOf(counts)) throw new UserError({ code: 'logDamaged' });
  await addMemories(sql, data);
  data.addValue('preferences', preferences);
  return { counts, pieces: await wrapBackup(data.finish(), createdAt, sha256) };
}
