import { linePath, scaleFor } from './plotGeometry';

const LINE = { from: 100, to: 0, tickCount: 4, endsOnTicks: true };

test('an axis ends on round numbers that hold every value', () => {
  const { place, ticks } = scaleFor({}, [19, 33], LINE);
  expect(ticks).toEqual([15, 20, 25, 30, 35]);
  expect([15, 25, 35].map(place)).toEqual([100, 50, 0]);
});

test('a single value sits on an axis that does not go below zero', () => {
  expect(scaleFor({}, [17], LINE).place(17)).toBe(50);
  expect(scaleFor({}, [0], LINE).ticks[0]).toBe(0);
  expect(scaleFor({ wholeNumbers: true }, [1], LINE).ticks).toEqual([1]);
});

test('a missing value leaves a gap in the line', () => {
  const spot = (left) => ({ left, top: 0 });
  expect(linePath([null, spot(1), spot(2), null, spot(4)])).toBe('M1.0,0.0L2.0,0.0M4.0,0.0');
});
