import { expect } from '@playwright/test';

import { backupOf } from '../../../testing/backupOf.js';
import { chooseFile, confirmImport, fileOf, importFile } from '../dataSteps.mjs';
import { seededLog } from '../logs.mjs';

/** Walks the previews of files that differ from the log. It starts anywhere, and replaces the log. */
export async function tourMerges(app, look, { longNames = false } = {}) {
  const see = async (name, sign) => {
    await sign.first().scrollIntoViewIfNeeded();
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  const stretch = (text) => (longNames ? `${text} `.padEnd(100, 'long name ').padEnd(200, 'W') : text);
  const log = await seededLog({ shots: 12, beans: 2, until: Date.now() - 3_600_000 });
  for (const bean of log.beans) bean.name = stretch(bean.name);
  await importFile(app, fileOf('backup.json', backupOf(log)), 'Replace');

  const updatedAt = new Date().toISOString();
  Object.assign(log.beans[0], { name: stretch('Nyeri Peaberry'), origin: 'Kenya', bagWeightG: 500, updatedAt });
  for (const shot of log.shots.slice(0, 4))
    Object.assign(shot, { yieldG: 41.25, notes: stretch('Long finish'), updatedAt });
  Object.assign(log.shots[0], { beanId: log.beans[1].id, updatedAt: '2062-01-01T08:00:00.000Z' });
  Object.assign(log.shots[5], { doseG: 16, updatedAt: '2001-01-01T08:00:00.000Z' });
  await chooseFile(app, fileOf('other-phone.json', backupOf(log)));
  await see('Import, times in the future', app.text('update time in the future'));
  await see('Import, changes', app.region('Changes to your log'));
  await see('Import, conflicts', app.region('Conflicts'));
  await app.open('See all');
  await see('Import, all changes', app.page.getByRole('dialog').getByRole('radio'));
  await app.confirm('Back');

  const sheet = (time) => `Date,Bean,Dose,Yield,Time\n2020-03-14,${stretch('Gayo')},18,36,${time}\n`;
  await chooseFile(app, fileOf('log.csv', sheet(27)));
  await confirmImport(app);
  await chooseFile(app, fileOf('other.csv', sheet(29)));
  await see('Import, the same or another', app.region('Same or different?'));

  const dateless = fileOf('log.csv', `${sheet(27)}soon,Gayo,18,38,30\n`);
  await importFile(app, dateless);
  await app.open('Recovery');
  await app.page.mouse.wheel(0, 3000);
  await app.page.getByRole('button', { name: app.say('a date that cannot be read') }).click();
  await app.tap('Discard');
  await app.confirm('Discard');
  await expect(app.title('Recovery')).toBeVisible();
  await app.page.goto('/import');
  await chooseFile(app, dateless);
  await see('Import, removed records', app.toggle('Bring back what you removed'));
}
