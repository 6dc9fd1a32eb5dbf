import { existsSync, rmSync } from 'node:fs';

import { openSqlite } from '@/testing/sqliteDriver';

/** By path. A test that restarts the app closes its connection directly, as a kill would. */
const connections = new Map();

export async function openDatabaseAsync(name, _options, folder) {
  const path = name === ':memory:' ? name : `${folder}/${name}`;
  const { exec, connection } = openSqlite(path);
  connections.set(path, connection);
  const closeAsync = async () => void connection.close();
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
  // `connection` is there for tests to look inside.
  return { execAsync: exec, prepareAsync, closeAsync, connection };
}

export async function deleteDatabaseAsync(name, folder) {
  const path = `${folder}/${name}`;
  if (connections.get(path)?.open) throw new Error(`Unable to delete database '${path}' that is currently open.`);
  if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
  rmSync(path);
}
