import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';
import { drawn } from './support/touch.mjs';

async function applyFilter(app, choose) {
  await app.tap('Filter');
  await choose();
  await app.tap('Apply');
}

test('six rows fit with a note and a day each, and a search shows the words that it found', async ({ app }) => {
  const log = await seededLog({ shots: 8, beans: 2 });
  log.shots.forEach((shot, index) => {
    shot.pulledAt = new Date(Date.UTC(2026, 10, index + 1, 8)).toISOString();
    shot.notes = `${'A long and winding note. '.repeat(12)}${index === 7 ? 'Then Bergamot at last' : ''}`;
  });
  log.beans[0].notes = 'The bag says jasmine';
  await loadLog(app, log);
  await app.tab('History');
  await expect(app.shotRows().nth(5)).toBeInViewport({ ratio: 1 });
  await expect(app.shotRows().first()).toContainText('A long and winding note.');

  await app.fill({ Search: 'bergamot' });
  await expect(app.shotRows()).toHaveText([/… note\. Then Bergamot at last$/]);
  await expect(app.text('Bergamot', { exact: true })).toBeInViewport({ ratio: 1 });
  await app.fill({ Search: 'jasmine' });
  await expect(app.shotRows()).toHaveText(Array(4).fill(/Bean: The bag says jasmine$/));
});

test('acceptance check 7: a minimum rating of 3 lists one of the shots rated 2, 4 and not at all', async ({
  app,
  page,
}) => {
  await app.addBean();
  for (const rating of [2, 4, undefined]) await app.logShot({ Dose: 18, Yield: 30 + (rating ?? 0) }, { rating });
  await app.tab('History');
  await app.open('3 shots');
  await expect(page.getByRole('group', { name: 'Overall: Mean 3.0, n 2' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Yield (g): Mean 32.0, Min 30.0, Max 34.0, n 3' })).toBeVisible();

  await applyFilter(app, () => app.radio('Minimum overall 3').click());
  await expect(app.shotRows()).toHaveText([/34\.0 g/]);
  await expect(app.text('1 shot', { exact: true })).toBeVisible();

  await applyFilter(app, () => app.radio('Maximum overall 2').click());
  await expect(app.text('The minimum rating is above the maximum.')).toBeVisible();
  await app.toggle('Unrated').click();
  await page.getByLabel('First date').fill('2025-02-02');
  await page.getByLabel('Last date').fill('2025-02-01');
  await expect(app.text('The first date is after the last date.')).toBeVisible();
  await app.radio('7 days').click();
  await app.tap('Apply');
  await expect(app.shotRows()).toHaveText([/30\.0 g/]);

  await app.tap('Remove Unrated');
  await expect(app.shotRows()).toHaveCount(3);
  await applyFilter(app, () => app.toggle('Personal bests only').click());
  await expect(app.text('No shots match filters')).toBeVisible();
  await app.tap('Clear');
  await expect(app.shotRows()).toHaveCount(3);
});

test('a list moves exactly as far as it is scrolled, with no gap, also under an open summary', async ({
  app,
  page,
}) => {
  await loadLog(app, await seededLog({ shots: 300, beans: 4 }));
  await app.tab('History');
  const day = page.getByRole('heading', { level: 2, name: /2026$/ }).first();
  const [heading, first] = [await day.boundingBox(), await app.shotRows().first().boundingBox()];
  expect(first.y).toBeGreaterThanOrEqual(heading.y + heading.height);
  await app.open('300 shots');
  await expect(page.getByRole('group', { name: /^Dose/ })).toBeVisible();
  const places = () =>
    app.shotRows().evaluateAll((rows) => rows.map((row) => [row.textContent, row.getBoundingClientRect().top]));
  const STEP = 400;
  await page.mouse.move(195, 700);
  for (const distance of [...Array(15).fill(STEP), ...Array(12).fill(-STEP)]) {
    const [text, top] = (await places()).find(([, each]) => each > (distance > 0 ? 550 : 150)) ?? (await places())[0];
    await page.mouse.wheel(0, distance);
    await expect.poll(async () => new Map(await places()).get(text)).toBeCloseTo(top - distance, 0);
    await expect.poll(async () => (await places()).at(-1)[1]).toBeGreaterThan(720);
  }
});

test('a long log pages to its end, is searched, and keeps its filter and place behind a shot', async ({
  app,
  page,
}) => {
  const log = await seededLog({ shots: 600, beans: 4 });
  log.beans[1].archived = true;
  log.shots[150].grindSetting = 'first of Huila';
  await loadLog(app, log);
  await app.tab('History');
  await expect(app.text('600 shots')).toBeVisible();
  const rowsOnScreen = () =>
    app.shotRows().evaluateAll((rows) =>
      rows
        .map((row) => ({ text: row.textContent, ...row.getBoundingClientRect().toJSON() }))
        .filter(({ top, bottom }) => top > 115 && bottom < 785)
        .sort((a, b) => a.top - b.top)
        .map(({ text, top }) => `${Math.round(top)} ${text}`),
    );
  await expect.poll(async () => (await rowsOnScreen()).length).toBeGreaterThanOrEqual(6);

  for (const search of ['DÉCAF', 'decaf']) {
    await app.fill({ Search: search });
    await expect(app.text('150 shots')).toBeVisible();
    await app.fill({ Search: '%' });
    await expect(app.text('No shots match filters')).toBeVisible();
  }
  await app.tap('Clear');
  await expect(app.field('Search')).toHaveValue('');

  await applyFilter(app, () => app.pick('Bean', /Huila.*Archived/));
  await expect(app.text('150 shots')).toBeVisible();
  const oldest = app.shotRows().filter({ hasText: 'first of Huila' });
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(oldest).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [50] });
  await page.mouse.wheel(0, -2000);
  await expect(oldest).not.toBeInViewport();
  let before;
  await expect(async () => {
    before = await rowsOnScreen();
    await drawn(page);
    expect(before.length).toBeGreaterThan(5);
    expect(await rowsOnScreen()).toEqual(before);
  }).toPass();
  await page.mouse.click(195, parseInt(before[2]) + 20);
  await app.open('More ratings');
  await app.radio('Body 5').click();
  await app.tap('Back');
  await expect.poll(rowsOnScreen).toEqual(before);
});
