// An unsaved shot meets another day, another unit, another clock, or changes to the stored shot.
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { selectLog } from '@/redux/shots/beanSql';
import { shotsApi } from '@/redux/shots/shotsApi';
import { selectShotDetail } from '@/redux/shots/shotSql';
import { freshApps } from '@/testing/freshApps';
import { aBean, anItem, aShot } from '@/testing/records';
import { selectDrafts } from './draftSql';
import { changeFields, chooseGrind, chooseItem, dateNow } from './editDraft';
import { editorLeft } from './editorSlice';
import { isOpenFor, openEditor, openEditorAhead } from './openEditor';
import { saveDraft } from './saveDraft';
import { pauseTimer, resetTimer, startTimer } from './timerThunks';

const { openApp } = freshApps();

const START = '2026-12-01T09:00:00.000Z';
const STORED = aShot({ id: 'stored', grindSetting: '12', grinderRpm: 900, notes: 'Thin', overall: 2 });
const LOG = { beans: [aBean()], grinders: ['flat', 'hand'].map((id) => anItem('grinders', { id })), shots: [STORED] };

let app;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'], now: new Date(START) });
  app = await openApp(LOG);
});
afterEach(() => jest.useRealTimers());

const form = () => readDraftForm(app.getState().editor, momentNow());
const moveClock = (hours) => jest.setSystemTime(Date.now() + hours * 3_600_000);
const read = (select, argument) => app.database.enqueue((sql) => select(sql, argument));
const changeOnDetail = (changes) => app.dispatch(shotsApi.endpoints.changeShot.initiate({ id: 'stored', changes }));

async function begin(changes, target = {}) {
  await app.dispatch(openEditor(target));
  app.dispatch(changeFields(changes));
}

async function kill() {
  await read(() => {});
  app.close();
  app = await openApp(undefined, app.folder);
}

const save = async () => read(selectShotDetail, (await app.dispatch(saveDraft())).id);

describe('on the next day', () => {
  test.each([
    ['the time is added', () => [changeFields({ timeS: '28' })]],
    ['the yield is typed anew', () => [changeFields({ yieldG: '' }), changeFields({ yieldG: '37' })]],
    ['the timer runs', () => [startTimer(), pauseTimer()]],
    ['the timer is reset', () => [startTimer(), resetTimer()]],
  ])('a shot keeps its date when %s, until "Set to now"', async (_, actions) => {
    await begin({ yieldG: '36' });
    await kill();
    moveClock(24);
    await app.dispatch(openEditor({}));
    actions().forEach(app.dispatch);
    expect(form().record.pulledAt).toBe(START);
    app.dispatch(dateNow());
    expect(form().record.pulledAt).toBe('2026-12-02T09:00:00.000Z');
  });
});

describe('a grind', () => {
  test('from the chips of one grinder does not go to another', async () => {
    await app.dispatch(openEditor({}));
    await app.dispatch(chooseItem('grinders', 'flat'));
    app.dispatch(chooseGrind('11'));
    await app.dispatch(chooseItem('grinders', 'hand'));
    expect(form().values.grindSetting).toBe('');
  });

  test('that had no grinder stays when one is named', async () => {
    await app.dispatch(openEditor({}));
    await app.dispatch(chooseItem('grinders', 'flat'));
    expect((await save()).shot).toMatchObject({ grinderId: 'flat', grindSetting: '12' });
  });
});

describe('an interrupted edit', () => {
  async function resumeAfter(typed, changes) {
    await begin(typed, { edit: 'stored' });
    await kill();
    await changeOnDetail(changes);
    await app.dispatch(openEditor({ draft: 'stored' }));
  }

  test.each([
    ['typed and taken back', { notes: 'Thin', overall: 2 }, 'Cocoa'],
    ['changed too', { notes: 'Thin, sour', overall: 3 }, 'Cocoa\nThin, sour'],
    ['emptied', { notes: '', overall: null }, 'Cocoa'],
  ])('keeps a later note and rating where they were %s', async (_, typed, notes) => {
    await resumeAfter({ doseG: '19', ...typed }, { notes: 'Cocoa', overall: 5 });
    expect((await save()).shot).toMatchObject({ doseG: 19, notes, overall: 5 });
  });

  test('ends when nothing of it is left', async () => {
    await resumeAfter({ overall: 3 }, { overall: 5 });
    expect(await read(selectDrafts, app.device)).toEqual([]);
  });

  test('of release 1.1.0 opens whole, and keeps a later note', async () => {
    await begin({ overall: 3, notes: 'Sour' }, { edit: 'stored' });
    await kill();
    await read((sql) => sql.run("UPDATE shot_drafts SET draft = json_remove(draft, '$.original')", []));
    moveClock(1);
    await changeOnDetail({ notes: 'Cocoa' });
    await app.dispatch(openEditor({ draft: 'stored' }));
    expect(form().values).toMatchObject({ overall: 3, notes: 'Cocoa\nSour' });
  });
});

test('an edit writes only the fields that were changed in it', async () => {
  await begin({ doseG: '19' }, { edit: 'stored' });
  await changeOnDetail({ notes: 'Cocoa', isPersonalBest: true });
  expect((await save()).shot).toMatchObject({ doseG: 19, notes: 'Cocoa', isPersonalBest: true });
});

test.each([
  ['199.4', '93'],
  ['93', '93'],
  ['hot', 'hot'],
])('%s, typed in °F, is %s once Settings has °C', async (typed, shown) => {
  app.dispatch(preferencesChanged({ tempUnit: 'F' }));
  await begin({ tempC: typed });
  await kill();
  app.dispatch(preferencesChanged({ tempUnit: 'C' }));
  await app.dispatch(openEditor({}));
  expect(form().values.tempC).toBe(shown);
  app.dispatch(changeFields({ tempC: '93' }));
  expect((await save()).shot.tempC).toBe(93);
});

describe('after the clock is set back', () => {
  async function log(grindSetting) {
    await begin({ grindSetting, yieldG: '36' });
    return save();
  }
  async function expectLast(grindSetting) {
    expect((await read(selectLog, STORED.beanId)).last).toMatchObject({ grindSetting });
    await app.dispatch(openEditor({}));
    expect(form().values).toMatchObject({ grindSetting });
  }

  test('by an hour, shots stay in the order in which they were logged', async () => {
    await log('11');
    moveClock(-1);
    expect((await log('10')).previous.grindSetting).toBe('11');
    moveClock(0.1);
    expect((await log('9')).previous.grindSetting).toBe('10');
    await expectLast('9');
    moveClock(24);
    await expectLast('9');
  });

  test('by days, a shot has the date of the clock, and is the last', async () => {
    await log('11');
    moveClock(-72);
    await expectLast('11');
    expect((await log('10')).shot.pulledAt).toBe('2026-11-28T09:00:00.000Z');
    await expectLast('10');
  });
});

test('Save asks once about a first drip after the time', async () => {
  await begin({ firstDripS: '70', timeS: '28' });
  expect(await app.dispatch(saveDraft())).toEqual({ about: 'unlikely', text: expect.stringContaining('70 s') });
  expect(await app.dispatch(saveDraft(['unlikely']))).toHaveProperty('id');
});

describe('a draft that a tap has opened ahead of its screen', () => {
  const target = { copy: 'stored' };
  const isOpen = (asked = target) => app.dispatch(isOpenFor({ ...asked }));
  beforeEach(() => app.dispatch(openEditorAhead(target)));

  test('serves only the address that it was opened for', () => {
    expect([isOpen(), isOpen({ edit: 'stored' }), isOpen({})]).toEqual([true, false, false]);
  });

  test.each([
    ['its screen has gone', editorLeft],
    ['it was saved', () => saveDraft(['blank'])],
  ])('is read anew once %s', async (_, end) => {
    await app.dispatch(end());
    expect(isOpen()).toBe(false);
  });

  test('does not stand in for the next one while the database is busy', async () => {
    let release;
    const busy = new Promise((resolve) => (release = resolve));
    app.database.enqueue(() => busy);
    const opening = app.dispatch(openEditorAhead(target));
    await jest.advanceTimersByTimeAsync(100);
    await opening;
    expect(isOpen()).toBe(false);
    release();
    await read(() => {});
  });
});
