import { cpSync, existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { deleteAllData, eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { restoreSnapshot } from '@/redux/transfer/recovery/restoreThunks';
import { backupOf } from '@/testing/backupOf';
import { movableClock } from '@/testing/clock';
import { spoil } from '@/testing/damage.mjs';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { aBean, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { takeManualSnapshot } from './snapshotThunks';

const { newFolder, openApp } = freshApps();
const passDays = movableClock();

const LARGE = seededLog({ shots: 1000, beans: 2 });

const shotsInCopies = async (app) => (await app.copies()).map(({ counts }) => counts.shots);

async function logAndRest(app, id) {
  await app.log(aShot({ id, createdAt: new Date().toISOString() }));
  await app.rest();
}

const readsPageOfShots = (statement) => /FROM shots WHERE \(pulledAt/.test(statement);

test('one is taken after the first shot, then once a day when something changed, and three are kept', async () => {
  const app = await openApp({ beans: [aBean()] });
  await app.rest();
  expect(await app.copies()).toEqual([]);
  await logAndRest(app, 'a');
  await logAndRest(app, 'b');
  expect(await shotsInCopies(app)).toEqual([1]);

  passDays(1);
  await app.rest();
  expect(await shotsInCopies(app)).toEqual([2, 1]);
  passDays(1);
  app.close();
  const again = await openApp(undefined, app.folder);
  await again.rest();
  expect(await shotsInCopies(again)).toEqual([2, 1]);

  for (const id of 'cd') {
    await logAndRest(again, id);
    passDays(1);
  }
  expect(await shotsInCopies(again)).toEqual([4, 3, 2]);
  await again.dispatch(restoreSnapshot((await again.copies()).at(-1)));
  expect((await again.records()).shots.map(({ id }) => id)).toEqual(['a', 'b']);
});

describe('a log that has not changed since its newest copy', () => {
  /** Starts the app again, lets it rest, and tells whether it read the log. */
  async function restart(app) {
    app.close();
    const again = await openApp(undefined, app.folder);
    let wasRead = false;
    again.onCall = (_, [statement]) => void (wasRead ||= readsPageOfShots(statement));
    await again.rest();
    return Object.assign(again, { wasRead });
  }
  async function foundUnchanged() {
    const app = await openApp({ beans: [aBean()] });
    await logAndRest(app, 'a');
    passDays(1);
    return restart(app);
  }
  const edit = (app) => app.log(aShot({ id: 'a', notes: 'Edited' }));

  test('is not read on a later day, and leaves no file', async () => {
    const first = await foundUnchanged();
    const second = await restart(first);
    expect([first.wasRead, second.wasRead]).toEqual([false, false]);
    expect(readdirSync(join(first.folder, 'copies'))).toHaveLength(1);
  });

  test('is still copied after a change', async () => {
    const app = await restart(await foundUnchanged());
    await edit(app);
    await app.rest();
    expect(await shotsInCopies(app)).toEqual([1, 1]);
  });

  test.each([
    ['a new shot', (app) => app.log(aShot({ id: 'b' })), [2, 1]],
    ['an import', (app) => app.import(backupOf({ beans: [aBean({ id: 'other' })] })), [1, 1]],
    ['an edit, on the next day', (app) => edit(app).then(() => passDays(1)), [1, 1]],
  ])('is copied at the next start if the app was closed right after %s', async (_, change, expected) => {
    const app = await foundUnchanged();
    await change(app);
    expect(await shotsInCopies(await restart(app))).toEqual(expected);
  });
});

test('an import is copied the same day, and no copy pushes out a snapshot', async () => {
  const app = await openApp({ beans: [aBean()] });
  await logAndRest(app, 'a');
  await app.import(backupOf({ shots: [aShot({ id: 'b' })] }));
  for (let count = 1; count < 10; count += 1) await app.dispatch(takeManualSnapshot());
  const snapshots = await app.snapshots();
  await app.rest();
  expect(await shotsInCopies(app)).toEqual([2, 1]);
  expect([snapshots.length, await app.snapshots()]).toEqual([10, snapshots]);
});

test('a log that was emptied and begun again never pushes out the full one', async () => {
  const app = await openApp(LARGE);
  await app.rest();
  await app.dispatch(deleteAllData());
  passDays(1);
  await app.rest();
  expect(await shotsInCopies(app)).toEqual([1000]);

  await app.import(backupOf({ beans: [aBean()] }));
  for (const id of 'abcde') {
    await logAndRest(app, id);
    passDays(1);
  }
  expect(await shotsInCopies(app)).toEqual([5, 4, 3, 1000]);
});

test('a clock that was once a year ahead spoils neither the order, the dates nor the rhythm of later copies', async () => {
  const app = await openApp({ beans: [aBean()] });
  passDays(365);
  await logAndRest(app, 'a');
  await app.dispatch(takeManualSnapshot());
  passDays(-365);
  for (const id of 'bcd') await logAndRest(app, id);
  expect(await shotsInCopies(app)).toEqual([2, 1]);
  expect(Date.parse((await app.copies())[0].createdAt)).toBeLessThanOrEqual(Date.now());
  passDays(1);
  await app.rest();
  expect(await shotsInCopies(app)).toEqual([4, 2, 1]);
});

test('a damaged log is not copied', async () => {
  const first = await openApp(seededLog({ shots: 2500 }));
  await first.rest();
  const copies = await first.copies();
  first.close();
  const bytes = readFileSync(first.databasePath);
  spoil('shots')(bytes);
  writeFileSync(first.databasePath, bytes);
  passDays(1);
  const app = await openApp(undefined, first.folder);
  await app.rest();
  expect([copies.length, await app.copies()]).toEqual([1, copies]);
  await expect(app.records()).rejects.toThrow('malformed');
});

test('one that does not read back is removed, the older ones stay, and the user is told once', async () => {
  const app = await openApp({ beans: [aBean()] });
  for (const id of 'abc') {
    await logAndRest(app, id);
    passDays(1);
  }
  app.onCall = (name, [folder, file]) => {
    if (name !== 'files.read') return;
    const path = join(app.folder, folder, file);
    writeFileSync(path, readFileSync(path, 'utf8').replace('Nyeri', 'Nyerj'));
  };
  await logAndRest(app, 'd');
  await logAndRest(app, 'e');
  expect(await shotsInCopies(app)).toEqual([3, 2, 1]);
  expect(app.getState().toast).toMatchObject({
    serial: 1,
    message: expect.stringContaining('does not match what was written'),
  });
});

test('a save during a copy waits for one page at most, and the next copy holds it', async () => {
  const app = await openApp(LARGE);
  const shot = aShot({ beanId: LARGE.beans[0].id });
  let [saving, pagesWaited] = [undefined, 0];
  let isSaved = false;
  app.onCall = (_, [statement]) => {
    if (isSaved || !readsPageOfShots(statement)) return;
    pagesWaited += 1;
    saving ??= app.log(shot).then(() => (isSaved = true));
  };
  await app.rest();
  await saving;
  expect([pagesWaited, await app.copies(), app.getState().toast.message]).toEqual([1, [], null]);
  await app.rest();
  expect(await shotsInCopies(app)).toEqual([1001]);
});

test('a copy that is being written while everything is erased does not appear afterwards', async () => {
  const app = await openApp(LARGE);
  app.onCall = async (name, [folder]) => {
    if (name === 'files.stream' && folder === 'copies') await app.dispatch(eraseEverything());
  };
  await app.rest();
  expect(readdirSync(join(app.folder, 'copies'))).toEqual([]);
});

test('a snapshot that is asked for during a copy is taken, and neither waits for the other for ever', async () => {
  const app = await openApp(LARGE);
  let snapshot;
  app.onCall = (_, [statement]) => {
    if (readsPageOfShots(statement)) snapshot ??= app.dispatch(takeManualSnapshot());
  };
  await app.rest();
  await snapshot;
  await app.rest();
  expect([await shotsInCopies(app), await app.snapshots()]).toMatchObject([[1000], [{ counts: { shots: 1000 } }]]);
});

test('erasing everything halfway through a copy leaves no part of it', async () => {
  const app = await openApp(LARGE);
  let erasing;
  app.onCall = (_, [statement]) => {
    if (readsPageOfShots(statement)) erasing ??= app.dispatch(eraseEverything());
  };
  await app.rest();
  await erasing;
  expect([existsSync(join(app.folder, 'copies')), app.getState().toast.message]).toEqual([false, null]);
});

describe('before a migration', () => {
  const RELEASE = 'testing/fixtures/releases/1.0.0';
  const { preferences, ...records } = JSON.parse(readFileSync(`${RELEASE}/backup.json`)).data;

  function upgrade(onCall) {
    const folder = newFolder();
    cpSync(`${RELEASE}/espresso-log.db`, join(folder, 'espresso-log.db'));
    return openApp(undefined, folder, onCall);
  }

  test('the log is copied as it was, and that copy restores', async () => {
    const calls = [];
    const app = await upgrade((name, [first]) => void calls.push(`${name} ${first}`));
    expect(calls.filter((call) => /^files\.(stream|read) copies|user_version = 2/.test(call))).toEqual([
      'files.stream copies',
      'files.read copies',
      expect.stringContaining('user_version = 2'),
    ]);
    const [copy] = await app.copies();
    expect(copy.reason).toBe('before_update');
    await app.dispatch(deleteAllData());
    await app.dispatch(restoreSnapshot(copy));
    expect(await app.records()).toMatchObject(byId(records));
    expect(await app.quarantine()).toMatchObject([{ reason: 'Its bean is not in the library.' }]);
  });

  test('a copy that fails does not keep the user from the log', async () => {
    const app = await upgrade((name) => {
      if (name === 'files.stream') throw new Error('ENOSPC');
    });
    expect(await app.records()).toMatchObject(byId(records));
    expect(app.getState().toast.message).toMatch(/automatic copy.*out of storage space/);
  });
});
