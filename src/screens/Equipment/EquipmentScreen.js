import { t } from '@lingui/core/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import sumBy from 'lodash/sumBy';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { GUTTER } from '@/components/theme/theme';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Footnote } from '@/components/ui/Footnote';
import { List, ListCell } from '@/components/ui/List';
import { LinkRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Stamp } from '@/components/ui/Stamp';
import { Heading, Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openItemEditor, openRecovery } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useOpenShots } from '@/hooks/useOpenShots';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useEquipmentPageQuery } from '@/redux/library/libraryApi';
import { formatDay } from '@/redux/model/display/dateText';
import { describeItem } from '@/redux/model/display/itemText';
import { wordsFor } from '@/redux/model/display/kindWords';
import { describeMissingDoses, formatCoffeeWeight } from '@/redux/model/display/doseText';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { ENTITY_NAMES, EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { countOf } from '@/redux/model/values/countOf';
import { formatCount, joinFacts } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { Events } from './Events';
import { Upkeep } from './Upkeep';

/** @import { EquipmentKey, ServedBean } from '@/redux/library/equipmentSql' */

/** @param {{ page: NonNullable<ReturnType<typeof useEquipmentPageQuery>['data']> }} props */
function EquipmentFacts({ page: { item, beans, first, last } }) {
  return (
    <Card>
      <View style={[layout.tight, { padding: 14 }]}>
        <View style={layout.spread}>
          <Heading variant="title" style={layout.shrink}>
            {item.name}
          </Heading>
          {item.archived && <Stamp label={t`Archived`} />}
        </View>
        <Footnote text={describeItem({ ...item, archived: false })} />
      </View>
      <Facts
        least={130}
        facts={[
          [t`Shots`, formatCount(sumBy(beans, 'shots'))],
          [
            t`Coffee`,
            [formatCoffeeWeight(sumBy(beans, 'grams')), describeMissingDoses(sumBy(beans, 'withoutDose'))]
              .filter(Boolean)
              .join('\n'),
          ],
          [t`First use`, first ? formatDay(localDayOf(first)) : null],
          [t`Last use`, last ? formatDay(localDayOf(last)) : null],
        ]}
        notes={item.notes}
      />
    </Card>
  );
}

/** @param {ServedBean} served */
const describeUse = ({ shots, latestSetting, bestSetting }) =>
  joinFacts(
    countOf(shots, 'shots'),
    latestSetting && t`Latest setting ${latestSetting}`,
    bestSetting && t`Personal best ${bestSetting}`,
  );

/** @param {EquipmentKey} key */
function EquipmentPage({ kind, id }) {
  const listShots = useOpenShots();
  const display = useDisplay();
  const query = useEquipmentPageQuery({ kind, id }, useWhileFocused());
  const title = ENTITY_NAMES[kind].title();
  const page = query.error ? null : query.data;
  if (!page) {
    return (
      <Screen onBack={goBack} title={title}>
        <Unloaded query={query} missing={wordsFor(kind).gone} onOpenRecovery={openRecovery} />
      </Screen>
    );
  }

  /** @param {string} beanId */
  const openShots = (beanId) => listShots({ ...NO_FILTER, beanId, [REFERENCE_KEYS[kind]]: id });
  const header = (
    <View style={{ gap: GUTTER, paddingTop: 2, paddingBottom: 8 }}>
      <EquipmentFacts page={page} />
      <Upkeep kind={kind} id={id} events={page.events} />
      <Events kind={kind} id={id} events={page.events} />
      {page.beans.length > 0 ? (
        <Heading>{t`Beans used`}</Heading>
      ) : (
        <Text tone="muted">{t`Not used in any shots yet.`}</Text>
      )}
    </View>
  );
  return (
    <Screen
      onBack={goBack}
      title={title}
      scrolls={false}
      actions={<IconButton icon="pencil-outline" name={t`Edit`} onPress={() => openItemEditor(kind, { id })} />}
    >
      <List
        data={page.beans}
        keyExtractor={({ beanId }) => beanId}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0}>
            <LinkRow
              title={display.bags?.get(item.beanId)?.name() ?? ''}
              detail={describeUse(item)}
              onPress={() => openShots(item.beanId)}
            />
          </ListCell>
        )}
      />
    </Screen>
  );
}

export default function EquipmentScreen() {
  const params = /** @type {{ kind: string, id: string }} */ (useLocalSearchParams());
  const kind = EQUIPMENT_KINDS.find((each) => each === params.kind);
  return kind ? <EquipmentPage kind={kind} id={params.id} /> : <Redirect href="/library" />;
}
