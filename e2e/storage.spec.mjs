// What a browser's storage does to the app, short of damage.
import { createHash } from 'node:crypto';

import { App } from './support/App.mjs';
import { leaveApp } from './support/databaseFile.mjs';
import { download, exportAs, importFile, sample } from './support/dataSteps.mjs';
import { test } from './support/killable.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { expect } from './support/test.mjs';

async function expectNoDamage(app, cause) {
  await expect(app.text(cause)).toBeVisible();
  await app.tap('Open Recovery');
  await expect(app.page.getByRole('alert').first()).toContainText(cause);
  await expect(app.button('Start an empty log')).toHaveCount(0);
  await app.tap('Back');
}

test('WebAssembly that did not load is no damage, and Try again opens the log', async ({ app, page, context }) => {
  await importFile(app, sample('backup.json'));
  await context.route(/\.wasm$/, (route) => route.abort());
  await page.goto('/history');
  await expectNoDamage(app, 'Part of the app did not load.');
  await context.unroute(/\.wasm$/);
  await app.tap('Try again');
  await expect(app.shotRows()).toHaveCount(3);
});

test('a file that another page still holds is no damage, and Try again opens the log', async ({
  app,
  page,
  context,
}) => {
  await importFile(app, sample('backup.json'));
  await leaveApp(page);
  const hold = async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const files = await Array.fromAsync(pool.values());
    window.held = await files.at(-1).createWritable({ keepExistingData: true });
  };
  await expect(() => page.evaluate(hold)).toPass();
  const next = new App(await context.newPage());
  await next.page.goto('/history');
  await expect(next.text('Another page or program is still using the file.')).toBeVisible();
  await page.evaluate(() => window.held.abort());
  await next.tap('Try again');
  await expect(next.shotRows()).toHaveCount(3);
});

test('a first visit on a nearly full disk works once there is room', async ({ killable, origin }) => {
  let session;
  const app = await killable.start('/', async (page) => {
    session = await page.context().newCDPSession(page);
    await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 60_000 });
  });
  await expect(app.text('The device is out of storage space.')).toBeVisible();
  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await app.tap('Try again');
  await app.addBean();
});

test('the pool of one file that such a visit to release 1.0.0 left is filled up', async ({ page }) => {
  await leaveApp(page);
  await page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('k3x9', { create: true });
  });
  await page.goto('/');
  await new App(page).addBean();
});

test('a snapshot that does not fit names the full disk, and leaves nothing', async ({ app, page, context, origin }) => {
  await importFile(app, sample('beanconqueror.zip'));
  await app.open('Recovery');
  await expect(app.region('Automatic copies')).toContainText('520 shots');
  const usage = () => page.evaluate(async () => (await navigator.storage.estimate()).usage);
  // After a copy the app looks for unused photos, which makes their folder.
  await page.evaluate(async () => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    await files.getDirectoryHandle('photos', { create: true });
  });
  const before = await usage();
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: before + 50_000 });
  await app.tap('Take snapshot');
  await expect(app.text('A snapshot could not be saved. The device is out of storage space.')).toBeVisible();
  await expect.poll(usage).toBe(before);
});

test('a snapshot whose writer does not load says so, and the next is taken', async ({ app, page }) => {
  await importFile(app, sample('backup.json'));
  await app.open('Recovery');
  await page.route(/bytesWorker/, (route) => route.abort());
  await expect.poll(() => page.workers().filter((worker) => /bytesWorker/.test(worker.url())).length).toBe(0);
  await app.tap('Take snapshot');
  await expect(app.text('A snapshot could not be saved.')).toBeVisible();
  await page.unroute(/bytesWorker/);
  await app.tap('Take snapshot');
  await expect(app.region('Snapshots')).toContainText('Taken by you');
});

test('a backup is exported when the site’s storage is full', async ({ app, page, context, origin }) => {
  await importFile(app, sample('beanconqueror.zip'));
  await app.open('Recovery');
  await expect(app.region('Automatic copies')).toContainText('520 shots');
  await page.goto('/export');
  await (await context.newCDPSession(page)).send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  expect(JSON.parse((await exportAs(app, 'JSON backup')).text).data.shots).toHaveLength(520);
});

test('files are written without createWritable, which Safari lacks before version 26', async ({ app, page }) => {
  await page.addInitScript(() => delete FileSystemFileHandle.prototype.createWritable);
  await importFile(app, sample('backup.json'));
  await app.open('Recovery');
  await app.open('Restore snapshot');
  await app.confirm('Restore');
  await expect(app.text('Snapshot restored')).toBeVisible();
});

test('a backup of over 10 MB, which is hashed and read in pieces, keeps its checksum', async ({ app, page }) => {
  const log = await seededLog({ shots: 600, beans: 1 });
  for (const shot of log.shots) shot.notes = `${'.'.repeat(18_000)} ${'😀'.repeat(500)}`;
  await loadLog(app, log);
  await page.goto('/recovery');
  await app.tap('Take snapshot');
  const { text } = await download(app, () => app.open('Export snapshot of .*600 shots'));
  const { data, checksumSha256 } = JSON.parse(text);
  expect(checksumSha256).toBe(createHash('sha256').update(JSON.stringify(data)).digest('hex'));
});

test('a window without storage says that it cannot keep a log', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.getDirectory = () =>
      Promise.reject(new DOMException('Security error when calling GetDirectory', 'SecurityError'));
  });
  await page.goto('/');
  await expectNoDamage(new App(page), 'This window cannot keep a log');
});

test('Safari’s users are told of the 7 days, once on Log and always in Settings', async ({ app, page }) => {
  const told = app.text('after 7 days without a visit');
  await app.addBean();
  await app.tab('Settings');
  await expect(app.text('refused persistent storage')).toBeVisible();
  await expect(told).toHaveCount(0);

  await page.addInitScript(() => Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }));
  await page.goto('/');
  await expect(told).toBeVisible();
  await app.tap('Got it');
  await page.goto('/settings');
  await expect(told).toBeVisible();
  await app.tab('Log');
  await expect(app.button('New shot')).toBeVisible();
  await expect(app.button('Got it')).toHaveCount(0);
});
