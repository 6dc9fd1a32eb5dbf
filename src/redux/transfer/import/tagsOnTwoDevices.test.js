import fc from 'fast-check';
import omit from 'lodash/omit';

import { deleteItem, setItems } from '@/redux/changes/changeSql';
import { selectChanges } from '@/redux/changes/journalSql';
import { undo } from '@/redux/changes/undoSlice';
import { renameTag } from '@/redux/library/tagsSql';
import { idsIn } from '@/redux/model/values/idSets';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import { change, exchange, merge, mergeChoosing, mergeInto, send, shownIn, tickingClock } from '@/testing/mergeSteps';
import { aBean, aShot, aTag, contentOf } from '@/testing/records';
import { setOf, tag, tagsIn, untag } from '@/testing/tagSteps';

const { openApp } = freshApps();
tickingClock();

const [WDT, PAPER] = [aTag('WDT'), aTag('Paper')];
const LOG = {
  beans: [aBean()],
  tags: [WDT, PAPER],
  shots: [aShot({ id: 's0', setupTagIds: setOf(WDT) }), aShot({ id: 's1' })],
};
const twoDevices = async () => [await openApp(LOG), await openApp(LOG)];
const namesIn = async (app) => (await app.records()).tags.map(({ name }) => name).sort();

async function expectOnBoth(apps, shots, names) {
  for (const app of apps) expect([await tagsIn(app), await namesIn(app)]).toEqual([shots, names]);
}

test('two devices that each added a tag to one shot keep both, with no conflict', async () => {
  const [a, b] = await twoDevices();
  await tag(a, 's0', 'Puck screen');
  await tag(b, 's0', 'Paper');
  await untag(b, 's0', 'WDT');
  const plans = await exchange(a, b);
  expect(plans.map(shownIn)).toEqual([['change: setupTagIds'], ['change: setupTagIds']]);
  await expectOnBoth([a, b], { s0: 'Paper, Puck screen', s1: '' }, ['Paper', 'Puck screen', 'WDT']);
});

test('the tags of the other device can be turned down, once and for all', async () => {
  const [a, b] = await twoDevices();
  await tag(a, 's0', 'Paper');
  const file = await a.backup();
  await mergeChoosing(b, file, 'local');
  expect(shownIn(await merge(b, file))).toEqual([]);
  await send(b, a);
  await expectOnBoth([a, b], { s0: 'WDT', s1: '' }, ['Paper', 'WDT']);
});

test('the same name typed on both is one tag, with no question', async () => {
  const [a, b] = await twoDevices();
  await tag(a, 's0', 'Plum', 'taste');
  await tag(b, 's1', 'plum', 'taste');
  const plans = await exchange(a, b);
  expect(plans.map(({ isOpen }) => isOpen)).toEqual([false, false]);
  await expectOnBoth([a, b], { s0: 'WDT / Plum', s1: ' / Plum' }, ['Paper', 'Plum', 'WDT']);
});

test('so is a name that was typed on one, and that a tag was renamed to on the other', async () => {
  const [a, b] = await twoDevices();
  await change(a, renameTag, { id: WDT.id, name: 'Needles' });
  await tag(b, 's1', 'Needles');
  const files = [await a.backup(), await b.backup()];
  const plans = [await merge(a, files[1]), await merge(b, files[0])];
  expect(plans.map(({ outcome }) => outcome.mergedItems)).toEqual([[], []]);
  await expectOnBoth([a, b], { s0: 'Needles', s1: 'Needles' }, ['Needles', 'Paper']);
  expect((await a.records()).shots.map(contentOf)).toEqual((await b.records()).shots.map(contentOf));
});

test('a tag that was taken off here stays off when the other device merges it into another', async () => {
  const [a, b] = await twoDevices();
  await untag(b, 's0', 'WDT');
  await tag(b, 's1', 'WDT');
  await mergeInto(a, 'tags', WDT.id, PAPER.id);
  await exchange(a, b);
  await expectOnBoth([a, b], { s0: '', s1: 'Paper' }, ['Paper']);
});

test('a deleted tag comes back only for the shots that the other device has put it on since', async () => {
  const [a, b] = await twoDevices();
  await change(a, deleteItem, { kind: 'tags', id: WDT.id });
  await tag(b, 's1', 'WDT');
  await exchange(b, a);
  await expectOnBoth([a, b], { s0: '', s1: 'WDT' }, ['Paper', 'WDT']);
});

test('a later edit from a release without tags leaves them, and one by hand with a later time sets them', async () => {
  const app = await openApp(LOG);
  await tag(app, 's0', 'Paper');
  const edited = (updatedAt) => ({ ...LOG.shots[0], doseG: 19, updatedAt });
  const old = omit(edited('2027-01-05T00:30:00.000Z'), 'setupTagIds', 'tasteTagIds');
  await merge(app, backupOf({ beans: LOG.beans, shots: [old] }));
  expect([(await app.records()).shots[0].doseG, (await tagsIn(app)).s0]).toEqual([19, 'Paper, WDT']);
  await merge(app, backupOf({ ...LOG, shots: [edited('2027-01-05T00:40:00.000Z')] }));
  expect((await tagsIn(app)).s0).toBe('WDT');
});

test('a shot that names an unknown tag keeps its other tags, and ids that are no ids go to quarantine', async () => {
  const app = await openApp();
  const shots = [aShot({ id: 's0', setupTagIds: `unknown ${WDT.id}` }), aShot({ id: 's1', tasteTagIds: [WDT.id] })];
  const { outcome } = await merge(app, backupOf({ ...LOG, shots }));
  expect([outcome.unlinkedFromTags, outcome.unlinkedFromPortions]).toEqual([1, 0]);
  expect((await app.records()).shots.map(({ setupTagIds }) => setupTagIds)).toEqual([WDT.id]);
  expect((await app.quarantine()).map(({ reason }) => reason)).toEqual([
    'Taste tags must be the ids of tags, with a space between them.',
  ]);
});

describe('in any order', () => {
  const NAMES = ['WDT', 'Paper', 'Screen', 'Soft water'];
  const at = (list, pick) => list[pick % list.length];
  const stepsOf = (kinds) =>
    fc.array(
      fc.record({
        kind: fc.constantFrom(...kinds),
        device: fc.nat(1),
        shot: fc.nat(1),
        pick: fc.nat(NAMES.length - 1),
      }),
      { minLength: 6, maxLength: 18 },
    );

  /** Runs the steps on two devices, which then exchange backups. It returns the log that they end with. */
  async function logAfter(steps) {
    const [apps, files] = [await twoDevices(), []];
    for (const { kind, device, shot, pick } of steps) {
      const app = apps[device];
      const { tags } = await app.records();
      const [one, other, name] = [at(tags, pick), at(tags, pick + 1), NAMES[pick]];
      const [last] = await app.database.enqueue(selectChanges);
      await {
        on: () => tag(app, `s${shot}`, name),
        off: () => untag(app, `s${shot}`, name),
        send: async () => merge(apps[1 - device], files[files.push(await app.backup()) - 1]),
        mergeOld: () => files[0] && merge(app, at(files, pick)),
        many: () =>
          one && change(app, setItems, { selection: { ids: ['s0', 's1'] }, tags: [{ id: one.id, isOn: !shot }] }),
        rename: () => one && !tags.some((it) => it.name === name) && change(app, renameTag, { id: one.id, name }),
        mergeInto: () => one !== other && mergeInto(app, 'tags', one.id, other.id),
        remove: () => one && change(app, deleteItem, { kind: 'tags', id: one.id }),
        undo: () => last && app.dispatch(undo(last.id)),
      }[kind]();
    }
    for (const turn of [0, 1, 0, 1]) await mergeChoosing(apps[turn], await apps[1 - turn].backup(), 'delete');
    const [first, second] = await Promise.all(apps.map((app) => app.records()));
    // A tag that one device deleted, and the other chose to keep, stays on that one alone.
    expect(second.shots.map(contentOf)).toEqual(first.shots.map(contentOf));
    expect(await tagsIn(apps[1])).toEqual(await tagsIn(apps[0]));
    expect(shownIn((await apps[0].preview(await apps[1].backup())).merge)).toEqual([]);
    const log = { ...first, names: await tagsIn(apps[0]) };
    for (const app of apps) app.close();
    return log;
  }

  test('a shot has each tag that was last put on it, on either device, and no other', async () => {
    await fc.assert(
      fc.asyncProperty(stepsOf(['on', 'on', 'off', 'send', 'mergeOld']), async (steps) => {
        // What each log holds of each "shot name": the last change that it knows of. A tap that changes nothing is none.
        const logs = [0, 1].map(() => new Map([['s0 WDT', { turn: -1, isOn: true }]]));
        const files = [];
        const learn = (log, from) =>
          from.forEach((edit, key) => edit.turn > (log.get(key)?.turn ?? -2) && log.set(key, edit));
        steps.forEach(({ kind, device, shot, pick }, turn) => {
          const [log, key, isOn] = [logs[device], `s${shot} ${NAMES[pick]}`, kind === 'on'];
          if (kind === 'send') learn(logs[1 - device], files[files.push(new Map(log)) - 1]);
          else if (kind === 'mergeOld') learn(log, at(files, pick) ?? new Map());
          else if (isOn !== Boolean(log.get(key)?.isOn)) log.set(key, { turn, isOn });
        });
        learn(logs[0], logs[1]);
        const expectedOn = (shot) => [...NAMES].sort().filter((name) => logs[0].get(`${shot} ${name}`)?.isOn);
        expect((await logAfter(steps)).names).toEqual({
          s0: expectedOn('s0').join(', '),
          s1: expectedOn('s1').join(', '),
        });
      }),
      { numRuns: 25 },
    );
  });

  test('with renaming, merging, deleting and Undo too, both end alike, with each name once and no unknown tag', async () => {
    const kinds = ['on', 'on', 'off', 'send', 'send', 'mergeOld', 'many', 'rename', 'mergeInto', 'remove', 'undo'];
    await fc.assert(
      fc.asyncProperty(stepsOf(kinds), async (steps) => {
        const { shots, tags } = await logAfter(steps);
        expect(new Set(tags.map(({ name }) => name)).size).toBe(tags.length);
        expect(tags.map(({ id }) => id)).toEqual(
          expect.arrayContaining(shots.flatMap(({ setupTagIds }) => idsIn(setupTagIds))),
        );
      }),
      { numRuns: 40 },
    );
  });
});
