import { undo } from '@/redux/changes/undoSlice';
import { selectNamedShots } from '@/redux/database/tables';
import { listChanges } from '@/redux/model/display/comparison';
import { listUpkeepCounts } from '@/redux/model/display/upkeepText';
import { readForm } from '@/redux/model/records/form';
import { repeatOfSeries } from '@/redux/model/records/upkeep';
import { restoreSnapshot } from '@/redux/transfer/recovery/restoreThunks';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import { change, correctItem, exchange, merge, mergeInto } from '@/testing/mergeSteps';
import { aBean, anEvent, anItem, aShot } from '@/testing/records';
import { saveEvent, selectEquipmentPage, selectUpkeep } from './equipmentSql';
import { deleteItem } from '@/redux/changes/changeSql';

const { openApp } = freshApps();

const on = (day, hour = '08') => `2026-11-0${day}T${hour}:00:00.000Z`;
const LOG = {
  beans: [aBean()],
  grinders: ['Flat', 'Hand', 'Spare'].map((id) => anItem('grinders', { id, name: id })),
  shots: [
    ...[1, 2, 3, 4].map((day) =>
      aShot({ id: `s${day}`, pulledAt: on(day), grinderId: 'Flat', doseG: day === 3 ? null : 18 }),
    ),
    aShot({ id: 's5', pulledAt: on(5), grinderId: 'Hand', doseG: 18 }),
  ],
  events: [
    anEvent({ id: 'a', grinderId: 'Flat', happenedAt: on(1, '12') }),
    anEvent({ id: 'b', grinderId: 'Flat', happenedAt: on(3, '12'), name: 'Cleaned' }),
    anEvent({ id: 'c', grinderId: 'Spare', happenedAt: on(1, '13'), name: 'Bought' }),
  ],
};

test('each event has the shots and grams of its own equipment since, newest first', async () => {
  const app = await openApp(LOG);
  const page = await app.database.enqueue((sql) => selectEquipmentPage(sql, { kind: 'grinders', id: 'Flat' }));
  expect(page.events).toMatchObject([
    { id: 'b', shots: 1, grams: 18 },
    { id: 'a', shots: 3, grams: 36 },
  ]);
});

test('a comparison names the events between its shots, in either order, on equipment that they used', async () => {
  const app = await openApp(LOG);
  const shots = await app.database.enqueue((sql) => selectNamedShots(sql, 'ORDER BY pulledAt'));
  const changes = (a, b) => listChanges(shots[a], shots[b], { tempUnit: 'C', decimals: 1, events: LOG.events });
  expect(changes(0, 1)).toEqual(['Flat: Burrs changed']);
  expect(changes(1, 2)).toEqual([]);
  expect(changes(4, 0)).toEqual(['Grinder changed', 'Flat: Burrs changed', 'Flat: Cleaned']);
});

test('the later edit of an event wins a merge, and a restore takes it back', async () => {
  const [here, there] = [await openApp(LOG), await openApp(LOG)];
  await there.database.write((sql) =>
    saveEvent(sql, { event: { ...LOG.events[0], name: 'Burrs aligned' }, draftId: 'a' }),
  );
  const { differences } = await merge(here, await there.backup());
  expect(differences).toMatchObject([{ entity: 'events', offered: { name: 'Burrs aligned' } }]);
  expect((await here.records()).events).toEqual((await there.records()).events);

  const [snapshot] = await here.snapshots();
  expect(snapshot.counts.events).toBe(3);
  await here.dispatch(restoreSnapshot(snapshot));
  expect((await here.records()).events).toEqual(LOG.events);
});

test('an event without known equipment or a date waits in quarantine, and can be corrected', async () => {
  const app = await openApp();
  const events = [
    anEvent({ id: 'lost', machineId: 'unknown' }),
    anEvent({ id: 'loose' }),
    anEvent({ id: 'undated', grinderId: 'Flat', happenedAt: 'spring' }),
  ];
  await app.import(backupOf({ ...LOG, events }));
  const items = await app.quarantine();
  expect(items.map(({ reason }) => reason)).toEqual([
    'An event needs a machine, a grinder or a basket.',
    expect.stringMatching(/^Date and time must be a date/),
    'Its machine is not in the library.',
  ]);
  for (const item of items) await correctItem(app, item, { grinderId: 'Hand', happenedAt: '2026-03-04T10:30' });
  const happenedAt = new Date('2026-03-04T10:30').toISOString();
  expect((await app.records()).events).toMatchObject(Array(3).fill({ grinderId: 'Hand', machineId: null, happenedAt }));
});

test('a backup has the list only while there are events, and they go with their equipment', async () => {
  const app = await openApp({ ...LOG, events: [LOG.events[2]] });
  expect(JSON.parse(await app.backup()).data.events).toEqual([LOG.events[2]]);
  await app.database.write((sql) => deleteItem(sql, { kind: 'grinders', id: 'Spare' }));
  expect(JSON.parse(await app.backup()).data).not.toHaveProperty('events');
});

describe('an event that repeats', () => {
  const cleaning = (id, day, values) =>
    anEvent({ id, name: 'Cleaned', grinderId: 'Flat', happenedAt: on(day, '12'), repeatShots: 2, ...values });
  const countsIn = async (app) =>
    (await app.database.enqueue(selectUpkeep)).flatMap(({ event }) => listUpkeepCounts(event, '2026-11-09'));
  const countsOf = async (events, log) => countsIn(await openApp({ ...LOG, events, ...log }));

  test('counts shots and days from the latest of its name, and on past its interval', async () => {
    expect(await countsOf([cleaning('a', 1)])).toEqual([{ text: '3 of 2 shots', share: 1.5 }]);
    expect(await countsOf([cleaning('a', 1), cleaning('b', 3, { name: 'cleaned ', repeatDays: 8 })])).toEqual([
      { text: '1 of 2 shots', share: 0.5 },
      { text: '6 of 8 days', share: 0.75 },
    ]);
  });

  test('stops when the latest has no interval, or its equipment is archived', async () => {
    expect(await countsOf([cleaning('a', 1), cleaning('b', 3, { repeatShots: null })])).toEqual([]);
    const grinders = LOG.grinders.map((grinder) => ({ ...grinder, archived: true }));
    expect(await countsOf([cleaning('a', 1)], { grinders })).toEqual([]);
  });

  test('comes through a backup, and starts again on both devices when one records it', async () => {
    const [here, there] = [await openApp({ ...LOG, events: [cleaning('a', 1)] }), await openApp()];
    await there.import(await here.backup(), 'replace');
    expect(await countsIn(there)).toMatchObject([{ text: '3 of 2 shots' }]);
    await there.database.write((sql) => saveEvent(sql, { event: cleaning('b', 3), draftId: 'b' }));
    await exchange(here, there);
    for (const app of [here, there]) expect(await countsIn(app)).toMatchObject([{ text: '1 of 2 shots' }]);
  });

  test('follows "Merge into…", falls back when its latest is deleted, and is put back by Undo', async () => {
    const app = await openApp({ ...LOG, events: [cleaning('a', 1), cleaning('b', 3)] });
    const upkeep = async () => (await app.database.enqueue(selectUpkeep)).map(({ item, event }) => [item.id, event.id]);
    const merged = await mergeInto(app, 'grinders', 'Flat', 'Hand');
    expect(await upkeep()).toEqual([['Hand', 'b']]);
    await app.dispatch(undo(merged.id));
    const deleted = await change(app, deleteItem, { kind: 'events', id: 'b' });
    expect(await upkeep()).toEqual([['Flat', 'a']]);
    await app.dispatch(undo(deleted.id));
    expect(await upkeep()).toEqual([['Flat', 'b']]);
  });

  test('gives its interval to a new event of that name on the same equipment', () => {
    const repeatOf = (values) => repeatOfSeries(anEvent({ name: 'CLEANED', ...values }), [cleaning('a', 1)]);
    expect(repeatOf({ grinderId: 'Flat' })).toEqual({ repeatShots: 2, repeatDays: null });
    expect(repeatOf({ grinderId: 'Hand' })).toEqual({});
  });

  test('needs a whole number, from 1', () => {
    expect(readForm('events', cleaning('a', 1), { repeatShots: '2.5', repeatDays: '0' }, 'C').errors).toEqual({
      repeatShots: 'Enter a whole number.',
      repeatDays: 'Number of days must be a number from 1 to 10,000.',
    });
  });
});
