import { deviceFormats, setDeviceFormats } from '@/redux/model/values/deviceFormats';
import { FIELD } from '@/redux/model/records/fields';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { selectStatistics } from './statisticsSql';
import { aBean, anItem, aShot } from '@/testing/records';
import { listChanges } from '@/redux/model/display/comparison';
import { describePeriod } from '@/redux/model/display/dateText';
import { dialInCells } from '@/redux/model/display/dialIn';
import { describeBagNow, formatCoffeeWeight } from '@/redux/model/display/doseText';
import { formatValue } from '@/redux/model/display/format';
import { periodsUpTo } from '@/redux/model/display/periods';
import { describeLeftOut, listTotals } from '@/redux/model/display/statisticsText';
import { openLog } from '@/testing/logDatabase';

const DISPLAY = { tempUnit: 'C', decimals: 1, today: '2026-11-20' };

const usualFormats = deviceFormats();
afterEach(() => setDeviceFormats(usualFormats));

const statisticsOf = async (log) => selectStatistics((await openLog(log)).database, NO_FILTER);

test.each([
  ['12,5', '12.5', false],
  ['１２．５', '12.5', false],
  ['11', '11,0', false],
  ['２．４．１', '2.4.1', false],
  ['1.1', '1.10', true],
  ['12', '120', true],
])('from grind %s to %s is a change: %s', (from, to, isChange) => {
  const [before, shot] = [from, to].map((grindSetting) => aShot({ grindSetting }));
  expect(listChanges(before, shot, DISPLAY)).toHaveLength(isChange ? 1 : 0);
  expect(dialInCells(shot, before, DISPLAY)[0]).toMatchObject({ text: to, changed: isChange });
});

test('a weight under a kilo is in grams', () => {
  expect([0, 72.5, 999.4, 999.6, 1254].map(formatCoffeeWeight)).toEqual(['0 g', '73 g', '999 g', '1.00 kg', '1.25 kg']);
});

test('a sum of doses says how many shots have none', async () => {
  const bean = aBean({ bagWeightG: 250 });
  expect(describeBagNow(bean, { gramsLogged: 18, withoutDose: 2 }, DISPLAY)).toBe(
    '232.0 g left · 2 shots without a dose',
  );
  const shots = [aShot({ id: 'a', doseG: 18 }), aShot({ id: 'b', doseG: 0 }), aShot({ id: 'c' })];
  expect(describeLeftOut(await statisticsOf({ beans: [bean], shots }))).toBe(
    'The weight leaves out 1 shot without a dose.',
  );
});

test.each([
  [1980, '1,980', '143'],
  [15, '15', '1.08'],
  [389.9, '389.90', '28.07'],
])('a price of %s shows as %s, and its shot as %s', async (price, shown, cost) => {
  expect(formatValue(FIELD.price, price, DISPLAY)).toBe(shown);
  const statistics = await statisticsOf({ beans: [aBean({ price, bagWeightG: 250 })], shots: [aShot({ doseG: 18 })] });
  expect(listTotals(statistics).at(-1)).toEqual(['Cost per shot', cost]);
});

test('grinders of one name are told apart by their model, or by the order in which they came', async () => {
  const grinders = [{ model: 'C40' }, {}, {}, { name: 'Flat' }].map((values, index) =>
    anItem('grinders', { id: `${index}`, name: 'Hand', ...values }),
  );
  const shots = grinders.map(({ id }) => aShot({ id, grinderId: id }));
  const { tables } = await statisticsOf({ beans: [aBean()], grinders, shots });
  expect(tables.grinder.map(({ name }) => name)).toEqual(['Flat', 'Hand (2)', 'Hand (3)', 'Hand (C40)']);
});

const labelsOf = (unit, [firstDay, lastDay], filter) =>
  periodsUpTo({}, { unit, firstDay, lastDay, most: 9 }, filter).map((period) => describePeriod(period, unit));

test('a week or a month that the filter cuts is labelled with its days', () => {
  const labelsWithin = (unit, fromDay, toDay) => labelsOf(unit, [fromDay, toDay], { fromDay, toDay });
  expect(labelsWithin('month', '2026-10-20', '2026-12-01')).toEqual([
    { lines: ['20–31', 'Oct'], name: '20 Oct 2026 – 31 Oct 2026' },
    { lines: ['Nov', '2026'], name: 'November 2026' },
    { lines: ['1', 'Dec'], name: '1 Dec 2026' },
  ]);
  expect(labelsWithin('week', '2026-10-29', '2026-11-08')).toEqual([
    { lines: ['29–1', 'Oct'], name: '29 Oct 2026 – 1 Nov 2026' },
    { lines: ['2', 'Nov'], name: '2 Nov 2026 – 8 Nov 2026' },
  ]);
});

test.each([
  ['ja-JP', '11月 15日', '2026 11月'],
  ['en-US', 'Nov 15', 'Nov 2026'],
  ['en-GB', '15 Nov', 'Nov 2026'],
])('in %s a day is headed %s, and a month %s', (dateLocale, ...headings) => {
  setDeviceFormats({ ...usualFormats, dateLocale });
  const headingOf = (unit) => labelsOf(unit, ['2026-11-15', '2026-11-15'])[0].lines.join(' ');
  expect(['day', 'month'].map(headingOf)).toEqual(headings);
});
