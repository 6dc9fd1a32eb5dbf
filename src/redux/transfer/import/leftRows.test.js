// Rows that leave a sheet, and new rows that may be their corrections, on one device and on two.
import fc from 'fast-check';

import { deleteShots } from '@/redux/changes/changeSql';
import { addDays } from '@/redux/model/values/time';
import { freshApps } from '@/testing/freshApps';
import { edit, forgetImports, merge, mergeChoosing, send, shotsOf, tickingClock } from '@/testing/mergeSteps';

const { openApp } = freshApps();
tickingClock();

const ROWS = [
  '2026-11-01,Kenya,18,36,27,thin,2',
  '2026-11-02,Kenya,18,73,28,sweet,4',
  '2026-11-03,Kenya,18,38,29,long,3',
  '2026-11-04,Kenya,18,39,30,milk,3',
];
const sheetOf = (rows) => ['Date,Bean,Dose,Yield,Time,Notes,Rating', ...rows].join('\n');
const SHEET = sheetOf(ROWS);
const CORRECTED = sheetOf(ROWS.with(1, '2026-11-20,Kenya,18,37,28,sweet,4'));
const AGES = [
  ['this release', () => {}],
  ['release 1.0.0', forgetImports],
];

const yieldsOf = async (app) => (await shotsOf(app)).map(({ yieldG }) => yieldG).sort();
const planOf = async (app, file) => (await app.preview(file)).merge;
const openIn = async (app, file) => (await planOf(app, file)).differences.filter(({ offer }) => !offer.choice);

async function imported(file, age = () => {}) {
  const app = await openApp();
  await merge(app, file);
  age(app);
  return app;
}

describe.each(AGES)('in a sheet that %s imported', (_, age) => {
  test.each([
    ['its date and one figure', '2026-11-20,Kenya,18,37,28,sweet,4'],
    ['its date and every figure', '2026-10-20,Kenya,19,37,31,sweet,4'],
    ['all of it', '2026-11-20,Huila,19,37,31,,5'],
  ])('a row with %s corrected is asked about, and stays one shot', async (_name, row) => {
    const app = await imported(SHEET, age);
    const { id } = (await shotsOf(app))[1];
    const corrected = sheetOf(ROWS.with(1, row));
    expect(await openIn(app, corrected)).toMatchObject([{ local: { id }, offered: { yieldG: 37 } }]);
    expect((await planOf(app, corrected)).outcome.leftRows).toBe(1);
    await mergeChoosing(app, corrected, 'file');
    expect(await yieldsOf(app)).toEqual([36, 37, 38, 39]);
    expect((await merge(app, corrected)).differences).toEqual([]);
  });

  test('each of several corrected rows is offered its own shot, and a new row none', async () => {
    const app = await imported(SHEET, age);
    const rows = ROWS.slice(1).map((row) => row.replace('-11-', '-12-').replace(',18,', ',19,'));
    const open = await openIn(app, sheetOf([ROWS[0], ...rows, '2026-12-05,Kenya,19,40,31,new,5']));
    expect(open.map(({ local, record }) => `${local.notes} ${record.notes}`)).toEqual([
      'sweet sweet',
      'long long',
      'milk milk',
    ]);
  });

  test('a row that has left is counted once, and its shot stays', async () => {
    const app = await imported(SHEET, age);
    const shorter = sheetOf(ROWS.slice(1));
    expect((await merge(app, shorter)).outcome.leftRows).toBe(1);
    expect((await merge(app, shorter)).outcome.leftRows).toBe(0);
    expect((await merge(app, `${shorter}\n2026-11-05,Kenya,18,40,31,new,5`)).differences).toEqual([]);
    expect(await openIn(app, sheetOf(['2026-12-05,Huila,17,35,25,office,5']))).toEqual([]);
    expect((await merge(app, SHEET)).differences).toEqual([]);
    expect(await yieldsOf(app)).toEqual([36, 38, 39, 40, 73]);
  });

  test.each([1, 3])('"Keep both" is not asked again once %i of four rows were replaced', async (count) => {
    const app = await imported(SHEET, age);
    const rows = ROWS.map((row, index) => (index < count ? `2026-12-0${index + 1},Kenya,18,4${index},20,,` : row));
    expect((await mergeChoosing(app, sheetOf(rows), 'both')).outcome.leftRows).toBe(count);
    expect((await merge(app, sheetOf([...rows, '2026-12-09,Kenya,18,50,31,new,5']))).differences).toEqual([]);
    expect(await shotsOf(app)).toHaveLength(5 + count);
  });
});

test('a sheet that was cut down to its last row is asked about once', async () => {
  const app = await imported(SHEET);
  expect((await merge(app, sheetOf([ROWS[3]]))).outcome.leftRows).toBe(3);
  const { outcome, differences } = await merge(app, sheetOf([ROWS[3], '2026-11-05,Kenya,18,40,31,new,5']));
  expect([outcome.leftRows, differences]).toEqual([0, []]);
});

test('a correction of most rows can be taken back in the sheet', async () => {
  const app = await imported(SHEET);
  await mergeChoosing(app, SHEET.replace(/,(73|38|39),/g, ',$1.5,'), 'file');
  await merge(app, SHEET.replace(/,(38|39),/g, ',$1.5,'));
  expect(await yieldsOf(app)).toEqual([36, 38.5, 39.5, 73]);
});

test('every row of a long sheet whose dates and figures were corrected is asked about', async () => {
  const rows = (year, dose) =>
    Array.from({ length: 600 }, (_, day) => `${addDays(`${year}-01-01`, day)},Kenya,${dose},${30 + day / 10},28,,`);
  const app = await imported(sheetOf([ROWS[0], ...rows(2020, 17)]));
  expect(await openIn(app, sheetOf([ROWS[0], ...rows(2023, 18)]))).toHaveLength(600);
});

test('a row whose shot was deleted here is not counted as left, and hides no new row', async () => {
  const app = await imported(SHEET);
  const { id } = (await shotsOf(app))[0];
  await app.database.write((sql) => deleteShots(sql, { ids: [id] }));
  const { outcome } = await merge(app, sheetOf([...ROWS.slice(1), '2026-11-05,Kenya,18,40,31,new,5']));
  expect(outcome).toMatchObject({ leftRows: 0, tallies: { shots: { added: 1 } } });
});

test('a row that is cut from the sheet, and comes back corrected later, is asked about', async () => {
  const app = await imported(SHEET);
  await merge(app, sheetOf(ROWS.toSpliced(1, 1)));
  await mergeChoosing(app, SHEET.replace(',73,', ',37,'), 'file');
  expect(await yieldsOf(app)).toEqual([36, 37, 38, 39]);
});

test('however rows are added, removed and corrected, each row that the sheet ever had is one shot', () => {
  const values = fc.record({
    day: fc.integer({ min: 1, max: 4 }),
    yieldG: fc.constantFrom(36, 36, 37),
    timeS: fc.constantFrom(27, 28),
  });
  const change = fc.record({ kind: fc.constantFrom('add', 'add', 'correct', 'remove'), pick: fc.nat(8), values });
  const sheet = (rows) =>
    sheetOf([ROWS[3], ...rows.map((row) => `2026-10-0${row.day},Kenya,18,${row.yieldG},${row.timeS},${row.notes},`)]);
  return fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 6, maxLength: 12 }), async (changes) => {
      const [app, rows, all] = [await imported(sheet([])), [], []];
      for (const [turn, { kind, pick, values: given }] of changes.entries()) {
        if (kind === 'add' || rows.length === 0) {
          all.push({ ...given, notes: `row ${turn}` });
          rows.splice(pick, 0, all.at(-1));
        } else if (kind === 'correct') Object.assign(rows[pick % rows.length], given);
        else rows.splice(pick % rows.length, 1);
        const answers = (await openIn(app, sheet(rows))).map(({ offer, local, record }) => [
          offer.id,
          local.notes === record.notes ? 'file' : 'both',
        ]);
        await merge(app, sheet(rows), Object.fromEntries(answers));
        const shots = (await shotsOf(app)).slice(0, -1).map((shot) => ({ ...shot, day: Number(shot.pulledAt[9]) }));
        const texts = (list) => list.map(({ notes, day, yieldG, timeS }) => [notes, day, yieldG, timeS].join()).sort();
        expect(texts(shots)).toEqual(texts(all));
      }
    }),
    { numRuns: 20 },
  );
});

describe.each(AGES)('two devices on which %s imported a sheet', (_, age) => {
  describe.each([
    ['a figure', SHEET.replace(',73,', ',37,')],
    ['a date and a figure', CORRECTED],
  ])('before and after %s was corrected', (_name, corrected) => {
    const devices = async () => [await imported(SHEET, age), await imported(corrected, age)];

    test.each([
      ['old', 'file'],
      ['new', 'local'],
    ])('are asked once, on the one with the %s row, and keep one shot', async (side, choice) => {
      const [a, b] = await devices();
      const [here, there] = side === 'old' ? [a, b] : [b, a];
      await edit(here, (await shotsOf(here)).find(({ notes }) => notes === 'sweet').id, { tempC: 92 });
      await edit(there, (await shotsOf(there)).find(({ notes }) => notes === 'sweet').id, { tdsPercent: 9 });
      const file = await there.backup();
      const [{ offer }, ...others] = await openIn(here, file);
      expect([offer.choices, others]).toEqual([['local', 'file', 'both'], []]);
      await merge(here, file, { [offer.id]: choice });
      await merge(here, file);
      await send(here, there);
      await send(there, here);
      for (const app of [a, b]) {
        await merge(app, corrected);
        expect(await yieldsOf(app)).toEqual([36, 37, 38, 39]);
        expect(await shotsOf(app)).toContainEqual(expect.objectContaining({ yieldG: 37, tempC: 92, tdsPercent: 9 }));
      }
    });

    test('both follow the next correction of that row', async () => {
      const [a, b] = await devices();
      await mergeChoosing(a, await b.backup(), 'file');
      await send(a, b);
      for (const app of [a, b]) {
        await merge(app, corrected);
        await merge(app, corrected.replace(',37,', ',35,'));
        expect(await yieldsOf(app)).toEqual([35, 36, 38, 39]);
      }
    });

    test('can keep both', async () => {
      const [a, b] = await devices();
      await mergeChoosing(a, await b.backup(), 'both');
      await send(b, a);
      await send(a, b);
      for (const app of [a, b]) expect(await yieldsOf(app)).toEqual([36, 37, 38, 39, 73]);
    });
  });

  test.each([
    ['that has only grown since', `${SHEET}\n2026-11-05,Kenya,18,40,31,new,5`],
    ['each, of other days', sheetOf(['2026-12-05,Kenya,18,36,27,office,5'])],
  ])('%s are not asked', async (_name, other) => {
    const [a, b] = [await imported(SHEET, age), await imported(other, age)];
    await send(b, a);
    await send(a, b);
    for (const app of [a, b]) expect(await shotsOf(app)).toHaveLength(5);
  });
});
