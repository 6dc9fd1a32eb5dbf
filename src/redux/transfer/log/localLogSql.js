import { t } from '@lingui/core/macro';
import memoize from 'lodash/memoize';

import { selectDeletions } from '@/redux/changes/deletionsSql';
import { LISTED, selectRecords, selectReferrers, selectSome } from '@/redux/database/tables';
import { selectLibrary, selectUsage } from '@/redux/library/librarySql';
import { createFollower, keyOfItem, withItemsOf } from '@/redux/model/records/merges';
import { LIBRARY_LISTS } from '@/redux/model/records/records';
import { eachChunk } from '@/redux/model/values/eachChunk';
import { byId } from '@/redux/model/values/ids';
import { RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { IS_OF_ROW, selectImportEntries, selectShotsWithoutEntry } from './importEntriesSql';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { LocalLog } from '@/redux/model/readers/plan/localLog' */
/** @import { Pace } from '@/redux/transfer/job/progress' */

/**
 * The log as a plan sees it. Use it within the queued job that made it.
 * @param {Sql} sql
 * @param {Pace} pace
 * @returns {Promise<LocalLog>}
 */
export async function selectLocalLog(sql, pace) {
  const pause = pace(t`Comparing with your log`);
  /**
   * @template T
   * @param {string} table If it is empty, as at a first import, nothing is searched.
   * @param {string[]} ids
   * @param {(page: string[]) => Promise<T[]>} select
   */
  async function inPages(table, ids, select) {
    /** @type {T[]} */
    const rows = [];
    if (ids.length === 0 || (await sql.all(`SELECT 1 FROM ${table} LIMIT 1`)).length === 0) return rows;
    await eachChunk(ids, RECORDS_PER_PAGE, pause, async (page) => rows.push(...(await select(page))));
    return rows;
  }

  const lists = await selectLibrary(sql);
  /** @type {LocalLog['library']} */
  const library = /** @type {any} */ (
    Object.fromEntries(LIBRARY_LISTS.map((kind) => [kind, byId(/** @type {{ id: string }[]} */ (lists[kind]))]))
  );
  const deletions = await selectDeletions(sql);
  const merges = deletions.filter(({ intoId }) => intoId);
  const follow = createFollower(merges, (kind, id) => library[/** @type {'beans'} */ (kind)]?.has(id));
  /** @type {LocalLog['records']} */
  async function records(entity, ids) {
    const inMemory = /** @type {Map<string, any> | undefined} */ (library[/** @type {'beans'} */ (entity)]);
    if (inMemory) return byId(ids.flatMap((id) => inMemory.get(id) ?? []));
    return byId(await inPages(entity, ids, (page) => selectSome(sql, entity, page)));
  }
  /**
   * An entry that names a merged item is read as naming its target, as the file's rows are.
   * @param {string} clauses
   * @param {Params} params
   */
  async function entriesWhere(clauses, params) {
    const entries = await selectImportEntries(sql, clauses, params);
    if (merges.length > 0) for (const entry of entries) entry.fileValues = withItemsOf(entry.fileValues, follow);
    return entries;
  }

  return {
    library,
    deletions: new Map(deletions.map((deletion) => [keyOfItem(deletion), deletion])),
    follow,
    bests: await selectRecords(sql, 'shots', 'WHERE isPersonalBest = 1'),
    async updateTimes(entity, ids) {
      const query = `SELECT json_group_array(json_array(id, updatedAt)) AS times FROM ${entity} WHERE id IN ${LISTED}`;
      return new Map(
        await inPages(entity, ids, async (page) => JSON.parse((await sql.one(query, [JSON.stringify(page)])).times)),
      );
    },
    records,
    referrers: async (reference, ids) =>
      ids.length > 0 ? [...(await records(reference.from, await selectReferrers(sql, reference, ids))).values()] : [],
    shotsWithoutEntry: (span) => selectShotsWithoutEntry(sql, span),
    usage: memoize((kind) => selectUsage(sql, kind)),
    entriesById: (entity, ids) =>
      inPages('imported', ids, (page) =>
        entriesWhere(`WHERE entity = ? AND id IN ${LISTED} ORDER BY rowid DESC`, [entity, JSON.stringify(page)]),
      ),
    // No index serves these three, so each is one pass over the table.
    entriesWithOtherId: (entity) => entriesWhere('WHERE entity = ? AND id <> localId', [entity]),
    entriesByLocalId: async (entity, localIds) =>
      localIds.length > 0
        ? entriesWhere(`WHERE entity = ? AND localId IN ${LISTED}`, [entity, JSON.stringify(localIds)])
        : [],
    entriesOfRows: ({ sources, span, but }) =>
      entriesWhere(
        `NOT INDEXED WHERE entity = 'shots' AND seen IS NOT NULL AND ${IS_OF_ROW} AND id NOT IN ${LISTED}
         AND (source IN ${LISTED} ${span ? "OR seen ->> 'pulledAt' BETWEEN ? AND ?" : ''})`,
        [JSON.stringify(but), JSON.stringify(sources), ...(span ?? [])],
      ),
    quarantinedRows: async () =>
      (await sql.all("SELECT rawJson FROM quarantine WHERE entity = 'shots' AND id = rawJson ->> '$.id'")).map(
        ({ rawJson }) => withItemsOf(JSON.parse(rawJson), follow),
      ),
  };
}
