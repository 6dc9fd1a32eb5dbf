import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';

import { FIELD } from '@/redux/model/records/fields';
import { BEAN_FILTERS, NO_FILTER, withTagFilter } from '@/redux/model/records/historyFilter';
import { ENTITY_NAMES, LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { hasId } from '@/redux/model/values/idSets';
import { formatDay } from './dateText';
import { equipmentNameOf, nameBags } from './itemText';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { Library, Tag } from '@/redux/model/records/records' */
/** @typedef {{ key: string, label: string, removal: Partial<HistoryFilter> }} FilterPart `removal` is the change that removes it. */

/** @param {Pick<HistoryFilter, 'fromDay' | 'toDay'>} filter */
export function describeDays({ fromDay, toDay }) {
  const [from, to] = [fromDay, toDay].map((day) => day && formatDay(day));
  if (!from) return to && t`Until ${to}`;
  if (!to) return t`From ${from}`;
  return from === to ? from : `${from} – ${to}`;
}

/** @param {string} tag @param {boolean} isWith */
export const describeWithTag = (tag, isWith) => (isWith ? t`With ${tag}` : t`Without ${tag}`);

/**
 * @param {HistoryFilter} filter
 * @param {Tag[]} tags
 * @returns {FilterPart[]}
 */
export const describeTagFilter = (filter, tags) =>
  [true, false].flatMap((isWith) =>
    tags
      .filter(({ id }) => hasId(isWith ? filter.withTags : filter.withoutTags, id))
      .map(({ id, name }) => ({
        key: id,
        label: describeWithTag(name, isWith),
        removal: withTagFilter(filter, id, null),
      })),
  );

/**
 * The active parts of a filter, search aside.
 * @param {HistoryFilter} filter
 * @param {Library | undefined} library
 * @returns {FilterPart[]}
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
  return [
    ...parts.flatMap(([label, ...keys]) => (label ? { key: keys[0], label, removal: pick(NO_FILTER, keys) } : [])),
    ...describeTagFilter(filter, library?.tags ?? []),
  ];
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
