// A full disk, as a browser's storage quota makes one.
import { App } from './support/App.mjs';
import { leaveApp } from './support/databaseFile.mjs';
import { exportAs } from './support/dataSteps.mjs';
import { test } from './support/killable.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { restoreBrowser } from './support/storedByRelease.mjs';
import { expect } from './support/test.mjs';
import { waitForCopy } from './support/tours/copies.mjs';

/** It returns the way to free the disk. */
async function limitDisk(page, origin, quotaSize) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

/** Leaves no room, or lacks some bytes already. An open app has room set aside for its files, so this closes it first. */
async function fillDisk(page, origin, lacking = 0) {
  await leaveApp(page);
  const used = await page.evaluate(async () => {
    async function sizeOf(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).size;
      return (await Array.fromAsync(handle.values(), sizeOf)).reduce((total, size) => total + size, 0);
    }
    return sizeOf(await navigator.storage.getDirectory());
  });
  await limitDisk(page, origin, used - lacking);
}

async function withSnapshots(app, count) {
  const log = await seededLog({ shots: 800, beans: 1, until: Date.now() - 86_400_000 });
  log.beans[0].archived = false;
  await loadLog(app, log);
  await waitForCopy(app, '800 shots');
  for (let taken = 1; taken <= count; taken += 1) {
    await app.tap('Take snapshot');
    await expect(app.text('Taken by you')).toHaveCount(taken);
  }
}

test('the oldest snapshots give way to a new shot, the app says so, and the copy stays', async ({
  app,
  page,
  origin,
}) => {
  await withSnapshots(app, 3);
  await expect(app.region('Snapshots')).toContainText(/\d{3}\skB · 800 shots/);
  // More than the change file of the import frees, which goes first.
  await fillDisk(page, origin, 700_000);
  await page.goto('/');
  await app.openNewShot({ Dose: 18, Yield: 45 });
  await expect(app.text('Old snapshots or copies were deleted to make room')).toBeVisible();
  await page.goto('/recovery');
  await expect(app.region('Automatic copies')).toContainText('800 shots');
  await expect(app.text('Taken by you')).toHaveCount(2);

  await app.press(page.getByRole('button', { name: /^Delete snapshot/ }).first());
  await app.confirm('Delete');
  await expect(app.text('Taken by you')).toHaveCount(1);
  await app.open('Restore snapshot');
  await expect(page.getByRole('dialog')).toContainText('This removes 1 later shot.');
});

test('“Erase every copy too” works', async ({ app, page, origin }) => {
  await withSnapshots(app, 1);
  await fillDisk(page, origin);
  await page.goto('/settings');
  await app.open('Delete all data');
  await app.press(page.getByRole('checkbox', { name: 'Erase every copy too' }));
  await app.confirm('Delete');
  await expect(app.text('All data erased')).toBeVisible();
  await page.goto('/recovery');
  await expect(app.text('No copies yet')).toBeVisible();
  await expect(app.text('No snapshots yet')).toBeVisible();
  await expect(app.region('Earlier logs')).toHaveCount(0);
  await page.goto('/');
  await app.addBean();
});

test('an erasure that was killed finishes at the next start', async ({ killable }) => {
  let app = await killable.start();
  await withSnapshots(app, 1);
  await app.page.addInitScript(() => {
    const { removeEntry } = FileSystemDirectoryHandle.prototype;
    FileSystemDirectoryHandle.prototype.removeEntry = function (name, options) {
      return options?.recursive ? new Promise(() => (window.isHeld = true)) : removeEntry.call(this, name, options);
    };
  });
  await app.page.goto('/settings');
  await app.open('Delete all data');
  await app.press(app.page.getByRole('checkbox', { name: 'Erase every copy too' }));
  await app.confirm('Delete');
  await app.page.waitForFunction(() => window.isHeld);

  app = await killable.start('/recovery');
  await expect(app.text('No copies yet')).toBeVisible();
  await expect(app.text('No snapshots yet')).toBeVisible();
  await expect(app.region('Earlier logs')).toHaveCount(0);
});

test('an upgrade without room still exports the log, and goes ahead once there is room', async ({ page, origin }) => {
  const app = new App(page);
  const released = await restoreBrowser(page, '1.1.0');
  const freeDisk = await limitDisk(page, origin, 1);
  await page.goto('/export');
  await expect(app.text('can be read and exported, but not changed')).toBeVisible();
  expect(JSON.parse((await exportAs(app, 'JSON backup')).text).data.shots).toHaveLength(released.data.shots.length);
  await app.tap('Back');
  await app.tap('Resume');
  await app.tap('Save');
  await expect(app.text('Not saved.')).toContainText('storage space');
  await freeDisk();
  await app.saveShot();
  await page.goto('/export');
  expect(JSON.parse((await exportAs(app, 'JSON backup')).text).data.shots).toHaveLength(released.data.shots.length + 1);
});

test('a note that could not be saved outlasts Back and a restart', async ({ app, page, origin }) => {
  await app.addBean();
  await app.openNewShot({ Dose: 18, Yield: 36 });
  const freeDisk = await limitDisk(page, origin, 1);
  await app.fill({ Notes: 'Plum and cocoa' });
  await expect(app.text('Not saved.')).toContainText('storage');
  await app.tap('Back');
  await expect(app.text('The note is not saved yet.')).toBeVisible();

  await freeDisk();
  await page.reload();
  await app.open('Last shot');
  await expect(app.field('Notes')).toHaveValue('Plum and cocoa');
  await app.tap('Try again');
  await expect(app.text('Not saved.')).toHaveCount(0);
  await page.goto('/export');
  expect(JSON.parse((await exportAs(app, 'JSON backup')).text).data.shots).toMatchObject([{ notes: 'Plum and cocoa' }]);
});
