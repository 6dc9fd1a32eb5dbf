import { chooseFile, confirmImport, fileOf, importFile, sample } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';
import { DOUBTFUL, twoSheets } from './support/tours/sheets.mjs';

const firstShots = (app) => app.region('First shots, as they will be stored');

test('a Beanconqueror zip needs no set-up, and adds nothing the second time', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, sample('beanconqueror.zip'));
  await expect(app.region('If you merge')).toContainText('520 added');
  await expect(app.region('Left out or changed')).toContainText('10 brews');
  await expect(app.button('Replace')).toHaveCount(0);
  await confirmImport(app);

  await chooseFile(app, sample('beanconqueror.zip'));
  await expect(app.region('If you merge')).toContainText('520 unchanged');
  await confirmImport(app);
  await app.tap('Open History');
  await expect(app.page.getByRole('button', { name: /^520 shots/ })).toBeVisible();
});

test('an old Beanconqueror backup asks which preparations are espresso', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, sample('beanconqueror-old.json'));
  await expect(app.button('Merge')).toBeDisabled();
  await app.page.getByRole('checkbox', { name: 'Kitchen machine' }).click();
  await app.radio('Out of 10').click();
  await expect(app.region('If you merge')).toContainText('2 shots');
  await expect(firstShots(app)).toContainText('Yield30.0 g');
});

test('a CSV without dates asks for one, and a column can be changed', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, sample('no-dates.csv'));
  await expect(app.button('Merge')).toBeDisabled();
  await app.page.getByLabel('Date', { exact: true }).fill('2026-11-14');
  await expect(firstShots(app)).toHaveText(/14 Nov 2026.*Yield35\.1 gTime30\.0 s.*Yield33\.0 gTime35\.0 s/s);

  await app.open('Columns');
  await app.pick('Time', 'No column');
  await app.tap('Done');
  await expect(firstShots(app)).toContainText('Yield35.1 gTime—');
  await confirmImport(app);
  await app.tap('Open History');
  await expect(app.shotRows()).toHaveText([/33\.0 g—/, /35\.1 g—/]);
});

test('the order of day and month, and a missing bean, are asked and never guessed', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, fileOf('log.csv', 'Date;Dose;Yield\n03/04/2026;18,5;37\n'));
  await app.page.getByRole('radio', { name: 'Month first' }).click();
  await expect(app.button('Merge')).toBeDisabled();
  await app.field('Name').pressSequentially('Guji Hambela');
  await expect(firstShots(app)).toHaveText(/Guji Hambela4 Mar 2026.*Dose18\.5 g/);
  await confirmImport(app);
  await app.tap('Open History');
  await expect(app.shotRows()).toHaveText([/Guji Hambela/]);
});

test('a workbook comes in with its real dates, and only then is its library loaded', async ({ app, page }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.url()));
  const codeOf = async (url) => (await page.request.get(url)).text();
  const hasLibrary = async () =>
    (await Promise.all(scripts.map(codeOf))).some((code) => code.includes('InvalidSpreadsheetError'));
  await page.goto('/import');
  await chooseFile(app, sample('plain.csv'));
  await expect(app.region('If you merge')).toContainText('3 added');
  expect(await hasLibrary()).toBe(false);

  await chooseFile(app, sample('misread/workbook.xlsx'));
  await expect(firstShots(app)).toHaveText(
    /4 Mar 2026, 07:10Dose18\.0 gYield36\.4 gTime27\.0 sGrind setting1\.5.*süß.*3 Apr 2026, 07:30.*Yield37\.0 gTime29\.5 s/,
  );
  expect(await hasLibrary()).toBe(true);
  await confirmImport(app);
  await app.tap('Open History');
  await expect(app.shotRows()).toHaveText([/07:30.*37\.0 g/, /07:10.*36\.4 g/]);
});

test('a sheet with a section for each bean needs no answer', async ({ app }) => {
  await importFile(app, sample('misread/sections.csv'));
  await app.tap('Open History');
  await expect(app.shotRows()).toHaveText([/Brazil Santos/, /Brazil Santos/, /Kenya Nyeri/, /Kenya Nyeri/]);
});

test('the sheets are asked for, a pour-over can be ticked back in, and rare fields wait behind a button', async ({
  app,
  page,
}) => {
  await app.tap('Import a log');
  await chooseFile(app, await twoSheets());
  await expect(app.button('Merge')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Home' }).click();
  await expect(app.region('Left out or changed')).toContainText('1 brew: Left out');

  await app.open('Columns');
  await page.getByRole('checkbox', { name: /^V60/ }).click();
  await expect(page.getByRole('button', { name: /^Basket:/ })).toHaveCount(0);
  await app.tap('More fields');
  await app.pick('Basket', /^Water/);
  await app.tap('Done');
  await expect(app.region('If you merge')).toContainText('2 shots');
  await expect(firstShots(app)).toContainText('BasketFiltered');
});

test('doubtful rows and titles are one question each, which "None of these" can answer', async ({ app, page }) => {
  await app.tap('Import a log');
  await chooseFile(app, fileOf('log.csv', DOUBTFUL));
  const rows = page.getByRole('group', { name: 'Which of these rows are shots?' });
  await rows.getByRole('checkbox', { name: 'None of these' }).click();
  await expect(app.button('Merge')).toBeDisabled();
  await page.getByRole('checkbox', { name: /^Brazil/ }).click();
  await expect(app.region('If you merge')).toContainText('3 shots');
  await expect(firstShots(app)).toContainText(/Kenya.*Kenya.*Brazil/);
});

test('a remark in the bean column is asked about, and its shot stays with the bean above', async ({ app, page }) => {
  const sheet = 'Date,Bean,Dose,Yield,Time\n2026-03-01,Kenya,18,36,28\n2026-03-02,NEW BAG,18,38,30\n';
  await app.tap('Import a log');
  await chooseFile(app, fileOf('log.csv', sheet));
  const cells = page.getByRole('group', { name: /^Some cells in the bean column/ });
  await expect(cells.getByRole('checkbox', { name: 'NEW BAG' })).toBeVisible();
  await cells.getByRole('checkbox', { name: 'None of these' }).click();
  await expect(app.region('If you merge')).toContainText(/2 shots.*1 bean/);
});

test('a page about a bean shows its details, and a title alone is offered as the name', async ({ app, page }) => {
  await app.tap('Import a log');
  await chooseFile(app, sample('misread/bean-page.md'));
  await expect(firstShots(app)).toContainText(/Nariño Honey.*Quay Roasters.*Honey.*20.*2026/);
  await chooseFile(app, fileOf('Kochere.md', '# Kochere\n\nDate | Dose | Yield\n--|--|--\n2026-11-02 | 18 | 36'));
  await page.getByRole('radio', { name: 'Kochere' }).click();
  await expect(firstShots(app)).toContainText('Kochere');
});

test('a grind that became a date is asked about, and rows that are filled in ahead are left out', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(
    app,
    fileOf('log.csv', 'Date;Bean;Grind;Dose;Yield\n14.11.2026;Guji;02. Mai;18;37\n;;;18;\n;;;18;\n'),
  );
  await expect(app.button('Merge')).toBeDisabled();
  await app.radio('2.5').click();
  await expect(app.region('If you merge')).toContainText('1 added');
  await expect(app.region('Left out or changed')).toContainText('2 rows');
  await expect(firstShots(app)).toContainText('Grind setting2.5');
});
