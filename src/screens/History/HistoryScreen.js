import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { ShotList } from '@/components/shots/ShotList';
import { layout } from '@/components/theme/layout';
import { useIsWide } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { openRecovery, openShot } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useSearchText } from '@/hooks/useSearchText';
import { useShotPages } from '@/hooks/useShotPages';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { filterChanged, filterCleared } from '@/redux/history/filterSlice';
import { readHistoryAhead } from '@/redux/history/historyApi';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { describeFilter } from '@/redux/model/display/filterText';
import { isFiltering } from '@/redux/model/records/historyFilter';
import { FilterSheet } from './FilterSheet';
import { SelectedShots } from './SelectedShots';
import { ShotPane } from './ShotPane';
import { SummaryBar } from './SummaryBar';
import { useChosenShots } from './useChosenShots';
import { useMeans } from './useFigures';
import { useShownShot } from './useShownShot';

/** @import { NamedShot } from '@/redux/model/records/records' */

export default function HistoryScreen() {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const filter = useAppSelector((state) => state.filter);
  const { query, shots, shownFilter, loadMore } = useShotPages(filter);
  // Asked for after the rows, since they share one queue.
  const { summary, error } = useMeans(filter);
  const library = useLibraryQuery().data;
  const searchText = useSearchText(filter.search, (search) => dispatch(filterChanged({ search })));
  const [showsFilter, setShowsFilter] = useState(false);

  const choosing = useChosenShots(filter, query.fulfilledTimeStamp);
  const isWide = useIsWide();
  const hasPane = isWide && !choosing.isOn;
  // While the list is being read again, its first row may be of another filter, or deleted.
  const { id: paneId, show } = useShownShot(query.isFetching ? undefined : shots?.[0]?.id, isWide && filter);
  const shownId = hasPane ? paneId : '';

  /** @param {NamedShot} shot */
  function tapRow(shot) {
    if (choosing.isOn) choosing.toggle(shot.id);
    else if (isWide) show(shot.id);
    else openShot(shot);
  }

  const header = (
    <View style={layout.tight}>
      <View style={[layout.wrap, { rowGap: 0 }]}>
        {describeFilter(filter, library).map(({ key, label, removal }) => (
          <Chip
            key={key}
            icon="close"
            label={label}
            name={t`Remove ${label}`}
            onPress={() => dispatch(filterChanged(removal))}
          />
        ))}
      </View>
      <SummaryBar filter={filter} summary={summary} error={error} display={display} />
    </View>
  );
  const empty = isFiltering(filter) ? (
    <EmptyState icon="filter-variant" title={t`No shots match filters`}>
      <Button label={t`Clear`} onPress={() => dispatch(filterCleared())} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="coffee-outline"
      title={t`No shots yet`}
      text={t`Every shot you save on the Log tab appears here.`}
    />
  );

  return (
    <Screen
      widens
      title={t`History`}
      scrolls={false}
      actions={
        choosing.isOn ? (
          <Button kind="plain" label={t`Done`} onPress={choosing.end} />
        ) : (
          <>
            {Boolean(shots?.length) && <Button kind="plain" label={t`Select`} onPress={choosing.start} />}
            <Button kind="plain" icon="filter-variant" label={t`Filter`} onPress={() => setShowsFilter(true)} />
          </>
        )
      }
      footer={
        choosing.isOn &&
        library &&
        summary && (
          <SelectedShots
            choosing={choosing}
            total={summary.count}
            library={library}
            onDeleted={() => choosing.has(paneId) && show('')}
          />
        )
      }
      toolbar={<SearchField {...searchText} placeholder={t`Search notes, beans, equipment`} />}
    >
      {query.error ? (
        <Unloaded query={query} onOpenRecovery={openRecovery} />
      ) : (
        <View style={[layout.fill, { flexDirection: 'row' }]}>
          <View style={layout.fill}>
            <ShotList
              shots={shots ?? []}
              display={display}
              search={shownFilter.search}
              topKey={shownFilter}
              chosenId={shownId}
              isTicked={choosing.isOn ? choosing.has : undefined}
              onPress={tapRow}
              onEndReached={loadMore}
              ListHeaderComponent={header}
              ListEmptyComponent={shots && <View style={{ paddingTop: 64 }}>{empty}</View>}
            />
          </View>
          {shownId ? (
            <ShotPane key={shownId} id={shownId} onDeleted={() => show('')} />
          ) : (
            hasPane && Boolean(shots?.length) && <View style={layout.fill} />
          )}
        </View>
      )}
      {showsFilter && library && (
        <FilterSheet
          filter={filter}
          library={library}
          onDismiss={() => setShowsFilter(false)}
          onApply={async (chosen) => {
            await dispatch(readHistoryAhead(chosen));
            setShowsFilter(false);
            dispatch(filterChanged(chosen));
          }}
        />
      )}
    </Screen>
  );
}
