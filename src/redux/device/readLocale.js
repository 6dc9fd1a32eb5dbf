import { getLocales } from 'expo-localization';

import { readCalendar } from './readCalendar';

/** @import { TempUnit } from '@/redux/model/values/units' */

/** What the user has set on the device. */
export function readLocale() {
  const locales = getLocales();
  const [{ languageTag, regionCode, temperatureUnit, decimalSeparator, digitGroupingSeparator }] = locales;
  return {
    /** Most wanted first. */
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    region: regionCode,
    tempUnit: /** @type {TempUnit} */ (temperatureUnit === 'fahrenheit' ? 'F' : 'C'),
    // Number fields accept only these two marks, so any other becomes a dot.
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    groupMark: digitGroupingSeparator ?? '',
    ...readCalendar(languageTag),
  };
}
