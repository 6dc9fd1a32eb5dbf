// Walks every kind of record through all that follows from its row in the table of kinds.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { deleteItem, deleteShots, mergeItems } from '@/redux/changes/changeSql';
import { beginChange } from '@/redux/changes/journalSql';
import { undo } from '@/redux/changes/undoSlice';
import { findRecord, upsertRecords } from '@/redux/database/tables';
import { withChanges } from '@/redux/model/records/edits';
import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { KINDS, outlivesLoss, referencesFrom, referencesTo } from '@/redux/model/records/kinds';
import { ENTITIES, isItemKind } from '@/redux/model/records/records';
import { retryQuarantine } from '@/redux/transfer/quarantine/quarantineThunks';
import { deleteAllData, eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { recoverLog } from '@/redux/transfer/recovery/faultThunks';
import { restoreSnapshot } from '@/redux/transfer/recovery/restoreThunks';
import { backupOf } from './backupOf';
import { DAMAGE, leavesOf, pageOf } from './damage.mjs';
import { byId } from './dataApp';
import { logOfEveryKind, valueOf } from './everyKind';
import { freshApps } from './freshApps';
import { change, exchange, merge, mergeChoosing, send } from './mergeSteps';
import { contentOf } from './records';

const { openApp } = freshApps();
const LOG = logOfEveryKind();

const contentIn = async (app) =>
  Object.values(await app.records())
    .flat()
    .map(contentOf);
const idsIn = async (app, entity) => (await app.records())[entity].map(({ id }) => id);

/** Deletes a kind's first record, after any that would refuse it. */
async function deleteFirst(app, entity) {
  for (const { from, onDelete } of referencesTo(entity)) if (onDelete === 'refuse') await deleteFirst(app, from);
  const before = await app.records();
  return app.database.write(async (sql) => {
    const { change: made, remove } = await beginChange(sql, { did: 'deleteItem', count: 1, name: entity });
    await remove(entity, [`${entity}-0`]);
    return { made, before };
  });
}

describe.each(ENTITIES)('%s', (entity) => {
  const id = `${entity}-0`;
  const owned = referencesTo(entity).filter(({ onDelete }) => onDelete === 'delete');
  const editable = ENTITY_FIELDS[entity].filter((field) => valueOf(field, 5) !== valueOf(field, 6));
  const editOn = (app, field) =>
    app.database.write(async (sql) =>
      upsertRecords(sql, entity, [withChanges(await findRecord(sql, entity, id), { [field.key]: valueOf(field, 5) })]),
    );

  test('have a reference in the table for each field that holds an id', () => {
    const keys = ENTITY_FIELDS[entity]
      .filter(({ kind, key }) => ['id', 'ids'].includes(kind) && key !== 'id')
      .map(({ key }) => key);
    expect(Object.keys(KINDS[entity].references ?? {}).sort()).toEqual(keys.sort());
  });

  test('go through a backup and a snapshot, and are erased', async () => {
    const [app, next] = [await openApp(LOG), await openApp()];
    await next.import(await app.backup(), 'replace');
    await app.dispatch(deleteAllData());
    expect(await idsIn(app, entity)).toEqual([]);
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    for (const each of [app, next]) expect((await each.records())[entity]).toEqual(LOG[entity]);
    await app.dispatch(eraseEverything());
    expect(await idsIn(app, entity)).toEqual([]);
  });

  test('are merged field by field', async () => {
    const [a, b] = [await openApp(LOG), await openApp(LOG)];
    const fields = [editable[0], editable.at(-1)];
    await editOn(a, fields[0]);
    await editOn(b, fields[1]);
    await exchange(a, b);
    const values = Object.fromEntries(fields.map((field) => [field.key, valueOf(field, 5)]));
    for (const app of [a, b]) expect((await app.records())[entity][0]).toMatchObject(values);
  });

  test('are deleted with what they own, stay away, can go on the other device, and come back with Undo', async () => {
    const [a, b] = [await openApp(LOG), await openApp(LOG)];
    const { made, before } = await deleteFirst(a, entity);
    await send(b, a);
    await mergeChoosing(b, await a.backup(), 'delete');
    for (const app of [a, b]) {
      for (const kind of [entity, ...owned.map(({ from }) => from)])
        expect(await idsIn(app, kind)).toEqual([`${kind}-1`]);
    }
    await a.dispatch(undo(made.id));
    await send(a, b);
    for (const app of [a, b]) {
      for (const kind of [entity, ...owned.map(({ from }) => from)])
        expect((await app.records())[kind]).toEqual(before[kind]);
    }
  });

  test('go to quarantine while they are invalid, and leave it with what belongs to them', async () => {
    const app = await openApp();
    const broken = { ...LOG, [entity]: LOG[entity].with(0, { ...LOG[entity][0], createdAt: 'some day' }) };
    await merge(app, backupOf(broken));
    const waiting = (await app.quarantine()).map((item) => item.entity);
    const dependants = referencesTo(entity).filter((reference) => !outlivesLoss(reference));
    expect(waiting).toEqual(expect.arrayContaining([entity, ...dependants.map(({ from }) => from)]));
    await merge(app, backupOf({ [entity]: LOG[entity] }));
    await app.dispatch(retryQuarantine());
    const expected = { ...LOG };
    for (const { from, key } of referencesTo(entity).filter(({ canBeLost }) => canBeLost))
      expected[from] = LOG[from].with(0, { ...expected[from][0], [key]: null });
    expect(await app.records()).toEqual(byId(expected));
  });

  test.each([
    ['lost', (path) => rmSync(path)],
    [
      'damaged',
      (path) => {
        const bytes = readFileSync(path);
        DAMAGE.overwritten(pageOf(bytes, leavesOf(bytes, entity)[0]));
        writeFileSync(path, bytes);
      },
    ],
  ])('come back with their last edit and deletion when the database is %s', async (_, spoil) => {
    const first = await openApp(LOG);
    await first.rest();
    await editOn(first, editable[0]);
    await change(first, deleteShots, { ids: ['shots-1'] });
    if (isItemKind(entity)) await change(first, deleteItem, { kind: entity, id: `${entity}-1` });
    await first.copyChanges();
    const records = await first.records();
    first.close();
    spoil(first.databasePath);
    const app = await openApp(undefined, first.folder);
    await app.rest();
    await app.dispatch(recoverLog());
    expect(await app.records()).toEqual(records);
  });

  const items = referencesFrom(entity).filter(({ to }) => isItemKind(to) && to !== entity);
  for (const { key, to } of items) {
    test(`follow their ${key} into a merge, on both devices, and back with Undo`, async () => {
      const [a, b] = [await openApp(LOG), await openApp(LOG)];
      const before = await contentIn(a);
      const made = await change(a, mergeItems, { kind: to, sourceId: `${to}-0`, targetId: `${to}-1` });
      await send(a, b);
      for (const app of [a, b]) expect((await app.records())[entity][0][key]).toBe(`${to}-1`);
      await a.dispatch(undo(made.id));
      await send(a, b);
      for (const app of [a, b]) expect(await contentIn(app)).toEqual(before);
    });
  }
});
