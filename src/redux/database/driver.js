// The app's SQL on expo-sqlite.

/** @import { Params, Sql } from './database' */

/**
 * @param {import('expo-sqlite').SQLiteDatabase} connection
 * @returns {Sql}
 */
export function sqlOn(connection) {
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
    one: (query, params = []) => execute(query, params, async (result) => (await result.getAllAsync())[0]),
  };
}
