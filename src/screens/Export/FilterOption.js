import { OptionRow } from '../../components/Rows';
import { useSummaryQuery } from '../../redux/history/historyApi';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { listFilter } from '../../redux/model/historyFilter';
import { countOf, joinFacts } from '../../redux/model/text';

/** @param {{ filter: import('../../redux/model/historyFilter').HistoryFilter, checked: boolean, onPress: () => void }} props */
export function FilterOption({ filter, ...option }) {
  const summary = useSummaryQuery(filter).currentData;
  const library = useLibraryQuery().data;
  const detail = joinFacts(summary && countOf(summary.count, 'shot'), ...listFilter(filter, library));
  return <OptionRow title="Current filter" detail={detail} {...option} />;
}
