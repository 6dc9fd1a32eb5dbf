import Papa from 'papaparse';

import { deleteItem } from '@/redux/changes/changeSql';
import { renameTag } from '@/redux/library/tagsSql';
import { zipOf } from '@/testing/foreignLogs';
import { freshApps } from '@/testing/freshApps';
import { change, edit, exportCsv, forgetImports, merge, mergeInto, shotsOf, tickingClock } from '@/testing/mergeSteps';
import { aBean, aShot, aTag } from '@/testing/records';
import { describeTagsOf, setOf, tag, tagsIn, untag } from '@/testing/tagSteps';

const { openApp } = freshApps();
tickingClock();

/** Oldest first. */
async function tagsOfShots(app) {
  const { tags } = await app.records();
  return (await shotsOf(app)).map((shot) => describeTagsOf(shot, tags));
}
const idOf = async (app, name) => (await app.records()).tags.find((each) => each.name === name).id;

describe('this app’s CSV', () => {
  const NAMES = ['=1+1', 'Water, filtered', 'Say "hi"; twice', "Robert'); DROP TABLE tags;--", '<b>süß</b>', '0', 'no'];
  const TAGS = NAMES.flatMap((name) => [aTag(name), aTag(name, 'taste')]);
  const ofType = (type) => setOf(...TAGS.filter((each) => each.type === type));
  const LOG = {
    beans: [aBean()],
    tags: TAGS,
    shots: [
      aShot({ id: 'all', setupTagIds: ofType('setup'), tasteTagIds: ofType('taste') }),
      ...TAGS.map(({ id, type }, at) => aShot({ id: `s${at}`, [`${type}TagIds`]: id })),
    ],
  };

  test('has the tags in its last two columns, as text, and gives back any name', async () => {
    const [app, other] = [await openApp(LOG), await openApp()];
    const csv = await exportCsv(app);
    const { data, meta } = Papa.parse(csv, { header: true });
    expect(meta.fields.slice(-3)).toEqual(['extraction_percent', 'setup_tags', 'taste_tags']);
    expect(data.find((row) => row.shot_id === 's0').setup_tags).toBe("'=1+1");
    await merge(other, csv);
    expect(await tagsIn(other)).toEqual(await tagsIn(app));
    expect((await merge(app, csv)).differences).toEqual([]);
  });

  test('can be edited to add and remove tags, and leaves those that were changed after the export', async () => {
    const [WDT, PAPER] = [aTag('WDT'), aTag('Paper')];
    const shots = [aShot({ setupTagIds: setOf(WDT, PAPER) })];
    const app = await openApp({ beans: [aBean()], tags: [WDT, PAPER], shots });
    const csv = await exportCsv(app);
    await tag(app, 'shot', 'Later');
    await untag(app, 'shot', 'WDT');
    await merge(app, csv.replace('Paper, WDT', 'Typed, WDT'));
    expect(await tagsOfShots(app)).toEqual(['Later, Typed']);
  });
});

describe('a spreadsheet', () => {
  const sheet = (header, ...cells) =>
    [
      `Date,Bean,Dose,Yield,Time,${header}`,
      ...cells.map((cell, at) => `2026-11-0${at + 1},Gayo,18,36,2${at},${cell}`),
    ].join('\n');

  test('gives tags from a column that is named so, without a question', async () => {
    const app = await openApp();
    await merge(app, sheet('Tags,Taste tags', '"WDT, puck screen",plum', '#wdt #paper,', '-,"Plum; sour"'));
    expect(await tagsOfShots(app)).toEqual(['puck screen, WDT / plum', 'paper, WDT', ' / plum, sour']);
    expect((await shotsOf(app)).map(({ notes }) => notes)).toEqual([null, null, null]);
  });

  test('gives them from any columns that the user chooses: words, ticks and numbers', async () => {
    const app = await openApp();
    const file = sheet('Water,Puck screen,Filters', 'Soft,yes,2', 'none,no,1', 'Soft,,0');
    await merge(app, file);
    expect((await shotsOf(app))[0].notes).toBe('Water: Soft\nPuck screen: yes\nFilters: 2');
    await merge(app, file, { 'tags:setup': ['5', '6', '7'] });
    expect(await tagsOfShots(app)).toEqual(['Filters: 2, Puck screen, Soft', 'Filters: 1', 'Soft']);
  });

  test('imported again, changes only the tags that changed in it, whatever became of them here', async () => {
    const app = await openApp();
    const cells = ['WDT;Paper', 'WDT;Screen', 'Old;Gone'];
    await merge(app, sheet('Tags', ...cells));
    const [first] = await shotsOf(app);
    await untag(app, first.id, 'Paper');
    await tag(app, first.id, 'Mine');
    await change(app, renameTag, { id: await idOf(app, 'WDT'), name: 'Needles' });
    await mergeInto(app, 'tags', await idOf(app, 'Old'), await idOf(app, 'Screen'));
    await change(app, deleteItem, { kind: 'tags', id: await idOf(app, 'Gone') });
    const before = await app.records();
    expect((await merge(app, sheet('Tags', ...cells))).differences).toEqual([]);
    expect(await app.records()).toEqual(before);
    await merge(app, sheet('Tags', 'Paper;New', ...cells.slice(1)));
    expect(await tagsOfShots(app)).toEqual(['Mine, New', 'Needles, Screen', 'Screen']);
  });

  test('keeps a name that is too long, and those past the limit on tags, in the notes', async () => {
    const app = await openApp();
    const many = Array.from({ length: 1001 }, (_, at) => `t${at}`).join(';');
    const preview = await app.preview(sheet('Tags', 'x'.repeat(201), many));
    const { tags, shots } = preview.merge.writes;
    expect([tags.length, tags[0].name.length]).toEqual([1000, 200]);
    expect(shots.map(({ notes }) => notes)).toEqual([
      `Setup tags: ${'x'.repeat(201)}`,
      'Setup tags: t999\nSetup tags: t1000',
    ]);
  });
});

describe('Beanconqueror', () => {
  const item = (uuid, name, more) => ({ name, config: { uuid, unix_timestamp: 1_700_000_000 }, ...more });
  const backup = (...brews) =>
    zipOf({
      'Beanconqueror.json': {
        BEANS: [item('bean', 'Gayo')],
        WATER: [item('water', 'Soft')],
        PREPARATION: [
          item('lever', 'Lever', {
            style_type: 'ESPRESSO',
            tools: [
              item('basket', '18 g basket'),
              item('screen', 'Puck screen'),
              item('wdt', 'WDT', { archived: true }),
            ],
          }),
        ],
        BREWS: brews.map((brew, at) => ({
          bean: 'bean',
          method_of_preparation: 'lever',
          grind_weight: 18,
          config: { uuid: `brew-${at}`, unix_timestamp: 1_700_000_000 + at * 600 },
          ...brew,
        })),
      },
    });
  const FULL = [
    {
      method_of_preparation_tools: ['basket', 'screen', 'wdt'],
      water: 'water',
      coffee_type: 'Ristretto',
      cupped_flavor: { custom_flavors: ['jammy'], predefined_flavors: { 3: true, 4: false, 999: true } },
    },
    { method_of_preparation_tools: ['screen', 'lost'], water: 'lost', cupped_flavor: null },
  ];
  const EXPECTED = ['Puck screen, Ristretto, Soft, WDT / jammy, Lemon', 'Puck screen'];

  test('gives tools, water and drink as setup tags, and flavours as taste tags', async () => {
    const app = await openApp();
    await merge(app, backup(...FULL));
    expect(await tagsOfShots(app)).toEqual(EXPECTED);
    expect((await app.records()).tags.filter(({ archived }) => archived).map(({ name }) => name)).toEqual(['WDT']);
  });

  test.each([
    ['1.1.0', () => {}],
    ['1.0.0', forgetImports],
  ])('imported again, fills them in for the shots that release %s imported, once', async (_, asReleased) => {
    const app = await openApp();
    await merge(app, backup({ method_of_preparation_tools: ['basket'] }, {}));
    await edit(app, 'brew-0', { notes: 'mine' });
    asReleased(app);
    const { isOpen, outcome } = await merge(app, backup(...FULL));
    expect([isOpen, outcome.tallies.shots]).toMatchObject([false, { added: 0, updated: 2 }]);
    expect([await tagsOfShots(app), (await shotsOf(app))[0].notes]).toEqual([EXPECTED, 'mine']);
    await untag(app, 'brew-1', 'Puck screen');
    await merge(app, backup(...FULL));
    expect(await tagsOfShots(app)).toEqual([EXPECTED[0], '']);
  });

  test('its Excel export gives tools, drink and water, also to the shots of an earlier import', async () => {
    const app = await openApp();
    const rowOf = (day, more) =>
      Object.assign(
        Array(30).fill(''),
        { 1: 18, 3: 'Espresso', 4: 'Gayo', 11: 28, 19: 36, 23: '1 / 2.00', ...more },
        {
          22: `${day}.11.2026 08:00:00`,
          26: 'bean',
          27: 'lever',
        },
      );
    const csv = (more) => Papa.unparse([Array(30).fill('x'), rowOf(13, more), rowOf(14, more)]);
    await merge(app, csv({}));
    const { isOpen } = await merge(app, csv({ 9: 'WDT,Puck screen', 15: 'Lungo', 29: 'Soft' }));
    expect([isOpen, await tagsOfShots(app)]).toEqual([false, Array(2).fill('Lungo, Puck screen, Soft, WDT')]);
  });
});
