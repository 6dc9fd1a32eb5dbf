// Records to rows and back. Columns carry the records' own keys.
import { ENTITY_FIELDS, keysOf, storedKeys } from '@/redux/model/records/fields';
import { LIBRARY_KINDS, NAME_KEYS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { selectSetsWithAny } from './idSetsSql';
import { BOUND_ROWS, boundCellsOf } from './schema';
import { SEARCHED_KEYS, searchColumnOf } from './searchText';

/** @import { REFERENCES } from '@/redux/model/records/kinds' */
/** @import { Entity, NamedShot, Records } from '@/redux/model/records/records' */
/** @import { Params, Sql } from './database' */

/**
 * Columns that are worked out whenever a record is written, each from some of its fields.
 * @type {Partial<Record<Entity, { column: string, from: string[], derive: (record: any) => string }[]>>}
 */
const DERIVED_COLUMNS = { shots: [{ column: 'searchText', from: SEARCHED_KEYS, derive: searchColumnOf }] };

/** The values of a JSON list, which is bound as one parameter however long it is. */
export const LISTED = '(SELECT value FROM json_each(?))';
export const AMONG_IDS = `WHERE id IN ${LISTED}`;

/** Field times that damage has garbled count as none. @param {string} key */
const columnOf = (key) => (key === 'fieldTimes' ? `iif(json_valid(${key}), ${key}, NULL) AS ${key}` : key);

/**
 * @param {Entity} entity
 * @param {any[]} rows
 */
function toRecords(entity, rows) {
  for (const { key } of ENTITY_FIELDS[entity].filter(({ kind }) => kind === 'flag')) {
    for (const row of rows) row[key] = row[key] === 1;
  }
  for (const row of rows) {
    if (row.fieldTimes) row.fieldTimes = JSON.parse(row.fieldTimes);
    else delete row.fieldTimes;
  }
  return rows;
}

/**
 * @template {Entity} E
 * @param {Sql} sql
 * @param {E} entity
 * @param {string} [clauses] WHERE, ORDER BY and LIMIT.
 * @param {Params} [params]
 * @param {string[]} [keys] For a database that is not migrated yet, those that it has.
 * @returns {Promise<Records[E][]>}
 */
export const selectRecords = async (sql, entity, clauses = '', params = [], keys = storedKeys(entity)) =>
  toRecords(entity, await sql.all(`SELECT ${keys.map(columnOf)} FROM ${entity} ${clauses}`, params));

/**
 * @template {Entity} E
 * @param {Sql} sql
 * @param {E} entity
 * @param {string[]} ids
 */
export const selectSome = (sql, entity, ids) => selectManyRecords(sql, entity, AMONG_IDS, [JSON.stringify(ids)]);

/**
 * The ids of the records that name one of some others.
 * @param {Sql} sql
 * @param {(typeof REFERENCES)[number]} reference
 * @param {string[]} ids
 * @returns {Promise<string[]>}
 */
export async function selectReferrers(sql, { from, key, isSet }, ids) {
  const values = isSet ? await selectSetsWithAny(sql, { from, key }, ids) : ids;
  const query = `SELECT json_group_array(id) AS list FROM ${from} WHERE ${key} IN ${LISTED}`;
  return JSON.parse((await sql.one(query, [JSON.stringify(values)])).list);
}

/**
 * SQLite's JSON has 15 digits of a number, where 17 give back exactly any that can be measured. It refuses the
 * bytes that damage can make of a text.
 * @param {string} key
 */
const cellOf = (key) =>
  `CASE typeof(${key}) WHEN 'real' THEN json(printf('%!.17g', ${key}))
   WHEN 'blob' THEN CAST(${key} AS TEXT) ELSE ${key} END`;

/**
 * Makes a query give its rows as one text. For hundreds of rows that is much quicker than cell by cell.
 * @param {string[]} keys
 * @param {string} query
 */
const asText = (keys, query) => `(SELECT json_group_array(json_array(${keys.map(cellOf)})) FROM (${query}))`;

/**
 * @param {string[]} keys
 * @param {string} text
 * @returns {any[]}
 */
function rowsIn(keys, text) {
  // Most records have no field times, and an object is several times slower once a key was deleted from it.
  const blank = Object.fromEntries(keys.filter((key) => key !== 'fieldTimes').map((key) => [key, null]));
  return JSON.parse(text).map((/** @type {any[]} */ cells) => {
    const row = { ...blank };
    for (let at = 0; at < keys.length; at += 1) if (cells[at] !== null) row[keys[at]] = cells[at];
    return row;
  });
}

/**
 * @param {Sql} sql
 * @param {string[]} keys
 * @param {string} query
 * @param {Params} params
 */
export const selectAsText = async (sql, keys, query, params) =>
  rowsIn(keys, (await sql.one(`SELECT ${asText(keys, query)} AS list`, params)).list);

/**
 * All records of some kinds, newest first, in one query.
 * @template {Entity} E
 * @param {Sql} sql
 * @param {E[]} entities
 * @returns {Promise<{ [K in E]: Records[K][] }>}
 */
export async function selectLists(sql, entities) {
  /** @param {Entity} entity */
  const listOf = (entity) =>
    asText(storedKeys(entity), `SELECT ${storedKeys(entity).map(columnOf)} FROM ${entity} ORDER BY createdAt DESC, id`);
  const texts = await sql.one(`SELECT ${entities.map((entity) => `${listOf(entity)} AS ${entity}`)}`);
  const lists = entities.map((entity) => [entity, toRecords(entity, rowsIn(storedKeys(entity), texts[entity]))]);
  return Object.fromEntries(lists);
}

/**
 * For a page of a file.
 * @type {typeof selectRecords}
 */
export const selectManyRecords = async (sql, entity, clauses, params = [], keys = storedKeys(entity)) =>
  toRecords(entity, await selectAsText(sql, keys, `SELECT ${keys.map(columnOf)} FROM ${entity} ${clauses}`, params));

/**
 * @template {Entity} E
 * @param {Sql} sql
 * @param {E} entity
 * @param {string | null} id
 * @returns {Promise<Records[E] | undefined>}
 */
export async function findRecord(sql, entity, id) {
  const row =
    id === null
      ? undefined
      : await sql.one(`SELECT ${storedKeys(entity).map(columnOf)} FROM ${entity} WHERE id = ?`, [id]);
  return row && toRecords(entity, [row])[0];
}

const NAMED_SHOTS = `SELECT ${keysOf(ENTITY_FIELDS.shots).map((key) => `shots.${key}`)},
  ${LIBRARY_KINDS.map((kind) => `(SELECT name FROM ${kind} WHERE ${kind}.id = ${REFERENCE_KEYS[kind]}) AS ${NAME_KEYS[kind]}`)},
  (SELECT roaster FROM beans WHERE beans.id = beanId) AS roaster,
  (SELECT roastDate FROM beans WHERE beans.id = beanId) AS roastDate,
  EXISTS (SELECT 1 FROM shots AS other WHERE other.beanId = shots.beanId AND other.grinderId < shots.grinderId) OR
  EXISTS (SELECT 1 FROM shots AS other WHERE other.beanId = shots.beanId AND other.grinderId > shots.grinderId) AS beanHasOtherGrinder
  FROM shots`;

export const NEWEST_FIRST = 'ORDER BY pulledAt DESC, createdAt DESC, id DESC';

/**
 * @param {Sql} sql
 * @param {string} clauses WHERE, ORDER BY and LIMIT, over the columns of `shots`.
 * @param {Params} [params]
 * @returns {Promise<NamedShot[]>}
 */
export const selectNamedShots = async (sql, clauses, params = []) =>
  toRecords('shots', await sql.all(`${NAMED_SHOTS} ${clauses}`, params));

/**
 * @param {Sql} sql
 * @param {string} clauses WHERE and ORDER BY.
 * @param {Params} params
 * @returns {Promise<NamedShot | null>}
 */
export async function firstShot(sql, clauses, params) {
  const row = await sql.one(`${NAMED_SHOTS} ${clauses} LIMIT 1`, params);
  return row ? toRecords('shots', [row])[0] : null;
}

/**
 * For a page of a file, which names the grinder whether or not the bean has been on another.
 * @type {typeof selectNamedShots}
 */
export async function selectManyNamedShots(sql, clauses, params = []) {
  const keys = [...keysOf(ENTITY_FIELDS.shots), ...Object.values(NAME_KEYS), 'roaster', 'roastDate'];
  return toRecords('shots', await selectAsText(sql, keys, `${NAMED_SHOTS} ${clauses}`, params));
}

/**
 * Some fields of records, and the columns that follow from them, ready for `BOUND_ROWS`.
 * @param {Entity} entity
 * @param {Record<string, unknown>[]} records At least one.
 * @param {string[]} keys
 */
function bindRecords(entity, records, keys) {
  const derived = (DERIVED_COLUMNS[entity] ?? []).filter(({ from }) => from.some((key) => keys.includes(key)));
  const rows = records.map((record) => {
    const row = keys.map((key) => record[key]);
    for (const { derive } of derived) row.push(derive(record));
    return row;
  });
  const columns = [...keys, ...derived.map(({ column }) => column)];
  return { columns, cells: boundCellsOf(rows), params: [JSON.stringify(rows)] };
}

/**
 * Adds valid records, or updates those whose id exists, in one statement. INSERT OR REPLACE would
 * delete the bean's other best shot instead of failing.
 * @template {Entity} E
 * @param {Sql} sql
 * @param {E} entity
 * @param {Records[E][]} records
 */
export async function upsertRecords(sql, entity, records) {
  if (records.length === 0) return;
  const { columns, cells, params } = bindRecords(entity, records, storedKeys(entity));
  await sql.run(
    `INSERT INTO ${entity} (${columns}) SELECT ${cells} FROM ${BOUND_ROWS} WHERE true
     ON CONFLICT (id) DO UPDATE SET ${columns.slice(1).map((column) => `${column} = excluded.${column}`)}`,
    params,
  );
}

/**
 * Stores new versions of records. It sets only the columns that differ, so SQLite leaves the others' indexes alone.
 * @param {Sql} sql
 * @param {Entity} entity
 * @param {{ stored: Record<string, unknown>, changed: Record<string, unknown> }[]} versions
 */
export async function updateRecords(sql, entity, versions) {
  const keys = storedKeys(entity).filter((key) => versions.some(({ stored, changed }) => stored[key] !== changed[key]));
  if (keys.length === 0) return;
  const records = versions.map(({ changed }) => changed);
  const { columns, cells, params } = bindRecords(entity, records, ['id', ...keys]);
  await sql.run(
    `UPDATE ${entity} SET (${columns.slice(1)}) = (${cells.slice(1)}) FROM ${BOUND_ROWS} WHERE id = ${cells[0]}`,
    params,
  );
}
