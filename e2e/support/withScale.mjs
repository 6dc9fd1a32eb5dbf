import { chromium } from '@playwright/test';

import { gramsAt } from '../../testing/scales/pours.mjs';
import { StandInScale } from '../../testing/scales/standIn.mjs';
import { answerChooser, canStandIn, startBluez } from './bluez.mjs';
import { test as base, expect } from './test.mjs';

/** Adds `scale`, a stand-in that the app's browser finds over Bluetooth. */
export const test = base.extend({
  scaleName: ['LUNAR-2A41', { option: true }],
  scale: ({ scaleName }, provide) => provide(new StandInScale(scaleName)),
  context: async ({ scale }, provide, testInfo) => {
    testInfo.skip(!process.env.CI && !canStandIn(), 'The stand-in for Bluetooth needs Linux and dbus-daemon.');
    const bluez = await startBluez(scale);
    const browser = await chromium.launch(bluez.launchOptions);
    await provide(await browser.newContext());
    await browser.close();
    await bluez.stop();
  },
});

/** From any tab, and back on Log. */
export async function connectScale(app, whileConnected) {
  await answerChooser(app.page);
  await app.tab('Settings');
  await app.open('Scale');
  await app.tap('Connect');
  await expect(app.page.getByRole('dialog').getByText(/^\d+[.,]\d\sg$/)).toBeVisible();
  await whileConnected?.();
  await app.tap('Done');
  await app.tab('Log');
}

/** Taps Start, and runs coffee into the cup: by default 36 g, from 2 s to 8 s. */
export async function startShot(app, scale, pour = { dripS: 2, stages: [[6, 6]] }) {
  await app.tap('Start');
  const [cupG, startedAt] = [scale.load(), Date.now()];
  scale.load = () => cupG + gramsAt((Date.now() - startedAt) / 1000, pour);
}
