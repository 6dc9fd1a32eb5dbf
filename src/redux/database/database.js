// One connection and one queue. expo-sqlite's own transactions let overlapping calls leave rows behind.
import { isLogDamaged, isLogUnreadable, mayBeDiskFull, UserError } from '@/redux/model/problems/errors';
import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { copyToMemory, fillBlank, SETTINGS, withRetries } from './opening';
import { salvageWhole } from './salvage';
import { LATEST_VERSION, migrate, selectWriteCount } from './schema';
import { transaction } from './transaction';
import { watchWrites } from './uncopiedRows';

export { transaction };

/** @import { LogFiles } from './logFiles' */
/** @typedef {(string | number | null)[]} Params */

/**
 * The thin driver that SQL runs on.
 * @typedef {object} Sql
 * @property {(statements: string) => Promise<void>} exec
 * @property {(statement: string, params?: Params) => Promise<{ changes: number }>} run
 * @property {(query: string, params?: Params) => Promise<any[]>} all
 * @property {(query: string, params?: Params) => Promise<any>} one For a query of at most one row.
 */

/**
 * @typedef {object} Listener
 * @property {(sql: Sql) => Promise<unknown>} beforeMigration It has the connection to itself, at the old version.
 * @property {(event: 'reopened' | 'repaired' | 'damaged' | 'readOnly') => void} onChange What was read before is out of date.
 * @property {() => Promise<boolean>} makeRoom Frees some space if the disk is full, and says whether it did.
 */

/** @typedef {ReturnType<typeof createDatabase>} Database */

/**
 * Starts to open the database at once. If that fails, the jobs that wait fail with the cause, and the next tries again.
 * @param {LogFiles} files
 */
export function createDatabase(files) {
  const inTurn = oneAtATime();
  /** @type {Listener | undefined} */
  let listener;
  let afterJob = () => {};
  /** @type {Promise<Sql>} */
  let connection;
  let [replacements, mayReopen, mayRepair, isGivenUp] = [0, false, true, false];

  /**
   * Takes the place of a log that has no room for its migration, so that it can still be read and exported.
   * @type {import('./logFiles').OpenFile | undefined}
   */
  let readOnlyCopy;

  /**
   * Runs a write again for as long as it fails on a full disk and something gives way.
   * @template T
   * @param {() => Promise<T>} write
   * @returns {Promise<T>}
   */
  const withRoom = (write) =>
    write().catch(async (error) => {
      if (mayBeDiskFull(error) && (await listener?.makeRoom())) return withRoom(write);
      throw error;
    });

  async function dropReadOnlyCopy() {
    await readOnlyCopy?.close();
    [readOnlyCopy, replacements] = [undefined, replacements + 1];
  }

  async function open() {
    const { sql, version } = await files.openLog(`${SETTINGS}; PRAGMA foreign_keys = ON`);
    if (version < LATEST_VERSION) {
      if (version > 0) await listener?.beforeMigration(sql);
      try {
        await withRoom(() => transaction(sql, () => migrate(sql)));
      } catch (error) {
        if (version === 0 || !mayBeDiskFull(error)) throw error;
        if (readOnlyCopy) return readOnlyCopy;
        readOnlyCopy = await copyToMemory(files, sql);
        listener?.onChange('readOnly');
        return readOnlyCopy;
      }
    }
    await dropReadOnlyCopy();
    await watchWrites(sql);
    await files.markLog();
    return sql;
  }

  /** @param {() => void} [onOpen] */
  const connect = (onOpen) =>
    inTurn(() => (connection = withRetries(open))).then(onOpen, (error) => (mayReopen = !isLogUnreadable(error)));

  /**
   * @template T
   * @param {(blank: Sql, old: Sql) => Promise<T>} fill It makes the tables too. Foreign keys are off.
   */
  async function replace(fill) {
    const { sql, result } = await files.replaceLog((blank, old) =>
      fillBlank(blank, async () => {
        const filled = await fill(blank, old);
        await watchWrites(blank);
        return filled;
      }),
    );
    [connection, replacements, mayReopen, isGivenUp] = [Promise.resolve(sql), replacements + 1, false, false];
    return result;
  }

  /** Damage that costs no row is repaired, once after each start. Otherwise nothing more is written to the file. */
  async function meetDamage() {
    isGivenUp = true;
    if (mayRepair) await replace((blank, old) => salvageWhole(old, blank)).catch(() => {});
    mayRepair = false;
    if (isGivenUp) connection = connection.then(() => Promise.reject(new UserError({ code: 'logDamaged' })));
    listener?.onChange(isGivenUp ? 'damaged' : 'repaired');
  }

  /**
   * Runs a job with the connection to itself, after those before it. After a repair it runs again.
   * The code that copies the log uses this, so that its own jobs do not start it again.
   * @template T
   * @param {(sql: Sql) => Promise<T>} job
   */
  function enqueueQuietly(job) {
    if (mayReopen) connect(() => listener?.onChange('reopened'));
    mayReopen = false;
    /** @returns {Promise<T>} */
    const attempt = () =>
      connection.then(job).catch((error) => {
        if (isGivenUp || !isLogDamaged(error)) throw error;
        return meetDamage().then(attempt);
      });
    return inTurn(attempt);
  }

  /**
   * Queues a job like `enqueueQuietly`, and then tells the function given to `watchJobs`.
   * @type {typeof enqueueQuietly}
   */
  const enqueue = (job) => enqueueQuietly(job).finally(afterJob);

  /**
   * Queues a job that stores what the user entered. On a full disk it runs again once an old copy has given way.
   * @template T
   * @param {(sql: Sql) => Promise<T>} job
   */
  function save(job) {
    // There may be room for the migration by now.
    if (readOnlyCopy) connect();
    return enqueue((sql) => withRoom(() => job(sql)));
  }

  /** @param {Sql} sql */
  const revisionOf = async (sql) => `${replacements}.${await selectWriteCount(sql)}`;

  connect();
  return {
    enqueue,
    enqueueQuietly,
    save,
    withRoom,

    /**
     * Runs a `save` as one transaction.
     * @template T
     * @param {(sql: Sql) => Promise<T>} job
     */
    write: (job) => save((sql) => transaction(sql, () => job(sql))),

    isReadOnly: () => Boolean(readOnlyCopy),

    /** A text that changes with every write. */
    revision: () => enqueue(revisionOf),

    /**
     * For a long read that must not block other jobs. Each query queues by itself, and fails if the log has changed.
     * @param {string} revision
     * @returns {Sql}
     */
    asOf(revision) {
      /** @type {<T>(job: (sql: Sql) => Promise<T>) => Promise<T>} */
      const step = (job) =>
        enqueueQuietly(async (sql) => {
          if ((await revisionOf(sql)) !== revision) throw new UserError({ code: 'logChanged' });
          return job(sql);
        });
      return {
        exec: (...call) => step((sql) => sql.exec(...call)),
        run: (...call) => step((sql) => sql.run(...call)),
        all: (...call) => step((sql) => sql.all(...call)),
        one: (...call) => step((sql) => sql.one(...call)),
      };
    },

    /**
     * Fills a new database in one transaction, and only then makes it the log. The old file is set aside, unchanged.
     * @type {typeof replace}
     */
    rebuild: (fill) => inTurn(() => replace(fill)),

    /** Deletes every database file, and starts an empty log. If that has no room yet, the next job tries again. */
    erase: () =>
      inTurn(async () => {
        await files.beginErasing();
        await dropReadOnlyCopy();
        [connection, isGivenUp] = [open(), false];
        mayReopen = await connection.then(
          () => false,
          () => true,
        );
      }),

    /**
     * Runs a job on the files beside the log, whether or not the log can be read.
     * @template T
     * @param {(files: Omit<LogFiles, 'openLog' | 'replaceLog' | 'beginErasing'>) => Promise<T>} job
     */
    beside: (job) => inTurn(() => job(files)),

    /** @param {Listener} next */
    listen: (next) => void (listener = next),

    /** @param {() => void} next Called after each job, since any may have written. */
    watchJobs: (next) => void (afterJob = next),
  };
}
