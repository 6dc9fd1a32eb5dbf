// A table without a column of dates is imported again, and its bean now has another name.
import { deleteShots } from '@/redux/changes/changeSql';
import { freshApps } from '@/testing/freshApps';
import BACKUPS from '@/testing/fixtures/releases/1.1.0/backups-after-misreads.json';
import { change, edit, editItem, forgetImports, merge, shotsOf, tickingClock } from '@/testing/mergeSteps';
import { sample } from '@/testing/readLog';

const { openApp } = freshApps();
tickingClock();

const table = (...rows) => ['', 'Dose | Yield | Notes', '--|--|--', ...rows, ''].join('\n');
const pageUnder = (first, second) => first + table('18 | 36 | sour', '18 | 38 |') + second + table('18 | 40 | good');
const UNDATED = pageUnder('', '');
const DATED = pageUnder('## Session 2026-11-02', '## Session 2026-11-05');
const [FIRST, DAYS] = [{ bean: 'Kenya', date: '2026-12-01' }, ['11-02', '11-02', '11-05']];

const openIn = async (app, file, answers) =>
  (await app.preview(file, answers)).merge.differences.filter(({ offer }) => offer?.choice === null);
const summaryOf = async (app) => (await shotsOf(app)).map(({ bean, pulledAt }) => `${bean} ${pulledAt.slice(5, 10)}`);

async function mergeAnswering(app, file, given, choice) {
  const answers = { ...given };
  for (let open; (open = await openIn(app, file, answers)).length > 0;) {
    for (const { offer } of open) answers[offer.id] = choice;
  }
  await merge(app, file, answers);
  expect((await merge(app, file, given)).differences).toEqual([]);
}

async function imported(file = UNDATED, answers = FIRST) {
  const app = await openApp();
  await merge(app, file, answers);
  return app;
}

describe.each([
  ['this release', () => {}],
  ['release 1.0.0', forgetImports],
])('after an import by %s', (_, age) =>
  test.each([
    ['dated headings and another typed bean', DATED, { bean: 'Kenia' }, 'Kenia', DAYS],
    ['dated headings and the same bean', DATED, { bean: 'Kenya' }, 'Kenya', DAYS],
    ['headings that are only dates', pageUnder('## 2026-11-02', '## 2026-11-05'), { bean: 'Kenya' }, 'Kenya', DAYS],
    ['a title that names the bean', `# Kenya AA\nRoaster: Quay\n${DATED}`, {}, 'Kenya AA', DAYS],
    ['another typed bean and day', UNDATED, { bean: 'Kenia', date: '2026-12-09' }, 'Kenia', Array(3).fill('12-01')],
  ])('a page with %s doubles no shot', async (_name, file, answers, bean, days) => {
    const app = await imported();
    age(app);
    await mergeAnswering(app, file, answers, 'file');
    expect(await summaryOf(app)).toEqual(days.map((day) => `${bean} ${day}`));
  }),
);

test('the shots that release 1.1.0 imported without their dates are found under a corrected name', async () => {
  const app = await openApp();
  await app.import(JSON.stringify(BACKUPS['dated-headings.md']), 'replace');
  await mergeAnswering(app, sample('misread/dated-headings.md').toString().replaceAll('Cauca', 'Huila'), {}, 'file');
  expect(await summaryOf(app)).toEqual(DAYS.map((day) => `Huila ${day}`));
});

test('a shot is found after its bean was renamed here, and keeps its rating', async () => {
  const app = await imported();
  const [{ id, beanId }] = await shotsOf(app);
  await editItem(app, 'beans', beanId, { name: 'Nyeri' });
  await edit(app, id, { overall: 5 });
  await mergeAnswering(app, DATED, { bean: 'Nyeri' }, 'file');
  expect(await shotsOf(app)).toMatchObject([{ id, beanId, overall: 5 }, { beanId }, { beanId }]);
});

test('the page of another bean with the same figures changes nothing unasked, and both can be kept', async () => {
  const [app, answers] = [await imported(), { ...FIRST, bean: 'Brazil' }];
  const before = await shotsOf(app);
  expect(await openIn(app, UNDATED, answers)).not.toEqual([]);
  await mergeAnswering(app, UNDATED, answers, 'both');
  expect(await shotsOf(app)).toEqual(expect.arrayContaining(before));
  expect((await summaryOf(app)).filter((shot) => shot === 'Brazil 12-01')).toHaveLength(3);
});

test('a deleted shot of another bean keeps no row out', async () => {
  const app = await imported();
  await change(app, deleteShots, { ids: (await shotsOf(app)).map(({ id }) => id) });
  await merge(app, DATED, { bean: 'Brazil' });
  expect(await summaryOf(app)).toEqual(DAYS.map((day) => `Brazil ${day}`));
});

test('equal figures of another bean on a day of their own are no question', async () => {
  const app = await imported(DATED, { bean: 'Kenya' });
  expect(await openIn(app, DATED.replaceAll('2026-11', '2026-12'), { bean: 'Brazil' })).toEqual([]);
});
