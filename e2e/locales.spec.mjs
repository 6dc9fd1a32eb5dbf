import { App } from './support/App.mjs';
import { exportAs, importFile, sample } from './support/dataSteps.mjs';
import { loadLog, seededLog } from './support/logs.mjs';
import { serveCopy, stop, whenStored } from './support/site.mjs';
import { restoreBrowser } from './support/storedByRelease.mjs';
import { expect, test } from './support/test.mjs';

/** A Wednesday, at 15:10 in Berlin. */
const NOW = new Date('2026-11-18T14:10:00Z');

/** The languages whose catalogues the page has asked for since it was loaded. */
const cataloguesOf = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .flatMap(({ name }) => /\/([a-z]{2}(?:-Hans)?)-\w{32}\.js$/.exec(name)?.[1] ?? []),
  );

test.describe('on an American device', () => {
  test.use({ locale: 'en-US' });

  test('a new log is in °F, with a 12-hour clock and the month first', async ({ app, page }) => {
    await page.clock.setSystemTime(NOW);
    await page.reload();
    await app.addBean('Nyeri AA', { 'Roast date': '2026-11-02' });
    await expect(app.picker('Bean')).toContainText('Roasted Nov 2, 2026');
    await app.openNewShot({ Dose: 18, Yield: 36, Temperature: 200 });
    await expect(app.text(/^Today, 3:1\d\sPM$/)).toBeVisible();
    await expect(app.text('200.0 °F')).toBeVisible();

    await page.goto('/settings');
    await expect(app.radio('°F')).toBeChecked();
  });

  test('a log in °C keeps it, and 200 gets a message about °F', async ({ app, page }) => {
    await app.addBean();
    await app.tab('Settings');
    await app.press(app.radio('°C'));
    await page.goto('/');
    await app.tap('New shot');
    await app.fill({ Temperature: 200 });
    await app.tap('Save');
    await expect(app.text('70 to 100 °C. 200 fits °F, which you can choose in Settings.').first()).toBeVisible();
    await expect(app.field('Temperature')).toHaveValue('200');
  });

  test('a log of release 1.0.0 whose user never changed a setting stays in °C', async ({ page }) => {
    await restoreBrowser(page, '1.0.0');
    await page.evaluate(() => localStorage.clear());
    await page.goto('/history');
    const app = new App(page);
    // The unit is settled by a query that is queued before those of any screen.
    await expect(app.text('7 shots')).toBeVisible();
    await app.tab('Settings');
    await expect(app.radio('°C')).toBeChecked();
  });
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('18,5 is shown and accepted, and so is 18.5', async ({ app }) => {
    app.inLanguage('de');
    await app.tap('Add bean');
    await app.open('More details');
    await app.fill({ Name: 'Nyeri AA', 'Bag weight': '1.250' });
    await app.tap('Save');
    await app.openNewShot({ Dose: '18,5', Yield: '40.7' });
    await expect(app.text(/^18,5\s?g$/).first()).toBeVisible();
    await expect(app.text('1:2,20').first()).toBeVisible();
    await app.tap('Edit');
    await expect(app.field('Dose')).toHaveValue('18,5');
    await expect(app.field('Yield')).toHaveValue('40,7');
    await app.tap('Cancel');
    await app.tap('Back');
    await expect(app.text(/1\.231,5\sg übrig/)).toBeVisible();
  });

  test('only German is fetched, until Settings chooses another, which is in use at once and after a restart', async ({
    app,
    page,
  }) => {
    await expect(app.title('Logbuch')).toBeVisible();
    expect(await cataloguesOf(page)).toEqual(['de']);
    await app.tab('Einstellungen');
    await app.pick('Sprache', 'Polski');
    await expect(app.title('Ustawienia')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
    // The page is the one that was first loaded.
    expect(await cataloguesOf(page)).toEqual(['de', 'pl']);
    await app.tab('Dziennik');
    await expect(app.button('Dodaj kawę')).toBeVisible();

    await page.goto('/settings');
    await expect(app.title('Ustawienia')).toBeVisible();
    expect(await cataloguesOf(page)).toEqual(['pl']);
    await app.pick('Język', 'English');
    await expect(app.text(/18,25\sg shows as 18,3\sg/)).toBeVisible();
    await page.reload();
    await expect(app.title('Settings')).toBeVisible();
    expect(await cataloguesOf(page)).toEqual([]);
    await app.pick('Language', 'Same as the device');
    await expect(app.title('Einstellungen')).toBeVisible();
  });
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('full-width digits are numbers', async ({ app }) => {
    app.inLanguage('ja');
    await app.tap('Add bean');
    await app.fill({ Name: 'ニエリ' });
    await app.tap('Save');
    await app.openNewShot({ Dose: '１８', Yield: '３６．９', Time: '２８。５' });
    await expect(app.text('1:2.05').first()).toBeVisible();
    await expect(app.text(/^28\.5\s?s$/).first()).toBeVisible();
  });
});

for (const [locale, firstDay, week] of [
  ['en-US', 'Sunday', 'Nov 15, 2026 – Nov 21, 2026'],
  ['en-GB', 'Monday', '16 Nov 2026 – 22 Nov 2026'],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`a week starts on ${firstDay}`, async ({ app, page }) => {
      await loadLog(app, await seededLog({ shots: 30, beans: 1, until: NOW.getTime() }));
      await page.goto('/statistics');
      await app.press(app.radio('Week'));
      await expect(page.getByRole('button', { name: week })).toBeVisible();
    });
  });
}

test.describe('once installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a language that was never used can be chosen offline', async ({ page, context }) => {
    const { server, url } = await serveCopy(test.info().outputPath('site'));
    await page.goto(`${url}/settings`);
    await whenStored(page);
    await stop(server);
    await context.setOffline(true);

    const app = new App(page);
    await app.pick('Language', '日本語');
    await expect(app.title('設定')).toBeVisible();
    await page.reload();
    await expect(app.title('設定')).toBeVisible();
  });
});

test('files and their names are the same in every locale, but for the labels of the text', async ({
  browser,
  origin,
}) => {
  test.slow();
  async function exportsIn(locale) {
    const context = await browser.newContext({ locale, baseURL: origin });
    const app = new App(await context.newPage());
    if (!locale.startsWith('en')) app.inLanguage(locale.slice(0, 2));
    await context.clock.setFixedTime(NOW);
    await importFile(app, sample('backup.json'), 'Replace');
    await app.page.goto('/export');
    const files = {};
    for (const format of ['JSON backup', 'CSV', 'Text'])
      files[format] = await exportAs(app, new RegExp(`^${app.say(format)}`));
    await context.close();
    return files;
  }
  const figuresOf = ({ text }) => text.match(/\d([\d.,: -]*\d)?/g);

  const { Text: english, ...files } = await exportsIn('en-GB');
  expect(english.text).toMatch(/\n2026-\d\d-\d\d \d\d:\d\d\n[^]*Dose +\d+\.\d g/);
  for (const [locale, dose] of [
    ['en-US', 'Dose'],
    ['de-DE', 'Dosis'],
    ['ja-JP', '粉量'],
  ]) {
    const { Text: text, ...others } = await exportsIn(locale);
    expect(others).toEqual(files);
    expect(text.name).toBe(english.name);
    expect(figuresOf(text)).toEqual(figuresOf(english));
    expect(text.text).toContain(`\n  ${dose} `);
  }
});

for (const locale of ['ar-EG', 'fa-IR', 'bn-BD']) {
  test.describe(`in a browser set to ${locale}`, () => {
    test.use({ locale });

    test('Arabic-Indic digits can be typed, and thousands are grouped by a comma', async ({ app }) => {
      await app.addBean('Nyeri AA', { 'Bag weight': '٥٠٠٠' });
      await app.logShot({ Dose: '١٨' });
      await expect(app.text('4,982.0 g left')).toBeVisible();
    });
  });
}

test('a browser with an invalid language opens in English', async ({ app, page }) => {
  await page.addInitScript(() =>
    Object.defineProperties(navigator, { language: { value: 'en-US@posix' }, languages: { value: ['en-US@posix'] } }),
  );
  await page.reload();
  await app.addBean();
  await app.openNewShot({ Dose: 18 });
  await expect(app.text('Today,')).toBeVisible();
});
