import { describeReasons } from '@/redux/model/problems/problems';
import { blankRecord } from '@/redux/model/records/fields';
import { asked, EMPTY_LIBRARY, readLog, sample, shotsOf } from '@/testing/readLog';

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
    expect((await readLog(sample('diary.csv'))).notices).toContain('1 column added to the notes: “grind_s”.');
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
        notes: expect.stringMatching(/^Yield: -4.1\nid: a2\n/),
      },
      {
        at: '2025-03-22T09:37',
        doseG: null,
        yieldG: expect.closeTo(35.44),
        timeS: 33,
        notes: expect.stringMatching(/^two\nlines\nid: a1\n/),
      },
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
      'headers of several words',
      PLAIN.replace(/.*/, 'Log date,bean_label,Coffee Mass (g),yield_amt,Tiempo de extracción,Niche setting'),
    ],
    ['a header over two rows', PLAIN.replace(/.*/, 'Date,Bean,Weight,,Time,Grind\n,,In,Out,,')],
    ['settings above the header', `Machine,Lever,Grinder,Niche\nBasket,18g,Tamper,58\n${PLAIN}`],
    ['dose and yield in one cell', PLAIN.replace('Dose,Yield', 'Recipe').replace('18.5,36', '18.5g in 36g out')],
    ['a Markdown table', PLAIN.replaceAll(',', ' | ').replace('\n', '\n--- | :-: | ---\n').replace('Guji', '**Guji**')],
    ['a line under the header', PLAIN.replace('\n', '\n----,----,====,----,----,----\n')],
  ])('%s', (_, file) => expectSame(file));

  test('columns that only sound alike go into the notes', async () => {
    const file = PLAIN.replace('Date', 'Shot,Yield (%),Target dose,Grind time,Crema rating,Date').replace(
      '\n',
      '\n12,19,18,7,3,',
    );
    const notes = 'Extraction: 19\nShot: 12\nTarget dose: 18\nGrind time: 7\nCrema rating: 3';
    expect(await asked(file)).toEqual(['column:overall']);
    expect(await shotsOf(file, { 'column:overall': 'none' })).toEqual([{ ...(await shotsOf(PLAIN))[0], notes }]);
  });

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
    ['Yield', 'ca. 37 g', { yieldG: 37, notes: 'Yield: ca. 37 g' }],
    ['Yield', '**33**', { yieldG: 33 }],
    ['Yield', '36?', { yieldG: 36, notes: 'Yield: 36?' }],
    ['Yield', '>40', { yieldG: null, notes: 'Yield: >40' }],
    ['Yield', '2 cups', { yieldG: null, notes: 'Yield: 2 cups' }],
    ['Rating', '4 (with milk)', { overall: 4, notes: 'Overall: 4 (with milk)' }],
    ['Grind', '0.30000000000000004', { grindSetting: '0.3' }],
    ['Grind', '1.23456789', { grindSetting: '1.23456789' }],
    ['Grind', '2.50', { grindSetting: '2.50' }],
    ['Max pressure (bar)', '8,5', { pressureBar: 8.5 }],
    ['Pressure', '130 psi', { pressureBar: null, notes: 'Pressure: 130 psi' }],
    ['RPM', '800', { grinderRpm: 800 }],
    ['Grind speed (rpm)', '0', { grinderRpm: null, grindSetting: null, notes: null }],
    ['time_to_first_drop_s', '0:07', { firstDripS: 7, timeS: null }],
    ['TDS %', '9.5%', { tdsPercent: 9.5 }],
    ['TDS', '0.095', { tdsPercent: 9.5 }],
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

  test('the user can set a scale, move a column, and leave one out of the notes', async () => {
    expect(await shotWith('Rating', '8', { 'scale:overall': '10' })).toMatchObject({ overall: 4 });
    expect(await shotWith('Notes', '', { 'column:yieldG': '2' })).toMatchObject({ doseG: null, yieldG: 18 });
    expect(await shotWith('Water', 'soft')).toMatchObject({ notes: 'Water: soft' });
    expect(await shotWith('Water', 'soft', { 'keep-in-notes': [] })).toMatchObject({ notes: null });
  });
});

test.each([
  ['no bean', 'Date,Dose\n2026-11-14,18', ['bean']],
  ['ratings above 5', 'Date,Bean,Rating,Body\n2026-11-14,A,8,4', ['scale:body', 'scale:overall']],
  ['dates in both orders', 'Date,Bean\n14/11/2026,A\n11/15/2026,A', ['date-order']],
  ['a year that can be a day', 'Date,Bean\n26-11-14,A', ['date-order']],
  ['dates without a year', 'Date,Bean\nNov 14,A', ['year']],
  ['points that can only be month first', 'Date,Bean\n03.04.2026,A\n03.15.2026,A', ['date-order']],
  [
    'a blank after a bean that was written twice',
    'Date,Bean,In\n2026-11-14,A,18\n2026-11-15,A,18\n2026-11-16,,18',
    ['blank-bean'],
  ],
  ['a ratio beside an empty yield', 'Date,Bean,Dose,Yield,Ratio\n2026-11-14,A,18,,1:2', ['yield-from-ratio']],
  ['ratings that are fractions', 'Date,Bean,Rating\n2026-11-14,A,0.8', ['scale:overall']],
  [
    'a time that may include another',
    'Date,Bean,Dose,Yield,Time incl preinfusion\n2026-11-14,A,18,36,30',
    ['column:timeS'],
  ],
  [
    'durations among times of day',
    'Date,Bean,Time\n2026-11-14,A,2:50\n2026-11-14,A,3:10\n2026-11-14,A,0:28',
    ['column:timeS'],
  ],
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
  const { records, rejected } = await readLog(['Date,Bean,Dose,Notes', ...rows].join('\n'), {
    'blank-date': 'unknown',
    'blank-bean': 'unknown',
  });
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
  expect(notices).toContainEqual(expect.stringMatching(/^1 shot: Origin differs/));
  expect(records.shots[1].notes).toBe('Origin: Kenya');
});

test('a total is left out wherever the date column stands', async () => {
  const { records, rejected } = await readLog('Dose,Date,Bean\n18,2026-11-14,A\n18,Total,');
  expect([records.shots.length, rejected]).toEqual([1, []]);
});

test('a ratio or an extraction is kept only where the shot does not give it', async () => {
  const file = 'Date,Bean,Dose,Yield,TDS,Ratio,EY\n2026-11-14,A,18,36.4,9.5,1:2,19.2%\n2026-11-15,A,18,40,,1:2,21';
  expect(await shotsOf(file)).toMatchObject([{ notes: null }, { notes: 'Ratio: 1:2\nExtraction: 21' }]);
});

describe('what the preview says is in the notes is there', () => {
  const file = `Date,Bean,Roast date,Origin\n2026-11-14,A,last week,${'x'.repeat(201)}\n2026-11-15,A,lately,`;

  test.each([
    ['a new bean', []],
    ['a bean of the library', [blankRecord('beans', { id: 'local', name: 'A' })]],
  ])('for each row of %s', async (_, beans) => {
    const { records, notices } = await readLog(file, {}, { ...EMPTY_LIBRARY, beans });
    expect(notices).toContainEqual(expect.stringMatching(/^2 shots: Roast date is blank.*in the notes/));
    expect(records.shots.map(({ notes }) => notes)).toEqual([
      `Origin: ${'x'.repeat(201)}\nRoast date: last week`,
      'Roast date: lately',
    ]);
  });
});

describe('dates without a year', () => {
  const fileOf = (dates) => ['Date,Bean,Dose', ...dates.map((date) => `${date},A,18`)].join('\n');
  const daysOf = async (dates, answers) =>
    (await shotsOf(fileOf(dates), { year: '2024', ...answers })).map(({ at }) => at.slice(0, 10));

  test.each([
    ['a long break', ['Feb 15', 'Oct 3'], ['2024-02-15', '2024-10-03']],
    ['a break over New Year', ['Oct 3', 'Mar 1'], ['2024-10-03', '2025-03-01']],
    [
      'the newest first',
      ['Jan 2', 'Dec 30', 'Dec 29', 'Mar 1'],
      ['2023-03-01', '2023-12-29', '2023-12-30', '2024-01-02'],
    ],
    [
      'a row out of order',
      ['Dec 30', 'Jan 2', 'Dec 31', 'Jan 3'],
      ['2024-12-30', '2024-12-31', '2025-01-02', '2025-01-03'],
    ],
    ['a slip in the one year that is written', ['Mar 1', '2 Mar 2062', 'Mar 3'], ['2024-03-01', '2024-03-03']],
  ])('with %s', async (_, dates, days) => expect(await daysOf(dates)).toEqual(days));

  test('that go back some months are a question', async () => {
    const dates = ['Aug 1', 'Aug 2', 'Mar 1'];
    expect(await asked(fileOf(dates), { year: '2024' })).toEqual(['turn-of-year']);
    expect(await daysOf(dates, { 'turn-of-year': 'turns' })).toContain('2025-03-01');
    expect(await daysOf(dates, { 'turn-of-year': 'stays' })).toContain('2024-03-01');
  });

  test('of a roast are the last such day before the shot', async () => {
    const { records } = await readLog('Date,Bean,Roasted\n2026-01-05,A,20 Dec');
    expect(records.beans).toMatchObject([{ roastDate: '2025-12-20' }]);
  });
});
