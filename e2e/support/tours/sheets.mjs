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

/** From Log: the questions and choices about a spreadsheet. */
export async function tourSheets(app, look, { longNames = false } = {}) {
  const { page } = app;
  const see = async (name, sign) => {
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  await page.goto('/import');
  await chooseFile(app, sample('misread/curve-csv.csv'));
  await see('Import, a curve', app.text('curve of one shot'));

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
