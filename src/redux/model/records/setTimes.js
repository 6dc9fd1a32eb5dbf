// Each id in a set has a change time of its own, as if it were a flag. So when two devices each add a tag to a shot,
// both stay, and a tag that one took off stays off. These times stand among the others, as "setupTagIds 3f9c01d2ab47".
import union from 'lodash/union';

import { differingIds, hasId, idsIn, toIdSet } from '@/redux/model/values/idSets';
import { editTimeOf, justAfter, laterOf, timeOf, timesOf, withTimes } from './fieldTimes';
import { SET_KEYS, SET_REFERENCES } from './kinds';

/** @import { ItemIdOf } from './merges' */
/** @typedef {any} Version A record with the field. */

/** @param {string} key @param {string} id */
export const memberKey = (key, id) => `${key} ${id}`;

/**
 * The keys of the times that a new value of a field changes, besides the field's own.
 * @param {Version} record
 * @param {string} key
 * @param {any} value
 */
export const changedMemberKeys = (record, key, value) =>
  SET_KEYS.includes(key) ? differingIds(record[key], value).map((id) => memberKey(key, id)) : [];

/**
 * The ids that any of some versions has in a set, or once had.
 * @param {Version[]} versions
 * @param {string} key
 */
export function membersOf(versions, key) {
  if (!SET_KEYS.includes(key)) return [];
  const start = memberKey(key, '');
  /** @param {Version} version */
  const timedIn = (version) =>
    Object.keys(timesOf(version).changed).flatMap((each) => (each.startsWith(start) ? each.slice(start.length) : []));
  return union(...versions.flatMap((version) => [idsIn(version[key]), timedIn(version)]));
}

/**
 * Merges a set id by id. The later change holds, and on equal times the id stays.
 * @param {Version[]} versions
 * @param {string} key
 * @param {boolean} wereMadeApart Then an id that one of them never had says nothing.
 */
export function mergeSets(versions, key, wereMadeApart) {
  /** @type {Record<string, string>} */
  const changed = {};
  const ids = membersOf(versions, key).filter((id) => {
    const member = memberKey(key, id);
    const [a, b] = versions.map((version) => {
      const [isIn, time] = [hasId(version[key], id), timeOf(version, member)];
      return { isIn, time, rank: `${wereMadeApart ? (editTimeOf(version, member) ?? '0') : time} ${Number(isIn)}` };
    });
    const [earlier, later] = a.rank < b.rank ? [a, b] : [b, a];
    // The result has to win next time too, when the two may no longer count as made apart.
    const isAtRisk = earlier.isIn !== later.isIn && earlier.time > later.time;
    changed[member] = isAtRisk ? justAfter(earlier.time) : laterOf(a.time, b.time);
    return later.isIn;
  });
  // Of two that were made apart, a set that nobody changed gets no time of its own.
  const times = versions.map((version) => (wereMadeApart ? editTimeOf(version, key) : timeOf(version, key)) ?? '');
  const time = [...times, ...Object.values(changed)].reduce(laterOf) || timeOf(versions[0], key);
  return { value: toIdSet(ids), changed: { ...changed, [key]: time } };
}

/**
 * Where a tag was taken off a shot and has been merged into another, that one counts as taken off at the same time.
 * Otherwise it would come back from the device that made the merge.
 * @param {Version} record It names no merged item any more.
 * @param {ItemIdOf} follow
 */
export function withRemovalsFollowed(record, follow) {
  if (!record.fieldTimes) return record;
  let result = record;
  for (const { key, to } of SET_REFERENCES) {
    for (const id of membersOf([record], key)) {
      const [intoId, time] = [follow(to, id), timeOf(record, memberKey(key, id))];
      if (hasId(record[key], intoId) || time <= timeOf(result, memberKey(key, intoId))) continue;
      const times = timesOf(result);
      result = withTimes(result, { ...times, changed: { ...times.changed, [memberKey(key, intoId)]: time } });
    }
  }
  return result;
}
