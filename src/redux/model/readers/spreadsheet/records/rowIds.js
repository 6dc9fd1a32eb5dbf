// The id of a row that has none. Users' logs hold these ids, so how they are made never changes.

import { nameKey } from '@/redux/model/readers/foreign/libraryMatcher';
import { stableId } from '@/redux/model/values/ids';
import { onceForEach } from '@/redux/model/values/onceForEach';

/** @import { Fitted } from '@/redux/model/readers/foreign/foreignValues' */
/** @import { Clock } from '@/redux/model/readers/spreadsheet/notation/dates' */
/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */

/**
 * Counts how often each key was seen before.
 * @returns {(key: string) => number}
 */
export function createCounter() {
  const counts = new Map();
  return (key) => counts.set(key, (counts.get(key) ?? -1) + 1).get(key);
}

/**
 * A value without the places that a spreadsheet drops or adds on saving.
 * @param {Fitted | undefined} fitted
 */
function roughly(fitted) {
  const value = fitted?.inId ?? fitted?.value ?? '';
  const number = value === '' ? NaN : Number(value);
  return Number.isNaN(number) ? nameKey(String(value)) : Math.round(number * 10);
}

/**
 * From when, which bean and the numbers, so that it outlasts another spelling, new rows and a reworded note.
 * @returns {(when: string, clock: Clock | null, bean: string, values: Values) => string} For the rows of one file, oldest first.
 */
export function createRowIds() {
  const countTwins = createCounter();
  const [keyOf, rough] = [onceForEach(nameKey), onceForEach(roughly)];
  return (when, clock, bean, { doseG, yieldG, timeS, grindSetting }) => {
    const content = `${when} ${clock?.time.slice(0, 5) ?? ''}|${keyOf(bean)}|${rough(doseG)}|${rough(yieldG)}|${rough(timeS)}|${rough(grindSetting)}`;
    return stableId(`${content}|${countTwins(content)}`);
  };
}
