// Merges in which one kind of change meets another: a CSV, a third device, an upgrade, a deletion or a merge of items.
import { deleteItem, deleteShots, setItems } from '@/redux/changes/changeSql';
import { undo } from '@/redux/changes/undoSlice';
import { saveItem } from '@/redux/library/librarySql';
import { LIMITS } from '@/redux/model/values/limits';
import { backupOf } from '@/testing/backupOf';
import { movableClock } from '@/testing/clock';
import { freshApps } from '@/testing/freshApps';
import {
  bestsOf,
  change,
  edit,
  editItem,
  exchange,
  exportCsv,
  mark,
  merge,
  mergeChoosing,
  mergeInto,
  send,
  shownIn,
} from '@/testing/mergeSteps';
import { aBean, anItem, aShot } from '@/testing/records';

const { openApp } = freshApps();
const passDays = movableClock();
const now = () => new Date().toISOString();
const KENIA = aBean({ id: 'kenia', name: 'Kenia', origin: 'Nyeri' });
const KENYA = aBean({ id: 'kenya', name: 'Kenya' });
const X = aShot({ id: 'x', beanId: 'kenia', doseG: 18 });
const LOG = { beans: [KENIA, KENYA], shots: [X] };
const devices = async (log = LOG) => [await openApp(log), await openApp(log), await openApp(log)];
const shotOf = async (app) => (await app.records()).shots[0];
const beansOf = async (app) => (await app.records()).beans;
async function inTurn(...steps) {
  const results = [];
  for (const step of steps) {
    results.push(await step());
    passDays(1);
  }
  return results;
}

test('a rating in our CSV leaves the note and dose that were typed here', async () => {
  const [a, b] = await devices({ ...LOG, shots: [{ ...X, notes: 'Sour' }] });
  await inTurn(
    () => edit(b, 'x', { notes: 'Plum', doseG: 19 }),
    () => edit(a, 'x', { overall: 4 }),
  );
  const shown = shownIn(await merge(b, await exportCsv(a)));
  await exchange(a, b);
  expect({ shown, ...(await shotOf(b)) }).toMatchObject({
    shown: ['conflict: doseG,overall,notes'],
    notes: 'Plum',
    doseG: 19,
    overall: 4,
  });
});

test('a shot that came by CSV does not erase a third device’s note', async () => {
  const [a, b] = await devices();
  const c = await openApp();
  await inTurn(
    () => edit(b, 'x', { notes: 'Plum' }),
    () => edit(a, 'x', { overall: 4 }),
  );
  await merge(c, await exportCsv(a));
  await send(c, b);
  expect(await shotOf(b)).toMatchObject({ notes: 'Plum' });
});

test('the twin that was kept here is not merged into the one that was deleted here', async () => {
  const [a, b] = await devices({ beans: [KENIA, KENYA] });
  await inTurn(
    () => change(b, deleteItem, { kind: 'beans', id: 'kenya' }),
    () => editItem(b, 'beans', 'kenia', { notes: 'Rest a week', price: 14 }),
    () => mergeInto(a, 'beans', 'kenia', 'kenya'),
  );
  const { mergedItems } = (await send(a, b)).outcome;
  await send(b, a);
  expect({ mergedItems, a: await beansOf(a), b: await beansOf(b) }).toMatchObject({
    a: [{ notes: 'Rest a week' }],
    b: [{ notes: 'Rest a week', price: 14 }],
  });
});

test('a correction survives a merge into a bean that was added after it', async () => {
  const [a, b] = await devices({ beans: [KENIA], shots: [X] });
  await inTurn(
    () => editItem(b, 'beans', 'kenia', { origin: 'Kirinyaga' }),
    () => change(a, saveItem, { kind: 'beans', item: KENYA }),
    () => mergeInto(a, 'beans', 'kenia', 'kenya'),
  );
  const shown = (await exchange(a, b)).map(shownIn);
  expect({ shown, beans: await beansOf(b) }).toMatchObject({ beans: [{ origin: 'Kirinyaga' }] });
});

test('a merge made in 1.1.0 keeps what was typed into its source here', async () => {
  const typedAt = '2026-11-10T08:00:00.000Z';
  const decidedAt = '2026-11-11T08:00:00.000Z';
  const b = await openApp({
    ...LOG,
    beans: [{ ...KENIA, notes: 'Rest a week', price: 14, updatedAt: typedAt }, KENYA],
  });
  await merge(
    b,
    backupOf({
      beans: [{ ...KENYA, origin: 'Nyeri', updatedAt: decidedAt }],
      shots: [{ ...X, beanId: 'kenya', updatedAt: '2026-11-01T08:00:00.001Z' }],
      mergedItems: [{ entity: 'beans', id: 'kenia', intoId: 'kenya', decidedAt }],
    }),
  );
  expect(await beansOf(b)).toMatchObject([{ notes: 'Rest a week', price: 14 }]);
});

test('a move of many shots is undone after its grinder was merged elsewhere', async () => {
  const grinders = ['old', 'new', 'twin'].map((id) => anItem('grinders', { id, name: id }));
  const [a, b] = await devices({ ...LOG, grinders, shots: [{ ...X, grinderId: 'old' }] });
  const [moved] = await inTurn(
    () => change(a, setItems, { selection: { ids: ['x'] }, ids: { grinders: 'new' } }),
    () => mergeInto(b, 'grinders', 'new', 'twin'),
    () => send(b, a),
  );
  await a.dispatch(undo(moved.id));
  expect((await shotOf(a)).grinderId).toBe('old');
});

test('a second edit on one device is no change on both', async () => {
  const [a, b] = await devices();
  await inTurn(
    () => edit(a, 'x', { overall: 3 }),
    () => exchange(a, b),
    () => edit(a, 'x', { overall: 4 }),
  );
  const plans = [await send(b, a), await send(a, b)];
  expect(plans.map((plan) => [shownIn(plan), plan.outcome.changedOnBoth])).toEqual([
    [['older: overall'], 0],
    [['change: overall'], 0],
  ]);
});

test('after a clock that was a year ahead, the user is asked which of two edits stays', async () => {
  const [a, b] = await devices();
  passDays(365);
  await edit(a, 'x', { doseG: 19 });
  passDays(-365);
  await inTurn(
    () => exchange(a, b),
    () => edit(a, 'x', { doseG: 21 }),
    () => edit(b, 'x', { doseG: 20 }),
  );
  const preview = await b.preview(await a.backup());
  expect(shownIn(preview.merge)).toEqual(['unclear: doseG']);
  await mergeChoosing(b, await a.backup(), 'local');
  await send(b, a);
  expect((await shotOf(a)).doseG).toBe(20);
});

test('a deletion is offered although its marker came by a device that kept the shot', async () => {
  const [a, b, c] = await devices();
  await change(a, deleteShots, { ids: ['x'] });
  await send(a, b);
  const plans = [await send(b, c), await send(a, c)];
  expect(plans.flatMap(shownIn)).toEqual(['deleted: ']);
});

test('both notes stay whole when they share a line', async () => {
  const [a, b] = await devices();
  await inTurn(
    () => edit(a, 'x', { notes: 'Black:\nsour\nWith milk:\ngood' }),
    () => edit(b, 'x', { notes: 'Hot:\ngood\nCold:\nsour' }),
    () => exchange(a, b),
  );
  expect((await shotOf(b)).notes).toContain('Hot:\ngood\nCold:\nsour');
});

test('a merged item whose note has no room in the target stays, on both devices', async () => {
  const long = (letter) => letter.repeat(LIMITS.noteLength * 0.6);
  const [a, b] = await devices({ ...LOG, beans: [KENIA, { ...KENYA, notes: long('a') }] });
  await inTurn(
    () => editItem(b, 'beans', 'kenia', { notes: long('b') }),
    () => mergeInto(a, 'beans', 'kenia', 'kenya'),
  );
  await exchange(a, b);
  await exchange(a, b);
  for (const app of [a, b]) expect(await beansOf(app)).toMatchObject([{ notes: long('b') }, { notes: long('a') }]);
});

test('a mark that was removed here does not come back', async () => {
  const [a, b] = await devices({
    ...LOG,
    shots: [{ ...X, isPersonalBest: true }, aShot({ id: 'y', beanId: 'kenia' })],
  });
  await inTurn(
    () => mark(a, 'y'),
    () => exchange(a, b),
    () => edit(a, 'y', { isPersonalBest: false }),
    () => send(b, a),
  );
  expect(await bestsOf(a)).toEqual([]);
});

test('a note of this release is not erased by a rating from before the upgrade', async () => {
  const [a] = await devices();
  await inTurn(() => edit(a, 'x', { notes: 'Plum' }));
  const b = await openApp({ ...LOG, shots: [{ ...X, notes: 'Thin', updatedAt: now() }] });
  await inTurn(() => edit(b, 'x', { overall: 3 }));
  const shown = (await exchange(a, b)).map(shownIn);
  expect({ shown, notes: (await shotOf(a)).notes }).toMatchObject({ notes: 'Plum\nThin' });
});

test.each([
  [
    'the names of built-in properties',
    '{"base":"B","changed":{"__proto__":"U","notes":"U"},"noteEdits":{"__proto__":1,"constructor":2,"toString":1},"turnedDown":{"__proto__":"U","constructor":"U"}}',
  ],
  ['a year of six digits', '{"base":"B","changed":{"doseG":"+275760-09-13T00:00:00.000Z","notes":"U"}}'],
])('field times that were edited by hand to hold %s spoil no later merge', async (_, times) => {
  const [a, b] = await devices();
  const U = '2026-11-05T08:00:00.000Z';
  const fieldTimes = JSON.parse(times.replaceAll('"B"', `"${X.createdAt}"`).replaceAll('"U"', `"${U}"`));
  const file = backupOf({ ...LOG, shots: [{ ...X, id: 'x', notes: 'Plum', updatedAt: U, fieldTimes }] });
  await a.import(file, 'replace');
  await merge(b, file);
  await inTurn(
    () => edit(a, 'x', { notes: 'One', doseG: 19 }),
    () => edit(b, 'x', { overall: 4 }),
    () => exchange(b, a),
  );
  expect(await shotOf(b)).toMatchObject({ notes: 'One', doseG: 19, overall: 4 });
});

test('a note that came by CSV and was written over does not come back', async () => {
  const [a] = await devices();
  const c = await openApp();
  await inTurn(
    () => edit(a, 'x', { notes: 'One' }),
    async () => merge(c, await exportCsv(a)),
    () => edit(c, 'x', { notes: 'Two' }),
    () => exchange(c, a),
  );
  expect((await shotOf(a)).notes).toBe('Two');
});

test('a link to a bag that was deleted here is settled once', async () => {
  const [a, b] = await devices({ beans: [KENIA, { ...KENYA, previousBagId: 'kenia' }] });
  await inTurn(
    () => change(a, deleteItem, { kind: 'beans', id: 'kenia' }),
    async () => merge(b, await a.backup(), { 'beans kenya change': 'local' }),
    () => exchange(b, a),
  );
  expect(shownIn(await send(b, a))).toEqual([]);
});
