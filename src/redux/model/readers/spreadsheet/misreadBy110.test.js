// The samples that release 1.1.0 got wrong, one of each kind.
import { asked, namedShots, readLog, sample, shotsOf } from '@/testing/readLog';

const file = (name) => sample(`misread/${name}`);
const figures = (doseG, yieldG, timeS) => ({ doseG, yieldG, timeS });
const atNoon = (...days) => days.map((day) => ({ at: `2026-${day}T12:00` }));

test.each(
  [
    [
      'linked-names.md',
      ['Sidamo Natural', 'Sidamo Natural', 'Cauca Decaf'].map((bean) => ({ bean })),
      [
        { name: 'Sidamo Natural', roaster: 'Quay Roasters' },
        { name: 'Cauca Decaf', roaster: 'Hill Street' },
      ],
    ],
    [
      'bean-page.md',
      [figures(18, 38, 27), figures(18, 37, 31)],
      [{ name: 'Nariño Honey', roaster: 'Quay Roasters', roastDate: '2026-10-20', process: 'Honey' }],
    ],
    ['dated-headings.md', atNoon('11-02', '11-02', '11-05')],
    ['filter-time-as-clock.md', atNoon('11-04', '11-05')],
    [
      'recipe-table.md',
      [figures(18, 40, 22), figures(18, 37, 27)],
      undefined,
      { tables: ['0'] },
      { date: '2026-11-02' },
    ],
    ['roast-after-shot.csv', atNoon('03-08', '03-09'), [{ roastDate: '2026-02-10' }], { 'date-order': 'mdy' }],
    ['curve-column.csv', ['sweet', 'thin', 'sour'].map((notes) => ({ notes }))],
    ['long-headers.csv', [4, 3].map((overall) => ({ overall })), undefined, { 'scale:overall': '10' }],
    ['long-header-de.csv', [93, 94].map((tempC) => ({ tempC, notes: null }))],
    ['remark-rows.csv', atNoon('12-14', '12-15', '12-17', '12-19', '12-20'), [{ name: 'Kenya' }]],
    [
      'json-list.json',
      [
        { ...figures(18, 36.5, 28), grindSetting: '12', notes: 'cocoa' },
        { ...figures(18, 35.8, 31.2), grindSetting: '11.5', notes: null },
      ],
    ],
  ].map(([name, shots, beans = [{ name: 'Cauca' }], first = {}, then = {}]) => ({ name, shots, beans, first, then })),
)('$name', async ({ name, shots, beans, first, then }) => {
  expect(await asked(file(name))).toEqual(Object.keys(first));
  expect(await asked(file(name), first)).toEqual(Object.keys(then));
  const reading = await readLog(file(name), { ...first, ...then });
  expect(namedShots(reading)).toMatchObject(shots);
  expect(reading).toMatchObject({ records: { beans }, rejected: [] });
});

test('roast-after-shot.csv, read day first, keeps the roast date in the notes', async () => {
  const { records } = await readLog(file('roast-after-shot.csv'), { 'date-order': 'dmy' });
  expect(records).toMatchObject({
    beans: [{ roastDate: null }],
    shots: Array(2).fill({ notes: 'Roast date: 02.10.2026' }),
  });
});

test('curve-column.csv names its series, which the user can tick into the notes', async () => {
  expect((await readLog(file('curve-column.csv'))).notices).toContain('1 column not imported: “weight series”.');
  const [{ notes }] = await shotsOf(file('curve-column.csv'), { 'keep-in-notes': ['6'] });
  expect(notes).toMatch(/^sweet\nweight series: 0.00;0.30;/);
});

test('long-headers.csv names its grinder', async () => {
  expect((await readLog(file('long-headers.csv'))).records.grinders).toMatchObject([{ name: 'Flat 64' }]);
});

test('remark-rows.csv counts its remarks, and each can be taken back in', async () => {
  const { notices, questions } = await readLog(file('remark-rows.csv'));
  expect(notices).toContain('3 rows: Left out because it has no shot data.');
  expect(questions.find(({ id }) => id === 'rows').options.map(({ label }) => label)).toEqual([
    '2026-12-16 · cleaned the grinder and backflushed',
    '2026-12-18 · NEW BAG',
    'tasted of plum when cooled',
  ]);
  const shots = await shotsOf(file('remark-rows.csv'), { rows: ['0'], 'blank-bean': 'above' });
  expect(shots).toHaveLength(6);
  expect(shots[2]).toMatchObject({
    at: '2026-12-16T12:00',
    bean: 'Kenya',
    notes: 'cleaned the grinder and backflushed',
  });
});

test('shot-cards.md is refused', () =>
  expect(readLog(file('shot-cards.md'))).rejects.toThrow('needs one table with a shot in each row'));
