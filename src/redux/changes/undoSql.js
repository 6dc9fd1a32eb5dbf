import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';

import { selectRecords, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { withBulkChanges } from '@/redux/model/records/edits';
import { blankRecord } from '@/redux/model/records/fields';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { AMONG_IDS } from './journalSql';
import { decideMerge } from './mergedItemsSql';
import { refuseIfBuiltOn } from './undoOrderSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Entity, LibraryKind, Shot } from '@/redux/model/records/records' */
/** @import { Edit } from './journalSql' */

/**
 * What Undo could not put back as it was.
 * @typedef {{ kinds: Set<LibraryKind>, marks: number }} Losses `kinds` of item have been deleted since.
 */

/**
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {Edit[]} edits
 * @returns {Promise<any[]>} The records as they were, but for fields that have been changed again.
 */
async function selectReverted(sql, entity, edits) {
  const ids = edits.map((edit) => ('deleted' in edit ? edit.deleted.id : edit.id));
  const stored = new Map(
    (await selectRecords(sql, entity, AMONG_IDS, [JSON.stringify(ids)])).map((record) => [record.id, record]),
  );
  return edits.flatMap((edit) => {
    if ('deleted' in edit) {
      // A file may have brought it back, without what was added to it here. A field that is new since then is blank.
      const isNewer = (stored.get(edit.deleted.id)?.updatedAt ?? '') > edit.deleted.updatedAt;
      return isNewer ? [] : [blankRecord(entity, edit.deleted)];
    }
    const record = /** @type {any} */ (stored.get(edit.id));
    return record
      ? [
          withBulkChanges(
            record,
            pickBy(edit.from, (_, key) => record[key] === edit.to[key]),
          ),
        ]
      : [];
  });
}

/**
 * Makes shots fit the log as it is now. A best that was marked in the meantime keeps its mark.
 * @param {Sql} sql
 * @param {Shot[]} shots Changed in place.
 * @param {Losses} losses
 */
async function fitShots(sql, shots, losses) {
  for (const kind of LIBRARY_KINDS) {
    const key = REFERENCE_KEYS[kind];
    const known = new Set((await sql.all(`SELECT id FROM ${kind}`)).map(({ id }) => id));
    for (const shot of shots.filter((each) => each[key] !== null && !known.has(each[key]))) {
      if (key === 'beanId') throw new UserError({ code: 'beanOfShotGone' });
      shot[key] = null;
      losses.kinds.add(kind);
    }
  }
  const ids = new Set(shots.map(({ id }) => id));
  const bests = await sql.all('SELECT id, beanId FROM shots WHERE isPersonalBest = 1');
  const taken = new Set(bests.filter(({ id }) => !ids.has(id)).map(({ beanId }) => beanId));
  for (const shot of shots.filter(({ isPersonalBest }) => isPersonalBest)) {
    shot.isPersonalBest = !taken.has(shot.beanId);
    losses.marks += Number(!shot.isPersonalBest);
    taken.add(shot.beanId);
  }
}

/**
 * Call it within a transaction.
 * @param {Sql} sql
 * @param {number} changeId
 * @returns {Promise<Losses>}
 */
export async function undoChange(sql, changeId) {
  await refuseIfBuiltOn(sql, changeId);
  /** @type {Losses} */
  const losses = { kinds: new Set(), marks: 0 };
  for (const { step } of await sql.all(
    'SELECT rowid AS step FROM change_steps WHERE changeId = ? ORDER BY rowid DESC',
    [changeId],
  )) {
    const { entity, edits } = await sql.one('SELECT entity, edits FROM change_steps WHERE rowid = ?', [step]);
    if (entity === 'merged_items') {
      await decideMerge(sql, JSON.parse(edits));
      continue;
    }
    const records = await selectReverted(sql, entity, JSON.parse(edits));
    if (entity === 'shots') await fitShots(sql, records, losses);
    // A bean has one best at every moment, so marks are taken off before they are put on.
    await upsertRecords(sql, entity, sortBy(records, 'isPersonalBest'));
  }
  await sql.run('UPDATE beans SET previousBagId = NULL WHERE previousBagId NOT IN (SELECT id FROM beans)');
  if ((await sql.run('DELETE FROM changes WHERE id = ?', [changeId])).changes === 0)
    throw new UserError({ code: 'changeGone' });
  return losses;
}
