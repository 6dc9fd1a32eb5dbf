import { t } from '@lingui/core/macro';

import { ENTITY_NAMES, LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { joinFacts } from '@/redux/model/values/text';
import { formatDay } from './dateText';
import { describeItem } from './itemText';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Library } from '@/redux/model/records/records' */

/** @param {HistoryFilter} filter */
function describeDays({ fromDay, toDay }) {
  const [from, to] = [fromDay, toDay].map((day) => day && formatDay(day));
  if (!from) return to && t`Until ${to}`;
  if (!to) return t`From ${from}`;
  return from === to ? from : `${from} – ${to}`;
}

/**
 * The active parts of a filter, search aside, each with the keys that removing it resets.
 * @param {HistoryFilter} filter
 * @param {Library | undefined} library
 * @returns {{ label: string, keys: (keyof HistoryFilter)[] }[]}
 */
export function describeFilter(filter, library) {
  /** @type {[string | false | null | 0, ...(keyof HistoryFilter)[]][]} */
  const parts = LIBRARY_KINDS.map((kind) => {
    const key = REFERENCE_KEYS[kind];
    const item = library?.[kind].find(({ id }) => id === filter[key]);
    const hasNamesake = item && library?.[kind].some(({ id, name }) => id !== item.id && name === item.name);
    return [filter[key] && joinFacts(item?.name ?? ENTITY_NAMES[kind].title(), hasNamesake && describeItem(item)), key];
  });
  parts.push(
    [describeDays(filter), 'fromDay', 'toDay'],
    [filter.minRating && t`Overall ≥ ${{ minRating: filter.minRating }}`, 'minRating'],
    [filter.maxRating && t`Overall ≤ ${{ maxRating: filter.maxRating }}`, 'maxRating'],
    [filter.unrated && t`Unrated`, 'unrated'],
    [filter.bestOnly && t`Personal bests`, 'bestOnly'],
  );
  return parts.flatMap(([label, ...keys]) => (label ? [{ label, keys }] : []));
}

/**
 * Every active part of a filter in words, search included.
 * @param {HistoryFilter} filter
 * @param {Library | undefined} library
 */
export const listFilter = (filter, library) => [
  ...describeFilter(filter, library).map(({ label }) => label),
  ...(filter.search.trim() ? [t`Search “${{ words: filter.search.trim() }}”`] : []),
];
