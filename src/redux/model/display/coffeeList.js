// Coffees in Library: one row for all the bags of each.
import { t } from '@lingui/core/macro';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { detailsOfCoffee, groupIntoCoffees } from '@/redux/model/records/coffees';
import { countOf } from '@/redux/model/values/countOf';
import { formatNumber } from '@/redux/model/values/numbers';
import { hasWords, searchWords } from '@/redux/model/values/search';
import { formatCount, joinFacts, nameSortKey } from '@/redux/model/values/text';
import { searchTextWithNotes } from './itemText';

/** @import { Bean } from '@/redux/model/records/records' */
/** @typedef {{ shots: number, rated: number, sum: number, lastUse: string }} Ratings A bag's. */
/** @typedef {ReturnType<typeof sumUpCoffee>} Coffee */

/**
 * @param {Bean[]} bags Newest first.
 * @param {Record<string, Ratings | undefined>} ratings By the bag's id.
 */
export function sumUpCoffee(bags, ratings) {
  const used = bags.flatMap(({ id }) => ratings[id] ?? []);
  const rated = sumBy(used, 'rated');
  return {
    bags,
    details: detailsOfCoffee(bags),
    shots: sumBy(used, 'shots'),
    rated,
    mean: rated > 0 ? sumBy(used, 'sum') / rated : null,
    // A bag that no shot uses yet counts as used when it was added.
    lastUse: max(bags.map(({ id, createdAt }) => ratings[id]?.lastUse ?? createdAt)),
  };
}

/** "14 shots · Mean rating 4.2 (n = 12)". @param {Coffee} coffee */
export const describeShotsOfCoffee = ({ shots, mean, rated }) =>
  joinFacts(
    countOf(shots, 'shots'),
    mean !== null && t`Mean rating ${{ mean: formatNumber(mean, 1) }} (n = ${{ count: formatCount(rated) }})`,
  );

/**
 * A search finds a coffee by the words of any of its bags. By rating, the coffees without one come last.
 * @param {Bean[]} beans Newest first.
 * @param {Record<string, Ratings | undefined>} ratings
 * @param {{ search: string, order: import('./libraryOrder').LibraryOrder, buyAgain: boolean }} view
 */
export function arrangeCoffees(beans, ratings, { search, order, buyAgain }) {
  const words = searchWords(search);
  const coffees = groupIntoCoffees(beans)
    .filter((bags) => hasWords(bags.map(searchTextWithNotes).join('\n'), words))
    .map((bags) => sumUpCoffee(bags, ratings))
    .filter(({ details }) => details.buyAgain || !buyAgain);
  if (order === 'name') return sortBy(coffees, ({ details }) => nameSortKey(details.name));
  return order === 'rating'
    ? orderBy(coffees, [({ mean }) => mean ?? 0, 'rated', 'lastUse'], ['desc', 'desc', 'desc'])
    : orderBy(coffees, 'lastUse', 'desc');
}
