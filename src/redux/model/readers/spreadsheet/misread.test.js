// The samples that release 1.0.0 got wrong, one of each kind.
import uniqBy from 'lodash/uniqBy';

import { describeReasons } from '@/redux/model/problems/problems';
import { asked, namedShots, openQuestions, readLog, sample, shotsOf } from '@/testing/readLog';

const file = (name) => sample(`misread/${name}`);
const figures = (doseG, yieldG, timeS) => ({ doseG, yieldG, ...(timeS !== undefined && { timeS }) });
const ofBeans = (...beans) => beans.map((bean) => ({ bean }));
const onDays = (...days) => days.map((day) => ({ at: `${day}T12:00` }));
const IN_2026 = { year: '2026' };

test.each(
  [
    ['second-table.csv', [...ofBeans('Mesa', 'Mesa'), { bean: 'Mesa', ...figures(18.4, 38, 41), tempC: null }]],
    [
      'sections.csv',
      ofBeans(...['Kenya Nyeri (Quay Roasters)', 'Brazil Santos (Hill Street)'].flatMap((bean) => [bean, bean])),
    ],
    ['sparse.csv', ofBeans('Kenya', 'Kenya', 'Kenya', 'Kenya', 'Brazil', 'Brazil')],
    ['mixed-methods.csv', [figures(18, 36)]],
    [
      'header-lost.csv',
      [
        { grindSetting: '7', overall: 4 },
        { grindSetting: '6', overall: 5 },
      ],
    ],
    ['header-asked.csv', [{ bean: 'Mesa', ...figures(18, 36) }, figures(18, 37)]],
    ['in-out.csv', [figures(17.5, 36.2), figures(17.5, 38)]],
    ['loose-values.csv', [{ ...figures(18, 37, 29), notes: 'Yield: ~37\nTime: 29 (by hand)' }, {}, {}]],
    ['grind-noise.csv', [{ grindSetting: '3.3' }, { grindSetting: '3.1' }]],
    ['yearless-dots.csv', onDays('2026-10-03', '2026-10-04', '2026-10-15'), IN_2026],
    ['long-break.csv', onDays('2026-01-10', '2026-02-15', '2026-10-03', '2026-10-04'), IN_2026],
    [
      'table.md',
      [
        { bean: 'Kivu', yieldG: 35 },
        { bean: 'Kivu', yieldG: 33 },
      ],
    ],
    [
      'workbook.xlsx',
      [
        { at: '2026-03-04T07:10', grindSetting: '1.5', ...figures(18, 36.4, 27), notes: 'süß' },
        { at: '2026-04-03T07:30', ...figures(18, 37, 29.5) },
      ],
    ],
    ['bc-excel.csv', [{ ...figures(18, 37, 28), preinfusionS: 6 }, figures(18, null, null)]],
    ['bc-bean-weight-in.json', [{ doseG: 18.2 }]],
    ['bc-unnamed-loss.json', [{ firstDripS: 7 }]],
  ].map(([name, shots, answers = {}]) => ({ name, shots, answers })),
)('$name', async ({ name, shots, answers }) => {
  expect(await asked(file(name))).toEqual(Object.keys(answers));
  const reading = await readLog(file(name), answers);
  expect([openQuestions(reading), reading.rejected]).toEqual([[], []]);
  expect(namedShots(reading)).toMatchObject(shots);
  expect(reading.records.beans).toHaveLength(uniqBy(namedShots(reading), 'bean').length);
});

test('sparse-longer.csv adds two shots of Brazil to sparse.csv', async () => {
  const added = ofBeans('Brazil', 'Brazil').map(expect.objectContaining);
  expect(await shotsOf(file('sparse-longer.csv'))).toEqual([...(await shotsOf(file('sparse.csv'))), ...added]);
});

test.each([
  ['mixed-methods.csv', [], 2],
  ['bc-excel.csv', ['Lever'], 3],
])('%s counts its V60, which the user can tick back in', async (name, machines, count) => {
  const { notices, questions, records } = await readLog(file(name));
  expect(notices).toContain('1 brew: Left out because the preparation is not espresso.');
  expect(records.machines.map((machine) => machine.name)).toEqual(machines);
  const espresso = questions.find(({ id }) => id === 'espresso').options.map(({ value }) => value);
  expect(await shotsOf(file(name), { espresso })).toHaveLength(count);
});

test('roast-no-year.csv has two bags', async () => {
  const { records } = await readLog(file('roast-no-year.csv'));
  expect(records.beans).toMatchObject([{ roastDate: '2026-10-20' }, { roastDate: '2026-11-25' }]);
});

test('future.csv has a row for quarantine', async () => {
  const { records, rejected } = await readLog(file('future.csv'));
  expect(records.shots).toHaveLength(2);
  expect(rejected.map(({ reasons }) => describeReasons(reasons))).toEqual([
    'Row 3 has a date in the future: 2062-12-02.',
  ]);
});

test('curve-csv.csv is one shot', async () => expect(await shotsOf(file('curve-csv.csv'))).toHaveLength(1));

test('curve-samples.csv is refused', () =>
  expect(readLog(file('curve-samples.csv'))).rejects.toThrow(/curve of one shot.*not a log/));

test('bc-old-scale.json asks the scale', async () => {
  expect(await asked(file('bc-old-scale.json'), { espresso: ['p1'] })).toEqual(['scale:overall']);
  const shots = await shotsOf(file('bc-old-scale.json'), { espresso: ['p1'], 'scale:overall': '10' });
  expect(shots.map(({ overall }) => overall)).toEqual([2, 4, 5]);
});
