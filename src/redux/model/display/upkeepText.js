import { plural } from '@lingui/core/macro';

import { formatCount } from '@/redux/model/values/text';
import { daysBetween, deviceDayOf } from '@/redux/model/values/time';

/** @import { EquipmentEvent } from '@/redux/model/records/records' */

/** @type {(count: string, interval: number) => string} */
const ofShots = (count, interval) => plural(interval, { one: `${count} of # shot`, other: `${count} of # shots` });

/** @type {typeof ofShots} */
const ofDays = (count, interval) => plural(interval, { one: `${count} of # day`, other: `${count} of # days` });

/**
 * What a repeating event counts: "143 of 200 shots", "3 of 7 days", or both. A `share` goes on past 1.
 * @param {EquipmentEvent & { shots: number }} event With the shots since.
 * @param {string} today
 */
export function listUpkeepCounts({ shots, happenedAt, repeatShots, repeatDays }, today) {
  const days = Math.max(0, daysBetween(deviceDayOf(happenedAt), today));
  return [
    ...(repeatShots ? [{ text: ofShots(formatCount(shots), repeatShots), share: shots / repeatShots }] : []),
    ...(repeatDays ? [{ text: ofDays(formatCount(days), repeatDays), share: days / repeatDays }] : []),
  ];
}
