import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { ComparisonPanel } from '@/components/shots/ComparisonPanel';
import { ShotFigures } from '@/components/shots/ShotFigures';
import { ShotList } from '@/components/shots/ShotList';
import { useIsWide } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Panes } from '@/components/ui/Panes';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery, openShot } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useSearchText } from '@/hooks/useSearchText';
import { useShotPages } from '@/hooks/useShotPages';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { joinFacts } from '@/redux/model/values/text';
import { useShotQuery } from '@/redux/shots/shotsApi';

export default function CompareScreen() {
  const isWide = useIsWide();
  const display = useDisplay();
  const { shot: id = '' } = /** @type {{ shot?: string }} */ (useLocalSearchParams());
  const [otherId, setOtherId] = useState('');
  const [search, setSearch] = useState('');
  const searchText = useSearchText(search, setSearch);
  const query = useShotQuery(id);
  const other = useShotQuery(otherId, { skip: !otherId }).currentData;
  const { shots, loadMore } = useShotPages(useMemo(() => ({ ...NO_FILTER, search }), [search]));
  const shot = query.data;

  if (shot && other) {
    return (
      <Screen
        widens
        onBack={goBack}
        title={t`Compare with`}
        footer={<Button label={t`Choose another shot`} onPress={() => setOtherId('')} />}
      >
        <Panes>
          <>
            <ShotFigures title={shot.beanName} shot={shot} display={display} />
            {isWide && <ShotFigures title={joinFacts(t`Chosen`, other.beanName)} shot={other} display={display} />}
          </>
          <ComparisonPanel
            title={t`vs chosen shot`}
            referenceName={t`Chosen`}
            shot={shot}
            reference={other}
            display={display}
            onOpen={openShot}
          />
        </Panes>
      </Screen>
    );
  }
  return (
    <Screen
      onBack={goBack}
      title={t`Compare with`}
      scrolls={false}
      toolbar={<SearchField {...searchText} placeholder={t`Search beans, notes, grind`} />}
    >
      {shot && shots ? (
        <ShotList
          shots={shots.filter((each) => each.id !== id)}
          display={display}
          onPress={(chosen) => setOtherId(chosen.id)}
          onEndReached={loadMore}
          ListEmptyComponent={
            <EmptyState icon="magnify" title={search ? t`No other shot matches` : t`No other shots yet`} />
          }
        />
      ) : (
        <Unloaded
          query={query}
          missing={shot === null ? t`This shot is no longer in the log` : undefined}
          onOpenRecovery={openRecovery}
        />
      )}
    </Screen>
  );
}
