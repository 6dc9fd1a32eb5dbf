import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { ShotList } from '@/components/shots/ShotList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery, openShot } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useShotPages } from '@/hooks/useShotPages';
import { useAppSelector } from '@/hooks/useStore';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { listFilter } from '@/redux/model/display/filterText';
import { joinFacts } from '@/redux/model/values/text';

export default function ListedShotsScreen() {
  const display = useDisplay();
  const filter = useAppSelector((state) => state.listedShots);
  const { query, shots, shownFilter, loadMore } = useShotPages(filter);
  const header = (
    <View style={{ paddingBottom: 4 }}>
      <Text variant="strong">{joinFacts(...listFilter(filter, useLibraryQuery().data)) || t`All shots`}</Text>
    </View>
  );
  return (
    <Screen onBack={goBack} title={t`Shots`} scrolls={false}>
      {query.error ? (
        <Unloaded query={query} onOpenRecovery={openRecovery} />
      ) : (
        <ShotList
          shots={shots ?? []}
          display={display}
          search={shownFilter.search}
          topKey={shownFilter}
          onPress={openShot}
          onEndReached={loadMore}
          ListHeaderComponent={header}
          ListEmptyComponent={shots && <EmptyState icon="filter-variant" title={t`No shots match filters`} />}
        />
      )}
    </Screen>
  );
}
