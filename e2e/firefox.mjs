// The main path in a stock Firefox. Playwright drives only its own build of it, so this uses Puppeteer.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { expect } from '@playwright/test';
import { launch } from 'puppeteer-core';

import { serve } from '../bin/serve.mjs';
import { TEST_BUILD } from '../scripts/testBuild.mjs';

/** Drives the app by the names on screen. */
function appOn(page, origin) {
  const shown = (selector) => page.locator(selector).setVisibility('visible');
  return {
    goTo: (path) => page.goto(new URL(path, origin).href),
    tap: (name) => shown(`::-p-aria(${name}[role="button"])`).click(),
    fill: (name, text) => shown(`input[aria-label^="${name}"]`).fill(text),
    sees: (pattern) =>
      expect.poll(() => page.evaluate(() => document.body.innerText), { timeout: 30_000 }).toMatch(pattern),
  };
}

async function logShot(app, fields) {
  await app.tap('New shot');
  for (const [name, text] of Object.entries(fields)) await app.fill(name, text);
  await app.tap('Save');
  await app.sees(/Duplicate/);
}

test('in Firefox: log, reload, snapshot, export and import', async (t) => {
  const downloads = mkdtempSync(join(tmpdir(), 'espresso-firefox-'));
  const { server, url } = await serve(TEST_BUILD, 0);
  t.after(() => server.close());
  t.after(() => rmSync(downloads, { recursive: true }));
  const browser = await launch({
    browser: 'firefox',
    executablePath: process.env.FIREFOX_PATH,
    defaultViewport: { width: 500, height: 844 },
    extraPrefsFirefox: { 'browser.download.folderList': 2, 'browser.download.dir': downloads },
  });
  t.after(() => browser.close());
  const page = await browser.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  const app = appOn(page, url);

  await app.goTo('/');
  await app.tap('Add bean');
  await app.fill('Name', 'Süße Mischung');
  await app.tap('Save');
  await logShot(app, { Dose: '18,5', Yield: '37', Time: '28' });
  await page.reload();
  await app.sees(/1:2\.00/);

  await app.goTo('/recovery');
  await app.tap('Take snapshot');
  await app.sees(/Restore/);

  await app.goTo('/export');
  await app.tap('Export file');
  // The file has its name before it is whole.
  const backupPath = () =>
    join(
      downloads,
      readdirSync(downloads).find((name) => name.endsWith('.json')),
    );
  await expect(() => {
    const { beans, shots } = JSON.parse(readFileSync(backupPath())).data;
    expect({ beans, shots }).toMatchObject({
      beans: [{ name: 'Süße Mischung' }],
      shots: [{ doseG: 18.5, yieldG: 37 }],
    });
  }).toPass({ timeout: 30_000 });

  await app.goTo('/');
  await logShot(app, { Yield: '40' });
  await app.goTo('/history');
  await app.sees(/\b2 shots/);
  await app.goTo('/import');
  // Without a screen, Firefox cancels its file dialog at once.
  await page.evaluate(() => window.addEventListener('cancel', (event) => event.stopPropagation(), true));
  await app.tap('Choose file');
  // Firefox 140 does not tell Puppeteer of the dialog.
  await (await page.waitForSelector('input[type="file"]')).uploadFile(backupPath());
  await app.tap('Replace');
  await app.tap('Confirm');
  await app.sees(/Import complete/);
  await app.goTo('/history');
  await app.sees(/\b1 shot\b[^]*Süße Mischung[^]*37\.0/);
  expect(errors).toEqual([]);
});
