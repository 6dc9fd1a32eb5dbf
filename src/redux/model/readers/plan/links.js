// A record's id comes from the row that first brought it, so two logs can hold one record under two ids: one saw the
// row before it was corrected, or had its bean already. What both remember of that row tells. A link then keeps it in
// entry, since the row can change again.
import sortBy from 'lodash/sortBy';

import { isStableId } from '@/redux/model/values/ids';
import { isMoved } from './importEntries';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { LocalLog } from './localLog' */
/** @import { ImportEntry } from './importEntries' */
/** @import { Values } from './versions' */
/** @typedef {{ localId: string, isNew: boolean }} Link It `isNew` when the two versions have never met. */

/** The id of a link's entry is both ids, with this between them. */
const JOINT = '=';

/** @param {string} id */
const isLink = (id) => id.includes(JOINT);

/**
 * @param {Entity} entity
 * @param {string} id
 * @param {string} localId
 * @returns {ImportEntry}
 */
export const linkEntry = (entity, id, localId) => ({
  entity,
  id: [id, localId].sort().join(JOINT),
  localId,
  source: '',
  fileValues: null,
});

/**
 * An id that both logs have means one record, unless it is needed for another on both sides. That happens when a
 * finished row has left its id to the next unfinished one.
 * @param {Map<string, Link>} links No two lead to one record.
 * @param {Set<string>} inFile
 * @param {Map<string, unknown>} here
 */
function withoutClashes(links, inFile, here) {
  const kept = [...links.keys()]
    .filter((id) => !here.has(id))
    .flatMap((first) => {
      /** @type {[string, Link][]} */
      const chain = [];
      for (let id = first; inFile.has(id);) {
        const link = links.get(id);
        if (!link || link.localId === first) return [];
        chain.push([id, link]);
        id = link.localId;
      }
      return chain;
    });
  return new Map(kept);
}

/**
 * @param {Entity} entity
 * @param {Values[]} records A backup's.
 * @param {ImportEntry[]} entries Those that it has of this entity.
 * @param {LocalLog} local
 * @returns {Promise<Map<string, Link>>} By the file's id.
 */
export async function findLinks(entity, records, entries, local) {
  const moved = [...(await local.entriesWithOtherId(entity)), ...entries.filter(isMoved)];
  if (moved.length === 0) return new Map();
  const inFile = new Set(records.map(({ id }) => id));
  const rows = sortBy([...new Set(moved.map(({ id }) => id))], (row) => !isLink(row));
  const [theirs, ours] = [new Map(entries.map((entry) => [entry.id, entry])), await local.entriesById(entity, rows)];
  const here = await local.updateTimes(
    entity,
    moved.flatMap(({ id, localId }) => [...id.split(JOINT), localId]),
  );

  /** @type {Map<string, Link>} */
  const links = new Map();
  const taken = new Set();
  for (const row of rows) {
    // A log that remembers nothing of a row has its record under the row's own id.
    const ends = row.split(JOINT);
    const remembered = ours.get(row)?.localId;
    const id = theirs.get(row)?.localId ?? ends.find((end) => end !== remembered && inFile.has(end));
    const localId = remembered ?? ends.find((end) => end !== id && here.has(end));
    if (!id || !localId || id === localId || !inFile.has(id) || links.has(id) || taken.has(localId)) continue;
    // Two bags that people typed are not one just because a file's name fitted both.
    if (entity !== 'shots' && !isStableId(id) && !isStableId(localId)) continue;
    links.set(id, { localId, isNew: !isLink(row) });
    taken.add(localId);
  }
  return withoutClashes(links, inFile, here);
}

/**
 * The local shot for each id that only another log has.
 * @param {LocalLog} local
 */
export async function findLinkedShots(local) {
  const links = (await local.entriesWithOtherId('shots')).filter(({ id }) => isLink(id));
  const localIds = new Map(links.flatMap(({ id, localId }) => id.split(JOINT).map((end) => [end, localId])));
  for (const id of (await local.updateTimes('shots', [...localIds.keys()])).keys()) localIds.delete(id);
  return localIds;
}
