// Whatever writes to the log, losing the database a second later costs nothing.
import { appendFileSync, cpSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { changesApi } from '@/redux/changes/changesApi';
import { deleteItem, deleteShots, mergeItems, setItems } from '@/redux/changes/changeSql';
import { selectChanges } from '@/redux/changes/journalSql';
import { undo } from '@/redux/changes/undoSlice';
import { COPIED_TABLES, keyOf } from '@/redux/database/uncopiedRows';
import { changeFields } from '@/redux/shots/editor/editDraft';
import { openEditor } from '@/redux/shots/editor/openEditor';
import { saveDraft } from '@/redux/shots/editor/saveDraft';
import { storeNote } from '@/redux/shots/shotsApi';
import { changeShot } from '@/redux/shots/shotSql';
import { discardQuarantine } from '@/redux/transfer/quarantine/listSql';
import { retryQuarantineItem } from '@/redux/transfer/quarantine/quarantineThunks';
import { takeManualSnapshot } from '@/redux/transfer/snapshots/snapshotThunks';
import { backupOf } from '@/testing/backupOf';
import { movableClock } from '@/testing/clock';
import { spoil } from '@/testing/damage.mjs';
import { freshApps } from '@/testing/freshApps';
import { usedBytes } from '@/testing/fullDisk';
import { aBean, anEvent, aShot } from '@/testing/records';
import { seededLog } from '@/testing/seededLog';
import { deleteAllData, eraseEverything } from './deleteThunks';
import { recoverLog, startEmptyLog } from './faultThunks';
import { restoreSnapshot } from './restoreThunks';

const { newFolder, openApp } = freshApps();
const passDays = movableClock();

const LOG = seededLog({ shots: 40, beans: 3 });
LOG.events = [anEvent({ grinderId: LOG.grinders[0].id })];
const [BEAN, SHOT] = [LOG.beans[0], LOG.shots[0]];
const OTHER_LOG = seededLog({ shots: 1200, beans: 2, seed: 9 });

/** Every row of every copied table, in an order that does not depend on the file. */
const rowsOf = ({ connection }) =>
  COPIED_TABLES.map((table) =>
    connection
      .prepare(`SELECT * FROM ${table}`)
      .all()
      .map(({ serial, ...row }) => JSON.stringify(row))
      .sort(),
  );

/** Another app on the same files, but for the database, which is gone or changed by `damage`. */
function withoutDatabase(app, damage) {
  const folder = newFolder();
  cpSync(app.folder, folder, { recursive: true });
  const path = app.connection.name.replace(app.folder, folder);
  const bytes = readFileSync(path);
  damage?.(bytes);
  if (damage) writeFileSync(path, bytes);
  else rmSync(path);
  return openApp(undefined, folder);
}

async function recovered(app, damage) {
  const again = await withoutDatabase(app, damage);
  await again.rest();
  return Object.assign(again, { findings: await again.dispatch(recoverLog()) });
}

async function expectNothingLost(app) {
  await app.copyChanges();
  expect(rowsOf(await recovered(app))).toEqual(rowsOf(app));
}

async function usedApp({ isCopied = true } = {}) {
  const app = await openApp(LOG);
  await app.import(backupOf({ shots: [aShot({ id: 'stray', beanId: 'gone' }), 'not a shot'] }));
  await (isCopied ? app.rest() : app.copyChanges());
  return app;
}

const inOneWrite = (job) => (app) => app.database.write(job);
const shotsOfBean = { ids: LOG.shots.filter(({ beanId }) => beanId === BEAN.id).map(({ id }) => id) };
const mergeGrinders = inOneWrite((sql) =>
  mergeItems(sql, { kind: 'grinders', sourceId: LOG.grinders[0].id, targetId: LOG.grinders[1].id }),
);
const undoLast = async (app) => app.dispatch(undo((await app.database.enqueue(selectChanges))[0].id));

const WAYS_TO_WRITE = {
  async 'Save in the editor'(app) {
    await app.dispatch(openEditor({ bean: BEAN.id }));
    app.dispatch(changeFields({ yieldG: '36.123456789012' }));
    await app.dispatch(saveDraft());
  },
  'a note on Shot detail': (app) => app.dispatch(storeNote(SHOT.id, 'Two\nlines, 苦い ☕')),
  'a moved best': inOneWrite(async (sql) => {
    const { id } = await sql.one('SELECT id FROM shots WHERE beanId = ? AND NOT isPersonalBest LIMIT 1', [BEAN.id]);
    await changeShot(sql, { id, changes: { isPersonalBest: true }, replacesBest: true });
  }),
  'a deletion': (app) => app.dispatch(changesApi.endpoints.deleteShots.initiate({ ids: [SHOT.id] })),
  'a bulk change': inOneWrite((sql) => setItems(sql, { selection: shotsOfBean, ids: { baskets: LOG.baskets[1].id } })),
  '“Merge into…”': mergeGrinders,
  async 'Undo of a merge that was copied'(app) {
    await mergeGrinders(app);
    await app.copyChanges();
    await undoLast(app);
  },
  'deleting a bean with its shots': inOneWrite(async (sql) => {
    await deleteShots(sql, shotsOfBean);
    await deleteItem(sql, { kind: 'beans', id: BEAN.id });
  }),
  'an import of several pages': (app) => app.import(backupOf(OTHER_LOG)),
  'an import of a spreadsheet': (app) => app.import('Date,Bean,Dose,Yield\n2026-03-14 07:10,Huila,18,36\n'),
  Replace: (app) => app.import(backupOf(OTHER_LOG), 'replace'),
  async 'a restore of older values'(app) {
    await app.dispatch(takeManualSnapshot());
    await app.dispatch(storeNote(SHOT.id, 'Later'));
    await app.log(aShot({ beanId: BEAN.id }));
    await app.copyChanges();
    await app.dispatch(restoreSnapshot((await app.snapshots())[0]));
  },
  async 'a retry from quarantine'(app) {
    const item = (await app.quarantine()).find(({ rawJson }) => rawJson.includes('stray'));
    await app.dispatch(retryQuarantineItem(item.id, 'shots', aShot({ id: 'stray', beanId: BEAN.id })));
  },
  'discarding quarantine': inOneWrite((sql) => discardQuarantine(sql, null)),
  '“Delete all data”': (app) => app.dispatch(deleteAllData()),
  async 'erasing, and a new shot'(app) {
    await app.dispatch(storeNote(SHOT.id, 'Not copied yet'));
    await Promise.all([app.copyChanges(), app.dispatch(eraseEverything())]);
    await app.import(backupOf({ beans: [aBean()] }));
    await app.log(aShot());
  },
};

describe.each([
  ['with a whole copy', true],
  ['before the first whole copy', false],
])('%s, a lost database costs nothing after', (_, isCopied) => {
  test.each(Object.keys(WAYS_TO_WRITE))('%s', async (way) => {
    const app = await usedApp({ isCopied });
    const before = rowsOf(app);
    await WAYS_TO_WRITE[way](app);
    if (!/Undo|restore/.test(way)) expect(rowsOf(app)).not.toEqual(before);
    await expectNothingLost(app);
  });
});

test.each(COPIED_TABLES)('the key by which rows of %s are copied is unique in that table', async (table) => {
  const { connection } = await openApp();
  const columnsOf = ({ name }) => connection.pragma(`index_info(${name})`).map((column) => column.name);
  const uniqueKeys = connection
    .pragma(`index_list(${table})`)
    .filter(({ unique }) => unique)
    .map(columnsOf);
  const rowOfNames = Object.fromEntries(connection.pragma(`table_info(${table})`).map(({ name }) => [name, name]));
  expect(uniqueKeys).toContainEqual(JSON.parse(keyOf(table, rowOfNames)));
});

test('a shot that a kill kept from being copied is copied at the next start', async () => {
  const killed = await usedApp();
  await killed.log(aShot({ beanId: BEAN.id }));
  killed.close();
  await expectNothingLost(await openApp(undefined, killed.folder));
});

test('a deletion that was not copied yet holds when the shots are damaged', async () => {
  const app = await usedApp();
  await WAYS_TO_WRITE['a deletion'](app);
  expect(rowsOf(await recovered(app, spoil('shots')))).toEqual(rowsOf(app));
});

test('an append that fails is told once, and made up for', async () => {
  const app = await usedApp();
  app.onCall = (name) => {
    if (name === 'files.append') throw new Error('Injected fault');
  };
  for (const id of 'ab') await app.log(aShot({ id, beanId: BEAN.id })).then(app.copyChanges);
  expect(app.getState().toast).toMatchObject({
    serial: 1,
    message: expect.stringContaining('latest change is missing'),
  });
  app.onCall = undefined;
  await expectNothingLost(app);
});

describe('an entry that is cut short', () => {
  const changeFileOf = ({ folder }) => join(folder, 'changes', readdirSync(join(folder, 'changes')).sort().at(-1));
  const logAndCopy = (app, shot) => app.log(aShot({ beanId: BEAN.id, ...shot })).then(app.copyChanges);

  test('costs only itself, also in the middle of a character', async () => {
    const app = await usedApp();
    await logAndCopy(app, { id: 'before' });
    await logAndCopy(app, { id: 'torn', notes: '☕' });
    truncateSync(changeFileOf(app), readFileSync(changeFileOf(app)).indexOf('☕') + 1);
    await logAndCopy(app, { id: 'after' });
    appendFileSync(changeFileOf(app), '\n{"shots":{"rows":[{"id":');
    const ids = (await (await recovered(app)).records()).shots.map(({ id }) => id);
    expect(ids.sort()).toEqual([...LOG.shots.map(({ id }) => id), 'after', 'before'].sort());
  });

  test('and had moved the best leaves every shot, and one best', async () => {
    const app = await openApp({ beans: [BEAN], shots: [aShot({ id: 'a', beanId: BEAN.id, isPersonalBest: true })] });
    await app.rest();
    await app.log(aShot({ id: 'a', beanId: BEAN.id })).then(app.copyChanges);
    truncateSync(changeFileOf(app), 20);
    await logAndCopy(app, { id: 'b', isPersonalBest: true });
    expect((await (await recovered(app)).records()).shots).toMatchObject([
      { id: 'a', isPersonalBest: false },
      { id: 'b', isPersonalBest: true },
    ]);
  });
});

test('over days with a wrong clock, the copy before a damaged one stands in, and old change files go', async () => {
  const app = await usedApp();
  for (const [index, days] of [1, 365, -365, 1, -30].entries()) {
    passDays(days);
    await app.dispatch(storeNote(SHOT.id, `Note ${index}`));
    await app.rest();
    await app.log(aShot({ id: `shot-${index}`, beanId: BEAN.id }));
    await expectNothingLost(app);
  }
  expect(readdirSync(join(app.folder, 'changes'))).toHaveLength(2);
  writeFileSync(join(app.folder, 'copies', (await app.copies())[0].filePath), '{"cut');
  await expectNothingLost(app);
});

test('a save that comes while a copy is read back is in the change file of that copy, and the copy stays', async () => {
  const app = await usedApp();
  passDays(1);
  await app.dispatch(storeNote(SHOT.id, 'Changed'));
  app.onCall = async (name, [folder]) => {
    if (name !== 'files.read' || folder !== 'copies') return;
    app.onCall = undefined;
    await app.log(aShot({ beanId: BEAN.id })).then(app.copyChanges);
  };
  await app.rest();
  expect(await app.copies()).toMatchObject([{ counts: { shots: 40 } }, { counts: { shots: 40 } }]);
  await expectNothingLost(app);
});

test.each([
  ['“Start an empty log”', async () => startEmptyLog()],
  ['a restore', async (app) => restoreSnapshot((await app.copies())[0])],
])('after %s in place of a lost log, the last saves can still be restored', async (way, prepare) => {
  const first = await usedApp();
  await first.log(aShot({ beanId: BEAN.id })).then(first.copyChanges);
  const app = await withoutDatabase(first);
  await app.dispatch(await prepare(app));
  expect((await app.records()).shots).toHaveLength(way === 'a restore' ? 40 : 0);
  if (way === 'a restore') await expectNothingLost(app);
  await app.dispatch(restoreSnapshot((await app.copies()).find(({ counts }) => counts.shots === 41)));
  expect(await app.records()).toEqual(await first.records());
});

describe.each(['1.0.0', '1.1.0'])('at the first start after release %s', (release) => {
  const RELEASE = `testing/fixtures/releases/${release}`;
  const { data } = JSON.parse(readFileSync(`${RELEASE}/backup.json`));
  const shot = aShot({ beanId: data.beans[0].id });

  function upgrade(onCall) {
    const folder = newFolder();
    cpSync(`${RELEASE}/espresso-log.db`, join(folder, 'espresso-log.db'));
    return openApp(undefined, folder, onCall);
  }

  test('the copy from before the update and the next shot come back', async () => {
    const app = await upgrade();
    await app.log(shot).then(app.copyChanges);
    expect(await (await recovered(app)).records()).toEqual(await app.records());
  });

  test('if that copy failed, the next shot comes back with its bean, and a whole copy follows at rest', async () => {
    const app = await upgrade((name, [folder]) => {
      if (name === 'files.stream' && folder === 'copies') throw new Error('Injected fault');
    });
    await app.log(shot).then(app.copyChanges);
    expect(await (await recovered(app)).records()).toMatchObject({ beans: (await app.records()).beans, shots: [shot] });
    app.close();
    const again = await openApp(undefined, app.folder);
    await again.rest();
    await expectNothingLost(again);
  });
});

test('copying a save reads no table through, and writes as much for a large log as for a small one', async () => {
  const costs = [];
  for (const shots of [100, 3000]) {
    const log = seededLog({ shots, beans: 1 });
    const app = await openApp(log);
    await app.rest();
    await app.log(aShot({ beanId: log.beans[0].id }));
    const [before, statements] = [usedBytes(join(app.folder, 'changes')), []];
    app.onCall = (name, [statement]) => void (name === 'sql.run' && statements.push(statement));
    await app.copyChanges();
    const steps = statements.flatMap((statement) =>
      app.connection.prepare(`EXPLAIN QUERY PLAN ${statement.replaceAll('?', '1')}`).all(),
    );
    expect(steps.filter(({ detail }) => /^SCAN shots/.test(detail))).toEqual([]);
    costs.push([statements.length, usedBytes(join(app.folder, 'changes')) - before]);
  }
  expect(costs[1]).toEqual(costs[0]);
  expect(costs[0][1]).toBeGreaterThan(300);
});
