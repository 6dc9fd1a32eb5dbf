import { expect } from '@playwright/test';

import { loadLog, seededLog } from '../logs.mjs';
import { aPhoto } from '../pictures.mjs';

/** Taps "Add photos" or "Take photo", and waits until the files have been taken in. It gives the file input. */
export async function addPhotos(app, files, button = 'Add photos') {
  const opening = app.page.waitForEvent('filechooser');
  await app.tap(button);
  const chooser = await opening;
  await chooser.setFiles(files);
  await expect(app.page.getByRole('group', { name: app.say('Photos'), exact: true })).toHaveAttribute(
    'aria-busy',
    'false',
  );
  return chooser.element();
}

/** Walks the photos of a bean and of a shot. It starts anywhere, and replaces the log. */
export async function tourPhotos(app, look, { longNames = false } = {}) {
  const { page } = app;
  const see = async (name, sign) => {
    await sign.first().scrollIntoViewIfNeeded();
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  const log = await seededLog({ shots: 12, beans: 3, until: Date.now() - 3_600_000 });
  for (const each of log.beans) each.archived = false;
  const bean = Object.assign(log.beans.at(-1), { name: 'Nyeri AA'.padEnd(longNames ? 200 : 0, ' long name') });
  await loadLog(app, log);
  const photos = await Promise.all([20, 80, 140, 200, 260, 320].map((hue) => aPhoto(page, { hue })));

  await page.goto(`/bean/${bean.id}?part=details`);
  await addPhotos(app, photos);
  await see('Bean, with photos', app.button('Photo 6 of 6'));
  await app.tap('Photo 2 of 6');
  await see('A photo, whole', app.button('Put first'));
  await app.tap('Close');
  await page.goto('/library');
  await see('Library, with a photo', page.locator('[role=button] img'));
  await page.goto(`/shot/${log.shots.at(-1).id}`);
  await addPhotos(app, photos.slice(0, 2));
  await see('Shot, with photos', app.button('Add photos'));
}
