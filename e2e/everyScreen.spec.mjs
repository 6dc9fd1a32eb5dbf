import { accessFaults, adviceOn, brokenOn, cutOffOn, outOfReachOn } from './support/checks.mjs';
import { leftInEnglishFor } from './support/leftInEnglish.mjs';
import { expect, test } from './support/test.mjs';
import { tour } from './support/tour.mjs';
import { tour as tourCopies } from './support/tours/copies.mjs';

test.setTimeout(600_000);

async function faultsOfTour(app, checks, options, walk = tour) {
  const faults = [];
  await walk(
    app,
    async (name) => {
      for (const check of checks) faults.push(...(await check(app.page, name)).map((fault) => `${name}: ${fault}`));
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
  [844, 390, 3],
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

for (const locale of ['de-DE', 'pl-PL', 'ja-JP']) {
  test.describe(`in ${locale}, at 320 px`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    const [language] = locale.split('-');

    for (const [screens, walk] of [
      ['every screen', tour],
      ['each step of a recovery', tourCopies],
    ]) {
      test(`${screens} is whole and in reach, with nothing left in English`, async ({ app }) => {
        app.inLanguage(language);
        const checks = [cutOffOn, brokenOn, outOfReachOn, leftInEnglishFor(language)];
        expect(await faultsOfTour(app, checks, {}, walk)).toEqual([]);
      });
    }

    test('planted English is noticed: a message, text that is in none, a label and a month', async ({ app, page }) => {
      app.inLanguage(language);
      const planted = ['No shots yet', 'Pull to refresh', '14 March', 'Close modal'];
      await app.title('Log').evaluate((title, [message, text, month, label]) => {
        title.insertAdjacentHTML('afterend', `<p>${message}<p>${text}<p>${month}<p aria-label="${label}">`);
      }, planted);
      expect(await leftInEnglishFor(language)(page)).toEqual(planted.map((line) => `in English: ${line}`));
    });
  });
}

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
        '<p style="width: 40px">31.20 s</p><p style="width: 90px; overflow-wrap: anywhere">Zusammenführen</p><input aria-label="Far" style="position: fixed; left: 900px">',
      ),
    );
  expect(await brokenOn(page)).toEqual(['broken: 31.20 s', 'broken: Zusammenführen']);
  expect(await outOfReachOn(page)).toEqual(['out of reach: Far']);
  expect(await accessFaults(page)).toEqual(['label: <input>']);
});
