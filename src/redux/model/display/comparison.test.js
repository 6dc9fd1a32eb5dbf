import fc from 'fast-check';

import { aShot } from '@/testing/records';
import { compareShots } from './comparison';

const NAMES = { beanName: 'Nyeri', machineName: null, grinderName: null, basketName: null };

function compare(reference, current, display) {
  const rows = compareShots(aShot({ ...NAMES, ...reference }), aShot({ ...NAMES, ...current }), {
    tempUnit: 'C',
    decimals: 1,
    ...display,
  });
  return rows.map((row) => `${row.label} ${row.difference} | ${row.reference} | ${row.current}`);
}

test.each([
  [{ doseG: 18 }, { doseG: 18.5 }, {}, 'Dose +0.5 g | 18.0 g | 18.5 g'],
  [{ doseG: 18.1 }, { doseG: 18.3 }, {}, 'Dose +0.2 g | 18.1 g | 18.3 g'],
  [{ doseG: 18.1 }, { doseG: 18.3 }, { decimals: 0 }, 'Dose +0.2 g | 18.1 g | 18.3 g'],
  [{ yieldG: 36.02 }, { yieldG: 36 }, {}, 'Yield −0.02 g | 36.02 g | 36.00 g'],
  [{ timeS: 0.1 + 0.2 }, { timeS: 0.3 }, {}, 'Time ±0.0 s | 0.3 s | 0.3 s'],
  [{ yieldG: null }, { yieldG: 0 }, {}, 'Yield — | — | 0.0 g'],
  [{ tempC: 90 }, { tempC: 95 }, { tempUnit: 'F' }, 'Temperature +9.0 °F | 194.0 °F | 203.0 °F'],
  [{ doseG: 18, yieldG: 36 }, { doseG: 18, yieldG: 0 }, {}, 'Ratio −2.00 | 1:2.00 | 1:0.00'],
  [{ doseG: 18, yieldG: 36 }, { doseG: 0, yieldG: 36 }, {}, 'Ratio — | 1:2.00 | —'],
  [{ overall: 2 }, { overall: 4 }, { decimals: 2 }, 'Overall +2 | 2 | 4'],
  [{ grindSetting: '1.205' }, { grindSetting: '11' }, { decimals: 0 }, 'Grind: 1.205 → 11 | 1.205 | 11'],
  [{ grindSetting: '11' }, { grindSetting: '11' }, {}, 'Grind same | 11 | 11'],
  [{ basketId: 'a', basketName: 'VST' }, { basketId: 'b', basketName: 'VST' }, {}, 'Basket changed | VST | VST'],
  [{}, { doseG: 18, yieldG: 36, tdsPercent: 10 }, {}, 'Extraction — | — | 20.0 %'],
  [{ beanId: 'other' }, {}, {}, 'Bean changed | Nyeri | Nyeri'],
])('%j against %j with %j reads %s', (reference, current, display, row) => {
  expect(compare(reference, current, display)).toContain(row);
});

test('a real difference never shows as zero, and has the right sign', () => {
  const dose = fc.integer({ min: 0, max: 200_000 }).map((milligrams) => milligrams / 1000);
  fc.assert(
    fc.property(dose, dose, fc.constantFrom(0, 1, 2), (from, to, decimals) => {
      const row = compare({ doseG: from }, { doseG: to }, { decimals }).find((text) => text.startsWith('Dose'));
      const [, sign, size] = /^Dose ([+−±])(\d+(?:\.\d{1,3})?) g/.exec(row);
      expect(sign).toBe({ 1: '+', 0: '±', '-1': '−' }[Math.sign(to - from)]);
      expect(Number(size) === 0).toBe(from === to);
    }),
  );
});
