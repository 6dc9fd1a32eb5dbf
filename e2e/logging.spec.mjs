import { expect, test } from './support/test.mjs';

test('acceptance check 1: a fresh install asks for a bean and holds no sample data', async ({ app }) => {
  await expect(app.text('Add a bean to start')).toBeVisible();
  await app.tab('History');
  await expect(app.text('No shots yet')).toBeVisible();
  await app.tab('Library');
  for (const kind of ['Beans', 'Machines', 'Grinders', 'Baskets']) {
    await app.radio(kind).click();
    await expect(app.text(`No ${kind.toLowerCase()} yet`)).toBeVisible();
  }
});

test('acceptance check 2: the ratio; acceptance check 4: the difference; acceptance check 6: no best marked', async ({
  app,
  page,
}) => {
  await app.addBean();
  await app.openNewShot({ Dose: 18, Yield: 36, 'Grind setting': 12 });
  await expect(app.text('1:2.00')).toBeInViewport();
  await expect(app.region('vs previous shot')).toContainText('No previous shot');
  await expect(app.region('vs personal best')).toContainText('No personal best marked');
  await app.tap('Back');

  await app.openNewShot({ Dose: 18.5, 'Grind setting': 11 });
  const changed = app.region('What changed');
  await expect(changed.getByText('Dose +0.5 g')).toBeInViewport();
  await expect(changed.getByText('Grind: 12 → 11')).toBeInViewport();

  await page.reload();
  await expect(app.region('vs previous shot')).toContainText('Dose +0.5 g');
});

test('acceptance check 5: a second best replaces the first after a confirmation', async ({ app }) => {
  await app.addBean();
  await app.logShot({ Yield: 31 }, { best: true });
  await app.openNewShot({ Yield: 32 });
  await app.toggle('Personal best').click();
  await expect(app.text('Replace current personal best?')).toBeVisible();
  await app.confirm('Cancel');
  await expect(app.toggle('Personal best')).not.toBeChecked();
  await app.toggle('Personal best').click();
  await app.confirm('Replace');
  await expect(app.region('vs personal best')).toContainText('This is the marked personal best');
  await app.tap('Back');

  await app.tap('New shot');
  await app.fill({ Yield: 33 });
  await app.toggle('Personal best').click();
  await app.tap('Save');
  await app.confirm('Replace');
  await app.tap('Back');
  await app.tab('History');
  await expect(app.shotRows()).toHaveCount(3);
  await expect(app.shotRows().filter({ hasText: 'Best' })).toHaveText([/33\.0 g/]);
});

test('a repeat shot takes five taps and no scroll, with the keyboard open', async ({ app, page }) => {
  await app.addBean();
  await app.logShot(
    { Dose: 18, Yield: 36, Time: 25, 'Grind setting': 12, Temperature: 93, Notes: 'first' },
    { rating: 2 },
  );

  const tapWithoutScrolling = async (control) => {
    await expect(control).toBeInViewport({ ratio: 1 });
    await control.tap();
  };
  await tapWithoutScrolling(app.button('New shot'));
  await expect(app.text('Last: 36.0 g')).toBeVisible();
  await expect(app.field('Yield')).toHaveValue('');
  await page.setViewportSize({ width: 390, height: 844 - 380 });
  for (const [name, text] of [
    ['Grind setting', '11'],
    ['Yield', '38.5'],
    ['Time', '29'],
  ]) {
    await tapWithoutScrolling(app.field(name));
    await page.keyboard.type(text);
    await expect(app.field(name)).toHaveValue(text);
  }
  await tapWithoutScrolling(app.button('Save'));
  for (const row of ['Grind: 12 → 11', 'Dose ±0.0 g', 'Yield +2.5 g', 'Temperature ±0.0 °C', 'Notes —', 'Overall —']) {
    await expect(app.region('vs previous shot')).toContainText(row);
  }
});

test('numbers take a comma, the Next key moves on, and a bad value keeps its text', async ({ app, page }) => {
  await app.addBean();
  await app.tap('New shot');
  await app.field('Grind setting').click();
  for (const text of ['1.205', '18,5', '18,5', '301']) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
  await app.fill({ Temperature: '92,5', 'Pre-infusion': '18,5' });
  await expect(app.text('1:1.00')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Time must be a number from 0 to 300 s.', { exact: true })).toBeVisible();
  await expect(app.field('Time')).toHaveValue('301');

  await app.fill({ Time: '18,5' });
  await app.saveShot();
  await expect(app.text('18.5 g', { exact: true })).toHaveCount(2);
  await expect(app.text('18.5 s', { exact: true })).toHaveCount(2);
  await expect(app.text('92.5 °C')).toBeVisible();

  await app.tap('Back');
  await app.tab('Settings');
  await app.radio('0').click();
  await app.radio('°F').click();
  await page.goto('/');
  await app.open('Last shot');
  await expect(app.text('1.205')).toBeVisible();
  await expect(app.text('199 °F')).toBeVisible();
  await app.tap('Edit');
  await expect(app.field('Temperature')).toHaveValue('198.5');
  await expect(app.field('Dose')).toHaveValue('18.5');
});

test('a double tap on Save writes one shot, and a duplicate carries the recipe alone', async ({ app }) => {
  await app.addBean();
  await app.tap('New shot');
  await app.fill({ Dose: 18, Yield: 36, Time: 28, 'Grind setting': 12, Notes: 'Cocoa' });
  await app.radio('Overall 4').click();
  await app.toggle('Personal best').click();
  await app.button('Save').evaluate((save) => [save.click(), save.click()]);
  await expect(app.text('No previous shot')).toBeVisible();

  await app.tap('Duplicate');
  await expect(app.field('Dose')).toHaveValue('18');
  await expect(app.field('Grind setting')).toHaveValue('12');
  for (const name of ['Yield', 'Time', 'Notes']) await expect(app.field(name)).toHaveValue('');
  await expect(app.radio('Overall 4')).not.toBeChecked();
  await expect(app.toggle('Personal best')).not.toBeChecked();
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tab('History');
  await expect(app.text('1 shot', { exact: true })).toBeVisible();
});

test('a shot is rated in place, and its deletion can be undone', async ({ app }) => {
  await app.addBean();
  await app.openNewShot({ Dose: 18, Yield: 36 });
  await app.open('More ratings');
  await app.radio('Body 2').click();
  await app.radio('Overall 4').click();
  await expect(app.text('4 of 5')).toBeVisible();
  await app.radio('Body 2').click();
  await expect(app.radio('Body 2')).not.toBeChecked();

  await app.tap('Delete');
  await expect(app.text('No shots of this bean')).toBeVisible();
  await app.tap('Undo');
  await expect(app.text('4 of 5')).toBeVisible();
});

test('Save says so, and Done stands where it was', async ({ app }) => {
  await app.addBean();
  await app.tap('New shot');
  await app.fill({ Dose: 18, Yield: 36 });
  const save = await app.button('Save').boundingBox();
  await app.saveShot();
  await expect(app.text('Saved', { exact: true })).toBeInViewport();
  const done = await app.button('Done').boundingBox();
  expect([done.x + done.width, done.y]).toEqual([expect.closeTo(save.x + save.width), save.y]);
  expect(done.x).toBeLessThanOrEqual(save.x);
  await app.tap('Done');
  await app.open('Last shot');
  await expect(app.button('Duplicate')).toBeVisible();
  await expect(app.text('Saved', { exact: true })).toHaveCount(0);
});

test('the fields that neither shot has share a line, and the ratings that were used last time are open', async ({
  app,
}) => {
  await app.addBean();
  await app.openNewShot({ 'Grind setting': 12, Dose: 18, Yield: 36, Time: 28 });
  await expect(app.text('Not recorded: Temperature, Pre-infusion, Machine, Grinder, Basket')).toBeVisible();
  await app.open('More ratings');
  await app.radio('Body 2').click();
  await app.tap('Done');
  await app.openNewShot({ Yield: 38 });
  await expect(app.radio('Body 2')).not.toBeChecked();
  const panel = app.region('vs previous shot');
  await expect(panel.getByRole('group')).toHaveText([/^Grind/, /^Dose/, /^Yield/, /^Time —/, /^Ratio/, /^Body —/]);
  await expect(panel).toContainText(
    'Blank in both: Temperature, Pre-infusion, Sweetness, Acidity, Bitterness, Overall, Machine, Grinder, Basket, Notes',
  );
});

test('the timer offers only the steps that can be taken, and the next one last', async ({ app, page }) => {
  await app.addBean();
  await app.tap('New shot');
  await app.tap('Timer');
  const steps = page.getByRole('dialog').getByRole('button', { name: /^(Start|Pause|Resume|Stop|Reset|Use time)$/ });
  await expect(steps).toHaveText([/Start/]);
  await app.tap('Start');
  await expect(steps).toHaveText(['Pause', 'Stop', /Use timeStops the timer/]);
  await expect(page.getByRole('timer')).not.toHaveText('0.0');
  await app.tap('Pause');
  await expect(steps).toHaveText(['Use time', 'Stop', /Resume/]);
  await app.tap('Stop');
  await expect(steps).toHaveText(['Reset', 'Start', /Use time$/]);
});

test('moving the best shot to another bean clears its mark, and says so', async ({ app }) => {
  await app.addBean('Cerrado');
  await app.addBean('Gayo');
  await app.openNewShot({ Dose: 18 }, { best: true });
  await app.tap('Edit');
  await app.pick('Bean', 'Cerrado');
  await expect(app.text('clears its personal best mark')).toBeVisible();
  await app.saveShot();
  await expect(app.text('Cerrado')).toBeVisible();
  await expect(app.region('vs personal best')).toContainText('No personal best marked');
});

test('a second tab gets a plain error, never an empty log', async ({ app, context }) => {
  await app.addBean();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The log is open in another tab')).toBeVisible();
  await expect(second.getByText('Add a bean to start')).toHaveCount(0);
});

test.describe('at UTC−6', () => {
  test.use({ timezoneId: 'America/Mexico_City' });

  test('a shot at 23:30 keeps its day', async ({ app, page }) => {
    await app.addBean();
    await app.tap('New shot');
    await page.getByLabel('Pulled at').fill('2025-11-14T23:30');
    await app.fill({ Dose: 18 });
    await app.saveShot();
    await expect(app.text(/Fri,? 14 Nov 2025, 23:30/)).toBeVisible();
    await app.tap('Back');
    await app.tab('History');
    await expect(page.getByRole('heading', { name: /Fri,? 14 Nov 2025/ })).toBeVisible();
  });
});
