import { loadSource } from './loadSource.mjs';

const { anEvent, aPortion, aTag, curveOf, encodeSamples, pull, seededLog, toIdSet } = await loadSource(
  'testing/curves',
  'testing/records',
  'testing/seededLog',
  'src/redux/model/records/curves',
  'src/redux/model/values/idSets',
  'src/redux/model/values/samples',
);

const idsOf = (...tags) => toIdSet(tags.filter(Boolean).map(({ id }) => id));

const NOTES = ['Plum, long finish', 'Round, a little dry', 'With milk', 'Cocoa, even flow', 'Thin and sharp'];

/** A curve that ends at the shot's figures, with a flow that rises as a real one does. */
function curveFor(shot, index) {
  const { yieldG, timeS } = shot;
  const firstDripS = 4 + index;
  const series = pull({ firstDripS, yieldG, flow: yieldG / (timeS - firstDripS), peakBar: 10 - index / 2 });
  const weightG = series.weightG.map(([seconds, grams]) => [seconds, yieldG * (grams / yieldG) ** 1.3]);
  return curveOf(shot, encodeSamples({ ...series, weightG }));
}

/** The invented log of the docs' pictures, with something for each feature to show. */
export function picturedLog(until) {
  const log = seededLog({ shots: 28, beans: 4, seed: 5, until });
  const [nyeri, , guji, cerrado] = log.beans;
  const [wdt, screen] = ['WDT', 'Puck screen'].map((name) => aTag(name));
  const [plum, cocoa, jasmine] = ['Plum', 'Cocoa', 'Jasmine'].map((name) => aTag(name, 'taste'));

  for (const bean of [nyeri, guji, cerrado])
    Object.assign(bean, { recipeDoseG: 18, recipeRatio: 2, recipeMinTimeS: 26, recipeMaxTimeS: 30 });
  Object.assign(guji, {
    origin: 'Ethiopia',
    region: 'Guji',
    variety: 'Kurume',
    flavours: 'Plum, jasmine, cocoa',
    buyAgain: true,
  });
  log.shots.forEach((shot, index) => {
    shot.notes &&= NOTES[index % NOTES.length];
    shot.setupTagIds = idsOf(index >= 10 && wdt, index >= 27 && screen);
    shot.tasteTagIds = idsOf(index % 2 === 0 && plum, index % 3 === 0 && cocoa, index % 5 === 0 && jasmine);
  });

  return {
    ...log,
    tags: [wdt, screen, plum, cocoa, jasmine],
    portions: [nyeri, nyeri, nyeri, guji, guji].map(({ id: beanId }, index) =>
      aPortion({ id: `portion-${index}`, beanId, label: `K0${index + 1}`, weightG: 18, frozenDate: '2026-11-29' }),
    ),
    events: [
      anEvent({
        name: 'Backflush',
        machineId: log.machines[1].id,
        grinderId: null,
        happenedAt: log.shots[0].pulledAt,
        repeatShots: 50,
      }),
    ],
    curves: log.shots.slice(-3).map(curveFor),
  };
}

/** A drawing of a coffee bag, as a file for the photo picker. */
export async function drawnBag(browser, { colour, lines: [first, second] }) {
  const page = await browser.newPage({ viewport: { width: 600, height: 600 } });
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 100 100" style="display: block; background: #d9cbb4">
    <path d="M0 78h100v22H0z" fill="#b59873" />
    <path d="M27 10h46v9l4 68q-27 5-54 0l4-68z" fill="${colour}" />
    <path d="M27 10h46v7H27zM73 19l4 68-6 1z" opacity=".25" />
    <path d="M32 38h36v34H32z" fill="#fbf6eb" />
    <g font-family="serif" text-anchor="middle" fill="#2a1b11">
      <text x="50" y="54" font-size="10" font-weight="bold">${first}</text>
      <text x="50" y="64" font-size="6">${second}</text>
    </g>
  </svg>`);
  const buffer = await page.screenshot();
  await page.close();
  return { name: `${first}.png`, mimeType: 'image/png', buffer };
}
