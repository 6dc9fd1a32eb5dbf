// Logs as people keep them in Obsidian, Notion, a README or a sheet for each bean: links, titles, details and dates.
import { asked, readLog, shotsOf } from '@/testing/readLog';

const lines = (...rows) => rows.flat().join('\n');
const table = (header, ...rows) =>
  lines(
    '',
    `| ${header} |`,
    header.replace(/[^|]+/g, '---'),
    rows.map((row) => `| ${row} |`),
    '',
  );
const SHOTS = table('Date | Grind | Dose | Yield', '2026-11-02 | 9 | 18 | 38');
const UNDATED = table('Bean | Grind | Dose | Yield', 'Cauca | 9 | 18 | 38');
const valuesOf = async (key, file, answers) => (await shotsOf(file, answers)).map((shot) => shot[key]);

async function beansOf(file, answers) {
  expect(await asked(file, answers)).toEqual([]);
  return (await readLog(file, answers)).records.beans;
}

describe('a name loses its markup', () => {
  test.each([
    '[Huila (decaf)](https://example.com/huila_(decaf) "The bag")',
    '**[Huila (decaf)][1]**[^2]',
    '[[Huila (decaf)]]',
    '[[Beans/Huila (decaf)#Second bag]]',
    '[[Beans/huila\\|Huila (decaf)]]',
    '[[Beans/huila|Huila (decaf)]]',
    '![[bag.png]] *Huila (decaf)*',
    '<a href="https://example.com">Huila \\(decaf\\)</a>',
    'Huila (decaf) (https://www.notion.so/Huila-1a2b?pvs=21)',
    'Huila (decaf) (../Beans%2012/Huila%20(decaf)%2034.md)',
    'Huila (decaf) – https://example.com',
    '=HYPERLINK("https://example.com"; "Huila (decaf)")',
  ])('in %s', async (name) => {
    const file = table('Date | Bean | Roaster | Grinder | Dose', `[[2026-11-02]] | ${name} | ${name} | ${name} | 18`);
    const plain = 'Huila (decaf)';
    expect((await readLog(file)).records).toMatchObject({
      shots: [{ doseG: 18 }],
      beans: [{ name: plain, roaster: plain }],
      grinders: [{ name: plain }],
    });
  });

  test.each(['Kenya [AA] (washed)', "Jo's 'Sunday' blend", 'Lot_12_b', 'R&D: No. 3'])('but %s has none', async (name) =>
    expect(await valuesOf('bean', `Date,Bean,Dose\n2026-11-02,${name},18`)).toEqual([name]),
  );

  test('but a note keeps its links', async () => {
    const file = table('Date | Bean | Notes', '2026-11-02 | Huila | as in [this](https://example.com)');
    expect(await valuesOf('notes', file)).toEqual(['as in [this](https://example.com)']);
  });
});

describe('a page about one bean', () => {
  test.each(
    [
      [
        'front matter',
        lines(
          '---',
          'tags: [coffee]',
          'bean: "[[Kochere]]"',
          'roaster: Quay',
          'roast_date: 2026-10-20',
          '---',
          '# Dial-in',
          SHOTS,
        ),
      ],
      [
        'a title in front matter',
        lines('---', 'title: "Kochere"', 'roaster: Quay', 'roasted: 2026-10-20', '---', SHOTS),
      ],
      [
        'inline fields',
        lines('# Kochere', 'Roaster:: [[Quay]]', 'Roast date:: [[2026-10-20]]', SHOTS.replaceAll('\n', '\n> ')),
      ],
      [
        'a list',
        lines('# Kochere', '- **Roaster:** Quay', '- **Bag:** the second', '- **Roasted**: Oct 20, 2026', SHOTS),
      ],
      [
        "Notion's properties",
        lines('# Kochere', '', 'Roaster: Quay (https://www.notion.so/Quay)', 'Roast Date: October 20, 2026', SHOTS),
      ],
      [
        'details after the shots',
        lines(
          '# Kochere',
          SHOTS,
          '## The bag',
          table(' | ', 'Roaster | Quay', 'Altitude | 1900 m', 'Roasted | 20 Oct 2026'),
        ),
      ],
      ['details across', lines('# Kochere', table('Roaster | Roast date', 'Quay | 2026-10-20'), '## Log', SHOTS)],
      [
        'its name among the details',
        lines(
          '# Log',
          '## Info',
          table('Field | Value', 'Name | Kochere', 'Roaster | Quay', 'Roasted | 2026-10-20'),
          '## Shots',
          SHOTS,
        ),
      ],
      [
        'steps under its title',
        lines(
          '# Kochere',
          'Roaster: Quay · Roasted: 2026-10-20',
          '## First attempts',
          SHOTS,
          '## After descaling',
          SHOTS,
        ),
      ],
      [
        'a recipe in between',
        lines(
          '# Kochere',
          'Roaster: Quay',
          'Roasted: 2026-10-20',
          '## Recipe',
          table('Dose | Yield', '18 | 36'),
          '## Shots',
          SHOTS,
        ),
        { tables: ['1'] },
      ],
      [
        'a sheet',
        lines(
          'Kochere,,',
          ',,',
          'Roaster,Quay,',
          'Altitude,1900,',
          'Roast date,20.10.2026,',
          'Date,Dose,Yield',
          '02.11.2026,18,38',
        ),
      ],
      [
        'labels side by side',
        lines(
          'Bean:,Kochere,,Roaster:,Quay',
          'Roasted:,2026-10-20,,Origin:,Ethiopia',
          'Date,Dose,Yield',
          '2026-11-02,18,38',
        ),
      ],
    ].map(([name, file, answers]) => ({ name, file, answers })),
  )('with $name gives the bean and its details', async ({ file, answers }) =>
    expect(await beansOf(file, answers)).toMatchObject([{ name: 'Kochere', roaster: 'Quay', roastDate: '2026-10-20' }]),
  );

  test('with only a title offers it as the name', async () => {
    const { questions } = await readLog(lines('# [[Kochere]]', SHOTS));
    expect(questions.filter(({ open }) => open)).toMatchObject([{ id: 'bean', options: [{ value: 'Kochere' }] }]);
  });

  test.each(['coffee: true', 'Coffee: one a day, from the market.', 'Bag: the second'])(
    'is not named by the line %j',
    async (line) => expect(await asked(lines('# Notes', line, SHOTS))).toEqual(['bean']),
  );

  test('gives its details to the bean that the user names', async () => {
    const file = lines('# Dialing in my Kochere', 'Roaster: Quay', SHOTS);
    expect(await beansOf(file, { bean: 'Kochere' })).toMatchObject([{ name: 'Kochere', roaster: 'Quay' }]);
  });

  test('with steps that may be beans too is a question', async () => {
    const file = lines('# Kochere', '## Cooler', SHOTS, '## Hotter', SHOTS);
    expect(await asked(file)).toEqual(['headings']);
    expect(await valuesOf('bean', file, { headings: ['Kochere'] })).toEqual(['Kochere', 'Kochere']);
  });
});

test('on a page of several beans, each gets its own details and no others', async () => {
  const file = lines(
    ['# Espresso log', '## Beans', '### [Kochere](https://example.com)', '- Roaster: Quay', SHOTS],
    [
      '### Sidamo',
      '- Roaster: Onyx',
      '### Huila',
      'Process: Honey',
      SHOTS,
      '### Cauca',
      SHOTS,
      '### Kivu',
      'Origin: Congo',
    ],
  );
  expect(await beansOf(file)).toMatchObject([
    { name: 'Kochere', roaster: 'Quay', process: null },
    { name: 'Huila', roaster: null, process: 'Honey' },
    { name: 'Cauca', roaster: null, process: null, origin: null },
  ]);
});

describe('an underlined heading', () => {
  test('names a bean', async () => {
    const file = lines('Espresso log', '===', '', 'Kochere', '-------', SHOTS, '*Huila*', '---', SHOTS);
    expect(await valuesOf('bean', file)).toEqual(['Kochere', 'Huila']);
    expect((await readLog(file)).notices.join()).not.toMatch(/outside the tables/);
  });

  test('dates its rows', async () =>
    expect(await valuesOf('at', lines('Session 2026-11-16', '======', UNDATED))).toEqual(['2026-11-16T12:00']));

  test('stands above those that are underlined with dashes', async () => {
    const file = lines('Kochere', '===', 'Roaster: Quay', '', 'First attempts', '---', SHOTS);
    expect(await beansOf(file)).toMatchObject([{ name: 'Kochere', roaster: 'Quay' }]);
  });

  test.each([
    ['the end of front matter', '---\ntags:\n  - coffee\n\nstatus: brewing\n---'],
    ['a rule under a paragraph', 'Some words\nand more\n---'],
    ['a rule under a list', '- Kochere\n---'],
    ['a rule after an empty line', 'Kochere\n\n---'],
  ])('is not made by %s', async (_, text) => {
    const { questions } = await readLog(lines(text, SHOTS));
    expect(questions.filter(({ open }) => open)).toMatchObject([{ id: 'bean', options: [] }]);
  });
});

describe('a line that names equipment', () => {
  async function namesOf(kind, file, answers) {
    const { records } = await readLog(file, answers);
    const ids = await valuesOf(`${kind}Id`, file, answers);
    return ids.map((id) => records[`${kind}s`].find((item) => item.id === id)?.name);
  }

  test.each([
    ['grinder', 'Grinder: Niche', 'Niche'],
    ['grinder', '---\ngrinder: "[[Niche]]"\n---', 'Niche'],
    ['machine', '- **Machine:** Gaggia Classic · Basket: 18g', 'Gaggia Classic'],
    ['basket', '- **Machine:** Gaggia Classic · Basket: 18g', '18g'],
    ['grinder', 'Grinder: 12', undefined],
    ['grinder', 'Grinder: cleaned the burrs', undefined],
    ['machine', 'Machine: it took a while to heat up.', undefined],
  ])('as the %s in %j gives %s', async (kind, line, name) =>
    expect(await namesOf(kind, lines(line, '## Session 2026-11-02', UNDATED))).toEqual([name]),
  );

  test('holds across beans until the next such line, and a cell stands over it', async () => {
    const own = table('Date | Grinder | Dose | Yield', '2026-11-02 | Mignon | 18 | 38', '2026-11-02 | | 18 | 39');
    const file = lines('Grinder: Niche', '## Kochere', SHOTS, '## Huila', SHOTS, '## Cauca', 'Grinder: Kinu', own);
    expect(await namesOf('grinder', file)).toEqual(['Niche', 'Niche', 'Mignon', 'Kinu']);
    expect((await readLog(file)).notices.join()).not.toMatch(/Left out/);
  });

  test('applies in a sheet too', async () =>
    expect(await namesOf('grinder', lines('Grinder,Niche,', ',,', 'Date,Bean,Dose', '2026-11-02,Huila,18'))).toEqual([
      'Niche',
    ]));

  test('does not make a bean of the title', async () =>
    expect(await asked(lines('# Gaggia Classic', 'Grinder: Niche', SHOTS))).toEqual(['bean']));
});

describe('a heading', () => {
  test.each([
    '## Monday, 16 Nov 2026 – before work',
    '## Day 2 (2026-11-16)',
    '## Shots on November 16th, 2026',
    '## [[2026-11-16]] morning',
    '## Sitzung vom 16.11.2026',
    '## 2026/11/16: new basket',
    '## 2026年11月16日 朝',
    '**Morning of Nov 16**',
    '---\ndate: 2026-11-16\n---',
  ])('%j dates its rows', async (heading) =>
    expect(await valuesOf('at', lines(heading, UNDATED), { year: '2026' })).toEqual(['2026-11-16T12:00']),
  );

  test.each(['Cauca, roasted 2026-10-20', 'From 2 Nov 2026 to 8 Nov 2026', 'Shots 4/5', 'November 2026'])(
    '%j does not',
    async (heading) => expect(await asked(lines(`## ${heading}`, UNDATED))).toEqual(['date']),
  );

  test.each([
    ['no-break spaces', (text) => text.replace(/^(#.*)/gm, (line) => line.replaceAll(' ', '\u00a0'))],
    ['no space after its marks', (text) => text.replaceAll('## ', '##')],
    ['CR line ends', (text) => text.replaceAll('\n', '\r')],
  ])('with %s is read the same', async (_, retyped) => {
    const file = lines('## Session 2 Nov 2026', UNDATED, '## Session 5 Nov 2026', UNDATED);
    expect(await valuesOf('at', retyped(file))).toEqual(['2026-11-02T12:00', '2026-11-05T12:00']);
  });

  test('with a bean and a date keeps the ids that release 1.1.0 gave its rows', async () => {
    const file = lines(
      ['Kochere', 'Huila'].map((bean) => lines(`## ${bean} — 2026-11-02`, table('Dose | Yield', '18 | 36'))),
    );
    expect(await valuesOf('id', file, { headings: ['Kochere', 'Huila'] })).toEqual([
      'ba1eb990-5c87-88c3-8a00-0000359fb951',
      '7b67584b-62c0-8a94-8600-00008d58813f',
    ]);
  });

  test('is not the day on which a note was created', async () =>
    expect(await asked(lines('---', 'created: 2026-11-16', '---', UNDATED))).toEqual(['date']));

  test('without a date ends the one before', async () =>
    expect(await asked(lines('## Session 2026-11-02', UNDATED, '## Another day', UNDATED))).toEqual(['date']));

  test('between the rows of a sheet dates them too', async () => {
    const file = lines(
      'Session 2026-11-02 (home)',
      'Bean,Dose,Yield',
      'Cauca,18,36',
      '',
      'Session 2026-11-05 (office)',
      ',18,37',
    );
    expect(await shotsOf(file, { headings: [] })).toMatchObject([
      { at: '2026-11-02T12:00' },
      { at: '2026-11-05T12:00', bean: 'Cauca' },
    ]);
  });

  test('with a bean and a date gives both', async () => {
    const file = lines('## Kochere — 2026-11-02', table('Dose | Yield', '18 | 36'));
    expect(await shotsOf(file, { bean: 'Kochere' })).toMatchObject([{ at: '2026-11-02T12:00' }]);
    expect((await readLog(file)).questions.find(({ open }) => open).options).toMatchObject([{ value: 'Kochere' }]);
  });

  test.each([
    ['Targets', UNDATED, UNDATED],
    ['Recipes', SHOTS, SHOTS],
    ['Pour over', SHOTS, table('Date | Dose | Water | Time', '2026-11-02 | 15 | 250 | 3:00')],
  ])('such as %s makes its table a question', async (heading, log, other) =>
    expect(await asked(lines('## Shots', log, `## ${heading}`, other))).toEqual(['tables']),
  );
});
