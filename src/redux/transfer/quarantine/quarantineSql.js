import chunk from 'lodash/chunk';

import { UNSTORABLE_CHARACTERS } from '@/redux/model/records/validation';
import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { stableId } from '@/redux/model/values/ids';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Rejected } from '@/redux/model/readers/plan/planRecords' */

/**
 * @typedef {object} QuarantineItem
 * @property {string} id
 * @property {string} createdAt
 * @property {string} sourceFile
 * @property {import('@/redux/model/records/records').Entity | 'file'} entity
 * @property {string} reason A list of problems, as JSON.
 * @property {string} rawJson For a whole file, its text.
 */

const ROWS_PER_STATEMENT = 2000;
const INSERT = 'INSERT INTO quarantine (id, entity, reason, rawJson, createdAt, sourceFile)';

/** @param {string} text */
const storable = (text) => text.replace(UNSTORABLE_CHARACTERS, '\ufffd');

/**
 * An item's id comes from its content and its place among identical ones, so a file adds its items once.
 * @param {Sql} sql
 * @param {string} sourceFile
 * @param {Rejected[]} rejected
 * @param {Pause} pause
 */
export async function quarantineRecords(sql, sourceFile, rejected, pause) {
  /** @type {Map<string, number>} */
  const seen = new Map();
  /** @type {string[][]} */
  const rows = [];
  await eachWithPauses(rejected, pause, ({ entity, raw, reasons }) => {
    const rawJson = JSON.stringify(raw);
    const id = stableId(entity + rawJson);
    const place = seen.get(id) ?? 0;
    seen.set(id, place + 1);
    rows.push([place ? stableId(`${id} ${place}`) : id, entity, JSON.stringify(reasons), rawJson]);
  });
  const origin = [new Date().toISOString(), storable(sourceFile)];
  for (const [index, some] of chunk(rows, ROWS_PER_STATEMENT).entries()) {
    await pause(index * ROWS_PER_STATEMENT, rows.length);
    await sql.run(
      `${INSERT} SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ?, ? FROM json_each(?) WHERE true
       ON CONFLICT DO NOTHING`,
      [...origin, JSON.stringify(some)],
    );
  }
}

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
