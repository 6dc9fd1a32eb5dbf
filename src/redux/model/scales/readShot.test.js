import fc from 'fast-check';

import { gramsAt, pour } from '@/testing/scales/pours.mjs';
import { readShot } from './readShot';

/** The usual pour drips from 6 s, and has 36 g at 26 s. */
function expectShot(shot, { dripS = 6.2, endS = 26, grams = 36 } = {}) {
  expect(shot.hasEnded).toBe(true);
  const errors = { drip: shot.firstDripS - dripS, end: shot.flowEndS - endS, grams: shot.weightG - grams };
  const limits = { drip: 0.7, end: 1, grams: 0.3 };
  expect(Object.entries(errors).filter(([key, error]) => !(Math.abs(error) <= limits[key] + 1e-9))).toEqual([]);
}

/** The first moment at which the shot, read as it comes in, has ended. */
const endedAt = (readings) =>
  readings.find((_, at) => at % 3 === 0 && readShot(readings.slice(0, at + 1))?.hasEnded)?.[0];

const during = (fromS, toS, change) => (seconds, grams) =>
  seconds >= fromS && seconds < toS ? change(grams, seconds) : grams;
const tareAt = (atS, cupG) => (seconds, grams) => (seconds < atS ? grams + cupG : grams - gramsAt(atS));

const DISTURBANCES = {
  nothing: (_, grams) => grams,
  'a cup that is never tared': (_, grams) => grams + 212.4,
  'a zero below the cup': (_, grams) => grams - 80,
  'a tare at once': tareAt(0.3, 202),
  'a late tare': tareAt(5, 202),
  'a tare in the first drips': tareAt(6.4, 202),
  'a tare soon after the first drips': tareAt(8.03, 202),
  'a tare in mid-flow': tareAt(12, 202),
  'a tare in mid-flow, from zero': tareAt(9, 0),
  'a tare of one gram': tareAt(1, 1),
  'a tare of less than zero': tareAt(1.5, -4),
  'a stray reading after a tare': (s, grams) => (s < 1 ? 150 : s < 1.1 ? -150 : grams),
  'a cup set down after Start': (s, grams) => (s < 2 ? 0 : grams + 180 + (s < 2.3 ? 25 : 0)),
  'a light cup set down after Start': (s, grams) => (s < 2 ? 0 : grams + 7),
  'a knock before the first drip': during(3, 3.4, () => 12),
  'one false reading': during(15, 15.1, () => 1649),
  'one false zero': during(20, 20.1, () => 0),
  'half a second of false readings': during(18, 18.5, () => -10),
  'a false reading after the end': during(27, 27.1, () => 90),
  'a hand on the cup in mid-flow': during(14, 17, (grams) => grams + 40),
  'a finger on the cup in mid-flow': during(14, 17, (grams) => grams + 6),
  'a finger on the cup after the end': during(28, 31, (grams) => grams + 6),
  'a scale that freezes and catches up': during(15, 17, () => gramsAt(15)),
  'a link that is lost for eight seconds': during(12, 20, () => null),
  'a cup lifted with a spike': (s, grams) => (s < 28 ? grams : s < 28.3 ? grams + 8 : -200),
  'a cup lifted after a slow press': (s, grams) => (s < 28 ? grams : s < 29.5 ? grams + (s - 28) * 4 : -200),
  'an untared cup lifted, and drips on the scale': (s, grams) => (s < 29 ? grams + 200 : (s - 29) * 0.3),
  'a sip': (s, grams) => (s < 30 ? grams : s < 34 ? -200 : grams - 9),
  'milk after the end': (s, grams) => grams + Math.max(0, s - 31) * 30,
};

describe.each(Object.entries(DISTURBANCES))('%s', (_, disturb) => {
  test.each([4, 10, 20])('changes nothing at %d Hz', (hertz) => {
    expectShot(readShot(pour({ hertz, disturb })));
  });

  test('does not end the shot early, or change the yield that is first shown', () => {
    const readings = pour({ disturb });
    const atS = endedAt(readings);
    expect(atS).toBeGreaterThan(26);
    expectShot(readShot(readings.filter(([seconds]) => seconds <= atS)));
  });
});

test('the last drips count for the yield, and not for the time', () => {
  const stages = [[20, 1.8], [8, 0.1]]; // prettier-ignore
  expectShot(readShot(pour({ stages, untilS: 45 })), { grams: 36.8 });
});

test.each([
  ['a stall', [[8, 2], [5, 0.1], [10, 2]], { endS: 29, grams: 36.5 }],
  ['a late stall', [[15, 2], [5, 0.1], [5, 2]], { endS: 31, grams: 40.5 }],
  ['a full stop', [[8, 2], [6, 0], [10, 2]], { endS: 30 }],
  ['a bloom', [[2, 2], [30, 0], [16, 2]], { endS: 54 }],
  ['a choked shot', [[60, 0.2]], { dripS: 7.5, endS: 65.5, grams: 12 }],
])('%s does not end the shot', (_, stages, result) => {
  const readings = pour({ stages, untilS: 80, hertz: 5 });
  expect(endedAt(readings)).toBeGreaterThan(result.endS);
  expectShot(readShot(readings), result);
}); // prettier-ignore

test('a shot that seemed to have ended goes on when the flow does, but not for water much later', () => {
  const after = (pauseS) => readShot(pour({ stages: [[15, 2.4], [pauseS, 0], [5, 2]], untilS: 70 })); // prettier-ignore
  expectShot(after(10), { endS: 36, grams: 46 });
  expectShot(after(25), { endS: 21, grams: 36 });
});

test('a cup that is pulled away in mid-flow ends the shot there', () => {
  const disturb = (s, grams) => (s < 22 ? grams : s < 22.2 ? grams + 6 : grams - 230);
  expectShot(readShot(pour({ disturb })), { endS: 22, grams: 28.7 });
});

test('a lost link ends nothing, and what it hid is not guessed', () => {
  expect(readShot(pour({ untilS: 15 }))).toMatchObject({ hasEnded: false });
  expect(readShot(pour({ disturb: during(4, 30, () => null) }))).toMatchObject({
    firstDripS: null,
    flowEndS: null,
    weightG: 36,
  });
});

test('a cup that was lifted while the link was lost has no end and no sure weight', () => {
  const disturb = (s, grams) => (s < 15 ? grams : s < 30 ? null : -200);
  expect(readShot(pour({ disturb }))).toMatchObject({ hasEnded: false, isUnheard: true });
});

test('a scale that sends only changes gives the same shot', () => {
  const all = pour({ stages: [[8, 2], [5, 0], [10, 2]] }); // prettier-ignore
  const changes = all.filter(([, grams], at) => grams !== all[at - 1]?.[1] || at === all.length - 1);
  expectShot(readShot(changes), { endS: 29 });
});

test('a tare in a slow flow does not end the shot', () => {
  const shot = { stages: [[50, 0.5]] };
  const disturb = (s, grams) => (s < 30 ? grams : grams - gramsAt(30, shot));
  const readings = pour({ ...shot, disturb, untilS: 66, hertz: 5 });
  expect(endedAt(readings)).toBeGreaterThan(56);
  expectShot(readShot(readings), { dripS: 6.6, endS: 56, grams: 25 });
});

test('a flow that ended while the timer was paused has no time', () => {
  const readings = pour().flatMap(([s, grams]) => (s < 12 ? [[s, grams]] : s >= 30 ? [[s - 18, grams]] : []));
  expect(readShot(readings, { resumedAtS: [12] })).toMatchObject({ flowEndS: null, weightG: 36 });
});

test('coffee that ran while the timer was paused is in the yield', () => {
  const readings = pour().flatMap(([s, grams]) => (s < 12 ? [[s, grams]] : s >= 20 ? [[s - 8, grams]] : []));
  expectShot(readShot(readings, { resumedAtS: [12] }), { endS: 18 });
});

test('a scale that drifts has no first drip, and no reading has no shot', () => {
  const shot = readShot(pour({ stages: [], disturb: (s) => Math.sin(s / 3) }));
  expect(shot).toMatchObject({ firstDripS: null, flowEndS: null, hasEnded: false });
  expect(readShot([[-1, 0]])).toBeNull();
});

test('any shot is read through jitter and packets that arrive in bursts', () => {
  const numbers = fc.array(fc.double({ min: -1, max: 1, noNaN: true }), { minLength: 97, maxLength: 97 });
  const flows = fc.integer({ min: 8, max: 60 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(numbers, flows, fc.constantFrom(5, 10, 20), (noise, flow, hertz) => {
      const endS = 6 + 36 / flow;
      const readings = pour({ hertz, stages: [[36 / flow, flow]], untilS: endS + 6 }).map(([s, grams], at) => [
        Math.ceil(s * 4) / 4,
        grams + noise[at % 97] * (s > 6 && s < endS ? 0.5 : 0.1),
      ]);
      const shot = readShot(readings);
      expect(Math.abs(shot.weightG - 36)).toBeLessThanOrEqual(0.3);
      expect(Math.abs(shot.flowEndS - endS)).toBeLessThanOrEqual(1.5);
      expect(Math.abs(shot.firstDripS - 6.3)).toBeLessThanOrEqual(1);
    }),
  );
});

test('any readings give numbers', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(0, 0.1, 0.1, 0.5, 3), fc.constantFrom(0, 0, 0.2, 0.3, -1, 9, -200)), {
    size: 'large',
  });
  fc.assert(
    fc.property(steps, (all) => {
      let [seconds, grams] = [0, 0];
      const shot = readShot([[0, 0], ...all.map(([s, g]) => [(seconds += s), (grams += g)])]);
      expect([shot.weightG, shot.flowGPerS, shot.zeroG, ...shot.track.flat()].every(Number.isFinite)).toBe(true);
    }),
    { numRuns: 300 },
  );
});
