import { accessFaults, adviceOn, brokenOn, cutOffOn, outOfReachOn } from './support/checks.mjs';
import { expect, test } from './support/test.mjs';
import { tour } from './support/tour.mjs';

test.setTimeout(240_000);

async function faultsOfTour(app, checks, options) {
  const faults = [];
  await tour(
    app,
    async (name) => {
      for (const check of checks) faults.push(...(await check(app.page)).map((fault) => `${name}: ${fault}`));
    },
    options,
  );
  return faults;
}

test('acceptance check 12: no screen advises, has an access fault, or asks for anything but the app’s own files', async ({
  app,
  context,
  origin,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await app.page.reload();
  expect(await faultsOfTour(app, [adviceOn, accessFaults, cutOffOn])).toEqual([]);
  expect(requests).toContainEqual(expect.stringMatching(/\.wasm$/));
  expect(requests.filter((request) => !request.replace('blob:', '').startsWith(`GET ${origin}/`))).toEqual([]);
});

test('in the dark, no screen has an access fault', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await faultsOfTour(app, [accessFaults])).toEqual([]);
});

for (const [width, height, deviceScaleFactor] of [
  [320, 568, 2],
  [390, 844, 3],
  [384, 853, 1.875],
  [820, 1180, 2],
  [1366, 768, 1],
]) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor });

    test('by touch, with 200-character names and 2 places, every control can be hit and nothing is broken or cut off', async ({
      app,
    }) => {
      app.byTouch();
      expect(await faultsOfTour(app, [cutOffOn, brokenOn, outOfReachOn], { longNames: true, decimals: 2 })).toEqual([]);
    });
  });
}

test('at 320 px, with text at 200%, nothing is cut off', async ({ app, page, context }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await expect(app.text('Each shot belongs to')).toHaveCSS('font-size', '32px');
  expect(await faultsOfTour(app, [cutOffOn, brokenOn])).toEqual([]);
});

test('each check notices a planted fault', async ({ app, page }) => {
  await app
    .title('Log')
    .evaluate((title) =>
      title.insertAdjacentHTML(
        'afterend',
        `<p style="width: 20px">Perfect</p><button role="button" aria-label="Grind is too fine"></button><input>`,
      ),
    );
  expect(await adviceOn(page)).toEqual(['Perfect', 'too fine']);
  expect(await cutOffOn(page)).toEqual(['cut off: Perfect', 'small: Grind is too fine']);
  await app
    .title('Log')
    .evaluate((title) =>
      title.insertAdjacentHTML(
        'afterend',
        '<p style="width: 40px">31.20 s</p><input aria-label="Far" style="position: fixed; left: 900px">',
      ),
    );
  expect(await brokenOn(page)).toEqual(['broken: 31.20 s']);
  expect(await outOfReachOn(page)).toEqual(['out of reach: Far']);
  expect(await accessFaults(page)).toEqual(['label: <input>']);
});
