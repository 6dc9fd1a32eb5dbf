// The phone is turned, or its text size changed, under the running app.
import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

test.beforeEach(async ({ app }) => {
  await loadLog(app, await seededLog({ shots: 24, beans: 3, until: Date.now() - 3_600_000 }));
  app.byTouch();
});

test('on its side, a phone has the list beside the search, and opens a shot on a screen of its own', async ({
  app,
  page,
}) => {
  await app.tab('History');
  await app.fill({ Search: 'Guji' });
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.text('8 shots')).toBeVisible();
  await expect(app.field('Search')).toHaveValue('Guji');
  await expect(app.shotRows().nth(1)).toBeInViewport({ ratio: 1 });
  const [search, row] = [await app.field('Search').boundingBox(), await app.shotRows().first().boundingBox()];
  expect(search.x + search.width).toBeLessThan(row.x);

  await app.press(app.shotRows().first());
  await expect(app.title('Shot')).toBeVisible();
});

test('another text size shows on coming back to the page, and the form stays', async ({ app, page, context }) => {
  await app.tap('New shot');
  await app.fill({ Notes: 'Half a word' });
  await expect(app.field('Notes')).toHaveCSS('font-size', '16px');
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  await expect(page.locator('html')).toHaveCSS('font-size', '24px');
  await page.evaluate(() => window.dispatchEvent(new Event('focus')));
  await expect(app.field('Notes')).toHaveCSS('font-size', '24px');
  await expect(app.field('Notes')).toHaveValue('Half a word');
});
