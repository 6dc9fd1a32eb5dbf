import { plural, t } from '@lingui/core/macro';

import { withId } from '@/redux/model/values/idSets';
import { addDays, isDay } from '@/redux/model/values/time';

/**
 * @typedef {object} HistoryFilter
 * @property {string} search
 * @property {string | null} beanId
 * @property {boolean} allBags Every bag of that bean's coffee.
 * @property {string | null} roaster
 * @property {string | null} origin
 * @property {string | null} process
 * @property {string | null} roastLevel
 * @property {string | null} machineId
 * @property {string | null} grinderId
 * @property {string | null} basketId
 * @property {string | null} withTags A set of ids. A shot has to have them all.
 * @property {string | null} withoutTags
 * @property {string | null} fromDay Both ends are included.
 * @property {string | null} toDay
 * @property {number | null} minRating
 * @property {number | null} maxRating
 * @property {boolean} noRoaster These three are set from Statistics.
 * @property {boolean} noOrigin
 * @property {boolean} noGrinder
 * @property {boolean} unrated
 * @property {boolean} bestOnly
 */

/** @type {HistoryFilter} */
export const NO_FILTER = {
  search: '',
  beanId: null,
  allBags: false,
  roaster: null,
  origin: null,
  process: null,
  roastLevel: null,
  machineId: null,
  grinderId: null,
  basketId: null,
  withTags: null,
  withoutTags: null,
  fromDay: null,
  toDay: null,
  minRating: null,
  maxRating: null,
  noRoaster: false,
  noOrigin: false,
  noGrinder: false,
  unrated: false,
  bestOnly: false,
};

/**
 * The change to a filter that asks for the shots with a tag, for those without it, or with null for both.
 * @param {HistoryFilter} filter
 * @param {string} id
 * @param {boolean | null} isWith
 */
export const withTagFilter = ({ withTags, withoutTags }, id, isWith) => ({
  withTags: withId(withTags, id, isWith === true),
  withoutTags: withId(withoutTags, id, isWith === false),
});

/** The fields of a bean that a filter can name a value of. */
export const BEAN_FILTERS = /** @type {const} */ (['roaster', 'origin', 'process', 'roastLevel']);

/**
 * The ready-made date ranges. Each has a first day and no last one: where a shot was pulled, it may be tomorrow
 * already.
 * @param {string} today
 */
export const datePresets = (today) => [
  ...[1, 7, 30].map((days) => ({
    label: plural(days, { 1: 'Today', one: '# day', other: '# days' }),
    fromDay: addDays(today, 1 - days),
  })),
  { label: t`This month`, fromDay: `${today.slice(0, 7)}-01` },
  { label: t`This year`, fromDay: `${today.slice(0, 4)}-01-01` },
];

/** @param {HistoryFilter} filter */
export const isFiltering = ({ search, allBags, ...choices }) =>
  search.trim() !== '' || Object.values(choices).some(Boolean);

/** @param {HistoryFilter} filter */
export function filterError({ fromDay, toDay, minRating, maxRating }) {
  if ([fromDay, toDay].some((day) => day && !isDay(day))) return t`A date needs a year of four digits.`;
  if (fromDay && toDay && fromDay > toDay) return t`The first date is after the last date.`;
  if (minRating && maxRating && minRating > maxRating) return t`The minimum rating is above the maximum.`;
  return null;
}
