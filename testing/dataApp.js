// The store on real SQLite files and a real folder, driven as the Export, Import and Recovery screens drive it.

import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { api } from '../src/redux/api';
import { createDatabase } from '../src/redux/database/database';
import { selectRecords, upsertRecords } from '../src/redux/database/tables';
import { applyImport, exportBackup, findSnapshots, previewImport } from '../src/redux/dataJobs';
import { openImport } from '../src/redux/importing/openImport';
import { ENTITIES } from '../src/redux/model/records';
import { createStore } from '../src/redux/store';
import { createNodeDevice } from './nodeDevice';
import { openSqlite } from './sqliteDriver';

/** The records as `app.records()` gives them. */
export const byId = (lists) =>
  Object.fromEntries(
    ENTITIES.map((entity) => [entity, [...(lists[entity] ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1))]),
  );

/** Calls `app.onCall(name, arguments)` before each method, which can so be made to fail. */
const watched = (app, prefix, methods, names) =>
  Object.fromEntries(
    names.map((name) => [
      name,
      async (...args) => {
        await app.onCall?.(`${prefix}.${name}`, args);
        return methods[name](...args);
      },
    ]),
  );

/** Starts the app on a folder. The same folder again is a restart. */
export async function startApp(folder, records) {
  const app = { folder, shared: [] };
  const connections = [];
  const marker = join(folder, 'generation');
  const generation = () => (existsSync(marker) ? Number(readFileSync(marker)) : 1);
  const pathOf = (number) => join(folder, `log-${number}.db`);
  async function connect(number) {
    const sql = openSqlite(pathOf(number));
    connections.push(sql.connection);
    app.connection = sql.connection;
    // No test cuts the power, and waiting for the disk would make them slow.
    await sql.exec('PRAGMA synchronous = OFF');
    return watched(app, 'sql', sql, ['exec', 'run', 'all']);
  }
  const database = createDatabase(() => connect(generation()), {
    open: () => connect(generation() + 1),
    adopt: async () => writeFileSync(marker, `${generation() + 1}`),
    async eraseSetAside() {
      for (let number = 1; number < generation(); number += 1) rmSync(pathOf(number), { force: true });
    },
  });
  const device = createNodeDevice({ folder, shared: app.shared });
  device.files = watched(app, 'files', device.files, Object.keys(device.files));
  const { dispatch, getState } = createStore({ database, device });
  await device.nextTurn();
  if (records) {
    await database.write(async (sql) => {
      for (const entity of ENTITIES) await upsertRecords(sql, entity, records[entity] ?? []);
    });
  }

  const open = (content, name = 'file.json') => dispatch(openImport({ name, bytes: Buffer.from(content) }));
  const preview = async (content, answers = {}) => dispatch(previewImport(await open(content), answers));
  return Object.assign(app, {
    database,
    device,
    dispatch,
    getState,
    databasePath: pathOf(1),
    open,
    preview,
    import: async (content, mode = 'merge') => dispatch(applyImport(await preview(content), mode)),
    async backup() {
      await dispatch(exportBackup());
      return app.shared.at(-1).bytes;
    },
    records: () =>
      database.enqueue(async (sql) => {
        const lists = {};
        for (const entity of ENTITIES) lists[entity] = await selectRecords(sql, entity);
        return byId(lists);
      }),
    quarantine: () => database.enqueue((sql) => sql.all('SELECT * FROM quarantine ORDER BY rowid')),
    snapshots: () => dispatch(findSnapshots()),
    close() {
      dispatch(api.util.resetApiState());
      for (const connection of connections) connection.close();
    },
  });
}
