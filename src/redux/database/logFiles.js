// Which database file is the log. The files are numbered by "generation". One that cannot be read is never overwritten:
// it is set aside, and the log moves on to the next generation.
import range from 'lodash/range';

import { isLogDamaged, UserError } from '@/redux/model/problems/errors';
import { sqlOn } from './driver';
import { versionOf } from './schema';

/** @import { Device } from '@/redux/device/device' */
/** @import { Sql } from './database' */
/** @typedef {ReturnType<typeof createLogFiles>} LogFiles */
/** @typedef {Sql & { close: () => Promise<void> }} OpenFile */

/** Holds a marker: a file named after the log's generation. In a browser, a kill can lose the last key-value writes. */
const MARKER_FOLDER = 'marker';

/** Release 1.0.0 kept the generation only here. If all files are gone, this still shows that the device had a log. */
const GENERATION_KEY = 'databaseGeneration';

/** A marker that exists from the start of an erasure to its end. The generation of the new, empty log follows it. */
const ERASING = 'erasing-before-';

/** @param {number} generation */
const nameOf = (generation) => (generation === 1 ? 'espresso-log.db' : `espresso-log-${generation}.db`);

/** @param {Sql} sql */
const isBlank = (sql) =>
  sql.all('PRAGMA page_count').then(
    ([{ page_count: pages }]) => pages === 0,
    (error) => (isLogDamaged(error) ? false : Promise.reject(error)),
  );

/**
 * @param {object} edge
 * @param {Pick<typeof import('expo-sqlite'), 'openDatabaseAsync' | 'deleteDatabaseAsync'>} edge.sqlite
 * @param {Pick<Device, 'files' | 'keyValues'>} edge.device
 * @param {() => Promise<string | undefined>} edge.claimFolder
 */
export function createLogFiles({ sqlite, device, claimFolder }) {
  /** @type {{ folder: string | undefined, generation: number, hadLog: boolean, isMarked: boolean, isErasing: boolean } | undefined} */
  let place;
  /** @type {OpenFile | undefined} */
  let log;

  async function findPlace() {
    if (place) return place;
    const folder = await claimFolder();
    // In a browser, the first database to open waits for SQLite itself to load. That starts while the markers are read.
    const loading =
      process.env.EXPO_OS === 'web' && sqlite.openDatabaseAsync(':memory:').then((blank) => void blank.closeAsync());
    const [names] = await Promise.all([device.files.list(MARKER_FOLDER), loading]);
    const markers = names.map(Number).filter(Boolean);
    const known = markers.length > 0 ? Math.max(...markers) : Number(await device.keyValues.get(GENERATION_KEY));
    const afterErasing = Math.max(0, ...names.map((name) => Number(name.split(ERASING)[1] ?? 0)));
    const hadLog = known > 0 && known >= afterErasing;
    const generation = Math.max(1, known, afterErasing);
    return (place = {
      folder,
      generation,
      hadLog,
      isMarked: hadLog && markers.length > 0,
      isErasing: afterErasing > 0,
    });
  }

  /** @param {number} generation */
  async function mark(generation) {
    await device.files.write(MARKER_FOLDER, `${generation}`, Uint8Array.of(1));
    Object.assign(await findPlace(), { generation, hadLog: true, isMarked: true });
    await device.keyValues.set(GENERATION_KEY, generation).catch(() => {});
  }

  /**
   * Makes the file if there is none.
   * @param {string} name
   * @returns {Promise<OpenFile>}
   */
  async function open(name) {
    return sqlOn(await sqlite.openDatabaseAsync(name, {}, (await findPlace()).folder));
  }

  const openLog = async () => (log ??= await open(nameOf((await findPlace()).generation)));

  /**
   * @template T
   * @param {string} name
   * @param {(sql: Sql) => Promise<T>} job
   */
  async function visit(name, job) {
    const file = await open(name);
    return job(file).finally(file.close);
  }

  /** @param {number} generation */
  const remove = async (generation) => sqlite.deleteDatabaseAsync(nameOf(generation), (await findPlace()).folder);

  /** @param {number} generation */
  async function exists(generation) {
    if (!(await visit(nameOf(generation), isBlank))) return true;
    await remove(generation);
    return false;
  }

  /** The other generations that hold anything. A later one than the log's exists if a kill came before its marker. */
  async function findOthers() {
    const { generation } = await findPlace();
    const others = [];
    for (const earlier of range(1, generation)) if (await exists(earlier)) others.push(earlier);
    for (let later = generation + 1; await exists(later); later += 1) others.push(later);
    return others;
  }

  const nextGeneration = async () => Math.max((await findPlace()).generation, ...(await findOthers())) + 1;

  async function eraseSetAside() {
    for (const other of await findOthers()) await remove(other);
  }

  return {
    /** @param {string} settings They go first: in one call, SQLite reads the schema while the app is still starting. */
    async openLog(settings) {
      const sql = await openLog();
      await sql.exec(settings);
      const version = await versionOf(sql);
      if ((await findPlace()).hadLog && version === 0) throw new UserError({ code: 'logMissing' });
      return { sql, version };
    },

    /** From now on, a blank file is a lost log and not a new install. If this fails, the next start does it. */
    async markLog() {
      const { generation, isMarked } = await findPlace();
      if (!isMarked) await mark(generation).catch(() => {});
    },

    /**
     * Fills a blank file, which becomes the log only once that has succeeded.
     * @template T
     * @param {(blank: Sql, old: Sql) => Promise<T>} fill
     */
    async replaceLog(fill) {
      const old = await openLog();
      const generation = await nextGeneration();
      const sql = await open(nameOf(generation));
      try {
        const result = await fill(sql, old);
        await mark(generation);
        log = sql;
        await old.close().catch(() => {});
        return { sql, result };
      } catch (error) {
        await sql.close().catch(() => {});
        await remove(generation).catch(() => {});
        throw error;
      }
    },

    /**
     * Runs a job on each file that was set aside, and gives the results, newest first.
     * @template T
     * @param {(sql: Sql, generation: number) => Promise<T>} job
     */
    async mapSetAside(job) {
      /** @type {T[]} */
      const results = [];
      if ((await findPlace()).isErasing) return results;
      for (const other of await findOthers()) results.unshift(await visit(nameOf(other), (sql) => job(sql, other)));
      return results;
    },

    /**
     * Runs a job on a file that was set aside, with a blank database in memory to work in.
     * @template T
     * @param {number} generation
     * @param {(setAside: Sql, scratch: Sql) => Promise<T>} job
     */
    readSetAside: (generation, job) =>
      visit(nameOf(generation), (setAside) => visit(':memory:', (scratch) => job(setAside, scratch))),

    /** A blank database that is in no file. */
    openInMemory: () => open(':memory:'),

    /** Deletes every database file, so that the next `openLog` makes a new one. It needs no free space. */
    async beginErasing() {
      const generation = await nextGeneration();
      const writeMarker = () => device.files.write(MARKER_FOLDER, ERASING + generation, Uint8Array.of(1));
      // On a full disk the marker may only fit once the databases are gone.
      await writeMarker().catch(() => {});
      await log?.close().catch(() => {});
      log = undefined;
      Object.assign(await findPlace(), { generation, hadLog: false, isMarked: false, isErasing: true });
      // Whoever finishes the erasure calls `eraseSetAside` again, and reports a failure.
      await eraseSetAside().catch(() => {});
      await writeMarker().catch(() => {});
    },

    /** Whether an erasure has begun and not ended, as after a kill. */
    isErasing: async () => (await findPlace()).isErasing,

    eraseSetAside,

    async endErasing() {
      const found = await findPlace();
      // Until the new log is marked, only this marker shows that the old one was deleted on purpose.
      if (!found.isMarked) return;
      for (const name of await device.files.list(MARKER_FOLDER)) {
        if (name.startsWith(ERASING)) await device.files.remove(MARKER_FOLDER, name);
      }
      found.isErasing = false;
    },
  };
}
