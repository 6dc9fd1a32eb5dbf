import { expect } from '@playwright/test';

import { spoil } from '../../../testing/damage.mjs';
import { changeDatabase } from '../databaseFile.mjs';
import { loadLog, seededLog } from '../logs.mjs';

/** Opens Recovery, and waits there for the app to take its copy. */
export async function waitForCopy(app, counts) {
  await app.page.goto('/recovery');
  await expect(app.region('Automatic copies')).toContainText(app.say(counts));
}

/** Log's notices, and Recovery with a log that is damaged, recovered, and open elsewhere. */
export async function tour(app, look) {
  const { page } = app;
  const see = async (name, sign) => {
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  await page.addInitScript(() => Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }));
  await loadLog(app, await seededLog({ shots: 212, beans: 9, until: Date.now() - 3_600_000 }));
  await see('Log, in Safari', app.text('Safari deletes'));
  await app.tap('Got it');
  await see('Log, with shots not backed up', app.text('212 shots not backed up'));
  await waitForCopy(app, '212 shots');
  await look('Recovery, with a copy');

  await changeDatabase(page, spoil('shots'));
  await page.goto('/');
  await see('Log, damaged', app.text('The log cannot be read'));
  await app.tap('Open Recovery');
  await see('Recovery, damaged', app.button('Recover the log'));
  await app.tap('Start an empty log');
  await see('Empty log dialog', page.getByRole('dialog'));
  await app.confirm('Cancel');
  await app.tap('Recover the log');
  await see('Recovery, recovered', app.region('Log recovered'));
  await app.button('Bring back Earlier log 1').scrollIntoViewIfNeeded();
  await look('Recovery, with an earlier log');
  await app.tap('Bring back Earlier log 1');
  await see('Bring back dialog', page.getByRole('dialog'));

  await page.addInitScript(() => (navigator.storage.getDirectory = () => Promise.reject(new DOMException('Denied'))));
  await page.goto('/');
  await see('Log, in a private window', app.button('Try again'));
  await app.tap('Open Recovery');
  await see('Recovery, in a private window', page.getByRole('alert').filter({ hasText: app.say('cannot keep a log') }));
}
