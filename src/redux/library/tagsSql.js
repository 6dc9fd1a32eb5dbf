import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';

import { eachIdIn } from '@/redux/database/idSetsSql';
import { findRecord, NEWEST_FIRST, selectRecords, upsertRecords } from '@/redux/database/tables';
import { UserError } from '@/redux/model/problems/errors';
import { withChanges } from '@/redux/model/records/edits';
import { findNamesake, TAG_KEYS } from '@/redux/model/records/tags';
import { idsIn } from '@/redux/model/values/idSets';

/** @import { Sql } from '@/redux/database/database' */
/** @import { TagType } from '@/redux/model/records/records' */

const RECENT_SHOTS = 200;

/**
 * How many shots have each tag, and when the last of them was pulled, by the tag's id.
 * @param {Sql} sql
 * @returns {Promise<Record<string, import('./librarySql').Usage | undefined>>}
 */
export async function selectTagUsage(sql) {
  const sets = Object.values(TAG_KEYS).map(
    (key) =>
      `SELECT ${key} AS ids, count(*) AS shots, max(pulledAt) AS lastUse FROM shots WHERE ${key} NOT NULL GROUP BY ${key}`,
  );
  const rows = await sql.all(
    `SELECT value AS id, sum(shots) AS shots, max(lastUse) AS lastUse, 0 AS gramsLogged, 0 AS withoutDose
     FROM (${sets.join(' UNION ALL ')}), ${eachIdIn('ids')} GROUP BY value`,
  );
  return Object.assign(Object.create(null), keyBy(rows, 'id'));
}

/**
 * The ids of the tags on the latest shots, the one that was used last first.
 * @param {Sql} sql
 * @param {TagType} type
 * @returns {Promise<string[]>}
 */
export async function selectRecentTagIds(sql, type) {
  const { list } = await sql.one(
    `SELECT json_group_array(CAST(ids AS TEXT)) AS list
     FROM (SELECT ${TAG_KEYS[type]} AS ids FROM shots ${NEWEST_FIRST} LIMIT ${RECENT_SHOTS})`,
  );
  return uniq(JSON.parse(list).flatMap(idsIn));
}

/**
 * @param {Sql} sql
 * @param {{ id: string, name: string }} change
 * @returns {Promise<null>}
 */
export async function renameTag(sql, { id, name }) {
  const tag = await findRecord(sql, 'tags', id);
  if (!tag) throw new UserError({ code: 'itemGone' });
  const others = await selectRecords(sql, 'tags', 'WHERE id <> ?', [id]);
  if (findNamesake(others, { type: tag.type, name })) throw new UserError({ code: 'tagNameTaken' });
  await upsertRecords(sql, 'tags', [withChanges(tag, { name })]);
  return null;
}
