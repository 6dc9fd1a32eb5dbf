import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { ComparisonPanel } from '../../components/ComparisonPanel';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { ShotFigures } from '../../components/ShotFigures';
import { ShotList } from '../../components/ShotList';
import { Unloaded } from '../../components/Unloaded';
import { useDisplay } from '../../hooks/useDisplay';
import { useSearchText } from '../../hooks/useSearchText';
import { useShotPages } from '../../hooks/useShotPages';
import { NO_FILTER } from '../../redux/model/historyFilter';
import { useShotQuery } from '../../redux/shots/shotsApi';

export default function CompareScreen() {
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
      <Screen title="Compare with" footer={<Button label="Choose another shot" onPress={() => setOtherId('')} />}>
        <ShotFigures title={shot.beanName} shot={shot} display={display} />
        <ComparisonPanel
          title="vs chosen shot"
          referenceName="Chosen"
          shot={shot}
          reference={other}
          display={display}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Compare with"
      scrolls={false}
      toolbar={<SearchField {...searchText} placeholder="Search beans, notes, grind" />}
    >
      {shot && shots ? (
        <ShotList
          shots={shots.filter((each) => each.id !== id)}
          display={display}
          onPress={(chosen) => setOtherId(chosen.id)}
          onEndReached={loadMore}
          ListEmptyComponent={
            <EmptyState icon="magnify" title={search ? 'No other shot matches' : 'No other shots yet'} />
          }
        />
      ) : (
        <Unloaded query={query} missing={shot === null ? 'This shot is no longer in the log' : undefined} />
      )}
    </Screen>
  );
}
