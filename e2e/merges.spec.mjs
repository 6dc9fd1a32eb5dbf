import { chooseFile, confirmImport, editedBackup, fileOf, importFile, sample } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';

const SHEET = `Date,Bean,Dose,Yield,Time,Notes
2026-11-14 07:10,Kenia,18,73,27,thin
2026-11-14 07:20,Kenia,18,,29,sweet
`;

const row = (scope, name) => scope.getByRole('group', { name });

async function openHistory(app) {
  await app.tap('Open History');
  return app.shotRows();
}

test('a corrected sheet shows its changes side by side, and doubles no shot', async ({ app }) => {
  await importFile(app, fileOf('log.csv', SHEET));
  await app.page.reload();
  const corrected = SHEET.replace(',73,', ',37,').replace('18,,29', '18,36,29').replaceAll('Kenia', 'Kenya');
  await chooseFile(app, fileOf('log (1).csv', corrected));
  const changes = app.region('Changes to your log');
  await expect(row(changes, /^Name\./)).toHaveText('NameKeniaKenya');
  await expect(row(changes, /^Yield\./)).toHaveText(['Yield73.0 g37.0 g', 'Yield—36.0 g']);
  await confirmImport(app);
  await expect(await openHistory(app)).toHaveText([/Kenya.*36\.0\sg/, /Kenya.*37\.0\sg/]);
});

test('a row that may be another shot is asked about', async ({ app }) => {
  const sheet = (time) => fileOf('log.csv', `Date,Bean,Dose,Yield,Time\n2026-11-14,Gayo,18,36,${time}\n`);
  await importFile(app, sheet(27));
  await chooseFile(app, sheet(29));
  await expect(row(app.region('Same or different?'), /^Time\./)).toHaveText('Time27.0 s29.0 s');
  await expect(app.button('Merge')).toBeDisabled();
  await app.radio('Keep both').tap();
  await expect(app.region('If you merge')).toContainText('1 added');
  await confirmImport(app);
  await expect(await openHistory(app)).toHaveCount(2);
});

const DAYS = `Date,Bean,Dose,Yield,Notes
2026-11-01,Kenya,18,36,thin
2026-11-02,Kenya,18,73,sweet
2026-11-03,Kenya,18,38,long
`;

test('a row whose date and yield were corrected is asked about, and one that was removed is counted', async ({
  app,
}) => {
  const left = '1 row of an earlier import is not in this file. No shot is removed.';
  const corrected = DAYS.replace('11-02,Kenya,18,73', '11-04,Kenya,18,37');
  await importFile(app, fileOf('log.csv', DAYS));
  await chooseFile(app, fileOf('log.csv', corrected));
  const question = app.region('Same or different?');
  await expect(question).toContainText(left);
  await expect(row(question, /^Yield\./)).toHaveText('Yield73.0 g37.0 g');
  await expect(app.button('Merge')).toBeDisabled();
  await app.radio('Use the file’s').tap();
  await expect(app.region('If you merge')).toContainText('1 updated · 2 unchanged');
  await confirmImport(app);

  await chooseFile(app, fileOf('log.csv', corrected.replace(/.*thin\n/, '')));
  await expect(app.region('Left out or changed')).toContainText(left);
});

test('every change of a backup can be seen and declined, and a time in the future is named', async ({ app, page }) => {
  const many = (values) =>
    editedBackup(({ shots }) => {
      const copies = Array.from({ length: 40 }, (_, index) => ({ ...shots[0], id: `copy-${index}`, doseG: index }));
      shots.splice(0, shots.length, ...copies.map((shot) => ({ ...shot, isPersonalBest: false, ...values })));
    });
  await importFile(app, many({}));
  await chooseFile(app, many({ doseG: 99, updatedAt: '2062-01-01T08:00:00.000Z' }));
  await expect(app.text('40 records of this file have update times in the future, up to 1 Jan 2062')).toBeVisible();
  await app.open('See all 40 records');
  const list = page.getByRole('dialog');
  await list.getByRole('radiogroup', { name: 'For all 40 records' }).getByRole('radio', { name: 'Keep mine' }).tap();
  const first = row(list, /, Shot · /).filter({ hasText: 'Dose0.0 g' });
  await first.getByRole('radio', { name: 'Use the file’s' }).click();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(row(list, /^Dose\. On this device: 39\.0 g/)).toBeVisible({ timeout: 500 });
  }).toPass();
  await app.confirm('Back');
  await expect(app.region('If you merge')).toContainText('1 updated · 39 unchanged');
});

test('the correction form is in °F, takes a bean added from it, and its shot does not come back', async ({
  app,
  page,
}) => {
  await page.goto('/settings');
  await app.radio('°F').click();
  const file = editedBackup(({ shots }) => shots.push({ ...shots[0], id: 'stray', beanId: 'gone', tempC: 60 }));
  await app.open('Import');
  await chooseFile(app, file);
  await confirmImport(app);
  await app.open('Recovery');
  await page.getByRole('button', { name: 'Temperature must be' }).click();
  await expect(page.getByRole('textbox', { name: 'Temperature (°F)' })).toHaveValue('140');
  await app.fill({ Temperature: 200 });
  await app.open('Bean:');
  await app.tap('Add bean');
  await app.fill({ Name: 'Gayo' });
  await app.tap('Save');
  await expect(page.getByRole('button', { name: 'Bean: Gayo' })).toBeVisible();
  await app.tap('Retry');
  await expect(app.text('Nothing in quarantine')).toBeVisible();

  await importFile(app, file);
  await expect(app.text('4 unchanged')).toBeVisible();
  await (await openHistory(app)).filter({ hasText: 'Gayo' }).click();
  await expect(app.text('200.0 °F').first()).toBeVisible();
});

test('a shot that was deleted here comes back only when asked for', async ({ app, page }) => {
  await importFile(app, sample('plain.csv'));
  await (await openHistory(app)).first().click();
  await app.tap('Delete');
  await expect(app.shotRows()).toHaveCount(2);
  await page.goto('/import');
  await chooseFile(app, sample('plain.csv'));
  await expect(app.region('If you merge')).toContainText(/2 unchanged.*1 left out/);
  await app.toggle('Bring back what you removed').click();
  await expect(app.region('If you merge')).toContainText('1 added');
  await confirmImport(app);
  await expect(await openHistory(app)).toHaveCount(3);
});
