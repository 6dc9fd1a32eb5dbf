// One connection and one queue. expo-sqlite's own transactions let overlapping calls leave rows behind.
import { describeError, UserError } from '../model/errors';
import { MIGRATIONS } from './migrations';

/** @typedef {(string | number | null)[]} Params */

/**
 * The thin driver that SQL runs on.
 * @typedef {object} Sql
 * @property {(statements: string) => Promise<void>} exec
 * @property {(statement: string, params?: Params) => Promise<{ changes: number }>} run
 * @property {(query: string, params?: Params) => Promise<any[]>} all
 */

/** @typedef {ReturnType<typeof createDatabase>} Database */

/**
 * Runs a job whole or not at all.
 * @template T
 * @param {Sql} sql
 * @param {() => Promise<T>} job
 */
export async function transaction(sql, job) {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After "disk full" SQLite has rolled back by itself, and ROLLBACK throws: the first error is the cause.
    await sql.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** @param {Sql} sql */
async function migrate(sql) {
  const [{ user_version: version }] = await sql.all('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new UserError('This log was saved by a newer version of the app. Update the app to open it.');
  }
  for (let next = version; next < MIGRATIONS.length; next += 1) {
    await transaction(sql, () => sql.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
}

/** @param {() => Promise<Sql>} openDriver */
async function connect(openDriver) {
  try {
    const sql = await openDriver();
    // Large pages mean fewer reads on the web, where each one is a slow call.
    await sql.exec(
      'PRAGMA page_size = 16384; PRAGMA foreign_keys = ON; PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY',
    );
    await migrate(sql);
    return sql;
  } catch (error) {
    throw error instanceof UserError ? error : new UserError(`The log could not be opened: ${describeError(error)}`);
  }
}

/**
 * Starts to open the database at once. If that fails, every job fails with the cause.
 * @param {() => Promise<Sql>} openDriver
 */
export function createDatabase(openDriver) {
  const connection = connect(openDriver);
  /** @type {Promise<unknown>} */
  let lastJob = connection.catch(() => {});

  /**
   * Runs a job with the connection to itself, after those before it.
   * @template T
   * @param {(sql: Sql) => Promise<T>} job
   */
  function enqueue(job) {
    const result = lastJob.then(async () => job(await connection));
    lastJob = result.catch(() => {});
    return result;
  }

  /**
   * Runs a job as one queued transaction.
   * @template T
   * @param {(sql: Sql) => Promise<T>} job
   */
  const write = (job) => enqueue((sql) => transaction(sql, () => job(sql)));

  return { enqueue, write };
}
