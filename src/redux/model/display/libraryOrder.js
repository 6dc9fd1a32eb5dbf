import sortBy from 'lodash/sortBy';

import { hasWords, searchWords } from '@/redux/model/values/search';
import { nameSortKey } from '@/redux/model/values/text';
import { searchTextOf, searchTextWithNotes } from './itemText';

/** @import { Bean, ItemKind, Records } from '@/redux/model/records/records' */
/** @typedef {'used' | 'name' | 'roasted' | 'rating'} LibraryOrder */

/**
 * The items that a search finds, in an order. An item that no shot uses yet counts as used when it was added.
 * @param {(Records[ItemKind] & Partial<Bean>)[]} items
 * @param {{ search: string, order: LibraryOrder, lastUseOf: (id: string) => string | null | undefined }} view
 * @returns {Records[ItemKind][]}
 */
export function arrangeItems(items, { search, order, lastUseOf }) {
  const words = searchWords(search);
  const found = items.filter((item) => hasWords(searchTextWithNotes(item), words));
  if (order === 'name') return sortBy(found, (item) => nameSortKey(searchTextOf(item)));
  return sortBy(
    found,
    (item) => (order === 'used' ? (lastUseOf(item.id) ?? item.createdAt) : (item.roastDate ?? '')),
    'createdAt',
  ).reverse();
}
