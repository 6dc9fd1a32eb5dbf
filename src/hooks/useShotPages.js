import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useHistoryInfiniteQuery } from '../redux/history/historyApi';
import { useLoadedPages } from './useLoadedPages';

/**
 * The shots that match a filter, newest first, as far as they have been loaded.
 * @param {import('../redux/model/historyFilter').HistoryFilter} filter
 */
export function useShotPages(filter) {
  // A screen that was built ahead reads nothing until it is shown. From then on it keeps its pages, and so its place.
  const isFocused = useIsFocused();
  const [wasShown, setShown] = useState(isFocused);
  if (isFocused && !wasShown) setShown(true);
  const query = useHistoryInfiniteQuery(filter, { skip: !wasShown });
  const { rows, loadMore } = useLoadedPages(query);
  return { query, shots: query.error ? undefined : rows, loadMore };
}
