// Changes that can be undone, also after a restart. Each keeps what it overwrote, and Undo puts back only what is still as the change left it.
import chunk from 'lodash/chunk';
import pick from 'lodash/pick';

import { AMONG_IDS, selectReferrers, selectSome, updateRecords, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { changedKeys, withConsequences } from '@/redux/model/records/edits';
import { referencesTo } from '@/redux/model/records/kinds';
import { filterIds } from '@/redux/model/values/idSets';
import { markDeletions } from './deletionsSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { ChangeSummary } from '@/redux/model/display/changeText' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @typedef {Record<string, any>} Values */
/** @typedef {{ deleted: Values } | { id: string, from: Values, to: Values, isAdded?: true }} Edit */
/** @typedef {{ id: number, createdAt: string, summary: ChangeSummary }} Change */

const MOST_CHANGES = 20;
const RECORDS_PER_STEP = 2000;

/** @param {{ id: string }[]} records */
export const idsOf = (records) => records.map(({ id }) => id);

/**
 * @param {{ stored: Values, changed: Values }} versions
 * @returns {Edit}
 */
function editOf({ stored, changed }) {
  const keys = changedKeys(stored, changed);
  return { id: stored.id, from: pick(stored, keys), to: pick(changed, keys) };
}

/**
 * Throws if a record that cannot do without one of these names it.
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {string[]} ids
 */
export async function refuseIfInUse(sql, entity, ids) {
  for (const reference of referencesTo(entity).filter(({ onDelete }) => onDelete === 'refuse')) {
    if ((await selectReferrers(sql, reference, ids)).length > 0)
      throw new UserError({ code: 'itemInUse', kind: entity });
  }
}

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {ChangeSummary} summary
 */
export async function beginChange(sql, summary) {
  const createdAt = new Date(Date.now()).toISOString();
  const [{ id: changeId }] = await sql.all('INSERT INTO changes (createdAt, summary) VALUES (?, ?) RETURNING id', [
    createdAt,
    JSON.stringify(summary),
  ]);
  await sql.run(`DELETE FROM changes WHERE id NOT IN (SELECT id FROM changes ORDER BY id DESC LIMIT ${MOST_CHANGES})`);

  /** @param {Entity} entity @param {Edit[]} edits */
  const addStep = (entity, edits) =>
    sql.run('INSERT INTO change_steps (changeId, entity, edits) VALUES (?, ?, ?)', [
      changeId,
      entity,
      JSON.stringify(edits),
    ]);

  /**
   * @param {Entity} entity
   * @param {string[]} ids
   * @param {(record: any) => any} changed Gives a record as it is to be, through model/records/edits.js.
   */
  async function edit(entity, ids, changed) {
    for (const some of chunk(ids, RECORDS_PER_STEP)) {
      const versions = (await selectSome(sql, entity, some))
        .map((stored) => ({ stored, changed: changed(stored) }))
        .filter((each) => each.changed !== each.stored);
      await updateRecords(sql, entity, versions);
      await addStep(entity, versions.map(editOf));
    }
  }

  /**
   * @param {Entity} entity
   * @param {any[]} records New ones, which own nothing yet.
   */
  async function add(entity, records) {
    await upsertRecords(sql, entity, records);
    await addStep(
      entity,
      records.map(({ id }) => ({ id, from: {}, to: {}, isAdded: true })),
    );
  }

  /**
   * Deletes records with those that they own, clears the links to them, and leaves their markers. Only the records
   * themselves can refuse: a shot that has moved to another bag may still name one of this bag's portions.
   * @param {Entity} entity
   * @param {string[]} ids
   * @param {Parameters<typeof markDeletions>[3]} [merge] For an item that was merged into another.
   */
  async function remove(entity, ids, merge) {
    await refuseIfInUse(sql, entity, ids);
    await removeWithOwned(entity, ids, merge);
  }

  /** @type {typeof remove} */
  async function removeWithOwned(entity, ids, merge) {
    for (const some of chunk(ids, RECORDS_PER_STEP)) {
      const records = await selectSome(sql, entity, some);
      // An owner's marker comes first, by which a merge tells what went with it from what was deleted before.
      await markDeletions(sql, entity, idsOf(records), merge);
      const gone = new Set(some);
      for (const reference of referencesTo(entity)) {
        const { from, key, onDelete } = reference;
        const referrers = await selectReferrers(sql, reference, some);
        if (onDelete === 'delete') await removeWithOwned(from, referrers);
        else
          await edit(from, referrers, (record) =>
            withConsequences(record, { [key]: filterIds(record[key], (id) => !gone.has(id)) }),
          );
      }
      await sql.run(`DELETE FROM ${entity} ${AMONG_IDS}`, [JSON.stringify(some)]);
      await addStep(
        entity,
        records.map((deleted) => ({ deleted })),
      );
    }
  }
  return { change: /** @type {Change} */ ({ id: changeId, createdAt, summary }), add, edit, remove };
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
