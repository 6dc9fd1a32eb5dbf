// expo-localization, and Hermes's clock. Its Date stays in the zone that the app started in, as Jest's does.
// Its Intl takes the system's zone each time that a formatter is made.
const { DateTimeFormat } = Intl;

export const system = {
  timeZone: DateTimeFormat().resolvedOptions().timeZone,
  calendar: { uses24hourClock: true, firstWeekday: 2 },
  locales: [
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      regionCode: 'GB',
      decimalSeparator: '.',
      digitGroupingSeparator: ',',
      temperatureUnit: 'celsius',
    },
  ],
};

Intl.DateTimeFormat = function (locale, options) {
  return new DateTimeFormat(locale, { timeZone: system.timeZone, ...options });
};

export const getCalendars = () => [{ ...system.calendar, timeZone: system.timeZone }];

export const getLocales = () => system.locales;
