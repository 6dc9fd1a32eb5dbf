import { chooseFile, confirmImport, fileOf } from './support/dataSteps.mjs';
import { loadLog, taggedLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

const chip = ({ page }, name) => page.getByRole('main').getByRole('checkbox', { name, exact: true });
const changes = ({ page }) => page.getByRole('group', { name: 'From the previous shot' });

async function typeTags(app, names) {
  await app.tap('Add tag');
  await app.fill({ 'New tag': names });
  await app.confirm('Add');
}

/** Twelve shots, of which eight have WDT, four the puck screen and two plum. */
async function loadTagged(app) {
  const log = await taggedLog({ shots: 12, beans: 1, until: Date.now() - 3_600_000 });
  await loadLog(app, log);
  return log;
}

test('typed setup tags carry over with no tap, a change takes one, and the shot says what changed', async ({ app }) => {
  app.byTouch();
  await app.addBean();
  await app.tap('New shot');
  await expect(app.button('Add tag')).toBeVisible();
  await expect(app.text('Setup tags')).toHaveCount(0);
  await typeTags(app, 'WDT, <b>Puck screen</b>');
  await app.press(chip(app, '<b>Puck screen</b>'));
  await app.fill({ Yield: 36 });
  await app.saveShot();
  await typeTags(app, 'plum');
  await expect(chip(app, 'plum')).toBeChecked();
  await app.tap('Back');

  await app.openNewShot({ Yield: 36 });
  await expect(changes(app)).toHaveText(/No differences$/);
  await expect(chip(app, 'plum')).not.toBeChecked();
  await app.tap('Back');

  await app.tap('New shot');
  await expect(chip(app, 'WDT')).toBeChecked();
  await app.press(chip(app, 'WDT'));
  await app.press(chip(app, '<b>Puck screen</b>'));
  await app.fill({ Yield: 36 });
  await app.page.reload();
  await expect(chip(app, '<b>Puck screen</b>')).toBeChecked();
  await app.saveShot();
  await expect(changes(app)).toHaveText(/\+\s<b>Puck screen<\/b>−\sWDT$/);
});

test('a name that is too long is refused at its field, and Settings hides “Add tag”', async ({ app }) => {
  await app.addBean();
  await app.tap('New shot');
  await typeTags(app, 'x'.repeat(201));
  await expect(app.text('Name can have at most 200 characters.')).toBeVisible();
  await app.tap('Close');
  await app.tap('Cancel');

  await app.tab('Settings');
  await app.open('Fields in the editor');
  for (const name of ['Setup tags', 'Taste tags']) await app.toggle(name).click();
  await app.tap('Done');
  await app.tab('Log');
  await app.tap('New shot');
  await expect(app.field('Notes')).toBeVisible();
  await expect(app.button('Add tag')).toHaveCount(0);
  await app.fill({ Yield: 36 });
  await app.saveShot();
  await expect(app.button('Add tag')).toHaveCount(0);
});

test('the dial-in table and the chart mark where the setup changed', async ({ app, page }) => {
  const log = await loadTagged(app);
  await page.goto(`/bean/${log.beans[0].id}`);
  await expect(page.getByRole('button', { name: /^Shot 9\b.*\+\sPuck screen/ })).toBeVisible();
  await app.radio('Charts').click();
  await expect(app.text(/○ Setup changed\s+Shot 5: \+\sWDT\s+Shot 9: \+\sPuck screen$/)).toBeVisible();
  const rings = await page.getByRole('img').locator('path[fill=none]').last().getAttribute('d');
  expect(rings.match(/M/g)).toHaveLength(2);
});

test('History filters with and without a tag, finds its name, and Statistics opens each side', async ({ app }) => {
  await loadTagged(app);
  await app.tab('History');
  await app.fill({ Search: 'wdt' });
  await expect(app.text(/^8 shots/)).toBeVisible();
  await app.tap('Erase text');
  await app.tap('Filter');
  await app.pick('With tag', 'WDT');
  await app.pick('Without tag', 'Puck screen');
  await app.tap('Apply');
  await expect(app.shotRows()).toHaveCount(4);
  await app.tap('Remove With WDT');
  await expect(app.text(/^8 shots/)).toBeVisible();
  await app.tap('Remove Without Puck screen');

  await app.tap('Statistics');
  await app.tap('Puck screen');
  await expect(app.region('With and without a tag').getByRole('group', { name: /^Dose/ })).toHaveAccessibleName(
    /With Puck screen: 18\.\d, n\s=\s4\. Without Puck screen: 18\.\d, n\s=\s8$/,
  );
  await app.tap('With Puck screen: 4 shots');
  await expect(app.shotRows()).toHaveCount(4);
});

test('Select adds a new tag and removes another, with Undo', async ({ app }) => {
  await loadTagged(app);
  await app.tab('History');
  await app.tap('Select');
  await app.tap('Select all 12');
  await app.tap('Change');
  await app.pick('Remove tag', 'WDT');
  await app.picker('Add tag').click();
  await app.tap('New tag');
  await app.fill({ 'New tag': 'Anna' });
  await app.confirm('Add');
  await expect(app.text('The tag WDT is removed. The tag Anna is added.')).toBeVisible();
  await app.confirm('Confirm');
  await app.fill({ Search: 'anna' });
  await expect(app.text(/^12 shots$/)).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('No shots match filters')).toBeVisible();
});

test('Library renames, merges, archives and deletes a tag', async ({ app, page }) => {
  const row = (text) => page.getByRole('button', { name: text });
  await loadTagged(app);
  await app.tab('Library');
  await app.radio('Tags').click();
  await app.open('WDT');
  await app.fill({ Name: 'puck screen' });
  await app.confirm('Save');
  await expect(app.text('Another tag has this name.')).toBeVisible();
  await app.fill({ Name: 'Needles' });
  await app.confirm('Save');

  await row(/^Needles Setup · 8\sshots/).click();
  await app.tap('Merge into…');
  await app.pick('Tag', 'Puck screen');
  await app.confirm('Confirm');
  await row(/^Puck screen Setup · 8\sshots/).click();
  await app.tap('Delete');
  await expect(app.text('Puck screen is taken off 8 shots.')).toBeVisible();
  await app.confirm('Delete');
  await expect(row(/^Puck screen/)).toHaveCount(0);
  await app.tap('Undo');

  await row(/^Puck screen Setup · 8\sshots/).click();
  await app.confirm('Archive');
  await expect(row(/^Puck screen/)).toHaveCount(0);
  await typeTags(app, 'Anna');
  await expect(row(/^Anna Setup · 0\sshots/)).toBeVisible();
  await app.tab('Log');
  await app.tap('New shot');
  await expect(chip(app, 'Anna')).not.toBeChecked();
  await expect(chip(app, 'Puck screen')).toHaveCount(0);
});

test('a column of a spreadsheet becomes tags when it is ticked', async ({ app, page }) => {
  await page.goto('/import');
  await chooseFile(app, fileOf('log.csv', 'Date,Bean,Dose,Yield,Time,Water\n2020-03-14,Gayo,18,36,27,Soft\n'));
  await expect(app.region('First shots')).toContainText('Water: Soft');
  await app.open('Columns and choices');
  await page
    .getByRole('group', { name: 'Which columns become setup tags?' })
    .getByRole('checkbox', { name: 'Water' })
    .click();
  await app.confirm('Done');
  await expect(app.region('First shots')).toContainText('Setup tagsSoft');
  await confirmImport(app);
});
