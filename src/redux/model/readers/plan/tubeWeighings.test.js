// Tubes that release 1.1.0 imported as beans are weighed here, and a new import then makes portions of them.
import { weighBag } from '@/redux/changes/freezerSql';
import { selectStockedBag } from '@/redux/library/stockSql';
import { backupOf } from '@/testing/backupOf';
import TUBES from '@/testing/fixtures/tubes/beanconqueror.json';
import IMPORTED from '@/testing/fixtures/tubes/imported-by-1.1.0.json';
import { freshApps } from '@/testing/freshApps';
import { change, merge, tickingClock } from '@/testing/mergeSteps';
import { aShot } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();
beforeEach(() => setDeviceZone('Europe/Berlin'));

// In the fixtures, the tube that becomes its bag is finished.
const FILE = JSON.stringify({ ...TUBES, BEANS: TUBES.BEANS.map((bean) => ({ ...bean, finished: false })) });
const LOG = { ...IMPORTED.data, beans: IMPORTED.data.beans.map((bean) => ({ ...bean, archived: false })) };

/** What is in a bag and in each of its tubes after the import. */
async function leftAfter(weighings, beanId, ...laterShots) {
  const app = await openApp();
  await app.import(backupOf(LOG), 'replace');
  for (const [id, weighedG] of Object.entries(weighings)) await change(app, weighBag, { beanId: id, weighedG });
  await app.log(...laterShots.map((shot) => aShot({ pulledAt: new Date(Date.now()).toISOString(), ...shot })));
  await merge(app, FILE);
  const records = await app.records();
  await merge(app, FILE);
  expect(await app.records()).toEqual(records);
  const { stock } = await app.database.enqueue((sql) => selectStockedBag(sql, beanId));
  return { bag: stock.inBagG, ...Object.fromEntries(stock.portions.map(({ label, leftG }) => [label, leftG])) };
}

test.each([
  ['an untouched tube', 'guji', { g3: 16 }, { g3x: 16 }],
  ['a tube that a shot came from', 'guji', { g2: 9 }, { g2x: 9 }],
  ['a tube and its bag', 'guji', { g3: 16, guji: 100 }, { g3x: 16, bag: 100 }],
  ['the tube that becomes the bag', 'c1', { c1: 90 }, { c1x: 90 }],
  ['two tubes', 'c1', { c1: 90, c2: 120 }, { c1x: 90, c2x: 120 }],
])('the weighing of %s holds, and changes no other figure', async (_, beanId, weighings, left) =>
  expect(await leftAfter(weighings, beanId)).toEqual({ ...(await leftAfter({}, beanId)), ...left }),
);

test('doses after the weighing come off the tube and the bag that they were taken from', async () => {
  const shots = [
    { id: 'tube', beanId: 'c2', doseG: 20 },
    { id: 'bag', beanId: 'guji', doseG: 17 },
  ];
  expect(await leftAfter({ c2: 120 }, 'c1', ...shots)).toMatchObject({ bag: 0, c2x: 100 });
  expect(await leftAfter({ g3: 16 }, 'guji', ...shots)).toMatchObject({ bag: 250 - 3 * 18 - 18 - 17, g3x: 16 });
});
