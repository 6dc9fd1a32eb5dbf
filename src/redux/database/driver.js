// The app's SQL on expo-sqlite.
import { oneAtATime } from '@/redux/model/values/oneAtATime';

/** @import { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite' */
/** @import { Params, Sql } from './database' */

/** Enough for the everyday screens and a save. */
export const MOST_KEPT_STATEMENTS = 60;

/**
 * Finalizing a failed statement fails too. expo-sqlite's own helpers report that second error, which hides the cause.
 * @param {SQLiteStatement} statement
 */
const finalize = (statement) => statement.finalizeAsync().catch(() => {});

/**
 * @param {SQLiteDatabase} connection
 * @returns {Sql & { close: () => Promise<void> }}
 */
export function sqlOn(connection) {
  // A phone runs statements that are sent together on several threads, where one can clear another's error before it
  // is read. "Malformed" would then arrive as "not an error", and no repair would start.
  const inTurn = oneAtATime();

  /**
   * A statement that is kept need not be compiled again. The one that was used longest ago comes first.
   * @type {Map<string, SQLiteStatement>}
   */
  const kept = new Map();

  /** @param {number} count */
  async function keepOnly(count) {
    for (const [source, statement] of kept) {
      if (kept.size <= count) return;
      kept.delete(source);
      await finalize(statement);
    }
  }

  /**
   * Runs a statement to its end, where it holds no lock.
   * @param {string} source
   * @param {Params} [params]
   */
  const execute = (source, params = []) =>
    inTurn(async () => {
      const statement = kept.get(source) ?? (await connection.prepareAsync(source));
      kept.delete(source);
      try {
        const result = await statement.executeAsync(params);
        const rows = await result.getAllAsync();
        kept.set(source, statement);
        await keepOnly(MOST_KEPT_STATEMENTS);
        return { changes: result.changes, rows };
      } catch (error) {
        await finalize(statement);
        throw error;
      }
    });

  return {
    exec: (statements) => inTurn(() => connection.execAsync(statements)),
    run: execute,
    all: async (query, params) => (await execute(query, params)).rows,
    one: async (query, params) => (await execute(query, params)).rows[0],
    close: () => inTurn(() => keepOnly(0).then(() => connection.closeAsync())),
  };
}
