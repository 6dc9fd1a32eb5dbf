// Random days at the machine. A plain model of what the user saw and confirmed is held against the stored log.
import fc from 'fast-check';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { changesApi } from '@/redux/changes/changesApi';
import { undo } from '@/redux/changes/undoSlice';
import { FIELD } from '@/redux/model/records/fields';
import { momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { deviceDayOf } from '@/redux/model/values/time';
import { toCelsius } from '@/redux/model/values/units';
import { selectLog } from '@/redux/shots/beanSql';
import { shotsApi, storeNote } from '@/redux/shots/shotsApi';
import { freshApps } from '@/testing/freshApps';
import { aBean, anItem, aShot } from '@/testing/records';
import { selectDrafts } from './draftSql';
import { changeFields, chooseGrind, chooseItem, dateNow } from './editDraft';
import { discardDraft, openEditor } from './openEditor';
import { saveDraft } from './saveDraft';
import { appLeftForeground } from './timerSlice';
import { markFirstDrip, resetTimer, startTimer, stopTimer, takeTime } from './timerThunks';

const { openApp } = freshApps();

const LIBRARY = {
  beans: [
    aBean({ id: 'old', archived: true }),
    aBean({ id: 'open', previousBagId: 'old' }),
    aBean({ id: 'gayo', name: 'Gayo' }),
  ],
  grinders: ['flat', 'hand'].map((id) => anItem('grinders', { id })),
  shots: [aShot({ beanId: 'old', grinderId: 'flat', grindSetting: '12', doseG: 18, yieldG: 36 })],
};
const SEEN_KEYS = [
  'beanId',
  'grinderId',
  'grindSetting',
  'doseG',
  'yieldG',
  'timeS',
  'notes',
  'overall',
  'isPersonalBest',
];
const HOUR_MS = 3_600_000;
const RECIPE_KEYS = ['grinderId', 'grindSetting', 'doseG'];

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

const now = () => new Date().toISOString();
const formOf = ({ app }) => readDraftForm(app.getState().editor, momentNow());
const seenIn = (world) => pick(formOf(world).record, SEEN_KEYS);
const oneOf = (list, pickAt) => list[pickAt % list.length];
const readingOf = ({ timerMs }) => (timerMs > 0 ? Math.floor(timerMs / 100) / 10 : null);

/** The log is in the order of saving. A shot dated ahead of the clock is the last only until another is saved. */
function lastOf(shots) {
  const byDate = sortBy(shots, 'pulledAt', 'createdAt');
  const latest = byDate.findLast(({ pulledAt }) => pulledAt <= now());
  return shots.findLast((shot) => shot === latest || shot.pulledAt > now());
}

/** When the open shot was pulled, or undefined while it would take the time of Save. */
const dateOf = (draft) => draft.keptAt ?? draft.timedAt ?? draft.measuredAt;

/** Starting, resetting or measuring dates the shot, unless its date is of another day. */
function redate(world, dates) {
  const draft = world.open;
  if (dateOf(draft) && deviceDayOf(dateOf(draft)) !== deviceDayOf(now())) draft.keptAt = dateOf(draft);
  Object.assign(draft, dates);
  world.newestDraft = dateOf(draft) === now() ? draft.id : null;
}

/** What the user did on Shot detail counts as later than an edit that was interrupted before. */
function changeOnDetail({ drafts }, shot, changes) {
  const draft = drafts.get(shot.id);
  Object.assign(shot, changes);
  if (!draft) return;
  const typedNote = draft.typed.notes !== draft.original.notes && draft.typed.notes;
  const notes = [shot.notes, typedNote].filter(Boolean).join('\n');
  Object.assign(draft.seen, changes, 'notes' in changes && { notes });
}

async function open(world, target) {
  await world.app.dispatch(openEditor(target));
  const { id } = world.app.getState().editor.draft;
  const kept = world.drafts.get(id);
  world.open = kept ?? { id, isEdit: Boolean(target.edit), typed: {}, timerMs: 0 };
  world.open.original = { ...world.log.find((shot) => shot.id === id) };
  expect(world.app.getState().editor.draft.tempUnit).toBe(world.tempUnit);
  world.drafts.delete(id);
  if (kept) {
    expect(seenIn(world)).toEqual(kept.seen);
    kept.typed = pick(kept.seen, Object.keys(kept.typed));
  } else if (!target.edit) expect(world.log.map((shot) => shot.id)).not.toContain(id);
  expect(world.app.getState().timer).toMatchObject({
    elapsedMs: world.open.timerMs,
    status: world.open.status ?? 'idle',
  });
}

async function wait(world, milliseconds) {
  if (world.open?.status === 'running') world.open.timerMs += milliseconds;
  jest.advanceTimersByTime(milliseconds);
}

function background({ app, open: draft }) {
  app.dispatch(appLeftForeground(performance.now()));
  if (draft?.status === 'running') draft.status = 'paused';
}

const ON_LOG = {
  newShot: (world, pickAt) => open(world, { bean: oneOf(['open', 'gayo'], pickAt) }),
  async duplicate(world, pickAt) {
    if (world.log.length > 0) await open(world, { copy: oneOf(world.log, pickAt).id });
  },
  async edit(world, pickAt) {
    const shot = oneOf(world.log, pickAt);
    if (shot && !world.drafts.has(shot.id)) await open(world, { edit: shot.id });
  },
  async resume(world, pickAt) {
    const draft = oneOf([...world.drafts.values()], pickAt);
    if (draft && (!draft.isEdit || world.log.some(({ id }) => id === draft.id))) await open(world, { draft: draft.id });
  },
  async noteOnDetail(world, pickAt) {
    const shot = world.log.find(({ id }) => world.drafts.has(id)) ?? oneOf(world.log, pickAt);
    if (!shot) return;
    const notes = `Written at ${now()}.`;
    await world.app.dispatch(storeNote(shot.id, notes));
    changeOnDetail(world, shot, { notes });
  },
  async rateOnDetail(world, pickAt) {
    const shot = world.log.find(({ id }) => world.drafts.has(id)) ?? oneOf(world.log, pickAt);
    const changes = { overall: 1 + (pickAt % 5) };
    if (!shot || [shot, world.drafts.get(shot.id)?.original].some((each) => each?.overall === changes.overall)) return;
    await world.app.dispatch(shotsApi.endpoints.changeShot.initiate({ id: shot.id, changes }));
    changeOnDetail(world, shot, changes);
  },
  switchUnit(world) {
    world.tempUnit = world.tempUnit === 'C' ? 'F' : 'C';
    world.app.dispatch(preferencesChanged({ tempUnit: world.tempUnit }));
  },
  async remove(world, pickAt) {
    if (world.log.length === 0) return;
    world.deleted.push(...world.log.splice(pickAt % world.log.length, 1));
    await world.app.dispatch(changesApi.endpoints.deleteShots.initiate({ ids: [world.deleted.at(-1).id] }));
  },
  async undo({ app, log, deleted }) {
    if (deleted.length > 0) await app.dispatch(undo(app.getState().undoable.at(-1).id));
    const shot = deleted.pop();
    const isTaken = log.some(({ beanId, isPersonalBest }) => isPersonalBest && beanId === shot?.beanId);
    if (shot) log.push({ ...shot, isPersonalBest: shot.isPersonalBest && !isTaken });
  },
};

async function expectLogged(world, seen) {
  const { app, log, open: draft } = world;
  const pulledAt = dateOf(draft) ?? now();
  const loggedByLaterClock = log.filter(
    (shot) =>
      shot.createdAt > now() &&
      shot.pulledAt >= pulledAt &&
      Date.parse(shot.pulledAt) < Date.parse(pulledAt) + 2 * HOUR_MS &&
      deviceDayOf(shot.pulledAt) === deviceDayOf(pulledAt),
  );
  const latest = sortBy(loggedByLaterClock, 'pulledAt', 'createdAt').at(-1);
  const createdAt = new Date(latest ? Date.parse(latest.createdAt) + 1 : Date.now()).toISOString();
  log.push({ ...seen, id: draft.id, pulledAt: latest?.pulledAt ?? pulledAt, createdAt });
  expect(seen.beanId).not.toBe('old');
  if (dateOf(draft) && world.newestDraft !== draft.id) return;
  world.newestDraft = null;
  expect((await app.database.enqueue((sql) => selectLog(sql, seen.beanId))).last.id).toBe(draft.id);
}

const IN_EDITOR = {
  type(world, pickAt) {
    const { app, open: draft } = world;
    const key = oneOf(['doseG', 'yieldG', 'timeS', 'grindSetting', 'notes'], pickAt);
    app.dispatch(changeFields({ [key]: `${pickAt + 1}` }));
    draft.typed[key] = FIELD[key].range ? pickAt + 1 : `${pickAt + 1}`;
    if (key === 'grindSetting') draft.isGrindFromChip = false;
    if (key === 'yieldG' || key === 'timeS') redate(world, { measuredAt: now() });
  },
  temperature({ app, open: draft, tempUnit }) {
    app.dispatch(changeFields({ tempC: tempUnit === 'C' ? '93' : '200' }));
    draft.tempC = tempUnit === 'C' ? 93 : toCelsius(200);
  },
  rate({ app, open: draft }, pickAt) {
    draft.typed.overall = pickAt % 6 || null;
    app.dispatch(changeFields({ overall: draft.typed.overall }));
  },
  chip({ app, open: draft }, pickAt) {
    const grindSetting = oneOf(app.getState().editor.guide.grinds, pickAt);
    if (!grindSetting) return;
    app.dispatch(chooseGrind(grindSetting));
    Object.assign(draft, { isGrindFromChip: true }).typed.grindSetting = grindSetting;
  },
  dateNow(world) {
    const { app, open: draft } = world;
    app.dispatch(dateNow());
    Object.assign(draft, { keptAt: null, timedAt: draft.timedAt && now(), measuredAt: draft.measuredAt && now() });
  },
  mark: ({ app }) => app.dispatch(changeFields({ isPersonalBest: true })),
  async bean(world, pickAt) {
    const [before, beanId] = [seenIn(world), oneOf(['open', 'gayo'], pickAt)];
    await world.app.dispatch(chooseItem('beans', beanId));
    if (beanId === before.beanId) expect(seenIn(world)).toEqual(before);
    if (world.open.measuredAt || world.open.isEdit)
      expect(seenIn(world)).toMatchObject({ ...pick(before, RECIPE_KEYS), beanId });
    if (world.open.typed.grindSetting) expect(seenIn(world).grinderId).toBe(before.grinderId);
  },
  async grinder(world, pickAt) {
    const [before, grinderId] = [seenIn(world), oneOf(['flat', 'hand', null], pickAt)];
    await world.app.dispatch(chooseItem('grinders', grinderId));
    const hasShots = world.log.some(({ beanId }) => beanId === before.beanId);
    const bag = !hasShots && before.beanId === 'open' ? 'old' : before.beanId;
    const { typed, isEdit, isGrindFromChip, original } = world.open;
    const last = isEdit
      ? original
      : lastOf(world.log.filter((shot) => shot.beanId === bag && shot.grinderId === grinderId && shot.grindSetting));
    if (isGrindFromChip && before.grinderId && grinderId !== before.grinderId) delete typed.grindSetting;
    const stays = typed.grindSetting || grinderId === before.grinderId || (!before.grinderId && !last);
    expect(seenIn(world)).toEqual({
      ...before,
      grinderId,
      grindSetting: stays ? before.grindSetting : (last?.grindSetting ?? null),
    });
  },
  start(world) {
    const { app, open: draft } = world;
    if (draft.status === 'running') return;
    app.dispatch(startTimer());
    Object.assign(draft, { timerMs: draft.status === 'paused' ? draft.timerMs : 0, status: 'running' });
    redate(world, { timedAt: now() });
  },
  reset(world) {
    world.app.dispatch(resetTimer());
    Object.assign(world.open, { timerMs: 0, status: 'idle' });
    redate(world, { timedAt: null });
  },
  firstDrip({ app, open: draft }) {
    if (draft.status === 'running') app.dispatch(markFirstDrip());
  },
  stop({ app, open: draft }) {
    app.dispatch(stopTimer());
    draft.status = 'idle';
  },
  useTime(world) {
    const { app, open: draft } = world;
    if (draft.timerMs === 0) return;
    app.dispatch(takeTime());
    Object.assign(draft, { status: 'idle' }).typed.timeS = readingOf(draft);
    redate(world, { measuredAt: now() });
  },
  async cancel(world) {
    await world.app.dispatch(discardDraft());
    world.open = null;
  },
  async save(world, pickAt) {
    const { app, open: draft } = world;
    const seen = seenIn(world);
    const settled = [];
    const mustAsk = draft.timerMs > 0 && readingOf(draft) !== seen.timeS;
    for (let outcome; (outcome = await app.dispatch(saveDraft(settled))).about; settled.push(outcome.about)) {
      if (outcome.about !== 'time' || pickAt % 2) continue;
      app.dispatch(changeFields({ timeS: outcome.reading }));
      seen.timeS = readingOf(draft);
      redate(world, { measuredAt: now() });
    }
    expect(settled.includes('time')).toBe(mustAsk);
    // The second tap of a slow double tap.
    await app.dispatch(saveDraft(['time', 'blank', 'unlikely', 'best']));

    const rival =
      seen.isPersonalBest &&
      world.log.find((shot) => shot.isPersonalBest && shot.beanId === seen.beanId && shot.id !== draft.id);
    expect(settled.includes('best')).toBe(Boolean(rival));
    if (rival) rival.isPersonalBest = false;
    if (draft.isEdit)
      Object.assign(
        world.log.find(({ id }) => id === draft.id),
        seen,
      );
    else await expectLogged(world, seen);
    world.open = null;
  },
};

const ANYWHERE = {
  background,
  async daysPass(world, pickAt) {
    background(world);
    jest.setSystemTime(Date.now() + (1 + (pickAt % 3)) * 24 * HOUR_MS);
    world.newestDraft = null;
  },
  setClockBack(world, pickAt) {
    background(world);
    jest.setSystemTime(Date.now() - oneOf([0.05, 1, 12, 24 * 365], pickAt) * HOUR_MS);
  },
  async kill(world) {
    const { app, open: draft } = world;
    if (draft && (draft.timerMs > 0 || formOf(world).isChanged)) {
      world.drafts.set(draft.id, {
        ...draft,
        seen: seenIn(world),
        status: draft.status === 'running' ? 'paused' : draft.status,
      });
    }
    app.close();
    const time = Date.now();
    // This winds the clock back too.
    jest.clearAllTimers();
    jest.setSystemTime(time);
    Object.assign(world, { app: await openApp(undefined, app.folder), open: null, deleted: [] });
  },
};

function expectForm(world) {
  const { typed, tempC, isEdit, original } = world.open;
  const { record } = formOf(world);
  expect(record).toMatchObject(typed);
  if (tempC) expect(record.tempC).toBeCloseTo(tempC, 1);
  expect(record.pulledAt).toBe(isEdit ? original.pulledAt : (dateOf(world.open) ?? now()));
}

/** The app as a double tap reaches it, where no guard has dropped the second tap: each action comes twice, at once. */
const doubleTapped = (app) => ({
  ...app,
  dispatch: (action) => Promise.all([app.dispatch(action), app.dispatch(action)]).then(([first]) => first),
});

async function step(world, [onLog, inEditor, pickAt, isDoubleTap]) {
  const name = world.open ? inEditor : onLog;
  const { app } = world;
  // Delete and Undo are not the editor's.
  if (isDoubleTap && name !== 'undo' && name !== 'remove') world.app = doubleTapped(app);
  await { ...ON_LOG, ...IN_EDITOR, ...ANYWHERE }[name](world, pickAt);
  if (name !== 'kill') world.app = app;
  world.done.add(name);
  // Whole half seconds, which is how often a running timer is stored.
  await wait(world, 1500);

  const { shots } = await world.app.records();
  expect(shots).toMatchObject(sortBy(world.log, 'id'));
  if (world.open) return expectForm(world);
  const drafts = await world.app.database.enqueue((sql) => selectDrafts(sql, world.app.device));
  expect(drafts.map(({ draft }) => draft.id).sort()).toEqual([...world.drafts.keys()].sort());
}

test('the stored log is what the user last saw and confirmed', async () => {
  const done = new Set();
  const actions = (names) => fc.constantFrom(...Object.keys({ ...names, ...ANYWHERE }));
  const inEditor = fc.oneof(
    actions(IN_EDITOR),
    actions(IN_EDITOR),
    fc.constantFrom('type', 'type', 'save', 'save', 'kill'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(actions(ON_LOG), inEditor, fc.nat(59), fc.boolean()), { maxLength: 80, size: 'max' }),
      async (steps) => {
        jest.setSystemTime(Date.UTC(2026, 11, 1, 7));
        const log = LIBRARY.shots.map((shot) => pick(shot, 'id', 'pulledAt', 'createdAt', ...SEEN_KEYS));
        const world = {
          app: await openApp(LIBRARY),
          log,
          drafts: new Map(),
          deleted: [],
          open: null,
          tempUnit: 'C',
          done,
        };
        for (const each of steps) await step(world, each);
        jest.clearAllTimers();
      },
    ),
    { numRuns: 100 },
  );
  expect([...done].sort()).toEqual(Object.keys({ ...ON_LOG, ...IN_EDITOR, ...ANYWHERE }).sort());
});
