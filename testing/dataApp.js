// The store on real SQLite files and a real folder, driven as the Export, Import and Recovery screens drive it.

import { join } from 'node:path';

import { api } from '@/redux/api';
import { createDatabase } from '@/redux/database/database';
import { createLogFiles } from '@/redux/database/logFiles';
import { selectRecords, upsertRecords } from '@/redux/database/tables';
import { describeReasons } from '@/redux/model/problems/problems';
import { ENTITIES } from '@/redux/model/records/records';
import { fileOf } from '@/redux/model/values/byteFile';
import { createStore } from '@/redux/store';
import { exportBackup } from '@/redux/transfer/export/exportThunks';
import { guardLog } from '@/redux/transfer/guardLog';
import { applyImport, previewImport } from '@/redux/transfer/import/importThunks';
import { openImport } from '@/redux/transfer/import/openImport';
import { findCopies } from '@/redux/transfer/snapshots/copyThunks';
import { findSnapshots } from '@/redux/transfer/snapshots/snapshotThunks';
import { createNodeDevice } from './nodeDevice';
import * as sqlite from './phone/fakeExpoSqlite';

/** The records as `app.records()` gives them. */
export const byId = (lists) =>
  Object.fromEntries(
    ENTITIES.map((entity) => [entity, [...(lists[entity] ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1))]),
  );

/** Calls `app.onCall(name, arguments)` before each method, so that a test can make the method fail. */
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

/** Starts the app on a folder. The same folder again is a restart. `onCall` is in force from the first call. */
export async function startApp(folder, records, onCall) {
  const connections = [];
  const app = {
    folder,
    shared: [],
    onCall,
    /** The connection to the log's database, for tests to query. */
    get connection() {
      return connections.findLast(({ open }) => open);
    },
  };
  const device = createNodeDevice({ folder, shared: app.shared });
  device.files = watched(app, 'files', device.files, Object.keys(device.files));
  async function openDatabaseAsync(...args) {
    const opened = await sqlite.openDatabaseAsync(...args);
    connections.push(opened.connection);
    // No test cuts the power, and waiting for the disk would make them slow. A damaged file refuses even this.
    await opened.execAsync('PRAGMA synchronous = OFF').catch(() => {});
    async function prepareAsync(source) {
      const statement = await opened.prepareAsync(source);
      const run = (_source, params) => statement.executeAsync(params);
      return { ...statement, executeAsync: (params) => watched(app, 'sql', { run }, ['run']).run(source, params) };
    }
    return { ...opened, ...watched(app, 'sql', opened, ['execAsync']), prepareAsync };
  }
  const database = createDatabase(
    createLogFiles({ sqlite: { ...sqlite, openDatabaseAsync }, device, claimFolder: async () => folder }),
  );
  const store = createStore({ database, device });
  const { dispatch, getState } = store;
  const guard = guardLog(store, { database, device });
  await database.beside(() => device.nextTurn());
  if (records) {
    await database.write(async (sql) => {
      for (const entity of ENTITIES) await upsertRecords(sql, entity, records[entity] ?? []);
    });
  }

  const open = (content, name = 'file.json') => dispatch(openImport({ name, file: fileOf([Buffer.from(content)]) }));
  const preview = async (content, answers = {}) => dispatch(previewImport(await open(content), answers));
  return Object.assign(app, {
    database,
    device,
    dispatch,
    getState,
    loadScale: () => store.stored.then(store.loadScale),
    databasePath: join(folder, 'espresso-log.db'),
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
    async quarantine() {
      const items = await database.enqueue((sql) => sql.all('SELECT * FROM quarantine ORDER BY rowid'));
      return items.map((item) => ({ ...item, reason: describeReasons(JSON.parse(item.reason)) }));
    },
    /** Stores shots as the editor does, with the times that they have. */
    log: (...shots) => database.write((sql) => upsertRecords(sql, 'shots', shots)),
    snapshots: () => dispatch(findSnapshots()),
    copies: () => dispatch(findCopies()),
    /** What the app does two seconds after the last tap. */
    rest: guard.atRest,
    /** What it does within a second of each save. */
    copyChanges: guard.afterJobs,
    close() {
      dispatch(api.util.resetApiState());
      for (const connection of connections) connection.close();
    },
  });
}
