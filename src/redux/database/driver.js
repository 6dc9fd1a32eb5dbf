import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import once from 'lodash/once';

import { keyValues } from '../device/keyValues';
import { claimDatabaseFolder } from './folder';

/** @import { Params, Spares, Sql } from './database' */

/** A database that cannot be read is never overwritten: the log moves on to the next file name. */
const GENERATION_KEY = 'databaseGeneration';

const currentGeneration = async () => Number((await keyValues.get(GENERATION_KEY)) ?? 1);

/** @param {number} generation */
const nameOf = (generation) => (generation === 1 ? 'espresso-log.db' : `espresso-log-${generation}.db`);

const claimFolder = once(claimDatabaseFolder);

/** @type {Map<number, import('expo-sqlite').SQLiteDatabase>} */
const connections = new Map();

/**
 * @param {number} generation
 * @returns {Promise<Sql>}
 */
async function openGeneration(generation) {
  const connection =
    connections.get(generation) ?? (await openDatabaseAsync(nameOf(generation), {}, await claimFolder()));
  connections.set(generation, connection);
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

export const openDriver = async () => openGeneration(await currentGeneration());

/** @type {Spares} */
export const spares = {
  open: async () => openGeneration((await currentGeneration()) + 1),
  adopt: async () => keyValues.set(GENERATION_KEY, (await currentGeneration()) + 1),
  async eraseSetAside() {
    for (let generation = (await currentGeneration()) - 1; generation > 0; generation -= 1) {
      await connections.get(generation)?.closeAsync();
      connections.delete(generation);
      await deleteDatabaseAsync(nameOf(generation), await claimFolder()).catch((error) => {
        if (!/not found/i.test(error.message)) throw error;
      });
    }
  },
};
