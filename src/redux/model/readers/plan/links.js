// A record's id comes from the row that first brought it. So two devices can hold one record under two ids: one of them
// imported the row before it was corrected, or had its bean already. Their import entries for that row show this.
// A link then records it, since the row can change again.
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';

import { isStableId } from '@/redux/model/values/ids';
import { isForeign, OTHER_DEVICE } from './importEntries';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { ImportEntry } from './importEntries' */
/** @import { LocalLog } from './localLog' */
/** @import { Values } from './versions' */
/** @typedef {{ localId: string, isNew: boolean }} Link It `isNew` if the two records have never been merged. */

/**
 * An id that both logs have normally means one record. The exception: a row was completed on one device, and the next
 * incomplete row got its old id. Such an id is linked only if another of the file's records takes over its local one.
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
 * @param {ImportEntry[]} theirs The backup's entries of this entity.
 * @param {LocalLog} local
 * @returns {Promise<Map<string, Link>>} By the backup's id.
 */
export async function findLinks(entity, records, theirs, local) {
  const moved = [await local.entriesWithOtherId(entity), theirs.filter(({ id, localId }) => id !== localId)];
  const rowIds = [...new Set(moved.flat().flatMap((entry) => (isForeign(entry) ? entry.id : [])))];
  const [ourLinks, theirLinks] = moved.map((entries) => entries.filter(({ source }) => source === OTHER_DEVICE));
  if (rowIds.length + ourLinks.length + theirLinks.length === 0) return new Map();

  const [ourRows, theirRows] = [await local.entriesById(entity, rowIds), theirs].map((entries) =>
    groupBy(entries.filter(isForeign), ({ id }) => `:${id}`),
  );
  const found = [
    ...ourLinks.map(({ id, localId }) => ({ id, localId, isNew: false })),
    ...theirLinks.map(({ id, localId }) => ({ id: localId, localId: id, isNew: false })),
    ...rowIds.map((row) => {
      // A log without an entry for a row can only have its record under the row's own id.
      const [ourIds, theirIds] = [ourRows, theirRows].map((rows) => rows[`:${row}`]?.map((it) => it.localId) ?? [row]);
      return { id: difference(theirIds, ourIds)[0], localId: difference(ourIds, theirIds)[0], isNew: true };
    }),
  ];
  const inFile = new Set(records.map(({ id }) => id));
  const here = await local.updateTimes(entity, found.flatMap(({ id, localId }) => [id, localId]).filter(Boolean));
  const ourIds = new Set([...here.keys(), ...[...ourLinks, ...Object.values(ourRows).flat()].map((it) => it.localId)]);

  /** @type {Map<string, Link>} */
  const links = new Map();
  for (const { id, localId, isNew } of found) {
    // Two bags that people typed are not one just because a name in a file fitted both.
    const areTyped = entity !== 'shots' && !isStableId(id) && !isStableId(localId);
    if (inFile.has(id) && !links.has(id) && !areTyped && ourIds.delete(localId)) links.set(id, { localId, isNew });
  }
  return withoutClashes(links, inFile, here);
}
