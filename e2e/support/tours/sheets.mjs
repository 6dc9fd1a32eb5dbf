import { expect } from '@playwright/test';

import { loadSource } from '../../../scripts/loadSource.mjs';
import { chooseFile, fileOf, sample } from '../dataSteps.mjs';

/** Two sheets of shots, with other columns in each. With `longNames`, a sheet and a column have long ones. */
export async function twoSheets(longNames) {
  const { workbookOf } = await loadSource('testing/workbookOf');
  const stretch = (text, length) => (longNames ? text.padEnd(length, 'W') : text);
  const workbook = workbookOf({
    [stretch('Home', 31)]: [
      ['Date', 'Bean', 'Brewer', 'Dose', 'Yield', 'Time', stretch('Water', 200)],
      [new Date('2026-11-14T07:10Z'), 'Nyeri AA', 'Espresso', 18, 36.4, { seconds: 28 }, 'Filtered'],
      [new Date('2026-11-15T07:10Z'), 'Nyeri AA', 'V60', 15, 250, { seconds: 110 }],
    ],
    Office: [
      ['Date', 'Coffee', 'In/Out', 'Shot time'],
      [new Date('2026-11-16T09:30Z'), 'House Blend', '17.5/35', 26],
    ],
  });
  return fileOf('Espresso.xlsx', workbook);
}

/** A remark, rows that were filled in ahead, and two titles of which only one is a bean. */
export const DOUBTFUL = `Date,Bean,Dose,Yield,Notes
2026-12-14,Kenya,18,36,
2026-12-15,NEW BAG,,,cleaned the grinder and backflushed
2026-12-15,,18,37,
,Brazil,,,
2026-12-16,,18,38,
2026-12-17,,18,,
2026-12-18,,18,,
`;

/** From Log: the questions and choices about a spreadsheet. */
export async function tourSheets(app, look, { longNames = false } = {}) {
  const { page } = app;
  const see = async (name, sign) => {
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  await page.goto('/import');
  await chooseFile(app, sample('misread/curve-samples.csv'));
  await see('Import, a curve', app.text('curve of one shot'));

  await chooseFile(app, fileOf('Log.csv', DOUBTFUL));
  await see('Import, which rows and titles', page.getByRole('checkbox', { name: /^Brazil/ }));
  await chooseFile(app, sample('misread/bean-page.md'));
  await see('Import, a page about a bean', app.text('Quay Roasters'));

  await chooseFile(app, await twoSheets(longNames));
  await see('Import, which sheets', page.getByRole('checkbox', { name: 'Office' }));
  await page.getByRole('checkbox', { name: 'Home' }).click();
  await page.getByRole('checkbox', { name: 'Office' }).click();
  await see('Import, a workbook', app.text('House Blend'));
  await app.open('Columns and choices');
  await see('Import, columns and choices', page.getByRole('checkbox', { name: /^V60/ }));
  await app.tap('More fields');
  await see('Import, more fields', app.picker('TDS'));
  await app.tap('Done');
}
