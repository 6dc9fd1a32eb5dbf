// A bag's life in and out of the freezer, through the store and real SQLite.
import fc from 'fast-check';

import { freezerApi } from '@/redux/library/freezerApi';
import { selectUsage } from '@/redux/library/librarySql';
import { selectFreezer, selectStockedBag } from '@/redux/library/stockSql';
import { describeBag } from '@/redux/model/display/doseText';
import { formatShotAge } from '@/redux/model/display/format';
import { describeFrozen, searchFreezer } from '@/redux/model/display/freezerText';
import { nameBags } from '@/redux/model/display/itemText';
import { readFreezing } from '@/redux/model/records/freezing';
import { nextToThaw, portionsThatAre } from '@/redux/model/records/stock';
import { addDays, DAY_MS, today } from '@/redux/model/values/time';
import { selectBeanPage, selectLog } from '@/redux/shots/beanSql';
import { changeFields, chooseItem } from '@/redux/shots/editor/editDraft';
import { openEditor } from '@/redux/shots/editor/openEditor';
import { saveDraft } from '@/redux/shots/editor/saveDraft';
import { selectShotDetail } from '@/redux/shots/shotSql';
import { freshApps } from '@/testing/freshApps';
import { exchange, mergeInto } from '@/testing/mergeSteps';
import { aBean, aPortion, aShot } from '@/testing/records';
import { changesApi } from './changesApi';
import { undo } from './undoSlice';

const { openApp } = freshApps();

const DISPLAY = { tempUnit: 'C', decimals: 1 };
const BAG = aBean({ roastDate: '2026-11-01', bagWeightG: 250, price: 15 });
const OTHER = aBean({ id: 'other', name: 'Gayo' });

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
beforeEach(() => jest.setSystemTime(new Date(2026, 10, 11, 9)));
afterAll(() => jest.useRealTimers());

const wait = (days) => jest.setSystemTime(Date.now() + days * DAY_MS + 60_000);
const read = (app, select, argument) => app.database.enqueue((sql) => select(sql, argument));
const run = (app, name, argument) => app.dispatch(changesApi.endpoints[name].initiate(argument)).unwrap();
const stockOf = async (app) => (await read(app, selectStockedBag, 'bean')).stock;
const leftIn = async (app) =>
  describeBag((await app.records()).beans[0], await read(app, selectLog, 'bean'), DISPLAY).left;

let lastId = 0;
async function freeze(app, typed = {}) {
  wait(0);
  const { portions, errors } = readFreezing(await read(app, selectStockedBag, 'bean'), typed, today());
  expect(errors).toEqual({});
  return run(app, 'freeze', { portions: portions.map((portion) => ({ ...portion, id: `p${(lastId += 1)}` })) });
}
const split = (app, count, weightG, typed) => freeze(app, { amount: 'portions', count, weightG, ...typed });
const thawNext = async (app) =>
  run(app, 'thaw', { beanId: 'bean', portionId: nextToThaw(await stockOf(app))?.id ?? null });

async function pull(app, typed) {
  wait(0);
  await app.dispatch(openEditor({ bean: 'bean' }));
  app.dispatch(changeFields({ doseG: '18', yieldG: '36', ...typed }));
  return (await app.dispatch(saveDraft())).id;
}
async function ageOf(app, id) {
  const { shot } = await read(app, selectShotDetail, id);
  return formatShotAge(shot, { bags: nameBags((await app.records()).beans) });
}

test('ten labelled portions come off the bag in one step, and Undo takes them back', async () => {
  const app = await openApp({ beans: [BAG] });
  const change = await split(app, '10', '18', { label: 'K08' });
  const stock = await stockOf(app);
  expect(stock.portions.map(({ label }) => label).join()).toBe('K08,K09,K10,K11,K12,K13,K14,K15,K16,K17');
  expect(stock).toMatchObject({ inBagG: 70, leftG: 250, isAllFrozen: false, sourceId: null });
  expect(describeFrozen([stock])).toBe('10 portions · 180\u00a0g');
  await app.dispatch(undo(change.id));
  expect(await app.records()).toMatchObject({ beans: [BAG], portions: [] });
});

test('each shot has the age of its own portion, and is compared with the shot before it', async () => {
  const app = await openApp({ beans: [BAG] });
  await split(app, '2', '18', { label: 'A1' });
  wait(5);
  const fromBag = await pull(app);
  wait(15);
  await thawNext(app);
  const first = await pull(app);
  wait(10);
  await thawNext(app);
  wait(1);
  const second = await pull(app);

  expect(await ageOf(app, fromBag)).toBe('15 days since roast');
  expect(await ageOf(app, first)).toBe('30 days since roast, 20 frozen');
  expect(await ageOf(app, second)).toBe('41 days since roast, 30 frozen');
  expect(await read(app, selectShotDetail, second)).toMatchObject({
    shot: { beanId: 'bean', portion: { label: 'A2' } },
    previous: { id: first },
  });
  expect((await read(app, selectBeanPage, { beanId: 'bean' })).shots.map(({ freezes }) => freezes.length)).toEqual([
    0, 1, 1,
  ]);
  expect(await stockOf(app)).toMatchObject({ leftG: 196, sourceId: null });
});

test('a bag that an earlier release froze is frozen again, and its earlier shot keeps its age', async () => {
  const app = await openApp({ beans: [{ ...BAG, frozenDate: '2026-11-03' }] });
  expect(await stockOf(app)).toMatchObject({ bagFrozenSince: '2026-11-03', isAllFrozen: true });
  await thawNext(app);
  const first = await pull(app);
  wait(2);
  await freeze(app);
  wait(30);
  await thawNext(app);
  const second = await pull(app);
  expect(await ageOf(app, first)).toBe('10 days since roast, 8 frozen');
  expect(await ageOf(app, second)).toBe('42 days since roast, 38 frozen');
  expect((await app.records()).beans[0]).toMatchObject({ frozenDate: '2026-11-03', thawedDate: '2026-11-11' });
});

test('the rest of a thawed portion is frozen again, and has both freezes', async () => {
  const app = await openApp({ beans: [BAG] });
  await split(app, '1', '100');
  wait(10);
  await thawNext(app);
  await pull(app);
  wait(2);
  await freeze(app);
  expect((await stockOf(app)).portions).toMatchObject([{ state: 'usedUp' }, { state: 'frozen', leftG: 82 }]);
  wait(10);
  await thawNext(app);
  expect(await ageOf(app, await pull(app))).toBe('32 days since roast, 20 frozen');
  expect(await leftIn(app)).toBe('214.0 g left');
});

test('with nothing thawed and an empty bag, shots are ground frozen from the oldest portion', async () => {
  const app = await openApp({ beans: [{ ...BAG, bagWeightG: 36 }] });
  await split(app, '2', '18');
  wait(7);
  expect(await ageOf(app, await pull(app))).toBe('17 days since roast, 7 frozen');
  expect((await stockOf(app)).portions.map(({ state }) => state)).toEqual(['usedUp', 'frozen']);
});

test('a shot that is given to another bean names no portion', async () => {
  const app = await openApp({ beans: [BAG, OTHER], portions: [aPortion({ thawedDate: '2026-11-11' })] });
  await app.dispatch(openEditor({ bean: 'bean' }));
  app.dispatch(changeFields({ yieldG: '36' }));
  await app.dispatch(chooseItem('beans', 'other'));
  await app.dispatch(saveDraft());
  expect((await app.records()).shots).toMatchObject([{ beanId: 'other', portionId: null }]);
});

test('a wholly frozen bag leaves the recent bags, and is not chosen for Log, until it is thawed', async () => {
  const shots = [aShot({ id: 'gayo', beanId: 'other' }), aShot({ pulledAt: '2026-11-02T08:00:00.000Z' })];
  const app = await openApp({ beans: [BAG, OTHER], shots });
  await freeze(app);
  expect(await read(app, selectLog, null)).toMatchObject({ bean: OTHER, recentBags: [OTHER], frozenIds: ['bean'] });
  await thawNext(app);
  expect(await read(app, selectLog, null)).toMatchObject({ bean: BAG, recentBags: [BAG, OTHER], frozenIds: [] });
});

test('a finished bag keeps its portions in the freezer, and is in use again when one is thawed', async () => {
  const app = await openApp({
    beans: [{ ...BAG, archived: true }],
    portions: [aPortion({ label: 'X7', notes: 'Top drawer' })],
  });
  const freezer = await read(app, selectFreezer);
  expect(searchFreezer(freezer, 'nyeri')).toEqual(freezer);
  for (const search of ['x7', 'nyeri drawer'])
    expect(searchFreezer(freezer, search)).toMatchObject([{ portion: { label: 'X7' } }]);
  expect(searchFreezer(freezer, 'gayo')).toEqual([]);
  await thawNext(app);
  expect(await read(app, selectFreezer)).toEqual([]);
  expect((await read(app, selectLog, null)).bean.id).toBe('bean');
});

test('weighing corrects what is left, and leaves the weight and the price', async () => {
  const app = await openApp({ beans: [BAG] });
  await pull(app);
  await split(app, '2', '18');
  wait(0);
  await run(app, 'weighBag', { beanId: 'bean', weighedG: 150 });
  expect(await leftIn(app)).toBe('186.0 g left');
  await pull(app);
  await split(app, '1', '20');
  expect((await read(app, selectUsage, 'beans')).bean.stock).toMatchObject({ inBagG: 112, leftG: 168 });
  expect((await app.records()).beans[0]).toMatchObject({ bagWeightG: 250, price: 15 });
  await run(app, 'weighBag', { beanId: 'bean', weighedG: null });
  expect(await leftIn(app)).toBe('214.0 g left');
});

test('a portion that a shot or another portion came from cannot be deleted', async () => {
  const portions = [aPortion({ id: 'a' }), aPortion({ id: 'b' }), aPortion({ id: 'c', fromPortionId: 'b' })];
  const app = await openApp({ beans: [BAG], portions, shots: [aShot({ portionId: 'a' })] });
  for (const id of ['a', 'b']) await expect(run(app, 'deletePortion', id)).rejects.toBeDefined();
  await run(app, 'deletePortion', 'c');
  expect((await app.records()).portions.map(({ id }) => id)).toEqual(['a', 'b']);
});

test('"Merge into…" moves the portions with their shots, and the marks of the coffee', async () => {
  const beans = [{ ...BAG, isDecaf: true, buyAgain: true }, OTHER];
  const app = await openApp({ beans, portions: [aPortion()], shots: [aShot({ portionId: 'portion' })] });
  await mergeInto(app, 'beans', 'bean', 'other');
  expect(await app.records()).toMatchObject({
    beans: [{ isDecaf: true, buyAgain: true }],
    portions: [{ beanId: 'other' }],
    shots: [{ beanId: 'other', portionId: 'portion' }],
  });
});

test('one device thaws a portion while the other labels it, and both end with both changes', async () => {
  const log = { beans: [BAG], portions: [aPortion()] };
  const [phone, tablet] = [await openApp(log), await openApp(log)];
  await thawNext(phone);
  await pull(phone);
  await tablet.dispatch(freezerApi.endpoints.changePortion.initiate({ id: 'portion', changes: { label: 'A1' } }));
  await exchange(phone, tablet);
  for (const app of [phone, tablet])
    expect((await stockOf(app)).portions).toMatchObject([{ label: 'A1', thawedDate: '2026-11-11', shots: 1 }]);
});

test.each([
  [{ count: '0' }, 'count', 'Enter a whole number from 1 to 200.'],
  [{ count: '2.5' }, 'count', 'Enter a whole number from 1 to 200.'],
  [{ count: '1000000000' }, 'count', 'Enter a whole number from 1 to 200.'],
  [{ weightG: '' }, 'weightG', 'A portion needs a weight.'],
  [{ frozenDate: '2026-11-12' }, 'frozenDate', 'That day is in the future.'],
  [{ frozenDate: '2026-10-31' }, 'frozenDate', 'The bag was roasted after that day.'],
  [{ label: 'x'.repeat(200) }, 'label', expect.stringContaining('200')],
])('freezing with %j is refused at the field', async (typed, key, message) => {
  const bag = await read(await openApp({ beans: [BAG] }), selectStockedBag, 'bean');
  const { errors, portions } = readFreezing(bag, { amount: 'portions', count: '2', weightG: '18', ...typed }, today());
  expect({ errors, portions }).toEqual({ errors: { [key]: message }, portions: [] });
});

test('whatever is frozen and thawed later, a shot keeps its age, and no gram is lost or made', async () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('pull', 'split', 'freeze', 'thaw'), fc.nat(9)), {
    minLength: 6,
    maxLength: 14,
  });
  const property = fc.asyncProperty(steps, async (days) => {
    const app = await openApp({ beans: [{ ...BAG, roastDate: addDays(today(), -3), bagWeightG: 1800 }] });
    const ages = new Map();
    for (const [step, pause] of days) {
      wait(pause);
      const stock = await stockOf(app);
      const isBagFrozen = stock.bagFrozenSince !== null;
      if (step === 'split') await split(app, '2', '36', { fromPortionId: null });
      if (
        step === 'freeze' &&
        (!isBagFrozen || portionsThatAre(stock, 'thawed').some(({ id }) => id === stock.sourceId))
      )
        await freeze(app);
      if (step === 'thaw') await thawNext(app);
      if (step !== 'pull') continue;
      const id = await pull(app);
      ages.set(id, await ageOf(app, id));
    }
    for (const [id, age] of ages) expect(await ageOf(app, id)).toBe(age);
    expect((await stockOf(app)).leftG).toBe(1800 - 18 * ages.size);
  });
  await fc.assert(property, { numRuns: 25 });
});
