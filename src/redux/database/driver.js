// The app's SQL on expo-sqlite, and which file is the log.
import once from 'lodash/once';

/** @import { SQLiteDatabase } from 'expo-sqlite' */
/** @import { Device } from '@/redux/device/device' */
/** @import { Params, Spares, Sql } from './database' */

/** A database that cannot be read is never overwritten: the log moves on to the next file name. */
const GENERATION_KEY = 'databaseGeneration';

/** @param {number} generation */
const nameOf = (generation) => (generation === 1 ? 'espresso-log.db' : `espresso-log-${generation}.db`);

/**
 * @param {SQLiteDatabase} connection
 * @returns {Sql}
 */
function sqlOn(connection) {
  /**
   * expo-sqlite's own helpers let the error of finalizing a failed statement take the place of its cause.
   * @template T
   * @param {string} source
   * @param {Params} params
   * @param {(result: import('expo-sqlite').SQLiteExecuteAsyncResult<unknown>) => Promise<T>} read
   */
  async function execute(source, params, read) {
    const statement = await connection.prepareAsync(source);
    try {
      return await read(await statement.executeAsync(params));
    } finally {
      await statement.finalizeAsync().catch(() => {});
    }
  }

  return {
    exec: (statements) => connection.execAsync(statements),
    run: (statement, params = []) => execute(statement, params, async ({ changes }) => ({ changes })),
    all: (query, params = []) => execute(query, params, (result) => result.getAllAsync()),
  };
}

/**
 * @param {object} edge
 * @param {Pick<typeof import('expo-sqlite'), 'openDatabaseAsync' | 'deleteDatabaseAsync'>} edge.sqlite
 * @param {Device['keyValues']} edge.keyValues
 * @param {() => Promise<string | undefined>} edge.claimFolder
 */
export function createDriver({ sqlite, keyValues, claimFolder }) {
  const folder = once(claimFolder);
  const currentGeneration = async () => Number((await keyValues.get(GENERATION_KEY)) ?? 1);
  /** @type {Map<number, SQLiteDatabase>} */
  const connections = new Map();

  /** @param {number} generation */
  async function openGeneration(generation) {
    const connection =
      connections.get(generation) ?? (await sqlite.openDatabaseAsync(nameOf(generation), {}, await folder()));
    connections.set(generation, connection);
    return sqlOn(connection);
  }

  /** @type {Spares} */
  const spares = {
    open: async () => openGeneration((await currentGeneration()) + 1),
    adopt: async () => keyValues.set(GENERATION_KEY, (await currentGeneration()) + 1),
    async eraseSetAside() {
      for (let generation = (await currentGeneration()) - 1; generation > 0; generation -= 1) {
        await connections.get(generation)?.closeAsync();
        connections.delete(generation);
        await sqlite.deleteDatabaseAsync(nameOf(generation), await folder()).catch((error) => {
          if (!/not found/i.test(error.message)) throw error;
        });
      }
    },
  };

  return { open: async () => openGeneration(await currentGeneration()), spares };
}
