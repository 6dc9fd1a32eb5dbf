// The app's SQL on expo-sqlite.
import { oneAtATime } from '@/redux/model/values/oneAtATime';

/** @import { Params, Sql } from './database' */

/**
 * @param {import('expo-sqlite').SQLiteDatabase} connection
 * @returns {Sql}
 */
export function sqlOn(connection) {
  // A phone runs statements that are sent together on several threads, where one can clear another's error before it
  // is read. "Malformed" would then arrive as "not an error", and no repair would start.
  const inTurn = oneAtATime();

  /**
   * Finalizing a failed statement fails too. expo-sqlite's own helpers report that second error, which hides the cause.
   * @template T
   * @param {string} source
   * @param {Params} params
   * @param {(result: import('expo-sqlite').SQLiteExecuteAsyncResult<unknown>) => Promise<T>} read
   */
  const execute = (source, params, read) =>
    inTurn(async () => {
      const statement = await connection.prepareAsync(source);
      try {
        return await read(await statement.executeAsync(params));
      } finally {
        await statement.finalizeAsync().catch(() => {});
      }
    });

  return {
    exec: (statements) => inTurn(() => connection.execAsync(statements)),
    run: (statement, params = []) => execute(statement, params, async ({ changes }) => ({ changes })),
    all: (query, params = []) => execute(query, params, (result) => result.getAllAsync()),
    one: (query, params = []) => execute(query, params, async (result) => (await result.getAllAsync())[0]),
  };
}
