// The changes that can be undone: deletions, merges of items, and changes to many records at once.
// Call each within a transaction.
import pick from 'lodash/pick';

import {
  AMONG_IDS,
  findRecord,
  selectAsText,
  selectNamedShots,
  selectRecords,
  selectReferrers,
} from '@/redux/database/tables';
import { writeItemDraft } from '@/redux/library/itemDrafts';
import { nameBags } from '@/redux/model/display/itemText';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges, withConsequences } from '@/redux/model/records/edits';
import { timesOf } from '@/redux/model/records/fieldTimes';
import { withGains } from '@/redux/model/records/gains';
import { referencesTo } from '@/redux/model/records/kinds';
import { withItemsOf } from '@/redux/model/records/merges';
import { joinNotes } from '@/redux/model/records/noteEdits';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { withTag } from '@/redux/model/records/tags';
import { selectSharedPhotos } from '@/redux/photos/photosSql';
import { beginChange, idsOf } from './journalSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { ItemKind, Library, LibraryKind, Tag } from '@/redux/model/records/records' */

/** @typedef {{ ids: string[] }} Selection Some shots. */

/**
 * Those that still exist, in the table's order, so that each step of a large change touches few pages.
 * @param {Sql} sql
 * @param {Selection} selection
 * @returns {Promise<{ id: string }[]>}
 */
const selectChosen = (sql, { ids }) =>
  selectAsText(sql, ['id'], `SELECT id FROM shots ${AMONG_IDS} ORDER BY serial`, [JSON.stringify(ids)]);

/**
 * An item, and a name that tells it from other bags.
 * @template {keyof Library} Kind
 * @param {Sql} sql
 * @param {Kind} kind
 * @param {string} id
 */
export async function selectItem(sql, kind, id) {
  const item = await findRecord(sql, kind, id);
  if (!item) throw new UserError({ code: 'itemGone' });
  const bag = kind === 'beans' ? nameBags(await selectRecords(sql, 'beans')).get(id) : undefined;
  return { item, name: bag?.name() ?? item.name };
}

/**
 * @param {Sql} sql
 * @param {Selection} selection
 */
export async function deleteShots(sql, selection) {
  const shots = await selectChosen(sql, selection);
  const [only] = shots.length === 1 ? await selectNamedShots(sql, 'WHERE id = ?', idsOf(shots)) : [];
  const shot = only && pick(only, 'beanName', 'pulledAt', 'utcOffsetMinutes', 'doseG', 'yieldG');
  const { change, remove } = await beginChange(sql, { did: 'delete', count: shots.length, shot });
  await remove('shots', idsOf(shots));
  return change;
}

/**
 * Deletes a bean, a piece of equipment or an event, unless shots use it. A tag is taken off its shots.
 * @param {Sql} sql
 * @param {{ kind: keyof Library, id: string }} item
 */
export async function deleteItem(sql, { kind, id }) {
  const { name } = await selectItem(sql, kind, id);
  const { change, remove } = await beginChange(sql, { did: 'deleteItem', count: 1, name });
  await remove(kind, [id]);
  await writeItemDraft(sql, id, {});
  return change;
}

/**
 * A shot that moves to another bean loses its mark as best, and the portion that it came from.
 * @param {Sql} sql
 * @param {{ selection: Selection, ids?: Partial<Record<LibraryKind, string>>, tags?: { id: string, isOn: boolean }[] }} choice
 */
export async function setItems(sql, { selection, ids = {}, tags: choices = [] }) {
  const kinds = LIBRARY_KINDS.filter((kind) => ids[kind]);
  const items = [];
  for (const kind of kinds) items.push({ kind, name: (await selectItem(sql, kind, String(ids[kind]))).name });
  /** @type {(Tag & { isOn: boolean })[]} */
  const tags = [];
  for (const { id, isOn } of choices) tags.push({ ...(await selectItem(sql, 'tags', id)).item, isOn });
  const shots = await selectChosen(sql, selection);
  const { change, edit } = await beginChange(sql, {
    did: 'set',
    count: shots.length,
    items,
    tags: tags.map(({ name, isOn }) => ({ name, isOn })),
  });
  const values = Object.fromEntries(kinds.map((kind) => [REFERENCE_KEYS[kind], ids[kind]]));
  await edit('shots', idsOf(shots), (shot) =>
    withChanges(shot, {
      ...tags.reduce((tagged, tag) => withTag(tagged, tag, tag.isOn), shot),
      ...values,
      ...(ids.beans && shot.beanId !== ids.beans && { isPersonalBest: false, portionId: null }),
    }),
  );
  return change;
}

/**
 * @param {Sql} sql
 * @param {{ kind: ItemKind, ids: string[], archived: boolean }} choice
 */
export async function archiveItems(sql, { kind, ids, archived }) {
  const { name } = await selectItem(sql, kind, ids[0]);
  const { change, edit } = await beginChange(sql, { did: archived ? 'archive' : 'restore', count: ids.length, name });
  await edit(kind, ids, (item) => withChanges(item, { archived }));
  return change;
}

/**
 * Moves an item's shots and events to another, which gains the details that it lacks, and deletes it.
 * @param {Sql} sql
 * @param {{ kind: ItemKind, sourceId: string, targetId: string, bestId?: string }} choice Of two personal bests, `bestId` keeps the mark.
 */
export async function mergeItems(sql, { kind, sourceId, targetId, bestId }) {
  const [source, target] = [await selectItem(sql, kind, sourceId), await selectItem(sql, kind, targetId)];
  const [targetNotes, sourceNotes] = [target, source].map(({ item }) => ('notes' in item ? item.notes : null));
  if (!joinNotes(targetNotes, sourceNotes).fit) throw new UserError({ code: 'notesDoNotFit' });
  const { change, edit, remove } = await beginChange(sql, {
    did: 'merge',
    count: 1,
    name: source.name,
    into: target.name,
  });
  await edit(kind, [targetId], (item) => withGains(kind, source.item, item));
  const bests = await sql.all('SELECT id FROM shots WHERE beanId IN (?, ?) AND isPersonalBest = 1', [
    sourceId,
    targetId,
  ]);
  if (bests.length > 1)
    await edit('shots', idsOf(bests), (shot) => withChanges(shot, { isPersonalBest: shot.id === bestId }));

  if (kind === 'beans') await remove('photos', idsOf(await selectSharedPhotos(sql, sourceId, targetId)));

  /** @type {import('@/redux/model/records/merges').ItemIdOf} */
  const follow = (entity, id) => (entity === kind && id === sourceId ? targetId : id);
  for (const reference of referencesTo(kind)) {
    await edit(reference.from, await selectReferrers(sql, reference, [sourceId]), (record) =>
      withConsequences(record, withItemsOf(record, follow)),
    );
  }
  await remove(kind, [sourceId], { intoId: targetId, fieldTimes: timesOf(source.item) });
  return change;
}
