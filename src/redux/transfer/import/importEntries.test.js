// Import entries: those of quarantined records, and what becomes of entries when the log is replaced.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { mergeItems } from '@/redux/changes/changeSql';
import { undo } from '@/redux/changes/undoSlice';
import { discardQuarantine } from '@/redux/transfer/quarantine/listSql';
import { retryQuarantine } from '@/redux/transfer/quarantine/quarantineThunks';
import { deleteAllData, eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { restoreSnapshot } from '@/redux/transfer/recovery/restoreThunks';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import { correctItem, edit, editItem, forgetImports, merge, shotsOf, tickingClock } from '@/testing/mergeSteps';
import { readLog } from '@/testing/readLog';
import { aBean, aShot } from '@/testing/records';

const { newFolder, openApp } = freshApps();
tickingClock();

const SHEET = 'Date,Bean,Dose,Yield,Notes\n2026-11-14,Kenya,18,73,thin\n2026-11-15,Kenya,18,36,sweet\n';
const CORRECTED = SHEET.replace(',73,', ',37,');
const WITH_BAD_ROW = `${SHEET}soon,Kenya,19,40,lost\n`;
const discardAll = (app) => app.database.write((sql) => discardQuarantine(sql, null));

describe.each([
  ['a row', WITH_BAD_ROW, { pulledAt: '2026-11-16T07:10' }],
  ['a row with too many cells', `${SHEET}2026-11-16,Kenya,18,5,40,7,x\n`, { pulledAt: '2026-11-16T07:10' }],
  [
    "a backup's record",
    backupOf({ beans: [aBean()], shots: [aShot({ id: 'a' }), aShot({ id: 'b' }), aShot({ doseG: 900 })] }),
    { doseG: '18' },
  ],
])('%s in quarantine', (_, file, typed) => {
  async function quarantined() {
    const app = await openApp();
    await merge(app, file);
    await merge(app, file);
    const items = await app.quarantine();
    expect(items).toHaveLength(1);
    return { app, item: items[0], beanId: (await app.records()).beans[0].id };
  }

  test('does not come back once it is corrected', async () => {
    const { app, item, beanId } = await quarantined();
    await correctItem(app, item, { ...typed, beanId });
    expect((await merge(app, file)).outcome).toMatchObject({ gone: 0, tallies: { shots: { unchanged: 3 } } });
    await app.dispatch(retryQuarantine());
    expect([await app.quarantine(), (await shotsOf(app)).length]).toEqual([[], 3]);
  });

  test('does not come back once it is discarded, unless the user asks for it', async () => {
    const { app } = await quarantined();
    await discardAll(app);
    expect([(await merge(app, file)).outcome.gone, await app.quarantine()]).toEqual([1, []]);
    await merge(app, file, { 'add-again': 'yes' });
    expect(await app.quarantine()).toHaveLength(1);
  });
});

describe('a quarantined row that is put right in the sheet', () => {
  const mended = WITH_BAD_ROW.replace('soon', '2026-11-16');

  test('leaves quarantine', async () => {
    const app = await openApp();
    await merge(app, WITH_BAD_ROW);
    expect((await merge(app, mended)).outcome.putRight).toBe(1);
    expect([await app.quarantine(), (await shotsOf(app)).length]).toEqual([[], 3]);
  });

  test('leaves it also when only the clock has put it right', async () => {
    const app = await openApp();
    const early = 'Date,Bean,Dose,Yield\n2027-02-01,Kenya,18,36\n';
    await merge(app, early);
    expect(await app.quarantine()).toHaveLength(1);
    Date.now.mockImplementation(() => Date.UTC(2027, 2, 1));
    await merge(app, early);
    expect([await app.quarantine(), (await shotsOf(app)).length]).toEqual([[], 1]);
  });

  test('is the shot that was made of it here', async () => {
    const app = await openApp();
    await merge(app, WITH_BAD_ROW);
    await correctItem(app, (await app.quarantine())[0], { pulledAt: '2026-11-16T07:10' });
    const corrected = await shotsOf(app);
    await merge(app, mended);
    expect(await shotsOf(app)).toEqual(corrected);
  });
});

describe('a row that release 1.0.0 quarantined', () => {
  test('is not quarantined a second time, nor once it is discarded', async () => {
    const path = join(newFolder(), 'espresso-log.db');
    cpSync('testing/fixtures/releases/1.0.0/espresso-log.db', path);
    const [{ raw }] = (await readLog(WITH_BAD_ROW)).rejected;
    const old = new Sqlite(path);
    old.exec('DELETE FROM quarantine');
    old
      .prepare("INSERT INTO quarantine VALUES ('digest', '2026-12-01T08:00:00.000Z', 'log.csv', 'shots', ?, ?)")
      .run('Row 4 has a date that cannot be read: “soon”.', JSON.stringify(raw));
    old.close();

    const app = await openApp(undefined, join(path, '..'));
    await merge(app, WITH_BAD_ROW);
    expect(await app.quarantine()).toHaveLength(1);
    await discardAll(app);
    await merge(app, WITH_BAD_ROW);
    expect(await app.quarantine()).toEqual([]);
  });

  test('does not come back if it was corrected then', async () => {
    const app = await openApp();
    await merge(app, WITH_BAD_ROW);
    await correctItem(app, (await app.quarantine())[0], { pulledAt: '2026-11-16T07:10' });
    forgetImports(app);
    await merge(app, WITH_BAD_ROW);
    expect(await app.quarantine()).toEqual([]);
  });
});

describe('the list of import entries', () => {
  async function used() {
    const app = await openApp({ beans: [aBean({ name: 'Kenya' })] });
    await merge(app, WITH_BAD_ROW);
    await discardAll(app);
    await merge(app, CORRECTED);
    await editItem(app, 'beans', 'bean', { name: 'Nyeri AA' });
    await edit(app, (await shotsOf(app))[0].id, { notes: 'mine' });
    return app;
  }

  async function expectRecognised(app) {
    const { differences } = await merge(app, WITH_BAD_ROW.replace(',73,', ',38,'));
    expect(differences).toMatchObject([{ offered: { yieldG: 38 }, offer: { usual: 'file' } }]);
    expect(await shotsOf(app)).toMatchObject([{ yieldG: 38, notes: 'mine', bean: 'Nyeri AA' }, {}]);
    expect(await app.quarantine()).toEqual([]);
  }

  test.each(['merge', 'replace'])('goes to a new phone with a backup, by %s', async (mode) => {
    const app = await openApp();
    const file = await (await used()).backup();
    expect(await app.preview(file)).toMatchObject({ notices: [], backup: { checksum: 'valid' } });
    await app.import(file, mode);
    await expectRecognised(app);
  });

  test('goes with "Delete all data", and comes back with its snapshot', async () => {
    const app = await used();
    await app.dispatch(deleteAllData());
    const [snapshot] = await app.snapshots();
    expect((await app.preview(WITH_BAD_ROW)).merge.outcome).toMatchObject({
      gone: 0,
      tallies: { shots: { added: 2 } },
    });
    await app.dispatch(restoreSnapshot(snapshot));
    await expectRecognised(app);
  });

  test('goes with an import that is undone', async () => {
    const app = await openApp({ beans: [aBean()] });
    await merge(app, SHEET);
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    expect((await merge(app, SHEET)).outcome.tallies.shots.added).toBe(2);
  });

  test('leaves no trace after "Erase every copy too"', async () => {
    const app = await used();
    expect(readFileSync(app.databasePath).includes('"yieldG":37')).toBe(true);
    await app.dispatch(eraseEverything());
    expect(readFileSync(app.connection.name).includes('"yieldG":37')).toBe(false);
  });

  test('keeps a bean that was merged into another from coming back with its sheet or a backup, until Undo', async () => {
    const app = await openApp({ beans: [aBean()] });
    await merge(app, SHEET);
    const backup = JSON.parse(await app.backup()).data;
    const sourceId = backup.shots[0].beanId;
    const entries = () =>
      app.connection.prepare("SELECT id, localId, source FROM imported WHERE entity = 'beans'").all();
    const before = entries();
    const change = await app.database.write((sql) => mergeItems(sql, { kind: 'beans', sourceId, targetId: 'bean' }));

    await merge(app, `${CORRECTED}2026-11-16,Kenya,18,39,\n`);
    await merge(
      app,
      backupOf({
        ...backup,
        shots: [...backup.shots, aShot({ id: 'later', beanId: sourceId, pulledAt: '2026-11-17T08:00:00.000Z' })],
      }),
    );
    expect((await app.records()).beans).toMatchObject([{ id: 'bean', name: aBean().name }]);
    expect(await shotsOf(app)).toMatchObject([{ yieldG: 37 }, {}, { beanId: 'bean' }, { id: 'later', beanId: 'bean' }]);
    expect(await app.quarantine()).toEqual([]);

    await app.dispatch(undo(change.id));
    expect(entries()).toEqual(before);
  });

  test('that cannot be read costs no record', async () => {
    const app = await openApp();
    await app.import(backupOf({ beans: [aBean()], imported: [null, { entity: 'shots', records: 7 }] }), 'replace');
    expect((await app.records()).beans).toHaveLength(1);
  });
});
