// What was deleted, or merged into another item, on one of two devices.
import { deleteItem, deleteShots } from '@/redux/changes/changeSql';
import { selectChanges } from '@/redux/changes/journalSql';
import { undo } from '@/redux/changes/undoSlice';
import { ADD_AGAIN } from '@/redux/model/readers/plan/addAgain';
import { ENTITIES } from '@/redux/model/records/records';
import { eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { freshApps } from '@/testing/freshApps';
import {
  change,
  editItem,
  exchange,
  exportCsv,
  merge,
  mergeChoosing,
  mergeInto,
  send,
  shownIn,
  tickingClock,
} from '@/testing/mergeSteps';
import { aBean, anEvent, anItem, aShot, contentOf } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

const LOG = {
  beans: [aBean({ id: 'kenia', name: 'Kenia', origin: 'Nyeri', notes: 'Plum' }), aBean({ id: 'kenya', name: 'Kenya' })],
  grinders: [anItem('grinders', { id: 'flat' })],
  shots: [aShot({ id: 'x', beanId: 'kenia', notes: 'Private words' }), aShot({ id: 'y', beanId: 'kenya' })],
  events: [anEvent({ id: 'burrs', grinderId: 'flat' })],
};
const twoDevices = async () => [await openApp(LOG), await openApp(LOG)];
const listsOf = async (app) => Object.values(await app.records());
const idsIn = async (app) => (await listsOf(app)).flatMap((list) => list.map(({ id }) => id)).sort();
const contentIn = async (app) => (await listsOf(app)).flat().map(contentOf);
const ALL = ['burrs', 'flat', 'kenia', 'kenya', 'x', 'y'];
const LEFT = ['kenya', 'y'];

async function afterDeletions() {
  const [a, b] = await twoDevices();
  await change(a, deleteShots, { ids: ['x'] });
  await change(a, deleteItem, { kind: 'beans', id: 'kenia' });
  await change(a, deleteItem, { kind: 'grinders', id: 'flat' });
  return [a, b];
}

describe('what was deleted here', () => {
  test('stays away and is counted, until it is asked for', async () => {
    const [a, b] = await afterDeletions();
    const { outcome } = await send(b, a);
    const leftOut = ENTITIES.filter((entity) => outcome.tallies[entity].leftOut === 1);
    expect([await idsIn(a), outcome.gone, leftOut]).toEqual([LEFT, 4, ['beans', 'grinders', 'shots', 'events']]);
    await merge(a, await b.backup(), { [ADD_AGAIN]: 'yes' });
    expect([await idsIn(a), shownIn(await send(a, b))]).toEqual([ALL, []]);
  });

  test('stays away from a CSV file too', async () => {
    const [a, b] = await afterDeletions();
    expect((await merge(a, await exportCsv(b))).outcome.tallies.shots.leftOut).toBe(1);
    expect(await idsIn(a)).toEqual(LEFT);
  });

  test('comes back when a new shot needs it', async () => {
    const [a, b] = await afterDeletions();
    await b.log(aShot({ id: 'z', beanId: 'kenia', grinderId: 'flat' }));
    await send(b, a);
    expect([await idsIn(a), await a.quarantine()]).toEqual([['burrs', 'flat', 'kenia', 'kenya', 'y', 'z'], []]);
  });

  test('leaves none of its content in a backup, and no marker after erasing', async () => {
    const [a] = await afterDeletions();
    const backup = String(await a.backup());
    expect(JSON.parse(backup).data.deletions).toContainEqual({
      entity: 'shots',
      id: 'x',
      decidedAt: expect.any(String),
    });
    expect(backup).not.toMatch(/Private words|Kenia/);
    await a.dispatch(eraseEverything());
    expect(JSON.parse(await a.backup()).data.deletions).toBeUndefined();
  });
});

describe('what was deleted on the other device', () => {
  test('stays unless the user deletes it too, and is offered once', async () => {
    const [a, b] = await afterDeletions();
    expect(shownIn(await send(a, b))).toEqual(Array(3).fill('deleted: '));
    expect([await idsIn(b), shownIn(await send(a, b))]).toEqual([ALL, []]);
    const next = await openApp();
    await next.import(await b.backup(), 'replace');
    expect(await idsIn(next)).toEqual(ALL);
  });

  test('goes when the user says so, which can be undone and then reaches the other device', async () => {
    const [a, b] = await afterDeletions();
    expect((await mergeChoosing(b, await a.backup(), 'delete')).outcome.deleted).toMatchObject({ shots: 1, beans: 1 });
    expect(await idsIn(b)).toEqual(LEFT);
    await b.dispatch(undo((await b.database.enqueue(selectChanges))[0].id));
    await send(b, a);
    expect([await idsIn(a), await idsIn(b)]).toEqual([ALL, ALL]);
  });

  test('stays with the shot that the user keeps', async () => {
    const [a, b] = await afterDeletions();
    await merge(b, await a.backup(), { 'beans kenia deleted': 'delete', 'grinders flat deleted': 'delete' });
    expect(await idsIn(b)).toEqual(['kenia', 'kenya', 'x', 'y']);
  });

  test('is not offered while a shot here uses it', async () => {
    const [a, b] = await afterDeletions();
    await b.log(aShot({ id: 'z', beanId: 'kenia' }));
    const { differences } = await mergeChoosing(b, await a.backup(), 'delete');
    expect(differences.map(({ local }) => local.id)).toEqual(['flat', 'x']);
    expect(await idsIn(b)).toEqual(['kenia', 'kenya', 'y', 'z']);
  });
});

describe('items that were merged on the other device', () => {
  test('are merged here too, with the shots that only this device has', async () => {
    const [a, b] = await twoDevices();
    await mergeInto(a, 'beans', 'kenia', 'kenya');
    await b.log(aShot({ id: 'z', beanId: 'kenia' }));
    expect((await send(a, b)).outcome.mergedItems).toEqual([{ name: 'Kenia', into: 'Kenya' }]);
    expect(await b.records()).toMatchObject({
      beans: [{ origin: 'Nyeri' }],
      shots: Array(3).fill({ beanId: 'kenya' }),
    });
  });

  test.each(['ab', 'ba'])('keep what was typed into either meanwhile, merged in the order %s', async (order) => {
    const [a, b] = await twoDevices();
    await editItem(b, 'beans', 'kenia', { origin: 'Kirinyaga', notes: 'Plum\nRest a week' });
    await mergeInto(a, 'beans', 'kenia', 'kenya');
    await editItem(b, 'beans', 'kenya', { process: 'Washed', notes: 'Currant' });
    await (order === 'ab' ? exchange(a, b) : exchange(b, a));
    const [bean] = (await a.records()).beans;
    expect(bean).toMatchObject({ name: 'Kenya', origin: 'Kirinyaga', process: 'Washed' });
    expect(bean.notes.split('\n').sort()).toEqual(['Currant', 'Plum', 'Rest a week']);
    expect(await contentIn(b)).toEqual(await contentIn(a));
  });
});

describe('a bean that was typed on both devices', () => {
  async function withTwins() {
    const typedAs = (id, values) => ({
      beans: [aBean({ id, roaster: 'Hill', roastDate: '2026-11-01', ...values })],
      shots: [aShot({ id: `of-${id}`, beanId: id })],
    });
    return [
      await openApp(typedAs('one', { origin: 'Kenya' })),
      await openApp(typedAs('two', { name: 'nyeri aa', price: 14 })),
    ];
  }

  test('can be joined, which then holds on both', async () => {
    const [a, b] = await withTwins();
    await mergeChoosing(a, await b.backup(), 'join');
    await send(a, b);
    for (const app of [a, b]) {
      const beans = [{ id: 'one', origin: 'Kenya', price: 14 }];
      expect(await app.records()).toMatchObject({ beans, shots: Array(2).fill({ beanId: 'one' }) });
    }
  });

  test('stays two unless the user joins them, and is offered once', async () => {
    const [a, b] = await withTwins();
    const plans = [...(await exchange(a, b)), await send(a, b)];
    expect(plans.map(({ differences }) => differences.map(({ offer }) => offer.topic))).toEqual([['twin'], [], []]);
    expect(await idsIn(a)).toEqual(['of-one', 'of-two', 'one', 'two']);
  });
});

test('a shot that is deleted too goes before its bean, which was merged', async () => {
  const [a, b] = await twoDevices();
  await change(a, deleteShots, { ids: ['x'] });
  await mergeInto(a, 'beans', 'kenia', 'kenya');
  await mergeChoosing(b, await a.backup(), 'delete');
  expect(await contentIn(b)).toEqual(await contentIn(a));
  await b.dispatch(undo((await b.database.enqueue(selectChanges))[0].id));
  expect((await b.records()).shots).toMatchObject(Array(2).fill({ beanId: 'kenya' }));
});
