// A filter as the WHERE clause of a query over `shots`.
import { placesOfWord } from '@/redux/database/searchText';
import { LISTED } from '@/redux/database/tables';
import { selectItems } from '@/redux/library/librarySql';
import { searchTextWithNotes } from '@/redux/model/display/itemText';
import { bagsOfCoffee, valueKey } from '@/redux/model/records/coffees';
import { BEAN_FILTERS } from '@/redux/model/records/historyFilter';
import { LIBRARY_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { hasWords, searchWords, spellingsOf } from '@/redux/model/values/search';
import { addDays, fromWallClock } from '@/redux/model/values/time';
import { selectTagConditions, selectTagPlaces } from './tagFilterSql';

/** @import { Params, Sql } from '@/redux/database/database' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { LibraryItem, LibraryKind } from '@/redux/model/records/records' */
/** @typedef {[condition: string, ...params: Params]} Condition */

/** @param {string} day */
const deviceMidnight = (day) => fromWallClock(`${day}T00:00`).pulledAt;

/**
 * @param {HistoryFilter} filter
 * @returns {Condition[]}
 */
function conditionsOf(filter) {
  const { fromDay, toDay, minRating, maxRating } = filter;
  /** @type {Condition[]} */
  const conditions = [];
  for (const key of Object.values(REFERENCE_KEYS)) {
    if (filter[key] && !(key === 'beanId' && filter.allBags)) conditions.push([`${key} = ?`, filter[key]]);
  }
  // The first bound of each pair is a day wider and lets the index narrow the search. localDay is
  // null for a shot without an offset, which goes by the device's zone.
  if (fromDay) {
    conditions.push([
      'pulledAt >= ? AND coalesce(localDay >= ?, pulledAt >= ?)',
      addDays(fromDay, -1),
      fromDay,
      deviceMidnight(fromDay),
    ]);
  }
  if (toDay) {
    conditions.push([
      'pulledAt < ? AND coalesce(localDay <= ?, pulledAt < ?)',
      addDays(toDay, 2),
      toDay,
      deviceMidnight(addDays(toDay, 1)),
    ]);
  }
  if (minRating) conditions.push(['overall >= ?', minRating]);
  if (maxRating) conditions.push(['overall <= ?', maxRating]);
  if (filter.noGrinder) conditions.push(['grinderId IS NULL']);
  if (filter.unrated) conditions.push(['overall IS NULL']);
  if (filter.bestOnly) conditions.push(['isPersonalBest = 1']);
  return conditions;
}

/**
 * @param {LibraryKind} kind
 * @param {{ id: string }[]} items
 * @returns {Condition}
 */
const amongItems = (kind, items) => [`${REFERENCE_KEYS[kind]} IN ${LISTED}`, JSON.stringify(items.map(({ id }) => id))];

/**
 * The bean fields that the filter restricts, either to a value or to being blank.
 * @param {HistoryFilter} filter
 */
const filteredBeanFields = (filter) =>
  BEAN_FILTERS.filter(
    (key) => filter[key] || (key === 'roaster' && filter.noRoaster) || (key === 'origin' && filter.noOrigin),
  );

/**
 * The conditions on beans, equipment and tags. There are few of those, so they are matched in JavaScript, the way the
 * pickers' search does it.
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @returns {Promise<Condition[]>}
 */
async function selectItemConditions(sql, filter) {
  const library = await selectItems(sql);
  const conditions = filteredBeanFields(filter).map((key) =>
    amongItems(
      'beans',
      library.beans.filter((bean) => valueKey(bean[key]) === valueKey(filter[key])),
    ),
  );
  if (filter.beanId && filter.allBags) conditions.push(amongItems('beans', bagsOfCoffee(filter.beanId, library.beans)));
  for (const word of searchWords(filter.search)) {
    const inItems = LIBRARY_KINDS.flatMap((kind) => {
      const found = /** @type {LibraryItem[]} */ (library[kind]).filter((item) =>
        hasWords(searchTextWithNotes(item), [word]),
      );
      return found.length > 0 ? [amongItems(kind, found)] : [];
    });
    const places = [
      ...spellingsOf(word).flatMap(placesOfWord),
      ...inItems,
      ...(await selectTagPlaces(sql, word, library.tags)),
    ];
    conditions.push([`(${places.map(([condition]) => condition).join(' OR ')})`, ...places.map(([, param]) => param)]);
  }
  return conditions;
}

/**
 * @param {Sql} sql
 * @param {HistoryFilter} filter
 * @param {Condition[]} [more]
 */
export async function whereOf(sql, filter, more = []) {
  const needsLibrary = filter.allBags || filter.search.trim() !== '' || filteredBeanFields(filter).length > 0;
  const conditions = [
    ...conditionsOf(filter),
    ...(needsLibrary ? await selectItemConditions(sql, filter) : []),
    ...(await selectTagConditions(sql, filter)),
    ...more,
  ];
  return {
    where: conditions.length ? `WHERE ${conditions.map(([condition]) => condition).join(' AND ')}` : '',
    params: conditions.flatMap(([, ...params]) => params),
  };
}
