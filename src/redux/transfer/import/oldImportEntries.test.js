// Release 1.1.0 packed links, versions of our CSV and a second sheet's rows into an entry's id. It wrote these fixtures.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import { merge, shotsOf, tickingClock } from '@/testing/mergeSteps';

const { newFolder, openApp } = freshApps();
tickingClock();

const fixture = (name) => readFileSync(join('testing/fixtures/importEntries', name));
const BACKUP = fixture('backup-1.1.0.json');
const sheetOf = (grinder) =>
  `Date,Bean,Dose,Yield,Grinder\n2026-10-01,Huila,18,36,${grinder}\n2026-10-02,Huila,18,36,${grinder}\n`;

async function fromBackup() {
  const app = await openApp();
  await app.import(BACKUP, 'replace');
  return app;
}

async function fromDatabase() {
  const { imported, ...records } = JSON.parse(BACKUP).data;
  const folder = newFolder();
  cpSync('testing/fixtures/releases/1.1.0/espresso-log.db', join(folder, 'espresso-log.db'));
  const old = new Sqlite(join(folder, 'espresso-log.db'));
  const insert = old.prepare('INSERT INTO imported VALUES (?, ?, ?, ?, ?)');
  for (const { entity, source, records: entries } of imported) {
    for (const { id, localId = id, seen } of entries)
      insert.run(entity, id, localId, source, seen && JSON.stringify(seen));
  }
  old.close();
  const app = await openApp(undefined, folder);
  await merge(app, backupOf(records));
  return app;
}

describe.each([
  ['backup', fromBackup],
  ['database', fromDatabase],
])('the %s of release 1.1.0', (_, open) => {
  test('tells apart two sheets whose rows have the same ids', async () => {
    const app = await open();
    const before = await shotsOf(app);
    for (const grinder of ['Kinu', 'Niche', 'Kinu'])
      expect((await merge(app, sheetOf(grinder))).differences).toEqual([]);
    expect(await shotsOf(app)).toEqual(before);
  });

  test('knows the shot that the other device has under another id', async () => {
    const app = await open();
    const { imported: _entries, ...records } = JSON.parse(fixture('other-device-1.1.0.json')).data;
    expect((await merge(app, backupOf(records))).outcome.tallies.shots.added).toBe(0);
  });

  test('takes the next change to our CSV, which it has imported with a change before', async () => {
    const app = await open();
    const { differences } = await merge(app, fixture('export-1.1.0.csv').toString().replace(',36,', ',41,'));
    expect(differences).toMatchObject([{ local: { yieldG: 40 }, result: { yieldG: 41 } }]);
  });
});
