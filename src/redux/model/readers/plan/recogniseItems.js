// Finds the local bean, equipment or tag for each item that a file names, even if it was renamed here or in the file.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';

import { contentKeys, isBlank } from '@/redux/model/records/fields';
import { ITEM_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { byId, isStableId } from '@/redux/model/values/ids';
import { comparable } from './comparable';
import { isForeign, NO_SHEET } from './importEntries';
import { wasEdited } from './versions';

/** @import { ItemKind } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { Context, Match } from './matches' */
/** @import { Values } from './versions' */
/** @typedef {Match & { entity: ItemKind, referredAs: string }} ItemMatch The file's shots call it `referredAs`. */

/**
 * The reader has matched items by their names. An import entry overrules that.
 * @param {Context} context
 */
export async function recogniseItems({ checked: { records, matched }, local }) {
  /** @type {ItemMatch[]} */
  const matches = [];
  for (const entity of ITEM_KINDS) {
    const items = [
      ...matched.filter(({ kind }) => kind === entity),
      ...records[entity].map((item) => ({ item, localId: item.id })),
    ];
    const ids = items.map(({ item }) => item.id);
    const entries = byId((await local.entriesById(entity, ids)).filter(isForeign));
    const library = local.library[entity];
    for (const { item, localId: referredAs } of items) {
      const record = /** @type {Values} */ (item);
      const entry = entries.get(record.id);
      const knownId = entry?.localId ?? record.id;
      const intoId = local.follow(entity, knownId);
      const isMerged = intoId !== knownId;
      const before = (entry || isMerged ? library.get(intoId) : undefined) ?? library.get(referredAs);
      const isEntryValid = entry?.fileValues && entry.localId === before?.id;
      // A file that only shares a name with an item that the user typed does not change that item.
      const mayChange = isEntryValid || before?.id === record.id || (!entry && !isMerged && isStableId(referredAs));
      // A blank in the file is no reason to clear anything.
      const keys = contentKeys(entity).filter((key) => !isBlank(record[key]));
      matches.push({
        entity,
        referredAs,
        record,
        keys,
        fileValues: comparable(record, keys),
        source: entry?.source ?? NO_SHEET,
        entry: isEntryValid ? entry : undefined,
        localId: before?.id ?? entry?.localId,
        // A file has no more of a tag than its name, so it has nothing to change in it.
        before: mayChange && entity !== 'tags' ? before : undefined,
        isMerged,
        isGone: Boolean(entry) && !before,
      });
    }
  }
  return matches;
}

/**
 * If the shots of a new item's rows use another item, which the file no longer names, that item was renamed.
 * @param {ItemMatch[]} items Changed in place.
 * @param {Match[]} shots
 * @param {LocalLog} local
 * @returns {Promise<ItemMatch[]>} Those that were.
 */
export async function findRenamedItems(items, shots, local) {
  const stored = shots.filter(({ before }) => before);
  const rowsBy = memoize((/** @type {string} */ key) =>
    groupBy(
      stored.filter(({ keys }) => keys.includes(key)),
      ({ record }) => `:${record[key]}`,
    ),
  );
  const unmatched = items.filter(({ localId }) => !localId);
  for (const item of unmatched) {
    if (item.entity === 'tags') continue;
    const [kind, key] = [item.entity, REFERENCE_KEYS[item.entity]];
    /** @param {Match} row */
    const earlierIdOf = ({ entry, before }) => entry?.fileValues?.[key] ?? before?.[key];
    const rows = maxBy(Object.values(groupBy(rowsBy(key)[`:${item.record.id}`], earlierIdOf)), 'length');
    const before = rows && local.library[kind].get(earlierIdOf(rows[0]));
    if (!before || items.some(({ entity, localId }) => entity === kind && localId === before.id)) continue;
    const entry = (await local.entriesByLocalId(kind, [before.id])).findLast(({ fileValues }) => fileValues);
    Object.assign(item, { localId: before.id, before, entry });
    // The rows have not changed, so it was the user who renamed the item, after release 1.0.0 had imported them.
    if (!entry && wasEdited(before, 'name') && !rows.some(({ guess }) => guess)) continue;
    const isOnlyTheFiles = isStableId(before.id) && ((await local.usage(kind))[before.id]?.shots ?? 0) <= rows.length;
    item.guess = isOnlyTheFiles && rows.every(({ guess }) => guess !== 'unsure') ? 'sure' : 'unsure';
  }
  return unmatched.filter(({ localId }) => localId);
}
