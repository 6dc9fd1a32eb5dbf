// What people and their spreadsheet programs do to a log: cards, merged cells, dittos, templates and converted cells.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { asked, readLog, shotsOf } from '@/testing/readLog';
import { workbookOf } from '@/testing/workbookOf';

const lines = (...rows) => rows.flat().join('\n');
const day = (date) => new Date(`2026-${date}Z`);
const valuesOf = async (key, file, answers) => (await shotsOf(file, answers)).map((shot) => shot[key]);

describe('a card for each bean', () => {
  const HEADER = 'Date,Grind,Dose,Yield,Time';
  const [first, second] = ['01', '05'].map((date) => `2026-11-${date},12,18,36,25`);

  describe.each([
    ['of one line', (bean) => `Bean,${bean}`],
    ['with a colon', (bean) => `Coffee:,${bean}`],
    ['with numbers and dates', (bean) => [`Coffee,${bean}`, 'Roast date,2026-10-20', 'Dose,18', 'Grinder,Niche', '']],
    ['with labels that we do not know', (bean) => [`Coffee,${bean}`, 'Varietal,Caturra', 'Altitude,1900']],
    ['that starts with the roaster', (bean) => ['Roaster,Onyx', `Bean,${bean}`]],
  ])('%s', (_, card) => {
    test.each([
      ['above a repeated header', ['', card('Huila'), HEADER]],
      ['right under the last shot', [card('Huila'), HEADER]],
      ['under one header', ['', card('Huila')]],
    ])('names the bean %s', async (_place, between) => {
      const file = lines(card('Guji'), HEADER, first, between.flat(), second);
      expect(await valuesOf('bean', file)).toEqual(['Guji', 'Huila']);
      expect((await readLog(file)).rejected).toEqual([]);
    });
  });

  test.each([
    ['in one row', (bean) => `Bean,${bean},Roaster,Onyx`, ['Guji', 'Huila']],
    ["whose bean has a column's name", (bean) => `Coffee,${bean}`, ['Guji', 'Blend']],
  ])('%s names the bean', async (_, card, beans) => {
    const file = lines(card(beans[0]), HEADER, first, '', card(beans[1]), HEADER, second);
    expect(await valuesOf('bean', file)).toEqual(beans);
  });

  test('with a remark, right under the last shot, names the bean', async () => {
    const file = lines('Bean,Guji,natural', HEADER, first, 'Bean,Huila,washed', HEADER, second);
    expect(await valuesOf('bean', file)).toEqual(['Guji', 'Huila']);
  });

  test.each(['Date,What\n2026-11-02,Descale', 'Bean,Price\nHuila,14'])('is not a table such as %j', async (table) => {
    const file = lines('Bean,Guji', HEADER, first, '', table, '', HEADER, second);
    expect(await valuesOf('bean', file)).toEqual(['Guji', 'Guji']);
  });
});

describe('merged cells', () => {
  const rows = [
    ['Date', 'Bean', 'Grinder', 'Dose', 'Yield', 'Grind'],
    [day('11-01'), 'Guji', 'Niche', 18, 36, 12],
    ['', '', '', '', 37],
    ['', '', '', '', 38],
  ];
  const merging = (sheets, ...ranges) =>
    workbookOf(sheets, (xml) => {
      const cells = xml.includes('F1') ? ranges.map((range) => `<mergeCell ref="${range}"/>`) : [];
      return xml.replace('</sheetData>', `$&<mergeCells>${cells.join('')}</mergeCells>`);
    });

  test('give their value to each of their rows, and to no other', async () => {
    const file = merging({ Prices: [['Price'], [14]], Log: rows }, 'A2:A4', 'B2:B4', 'C2:C4', 'D2:D4', 'F2:F3');
    const [first, ...rest] = await shotsOf(file);
    expect(rest).toMatchObject([
      { at: first.at, bean: 'Guji', grinderId: first.grinderId, doseG: 18, grindSetting: '12' },
      { at: first.at, bean: 'Guji', grinderId: first.grinderId, doseG: 18, grindSetting: null },
    ]);
  });

  test('reach over many rows, but not into a total', async () => {
    const long = [...rows, ...Array(600).fill(['', '', '', '', 40]), ['', '', '', '', 24_111]];
    expect(await valuesOf('doseG', merging({ Log: long }, 'A2:A605', 'D2:D605'))).toEqual(Array(603).fill(18));
  });
});

describe('a ditto', () => {
  const fileOf = (mark) =>
    lines(
      'Date\tBean\tGrinder\tDose\tYield\tGrind\tWater\tNotes',
      '2026-11-01\tGuji\tNiche\t18\t36\t12\tsoft\tsour',
      ...[37, 38].map((grams) => [mark, mark, mark, mark, grams, mark, mark, mark].join('\t')),
    );

  test.each([
    ...['""""', '″', '〃', '-"-'].map((mark) => [mark, 'sour\nWater: soft']),
    ...['same', 'Same as above', '↑', 'dto.'].map((word) => [word, `${word}\nWater: ${word}`]),
  ])('written %s is the value above, but words in notes stay words', async (mark, notes) => {
    const [{ at, grinderId }, ...rest] = await shotsOf(fileOf(mark));
    expect(rest).toMatchObject(Array(2).fill({ at, bean: 'Guji', grinderId, doseG: 18, grindSetting: '12', notes }));
  });

  test('that is an arrow stays as it is written among arrows that point down', async () => {
    const file = lines('Date,Bean,Grind', '2026-11-01,A,12', '2026-11-02,A,↑', '2026-11-03,A,↓');
    expect(await valuesOf('grindSetting', file)).toEqual(['12', '↑', '↓']);
  });
});

describe('rows that are filled in ahead', () => {
  const LOG = ['No,Date,Bean,Dose,Yield,Time,Temp,Done', '1,2026-11-01,Guji,18.5,36,28,92,TRUE'];

  test.each([
    ['a dose', [',,,18,,,,']],
    ['a number and a check box', ['2,,,18,,,,FALSE', '3,,,18,,,,FALSE']],
    ['the bean', [',,Guji,18.5,,,,']],
    ['a formula that gives 0', [',,,18,0,,,', ',,,18,0,,,']],
  ])('with %s are left out and counted', async (_, rows) => {
    const { records, rejected, notices } = await readLog(lines(LOG, rows));
    expect([records.shots.length, rejected]).toEqual([1, []]);
    expect(notices).toContainEqual(expect.stringMatching(`^${rows.length} rows?: Left out`));
    expect(await shotsOf(lines(LOG, rows), { rows: ['0'] })).toHaveLength(1 + rows.length);
  });

  test.each([
    ['dates', ['2,2026-11-02,,18,,,,', '3,2026-11-03,,18,,,,']],
    ['settings', ['2,,,18,,,93,FALSE', '3,,,18,,,93,FALSE']],
    ['a new setting', ['2,,,18,,,94,']],
  ])('with %s are a question', async (_, rows) => {
    const file = lines(LOG, rows);
    expect(await asked(file)).toEqual(['rows']);
    expect(await shotsOf(file, { rows: [] })).toHaveLength(1);
    expect(await shotsOf(file, { rows: ['0'] })).toHaveLength(1 + rows.length);
  });

  test.each([
    ['a date and a bean', '2,2026-11-02,Guji,18,,,,'],
    ['a result', '2,,,18,,29,,'],
  ])('are not those with %s', async (_, row) => expect(await shotsOf(lines(LOG, row))).toHaveLength(2));
});

describe('a cell that the spreadsheet converted', () => {
  const bookWith = (header, cell) =>
    workbookOf({
      Log: [
        ['Date', 'Bean', 'Dose', header],
        [day('11-01'), 'Guji', 18, cell],
      ],
    });
  const csvWith = (header, cell) => `Date;Bean;Dose;${header}\n2026-11-01;Guji;18;${cell}`;

  test.each([
    bookWith('Grind', day('05-02')),
    ...['2-May', '02. Mai', '02.05.2026'].map((cell) => csvWith('Grind', cell)),
  ])('from a grind into a date is a question (%#)', async (file) => {
    expect(await asked(file)).toEqual(['grind-as-date']);
    expect(await valuesOf('grindSetting', file, { 'grind-as-date': 'd.m' })).toEqual(['2.5']);
    expect(await valuesOf('grindSetting', file, { 'grind-as-date': 'm-d' })).toEqual(['5-2']);
  });

  test.each([
    ['Grind', { seconds: 9000 }, { grindSetting: '2:30', notes: 'Grind setting: 2:30:00' }],
    ['Grind', new Date('2003-02-01Z'), { grindSetting: null, notes: 'Grind setting: 2003-02-01' }],
    ['Yield', day('05-27'), { yieldG: 27.5, notes: 'Yield: 2026-05-27' }],
    ['Yield', new Date('1936-05-01Z'), { yieldG: null, notes: 'Yield: 1936-05-01' }],
    ['Shot time (s)', { seconds: 28 * 3600 }, { timeS: 28 }],
    ['Rating', day('07-10'), { overall: 4 }],
    ['Rating', day('05-04'), { overall: null, notes: 'Overall: 2026-05-04' }],
    ['Ratio', { seconds: 3720 }, { yieldG: 36 }],
    ['Ratio', { seconds: 62.5 }, { yieldG: 45 }],
  ])('under %s, in a workbook (%#)', async (header, cell, expected) =>
    expect(await shotsOf(bookWith(header, cell))).toMatchObject([expected]),
  );

  test.each(['01:02', '1:02:00 AM', '01:02:00'])('from the ratio 1:2 into %s gives the yield', async (cell) =>
    expect(await valuesOf('yieldG', csvWith('Ratio', cell))).toEqual([36]),
  );

  test('from "1.10" into 1.1 is read as it is shown, and never rounded', async () => {
    const rows = [['Date', 'Bean', 'Grind'], ...[1.1, 1.125].map((grind) => ['2026-11-01', 'Guji', grind])];
    const parts = unzipSync(workbookOf({ Log: rows }, (xml) => xml.replace(/r="C[23]"/g, '$& s="2"')));
    parts['xl/styles.xml'] = strToU8(strFromU8(parts['xl/styles.xml']).replace('"45"', '"2"'));
    expect(await valuesOf('grindSetting', zipSync(parts))).toEqual(['1.10', '1.125']);
  });

  test('from "10/03" into 3 October, beside "13/03" as text, is a question', async () => {
    const file = workbookOf({ Log: [['Date', 'Bean'], ...[day('10-03'), '13/03/2026'].map((date) => [date, 'Guji'])] });
    expect(await asked(file)).toEqual(['date-swapped']);
    expect(await valuesOf('at', file, { 'date-swapped': 'swapped' })).toEqual(['2026-03-10T12:00', '2026-03-13T12:00']);
  });
});
