// An item that was merged into another must not come back with the file that brought it.
import { MERGED_HERE } from '@/redux/model/records/edits';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';

/** @import { Sql } from '@/redux/database/database' */
/** @import { LibraryKind } from '@/redux/model/records/records' */
/** @typedef {{ kind: LibraryKind, sourceId: string, before: { id: string, localId: string, source: string }[] }} Redirection */

/**
 * @param {Sql} sql
 * @param {{ kind: LibraryKind, sourceId: string, targetId: string }} merge
 * @returns {Promise<Redirection>}
 */
export async function redirectImports(sql, { kind, sourceId, targetId }) {
  const before = await sql.all('SELECT id, localId, source FROM imported WHERE entity = ? AND ? IN (id, localId)', [
    kind,
    sourceId,
  ]);
  await sql.run('UPDATE imported SET localId = ? WHERE entity = ? AND localId = ?', [targetId, kind, sourceId]);
  await sql.run(
    `INSERT INTO imported (entity, id, localId, source) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET localId = excluded.localId, source = excluded.source`,
    [kind, sourceId, targetId, MERGED_HERE],
  );
  return { kind, sourceId, before };
}

/**
 * @param {Sql} sql
 * @param {Redirection} redirection
 */
export async function undoRedirection(sql, { kind, sourceId, before }) {
  for (const { id, localId, source } of before) {
    await sql.run('UPDATE imported SET localId = ?, source = ? WHERE entity = ? AND id = ?', [
      localId,
      source,
      kind,
      id,
    ]);
  }
  if (!before.some(({ id }) => id === sourceId))
    await sql.run('DELETE FROM imported WHERE entity = ? AND id = ?', [kind, sourceId]);
}

/**
 * A shot's values, naming the item that took the place of each one that has been merged away.
 * @template {Record<string, any>} T
 * @param {Sql} sql
 * @param {T} values
 */
export async function followMerges(sql, values) {
  let followed = values;
  for (const kind of LIBRARY_KINDS.filter((each) => values[REFERENCE_KEYS[each]])) {
    const [merged] = await sql.all(
      `SELECT localId FROM imported WHERE entity = ? AND id = ? AND source = ? AND id NOT IN (SELECT id FROM ${kind})`,
      [kind, values[REFERENCE_KEYS[kind]], MERGED_HERE],
    );
    if (merged) followed = { ...followed, [REFERENCE_KEYS[kind]]: merged.localId };
  }
  return followed;
}
