// Someone imported a file that release 1.1.0 misread, and imports it again. The fixture holds that release's backup
// after each import.
import { freshApps } from '@/testing/freshApps';
import BACKUPS from '@/testing/fixtures/releases/1.1.0/backups-after-misreads.json';
import { merge, shotsOf, tickingClock } from '@/testing/mergeSteps';
import { sample } from '@/testing/readLog';

const { openApp } = freshApps();
tickingClock();

test.each([
  ['linked-names.md', {}, ['Sidamo Natural', 'Sidamo Natural', 'Cauca Decaf'].map((bean) => ({ bean }))],
  ['bean-page.md', {}, Array(2).fill({ bean: 'Nariño Honey' })],
  ['dated-headings.md', {}, ['02', '02', '05'].map((day) => ({ pulledAt: expect.stringContaining(`2026-11-${day}`) }))],
  ['filter-time-as-clock.md', {}, [{}, {}]],
  ['recipe-table.md', { tables: ['0'], date: '2026-11-02' }, [{}, {}, {}, {}]],
  ['roast-after-shot.csv', { 'date-order': 'mdy' }, [{}, {}]],
  ['curve-column.csv', {}, [{}, {}, {}]],
  ['long-headers.csv', { 'scale:overall': '10' }, [{ overall: 4 }, { overall: 3 }]],
  ['long-header-de.csv', {}, [{ tempC: 93 }, { tempC: 94 }]],
  ['remark-rows.csv', {}, Array(8).fill({})],
])('%s doubles no shot and no bean', async (name, answers, shots) => {
  const app = await openApp();
  await app.import(JSON.stringify(BACKUPS[name]), 'replace');
  const [before, file] = [await app.records(), sample(`misread/${name}`)];
  await merge(app, file, answers);
  expect(await shotsOf(app)).toMatchObject(shots);
  expect((await app.records()).beans).toHaveLength(before.beans.length);
  expect((await merge(app, file, answers)).differences).toEqual([]);
});

test.each(['## Session DAY', '---\ndate: DAY\n---'])(
  'equal shots under %j in daily notes stay apart',
  async (heading) => {
    const app = await openApp();
    const noteOf = (day) =>
      `${heading.replace('DAY', `2026-11-${day}`)}\n\nBean | Dose | Yield\n--|--|--\nCauca | 18 | 36`;
    for (const day of ['02', '03', '04', '02', '03']) await merge(app, noteOf(day));
    expect((await shotsOf(app)).map(({ pulledAt }) => pulledAt.slice(8, 10))).toEqual(['02', '03', '04']);
  },
);
