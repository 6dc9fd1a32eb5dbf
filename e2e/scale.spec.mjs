// Chromium's own Web Bluetooth, with a stand-in for the scale.
import { readFile } from 'node:fs/promises';

import { felicitaFrame } from '../testing/scales/packetsOf.mjs';
import { accessFaults, adviceOn, brokenOn, cutOffOn, outOfReachOn } from './support/checks.mjs';
import { leftInEnglishFor } from './support/leftInEnglish.mjs';
import { curveChart } from './support/tours/curves.mjs';
import { tourScale } from './support/tours/scales.mjs';
import { connectScale, startShot, test } from './support/withScale.mjs';
import { expect } from './support/test.mjs';

const AFTER_FLOW = { timeout: 30_000 };

async function openShot(app, scale) {
  await app.addBean();
  scale.load = () => 150;
  await connectScale(app);
  await app.tap('New shot');
}

/** The shot's weight in the timer, once it has passed 10 g. */
const flowing = (app) => expect(app.page.getByRole('dialog')).toContainText(/Weight \(g\)[1-3]\d\.\d/i, AFTER_FLOW);

test('a shot takes three taps and no typing, and keeps its curve and its packets', async ({ app, page, scale }) => {
  app.byTouch();
  await openShot(app, scale);
  await startShot(app, scale);
  await expect(app.field('Yield')).toHaveValue('36.0', AFTER_FLOW);
  const [timeS, firstDripS] = await Promise.all(['Time', 'First drip'].map((name) => app.field(name).inputValue()));
  expect(timeS - firstDripS).toBeCloseTo(5.9, 0);
  await app.saveShot();
  await expect(app.text('36.0 g').first()).toBeVisible();
  await curveChart(app).press('End');
  await expect(curveChart(app)).toHaveAttribute('aria-valuetext', /Weight 36\.0 g/);

  await page.goto('/settings');
  await app.open('Scale');
  const download = page.waitForEvent('download');
  await app.open('Export the last shot’s packets');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^time_s,packet\r\n(-?[\d.]+,efdd\w+\r\n){90,}$/,
  );
});

test('a shot survives a dropped link', async ({ app, scale }) => {
  await openShot(app, scale);
  await startShot(app, scale, { dripS: 2, stages: [[18, 2]] });
  await flowing(app);
  scale.switchOff();
  await expect(app.text('The link to the scale was lost').last()).toBeVisible();
  await expect(app.text('Running')).toBeVisible();
  scale.isOn = true;
  await expect(app.field('Yield')).toHaveValue('36.0', AFTER_FLOW);
  await app.saveShot();
  await expect(curveChart(app)).toBeVisible();
});

test('"Weigh" takes the dose, a tap ends the time, and the last drips still count', async ({ app, scale }) => {
  await openShot(app, scale);
  scale.load = () => 18.2;
  await expect(app.text('18.2 g')).toBeVisible();
  await app.tap('Weigh');
  await expect(app.field('Dose')).toHaveValue('18.2');
  await startShot(app, scale, { dripS: 2, stages: [[9, 4]] });
  await flowing(app);
  await app.tap('Use time');
  const timeS = await app.field('Time').inputValue();
  await expect(app.field('Yield')).not.toBeFocused();
  await expect(app.field('Yield')).toHaveValue('36.0', AFTER_FLOW);
  await expect(app.field('Time')).toHaveValue(timeS);
  await app.fill({ Yield: 35 });
  await app.saveShot();
  await expect(app.text('1:1.92').first()).toBeVisible();
});

test('after a reload in mid-shot the curve is there, the timer is paused, and Connect asks again', async ({
  app,
  page,
  scale,
}) => {
  await openShot(app, scale);
  await startShot(app, scale, { dripS: 2, stages: [[60, 3]] });
  await flowing(app);
  await page.reload();
  await expect(app.button('Resume')).toBeVisible();
  await app.confirm('Use as yield');
  await app.tap('Use time');
  expect(Number(await app.field('Yield').inputValue())).toBeGreaterThan(5);
  await app.tap('Connect');
  await expect(app.text('Not connected')).toBeHidden();
  await app.saveShot();
  await expect(curveChart(app)).toBeVisible();
});

test.describe('a Felicita', () => {
  test.use({ scaleName: 'FELICITA' });

  test('in ounces is refused by name', async ({ app, scale }) => {
    await openShot(app, scale);
    scale.packetOf = () => felicitaFrame(0.64, 'oz');
    await expect(app.text('The scale is set to ounces')).toBeVisible();
    await expect(app.button('Weigh')).toBeDisabled();
  });
});

test('without a scale, none of its code is loaded and the editor is as it was', async ({ app, page }) => {
  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await page.reload();
  await app.addBean();
  await app.tap('New shot');
  await app.tap('Timer');
  await expect(page.getByRole('dialog')).not.toContainText(/weight|scale/i);
  expect(scripts.filter((url) => /\/(session|bluetooth)-/.test(url))).toEqual([]);

  await page.goto('/settings');
  await app.open('Scale');
  await expect(app.button('Connect')).toBeVisible();
  expect(scripts.flatMap((url) => /\/(session|bluetooth)-/.exec(url)?.[1] ?? [])).toEqual(['session']);
});

test('a browser without Web Bluetooth says so', async ({ app, page }) => {
  await page.addInitScript(() => delete Navigator.prototype.bluetooth);
  await page.goto('/settings');
  await app.open('Scale');
  await app.tap('Connect');
  await expect(app.text('This browser cannot use Bluetooth')).toBeVisible();
});

const WHOLE = [cutOffOn, brokenOn, outOfReachOn];
const SMALL = { width: 320, height: 568 };

for (const [name, options, checks, fontSize = 16] of [
  ['have no advice and no access fault', {}, [adviceOn, accessFaults, cutOffOn]],
  ['have no access fault in the dark', { colorScheme: 'dark', viewport: { width: 1024, height: 768 } }, [accessFaults]],
  ['are whole at 320 px', { viewport: SMALL }, WHOLE],
  ['are whole with text at 200%', { viewport: { width: 320, height: 700 } }, [cutOffOn, brokenOn], 32],
  ...['de', 'pl', 'ja'].map((locale) => [
    `are whole in ${locale}`,
    { locale, viewport: SMALL },
    [...WHOLE, leftInEnglishFor(locale)],
  ]),
]) {
  test.describe('the scale’s screens', () => {
    test.use(options);
    test(name, async ({ app, page, scale }) => {
      test.slow();
      if (options.locale) app.inLanguage(options.locale);
      await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
      const faults = [];
      async function look(screen) {
        for (const check of checks) faults.push(...(await check(page, screen)).map((fault) => `${screen}: ${fault}`));
      }
      await tourScale(app, look, scale);
      expect(faults).toEqual([]);
    });
  });
}
