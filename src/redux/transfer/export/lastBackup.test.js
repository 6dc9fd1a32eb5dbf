import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { deleteAllData } from '@/redux/transfer/recovery/deleteThunks';
import { restoreSnapshot } from '@/redux/transfer/recovery/restoreThunks';
import { backupOf } from '@/testing/backupOf';
import { movableClock } from '@/testing/clock';
import { freshApps } from '@/testing/freshApps';
import { aBean, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { exportBackup } from './exportThunks';
import { lastBackupApi } from './lastBackup';

const { newFolder, openApp } = freshApps();
const passDays = movableClock();

const ask = (app, name) =>
  app.dispatch(lastBackupApi.endpoints[name].initiate(undefined, { forceRefetch: true })).unwrap();
const shotsSince = async (app) => (await ask(app, 'lastBackup')).shotsSince;
const notice = (app) => ask(app, 'backupNotice');
const dismiss = (app) => app.dispatch(lastBackupApi.endpoints.dismissBackupNotice.initiate()).unwrap();

const shots = (from, to) => Array.from({ length: to - from }, (_, index) => aShot({ id: `shot-${from + index}` }));

test('a shot counts until a backup holds it, however it came', async () => {
  const app = await openApp(seededLog({ shots: 30, beans: 2 }));
  const backup = await app.backup();
  await app.import(backupOf(seededLog({ shots: 12, beans: 2, seed: 2 })), 'replace');
  expect(await shotsSince(app)).toBe(12);
  await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
  expect(await shotsSince(app)).toBe(0);

  await app.import(backupOf({ beans: [aBean()], shots: shots(0, 3) }));
  await app.database.write((sql) => sql.run("DELETE FROM shots WHERE id = 'shot-1' OR serial <= 5"));
  expect(await shotsSince(app)).toBe(2);
  await app.dispatch(deleteAllData());
  await app.import(backup, 'replace');
  expect(await shotsSince(app)).toBe(0);
});

test('a shot that is saved while the share sheet is open is not backed up', async () => {
  const app = await openApp({ beans: [aBean()], shots: shots(0, 3) });
  jest.spyOn(app.device.sharing, 'share').mockImplementation(() => app.log(aShot()).then(() => true));
  await app.dispatch(exportBackup());
  expect(await shotsSince(app)).toBe(1);
});

test('Log tells from 20 shots, and after a dismissal from 20 more', async () => {
  const app = await openApp({ beans: [aBean()], shots: shots(0, 19) });
  expect(await notice(app)).toBe(0);
  await app.log(...shots(19, 20));
  expect(await notice(app)).toBe(20);
  await dismiss(app);
  await app.log(...shots(20, 39));
  expect(await notice(app)).toBe(0);
  await app.log(...shots(39, 40));
  expect(await notice(app)).toBe(40);

  await dismiss(app);
  passDays(1);
  await app.backup();
  expect(await notice(app)).toBe(0);
  await app.log(...shots(40, 60));
  expect(await notice(app)).toBe(20);
});

test('Log tells from 30 days, and after a dismissal from 30 more', async () => {
  const app = await openApp({ beans: [aBean()], shots: shots(0, 2) });
  for (let round = 0; round < 2; round += 1) {
    passDays(29);
    expect(await notice(app)).toBe(0);
    passDays(1);
    expect(await notice(app)).toBe(2);
    await dismiss(app);
  }
});

test('the notice can be dismissed after the clock was set back', async () => {
  const app = await openApp({ beans: [aBean()], shots: shots(0, 20) });
  passDays(-2);
  await dismiss(app);
  expect(await notice(app)).toBe(0);
});

test('the notice reads no shot', async () => {
  const app = await openApp({ beans: [aBean()], shots: shots(0, 20) });
  const statements = [];
  app.onCall = (_, [statement]) => void statements.push(statement);
  expect(await notice(app)).toBe(20);
  expect(statements.map((statement) => /FROM (\w+)/.exec(statement)[1])).toEqual(Array(2).fill('shots_in_no_backup'));
});

test.each([
  [12, 0],
  [5, 12],
])('a backup of %i shots by release 1.0.0 leaves %i of its 12 in none', async (inBackup, expected) => {
  const [release, folder] = ['testing/fixtures/releases/1.0.0', newFolder()];
  cpSync(`${release}/espresso-log.db`, join(folder, 'espresso-log.db'));
  const stored = readFileSync(`${release}/key-values.json`, 'utf8');
  writeFileSync(join(folder, 'key-values.json'), stored.replace(':12}', `:${inBackup}}`));
  const app = await openApp(undefined, folder);
  for (let time = 0; time < 2; time += 1) {
    expect(await ask(app, 'lastBackup')).toEqual({ createdAt: '2027-01-05T03:46:07.011Z', shotsSince: expected });
  }
});
