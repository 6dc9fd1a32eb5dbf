import { existsSync, rmSync } from 'node:fs';

import { openSqlite } from '../sqliteDriver';

const openPaths = new Set();

export async function openDatabaseAsync(name, _options, folder) {
  const path = `${folder}/${name}`;
  const { exec, run, all, connection } = openSqlite(path);
  openPaths.add(path);
  async function closeAsync() {
    connection.close();
    openPaths.delete(path);
  }
  return { execAsync: exec, runAsync: run, getAllAsync: all, closeAsync };
}

export async function deleteDatabaseAsync(name, folder) {
  const path = `${folder}/${name}`;
  if (openPaths.has(path)) throw new Error(`Unable to delete database '${path}' that is currently open.`);
  if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
  rmSync(path);
}
