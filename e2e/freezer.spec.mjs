// The freezer, and what is remembered of a coffee.
import { fileURLToPath } from 'node:url';

import { loadSource } from '../scripts/loadSource.mjs';
import { chooseFile, confirmImport, importFile } from './support/dataSteps.mjs';
import { loadLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

const { aBean, anItem, aPortion, aShot } = await loadSource('testing/records');

const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();
const dayAgo = (days) => new Date(daysAgo(days)).toLocaleDateString('sv', { timeZone: 'Europe/Berlin' });
const shot = (id, beanId, days, values) =>
  aShot({
    id,
    beanId,
    pulledAt: daysAgo(days),
    doseG: 18,
    yieldG: 36,
    grinderId: 'flat',
    grindSetting: '11',
    ...values,
  });

const LOG = {
  beans: [
    aBean({ id: 'old', name: 'Guji', archived: true, createdAt: daysAgo(90) }),
    aBean({ id: 'guji', name: 'Guji', roastDate: dayAgo(30), bagWeightG: 250, price: 15, createdAt: daysAgo(29) }),
    aBean({ id: 'gayo', name: 'Gayo', createdAt: daysAgo(28) }),
  ],
  grinders: [anItem('grinders', { id: 'flat', name: 'Flat' })],
  tags: [anItem('tags', { id: 'floral', name: 'Floral', type: 'taste' })],
  shots: [
    shot('a', 'old', 80, { overall: 2, grindSetting: '13', notes: 'Thin', tasteTagIds: 'floral' }),
    shot('b', 'gayo', 26, { overall: 5 }),
    shot('c', 'guji', 25, { overall: 5, notes: 'Peach', tasteTagIds: 'floral' }),
  ],
  preferences: { lastBeanId: 'guji' },
};

async function openDetails(app) {
  await app.tap('Dial-in and bean page');
  await app.press(app.radio('Details'));
}

test.beforeEach(({ app }) => app.byTouch());

test('ten portions are frozen in one step, and the next is thawed in two taps from Log', async ({ app, page }) => {
  await loadLog(app, LOG);
  await expect(app.text('Freezer')).toHaveCount(0);
  await openDetails(app);
  await app.tap('Freeze');
  await app.press(app.radio('Portions'));
  await app.fill({ 'How many': 10, Each: 18, Label: 'K01', 'Frozen on': dayAgo(20) });
  await expect(app.text('180 g in all, which leaves 52 g.')).toBeVisible();
  await page.reload();
  await expect(app.text('Numbered from K01 to K10')).toBeVisible();
  await app.tap('Save');
  await expect(app.text(/^Frozen: Guji.* 10 portions$/)).toBeVisible();
  await page.goto('/');

  await app.open('Freezer: 10 portions');
  await app.press(page.getByRole('button', { name: /^Thaw Guji.*K01/ }));
  await expect(app.text('Freezer: 9 portions · 162 g')).toBeVisible();
  await expect(app.text('30 days since roast, 20 frozen · 232.0 g left')).toBeVisible();
  expect((await app.text(/^Last shot/).boundingBox()).y).toBeLessThan(230);

  await app.openNewShot({ Yield: 38 });
  await expect(app.text('30 days since roast, 20 frozen').last()).toBeVisible();
  await expect(app.text(/^K01 · Frozen/)).toBeVisible();
  await app.tap('Edit');
  await app.pick('Portion', 'The bag itself');
  await app.saveShot();
  await expect(app.text('30 days since roast', { exact: true })).toBeVisible();
});

test('a wholly frozen bag leaves the chips, is in Library’s freezer, and comes back when thawed', async ({
  app,
  page,
}) => {
  await loadLog(app, LOG);
  await openDetails(app);
  await app.tap('Freeze');
  await app.tap('Save');
  await expect(app.region('Freezer')).toContainText('1 whole bag · 232 g');
  await app.tap('Back');
  await app.tap('Switch to Gayo');
  await expect(page.getByRole('button', { name: 'Bean: Gayo' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Switch to/ })).toHaveCount(0);

  await app.tab('Library');
  await app.tap('Freezer');
  await expect(app.text(/1 whole bag · 232\sg\sFrozen since/)).toBeVisible();
  await app.open('Thaw Guji');
  await expect(app.text('The freezer is empty')).toBeVisible();
  await app.tab('Log');
  await expect(app.button('Switch to Gayo')).toBeVisible();
});

test('a portion is found by its label, corrected, deleted and brought back', async ({ app }) => {
  const portions = ['x7f', 'q2b'].map((id) => aPortion({ id, label: id, beanId: 'guji', frozenDate: dayAgo(9) }));
  await loadLog(app, { ...LOG, portions });
  await app.tab('Library');
  await app.tap('Freezer');
  await app.fill({ Search: 'X7' });
  await app.open('x7f');
  await app.fill({ Weight: '' });
  await app.tap('Save');
  await expect(app.text('A portion needs a weight.').first()).toBeVisible();
  await app.fill({ Weight: '18,5' });
  await app.tap('Save');
  await expect(app.text(/^18\.5\sg · Frozen/)).toBeVisible();
  await app.open('x7f');
  await expect(app.field('Weight')).toHaveValue('18.5');
  await app.tap('Delete');
  await expect(app.text('Nothing matches')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text(/^18\.5\sg · Frozen/)).toBeVisible();
});

test('weighing corrects the grams left, and not the bag’s weight', async ({ app }) => {
  await loadLog(app, LOG);
  await openDetails(app);
  await app.tap('Weigh the bag');
  await app.confirm('Save');
  await expect(app.text('Enter the weight.')).toBeVisible();
  await app.fill({ 'Left in the bag': 120 });
  await app.confirm('Save');
  await expect(app.text(/120\.0\sg left/)).toBeVisible();
  await expect(app.text(/^250\sg$/)).toBeVisible();
  await app.tap('Back');
  await app.logShot({ Yield: 36 });
  await expect(app.text(/102\.0\sg left/)).toBeVisible();
});

test('a coffee’s page covers its bags, and Library filters and sorts the coffees', async ({ app, page }) => {
  await loadLog(app, LOG);
  await openDetails(app);
  await app.open('This coffee');
  await expect(app.text('n = 2', { exact: true }).locator('..')).toHaveText('Mean rating3.5n = 2');
  await expect(app.region('Taste')).toContainText(/Floral2Peach.*Thin/);
  await expect(app.region('Grind settings')).toContainText(/Flat: last at 11.*11 to 13/s);
  await app.tap('Edit');
  await expect(app.field('Variety')).toHaveCount(0);
  await app.open('About the coffee');
  await app.fill({ Variety: 'Kurume' });
  await app.tap('Save');
  await expect(app.text('Kurume', { exact: true })).toBeVisible();
  await app.press(app.toggle('Buy again'));
  await expect(app.toggle('Buy again')).toBeChecked();

  await page.goto('/library');
  await app.tap('Coffees');
  const rows = page.getByRole('button', { name: /Mean rating \d/ });
  await expect(rows).toHaveText([/^Guji2 bags · Buy again/, /^Gayo/]);
  await app.open('Sorted by');
  await app.open('Sorted by');
  await expect(app.button('Sorted by: Mean rating')).toBeVisible();
  await expect(rows).toHaveText([/^Gayo/, /^Guji/]);
  await app.press(app.toggle('Only “Buy again”'));
  await expect(rows).toHaveText([/^Guji/]);
  await app.press(app.toggle('Only “Buy again”'));
  await app.fill({ Search: 'kurume' });
  await expect(rows).toHaveText([/^Guji/]);
});

test('tubes that release 1.1.0 imported as bags become portions when the backup is imported again', async ({
  app,
  page,
}) => {
  const fixture = (name) => fileURLToPath(new URL(`../testing/fixtures/tubes/${name}.json`, import.meta.url));
  await importFile(app, fixture('imported-by-1.1.0'), 'Replace');
  await page.goto('/import');
  await chooseFile(app, fixture('beanconqueror'));
  await expect(app.text('4 beans: An earlier import made a bean of this tube.')).toBeVisible();
  await confirmImport(app);
  await page.goto('/library');
  await expect(page.getByRole('button', { name: /^(Guji|Cauca|Gayo)/ })).toHaveCount(3);
  await app.tap('Freezer');
  await expect(app.text('2 portions · 1 whole bag · 418 g')).toBeVisible();
  await app.fill({ Search: 'w8k' });
  await expect(page.getByRole('button', { name: /^Thaw/ })).toHaveAccessibleName('Thaw Gayo');
});
