import { chooseFile, confirmImport, fileOf, sample } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';

const firstShots = (app) => app.region('First shots, as they will be stored');

test('a Beanconqueror zip needs no set-up, and adds nothing the second time', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, sample('beanconqueror.zip'));
  await expect(app.region('With a merge')).toContainText('520 added');
  await expect(app.region('Left out or changed')).toContainText('10 brews');
  await expect(app.button('Replace')).toHaveCount(0);
  await confirmImport(app);

  await chooseFile(app, sample('beanconqueror.zip'));
  await expect(app.region('With a merge')).toContainText('520 unchanged');
  await confirmImport(app);
  await app.tap('Open History');
  await expect(app.page.getByRole('button', { name: /^520 shots/ })).toBeVisible();
});

test('an old Beanconqueror backup asks which preparations are espresso', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, sample('beanconqueror-old.json'));
  await expect(app.button('Merge')).toBeDisabled();
  await app.page.getByRole('checkbox', { name: 'Kitchen machine' }).click();
  await expect(app.region('With a merge')).toContainText('2 shots');
  await expect(firstShots(app)).toContainText('Yield30.0 g');
});

test('a CSV without dates asks for one, and a column can be changed', async ({ app }) => {
  await app.tap('Import a log');
  await chooseFile(app, sample('no-dates.csv'));
  await expect(app.button('Merge')).toBeDisabled();
  await app.page.getByLabel('Date', { exact: true }).fill('2026-11-14');
  await expect(firstShots(app)).toHaveText(/14 Nov 2026.*Yield35\.1 gTime30\.0 s.*Yield33\.0 gTime35\.0 s/);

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
