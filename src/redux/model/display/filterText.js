import { t } from '@lingui/core/macro';

import { FIELD } from '@/redux/model/records/fields';
import { BEAN_FILTERS } from '@/redux/model/records/historyFilter';
import { ENTITY_NAMES, LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { formatDay } from './dateText';
import { equipmentNameOf, nameBags } from './itemText';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Library } from '@/redux/model/records/records' */

/** @param {Pick<HistoryFilter, 'fromDay' | 'toDay'>} filter */
export function describeDays({ fromDay, toDay }) {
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
    if (!library || !item) return [filter[key] && ENTITY_NAMES[kind].title(), key];
    if (kind === 'beans')
      return [
        filter.allBags ? t`${{ name: item.name }}, all bags` : (nameBags(library.beans).get(item.id)?.name() ?? null),
        key,
        'allBags',
      ];
    return [equipmentNameOf(item.id, library[kind]), key];
  });
  for (const key of BEAN_FILTERS) {
    const value = filter[key];
    parts.push([value && `${FIELD[key].label()}: ${FIELD[key].choices?.[value]() ?? value}`, key]);
  }
  parts.push(
    [describeDays(filter), 'fromDay', 'toDay'],
    [filter.minRating && t`Overall ≥ ${{ minRating: filter.minRating }}`, 'minRating'],
    [filter.maxRating && t`Overall ≤ ${{ maxRating: filter.maxRating }}`, 'maxRating'],
    [filter.noRoaster && t`No roaster`, 'noRoaster'],
    [filter.noOrigin && t`No origin`, 'noOrigin'],
    [filter.noGrinder && t`No grinder`, 'noGrinder'],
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
