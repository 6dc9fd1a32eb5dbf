import { expect, test } from './support/test.mjs';
import { setVisibility } from './support/visibility.mjs';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await page.reload();
  await app.addBean();
  await app.tap('New shot');
  await app.field('Dose').waitFor();
});

test('acceptance check 3: the timer pauses in the background and never resumes by itself', async ({ app, page }) => {
  const timer = page.getByRole('timer');
  await app.tap('Timer');
  await app.tap('Start');
  await expect(timer).toHaveText(/^[1-9]\d*\.\d$/);
  await setVisibility(page, 'hidden');
  await expect(app.text('Paused: app left foreground')).toBeVisible();
  const before = await timer.textContent();
  await page.clock.fastForward(5000);
  await setVisibility(page, 'visible');
  await page.clock.runFor(300);
  await expect(timer).toHaveText(before);
  await expect(app.button('Resume')).toBeVisible();

  await app.tap('Use time');
  await expect(app.field('Time')).toHaveValue(before);
});

test('an unsaved shot survives a reload, and comes back with its timer paused', async ({ app, page }) => {
  await app.fill({ Dose: '18,', Notes: 'half typed' });
  await app.tap('Timer');
  await app.tap('Start');
  await expect(page.getByRole('timer')).toHaveText(/^[2-9]\.\d$/);

  await page.goto('/');
  await expect(app.text('Unsaved shot')).toBeVisible();
  await app.tap('Resume');
  await expect(app.text('Paused: app left foreground')).toBeVisible();
  expect(Number(await page.getByRole('timer').textContent())).toBeGreaterThan(1);
  await app.tap('Close');

  await page.reload();
  await app.tap('Close');
  await expect(app.field('Dose')).toHaveValue('18,');
  await expect(app.field('Notes')).toHaveValue('half typed');
  await app.tap('Save');
  await app.confirm('Leave blank');
  await expect(app.title('Shot')).toBeVisible();
  await page.goto('/');
  await expect(app.text('Last shot')).toBeVisible();
  await expect(app.text('Unsaved shot')).toHaveCount(0);
});

test("Cancel and the browser's back button ask before edits are lost", async ({ app, page }) => {
  await app.tap('Cancel');
  await app.tap('New shot');
  await app.fill({ Dose: 18 });
  await app.tap('Cancel');
  await app.confirm('Keep editing');
  await page.goBack();
  await app.confirm('Keep editing');
  await expect(app.field('Dose')).toHaveValue('18');
  await expect(page).toHaveURL(/shot-editor/);

  await page.goBack();
  await app.confirm('Discard');
  await expect(app.title('Log')).toBeVisible();
  await expect(page).toHaveURL('/');
  await app.tap('New shot');
  await expect(app.field('Dose')).toHaveValue('');
});

test('a bean or a grinder is added from its picker without losing the form', async ({ app, page }) => {
  await app.fill({ Yield: 36 });
  for (const [kind, name] of [
    ['Bean', 'Gayo'],
    ['Grinder', 'Flat 64'],
  ]) {
    await app.open(`${kind}:`);
    await app.tap(`Add ${kind.toLowerCase()}`);
    await app.fill({ Name: name });
    await app.tap('Save');
    await expect(page.getByRole('button', { name: `${kind}: ${name}` })).toBeVisible();
  }
  await expect(app.field('Yield')).toHaveValue('36');
  await app.tap('Remove Grinder');
  await expect(app.button('Grinder: None')).toBeVisible();
});
