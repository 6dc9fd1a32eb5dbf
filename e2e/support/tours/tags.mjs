import { expect } from '@playwright/test';

import { chooseFile, fileOf } from '../dataSteps.mjs';
import { loadLog, taggedLog } from '../logs.mjs';
import { showPartOfBean } from './charts.mjs';

/** Walks every place that shows tags. It starts anywhere, and replaces the log. */
export async function tourTags(app, look, { longNames = false } = {}) {
  const { page } = app;
  const see = async (name, sign) => {
    await sign.first().scrollIntoViewIfNeeded();
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  const dialog = page.getByRole('dialog');
  const log = await taggedLog({ shots: 12, beans: 1, until: Date.now() - 3_600_000 });
  for (const tag of longNames ? log.tags : []) tag.name = `${tag.name} `.padEnd(100, 'long name ').padEnd(200, 'W');
  await loadLog(app, log);

  await page.goto(`/shot/${log.shots.at(-1).id}`);
  await see('Shot detail, with tags', page.getByRole('checkbox', { name: 'Plum' }));
  await app.tap('Duplicate');
  await see('Shot editor, with tags', page.getByRole('checkbox', { name: 'WDT' }));
  await app.tap('Add tag');
  await see('Tag sheet', dialog.getByRole('checkbox'));
  await app.tap('Done');
  await app.tap('Cancel');

  await page.goto(`/bean/${log.beans[0].id}`);
  await see('Bean page, table with tags', app.text(/\+\sPuck screen/));
  await showPartOfBean(app, 'Charts');
  await see('Bean page, chart with tags', app.text('○ Setup changed'));
  await page.goto('/statistics');
  await see('Statistics, tags', app.region('With and without a tag').getByRole('group').last());

  await page.goto('/history');
  await app.tap('Filter');
  await app.pick('With tag', 'WDT');
  await app.pick('Without tag', 'Puck screen');
  await see('Filter sheet, with tags', dialog.getByRole('group', { name: app.say('Tags'), exact: true }));
  await app.tap('Apply');
  await app.tap('Select');
  await app.press(page.getByRole('checkbox').first());
  await app.tap('Change');
  await app.pick('Remove tag', 'WDT');
  await see('Change sheet, with a tag', app.picker('Remove tag'));

  await page.goto('/library');
  await app.press(app.radio('Tags'));
  await see('Library, tags', page.getByRole('button', { name: /^WDT/ }));
  await app.tap('Add tag');
  await see('New tag sheet', dialog);
  await app.tap('Close');
  await app.press(page.getByRole('button', { name: /^WDT/ }));
  await see('Tag editor', dialog);
  await app.tap('Delete');
  await see('Delete tag dialog', app.text('Delete this tag?'));
  await app.confirm('Cancel');
  await app.tap('Merge into…');
  await app.pick('Tag', 'Puck screen');
  await see('Merge tag sheet', app.text('This can be undone.'));

  await page.goto('/import');
  await chooseFile(app, fileOf('log.csv', 'Date,Bean,Dose,Yield,Time,Tags\n2020-03-14,Gayo,18,36,27,WDT\n'));
  await see('Import, with tags', app.region('First shots'));
}
