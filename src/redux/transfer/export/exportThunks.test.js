import { readFileSync, writeFileSync } from 'node:fs';

import Papa from 'papaparse';

import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { filterChanged } from '@/redux/history/filterSlice';
import { problemOf } from '@/redux/model/problems/errors';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { LIMITS } from '@/redux/model/values/limits';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import { aBean, anItem, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { exportBackup, exportShots } from './exportThunks';
import { lastBackupApi } from './lastBackup';

const { openApp } = freshApps();

async function exported(app, format, filter) {
  await app.dispatch(exportShots(format, { ...NO_FILTER, ...filter }));
  return app.shared.at(-1).bytes.toString();
}

test('CSV holds every shot once across pages, or those of the filter, while a backup holds all', async () => {
  const log = seededLog({ shots: 2500 });
  const app = await openApp(log);
  const idsIn = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map((row) => row.shot_id);
  const newestFirst = [...log.shots].reverse();
  expect(idsIn(await exported(app, 'csv'))).toEqual(newestFirst.map(({ id }) => id));
  expect(idsIn(await exported(app, 'csv', { minRating: 5 }))).toEqual(
    newestFirst.filter(({ overall }) => overall === 5).map(({ id }) => id),
  );
  app.dispatch(filterChanged({ minRating: 5 }));
  expect(JSON.parse(await app.backup()).data.shots).toEqual(log.shots);
});

test("text uses the user's units, and no line starts with the user's words", async () => {
  const values = { doseG: 18, yieldG: 0, tempC: 93, overall: 4, grindSetting: '11', grinderId: 'grinders' };
  const app = await openApp({
    beans: [aBean({ name: '=Nyeri' })],
    grinders: [anItem('grinders')],
    shots: [aShot({ ...values, utcOffsetMinutes: 120, isPersonalBest: true, notes: 'Sweet\r\n=1+1' })],
  });
  app.dispatch(preferencesChanged({ tempUnit: 'F' }));
  const lines = (await exported(app, 'text', { minRating: 3 })).split('\n');
  expect(lines.slice(2)).toEqual([
    '  Holds          1 shot, newest first',
    '  Filter         Overall ≥ 3',
    '',
    '2026-11-01 10:00 (Personal best)',
    '  Bean           =Nyeri',
    '  Grinder        My grinders',
    '  Grind setting  11',
    '  Dose           18.0 g',
    '  Yield          0.0 g',
    '  Ratio          1:0.00',
    '  Temperature    199.4 °F',
    '  Overall        4 of 5',
    '  Notes          Sweet',
    '               | =1+1',
    '',
  ]);
});

test('a backup has every number exactly, and a text that damage has turned into bytes', async () => {
  const doses = [0.1 + 0.2, 100 / 3, 1e-7, 199.99999999999997, 18];
  const shots = doses.map((doseG, at) => aShot({ id: `${at}`, doseG, notes: 'Süß "18"' }));
  const app = await openApp({ beans: [aBean()], shots });
  app.close();
  const damaged = readFileSync(app.databasePath);
  // In a row's header, 2n + 13 stands for a text of n bytes and 2n + 12 for as many bytes. The notes' type is followed
  // by those of four empty fields.
  const type = 2 * Buffer.byteLength(shots[0].notes) + 13;
  const at = damaged.indexOf(Buffer.of(type, 0, 0, 0, 0), damaged.indexOf(shots[4].notes) - 400);
  damaged[at] -= 1;
  writeFileSync(app.databasePath, damaged);
  const again = await openApp(undefined, app.folder);
  expect(again.connection.prepare("SELECT id FROM shots WHERE typeof(notes) = 'blob'").all()).toHaveLength(1);
  expect(JSON.parse(await again.backup()).data.shots).toEqual(shots);
});

test('an empty log exports a backup that can replace', async () => {
  const app = await openApp();
  expect((await app.preview(await app.backup())).backup.replaceBlocker).toBeNull();
});

test('a backup past the limits on other files can replace, also when its records are the smallest', async () => {
  const machines = Array.from({ length: 300 }, (_, at) => anItem('machines', { id: `${at}`, name: 'M' }));
  const app = await openApp({ machines });
  const file = await app.backup();
  const limits = [jest.replaceProperty(LIMITS, 'records', 10), jest.replaceProperty(LIMITS, 'fileBytes', 10_000)];
  const { replace } = await app.preview(file).finally(() => limits.forEach((limit) => limit.restore()));
  expect(replace.writes.machines).toHaveLength(machines.length);
});

test('Export writes no backup that Import would refuse for its size', async () => {
  const app = await openApp({ beans: [aBean()], shots: [aShot()] });
  const file = await app.backup();
  const limit = jest.replaceProperty(LIMITS, 'backupBytes', file.length);
  const atLimit = await app.preview(await app.backup());
  limit.replaceValue(file.length - 1);
  const pastLimit = await Promise.all([app.backup(), app.preview(file)].map((job) => job.catch(problemOf)));
  limit.restore();
  expect(atLimit.backup.checksum).toBe('valid');
  expect([app.shared.length, pastLimit]).toMatchObject([2, [{ code: 'fileTooLarge' }, { code: 'fileTooLarge' }]]);
});

test('the last backup counts only when it was shared, and imported shots count as new', async () => {
  const app = await openApp({ beans: [aBean()], shots: [aShot()] });
  const lastBackup = () =>
    app.dispatch(lastBackupApi.endpoints.lastBackup.initiate(undefined, { forceRefetch: true })).unwrap();
  jest.spyOn(app.device.sharing, 'share').mockResolvedValueOnce(false);
  expect(await app.dispatch(exportBackup())).toBeNull();
  expect(await lastBackup()).toEqual({ createdAt: null, shotsSince: 1 });

  const { createdAt } = JSON.parse(await app.backup());
  expect(await lastBackup()).toEqual({ createdAt, shotsSince: 0 });
  await app.import(
    backupOf({ shots: [aShot({ id: 'old' }), aShot({ id: 'new', createdAt: '2099-01-01T00:00:00.000Z' })] }),
  );
  expect(await lastBackup()).toEqual({ createdAt, shotsSince: 2 });
});
