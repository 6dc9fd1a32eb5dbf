// Whatever fails, the log is wholly old or wholly new.
import { spawnSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { describeError } from '@/redux/model/problems/errors';
import { ENTITIES } from '@/redux/model/records/records';
import { addShot } from '@/redux/shots/shotSql';
import { bundleSource } from '@/scripts/bundleSource.cjs';
import { backupOf } from '@/testing/backupOf';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { anEvent, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { applyImport } from './import/importThunks';
import { deleteAllData } from './recovery/deleteThunks';
import { restoreSnapshot } from './recovery/restoreThunks';
import { takeManualSnapshot } from './snapshots/snapshotThunks';

const { newFolder, openApp } = freshApps();

const withEvent = (log, { id } = log.grinders[0]) => ({ ...log, events: [anEvent({ id, grinderId: id })] });
const OLD = withEvent(seededLog({ shots: 12, beans: 2, seed: 1 }));
const NEW = withEvent(seededLog({ shots: 9, beans: 2, seed: 2 }));
const LARGE = seededLog({ shots: 2100, beans: 5, seed: 3 });

const union = (...logs) =>
  byId(Object.fromEntries(ENTITIES.map((entity) => [entity, logs.flatMap((log) => log[entity] ?? [])])));
const withBadShot = (log) => backupOf({ ...log, shots: [...log.shots, 'not a shot'] });

async function expectLog(app, records) {
  app.onCall = undefined;
  expect(await app.records()).toEqual(byId(records));
  expect(app.connection.pragma('integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(app.connection.pragma('foreign_key_check')).toEqual([]);
  expect(app.connection.inTransaction).toBe(false);
}

/** The log is OLD. Of its ten snapshots, the oldest holds NEW. */
async function withTenSnapshots() {
  const app = await openApp(NEW);
  await app.import(backupOf(OLD), 'replace');
  for (let count = 1; count < 10; count += 1) await app.dispatch(takeManualSnapshot());
  return app;
}

test.each([
  ['Merge', union(OLD, NEW), 1, async (app) => applyImport(await app.preview(withBadShot(NEW)), 'merge')],
  ['Replace', NEW, 1, async (app) => applyImport(await app.preview(withBadShot(NEW)), 'replace')],
  ['restoring the oldest of ten snapshots', NEW, 0, async (app) => restoreSnapshot((await app.snapshots()).at(-1))],
  ['Delete all data', {}, 0, async () => deleteAllData()],
])('%s, with each database or file call failing in turn', async (_, after, quarantined, prepare) => {
  const template = await withTenSnapshots();
  const snapshots = await template.snapshots();
  let [failures, wasReached] = [0, true];
  for (let failing = 1; wasReached; failing += 1) {
    const folder = newFolder();
    cpSync(template.folder, folder, { recursive: true });
    const app = await openApp(undefined, folder);
    const job = await prepare(app);
    let calls = 0;
    app.onCall = () => {
      if ((calls += 1) === failing) throw new Error('Injected fault');
    };
    const error = await app.dispatch(job).then(() => null, describeError);
    wasReached = calls >= failing;

    await expectLog(app, error ? OLD : after);
    expect(await app.quarantine()).toHaveLength(error ? 0 : quarantined);
    const left = await app.snapshots();
    if (error) {
      failures += 1;
      expect(error).toContain('Injected fault');
      expect(left).toEqual(snapshots);
    } else {
      expect(left.slice(1, 10)).toEqual(snapshots.slice(0, 9));
      const { data } = JSON.parse(readFileSync(join(folder, 'snapshots', left[0].filePath)));
      expect(byId(data)).toEqual(byId(OLD));
    }
    if (!wasReached) {
      expect([error, left.length]).toEqual([null, 10]);
      const index = app.connection.prepare('SELECT * FROM snapshots ORDER BY createdAt DESC').all();
      expect(index.map((row) => ({ ...row, counts: JSON.parse(row.counts) }))).toEqual(
        left.map(({ precedes, serial, size, ...indexed }) => indexed),
      );
    }
  }
  expect(failures).toBeGreaterThan(15);
});

test('a snapshot that does not read back stops the import', async () => {
  const app = await openApp(OLD);
  app.onCall = (name, [folder, file]) =>
    name === 'files.read' && writeFileSync(join(app.folder, folder, file), '{"cut');
  await expect(app.import(backupOf(NEW), 'replace')).rejects.toThrow('does not match what was written');
  await expectLog(app, OLD);
  expect(await app.snapshots()).toEqual([]);
});

test.each(['merge', 'replace'])('a full disk stops %s, names the cause, and a later try works', async (mode) => {
  const app = await openApp(OLD);
  app.connection.pragma(`max_page_count = ${app.connection.pragma('page_count', { simple: true }) + 20}`);
  expect(await app.import(backupOf(LARGE), mode).catch(describeError)).toBe('The device is out of storage space.');
  await expectLog(app, OLD);

  app.connection.pragma('max_page_count = 1000000');
  app.onCall = (name) => {
    if (name === 'files.stream') throw new Error('ENOSPC: no space left on device');
  };
  await expect(app.import(backupOf(NEW), mode)).rejects.toThrow(
    'A snapshot could not be saved. The device is out of storage space.',
  );
  await expectLog(app, OLD);

  await app.import(backupOf(NEW), mode);
  await expectLog(app, mode === 'merge' ? union(OLD, NEW) : NEW);
});

test('a process that is killed during an import leaves the old log or the new one', async () => {
  const tools = newFolder();
  const [script, file] = [join(tools, 'import.cjs'), join(tools, 'backup.json')];
  symlinkSync(resolve('node_modules'), join(tools, 'node_modules'), 'junction');
  writeFileSync(script, await bundleSource("import './testing/killedImport';", { external: ['better-sqlite3'] }));
  writeFileSync(file, withBadShot(LARGE));

  for (const [mode, call, expected, hasJournal] of [
    ['replace', 'files.read', OLD, false],
    ['replace', 'INSERT INTO shots', OLD, true],
    ['replace', 'COMMIT', OLD, true],
    ['merge', 'COMMIT', OLD, true],
    ['replace', 'SELECT id FROM snapshots', LARGE, false],
  ]) {
    const { folder, close } = await openApp(OLD);
    close();
    const { status, stderr } = spawnSync(process.execPath, [script, folder, file, mode, call], { encoding: 'utf8' });
    expect([status === 0, stderr]).toEqual([false, '']);
    expect(readdirSync(folder).includes('espresso-log.db-journal')).toBe(hasJournal);

    const app = await openApp(undefined, folder);
    await expectLog(app, expected);
    expect(await app.quarantine()).toHaveLength(expected === OLD ? 0 : 1);
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    await expectLog(app, OLD);
  }
});

test.each([
  ['succeeds', union(OLD, NEW)],
  ['fails', OLD],
])('a shot saved during an import that %s is kept', async (ending, expected) => {
  const app = await openApp(OLD);
  const shot = aShot({ beanId: OLD.beans[0].id });
  let saving;
  app.onCall = (_, [statement]) => {
    if (saving || !/INSERT INTO shots/.test(statement)) return;
    saving = app.database.write((sql) => addShot(sql, { shot }));
    if (ending === 'fails') throw new Error('Injected fault');
  };
  await app.import(backupOf(NEW)).catch(() => {});
  await saving;
  await expectLog(app, union(expected, { shots: [{ ...shot, updatedAt: expect.any(String) }] }));
});
