/** @import { Sql } from './database' */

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
