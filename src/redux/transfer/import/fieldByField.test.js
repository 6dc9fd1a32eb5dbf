// Two devices start from equal logs, change them, and merge each other's backups.
import omit from 'lodash/omit';

import { archiveItems, setItems } from '@/redux/changes/changeSql';
import { undo } from '@/redux/changes/undoSlice';
import { storeNote } from '@/redux/shots/shotsApi';
import { backupOf } from '@/testing/backupOf';
import { movableClock } from '@/testing/clock';
import { freshApps } from '@/testing/freshApps';
import {
  bestsOf,
  change,
  edit,
  editItem,
  exchange,
  mark,
  merge,
  mergeChoosing,
  send,
  shownIn,
} from '@/testing/mergeSteps';
import { aBean, anItem, aShot } from '@/testing/records';

const { openApp } = freshApps();
const passDays = movableClock();

const LOG = {
  beans: [aBean({ roastDate: '2026-11-01', frozenDate: '2026-11-05' })],
  machines: [anItem('machines')],
  grinders: [anItem('grinders')],
  shots: [aShot({ id: 'x', doseG: 18, isPersonalBest: true }), aShot({ id: 'y', notes: 'Sour' })],
};
const twoDevices = async () => [await openApp(LOG), await openApp(LOG)];
const shotOf = async (app, id = 'x') => (await app.records()).shots.find((shot) => shot.id === id);
const BOTH_SHOTS = { ids: ['x', 'y'] };

/** Runs the steps a day apart. */
async function inTurn(...steps) {
  for (const step of steps) await step().then(() => passDays(1));
}

async function expectBoth(devices, records) {
  for (const app of devices) expect(await app.records()).toMatchObject(records);
}

describe('changes to different fields', () => {
  test('of a shot both stay, with no conflict', async () => {
    const [a, b] = await twoDevices();
    await inTurn(
      () => edit(a, 'x', { notes: 'Plum' }),
      () => edit(b, 'x', { overall: 4 }),
    );
    const plan = await send(b, a);
    expect([shownIn(plan), plan.outcome.changedOnBoth + plan.outcome.keptNewer]).toEqual([
      ['change: overall', 'older: notes'],
      0,
    ]);
    await send(a, b);
    await expectBoth([a, b], { shots: [{ notes: 'Plum', overall: 4 }, {}] });
    expect(await a.records()).toEqual(await b.records());
  });

  test('of a bean both stay, "Finish bag" among them', async () => {
    const [a, b] = await twoDevices();
    await inTurn(
      () => editItem(a, 'beans', 'bean', { origin: 'Kenya', price: 14, frozenDate: '2026-11-06' }),
      () => change(a, archiveItems, { kind: 'beans', ids: ['bean'], archived: true }),
      () => editItem(b, 'beans', 'bean', { process: 'Washed' }),
      () => exchange(b, a),
    );
    const bean = { origin: 'Kenya', price: 14, frozenDate: '2026-11-06', archived: true, process: 'Washed' };
    await expectBoth([a, b], { beans: [bean] });
  });

  test('of many shots both stay, also once Recent changes has dropped them', async () => {
    const [a, b] = await twoDevices();
    await inTurn(
      () => change(a, setItems, { selection: BOTH_SHOTS, ids: { grinders: 'grinders' } }),
      () => change(b, setItems, { selection: BOTH_SHOTS, ids: { machines: 'machines' } }),
      () => edit(b, 'y', { overall: 2 }),
    );
    for (const app of [a, b]) app.connection.exec('DELETE FROM changes');
    expect((await send(b, a)).outcome.tallies.shots.updated).toBe(2);
    await send(a, b);
    await expectBoth([a, b], { shots: Array(2).fill({ grinderId: 'grinders', machineId: 'machines' }) });
  });

  test('both stay when one is an Undo', async () => {
    const [a, b] = await twoDevices();
    const { id } = await change(a, setItems, { selection: BOTH_SHOTS, ids: { grinders: 'grinders' } });
    await inTurn(
      () => send(a, b),
      () => a.dispatch(undo(id)),
      () => edit(b, 'x', { overall: 5 }),
      () => exchange(b, a),
    );
    await expectBoth([a, b], { shots: [{ grinderId: null, overall: 5 }, { grinderId: null }] });
  });

  test('that the editor would refuse together are a question, whose answer holds on both devices', async () => {
    const [a, b] = await twoDevices();
    await inTurn(
      () => editItem(a, 'beans', 'bean', { thawedDate: '2026-11-10' }),
      () => editItem(b, 'beans', 'bean', { frozenDate: '2026-11-20', origin: 'Kenya' }),
    );
    const file = await b.backup();
    const { merge: plan } = await a.preview(file);
    expect([plan.isOpen, shownIn(plan)]).toEqual([true, ['change: origin', 'unclear: frozenDate,thawedDate']]);
    await merge(a, file, { [plan.differences[1].offer.id]: 'local' });
    expect((await send(a, b)).isOpen).toBe(false);
    await expectBoth([a, b], { beans: [{ frozenDate: '2026-11-05', thawedDate: '2026-11-10', origin: 'Kenya' }] });
  });
});

describe('changes to one field', () => {
  async function withTwoDoses() {
    const [a, b] = await twoDevices();
    await inTurn(
      () => edit(a, 'x', { doseG: 17, timeS: 27 }),
      () => edit(b, 'x', { doseG: 19, timeS: 29 }),
    );
    return [a, b];
  }

  test('are a conflict each, in which the later change wins, and which is shown once', async () => {
    const [a, b] = await withTwoDoses();
    const file = await a.backup();
    expect(shownIn(await merge(b, file))).toEqual(['conflict: doseG', 'conflict: timeS']);
    expect(shownIn(await merge(b, file))).toEqual([]);
    await send(b, a);
    await expectBoth([a, b], { shots: [{ doseG: 19, timeS: 29 }, {}] });
  });

  test('have a choice each, which holds on both devices', async () => {
    const [a, b] = await withTwoDoses();
    const file = await b.backup();
    const [dose] = (await a.preview(file)).merge.differences;
    await merge(a, file, { [dose.offer.id]: 'local' });
    expect(shownIn(await merge(a, file))).toEqual([]);
    await send(a, b);
    await expectBoth([a, b], { shots: [{ doseG: 17, timeS: 29 }, {}] });
  });

  test('keep a date together with its offset', async () => {
    const [a, b] = await twoDevices();
    await inTurn(
      () => edit(a, 'x', { pulledAt: '2026-07-01T06:00:00.000Z', utcOffsetMinutes: 120 }),
      () => edit(b, 'x', { pulledAt: '2026-11-02T08:00:00.000Z' }),
      () => exchange(a, b),
    );
    await expectBoth([a, b], { shots: [{ pulledAt: '2026-11-02T08:00:00.000Z', utcOffsetMinutes: null }, {}] });
  });
});

describe('notes', () => {
  test('that neither device has seen of the other both stay, until one is written over', async () => {
    const [a, b] = await twoDevices();
    await inTurn(
      () => edit(a, 'y', { notes: 'Sour\nPlum' }),
      () => edit(b, 'y', { notes: 'Sour\nThin' }),
      () => exchange(a, b),
    );
    await expectBoth([a, b], { shots: [{}, { notes: 'Sour\nPlum\nThin' }] });
    await inTurn(
      () => edit(a, 'y', { notes: 'Sweet' }),
      () => exchange(b, a),
      () => send(a, b),
    );
    await expectBoth([a, b], { shots: [{}, { notes: 'Sweet' }] });
  });

  test('that are saved at each keystroke count as one edit, whichever state of it the other device has', async () => {
    const [a, b] = await twoDevices();
    for (const text of ['P', 'Pk', 'P', 'Pl', 'Plum']) {
      await a.dispatch(storeNote('x', text, 'one-visit'));
      if (text === 'Pk') await send(a, b);
    }
    await exchange(b, a);
    await send(a, b);
    await expectBoth([a, b], { shots: [{ notes: 'Plum', fieldTimes: { noteEdits: { 'one-visit': 5 } } }, {}] });
  });

  test('that are too long together are a question', async () => {
    const [a, b] = await twoDevices();
    await edit(a, 'x', { notes: 'a'.repeat(15_000) });
    await edit(b, 'x', { notes: 'b'.repeat(15_000) });
    const { merge: plan } = await a.preview(await b.backup());
    expect([plan.isOpen, shownIn(plan)]).toEqual([true, ['unclear: notes']]);
  });
});

describe('a file without field times', () => {
  const inFile = (updatedAt, values) => backupOf({ shots: [{ ...LOG.shots[0], ...values, updatedAt }] });
  const tomorrow = () => new Date(Date.now() + 86_400_000).toISOString();

  test('wins where it is newer, and what it would clear is shown apart', async () => {
    const app = await openApp(LOG);
    await edit(app, 'x', { notes: 'Plum' });
    expect(shownIn(await merge(app, inFile(tomorrow(), { doseG: 20 })))).toEqual(['change: doseG', 'cleared: notes']);
    expect(await shotOf(app)).toMatchObject({ doseG: 20, notes: null });
  });

  test('is one whose update time was changed by a program that does not know them', async () => {
    const [a, b] = await twoDevices();
    await edit(a, 'x', { overall: 4 });
    await edit(b, 'x', { timeS: 30 });
    await merge(b, inFile(tomorrow(), omit(await shotOf(a), 'updatedAt')));
    expect(await shotOf(b)).toMatchObject({ overall: 4, timeS: null });
  });
});

describe('a clock that was a year ahead', () => {
  async function afterWrongClock(changes) {
    const [a, b] = await twoDevices();
    passDays(365);
    await edit(a, 'x', changes);
    passDays(-364);
    return [a, b];
  }

  test('does not outrank later changes to other fields, or to that field once it has been merged', async () => {
    const [a, b] = await afterWrongClock({ overall: 1 });
    await inTurn(
      () => edit(a, 'x', { doseG: 17 }),
      () => edit(b, 'x', { doseG: 19 }),
      () => exchange(a, b),
      () => edit(b, 'x', { overall: 5 }),
      () => send(b, a),
    );
    await expectBoth([a, b], { shots: [{ doseG: 19, overall: 5 }, {}] });
  });

  test('does not decide a field that both changed: the user does', async () => {
    const [a, b] = await afterWrongClock({ overall: 1 });
    await edit(b, 'x', { overall: 5 });
    expect(shownIn((await a.preview(await b.backup())).merge)).toEqual(['unclear: overall']);
    await mergeChoosing(a, await b.backup(), 'file');
    expect(shownIn(await send(a, b))).toEqual([]);
    await expectBoth([a, b], { shots: [{ overall: 5 }, {}] });
  });
});

describe('a personal best', () => {
  test('whose mark was removed does not come back, and loses it on the other device too', async () => {
    const [a, b] = await twoDevices();
    await inTurn(
      () => edit(a, 'x', { isPersonalBest: false }),
      () => edit(b, 'x', { overall: 4 }),
      () => exchange(b, a),
    );
    expect([await bestsOf(a), await bestsOf(b)]).toEqual([[], []]);
  });

  test('that was moved is a conflict once on each device, where the local one stays', async () => {
    const [a, b] = await twoDevices();
    await mark(a, 'y');
    const conflictsIn = (plans) => plans.map(({ outcome }) => outcome.conflicts.length);
    expect(conflictsIn(await exchange(a, b))).toEqual([1, 1]);
    expect(conflictsIn([...(await exchange(a, b)), ...(await exchange(a, b))])).toEqual([0, 0, 0, 0]);
    expect([await bestsOf(a), await bestsOf(b)]).toEqual([['y'], ['x']]);
  });

  test('can be taken from the file, which ends the conflict for both', async () => {
    const [a, b] = await twoDevices();
    await mark(a, 'y');
    await mergeChoosing(b, await a.backup(), 'file');
    expect((await exchange(b, a)).flatMap(shownIn)).toEqual([]);
    expect([await bestsOf(a), await bestsOf(b)]).toEqual([['y'], ['y']]);
  });
});
