import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useMeansQuery, useSummaryQuery } from '@/redux/history/historyApi';

/** @import { Summary } from '@/redux/history/historySql' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/**
 * Behind another screen the last figures stay; in front, another filter's must not.
 * @param {{ data?: Summary, currentData?: Summary, error?: unknown }} query
 * @param {{ skip: boolean }} focus
 */
const figuresOf = ({ data, currentData, error }, { skip }) => ({ summary: skip ? data : currentData, error });

/** @param {HistoryFilter} filter */
export function useMeans(filter) {
  const focus = useWhileFocused();
  return figuresOf(useMeansQuery(filter, focus), focus);
}

/** @param {HistoryFilter} filter */
export function useSummary(filter) {
  const focus = useWhileFocused();
  return figuresOf(useSummaryQuery(filter, focus), focus);
}
