import { useWhileFocused } from '@/hooks/useWhileFocused';

/**
 * Figures of a filter's shots. Behind another screen the last ones stay; in front, another filter's must not.
 * @param {typeof import('@/redux/history/historyApi').useSummaryQuery | typeof import('@/redux/history/historyApi').useMeansQuery} useQuery
 * @param {import('@/redux/model/records/historyFilter').HistoryFilter} filter
 */
export function useFigures(useQuery, filter) {
  const focus = useWhileFocused();
  const { data, currentData, error } = useQuery(filter, focus);
  return { summary: focus.skip ? data : currentData, error };
}
