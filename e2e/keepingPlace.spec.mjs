// Where the user was, in a list or with the keyboard, outlasts a visit elsewhere.
import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';
import { drawn } from './support/touch.mjs';

test.beforeEach(async ({ app }) => loadLog(app, await seededLog({ shots: 240, beans: 60 })));

const rowAt = (page, index) => page.locator(`[data-index="${index}"]`).filter({ visible: true }).getByRole('button');

/** Both land before the database can answer the first. */
async function tapAtOnce(...controls) {
  const nodes = await Promise.all(controls.map((control) => control.elementHandle()));
  await controls[0].page().evaluate((all) => all.forEach((node) => node.click()), nodes);
}

test('of two taps that come at once, the later one counts', async ({ app, page }) => {
  await tapAtOnce(...['History', 'Library'].map((name) => page.getByRole('tab', { name })));
  await app.button('Add bean').waitFor();
  await expect.poll(() => page.evaluate(() => window.unanswered)).toBeLessThanOrEqual(0);
  await drawn(page);
  await expect(app.title('Library')).toBeVisible();

  await app.tab('History');
  await tapAtOnce(app.shotRows().nth(1), app.shotRows().nth(2));
  await app.tap('Back');
  await expect(app.title('History')).toBeVisible();
});

test("the browser's Back keeps the tabs, also when the log was read before the screens had loaded", async ({
  app,
  page,
}) => {
  await page.route(/entry-.*\.js/, async (route) => {
    await page.waitForFunction(() => performance.now() > 500 && window.unanswered === 0);
    await route.continue();
  });
  await page.reload();
  await app.tab('Library');
  await app.fill({ Search: 'lot' });
  await page.goBack();
  await app.tab('Library');
  await expect(app.field('Search')).toHaveValue('lot');
});

test('Library goes to a new bean once, not at every return', async ({ app, page }) => {
  await app.addItem('Bean', { Name: 'Zambia' });
  const added = page.getByRole('button', { name: /^Zambia/ });
  await expect(added).toBeInViewport();
  await added.hover();
  await page.mouse.wheel(0, 2000);
  await expect(added).toHaveCount(0);
  await app.tab('Log');
  await app.tab('Library');
  await drawn(page);
  await expect(added).toHaveCount(0);
});

test('End and Home reach both ends of a list, though the focused row leaves it', async ({ app, page }) => {
  await app.tab('Library');
  await rowAt(page, 0).focus();
  await page.keyboard.press('End');
  await expect(rowAt(page, 59)).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Home');
  await expect(rowAt(page, 0)).toBeInViewport({ ratio: 1 });
});

test('the focus returns to the row that opened a shot, and stays in a search that is erased', async ({ app, page }) => {
  await app.tab('History');
  await rowAt(page, 2).press('Enter');
  await app.button('Back').press('Enter');
  await expect(rowAt(page, 2)).toBeFocused();

  await app.fill({ Search: 'lot' });
  await app.tap('Erase text');
  await expect(app.field('Search')).toBeFocused();
});
