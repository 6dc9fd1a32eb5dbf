import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import map from 'lodash/map';

import { emptyTable } from '@/redux/database/uncopiedRows';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import { seededLog } from '@/testing/seededLog';

const { openApp } = freshApps();
const LOG = seededLog({ shots: 3 * RECORDS_PER_PAGE, beans: 2 });

async function copiedApp() {
  const app = await openApp(LOG);
  await app.rest();
  return app;
}

/** What was appended since the whole copy, of one table. */
async function appendedTo(app, table) {
  await app.copyChanges();
  const folder = join(app.folder, 'changes');
  const lines = readFileSync(join(folder, readdirSync(folder).sort().at(-1)), 'utf8').split('\n');
  const entries = lines.flatMap((line) => (line && JSON.parse(line)[table]) || []);
  return { rows: entries.flatMap(({ rows }) => rows), deleted: entries.flatMap(({ deleted }) => deleted) };
}

test('after a Replace, each shot is appended once', async () => {
  const app = await copiedApp();
  await app.import(backupOf({ ...LOG, shots: LOG.shots.slice(1) }), 'replace');
  const { rows, deleted } = await appendedTo(app, 'shots');
  expect(map(rows, 'id').sort()).toEqual(map(LOG.shots.slice(1), 'id').sort());
  expect(deleted).toEqual([JSON.stringify([LOG.shots[0].id])]);
});

test.each([
  ['was emptied', async () => {}, LOG.shots.length + 1],
  ['could not be emptied', () => Promise.reject(new Error('Injected fault')), 1],
])('a deletion is still copied after its table %s', async (_, finish, count) => {
  const app = await copiedApp();
  await app.database.write((sql) => emptyTable(sql, 'shots').then(finish)).catch(() => {});
  await app.log({ ...LOG.shots[0], id: 'later', isPersonalBest: false }).then(app.copyChanges);
  await app.database.write((sql) => sql.run("DELETE FROM shots WHERE id = 'later'"));
  const { deleted } = await appendedTo(app, 'shots');
  expect([deleted.length, deleted.at(-1)]).toEqual([count, '["later"]']);
});

test('a row whose key is changed counts as deleted under its old key', async () => {
  const app = await copiedApp();
  const { id } = LOG.shots[0];
  await app.database.write((sql) => sql.run("UPDATE shots SET id = 'other' WHERE id = ?", [id]));
  expect(await appendedTo(app, 'shots')).toMatchObject({ rows: [{ id: 'other' }], deleted: [JSON.stringify([id])] });
});
