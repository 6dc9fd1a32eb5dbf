// Takes the README's pictures from the web build, with an invented log.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { serve } from '../bin/serve.mjs';
import { App } from '../e2e/support/App.mjs';
import { loadLog, seededLog } from '../e2e/support/logs.mjs';
import { launchOptions } from './chromium.cjs';
import { ROOT } from './run.mjs';
import { buildWeb, DIST } from './webBuild.mjs';

await buildWeb(DIST);
const { server, url } = await serve(DIST, 0);
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({
  baseURL: url,
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
});
const app = new App(page);

async function take(name, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.mouse.move(0, 0);
  await page.waitForTimeout(500);
  await page.screenshot({ path: join(ROOT, 'docs', 'screenshots', `${name}.png`) });
}

const now = Date.UTC(2026, 11, 1, 7, 20);
await page.clock.setFixedTime(now);
await loadLog(app, await seededLog({ shots: 28, beans: 4, seed: 5, until: now - 480_000 }));
await app.open('Dismiss');
await take('log', 'light');
await app.openNewShot({ 'Grind setting': 10, Dose: 18.5, Yield: 38.2, Time: 30.4 }, { rating: 4 });
await take('shot', 'light');
await app.tap('Back');
await app.open('Dial-in');
await take('bean', 'dark');
await app.tap('Back');
await app.tab('History');
await take('history', 'dark');
await page.setViewportSize({ width: 1180, height: 820 });
await take('tablet', 'light');

await browser.close();
server.close();
