// A sheet grows and is corrected between imports, while its shots are rated here.
import fc from 'fast-check';

import { freshApps } from '@/testing/freshApps';
import { edit, merge, shotsOf, tickingClock } from '@/testing/mergeSteps';

const { openApp } = freshApps();
tickingClock();

const change = fc.record({
  kind: fc.constantFrom('append', 'append', 'nextDay', 'yield', 'time', 'note', 'rate'),
  pick: fc.nat(11),
  value: fc.integer({ min: 1, max: 3 }),
});

const toCsv = (rows, hasClock) =>
  [
    'Date,Bean,Dose,Yield,Time,Notes',
    ...rows.map(({ day, yieldG, timeS, notes }, index) => {
      const date = `2026-11-${day}${hasClock ? ` 07:${10 + index}` : ''}`;
      return [date, 'Kenya', 18, yieldG, timeS, notes].join();
    }),
  ].join('\n');

test('the log has each row once, as the sheet has it now, and each rating stays with its row', async () => {
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(change, { minLength: 5, maxLength: 14 }), async (hasClock, changes) => {
      const app = await openApp();
      const rows = [{ day: 10, yieldG: 30, timeS: 20, notes: 'first', overall: null }];
      await merge(app, toCsv(rows, hasClock));
      for (const [turn, { kind, pick, value }] of changes.entries()) {
        // The first row never changes. Few values, so that rows are often alike.
        const index = 1 + (pick % (rows.length - 1));
        const day = rows.at(-1).day + Number(kind === 'nextDay');
        if (rows.length === 1 || kind === 'append' || kind === 'nextDay') {
          rows.push({ day, yieldG: null, timeS: 25 + value, notes: null, overall: null });
        } else if (kind === 'rate') {
          rows[index].overall = value;
          await edit(app, (await shotsOf(app))[index].id, { overall: value });
        } else {
          Object.assign(
            rows[index],
            { yield: { yieldG: 35 + value }, time: { timeS: 25 + value }, note: { notes: `n${turn}` } }[kind],
          );
        }
        await merge(app, toCsv(rows, hasClock));
        expect(await shotsOf(app)).toMatchObject(rows.map(({ day: _, ...values }) => values));
      }
    }),
    { numRuns: 30 },
  );
});
