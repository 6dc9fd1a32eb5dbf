import { expect } from '@playwright/test';

import { loadLog, seededLog } from '../logs.mjs';

/** Where the diamond of the personal best is, which is the last thing that a chart draws. */
export async function bestSpot({ page }) {
  const diamond = page.getByRole('img').locator('path').last();
  await diamond.evaluate((path) => path.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await diamond.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** A tablet shows every part of the bean page at once, and has no such choice. */
export async function showPartOfBean(app, name) {
  await expect(app.button('New bag of this coffee')).toBeVisible();
  if (await app.radio(name).isVisible()) await app.press(app.radio(name));
}

/** Opens the charts of a bean with five shots. The first three have one grind and time, and the first is marked best. */
export async function openBeanWithTwins(app) {
  const log = await seededLog({ shots: 5, beans: 1 });
  log.shots.forEach((shot, index) => {
    const step = Math.max(0, index - 2);
    Object.assign(shot, { grinderId: log.grinders[0].id, grindSetting: `${12 + step}`, timeS: 28 - 4 * step });
    Object.assign(shot, {
      doseG: 18,
      yieldG: 36 + (index % 2) / 10,
      id: `shot-${index + 1}`,
      isPersonalBest: index === 0,
    });
  });
  await loadLog(app, log);
  await app.page.goto(`/bean/${log.beans[0].id}`);
  await showPartOfBean(app, 'Charts');
}

/** The list of the shots that share a dot. */
export async function tourCharts(app, look) {
  await openBeanWithTwins(app);
  await app.press(app.radio('Grind'));
  await app.page.touchscreen.tap(...(await bestSpot(app)));
  await expect(app.text('3 shots at this point')).toBeVisible();
  await look('Shots at one point');
  await app.tap('Close');
}
