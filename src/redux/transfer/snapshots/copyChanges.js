// Brings every write to a second file. The cost is that of the rows written, whatever the size of the log.
import { markCopied, selectUncopied } from '@/redux/database/uncopiedRows';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { keptRowsOf } from '@/redux/transfer/log/sideTables';
import { appendEntry, currentChangeFile } from './changeFiles';

/** @import { Services } from '@/redux/store' */

/**
 * Appends one entry. The database is free for other jobs while the file is written.
 * @param {Services} services
 * @returns {Promise<boolean>} Whether there was anything to append.
 */
async function copyPage({ database, device }) {
  const page = await database
    .enqueueQuietly(async (sql) => {
      const uncopied = !database.isReadOnly() && (await selectUncopied(sql, RECORDS_PER_PAGE, keptRowsOf));
      if (!uncopied) return null;
      // The append takes its turn in the folder within this job, so an erasure that follows removes what it wrote.
      const serial = await currentChangeFile(device);
      return { sql, span: uncopied.span, appending: appendEntry(device, serial, uncopied.changes) };
    })
    // The screens say why a log cannot be read.
    .catch(() => null);
  if (!page) return false;
  await page.appending;
  // After a repair or an erasure, the span would name other rows.
  await database.enqueueQuietly(async (sql) => sql === page.sql && markCopied(sql, page.span));
  return true;
}

/**
 * Call it one at a time. Rows that it fails to append stay listed for the next call.
 * @param {Services} services
 */
export async function copyChanges(services) {
  while (await services.database.withRoom(() => copyPage(services)));
}
