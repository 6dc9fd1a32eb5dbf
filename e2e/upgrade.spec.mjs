// In each release, a backup and a spreadsheet were merged, each with one record that went to quarantine. Then came a
// shot, a snapshot, another shot, °F, unsent feedback, a backup, and a shot that was left unsaved.
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

import { App } from './support/App.mjs';
import { download, exportAs, fileOf, importFile } from './support/dataSteps.mjs';
import { restoreBrowser } from './support/storedByRelease.mjs';
import { expect, test } from './support/test.mjs';

const DAY_MS = 86_400_000;

const SPREADSHEET = `Date,Bean,Dose (g),Yield (g),Time (s),Notes
2026-11-14 07:10,House Blend,17.5,35,27,With milk
2026-11-15 08:05,House Blend,17.5,36,28,
some day,House Blend,17.5,37,29,No date
`;

const byId = (data) => mapValues(data, (value) => (Array.isArray(value) ? sortBy(value, 'id') : value));

/** The log as a release exported it, and today's app on what that release stored, a day later. */
async function upgrade(page, release) {
  const { createdAt, data } = await restoreBrowser(page, release);
  await page.clock.setSystemTime(Date.parse(createdAt) + DAY_MS);
  await page.goto('/');
  return byId(data);
}

test('a log of release 1.0.0 opens whole, with its unsaved shot, snapshots and quarantine', async ({ page }) => {
  test.slow();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  const app = new App(page);
  const released = await upgrade(page, '1.0.0');
  const exportedLog = async () => {
    await page.goto('/export');
    return byId(JSON.parse((await exportAs(app, 'JSON backup')).text).data);
  };
  const exported = async (what) => byId(JSON.parse((await download(app, () => app.open(`Export ${what}`))).text).data);

  await test.step('records, preferences and the feedback draft', async () => {
    await expect(app.text('Unsaved shot')).toBeVisible();
    await app.tab('History');
    await expect(app.shotRows()).toHaveCount(7);
    await app.fill({ Search: "it's" });
    await expect(app.shotRows()).toHaveText([/Guji Hambela.*36\.4 g/]);
    await app.tab('Settings');
    await expect(app.radio('°F')).toBeChecked();
    await expect(app.text(/Last backup: .* · 0 shots since/)).toBeVisible();
    await app.open('Feedback');
    await expect(app.field('Message')).toHaveValue('Unsent words');
    await expect(page.getByRole('img', { name: 'Screenshot 1' })).toBeVisible();
    expect(await exportedLog()).toMatchObject(released);
  });

  await test.step('the unsaved shot', async () => {
    await page.goto('/');
    await app.tap('Resume');
    await expect(app.field('Yield')).toHaveValue('38,');
    await expect(app.field('Notes')).toHaveValue('half typed');
    await app.tap('Timer');
    await expect(page.getByRole('timer')).toHaveText('3.4');
    await app.tap('Use time');
    await app.saveShot();
    await page.goto('/');
    await expect(app.text('Last shot')).toBeVisible();
    await expect(app.text('Unsaved shot')).toHaveCount(0);
    const { beanId, grinderId } = released.shots.find(({ yieldG }) => yieldG === 45.5);
    expect((await exportedLog()).shots.filter(({ notes }) => notes === 'half typed')).toMatchObject([
      { beanId, grinderId, doseG: 18.2, yieldG: 38, timeS: 3.4, grindSetting: '2.4', tempC: 93 },
    ]);
  });

  await test.step('quarantine', async () => {
    await page.goto('/recovery');
    await expect(app.region('Quarantine')).toContainText('2 items');
    await expect(app.text('Row 4 has a date that cannot be read: “some day”.')).toBeVisible();
    await app.open('Shot.*Its bean is not in the library');
    await app.pick('Bean', 'Huila Décaf');
    await app.tap('Retry');
    await expect(app.region('Quarantine')).toContainText('1 item');
    expect((await exportedLog()).shots).toHaveLength(9);
  });

  await test.step('the same spreadsheet again', async () => {
    await importFile(app, fileOf('kitchen.csv', SPREADSHEET));
    await app.open('Recovery');
    await expect(app.region('Quarantine')).toContainText('1 item');
    expect((await exportedLog()).shots).toHaveLength(9);
  });

  await test.step('snapshots', async () => {
    await page.goto('/recovery');
    expect((await exported('snapshot of .*3 shots')).shots).toHaveLength(3);
    // The copy that the first start took.
    expect(await exported('copy of .*7 shots')).toMatchObject(released);
    await app.open('Restore snapshot of .*6 shots');
    await app.confirm('Restore');
    await expect(app.text('Snapshot restored')).toBeVisible();
    const { beans, shots } = released;
    expect(await exportedLog()).toMatchObject({ beans, shots: shots.filter(({ yieldG }) => yieldG !== 45.5) });
  });

  expect(errors).toEqual([]);
});

test('a log of release 1.1.0 opens whole, with its drafts, copies and Recent changes', async ({ page }) => {
  const app = new App(page);
  const released = await upgrade(page, '1.1.0');
  await app.tap('Resume');
  await expect(app.field('Yield')).toHaveValue('36,');
  await page.goto('/item/grinders');
  await expect(app.field('Name')).toHaveValue('Half typed');
  await page.goto('/recovery');
  await expect(app.region('Quarantine')).toContainText('1 item');
  await expect(page.getByRole('button', { name: /^Restore copy/ }).first()).toBeVisible();
  await page.goto('/export');
  expect(byId(JSON.parse((await exportAs(app, 'JSON backup')).text).data)).toMatchObject(released);

  await page.goto('/recovery');
  await app.tap('Undo: Shot deleted');
  await expect(app.button('Undo: Shot deleted')).toHaveCount(0);
  await page.goto('/history');
  await app.fill({ Search: 'House Blend' });
  await expect(app.shotRows()).toHaveText([/17\.50.*36\.00\sg.*28\.00\ss/, /17\.50.*35\.00\sg/]);
});

test('a log of release 1.2.0 opens whole, with its photo, curve, tags and portions', async ({ page }) => {
  const app = new App(page);
  const released = await upgrade(page, '1.2.0');
  await app.tap('Resume');
  await expect(app.field('Yield')).toHaveValue('37,');
  await page.goto('/export');
  const { data, photoFiles } = JSON.parse((await exportAs(app, 'JSON backup')).text);
  expect(byId(data)).toMatchObject(released);
  expect([photoFiles, data.curves, data.tags, data.portions].map(({ length }) => length)).toEqual([1, 1, 2, 2]);

  await page.goto('/recovery');
  await expect(app.button('Undo: Shot deleted')).toHaveCount(2);
  await app.button('Undo: Shot deleted').first().click();
  await expect(app.button('Undo: Shot deleted')).toHaveCount(1);
  await page.goto('/shot/sidama-2');
  await expect(app.region('Curve')).toBeVisible();
});
