// Random days at the machine. A plain model of what the user saw and confirmed is held against the stored log.
import fc from 'fast-check';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { changesApi } from '@/redux/changes/changesApi';
import { undo } from '@/redux/changes/undoSlice';
import { FIELD } from '@/redux/model/records/fields';
import { momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { freshApps } from '@/testing/freshApps';
import { aBean, anItem, aShot } from '@/testing/records';
import { selectDrafts } from './draftSql';
import { changeFields, chooseItem } from './editDraft';
import { discardDraft, openEditor } from './openEditor';
import { saveDraft } from './saveDraft';
import { appLeftForeground } from './timerSlice';
import { startTimer, stopTimer, takeTime } from './timerThunks';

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
const SEEN_KEYS = ['beanId', 'grinderId', 'grindSetting', 'doseG', 'yieldG', 'timeS', 'notes', 'isPersonalBest'];
const RECIPE_KEYS = ['grinderId', 'grindSetting', 'doseG'];

beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterAll(() => jest.useRealTimers());

const now = () => new Date().toISOString();
const formOf = ({ app }) => readDraftForm(app.getState().editor, momentNow());
const seenIn = (world) => pick(formOf(world).record, SEEN_KEYS);
const newestFirst = (shots) => sortBy(shots, 'pulledAt', 'createdAt').reverse();
const oneOf = (list, pickAt) => list[pickAt % list.length];
const readingOf = ({ timerMs }) => (timerMs > 0 ? Math.floor(timerMs / 100) / 10 : null);

async function open(world, target) {
  await world.app.dispatch(openEditor(target));
  const { id } = world.app.getState().editor.draft;
  const kept = world.drafts.get(id);
  world.open = kept ?? { id, isEdit: Boolean(target.edit), typed: {}, timerMs: 0 };
  world.drafts.delete(id);
  if (kept) expect(seenIn(world)).toEqual(kept.seen);
  else if (!target.edit) expect(world.log.map((shot) => shot.id)).not.toContain(id);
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
    if (draft && !draft.isEdit) await open(world, { draft: draft.id });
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

const IN_EDITOR = {
  type({ app, open: draft }, pickAt) {
    const key = oneOf(['doseG', 'yieldG', 'timeS', 'grindSetting', 'notes'], pickAt);
    app.dispatch(changeFields({ [key]: `${pickAt + 1}` }));
    draft.typed[key] = FIELD[key].range ? pickAt + 1 : `${pickAt + 1}`;
    if (key === 'yieldG' || key === 'timeS') draft.measuredAt = now();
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
    const last = newestFirst(world.log).find(
      (shot) => shot.beanId === bag && shot.grinderId === grinderId && shot.grindSetting,
    );
    const stays = world.open.typed.grindSetting || world.open.isEdit || grinderId === before.grinderId;
    expect(seenIn(world)).toEqual({
      ...before,
      grinderId,
      grindSetting: stays ? before.grindSetting : (last?.grindSetting ?? null),
    });
  },
  start({ app, open: draft }) {
    if (draft.status === 'running') return;
    app.dispatch(startTimer());
    Object.assign(draft, { timerMs: draft.status === 'paused' ? draft.timerMs : 0, status: 'running', timedAt: now() });
  },
  stop({ app, open: draft }) {
    app.dispatch(stopTimer());
    draft.status = 'idle';
  },
  useTime({ app, open: draft }) {
    if (draft.timerMs === 0) return;
    app.dispatch(takeTime());
    Object.assign(draft, { status: 'idle', measuredAt: now() }).typed.timeS = readingOf(draft);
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
    }
    expect(settled.includes('time')).toBe(mustAsk);
    // The second tap of a double tap.
    await app.dispatch(saveDraft(['time', 'blank', 'best']));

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
    else
      world.log.push({ ...seen, id: draft.id, pulledAt: draft.timedAt ?? draft.measuredAt ?? now(), createdAt: now() });
    if (!draft.isEdit) expect(seen.beanId).not.toBe('old');
    world.open = null;
  },
};

const ANYWHERE = {
  background,
  async daysPass(world, pickAt) {
    background(world);
    jest.setSystemTime(Date.now() + (1 + (pickAt % 3)) * 86_400_000);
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
    jest.clearAllTimers();
    Object.assign(world, { app: await openApp(undefined, app.folder), open: null, deleted: [] });
  },
};

async function step(world, [onLog, inEditor, pickAt]) {
  const name = world.open ? inEditor : onLog;
  await { ...ON_LOG, ...IN_EDITOR, ...ANYWHERE }[name](world, pickAt);
  world.done.add(name);
  // Whole half seconds, which is how often a running timer is stored.
  await wait(world, 1500);

  const { shots } = await world.app.records();
  expect(shots).toMatchObject(sortBy(world.log, 'id'));
  if (world.open) return expect(seenIn(world)).toMatchObject(world.open.typed);
  const drafts = await world.app.database.enqueue((sql) => selectDrafts(sql, world.app.device));
  expect(drafts.map(({ draft }) => draft.id).sort()).toEqual([...world.drafts.keys()].sort());
}

test('the stored log is what the user last saw and confirmed', async () => {
  const done = new Set();
  const actions = (names) => fc.constantFrom(...Object.keys({ ...names, ...ANYWHERE }));
  const inEditor = fc.oneof(actions(IN_EDITOR), actions(IN_EDITOR), fc.constantFrom('type', 'type', 'save'));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(actions(ON_LOG), inEditor, fc.nat(59)), { maxLength: 80, size: 'max' }),
      async (steps) => {
        jest.setSystemTime(Date.UTC(2026, 11, 1, 7));
        const log = LIBRARY.shots.map((shot) => omit(shot, 'updatedAt'));
        const world = { app: await openApp(LIBRARY), log, drafts: new Map(), deleted: [], open: null, done };
        for (const each of steps) await step(world, each);
        jest.clearAllTimers();
      },
    ),
    { numRuns: 60 },
  );
  expect([...done].sort()).toEqual(Object.keys({ ...ON_LOG, ...IN_EDITOR, ...ANYWHERE }).sort());
});
