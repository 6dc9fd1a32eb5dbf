import { useMemo } from 'react';

import { useHistoryInfiniteQuery } from '../redux/history/historyApi';

/**
 * The shots that match a filter, newest first, as far as they have been loaded.
 * @param {import('../redux/model/historyFilter').HistoryFilter} filter
 */
export function useShotPages(filter) {
  const query = useHistoryInfiniteQuery(filter);
  const pages = query.data?.pages;
  const shots = useMemo(() => pages?.flat(), [pages]);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  };
  return { query, shots: query.error ? undefined : shots, loadMore };
}
