import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { deleteShots } from '@/redux/changes/changeSql';
import { upsertRecords } from '@/redux/database/tables';
import { keysOf, RATINGS } from '@/redux/model/records/fields';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { openLog } from '@/testing/logDatabase';
import { aBean, anItem, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { selectPage, selectSummary } from './historySql';

const library = {
  beans: [
    aBean({ id: 'a', name: 'Café Süß', origin: 'Ethiopia', process: 'Washed', roastLevel: 'light' }),
    aBean({ id: 'c', name: 'Next', previousBagId: 'a', origin: 'ETHIOPIA ', roastLevel: 'dark', roaster: 'Joe’s' }),
    aBean({ id: 'b', name: 'Gayo', roaster: '100%_Roasters', archived: true }),
  ],
  machines: [anItem('machines')],
  grinders: [anItem('grinders')],
  baskets: [anItem('baskets')],
};

/** What each search finds, written out by hand: notes, then beans, then the equipment that a shot must have. */
const SEARCHES = {
  CAFÉ: [['cafe creme'], ['a']],
  cafe: [['cafe creme'], ['a']],
  '%': [[], ['b']],
  _: [['a_b'], ['b']],
  '"it\'s"': [['"It\'s" fine'], []],
  ЧАЙ: [['чай'], []],
  zzz: [[], []],
  'it’s': [['"It\'s" fine'], []],
  "joe's": [[], ['c']],
  ethiopia: [[], ['a', 'c']],
  Ethiopians: [[], ['a', 'c']],
  'washed, ethiopia light': [[], ['a']],
  grinders: [[], [], 'grinderId'],
};

/** The beans that each value of a filter finds. */
const BEAN_VALUES = {
  roaster: { "joe's": ['c'] },
  origin: { Ethiopia: ['a', 'c'] },
  process: { washed: ['a'] },
  roastLevel: { light: ['a'], medium: [] },
};
const COFFEES = { a: ['a', 'c'], b: ['b'] };

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const rarely = (arbitrary, usual = null) => fc.oneof({ weight: 5, arbitrary: fc.constant(usual) }, arbitrary);
const rating = fc.integer({ min: 1, max: 5 });
const amount = maybe(
  fc.oneof(
    fc.constant(0),
    fc.integer({ min: 0, max: 2000 }).map((tenths) => tenths / 10),
  ),
);
// Half hours around a month's end and Europe's change of clocks, so that ties and midnights are common.
const instant = fc
  .integer({ min: 0, max: 48 * 5 })
  .map((step) => new Date(Date.UTC(2026, 2, 28) + step * 1_800_000).toISOString());
const day = fc.constantFrom(
  '2026-03-27',
  '2026-03-28',
  '2026-03-29',
  '2026-03-30',
  '2026-03-31',
  '2026-04-01',
  '2026-04-02',
);

const shot = fc.record({
  beanId: fc.constantFrom('a', 'b', 'c'),
  machineId: maybe(fc.constant('machines')),
  grinderId: maybe(fc.constant('grinders')),
  basketId: maybe(fc.constant('baskets')),
  tdsPercent: rarely(fc.constantFrom(0, 8.5, 11)),
  firstDripS: rarely(amount),
  pulledAt: fc.oneof(instant, fc.constant('2026-03-31T23:30:00.000Z')),
  createdAt: fc.constantFrom('2026-04-05T00:00:00.000Z', '2026-04-06T00:00:00.000Z'),
  utcOffsetMinutes: maybe(fc.constantFrom(-720, -360, 0, 60, 345, 840)),
  doseG: amount,
  yieldG: amount,
  timeS: amount,
  notes: maybe(fc.constantFrom('cafe creme', 'a_b', '"It\'s" fine', 'чай', 'other')),
  ...Object.fromEntries(keysOf(RATINGS).map((key) => [key, maybe(rating)])),
});

const filter = fc.record({
  search: rarely(fc.constantFrom(...Object.keys(SEARCHES)), ''),
  beanId: rarely(fc.constantFrom('a', 'b')),
  allBags: fc.boolean(),
  ...mapValues(BEAN_VALUES, (values) => rarely(fc.constantFrom(...Object.keys(values)))),
  machineId: rarely(fc.constant('machines')),
  grinderId: rarely(fc.constant('grinders')),
  basketId: rarely(fc.constant('baskets')),
  fromDay: fc.option(day, { freq: 2 }),
  toDay: fc.option(day, { freq: 2 }),
  minRating: rarely(rating),
  maxRating: rarely(rating),
  unrated: rarely(fc.boolean(), false),
  bestOnly: rarely(fc.boolean(), false),
});

function dayOf({ pulledAt, utcOffsetMinutes }, timeZone) {
  if (utcOffsetMinutes === null) return new Date(pulledAt).toLocaleDateString('sv', { timeZone });
  return new Date(Date.parse(pulledAt) + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);
}

const matches = (each, f, zone) =>
  (!f.beanId || (f.allBags ? COFFEES[f.beanId] : [f.beanId]).includes(each.beanId)) &&
  Object.entries(BEAN_VALUES).every(([key, beans]) => !f[key] || beans[f[key]].includes(each.beanId)) &&
  ['machineId', 'grinderId', 'basketId'].every((key) => !f[key] || each[key] === f[key]) &&
  (!f.fromDay || dayOf(each, zone) >= f.fromDay) &&
  (!f.toDay || dayOf(each, zone) <= f.toDay) &&
  (!f.minRating || (each.overall !== null && each.overall >= f.minRating)) &&
  (!f.maxRating || (each.overall !== null && each.overall <= f.maxRating)) &&
  (!f.unrated || each.overall === null) &&
  (!f.bestOnly || each.isPersonalBest) &&
  (!f.search ||
    SEARCHES[f.search][0].includes(each.notes) ||
    SEARCHES[f.search][1].includes(each.beanId) ||
    each[SEARCHES[f.search][2]]);

function spreadOf(all) {
  const values = all.filter((value) => value !== null);
  if (values.length === 0) return { n: 0, mean: null, min: null, max: null };
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return { n: values.length, mean: expect.closeTo(mean, 8), min: Math.min(...values), max: Math.max(...values) };
}

function summaryOf(wanted) {
  const summary = {
    count: wanted.length,
    ratio: spreadOf(wanted.map(({ doseG, yieldG }) => (doseG && yieldG !== null ? yieldG / doseG : null))),
  };
  summary.extraction = spreadOf(
    wanted.map(({ doseG, yieldG, tdsPercent }) =>
      doseG && yieldG !== null && tdsPercent !== null ? (yieldG / doseG) * tdsPercent : null,
    ),
  );
  const measured = ['pressureBar', 'grinderRpm', 'firstDripS', 'tdsPercent'];
  for (const key of ['doseG', 'yieldG', 'timeS', ...measured, ...keysOf(RATINGS)]) {
    const { n, mean, ...bounds } = spreadOf(wanted.map((each) => each[key]));
    summary[key] = { n, mean, ...(keysOf(RATINGS).includes(key) ? {} : bounds) };
  }
  return summary;
}

async function expectHistory(sql, shots, chosen, zone, pageSize) {
  const order = (each) => each.pulledAt + each.createdAt + each.id;
  const wanted = shots.filter((each) => matches(each, chosen, zone)).sort((a, b) => (order(a) < order(b) ? 1 : -1));

  const listed = [];
  for (let page; page?.length !== 0; listed.push(...page))
    page = await selectPage(sql, chosen, listed.at(-1) ?? null, pageSize);
  expect(listed).toMatchObject(wanted);

  expect(await selectSummary(sql, chosen)).toEqual(summaryOf(wanted));

  // A few random shots seldom pass every part of a filter, so each part about beans is also tried alone.
  for (const keys of [['search'], ['beanId', 'allBags'], ...Object.keys(BEAN_VALUES).map((key) => [key])]) {
    const part = { ...NO_FILTER, ...pick(chosen, keys) };
    expect((await selectSummary(sql, part)).count).toBe(shots.filter((each) => matches(each, part, zone)).length);
  }
}

test.each(['UTC', 'Europe/Berlin', 'America/Mexico_City', 'Pacific/Kiritimati'])(
  'in %s, pages and summary equal a plain computation, also after edits',
  async (zone) => {
    setDeviceZone(zone);
    const log = fc.array(shot, { maxLength: 40, size: 'max' });
    await fc.assert(
      fc.asyncProperty(
        log,
        fc.array(filter, { minLength: 4, maxLength: 4 }),
        shot,
        fc.integer({ min: 1, max: 9 }),
        async (values, filters, edit, pageSize) => {
          const shots = values.map((each, index) => aShot({ ...each, id: `s${index}`, isPersonalBest: index === 3 }));
          const { sql } = await openLog({ ...library, shots });
          for (const chosen of [NO_FILTER, ...filters]) await expectHistory(sql, shots, chosen, zone, pageSize);

          const edited = aShot({ ...edit, id: 's0' });
          await upsertRecords(sql, 'shots', [edited]);
          await deleteShots(sql, { ids: ['s1'] });
          for (const chosen of [NO_FILTER, ...filters])
            await expectHistory(sql, [edited, ...shots.slice(2)], chosen, zone, pageSize);
        },
      ),
      { numRuns: 40 },
    );
  },
);

test('the summary of a long log follows every edit, deletion and addition', async () => {
  const log = seededLog({ shots: 4200 });
  const { sql } = await openLog(log);
  let { shots } = log;
  const expectSummary = async () => expect(await selectSummary(sql, NO_FILTER)).toEqual(summaryOf(shots));
  await expectSummary();

  shots = shots.with(5, { ...shots[5], doseG: 199, overall: null });
  await upsertRecords(sql, 'shots', [shots[5]]);
  await expectSummary();

  await deleteShots(sql, { ids: [shots[5].id] });
  await sql.run('DELETE FROM shots WHERE serial BETWEEN 4000 AND 4095');
  await upsertRecords(sql, 'shots', []);
  await sql.run('DELETE FROM shots WHERE serial > 4095');
  shots = shots.slice(0, 3999).toSpliced(5, 1);
  await expectSummary();

  shots.push({ ...shots[0], id: 'late', timeS: 300 });
  await upsertRecords(sql, 'shots', shots.slice(-1));
  await expectSummary();
});

test('every word of a search must be found, in the shot or its bean', async () => {
  const shots = [
    aShot({ id: 'x', beanId: 'a', grindSetting: '11.5' }),
    aShot({ id: 'y', beanId: 'b', grindSetting: '11.5' }),
  ];
  const { sql } = await openLog({ ...library, shots });
  expect(await selectPage(sql, { ...NO_FILTER, search: ' SUSS  11,5 ' }, null)).toMatchObject([{ id: 'x' }]);
});
