import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { isLogDamaged } from '@/redux/model/problems/errors';
import { PAGE_BYTES, spoil } from '@/testing/damage.mjs';
import { openDatabaseAsync } from '@/testing/phone/fakeExpoSqlite';
import { MOST_KEPT_STATEMENTS, sqlOn } from './driver';

const folder = mkdtempSync(join(tmpdir(), 'espresso-driver-'));
let connection;

beforeAll(async () => {
  const blank = await openDatabaseAsync('log.db', {}, folder);
  await blank.execAsync(`PRAGMA page_size = ${PAGE_BYTES};
    CREATE TABLE damaged AS SELECT 1 AS value; CREATE TABLE whole AS SELECT 2 AS value`);
  await blank.closeAsync();
  const bytes = readFileSync(join(folder, 'log.db'));
  spoil('damaged')(bytes);
  writeFileSync(join(folder, 'log.db'), bytes);
  connection = await openDatabaseAsync('log.db', {}, folder);
});

afterAll(async () => {
  await connection.closeAsync();
  rmSync(folder, { recursive: true });
});

test.each([
  ['all', [{ value: 2 }]],
  ['one', { value: 2 }],
])('a read of a damaged table reports the damage, with a call of %s sent together with it', async (method, rows) => {
  const sql = sqlOn(connection);
  const [failure, other] = await Promise.all([
    sql.all('SELECT * FROM damaged').catch((error) => error),
    sql[method]('SELECT * FROM whole'),
  ]);
  expect(failure.message).toBe('database disk image is malformed');
  expect(isLogDamaged(failure)).toBe(true);
  expect(other).toEqual(rows);
});

test('statements that are sent together run in the order of sending', async () => {
  const sql = sqlOn(connection);
  const results = await Promise.all([
    sql.run('CREATE TEMP TABLE steps (step)'),
    sql.exec('INSERT INTO steps VALUES (1)'),
    sql.run('UPDATE steps SET step = ?', [2]),
    sql.all('SELECT step FROM steps'),
  ]);
  expect(results.at(-1)).toEqual([{ step: 2 }]);
});

test('a statement is compiled once, and reads what its table is now', async () => {
  const blank = await openDatabaseAsync(':memory:');
  const prepare = jest.spyOn(blank, 'prepareAsync');
  const sql = sqlOn(blank);
  const read = (least) => sql.all('SELECT * FROM steps WHERE step >= ?', [least]);
  await sql.exec('CREATE TABLE steps (step); INSERT INTO steps VALUES (1), (2)');
  expect(await read(2)).toEqual([{ step: 2 }]);
  await sql.exec("DROP TABLE steps; CREATE TABLE steps AS SELECT 3 AS step, 'new' AS note");
  expect(await read(3)).toEqual([{ step: 3, note: 'new' }]);
  expect(prepare).toHaveBeenCalledTimes(1);
  await sql.close();
});

test('only the latest statements are kept, and none that failed or is left at closing', async () => {
  const blank = await openDatabaseAsync(':memory:');
  const sql = sqlOn(blank);
  await expect(sql.one('SELECT json(?)', ['{'])).rejects.toMatchObject({ message: 'malformed JSON' });
  expect(blank.unfinalized.size).toBe(0);
  for (const number of [...Array(2 * MOST_KEPT_STATEMENTS).keys(), 0])
    expect(await sql.one(`SELECT ${number} AS number`)).toEqual({ number });
  expect(blank.unfinalized.size).toBe(MOST_KEPT_STATEMENTS);
  await sql.close();
  expect(blank.unfinalized.size).toBe(0);
});
