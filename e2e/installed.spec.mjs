import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';

import { serve } from '../bin/serve.mjs';
import { addServiceWorker } from '../scripts/serviceWorker.mjs';
import { App } from './support/App.mjs';
import { exportAs } from './support/dataSteps.mjs';
import { serveCopy, stop, whenStored } from './support/site.mjs';
import { expect, test } from './support/test.mjs';

test.use({ serviceWorkers: 'allow' });

/** Opens a copy of the build on a server of its own, and waits until the browser has stored it. */
async function install(page, folder) {
  const { server, url } = await serveCopy(folder);
  await page.goto(url);
  await whenStored(page);
  return { server, url, app: new App(page) };
}

test('after one visit the app works offline: a shot is logged and a backup exported', async ({ page, context }) => {
  const { server, url, app } = await install(page, test.info().outputPath('site'));
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  await stop(server);
  await context.setOffline(true);

  await page.reload();
  for (const { src } of JSON.parse(data).icons) {
    expect(await page.evaluate(async (path) => (await fetch(path)).headers.get('content-type'), src)).toBe('image/png');
  }
  await app.addBean();
  await app.logShot({ Dose: 18, Yield: 36 });
  await page.goto(`${url}/export`);
  const backup = JSON.parse((await exportAs(app, 'JSON backup')).text);
  expect(backup.data.shots).toMatchObject([{ doseG: 18, yieldG: 36 }]);
});

test('an update keeps the log and an unsaved shot', async ({ page }) => {
  const folder = test.info().outputPath('site');
  const { server, url, app } = await install(page, folder);
  await app.addBean();
  await app.logShot({ Dose: 18, Yield: 36 });
  await app.tap('New shot');
  await app.fill({ Yield: 41 });

  await stop(server);
  await appendFile(join(folder, 'index.html'), '<meta name="release" content="next">');
  await addServiceWorker(folder);
  const next = await serve(folder, Number(new URL(url).port));
  await page.goto(url);
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect(page.locator('meta[name=release]')).toHaveCount(0);
  await app.tap('Update');
  await expect(page.locator('meta[name=release]')).toHaveCount(1);

  await expect(app.text('1:2.00')).toBeVisible();
  await app.tap('Resume');
  await expect(app.field('Yield')).toHaveValue('41');
  await stop(next.server);
});

for (const isGranted of [true, false]) {
  test(`Settings ${isGranted ? 'is silent when persistent storage is granted' : 'says when persistent storage is refused'}`, async ({
    page,
  }) => {
    await page.addInitScript((answer) => {
      navigator.storage.persist = async () => ((window.wasAsked = true), answer);
    }, isGranted);
    await page.goto('/settings');
    await page.waitForFunction(() => window.wasAsked);
    await expect(page.getByText('refused persistent storage')).toHaveCount(isGranted ? 0 : 1);
  });
}

test('a wide screen gets a readable column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1600, height: 900 });
  await app.tab('Settings');
  const column = page
    .getByRole('main')
    .filter({ has: app.title('Settings') })
    .locator('> *');
  expect(await column.boundingBox()).toMatchObject({ x: 480, width: 640 });
});
