import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { View } from 'react-native';

import { WithThumbnail } from '@/components/photos/WithThumbnail';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { List, ListCell } from '@/components/ui/List';
import { LinkRow, SwitchRow } from '@/components/ui/Rows';
import { Unloaded } from '@/components/ui/Unloaded';
import { openCoffee, openRecovery } from '@/hooks/routes';
import { useThumbnails } from '@/hooks/usePhotos';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { arrangeCoffees, describeShotsOfCoffee } from '@/redux/model/display/coffeeList';
import { FIELD } from '@/redux/model/records/fields';
import { countOf } from '@/redux/model/values/countOf';
import { joinFacts, joinLines } from '@/redux/model/values/text';
import { useRatingsQuery } from '@/redux/shots/coffeeApi';
import { Padded } from './Padded';

/**
 * One row for each coffee, whether its bags are in use or archived.
 * @param {{ beans: import('@/redux/model/records/records').Bean[], view: import('./ViewChoices').LibraryView, onChange: (changes: { buyAgain: boolean }) => void }} props
 */
export function CoffeeList({ beans, view: { search, order, buyAgain }, onChange }) {
  const query = useRatingsQuery(undefined, useWhileFocused());
  const thumbnailOf = useThumbnails();
  const ratings = query.data;
  const coffees = useMemo(
    () => ratings && arrangeCoffees(beans, ratings, { search, order, buyAgain }),
    [beans, ratings, search, order, buyAgain],
  );
  if (!coffees || query.error)
    return (
      <Padded>
        <Unloaded query={query} onOpenRecovery={openRecovery} />
      </Padded>
    );
  const filter = (
    <View style={{ marginBottom: 8 }}>
      <Card>
        <SwitchRow title={t`Only “Buy again”`} value={buyAgain} onChange={(isOn) => onChange({ buyAgain: isOn })} />
      </Card>
    </View>
  );
  if (coffees.length === 0)
    return (
      <Padded>
        {filter}
        {search ? (
          <EmptyState icon="magnify" title={t`Nothing matches`} />
        ) : (
          <EmptyState
            icon="seed-outline"
            title={t`No coffee is marked`}
            text={t`“Buy again” is on each coffee’s page.`}
          />
        )}
      </Padded>
    );
  return (
    <List
      data={coffees}
      ListHeaderComponent={filter}
      topKey={[search, order, buyAgain].join()}
      keyExtractor={({ details }) => details.id}
      renderItem={({ item, item: { details, bags }, index }) => (
        <ListCell isFirst={index === 0}>
          <WithThumbnail {...thumbnailOf(...bags)}>
            <LinkRow
              title={details.name}
              detail={joinLines(
                joinFacts(details.roaster, countOf(bags.length, 'bags'), details.buyAgain && FIELD.buyAgain.label()),
                details.flavours,
                describeShotsOfCoffee(item),
              )}
              onPress={() => openCoffee(details)}
            />
          </WithThumbnail>
        </ListCell>
      )}
    />
  );
}
