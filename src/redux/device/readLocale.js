import { getLocales } from 'expo-localization';

import { readCalendar } from './readCalendar';

/** @import { TempUnit } from '@/redux/model/values/units' */

/** What the user has set on the device. */
export function readLocale() {
  const locales = getLocales();
  const [{ languageTag, regionCode, temperatureUnit, decimalSeparator, digitGroupingSeparator }] = locales;
  // Numbers are shown in the digits 0 to 9, so they take marks that go with those.
  const decimalMark = decimalSeparator === ',' ? ',' : '.';
  const groupMark = digitGroupingSeparator ?? '';
  return {
    /** Most wanted first. */
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: regionCode,
    tempUnit: /** @type {TempUnit} */ (temperatureUnit === 'fahrenheit' ? 'F' : 'C'),
    decimalMark,
    // In a browser, Expo gives a digit as the separator of a language with digits of its own.
    groupMark: /^[.,'’\s]?$/.test(groupMark) ? groupMark : { '.': ',', ',': '.' }[decimalMark],
    ...readCalendar(languageTag),
  };
}
