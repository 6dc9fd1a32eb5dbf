import { getCalendars } from 'expo-localization';

/** @param {string} _languageTag */
export function readCalendar(_languageTag) {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // Expo counts from 1 for Sunday.
  return { uses24HourClock: uses24hourClock !== false, firstWeekday: (firstWeekday ?? 2) - 1 };
}
