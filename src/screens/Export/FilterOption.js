import { t } from '@lingui/core/macro';

import { OptionRow } from '@/components/ui/Rows';
import { useMeansQuery } from '@/redux/history/historyApi';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { listFilter } from '@/redux/model/display/filterText';
import { countOf } from '@/redux/model/values/countOf';
import { joinFacts } from '@/redux/model/values/text';

/** @param {{ filter: import('@/redux/model/records/historyFilter').HistoryFilter, checked: boolean, onPress: () => void }} props */
export function FilterOption({ filter, ...option }) {
  const summary = useMeansQuery(filter).currentData;
  const library = useLibraryQuery().data;
  const detail = joinFacts(summary && countOf(summary.count, 'shots'), ...listFilter(filter, library));
  return <OptionRow title={t`Current filter`} detail={detail} {...option} />;
}
