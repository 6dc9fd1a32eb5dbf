import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { changesApi } from '@/redux/changes/changesApi';
import { filterChanged } from '@/redux/history/filterSlice';
import { selectItemDraft, storeItemDraft } from '@/redux/library/itemDrafts';
import { readForm } from '@/redux/model/records/form';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { salvageRecord } from '@/redux/model/records/salvage';
import { selectDrafts } from '@/redux/shots/editor/draftSql';
import { changeFields } from '@/redux/shots/editor/editDraft';
import { openEditor } from '@/redux/shots/editor/openEditor';
import { addShot } from '@/redux/shots/shotSql';
import { applyImport, keepDamagedFile } from '@/redux/transfer/import/importThunks';
import {
  countQuarantine,
  discardQuarantine,
  selectQuarantineItem,
  selectQuarantinePage,
} from '@/redux/transfer/quarantine/listSql';
import { exportQuarantine, retryQuarantine, retryQuarantineItem } from '@/redux/transfer/quarantine/quarantineThunks';
import { takeManualSnapshot } from '@/redux/transfer/snapshots/snapshotThunks';
import { backupOf } from '@/testing/backupOf';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { aBean, aShot } from '@/testing/records';
import { exportSnapshot } from '@/redux/transfer/export/exportSnapshot';
import { deleteAllData, eraseEverything } from './deleteThunks';
import { previewRestore, restoreSnapshot } from './restoreThunks';

const { openApp } = freshApps();

const LOG = { beans: [aBean()], shots: [aShot({ notes: 'A private remark', isPersonalBest: true })] };

describe('snapshots', () => {
  test('the newest ten are kept, even when the clock is set back', async () => {
    const app = await openApp(LOG);
    for (let count = 0; count < 10; count += 1) await app.dispatch(takeManualSnapshot());
    const before = await app.snapshots();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2001, 0));
    await app.dispatch(deleteAllData());
    clock.mockRestore();
    expect(await app.snapshots()).toMatchObject([
      { reason: 'before_replace', counts: { shots: 1 } },
      ...before.slice(0, 9),
    ]);
  });

  test('those of an empty log never push out one that holds records', async () => {
    const app = await openApp(LOG);
    for (let count = 0; count < 9; count += 1) await app.dispatch(takeManualSnapshot());
    await app.dispatch(deleteAllData());
    const real = await app.snapshots();
    await app.dispatch(deleteAllData());
    await expect(app.dispatch(takeManualSnapshot())).rejects.toThrow('The log is empty');
    expect(await app.snapshots()).toEqual(real);
  });

  test.each([
    ['Küche/Log (2).v1.json', 'Küche/Log (2).v1.json'],
    ['😀'.repeat(200), `${'😀'.repeat(26)}…`],
  ])('one says which file it preceded, also without the database', async (name, shown) => {
    const app = await openApp(LOG);
    await app.dispatch(applyImport({ ...(await app.preview(backupOf({}))), name }, 'merge'));
    app.close();
    rmSync(app.databasePath);
    expect(await (await openApp(undefined, app.folder)).snapshots()).toMatchObject([{ precedes: shown }]);
  });

  test('a restore leaves the units and decimal places as they are', async () => {
    const app = await openApp(LOG);
    await app.dispatch(takeManualSnapshot());
    app.dispatch(preferencesChanged({ tempUnit: 'F', decimals: 2 }));
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    expect(app.getState().preferences).toMatchObject({ tempUnit: 'F', decimals: 2 });
  });

  test('undoing an import takes its quarantine items along, and undoing that brings them back', async () => {
    const app = await openApp(LOG);
    await app.import(backupOf({ shots: ['earlier'] }));
    await app.import(backupOf({ shots: ['undone'] }));
    await app.dispatch(keepDamagedFile(await app.open(backupOf(LOG).slice(0, -50))));
    const [earlier, undone, file] = await app.quarantine();

    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    expect(await app.quarantine()).toEqual([file, earlier]);
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    expect(await app.quarantine()).toEqual([file, earlier, undone]);
  });

  test('a restore first counts the shots that it removes, whatever was deleted meanwhile', async () => {
    const app = await openApp(LOG);
    await app.dispatch(takeManualSnapshot());
    await app.log(aShot({ id: 'later' }), aShot({ id: 'latest' }));
    await app.dispatch(changesApi.endpoints.deleteShots.initiate({ ids: [LOG.shots[0].id] }));
    expect((await app.dispatch(previewRestore((await app.snapshots())[0]))).removedShots).toBe(2);
  });

  test('an exported one is a backup', async () => {
    const app = await openApp(LOG);
    await app.dispatch(takeManualSnapshot());
    await app.dispatch(exportSnapshot((await app.snapshots())[0]));
    const other = await openApp();
    await other.import(app.shared[0].bytes, 'replace');
    expect(await other.records()).toEqual(byId(LOG));
  });

  test.each([
    (text) => text.replace('private', 'altered'),
    (text) => text.slice(0, 200),
    (text) => text.replace('"quarantine":[', '$&{}'),
  ])('a damaged one is not restored', async (spoil) => {
    const app = await openApp(LOG);
    await app.dispatch(deleteAllData());
    const [snapshot] = await app.snapshots();
    const path = join(app.folder, 'snapshots', snapshot.filePath);
    writeFileSync(path, spoil(readFileSync(path, 'utf8')));
    await expect(app.dispatch(restoreSnapshot(snapshot))).rejects.toThrow('This snapshot is damaged');
    expect(await app.records()).toEqual(byId({}));
  });
});

describe('quarantine', () => {
  /** What the correction form gives for an item, after the user's changes. */
  async function correct(app, item, typed) {
    const { base, changes } = salvageRecord(item.entity, JSON.parse(item.rawJson), await app.records(), item);
    return readForm(item.entity, base, { ...changes, ...typed }, 'C');
  }

  test('a corrected record keeps its other fields, and the local personal best stays', async () => {
    const app = await openApp(LOG);
    const shot = aShot({ id: 'bad', beanId: 'gone', doseG: 900, yieldG: 36.123456789, isPersonalBest: true });
    await app.import(backupOf({ shots: [shot] }));
    const [item] = await app.quarantine();
    expect(Object.keys((await correct(app, item, {})).errors)).toEqual(['beanId', 'doseG']);

    const { record } = await correct(app, item, { beanId: 'bean', doseG: '18,5' });
    expect(await app.dispatch(retryQuarantineItem(item.id, 'shots', record))).toMatchObject({ added: 1, unmarked: 1 });
    expect((await app.records()).shots).toEqual([
      { ...shot, beanId: 'bean', doseG: 18.5, isPersonalBest: false, updatedAt: expect.any(String) },
      LOG.shots[0],
    ]);
    await expect(app.dispatch(retryQuarantineItem(item.id, 'shots', record))).rejects.toThrow(
      'no longer in quarantine',
    );
  });

  test('something that is no record needs a bean and a date', async () => {
    const app = await openApp(LOG);
    await app.import(backupOf({ shots: [[1, 2]] }));
    const [item] = await app.quarantine();
    expect(Object.keys((await correct(app, item, {})).errors)).toEqual(['beanId', 'pulledAt']);
    const { record } = await correct(app, item, { beanId: 'bean', pulledAt: '2026-11-14T07:10' });
    await app.dispatch(retryQuarantineItem(item.id, 'shots', record));
    expect((await app.records()).shots).toHaveLength(2);
  });

  test('a record whose id is taken never overwrites its namesake', async () => {
    const app = await openApp(LOG);
    await app.import(backupOf({ shots: [aShot({ notes: 'first' }), aShot({ notes: 'second' })] }));
    const [item] = await app.quarantine();
    expect(await app.database.enqueue((sql) => selectQuarantineItem(sql, item.id))).toMatchObject({ isIdTaken: true });
    expect((await app.dispatch(retryQuarantine())).added).toBe(0);
    await app.dispatch(retryQuarantineItem(item.id, 'shots', (await correct(app, item, {})).record));
    expect((await app.records()).shots.map(({ notes }) => notes).sort()).toEqual(['A private remark', 'second']);
  });

  test('Retry all brings in the shots of a corrected bean, and leaves the rest', async () => {
    const app = await openApp();
    const shots = [aShot({ id: 'a' }), aShot({ id: 'b' }), aShot({ id: 'c', beanId: 'gone' })];
    await app.import(backupOf({ beans: [aBean({ name: '' })], shots }));
    const [bean] = await app.quarantine();
    await app.dispatch(retryQuarantineItem(bean.id, 'beans', (await correct(app, bean, { name: 'Gayo' })).record));
    expect((await app.dispatch(retryQuarantine())).added).toBe(2);
    expect((await app.records()).shots).toEqual(shots.slice(0, 2));
    expect((await app.quarantine()).map(({ rawJson }) => JSON.parse(rawJson))).toEqual([shots[2]]);
  });

  test('10,000 bad records are listed, exported and discarded', async () => {
    const app = await openApp();
    const shots = Array.from({ length: 10_000 }, (_, index) => ({ id: `bad-${index}` }));
    await app.import(backupOf({ shots }));
    const listed = [];
    for (let page; page?.length !== 0; listed.push(...page)) {
      page = await app.database.enqueue((sql) => selectQuarantinePage(sql, listed.at(-1)?.position ?? 0));
    }
    expect(new Set(listed.map(({ id }) => id)).size).toBe(10_000);
    await app.dispatch(exportQuarantine(null));
    expect(JSON.parse(app.shared[0].bytes).items.map(({ record }) => record)).toEqual(shots);

    await app.database.write((sql) => discardQuarantine(sql, listed[0].id));
    expect(await app.database.enqueue(countQuarantine)).toBe(9999);
    await app.database.write((sql) => discardQuarantine(sql, null));
    expect(await app.database.enqueue(countQuarantine)).toBe(0);
  });

  test('a damaged file is exported as it was', async () => {
    const app = await openApp();
    const text = backupOf(LOG).slice(0, -50);
    await app.dispatch(keepDamagedFile(await app.open(text)));
    await app.dispatch(exportQuarantine((await app.quarantine())[0].id));
    expect(app.shared[0].bytes.toString()).toBe(text);
  });
});

describe('Delete all data', () => {
  async function openUsedApp() {
    const app = await openApp(LOG);
    await app.import(backupOf({ shots: ['A private remark'] }));
    await app.backup();
    await app.rest();
    await app.device.files.write('feedback', 'screenshot.jpg', Buffer.from('A private remark'));
    await app.dispatch(openEditor({ bean: 'bean' }));
    app.dispatch(changeFields({ notes: 'A private remark' }));
    app.dispatch(filterChanged({ beanId: 'bean' }));
    return app;
  }

  test('can be undone from its snapshot, unsaved entries too, and leaves quarantine, but no draft and no Undo', async () => {
    const app = await openUsedApp();
    await app.database.write((sql) => addShot(sql, { shot: aShot({ id: 'deleted' }) }));
    await app.dispatch(changesApi.endpoints.deleteShots.initiate({ ids: ['deleted'] }));
    await app.dispatch(storeItemDraft('bean', { name: 'Half typed' }));
    await app.dispatch(deleteAllData());
    expect(await app.records()).toEqual(byId({}));
    expect(app.getState()).toMatchObject({ filter: NO_FILTER, undoable: [] });
    expect(await app.database.enqueue((sql) => selectDrafts(sql, app.device))).toEqual([]);
    expect(await app.quarantine()).toHaveLength(1);
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    expect(await app.records()).toEqual(byId(LOG));
    expect(await app.database.enqueue((sql) => selectDrafts(sql, app.device))).toMatchObject([
      { draft: { changes: { notes: 'A private remark' } } },
    ]);
    expect(await app.database.enqueue((sql) => selectItemDraft(sql, 'bean'))).toEqual({ name: 'Half typed' });
  });

  test('with the erase choice leaves no trace in any file', async () => {
    const app = await openUsedApp();
    await app.dispatch(eraseEverything());
    expect(readdirSync(app.folder)).toEqual(['espresso-log-2.db', 'key-values.json', 'marker']);
    expect(readFileSync(app.connection.name).includes('private remark')).toBe(false);
    expect(app.getState().filter).toEqual(NO_FILTER);
    expect(await app.device.keyValues.get('lastBackup')).toBeNull();
    expect(app.shared).toEqual([]);
  });
});
