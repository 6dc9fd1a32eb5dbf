import fc from 'fast-check';

import { layOutAxes, linePath, spotsUnder } from './plotGeometry';

const PLAIN = { format: String };
const SIZE = { width: 300, height: 170, fontSize: 11 };

const upFor = (values, y = PLAIN, size = SIZE) =>
  layOutAxes(
    values.map((value, x) => ({ x, y: value })),
    { x: PLAIN, y },
    size,
  ).up;

test('an axis ends on round numbers that hold every value', () => {
  const { place, ticks } = upFor([19, 33]);
  expect(ticks).toEqual([15, 20, 25, 30, 35]);
  expect([15, 25, 35].map((value) => Math.round(place(value)))).toEqual([147, 78, 10]);
});

test('a single value sits on an axis that does not go below zero', () => {
  expect(Math.round(upFor([17]).place(17))).toBe(78);
  expect(upFor([0]).ticks[0]).toBe(0);
  expect(upFor([1], { ...PLAIN, wholeNumbers: true }).ticks).toEqual([1]);
});

test('an axis that rounds its labels repeats none, and each is its tick exactly', () => {
  const ratio = { format: (value) => value.toFixed(2), places: 2 };
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 3590, max: 3640 }), { minLength: 1, maxLength: 4 }), (yields) => {
      const { ticks } = upFor(
        yields.map((each) => each / 1800),
        ratio,
      );
      expect(ticks.length).toBeGreaterThan(1);
      expect(ticks.map((tick) => Number(ratio.format(tick)))).toEqual(ticks);
    }),
  );
});

test('large labels are fewer, and stay inside the chart', () => {
  const points = [1000, 1600].map((x) => ({ x, y: x }));
  const axesAt = (fontSize) => layOutAxes(points, { x: PLAIN, y: PLAIN, joined: true }, { ...SIZE, fontSize });
  expect(axesAt(11).across.ticks).toHaveLength(7);
  const { across, left } = axesAt(22);
  expect(across.ticks).toEqual([1000, 1200, 1400, 1600]);
  expect(left).toBeGreaterThan(54);
  expect(across.place(1600)).toBeLessThan(SIZE.width - 27);
});

test('a tap finds the nearest dot and those that overlap it, or none when it is far from all', () => {
  const spots = [0, 0, 5, 20].map((left, id) => ({ id, left, top: 0 }));
  const idsAt = (left) => spotsUnder({ left, top: 0 }, spots, 24, 4).map(({ id }) => id);
  expect([-20, 18, 50].map(idsAt)).toEqual([[0, 1, 2], [3], []]);
});

test('a missing value leaves a gap in the line', () => {
  const spot = (left) => ({ left, top: 0 });
  expect(linePath([null, spot(1), spot(2), null, spot(4)])).toBe('M1.0,0.0L2.0,0.0M4.0,0.0');
});
