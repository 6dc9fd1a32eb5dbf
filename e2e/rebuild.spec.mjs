// The real build, run into the folder of a running server.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT } from '../scripts/run.mjs';
import { App } from './support/App.mjs';
import { serveCopy, stop, whenStored } from './support/site.mjs';
import { expect, test } from './support/test.mjs';

// The first build has a feedback address and the second has none, which changes code that loads lazily.
const BUILD = `import('./scripts/webBuild.mjs').then(({ buildWeb }) => buildWeb(process.argv[1], { EXPO_PUBLIC_FEEDBACK_URL: '' }))`;
const rebuild = (folder) => promisify(execFile)(process.execPath, ['-e', BUILD, folder], { cwd: ROOT });

async function expectBuild(app, build) {
  await app.tab('Settings');
  await app.open('Feedback');
  await expect(app.field('Message')).toBeVisible();
  await expect(app.text('Send cannot deliver your message')).toHaveCount(build === 'second' ? 1 : 0);
  await app.tap('Back');
  await app.tab('Log');
}

test('a rebuild leaves no visitor and no open tab without the app', async ({ browser }) => {
  test.slow();
  const folder = test.info().outputPath('site');
  const { server, url } = await serveCopy(folder);
  const faults = [];
  async function visit(serviceWorkers) {
    const context = await browser.newContext({ serviceWorkers });
    context.on('response', (response) => response.status() >= 400 && faults.push(response.url()));
    context.on('weberror', (event) => faults.push(event.error().message));
    const app = new App(await context.newPage());
    await app.page.goto(url);
    await expect(app.text('Add a bean to start')).toBeVisible();
    return app;
  }
  const leave = (app) => app.page.context().close();

  const plain = await visit('block');
  const installed = await visit('allow');
  await whenStored(installed.page);
  for (const app of [plain, installed]) {
    await app.addBean();
    await app.logShot({ Dose: 18, Yield: 36 });
  }

  await test.step('visitors who come during the build', async () => {
    let isBuilding = true;
    const building = rebuild(folder).finally(() => (isBuilding = false));
    while (isBuilding) await leave(await visit('block'));
    await building;
  });

  await test.step('visitors who come after it', async () => {
    for (const serviceWorkers of ['block', 'allow']) {
      const app = await visit(serviceWorkers);
      await expectBuild(app, 'second');
      if (serviceWorkers === 'allow') await whenStored(app.page);
      await leave(app);
    }
  });

  await test.step('an open tab without the service worker', async () => {
    await expectBuild(plain, 'first');
    await plain.page.reload();
    await expectBuild(plain, 'second');
  });

  await test.step('an open tab with it', async () => {
    await installed.page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(installed.button('Update')).toBeVisible();
    await expectBuild(installed, 'first');
    await Promise.all([installed.page.waitForEvent('load'), installed.tap('Update')]);
    await expectBuild(installed, 'second');
  });

  for (const app of [plain, installed]) {
    await expect(app.text('1:2.00')).toBeVisible();
    await leave(app);
  }
  expect(faults).toEqual([]);
  await stop(server);
});
