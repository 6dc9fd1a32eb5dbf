// Recovery offers Undo for any recent change, but a later change can build on it.
import { describeChange } from '@/redux/model/display/changeText';
import { UserError } from '@/redux/model/problems/errors';
import { isNeeded, REFERENCES } from '@/redux/model/records/kinds';
import { selectChanges } from './journalSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Edit } from './journalSql' */

const NEEDED_KEYS = [...new Set(REFERENCES.filter(isNeeded).map(({ key }) => key))];

/**
 * @param {Sql} sql
 * @param {number} changeId
 * @returns {Promise<Edit[]>}
 */
const selectEdits = async (sql, changeId) =>
  (await sql.all('SELECT edits FROM change_steps WHERE changeId = ?', [changeId])).flatMap(({ edits }) =>
    JSON.parse(edits),
  );

/** @param {Edit} edit */
export const idOf = (edit) => ('deleted' in edit ? edit.deleted.id : edit.id);

/** The records that have to be there for its Undo. @param {Edit} edit */
const idsNeededBy = (edit) => NEEDED_KEYS.map((key) => ('deleted' in edit ? edit.deleted : edit.from)[key]);

/**
 * The later deletions of items that an Undo needs, newest first. They are undone with it. Any other later change that
 * altered one of its records again, or merged away an item that they need, has to be undone by the user first.
 * @param {Sql} sql
 * @param {number} changeId
 */
export async function selectDeletionsInTheWay(sql, changeId) {
  const later = (await selectChanges(sql)).filter(({ id }) => id > changeId);
  const edits = later.length > 0 ? await selectEdits(sql, changeId) : [];
  const [edited, needed] = [new Set(edits.map(idOf)), new Set(edits.flatMap(idsNeededBy))];
  const inTheWay = [];
  for (const { id, summary } of later) {
    const buildsOn = (await selectEdits(sql, id)).some(
      (edit) => edited.has(idOf(edit)) || ('deleted' in edit && needed.has(idOf(edit))),
    );
    if (buildsOn && summary.did !== 'deleteItem')
      throw new UserError({ code: 'laterChange', change: describeChange(summary) });
    if (buildsOn) inTheWay.push({ id, summary });
  }
  return inTheWay;
}
