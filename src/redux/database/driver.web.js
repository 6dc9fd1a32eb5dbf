// In a browser each call of expo-sqlite is a message to its worker, whose answer waits while the page draws. Its helpers
// take five in turn for a query. The worker keeps their order, so here all but the reading of the rows go together.

// @ts-expect-error The package does not export its browser module: metro.config.js resolves it.
import sqlite from 'expo-sqlite/web/SQLiteModule';
import zipObject from 'lodash/zipObject';

/** @import { Params } from './database' */

/** @type {typeof import('./driver').sqlOn} */
export function sqlOn(connection) {
  const database = connection.nativeDatabase;

  /**
   * @template T
   * @param {string} source
   * @param {Params} params
   * @param {(result: { changes: number, firstRowValues: unknown[] }, statement: any) => Promise<T>} read
   */
  async function execute(source, params, read) {
    const statement = new sqlite.NativeStatement();
    try {
      const [, result] = await Promise.all([
        database.prepareAsync(statement, source),
        statement.runAsync(database, params, {}, true),
      ]);
      // Not awaited, so that the finalizing goes with the reading.
      return read(result, statement);
    } finally {
      statement.finalizeAsync(database).catch(() => {});
    }
  }

  return {
    exec: (statements) => connection.execAsync(statements),
    run: (statement, params = []) => execute(statement, params, async ({ changes }) => ({ changes })),
    all: (query, params = []) =>
      execute(query, params, async ({ firstRowValues }, statement) => {
        if (firstRowValues.length === 0) return [];
        const [names, rest] = await Promise.all([statement.getColumnNamesAsync(), statement.getAllAsync(database)]);
        return [firstRowValues, ...rest].map((values) => zipObject(names, values));
      }),
  };
}
