import { expect, test } from './support/test.mjs';

const DIAL_IN = [
  [{ 'Grind setting': 14, Dose: 18, Yield: 36, Time: 19 }],
  [{ 'Grind setting': 13, Yield: 36, Time: 23, Notes: 'Thin' }, { rating: 2 }],
  [{ 'Grind setting': 'a touch past 13', Yield: 36 }],
  [
    { 'Grind setting': 12, Yield: 38, Time: 28 },
    { rating: 4, best: true },
  ],
  [{ 'Grind setting': 11, Dose: 18.5, Yield: 38, Time: 33 }, { rating: 3 }],
];

test('a five-shot dial-in, a comparison of any two shots, and a second bag', async ({ app, page }) => {
  await app.addBean('Nyeri AA', { 'Bag weight': 250 });
  for (const [fields, marks] of DIAL_IN) await app.logShot(fields, marks);
  await expect(app.text('159.5 g left')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Time by shot' })).toBeVisible();

  await app.open('Dial-in');
  const rows = page.getByRole('button', { name: /^Shot \d/ });
  await expect(rows.first()).toHaveAccessibleName(/^Shot 5: Grind 11, changed; Dose 18\.5, changed;/);
  await expect(rows.last()).toBeInViewport({ ratio: 1 });
  await expect(rows.nth(3)).toHaveAccessibleName(
    'Shot 2: Grind 13, changed; Dose 18.0; Yield 36.0; Time 23.0; Ratio 1:2.00; Overall 2; Thin',
  );
  await expect(rows.nth(3)).toContainText('Thin');
  await app.radio('Details').click();
  await expect(app.text('90.5 g logged')).toBeVisible();
  await app.radio('Charts').click();
  await expect(app.text('Add a roast date to chart')).toBeVisible();
  await expect(page.getByRole('img')).toHaveAccessibleName(
    'Time by shot: shot 1, 19.0 s; shot 2, 23.0 s; shot 3, blank; shot 4, 28.0 s, personal best; shot 5, 33.0 s.',
  );
  await app.radio('Grind').click();
  await expect(app.text('1 shot left out')).toBeVisible();

  // The best's diamond is the last thing drawn.
  const diamond = page.getByRole('img').locator('path').last();
  await diamond.scrollIntoViewIfNeeded();
  const { x, y } = await diamond.boundingBox();
  await page.touchscreen.tap(x + 8, y + 8);
  await expect(app.text('This is the marked personal best')).toBeVisible();

  await app.open('Compare with');
  await expect(app.shotRows()).toHaveCount(4);
  await app.shotRows().filter({ hasText: 'Grind 14' }).click();
  await expect(app.region('vs chosen shot')).toContainText('Time +9.0 s');
  await app.tap('Back');
  await expect(app.shotRows()).toHaveCount(4);
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('New bag of this coffee');
  await expect(app.field('Name')).toHaveValue('Nyeri AA');
  await page.getByLabel('Roast date').fill('2025-10-01');
  await app.toggle('Archive the previous bag').click();
  await app.tap('Save');
  await expect(app.text('250.0 g left')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Previous bag: last shot/ })).toContainText('33.0');
  await app.tap('Duplicate into this bag: personal best');
  await expect(app.field('Grind setting')).toHaveValue('12');
  await page.getByLabel('Pulled at').fill('2025-10-13T08:00');
  await app.saveShot();
  await expect(app.text('12 days since roast')).toBeVisible();
  await expect(app.text('No previous shot')).toBeVisible();

  await app.open('Compare with');
  await app.shotRows().first().click();
  await expect(app.region('vs chosen shot')).toContainText('Bean changed');
  await page.goto('/');
  await expect(app.text('232.0 g left')).toBeVisible();
  await expect(app.text('Previous bag')).toHaveText(['Previous bag: personal best']);
  await app.open('Bean:');
  await expect(page.getByRole('radio')).toHaveCount(1);
});
