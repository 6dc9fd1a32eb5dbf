import fc from 'fast-check';
import range from 'lodash/range';

import { decodeSamples, encodeSamples, isSamples, lengthOf, samplesOf, SERIES_KEYS } from './samples';

const line = (seconds, hertz, valueAt) => range(seconds * hertz + 1).map((at) => [at / hertz, valueAt(at / hertz)]);

test('series with times of their own come back on one grid, to a hundredth', () => {
  const series = decodeSamples(
    encodeSamples({ weightG: line(30, 21, (s) => s * 1.2), pressureBar: line(25, 4, (s) => 9 - s / 10) }),
  );
  expect(lengthOf(series)).toBeCloseTo(30);
  expect(samplesOf(series, 'weightG')).toContainEqual([12.5, 15]);
  expect(samplesOf(series, 'pressureBar').at(-1)).toEqual([25, 6.5]);
  expect(series.tempC).toBeUndefined();
});

test('a time without readings stays a gap', () => {
  const weightG = line(10, 10, (s) => s).filter(([s]) => s <= 3 || s >= 6);
  const series = decodeSamples(encodeSamples({ weightG }));
  expect([20, 45, 70].map((step) => series.weightG[step])).toEqual([2, null, 7]);
});

test.each([30, 60, 300])('a curve of %d s with every series takes about 2 KB', (seconds) => {
  const noisy = line(seconds, 20, (s) => s * 0.9 + Math.sin(s * 7) / 10);
  expect(encodeSamples(Object.fromEntries(SERIES_KEYS.map((key) => [key, noisy]))).length).toBeLessThan(2600);
});

test('any numbers give a text that can be stored, or none', () => {
  const sample = fc.tuple(fc.oneof(fc.double(), fc.integer({ min: 0, max: 90 })), fc.double());
  fc.assert(
    fc.property(fc.array(sample), (weightG) => {
      const text = encodeSamples({ weightG });
      expect(text === null || isSamples(text)).toBe(true);
    }),
  );
});

test.each(['', '0.1', '0;weightG:1', '0.1;weightG:', '0.1;weightG:1,2', '0.1;weightG:1e9'])(
  '“%s” is refused',
  (text) => {
    expect(isSamples(text)).toBe(false);
    expect(lengthOf(decodeSamples(text))).toBe(0);
  },
);

test('a peak between two steps is kept', () => {
  const pressureBar = line(30, 100, (s) => (s === 7.03 ? 9.12 : 6));
  expect(Math.max(...decodeSamples(encodeSamples({ pressureBar })).pressureBar)).toBe(9.12);
});
