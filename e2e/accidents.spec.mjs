import { expect, test } from './support/test.mjs';

import { doubleTap } from './support/touch.mjs';

test.beforeEach(async ({ app }) => {
  await app.addBean();
  await app.logShot({ 'Grind setting': 12, Dose: 18, Yield: 36 });
});

test('the second tap of a double tap does nothing to what the first one opened', async ({ app, page }) => {
  await app.open('Last shot');
  await doubleTap(page, app.button('Duplicate'), app.field('Yield'));
  await expect(app.title('New shot')).toBeVisible();
  await doubleTap(page, app.button('Save'), app.text('Grind same'));
  await expect(app.text('Grind same')).toBeVisible();
  await app.tap('Edit');
  await doubleTap(page, app.button('Cancel'), app.text('Grind same'));
  await expect(app.text('Grind same')).toBeVisible();
  await doubleTap(page, app.button('Delete'), app.title('Log'));
  await app.open('Last shot');
  await expect(app.text('No previous shot')).toBeVisible();

  await app.tap('Delete');
  await expect(app.text('No shots of this bean')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('No personal best marked')).toBeVisible();
  await expect(app.text('Shot deleted')).toBeVisible();
  await app.tap('Undo');
  await app.tab('History');
  await expect(app.shotRows()).toHaveCount(2);
});

test('two quick taps both count where the screen stays the same', async ({ app, page }) => {
  await app.tap('New shot');
  await doubleTap(page, app.radio('Overall 4'), app.radio('Overall 4').and(page.locator('[aria-checked=true]')));
  await expect(app.radio('Overall 4')).not.toBeChecked();
});

test('a double tap does not press what a button of the timer has turned into', async ({ app, page }) => {
  await app.tap('New shot');
  await app.tap('Timer');
  await doubleTap(page, app.button('Start'), app.text('Running'));
  await doubleTap(page, app.button('Pause'), app.text('Paused'));
  await doubleTap(page, app.button('Resume'), app.text('Running'));
  await expect(app.text('Running')).toBeVisible();

  await app.tap('Stop');
  await app.tap('Reset');
  await doubleTap(page, app.button('Start'), app.text('Running'), app.button('Pause'));
  await expect(app.text('Paused')).toBeVisible();
});

test('a draft keeps its carried values, and stays with its bean', async ({ app, page }) => {
  await app.tap('New shot');
  await app.fill({ Yield: 41 });
  await page.goto('/');
  await app.open('Last shot');
  await app.tap('Duplicate');
  await app.fill({ 'Grind setting': 9 });
  await app.saveShot();
  await page.goto('/');
  await app.addBean('Gayo');
  await app.tap('New shot');
  await expect(app.button('Bean: Gayo')).toBeVisible();
  await app.tap('Cancel');

  await expect(app.text('Unsaved shot · Nyeri AA')).toBeVisible();
  await app.tap('Resume');
  await expect(app.field('Yield')).toHaveValue('41');
  await expect(app.field('Grind setting')).toHaveValue('12');
});

test('a draft whose bean was deleted asks for another, and a filter on that bean goes', async ({ app, page }) => {
  await app.addBean('Gayo');
  await app.tap('New shot');
  await app.fill({ Yield: 41 });
  await page.goto('/history');
  await app.tap('Filter');
  await app.pick('Bean', 'Gayo');
  await app.tap('Apply');
  await app.tab('Library');
  await app.open('Gayo');
  await app.tap('Edit');
  await app.tap('Delete');
  await app.confirm('Delete');
  await app.tab('History');
  await expect(app.shotRows()).toHaveCount(1);

  await app.tab('Log');
  await app.tap('Resume');
  await app.tap('Save');
  await expect(app.text('Not saved. Bean is required.')).toBeVisible();
  await app.pick('Bean', 'Nyeri AA');
  await app.saveShot();
  await expect(app.region('vs previous shot')).toContainText('Yield +5.0 g');
});

test('closing a stopped timer fills a blank time, and never a typed one', async ({ app, page }) => {
  await app.tap('New shot');
  await app.tap('Timer');
  await app.tap('Start');
  await expect(page.getByRole('timer')).not.toHaveText('0.0');
  await app.tap('Stop');
  await expect(app.text('Stopped')).toBeVisible();
  const reading = await page.getByRole('timer').textContent();
  await app.tap('Close');
  await expect(app.field('Time')).toHaveValue(reading);
  await app.fill({ Time: 27 });
  await app.tap('Timer');
  await app.tap('Close');
  await expect(app.field('Time')).toHaveValue('27');
});

test('a save on a full disk says so, keeps the form, and works once there is room', async ({
  app,
  page,
  context,
  origin,
}) => {
  const session = await context.newCDPSession(page);
  await app.tap('New shot');
  await app.fill({ Yield: 41, Notes: 'long '.repeat(3900) });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await app.tap('Save');
  await expect(app.text('Not saved.')).toContainText('storage');
  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await app.saveShot();
  await expect(app.region('vs previous shot')).toContainText('Yield +5.0 g');
});

test('an app that stays open follows midnight', async ({ app, page }) => {
  await expect(app.text('Today,')).toBeVisible();
  await page.clock.setFixedTime(Date.now() + 86_400_000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.text('Yesterday,')).toBeVisible();
});

test("the browser's buttons leave no sheet behind, and ask before a typed shot is lost", async ({ app, page }) => {
  await app.tab('History');
  await app.tap('Filter');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.tap('New shot');
  await app.fill({ Yield: 41 });
  await page.reload();
  await app.open('Bean:');
  await app.tap('Add bean');
  await app.fill({ Name: 'Half typed' });
  await app.tap('Cancel');
  await app.confirm('Discard');

  await expect(page).toHaveURL(/shot-editor/);
  await page.evaluate(() => history.back());
  await app.confirm('Discard');
  await expect(app.title('Log')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a roast date far ahead is saved only after a question', async ({ app, page }) => {
  await app.tab('Library');
  await app.tap('Add bean');
  await app.fill({ Name: 'Gayo' });
  await page.getByLabel('Roast date', { exact: true }).fill('2207-01-05');
  await app.tap('Save');
  await expect(page.getByRole('dialog')).toContainText(/Roast date: .*2207 is [\d,]+ days from now/);
  await app.confirm('Keep editing');
  await app.tap('Save');
  await app.confirm('Save anyway');
  await expect(app.text('days before the roast date')).toBeVisible();
});
