// What a damaged log takes from the files outside its database: the rows that it has lost, and no others.
import chunk from 'lodash/chunk';

import { selectDeletions, selectFollower, storeDeletions } from '@/redux/changes/deletionsSql';
import { listIndexedIds } from '@/redux/database/salvage';
import { insertRows } from '@/redux/database/schema';
import { upsertRecords } from '@/redux/database/tables';
import { keyOf, selectKeys } from '@/redux/database/uncopiedRows';
import { byEntity } from '@/redux/model/records/counts';
import { withItemsOf } from '@/redux/model/records/merges';
import { ENTITIES } from '@/redux/model/records/records';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { storeImportEntries } from '@/redux/transfer/log/importEntriesSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Entity } from '@/redux/model/records/records' */
/** @import { OpenSnapshot } from '@/redux/transfer/snapshots/snapshotFiles' */
/** @import { LastSaved } from './lastSaved' */

/**
 * The copied tables that hold no records. A whole copy has their rows in a form of its own.
 * @type {Record<string, { inCopy: (copy: OpenSnapshot) => any[], store: (sql: Sql, rows: any[], pause: Pause) => Promise<unknown> }>}
 */
const OTHER_TABLES = {
  deletions: { inCopy: ({ checked }) => checked.deletions, store: storeDeletions },
  imported: { inCopy: ({ checked }) => checked.importEntries, store: storeImportEntries },
  quarantine: {
    inCopy: ({ tables }) => tables.quarantine ?? [],
    store: (sql, rows) => insertRows(sql, 'quarantine', rows),
  },
};

/**
 * The rows of a table as they were last saved: those that were changed since the copy, and the copy's other ones.
 * @param {string} table
 * @param {any[]} inCopy
 * @param {LastSaved} lastSaved
 * @returns {[changed: any[], unchanged: any[]]}
 */
const rowsOf = (table, inCopy, { changes }) => [
  [...changes[table].values()].filter(Boolean),
  inCopy.filter((row) => !changes[table].has(keyOf(table, row))),
];

/**
 * The keys of the records whose deletion was saved, but had not reached a second file.
 * @param {Sql} sql
 * @param {LastSaved} lastSaved
 */
async function findUncopiedDeletions(sql, lastSaved) {
  /** @param {import('@/redux/model/records/deletions').Deletion} marker */
  const nameOf = ({ entity, id, decidedAt }) => `${entity} ${id} ${decidedAt}`;
  // A marker alone proves nothing: the user may have kept a record that another device deleted.
  const copied = new Set(
    rowsOf('deletions', lastSaved.copy?.checked.deletions ?? [], lastSaved)
      .flat()
      .map(nameOf),
  );
  const markers = (await selectDeletions(sql)).filter((marker) => !marker.isUndone && !copied.has(nameOf(marker)));
  return new Set(markers.map((marker) => keyOf('deletions', marker)));
}

/**
 * Release 1.1.0 left no trace of most deletions, but a record that no index lists any more was deleted on purpose.
 * @param {Sql} damaged
 * @param {Entity} entity
 * @param {Set<string>} read The keys of the rows that could be read. An index that lacks one of them is damaged too.
 * @returns {Promise<(key: string) => boolean>}
 */
async function listedInIndexes(damaged, entity, read) {
  const listed = new Set([...((await listIndexedIds(damaged, entity)) ?? [])].map((id) => keyOf(entity, { id })));
  const isSound = listed.size > 0 && [...read].every((key) => listed.has(key));
  return (key) => !isSound || listed.has(key);
}

/**
 * A missing entry can leave a bean with two bests, which the database would refuse. The first keeps its mark.
 * @param {Sql} sql
 * @param {any[]} records
 */
async function withOneBest(sql, records) {
  const taken = new Set(
    (await sql.all('SELECT beanId FROM shots WHERE isPersonalBest = 1')).map(({ beanId }) => beanId),
  );
  return records.map((record) => {
    if (!record.isPersonalBest) return record;
    if (taken.has(record.beanId)) return { ...record, isPersonalBest: false };
    taken.add(record.beanId);
    return record;
  });
}

/**
 * @param {Sql} sql The new log, with what could be read. Foreign keys are off.
 * @param {LastSaved} lastSaved
 * @param {{ has: (table: string) => boolean }} gaps The tables that lost rows.
 * @param {Pause} pause
 * @param {Sql} [oldLog] The damaged file, if it is one of release 1.1.0 or earlier.
 */
export async function fillGaps(sql, lastSaved, gaps, pause, oldLog) {
  const { copy } = lastSaved;
  const deleted = await findUncopiedDeletions(sql, lastSaved);

  for (const [table, { inCopy, store }] of Object.entries(OTHER_TABLES)) {
    if (!gaps.has(table)) continue;
    const [changed, unchanged] = rowsOf(table, copy ? inCopy(copy) : [], lastSaved);
    const read = await selectKeys(sql, table);
    const lost = unchanged.filter((row) => !read.has(keyOf(table, row)));
    for (const rows of chunk(lost, RECORDS_PER_PAGE)) await store(sql, rows, pause);
    for (const rows of chunk(changed, RECORDS_PER_PAGE)) await insertRows(sql, table, rows);
  }

  const added = byEntity(() => 0);
  for (const entity of ENTITIES.filter((each) => gaps.has(each))) {
    const read = await selectKeys(sql, entity);
    const isListed = oldLog ? await listedInIndexes(oldLog, entity, read) : () => true;
    const follow = await selectFollower(sql);
    const lost = rowsOf(entity, copy?.checked.records[entity] ?? [], lastSaved)
      .flat()
      .filter(({ id }) => {
        const key = keyOf(entity, { id });
        return !read.has(key) && isListed(key) && !deleted.has(keyOf('deletions', { entity, id }));
      })
      .map((record) => withItemsOf(record, follow));
    for (const records of chunk(await withOneBest(sql, lost), RECORDS_PER_PAGE)) {
      await upsertRecords(sql, entity, records);
      await pause((added[entity] += records.length), lost.length);
    }
  }
  return added;
}
