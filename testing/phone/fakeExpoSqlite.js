import { openSqlite } from '../sqliteDriver';

export async function openDatabaseAsync(name, _options, folder) {
  const { exec, run, all, connection } = openSqlite(`${folder}/${name}`);
  return { execAsync: exec, runAsync: run, getAllAsync: all, closeAsync: async () => connection.close() };
}
