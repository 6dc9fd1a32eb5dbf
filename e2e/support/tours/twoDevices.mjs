import { expect } from '@playwright/test';

import { backupOf } from '../../../testing/backupOf.js';
import { chooseFile, fileOf, importFile } from '../dataSteps.mjs';
import { seededLog } from '../logs.mjs';

/** The record after an edit on one device. */
function edited(record, values, at) {
  const changed = Object.fromEntries(Object.keys(values).map((key) => [key, at]));
  const noteEdits = values.notes && { [at]: 1 };
  return { ...record, ...values, updatedAt: at, fieldTimes: { base: record.updatedAt, changed, noteEdits } };
}

/** Walks the preview of a backup from a device that has been used meanwhile. It starts anywhere, and replaces the log. */
export async function tourTwoDevices(app, look) {
  const log = await seededLog({ shots: 12, beans: 3, until: Date.now() - 3_600_000 });
  const [earlier, later] = [2, 1].map((minutes) => new Date(Date.now() - minutes * 60_000).toISOString());
  const [first, second, third] = log.beans;
  Object.assign(first, { roastDate: '2026-11-01', frozenDate: '2026-11-05' });
  const [here, there] = [structuredClone(log), structuredClone(log)];
  const plain = log.shots.flatMap((shot, place) => (shot.beanId === first.id && !shot.isPersonalBest ? place : []));

  here.beans[0] = edited(first, { thawedDate: '2026-11-10' }, earlier);
  there.beans[0] = edited(first, { frozenDate: '2026-11-20' }, later);
  here.shots[plain[0]] = edited(log.shots[plain[0]], { yieldG: 37.25, timeS: 31.5, notes: 'With milk' }, earlier);
  there.shots[plain[0]] = edited(log.shots[plain[0]], { yieldG: 41.25, notes: 'Long finish' }, later);
  there.shots[plain[1]] = { ...log.shots[plain[1]], timeS: null, updatedAt: later };
  for (const shot of there.shots) if (shot.beanId === first.id) shot.isPersonalBest = shot === there.shots[plain[1]];
  const [gone] = there.shots.splice(plain[2], 1);
  there.deletions = [
    { entity: 'shots', id: gone.id, decidedAt: later },
    { entity: 'beans', id: third.id, decidedAt: later, intoId: second.id },
  ];
  there.beans.pop();
  for (const shot of there.shots)
    if (shot.beanId === third.id) Object.assign(shot, { beanId: second.id, isPersonalBest: false });
  here.beans.push({ ...second, id: 'typed-here', name: 'Gayo' });
  there.beans.push({ ...second, id: 'typed-there', name: 'Gayo', price: 14 });

  await importFile(app, fileOf('backup.json', backupOf(here)), 'Replace');
  await chooseFile(app, fileOf('other-phone.json', backupOf(there)));
  const see = async (title) => {
    await app.region(title).scrollIntoViewIfNeeded();
    await expect(app.region(title)).toBeVisible();
    await look(`Import, ${title}`);
  };
  await see('Which version do you keep?');
  await app.radio('Keep mine').click();
  for (const title of [
    'Values that the file would clear',
    'Deleted on the other device',
    'Added on both devices',
    'Another personal best',
    'Conflicts',
    'Changes to your log',
    'Newer on this device',
  ])
    await see(title);
}
