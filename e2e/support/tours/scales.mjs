import { expect } from '@playwright/test';

import { connectScale, startShot } from '../withScale.mjs';
import { loadCurves } from './curves.mjs';

/** Needs the `scale` of withScale.mjs. */
export async function tourScale(app, look, scale) {
  const see = async (name, sign) => {
    await expect(sign.first()).toBeVisible({ timeout: 20_000 });
    await look(name);
  };
  await loadCurves(app);
  await app.page.goto('/settings');
  await app.open('Scale');
  await see('Scale, none chosen', app.button('Connect'));
  await app.tap('Close');
  scale.load = () => 18.2;
  await connectScale(app, () => look('Scale, connected'));

  await app.press(app.button('New shot').first());
  await app.tap('Weigh');
  await see('Editor with a scale', app.button('Start'));
  await startShot(app, scale, { dripS: 2, stages: [[120, 1.5]] });
  await see('Timer with a scale', app.text(/^1\d[.,]\d$/).nth(1));
  scale.switchOff();
  await app.tap('Stop');
  await see('Timer, link lost', app.button('Use as yield'));
  await app.tap('Close');
  await see('Editor, link lost', app.button('Connect'));
  await app.saveShot();

  await app.tap('Back');
  await app.tab('Settings');
  await app.open('Scale');
  await see('Scale, out of reach', app.text('The scale does not answer'));
}
