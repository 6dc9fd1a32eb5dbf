import { expect, test } from './support/test.mjs';
import { touch } from './support/touch.mjs';
import { curveChart, loadCurves } from './support/tours/curves.mjs';

/** The spot of a time on the first plot, by the labels of its axis. */
async function spotAt(app, seconds) {
  const plot = curveChart(app).locator('svg:has(text)').first();
  await plot.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  const label = await plot.locator('text[text-anchor=middle]', { hasText: new RegExp(`^${seconds}$`) }).boundingBox();
  return { x: label.x + label.width / 2, y: label.y - 60 };
}

async function drag(page, from, to) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let share = 0.125; share <= 1; share += 0.125) {
    const touchPoints = [{ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  // The finger rests before it lifts. After a fling, Chromium drops the next tap.
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: Date.now() / 1000 + 0.5,
  });
}

test('Shot detail draws a curve over the previous shot’s or the best’s, and a finger reads both', async ({
  app,
  page,
}) => {
  await loadCurves(app);
  await page.goto('/shot/shot-3');
  const panel = app.region('Curve');
  await expect(panel).toContainText('Time to 10 g +3.3 s');
  await expect(panel).toContainText('Peak flow −0.4 g/s');
  await expect(panel).toContainText('Peak pressure −0.5 bar');

  await drag(page, await spotAt(app, 10), await spotAt(app, 20));
  await expect(panel).toContainText(/At 20\.0 s.*Weight \(g\)28\.0 g19\.2 g/);
  await touch(page, app.radio('Best'));
  await expect(panel).toContainText(/Weight \(g\)24\.0 g19\.2 g.*Time to 10 g \+3\.6 s/);

  // A drag upwards scrolls the screen, as anywhere else.
  const start = await spotAt(app, 10);
  const { y } = await panel.boundingBox();
  await drag(page, start, { ...start, y: start.y - 200 });
  await expect.poll(async () => (await panel.boundingBox()).y).toBeLessThan(y - 100);
});

test('Compare draws both curves, and the keyboard reads them', async ({ app, page }) => {
  await loadCurves(app);
  await page.goto('/compare?shot=shot-1&other=shot-2');
  for (const key of ['PageUp', 'PageUp', 'ArrowRight']) await curveChart(app).press(key);
  await expect(curveChart(app)).toHaveAttribute(
    'aria-valuetext',
    /^11\.0 s, Weight 10\.5 g \(Chosen: 10\.0 g\), Flow 1\.5 g\/s \(Chosen: 2\.0 g\/s\), Pressure — \(Chosen: 8\.\d bar\)/,
  );
});

test('Undo brings a deleted shot back with its curve', async ({ app, page }) => {
  await loadCurves(app);
  await page.goto('/shot/shot-1');
  await app.tap('Delete');
  await app.tap('Undo');
  await expect(app.button('Undo')).toBeHidden();
  await page.goto('/shot/shot-1');
  await expect(app.region('Curve')).toContainText('Time to 10 g10.7 s');
});
