// Finds the local bean or equipment of each item that a file names, whatever it is called now, here or there.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { isStableId } from '@/redux/model/values/ids';
import { comparable } from './importEntries';
import { contentKeys, isBlank } from '@/redux/model/records/fields';
import { wasEdited } from './versions';

/** @import { LibraryKind } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { Match } from './mergeMatch' */
/** @import { CheckedRecords } from './planRecords' */
/** @import { Values } from './versions' */
/** @typedef {Match & { entity: LibraryKind, referredAs: string }} ItemMatch `referredAs` is the id that the reader's shots have for it. */

/**
 * What the log remembers stands over the reader's match by name.
 * @param {CheckedRecords} checked
 * @param {LocalLog} local
 */
export async function recogniseItems({ records, matched, source }, local) {
  const isOurCsv = source === 'ourCsv';
  /** @type {ItemMatch[]} */
  const matches = [];
  for (const entity of LIBRARY_KINDS) {
    const items = [
      ...matched.filter(({ kind }) => kind === entity),
      ...records[entity].map((item) => ({ item, localId: item.id })),
    ];
    const entries = await local.entriesById(
      entity,
      items.map(({ item }) => item.id),
    );
    const library = local.library[entity];
    for (const { item, localId: referredAs } of items) {
      const record = /** @type {Values} */ (item);
      const entry = entries.get(record.id);
      const knownId = entry?.localId ?? record.id;
      const intoId = local.follow(entity, knownId);
      const isMerged = intoId !== knownId;
      const before = (entry || isMerged ? library.get(intoId) : undefined) ?? library.get(referredAs);
      const isRemembered = entry?.fileValues && entry.localId === before?.id && !isOurCsv;
      // A file that only names an item has no say in one that the user made, or that it was merged into.
      const hasSay = isRemembered || before?.id === record.id || (!entry && !isMerged && isStableId(before?.id ?? ''));
      // A file's blank is no reason to clear anything.
      const keys = contentKeys(entity).filter((key) => !isBlank(record[key]));
      matches.push({
        entity,
        id: record.id,
        referredAs,
        record,
        keys,
        fileValues: comparable(record, keys),
        entry: isRemembered ? entry : undefined,
        localId: before?.id ?? entry?.localId,
        before: hasSay ? before : undefined,
        isMerged,
        isGone: Boolean(entry) && !before,
      });
    }
  }
  return matches;
}

/**
 * A new item whose rows had another one, which the file no longer names, is that one under another name.
 * @param {ItemMatch[]} items Changed in place.
 * @param {Match[]} shots
 * @param {LocalLog} local
 */
export async function findRenamedItems(items, shots, local) {
  const stored = shots.filter(({ before }) => before);
  for (const kind of LIBRARY_KINDS) {
    const key = REFERENCE_KEYS[kind];
    const ofKind = items.filter(({ entity }) => entity === kind);
    const named = new Set(ofKind.map(({ localId }) => localId));
    /** @param {Match} row */
    const formerIdOf = ({ entry, before }) => entry?.fileValues?.[key] ?? before?.[key];
    const rowsOf = groupBy(stored, ({ record }) => record[key]);

    for (const item of ofKind.filter(({ localId, id }) => !localId && Object.hasOwn(rowsOf, id))) {
      const rows = maxBy(Object.values(groupBy(rowsOf[item.id], formerIdOf)), 'length') ?? [];
      const before = local.library[kind].get(formerIdOf(rows[0]));
      if (!before || named.has(before.id)) continue;
      named.add(before.id);
      const entry = (await local.entriesByLocalId(kind, [before.id])).findLast(({ fileValues }) => fileValues);
      Object.assign(item, { localId: before.id, before, entry });
      // The rows are as they were, so it was renamed here, before anything was remembered.
      if (!entry && wasEdited(before) && !rows.some(({ guess }) => guess)) continue;
      const isTheFiles = isStableId(before.id) && ((await local.usage(kind))[before.id]?.shots ?? 0) <= rows.length;
      item.guess = isTheFiles && rows.some(({ guess }) => guess !== 'unsure') ? 'sure' : 'unsure';
    }
  }
}
