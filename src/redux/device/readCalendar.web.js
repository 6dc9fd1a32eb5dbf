/**
 * In a browser, expo-localization gives neither of these. They are those that are usual for the browser's language.
 * @type {typeof import('./readCalendar').readCalendar}
 */
export function readCalendar(languageTag) {
  const locale = /** @type {any} */ (new Intl.Locale(languageTag));
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return { uses24HourClock: !hour12, firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7 };
}
