// Copies every row that can still be read into a blank database, which builds its indexes anew.
import mapValues from 'lodash/mapValues';

import { isLogDamaged, UserError } from '@/redux/model/problems/errors';
import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { validateRecord } from '@/redux/model/records/validation';
import { insertRows, LATEST_VERSION, listColumns, listTables, migrate, versionOf } from './schema';

/** @import { Entity } from '@/redux/model/records/records' */
/** @import { Sql } from './database' */
/** @import { Row } from './schema' */

const ROWS_PER_READ = 2000;

/** No stretch of damage is wider than this many rows. */
const WIDEST_GAP = 2 ** 24;

/** @type {Record<string, (value: unknown) => boolean>} */
const IS_OF_TYPE = { TEXT: (value) => typeof value === 'string', INTEGER: Number.isInteger, REAL: Number.isFinite };

/**
 * @template T
 * @param {Promise<T>} reading
 */
const unlessDamaged = (reading) => reading.catch((error) => (isLogDamaged(error) ? null : Promise.reject(error)));

/**
 * The first rowid after a damaged one at which rows can be read again. The steps widen slowly, and start
 * again from the last miss when one has leapt over rows.
 * @param {(rowid: number) => Promise<unknown>} canRead
 * @param {number} damaged
 * @returns {Promise<number>} Infinity when there is none.
 */
async function endOfGap(canRead, damaged) {
  let missed = damaged;
  for (let distance = 1; distance < WIDEST_GAP; distance += Math.ceil(distance / 32)) {
    const rowid = damaged + distance;
    if (await canRead(rowid)) return rowid === missed + 1 ? rowid : endOfGap(canRead, missed);
    missed = rowid;
  }
  return Infinity;
}

/**
 * Reads the table itself, and none of its indexes.
 * @param {Sql} sql
 * @param {string} table
 * @param {(rows: Row[]) => Promise<void>} visit
 * @param {() => void} onGap
 */
async function eachReadablePage(sql, table, visit, onGap) {
  /** @param {number} rowid */
  const readFrom = (rowid, size = 1) =>
    unlessDamaged(
      sql.all(`SELECT rowid AS _rowid, * FROM ${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT ${size}`, [
        rowid,
      ]),
    );
  for (let [next, size] = [0, ROWS_PER_READ]; next < Number.MAX_SAFE_INTEGER;) {
    const rows = await readFrom(next, size);
    if (rows?.length === 0) return;
    if (rows) {
      await visit(rows);
      [next, size] = [Math.max(next, rows.at(-1)._rowid) + 1, Math.min(size * 2, ROWS_PER_READ)];
    } else {
      onGap();
      if (size === 1) next = await endOfGap(readFrom, next);
      size = Math.ceil(size / 4);
    }
  }
}

/**
 * SQLite keeps no checksums, so damage within a row shows only in values that could never have been stored.
 * @param {string} table
 * @param {{ name: string, type: string }[]} columns
 * @returns {(row: Row) => boolean}
 */
function soundnessTest(table, columns) {
  const entity = /** @type {Entity} */ (table);
  const flags = ENTITY_FIELDS[entity]?.filter(({ kind }) => kind === 'flag').map(({ key }) => key);
  /** @param {Row} row */
  const asRecord = (row) => mapValues(row, (value, key) => (flags.includes(key) ? Boolean(value) : value));
  return (row) =>
    columns.every(({ name, type }) => row[name] === null || IS_OF_TYPE[type](row[name])) &&
    (!flags || !validateRecord(entity, asRecord(row)).faults);
}

/**
 * Call it within a transaction, with foreign keys off. The blank database ends at the latest version.
 * @param {Sql} damaged
 * @param {Sql} blank
 * @param {object} listener
 * @param {(table: string, rowsOnce: number) => void} listener.onGap A table lost rows. It may throw, to give up.
 *   `rowsOnce` is how many an index still counts, or 0.
 * @param {(done: number, total: number) => Promise<void>} [listener.pause]
 */
export async function salvage(damaged, blank, { onGap, pause }) {
  // SQLite refuses a file that was cut short, unless this is on. Nothing is written.
  await unlessDamaged(damaged.exec('PRAGMA writable_schema = ON'));
  const readable = (await unlessDamaged(listTables(damaged))) ?? [];
  await migrate(blank, (await unlessDamaged(versionOf(damaged))) || LATEST_VERSION);

  // The newest tables first, so that the triggers of older ones find them filled.
  for (const table of (await listTables(blank)).reverse()) {
    if (!readable.includes(table)) {
      onGap(table, 0);
      continue;
    }
    const rowsOnce = (await unlessDamaged(damaged.all(`SELECT count(*) AS count FROM ${table}`)))?.[0].count ?? 0;
    const isSound = soundnessTest(table, await listColumns(blank, table));
    let [read, saved] = [0, 0];
    /** @param {Row[]} rows */
    async function save(rows) {
      read += rows.length;
      saved += await insertRows(blank, table, rows.filter(isSound));
      await pause?.(read, rowsOnce);
    }
    await eachReadablePage(damaged, table, save, () => onGap(table, rowsOnce));
    if (saved < Math.max(read, rowsOnce)) onGap(table, Math.max(read, rowsOnce));
  }
  await migrate(blank);
}

/**
 * The ids that a table held, as far as its indexes tell. They outlast damage to the table's own pages.
 * @param {Sql} damaged
 * @param {string} table
 * @returns {Promise<Set<string> | null>} null when none of them can be read.
 */
export async function listIndexedIds(damaged, table) {
  const query = `SELECT list.name FROM pragma_index_list(?) AS list, pragma_index_info(list.name) AS info
    WHERE info.name = 'id' AND NOT list.partial`;
  const lists = [];
  for (const { name } of (await unlessDamaged(damaged.all(query, [table]))) ?? []) {
    const rows = await unlessDamaged(damaged.all(`SELECT id FROM ${table} INDEXED BY ${name}`));
    if (rows) lists.push(rows.map(({ id }) => id));
  }
  return lists.length > 0 ? new Set(lists.flat()) : null;
}

/**
 * A salvage that fails unless it saves everything.
 * @param {Sql} damaged
 * @param {Sql} blank
 */
export async function salvageWhole(damaged, blank) {
  const giveUp = () => {
    throw new UserError({ code: 'logDamaged' });
  };
  await salvage(damaged, blank, { onGap: giveUp });
  if ((await blank.all('PRAGMA foreign_key_check')).length > 0) giveUp();
}
