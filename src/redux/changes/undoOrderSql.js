// Recovery offers Undo for any recent change, but one that a later change builds on has to wait for that one's.
import { describeChange } from '@/redux/model/display/changeText';
import { UserError } from '@/redux/model/problems/errors';
import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { selectChanges } from './journalSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Edit } from './journalSql' */

/**
 * @param {Sql} sql
 * @param {number} changeId
 * @returns {Promise<Edit[]>}
 */
const selectEdits = async (sql, changeId) =>
  (await sql.all("SELECT edits FROM change_steps WHERE changeId = ? AND entity <> 'merged_items'", [changeId])).flatMap(
    ({ edits }) => JSON.parse(edits),
  );

/** @param {Edit} edit */
const idOf = (edit) => ('deleted' in edit ? edit.deleted.id : edit.id);

/** @param {Edit} edit */
const itemsNamedBy = (edit) =>
  ('deleted' in edit ? [edit.deleted] : [edit.from, edit.to]).flatMap((values) =>
    Object.values(REFERENCE_KEYS).map((key) => values[key]),
  );

/**
 * A later change builds on this one when it altered one of its records again, or merged away an item that they name.
 * @param {Sql} sql
 * @param {number} changeId
 */
export async function refuseIfBuiltOn(sql, changeId) {
  const later = (await selectChanges(sql)).filter(({ id }) => id > changeId);
  if (later.length === 0) return;
  const edits = await selectEdits(sql, changeId);
  const [edited, named] = [new Set(edits.map(idOf)), new Set(edits.flatMap(itemsNamedBy))];
  for (const { id, summary } of later) {
    const buildsOn = (await selectEdits(sql, id)).some(
      (edit) => edited.has(idOf(edit)) || ('deleted' in edit && named.has(idOf(edit))),
    );
    if (buildsOn) throw new UserError({ code: 'laterChange', change: describeChange(summary) });
  }
}
