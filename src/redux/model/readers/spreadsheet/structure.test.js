// Headings, later tables, totals and other brews: the rows of a sheet that are not simply the next shot.
import { asked, namedShots, readLog, shotsOf } from '@/testing/readLog';
import { workbookOf } from '@/testing/workbookOf';

const HEADER = 'Date,Dose,Yield,Time';
const lines = (...rows) => rows.join('\n');
const shot = (day, figures = '18,36,28') => `2026-11-${day},${figures}`;
const beansOf = async (file, answers) => (await shotsOf(file, answers)).map(({ bean }) => bean);

describe('headings', () => {
  test.each([
    ['under one header', lines(HEADER, 'Kenya,,,', shot(14), '', 'Brazil,,,', shot(15))],
    [
      'with lines that say more',
      lines('My espresso log', 'Kenya', 'washed', HEADER, shot(14), '', 'Brazil', 'natural', HEADER, shot(15)),
    ],
    [
      'with labels',
      lines(
        'Coffee:,Kenya',
        'Roaster:,Quay',
        HEADER,
        shot(14),
        '',
        'Coffee:,Brazil',
        'Roaster:,Hill',
        HEADER,
        shot(15),
      ),
    ],
    ['after a separator line', lines('sep=,', 'Kenya', HEADER, shot(14), '', 'Brazil', HEADER, shot(15))],
    ['with weeks in between', lines('Kenya', 'Week 1', HEADER, shot(14), '', 'Brazil', '', 'Week 2', HEADER, shot(15))],
    [
      'as the names of sheets',
      workbookOf({
        Kenya: [HEADER, shot(14)].map((row) => row.split(',')),
        Brazil: [HEADER, shot(15)].map((row) => row.split(',')),
      }),
    ],
  ])('name the beans %s', async (_, file) =>
    expect(await beansOf(file, { tables: ['0', '1'] })).toEqual(['Kenya', 'Brazil']),
  );

  test.each([
    ['a single title', lines('Kitchen', HEADER, shot(14)), ['bean']],
    ['months', lines('October', HEADER, shot(14), '', 'November 2026', HEADER, shot(15)), ['bean']],
    [
      'a title right above the first',
      lines('Our kitchen', 'Kenya', HEADER, shot(14), '', 'Brazil', HEADER, shot(15)),
      ['headings'],
    ],
    ['a remark between rows', lines('Kenya', HEADER, shot(14), 'descaled the machine,,,', shot(15)), ['headings']],
    [
      'one heading among beans',
      lines('Date,Bean,Dose', '2026-11-14,Kenya,18', '', 'Brazil,,', '2026-11-16,,18'),
      ['headings'],
    ],
    ['rows before the first heading', lines(HEADER, shot(14), '', 'Brazil,,,', shot(15)), ['headings']],
  ])('are not taken for beans unasked: %s', async (_, file, ids) => expect(await asked(file)).toEqual(ids));

  test('the user can say that they are no beans', async () => {
    const file = lines('Home', HEADER, shot(14), '', 'Office', HEADER, shot(15));
    expect(await beansOf(file, { headings: [], bean: 'Guji' })).toEqual(['Guji', 'Guji']);
  });

  test('a heading ends the bean that empty cells repeat', async () => {
    const file = lines(
      'Date,Bean,Dose',
      '2026-11-14,Kenya,18',
      '2026-11-15,,18',
      '',
      'Bean: Brazil,,',
      '2026-11-16,,18',
    );
    expect(await beansOf(file)).toEqual(['Kenya', 'Kenya', 'Brazil']);
  });

  test('give the dates too, but a roast date does not', async () => {
    const file = lines(
      'Grind,Bean,Dose',
      'Monday 2 Nov 2026,,',
      '12,A,18',
      'Roasted 1 Oct 2026,,',
      '11,A,18',
      '3 Nov 2026,,',
      '10,A,18',
    );
    expect((await shotsOf(file)).map(({ at }) => at.slice(0, 10))).toEqual(['2026-11-02', '2026-11-02', '2026-11-03']);
  });
});

describe('later tables', () => {
  const LOG = lines('Date,Bean,Dose,Yield', '2026-11-14,A,18,36');

  test('one right under the last row has its own columns, and its own questions', async () => {
    const file = lines(LOG, 'Yield,Bean,Date,Dose', '40,A,2026-11-15,19');
    expect(await shotsOf(file)).toMatchObject([{ doseG: 18 }, { doseG: 19, yieldG: 40 }]);
    expect(await shotsOf(file, { 'column:doseG:1': 'none' })).toMatchObject([{ doseG: 18 }, { doseG: null }]);
  });

  test('one in an unknown language is asked about', async () => {
    expect(await asked(lines(LOG, '', 'Дата,Кофе,Выход,Доза', '2026-11-15,A,40,19'))).toContain('column:doseG:1');
  });

  test('one that holds no shots is left out and named', async () => {
    const { records, notices } = await readLog(lines(LOG, '', 'Bean,Roaster,Price', 'A,Quay,14'));
    expect([records.shots.length, notices[0]]).toEqual([1, 'Table at row 4: 1 row not imported.']);
  });

  test('one without dates may be a recipe, so the user is asked', async () => {
    const file = lines('Dose,Yield,Time', '18,36,28', '', LOG);
    expect(await asked(file)).toEqual(['tables']);
    expect(await shotsOf(file, { tables: ['1'] })).toMatchObject([{ timeS: null }]);
    expect(await asked(file, { tables: ['0', '1'] })).toEqual(['bean', 'date']);
  });

  test('a shot with words for its figures is no header', async () => {
    const file = lines(
      'Date,Bean,Dose,Yield,Time',
      '2026-11-14,A,18,36,28',
      '',
      ',House Blend,,choked,choked',
      '2026-11-15,A,18,37,29',
    );
    expect(await shotsOf(file)).toMatchObject([{}, { bean: 'House Blend' }, { yieldG: 37 }]);
  });
});

describe('totals without a label', () => {
  const LOG = lines('Date,Bean,Dose,Yield,Time', '2026-11-14,A,18,36,28', ',,18.5,38,29', ',,18,35,33');

  test.each([
    ['sums', ',,54.5,109,90'],
    ['sums under a label that we do not know', ',So far,54.5,109,90'],
    ['one sum', ',,54.5,,'],
    ['long means', ',,18.17,36.333,30'],
    ['a sum among means', ',,54.5,36.3,30'],
  ])('%s are left out, wherever they stand', async (_, total) => {
    const reading = await readLog(lines(LOG, total, ',,18,37,29'));
    expect(namedShots(reading).map(({ yieldG }) => yieldG)).toEqual([36, 38, 35, 37]);
    expect(reading.notices).toContain('1 row: Left out as a total, an average or a target.');
  });

  test('means that could be a shot are a question', async () => {
    const file = lines(LOG, ',,18.2,36,30');
    expect(await asked(file)).toEqual(['rows']);
    expect(await shotsOf(file, { rows: [] })).toHaveLength(3);
    expect(await shotsOf(file, { rows: ['0'] })).toHaveLength(4);
  });

  test('a double after two singles is a question', async () => {
    expect(await asked(lines('Date,Bean,Dose,Yield', '2026-11-14,A,8,16', ',,8,16', ',,16,32'))).toEqual(['rows']);
  });

  test('equal shots are no means', async () => {
    expect(await shotsOf(lines('Date,Bean,Dose,Yield', '2026-11-14,A,18,36', ',,18,36', ',,18,36'))).toHaveLength(3);
  });
});

describe('other brews', () => {
  const fileOf = (header, ...rows) =>
    lines(`Date,Bean,${header},Yield,Time`, ...rows.map((row) => `2026-11-14,A,${row}`));

  test.each([
    ['under a header that we do not know', fileOf('mode', 'espresso,36,28', 'pour_over,250,170')],
    ['under Machine', fileOf('Machine', 'Linea Mini,36,28', 'AeroPress,200,120')],
    ['named only where they change', fileOf('Brewer', 'V60,250,170', ',240,180', 'Flair,36,28')],
    ['named only as the exception', fileOf('Method', 'Chemex,400,240', ',36,28')],
  ])('are left out %s', async (_, file) => expect(await shotsOf(file)).toMatchObject([{ yieldG: 36 }]));

  test.each([
    ['an unknown name over a large brew', fileOf('Brewer', 'Origin One,250,170')],
    ['a filter name over a shot', fileOf('Method', 'paper filter,36,28')],
  ])('are a question with %s', async (_, file) => expect(await asked(file)).toEqual(['espresso']));
});

test('a table that starts in the second column has its headings there', async () => {
  const rows = [['Grind', 'Date', 'Dose'], ['Kenya'], [12, '2026-11-14', 18], [], ['Brazil'], [13, '2026-11-15', 18]];
  expect(await beansOf(workbookOf({ Sheet1: rows.map((row) => ['', ...row]) }))).toEqual(['Kenya', 'Brazil']);
});

test('a Markdown table in a note leaves the file a CSV', async () => {
  const note = 'Said ""so"":\na | b\n--- | ---\n1 | 2';
  expect(await shotsOf(`Date,Bean,Notes\n2026-11-14,A,"${note}"`)).toMatchObject([
    { notes: note.replaceAll('""', '"') },
  ]);
});
