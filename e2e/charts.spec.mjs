import { loadLog, seededLog } from './support/logs.mjs';
import { expect, test } from './support/test.mjs';
import { drawn } from './support/touch.mjs';
import { bestSpot, openBeanWithTwins } from './support/tours/charts.mjs';

const chart = ({ page }) => page.getByRole('img').filter({ visible: true });
const labels = (app) => chart(app).locator('text');

test('a finger on a dot opens its shot, and no click lands on what it opened', async ({ app, page }) => {
  await openBeanWithTwins(app);
  await page.evaluate(() => {
    window.clicks = [];
    document.addEventListener('click', ({ target }) => window.clicks.push(Boolean(target.closest('[role=img]'))), true);
  });
  // From the second time on, the shot is drawn before the browser sends its click.
  for (let time = 0; time < 3; time += 1) {
    await page.touchscreen.tap(...(await bestSpot(app)));
    await expect(app.button('Duplicate')).toBeVisible();
    await expect(page).toHaveURL(/shot-1$/);
    await drawn(page);
    expect(await page.evaluate(() => window.clicks.splice(0))).toEqual([true]);
    await app.tap('Back');
    await expect(chart(app)).toBeVisible();
    await page.evaluate(() => window.clicks.splice(0));
  }
});

test('each of the shots that share a dot can be opened', async ({ app, page }) => {
  await openBeanWithTwins(app);
  await app.radio('Grind').tap();
  for (const [row, address] of [/shot-3$/, /shot-2$/, /shot-1$/].entries()) {
    await page.touchscreen.tap(...(await bestSpot(app)));
    const rows = page.getByRole('dialog', { name: '3 shots at this point' }).getByRole('button', { name: 'Grind 12' });
    await expect(rows).toHaveCount(3);
    await rows.nth(row).click();
    await expect(page).toHaveURL(address);
    await app.tap('Back');
  }
});

test('every chart can run along the bean’s age', async ({ app }) => {
  await openBeanWithTwins(app);
  await app.toggle('By the bean’s age').click();
  for (const [name, description] of [
    ['Ratio', /^Ratio by the bean’s age: day \d+, 1:2\.00, personal best; day \d+, 1:2\.01;/],
    ['Grind', /^Grind setting by the bean’s age: day \d+, 12, personal best;.* day \d+, 14\.$/],
    ['Time', /^Time by the bean’s age: day \d+, 28\.0 s/],
  ]) {
    await app.radio(name).click();
    await expect(chart(app)).toHaveAccessibleName(description);
    await expect(chart(app)).toContainText('Days since roast');
  }
});

test('labels grow with the text, and none repeats, overlaps or leaves the chart', async ({ app, page, context }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await openBeanWithTwins(app);
  for (const name of ['Grind', 'Time', 'Ratio']) {
    await app.radio(name).click();
    await expect(chart(app)).toContainText(name);
    await expect(labels(app).first()).toHaveCSS('font-size', '22px');
    const faults = await labels(app).evaluateAll((nodes) => {
      const frame = nodes[0].ownerSVGElement.getBoundingClientRect();
      const boxes = nodes.map((node) => node.getBoundingClientRect());
      const meet = (a, b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      const leaves = (a) =>
        a.left < frame.left || a.right > frame.right || a.top < frame.top || a.bottom > frame.bottom;
      return nodes.filter((_, i) => leaves(boxes[i]) || boxes.some((b) => meet(boxes[i], b))).map((n) => n.textContent);
    });
    expect(faults).toEqual([]);
  }
  const ratios = await labels(app).filter({ hasText: '1:' }).allTextContents();
  expect(ratios.length).toBeGreaterThan(1);
  expect([...new Set(ratios)]).toEqual(ratios);
});

test('a bean with very many shots and grinders shows the latest of each, and the rest when asked', async ({
  app,
  page,
}) => {
  const log = await seededLog({ shots: 600, beans: 1 });
  log.grinders = [1, 2, 3, 4].map((number) => ({ ...log.grinders[0], id: `mill-${number}`, name: `Mill ${number}` }));
  log.shots.forEach((shot, index) => Object.assign(shot, { grinderId: `mill-${(index % 4) + 1}`, timeS: 28 }));
  await loadLog(app, log);
  await app.tap('Dial-in and bean page');
  const row = (number) => page.getByRole('button', { name: new RegExp(`^Shot ${number}[:,]`) });
  await expect(app.text('The charts and the table show the shots from number 101 on.')).toBeVisible();
  await expect(row(600)).toBeInViewport();
  await app.tap('Newest first');
  await expect(row(101)).toBeInViewport();
  await app.radio('Charts').click();
  await expect(chart(app)).toHaveAccessibleName(/500 shots.*shot 101,.*shot 600,/);
  await app.tap('Show all');
  await expect(chart(app)).toHaveAccessibleName(/600 shots.*shot 1,.*shot 600,/);
  await app.radio('Dial-in').click();
  await expect(row(1)).toBeAttached();

  await app.radio('Charts').click();
  await app.radio('Grind').click();
  const names = app.region('Charts').getByText(/^Mill/);
  await expect(names).toHaveText(['Mill 4', 'Mill 3']);
  await app.tap('Show more');
  await expect(names).toHaveText(['Mill 4', 'Mill 3', 'Mill 2', 'Mill 1']);
});
