// A second import must not take one sheet for another, nor change what its rows do not say.
import fc from 'fast-check';

import { deleteShots } from '@/redux/changes/changeSql';
import { saveItem } from '@/redux/library/librarySql';
import { freshApps } from '@/testing/freshApps';
import { edit, editItem, exportCsv, forgetImports, merge, shotsOf, tickingClock } from '@/testing/mergeSteps';
import { readLog } from '@/testing/readLog';
import { aBean, anItem, aShot } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

const lines = (...rows) => rows.flat().join('\n');
const valuesOf = async (app, key) => (await shotsOf(app)).map((shot) => shot[key]);
const isAsked = async (app, file, answers) => (await app.preview(file, answers)).merge.isOpen;
const AGES = [
  ['this release', () => {}],
  ['release 1.0.0', forgetImports],
];

/** Merges a file, with one choice for all that is asked, round after round. */
async function mergeAnswering(app, file, choice, given = {}) {
  const answers = { ...given };
  for (;;) {
    const open = (await app.preview(file, answers)).merge.differences.filter(({ offer }) => offer?.choice === null);
    if (open.length === 0) return merge(app, file, answers);
    for (const { offer } of open) answers[offer.id] = choice;
  }
}

async function imported(file, { log, answers, age = () => {} } = {}) {
  const app = await openApp(log);
  await merge(app, file, answers);
  age(app);
  return app;
}

describe.each(AGES)('another sheet that shares rows with one that %s imported', (_, age) => {
  const sheetOf = (header, cell, times) =>
    lines(
      `Date,Bean,Dose,Yield,Time,${header}`,
      times.map((time, index) => `2026-11-0${index + 1},Kenya,18,36,${time},${cell}`),
    );

  test.each([
    ['another machine', sheetOf('Machine', 'Flair', [28, 30, 31]), sheetOf('Machine', 'Gaggia', [28, 26, 25])],
    ['another grinder alone', sheetOf('Grinder', 'Niche', [28, 28, 28]), sheetOf('Grinder', 'Kinu', [28, 28, 28])],
    ['other notes', sheetOf('Notes', 'home', [28, 30, 31]), sheetOf('Notes', 'office', [28, 26, 25])],
  ])('with %s is asked about, and both can be kept and corrected', async (_name, first, second) => {
    const app = await imported(first, { age });
    const before = await shotsOf(app);
    expect(await isAsked(app, second)).toBe(true);
    await mergeAnswering(app, second, 'both');
    const both = await shotsOf(app);
    expect(both).toEqual(expect.arrayContaining(before));
    expect(both).toHaveLength(6);

    for (const file of [first, second, first]) expect((await merge(app, file)).differences).toEqual([]);
    expect(await shotsOf(app)).toEqual(both);
    await merge(app, second.replace(/Time,.*/, '$&,Rating').replace(/11-01.*/, '$&,4'));
    expect(await shotsOf(app)).toEqual(expect.arrayContaining([...before, expect.objectContaining({ overall: 4 })]));
    expect(await shotsOf(app)).toHaveLength(6);
  });

  test('overwrites nothing unasked, even with one row that is the same in all', async () => {
    const app = await imported(sheetOf('Grind', 11, [28, 30, 31, 32]), { age });
    expect(await isAsked(app, sheetOf('Grind', 11, [28, 26]))).toBe(true);
  });
});

describe('another answer about the dates', () => {
  const fileOf = (dates) =>
    lines(
      'Date,Bean,Dose,Yield',
      dates.map((date, index) => `${date},Kenya,18,${36 + index}`),
    );
  const NUMERIC = fileOf(['03/04/2026', '05/04/2026', '06/04/2026']);
  const [MDY, DMY] = [{ 'date-order': 'mdy' }, { 'date-order': 'dmy' }];

  describe.each(AGES)('than %s had', (_, age) =>
    test.each([
      ['day or month', NUMERIC, MDY, DMY],
      ['year', fileOf(['3 Apr', '5 Apr', '6 Apr']), { year: '2024' }, { year: '2026' }],
      ['year first', fileOf(['26-04-03', '26-04-05', '26-04-06']), DMY, { 'date-order': 'ymd' }],
    ])('on %s is asked about, and corrects the shots', async (_name, file, answers, right) => {
      const app = await imported(file, { answers, age });
      const ids = await valuesOf(app, 'id');
      expect(await isAsked(app, file, right)).toBe(true);
      await mergeAnswering(app, file, 'file', right);
      expect(await shotsOf(app)).toMatchObject(
        [3, 5, 6].map((day, index) => ({ id: ids[index], pulledAt: expect.stringContaining(`2026-04-0${day}`) })),
      );
      expect((await merge(app, file, right)).differences).toEqual([]);
    }),
  );

  test('doubles no row that was corrected too, and brings back none that was deleted', async () => {
    const app = await imported(`${NUMERIC}\n07/04/2026,Kenya,18,73`, { answers: MDY });
    const [id] = await valuesOf(app, 'id');
    await app.database.write((sql) => deleteShots(sql, { ids: [id] }));
    await mergeAnswering(app, `${NUMERIC}\n07/04/2026,Kenya,18,39\n13/04/2026,Kenya,18,40`, 'file');
    expect(await valuesOf(app, 'yieldG')).toEqual([37, 38, 39, 40]);
  });
});

describe('a column that is removed', () => {
  const COLUMNS = { Notes: ['Next: finer', 'thin'], Water: ['soft', 'hard'], Rating: ['7/10', '8/10'] };
  const sheetOf = (columns) =>
    lines(
      ['Date,Bean,Dose', ...Object.keys(columns)].join(),
      [0, 1].map((row) =>
        [`2026-11-0${row + 1},Kenya,18`, ...Object.values(columns).map((cells) => cells[row])].join(),
      ),
    );
  const without = (header) => Object.fromEntries(Object.entries(COLUMNS).filter(([key]) => key !== header));

  describe.each(AGES)('after %s imported it', (_, age) =>
    test.each(Object.keys(COLUMNS))('takes nothing from the notes: %s', async (header) => {
      const app = await imported(sheetOf(COLUMNS), { age });
      const before = await shotsOf(app);
      for (let round = 0; round < 2; round += 1) await merge(app, sheetOf(without(header)));
      expect(await shotsOf(app)).toEqual(before);
    }),
  );

  test.each(AGES)('and added again after %s imported the rest joins the notes unasked', async (_, age) => {
    const app = await imported(sheetOf(without('Water')), { age });
    await merge(app, sheetOf(COLUMNS));
    expect((await valuesOf(app, 'notes'))[1]).toBe('thin\nOverall: 8 of 10\nWater: hard');
  });

  test('leaves the other parts of the notes to follow the sheet', async () => {
    const app = await imported(sheetOf(COLUMNS));
    await merge(app, sheetOf(without('Water')));
    await merge(app, sheetOf({ ...without('Water'), Notes: ['sweet', 'thin'] }));
    expect((await valuesOf(app, 'notes'))[0]).toBe('sweet\nOverall: 7 of 10\nWater: soft');
    await merge(app, sheetOf({ ...COLUMNS, Notes: ['sweet', 'thin'], Water: ['', 'hard'] }));
    expect((await valuesOf(app, 'notes'))[0]).toBe('sweet\nOverall: 7 of 10');
  });

  test('and comes back under another header is in the notes once', async () => {
    const app = await imported(sheetOf({ Water: COLUMNS.Water }));
    await mergeAnswering(app, sheetOf({ Wasser: COLUMNS.Water }), 'file');
    expect(await valuesOf(app, 'notes')).toEqual(['Wasser: soft', 'Wasser: hard']);
  });
});

describe('a name that is changed in one row of our own CSV', () => {
  const log = {
    beans: [
      aBean({ id: 'kenya', name: 'Kenya', roaster: 'Quay' }),
      aBean({ id: 'guji', name: 'Guji', roaster: 'Onyx' }),
    ],
    grinders: [anItem('grinders', { id: 'niche', name: 'Niche' }), anItem('grinders', { id: 'kinu', name: 'Kinu' })],
    shots: ['kenya', 'kenya', 'guji'].map((beanId, index) =>
      aShot({ id: `shot${index}`, beanId, grinderId: 'niche', pulledAt: `2026-11-0${index + 1}T07:00:00.000Z` }),
    ),
  };
  const rowOf = (csv, index) => csv.split('\r\n').find((line) => line.includes(`shot${index}`));
  const changed = (csv, index, from, to) => csv.replace(rowOf(csv, index), (row) => row.replace(from, to));
  const namesOf = async (app, kind) => (await app.records())[kind].map(({ name }) => name).sort();

  test.each([0, 1])('moves that shot alone (row %i)', async (index) => {
    const app = await openApp(log);
    const csv = changed(changed(await exportCsv(app), index, 'Kenya', 'Guji'), index, 'Niche', 'Kinu');
    await merge(app, csv);
    const expected = log.shots.with(index, { beanId: 'guji', grinderId: 'kinu' });
    expect(await shotsOf(app)).toMatchObject(expected);
    expect([await namesOf(app, 'beans'), await namesOf(app, 'grinders')]).toEqual([
      ['Guji', 'Kenya'],
      ['Kinu', 'Niche'],
    ]);
    expect((await merge(app, csv)).differences).toEqual([]);

    const other = await imported(csv);
    expect(await valuesOf(other, 'beanId')).toEqual(expected.map(({ beanId }) => beanId));
  });

  test("moves a bean's only shot to the bean of that name", async () => {
    const app = await openApp(log);
    await merge(app, changed(await exportCsv(app), 2, 'Guji,Onyx', 'Kenya,Quay'));
    expect([(await valuesOf(app, 'beanId'))[2], await namesOf(app, 'beans')]).toEqual(['kenya', ['Guji', 'Kenya']]);
  });

  test('makes a new bean for a copied row', async () => {
    const app = await openApp(log);
    const csv = await exportCsv(app);
    await merge(app, `${csv}${rowOf(csv, 0).replace('Kenya', 'Huila').replace('11-01T07', '11-09T07')}`);
    expect(await valuesOf(app, 'bean')).toEqual(['Kenya', 'Kenya', 'Guji', 'Huila']);
    expect((await app.records()).beans.find(({ name }) => name === 'Huila').roaster).toBeNull();
  });

  test('is asked about where the file lacks the other shots of that bean', async () => {
    const app = await openApp(log);
    const csv = await exportCsv(app);
    const part = lines(csv.split('\r\n')[0], rowOf(csv, 0).replace('Kenya', 'Huila'));
    expect(await isAsked(app, part)).toBe(true);
    await mergeAnswering(app, part, 'both');
    expect(await valuesOf(app, 'bean')).toEqual(['Huila', 'Kenya', 'Guji']);
    expect((await merge(app, part)).differences).toEqual([]);
  });
});

describe('a row without a roast date', () => {
  const sheetOf = (...days) =>
    lines(
      'Date,Bean,Dose,Roast date',
      days.map((day) => `2026-${day.slice(0, 5)},Kenya,18,${day.slice(6)}`),
    );
  const bag = (id, roastDate, more) => aBean({ id, name: 'Kenya', roastDate, ...more });

  test('goes to the bag that replaced the imported one, and earlier rows stay', async () => {
    const app = await imported(sheetOf('11-01'), { log: { beans: [bag('old', '2026-10-20')] } });
    const item = bag('new', '2026-12-01', { previousBagId: 'old' });
    await app.database.write((sql) => saveItem(sql, { kind: 'beans', item, archiveId: 'old' }));
    await editItem(app, 'beans', 'new', { name: 'Nyeri' });
    await merge(app, sheetOf('11-01', '11-20', '12-10'));
    expect((await merge(app, sheetOf('11-01', '11-20', '12-10'))).differences).toEqual([]);
    expect(await valuesOf(app, 'beanId')).toEqual(['old', 'old', 'new']);
  });

  test('goes to the bag of its day, and never to one that was roasted later', async () => {
    const beans = [bag('old', '2026-10-20', { archived: true }), bag('new', '2026-12-01')];
    const app = await imported(sheetOf('06-01', '11-01', '12-10'), { log: { beans } });
    const [first, ...rest] = await valuesOf(app, 'beanId');
    expect(rest).toEqual(['old', 'new']);
    expect((await app.records()).beans.find(({ id }) => id === first)).toMatchObject({ roastDate: null });
  });

  test('that is added above the rows of an imported bag does not go to it either', async () => {
    const app = await imported(sheetOf('12-10'), { log: { beans: [bag('new', '2026-12-01')] } });
    await merge(app, sheetOf('06-01', '12-10'));
    expect(await valuesOf(app, 'beanId')).toEqual([expect.not.stringMatching(/^new$/), 'new']);
  });

  test.each([
    ['in one file', []],
    ['in a longer file', [sheetOf('06-01')]],
  ])('does not take the roast date of a later bag %s', async (_, earlier) => {
    const app = await openApp();
    for (const file of [...earlier, sheetOf('06-01', '12-02 2026-11-25', '12-03')]) await merge(app, file);
    const { beans } = await app.records();
    const roastDateOf = (beanId) => beans.find(({ id }) => id === beanId).roastDate;
    expect((await valuesOf(app, 'beanId')).map(roastDateOf)).toEqual([null, '2026-11-25', '2026-11-25']);
  });
});

test.each([
  ['a ditto', 'Dose,Grind', ['18,12', 'same,″'], 'e2ceb48f-6af3-8caa-8700-00004334976c'],
  ['a ratio as a time', 'Dose,Ratio', ['18,1:2.5', '18,1:02:00'], 'bf20850f-d962-82c7-8700-0000ac7033dc'],
  ['a grind as a date', 'Dose,Grind', ['18,12', '18,2-May'], '4b2e6931-9f1f-8156-8100-0000d3510870'],
])('a row with %s keeps the id that release 1.0.0 gave it', async (_, header, rows, id) => {
  const file = lines(`Date,Bean,${header}`, `2026-11-01,Kenya,${rows[0]}`, `2026-11-02,Kenya,${rows[1]}`);
  expect((await readLog(file, { 'grind-as-date': 'd.m' })).records.shots[1].id).toBe(id);
});

test('rows that are added, anywhere and of any day, change no stored shot', () => {
  const row = fc.record({
    day: fc.integer({ min: 1, max: 3 }),
    hasClock: fc.boolean(),
    yieldG: fc.constantFrom(36, 36, 37),
    place: fc.oneof(fc.constant(99), fc.nat(6)),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 4, maxLength: 8 }), async (added) => {
      const [app, rows] = [await openApp(), []];
      for (const [index, { day, hasClock, yieldG, place }] of added.entries()) {
        rows.splice(place, 0, `2026-11-0${day}${hasClock ? ` 07:1${index}` : ''},Kenya,18,${yieldG},row ${index}`);
        const before = await shotsOf(app);
        await merge(app, lines('Date,Bean,Dose,Yield,Notes', rows));
        const after = await shotsOf(app);
        expect(after).toEqual(expect.arrayContaining(before));
        expect(after).toHaveLength(index + 1);
        await edit(app, after[0].id, { overall: 1 + (index % 5) });
      }
    }),
    { numRuns: 25 },
  );
});

test.each(AGES)('a row without a time of day keeps the one that %s gave it, until it has its own', async (_, age) => {
  const sheetOf = (first, second) =>
    lines('Date,Bean,Yield', '2026-10-31,Kenya,35', `2026-11-01${first},Kenya,36`, `2026-11-01${second},Kenya,37`);
  const app = await imported(sheetOf('', ' 07:10'), { age });
  const [, { id, pulledAt }] = await shotsOf(app);
  const timeNow = async () => (await shotsOf(app)).find((shot) => shot.id === id).pulledAt;
  await mergeAnswering(app, sheetOf('', ' 07:20'), 'file');
  expect(await timeNow()).toBe(pulledAt);
  await mergeAnswering(app, sheetOf(' 07:05', ' 07:20'), 'file');
  expect(Date.parse(pulledAt) - Date.parse(await timeNow())).toBe(5 * 60_000);
});

test('two sheets with rows of the same figures can grow in turn, whichever way they run', async () => {
  const app = await openApp();
  const sheetOf = (machine, rows) =>
    lines(
      'Date,Bean,Machine,Yield,Notes',
      rows.map((row) => `2026-11-0${row[0]},Kenya,${machine},36,${row}`),
    );
  const versions = [
    ['Flair', '3a'],
    ['Gaggia', '3b', '3c'],
    ['Flair', '3a', '3d', '2e'],
    ['Gaggia', '3b', '3c', '1f'],
    ['Flair', '3a', '3d', '2e', '2g'],
  ];
  for (const [machine, ...rows] of versions) await mergeAnswering(app, sheetOf(machine, rows), 'both');
  expect((await valuesOf(app, 'notes')).sort()).toEqual(['1f', '2e', '2g', '3a', '3b', '3c', '3d']);
});
