import omit from 'lodash/omit';

import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import {
  bestsOf,
  edit,
  editItem,
  exportCsv,
  mark,
  merge,
  mergeChoosing,
  send,
  tickingClock,
} from '@/testing/mergeSteps';
import { aBean, anItem, aShot } from '@/testing/records';
import { applyImport } from './importThunks';

const { openApp } = freshApps();
tickingClock();

const on = (day) => `2026-11-${day}T08:00:00.000Z`;
const shotOn = (day, values) => aShot({ pulledAt: on(day), createdAt: on(day), updatedAt: on(day), ...values });
const [X, Y] = [shotOn(10, { id: 'x', notes: 'first', isPersonalBest: true }), shotOn(11, { id: 'y' })];
const beans = [aBean()];
const twoDevices = async (log = { beans, shots: [X, Y] }) => [await openApp(log), await openApp(log)];
const shotOf = async (app, id) => (await app.records()).shots.find((shot) => shot.id === id);

describe('a mark of personal best', () => {
  test('stays when the other device rates that shot later, and each device keeps its own', async () => {
    const [a, b] = await twoDevices();
    await mark(a, 'y');
    await edit(b, 'y', { overall: 4 });
    expect((await send(b, a)).outcome.conflicts).toMatchObject([{ beanName: 'Nyeri AA', keeps: 'local' }]);
    expect(await shotOf(a, 'y')).toMatchObject({ overall: 4, isPersonalBest: true });
    expect((await send(a, b)).outcome.conflicts).toHaveLength(1);
    expect([await bestsOf(a), await bestsOf(b)]).toEqual([['y'], ['x']]);
  });

  test('does not undo an earlier edit on the other device', async () => {
    const [a, b] = await twoDevices();
    await edit(a, 'x', { notes: 'edited' });
    await mark(b, 'y');
    expect((await send(b, a)).outcome.conflicts).toHaveLength(1);
    await send(a, b);
    expect([(await shotOf(a, 'x')).notes, (await shotOf(b, 'x')).notes]).toEqual(['edited', 'edited']);
  });

  test('reaches a bean that has none, and the preview shows it', async () => {
    const [a, b] = await twoDevices({ beans, shots: [Y] });
    await mark(b, 'y');
    const { differences, outcome } = await send(b, a);
    expect(differences).toMatchObject([{ local: Y, offered: { isPersonalBest: true } }]);
    expect([outcome.tallies.shots.updated, await shotOf(a, 'y')]).toMatchObject([1, { ...Y, isPersonalBest: true }]);
  });

  test('stays with its bean when the shot moves to another', async () => {
    const log = { beans: [aBean(), aBean({ id: 'other' })], shots: [X, Y] };
    const [a, b] = await twoDevices(log);
    await mark(b, 'y');
    await edit(b, 'x', { beanId: 'other' });
    await send(b, a);
    expect([(await shotOf(a, 'x')).beanId, await bestsOf(a)]).toEqual(['other', ['y']]);
  });
});

describe('an item made from its name in our CSV', () => {
  const details = { origin: 'Kenya', process: 'Washed', bagWeightG: 250, notes: 'Rest a week' };
  const log = {
    beans: [aBean(details)],
    grinders: [anItem('grinders', { model: 'DF64', archived: true })],
    shots: [{ ...Y, grinderId: 'grinders' }],
  };
  async function withBareItems() {
    const [a, b] = [await openApp(log), await openApp()];
    await merge(b, await exportCsv(a));
    return { a, b };
  }

  test.each(['ab', 'ba'])('gives way to the full record, merged in the order %s', async ([first, second]) => {
    const apps = await withBareItems();
    await send(apps[first], apps[second]);
    await send(apps[second], apps[first]);
    for (const app of Object.values(apps)) expect(await app.records()).toMatchObject(log);
  });

  test('brings only what was typed into it since, and can be cleared afterwards', async () => {
    const { a, b } = await withBareItems();
    await editItem(b, 'beans', 'bean', { roastLevel: 'light' });
    await send(b, a);
    await send(a, b);
    for (const app of [a, b]) expect((await app.records()).beans).toMatchObject([{ ...details, roastLevel: 'light' }]);
    await editItem(b, 'beans', 'bean', { notes: null });
    await send(b, a);
    expect((await a.records()).beans[0].notes).toBeNull();
  });
});

test('a link to an unknown previous bag is no blank to fill, however often it is merged', async () => {
  const app = await openApp({ beans });
  await merge(app, backupOf({ beans: [aBean({ previousBagId: 'gone', createdAt: on(20), updatedAt: on(20) })] }));
  expect((await app.records()).beans).toEqual(beans);
});

describe('keys', () => {
  const added = ['bagWeightG', 'pressureBar', 'grinderRpm', 'firstDripS', 'tdsPercent'];
  const measured = { pressureBar: 9, grinderRpm: 800, firstDripS: 7, tdsPercent: 9.5 };
  const log = { beans: [aBean({ bagWeightG: 250 })], shots: [{ ...Y, ...measured }] };
  const newer = (record) => ({ ...record, notes: 'newer', updatedAt: on(20) });

  test('an absent one leaves the local value, and null clears it', async () => {
    const [a, b] = await twoDevices(log);
    await merge(a, backupOf({ beans: [omit(newer(aBean()), added)], shots: [omit(newer(Y), added)] }));
    expect(await a.records()).toMatchObject({ beans: log.beans.map(newer), shots: log.shots.map(newer) });
    await merge(b, backupOf({ beans: [newer(aBean())], shots: [newer(Y)] }));
    expect(await b.records()).toMatchObject({ beans: [{ bagWeightG: null }], shots: [{ pressureBar: null }] });
  });

  test('unknown ones are named, and known ones are not', async () => {
    const app = await openApp(log);
    const file = backupOf({ beans: [aBean({ altitude: 1800 })], shots: [aShot({ flow: 2 })], water: [] });
    expect((await app.preview(file)).notices).toEqual([
      '3 unknown keys are not imported: water, beans.altitude, shots.flow',
    ]);
    expect(Object.keys(JSON.parse(await app.backup()).data.shots[0])).toHaveLength(ENTITY_FIELDS.shots.length);
    expect((await app.preview(await app.backup())).notices).toEqual([]);
  });

  test('quarantine keeps a record as the file has it', async () => {
    const app = await openApp({ beans });
    const times = { pulledAt: '2026-11-14T07:10+01:00', createdAt: on(14), updatedAt: on(14) };
    const shots = [
      { id: 'twin', beanId: 'bean', flow: 1, ...times },
      { id: 'twin', beanId: 'bean', flow: 2, ...times, updatedAt: on(15) },
      { id: 'stray', beanId: 'gone', flow: 3, ...times },
    ];
    await app.import(backupOf({ shots }));
    expect((await app.quarantine()).map(({ rawJson }) => JSON.parse(rawJson))).toEqual([shots[0], shots[2]]);
  });
});

describe('the preview', () => {
  const file = backupOf({
    shots: [
      { ...X, notes: 'older', updatedAt: on('01') },
      { ...Y, doseG: 18, updatedAt: '2062-01-01T08:00:00.000Z' },
    ],
  });

  test('has both values of what changes and of what stays, and counts times in the future', async () => {
    const { differences, outcome } = (await (await openApp({ beans, shots: [X, Y] })).preview(file)).merge;
    expect(differences).toMatchObject([
      { local: { notes: 'first' }, offered: { notes: 'older' }, result: X },
      { local: { doseG: null }, offered: { doseG: 18 }, result: { doseG: 18 } },
    ]);
    expect(outcome.future).toEqual({ count: 1, latest: '2062-01-01T08:00:00.000Z' });
  });

  test('gives way to an edit that was saved after it', async () => {
    const app = await openApp({ beans, shots: [Y] });
    const preview = await app.preview(backupOf({ shots: [{ ...Y, notes: 'file', updatedAt: on(20) }] }));
    await edit(app, 'y', { notes: 'since' });
    await app.dispatch(applyImport(preview, 'merge'));
    expect((await shotOf(app, 'y')).notes).toBe('since');
  });

  test.each([
    ['local', [{ notes: 'first' }, { doseG: null }]],
    ['file', [{ notes: 'older' }, { doseG: 18 }]],
  ])('takes the choice %s, which holds in the next merge', async (choice, shots) => {
    const app = await openApp({ beans, shots: [X, Y] });
    await mergeChoosing(app, file, choice);
    await merge(app, file);
    expect((await app.records()).shots).toMatchObject(shots);
  });
});
