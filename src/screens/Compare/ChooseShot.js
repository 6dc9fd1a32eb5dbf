import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { ShotList } from '@/components/shots/ShotList';
import { ShotRow } from '@/components/shots/ShotRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCell, ListHeading } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useSearchText } from '@/hooks/useSearchText';
import { useShotPages } from '@/hooks/useShotPages';
import { formatPulledAt } from '@/redux/model/display/dateText';
import { bagNameOf } from '@/redux/model/display/itemText';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { searchWords } from '@/redux/model/values/search';
import { joinFacts } from '@/redux/model/values/text';
import { useShotQuery } from '@/redux/shots/shotsApi';

/** @import { NamedShot } from '@/redux/model/records/records' */

const MOST_PINNED = 3;

/**
 * The personal bests to pin: those of the shot's coffee first, then the latest.
 * @param {NamedShot | null | undefined} shot
 * @param {string} search
 */
function useBests(shot, search) {
  const beanId = shot?.beanId ?? null;
  const ofCoffee = useShotPages(
    useMemo(() => ({ ...NO_FILTER, search, bestOnly: true, beanId, allBags: true }), [search, beanId]),
  );
  const latest = useShotPages(useMemo(() => ({ ...NO_FILTER, search, bestOnly: true }), [search]));
  return uniqBy([...(ofCoffee.shots ?? []), ...(latest.shots ?? [])], 'id')
    .filter(({ id }) => id !== shot?.id)
    .slice(0, MOST_PINNED);
}

/** @param {{ id: string }} props */
export function ChooseShot({ id }) {
  const display = useDisplay();
  const [search, setSearch] = useState('');
  const searchText = useSearchText(search, setSearch);
  const query = useShotQuery(id);
  const bests = useBests(query.data, search);
  const pages = useShotPages(useMemo(() => ({ ...NO_FILTER, search }), [search]));
  const choose = (/** @type {NamedShot} */ other) =>
    router.push({ pathname: '/compare', params: { shot: id, other: other.id } });

  const pinned = bests.length > 0 && (
    <View role="region" aria-label={t`Personal bests`}>
      <ListHeading text={t`Personal bests`} />
      {bests.map((best, index) => (
        <ListCell key={best.id} isFirst={index === 0}>
          <ShotRow
            shot={best}
            caption={joinFacts(formatPulledAt(best, display), bagNameOf(best, display))}
            display={display}
            words={searchWords(search)}
            onPress={choose}
          />
        </ListCell>
      ))}
    </View>
  );
  return (
    <Screen
      onBack={goBack}
      title={t`Compare with`}
      scrolls={false}
      toolbar={<SearchField {...searchText} placeholder={t`Search notes, beans, equipment`} />}
    >
      {query.data && pages.shots ? (
        <ShotList
          shots={pages.shots.filter((each) => each.id !== id && !bests.some((best) => best.id === each.id))}
          display={display}
          search={search}
          topKey={search}
          onPress={choose}
          onEndReached={pages.loadMore}
          ListHeaderComponent={pinned || null}
          ListEmptyComponent={
            pinned ? null : (
              <EmptyState icon="magnify" title={search ? t`No other shot matches` : t`No other shots yet`} />
            )
          }
        />
      ) : (
        <Unloaded
          query={pages.query.error ? pages.query : query}
          missing={query.data === null ? t`This shot is no longer in the log` : undefined}
          onOpenRecovery={openRecovery}
        />
      )}
    </Screen>
  );
}
