import keyBy from 'lodash/keyBy';

import { findRecord, selectLists, selectRecords, upsertRecords } from '@/redux/database/tables';
import { bagsOfCoffee } from '@/redux/model/records/coffees';
import { withChanges } from '@/redux/model/records/edits';
import { LIBRARY_LISTS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { nextUpdateTime } from '@/redux/model/values/time';
import { addPhoto } from '@/redux/photos/photosSql';
import { writeItemDraft } from './itemDrafts';
import { selectOpenStocks } from './stockSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { ShownPhoto } from '@/redux/model/records/photos' */
/** @import { Library, LibraryKind, Records } from '@/redux/model/records/records' */

/**
 * Every bean and piece of equipment, archived ones too, and the equipment's events, newest first.
 * @param {Sql} sql
 * @returns {Promise<Library>}
 */
export const selectLibrary = (sql) => selectLists(sql, LIBRARY_LISTS);

/**
 * The same without the events, of which daily upkeep leaves thousands.
 * @param {Sql} sql
 */
export const selectItems = (sql) =>
  selectLists(
    sql,
    LIBRARY_LISTS.filter((kind) => kind !== 'events'),
  );

/** @typedef {{ shots: number, lastUse: string | null } & import('@/redux/model/display/doseText').Doses} Usage Only a bean's has its doses. */

/**
 * How shots have used each item of a kind, by its id.
 * @param {Sql} sql
 * @param {LibraryKind} kind
 * @returns {Promise<Record<string, Usage | undefined>>}
 */
export async function selectUsage(sql, kind) {
  const key = REFERENCE_KEYS[kind];
  const rows = await sql.all(
    `SELECT ${key} AS id, count(*) AS shots, max(pulledAt) AS lastUse, ${kind === 'beans' ? 'total(doseG)' : 0} AS gramsLogged,
       ${kind === 'beans' ? 'count(*) - count(doseG)' : 0} AS withoutDose
     FROM shots WHERE ${key} IS NOT NULL GROUP BY ${key}`,
  );
  const usage = Object.assign(Object.create(null), keyBy(rows, 'id'));
  for (const { bean, stock } of kind === 'beans' ? await selectOpenStocks(sql) : [])
    usage[bean.id] = { shots: 0, lastUse: null, gramsLogged: 0, withoutDose: 0, ...usage[bean.id], stock };
  return usage;
}

/**
 * @param {Sql} sql
 * @param {{ kind: LibraryKind, item: Records[LibraryKind], archiveId?: string | null, draftId?: string, photos?: ShownPhoto[] }} change
 *   `archiveId` is an item to archive in the same step: the bag that a new bag follows. `photos` are those of a new bean.
 * @returns {Promise<null>}
 */
export async function saveItem(sql, { kind, item, archiveId, draftId, photos = [] }) {
  const stored = await findRecord(sql, kind, item.id);
  const now = nextUpdateTime();
  await upsertRecords(sql, kind, [stored ? withChanges(stored, item) : { ...item, createdAt: now, updatedAt: now }]);
  if ('buyAgain' in item && stored && /** @type {typeof item} */ (stored).buyAgain !== item.buyAgain)
    await markBuyAgain(sql, { beanId: item.id, buyAgain: item.buyAgain });
  for (const photo of photos) await addPhoto(sql, { owner: { beanId: item.id }, ...photo });
  if (draftId) await writeItemDraft(sql, draftId, {});
  const previous = archiveId && (await findRecord(sql, kind, archiveId));
  if (previous) await saveItem(sql, { kind, item: { ...previous, archived: true } });
  return null;
}

/**
 * The mark is about a coffee, so all of its bags get it or lose it.
 * @param {Sql} sql
 * @param {{ beanId: string, buyAgain: boolean }} choice
 * @returns {Promise<null>}
 */
export async function markBuyAgain(sql, { beanId, buyAgain }) {
  const bags = bagsOfCoffee(beanId, await selectRecords(sql, 'beans')).filter((bag) => bag.buyAgain !== buyAgain);
  await upsertRecords(
    sql,
    'beans',
    bags.map((bag) => withChanges(bag, { buyAgain })),
  );
  return null;
}
