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
  [{ yieldG: 37.4 }, { yieldG: 38.6 }, { decimals: 0 }, 'Yield +1.2 g | 37.4 g | 38.6 g'],
  [{ doseG: 18.5, yieldG: 38 }, { doseG: 18.5, yieldG: 36 }, {}, 'Ratio −0.10 | 1:2.05 | 1:1.95'],
  [
    { grindSetting: '12', grinderId: 'a', grinderName: 'Flat' },
    { grindSetting: '12', grinderId: 'b', grinderName: 'Hand' },
    {},
    'Grind: 12 (Flat) → 12 (Hand) | 12 | 12',
  ],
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

test('every row of numbers adds up as it is shown', () => {
  const amount = fc.integer({ min: 1, max: 20_000 }).map((hundredths) => hundredths / 100);
  const shot = fc.record({ doseG: amount, yieldG: amount, tempC: amount.map((value) => 70 + value / 7) });
  const display = fc.record({ decimals: fc.constantFrom(0, 1, 2), tempUnit: fc.constantFrom('C', 'F') });
  const figure = (text) => Number(/[+−]?[\d.]+/.exec(text.replace(/1:|,/g, ''))[0].replace('−', '-'));
  fc.assert(
    fc.property(shot, shot, display, (from, to, chosen) => {
      const rows = compare(from, to, chosen).filter((row) => /^(Dose|Yield|Ratio|Temperature)/.test(row));
      expect(rows).toHaveLength(4);
      for (const [difference, reference, current] of rows.map((row) => row.split('|').map(figure))) {
        expect(reference + difference).toBeCloseTo(current, 10);
      }
    }),
  );
});

test('a ratio keeps its two places, also where its decimals never end', () => {
  for (let tenths = 340; tenths <= 420; tenths += 1) {
    const rows = compare({ doseG: 18, yieldG: 33 }, { doseG: 18, yieldG: tenths / 10 });
    expect(rows).toContainEqual(expect.stringMatching(/^Ratio \+0\.\d\d ?\| ?1:1\.83 ?\| ?1:\d\.\d\d$/));
  }
});
