import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { chooseFile, confirmImport, editedBackup, exportAs, fileOf, importFile, sample } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';

const rowsOf = ({ text }) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

test('acceptance check 8: a note with a comma and a quote stays in one CSV cell', async ({ app }) => {
  const note = 'Sweet, with a "round" body\nSüß';
  await app.addBean();
  await app.logShot({ Dose: 18, Yield: 36, Notes: note });
  await app.logShot({ Dose: 19, Notes: '=1+1' });
  await app.tab('History');
  await app.page.getByLabel('Search').fill('round');
  await expect(app.shotRows()).toHaveCount(1);
  await app.tab('Settings');
  await app.open('Export');

  const csv = await exportAs(app, 'CSV');
  expect(csv.name).toMatch(/^espresso-shots-.*\.csv$/);
  expect(csv.text).toMatch(/^\ufeffpulled_at,.*\r\n/);
  expect(rowsOf(csv).map(({ notes }) => notes)).toEqual(["'=1+1", note]);
  expect(rowsOf(await exportAs(app, 'Current filter'))).toMatchObject([{ dose_g: '18' }]);
  expect((await exportAs(app, 'Text')).text).toMatch(/1 shot, newest first\n +Filter +Search “round”[^]*1:2\.00/);
  expect(JSON.parse((await exportAs(app, 'JSON backup')).text).data.shots).toHaveLength(2);
});

test('acceptance check 9: after Delete all data, Replace gives the counts of the preview and every value', async ({
  app,
}) => {
  const doubles = [0.1 + 0.2, 100 / 3, 1e-7, 199.99999999999997, 1.2345678901234568e-70];
  const scattered = Array.from(
    { length: 300 },
    (_, index) => 200 * Math.abs(Math.sin(index + 1)) * 10 ** -(index % 30),
  );
  const texts = [
    'zero\ufeffwidth',
    '👩🏽‍🍳 浓缩 قهوة e\u0301',
    '"\\u0000\r\n\t\u0001\u2028\uffff\u{10ffff}',
    ' 007 ',
    'null',
    '{"a":1}',
  ];
  const extra = (shot) =>
    [...doubles, ...scattered].map((doseG, index) => ({
      ...shot,
      id: `extra-${index}`,
      doseG,
      notes: texts[index % texts.length],
    }));
  const file = editedBackup((data) => data.shots.push(...extra(data.shots[0])));
  await importFile(app, file);
  await app.page.goto('/settings');
  await expect(app.text('No backup exported yet')).toBeVisible();
  await app.open('Export');
  const backup = await exportAs(app, 'JSON backup');
  await app.tap('Back');
  await expect(app.text(/Last backup: Today, .* · 0 shots since/)).toBeVisible();

  await app.tap('Delete all data');
  await app.confirm('Delete');
  await app.tab('Log');
  await expect(app.text('Add a bean to start')).toBeVisible();

  await app.tap('Import a log');
  await chooseFile(app, fileOf(backup.name, backup.text));
  const counts = /308 shots.*308 added.*2 beans.*2 added.*1 machine.*1 grinder.*1 basket/;
  await expect(app.region('If you merge')).toHaveText(counts);
  await expect(app.text('Valid', { exact: true })).toBeVisible();
  await confirmImport(app, 'Replace');
  await expect(app.page.getByRole('main').last()).toHaveText(counts);
  await app.tap('Open History');
  await expect(app.page.getByRole('button', { name: /^308 shots/ })).toBeVisible();

  await app.page.goto('/export');
  const { data } = JSON.parse((await exportAs(app, 'JSON backup')).text);
  expect(data).toEqual({ ...JSON.parse(backup.text).data, preferences: data.preferences });
  const stored = new Map(data.shots.map((shot) => [shot.id, shot]));
  for (const { id, doseG, notes = null } of JSON.parse(file.buffer).data.shots)
    expect(stored.get(id)).toMatchObject({ doseG, notes });
});

test('a changed backup can only be merged, and a personal-best conflict is reported', async ({ app }) => {
  await importFile(
    app,
    editedBackup(({ shots }) => shots.forEach((shot, index) => (shot.isPersonalBest = index === 0))),
  );
  const changed = JSON.parse(readFileSync(sample('backup.json')));
  changed.data.shots.push({ ...changed.data.shots[0], id: 'rival', isPersonalBest: true });
  await chooseFile(app, fileOf('changed.json', JSON.stringify(changed)));
  await expect(app.text('Does not match', { exact: true })).toBeVisible();
  await expect(app.button('Replace')).toBeDisabled();
  await confirmImport(app);
  await expect(app.text('1 added · 3 unchanged')).toBeVisible();
  await expect(app.region('Conflicts')).toContainText('The personal best on this device is kept');
});

test('a photo is refused, and a cut-off backup can be kept in quarantine', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, fileOf('photo.json', [0xff, 0xd8, 0xff, 0xe0]));
  await expect(app.page.getByRole('alert')).toContainText('This is a photo');
  await chooseFile(app, fileOf('cut.json', readFileSync(sample('backup.json')).subarray(0, 900)));
  await expect(app.text('cut off before its end')).toBeVisible();
  await app.tap('Keep in quarantine');
  await expect(app.text('The file is in quarantine')).toBeVisible();

  await app.page.goto('/recovery');
  await app.open('Damaged file');
  await expect(app.region('Content')).toContainText('Huila Décaf');
  await app.tap('Discard');
  await app.confirm('Discard');
  await expect(app.text('Nothing in quarantine')).toBeVisible();
  await expect(app.text('No snapshots yet')).toBeVisible();
});

test('Replace takes the language of the backup, and says so in that language', async ({ app, page }) => {
  await page.goto('/import');
  await chooseFile(
    app,
    editedBackup((data) => (data.preferences.language = 'de')),
  );
  await app.tap('Replace');
  await app.confirm('Confirm');
  app.inLanguage('de');
  await expect(app.text('Import complete. The app now uses the backup’s language.')).toBeVisible();
  await page.goto('/export');
  const { text } = await exportAs(app, app.say('JSON backup'));
  expect(JSON.parse(text).data.preferences.language).toBe('de');
});
