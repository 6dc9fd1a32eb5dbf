// Keeps shots in the order in which they were pulled, where their dates alone would not.
import { NEWEST_FIRST } from '@/redux/database/tables';
import { localDayOf, MINUTE_MS, nextUpdateTime } from '@/redux/model/values/time';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { Shot } from '@/redux/model/records/records' */

/** Enough for a clock that had drifted, or was set for the wrong side of daylight saving time. */
const SMALL_CORRECTION_MS = 120 * MINUTE_MS;

/** @type {(instant: string, milliseconds: number) => string} */
const later = (instant, milliseconds) => new Date(Date.parse(instant) + milliseconds).toISOString();

/**
 * The WHERE clause that finds the last of some shots. That is the newest by date, but a shot dated ahead of the clock
 * is the last only until another is logged.
 * @param {string} shots A table and its WHERE clause.
 * @param {Params} params
 * @returns {[where: string, params: Params]}
 */
export function whereLastOf(shots, params) {
  const now = new Date().toISOString();
  return [
    `WHERE serial = (SELECT max(serial) FROM (
       SELECT * FROM (SELECT serial FROM ${shots} AND pulledAt <= ? ${NEWEST_FIRST} LIMIT 1)
       UNION ALL SELECT serial FROM ${shots} AND pulledAt > ?))`,
    [...params, now, ...params, now],
  ];
}

/**
 * A date that was set by hand has no seconds. This places its shot after those of that minute that were logged before it.
 * @param {Sql} sql
 * @param {Shot} shot
 * @returns {Promise<Partial<Shot>>}
 */
export async function placeInMinute(sql, { id, pulledAt, createdAt }) {
  const { latest } = await sql.one(
    'SELECT max(pulledAt) AS latest FROM shots WHERE pulledAt >= ? AND pulledAt < ? AND createdAt <= ? AND id <> ?',
    [pulledAt, later(pulledAt, MINUTE_MS), createdAt, id],
  );
  return { pulledAt: latest ?? pulledAt };
}

/**
 * After the clock was set back a little, a new shot would be sorted before the ones logged just before it, and compared
 * with the wrong one. This gives it the time of the latest of those, and never another day.
 * @param {Sql} sql
 * @param {Shot} shot
 * @returns {Promise<Partial<Shot>>}
 */
export async function placeAfterClockChange(sql, shot) {
  const ahead = await sql.all(
    `SELECT pulledAt, createdAt FROM shots WHERE pulledAt >= ? AND pulledAt < ? AND createdAt > ? ${NEWEST_FIRST}`,
    [shot.pulledAt, later(shot.pulledAt, SMALL_CORRECTION_MS), shot.createdAt],
  );
  const latest = ahead.find(({ pulledAt }) => localDayOf({ ...shot, pulledAt }) === localDayOf(shot));
  if (!latest) return {};
  const createdAt = nextUpdateTime(latest.createdAt);
  return { pulledAt: latest.pulledAt, createdAt, updatedAt: createdAt };
}
