// Two devices that import one sheet can give a row, or a bean, different ids.
import fc from 'fast-check';

import { deleteShots } from '@/redux/changes/changeSql';
import { undo } from '@/redux/changes/undoSlice';
import { freshApps } from '@/testing/freshApps';
import { edit, editItem, exportCsv, forgetImports, merge, send, shotsOf, tickingClock } from '@/testing/mergeSteps';
import { aBean } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

const SHEET = 'Date,Bean,Dose,Yield,Time\n2026-11-01,Kenia,18,36,27\n2026-11-02,Kenia,18,73,28\n';
const CORRECTED = SHEET.replace(',73,', ',37,');
const yieldsOf = async (app) => (await shotsOf(app)).map(({ yieldG }) => yieldG);
const secondOf = async (app) => (await shotsOf(app))[1];

async function imported(sheets, log) {
  const app = await openApp(log);
  for (const sheet of sheets) await merge(app, sheet);
  return app;
}

async function sendBothWays(first, second) {
  await send(first, second);
  await send(second, first);
}

describe.each(['ab', 'ba'])('merged in the order %s', (order) => {
  const sync = (a, b) => (order === 'ab' ? sendBothWays(a, b) : sendBothWays(b, a));

  test.each([
    ['this release', () => {}],
    ['release 1.0.0', forgetImports],
  ])('a corrected row is the shot that %s made of it on the other device', async (_, age) => {
    const [a, b] = [await imported([SHEET, CORRECTED]), await imported([CORRECTED])];
    age(b);
    await sync(a, b);
    for (const app of [a, b]) {
      expect((await merge(app, CORRECTED)).differences).toEqual([]);
      expect(await yieldsOf(app)).toEqual([36, 37]);
    }
  });

  test('what each device added to that shot stays, and later edits and corrections reach the other', async () => {
    const b = await imported([CORRECTED]);
    await edit(b, (await secondOf(b)).id, { overall: 5 });
    const a = await imported([SHEET, CORRECTED]);
    await edit(a, (await secondOf(a)).id, { notes: 'sweet' });
    await sync(a, b);
    for (const app of [a, b]) expect(await secondOf(app)).toMatchObject({ overall: 5, notes: 'sweet' });

    await edit(a, (await secondOf(a)).id, { notes: null });
    await merge(a, SHEET.replace(',73,', ',38,'));
    await sync(a, b);
    await merge(b, SHEET.replace(',73,', ',38,'));
    for (const app of [a, b]) expect(await shotsOf(app)).toMatchObject([{}, { yieldG: 38, overall: 5, notes: null }]);
  });

  test('a bean whose name was corrected is one bean', async () => {
    const renamed = SHEET.replaceAll('Kenia', 'Kenya');
    const [a, b] = [await imported([SHEET, renamed]), await imported([`${renamed}2026-11-03,Kenya,18,40,29\n`])];
    await sync(a, b);
    for (const app of [a, b])
      expect(await app.records()).toMatchObject({ beans: [{ name: 'Kenya' }], shots: [{}, {}, {}] });
  });

  test("the sheet's bean is the one that the other device had typed, and each fills the other's blanks", async () => {
    const a = await imported([SHEET], { beans: [aBean({ name: 'Kenia', origin: 'Nyeri' })] });
    const b = await imported([SHEET]);
    await editItem(b, 'beans', (await b.records()).beans[0].id, { process: 'Washed' });
    await sync(a, b);
    for (const app of [a, b])
      expect((await app.records()).beans).toMatchObject([{ origin: 'Nyeri', process: 'Washed' }]);
  });

  test('two bags that were typed stay two', async () => {
    const bagOf = (id, roastDate) => ({ beans: [aBean({ id, name: 'Kenia', roastDate })] });
    const [a, b] = [
      await imported([SHEET], bagOf('a', '2026-10-01')),
      await imported([SHEET], bagOf('b', '2026-10-20')),
    ];
    await sync(a, b);
    for (const app of [a, b]) expect((await app.records()).beans).toHaveLength(2);
  });

  describe('an unfinished row that has the old id of a finished one', () => {
    const rows = (...yields) =>
      `Date,Bean,Dose,Yield\n2026-11-13,Huila,18,35\n${yields.map((cell) => `2026-11-14,Huila,18,${cell}\n`).join('')}`;

    test('is not taken for it', async () => {
      const [a, b] = [await imported([rows(''), rows(36), rows(36, '')]), await imported([rows(36, '')])];
      await sync(a, b);
      await sync(a, b);
      for (const app of [a, b]) expect(await yieldsOf(app)).toEqual([35, 36, null]);
    });

    test('is not taken for it by a device that had it unfinished from a backup', async () => {
      const [a, b] = [await imported([rows('')]), await openApp()];
      await send(a, b);
      for (const sheet of [rows(36), rows(36, '')]) await merge(a, sheet);
      await sync(a, b);
      for (const app of [a, b]) expect(await yieldsOf(app)).toEqual([35, 36, null]);
    });
  });
});

test("the other device's CSV finds the shot too", async () => {
  const [a, b] = [await imported([SHEET, CORRECTED]), await imported([CORRECTED])];
  await send(a, b);
  await edit(a, (await secondOf(a)).id, { doseG: 20, yieldG: 44, timeS: 33, pulledAt: '2026-11-09T08:00:00.000Z' });
  await merge(b, await exportCsv(a));
  expect(await yieldsOf(b)).toEqual([36, 44]);
});

test('a change that came from the sheet by way of a backup is no edit against the next one', async () => {
  const withNote = (note) => `Date,Bean,Dose,Yield,Notes\n2026-11-01 07:10,Kenya,18,36,${note}\n`;
  const [a, b] = [await imported(['thin', 'sour'].map(withNote)), await imported([withNote('thin')])];
  await send(a, b);
  await merge(b, withNote('sweet'));
  expect(await shotsOf(b)).toMatchObject([{ notes: 'sweet' }]);
});

test('Undo of a deletion does not double the shot that the other device has brought back', async () => {
  const [a, b] = [await imported([SHEET, CORRECTED]), await imported([CORRECTED])];
  const { id } = await secondOf(b);
  const change = await b.database.write((sql) => deleteShots(sql, { ids: [id] }));
  await send(a, b);
  await b.dispatch(undo(change.id));
  expect(await yieldsOf(b)).toEqual([36, 37]);
});

test('devices that import a changing sheet at different times, and both before they merge, have a shot a row', async () => {
  const kind = fc.constantFrom('add', 'correct', 'correct', 'import', 'import', 'rate', 'send');
  const action = fc.record({ kind, device: fc.nat(1), pick: fc.nat(5) });
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 8, maxLength: 16 }), async (actions) => {
      const apps = [await openApp(), await openApp()];
      const yields = [20, 21];
      const sheet = () =>
        `Date,Bean,Dose,Yield\n${yields.map((cell, row) => `2026-11-${10 + row} 07:10,Kenya,18,${cell}\n`).join('')}`;
      const ends = [0, 1].map((device) => ({ kind: 'send', device }));
      for (const [turn, { kind, device, pick }] of [...actions, ...ends].entries()) {
        if (kind === 'add') yields.push(30 + turn);
        if (kind === 'correct') yields[pick % yields.length] = 30 + turn;
        if (kind === 'import') await merge(apps[device], sheet());
        const shot = kind === 'rate' && (await shotsOf(apps[device]))[pick];
        if (shot) await edit(apps[device], shot.id, { overall: 1 + (turn % 5) });
        if (kind !== 'send') continue;
        for (const app of apps) await merge(app, sheet());
        const [file, to] = [await apps[device].backup(), apps[1 - device]];
        await merge(to, file);
        const once = await to.records();
        await merge(to, file);
        expect([await yieldsOf(to), await to.records()]).toEqual([yields, once]);
      }
    }),
    { numRuns: 12 },
  );
});
