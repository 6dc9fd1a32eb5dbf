import { expect } from '@playwright/test';

import { backupOf } from '../../testing/backupOf.js';
import { chooseFile, fileOf, sample } from './dataSteps.mjs';
import { seededLog } from './logs.mjs';

/** A small log with something for quarantine. With `longNames`, every name is at its limit. */
async function tourLog(longNames) {
  const log = await seededLog({ shots: 24, beans: 3, until: Date.now() - 3_600_000 });
  const stretch = (text) => (longNames ? `${text} `.padEnd(100, 'long name ').padEnd(200, 'W') : text);
  for (const item of [...log.beans, ...log.machines, ...log.grinders, ...log.baskets]) item.name = stretch(item.name);
  log.shots.at(-1).notes = stretch('Blackcurrant, long finish');
  log.shots.at(-2).grinderId = log.grinders.find(({ id }) => id !== log.shots.at(-1).grinderId).id;
  log.beans[0].archived = true;
  log.shots.push({ ...log.shots[0], id: 'stray', beanId: 'unknown' }, { ...log.shots[0], id: 'heavy', doseG: 1800 });
  return log;
}

/** Walks every screen, sheet and dialog, empty and full, and calls `look` with the name of each. */
export async function tour(app, look, { longNames = false, decimals = 1 } = {}) {
  const { page } = app;
  const see = async (name, sign) => {
    await expect((typeof sign === 'string' ? app.text(sign) : sign).first()).toBeVisible();
    await look(name);
  };
  const chart = page.getByRole('img').locator('svg');
  const dialog = page.getByRole('dialog');

  await see('Log, empty', 'Add a bean to start');
  await app.tab('History');
  await see('History, empty', 'No shots yet');
  await app.tab('Library');
  await see('Library, empty', 'No beans yet');
  await app.tap('Add bean');
  await app.tap('Save');
  await see('Bean editor, with an error', 'Name is required.');
  await app.fill({ Name: 'Gayo' });
  await app.tap('Cancel');
  await see('Discard dialog', dialog);
  await app.confirm('Keep editing');
  await app.tap('Save');
  await app.open('Gayo');
  await see('Bean page, empty', 'No shots yet');
  await app.tap('Back');
  await app.tab('Log');
  await see('Log, without shots', 'No shots of this bean');

  await app.tab('Settings');
  await app.open('Recovery');
  await see('Recovery, empty', 'No snapshots yet');
  await app.tap('Back');
  await app.open('Import');
  await see('Import, start', app.button('Choose file'));
  await chooseFile(app, fileOf('cut.json', backupOf({}).slice(0, -9)));
  await see('Import, damaged', 'This backup cannot be read');
  await chooseFile(app, sample('day-or-month.csv'));
  await see('Import, with a question', page.getByRole('radio'));
  await chooseFile(app, sample('beanconqueror.zip'));
  await see('Import, Beanconqueror', '520');
  await chooseFile(app, fileOf('log.json', backupOf({ ...(await tourLog(longNames)), preferences: { decimals } })));
  await see('Import, backup', app.button('Replace'));
  await app.tap('Replace');
  await see('Import, confirmation', dialog);
  await app.confirm('Confirm');
  await see('Import, report', 'Import complete');

  await app.tap('Open History');
  await see('History', '24 shots');
  await app.tap('Filter');
  await app.open('Bean:');
  await see('Picker', page.getByRole('radio', { name: 'Guji' }));
  await app.press(page.getByRole('radio', { name: 'Guji' }));
  await app.press(app.radio('30 days'));
  await see('Filter sheet', dialog);
  await app.tap('Apply');
  await app.open('8 shots');
  await see('History, filtered', 'Sweetness');
  await app.fill({ Search: 'zzz' });
  await see('History, without a match', 'No shots match filters');
  await app.tap('Erase text');
  await app.tap('Select');
  await app.tap('Select all 8');
  await see('History, selecting', '8 selected');
  await app.tap('Change');
  await app.pick('Grinder', 'Hand mill');
  await see('Change sheet', 'Nothing else changes');
  await app.confirm('Confirm');
  await app.tap('Undo');

  await app.tab('Log');
  await see('Log', 'Marked best');
  await app.tap('New shot');
  await see('Shot editor', 'Equipment:');
  await app.fill({ 'Grind setting': longNames ? 'g'.repeat(200) : '10.5', Yield: 138.25, Time: 301 });
  await app.press(app.field('Grind setting'));
  await see('Shot editor, grind', app.button('ABC: type letters'));
  await app.open('Timer');
  await app.tap('Start');
  await app.tap('Pause');
  await see('Timer sheet', dialog);
  await app.tap('Close');
  await app.press(app.toggle('Personal best'));
  await app.tap('Save');
  await see('Shot editor, with an error', 'Not saved');
  await app.fill({ Time: 29.5 });
  await app.tap('Save');
  await see('Time dialog', dialog);
  await app.confirm('Keep 29.5 s');
  await see('Personal best dialog', 'Replace current personal best?');
  await app.confirm('Replace');
  await see('Shot detail', 'This is the marked personal best');
  await app.region('vs previous shot').scrollIntoViewIfNeeded();
  await see('Shot detail, panels', 'vs previous shot');
  await app.open('Compare with');
  await see('Compare with, list', app.shotRows());
  await app.press(app.shotRows().first());
  await see('Compare with, panel', 'vs chosen shot');
  await app.tap('Choose another shot');
  await see('Compare with, list again', app.shotRows());
  await app.tap('Back');
  await app.tap('Back');

  await app.open('Dial-in');
  await see('Bean page', chart);
  await app.press(app.radio('Grind'));
  await see('Bean page, grind chart', chart);
  await page.getByRole('button', { name: /^Shot 1[:,]/ }).scrollIntoViewIfNeeded();
  await see('Bean page, table', 'Overall');
  await app.tap('Edit');
  await app.tap('Delete');
  await see('Archive dialog', dialog);
  await app.confirm('Cancel');
  await app.tap('Merge into…');
  await app.pick('Bean', 'Huila');
  await see('Merge sheet', 'Which shot stays');
  await app.tap('Close');
  await app.tap('Cancel');
  await app.tap('New bag of this coffee');
  await see('New bag', app.title('New bag'));
  await app.tap('Save');
  await see('Log, previous bag', 'This bag has no shots yet.');
  await app.open('Previous bag: last shot');
  await app.tap('Delete');
  // A trial click waits for the toast to stop moving.
  await app.button('Undo').click({ trial: true });
  await see('Undo toast', app.button('Undo'));
  await app.tap('Undo');
  await app.tap('Dial-in and bean page');
  await see('Bean page, new bag', 'Other bags');
  await app.tap('Finish bag');
  await app.tap('Back');

  await app.tab('Library');
  await see('Library', 'since roast');
  await app.tap('Select');
  await see('Library, selecting', '0 selected');
  await app.tap('Done');
  await app.tap('Add bean');
  await app.fill({ Name: 'gu' });
  await see('Bean editor, with offers', 'New bag of Guji');
  await app.tap('Cancel');
  await app.confirm('Discard');
  await app.press(app.radio('Baskets'));
  await app.open('18 g basket');
  await see('Basket editor', app.field('Nominal dose'));
  await app.tap('Cancel');

  await app.tab('Settings');
  await see('Settings', 'Decimal places');
  await app.open('Fields in the editor');
  await see('Fields sheet', dialog);
  await app.tap('Done');
  await app.open('Delete all data');
  await see('Delete dialog', dialog);
  await app.confirm('Cancel');
  await app.open('Export');
  await see('Export, backup', 'In the file');
  await app.press(page.getByRole('radio', { name: 'CSV' }));
  await see('Export, CSV', 'Current filter');
  await app.tap('Back');
  await app.open('Recovery');
  await see('Recovery', 'Before replacing');
  await app.open('Restore snapshot');
  await see('Restore dialog', dialog);
  await app.confirm('Cancel');
  await app.press(page.getByRole('button', { name: 'Dose must be' }));
  await see('Quarantined item', app.field('Dose'));

  await page.goto('/feedback');
  await app.fill({ Message: 'The timer is easy to read.' });
  await see('Feedback', app.button('Send'));
  await page.goto('/nowhere');
  await see('Not found', 'Nothing is at this address');
}
