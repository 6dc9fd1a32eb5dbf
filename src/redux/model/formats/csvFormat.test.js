import fc from 'fast-check';
import Papa from 'papaparse';

import { blankRecord, keysOf, RATINGS } from '@/redux/model/records/fields';
import { validateRecord } from '@/redux/model/records/validation';
import { EMPTY_LIBRARY, openQuestions, readLog } from '@/testing/readLog';
import { CSV_START, toCsvLines } from './csvFormat';

const TIME = '2026-11-14T06:10:05.250Z';
const NAMES = {
  beanName: 'Nyeri AA',
  roaster: null,
  roastDate: null,
  machineName: null,
  grinderName: null,
  basketName: null,
};
const shotWith = (values) => ({
  ...blankRecord('shots', { id: 'shot', beanId: 'bean', pulledAt: TIME, createdAt: TIME, updatedAt: TIME }),
  ...NAMES,
  ...values,
});
const toCsv = (shots) => CSV_START + toCsvLines(shots);
const stored = (shot) => validateRecord('shots', shot).record;
const byId = (shots) => Object.fromEntries(shots.map((shot) => [shot.id, shot]));

test('writes RFC 4180 under fixed headers', () => {
  const shot = shotWith({ utcOffsetMinutes: -210, doseG: 18, yieldG: 36.45, grindSetting: '-1', notes: 'a, "b"\nc' });
  expect(toCsv([shot])).toBe(
    '\ufeffpulled_at,bean,roaster,roast_date,machine,grinder,basket,dose_g,yield_g,ratio,time_s,grind_setting,' +
      'temperature_c,preinfusion_s,sweetness,acidity,bitterness,body,overall,personal_best,notes,' +
      'shot_id,bean_id,machine_id,grinder_id,basket_id,created_at,updated_at,' +
      'pressure_bar,grinder_rpm,first_drip_s,tds_percent,extraction_percent,setup_tags,taste_tags\r\n' +
      `2026-11-14T02:40:05.250-03:30,Nyeri AA,,,,,,18,36.45,${36.45 / 18},,'-1,,,,,,,,false,"a, ""b""\nc",` +
      `shot,bean,,,,${TIME},${TIME},,,,,,,\r\n`,
  );
});

test.each([
  ['=1+1', "'=1+1"],
  [' @home', "' @home"],
  ["'=1+1", "''=1+1"],
  ["'tis sweet", "'tis sweet"],
])('the note %j is written as %j', (notes, cell) => {
  expect(Papa.parse(toCsv([shotWith({ notes })]), { header: true }).data[0].notes).toBe(cell);
});

test('every shot field comes back unchanged', async () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
  const tricky = fc.constantFrom(...'\'=-+@",;\r\n\t \ufeff', 'n/a', 'same', 'Total', '2,4', '{"format":');
  const text = fc
    .array(fc.oneof(tricky, fc.string({ unit: 'binary', minLength: 1, maxLength: 3 })), { minLength: 1, maxLength: 4 })
    .map((pieces) => pieces.join(''))
    .filter((written) => !written.includes('\0'));
  const name = text.filter((written) => written.trim() !== '');
  const number = (min, max) => maybe(fc.double({ min, max, noNaN: true }));
  const instant = fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString());
  const shot = fc.record({
    id: fc.uuid(),
    beanId: fc.constantFrom('bag-1', '-bag-2'),
    grinderId: maybe(fc.constant('grinder')),
    pulledAt: instant,
    createdAt: instant,
    updatedAt: instant,
    utcOffsetMinutes: maybe(fc.integer({ min: -1080, max: 1080 })),
    doseG: number(0, 200),
    yieldG: number(0, 200),
    timeS: number(0, 300),
    tempC: number(70, 100),
    preinfusionS: number(0, 120),
    grindSetting: maybe(text),
    notes: maybe(text),
    ...Object.fromEntries(keysOf(RATINGS).map((key) => [key, maybe(fc.integer({ min: 1, max: 5 }))])),
  });
  const list = fc.uniqueArray(shot, { minLength: 1, maxLength: 5, selector: ({ id }) => id });
  const namesById = fc.record({ 'bag-1': name, '-bag-2': name, grinder: name });
  await fc.assert(
    fc.asyncProperty(list, namesById, async (values, names) => {
      const shots = values.map((value, index) =>
        shotWith({
          ...value,
          beanName: names[value.beanId],
          grinderName: names[value.grinderId] ?? null,
          isPersonalBest: index === 0,
        }),
      );
      const reading = await readLog(toCsv(shots));
      expect(byId(reading.records.shots)).toEqual(byId(shots.map(stored)));
      expect([openQuestions(reading), reading.notices]).toEqual([[], []]);
    }),
    { numRuns: 300 },
  );
});

test('two bags with one name stay apart, also when one is local', async () => {
  const csv = toCsv([
    shotWith({ id: 'a', beanId: 'new', roastDate: '2026-11-01' }),
    shotWith({ id: 'b', beanId: 'old' }),
  ]);
  const library = { ...EMPTY_LIBRARY, beans: [blankRecord('beans', { id: 'old', name: 'Nyeri AA' })] };
  const { records } = await readLog(csv, {}, library);
  expect(records.shots.map(({ beanId }) => beanId)).toEqual(['new', 'old']);
  expect(records.beans).toMatchObject([{ id: 'new', name: 'Nyeri AA', roastDate: '2026-11-01' }]);
});

test('imports after a spreadsheet saved it, with a row copied and one typed in', async () => {
  const csv = toCsv([shotWith({ doseG: 18.5, isPersonalBest: true })]);
  const [header, row] = Papa.parse(csv.slice(1)).data;
  const saved = row.map((cell) => ({ [TIME]: '14.11.2026 06:10', 18.5: '18,5', true: 'WAHR' })[cell] ?? cell);
  const typed = ['15.11.2026 08:00', 'nyeri aa', '', '', '', '', '', '17'];
  const { records } = await readLog(Papa.unparse([header, saved, saved, typed], { delimiter: ';' }));
  expect(records.shots).toMatchObject([
    { id: 'shot', doseG: 18.5 },
    { isPersonalBest: true },
    { doseG: 17, beanId: 'bean' },
  ]);
  expect(new Set(records.shots.map(({ id }) => id)).size).toBe(3);
});
