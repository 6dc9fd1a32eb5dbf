// What was typed in an item editor and not saved, by the id of what the editor was opened for.
import isEmpty from 'lodash/isEmpty';

/** @import { Sql } from '@/redux/database/database' */
/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Thunk } from '@/redux/store' */

/**
 * @param {Sql} sql
 * @param {string} id
 * @param {FormValues} changes An empty object deletes the draft.
 */
export const writeItemDraft = (sql, id, changes) =>
  isEmpty(changes)
    ? sql.run('DELETE FROM item_drafts WHERE id = ?', [id])
    : sql.run(
        'INSERT INTO item_drafts (id, changes) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET changes = excluded.changes',
        [id, JSON.stringify(changes)],
      );

/**
 * @param {Sql} sql
 * @param {string} id
 * @returns {Promise<FormValues>}
 */
export const selectItemDraft = async (sql, id) =>
  JSON.parse(
    (await sql.one('SELECT changes FROM item_drafts WHERE id = ? AND json_valid(changes)', [id]))?.changes ?? '{}',
  );

/**
 * @param {string} id
 * @param {FormValues} changes
 * @returns {Thunk<Promise<unknown>>}
 */
export const storeItemDraft =
  (id, changes) =>
  (_dispatch, _getState, { database }) =>
    database.enqueue((sql) => database.withRoom(() => writeItemDraft(sql, id, changes)));
