import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { deleteShots, mergeItems, setItems, deleteItem } from '@/redux/changes/changeSql';
import { selectChanges } from '@/redux/changes/journalSql';
import { undoChange } from '@/redux/changes/undoSql';
import { listColumns, listTables } from '@/redux/database/schema';
import { historyApi } from '@/redux/history/historyApi';
import { describeError } from '@/redux/model/problems/errors';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { exportShots } from '@/redux/transfer/export/exportThunks';
import { takeManualSnapshot } from '@/redux/transfer/snapshots/snapshotThunks';
import { backupOf } from '@/testing/backupOf';
import { DAMAGE, leavesOf, PAGE_BYTES, pageOf, spoil } from '@/testing/damage.mjs';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { allOf } from '@/testing/mergeSteps';
import { anEvent } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { findLogFault, recoverLog, startEmptyLog } from './faultThunks';
import { restoreSnapshot } from './restoreThunks';

const { newFolder, openApp } = freshApps();

const SMALL = seededLog({ shots: 25, beans: 3 });
const LARGE = seededLog({ shots: 2100, beans: 5, seed: 3 });

/** A restart on a copy of an app's folder, whose database was changed. `change` may return other bytes. */
async function restartAfter({ folder: from, databasePath }, change) {
  const folder = newFolder();
  cpSync(from, folder, { recursive: true });
  const sound = readFileSync(databasePath);
  const bytes = change(sound) ?? sound;
  writeFileSync(join(folder, 'espresso-log.db'), bytes);
  const app = await openApp(undefined, folder);
  return Object.assign(app, { isUntouched: () => readFileSync(app.databasePath).equals(bytes) });
}

async function expectLog(app, records) {
  expect(await app.records()).toEqual(byId(records));
  expect(app.connection.pragma('integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(app.connection.pragma('foreign_key_check')).toEqual([]);
  expect(app.connection.pragma('foreign_keys', { simple: true })).toBe(1);
}

async function recover(app) {
  expect(await app.dispatch(findLogFault())).toMatchObject({ isUnreadable: true });
  return app.dispatch(recoverLog());
}

/** Merges, moves and deletes, and then deletes the items that this has left unused. */
const changeInBulk = (app, { beans, grinders, baskets }) =>
  app.database.write(async (sql) => {
    const [best] = await sql.all('SELECT id FROM shots WHERE isPersonalBest AND beanId = ?', [beans[0].id]);
    await mergeItems(sql, { kind: 'beans', sourceId: beans[0].id, targetId: beans[1].id, bestId: best.id });
    await mergeItems(sql, { kind: 'grinders', sourceId: grinders[0].id, targetId: grinders[1].id });
    await setItems(sql, { selection: await allOf(sql, { basketId: baskets[0].id }), ids: { baskets: baskets[1].id } });
    await deleteItem(sql, { kind: 'baskets', id: baskets[0].id });
    await deleteShots(sql, await allOf(sql, { beanId: beans[2].id }));
    await deleteItem(sql, { kind: 'beans', id: beans[2].id });
  });

function usedLog() {
  const log = seededLog({ shots: 120, beans: 4 });
  log.beans[0].notes = 'Only this bag has a note';
  log.events = [anEvent({ id: 'a', grinderId: log.grinders[0].id }), anEvent({ id: 'b', basketId: log.baskets[0].id })];
  return log;
}

describe.each([
  ['a log', async () => {}],
  ['a log that was changed in bulk since its copy', changeInBulk],
])('%s', (_, change) => {
  test.each(Object.keys(DAMAGE))(
    'with each page %s in turn, the app notices or is unharmed, and everything comes back',
    async (kind) => {
      const log = usedLog();
      const template = await openApp();
      await template.import(backupOf({ ...log, shots: [...log.shots, 'not a shot'] }));
      await template.backup();
      await template.rest();
      await change(template, log);
      await template.copyChanges();
      const [records, quarantine] = [await template.records(), await template.quarantine()];
      const outcomes = new Set();
      for (let number = 1; number <= readFileSync(template.databasePath).length / PAGE_BYTES; number += 1) {
        const app = await restartAfter(template, (bytes) => void DAMAGE[kind](pageOf(bytes, number)));
        await app.rest();
        const isStopped = await app.records().then(
          () => false,
          () => true,
        );
        if (isStopped) await recover(app);
        outcomes.add(isStopped ? 'recovered' : (app.getState().toast.message ?? 'unharmed'));
        await expectLog(app, records);
        expect(await app.quarantine()).toEqual(quarantine);
        app.close();
      }
      expect([...outcomes]).toEqual(
        expect.arrayContaining(['recovered', expect.stringContaining('has been repaired')]),
      );
    },
  );
});

describe('damage after changes in bulk', () => {
  async function damaged(...names) {
    const log = usedLog();
    const first = await openApp(log);
    await first.rest();
    await changeInBulk(first, log);
    await first.copyChanges();
    const records = await first.records();
    const app = await restartAfter(first, (bytes) => {
      const pages = names.map((name) => pageOf(bytes, leavesOf(bytes, name)[0]));
      pages.forEach(DAMAGE.overwritten);
    });
    await app.rest();
    return { app, log, records, findings: await recover(app) };
  }
  const idsOf = (records) => records.map(({ id }) => id);

  test.each([
    ['the journal', ['changes']],
    ['the journal and the merges', ['changes', 'deletions']],
    ['their indexes', ['sqlite_autoindex_shots_1', 'shots_in_order', 'shots_by_bean', 'sqlite_autoindex_events_1']],
  ])('to shots, events and %s costs none of them, and quarantines none', async (_, names) => {
    const { app, records, findings } = await damaged('shots', 'events', ...names);
    const { shots, events } = await app.records();
    expect(idsOf([...shots, ...events])).toEqual(expect.arrayContaining(idsOf([...records.shots, ...records.events])));
    expect([findings.shotsLost, findings.standIns, await app.quarantine()]).toEqual([0, 0, []]);
  });

  test('costs no shot that one index has silently lost as well', async () => {
    const first = await openApp(SMALL);
    await first.rest();
    const app = await restartAfter(first, (bytes) => {
      spoil('sqlite_autoindex_shots_1', DAMAGE['short of a row'])(bytes);
      spoil('shots')(bytes);
    });
    await recover(app);
    await expectLog(app, SMALL);
  });

  test('leaves a merge that can still be undone, for the shots from the copy too', async () => {
    const { app, log } = await damaged('shots');
    const [merge] = (await app.database.enqueue(selectChanges)).slice(-1);
    await app.database.write(async (sql) => {
      await sql.run('DELETE FROM changes WHERE id > ?', [merge.id]);
      await undoChange(sql, merge.id);
    });
    const ofFirstBean = ({ shots }) => idsOf(shots.filter(({ beanId }) => beanId === log.beans[0].id)).sort();
    expect(ofFirstBean(await app.records())).toEqual(ofFirstBean(log));
  });

  test('to the journal leaves no Undo that would do nothing', async () => {
    const { app } = await damaged('change_steps');
    const empty = 'SELECT * FROM changes WHERE id NOT IN (SELECT changeId FROM change_steps)';
    expect(app.connection.prepare(empty).all()).toEqual([]);
  });
});

describe.each(['overwritten', 'short of a row'])('an index page that is %s', (kind) => {
  const exportsOf = {
    CSV: async (app) => (await app.dispatch(exportShots('csv', NO_FILTER))).shots,
    text: async (app) => (await app.dispatch(exportShots('text', NO_FILTER))).shots,
    backup: async (app) => JSON.parse(await app.backup()).data.shots.length,
  };

  test.each(Object.keys(exportsOf))('is repaired by a %s export, which holds every shot', async (format) => {
    const app = await restartAfter(await openApp(SMALL), spoil('shots_in_order', DAMAGE[kind]));
    expect(await exportsOf[format](app)).toBe(25);
    expect([app.getState().toast.message, app.isUntouched()]).toEqual([
      expect.stringContaining('has been repaired'),
      true,
    ]);
    await expectLog(await openApp(undefined, app.folder), SMALL);
  });

  test('is repaired by the automatic copy of a log too large to check at rest', async () => {
    const log = seededLog({ shots: 3000 });
    const app = await restartAfter(await openApp(log), spoil('shots_in_order', DAMAGE[kind], 3));
    await app.rest();
    await app.rest();
    expect(await app.copies()).toMatchObject([{ counts: { shots: 3000 } }]);
    await expectLog(app, log);
  });
});

test('a damaged index of release 1.0.0 is repaired on the way to the new version', async () => {
  const databasePath = 'testing/fixtures/releases/1.0.0/espresso-log.db';
  const app = await restartAfter({ folder: newFolder(), databasePath }, spoil('shots_in_order'));
  expect((await app.records()).shots).toHaveLength(12);
  expect(await app.quarantine()).toMatchObject([{ reason: 'Its bean is not in the library.' }]);
  expect(app.isUntouched()).toBe(true);
});

test('a log that was damaged under release 1.1.0 gets its shots from that release’s copy, but not one deleted since', async () => {
  const release = 'testing/fixtures/releases/1.1.0';
  const folder = newFolder();
  for (const name of ['copies', 'espresso-log.db'])
    cpSync(join(release, name), join(folder, name), { recursive: true });
  const databasePath = join(folder, 'espresso-log.db');
  const released = new Sqlite(databasePath);
  const [deleted, ...kept] = released.prepare('SELECT id FROM shots ORDER BY id').pluck().all();
  released.prepare('DELETE FROM shots WHERE id = ?').run(deleted);
  released.close();
  const app = await restartAfter({ folder, databasePath }, spoil('shots'));
  expect(await recover(app)).toMatchObject({ read: { shots: 0 }, copy: { endsAt: expect.any(String) }, standIns: 0 });
  expect((await app.records()).shots.map(({ id }) => id)).toEqual(kept);
});

describe('damage that costs rows', () => {
  test('leaves every other row, the newest ones and their edits, and the copy gives the rest', async () => {
    const first = await openApp({ ...LARGE, shots: LARGE.shots.slice(0, 2000) });
    await first.rest();
    const edited = { ...LARGE.shots[5], notes: 'Edited since', updatedAt: new Date().toISOString() };
    await first.log(edited, ...LARGE.shots.slice(2000));
    const app = await restartAfter(first, (bytes) => {
      const leaves = leavesOf(bytes, 'shots');
      for (const place of [3, 4, 6]) DAMAGE.overwritten(pageOf(bytes, leaves[place]));
    });
    await expect(app.backup()).rejects.toThrow('malformed');
    await expect(app.log(edited)).rejects.toThrow('malformed');

    const { read, copy, ...rest } = await recover(app);
    expect(rest).toEqual({ isWhole: false, shotsLost: 0, standIns: 0 });
    expect(copy.added.shots).toBe(2100 - read.shots);
    await expectLog(app, { ...LARGE, shots: LARGE.shots.with(5, edited) });
    expect(app.isUntouched()).toBe(true);
  });

  test('without a copy, costs only the rows of the damaged pages, and says how many', async () => {
    let lost = 0;
    const app = await restartAfter(await openApp(LARGE), (bytes) => {
      const leaves = leavesOf(bytes, 'shots');
      for (const page of [0, 3, 4, 6, -1].map((place) => pageOf(bytes, leaves.at(place)))) {
        lost += page.readUInt16BE(3);
        DAMAGE.zeroed(page);
      }
    });
    await app.backup().catch(() => {});
    expect(await recover(app)).toMatchObject({ read: { shots: 2100 - lost }, copy: null, shotsLost: lost });
    const saved = new Set((await app.records()).shots.map(({ id }) => id));
    await expectLog(app, { ...LARGE, shots: LARGE.shots.filter(({ id }) => saved.has(id)) });
  });

  test('in a file that was cut short, leaves the rows before the cut', async () => {
    const app = await restartAfter(await openApp(LARGE), (bytes) =>
      bytes.subarray(0, (leavesOf(bytes, 'shots')[20] - 1) * PAGE_BYTES),
    );
    expect((await recover(app)).read.shots).toBeGreaterThan(800);
  });

  test('within a row is not taken over: the copy gives that shot', async () => {
    const first = await openApp(SMALL);
    await first.rest();
    const app = await restartAfter(first, (bytes) => {
      const page = pageOf(bytes, leavesOf(bytes, 'shots')[0]);
      page.write('garbage', page.indexOf(SMALL.shots[7].pulledAt));
    });
    expect(await recover(app)).toMatchObject({ read: { shots: 24 }, copy: { added: { shots: 1 } } });
    await expectLog(app, SMALL);
  });

  test('of beans, with no copy, leaves their shots with stand-ins, until a backup is merged', async () => {
    const app = await restartAfter(await openApp(SMALL), spoil('beans'));
    expect(await recover(app)).toMatchObject({ read: { shots: 25, beans: 0 }, standIns: 3 });
    expect((await app.records()).beans.map(({ name }) => name)).toContain('Bean 3 (name lost)');
    await app.import(backupOf(SMALL));
    await expectLog(app, SMALL);
  });

  test('of beans does not bring back a shot that was deleted since the copy', async () => {
    const first = await openApp(SMALL);
    await first.rest();
    await first.database.write((sql) => sql.run('DELETE FROM shots WHERE id = ?', [SMALL.shots[0].id]));
    const app = await restartAfter(first, spoil('beans'));
    await recover(app);
    await expectLog(app, { ...SMALL, shots: SMALL.shots.slice(1) });
  });

  test('is filled from an older snapshot when the newest copy is damaged too', async () => {
    const first = await openApp(SMALL);
    await first.dispatch(takeManualSnapshot());
    await first.rest();
    writeFileSync(join(first.folder, 'copies', (await first.copies())[0].filePath), '{"cut');
    const app = await restartAfter(first, spoil('shots'));
    await recover(app);
    await expectLog(app, SMALL);
  });
});

describe('a database that cannot be read', () => {
  async function withSnapshot(change) {
    const first = await openApp(LARGE);
    await first.dispatch(takeManualSnapshot());
    return restartAfter(first, change);
  }

  test.each([
    ['a damaged header', /could not be opened/, (bytes) => bytes.fill(7, 0, 100)],
    ['damaged pages', /malformed/, (bytes) => bytes.fill(7, bytes.length / 2)],
    ['nothing in it', /had a log, but its database file is missing or empty/, () => Buffer.alloc(0)],
  ])('with %s shows an error, is restored from a snapshot, and stays untouched', async (_, cause, change) => {
    const app = await withSnapshot(change);
    const summary = app.dispatch(historyApi.endpoints.summary.initiate({ ...NO_FILTER, search: 'finish' }));
    expect(describeError((await summary).error)).toMatch(cause);
    const fault = await app.dispatch(findLogFault());
    expect([describeError(fault), fault.isUnreadable]).toEqual([expect.stringMatching(cause), true]);

    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
    await expectLog(app, LARGE);
    expect([await app.dispatch(findLogFault()), app.isUntouched()]).toEqual([null, true]);
    await expectLog(await openApp(undefined, app.folder), LARGE);
  });

  test.each([
    ['a restore', async (app) => restoreSnapshot((await app.snapshots())[0])],
    ['the recovery', async () => recoverLog()],
  ])('is still the log, with its error, when %s fails', async (_, prepare) => {
    const app = await withSnapshot((bytes) => bytes.fill(7, 0, 100));
    app.onCall = (_name, [statement]) => {
      if (/^INSERT INTO shots /.test(statement)) throw new Error('Injected fault');
    };
    await expect(app.dispatch(await prepare(app))).rejects.toThrow('Injected fault');
    await expect(app.records()).rejects.toThrow('could not be opened');
    await expect((await openApp(undefined, app.folder)).records()).rejects.toThrow('could not be opened');
  });

  test('can give way to an empty log, which keeps the snapshots', async () => {
    const app = await withSnapshot((bytes) => bytes.fill(7, 0, 100));
    await app.dispatch(startEmptyLog());
    await app.import(backupOf(SMALL));
    await expectLog(app, SMALL);
    expect((await app.snapshots()).map(({ counts }) => counts.shots)).toEqual([0, 2100]);
  });
});

test('every table has rowids and plain column types, which a salvage relies on', async () => {
  const { database } = await openApp();
  const odd = await database.enqueue(async (sql) => {
    const found = await sql.all("SELECT name FROM pragma_table_list WHERE wr OR type NOT IN ('table', 'view')");
    for (const table of await listTables(sql)) {
      found.push(...(await listColumns(sql, table)).filter(({ type }) => !['TEXT', 'INTEGER', 'REAL'].includes(type)));
    }
    return found;
  });
  expect(odd).toEqual([]);
});
