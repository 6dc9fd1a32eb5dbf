// What each release stored, as its web build wrote it. These fixtures never change: a later version must open them whole.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { selectChanges } from '@/redux/changes/journalSql';
import { undo } from '@/redux/changes/undoSlice';
import { selectPage } from '@/redux/history/historySql';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { selectDrafts } from '@/redux/shots/editor/draftSql';
import { openEditor } from '@/redux/shots/editor/openEditor';
import { saveDraft } from '@/redux/shots/editor/saveDraft';
import { createStore } from '@/redux/store';
import { restoreSnapshot } from '@/redux/transfer/recovery/restoreThunks';
import { byId } from './dataApp';
import { freshApps } from './freshApps';
import { createNodeDevice } from './nodeDevice';

const { newFolder, openApp } = freshApps();

const RELEASES = join(__dirname, 'fixtures', 'releases');

function storedBy(release) {
  const pathOf = (name) => join(RELEASES, release, name);
  const backup = readFileSync(pathOf('backup.json'));
  const { preferences, imported, ...records } = JSON.parse(backup).data;

  function openWith(name, as) {
    const folder = newFolder();
    cpSync(pathOf(name), join(folder, as), { recursive: true });
    return openApp(undefined, folder);
  }
  return { pathOf, backup, preferences, imported, records, openWith };
}

describe.each(readdirSync(RELEASES))('release %s', (release) => {
  const { pathOf, backup, preferences, records, openWith } = storedBy(release);

  test('its database opens whole', async () => {
    const app = await openWith('espresso-log.db', 'espresso-log.db');
    expect(records.shots.length).toBeGreaterThanOrEqual(12);
    expect(await app.records()).toMatchObject(byId(records));
    expect(await app.quarantine()).toMatchObject([
      { entity: 'shots', sourceFile: 'old-phone.json', reason: 'Its bean is not in the library.' },
    ]);
    const found = await app.database.enqueue((sql) => selectPage(sql, { ...NO_FILTER, search: '苦い' }, null));
    expect(found).toMatchObject([{ doseG: 18.123456789012344 }]);
  });

  test('its backup replaces a log whole', async () => {
    const app = await openApp();
    await app.import(backup, 'replace');
    expect(await app.records()).toMatchObject(byId(records));
    expect(app.getState().preferences).toMatchObject(preferences);
  });

  test('its snapshot is found and restored whole', async () => {
    const app = await openWith('snapshots', 'snapshots');
    const [snapshot] = await app.snapshots();
    await app.dispatch(restoreSnapshot(snapshot));
    expect(await app.records()).toMatchObject(byId(records));
  });

  test('its preferences and its feedback draft load', async () => {
    const stored = JSON.parse(readFileSync(pathOf('key-values.json')));
    const device = createNodeDevice({ stored: new Map(Object.entries(stored)) });
    const store = createStore({ device });
    await device.nextTurn();
    expect(store.getState()).toMatchObject({
      preferences: { ...preferences, tempUnit: 'F', decimals: 2 },

      feedbackDraft: { message: 'Unsent words' },
    });
  });
});

describe('release 1.0.0', () => {
  const { pathOf, preferences, openWith } = storedBy('1.0.0');

  test('its unsaved shot comes back once, even if the browser forgets that it was moved', async () => {
    const app = await openWith('espresso-log.db', 'espresso-log.db');
    const drafts = {
      ...JSON.parse(JSON.parse(readFileSync(pathOf('key-values.json'))).shotDrafts),
      damaged: { target: null },
    };
    await app.device.keyValues.set('shotDrafts', drafts);
    await app.dispatch(openEditor({ bean: preferences.lastBeanId }));
    const { id } = await app.dispatch(saveDraft());
    expect((await app.records()).shots).toContainEqual(
      expect.objectContaining({
        id,
        yieldG: 36,
        doseG: 18,
        grindSetting: '11',
        tempC: 93,
        pulledAt: '2027-01-05T03:46:07.737Z',
      }),
    );
    expect(await app.device.keyValues.get('shotDrafts')).toBeNull();

    await app.device.keyValues.set('shotDrafts', drafts);
    expect(await app.database.enqueue((sql) => selectDrafts(sql, app.device))).toEqual([]);
  });
});

describe('release 1.1.0', () => {
  const { backup, imported, preferences, records, openWith } = storedBy('1.1.0');

  test('its unsaved shot, its last change and its long note are kept', async () => {
    const app = await openWith('espresso-log.db', 'espresso-log.db');
    const found = await app.database.enqueue((sql) => selectPage(sql, { ...NO_FILTER, search: 'plum suss' }, null));
    expect(found).toMatchObject([{ tdsPercent: 9.4 }]);

    const [{ id: changeId }] = await app.database.enqueue(selectChanges);
    await app.dispatch(undo(changeId));
    expect((await app.records()).shots).toHaveLength(records.shots.length + 1);

    await app.dispatch(openEditor({ bean: preferences.lastBeanId }));
    const { id } = await app.dispatch(saveDraft());
    expect((await app.records()).shots).toContainEqual(expect.objectContaining({ id, yieldG: 36 }));
  });

  test('its database and its backup remember what was imported', async () => {
    const [opened, replaced] = [await openWith('espresso-log.db', 'espresso-log.db'), await openApp()];
    await replaced.import(backup, 'replace');
    expect(imported).not.toHaveLength(0);
    for (const app of [opened, replaced])
      expect(JSON.parse(await app.backup()).data.imported).toEqual(expect.arrayContaining(imported));
  });
});
