import { createDatabase } from '../src/redux/database/database';
import { upsertRecords } from '../src/redux/database/tables';
import { ENTITIES } from '../src/redux/model/records';
import { openSqlite } from './sqliteDriver';

/** The app's database on real SQLite, holding the given records. */
export async function openLog(records = {}, path = ':memory:') {
  const sql = openSqlite(path);
  const database = createDatabase(async () => sql);
  await database.write(async () => {
    for (const entity of ENTITIES) await upsertRecords(sql, entity, records[entity] ?? []);
  });
  return { database, sql };
}
