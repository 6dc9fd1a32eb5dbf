// What a keen user kept a spreadsheet for: totals, equipment and a recipe to pass on.
import { loadSource } from '../scripts/loadSource.mjs';
import { brokenOn, cutOffOn } from './support/checks.mjs';
import { exportAs } from './support/dataSteps.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

const { aBean, anItem, aShot } = await loadSource('testing/records');

const shot = (id, day, values) =>
  aShot({ id, pulledAt: `2026-03-${day}T08:00:00.000Z`, utcOffsetMinutes: 0, doseG: 18, yieldG: 36, ...values });

const LOG = {
  beans: [
    aBean({ id: 'house', name: 'House <b>', roaster: 'Quay', bagWeightG: 1000, price: 25 }),
    aBean({ id: 'decaf', name: 'Decaf' }),
  ],
  grinders: [anItem('grinders', { id: 'flat', name: 'Flat' })],
  shots: [
    shot('a', '02', { beanId: 'house', grinderId: 'flat', grindSetting: '10', overall: 5, isPersonalBest: true }),
    shot('b', '02', { beanId: 'house', grinderId: 'flat', grindSetting: '11', yieldG: 40, overall: 3 }),
    shot('c', '04', { beanId: 'house', grinderId: 'flat', grindSetting: '12', timeS: 28, notes: 'Private' }),
    shot('d', '09', { beanId: 'decaf', doseG: 16, yieldG: 48 }),
  ].map((each, index) => ({ ...each, createdAt: `2026-03-10T08:0${index}:00.000Z` })),
  preferences: { lastBeanId: 'house' },
};

test.beforeEach(async ({ app }) => {
  await loadLog(app, LOG);
  app.byTouch();
});

test('Statistics counts the filter’s shots, and a bar or a row opens its own', async ({ app }) => {
  await app.tab('History');
  await app.tap('Statistics');
  await expect(app.region('Totals')).toContainText(/Shots4Coffee70 g.*Bags2.*1\.35.*0\.45/);
  await expect(app.button('Rated 4: 0 shots')).toBeDisabled();
  await expect(app.page.getByRole('button', { name: /^Decaf/ })).toContainText('16.0 → 48.0 g');

  await app.open('House');
  await expect(app.shotRows()).toHaveCount(3);
  await app.tap('Back');
  await app.tap('Earlier');
  await app.press(app.page.getByRole('button', { name: /2 Mar.*: 2 shots$/ }));
  await expect(app.shotRows()).toHaveCount(2);
  await app.tap('Back');
  await app.tap('Rated 5: 1 shot');
  await expect(app.shotRows()).toHaveText([/Grind 10/]);
});

test('a grinder’s page gives its use, and each bean’s latest and best setting', async ({ app, page }) => {
  await app.tab('Library');
  await app.press(app.radio('Grinders'));
  await app.open('Flat');
  await expect(page.getByRole('main').last()).toContainText(/Shots3Coffee54 gFirst use2 Mar 2026Last use4 Mar 2026/);
  await expect(app.text('3 shots · Latest setting 12 · Personal best 10')).toBeVisible();
  await app.open('House');
  await expect(app.shotRows()).toHaveCount(3);
});

test('an event is counted from, named in a comparison, edited and deleted', async ({ app, page }) => {
  await page.goto('/equipment/grinders/flat');
  await app.tap('Add event');
  await app.tap('Save');
  await expect(app.text('Not saved. Name is required.')).toBeVisible();
  await app.fill({ Name: 'Burrs changed' });
  await page.reload();
  await expect(app.field('Name')).toHaveValue('Burrs changed');
  await page.getByLabel('Date and time').fill('2026-03-03T12:00');
  await app.tap('Save');
  await expect(app.title('Log')).toBeVisible();
  await page.goto('/equipment/grinders/flat');
  await expect(app.region('Events')).toContainText('Burrs changed3 Mar 2026 · 1 shot and 18 g since');

  await page.goto('/shot/c');
  await expect(app.region('What changed')).toContainText('Flat: Burrs changed');
  await expect(app.region('vs previous shot')).toContainText('Between these shotsFlat: Burrs changed');

  await page.goto('/equipment/grinders/flat');
  await app.open('Burrs changed');
  await page.getByLabel('Date and time').fill('2026-03-01T12:00');
  await app.tap('Save');
  await app.open('Burrs changed 1 Mar 2026 · 3 shots');
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.region('Events')).toContainText('Record a repair');
});

test('the report holds the filter’s totals as text', async ({ app, context }) => {
  await app.tab('History');
  await app.fill({ Search: 'house' });
  await app.tap('Statistics');
  await expect(app.region('Totals')).toContainText('Shots3');
  await app.tap('Export a report');
  const { name, text } = await exportAs(app);
  expect(name).toMatch(/^espresso-report-.*\.html$/);
  const report = await context.newPage();
  await report.setContent(text);
  await expect(report.getByRole('row', { name: /^House <b> 3 18\.0 37\.3/ })).toBeVisible();
  await expect(report.getByText('Decaf')).toHaveCount(0);
  const daily = report.locator('section', { has: report.getByRole('heading', { name: 'House <b> · Quay' }) });
  await expect(daily).toContainText('Flat');
  for (const name of [/^4 Mar 12 18\.0 36\.0 28\.0/, /^2 Mar 11 18\.0 40\.0 —/, /^Mean 18\.0 38\.0 28\.0/])
    await expect(daily.getByRole('row', { name })).toBeVisible();
  await expect(daily.getByRole('row')).toHaveCount(4);
});

test('the report states the filter’s period once', async ({ app, page }) => {
  await app.tab('History');
  await app.tap('Filter');
  await page.getByLabel('First date').fill('2026-03-01');
  await page.getByLabel('Last date').fill('2026-03-31');
  await app.tap('Apply');
  await app.tap('Statistics');
  await app.tap('Export a report');
  expect((await exportAs(app)).text.match(/\d+ Mar 2026/g)).toEqual(['1 Mar 2026', '31 Mar 2026']);
});

test('the report of a long log cuts no name and breaks no figure, on a phone and on paper', async ({
  app,
  page,
  context,
}) => {
  const log = await seededLog({ shots: 900, beans: 60 });
  log.grinders = Array.from({ length: 9 }, (_, index) => anItem('grinders', { id: `g${index}` }));
  log.shots.forEach((each, index) => (each.grinderId = `g${index % 9}`));
  [...log.beans, ...log.grinders].forEach((item, index) => (item.name = `Lot ${index} `.padEnd(200, 'long name ')));
  for (const bean of log.beans)
    Object.assign(bean, { roaster: bean.name, origin: bean.name, price: 12, bagWeightG: 250 });
  await loadLog(app, log);
  await page.goto('/export?format=report');
  const report = await context.newPage();
  await report.setContent((await exportAs(app)).text);
  await expect(report.getByText('For the latest 31 days with shots.')).toBeVisible();
  for (const [media, width] of [
    ['screen', 320],
    ['screen', 390],
    ['print', 700],
  ]) {
    await report.emulateMedia({ media });
    await report.setViewportSize({ width, height: 800 });
    expect([...(await cutOffOn(report)), ...(await brokenOn(report))]).toEqual([]);
  }
});

test('a recipe is copied without its note, unless that is asked for', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  const recipe = 'House <b> · Quay\nDose 18.0 g · Yield 36.0 g · Time 28.0 s · Ratio 1:2.00\nGrind 12\nFlat';
  await app.open('Last shot');
  await app.tap('Share');
  await app.tap('Copy recipe');
  await expect(app.text('Recipe copied')).toBeVisible();
  expect(await copied()).toBe(recipe);

  await app.tap('Share');
  await app.press(app.toggle('Include the note'));
  await app.tap('Copy recipe');
  await expect.poll(copied).toBe(`${recipe}\nPrivate`);
});

test('History’s selection lets go of a deleted shot, and does not take in a later one', async ({ app }) => {
  await app.tab('History');
  await app.tap('Select');
  await app.press(app.page.getByRole('checkbox', { name: /Grind 12/ }));
  await app.tab('Log');
  await app.open('Last shot');
  await app.tap('Delete');
  await app.tab('History');
  await expect(app.text('0 selected')).toBeVisible();

  await app.tap('Select all 3');
  await expect(app.text('3 selected')).toBeVisible();
  await app.tab('Log');
  await app.logShot({ Yield: 41 });
  await app.tab('History');
  await expect(app.button('Select all 4')).toBeVisible();
  await expect(app.text('3 selected')).toBeVisible();
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.shotRows()).toHaveText([/41\.0 g/]);
});

test('a long table shows ten rows and then more, and starts short again after another table', async ({ app, page }) => {
  await loadLog(app, await seededLog({ shots: 60, beans: 12 }));
  await page.goto('/statistics');
  const table = app.region('Counts and means');
  const rows = table.getByRole('button', { name: /shots/ });
  await expect(rows).toHaveCount(10);
  await app.tap('Show more');
  await expect(rows).toHaveCount(12);
  await app.press(table.getByRole('radio').last());
  await app.press(table.getByRole('radio').first());
  await expect(rows).toHaveCount(10);
});
