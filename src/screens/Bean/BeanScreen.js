import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { List } from '../../components/List';
import { PersonalBest } from '../../components/PersonalBest';
import { openItemEditor, openShotEditor } from '../../components/routes';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { GUTTER } from '../../components/theme';
import { Unloaded } from '../../components/Unloaded';
import { useDisplay } from '../../hooks/useDisplay';
import { useWhileFocused } from '../../hooks/useWhileFocused';
import { countOf } from '../../redux/model/text';
import { useBeanPageQuery } from '../../redux/shots/shotsApi';
import { BeanCharts } from './BeanCharts';
import { BeanFacts } from './BeanFacts';
import { DialInHead, DialInRow } from './DialInTable';

const HEAD_ROW = [0];

export default function BeanScreen() {
  const display = useDisplay();
  const { id } = /** @type {{ id: string }} */ (useLocalSearchParams());
  const query = useBeanPageQuery(id, useWhileFocused());
  const [isNewestFirst, setNewestFirst] = useState(false);

  if (!query.data) {
    return (
      <Screen title="Bean">
        <Unloaded query={query} missing="This bean is no longer in the library" />
      </Screen>
    );
  }
  const { bean, shots, best, gramsLogged } = query.data;

  const order = (
    <Button
      kind="plain"
      icon="swap-vertical"
      label={isNewestFirst ? 'Newest first' : 'Oldest first'}
      onPress={() => setNewestFirst(!isNewestFirst)}
    />
  );
  const header = (
    <View style={{ gap: GUTTER, paddingTop: 2, paddingBottom: 8 }}>
      <BeanFacts bean={bean} gramsLogged={gramsLogged} display={display} />
      {shots.length === 0 ? (
        <Text tone="muted">No shots yet. They will show here as charts and a table.</Text>
      ) : (
        <>
          <PersonalBest best={best} display={display} />
          <BeanCharts shots={shots} bestId={best?.id} display={display} />
          <Section title="Dial-in" action={shots.length > 1 && order}>
            <Text variant="small" tone="muted">
              {`${countOf(shots.length, 'shot')}. A tint marks a change from the shot before.`}
            </Text>
          </Section>
        </>
      )}
    </View>
  );

  const newBag = <Button grows label="New bag of this coffee" onPress={() => openItemEditor('beans', { after: id })} />;
  return (
    <Screen
      title="Bean"
      scrolls={false}
      actions={<IconButton icon="pencil-outline" name="Edit" onPress={() => openItemEditor('beans', { id })} />}
      footer={
        <Columns least={115} gap={8}>
          {newBag}
          {!bean.archived && <Button grows kind="main" label="New shot" onPress={() => openShotEditor({ bean: id })} />}
        </Columns>
      }
    >
      <List
        // The first row, null, is the table's head.
        data={shots.length === 0 ? [] : [null, ...(isNewestFirst ? [...shots].reverse() : shots)]}
        keyExtractor={(shot) => shot?.id ?? ''}
        getItemType={(shot) => (shot ? 'shot' : 'head')}
        stickyHeaderIndices={shots.length === 0 ? [] : HEAD_ROW}
        ListHeaderComponent={header}
        renderItem={({ item, index, target }) => {
          if (!item) return <DialInHead isPinned={target === 'StickyHeader'} />;
          const position = isNewestFirst ? shots.length - index : index - 1;
          return (
            <DialInRow
              shot={item}
              before={shots[position - 1]}
              number={position + 1}
              isBest={item.id === best?.id}
              display={display}
            />
          );
        }}
      />
    </Screen>
  );
}
