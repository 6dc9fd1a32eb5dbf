import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describeError } from '@/redux/model/problems/errors';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { exportShots } from '@/redux/transfer/export/exportThunks';
import { eraseEverything } from '@/redux/transfer/recovery/deleteThunks';
import { findSetAside } from '@/redux/transfer/recovery/setAsideThunks';
import { backupOf } from '@/testing/backupOf';
import { movableClock } from '@/testing/clock';
import { byId } from '@/testing/dataApp';
import { freshApps } from '@/testing/freshApps';
import { diskOf, usedBytes } from '@/testing/fullDisk';
import { aBean, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { deleteSnapshot, takeManualSnapshot } from './snapshotThunks';

const { newFolder, openApp } = freshApps();
const passDays = movableClock();

const LOG = seededLog({ shots: 600, beans: 2 });
const NEW_SHOT = aShot({ beanId: LOG.beans[0].id });

/** From oldest to newest: a copy, a snapshot, the newest copy, a snapshot. */
async function withFourFiles() {
  const app = await openApp(LOG);
  for (const notes of ['A private remark', 'Another private remark']) {
    await app.log({ ...LOG.shots[0], notes });
    await app.rest();
    await app.dispatch(takeManualSnapshot());
    passDays(1);
  }
  return { app, copies: await app.copies(), snapshots: await app.snapshots() };
}

describe('a new shot', () => {
  test('takes the place of the oldest files, as many as it needs, and the app says so', async () => {
    const { app, copies, snapshots } = await withFourFiles();
    app.onCall = diskOf(app.folder, usedBytes(app.folder) - copies[1].size - snapshots[1].size / 2);
    await app.log(NEW_SHOT);
    expect((await app.records()).shots).toHaveLength(601);
    expect([await app.copies(), await app.snapshots()]).toEqual([[copies[0]], [snapshots[0]]]);
    expect(app.getState().toast.message).toContain('Old snapshots or copies were deleted to make room');
  });

  test('never takes the place of the newest whole copy', async () => {
    const { app, copies } = await withFourFiles();
    app.onCall = diskOf(app.folder, 0);
    await expect(app.log(NEW_SHOT)).rejects.toThrow('disk is full');
    expect([await app.copies(), await app.snapshots()]).toEqual([[copies[0]], []]);
  });

  test('that fails while files can still be written costs no file', async () => {
    const { app, copies, snapshots } = await withFourFiles();
    app.connection.pragma(`max_page_count = ${app.connection.pragma('page_count', { simple: true })}`);
    const saving = app.log({ ...NEW_SHOT, notes: 'long '.repeat(20_000) });
    expect(await saving.catch(describeError)).toBe('The device is out of storage space.');
    expect([await app.copies(), await app.snapshots()]).toEqual([copies, snapshots]);
  });
});

test('an import that does not fit costs no file, and a snapshot can then be deleted', async () => {
  const { app, copies, snapshots } = await withFourFiles();
  app.onCall = diskOf(app.folder, 0);
  await expect(app.import(backupOf({ shots: [NEW_SHOT] }))).rejects.toThrow('out of storage space');
  await app.dispatch(deleteSnapshot(snapshots[0]));
  expect([await app.copies(), await app.snapshots()]).toEqual([copies, [snapshots[1]]]);
  expect(snapshots[1].size).toBe(readFileSync(join(app.folder, 'snapshots', snapshots[1].filePath)).length);
});

describe('erasing every copy', () => {
  const filesWithRemark = (folder) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes('private remark'))
      .map(({ name }) => name);

  test.each([
    ['once the database is gone', (folder) => usedBytes(folder) - 1],
    ['only once every copy is gone', () => 100_000],
  ])('works on a disk that has room %s', async (_, sizeOfDisk) => {
    const { app } = await withFourFiles();
    const disk = diskOf(app.folder, sizeOfDisk(app.folder));
    app.onCall = (...call) => readdirSync(app.folder).includes('snapshots') && disk(...call);
    await app.dispatch(eraseEverything());
    expect([filesWithRemark(app.folder), await app.records()]).toEqual([[], byId({})]);
  });

  test('that is killed at any step has done nothing, or finishes at the next start and only then', async () => {
    const { app: template } = await withFourFiles();
    const outcomes = [];
    for (let [last, wasKilled] = [1, true]; wasKilled; last += 1) {
      const folder = newFolder();
      cpSync(template.folder, folder, { recursive: true });
      const killed = await openApp(undefined, folder);
      let calls = 0;
      wasKilled = await new Promise((resolve) => {
        killed.onCall = () => (calls += 1) >= last && new Promise(() => resolve(true));
        killed.dispatch(eraseEverything()).then(() => resolve(false));
      });
      killed.close();

      const app = await openApp(undefined, folder);
      await app.rest();
      const shots = (await app.records()).shots.length;
      outcomes.push(shots);
      if (shots > 0) continue;
      expect([filesWithRemark(folder), await app.dispatch(findSetAside())]).toEqual([[], []]);
      await app.import(backupOf({ beans: [aBean()], shots: [aShot()] }));
      app.close();
      const later = await openApp(undefined, folder);
      await later.rest();
      expect([(await later.records()).shots.length, (await later.snapshots()).length]).toEqual([1, 1]);
    }
    expect(outcomes.join()).toMatch(/^(600,){1,5}(0,){10,}0$/);
  });
});

describe('an upgrade without room', () => {
  const RELEASE = 'testing/fixtures/releases/1.0.0';
  const { preferences, ...records } = JSON.parse(readFileSync(`${RELEASE}/backup.json`)).data;

  test('leaves the log as it was, to be read and exported, and goes ahead at the first save that fits', async () => {
    const folder = newFolder();
    cpSync(`${RELEASE}/espresso-log.db`, join(folder, 'espresso-log.db'));
    const disk = diskOf(folder, 0);
    // A database in memory needs no disk. Its transaction is the one that is not the migration's.
    let isInMemory = false;
    const app = await openApp(undefined, folder, (name, [statement]) => {
      if (/foreign_keys = (ON|OFF)/.test(statement)) isInMemory = statement.endsWith('OFF');
      if (!isInMemory) disk(name, [statement]);
    });
    expect(app.getState().toast.message).toContain('can be read and exported, but not changed');
    expect(byId(JSON.parse(await app.backup()).data)).toMatchObject(byId(records));
    expect(await app.dispatch(exportShots('csv', NO_FILTER))).toMatchObject({ shots: 12 });
    const shot = aShot({ beanId: records.beans[0].id });
    expect(await app.log(shot).catch(describeError)).toContain('Until the device has more storage space');
    await app.rest();
    expect(readFileSync(app.databasePath).equals(readFileSync(`${RELEASE}/espresso-log.db`))).toBe(true);

    app.onCall = undefined;
    await app.log(shot);
    app.close();
    const again = await openApp(undefined, folder);
    expect([(await again.records()).shots.length, await again.copies()]).toMatchObject([
      13,
      [{ reason: 'before_update' }],
    ]);
  });
});
