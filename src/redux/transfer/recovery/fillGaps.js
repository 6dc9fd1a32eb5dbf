// What a damaged log takes from its newest copy: the records that it has lost, and no others.
import pickBy from 'lodash/pickBy';

import { listIndexedIds } from '@/redux/database/salvage';
import { selectLibrary } from '@/redux/library/librarySql';
import { snapshotExportName } from '@/redux/model/formats/exportName';
import { problemOf } from '@/redux/model/problems/errors';
import { byEntity } from '@/redux/model/records/counts';
import { ENTITIES, LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { byId } from '@/redux/model/values/ids';
import { COPIES, listSaved, readSnapshot, SNAPSHOTS } from '@/redux/transfer/snapshots/shelves';
import { openSnapshot } from '@/redux/transfer/snapshots/snapshotFiles';
import { mergeSnapshot } from './mergeSnapshot';

/** @import { Sql } from '@/redux/database/database' */
/** @import { RecordLists } from '@/redux/model/readers/plan/planRecords' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { JobContext } from '@/redux/transfer/snapshots/snapshotFiles' */

/**
 * The newest copy or snapshot that is intact.
 * @param {JobContext} context
 */
async function openNewest(context) {
  for (const saved of await listSaved(context.device, COPIES, SNAPSHOTS)) {
    try {
      return { saved, ...(await openSnapshot(await readSnapshot(context.device, saved), context)) };
    } catch (error) {
      if (problemOf(error).code !== 'snapshotDamaged') throw error;
    }
  }
  return null;
}

/**
 * A record that no index lists any more was deleted on purpose. Without a sound index, any may be lost.
 * @param {Sql} sql
 * @param {Sql} damaged
 * @param {Entity} entity
 * @param {{ id: string }[]} inCopy
 */
async function findLost(sql, damaged, entity, inCopy) {
  const read = new Set((await sql.all(`SELECT id FROM ${entity}`)).map(({ id }) => id));
  const listed = await listIndexedIds(damaged, entity);
  const isSound = listed && [...read].every((id) => listed.has(id));
  return inCopy.filter(({ id }) => !read.has(id) && (!isSound || listed.has(id)));
}

/**
 * @param {Record<string, any>} record
 * @returns {[Entity, string][]}
 */
const itemsNamedBy = (record) =>
  LIBRARY_KINDS.flatMap((kind) => (record[REFERENCE_KEYS[kind]] ? [[kind, record[REFERENCE_KEYS[kind]]]] : []));

/**
 * @param {Sql} sql The new log, with what could be read.
 * @param {Sql} damaged
 * @param {{ has: (table: string) => boolean }} gaps The tables that lost rows.
 * @param {JobContext} context
 */
export async function fillGaps(sql, damaged, gaps, context) {
  const copy = await openNewest(context);
  if (!copy) return null;
  const { records, importEntries } = copy.checked;
  const library = await selectLibrary(sql);
  /** @param {Record<string, { id: string }[]>} lists */
  const itemsOf = (lists) => byEntity((entity) => byId(entity === 'shots' ? [] : lists[entity]));
  const [here, inCopy] = [itemsOf(library), itemsOf(records)];

  const lost = byEntity(() => new Map());
  for (const entity of ENTITIES.filter((each) => gaps.has(each))) {
    lost[entity] = byId(await findLost(sql, damaged, entity, records[entity]));
  }
  // A shot or an event needs its items, even one that was deleted since. The merge leaves out one that was merged away.
  for (const record of [...lost.shots.values(), ...lost.events.values()]) {
    for (const [kind, id] of itemsNamedBy(record)) {
      if (!here[kind].has(id) && !lost[kind].has(id)) lost[kind].set(id, inCopy[kind].get(id));
    }
  }

  const checked = {
    ...copy.checked,
    records: /** @type {RecordLists} */ (byEntity((entity) => [...lost[entity].values()].filter(Boolean))),
    importEntries: gaps.has('imported') ? importEntries : [],
    hasLocalIds: true,
  };
  const tables = pickBy(copy.tables, (_, table) => gaps.has(table));
  const { outcome } = await mergeSnapshot(sql, { checked, tables }, snapshotExportName(copy.saved), context.pace);
  return { createdAt: copy.saved.createdAt, added: byEntity((entity) => outcome.tallies[entity].added) };
}
