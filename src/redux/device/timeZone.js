// Hermes's Date keeps the zone that the app started in. A new Intl formatter asks the system.
import { getCalendars } from 'expo-localization';
import memoize from 'lodash/memoize';

import { DAY_MS, engineOffsetAt, MINUTE_MS } from '@/redux/model/values/time';

/** @returns {typeof engineOffsetAt} */
function offsetsFromIntl() {
  const numeric = 'numeric';
  const clock = new Intl.DateTimeFormat('en-US', {
    year: numeric,
    month: numeric,
    day: numeric,
    hour: numeric,
    minute: numeric,
    hour12: false,
  });
  /** @param {number} time */
  function measure(time) {
    const [month, day, year, hour, minute] = (clock.format(time).match(/\d+/g) ?? []).map(Number);
    // Midnight may be written as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(time / MINUTE_MS);
  }
  // Intl is too slow to ask for every row of an import, so the offset is cached for each day.
  const atStartOf = memoize((/** @type {number} */ day) => measure(day * DAY_MS));
  return (time) => {
    const day = Math.floor(time / DAY_MS);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : measure(time);
  };
}

/**
 * Offsets in the zone that the system is in now. Call it as the app starts.
 * @returns {typeof engineOffsetAt}
 */
export function systemOffsets() {
  const readZone = () => getCalendars()[0].timeZone;
  let zone = readZone();
  let readAt = Date.now();
  let offsetAt = engineOffsetAt;
  return (time) => {
    if (Math.abs(Date.now() - readAt) >= 1000) {
      const before = zone;
      [zone, readAt] = [readZone(), Date.now()];
      if (zone !== before) offsetAt = offsetsFromIntl();
    }
    return offsetAt(time);
  };
}
