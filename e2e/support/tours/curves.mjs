import { expect } from '@playwright/test';

import { loadSource } from '../../../scripts/loadSource.mjs';
import { chooseFile, fileOf } from '../dataSteps.mjs';
import { loadLog, seededLog } from '../logs.mjs';

/** Three shots of one bean with curves. The first is marked best, and only the last two come from a machine. */
export async function loadCurves(app) {
  const { aCurve } = await loadSource('testing/curves');
  const log = await seededLog({ shots: 3, beans: 1 });
  log.shots.forEach((shot, index) => Object.assign(shot, { id: `shot-${index + 1}`, isPersonalBest: index === 0 }));
  const pulls = [
    { firstDripS: 4, flow: 1.5 },
    { firstDripS: 6, flow: 2, peakBar: 9 },
    { firstDripS: 8, flow: 1.6, peakBar: 8.5 },
  ];
  await loadLog(app, { ...log, curves: log.shots.map((shot, index) => aCurve(shot, pulls[index])) });
}

export const curveChart = ({ page }) => page.getByRole('slider').filter({ visible: true });

export async function tourCurves(app, look) {
  await loadCurves(app);
  for (const [name, address] of [
    ['A curve', '/shot/shot-1'],
    ['Two curves', '/shot/shot-3'],
  ]) {
    await app.page.goto(address);
    await curveChart(app).press('PageUp');
    await expect(curveChart(app)).toHaveAttribute('aria-valuenow', '5');
    await look(name);
  }

  const { gaggiMate } = await loadSource('testing/shotFiles');
  const files = [{}, { timestamp: 0 }].map((more, at) => fileOf(`${at}.json`, gaggiMate({ profile: null, ...more })));
  await app.page.goto('/import');
  await chooseFile(app, files);
  await expect(app.field('Name')).toBeVisible();
  await look('Import, shots from a machine');
}
