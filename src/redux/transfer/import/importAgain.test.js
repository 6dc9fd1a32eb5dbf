import { strToU8 } from 'fflate';

import { deleteShots } from '@/redux/changes/changeSql';
import { freshApps } from '@/testing/freshApps';
import {
  bestsOf,
  edit,
  editItem,
  exportCsv,
  forgetImports,
  mark,
  merge,
  mergeChoosing,
  send,
  shotsOf,
  tickingClock,
} from '@/testing/mergeSteps';
import { sample } from '@/testing/readLog';
import { aBean, anItem, aShot } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

const TIMED = `Date,Bean,Grinder,Dose,Yield,Time,Grind,Notes
2026-11-14 07:10,Kenia,Flat 64,18,73,27,12,thin
2026-11-14 07:20,Kenia,Flat 64,18,,29,11,sweet
2026-11-15 08:05,Huila,Flat 64,17,35,25,13,milk
`;
const DAYS_ONLY = TIMED.replace(/ 0\d:\d\d/g, '');
const NEW_TIMES = { updatedAt: expect.any(String), fieldTimes: expect.any(Object) };
const namesOf = async (app, kind = 'beans') => (await app.records())[kind].map(({ name }) => name).sort();
const openIn = async (app, file) => (await app.preview(file)).merge.differences.filter(({ offer }) => !offer.choice);

describe.each([
  ['with times of day', TIMED, () => {}],
  ['with days only', DAYS_ONLY, () => {}],
  ['that release 1.0.0 imported', DAYS_ONLY, forgetImports],
])('a sheet %s', (_, sheet, age) => {
  async function imported(log) {
    const app = await openApp(log);
    await merge(app, sheet);
    age(app);
    return { app, first: await shotsOf(app) };
  }

  test.each([
    ['a yield filled in', ['18,,29', '18,36,29'], 1, { yieldG: 36 }],
    ['73 corrected to 37', [',73,', ',37,'], 0, { yieldG: 37 }],
    ['a changed note', ['sweet', 'sweet and long'], 1, { notes: 'sweet and long' }],
    ['a cleared note', ['sweet', ''], 1, { notes: null }],
    ['one row of another bean', [/Kenia(?=.*thin)/, 'Huila'], 0, { bean: 'Huila', beanId: expect.any(String) }],
  ])('%s updates its shot, once, and can be put back', async (_name, [from, to], index, changes) => {
    const { app, first } = await imported();
    const { outcome, differences } = await merge(app, sheet.replace(from, to));
    expect(outcome.tallies.shots).toEqual({ added: 0, updated: 1, unchanged: 2, quarantined: 0 });
    expect(differences).toMatchObject([{ local: { id: first[index].id } }]);
    const second = await shotsOf(app);
    expect(second).toEqual(first.with(index, { ...first[index], ...changes, ...NEW_TIMES }));

    expect((await merge(app, sheet.replace(from, to))).differences).toEqual([]);
    expect(await shotsOf(app)).toEqual(second);
    await merge(app, sheet);
    expect(await shotsOf(app)).toEqual(first.with(index, { ...first[index], ...NEW_TIMES }));
  });

  test.each([
    ['beside another bean', /Kenia/g, ['Huila', 'Kenya']],
    ['in every row', /Kenia|Huila/g, ['Huila', 'Kenya']],
  ])('"Kenia" corrected to "Kenya" %s renames the bean, which keeps its best', async (_name, from, names) => {
    const { app, first } = await imported();
    await mark(app, first[0].id);
    await merge(app, sheet.replace(from, 'Kenya'));
    expect(await namesOf(app)).toEqual(names);
    expect((await shotsOf(app)).map(({ id }) => id)).toEqual(first.map(({ id }) => id));
    expect([(await shotsOf(app))[0].bean, await bestsOf(app)]).toEqual(['Kenya', [first[0].id]]);
  });

  test('a shot that was rated here takes the yield that was filled in, and keeps the rating', async () => {
    const { app, first } = await imported();
    await edit(app, first[1].id, { overall: 4 });
    await merge(app, sheet.replace('18,,29', '18,36,29'));
    expect(await shotsOf(app)).toMatchObject([{}, { yieldG: 36, overall: 4 }, {}]);
  });

  test('an edit made here stays, whether or not the file changed that field', async () => {
    const { app, first } = await imported();
    await edit(app, first[0].id, { notes: null, yieldG: 37 });
    await edit(app, first[1].id, { notes: 'mine' });
    const edited = await shotsOf(app);
    const { differences } = await merge(app, sheet.replace('sweet', 'theirs'));
    expect(await shotsOf(app)).toEqual(edited);
    expect(differences.at(-1)).toMatchObject({ local: { notes: 'mine' }, offered: { notes: 'theirs' } });
  });

  test('a bean or grinder that was renamed here is not made again, and gets the new rows', async () => {
    const { app } = await imported({
      beans: [aBean({ name: 'Kenia' })],
      grinders: [anItem('grinders', { name: 'Flat 64' })],
    });
    await editItem(app, 'beans', 'bean', { name: 'Nyeri AA' });
    await editItem(app, 'grinders', 'grinders', { name: 'DF64' });
    await merge(app, `${sheet}2026-11-16,Kenia,Flat 64,18,38,30,11,\n`);
    await merge(app, `${sheet.split('\n')[0]}\n2026-11-17,Kenia,Flat 64,18,39,30,11,\n`);
    expect([await namesOf(app), await namesOf(app, 'grinders')]).toEqual([['Huila', 'Nyeri AA'], ['DF64']]);
    expect((await shotsOf(app)).slice(3)).toMatchObject(Array(2).fill({ beanId: 'bean', grinderId: 'grinders' }));
  });

  test('a corrected date is asked about', async () => {
    const { app, first } = await imported();
    const corrected = sheet.replace('11-15', '11-25');
    await expect(merge(app, corrected)).rejects.toThrow('Answer the remaining question');
    await mergeChoosing(app, corrected, 'file');
    expect(await shotsOf(app)).toMatchObject([{}, {}, { id: first[2].id, pulledAt: expect.stringContaining('11-25') }]);
  });

  test('a column that the file no longer has clears nothing', async () => {
    const { app, first } = await imported();
    await merge(app, sheet.replace(/,[^,\n]*$/gm, ''));
    expect(await shotsOf(app)).toEqual(first);
  });
});

test('rows with the same minutes are corrected unasked, even if none has kept its bean and figures', async () => {
  const app = await openApp();
  await merge(app, TIMED);
  await merge(
    app,
    TIMED.replace(/Kenia|Huila/g, '$& AA')
      .replace(',73,', ',37,')
      .replace(',35,', ',34,'),
  );
  expect((await shotsOf(app)).map(({ yieldG }) => yieldG)).toEqual([37, null, 34]);
});

describe('what is not a correction', () => {
  test('a like row of another file is asked about, and can be kept beside the shot', async () => {
    const app = await openApp();
    await merge(app, DAYS_ONLY);
    const other = 'Date,Bean,Dose,Yield,Time\n2026-11-15,Huila,17,35,26\n2026-11-16,Huila,17,35,25\n';
    expect(await openIn(app, other)).toMatchObject([{ local: { timeS: 25 }, offered: { timeS: 26 } }]);
    await mergeChoosing(app, other, 'both');
    expect((await shotsOf(app)).map(({ timeS }) => timeS).sort()).toEqual([25, 25, 26, 27, 29]);
    for (const file of [other, DAYS_ONLY]) expect((await merge(app, file)).differences).toEqual([]);
    expect(await shotsOf(app)).toHaveLength(5);
  });

  test("another file's shots are never taken for this one's", async () => {
    const app = await openApp();
    await merge(app, 'Date,Bean,Dose,Yield,Time\n2026-11-16,Huila,17,35,25\n');
    await merge(app, DAYS_ONLY);
    const { outcome } = await merge(app, `${DAYS_ONLY}2026-11-16,Huila,Flat 64,17,35,26,13,\n`);
    expect(outcome.tallies.shots).toMatchObject({ added: 1, updated: 0 });
  });

  test('an unfinished row that follows a finished one is a new shot, though it has its old id', async () => {
    const app = await openApp();
    const rows = (...yields) =>
      `Date,Bean,Dose,Yield\n2026-11-13,Huila,18,35\n${yields.map((cell) => `2026-11-14,Huila,18,${cell}\n`).join('')}`;
    for (const yields of [[''], [36], [36, ''], [36, 38], [36, 38, '']]) await merge(app, rows(...yields));
    expect((await shotsOf(app)).map(({ yieldG }) => yieldG)).toEqual([35, 36, 38, null]);
  });

  test('a bean that other shots use is not renamed unasked', async () => {
    const app = await openApp({ beans: [aBean({ name: 'Kenia' })], shots: [aShot()] });
    await merge(app, TIMED);
    const corrected = TIMED.replaceAll('Kenia', 'Gayo');
    expect(await openIn(app, corrected)).toMatchObject([{ entity: 'beans' }]);
    const [{ offer }] = await openIn(app, corrected);
    await merge(app, corrected, { [offer.id]: 'both' });
    expect((await shotsOf(app)).map(({ bean }) => bean)).toEqual(['Kenia', 'Gayo', 'Gayo', 'Huila']);
  });

  test('the day given for a file without dates applies to its new rows alone', async () => {
    const app = await openApp();
    const sheet = 'Bean,Dose,Yield\nHuila,18,35\nHuila,18,\n';
    await merge(app, sheet, { date: '2026-11-14' });
    await merge(app, `${sheet.replace(/,\n$/, ',36\n')}Huila,18,38\n`, { date: '2026-11-20' });
    expect((await shotsOf(app)).map(({ pulledAt, yieldG }) => [pulledAt.slice(8, 10), yieldG])).toEqual([
      ['14', 35],
      ['14', 36],
      ['20', 38],
    ]);
  });
});

test('a shot of release 1.0.0 that was edited here and corrected in the sheet is asked about', async () => {
  const app = await openApp();
  await merge(app, TIMED);
  await edit(app, (await shotsOf(app))[0].id, { overall: 2 });
  forgetImports(app);
  expect(await openIn(app, TIMED.replace(',73,', ',37,'))).toMatchObject([{ offered: { yieldG: 37 } }]);
  await mergeChoosing(app, TIMED.replace(',73,', ',37,'), 'file');
  expect(await shotsOf(app)).toMatchObject([{ yieldG: 37, overall: 2 }, {}, {}]);
});

test('a shot that was deleted here stays away, also when its row is corrected, until the user asks for it', async () => {
  const app = await openApp();
  await merge(app, TIMED);
  const { id } = (await shotsOf(app))[0];
  await app.database.write((sql) => deleteShots(sql, { ids: [id] }));
  const corrected = TIMED.replace(',73,', ',37,');
  for (const file of [TIMED, corrected]) expect((await merge(app, file)).outcome).toMatchObject({ gone: 1 });
  expect(await shotsOf(app)).toHaveLength(2);
  expect((await app.backup()).toString()).not.toContain('thin');
  await merge(app, corrected, { 'add-again': 'yes' });
  expect(await shotsOf(app)).toMatchObject([{ id, yieldG: 37 }, {}, {}]);
});

describe('our own CSV', () => {
  const at = '2026-11-10T08:00:00.000Z';
  const log = {
    beans: [aBean({ name: 'Kenia', origin: 'Nyeri' })],
    shots: [
      aShot({
        yieldG: 73,
        tempC: 93.33333333333333,
        grindSetting: '12.0',
        notes: 'a\nb',
        createdAt: at,
        updatedAt: at,
      }),
    ],
  };

  test('brings the changes made in a spreadsheet, each time, and keeps an edit made here', async () => {
    const app = await openApp(log);
    await edit(app, 'shot', { overall: 3 });
    const csv = await exportCsv(app);
    await merge(app, csv.replace(',73,', ',37,').replace('Kenia', 'Kenya'));
    await edit(app, 'shot', { overall: 5 });
    await merge(app, csv.replace(',73,', ',38,').replace('Kenia', 'Kenya'));
    expect(await shotsOf(app)).toMatchObject([{ yieldG: 38, overall: 5, bean: 'Kenya' }]);
    expect((await app.records()).beans).toMatchObject([{ origin: 'Nyeri' }]);
  });

  test('changes nothing for having been saved by a spreadsheet', async () => {
    const app = await openApp(log);
    const saved = (await exportCsv(app)).replace('93.33333333333333', '93.33333333').replace(',12.0,', ',12,');
    expect((await merge(app, saved.replace('a\nb', 'a\r\nb'))).differences).toEqual([]);
  });

  test('does not undo what was edited after the export, and shows the difference', async () => {
    const app = await openApp(log);
    const old = await exportCsv(app);
    await edit(app, 'shot', { yieldG: 37 });
    await editItem(app, 'beans', 'bean', { name: 'Kenya' });
    await merge(app, await exportCsv(app));
    expect((await merge(app, old)).outcome.keptEdits).toBe(2);
    expect(await shotsOf(app)).toMatchObject([{ yieldG: 37, bean: 'Kenya' }]);
  });

  test('with a row that was added to it, and then corrected, has one shot for that row', async () => {
    const app = await openApp({ beans: log.beans, shots: [aShot({ yieldG: 73 })] });
    const csv = await exportCsv(app);
    const copy = csv.split('\r\n')[1].replace(',73,', ',83,');
    await merge(app, `${csv}${copy}`);
    await merge(app, `${csv}${copy.replace(',83,', ',38,')}`);
    expect((await shotsOf(app)).map(({ yieldG }) => yieldG).sort()).toEqual([38, 73]);
  });

  test('from another device does not outrank what was edited there after the export', async () => {
    const [here, there] = [await openApp(log), await openApp(log)];
    await edit(there, 'shot', { yieldG: 37 });
    const csv = await exportCsv(there);
    await edit(there, 'shot', { yieldG: 38 });
    await merge(here, csv);
    await send(here, there);
    expect(await shotsOf(there)).toMatchObject([{ yieldG: 38 }]);
  });

  test('and the sheet that its shots came from do not undo each other', async () => {
    const app = await openApp();
    await merge(app, TIMED);
    await merge(app, (await exportCsv(app)).replace(',sweet,', ',syrupy,').replaceAll('Kenia', 'Kenya'));
    await merge(app, TIMED);
    expect(await shotsOf(app)).toMatchObject([{}, { notes: 'syrupy', bean: 'Kenya' }, {}]);
  });
});

test('a Beanconqueror backup brings what changed there, and a mark that was removed here stays off', async () => {
  const app = await openApp();
  const json = JSON.parse(sample('beanconqueror-old.json'));
  const [preparation] = json.PREPARATION.filter(({ name }) => name === 'Kitchen machine');
  preparation.style_type = 'ESPRESSO';
  for (const other of json.PREPARATION) other.style_type ??= 'POUR OVER';
  json.SETTINGS = [{ brew_rating: 10 }];
  json.BREWS = [{ ...json.BREWS[0], best_brew: true }];
  await merge(app, strToU8(JSON.stringify(json)));
  await edit(app, (await bestsOf(app))[0], { isPersonalBest: false });
  json.BREWS[0].grind_weight = 19.5;
  json.BEANS[0].name = 'Renamed there';
  await merge(app, strToU8(JSON.stringify(json)));
  expect(await shotsOf(app)).toMatchObject([{ doseG: 19.5, bean: 'Renamed there', isPersonalBest: false }]);
});
