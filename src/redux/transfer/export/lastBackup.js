// Which shots are in no exported backup. This is a fact about the device, so it is no part of a backup.
// A trigger lists each shot that arrives with an id that no backup held, so counting them reads no shot.
import * as v from '@badrap/valita';

import { api, read } from '@/redux/api';
import { transaction } from '@/redux/database/database';
import { DAY_MS } from '@/redux/model/values/time';
import { INSTANT_TEXT, withDefaults } from '@/redux/model/values/withDefaults';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Services } from '@/redux/store' */
/** @typedef {Services['device']['keyValues']} KeyValues */

export const LAST_BACKUP_KEY = 'lastBackup';
const DISMISSAL_KEY = 'backupNoticeDismissed';

const NOTICE_FROM = { shots: 20, days: 30 };

/**
 * Reads when the last backup or dismissal happened, and the number of shots that was stored with it.
 * @param {KeyValues} keyValues
 * @param {string} key
 * @returns {Promise<{ createdAt: string | null, shots: number }>}
 */
const readMark = async (keyValues, key) =>
  withDefaults(
    { createdAt: /** @type {string | null} */ (null), shots: 0 },
    { createdAt: INSTANT_TEXT.nullable(), shots: v.number() },
    await keyValues.get(key),
  );

/**
 * @param {Sql} sql
 * @returns {Promise<string>} A JSON list.
 */
export const selectIdsInNoBackup = async (sql) =>
  (await sql.one('SELECT json_group_array(id) AS ids FROM shots_in_no_backup JOIN shots USING (serial)')).ids;

/**
 * @param {Sql} sql
 * @param {string} ids A JSON list.
 */
const markBackedUp = (sql, ids) =>
  transaction(sql, async () => {
    await sql.run('INSERT OR IGNORE INTO backed_up_shots SELECT value FROM json_each(?) ORDER BY value', [ids]);
    await sql.run(
      'DELETE FROM shots_in_no_backup WHERE serial IN (SELECT serial FROM backed_up_shots JOIN shots USING (id))',
    );
  });

/**
 * @param {Services} services
 * @param {string} createdAt
 * @param {string} ids The shots that were not backed up when this one was written: a shot saved while the share sheet
 *   was open is not in it.
 */
export async function noteBackup({ database, device }, createdAt, ids) {
  await device.keyValues.set(LAST_BACKUP_KEY, { createdAt });
  await database.enqueue((sql) => markBackedUp(sql, ids));
}

/**
 * Release 1.0.0 noted only when a backup was made, and of how many shots. If the log now has more shots from before
 * that time, some were imported since, and no shot is known to be in that backup.
 * @param {Sql} sql
 * @param {KeyValues} keyValues
 * @param {Awaited<ReturnType<typeof readMark>>} mark
 */
async function carryOver(sql, keyValues, { createdAt, shots }) {
  const { ids, count } = await sql.one(
    'SELECT json_group_array(id) AS ids, count(*) AS count FROM shots WHERE createdAt <= ?',
    [createdAt],
  );
  if (count <= shots) await markBackedUp(sql, ids);
  await keyValues.set(LAST_BACKUP_KEY, { createdAt });
}

/**
 * @param {Sql} sql
 * @param {KeyValues} keyValues
 * @returns {Promise<{ createdAt: string | null, shotsSince: number }>}
 */
async function selectLastBackup(sql, keyValues) {
  const mark = await readMark(keyValues, LAST_BACKUP_KEY);
  if (mark.shots > 0) await carryOver(sql, keyValues, mark);
  const { count } = await sql.one('SELECT count(*) AS count FROM shots_in_no_backup');
  return { createdAt: mark.createdAt, shotsSince: count };
}

/** @param {string | null} instant */
const timeOf = (instant) => (instant ? Date.parse(instant) : 0);

/**
 * The shots that are not backed up, and the time since which they have waited. Without any it is null.
 * @param {Sql} sql
 * @param {KeyValues} keyValues
 */
async function selectWaiting(sql, keyValues) {
  const { createdAt, shotsSince } = await selectLastBackup(sql, keyValues);
  const oldest = await sql.one('SELECT addedAtS FROM shots_in_no_backup ORDER BY serial LIMIT 1');
  return oldest ? { since: Math.max(oldest.addedAtS * 1000, timeOf(createdAt)), count: shotsSince } : null;
}

/**
 * How many shots are not backed up, or 0 if Log should show no notice yet. Dismissing the notice restarts the counts of
 * shots and of days.
 * @param {Sql} sql
 * @param {KeyValues} keyValues
 */
async function selectNotice(sql, keyValues) {
  const waiting = await selectWaiting(sql, keyValues);
  if (!waiting) return 0;
  const dismissal = await readMark(keyValues, DISMISSAL_KEY);
  const dismissed = { since: timeOf(dismissal.createdAt), shots: dismissal.shots };
  const { since, shots } = dismissed.since > waiting.since ? dismissed : { since: waiting.since, shots: 0 };
  const isDue = waiting.count - shots >= NOTICE_FROM.shots || Date.now() - since >= NOTICE_FROM.days * DAY_MS;
  return isDue ? waiting.count : 0;
}

/**
 * @param {Sql} sql
 * @param {KeyValues} keyValues
 */
async function dismissNotice(sql, keyValues) {
  const { since = 0, count = 0 } = (await selectWaiting(sql, keyValues)) ?? {};
  // It has to come after those shots, even if the clock was set back.
  const createdAt = new Date(Math.max(Date.now(), since + 1)).toISOString();
  await keyValues.set(DISMISSAL_KEY, { createdAt, shots: count });
  return null;
}

/**
 * A `queryFn` that passes the key-value storage to its job. The query's own argument is only a cache key.
 * @template T
 * @param {(sql: Sql, keyValues: KeyValues) => Promise<T>} job
 */
const withKeyValues = (job) => (/** @type {string | void} */ _, /** @type {{ extra: unknown }} */ context) =>
  read(job)(/** @type {Services} */ (context.extra).device.keyValues, context);

const providesTags = /** @type {const} */ (['log', 'lastBackup']);

export const lastBackupApi = api.injectEndpoints({
  endpoints: (build) => ({
    lastBackup: build.query({ queryFn: withKeyValues(selectLastBackup), providesTags }),
    backupNotice: build.query({ queryFn: withKeyValues(selectNotice), providesTags }),
    dismissBackupNotice: build.mutation({ queryFn: withKeyValues(dismissNotice), invalidatesTags: ['lastBackup'] }),
  }),
});

export const { useLastBackupQuery, useBackupNoticeQuery } = lastBackupApi;
