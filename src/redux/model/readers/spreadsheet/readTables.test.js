import sortBy from 'lodash/sortBy';

import { describeReasons } from '@/redux/model/problems/problems';
import { blankRecord } from '@/redux/model/records/fields';
import { wallClockOf } from '@/redux/model/values/time';
import { EMPTY_LIBRARY, openQuestions, readLog, sample } from '@/testing/readLog';

/** The shots in the app's order, with their clock time and bean name. Fails while a question is open. */
async function shotsOf(file, answers) {
  const reading = await readLog(file, answers);
  expect(openQuestions(reading)).toEqual([]);
  return sortBy(reading.records.shots, 'pulledAt', 'createdAt', 'id').map((shot) => ({
    ...shot,
    at: wallClockOf(shot).slice(0, 16),
    bean: reading.records.beans.find(({ id }) => id === shot.beanId).name,
  }));
}
const asked = async (file) => openQuestions(await readLog(file));
const idsOf = async (file) => (await shotsOf(file)).map(({ id }) => id);

describe('samples', () => {
  test('plain.csv', async () => {
    expect((await readLog(sample('plain.csv'))).records).toMatchObject({
      beans: { length: 2 },
      grinders: { length: 1 },
    });
    expect(await shotsOf(sample('plain.csv'))).toMatchObject([
      {
        at: '2026-11-14T07:10',
        doseG: 18,
        yieldG: 36.5,
        timeS: 24.5,
        grindSetting: '12',
        tempC: 93,
        overall: 2,
        notes: 'Thin, sharp',
      },
      { bean: 'Nyeri AA' },
      { bean: 'House Blend' },
    ]);
  });

  test('semicolons.csv', async () => {
    expect(await shotsOf(sample('semicolons.csv'))).toMatchObject([
      { at: '2026-11-14T12:00', bean: 'Huila Décaf', doseG: 18.5, yieldG: 37.2, timeS: 28, notes: 'süß' },
      { at: '2026-12-02T12:00', bean: 'Huila Décaf', doseG: 18, yieldG: 36, timeS: 31 },
    ]);
  });

  test('diary.csv', async () => {
    expect(await shotsOf(sample('diary.csv'))).toMatchObject([
      { timeS: null, yieldG: null },
      { timeS: 45, yieldG: 0 },
      { timeS: 26, yieldG: 37 },
    ]);
    expect((await readLog(sample('diary.csv'))).notices).toContain('1 column not imported: “grind_s”.');
  });

  test('scale-app.csv', async () => {
    expect(await shotsOf(sample('scale-app.csv'))).toMatchObject([
      {
        at: '2025-03-22T09:30',
        bean: 'Espresso, Peru',
        doseG: null,
        tempC: null,
        overall: null,
        yieldG: null,
        notes: 'Yield: -4.1',
      },
      { at: '2025-03-22T09:37', doseG: null, yieldG: expect.closeTo(35.44), timeS: 33, notes: 'two\nlines' },
    ]);
  });

  test('no-dates.csv', async () => {
    expect(await asked(sample('no-dates.csv'))).toEqual(['date']);
    expect(await shotsOf(sample('no-dates.csv'), { date: '2026-11-01' })).toMatchObject([
      { at: '2026-11-01T12:00', yieldG: 35.1, timeS: 30, preinfusionS: 8 },
      { yieldG: 33, timeS: 35, preinfusionS: 8 },
    ]);
  });

  test('day-or-month.csv', async () => {
    const file = sample('day-or-month.csv');
    expect(await asked(file)).toEqual(['date-order']);
    expect((await readLog(file)).records.shots).toEqual([]);
    expect((await shotsOf(file, { 'date-order': 'dmy' }))[0].at).toBe('2026-04-03T12:00');
    expect((await shotsOf(file, { 'date-order': 'mdy' }))[0].at).toBe('2026-03-04T12:00');
  });
});

describe('one log, saved in other ways, gives the same shots and ids', () => {
  const PLAIN = 'Date,Bean,Dose,Yield,Time,Grind\n2026-11-14 19:10,Guji,18.5,36,28,2.4\n';
  const expectSame = async (file) => expect(await shotsOf(file)).toEqual(await shotsOf(PLAIN));

  test('and those ids never change', async () =>
    expect(await idsOf(PLAIN)).toEqual(['21104784-8cb0-861d-8400-000071de8971']));

  test.each([
    ['semicolons and decimal commas', PLAIN.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', PLAIN.replaceAll(',', '\t')],
    ["Excel's separator line", `sep=|\n${PLAIN.replaceAll(',', '|')}`],
    ['CR line ends', PLAIN.replaceAll('\n', '\r')],
    ['mixed line ends', PLAIN.replace('\n', '\r\n')],
    ['a title and empty rows', `Espresso Shot Log\nKept by Jo\nKitchen\nLever\n\n,,,\n${PLAIN}\n,,,\n`],
    ['quotes and spaces', PLAIN.replace(/[^,\n]+/g, '" $& "')],
    ['a repeated header and a total', `${PLAIN}Date,Bean,Dose,Yield,Time,Grind\nAverage,,18.5,36,28,\n`],
    ['a row of units', PLAIN.replace('\n', '\n,,g,g,s,\n')],
    ['units in cells', PLAIN.replace('18.5,36,28', '18.5 g,36gr,0:28')],
    ['a duration that a spreadsheet took for hours', PLAIN.replace(',28', ',0:28:00')],
    ['other headers', PLAIN.replace(/.*/, 'TIMESTAMP,coffee_name,gramsIn,Out [g],Seconds,Grind (Niche)')],
    ['German headers', PLAIN.replace(/.*/, 'Datum,Bohne,Einwaage in g,Ausbeute,Bezugszeit (Sek.),Mahlgrad')],
    ['French headers', PLAIN.replace(/.*/, "Date,Café,Dose,Poids en tasse,Temps d'extraction,Mouture")],
    ['Spanish headers', PLAIN.replace(/.*/, 'Fecha y hora,Café,Dosis,Salida,Tiempo,Molienda')],
    ['Italian headers', PLAIN.replace(/.*/, 'Data,Miscela,Dose,Resa,Tempo,Macinatura')],
    ['a time of day beside the duration', PLAIN.replace('Date', 'Date,Time').replace(' 19:10', ',7:10 PM')],
    [
      'a date and time as serial numbers',
      PLAIN.replace('Date', 'Date,Hour').replace('2026-11-14 19:10', '46340,0.798611111'),
    ],
    [
      'columns that only sound alike',
      PLAIN.replace('Date', 'Shot,Yield (%),Target dose,Grind time,Date').replace('\n', '\n12,19,18,7,'),
    ],
  ])('%s', (_, file) => expectSame(file));

  test.each([
    '2026-11-14T19:10:00',
    '2026/11/14 19:10',
    '20261114T191000',
    '14/11/2026 19:10',
    '11/14/26 7:10 PM',
    '11/14/2026, 7:10:00\u202fp.m.',
    'Sa., 14.11.2026 19.10 Uhr',
    '14-Nov-26 19:10',
    'Saturday, November 14th, 2026 at 7:10pm',
    'sam. 14 nov. 2026 à 19h10',
    '14 de noviembre de 2026 7:10 p. m.',
    '2026年11月14日 下午7:10',
    '46340.798611111',
  ])('the date %s', (date) => expectSame(PLAIN.replace('2026-11-14 19:10', `"${date}"`)));
});

test('a date keeps its offset, and UTC or Unix time has none', async () => {
  const file = 'Date,Bean\n2026-11-14T07:10-03:30,A\n2026-11-14T11:00Z,A\n1794657600,A';
  expect(await shotsOf(file)).toMatchObject([
    { pulledAt: '2026-11-14T10:40:00.000Z', utcOffsetMinutes: -210 },
    { pulledAt: '2026-11-14T11:00:00.000Z', utcOffsetMinutes: null },
    { pulledAt: '2026-11-14T12:00:00.000Z', utcOffsetMinutes: null },
  ]);
});

test('a longer file keeps the earlier ids, with new rows at either end and a reworded note', async () => {
  const rows = ['2026-11-13,A,18,first', '2026-11-14,A,18,twin', '2026-11-14,A,18,twin', '2026-11-14,A,18,new'];
  const fileOf = (lines) => ['Date,Bean,Dose,Notes', ...lines].join('\n');
  const before = await idsOf(fileOf(rows.slice(0, 3)).replace('first', 'reworded'));
  for (const longer of [rows, [...rows].reverse()]) {
    const shots = await shotsOf(fileOf(longer));
    expect(shots.slice(0, 3).map(({ id }) => id)).toEqual(before);
    expect(shots[3].notes).toBe('new');
    expect(before).not.toContain(shots[3].id);
  }
});

describe('values', () => {
  const shotWith = async (header, cell, answers) =>
    (await shotsOf(`Date;Bean;Dose;${header}\n2026-11-14;A;18;${cell}`, answers))[0];

  test.each([
    ['Temp', '200°F', { tempC: expect.closeTo(93.33) }],
    ['Temp (°F)', '93', { tempC: null, notes: 'Temperature: 93' }],
    ['Temp', 'High', { tempC: null, notes: 'Temperature: High' }],
    ['Yield', '36-38', { yieldG: null, notes: 'Yield: 36-38' }],
    ['Yield', 'n/a', { yieldG: null, notes: null }],
    ['Yield (ml)', '40', { yieldG: 40, notes: 'Yield: 40 ml' }],
    ['Yield (oz)', '1.5', { yieldG: 42.52, notes: 'Yield: 1.5 oz' }],
    ['Ratio', '1:2.5', { yieldG: 45 }],
    ['Time', '900', { timeS: null, notes: 'Time: 900' }],
    ['Time (ms)', '28,500', { timeS: 28.5 }],
    ['Time', '1m 5s', { timeS: 65 }],
    ['Time', '07:10', { timeS: null, at: '2026-11-14T07:10' }],
    ['Time (pre-infusion)', '6', { timeS: null, preinfusionS: 6 }],
    ['Rating', '★★★★☆', { overall: 4, notes: null }],
    ['Rating', '7/10', { overall: 4, notes: 'Overall: 7 of 10' }],
    ['Note /20', '9', { overall: 2 }],
    ['Score (1-10)', '11', { overall: null, notes: 'Overall: 11' }],
    ['Taste', 'sour', { overall: null, notes: 'sour' }],
    ['Grinder', '14', { grinderId: null, grindSetting: '14' }],
    ['Best?', 'x', { isPersonalBest: true }],
    ['Notes', 'x'.repeat(20_001), { notes: 'x'.repeat(20_000) }],
  ])('%s (%#)', async (header, cell, expected) => expect(await shotWith(header, cell)).toMatchObject(expected));

  test('the user can set a scale, move a column, and keep one in the notes', async () => {
    expect(await shotWith('Rating', '8', { 'scale:overall': '10' })).toMatchObject({ overall: 4 });
    expect(await shotWith('Notes', '', { 'column:yieldG': '2' })).toMatchObject({ doseG: null, yieldG: 18 });
    expect(await shotWith('Pressure', '9', { 'keep-in-notes': ['3'] })).toMatchObject({ notes: 'Pressure: 9' });
  });
});

test.each([
  ['no bean', 'Date,Dose\n2026-11-14,18', ['bean']],
  ['ratings above 5', 'Date,Bean,Rating,Body\n2026-11-14,A,8,4', ['scale:body', 'scale:overall']],
  ['dates in both orders', 'Date,Bean\n14/11/2026,A\n11/15/2026,A', ['date-order']],
  ['a year that can be a day', 'Date,Bean\n26-11-14,A', ['date-order']],
  ['dates without a year', 'Date,Bean\nNov 14,A', ['year']],
  ['one header twice', 'Date,Bean,Dose,Dose\n2026-11-14,A,18,19', ['column:doseG']],
  ['ratios under Yield', 'Date,Bean,Yield\n2026-11-14,A,2.1', ['column:yieldG']],
  ['times that are neither kind', 'Date,Bean,Time\n2026-11-14,A,28:50', ['column:timeS']],
  ['an unknown header over likely yields', 'Date,Bean,Dose,Time,Weight\n2026-11-14,A,18,28,36', ['column:yieldG']],
  [
    'another language',
    'Дата;Кофе;Доза;Выход\n14.11.2026;Гуджи;18,5;36,1',
    ['pulledAt', 'beanName', 'doseG', 'yieldG', 'timeS'].map((key) => `column:${key}`),
  ],
])('asks about %s', async (_, file, ids) => expect(await asked(file)).toEqual(ids));

test('dates without a year pass New Year, and blanks repeat the row above where that is the habit', async () => {
  const file = 'date,bean,in\nDec 30,Guji,18\n,,17\nJan 2,,16\n,Cerrado,15';
  expect(await shotsOf(file, { year: `${new Date().getFullYear() - 1}` })).toMatchObject([
    { bean: 'Guji', doseG: 18 },
    { bean: 'Guji', doseG: 17, at: expect.stringContaining('-12-30') },
    { bean: 'Guji', at: `${new Date().getFullYear()}-01-02T12:00` },
    { bean: 'Cerrado' },
  ]);
});

test('rows that cannot be shots are rejected by number, and the rest import', async () => {
  const rows = [
    '2026-11-14,A,18,sour, thin',
    '2026-11-14,A,18,5,shifted',
    '2026-02-30,A,18,',
    '',
    ',A,18,',
    '2026-11-15,,18,',
    '2026-11-15,A,17',
  ];
  const { records, rejected } = await readLog(['Date,Bean,Dose,Notes', ...rows].join('\n'));
  expect(records.shots).toMatchObject([{ notes: 'sour, thin' }, { doseG: 17 }]);
  expect(rejected.map(({ reasons }) => describeReasons(reasons))).toEqual([
    'Row 4 has a date that cannot be read: “2026-02-30”.',
    'Row 6 has no date.',
    'Row 7 has no bean.',
    expect.stringMatching(/^Row 3 has 5 cells/),
  ]);
});

test('beans are matched by name, and another roast date is another bag', async () => {
  const library = { ...EMPTY_LIBRARY, beans: [blankRecord('beans', { id: 'local', name: 'Süße Bohne' })] };
  const file =
    'Date,Bean,Roast date\n2026-11-14, SÜSSE BOHNE,2026-11-01\n2026-11-15,süße bohne,\n2026-12-14,Süße Bohne,2026-12-01';
  const { records } = await readLog(file, {}, library);
  expect(records.beans).toMatchObject([{ roastDate: '2026-12-01' }]);
  expect(records.shots.map(({ beanId }) => beanId)).toEqual(['local', 'local', records.beans[0].id]);
});

test("a later row fills in a bean's details, and a different one is reported", async () => {
  const file = 'Date,Bean,Roaster,Origin\n2026-11-14,House,,Brazil\n2026-11-15,House,Onyx,Kenya';
  const { records, notices } = await readLog(file);
  expect(records.beans).toMatchObject([{ roaster: 'Onyx', origin: 'Brazil' }]);
  expect(notices).toContainEqual(expect.stringMatching(/^1 row: Its origin differs/));
});

test('a total is left out wherever the date column stands', async () => {
  const { records, rejected } = await readLog('Dose,Date,Bean\n18,2026-11-14,A\n18,Total,');
  expect([records.shots.length, rejected]).toEqual([1, []]);
});
