import { BOUND_ROWS } from '@/redux/database/schema';
import { LISTED } from '@/redux/database/tables';
import { UNSTORABLE_CHARACTERS } from '@/redux/model/records/validation';
import { eachChunk } from '@/redux/model/values/eachChunk';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Rejected } from '@/redux/model/readers/plan/planQuarantine' */

/**
 * @typedef {object} QuarantineItem
 * @property {string} id
 * @property {string} createdAt
 * @property {string} sourceFile
 * @property {import('@/redux/model/records/records').Entity | 'file'} entity
 * @property {string} reason A list of problems, as JSON.
 * @property {string} rawJson For a whole file, its text.
 */

const INSERT = 'INSERT INTO quarantine (id, entity, reason, rawJson, createdAt, sourceFile)';

/** @param {string} text */
const storable = (text) => text.replace(UNSTORABLE_CHARACTERS, '\ufffd');

/**
 * An item that is there already keeps its place, and takes what its row says now.
 * @param {Sql} sql
 * @param {string} sourceFile
 * @param {Rejected[]} rejected
 * @param {Pause} pause
 */
export async function quarantineRecords(sql, sourceFile, rejected, pause) {
  const origin = [new Date().toISOString(), storable(sourceFile)];
  await eachChunk(rejected, RECORDS_PER_PAGE, pause, (some) => {
    const rows = some.map(({ itemId, entity, reasons, raw }) => [
      itemId,
      entity,
      JSON.stringify(reasons),
      JSON.stringify(raw),
    ]);
    return sql.run(
      `${INSERT} SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ?, ? FROM ${BOUND_ROWS} WHERE true
       ON CONFLICT DO UPDATE SET reason = excluded.reason, rawJson = excluded.rawJson`,
      [...origin, JSON.stringify(rows)],
    );
  });
}

/**
 * @param {Sql} sql
 * @param {string[]} ids
 */
export const removeItems = (sql, ids) => sql.run(`DELETE FROM quarantine WHERE id IN ${LISTED}`, [JSON.stringify(ids)]);

/**
 * @param {Sql} sql
 * @param {{ id: string, sourceFile: string, reasons: Problem[], text: string }} file
 */
export const quarantineFile = (sql, { id, sourceFile, reasons, text }) =>
  sql.run(`${INSERT} VALUES (?, 'file', ?, ?, ?, ?) ON CONFLICT DO NOTHING`, [
    id,
    JSON.stringify(reasons),
    storable(text),
    new Date().toISOString(),
    storable(sourceFile),
  ]);
