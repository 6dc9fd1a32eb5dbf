// Freezing, thawing and weighing, each of which can be undone. Call each within a transaction.
import { findRecord, selectRecords } from '@/redux/database/tables';
import { writeItemDraft } from '@/redux/library/itemDrafts';
import { namePortion } from '@/redux/model/display/freezerText';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges, withValues } from '@/redux/model/records/edits';
import { laterOf } from '@/redux/model/records/fieldTimes';
import { isWholeBag } from '@/redux/model/records/portions';
import { nextUpdateTime, today } from '@/redux/model/values/time';
import { selectItem } from './changeSql';
import { beginChange, idsOf } from './journalSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Portion } from '@/redux/model/records/records' */

/**
 * @param {Sql} sql
 * @param {{ portions: Portion[], draftId?: string }} freezing The portions are of one bag, in the order to thaw them.
 */
export async function freeze(sql, { portions, draftId }) {
  const [first] = portions;
  const { item: bean, name } = await selectItem(sql, 'beans', first.beanId);
  const summary = /** @type {const} */ ({ did: 'freeze', count: isWholeBag(first) ? 0 : portions.length, name });
  const { change, add } = await beginChange(sql, summary);
  // Each is later than the last weighing, whatever the clock says, or its grams would not come off the bag.
  let time = bean.weighedAt;
  await add(
    'portions',
    portions.map((portion) => {
      time = nextUpdateTime(time);
      return { ...portion, createdAt: time, updatedAt: time };
    }),
  );
  if (draftId) await writeItemDraft(sql, draftId, {});
  return change;
}

/**
 * A day of thawing that has come already stays.
 * @template {Portion | import('@/redux/model/records/records').Bean} T
 * @param {T} record
 * @returns {T}
 */
function thawedToday(record) {
  const { frozenDate, thawedDate } = record;
  if (!frozenDate || (thawedDate && thawedDate <= today())) return record;
  return withChanges(record, /** @type {Partial<T>} */ ({ thawedDate: laterOf(today(), frozenDate) }));
}

/**
 * Thaws a portion or, with null, the bag itself. An archived bag is then in use again.
 * @param {Sql} sql
 * @param {{ beanId: string, portionId: string | null }} choice
 */
export async function thaw(sql, { beanId, portionId }) {
  const { name } = await selectItem(sql, 'beans', beanId);
  // Two devices may each have frozen the bag, so it can be in the freezer twice over.
  const portions = (await selectRecords(sql, 'portions', 'WHERE beanId = ?', [beanId])).filter((portion) =>
    portionId ? portion.id === portionId : isWholeBag(portion),
  );
  if (portionId && portions.length === 0) throw new UserError({ code: 'itemGone' });
  const label = (portionId && portions[0].label) || undefined;
  const { change, edit } = await beginChange(sql, { did: 'thaw', count: portionId ? 1 : 0, name, label });
  await edit('portions', idsOf(portions), thawedToday);
  await edit('beans', [beanId], (bean) => withChanges(portionId ? bean : thawedToday(bean), { archived: false }));
  return change;
}

/**
 * Says what the bag itself holds now. With null, that is worked out from its weight again.
 * @param {Sql} sql
 * @param {{ beanId: string, weighedG: number | null }} weighing
 */
export async function weighBag(sql, { beanId, weighedG }) {
  const { name } = await selectItem(sql, 'beans', beanId);
  const { change, edit } = await beginChange(sql, { did: weighedG === null ? 'unweigh' : 'weigh', count: 1, name });
  // Both get a new time, also when the grams are as before, so that a merge takes both from one weighing.
  await edit('beans', [beanId], (bean) =>
    withValues(bean, { weighedG, weighedAt: weighedG === null ? null : nextUpdateTime(bean.weighedAt) }),
  );
  return change;
}

/**
 * Deletes a portion, unless coffee has been taken from it.
 * @param {Sql} sql
 * @param {string} id
 */
export async function deletePortion(sql, id) {
  const portion = await findRecord(sql, 'portions', id);
  if (!portion) throw new UserError({ code: 'itemGone' });
  if (await sql.one('SELECT 1 FROM portions WHERE fromPortionId = ?', [id]))
    throw new UserError({ code: 'portionInUse' });
  const { change, remove } = await beginChange(sql, { did: 'deleteItem', count: 1, name: namePortion(portion) });
  await remove('portions', [id]);
  await writeItemDraft(sql, id, {});
  return change;
}
