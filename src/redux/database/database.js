// One connection and one queue. expo-sqlite's own transactions let overlapping calls leave rows behind.
import { problemOf, UserError } from '@/redux/model/problems/errors';
import { MIGRATIONS } from './migrations';

/** @typedef {(string | number | null)[]} Params */

/**
 * The thin driver that SQL runs on.
 * @typedef {object} Sql
 * @property {(statements: string) => Promise<void>} exec
 * @property {(statement: string, params?: Params) => Promise<{ changes: number }>} run
 * @property {(query: string, params?: Params) => Promise<any[]>} all
 */

/**
 * Database files beside the one in use.
 * @typedef {object} Spares
 * @property {() => Promise<Sql>} open The next file, which is not the log yet.
 * @property {() => Promise<void>} adopt Makes that file the log, and sets the one in use aside.
 * @property {() => Promise<void>} eraseSetAside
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
    throw new UserError({ code: 'logIsNewer' });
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
    throw error instanceof UserError ? error : new UserError({ code: 'logUnopened', cause: problemOf(error) });
  }
}

/**
 * Starts to open the database at once. If that fails, every job fails with the cause.
 * @param {() => Promise<Sql>} openDriver
 * @param {Spares} spares
 */
export function createDatabase(openDriver, spares) {
  let connection = connect(openDriver);
  /** @type {Promise<unknown>} */
  let lastJob = connection.catch(() => {});

  /**
   * @template T
   * @param {() => Promise<T>} job
   */
  function inTurn(job) {
    const result = lastJob.then(job);
    lastJob = result.catch(() => {});
    return result;
  }

  /**
   * Runs a job with the connection to itself, after those before it.
   * @template T
   * @param {(sql: Sql) => Promise<T>} job
   */
  const enqueue = (job) => inTurn(async () => job(await connection));

  /**
   * Runs a job as one queued transaction.
   * @template T
   * @param {(sql: Sql) => Promise<T>} job
   */
  const write = (job) => enqueue((sql) => transaction(sql, () => job(sql)));

  /**
   * Fills a new database, which becomes the log only once that has succeeded. The old file is not touched.
   * @template T
   * @param {(sql: Sql) => Promise<T>} fill
   */
  const rebuild = (fill) =>
    inTurn(async () => {
      const sql = await connect(spares.open);
      const result = await fill(sql);
      await spares.adopt();
      connection = Promise.resolve(sql);
      return result;
    });

  return { enqueue, write, rebuild, eraseSetAside: () => inTurn(() => spares.eraseSetAside()) };
}
