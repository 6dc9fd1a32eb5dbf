// Takes the pictures of the README and the docs from the web build. The stand-in scale needs Linux and dbus-daemon.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { serve } from '../bin/serve.mjs';
import { App } from '../e2e/support/App.mjs';
import { startBluez } from '../e2e/support/bluez.mjs';
import { loadLog } from '../e2e/support/logs.mjs';
import { addPhotos } from '../e2e/support/tours/photos.mjs';
import { connectScale, startShot } from '../e2e/support/withScale.mjs';
import { StandInScale } from '../testing/scales/standIn.mjs';
import { drawnBag, picturedLog } from './picturedLog.mjs';
import { ROOT } from './run.mjs';
import { buildWeb, DIST } from './webBuild.mjs';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const NOW = Date.UTC(2026, 11, 1, 7, 20);

await buildWeb(DIST);
const { server, url } = await serve(DIST, 0);
const scale = new StandInScale('LUNAR-2A41');
const bluez = await startBluez(scale);
const browser = await chromium.launch(bluez.launchOptions);
const page = await browser.newPage({
  baseURL: url,
  viewport: PHONE,
  deviceScaleFactor: 1.5,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
});
const app = new App(page);
const log = picturedLog(NOW - 480_000);

async function take(name, colorScheme = 'light') {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1500);
  await page.screenshot({ path: join(ROOT, 'docs', 'screenshots', `${name}.png`) });
}

const scrollTo = (part) => part.evaluate((element) => element.scrollIntoView());

async function takeFeatures() {
  await page.goto(`/bean/${log.beans[2].id}?part=details`);
  await addPhotos(app, [
    await drawnBag(browser, { colour: '#7a2f45', lines: ['Guji', 'Hambela'] }),
    await drawnBag(browser, { colour: '#7a2f45', lines: ['250 g', 'Washed'] }),
  ]);
  await app.button('Photo 2 of 2').locator('img').waitFor({ state: 'attached' });
  await take('photos');
  await app.open('This coffee');
  await take('coffee');
  await page.goto('/library');
  await app.tap('Freezer');
  await take('freezer');
  await page.goto(`/shot/${log.shots.at(-1).id}`);
  const curve = page.getByRole('slider');
  for (let step = 0; step < 3; step += 1) await curve.press('PageUp');
  await curve.blur();
  await scrollTo(page.getByRole('heading', { name: 'Curve' }));
  await take('curve');
  await app.tap('Duplicate');
  await page.getByRole('checkbox', { name: 'WDT' }).scrollIntoViewIfNeeded();
  await take('editor');
  await app.tap('Cancel');
  await page.goto(`/equipment/machines/${log.machines[1].id}`);
  await app.text('14 of 50 shots').waitFor();
  await take('upkeep');
  await page.goto('/');
  await app.open('Recipe');
  await take('recipe');
}

async function takeEverydayScreens() {
  await page.goto('/');
  await app.text('Last shot').waitFor();
  await take('log');
  await app.openNewShot({ 'Grind setting': 10, Dose: 18.5, Yield: 38.2, Time: 30.4 }, { rating: 4 });
  await take('shot');
  await app.tap('Back');
  await app.open('Dial-in');
  await take('bean', 'dark');
  await app.tap('Back');
  await app.tab('History');
  await take('history', 'dark');
  await page.setViewportSize(TABLET);
  await take('tablet');
  await app.tab('Log');
  await take('board');
  await page.setViewportSize(PHONE);
}

async function takeScale() {
  await page.clock.setSystemTime(NOW);
  scale.load = () => 150;
  await connectScale(app);
  await app.tap('New shot');
  await startShot(app, scale, {
    dripS: 6,
    stages: [
      [3, 0.8],
      [3, 1.4],
      [20, 1.9],
    ],
  });
  await page.waitForTimeout(20_000);
  await take('scale');
}

try {
  await page.clock.setFixedTime(NOW);
  await loadLog(app, log);
  await app.tap('Export a backup');
  await app.text('not backed up').waitFor({ state: 'hidden' });
  await takeFeatures();
  await takeEverydayScreens();
  await takeScale();
} finally {
  await browser.close();
  await bluez.stop();
  server.close();
}
