import { useHistoryInfiniteQuery } from '@/redux/history/historyApi';
import { useLoadedPages } from './useLoadedPages';

/**
 * The shots that match a filter, newest first, as far as they have been loaded.
 * @param {import('@/redux/model/records/historyFilter').HistoryFilter} filter
 */
export function useShotPages(filter) {
  const query = useHistoryInfiniteQuery(filter);
  const { rows, loadMore } = useLoadedPages(query);
  return { query, shots: query.error ? undefined : rows, loadMore };
}
