import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';

import { AMONG_IDS, selectSome, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges, withConsequences } from '@/redux/model/records/edits';
import { blankRecord, FIELD } from '@/redux/model/records/fields';
import { isNeeded, referencesFrom, SET_KEYS } from '@/redux/model/records/kinds';
import { withItemsOf } from '@/redux/model/records/merges';
import { mergeVersions } from '@/redux/model/records/mergeVersions';
import { byId } from '@/redux/model/values/ids';
import { filterIds, idsIn, withSameChange } from '@/redux/model/values/idSets';
import { markDeletions, selectFollower } from './deletionsSql';
import { idsOf, refuseIfInUse } from './journalSql';
import { idOf, selectDeletionsInTheWay } from './undoOrderSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Change, Edit } from './journalSql' */

/**
 * @typedef {object} Undone
 * @property {Pick<Change, 'id' | 'summary'>[]} deletions The later ones that were undone too, since their items were needed.
 * @property {Set<Entity>} blanked Kinds of which an item is gone for good, so that its field is blank.
 * @property {number} marksLost Shots that come back without their mark, since another has it by now.
 */

/**
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {Edit[]} edits
 * @returns {Promise<any[]>} The records as they were, but for fields that have been changed again.
 */
async function selectReverted(sql, entity, edits) {
  const stored = byId(await selectSome(sql, entity, edits.map(idOf)));
  const follow = await selectFollower(sql);
  return edits.flatMap((edit) => {
    const record = /** @type {any} */ (stored.get(idOf(edit)));
    if ('deleted' in edit) {
      // A field that the app has gained since is blank. A file may have brought back another version meanwhile.
      const deleted = blankRecord(entity, edit.deleted);
      return record ? mergeVersions(entity, record, deleted).merged : deleted;
    }
    if (!record) return [];
    // An import may have merged the item that the change chose into another.
    const left = withItemsOf(edit.to, follow);
    const stillAsLeft = pickBy(edit.from, (_, key) => record[key] === left[key]);
    for (const key of SET_KEYS.filter((each) => each in left))
      stillAsLeft[key] = withSameChange(record[key], left[key], edit.from[key]);
    return withChanges(record, stillAsLeft);
  });
}

/**
 * An item that the records name may have been merged by an import since, or deleted by a release that kept no Undo for it.
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {any[]} reverted
 * @param {Undone} undone
 */
async function withKnownReferences(sql, entity, reverted, undone) {
  const follow = await selectFollower(sql);
  let records = reverted.map((record) => withConsequences(record, withItemsOf(record, follow)));
  for (const reference of referencesFrom(entity)) {
    const { key, to } = reference;
    const named = JSON.stringify([...new Set(records.flatMap((record) => idsIn(record[key])))]);
    const known = new Set([...idsOf(records), ...idsOf(await sql.all(`SELECT id FROM ${to} ${AMONG_IDS}`, [named]))]);
    const isKnown = (/** @type {string} */ id) => known.has(id);
    if (records.every((record) => idsIn(record[key]).every(isKnown))) continue;
    if (FIELD[/** @type {keyof typeof FIELD} */ (key)].required) throw new UserError({ code: 'ownerGone' });
    if (isNeeded(reference)) undone.blanked.add(to);
    records = records.map((record) => withConsequences(record, { [key]: filterIds(record[key], isKnown) }));
  }
  return records;
}

/**
 * A best that was marked in the meantime keeps its mark.
 * @param {Sql} sql
 * @param {any[]} records
 * @param {Undone} undone
 */
async function withFreeMarks(sql, records, undone) {
  if (!records.some(({ isPersonalBest }) => isPersonalBest)) return records;
  const ids = new Set(idsOf(records));
  const bests = await sql.all('SELECT id, beanId FROM shots WHERE isPersonalBest = 1');
  const taken = new Set(bests.filter(({ id }) => !ids.has(id)).map(({ beanId }) => beanId));
  const settled = records.map((shot) => {
    if (!shot.isPersonalBest) return shot;
    const isFree = !taken.has(shot.beanId);
    taken.add(shot.beanId);
    undone.marksLost += Number(!isFree);
    return withChanges(shot, { isPersonalBest: isFree });
  });
  // A bean has one best at every moment, so marks are taken off before they are put on.
  return sortBy(settled, 'isPersonalBest');
}

/**
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {string[]} ids
 */
async function takeBackAdded(sql, entity, ids) {
  if (ids.length === 0) return;
  await refuseIfInUse(sql, entity, ids);
  await sql.run(`DELETE FROM ${entity} ${AMONG_IDS}`, [JSON.stringify(ids)]);
  await markDeletions(sql, entity, ids);
}

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {number} changeId
 * @param {Undone} [undone]
 * @returns {Promise<Undone>}
 */
export async function undoChange(sql, changeId, undone = { deletions: [], blanked: new Set(), marksLost: 0 }) {
  for (let [deletion] = await selectDeletionsInTheWay(sql, changeId); deletion;) {
    await undoChange(sql, deletion.id, undone);
    undone.deletions.push(deletion);
    [deletion] = await selectDeletionsInTheWay(sql, changeId);
  }
  const steps = await sql.all('SELECT rowid AS step FROM change_steps WHERE changeId = ? ORDER BY rowid DESC', [
    changeId,
  ]);
  for (const { step } of steps) {
    const { entity, edits: json } = await sql.one('SELECT entity, edits FROM change_steps WHERE rowid = ?', [step]);
    /** @type {Edit[]} */
    const edits = JSON.parse(json);
    await takeBackAdded(sql, entity, edits.filter((edit) => 'isAdded' in edit).map(idOf));
    await markDeletions(sql, entity, edits.filter((edit) => 'deleted' in edit).map(idOf), { isUndone: true });
    const records = await withKnownReferences(sql, entity, await selectReverted(sql, entity, edits), undone);
    await upsertRecords(sql, entity, await withFreeMarks(sql, records, undone));
  }
  if ((await sql.run('DELETE FROM changes WHERE id = ?', [changeId])).changes === 0)
    throw new UserError({ code: 'changeGone' });
  return undone;
}
