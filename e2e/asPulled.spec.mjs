// A shot is saved as it was pulled: with its own time, date, grinder and bag.
import { loadSource } from '../scripts/loadSource.mjs';
import { loadLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';
import { setVisibility } from './support/visibility.mjs';

const { aBean, anItem, aShot } = await loadSource('testing/records');

const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
const shotOf = (id, hours, values) => aShot({ id, pulledAt: hoursAgo(hours), doseG: 18, grinderId: 'flat', ...values });

const LOG = {
  beans: [
    aBean(),
    aBean({ id: 'old', name: 'Gayo', archived: true }),
    aBean({ id: 'gayo', name: 'Gayo', previousBagId: 'old' }),
    aBean({ id: 'done', name: 'Huila', archived: true }),
  ],
  machines: [anItem('machines', { name: 'Lever' })],
  grinders: ['Flat', 'Hand', 'Spare'].map((name) => anItem('grinders', { id: name.toLowerCase(), name })),
  shots: [
    shotOf('finished', 900, { beanId: 'done' }),
    shotOf('archived', 800, { beanId: 'old', grindSetting: '7' }),
    shotOf('gayo', 80, { beanId: 'gayo', grindSetting: '6', doseG: 20 }),
    shotOf('by-hand', 76, { grinderId: 'hand', grindSetting: '2.4.1' }),
    shotOf('best', 74, { grindSetting: '11', yieldG: 40, timeS: 31, isPersonalBest: true }),
    shotOf('last', 72, {
      grindSetting: '12',
      yieldG: 36,
      timeS: 25,
      notes: 'Thin, a little sour',
      machineId: 'machines',
    }),
  ],
};

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await loadLog(app, LOG);
});

async function runTimer(app, seconds) {
  await app.open('Timer');
  await app.tap('Start');
  await app.page.clock.fastForward(seconds * 1000);
}

test('a timed shot takes five taps above the keyboard, and says at once what changed', async ({ app, page }) => {
  async function tapInSight(name) {
    await expect(app.button(name)).toBeInViewport({ ratio: 1 });
    await app.button(name).click();
  }
  await tapInSight('New shot');
  for (const text of ['Last: 36.0 g', 'Best: 40.0 g', 'Thin, a little sour', 'Equipment: Lever · Flat']) {
    await expect(app.text(text)).toBeInViewport({ ratio: 1 });
  }
  await tapInSight('Timer');
  await tapInSight('Start');
  await page.clock.fastForward(27_000);
  await expect(page.getByRole('dialog')).toContainText('Best18.0 → 40.0 g · 31.0 s');
  await tapInSight('Use time');
  await page.setViewportSize({ width: 390, height: 844 - 380 });
  await expect(app.field('Yield')).toBeFocused();
  await expect(app.field('Yield')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('38');
  await tapInSight('Save');
  await page.setViewportSize({ width: 390, height: 844 });

  await expect(app.region('What changed')).toBeInViewport({ ratio: 1 });
  await expect(app.region('What changed')).toContainText(
    /previous shotYield \+2\.0 gTime \+.*personal bestGrind: 11 → 12 \(Flat\)Yield −2\.0 g/,
  );
  await expect(app.region('What changed')).not.toContainText('Dose');
});

test('Save asks about a reading that Time does not have', async ({ app }) => {
  await app.tap('New shot');
  await runTimer(app, 20);
  await app.tap('Close');
  await app.fill({ Yield: 37 });
  await app.tap('Save');
  await expect(app.text('and Time is blank')).toBeVisible();
  await app.open('Use \\d');
  await expect(app.region('vs previous shot')).toContainText(/Time [−+±]\d/);

  await app.tap('Duplicate');
  await runTimer(app, 5);
  await app.tap('Pause');
  await expect(app.button('Resume')).toBeVisible();
  await app.tap('Close');
  await app.fill({ Time: 90 });
  await app.tap('Save');
  await app.confirm('Keep 90 s');
  await expect(app.text('90.0 s').first()).toBeVisible();
});

test('a form that was opened days ago dates its shot by the pull, and shows a date that is not today', async ({
  app,
  page,
}) => {
  const passDays = async (days) => {
    await page.clock.fastForward(days * 86_400_000);
    await setVisibility(page, 'visible');
  };
  await app.tap('New shot');
  await app.fill({ Dose: 19 });
  await passDays(3);
  await app.fill({ Yield: 37 });
  await expect(app.text('Dated')).toHaveCount(0);
  await passDays(1);
  await expect(app.text('Dated Yesterday')).toBeInViewport();
  await app.fill({ Time: 28 });
  await app.saveShot();
  await expect(app.text('Yesterday,')).toBeVisible();
});

test('two shots set to one minute keep the order in which they were logged', async ({ app, page }) => {
  const day = hoursAgo(48).slice(0, 10);
  await page.clock.setSystemTime(new Date(`${day}T10:10:40Z`));
  await app.logShot({ Yield: 30 });
  await page.clock.setSystemTime(new Date(`${day}T10:30:00Z`));
  await app.tap('New shot');
  await app.fill({ Yield: 33 });
  const clock = await page.evaluate((instant) => new Date(instant).toTimeString().slice(0, 5), `${day}T10:10Z`);
  await page.getByLabel('Pulled at').fill(`${day}T${clock}`);
  await app.saveShot();
  await expect(app.region('vs previous shot')).toContainText('Yield +3.0 g');
});

test('a grind stays with its grinder, which rows name once a bean has had two', async ({ app, page }) => {
  const grind = app.field('Grind setting');
  await app.tap('New shot');
  await expect(grind).toHaveValue('12');
  await app.pick('Grinder', 'Hand');
  await expect(grind).toHaveValue('2.4.1');
  await expect(grind).not.toHaveAttribute('inputmode', 'decimal');
  await app.pick('Grinder', 'Spare');
  await expect(grind).toHaveValue('');
  await app.pick('Grinder', 'Flat');
  await expect(grind).toHaveAttribute('inputmode', 'decimal');
  await grind.tap();
  await app.button('Use setting 11').tap();
  await app.tap('ABC: type letters');
  await expect(grind).not.toHaveAttribute('inputmode', 'decimal');
  await expect(grind).toBeFocused();
  await app.pick('Grinder', 'Hand');
  await expect(grind).toHaveValue('2.4.1');
  await app.pick('Grinder', 'Flat');
  await grind.fill('11');
  await app.pick('Grinder', 'Hand');
  await expect(grind).toHaveValue('11');
  await app.saveShot();
  await expect(app.region('vs previous shot')).toContainText('Grind: 12 (Flat) → 11 (Hand)');

  await app.tap('Back');
  await app.open('Dial-in');
  await expect(page.getByRole('button', { name: /^Shot 1:.*Hand/ })).toBeAttached();
  await page.goto('/history');
  await expect(app.shotRows().first()).toContainText('Grind 11 (Hand)');
  await expect(app.shotRows().filter({ hasText: 'Gayo' }).first()).not.toContainText('Flat');
});

test('another bean brings its recipe only until the shot has run, and takes the draft along', async ({ app, page }) => {
  await app.tap('New shot');
  await app.pick('Bean', 'Gayo');
  await expect(app.field('Dose')).toHaveValue('20');
  await app.fill({ Yield: 41 });
  await app.pick('Bean', 'Nyeri');
  await app.open('Bean:');
  await app.tap('Add bean');
  await app.fill({ Name: 'Cerrado' });
  await app.tap('Save');
  await expect(app.button('Bean: Cerrado')).toBeVisible();
  await expect(app.field('Dose')).toHaveValue('20');
  await expect(app.field('Grind setting')).toHaveValue('6');

  await page.goto('/');
  await expect(app.text('Unsaved shot · Cerrado')).toBeVisible();
  await app.tap('New shot');
  await expect(app.field('Yield')).toHaveValue('');
  await app.tap('Cancel');
  await app.pick('Bean', 'Cerrado');
  await app.tap('New shot');
  await expect(app.field('Yield')).toHaveValue('41');
});

test('picking the same bean leaves the best switch alone, and an unsaved edit names its shot', async ({
  app,
  page,
}) => {
  await page.goto('/shot/best');
  await app.tap('Edit');
  await app.toggle('Personal best').click();
  await app.pick('Bean', 'Nyeri');
  await expect(app.toggle('Personal best')).not.toBeChecked();
  await page.goto('/');
  await expect(app.text('Unsaved edit')).toHaveText(/Nyeri AA · .*\d\d:\d\d · 18\.0 → 40\.0 g/);
});

test("a duplicate of an archived bag's shot goes to the open bag, or asks", async ({ app, page }) => {
  await page.goto('/shot/archived');
  await app.tap('Duplicate');
  await expect(app.field('Grind setting')).toHaveValue('7');
  await expect(app.button('Bean: Gayo (bag 1)')).toBeVisible();
  await app.saveShot();
  await expect(app.region('vs previous shot')).toContainText('Grind: 6 → 7');

  await page.goto('/shot/finished');
  await app.tap('Duplicate');
  await expect(app.text('Choose the bean for this one.')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Not saved. Bean is required.')).toBeVisible();
});

test('a bean added in Library leaves Log on its bag, and a chip or Repeat takes one tap', async ({ app }) => {
  await app.addItem('Bean', { Name: 'Cerrado' });
  await app.tab('Log');
  await expect(app.button('Bean: Nyeri AA')).toBeVisible();
  await app.open('Repeat');
  await expect(app.field('Grind setting')).toHaveValue('11');
  await expect(app.text('Last: 36.0 g')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Switch to Gayo');
  await expect(app.button('Bean: Gayo (bag 1)')).toBeVisible();
});

test('a background pause shows in the editor too, and a stopped timer comes back stopped', async ({ app, page }) => {
  await app.tap('New shot');
  await runTimer(app, 3);
  await app.tap('Close');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
  await expect(app.text('Paused: app left foreground')).toBeInViewport();
  await app.open('Timer');
  await app.tap('Stop');
  await app.tap('Close');
  await page.reload();
  await app.open('Timer');
  await expect(app.text('Stopped')).toBeVisible();
});

test('rounds of Duplicate and Save add no screens, and one Back leaves', async ({ app, page }) => {
  await app.open('Last shot');
  for (let round = 1; round <= 4; round += 1) {
    await app.tap('Duplicate');
    await app.fill({ Yield: 36 + round });
    await app.saveShot();
    await expect(app.region('vs previous shot')).toContainText(`${35 + round}.0 g${36 + round}.0 g`);
  }
  await expect(page.locator('[role=main]')).toHaveCount(2);
  await page.goBack();
  await expect(app.title('Log')).toBeVisible();
});

test('a note is edited beside the ratings, and a long one shows once, folded', async ({ app, page }) => {
  const note = `${'Cocoa and plum, then a long dry finish. '.repeat(8)}The end`;
  await app.open('Last shot');
  await app.open('More ratings');
  await app.radio('Body 3').click();
  await app.fill({ Notes: note });
  await app.tap('Edit');
  await expect(app.field('Notes')).toHaveValue(note);
  await app.tap('Cancel');
  await page.reload();
  await app.open('More ratings.*Body.3');
  await expect(app.radio('Body 3')).toBeChecked();
  await expect(app.text('long dry finish')).toHaveCount(1);
  await expect(app.text('The end')).toHaveCount(0);
  await app.text('Show all').click();
  await expect(app.field('Notes')).toHaveValue(note);
});

test('Undo of a deleted shot brings back its deleted grinder, and a blank shot asks first', async ({ app, page }) => {
  await page.goto('/shot/by-hand');
  await app.tap('Delete');
  await app.tab('Library');
  await app.radio('Grinders').click();
  await app.open('Hand');
  await app.tap('Edit');
  await app.tap('Delete');
  await app.confirm('Delete');
  await expect(app.text('Deleted: Hand')).toBeVisible();
  await page.goto('/recovery');
  await app.tap('Undo: Shot deleted');
  await expect(app.text('Undone. Hand is back too.')).toBeVisible();

  await page.goto('/');
  await app.addBean('Cerrado');
  await app.tap('New shot');
  await app.fill({ Dose: '' });
  await app.tap('Save');
  await app.confirm('Save blank shot');
  await expect(app.title('Shot')).toBeVisible();
});

test('Settings chooses the optional fields, and a hidden one is not carried over', async ({ app, page }) => {
  async function toggleFields(...names) {
    await page.goto('/settings');
    await app.open('Fields in the editor');
    for (const name of names) await app.toggle(name).click();
    await app.tap('Done');
    await app.tab('Log');
    await app.tap('New shot');
  }
  await toggleFields('TDS', 'Pressure', 'First drip');
  await runTimer(app, 2);
  await app.tap('First drip');
  await app.tap('Stop');
  await app.tap('Reset');
  await app.tap('Close');
  await expect(app.field('First drip')).toHaveValue('');
  await runTimer(app, 7);
  await app.tap('First drip');
  await app.tap('Use time');
  await expect(app.field('First drip')).not.toHaveValue('');
  await app.fill({ Yield: 36, TDS: 10, Pressure: 9 });
  await expect(app.text('20.0 %')).toBeVisible();
  await app.saveShot();
  await app.tap('Duplicate');
  await expect(app.field('Pressure')).toHaveValue('9');
  await expect(app.field('TDS')).toHaveValue('');

  await toggleFields('Pressure');
  await expect(app.field('TDS')).toBeVisible();
  await expect(app.field('Pressure')).toHaveCount(0);
  await app.saveShot();
  await expect(app.region('vs previous shot')).toContainText('Pressure —9.0 bar—');
});
