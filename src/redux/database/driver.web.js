// In a browser each call of expo-sqlite is a message to its worker, whose answer waits while the page draws. Its helpers
// take five in turn for a query. The worker keeps their order, so here all but the reading of further rows go together.

// @ts-expect-error The package does not export its browser module: metro.config.js resolves it.
import sqlite from 'expo-sqlite/web/SQLiteModule';
import zipObject from 'lodash/zipObject';

/** @import { Params } from './database' */

/** @type {typeof import('./driver').sqlOn} */
export function sqlOn(connection) {
  const database = connection.nativeDatabase;

  /**
   * Runs a statement up to its first row.
   * @param {any} statement
   * @param {string} source
   * @param {Params} params
   * @returns {Promise<{ changes: number, names: string[], first?: object }>}
   */
  async function start(statement, source, params) {
    const [, { changes, firstRowValues }, names] = await Promise.all([
      database.prepareAsync(statement, source),
      statement.runAsync(database, params, {}, true),
      statement.getColumnNamesAsync(),
    ]);
    return { changes, names, first: firstRowValues.length > 0 ? zipObject(names, firstRowValues) : undefined };
  }

  /**
   * @template T
   * @param {string} source
   * @param {Params} params
   * @param {(result: Awaited<ReturnType<typeof start>>, statement: any) => Promise<T>} read
   */
  async function execute(source, params, read) {
    const statement = new sqlite.NativeStatement();
    try {
      // Reading is not awaited, so that the finalizing goes with it.
      return read(await start(statement, source, params), statement);
    } finally {
      statement.finalizeAsync(database).catch(() => {});
    }
  }

  return {
    exec: (statements) => connection.execAsync(statements),
    run: (statement, params = []) => execute(statement, params, async ({ changes }) => ({ changes })),
    one: (query, params = []) => execute(query, params, async ({ first }) => first),
    all: (query, params = []) =>
      execute(query, params, async ({ names, first }, statement) => {
        // Reading on from the end would run the statement again.
        if (!first) return [];
        const rest = /** @type {unknown[][]} */ (await statement.getAllAsync(database));
        return [first, ...rest.map((values) => zipObject(names, values))];
      }),
  };
}
