import { cpSync } from 'node:fs';

import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { changeFields } from '@/redux/shots/editor/editDraft';
import { openEditor } from '@/redux/shots/editor/openEditor';
import { changeShot } from '@/redux/shots/shotSql';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { allOf, edit, merge } from '@/testing/mergeSteps';
import { aBean, anEvent, anItem, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { archiveItems, deleteShots, mergeItems, setItems } from './changeSql';
import { selectChanges } from './journalSql';
import { undoChange } from './undoSql';

const { newFolder, openApp } = freshApps();

const LOG = seededLog({ shots: 60, beans: 4 });
LOG.events = [anEvent({ basketId: LOG.baskets[0].id })];
const [FIRST, SECOND] = LOG.beans;
const bestOf = ({ shots }, { id }) => shots.find((shot) => shot.beanId === id && shot.isPersonalBest);
const contentOf = (records) =>
  mapValues(records, (list) => list.map((record) => omit(record, 'updatedAt', 'fieldTimes')));

const setAll = (sql, filter, ids) => allOf(sql, filter).then((selection) => setItems(sql, { selection, ids }));

const CHANGES = {
  delete: (sql) => allOf(sql, { beanId: FIRST.id }).then((selection) => deleteShots(sql, selection)),
  'set the bean': (sql) => setAll(sql, {}, { beans: SECOND.id, machines: LOG.machines[0].id }),
  'set the grinder': (sql) => setAll(sql, { beanId: SECOND.id }, { grinders: LOG.grinders[1].id }),
  archive: (sql) => archiveItems(sql, { kind: 'beans', ids: LOG.beans.map(({ id }) => id), archived: true }),
  'merge beans': (sql) =>
    mergeItems(sql, { kind: 'beans', sourceId: FIRST.id, targetId: SECOND.id, bestId: bestOf(LOG, FIRST).id }),
  'merge baskets': (sql) =>
    mergeItems(sql, { kind: 'baskets', sourceId: LOG.baskets[0].id, targetId: LOG.baskets[1].id }),
};

const undoAll = (app) =>
  app.database.write(async (sql) => {
    for (const { id } of await selectChanges(sql)) await undoChange(sql, id);
  });

test.each(Object.entries(CHANGES))(
  '%s, and its Undo after a restart, are whole or absent whichever call fails or is the last',
  async (_, change) => {
    const app = await openApp(LOG);
    /** Fails each call in turn until the job gets through. A copy of the files at that call is what a kill leaves. */
    async function expectAtomic(running, job) {
      const before = await running.records();
      running.connection.pragma('cache_size = 1');
      for (let failing = 1; ; failing += 1) {
        let calls = 0;
        const killed = newFolder();
        running.onCall = () => {
          if ((calls += 1) !== failing) return;
          cpSync(running.folder, killed, { recursive: true });
          throw new Error('Injected fault');
        };
        const hasFailed = await job().then(
          () => false,
          (error) => error.message === 'Injected fault',
        );
        running.onCall = undefined;
        if (!hasFailed) return expect(failing).toBeGreaterThan(5);
        expect(await running.records()).toEqual(before);
        expect(await (await openApp(undefined, killed)).records()).toEqual(before);
      }
    }
    await expectAtomic(app, () => app.database.write(change));
    expect(contentOf(await app.records())).not.toEqual(contentOf(byId(LOG)));
    app.close();

    const restarted = await openApp(undefined, app.folder);
    await expectAtomic(restarted, () => undoAll(restarted));
    expect(contentOf(await restarted.records())).toEqual(contentOf(byId(LOG)));
  },
);

test('any run of changes, undone from the last, gives back the log', () =>
  fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(Object.values(CHANGES)), async (changes) => {
      const app = await openApp(LOG);
      // A change of an item that an earlier one has merged away is refused.
      for (const change of changes)
        await app.database.write(change).catch((error) => expect(error.problem.code).toBe('itemGone'));
      await undoAll(app);
      expect(contentOf(await app.records())).toEqual(contentOf(byId(LOG)));
    }),
    { numRuns: 25 },
  ));

test('a merge moves the shots, fills blanks, keeps both notes and the chosen best, and mends the links', async () => {
  const app = await openApp({
    beans: [
      aBean({ id: 'a', origin: 'Kenya', process: 'Washed', notes: 'From the import' }),
      aBean({ id: 'b', process: 'Natural', notes: 'Mine', previousBagId: 'a' }),
      aBean({ id: 'c', previousBagId: 'a' }),
    ],
    shots: ['a', 'b'].map((id) => aShot({ id, beanId: id, isPersonalBest: true })),
  });
  await app.database.write((sql) => mergeItems(sql, { kind: 'beans', sourceId: 'a', targetId: 'b', bestId: 'a' }));
  expect(await app.records()).toMatchObject({
    beans: [
      { id: 'b', origin: 'Kenya', process: 'Natural', notes: 'Mine\nFrom the import', previousBagId: null },
      { id: 'c', previousBagId: 'b' },
    ],
    shots: [
      { id: 'a', beanId: 'b', isPersonalBest: true },
      { id: 'b', isPersonalBest: false },
    ],
  });
});

test('a merge is refused when one item has no room for both notes', async () => {
  const beans = [aBean({ id: 'a', notes: 'a'.repeat(15_000) }), aBean({ id: 'b', notes: 'b'.repeat(5000) })];
  const app = await openApp({ beans });
  const merging = app.database.write((sql) => mergeItems(sql, { kind: 'beans', sourceId: 'a', targetId: 'b' }));
  await expect(merging).rejects.toThrow('more than 20,000 characters');
  expect((await app.records()).beans).toEqual(beans);
});

test('Undo keeps what was edited after the change, and only the ticked shots are changed', async () => {
  const grinders = ['x', 'y', 'z'].map((id) => anItem('grinders', { id }));
  const app = await openApp({
    beans: [aBean()],
    grinders,
    shots: ['a', 'b', 'c'].map((id) => aShot({ id, grinderId: 'x' })),
  });
  const grindersOf = async () => (await app.records()).shots.map(({ grinderId, overall }) => [grinderId, overall]);
  await app.database.write(async (sql) => {
    await setItems(sql, { selection: { ids: ['a', 'b'] }, ids: { grinders: 'y' } });
    await changeShot(sql, { id: 'a', changes: { overall: 4 } });
    await changeShot(sql, { id: 'b', changes: { grinderId: 'z' } });
  });
  expect(await grindersOf()).toEqual([
    ['y', 4],
    ['z', null],
    ['x', null],
  ]);
  await undoAll(app);
  expect(await grindersOf()).toEqual([
    ['x', 4],
    ['z', null],
    ['x', null],
  ]);
});

test('changes undone in any order give back the log, since one that a later builds on has to wait', () =>
  fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(Object.values(CHANGES), { minLength: 2 }),
      fc.infiniteStream(fc.nat()),
      async (changes, picks) => {
        const app = await openApp(LOG);
        for (const change of changes)
          await app.database.write(change).catch(({ problem }) => expect(problem.code).toBe('itemGone'));
        for (let left; (left = await app.database.enqueue(selectChanges)).length > 0;) {
          const { id } = left[picks.next().value % left.length];
          await app.database
            .write((sql) => undoChange(sql, id))
            .catch(({ problem }) => expect([problem.code, id < left[0].id]).toEqual(['laterChange', true]));
        }
        expect(contentOf(await app.records())).toEqual(contentOf(byId(LOG)));
      },
    ),
    { numRuns: 25 },
  ));

test('a merge of two beans, or an undone change, reaches another device and leaves what was added there', async () => {
  const [here, there] = [await openApp(LOG), await openApp(LOG)];
  const [rated, untouched] = LOG.shots;
  await edit(there, rated.id, { notes: 'Added there', overall: 5 });
  await here.database.write(CHANGES['set the bean']);
  await undoAll(here);
  await here.database.write(CHANGES['merge beans']);

  await merge(there, await here.backup());
  await merge(here, await there.backup());
  const shotOf = async (app, { id }) => (await app.records()).shots.find((shot) => shot.id === id);
  expect(await shotOf(here, rated)).toMatchObject({ notes: 'Added there', overall: 5, beanId: SECOND.id });
  expect(await shotOf(there, rated)).toMatchObject({ notes: 'Added there', overall: 5 });
  expect(await shotOf(there, untouched)).toMatchObject({ beanId: SECOND.id });
});

test('Undo of a deletion brings back the rating, also after a file has brought back the bare shot', async () => {
  const app = await openApp(LOG);
  const [backup, { id }] = [await app.backup(), LOG.shots[0]];
  await edit(app, id, { notes: 'Rated here' });
  await app.database.write((sql) => deleteShots(sql, { ids: [id] }));
  await merge(app, backup);
  await undoAll(app);
  expect((await app.records()).shots).toContainEqual(expect.objectContaining({ id, notes: 'Rated here' }));
});

test('an unsaved shot follows its bean and equipment into a merge', async () => {
  const app = await openApp(LOG);
  await app.dispatch(openEditor({ copy: LOG.shots.find((shot) => shot.basketId === LOG.baskets[0].id).id }));
  app.dispatch(changeFields({ yieldG: '40' }));
  const { id } = app.getState().editor.draft;
  for (const name of ['merge beans', 'merge baskets']) await app.database.write(CHANGES[name]);
  await app.dispatch(openEditor({ draft: id }));
  expect(app.getState().editor.draft).toMatchObject({
    id,
    carried: { beanId: SECOND.id, basketId: LOG.baskets[1].id },
  });
});
