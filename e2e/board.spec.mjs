// Log as a whole, a bag's recipe, and upkeep.
import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';

const bags = (count) => seededLog({ shots: 10 * count, beans: count, until: Date.now() - 3_600_000 });
const chips = ({ page }) => page.getByRole('button', { name: /^Switch to/ });
const topsOf = (controls) => controls.evaluateAll((all) => all.map((each) => each.getBoundingClientRect().top));

test.beforeEach(({ app }) => app.byTouch());

test('with four bags and the backup notice, the last shot starts within 230 px, with its grind and note', async ({
  app,
  page,
}) => {
  const log = await bags(4);
  Object.assign(log.shots.at(-1), { grindSetting: '11.5', notes: 'Plum and cocoa' });
  await loadLog(app, log);
  await expect(app.text('40 shots not backed up')).toBeInViewport();
  const last = page.getByRole('button', { name: /^Last shot/ });
  expect((await last.boundingBox()).y).toBeLessThan(230);
  await expect(last).toContainText(/Grind11.5Hand mill.*Plum and cocoa/);
  await expect(last.getByText('11.5')).toHaveCSS('font-size', '30px');
  await expect(chips(app)).toHaveText(['Guji Hambela', 'Huila Décaf', 'Nyeri AA']);

  await page.setViewportSize({ width: 320, height: 568 });
  await expect(chips(app)).toHaveText(['Guji Hambela', 'Huila Décaf']);
  expect(new Set(await topsOf(chips(app))).size).toBe(1);
});

test('a chip that shortens its name gives a screen reader all of it', async ({ app }) => {
  const log = await bags(2);
  for (const bean of log.beans) bean.name += ', washed heirloom from the upper terraces';
  await loadLog(app, log);
  await expect(chips(app)).toHaveText(/…$/);
  await expect(chips(app)).toHaveAccessibleName(/upper terraces$/);
});

test('finishing the only bag offers a new one, which has its recipe', async ({ app }) => {
  const log = await bags(1);
  Object.assign(log.beans[0], { bagWeightG: 180, recipeDoseG: 20, recipeYieldG: 44 });
  await loadLog(app, log);
  await app.tap('Finish bag');
  await expect(app.text('The last bag you finished was Nyeri AA.')).toBeVisible();
  await app.tap('New bag of this coffee');
  await app.tap('Save');
  await expect(app.button(/^Recipe/)).toContainText('20.0 → 44.0 g');
  await app.tap('New shot');
  await expect(app.field('Dose')).toHaveValue('20');
});

test('a new coffee starts with the last dose, and shows the settings of its roaster', async ({ app }) => {
  await app.addBean('Guji', { Roaster: 'Joe’s' });
  await app.logShot({ 'Grind setting': 11, Dose: 18.5 });
  await app.addBean('Huila', { Roaster: 'Joe’s' });
  await app.tap('New shot');
  await expect(app.field('Dose')).toHaveValue('18.5');
  await expect(app.field('Grind setting')).toHaveValue('');
  await expect(app.text('Earlier settings for this roaster: 11 (Guji)')).toBeVisible();
});

test('a recipe is set on Log, shows in the editor and on a shot, and is replaced from a shot', async ({
  app,
  page,
}) => {
  await app.addBean();
  await app.open('Recipe');
  await app.fill({ Dose: 18, Yield: 40, Ratio: 2, 'Shortest time': 26, 'Longest time': 20, 'Recipe note': 'WDT' });
  await expect(app.field('Yield')).toHaveValue('');
  await page.reload();
  await app.tap('Save');
  await expect(app.text('The longest time cannot be less than the shortest.', { exact: true })).toBeVisible();
  await app.fill({ 'Longest time': 30 });
  await app.tap('Save');
  await expect(app.button(/^Recipe/)).toHaveText(/18.0\sg1:226–30\ssWDT/);

  await app.tap('New shot');
  await app.fill({ Dose: 18.3, Yield: 36.6, Time: 32 });
  await expect(app.text('1:2 is 36.6 g')).toBeVisible();
  await app.tap('Timer');
  await expect(page.getByRole('dialog')).toContainText(/Recipe18.0\sg · 1:2 is 36.6\sg · 26–30\ss/);
  await page.keyboard.press('Escape');
  await app.saveShot();
  const differences = page.getByRole('group', { name: 'From the recipe' });
  await expect(differences).toHaveAccessibleName('From the recipe: Dose +0.3 g, Time +2.0 s');
  await app.tap('Use as recipe');
  await expect(app.text('18.0 g · 1:2 · 26–30 s')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Recipe saved')).toBeVisible();
  await expect(differences).toHaveAccessibleName('From the recipe: No differences');

  await page.goto('/');
  await expect(app.button(/^Recipe/)).toHaveText(/18.3 → 36.6\sg32\ssWDT/);
  await app.open('Dial-in');
  await app.press(app.radio('Details'));
  await app.open('Recipe');
  await app.tap('Clear recipe');
  await app.tap('Save');
  await expect(app.button(/^Recipe/)).toContainText('Not set');
});

test('the bean form starts with three fields, and unfolds one that has an error', async ({ app, page }) => {
  await app.tap('Add bean');
  await expect(page.locator('input:visible, textarea:visible')).toHaveCount(3);
  await app.open('More details');
  await app.fill({ Name: 'Gayo', Price: 'free' });
  await app.field('Name').focus();
  await page.reload();
  await app.open('More details');
  await expect(app.field('Price')).toBeHidden();
  await app.tap('Save');
  await expect(app.field('Price')).toHaveValue('free');
});

test('a backflush counts shots on Log, and starts again when it is recorded', async ({ app }) => {
  await loadLog(app, await bags(1));
  await app.tab('Library');
  await app.press(app.radio('Machines'));
  await app.open('Lever');
  await app.tap('Add event');
  await app.fill({ Name: 'Backflush', 'Number of shots': 50 });
  await app.tap('Save');
  await app.tap('Back');
  await app.tab('Log');
  await app.logShot({ Yield: 36 });
  await app.open('Lever: Backflush · 1 of 50\\sshots');
  await app.tap('Record Backflush again');
  await expect(app.field('Number of shots')).toHaveValue('50');
  await app.tap('Save');
  await expect(app.region('Upkeep')).toContainText('0 of 50 shots');
  await app.tap('Back');
  await expect(app.text('0 of 50 shots')).toBeVisible();
});

test.describe('at 1024×768', () => {
  test.use({ viewport: { width: 1024, height: 768 } });
  const buttons = ({ page }) => page.getByRole('button', { name: /^New shot/ });

  test('four bags stand across, each with its recipe, setting, grinder and one button', async ({ app }) => {
    const log = await bags(4);
    Object.assign(log.beans[3], { recipeRatio: 2, recipeText: 'WDT' });
    Object.assign(log.shots.at(-2), { grindSetting: '9.5' });
    Object.assign(log.shots.at(-1), { grindSetting: null, notes: 'Plum and cocoa' });
    await loadLog(app, log);
    await expect(buttons(app)).toHaveCount(4);
    for (const button of await buttons(app).all()) await expect(button).toBeInViewport({ ratio: 1 });
    for (const name of [/^Last shot/, /^Dial-in/, /^New shot/]) {
      expect(new Set(await topsOf(app.page.getByRole('button', { name }))).size).toBe(1);
    }
    await expect(app.region('Cerrado')).toContainText('Grind9.5Hand millRecipe1:2');
    await expect(app.picker('Bean')).toBeHidden();
  });

  test('three bags fill the width, and a finished one leaves the board', async ({ app }) => {
    const log = await bags(4);
    log.beans[0].bagWeightG = 100;
    await loadLog(app, log);
    await app.tap('Finish bag');
    await expect(buttons(app)).toHaveCount(3);
    expect(new Set(await topsOf(buttons(app))).size).toBe(1);
    expect((await app.region('Cerrado').boundingBox()).width).toBeGreaterThan(300);
  });

  test('of more than eight open bags, the picker brings any onto the board', async ({ app }) => {
    await loadLog(app, await bags(10));
    await expect(buttons(app)).toHaveCount(8);
    await expect(app.region('Nyeri AA')).toBeHidden();
    await app.pick('Bean', 'Nyeri AA');
    await expect(app.region('Nyeri AA')).toBeVisible();
  });
});
