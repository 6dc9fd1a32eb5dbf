import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';
import { doubleTap } from './support/touch.mjs';

test.use({ viewport: { width: 1180, height: 820 } });

async function expectSideBySide(left, right) {
  await expect(right).toBeVisible();
  const [first, second] = [await left.boundingBox(), await right.boundingBox()];
  expect(first.x + first.width).toBeLessThanOrEqual(second.x);
}

test.beforeEach(async ({ app }) => {
  await loadLog(app, await seededLog({ shots: 24, beans: 3, until: Date.now() - 3_600_000 }));
  app.byTouch();
});

test('Log has the open bags side by side, and turning the device keeps the form', async ({ app, page }) => {
  await expectSideBySide(app.region('Guji'), app.region('Huila'));
  await app.open('New shot of Huila');
  await expectSideBySide(app.field('Time'), app.region('Taste'));
  await app.fill({ Yield: 41, Notes: 'Half a wor' });
  await page.setViewportSize({ width: 744, height: 1133 });
  await page.keyboard.type('d');
  await expect(app.field('Notes')).toHaveValue('Half a word');
  await page.setViewportSize({ width: 1133, height: 744 });
  await app.saveShot();
  await expectSideBySide(app.region('vs previous shot'), app.region('vs personal best'));
  await app.tap('Back');
  await expect(app.region('Huila')).toContainText('41.0');
});

test('the bean page has its charts beside the table', async ({ app, page }) => {
  await app.tab('Library');
  await app.open('Huila');
  await expectSideBySide(page.getByRole('button', { name: /^Shot 8:/ }), app.region('Charts'));
  await expect(app.radio('Details')).toHaveCount(0);
});

test('History has the shot beside the list, where it is rated and deleted', async ({ app, page }) => {
  const pane = page.getByRole('region', { name: 'Shot', exact: true });
  await app.tab('History');
  const row = app.shotRows().nth(2);
  await app.press(row);
  await expectSideBySide(row, pane);
  await expect(row).toHaveAttribute('aria-current', 'true');
  await app.press(app.radio('Overall 1'));
  await expect(row).toContainText('1/5');
  await app.tap('Delete');
  await expect(app.text('23 shots')).toBeVisible();
  await expect(app.title('History')).toBeVisible();
});

test('the shot beside the list stays while a rating takes it out of the filter', async ({ app, page }) => {
  const pane = page.getByRole('region', { name: 'Shot', exact: true });
  await app.tab('History');
  await app.tap('Filter');
  await app.press(app.radio('Minimum overall 2'));
  await app.tap('Apply');
  for (const row of [null, app.shotRows().nth(2)]) {
    if (row) await app.press(row);
    await expect(app.radio('Overall 1')).not.toBeChecked();
    const summary = await page.getByRole('button', { name: /^\d+ shots/ }).innerText();
    await app.press(app.radio('Overall 1'));
    await expect(page.getByRole('button', { name: /^\d+ shots/ })).not.toHaveText(summary, { useInnerText: true });
    await expect(pane.getByRole('radio', { name: 'Overall 1' })).toBeChecked();
  }
});

test('a double tap deletes one shot, and undoes one change', async ({ app, page }) => {
  await app.tab('History');
  await doubleTap(page, app.button('Delete'), app.text('23 shots'));
  await app.tap('Delete');
  await expect(app.text('22 shots')).toBeVisible();
  await doubleTap(page, app.button('Undo'), app.text('23 shots'));
  await page.goto('/history');
  await expect(app.text('23 shots')).toBeVisible();
});

test('the shot beside the list outlasts selecting, unless it is deleted', async ({ app }) => {
  await app.tab('History');
  await app.press(app.shotRows().nth(2));
  await app.tap('Select');
  await app.tap('Done');
  await expect(app.shotRows().nth(2)).toHaveAttribute('aria-current', 'true');

  await app.tap('Select');
  await app.press(app.page.getByRole('checkbox', { name: /→/ }).nth(2));
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.shotRows().first()).toHaveAttribute('aria-current', 'true');
});
