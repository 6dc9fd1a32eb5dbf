import { decodeSamples, encodeSamples } from '@/redux/model/values/samples';
import { pull } from '@/testing/curves';
import { compareCurves, listCurveFacts, readingAt, withFlow } from './curveFacts';

const display = { tempUnit: 'C', decimals: 1 };
const stored = (measured) => withFlow(decodeSamples(encodeSamples(measured)));
const without = (samples, fromS, toS) => samples.filter(([seconds]) => seconds < fromS || seconds > toS);

test('a curve gives its times and peaks, in the user’s unit', () => {
  const curve = stored(pull({ firstDripS: 6, flow: 2, yieldG: 25, peakBar: 9 }));
  expect(listCurveFacts(curve, { ...display, tempUnit: 'F' })).toEqual([
    ['Time to 10 g', '11.0 s'],
    ['Time to 20 g', '16.0 s'],
    ['Peak flow', '2.0 g/s'],
    ['Peak pressure', '9.0 bar'],
    ['Peak temperature', '199.4 °F'],
  ]);
});

test('two curves are compared in the facts that either has', () => {
  const rows = compareCurves(stored(pull({ flow: 2, peakBar: 9 })), stored(pull({ flow: 1, yieldG: 22 })), display);
  expect(rows.map(({ label, difference }) => `${label} ${difference}`)).toEqual([
    'Time to 10 g +5.0 s',
    'Time to 20 g +10.0 s',
    'Time to 30 g —',
    'Peak flow −1.0 g/s',
    'Peak pressure —',
    'Peak temperature —',
  ]);
});

test('what happened in a gap is not made up', () => {
  const curve = stored({ weightG: without(pull().weightG, 9, 13) });
  expect([8.25, 11, 60].map((seconds) => readingAt(curve, 'weightG', seconds))).toEqual([4.5, null, null]);
  expect(listCurveFacts(curve, display)).toEqual([
    ['Time to 20 g', '16.0 s'],
    ['Time to 30 g', '21.0 s'],
    ['Peak flow', '2.0 g/s'],
  ]);
});

test('jitter adds little to the peak flow, and a knock is not the time to 10 g', () => {
  const { weightG } = pull();
  const jittery = stored({ weightG: weightG.map(([s, grams], at) => [s, grams + (at % 2) - 0.5]) });
  expect(listCurveFacts(jittery, display)).toContainEqual(['Peak flow', expect.stringMatching(/^2\.[01] /)]);
  const knocked = stored({ weightG: weightG.map(([s, grams]) => [s, s === 2 ? 15 : grams]) });
  expect(listCurveFacts(knocked, display)).toContainEqual(['Time to 10 g', '11.0 s']);
});
