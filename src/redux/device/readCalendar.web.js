/**
 * A browser can report a tag that Intl refuses, such as "en-US@posix".
 * @param {string} languageTag
 */
function localeOf(languageTag) {
  try {
    return new Intl.Locale(languageTag);
  } catch {
    return new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  }
}

/**
 * In a browser, expo-localization gives neither of these. They are those that are usual for the browser's language.
 * @type {typeof import('./readCalendar').readCalendar}
 */
export function readCalendar(languageTag) {
  const locale = /** @type {any} */ (localeOf(languageTag));
  const { hour12 } = new Intl.DateTimeFormat(locale.toString(), { hour: 'numeric' }).resolvedOptions();
  return { uses24HourClock: !hour12, firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7 };
}
