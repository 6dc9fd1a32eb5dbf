import { formatDay } from './dateText';
import { describeItem } from './itemText';
import { ENTITY_NAMES, LIBRARY_KINDS, REFERENCE_KEYS } from './records';
import { joinFacts } from './text';
import { addDays, isDay } from './time';

/**
 * @typedef {object} HistoryFilter
 * @property {string} search
 * @property {string | null} beanId
 * @property {string | null} machineId
 * @property {string | null} grinderId
 * @property {string | null} basketId
 * @property {string | null} fromDay Both ends are included.
 * @property {string | null} toDay
 * @property {number | null} minRating
 * @property {number | null} maxRating
 * @property {boolean} unrated
 * @property {boolean} bestOnly
 */

/** @type {HistoryFilter} */
export const NO_FILTER = {
  search: '',
  beanId: null,
  machineId: null,
  grinderId: null,
  basketId: null,
  fromDay: null,
  toDay: null,
  minRating: null,
  maxRating: null,
  unrated: false,
  bestOnly: false,
};

/** Each value is a number of days, today included. */
export const DATE_PRESETS = [
  { label: 'Today', value: 1 },
  { label: '7 days', value: 7 },
  { label: '30 days', value: 30 },
];

/**
 * @param {number} days
 * @param {string} lastDay
 */
export const daysUpTo = (days, lastDay) => ({ fromDay: addDays(lastDay, 1 - days), toDay: lastDay });

/** @param {HistoryFilter} filter */
export const isFiltering = ({ search, ...choices }) => search.trim() !== '' || Object.values(choices).some(Boolean);

/** @param {HistoryFilter} filter */
export function filterError({ fromDay, toDay, minRating, maxRating }) {
  if ([fromDay, toDay].some((day) => day && !isDay(day))) return 'A date needs a year of four digits.';
  if (fromDay && toDay && fromDay > toDay) return 'The first date is after the last date.';
  if (minRating && maxRating && minRating > maxRating) return 'The minimum rating is above the maximum.';
  return null;
}

/** @param {HistoryFilter} filter */
function describeDays({ fromDay, toDay }) {
  if (!fromDay) return toDay && `Until ${formatDay(toDay)}`;
  if (!toDay) return `From ${formatDay(fromDay)}`;
  return fromDay === toDay ? formatDay(fromDay) : `${formatDay(fromDay)} – ${formatDay(toDay)}`;
}

/**
 * The active parts of a filter, search aside, each with the keys that removing it resets.
 * @param {HistoryFilter} filter
 * @param {import('./records').Library | undefined} library
 * @returns {{ label: string, keys: (keyof HistoryFilter)[] }[]}
 */
export function describeFilter(filter, library) {
  /** @type {[string | false | null | 0, ...(keyof HistoryFilter)[]][]} */
  const parts = LIBRARY_KINDS.map((kind) => {
    const key = REFERENCE_KEYS[kind];
    const item = library?.[kind].find(({ id }) => id === filter[key]);
    const hasNamesake = item && library?.[kind].some(({ id, name }) => id !== item.id && name === item.name);
    return [filter[key] && joinFacts(item?.name ?? ENTITY_NAMES[kind].title, hasNamesake && describeItem(item)), key];
  });
  parts.push(
    [describeDays(filter), 'fromDay', 'toDay'],
    [filter.minRating && `Overall ≥ ${filter.minRating}`, 'minRating'],
    [filter.maxRating && `Overall ≤ ${filter.maxRating}`, 'maxRating'],
    [filter.unrated && 'Unrated', 'unrated'],
    [filter.bestOnly && 'Personal bests', 'bestOnly'],
  );
  return parts.flatMap(([label, ...keys]) => (label ? [{ label, keys }] : []));
}

/**
 * Every active part of a filter in words, search included.
 * @param {HistoryFilter} filter
 * @param {import('./records').Library | undefined} library
 */
export const listFilter = (filter, library) => [
  ...describeFilter(filter, library).map(({ label }) => label),
  ...(filter.search.trim() ? [`Search “${filter.search.trim()}”`] : []),
];
