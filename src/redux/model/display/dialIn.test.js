import { FIELD } from '@/redux/model/records/fields';
import { aBean, anItem, aShot } from '@/testing/records';
import { dialInCells, grindPoints, otherChanges, pointsByAge } from './dialIn';

const DISPLAY = { tempUnit: 'C', decimals: 1 };
const BEFORE = { grinderId: 'flat', grindSetting: '11', doseG: 18.1, yieldG: 36, timeS: 25, overall: 2 };

test.each([
  [{ yieldG: 38, timeS: 30, overall: 4 }, {}, []],
  [{ grindSetting: '10', doseG: 18.2 }, {}, ['Grind', 'Dose']],
  [{ grindSetting: '11,0', doseG: 18.2 }, { decimals: 0 }, []],
  [{ grinderId: 'hand' }, {}, ['Grind']],
  [{ grinderId: null, doseG: null }, {}, []],
])('after the change %j, with %j, the table tints %j', (change, display, tinted) => {
  const cells = dialInCells(aShot({ ...BEFORE, ...change }), aShot(BEFORE), { ...DISPLAY, ...display });
  expect(cells.filter(({ changed }) => changed).map(({ label }) => label)).toEqual(tinted);
});

test('a changed setting without a column is named, and a result is not', () => {
  const before = aShot({ tempC: 93, preinfusionS: 5, basketId: 'a', firstDripS: 6 });
  const shot = aShot({ tempC: 95, preinfusionS: 5, basketId: 'b', firstDripS: 9 });
  const library = { baskets: [anItem('baskets', { id: 'b', name: 'Triple' })] };
  expect(otherChanges(shot, before, { ...DISPLAY, tempUnit: 'F' }, library)).toEqual([
    'Temperature: 203.0 °F',
    'Basket: Triple',
  ]);
});

test('a chart along the bean’s age goes by each shot’s own day, and leaves out the days in the freezer', () => {
  const bean = aBean({ roastDate: '2026-03-01', frozenDate: '2026-03-11', thawedDate: '2026-06-09' });
  const shots = [
    aShot({ pulledAt: '2026-03-05T23:30:00.000Z', utcOffsetMinutes: 60, timeS: 25, grindSetting: '12,5' }),
    aShot({ pulledAt: '2026-04-01T08:00:00.000Z', utcOffsetMinutes: 0, timeS: 26, grindSetting: 'fine' }),
    aShot({ pulledAt: '2026-06-13T08:00:00.000Z', utcOffsetMinutes: 0, grindSetting: '11' }),
  ];
  const pairsOf = (points) => points.map(({ x, y }) => `${x}: ${y}`);
  expect(pairsOf(pointsByAge(shots, FIELD.timeS, bean))).toEqual(['5: 25', '10: 26', '14: null']);
  const { grinders, leftOut } = grindPoints(shots, bean);
  expect([pairsOf(grinders[0].points), leftOut]).toEqual([['5: 12.5', '14: 11'], 1]);
});
