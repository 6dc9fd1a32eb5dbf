import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

/** The dropdown library takes the last three for tablets. */
const SCREENS = [
  [320, 568, 2],
  [390, 844, 3],
  [844, 390, 3],
  [384, 853, 1.875],
  [820, 1180, 2],
  [1366, 768, 1],
];

async function openLog(app, beans) {
  await expect(app.button('Add bean')).toBeVisible();
  await loadLog(app, await seededLog({ shots: beans, beans }));
  await expect(app.button('New shot')).toBeVisible();
}

const field = ({ page }, label) => page.getByRole('button', { name: new RegExp(`^${label}:`) });

for (const [width, height, deviceScaleFactor] of SCREENS) {
  test.describe(`at ${width}×${height}, density ${deviceScaleFactor}`, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor });

    test("each picker of History's filter is usable by touch", async ({ app, page }) => {
      await openLog(app, 12);
      await app.tab('History');
      await app.tap('Filter');
      for (const label of ['Bean', 'Machine', 'Grinder', 'Basket']) {
        await field(app, label).tap();
        const list = page.getByRole('dialog', { name: label });
        await expect(list.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
        await expect(list.getByRole('radio').first()).toBeInViewport({ ratio: 0.99 });
        await list.getByRole('radio').last().tap();
        await expect(list).toBeHidden();
        await expect(field(app, label)).not.toHaveAccessibleName(`${label}: Any`);
      }
    });
  });
}

test('a list drops from its field, and closes when the device is turned', async ({ app, page }) => {
  await openLog(app, 3);
  await app.tap('New shot');
  const box = await field(app, 'Bean').boundingBox();
  await field(app, 'Bean').tap();
  const close = await app.button('Close').boundingBox();
  expect(close.y - box.y - box.height).toBeGreaterThan(0);
  expect(close.y - box.y - box.height).toBeLessThan(16);

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the search of a long list keeps its place and its focus, also when a keyboard takes room', async ({
  app,
  page,
}) => {
  await openLog(app, 300);
  await app.tab('History');
  await app.tap('Filter');
  await field(app, 'Bean').tap();
  const list = page.getByRole('dialog', { name: 'Bean' });
  const search = list.getByRole('textbox');
  await search.tap();
  const before = await search.boundingBox();
  await page.setViewportSize({ width: 390, height: 500 });
  await page.keyboard.type('zzz');
  await expect(list.getByText('Nothing matches.')).toBeInViewport();
  await expect(search).toHaveValue('zzz');
  expect((await search.boundingBox()).y).toBeLessThanOrEqual(before.y);
});
