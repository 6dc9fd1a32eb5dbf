// The app is killed a second after each save, and then its database is removed.
import { setTimeout } from 'node:timers/promises';

import { leaveApp, removeDatabases } from './support/databaseFile.mjs';
import { exportAs } from './support/dataSteps.mjs';
import { test } from './support/killable.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { expect } from './support/test.mjs';

/** The promise is "within a second", so this wait is the claim under test. */
const aSecond = () => setTimeout(1000);

/** The app is not opened before its database is gone, so it has no chance to catch up. */
async function killAndLoseDatabase(killable) {
  const app = await killable.start('/blank', leaveApp);
  await removeDatabases(app.page);
  await app.page.goto('/');
  await app.tap('Open Recovery');
  await app.tap('Recover the log');
  await expect(app.region('Log recovered')).toBeVisible();
  return app;
}

async function exportedLog(app) {
  await app.page.goto('/export');
  return JSON.parse((await exportAs(app, 'JSON backup')).text).data;
}

test('the very first shot comes back, although no whole copy was taken yet', async ({ killable }) => {
  let app = await killable.start();
  await app.addBean();
  await app.openNewShot({ Dose: 18, Yield: 36 });
  await aSecond();
  app = await killAndLoseDatabase(killable);
  expect(await exportedLog(app)).toMatchObject({ beans: [{ name: 'Nyeri AA' }], shots: [{ doseG: 18, yieldG: 36 }] });
});

test('after visits of a few seconds over three days, every shot, edit and deletion comes back', async ({
  killable,
}) => {
  test.slow();
  let app = await killable.start();
  const log = await seededLog({ shots: 30, beans: 1, until: Date.now() - 86_400_000 });
  log.beans[0].archived = false;
  await loadLog(app, log);
  await aSecond();

  for (const [visit, day] of [0, 0, 1, 1, 2, 2].entries()) {
    app = await killable.start('/', (page) => page.clock.setSystemTime(Date.now() + day * 86_400_000));
    await app.openNewShot({ Dose: 18, Yield: 100 + visit });
    if (visit === 1) await app.fill({ Notes: 'Typed on Shot detail ☕' });
    if (visit === 2) await app.press(app.radio('Overall 4'));
    if (visit === 3) await app.tap('Delete');
    if (visit === 4) {
      await app.tap('Edit');
      await app.fill({ Dose: 19.5 });
      await app.saveShot();
    }
    await aSecond();
  }

  app = await killAndLoseDatabase(killable);
  expect((await exportedLog(app)).shots).toMatchObject([
    ...log.shots,
    { yieldG: 100 },
    { yieldG: 101, notes: 'Typed on Shot detail ☕' },
    { yieldG: 102, overall: 4 },
    { yieldG: 104, doseG: 19.5 },
    { yieldG: 105 },
  ]);
});
