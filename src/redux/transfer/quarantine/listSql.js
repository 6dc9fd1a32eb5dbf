// What Recovery reads from quarantine, and how it discards items.
import { selectFollower } from '@/redux/changes/deletionsSql';
import { findRecord } from '@/redux/database/tables';
import { emptyTable } from '@/redux/database/uncopiedRows';
import { withItemsOf } from '@/redux/model/records/merges';

/** @import { Sql } from '@/redux/database/database' */
/** @import { QuarantineItem } from './quarantineSql' */
/** @typedef {Omit<QuarantineItem, 'rawJson'> & { position: number, name: string | null, pulledAt: string | null }} ListedItem */
/** @typedef {QuarantineItem & { isCut: boolean, isIdTaken: boolean, record: unknown }} ShownItem `record` refers to the items that its own were merged into. */

export const PAGE_SIZE = 100;

/** More than any record within the limits has. A whole file can be far larger. */
const MOST_CHARACTERS = 200_000;

const FACTS = 'id, createdAt, sourceFile, entity, reason';

/**
 * The start of a field that tells one record from another in the list. It may hold anything.
 * @param {string} key
 */
const startOf = (key) => `CASE WHEN entity <> 'file' THEN substr(rawJson ->> '$.${key}', 1, 60) END AS ${key}`;

/**
 * In the order in which they arrived.
 * @param {Sql} sql
 * @param {number} after A position.
 * @returns {Promise<ListedItem[]>}
 */
export const selectQuarantinePage = (sql, after) =>
  sql.all(
    `SELECT rowid AS position, ${FACTS}, ${startOf('name')}, ${startOf('pulledAt')}
     FROM quarantine WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_SIZE}`,
    [after],
  );

/**
 * @param {Sql} sql
 * @param {void} _
 * @returns {Promise<number>}
 */
export const countQuarantine = async (sql, _) => (await sql.one('SELECT count(*) AS count FROM quarantine')).count;

/**
 * @param {Sql} sql
 * @param {string} id
 * @returns {Promise<ShownItem | null>}
 */
export async function selectQuarantineItem(sql, id) {
  const item = await sql.one(
    `SELECT ${FACTS}, substr(rawJson, 1, ${MOST_CHARACTERS}) AS rawJson, length(rawJson) > ${MOST_CHARACTERS} AS isCut
     FROM quarantine WHERE id = ?`,
    [id],
  );
  if (!item) return null;
  const record = item.entity === 'file' || item.isCut ? null : JSON.parse(item.rawJson);
  const isIdTaken = typeof record?.id === 'string' && Boolean(await findRecord(sql, item.entity, record.id));
  return { ...item, isCut: item.isCut === 1, isIdTaken, record: withItemsOf(record, await selectFollower(sql)) };
}

/**
 * A discarded record gets an import entry, so that importing its file again does not bring it back. Call it within a
 * transaction.
 * @param {Sql} sql
 * @param {string | null} id null for every item.
 */
export async function discardQuarantine(sql, id) {
  const [where, params] = id === null ? ['', []] : ['WHERE id = ?', [id]];
  await sql.run(
    `INSERT OR IGNORE INTO imported (entity, id, localId, source)
     SELECT entity, id, id, '' FROM (SELECT entity, id FROM quarantine ${where}) WHERE entity <> 'file'`,
    params,
  );
  await (id === null ? emptyTable(sql, 'quarantine') : sql.run(`DELETE FROM quarantine ${where}`, params));
  return null;
}
