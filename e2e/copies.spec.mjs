// Kills and damage, in a real browser.
import Papa from 'papaparse';

import { backupOf } from '../testing/backupOf.js';
import { DAMAGE, spoil } from '../testing/damage.mjs';
import { accessFaults, adviceOn, brokenOn, cutOffOn, outOfReachOn } from './support/checks.mjs';
import { changeDatabase } from './support/databaseFile.mjs';
import { chooseFile, download, exportAs, fileOf } from './support/dataSteps.mjs';
import { test } from './support/killable.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { expect } from './support/test.mjs';
import { tour, waitForCopy } from './support/tours/copies.mjs';

const spoilHeader = (bytes) => bytes.fill(7, 0, 100);

async function expectShots(app, count) {
  await app.page.goto('/history');
  await expect(app.page.getByRole('button', { name: new RegExp(`^${count} shots?\\b`) })).toBeVisible();
}

async function startEmptyLog(app) {
  await app.page.goto('/recovery');
  await app.tap('Start an empty log');
  await app.confirm('Start');
  await expect(app.button('Take snapshot')).toBeEnabled();
}

test('the first shot is copied unasked, and comes back after a kill and a database that was emptied', async ({
  killable,
}) => {
  let app = await killable.start();
  await app.addBean();
  await app.logShot({ Dose: 18, Yield: 36 });
  await app.tab('Settings');
  await app.open('Recovery');
  await expect(app.region('Automatic copies')).toContainText('1 shot, 1 bean');
  await expect(app.text('No snapshots yet')).toBeVisible();

  app = await killable.start();
  await expect(app.text('1:2.00')).toBeVisible();
  // expo-sqlite empties a file whose header is damaged.
  await changeDatabase(app.page, (bytes) => bytes.fill(7, 100, 101), { from: 0 });
  await app.page.goto('/');
  await expect(app.text('This device had a log, but its database file is missing or empty.')).toBeVisible();
  await app.tap('Open Recovery');
  await app.tap('Recover the log');
  await expect(app.region('Log recovered')).toContainText(/From the automatic copy.*1 shot, 1 bean/);
  app = await killable.start();
  await expect(app.text('1:2.00')).toBeVisible();
});

test('an empty log and its new shot outlast a kill, and the old log is exported and brought back', async ({
  killable,
}) => {
  let app = await killable.start();
  await loadLog(app, await seededLog({ shots: 5, beans: 1 }));
  await changeDatabase(app.page, spoil('quarantine'));
  await startEmptyLog(app);
  await app.tap('Back');
  await app.addBean('Kayanza');
  await app.logShot({ Dose: 18, Yield: 45 });

  app = await killable.start('/', (page) => page.addInitScript(() => localStorage.clear()));
  await expect(app.text('1:2.50')).toBeVisible();
  await app.page.goto('/recovery');
  const exported = await download(app, () => app.tap('Export Earlier log 1'));
  expect(JSON.parse(exported.text).data.shots).toHaveLength(5);
  await app.tap('Bring back Earlier log 1');
  await app.confirm('Bring back');
  await expect(app.text('5 shots came back.')).toBeVisible();
  await expectShots(app, 6);
});

test('a kill while a file is being written leaves no half of it, and the next is whole', async ({ killable }) => {
  let app = await killable.start();
  await loadLog(app, await seededLog({ shots: 5, beans: 1 }));
  await app.page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, handOver) {
      if (message[0] === 'finish') window.isHeld = true;
      else post.call(this, message, handOver);
    };
  });
  await app.page.goto('/recovery');
  await app.tap('Take snapshot');
  await app.page.waitForFunction(() => window.isHeld);

  app = await killable.start('/recovery');
  await expect(app.region('Snapshots')).toContainText('Before replacing');
  await expect(app.region('Snapshots')).not.toContainText('Taken by you');
  await app.tap('Take snapshot');
  await app.open('Restore snapshot of .*5 shots');
  await app.confirm('Restore');
  await expect(app.text('Snapshot restored')).toBeVisible();
});

for (const kind of ['overwritten', 'short of a row']) {
  test(`an index page that is ${kind} is repaired, and the CSV holds all 25 shots`, async ({ app, page }) => {
    await loadLog(app, await seededLog({ shots: 25, beans: 2 }));
    await changeDatabase(page, spoil('shots_in_order', DAMAGE[kind]));
    await page.goto('/export');
    const { text } = await exportAs(app, 'CSV');
    expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toHaveLength(25);
    await expect(app.text('has been repaired')).toBeVisible();
    await expectShots(app, 25);
  });
}

test('a damaged table page is recovered from the readable rows and the copy', async ({ app, page }) => {
  const log = await seededLog({ shots: 200, beans: 2 });
  await loadLog(app, log);
  await waitForCopy(app, '200 shots');
  await page.goto('/');
  await app.logShot({ Dose: 18, Yield: 45 });
  await changeDatabase(page, spoil('shots', DAMAGE.zeroed, 1));

  await page.goto('/history');
  await app.tap('Open Recovery');
  await app.tap('Recover the log');
  await expect(app.region('Log recovered')).toContainText(
    /database1\d\d shots, 2 beans.*From the automatic copy.*\d\d shots/,
  );
  await page.goto('/export');
  const { shots } = JSON.parse((await exportAs(app, 'JSON backup')).text).data;
  expect(shots).toMatchObject([...log.shots, { yieldG: 45 }]);
});

test('shots come back from the copy into the bean that theirs was merged into since', async ({ app, page }) => {
  const log = await seededLog({ shots: 200, beans: 2 });
  const [source, target] = log.beans.map((bean, index) =>
    Object.assign(bean, { name: ['Kenia', 'Kenya'][index], archived: false }),
  );
  for (const shot of log.shots) shot.isPersonalBest = false;
  await loadLog(app, log);
  await waitForCopy(app, '200 shots');
  await page.goto('/library');
  await app.open(source.name);
  await app.tap('Edit');
  await app.tap('Merge into…');
  await app.pick('Bean', target.name);
  await app.confirm('Confirm');
  await expect(app.text('200 shots').first()).toBeVisible();
  await changeDatabase(page, spoil('shots', DAMAGE.zeroed, 0));

  await page.goto('/history');
  await app.tap('Open Recovery');
  await app.tap('Recover the log');
  await expect(app.region('Log recovered')).toBeVisible();
  await page.goto('/export');
  const { beans, shots } = JSON.parse((await exportAs(app, 'JSON backup')).text).data;
  expect([beans, shots]).toMatchObject([[{ id: target.id }], log.shots.map(({ id }) => ({ id, beanId: target.id }))]);
});

test('a seventh recovery works like the first', async ({ app, page }) => {
  await expect(app.text('Add a bean to start')).toBeVisible();
  for (let round = 1; round <= 7; round += 1) {
    await changeDatabase(page, spoilHeader, { name: round === 1 ? 'espresso-log.db' : `espresso-log-${round}.db` });
    await startEmptyLog(app);
  }
  await app.tap('Back');
  await app.addBean();
});

test('Log says how many shots are not backed up, and one tap exports them', async ({ app, page }) => {
  await loadLog(app, await seededLog({ shots: 20, beans: 1 }));
  await app.tap('Dismiss');
  await expect(app.text('not backed up')).toHaveCount(0);
  await page.clock.setFixedTime(Date.now() + 31 * 86_400_000);
  await page.reload();
  await expect(app.text('20 shots not backed up')).toBeVisible();
  const { text } = await download(app, () => app.tap('Export a backup'));
  expect(JSON.parse(text).data.shots).toHaveLength(20);
  await expect(app.text('Exported 20 shots')).toBeVisible();
  await expect(app.text('not backed up')).toHaveCount(0);
});

test('an import that ends after its screen was left says so, and its snapshot names the file', async ({
  app,
  page,
}) => {
  await app.tap('Import a log');
  await chooseFile(app, fileOf('old phone.json', backupOf(await seededLog({ shots: 5, beans: 1 }))));
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/bytesWorker/, (route) => released.then(() => route.continue()));
  await app.tap('Merge');
  await app.confirm('Confirm');
  await app.tap('Back');
  await expect(app.title('Import')).toHaveCount(0);
  release();
  await expect(app.text('Import complete: old phone.json')).toBeVisible();
  await page.goto('/recovery');
  await expect(app.region('Snapshots')).toContainText(/Before a merge.*With old phone\.json/);
});

test('at 320 px, the notices and the steps of a recovery are whole, in reach and without advice', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const faults = [];
  await tour(app, async (name) => {
    for (const check of [adviceOn, accessFaults, cutOffOn, brokenOn, outOfReachOn]) {
      faults.push(...(await check(page)).map((fault) => `${name}: ${fault}`));
    }
  });
  expect(faults).toEqual([]);
});
