import { App } from './support/App.mjs';
import { changeDatabase, readDatabase } from './support/databaseFile.mjs';
import { download, editedBackup, importFile, sample } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';

const restoreButtons = (app) => app.page.getByRole('button', { name: /^Restore snapshot/ });

async function restoreNewest(app) {
  await restoreButtons(app).first().click();
  await app.confirm('Restore');
  await expect(app.text('Snapshot restored')).toBeVisible();
}

async function takeSnapshot(app) {
  await app.tap('Take snapshot');
  await expect(app.text('Snapshot taken')).toBeVisible();
}

test('acceptance check 10: a shot with an unknown bean is quarantined, the rest import, and a snapshot exists', async ({
  app,
}) => {
  await importFile(app, sample('backup-unknown-bean.json'));
  await expect(app.text('3 added · 1 quarantined')).toBeVisible();
  await app.open('Recovery');
  await expect(app.region('Quarantine')).toContainText('1 item');
  await expect(app.region('Snapshots')).toContainText('Before a merge');
  await expect(restoreButtons(app)).toHaveCount(1);

  await app.open('Shot.*Its bean is not in the library');
  const { items } = JSON.parse((await download(app, () => app.tap('Export'))).text);
  expect(items).toMatchObject([{ entity: 'shots', sourceFile: 'backup-unknown-bean.json' }]);
  await app.pick('Bean', 'Huila Décaf');
  await app.tap('Retry');
  await expect(app.text('Nothing in quarantine')).toBeVisible();
  await app.page.goto('/history');
  await expect(app.shotRows()).toHaveCount(4);
});

test('a snapshot is taken, exported and restored, and the erase choice removes it', async ({ app }) => {
  await importFile(
    app,
    editedBackup(({ shots }) => shots.push('one', 'two')),
  );
  await app.open('Recovery');
  await app.tap('Discard all');
  await app.confirm('Discard');
  await expect(app.text('Nothing in quarantine')).toBeVisible();
  await takeSnapshot(app);
  await expect(restoreButtons(app)).toHaveCount(2);
  const exported = await download(app, () => app.open('Export snapshot of .*3 shots'));
  expect(JSON.parse(exported.text).data.shots).toHaveLength(3);

  await app.page.goto('/settings');
  await app.tap('Delete all data');
  await app.confirm('Delete');
  await app.open('Recovery');
  await restoreNewest(app);
  await app.tap('Back');
  await app.tab('History');
  await expect(app.shotRows()).toHaveCount(3);

  await app.tab('Settings');
  await app.tap('Delete all data');
  await app.page.getByRole('checkbox', { name: 'Erase every copy too' }).click();
  await app.confirm('Delete');
  await expect(app.text('All data erased')).toBeVisible();
  await app.open('Recovery');
  await expect(app.text('No snapshots yet')).toBeVisible();
  await expect(app.text('No copies yet')).toBeVisible();
});

test('a damaged database shows an error, and a snapshot brings the log back', async ({ app, page }) => {
  await importFile(app, sample('backup.json'));
  await app.open('Recovery');
  await takeSnapshot(app);
  const spoiled = await changeDatabase(page, (bytes) => void bytes.write('This is no database header'));

  await page.goto('/history');
  await expect(app.text('The log cannot be read')).toBeVisible();
  await app.tap('Open Recovery');
  await expect(page.getByRole('alert')).toContainText('could not be opened');
  await expect(app.button('Take snapshot')).toBeDisabled();
  await restoreNewest(app);
  await expect(app.button('Take snapshot')).toBeEnabled();
  await app.tap('Back');
  await expect(app.shotRows()).toHaveCount(3);
  await page.reload();
  await expect(app.shotRows()).toHaveCount(3);
  expect(spoiled.equals(await readDatabase(page))).toBe(true);

  await app.tab('Settings');
  await app.tap('Delete all data');
  await page.getByRole('checkbox', { name: 'Erase every copy too' }).click();
  await app.confirm('Delete');
  await expect(app.text('All data erased')).toBeVisible();
  expect(await readDatabase(page)).toBeNull();
});

test('a log that is open in another tab is not treated as damaged', async ({ app, context }) => {
  await importFile(app, sample('backup.json'));
  const second = new App(await context.newPage());
  await second.page.goto('/recovery');
  await expect(second.page.getByRole('alert')).toContainText('open in another tab');
  await expect(restoreButtons(second)).toBeDisabled();
  await expect(second.button('Start an empty log')).toHaveCount(0);

  await app.page.close();
  await second.tap('Try again');
  await expect(restoreButtons(second)).toBeEnabled();
});
