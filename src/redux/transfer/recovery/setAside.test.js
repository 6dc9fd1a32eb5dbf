// Only corruption is damage, and no file that holds data is ever emptied or out of reach.
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { describeError } from '@/redux/model/problems/errors';
import { takeManualSnapshot } from '@/redux/transfer/snapshots/snapshotThunks';
import { backupOf } from '@/testing/backupOf';
import { spoil } from '@/testing/damage.mjs';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { aBean, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { eraseEverything } from './deleteThunks';
import { findLogFault, recoverLog, startEmptyLog } from './faultThunks';
import { restoreSnapshot } from './restoreThunks';
import { bringBack, exportSetAside, findSetAside } from './setAsideThunks';

const { newFolder, openApp } = freshApps();

const LOG = seededLog({ shots: 120, beans: 3 });
const NEW = { beans: [aBean()], shots: [aShot()] };
const RELEASE = 'testing/fixtures/releases/1.0.0';

const databasesOf = ({ folder }) => readdirSync(folder).filter((name) => name.includes('.db'));

/** Closes the app, changes its database, and starts it again. */
function restart(app, change, onCall) {
  const path = app.connection.name;
  app.close();
  const bytes = readFileSync(path);
  change?.(bytes);
  writeFileSync(path, bytes);
  return openApp(undefined, app.folder, onCall);
}

describe('a failure that is no corruption', () => {
  const failing = (message, times) => (name) => {
    if (name.startsWith('sql') && (times -= 1) >= 0) throw new Error(message);
  };

  test('is tried again unasked', async () => {
    const app = await restart(await openApp(LOG), undefined, failing('database is locked', 2));
    expect(await app.records()).toEqual(byId(LOG));
  });

  test('that lasts is named, and the next job tries again', async () => {
    const first = await openApp(LOG);
    const app = await restart(first, undefined, failing('database or disk is full', Infinity));
    const fault = await app.dispatch(findLogFault());
    expect([describeError(fault), fault.isUnreadable]).toEqual([
      expect.stringContaining('out of storage space'),
      false,
    ]);
    app.onCall = undefined;
    expect(await app.dispatch(findLogFault())).toBeNull();
    expect(await app.records()).toEqual(byId(LOG));
  });

  test('such as a newer release, lets nothing set the log aside', async () => {
    const first = await openApp(LOG);
    await first.dispatch(takeManualSnapshot());
    const app = await restart(first, (bytes) => bytes.writeUInt32BE(99, 60));
    const bytes = readFileSync(app.databasePath);
    expect(await app.dispatch(findLogFault())).toEqual({ problem: { code: 'logIsNewer' }, isUnreadable: false });
    for (const job of [startEmptyLog(), recoverLog(), restoreSnapshot((await app.snapshots())[0])]) {
      await expect(app.dispatch(job)).rejects.toThrow('newer version');
    }
    expect([databasesOf(app), readFileSync(app.databasePath).equals(bytes)]).toEqual([['espresso-log.db'], true]);
  });
});

test('a sound log is not set aside by a second tap', async () => {
  const app = await openApp(LOG);
  await app.dispatch(startEmptyLog());
  expect(await app.dispatch(recoverLog())).toBeNull();
  expect([await app.records(), databasesOf(app)]).toEqual([byId(LOG), ['espresso-log.db']]);
});

test.each([
  ['the database', ['espresso-log.db'], 120],
  ['the database and the key-value storage', ['espresso-log.db', 'key-values.json'], 120],
  ['every file', ['espresso-log.db', 'marker', 'copies', 'changes'], 0],
])('with %s gone, it is no new install', async (_, names, shots) => {
  const first = await openApp(LOG);
  await first.rest();
  first.close();
  for (const name of names) rmSync(join(first.folder, name), { recursive: true });
  await (await openApp(undefined, first.folder)).rest();
  const app = await openApp(undefined, first.folder);
  await expect(app.records()).rejects.toThrow('This device had a log');
  await app.dispatch(recoverLog());
  expect((await app.records()).shots).toHaveLength(shots);
  expect([await app.dispatch(findSetAside()), databasesOf(app)]).toEqual([[], ['espresso-log-2.db']]);
});

test('a new log stays the log when the key-value storage is lost, and the old one can be exported and brought back', async () => {
  const damaged = await restart(await openApp(LOG), spoil('quarantine'));
  await damaged.rest();
  await damaged.dispatch(startEmptyLog());
  await damaged.import(backupOf(NEW));
  rmSync(join(damaged.folder, 'key-values.json'));
  const app = await restart(damaged);
  expect(await app.records()).toEqual(byId(NEW));

  const [log] = await app.dispatch(findSetAside());
  const bytes = readFileSync(app.databasePath);
  expect(await app.dispatch(exportSetAside(log))).toEqual({ shots: 120, isWhole: true });
  const other = await openApp();
  await other.import(app.shared[0].bytes, 'replace');
  expect(await other.records()).toEqual(byId(LOG));

  expect(await app.dispatch(bringBack(log))).toEqual({ shots: 120, isWhole: true });
  expect(await app.dispatch(bringBack(log))).toEqual({ shots: 0, isWhole: true });
  const both = { ...LOG, beans: [...LOG.beans, ...NEW.beans], shots: [...LOG.shots, ...NEW.shots] };
  expect([await app.records(), readFileSync(app.databasePath).equals(bytes)]).toEqual([byId(both), true]);
});

test('a log that was set aside says when some or all of it cannot be read', async () => {
  let app = await openApp(LOG);
  for (const change of [spoil('shots'), (bytes) => bytes.fill(0, 0, 100)]) {
    app = await restart(app, change);
    await app.rest();
    await app.dispatch(startEmptyLog());
  }
  const [unreadable, partial] = await app.dispatch(findSetAside());
  await expect(app.dispatch(exportSetAside(unreadable))).rejects.toThrow('No record of that log can be read');
  expect(await app.dispatch(exportSetAside(partial))).toMatchObject({ isWhole: false });
});

describe('after release 1.0.0', () => {
  /** It set a sound log aside, and a shot was saved in the next. */
  function folderWithTwoLogs() {
    const folder = newFolder();
    for (const name of ['espresso-log.db', 'espresso-log-2.db'])
      cpSync(`${RELEASE}/espresso-log.db`, join(folder, name));
    new Sqlite(join(folder, 'espresso-log-2.db'))
      .exec(
        "DELETE FROM shots WHERE serial > 1; UPDATE shots SET id = 'new', isPersonalBest = 0; DELETE FROM quarantine",
      )
      .close();
    return folder;
  }

  test('its marker is followed, and the log that it hid comes back with its quarantine', async () => {
    const folder = folderWithTwoLogs();
    writeFileSync(join(folder, 'key-values.json'), JSON.stringify({ databaseGeneration: '2' }));
    const app = await openApp(undefined, folder);
    expect((await app.records()).shots).toHaveLength(1);
    await app.dispatch(bringBack((await app.dispatch(findSetAside()))[0]));
    expect((await app.records()).shots).toHaveLength(13);
    expect(await app.quarantine()).toMatchObject([{ reason: 'Its bean is not in the library.' }]);
  });

  test('a log whose marker was lost is not emptied by starting again, and is erased with every copy', async () => {
    const folder = folderWithTwoLogs();
    writeFileSync(join(folder, 'espresso-log.db'), 'This is no database'.repeat(100));
    const app = await openApp(undefined, folder);
    await app.dispatch(startEmptyLog());
    const logs = await app.dispatch(findSetAside());
    expect(logs).toMatchObject([{ counts: { shots: 1 } }, { counts: null }]);
    await app.dispatch(bringBack(logs[0]));
    expect((await app.records()).shots).toMatchObject([{ id: 'new' }]);

    await app.dispatch(eraseEverything());
    expect(databasesOf(app)).toEqual(['espresso-log-4.db']);
  });
});
