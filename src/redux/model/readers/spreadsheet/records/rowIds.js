// The id of a row that has none. Users' logs hold these ids, so how they are made never changes.

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { stableId } from '@/redux/model/values/ids';
import { onceForEach } from '@/redux/model/values/onceForEach';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Clock } from '@/redux/model/readers/spreadsheet/notation/dates' */
/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */

/**
 * Counts how often each key has occurred before.
 * @returns {(key: string) => number}
 */
export function createCounter() {
  const counts = new Map();
  return (key) => counts.set(key, (counts.get(key) ?? -1) + 1).get(key);
}

/**
 * A value rounded to one decimal, because saving a spreadsheet can drop or add further ones.
 * @param {Fitted | undefined} fitted
 */
function roughly(fitted) {
  const value = fitted?.inId ?? fitted?.value ?? '';
  const number = value === '' ? NaN : Number(value);
  return Number.isNaN(number) ? nameKey(String(value)) : Math.round(number * 10);
}

/**
 * An id is made of the date, the bean and the figures, so it survives another date format, new rows and an edited note.
 * @returns {(when: string, clock: Clock | null, bean: string, values: Values) => string} For the rows of one file, oldest first.
 */
export function createRowIds() {
  const countEqualRows = createCounter();
  const [keyOf, rough] = [onceForEach(nameKey), onceForEach(roughly)];
  return (when, clock, bean, { doseG, yieldG, timeS, grindSetting }) => {
    const content = `${when} ${clock?.time.slice(0, 5) ?? ''}|${keyOf(bean)}|${rough(doseG)}|${rough(yieldG)}|${rough(timeS)}|${rough(grindSetting)}`;
    return stableId(`${content}|${countEqualRows(content)}`);
  };
}
