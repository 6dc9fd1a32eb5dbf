// Several devices that share one log through backups, and a model of who typed what, which judges each merge.
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { archiveItems, deleteItem, deleteShots, setItems } from '@/redux/changes/changeSql';
import { selectChanges } from '@/redux/changes/journalSql';
import { undo } from '@/redux/changes/undoSlice';
import { saveEvent } from '@/redux/library/equipmentSql';
import { changedKeys } from '@/redux/model/records/edits';
import { FIELD_GROUPS } from '@/redux/model/records/fieldGroups';
import { ENTITIES } from '@/redux/model/records/records';
import { DAY_MS } from '@/redux/model/values/time';
import { addShot } from '@/redux/shots/shotSql';
import { edit, editItem, mark, merge, mergeInto } from './mergeSteps';
import { aBean, anEvent, anItem, aShot, contentOf } from './records';

const START = {
  beans: ['b0', 'b1', 'b2', 'b3'].map((id) => aBean({ id, name: id })),
  machines: ['m0', 'm1'].map((id) => anItem('machines', { id, name: id })),
  grinders: ['g0', 'g1', 'g2'].map((id) => anItem('grinders', { id, name: id })),
  shots: [0, 1, 2].map((n) => aShot({ id: `s${n}`, beanId: `b${n % 2}`, grinderId: `g${n % 2}`, isPersonalBest: !n })),
  events: [anEvent({ id: 'e0', grinderId: 'g2' })],
};

const at = (list, pick) => list[pick % list.length];
const kindOf = (pick) => at(['beans', 'grinders', 'machines'], pick >> 2);
const someOf = ({ shots }, pick) => ({ ids: shots.filter((_, n) => (pick + 1) & (1 << (n % 3))).map(({ id }) => id) });
const everyRecord = (log) => new Map(ENTITIES.flatMap((entity) => log[entity].map((record) => [record.id, record])));
const now = () => new Date(Date.now()).toISOString();
const write = (app, job, argument) => app.database.write((sql) => job(sql, argument));
const dayOf = (turn) => `2026-11-${10 + (turn % 9)}`;

/** Each gets the app, its records, a number to pick by, and the turn, which makes each typed value unique. */
const ACTIONS = {
  note: (app, { shots }, pick, turn) => shots[0] && edit(app, at(shots, pick).id, { notes: `note ${turn}` }),
  dose: (app, { shots }, pick, turn) => shots[0] && edit(app, at(shots, pick).id, { doseG: pick > 9 ? null : turn }),
  time: (app, { shots }, pick, turn) => shots[0] && edit(app, at(shots, pick).id, { timeS: turn }),
  mark: (app, { shots }, pick) => shots[0] && mark(app, at(shots, pick).id),
  unmark: (app, { shots }, pick) => shots[0] && edit(app, at(shots, pick).id, { isPersonalBest: false }),
  add: (app, { beans }, pick, turn) =>
    beans[0] &&
    write(app, addShot, {
      shot: aShot({ id: `s-${turn}`, beanId: at(beans, pick).id, createdAt: now(), updatedAt: now() }),
    }),
  bean: (app, { beans }, pick, turn) =>
    beans[0] &&
    editItem(
      app,
      'beans',
      at(beans, pick).id,
      at([{ origin: `${turn}` }, { notes: `note ${turn}` }, { price: turn }], pick >> 2),
    ),
  freeze(app, { beans }, pick, turn) {
    const bean = at(beans, pick);
    const dates =
      bean?.frozenDate && pick > 5 ? { thawedDate: bean.frozenDate } : { frozenDate: dayOf(turn), thawedDate: null };
    return bean && editItem(app, 'beans', bean.id, dates);
  },
  event(app, { grinders, events }, pick, turn) {
    const event = (pick > 5 && at(events, pick)) || anEvent({ id: `e-${turn}`, grinderId: at(grinders, pick)?.id });
    return event.grinderId && write(app, saveEvent, { event: { ...event, name: `event ${turn}` }, draftId: '' });
  },
  setMany: (app, log, pick) =>
    log[kindOf(pick)][0] &&
    write(app, setItems, { selection: someOf(log, pick), ids: { [kindOf(pick)]: at(log[kindOf(pick)], pick).id } }),
  finish: (app, { beans }, pick) =>
    beans[0] && write(app, archiveItems, { kind: 'beans', ids: [at(beans, pick).id], archived: true }),
  deleteShots: (app, log, pick) => write(app, deleteShots, someOf(log, pick)),
  deleteItem(app, log, pick) {
    const kind = pick > 9 ? 'events' : kindOf(pick);
    const unused = log[kind].filter(({ id }) => !log.shots.some((shot) => Object.values(shot).includes(id)));
    return unused[0] && write(app, deleteItem, { kind, id: at(unused, pick).id });
  },
  mergeInto(app, log, pick) {
    const items = log[kindOf(pick)];
    const [source, target] = [at(items, pick), at(items, pick + 1 + ((pick >> 1) % (items.length - 1)))];
    const best = log.shots.find(({ beanId, isPersonalBest }) => isPersonalBest && beanId === source?.id);
    return target && mergeInto(app, kindOf(pick), source.id, target.id, best?.id);
  },
  async undo(app) {
    const [last] = await app.database.enqueue(selectChanges);
    if (last) await app.dispatch(undo(last.id));
  },
};

/** Fields whose values people type. Each such value is an edit that the model follows. */
const TYPED = ['doseG', 'timeS', 'origin', 'price', 'name'];
const SET_IN_BULK = ['beanId', 'machineId', 'grinderId', 'archived'];

const KINDS = [
  ...Object.keys(ACTIONS),
  'note',
  'dose',
  'dose',
  'undo',
  'clock',
  'backup',
  'mergeOld',
  ...Array(6).fill('send'),
];

export const anyUse = fc.record({
  count: fc.integer({ min: 2, max: 3 }),
  actions: fc.array(fc.record({ kind: fc.constantFrom(...KINDS), device: fc.nat(2), pick: fc.nat(11) }), {
    minLength: 12,
    maxLength: 26,
  }),
});

/**
 * What a device has heard of. `edits` has, for each "id field", the edits that no edit known to it has replaced.
 * `removed` holds the ids of the records that it, or a device that it has merged, ever deleted or merged away.
 */
const nothingKnown = () => ({ edits: new Map(), replaced: new Set(), removed: new Set(), merged: new Set() });

function learn(known, { edits, replaced, removed, merged }) {
  for (const edit of replaced) known.replaced.add(edit);
  for (const id of removed) known.removed.add(id);
  for (const id of merged) known.merged.add(id);
  for (const [field, list] of edits) known.edits.set(field, [...new Set([...(known.edits.get(field) ?? []), ...list])]);
  return known;
}

/** Notes what an action has changed, by comparing the log before and after it. */
function noteChanges(device, kind, before, after, turn) {
  const { known } = device;
  for (const [id, old] of before) {
    const record = after.get(id);
    if (!record) known.removed.add(id);
    if (!record && kind === 'mergeInto') known.merged.add(id);
    for (const key of record ? changedKeys(old, record) : []) {
      // What an item gains in a merge of items was typed elsewhere, and has that edit's time.
      const isTyped = kind !== 'mergeInto' && (kind !== 'undo' || SET_IN_BULK.includes(key));
      const field = `${id} ${key}`;
      for (const earlier of known.edits.get(field) ?? []) known.replaced.add(earlier);
      known.edits.set(field, [{ value: record[key], turn, isTyped, hadRightClock: device.clockDays === 0 }]);
    }
  }
}

/** Checks a log against the edits that its device has heard of. */
function checkEdits({ known, hadWrongClock }, records, world) {
  for (const [field, list] of known.edits) {
    const [id, key] = field.split(' ');
    const standing = list.filter((edit) => !known.replaced.has(edit));
    const record = records.get(id);
    // A record that was away on some device has missed edits meanwhile, and a merge of items moves values between records.
    if (!record || world.removed.has(id) || standing.length === 0 || standing.some(({ isTyped }) => !isTyped)) continue;
    if (key === 'notes') {
      for (const { value } of standing) expect(record.notes.split('\n')).toContain(value);
      const overwritten = list.filter((edit) => known.replaced.has(edit) && edit.isTyped && id.startsWith('s'));
      for (const { value } of overwritten) expect(record.notes.split('\n')).not.toContain(value);
    } else if (world.mergeTargets.has(id) || standing.some(({ value }) => world.merged.has(value))) {
      continue;
    } else if ([...TYPED, ...SET_IN_BULK].includes(key)) {
      // With a wrong clock, any of the edits that nobody has overwritten can count as the last.
      const latest = hadWrongClock ? standing : [standing.reduce((a, b) => (a.turn > b.turn ? a : b))];
      expect(latest.map(({ value }) => [field, value])).toContainEqual([field, record[key]]);
    }
  }
}

/** Runs one use, and checks each merge and the end. */
export async function checkUse({ count, actions }, openApp, setClock) {
  const devices = [];
  for (let n = 0; n < count; n += 1) devices.push({ app: await openApp(START), known: nothingKnown(), clockDays: 0 });
  const world = { removed: new Set(), broughtBack: new Set(), merged: new Set(), mergeTargets: new Set() };
  const files = [];
  let hadWrongClock = false;

  const withItsClock = (device) => (setClock(device.clockDays * DAY_MS), device);
  const exported = async (device) => ({
    content: await withItsClock(device).app.backup(),
    records: everyRecord(await device.app.records()),
    known: learn(nothingKnown(), device.known),
  });

  /** Merges a backup. The user deletes what the other device has deleted, and otherwise takes the usual answers. */
  async function receive(device, file) {
    const { app, known } = withItsClock(device);
    const before = everyRecord(await app.records());
    const offers = (await app.preview(file.content)).merge.differences.flatMap(({ offer }) => offer ?? []);
    const answers = Object.fromEntries(
      offers.map((offer) => [offer.id, offer.topic === 'deleted' ? 'delete' : (offer.usual ?? 'file')]),
    );
    await merge(app, file.content, answers);
    const log = await app.records();
    const after = everyRecord(log);
    for (const id of after.keys()) {
      if (before.has(id) || !known.removed.has(id) || world.merged.has(id)) continue;
      const isNeeded = [...after.values()].some((record) => record.id !== id && Object.values(record).includes(id));
      expect([id, isNeeded || world.broughtBack.has(id)]).toEqual([id, true]);
      world.broughtBack.add(id);
    }
    learn(known, file.known);

    for (const { id } of before.values()) {
      if (!after.has(id)) expect(answers[`shots ${id} deleted`] === 'delete' || !id.startsWith('s')).toBe(true);
      if (!after.has(id)) expect([id, known.removed.has(id)]).toEqual([id, true]);
    }
    for (const id of file.records.keys()) if (!known.removed.has(id)) expect([id, after.has(id)]).toEqual([id, true]);
    for (const bean of log.beans) expect(FIELD_GROUPS[1].rules.filter(({ isBroken }) => isBroken(bean))).toEqual([]);
    checkEdits({ known, hadWrongClock }, after, world);

    // Nothing is asked twice, and merging again changes nothing.
    const again = (await app.preview(file.content)).merge;
    expect(again.differences.filter(({ offer }) => offer?.topic !== 'older')).toEqual([]);
    expect(
      Object.values(again.writes)
        .flat()
        .filter((record) => !isEqual(record, after.get(record.id))),
    ).toEqual([]);
    expect([again.removals, await app.quarantine()]).toEqual([[], []]);
    return !isEqual(before, after);
  }

  for (const [index, { kind, device: number, pick }] of actions.entries()) {
    const device = withItsClock(at(devices, number));
    const log = await device.app.records();
    if (kind === 'clock') [device.clockDays, hadWrongClock] = [at([365, -400, 0, 0], pick), true];
    if (kind === 'backup') files.push(await exported(device));
    if (kind === 'mergeOld' && files.length > 0) await receive(device, at(files, pick));
    if (kind === 'send') await receive(at(devices, number + 1 + (pick % (count - 1))), await exported(device));
    if (!ACTIONS[kind]) continue;
    await ACTIONS[kind](device.app, log, pick, index + 1);
    const [before, after] = [everyRecord(log), everyRecord(await device.app.records())];
    noteChanges(device, kind, before, after, index + 1);
    for (const id of after.keys()) if (!before.has(id) && kind === 'undo') world.broughtBack.add(id);
    for (const id of device.known.removed) world.removed.add(id);
    for (const id of device.known.merged) world.merged.add(id);
    if (kind === 'mergeInto') for (const { id } of log[kindOf(pick)]) world.mergeTargets.add(id);
  }

  // The devices pass the log round until nothing changes any more.
  for (let [round, hasChanged] = [0, true]; hasChanged; round += 1) {
    expect(round).toBeLessThan(6);
    hasChanged = false;
    for (const [n, device] of devices.entries()) {
      hasChanged = (await receive(at(devices, n + 1), await exported(device))) || hasChanged;
    }
  }
  // Where two devices have different bests, each keeps its own.
  const logs = await Promise.all(devices.map(async ({ app }) => [...everyRecord(await app.records()).values()]));
  const [first, ...others] = logs.map((log) => log.map((record) => omit(contentOf(record), 'isPersonalBest')));
  for (const other of others) expect(other).toEqual(first);
  for (const { app } of devices) app.close();
}
