import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFile, cp, mkdir, readFile, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { serve } from '../bin/serve.mjs';
import { ROOT } from '../scripts/run.mjs';
import { addServiceWorker } from '../scripts/serviceWorker.mjs';
import { TEST_BUILD } from '../scripts/testBuild.mjs';
import { App } from './support/App.mjs';
import { exportAs } from './support/dataSteps.mjs';
import { expect, test } from './support/test.mjs';

const run = promisify(execFile);

test.use({ serviceWorkers: 'allow' });

/** Opens a copy of the build on a server of its own, and waits until the browser has stored it. */
async function install(page, folder) {
  await cp(TEST_BUILD, folder, { recursive: true });
  const { server, url } = await serve(folder, 0);
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return { server, url, app: new App(page) };
}

async function stop(server) {
  server.closeAllConnections();
  await promisify(server.close).call(server);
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

test('the command serves the app, and refuses a busy port', async ({ page }) => {
  const folder = test.info().outputPath('package');
  await mkdir(folder, { recursive: true });
  await cp(join(ROOT, 'bin'), join(folder, 'bin'), { recursive: true });
  await symlink(TEST_BUILD, join(folder, 'dist'));
  const { bin } = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'));
  const command = join(folder, bin['espresso-shot-logger']);
  const failure = (...args) => run('node', [command, ...args]).catch(({ code, stderr }) => `${code}: ${stderr}`);

  expect((await run('node', [command, '--help'])).stdout).toContain('--port PORT');
  expect(await failure('--port', 'abc')).toMatch(/^1: The port must be a number/);
  const other = await serve(TEST_BUILD, 0);
  const { port } = new URL(other.url);
  expect(await failure('--port', port)).toContain(`1: Port ${port} is in use`);
  await stop(other.server);

  const child = spawn('node', [command, '--port', port]);
  try {
    const [line] = await once(child.stdout, 'data');
    await page.goto(/http\S+/.exec(line)[0]);
    const app = new App(page);
    await app.addBean();
    await app.openNewShot({ Dose: 18, Yield: 36 });
    await expect(app.text('1:2.00')).toBeVisible();
  } finally {
    child.kill();
  }
});
