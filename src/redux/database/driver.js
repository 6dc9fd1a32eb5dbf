import { openDatabaseAsync } from 'expo-sqlite';

import { claimDatabaseFolder } from './folder';

/** @returns {Promise<import('./database').Sql>} */
export async function openDriver() {
  const connection = await openDatabaseAsync('espresso-log.db', {}, await claimDatabaseFolder());
  return {
    exec: (statements) => connection.execAsync(statements),
    run: (statement, params = []) => connection.runAsync(statement, params),
    all: (query, params = []) => connection.getAllAsync(query, params),
  };
}
