// Two devices also merge items, change or delete many shots, and undo. Each note holds the turn at which it was typed.
import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { archiveItems, deleteShots, setItems } from '@/redux/changes/changeSql';
import { selectChanges } from '@/redux/changes/journalSql';
import { undo } from '@/redux/changes/undoSlice';
import { ENTITIES } from '@/redux/model/records/records';
import { freshApps } from '@/testing/freshApps';
import { edit, mark, merge, mergeInto, tickingClock } from '@/testing/mergeSteps';
import { aBean, anEvent, anItem, aShot } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();

const START = {
  beans: ['b0', 'b1', 'b2'].map((id) => aBean({ id, name: id })),
  grinders: ['g0', 'g1', 'g2'].map((id) => anItem('grinders', { id, name: id })),
  shots: [0, 1, 2, 3, 4].map((n) =>
    aShot({ id: `shot-${n}`, beanId: `b${n % 3}`, grinderId: `g${n % 2}`, notes: '0', isPersonalBest: n < 2 }),
  ),
  events: [anEvent({ grinderId: 'g0' })],
};

const at = (list, pick) => list[pick % list.length];
const kindOf = (pick) => (pick < 8 ? 'beans' : 'grinders');
const someOf = ({ shots }, pick) => ({ ids: shots.filter((_, n) => (pick + 1) & (1 << (n % 3))).map(({ id }) => id) });
const find = (records, { id }) => records.find((record) => record.id === id);
const everyRecord = (log) => ENTITIES.flatMap((entity) => log[entity]);

/** Each gets the device, its records, a number to pick by, and the turn. `merged` has the last word on each item. */
const ACTIONS = {
  note: ({ app }, { shots }, pick, turn) => shots.length > 0 && edit(app, at(shots, pick).id, { notes: `${turn}` }),
  mark: ({ app }, { shots }, pick) => shots.length > 0 && mark(app, at(shots, pick).id),
  add: ({ app }, { beans }, pick, turn) =>
    app.log(aShot({ id: `new-${turn}`, beanId: at(beans, pick).id, notes: '0' })),
  set: ({ app }, log, pick) =>
    app.database.write((sql) =>
      setItems(sql, { selection: someOf(log, pick), ids: { [kindOf(pick)]: at(log[kindOf(pick)], pick).id } }),
    ),
  delete: ({ app }, log, pick) => app.database.write((sql) => deleteShots(sql, someOf(log, pick))),
  archive: ({ app }, { beans }, pick) =>
    app.database.write((sql) => archiveItems(sql, { kind: 'beans', ids: [at(beans, pick).id], archived: true })),
  async mergeInto({ app, merged, changes }, log, pick, turn) {
    const items = log[kindOf(pick)];
    const source = at(items, pick);
    const target = at(
      items.filter((item) => item !== source),
      pick >> 2,
    );
    if (!target) return;
    const best = log.shots.find(({ beanId, isPersonalBest }) => isPersonalBest && beanId === source.id);
    const { id } = await mergeInto(app, kindOf(pick), source.id, target.id, best?.id);
    changes[id] = { id: source.id, isMerged: merged[source.id]?.isMerged ?? false };
    merged[source.id] = { turn, isMerged: true };
  },
  async undo({ app, merged, changes }, _log, _pick, turn) {
    const [last] = await app.database.enqueue(selectChanges);
    if (last) await app.dispatch(undo(last.id));
    if (changes[last?.id]) merged[changes[last.id].id] = { turn, isMerged: changes[last.id].isMerged };
  },
};

const KINDS = [...Object.keys(ACTIONS), 'note', 'mergeInto', 'undo', 'backup', 'merge', 'send', 'send', 'send'];
const action = fc.record({ kind: fc.constantFrom(...KINDS), device: fc.nat(1), pick: fc.nat(11) });

const exported = async ({ app, merged }) => ({
  content: await app.backup(),
  log: await app.records(),
  merged: { ...merged },
});

async function checkedMerge({ app, merged }, file) {
  const before = await app.records();
  const { differences } = await merge(app, file.content);
  const after = await app.records();

  const shots = [...before.shots, ...file.log.shots];
  expect(new Set(after.shots.map(({ id }) => id))).toEqual(new Set(shots.map(({ id }) => id)));
  for (const { id, notes } of after.shots) {
    expect(Number(notes)).toBe(Math.max(...shots.filter((shot) => shot.id === id).map((shot) => Number(shot.notes))));
  }
  for (const old of everyRecord(before)) {
    const now = find(everyRecord(after), old);
    if (old.isPersonalBest && now.beanId === old.beanId) expect(now.isPersonalBest).toBe(true);
    if (isEqual(omit(now, 'updatedAt'), omit(old, 'updatedAt'))) continue;
    expect(differences).toContainEqual(
      expect.objectContaining({ local: old, result: { ...now, updatedAt: expect.any(String) } }),
    );
  }

  for (const [id, word] of Object.entries(file.merged)) if (word.turn > (merged[id]?.turn ?? 0)) merged[id] = word;
  for (const item of [...file.log.beans, ...file.log.grinders]) {
    const isHere = Boolean(find(everyRecord(before), item)) || !merged[item.id]?.isMerged;
    expect([item.id, Boolean(find(everyRecord(after), item))]).toEqual([item.id, isHere]);
  }

  await merge(app, file.content);
  expect([await app.records(), await app.quarantine()]).toEqual([after, []]);
}

test('no shot or note is lost, an item stays away just while it is merged, and merging again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 10, maxLength: 20 }), async (actions) => {
      const devices = [
        { app: await openApp(START), merged: {}, changes: {} },
        { app: await openApp(), merged: {}, changes: {} },
      ];
      const files = [await exported(devices[0])];
      for (const [index, { kind, device, pick }] of actions.entries()) {
        const here = devices[device];
        // The second device starts from the first one's log as it is by then.
        if ((await here.app.records()).beans.length === 0) await checkedMerge(here, await exported(devices[0]));
        await ACTIONS[kind]?.(here, await here.app.records(), pick, index + 1);
        if (kind === 'backup') files.push(await exported(here));
        if (kind === 'merge') await checkedMerge(here, at(files, pick));
        if (kind === 'send') await checkedMerge(devices[1 - device], await exported(here));
      }
      await checkedMerge(devices[0], await exported(devices[1]));
      await checkedMerge(devices[1], await exported(devices[0]));
      for (const { app } of devices) app.close();
    }),
    { numRuns: 25 },
  );
});
