// Brings every write to a second file. The cost is that of the rows written, whatever the size of the log.
import { dropRepeats, markCopied, selectUncopied } from '@/redux/database/uncopiedRows';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { keptRowsOf } from '@/redux/transfer/log/sideTables';
import { appendEntry, currentChangeFile } from './changeFiles';

/** @import { Services } from '@/redux/store' */

/**
 * Appends one entry. The database is free for other jobs while the file is written.
 * @param {Services} services
 * @returns {Promise<{ isFull: boolean } | null>} null if there was nothing to append.
 */
async function copyPage({ database, device }) {
  const page = await database
    .enqueueQuietly(async (sql) => {
      const uncopied = !database.isReadOnly() && (await selectUncopied(sql, RECORDS_PER_PAGE, keptRowsOf));
      if (!uncopied) return null;
      // The append takes its turn in the folder within this job, so an erasure that follows removes what it wrote.
      const serial = await currentChangeFile(device);
      return { sql, ...uncopied, appending: appendEntry(device, serial, uncopied.changes) };
    })
    // The screens say why a log cannot be read.
    .catch(() => null);
  if (!page) return null;
  await page.appending;
  // After a repair or an erasure, the span would name other rows.
  await database.enqueueQuietly(async (sql) => sql === page.sql && markCopied(sql, page.span));
  return page;
}

/**
 * Call it one at a time. Rows that it fails to append stay listed for the next call.
 * @param {Services} services
 */
export async function copyChanges(services) {
  const { database } = services;
  const copyNext = () => database.withRoom(() => copyPage(services));
  const first = await copyNext();
  if (!first) return;
  // If this fails, some rows are only appended twice.
  if (first.isFull) await database.enqueueQuietly(dropRepeats).catch(() => {});
  while (await copyNext());
}
