import { selectMatchingIds, selectMeans, selectPage } from '@/redux/history/historySql';
import { selectStatistics } from '@/redux/history/statisticsSql';
import { renameTag, selectRecentTagIds, selectTagUsage } from '@/redux/library/tagsSql';
import { describeChange } from '@/redux/model/display/changeText';
import { compareShots, listChanges } from '@/redux/model/display/comparison';
import { otherChanges } from '@/redux/model/display/dialIn';
import { tagNamesOf } from '@/redux/model/display/tagText';
import { toRecipeText } from '@/redux/model/formats/recipeText';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { tagNameError } from '@/redux/model/records/tags';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { selectBeanPage } from '@/redux/shots/beanSql';
import { changeFields, chooseTag } from '@/redux/shots/editor/editDraft';
import { discardDraft, openEditor } from '@/redux/shots/editor/openEditor';
import { saveDraft } from '@/redux/shots/editor/saveDraft';
import { storeDraft } from '@/redux/shots/editor/draftSql';
import { selectShotDetail } from '@/redux/shots/shotSql';
import { mendReferences } from '@/redux/transfer/recovery/standIns';
import { freshApps } from '@/testing/freshApps';
import { change, mergeInto, tickingClock } from '@/testing/mergeSteps';
import { aBean, aShot, aTag } from '@/testing/records';
import { setOf, tag, tagsIn, untag } from '@/testing/tagSteps';
import { archiveItems, deleteItem, setItems } from './changeSql';
import { addTags } from './tagChangeSql';
import { undo } from './undoSlice';

const { openApp } = freshApps();
tickingClock();

const [WDT, SCREEN, PAPER, PLUM] = [aTag('WDT'), aTag('Puck screen'), aTag('Paper'), aTag('Plum', 'taste')];
const shotOn = (day, values) => aShot({ id: `s${day}`, pulledAt: `2026-11-0${day}T08:00:00.000Z`, ...values });
const LOG = {
  beans: [aBean(), aBean({ id: 'other', name: 'Gayo' })],
  tags: [WDT, SCREEN, PAPER, PLUM],
  shots: [
    shotOn(1, { timeS: 20, overall: 2, notes: 'no screen today' }),
    shotOn(2, { timeS: 24, setupTagIds: setOf(WDT) }),
    shotOn(3, { timeS: 30, overall: 4, setupTagIds: setOf(WDT, SCREEN), tasteTagIds: setOf(PLUM) }),
    shotOn(4, { setupTagIds: setOf(SCREEN, PAPER), tasteTagIds: setOf(PLUM) }),
  ],
};
const DISPLAY = { tempUnit: 'C', decimals: 1, tagNames: tagNamesOf(LOG.tags) };
const read = (app, job, ...args) => app.database.enqueue((sql) => job(sql, ...args));
const plain = (texts) => texts.map((text) => text.replaceAll('\u00a0', ' '));

describe('names', () => {
  test('a name that is typed again, in any case, is the same tag, and leaves the archive', async () => {
    const app = await openApp(LOG);
    await change(app, archiveItems, { kind: 'tags', ids: [WDT.id], archived: true });
    const [again, asTaste] = [
      await change(app, addTags, { type: 'setup', names: ['wdt'] }),
      await change(app, addTags, { type: 'taste', names: ['wdt'] }),
    ];
    const { tags } = await app.records();
    expect(again).toEqual([WDT.id]);
    expect(tags.find(({ id }) => id === WDT.id)).toMatchObject({ name: 'WDT', archived: false });
    expect(tags.find(({ id }) => id === asTaste[0])).toMatchObject({ name: 'wdt', type: 'taste' });
  });

  test('the old name of a renamed or merged tag makes a new tag', async () => {
    const app = await openApp(LOG);
    await change(app, renameTag, { id: WDT.id, name: 'Needles' });
    await mergeInto(app, 'tags', PAPER.id, SCREEN.id);
    await tag(app, 's1', 'WDT');
    await tag(app, 's1', 'Paper');
    expect(await tagsIn(app)).toEqual({
      s1: 'Paper, WDT',
      s2: 'Needles',
      s3: 'Needles, Puck screen / Plum',
      s4: 'Puck screen / Plum',
    });
  });

  test('a tag cannot be renamed to another’s name, and has the limits of any name', async () => {
    const app = await openApp(LOG);
    await expect(change(app, renameTag, { id: WDT.id, name: 'paper' })).rejects.toThrow('Another tag has this name');
    expect(['x'.repeat(200), 'x'.repeat(201), ''].map(tagNameError)).toEqual([
      null,
      'Name can have at most 200 characters.',
      'Name is required.',
    ]);
  });
});

describe('the editor', () => {
  async function save(app, target, ...steps) {
    await app.dispatch(openEditor(target));
    for (const step of [changeFields({ yieldG: '36' }), ...steps]) app.dispatch(step);
    const { id } = await app.dispatch(saveDraft());
    return (await tagsIn(app))[id];
  }

  test('setup tags carry over, to another coffee too, and taste tags do not', async () => {
    const app = await openApp(LOG);
    expect(await save(app, { bean: 'bean' })).toBe('Paper, Puck screen');
    expect(await save(app, { bean: 'bean' }, chooseTag(PAPER.id, false), chooseTag(WDT.id, true))).toBe(
      'Puck screen, WDT',
    );
    expect(await save(app, { bean: 'other' })).toBe('Puck screen, WDT');
    expect(await save(app, { copy: 's2' })).toBe('WDT');
  });

  test('an archived tag is not carried over, and none is while Settings hides them', async () => {
    const app = await openApp(LOG);
    await change(app, archiveItems, { kind: 'tags', ids: [PAPER.id], archived: true });
    expect(await save(app, { bean: 'bean' })).toBe('Puck screen');
    app.dispatch(preferencesChanged({ editorFields: { setupTagIds: false } }));
    expect(await save(app, { bean: 'bean' })).toBe('');
  });

  test('a shot with nothing but its setup is asked about', async () => {
    const app = await openApp(LOG);
    await app.dispatch(openEditor({ bean: 'bean' }));
    expect(await app.dispatch(saveDraft())).toEqual({ about: 'blank' });
  });

  test('an interrupted edit keeps its change of tags beside later ones, and follows merges and deletions', async () => {
    const app = await openApp(LOG);
    await app.dispatch(openEditor({ edit: 's2' }));
    app.dispatch(chooseTag(PAPER.id, true));
    const { draft } = app.getState().editor;
    await app.dispatch(discardDraft());
    await change(app, storeDraft, draft);
    await tag(app, 's2', 'Soft water');
    await mergeInto(app, 'tags', PAPER.id, SCREEN.id);
    await change(app, deleteItem, { kind: 'tags', id: WDT.id });
    await save(app, { edit: 's2' });
    const { shots, tags } = await app.records();
    expect(shots[1].setupTagIds).toBe(setOf(SCREEN, ...tags.filter(({ name }) => name === 'Soft water')));
  });

  test('the tags that were used last come first', async () => {
    const app = await openApp(LOG);
    expect((await read(app, selectRecentTagIds, 'setup')).at(-1)).toBe(WDT.id);
    expect(await read(app, selectRecentTagIds, 'taste')).toEqual([PLUM.id]);
  });
});

describe('differences', () => {
  test('name each tag that was added or taken away, also against a shot without any', async () => {
    const app = await openApp(LOG);
    const changesOf = async (id) => {
      const { previous, shot } = await read(app, selectShotDetail, id);
      return plain(listChanges(previous, shot, DISPLAY));
    };
    expect(await changesOf('s2')).toEqual(['Time +4.0 s', '+ WDT']);
    expect(await changesOf('s4')).toEqual(['+ Paper', '− WDT']);
    const { shots } = await read(app, selectBeanPage, { beanId: 'bean' });
    expect(shots.map((shot, at) => plain(otherChanges(shot, shots[at - 1], DISPLAY)))).toEqual([
      [],
      ['+ WDT'],
      ['+ Puck screen'],
      ['+ Paper', '− WDT'],
    ]);
  });

  test('have no row for tags where neither shot has one', () => {
    const keys = compareShots(LOG.shots[0], LOG.shots[1], DISPLAY).map(({ key }) => key);
    expect([keys.includes('setupTagIds'), keys.includes('tasteTagIds')]).toEqual([true, false]);
  });

  test('the shared recipe names the tags', () => {
    expect(toRecipeText({ ...LOG.shots[2], beanName: 'Nyeri', roastDate: null }, DISPLAY, false)).toMatch(
      /\nSetup tags: Puck screen, WDT\nTaste tags: Plum$/,
    );
  });
});

describe('History', () => {
  test.each([
    [{ withTags: setOf(WDT) }, 's2 s3'],
    [{ withTags: setOf(WDT, PLUM) }, 's3'],
    [{ withoutTags: setOf(SCREEN) }, 's1 s2'],
    [{ withoutTags: setOf(WDT, PLUM) }, 's1'],
    [{ withTags: setOf(SCREEN), withoutTags: setOf(PAPER) }, 's3'],
    [{ withTags: setOf(PAPER, WDT) }, ''],
    [{ search: 'PUCK' }, 's3 s4'],
    [{ search: 'screen' }, 's1 s3 s4'],
    [{ search: 'plum wdt nyeri' }, 's3'],
  ])('%j finds "%s"', async (choice, expected) => {
    const [app, filter] = [await openApp(LOG), { ...NO_FILTER, ...choice }];
    const ids = await read(app, selectMatchingIds, filter);
    expect(ids.sort().join(' ')).toBe(expected);
    expect((await read(app, selectMeans, filter)).count).toBe(ids.length);
  });

  test('the pages of a tag’s shots leave none out, also where shots of one minute have different tags', async () => {
    const sets = [setOf(WDT), setOf(WDT, PAPER), setOf(PAPER)];
    const shots = Array.from({ length: 24 }, (_, at) =>
      shotOn(1 + (at >> 3), { id: `s${10 + at}`, setupTagIds: sets[at % 3] }),
    );
    const [app, filter, found] = [await openApp({ ...LOG, shots }), { ...NO_FILTER, withTags: WDT.id }, []];
    for (let page = 0; page < 6; page += 1) found.push(...(await read(app, selectPage, filter, found.at(-1), 3)));
    expect(found.map(({ id }) => id).reverse()).toEqual(shots.filter((_, at) => at % 3 < 2).map(({ id }) => id));
  });

  test('Statistics has the count, and each mean with its n, with and without each tag that the shots have', async () => {
    const app = await openApp(LOG);
    const { byTag } = await selectStatistics(app.database, { ...NO_FILTER, toDay: '2026-11-03' });
    expect(byTag.map(({ tag: { name } }) => name)).toEqual(['WDT', 'Plum', 'Puck screen']);
    expect(byTag[0].sides).toMatchObject([
      { count: 2, means: { timeS: { n: 2, mean: 27 }, overall: { n: 1, mean: 4 }, doseG: { n: 0, mean: null } } },
      { count: 1, means: { timeS: { n: 1, mean: 20 }, overall: { n: 1, mean: 2 } } },
    ]);
  });
});

test('a tag that is lost in a damaged log gets a stand-in, so its shots stay together', async () => {
  const app = await openApp({ ...LOG, tags: [WDT, SCREEN, PAPER] });
  expect(await change(app, mendReferences)).toBe(1);
  expect((await tagsIn(app)).s4).toBe('Paper, Puck screen / Tag 1 (name lost)');
  expect((await app.records()).tags.find(({ id }) => id === PLUM.id).type).toBe('taste');
});

describe('changes to many shots', () => {
  test('add one tag and remove another, and Undo leaves what was changed since', async () => {
    const app = await openApp(LOG);
    const made = await change(app, setItems, {
      selection: { ids: ['s1', 's2', 's4'] },
      tags: [
        { id: PAPER.id, isOn: true },
        { id: WDT.id, isOn: false },
      ],
    });
    expect(plain([describeChange(made.summary)])).toEqual(['3 shots: + Paper · − WDT']);
    expect(await tagsIn(app)).toMatchObject({ s1: 'Paper', s2: 'Paper', s3: 'Puck screen, WDT / Plum' });
    await tag(app, 's2', 'Puck screen');
    await app.dispatch(undo(made.id));
    expect(await tagsIn(app)).toMatchObject({ s1: '', s2: 'Puck screen, WDT', s4: 'Paper, Puck screen / Plum' });
  });

  test('a deleted tag leaves its shots, which keep their others, and Undo puts it back on them', async () => {
    const app = await openApp(LOG);
    const made = await change(app, deleteItem, { kind: 'tags', id: SCREEN.id });
    expect((await app.records()).shots.map(({ setupTagIds }) => setupTagIds)).toEqual([null, WDT.id, WDT.id, PAPER.id]);
    await untag(app, 's3', 'WDT');
    await app.dispatch(undo(made.id));
    expect(await tagsIn(app)).toMatchObject({ s3: 'Puck screen / Plum', s4: 'Paper, Puck screen / Plum' });
  });

  test('a shot with both of two merged tags has the one once, and both again after Undo', async () => {
    const app = await openApp(LOG);
    const before = await tagsIn(app);
    const made = await mergeInto(app, 'tags', WDT.id, SCREEN.id);
    expect((await read(app, selectTagUsage))[SCREEN.id]).toMatchObject({ shots: 3, lastUse: LOG.shots[3].pulledAt });
    await app.dispatch(undo(made.id));
    expect(await tagsIn(app)).toEqual(before);
  });
});
