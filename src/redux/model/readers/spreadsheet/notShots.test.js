// What a table holds beside its shots' values: remarks, targets, series, and headers that say more than a field's name.
import { asked, readLog, shotsOf } from '@/testing/readLog';

const lines = (...rows) => rows.flat().join('\n');

describe('a remark', () => {
  const LOG = ['Date,Bean,Dose,Yield,Ratio,Grind,Notes', '2026-12-14,Kenya,18,36,2,11,'];

  test.each([
    '2026-12-15,Kenya,,,,,cleaned the grinder',
    '2026-12-15,Cleaned the grinder,0,0,#DIV/0!,,',
    '2026-12-15,Changed to an 18g basket,-,-,,,',
    '2026-12-15,,installed a 9 bar spring,,,,',
    '2026-12-15,Kenya,,,,cleaned the burrs,',
    '--- holiday ---,,,,,,',
    'Target,,18,36,2,,',
  ])('such as %s is left out and counted', async (remark) => {
    const file = lines(LOG, remark, '2026-12-16,Kenya,18,37,,11,');
    expect(await shotsOf(file)).toMatchObject([{ yieldG: 36 }, { yieldG: 37 }]);
    expect(await readLog(file)).toMatchObject({
      records: { beans: [{}] },
      rejected: [],
      notices: expect.arrayContaining([expect.stringMatching(/^1 row: Left out/)]),
    });
  });

  test.each(['2026-12-15,Kenya,,,,9,choked', '2026-12-15,Kenya,,~30,,,', '2026-12-15,Kenya,,,,same,'])(
    'but not the shot %s',
    async (row) => expect(await shotsOf(lines(LOG, row))).toHaveLength(2),
  );

  test('gives its date to the empty cells below, and its bean only if the user says so', async () => {
    const file = lines(LOG, '2026-12-15,ran out,,,,,', ',,18,37,,11,', '2026-12-16,Brazil,,,,,', ',,18,38,,11,');
    expect(await asked(file)).toEqual(['headings']);
    expect(await shotsOf(file, { headings: ['Brazil'] })).toMatchObject([
      { bean: 'Kenya' },
      { bean: 'Kenya', at: '2026-12-15T12:00' },
      { bean: 'Brazil', at: '2026-12-16T12:00' },
    ]);
  });

  test('that stands like a title is no bean unasked', async () => {
    const file = lines('Kenya', 'Date,Dose', '2026-12-14,18', '', 'NEW BAG', '2026-12-15,18');
    expect(await asked(file)).toEqual(['headings']);
  });

  describe('in the bean column of a row with figures', () => {
    const file = lines(
      LOG,
      '2026-12-14,Kenya,18,35,,11,',
      '2026-12-15,NEW BAG,18,37,,11,thin',
      '2026-12-16,,18,38,,11,',
    );
    const [NO, YES] = [[], ['NEW BAG']].map((ticked) => ({ 'bean-cells': ticked, 'blank-bean': 'above' }));

    test('is no bean unasked', async () => expect(await asked(file)).toContain('bean-cells'));

    test('goes into the notes, and the shot has the bean above', async () => {
      expect((await shotsOf(file, NO)).slice(2)).toMatchObject([
        { bean: 'Kenya', yieldG: 37, notes: 'thin\nBean: NEW BAG' },
        { bean: 'Kenya', yieldG: 38, notes: null },
      ]);
      expect(await asked(file.replace(/\n.*$/, ''), { 'bean-cells': [] })).toEqual([]);
    });

    test('is a bean if the user says so, and the row has the same id either way', async () => {
      const [asRemark, asBean] = [await shotsOf(file, NO), await shotsOf(file, YES)];
      expect(asBean[2]).toMatchObject({ id: asRemark[2].id, bean: 'NEW BAG', notes: 'thin' });
    });

    test('leaves the shot to the title above it', async () => {
      const titled = lines(LOG, '', 'Brazil', '2026-12-15,NEW BAG,18,37,,11,');
      expect((await shotsOf(titled, { ...NO, headings: ['Brazil'] }))[1].bean).toBe('Brazil');
    });

    test.each(['Papua New Guinea', 'Brazil Mundo Novo', '[Huila](https://example.com/new)'])(
      'is not seen in %s',
      async (name) => expect(await asked(file.replace('NEW BAG', name), { 'blank-bean': 'above' })).toEqual([]),
    );
  });

  test('is a shot in a table that has no figures', async () =>
    expect(await shotsOf('Date,Bean,Dose,Notes\n2026-12-14,Kenya,,sweet')).toHaveLength(1));

  test('shares an option with those like it, and thirty options are the most before the rest share one', async () => {
    const remarks = Array.from(
      { length: 90 },
      (_, at) => `2026-12-15,,,,,,${at % 2 ? 'descaled' : 'x'.repeat(at + 1)}`,
    );
    const file = lines(LOG, remarks);
    const { options } = (await readLog(file)).questions.find(({ id }) => id === 'rows');
    expect([options.length, options[1].detail]).toEqual([31, expect.stringMatching(/Row 4.*44 more/)]);
    expect(await shotsOf(file, { rows: options.map(({ value }) => value) })).toHaveLength(91);
  });
});

describe('a header with a known word among others', () => {
  const fileOf = (header, cell) => `Date;Bean;Dose;Yield;Time;${header}\n2026-11-02;Cauca;18;36;27;${cell}`;

  test.each([
    ['overall_taste_rating', 4, 'overall'],
    ['Water temperature at the group head', 93, 'tempC'],
    ['Temperature of the machine', 93, 'tempC'],
    ['Température de l’eau au groupe', 93, 'tempC'],
    ['Perceived acidity', 3, 'acidity'],
  ])('%s is taken, since its values are the usual ones', async (header, value, key) =>
    expect(await shotsOf(fileOf(header, value))).toMatchObject([{ [key]: value, notes: null }]),
  );

  test.each([
    ['My personal score', 4, 'overall'],
    ['Roast temp', 205, 'tempC'],
    ['Which grinder did you use?', 'Niche', 'grinderName'],
    ['Pump pressure reading', 9, 'pressureBar'],
    ['Date the beans were roasted', '2026-10-20', 'roastDate'],
  ])('%s is one question', async (header, cell, key) =>
    expect(await asked(fileOf(header, cell))).toEqual([`column:${key}`]),
  );

  test.each([
    ['Milk temp', 95],
    ['Target temp', 93],
    ['Milk brand', 'Oatly'],
    ['Temperature outside', 'mild'],
  ])('%s goes into the notes', async (header, cell) =>
    expect(await shotsOf(fileOf(header, cell))).toMatchObject([{ notes: `${header}: ${cell}` }]),
  );
});

describe('a series', () => {
  const weights = Array.from({ length: 12 }, (_, at) => at * 3.1);

  test.each([
    ['Pressure', JSON.stringify(weights)],
    ['Flow profile', weights.join(' ')],
    ['Samples', JSON.stringify(weights.map((weight, time) => ({ time, weight })))],
  ])('under %s is left out and named', async (header, cell) => {
    const file = `Date\tBean\tDose\t${header}\n2026-11-02\tCauca\t18\t"${cell.replaceAll('"', '""')}"`;
    expect(await shotsOf(file)).toMatchObject([{ notes: null }]);
    expect((await readLog(file)).notices).toContain(`1 column not imported: “${header}”.`);
  });
});

test('shot times among pour-over times that read as times of day are a question', async () => {
  const rows = ['V60,250,3:00', 'Espresso,36,28', 'V60,250,2:45', 'Chemex,500,4:30'];
  const file = lines(
    'Date,Bean,Method,Yield,Time',
    rows.map((row) => `2026-11-05,Cauca,${row}`),
  );
  expect(await asked(file)).toEqual(['column:timeS']);
  expect(await shotsOf(file, { 'column:timeS': '4' })).toMatchObject([{ at: '2026-11-05T12:00', timeS: 28 }]);
});

test.each(['2026-10-02', '02/10/2026'])(
  'the roast date %s, after its shot in any order that fits, goes into the notes',
  async (roasted) => {
    const { records } = await readLog(`Date,Bean,Roast date,Dose\n18/03/2026,Sidamo,${roasted},18`);
    expect(records).toMatchObject({ beans: [{ roastDate: null }], shots: [{ notes: `Roast date: ${roasted}` }] });
  },
);

describe('JSON', () => {
  const shot = {
    timestamp: '2026-11-02T07:30:00+01:00',
    coffee: { name: 'Cauca', roaster: 'Quay' },
    doseG: 18,
    best: true,
  };

  test('has a column for every key, nested or not in every object', async () => {
    const file = JSON.stringify([shot, { ...shot, best: null, yieldG: '36,5', words: ['sweet', 'thin'] }]);
    expect((await readLog(file)).records).toMatchObject({
      beans: [{ name: 'Cauca', roaster: 'Quay' }],
      shots: [
        { pulledAt: '2026-11-02T06:30:00.000Z', doseG: 18, yieldG: null, isPersonalBest: true },
        { yieldG: 36.5, notes: 'words: sweet, thin', isPersonalBest: false },
      ],
    });
  });

  test('can have its list under a key, and its other lists are named', async () => {
    const { records, notices } = await readLog(
      JSON.stringify({ version: 1, beans: [{ name: 'Cauca' }], shots: [shot] }),
    );
    expect([records.shots.length, notices[0]]).toEqual([1, 'Sheet “beans”: 1 row not imported.']);
  });

  test.each([
    ["a machine's readings", { samples: [{ t: 250, weight: 18, temp: 93 }] }, /holds no list of shots/],
    ['a list of something else', [{ id: 1, title: 'Buy milk' }], /no column of doses/],
    ['too many keys', [Object.fromEntries(Array.from({ length: 501 }, (_, at) => [`key ${at}`, 1]))], /500 columns/],
  ])('with %s is refused', (_, json, message) => expect(readLog(JSON.stringify(json))).rejects.toThrow(message));
});
