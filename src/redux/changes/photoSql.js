import { findRecord } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { KINDS } from '@/redux/model/records/kinds';
import { joinFacts } from '@/redux/model/values/text';
import { selectItem } from './changeSql';
import { beginChange } from './journalSql';

/**
 * Deletes the record. The file stays for as long as Undo can bring it back.
 * @param {import('@/redux/database/database').Sql} sql
 * @param {string} id
 */
export async function deletePhoto(sql, id) {
  const photo = await findRecord(sql, 'photos', id);
  const beanId = photo && (photo.beanId ?? (await findRecord(sql, 'shots', photo.shotId))?.beanId);
  if (!beanId) throw new UserError({ code: 'itemGone' });
  const name = joinFacts(KINDS.photos.title(), (await selectItem(sql, 'beans', beanId)).name);
  const { change, remove } = await beginChange(sql, { did: 'deleteItem', count: 1, name });
  await remove('photos', [id]);
  return change;
}
