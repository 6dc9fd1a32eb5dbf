import fc from 'fast-check';
import pick from 'lodash/pick';

import { arbitraryBrews, arbitraryShape, trueAnswers, writeSheet } from '@/testing/arbitrarySheet';
import { namedShots, openQuestions, readLog } from '@/testing/readLog';

/** Reads a sheet, and answers only what is asked. */
async function readBack(brews, shape) {
  const [file, truth, answers] = [writeSheet(brews, shape), trueAnswers(brews, shape), {}];
  for (;;) {
    const reading = await readLog(file, answers);
    const open = openQuestions(reading);
    if (open.length === 0) return { shots: namedShots(reading), rejected: reading.rejected };
    expect(open.filter((id) => !(id in truth) || id in answers)).toEqual([]);
    Object.assign(answers, pick(truth, open));
  }
}

const asShot = ({ day, note, method, ...values }) => ({
  ...values,
  at: `${day}T12:00`,
  notes: expect.stringMatching(new RegExp(`^${note && `${note}\n`}\\w+: ${method}$`)),
});

test('a log comes back the same from any shape, and added rows never change the earlier ones', () =>
  fc.assert(
    fc.asyncProperty(arbitraryBrews, arbitraryShape, fc.nat(), async (brews, shape, cut) => {
      const whole = await readBack(brews, shape);
      expect(whole).toMatchObject({
        shots: brews.filter(({ method }) => method === 'Espresso').map(asShot),
        rejected: [],
      });

      const earlier = brews.slice(0, 1 + (cut % (brews.length - 1)));
      const count = earlier.filter(({ method }) => method === 'Espresso').length;
      expect((await readBack(earlier, shape)).shots).toEqual(whole.shots.slice(0, count));
    }),
    { numRuns: 300 },
  ));
