import { existsSync, rmSync } from 'node:fs';

import { openSqlite } from '../sqliteDriver';

const openPaths = new Set();

export async function openDatabaseAsync(name, _options, folder) {
  const path = `${folder}/${name}`;
  const { exec, connection } = openSqlite(path);
  openPaths.add(path);
  async function closeAsync() {
    connection.close();
    openPaths.delete(path);
  }
  async function prepareAsync(source) {
    const statement = connection.prepare(source);
    let hasFailed = false;
    return {
      async executeAsync(params) {
        hasFailed = true;
        const rows = statement.reader ? statement.all(params) : [];
        const { changes } = statement.reader ? { changes: 0 } : statement.run(params);
        hasFailed = false;
        return { changes, getAllAsync: async () => rows };
      },
      async finalizeAsync() {
        if (hasFailed) throw new Error('Error finalizing statement');
      },
    };
  }
  return { execAsync: exec, prepareAsync, closeAsync };
}

export async function deleteDatabaseAsync(name, folder) {
  const path = `${folder}/${name}`;
  if (openPaths.has(path)) throw new Error(`Unable to delete database '${path}' that is currently open.`);
  if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
  rmSync(path);
}
