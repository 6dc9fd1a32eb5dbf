// Changes that can be undone, also after a restart. Each keeps what it overwrote, and Undo puts back only what is still as the change left it.
import chunk from 'lodash/chunk';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';

import { selectRecords, upsertRecords } from '@/redux/database/tables';
import { withBulkChanges } from '@/redux/model/records/edits';

/** @import { Sql } from '@/redux/database/database' */
/** @import { ChangeSummary } from '@/redux/model/display/changeText' */
/** @import { BulkEdit } from '@/redux/model/records/edits' */
/** @import { Entity, Records } from '@/redux/model/records/records' */
/** @typedef {Record<string, any>} Values */
/** @typedef {{ deleted: Values } | { id: string, from: Values, to: Values }} Edit */
/** @typedef {{ id: number, createdAt: string, summary: ChangeSummary }} Change */

/**
 * Gives each of these records the values that `changeOf` returns for it, or with null deletes it.
 * @typedef {(entity: Entity, ids: string[], changeOf: (record: any) => Values | null) => Promise<void>} EditRecords
 */

const MOST_CHANGES = 20;
const RECORDS_PER_STEP = 2000;

export const AMONG_IDS = 'WHERE id IN (SELECT value FROM json_each(?))';

/**
 * @param {Sql} sql
 * @param {number} changeId
 * @param {Entity | 'merged_items'} table
 * @param {unknown} edits What Undo needs.
 */
export const addStep = (sql, changeId, table, edits) =>
  sql.run('INSERT INTO change_steps (changeId, entity, edits) VALUES (?, ?, ?)', [
    changeId,
    table,
    JSON.stringify(edits),
  ]);

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {ChangeSummary} summary
 * @returns {Promise<{ change: Change, edit: EditRecords }>}
 */
export async function beginChange(sql, summary) {
  const createdAt = new Date(Date.now()).toISOString();
  const [{ id: changeId }] = await sql.all('INSERT INTO changes (createdAt, summary) VALUES (?, ?) RETURNING id', [
    createdAt,
    JSON.stringify(summary),
  ]);
  await sql.run(`DELETE FROM changes WHERE id NOT IN (SELECT id FROM changes ORDER BY id DESC LIMIT ${MOST_CHANGES})`);

  /** @type {EditRecords} */
  async function edit(entity, ids, changeOf) {
    for (const some of chunk(ids, RECORDS_PER_STEP)) {
      /** @type {[Edit[], Records[Entity][], string[]]} */
      const [edits, written, deleted] = [[], [], []];
      for (const record of await selectRecords(sql, entity, AMONG_IDS, [JSON.stringify(some)])) {
        const changes = changeOf(record);
        const to = pickBy(changes, (value, key) => value !== /** @type {Values} */ (record)[key]);
        if (changes === null) {
          edits.push({ deleted: record });
          deleted.push(record.id);
        } else if (!isEmpty(to)) {
          edits.push({ id: record.id, from: pick(record, Object.keys(to)), to });
          written.push(withBulkChanges(record, to));
        }
      }
      await upsertRecords(sql, entity, written);
      await sql.run(`DELETE FROM ${entity} ${AMONG_IDS}`, [JSON.stringify(deleted)]);
      await addStep(sql, changeId, entity, edits);
    }
  }
  return { change: { id: changeId, createdAt, summary }, edit };
}

/**
 * The values that changes have replaced from an instant on, oldest first.
 * @param {Sql} sql
 * @param {string} instant
 * @returns {Promise<BulkEdit[]>}
 */
export async function selectEditsSince(sql, instant) {
  const steps = await sql.all(
    `SELECT entity, edits, createdAt AS madeAt FROM change_steps JOIN changes ON id = changeId
     WHERE entity <> 'merged_items' AND createdAt >= ? AND json_valid(edits) ORDER BY change_steps.rowid`,
    [instant],
  );
  return steps.flatMap(({ edits, ...step }) =>
    JSON.parse(edits).flatMap((/** @type {Edit} */ edit) => ('to' in edit ? { ...step, ...edit } : [])),
  );
}

/**
 * After a salvage, a change with nothing left to put back is no longer on offer.
 * @param {Sql} sql
 */
export async function dropUnreadableSteps(sql) {
  await sql.run('DELETE FROM change_steps WHERE NOT json_valid(edits)');
  await sql.run('DELETE FROM changes WHERE id NOT IN (SELECT changeId FROM change_steps)');
}

/**
 * Newest first.
 * @param {Sql} sql
 * @returns {Promise<Change[]>}
 */
export const selectChanges = async (sql) =>
  (await sql.all('SELECT * FROM changes ORDER BY id DESC')).map((row) => ({
    ...row,
    summary: JSON.parse(row.summary),
  }));
