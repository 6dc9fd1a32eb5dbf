import { useState } from 'react';

import { useHistoryInfiniteQuery } from '@/redux/history/historyApi';
import { useLoadedPages } from './useLoadedPages';

/**
 * The shots that match a filter, newest first, as far as they have been loaded. Until a new filter's are read, the
 * earlier ones stay, and `shownFilter` is theirs.
 * @param {import('@/redux/model/records/historyFilter').HistoryFilter} filter
 */
export function useShotPages(filter) {
  const query = useHistoryInfiniteQuery(filter);
  const { rows, loadMore } = useLoadedPages(query);
  const [shownFilter, setShownFilter] = useState(filter);
  if (query.currentData && shownFilter !== filter) setShownFilter(filter);
  return { query, shots: query.error ? undefined : rows, shownFilter, loadMore };
}
