import fc from 'fast-check';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { periodsUpTo, spanOf } from '@/redux/model/display/periods';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { openLog } from '@/testing/logDatabase';
import { aBean, anItem, aShot } from '@/testing/records';
import { selectSummary } from './historySql';
import { selectStatistics } from './statisticsSql';

const LIBRARY = {
  beans: [
    aBean({
      id: 'a',
      name: 'A',
      roaster: 'Muster',
      origin: 'Kenya',
      price: 15,
      bagWeightG: 250,
      frozenDate: '2026-03-01',
      thawedDate: '2026-03-29',
    }),
    aBean({ id: 'b', name: 'B', roaster: 'MUSTER', price: 40, bagWeightG: 1000, frozenDate: '2026-03-10' }),
    aBean({ id: 'c', name: 'C', origin: 'Peru', price: 12 }),
  ],
  grinders: ['x', 'y'].map((id) => anItem('grinders', { id, name: id })),
};
const GRAM_PRICES = { a: 0.06, b: 0.04 };
const ROW_KEYS = {
  bean: ({ beanId }) => beanId,
  roaster: ({ beanId }) => (beanId === 'c' ? '' : 'muster'),
  origin: ({ beanId }) => ({ a: 'kenya', b: '', c: 'peru' })[beanId],
  grinder: ({ grinderId }) => grinderId ?? '',
};

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const amount = maybe(fc.nat(600).map((tenths) => tenths / 10));
const shot = fc.record({
  beanId: fc.constantFrom('a', 'b', 'c'),
  grinderId: maybe(fc.constantFrom('x', 'y')),
  // Half hours around the changes of the clocks, and the ends of two months.
  pulledAt: fc
    .tuple(fc.constantFrom(Date.UTC(2026, 2, 28), Date.UTC(2026, 9, 24), Date.UTC(2026, 9, 30)), fc.nat(48 * 4))
    .map(([start, step]) => new Date(start + step * 1_800_000).toISOString()),
  utcOffsetMinutes: fc.option(fc.constantFrom(-720, 0, 345, 840), { freq: 2 }),
  doseG: amount,
  yieldG: amount,
  timeS: amount,
  overall: maybe(fc.integer({ min: 1, max: 5 })),
});

const dayOf = ({ pulledAt, utcOffsetMinutes }, timeZone) =>
  utcOffsetMinutes === null
    ? new Date(pulledAt).toLocaleDateString('sv', { timeZone })
    : new Date(Date.parse(pulledAt) + utcOffsetMinutes * 60_000).toISOString().slice(0, 10);

const near = (value) => expect.closeTo(value, 8);

function meanOf(shots, key) {
  const values = shots
    .map((each) => (key !== 'ratio' ? each[key] : each.doseG && each.yieldG !== null ? each.yieldG / each.doseG : null))
    .filter((value) => value !== null);
  return values.length > 0 ? near(sumBy(values) / values.length) : null;
}

test.each(['UTC', 'Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe'])(
  'in %s, every statistic equals a plain computation, and each bar and row opens its own shots',
  (zone) => {
    setDeviceZone(zone);
    return fc.assert(
      fc.asyncProperty(
        fc.array(shot, { minLength: 1, maxLength: 40, size: 'max' }),
        fc.constantFrom(null, 2),
        async (values, minRating) => {
          const { database, sql } = await openLog({
            ...LIBRARY,
            shots: values.map((each, index) => aShot({ ...each, id: `s${index}` })),
          });
          // Spreads the rows over several slices.
          await sql.run('UPDATE shots SET serial = serial * 1000');
          const filter = { ...NO_FILTER, minRating };
          const shots = values.filter(({ overall }) => !minRating || overall >= minRating);
          const priced = shots.filter(({ beanId, doseG }) => beanId in GRAM_PRICES && doseG !== null);
          const total = sumBy(priced, ({ beanId, doseG }) => doseG * GRAM_PRICES[beanId]);
          const countWith = async (narrower) => (await selectSummary(sql, { ...filter, ...narrower })).count;

          const { tables, ...statistics } = await selectStatistics(database, filter);
          expect(statistics).toEqual({
            count: shots.length,
            byTag: [],
            grams: near(sumBy(shots, ({ doseG }) => doseG ?? 0)),
            withoutDose: shots.filter(({ doseG }) => doseG === null).length,
            bags: uniqBy(shots, 'beanId').length,
            cost:
              priced.length > 0
                ? { total: near(total), shots: priced.length, each: near(total / priced.length), hasWholePrices: true }
                : null,
            days: countBy(shots, (each) => dayOf(each, zone)),
            ratings: [1, 2, 3, 4, 5].map((rating) => shots.filter(({ overall }) => overall === rating).length),
            unrated: shots.filter(({ overall }) => overall === null).length,
          });
          for (const [name, keyOf] of Object.entries(ROW_KEYS)) {
            const rows = mapValues(groupBy(shots, keyOf), (own) => ({
              count: own.length,
              means: Object.fromEntries(
                ['doseG', 'yieldG', 'timeS', 'ratio', 'overall'].map((key) => [key, meanOf(own, key)]),
              ),
            }));
            expect(mapValues(keyBy(tables[name], 'key'), (row) => pick(row, 'count', 'means'))).toEqual(rows);
            for (const row of tables[name]) expect(await countWith(row.filter)).toBe(row.count);
          }
          for (const unit of shots.length > 0 ? ['day', 'week', 'month'] : []) {
            const periods = periodsUpTo(statistics.days, { ...spanOf(statistics.days), unit, most: 400 }).filter(
              ({ count }) => count > 0,
            );
            expect(sumBy(periods, 'count')).toBe(shots.length);
            for (const { count, ...days } of periods) expect(await countWith(days)).toBe(count);
          }
        },
      ),
      { numRuns: 25 },
    );
  },
);

test('a week runs from Monday to Sunday, and a month to its last day', () => {
  const periodOf = (unit) =>
    periodsUpTo({ '2028-02-03': 2 }, { unit, firstDay: '2028-02-03', lastDay: '2028-02-03', most: 9 });
  expect(['week', 'month'].flatMap(periodOf)).toEqual([
    { fromDay: '2028-01-31', toDay: '2028-02-06', count: 2, isCut: false },
    { fromDay: '2028-02-01', toDay: '2028-02-29', count: 2, isCut: false },
  ]);
});
