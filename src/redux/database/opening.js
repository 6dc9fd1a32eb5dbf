// The ways to get a connection that is ready for the app's queries.
import { isLogDamaged, problemOf, UserError } from '@/redux/model/problems/errors';
import { wait } from '@/redux/model/values/wait';
import { salvageWhole } from './salvage';
import { transaction } from './transaction';

/** @import { Sql } from './database' */
/** @import { LogFiles } from './logFiles' */

/** The waits before each new try at opening. A page that was just closed holds the files for a moment longer. */
const RETRY_MS = [200, 600, 1500];

// Large pages mean fewer reads on the web, where each one is a slow call. The cache holds what a search of 100,000 shots reads.
export const SETTINGS =
  'PRAGMA page_size = 16384; PRAGMA cache_size = -16384; PRAGMA temp_store = MEMORY; PRAGMA cell_size_check = ON';

/**
 * Fills a blank database in one transaction.
 * @template T
 * @param {Sql} blank
 * @param {() => Promise<T>} fill It makes the tables too. Foreign keys are off.
 */
export async function fillBlank(blank, fill) {
  await blank.exec(`${SETTINGS}; PRAGMA foreign_keys = OFF`);
  const result = await transaction(blank, fill);
  await blank.exec('PRAGMA foreign_keys = ON');
  return result;
}

/**
 * A read-only copy of a log in memory, at the latest version.
 * @param {LogFiles} files
 * @param {Sql} log
 */
export async function copyToMemory(files, log) {
  const copy = await files.openInMemory();
  await fillBlank(copy, () => salvageWhole(log, copy));
  await log.exec('PRAGMA writable_schema = OFF');
  await copy.exec('PRAGMA query_only = ON');
  return copy;
}

/**
 * @param {() => Promise<Sql>} open
 * @returns {Promise<Sql>}
 */
export const withRetries = (open, waits = RETRY_MS) =>
  open().catch(async (error) => {
    if (error instanceof UserError) throw error;
    if (isLogDamaged(error) || waits.length === 0)
      throw new UserError({ code: 'logUnopened', cause: problemOf(error) });
    await wait(waits[0]);
    return withRetries(open, waits.slice(1));
  });
