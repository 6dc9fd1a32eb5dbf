// Years of bags: finding them, buying one again, and putting mistakes right.
import { loadSource } from '../scripts/loadSource.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

const { aBean, anItem, aShot } = await loadSource('testing/records');

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const shotsOf = (beanId, count, values) =>
  Array.from({ length: count }, (_, index) =>
    aShot({
      id: `${beanId}-${index}`,
      beanId,
      pulledAt: daysAgo(40 - index),
      doseG: 18,
      yieldG: 30 + index,
      isPersonalBest: index === 0,
      ...values(index),
    }),
  );

const GUJI = { name: 'Guji', roaster: 'Joe’s', origin: 'Ethiopia', process: 'Washed', roastLevel: 'light' };
const LOG = {
  beans: [
    aBean({ id: 'guji', ...GUJI, roastDate: daysAgo(50).slice(0, 10), bagWeightG: 360 }),
    aBean({ id: 'twin', name: 'Guji', createdAt: daysAgo(1) }),
    aBean({ id: 'huila', name: 'Huila', origin: 'Colombia', process: 'Washed', roastLevel: 'dark' }),
  ],
  grinders: ['Flat', 'Hand'].map((name) => anItem('grinders', { id: name, name })),
  shots: [
    ...shotsOf('guji', 20, (index) => ({ grinderId: 'Flat', grindSetting: ['10', '11', '11', '13'][index % 4] })),
    ...shotsOf('twin', 2, () => ({ grinderId: 'Hand', grindSetting: '2', yieldG: 50 })),
    ...shotsOf('huila', 3, () => ({ grinderId: 'Flat', grindSetting: '5' })),
  ],
  preferences: { lastBeanId: 'guji' },
};

const row = (app, name) => app.page.getByRole('checkbox', { name });

test.describe('with a few bags', () => {
  test.beforeEach(async ({ app }) => {
    await loadLog(app, LOG);
    app.byTouch();
  });

  test('History finds the settings used for light, washed Ethiopians on a grinder', async ({ app }) => {
    await app.tab('History');
    await app.fill({ Search: "flat light, washed Ethiopians joe's" });
    await app.open('20 shots');
    await expect(app.text('10 to 13 · most used 11, on 10 shots')).toBeVisible();
    await app.tap('Erase text');
    await app.tap('Filter');
    await app.pick('Process', 'Washed');
    await app.pick('Roast level', 'Dark');
    await app.tap('Apply');
    await expect(app.shotRows()).toHaveCount(3);
  });

  test('20 shots of a filter move to another grinder together, and come back after a restart', async ({
    app,
    page,
  }) => {
    await app.tab('History');
    await app.fill({ Search: 'ethiopia' });
    await expect(app.text('20 shots')).toBeVisible();
    await app.tap('Select');
    await app.tap('Select all 20');
    await app.tap('Change');
    await app.pick('Grinder', 'Hand');
    await app.pick('Bean', 'Huila');
    await expect(app.text('20 shots: Bean becomes Huila. Grinder becomes Hand.')).toBeVisible();
    await app.tap('Remove Bean');
    await expect(app.text('20 shots: Grinder becomes Hand.')).toBeVisible();
    await app.confirm('Confirm');
    await app.fill({ Search: 'hand' });
    await expect(app.text('22 shots')).toBeVisible();

    await page.goto('/recovery');
    await app.tap('Undo: 20 shots: Grinder set to Hand');
    await expect(app.region('Recent changes')).toHaveCount(0);
    await page.goto('/history');
    await app.fill({ Search: 'hand' });
    await expect(app.text('2 shots', { exact: true })).toBeVisible();
  });

  test('ticked shots are deleted together, and a best that moves to another bean says so', async ({ app }) => {
    await app.tab('History');
    await app.fill({ Search: 'huila' });
    await expect(app.shotRows()).toHaveCount(3);
    await app.tap('Select');
    await app.press(row(app, /30\.0 g/));
    await app.press(row(app, /31\.0 g/));
    await app.tap('Change');
    await app.pick('Bean', 'bag 2');
    await expect(app.text('One is a personal best and will lose its mark.')).toBeVisible();
    await app.tap('Close');
    await app.tap('Delete');
    await app.confirm('Delete');
    await expect(app.shotRows()).toHaveCount(1);
    await app.tap('Undo');
    await expect(app.shotRows()).toHaveCount(3);
  });

  test('two beans are merged, with a choice between their bests', async ({ app, page }) => {
    await app.tab('Library');
    await app.open('Guji \\(bag 2\\)');
    await app.tap('Edit');
    await app.tap('Merge into…');
    await app.pick('Bean', 'Joe’s');
    await expect(app.text('2 shots move to Guji')).toBeVisible();
    await expect(app.button('Confirm')).toBeDisabled();
    await app.press(page.getByRole('radio', { name: '50.0 g' }));
    await app.confirm('Confirm');
    await expect(app.text('22 shots')).toBeVisible();
    await app.tab('Log');
    await expect(app.region('Personal best')).toContainText('50.0 g');
  });

  test('a used-up bag is finished from Log, and bought again from what the log has', async ({ app, page }) => {
    await app.tap('Finish bag');
    await expect(app.text('Archived: Guji')).toBeVisible();
    await app.open('Bean:');
    await app.tap('Add bean');
    await app.fill({ Name: 'guj joe' });
    await app.open('New bag of Guji');
    await app.open('More details');
    await expect(app.field('Origin')).toHaveValue('Ethiopia');
    await app.fill({ Price: '14,50', 'Bag weight': '1.000', Process: 'wa' });
    await app.tap('Use Washed');
    for (const [label, days] of [
      ['Roast date', 104],
      ['Frozen on', 100],
      ['Thawed on', 10],
    ]) {
      // By the calendar, since a day on which the clocks change does not have 24 hours.
      const day = await page.evaluate((ago) => {
        const date = new Date();
        date.setDate(date.getDate() - ago);
        return date.toLocaleDateString('sv');
      }, days);
      await page.getByLabel(label, { exact: true }).fill(day);
    }
    await page.reload();
    await expect(app.field('Price')).toHaveValue('14,50');
    await app.tap('Save');

    await expect(app.text('104 days since roast, 90 frozen · 1,000.0 g left')).toBeVisible();
    await app.tap('New shot');
    await expect(app.field('Grind setting')).toHaveValue('13');
    await app.saveShot();
    await app.tap('Back');
    await expect(app.region('Previous bag: personal best')).toContainText('30.0 g');
    await app.open('Dial-in');
    await app.press(app.radio('Details'));
    await expect(app.region('Other bags').getByRole('button')).toHaveText([/Previous bag.*Archived/]);
  });

  test('Compare pins the bests, and tells two bags of one name apart', async ({ app, page }) => {
    await page.goto('/compare?shot=guji-5');
    await expect(app.region('Personal bests').getByRole('button')).toHaveCount(3);
    await app.press(app.region('Personal bests').getByRole('button', { name: 'bag 2' }));
    await expect(app.region('vs chosen shot')).toContainText(/Bean changedChosen: Guji \(bag 2\)This: Guji \(\d/);
  });
});

test('a large Library is searched, sorted and archived in one go, and a new item comes into view', async ({
  app,
  page,
}) => {
  const log = await seededLog({ shots: 3000, beans: 150 });
  for (const [index, bean] of log.beans.entries())
    Object.assign(bean, { name: `Lot ${index + 100}`, archived: false, bagWeightG: 1000 });
  await loadLog(app, log);
  app.byTouch();
  const rows = page.getByRole('button', { name: /^Lot/ });
  await app.tab('Library');
  await expect(rows.first()).toContainText(/Lot 249.*20\u00a0shots.*since roast.* g /s);
  await app.tap('Sorted by: Last used');
  await expect(rows.first()).toContainText('Lot 100');
  await app.tap('Add bean');
  await app.fill({ Name: 'Zambia' });
  await app.tap('Save');
  await expect(page.getByRole('button', { name: /^Zambia/ })).toBeInViewport();

  await app.fill({ Search: '12 lot' });
  await app.tap('Select');
  await app.tap('Select all 12');
  await app.press(row(app, 'Lot 112'));
  await app.tap('Archive');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await expect(rows.first()).toContainText('Lot 112');
  await expect(rows.nth(1)).toContainText('Lot 120');
  await app.tap('Archived');
  await expect(rows.first()).toContainText('Lot 120');
  await app.tap('Undo');
  await expect(page.getByRole('heading', { name: 'In use' })).toBeInViewport();
  await expect(rows.first()).toContainText('Lot 112');
  await app.fill({ Search: '12 lot zzz' });
  await expect(app.text('Nothing matches')).toBeVisible();
});
