import { existsSync, rmSync } from 'node:fs';

import { openSqlite } from '@/testing/sqliteDriver';

/** By path. A test that restarts the app closes its connection directly, as a kill would. */
const connections = new Map();

export async function openDatabaseAsync(name, _options, folder) {
  const path = name === ':memory:' ? name : `${folder}/${name}`;
  const { exec, connection } = openSqlite(path);
  connections.set(path, connection);
  const closeAsync = async () => void connection.close();
  const unfinalized = new Set();

  // Phones run a connection's calls on several threads. A failed call reads the connection's last error afterwards, by
  // when another call may have cleared it (convertSqlLiteErrorToString in SQLiteModule.swift).
  let lastError;
  async function call(work) {
    lastError = new Error('Error code 0: not an error');
    try {
      return await work();
    } catch (error) {
      lastError = error;
      await Promise.resolve();
      throw lastError;
    }
  }

  async function prepareAsync(source) {
    const statement = await call(() => connection.prepare(source));
    let hasFailed = false;
    unfinalized.add(statement);
    return {
      async executeAsync(params) {
        if (!unfinalized.has(statement)) throw new Error('Access to closed resource');
        hasFailed = true;
        const rows = statement.reader ? await call(() => statement.all(params)) : [];
        const { changes } = statement.reader ? { changes: 0 } : await call(() => statement.run(params));
        hasFailed = false;
        return { changes, getAllAsync: async () => rows };
      },
      async finalizeAsync() {
        unfinalized.delete(statement);
        if (hasFailed) throw new Error('Error finalizing statement');
      },
    };
  }
  // `connection` and `unfinalized` are there for tests to look inside.
  return { execAsync: (statements) => call(() => exec(statements)), prepareAsync, closeAsync, connection, unfinalized };
}

export async function deleteDatabaseAsync(name, folder) {
  const path = `${folder}/${name}`;
  if (connections.get(path)?.open) throw new Error(`Unable to delete database '${path}' that is currently open.`);
  if (!existsSync(path)) throw new Error(`Database '${path}' not found`);
  rmSync(path);
}
