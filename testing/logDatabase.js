import { createDatabase } from '@/redux/database/database';
import { versionOf } from '@/redux/database/schema';
import { upsertRecords } from '@/redux/database/tables';
import { ENTITIES } from '@/redux/model/records/records';
import { openSqlite } from './sqliteDriver';

/** The app's database on real SQLite, holding the given records. */
export async function openLog(records = {}, path = ':memory:') {
  const sql = openSqlite(path);
  const database = createDatabase({
    openLog: (settings) => sql.exec(settings).then(async () => ({ sql, version: await versionOf(sql) })),
    markLog: async () => {},
  });
  await database.write(async () => {
    for (const entity of ENTITIES) await upsertRecords(sql, entity, records[entity] ?? []);
  });
  return { database, sql };
}
