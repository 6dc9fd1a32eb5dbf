// Where "Merge into…" and its Undo meet files, quarantine and another device.
import { deleteItem, setItems } from '@/redux/changes/changeSql';
import { undo } from '@/redux/changes/undoSlice';
import { ADD_AGAIN } from '@/redux/model/readers/plan/addAgain';
import { retryQuarantine } from '@/redux/transfer/quarantine/quarantineThunks';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import {
  bestsOf,
  correctItem,
  edit,
  editItem,
  forgetImports,
  merge,
  mergeInto,
  send,
  shotsOf,
  tickingClock,
} from '@/testing/mergeSteps';
import { aBean, anEvent, anItem, aShot } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

const shotOf = (beanId, day) => aShot({ id: `${beanId}-${day}`, beanId, pulledAt: `2026-11-1${day}T08:00:00.000Z` });
const LOG = {
  beans: ['kenia', 'kenya', 'nyeri'].map((id) => aBean({ id, name: id })),
  shots: [shotOf('kenia', 1), shotOf('kenia', 2), shotOf('kenya', 3)],
};
const beansOf = async (app) => (await app.records()).beans.map(({ name }) => name).sort();
const beansOfShots = async (app) => (await shotsOf(app)).map(({ bean }) => bean);
const idOf = async (app, name) => (await app.records()).beans.find((bean) => bean.name === name).id;

describe('a backup', () => {
  test('that names a merged item without listing it has its shots and events follow', async () => {
    const app = await openApp({ ...LOG, grinders: ['old', 'new'].map((id) => anItem('grinders', { id })) });
    await mergeInto(app, 'beans', 'kenia', 'kenya');
    await mergeInto(app, 'beans', 'kenya', 'nyeri');
    await mergeInto(app, 'grinders', 'old', 'new');
    await merge(app, backupOf({ shots: [shotOf('kenia', 4)], events: [anEvent({ grinderId: 'old' })] }));
    expect(await beansOfShots(app)).toEqual(Array(4).fill('nyeri'));
    expect([(await app.records()).events, await app.quarantine()]).toMatchObject([[{ grinderId: 'new' }], []]);
  });

  test('from before a merge changes nothing, and counts the item as left out', async () => {
    const app = await openApp(LOG);
    const old = await app.backup();
    await mergeInto(app, 'beans', 'kenia', 'kenya');
    const merged = await app.records();
    const { differences, outcome } = await merge(app, old);
    expect([differences, await app.records()]).toEqual([[], merged]);
    expect(outcome).toMatchObject({ gone: 0, tallies: { beans: { unchanged: 2, leftOut: 1 } } });
  });

  test('brings two merged beans back as one, when asked, once that one was deleted', async () => {
    const app = await openApp({ beans: [aBean({ id: 'kenia', origin: 'Nyeri' }), aBean({ id: 'kenya' })] });
    const old = await app.backup();
    await mergeInto(app, 'beans', 'kenia', 'kenya');
    await app.database.write((sql) => deleteItem(sql, { kind: 'beans', id: 'kenya' }));
    await merge(app, old);
    expect(await beansOf(app)).toEqual([]);
    await merge(app, old, { [ADD_AGAIN]: 'yes' });
    expect((await app.records()).beans).toMatchObject([{ id: 'kenya', origin: 'Nyeri' }]);
  });

  test('takes the merges to a new phone, and Replace drops those of the log that it replaces', async () => {
    const [app, next] = [await openApp(LOG), await openApp()];
    const old = await app.backup();
    await mergeInto(app, 'beans', 'kenia', 'kenya');
    expect(await next.preview(await app.backup())).toMatchObject({ notices: [], backup: { checksum: 'valid' } });
    await next.import(await app.backup(), 'replace');
    await merge(next, old);
    expect(await beansOf(next)).toEqual(['kenya', 'nyeri']);
    await next.import(backupOf({}), 'replace');
    await merge(next, old);
    expect(await beansOf(next)).toEqual(['kenia', 'kenya', 'nyeri']);
  });

  test('whose merges cannot be read, or go in a circle, costs no record', async () => {
    const app = await openApp();
    const decidedAt = '2026-12-01T08:00:00.000Z';
    const circle = [
      { entity: 'beans', id: 'kenia', intoId: 'kenya', decidedAt },
      { entity: 'beans', id: 'kenya', intoId: 'kenia', decidedAt },
    ];
    await merge(app, backupOf({ mergedItems: [null, { entity: 'shots', id: 7 }, ...circle] }));
    await merge(app, backupOf(LOG));
    expect(await beansOfShots(app)).toEqual(Array(3).fill('kenya'));
  });
});

describe('on another device', () => {
  test('an Undo arrives after its merge, and an older backup does not bring the merge back', async () => {
    const [a, b] = [await openApp(LOG), await openApp()];
    const change = await mergeInto(a, 'beans', 'kenia', 'kenya');
    const merged = await a.backup();
    await merge(b, merged);
    await a.dispatch(undo(change.id));
    await a.log(shotOf('kenia', 4));
    await send(a, b);
    await merge(b, merged);
    await edit(b, 'kenia-4', { overall: 4 });
    await send(b, a);
    for (const app of [a, b]) expect(await beansOfShots(app)).toEqual(['kenia', 'kenia', 'kenya', 'kenia']);
  });

  test('a shot that was rated or added meanwhile follows the others', async () => {
    const [a, b] = [await openApp(LOG), await openApp(LOG)];
    await mergeInto(a, 'beans', 'kenia', 'kenya');
    await edit(b, 'kenia-1', { overall: 5 });
    await b.log(shotOf('kenia', 4));
    await send(b, a);
    await send(a, b);
    expect(await beansOfShots(b)).toEqual(Array(4).fill('kenya'));
    expect((await shotsOf(b))[0].overall).toBe(5);
  });

  test('an earlier edit costs neither what a bean gained nor a move of many shots, which can be moved back', async () => {
    const log = { ...LOG, beans: LOG.beans.with(0, { ...LOG.beans[0], origin: 'Nyeri' }) };
    const [a, b] = [await openApp(log), await openApp(log)];
    const move = (app, beans) =>
      app.database.write((sql) => setItems(sql, { selection: { ids: ['kenya-3'] }, ids: { beans } }));
    await editItem(b, 'beans', 'kenya', { process: 'Washed' });
    await edit(b, 'kenya-3', { overall: 5 });
    await mergeInto(a, 'beans', 'kenia', 'kenya');
    await move(a, 'nyeri');
    await send(b, a);
    await send(a, b);
    for (const app of [a, b]) {
      expect((await app.records()).beans.at(-2)).toMatchObject({ origin: 'Nyeri', process: 'Washed' });
      expect((await shotsOf(app))[2]).toMatchObject({ overall: 5, bean: 'nyeri' });
    }
    await move(b, 'kenya');
    await send(b, a);
    expect((await shotsOf(a))[2].bean).toBe('kenya');
  });

  test('the best that was chosen of two is the best there too', async () => {
    const log = { ...LOG, shots: LOG.shots.slice(1).map((shot) => ({ ...shot, isPersonalBest: true })) };
    const [a, b] = [await openApp(log), await openApp(log)];
    await mergeInto(a, 'beans', 'kenia', 'kenya', 'kenia-2');
    await send(a, b);
    expect([await beansOfShots(b), await bestsOf(b)]).toEqual([['kenya', 'kenya'], ['kenia-2']]);
  });

  test('the same merge adds the notes once', async () => {
    const log = { beans: LOG.beans.map((bean) => ({ ...bean, notes: `Of ${bean.id}` })) };
    const [a, b] = [await openApp(log), await openApp(log)];
    await mergeInto(a, 'beans', 'kenia', 'kenya');
    await mergeInto(b, 'beans', 'kenia', 'kenya');
    await send(a, b);
    expect((await b.records()).beans[0].notes).toBe('Of kenya\nOf kenia');
  });

  test('the opposite merge costs no shot, and the later of the two holds', async () => {
    const [a, b] = [await openApp(LOG), await openApp(LOG)];
    await mergeInto(a, 'beans', 'kenia', 'kenya');
    await mergeInto(b, 'beans', 'kenya', 'kenia');
    for (const [from, to] of [
      [b, a],
      [a, b],
      [b, a],
    ])
      await send(from, to);
    expect([await beansOfShots(a), await beansOfShots(b)]).toEqual([Array(3).fill('kenia'), Array(3).fill('kenia')]);
  });
});

const SHEET = 'Date,Bean,Dose,Yield\n2026-11-01,Kenia,18,36\n2026-11-02,Kenya,18,37\n';

async function mergedAfter(file, age = () => {}) {
  const app = await openApp();
  await merge(app, file);
  age(app);
  const backup = await app.backup();
  const change = await mergeInto(app, 'beans', await idOf(app, 'Kenia'), await idOf(app, 'Kenya'));
  return { app, backup, change };
}

test.each([
  ['this release', undefined],
  ['release 1.0.0', forgetImports],
])('a sheet that %s imported neither undoes a merge nor outlasts its Undo', async (_, age) => {
  const { app, backup, change } = await mergedAfter(SHEET, age);
  const longer = `${SHEET}2026-11-03,Kenia,18,38\n`;
  for (const file of [longer, longer, backup]) await merge(app, file);
  expect([await beansOf(app), await beansOfShots(app)]).toEqual([['Kenya'], Array(3).fill('Kenya')]);
  await app.dispatch(undo(change.id));
  await merge(app, `${longer}2026-11-04,Kenia,18,39\n`);
  expect(await beansOfShots(app)).toEqual(['Kenia', 'Kenya', 'Kenia', 'Kenia']);
});

describe('a quarantined row whose bean is then merged', () => {
  const withBadRow = `${SHEET}2026-11-31,Kenia,18,38\n`;

  test('has the other bean in its form', async () => {
    const { app } = await mergedAfter(withBadRow);
    await correctItem(app, (await app.quarantine())[0], { pulledAt: '2026-11-30T07:10' });
    await merge(app, withBadRow);
    expect([await beansOfShots(app), await app.quarantine()]).toEqual([Array(3).fill('Kenya'), []]);
  });

  test('leaves quarantine when the sheet is put right', async () => {
    const { app } = await mergedAfter(withBadRow);
    await merge(app, withBadRow.replace('11-31', '11-30'));
    expect([await beansOfShots(app), await app.quarantine()]).toEqual([Array(3).fill('Kenya'), []]);
  });

  test('is added by Retry all', async () => {
    const app = await openApp();
    await merge(app, backupOf({ shots: [shotOf('kenia', 4)] }));
    await merge(app, backupOf(LOG));
    await mergeInto(app, 'beans', 'kenia', 'kenya');
    expect(await app.dispatch(retryQuarantine())).toMatchObject({ added: 1 });
    expect([await beansOfShots(app), await app.quarantine()]).toEqual([Array(4).fill('kenya'), []]);
  });
});

test('a quarantined version of a bean that is then merged can still be added', async () => {
  const app = await openApp(LOG);
  await merge(app, backupOf({ beans: [{ ...LOG.beans[0], price: -1, updatedAt: '2026-12-20T08:00:00.000Z' }] }));
  await mergeInto(app, 'beans', 'kenia', 'kenya');
  await correctItem(app, (await app.quarantine())[0], { price: '12' });
  expect([await beansOf(app), await app.quarantine()]).toEqual([['kenia', 'kenya', 'nyeri'], []]);
});
