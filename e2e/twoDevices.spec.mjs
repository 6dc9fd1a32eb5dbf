import { App } from './support/App.mjs';
import { chooseFile, confirmImport, exportAs, fileOf, importFile, sample } from './support/dataSteps.mjs';
import { expect, leaveWhenStored, test } from './support/test.mjs';
import { doubleTap } from './support/touch.mjs';

/** Another browser, with a log of its own. */
async function secondDevice(browser, baseURL) {
  const page = await (await browser.newContext({ baseURL })).newPage();
  await leaveWhenStored(page);
  return new App(page);
}

async function backupFrom(app) {
  await app.page.goto('/export');
  return fileOf('other-phone.json', (await exportAs(app, 'JSON backup')).text);
}

async function openShot(app, place) {
  await app.page.goto('/history');
  await app.shotRows().nth(place).click();
  await expect(app.title('Shot')).toBeVisible();
}

async function typeNote(app, place, text) {
  await openShot(app, place);
  await app.field('Notes').press('End');
  await app.field('Notes').pressSequentially(text);
  await app.tap('Back');
  await expect(app.title('History')).toBeVisible();
}

async function rate(app, place, rating) {
  await openShot(app, place);
  await app.radio(`Overall ${rating}`).click();
  await expect(app.radio(`Overall ${rating}`)).toBeChecked();
}

test('what is typed on two devices is on both after they merge, and a deletion is offered', async ({
  app,
  browser,
  baseURL,
}) => {
  const other = await secondDevice(browser, baseURL);
  for (const each of [app, other]) await importFile(each, sample('plain.csv'));
  await typeNote(app, 0, ' plum');
  await rate(app, 0, 1);
  await typeNote(other, 0, ' thin');
  await rate(other, 0, 2);
  await openShot(other, 2);
  await other.tap('Delete');
  await expect(other.shotRows()).toHaveCount(2);

  const file = await backupFrom(other);
  await app.page.goto('/import');
  await chooseFile(app, file);
  const conflicts = app.region('Conflicts');
  await expect(conflicts.getByRole('radio', { checked: true })).toHaveText(['Use the file’s', 'Keep both']);
  await conflicts.getByRole('radio', { name: 'Keep mine' }).first().click();
  await app.region('Deleted on the other device').getByRole('radio', { name: 'Delete' }).click();
  await expect(app.text('Deleted here too')).toBeVisible();
  await confirmImport(app);
  await importFile(other, await backupFrom(app));

  for (const each of [app, other]) {
    await each.page.goto('/history');
    await expect(each.shotRows()).toHaveCount(2);
    await openShot(each, 0);
    await expect(each.field('Notes')).toHaveValue(/plum\n.*thin$/);
    await expect(each.radio('Overall 1')).toBeChecked();
  }
});

test('a double tap on Undo in Recovery undoes one change', async ({ app, page }) => {
  await importFile(app, sample('plain.csv'));
  for (const left of [2, 1]) {
    await openShot(app, 0);
    await app.tap('Delete');
    await expect(app.shotRows()).toHaveCount(left);
  }
  await page.goto('/recovery');
  const undo = app.region('Recent changes').getByRole('button', { name: /^Undo/ });
  const one = app.region('Recent changes').filter({ hasNot: page.getByRole('button', { name: /^Undo/ }).nth(1) });
  await doubleTap(page, undo.first(), one);
  await page.goto('/history');
  await expect(app.shotRows()).toHaveCount(2);
});

test('a deleted grinder and a deleted event come back with Undo', async ({ app, page }) => {
  await app.addItem('Grinder', { Name: 'Flat 64' });
  await app.open('Flat 64');
  await app.tap('Add event');
  await app.fill({ Name: 'Burrs changed' });
  await app.tap('Save');
  await app.open('Burrs changed');
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('Deleted: Burrs changed')).toBeVisible();
  await app.tap('Edit');
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('Deleted: Flat 64')).toBeVisible();

  await page.goto('/recovery');
  await app.tap('Undo: Deleted: Burrs changed');
  await expect(app.text('Undone. Flat 64 is back too.')).toBeVisible();
  await page.goto('/library');
  await app.radio('Grinders').click();
  await app.open('Flat 64');
  await expect(app.text('Burrs changed')).toBeVisible();
});
