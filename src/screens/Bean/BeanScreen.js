import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { View } from 'react-native';

import { PersonalBest } from '@/components/shots/PersonalBest';
import { GUTTER } from '@/components/theme/theme';
import { Button, IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openItemEditor, openRecovery, openShot, openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useFinishBag } from '@/hooks/useFinishBag';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { formatRecentDay } from '@/redux/model/display/dateText';
import { equipmentNameOf } from '@/redux/model/display/itemText';
import { formatCount, joinFacts } from '@/redux/model/values/text';
import { localDayOf } from '@/redux/model/values/time';
import { useBeanPageQuery } from '@/redux/shots/shotsApi';
import { BeanCharts } from './BeanCharts';
import { BeanFacts } from './BeanFacts';
import { DialInHead, DialInRow } from './DialInTable';
import { OtherBags } from './OtherBags';

const PINNED = /** @type {const} */ ({ position: 'absolute', top: 0, left: GUTTER, right: GUTTER });

export default function BeanScreen() {
  const display = useDisplay();
  const { id } = /** @type {{ id: string }} */ (useLocalSearchParams());
  const [isWhole, setWhole] = useState(false);
  const query = useBeanPageQuery({ beanId: id, isWhole }, useWhileFocused());
  const finish = useFinishBag();
  const grinders = useLibraryQuery().data?.grinders;
  const [headTop, setHeadTop] = useState(Infinity);
  const [isHeadPinned, setHeadPinned] = useState(false);
  const [isNewestFirst, setNewestFirst] = useState(false);

  if (!query.data) {
    return (
      <Screen onBack={goBack} title={t`Bean`}>
        <Unloaded query={query} missing={t`This bean is no longer in the library`} onOpenRecovery={openRecovery} />
      </Screen>
    );
  }
  const { bean, shots, best, shotCount } = query.data;
  const firstNumber = shotCount - shots.length + 1;

  const namesGrinder = uniq(shots.map(({ grinderId }) => grinderId)).filter(Boolean).length > 1;
  const order = (
    <Button
      kind="plain"
      icon="swap-vertical"
      label={isNewestFirst ? t`Newest first` : t`Oldest first`}
      onPress={() => setNewestFirst(!isNewestFirst)}
    />
  );
  const header = (
    <View
      style={{ gap: GUTTER, paddingTop: 2, paddingBottom: 8 }}
      onLayout={({ nativeEvent }) => setHeadTop(nativeEvent.layout.height)}
    >
      <BeanFacts bean={bean} doses={query.data} display={display} />
      <OtherBags bean={bean} display={display} />
      {shots.length === 0 ? (
        <Text tone="muted">{t`No shots yet. They will show here as charts and a table.`}</Text>
      ) : (
        <>
          <PersonalBest
            onRepeat={(shot) => openShotEditor({ copy: shot.id })}
            best={best}
            display={display}
            onOpen={openShot}
          />
          {firstNumber > 1 && (
            <Notice
              text={t`The charts and the table show the shots from number ${{ number: formatCount(firstNumber) }} on.`}
              action={
                <Button kind="plain" label={t`Show all`} busy={query.isFetching} onPress={() => setWhole(true)} />
              }
            />
          )}
          <BeanCharts firstNumber={firstNumber} shots={shots} bestId={best?.id} display={display} />
          <Section title={t`Dial-in`} action={shots.length > 1 && order}>
            <Footnote
              text={plural(
                { count: shotCount },
                {
                  one: '# shot. A tint marks a change from the shot before.',
                  other: '# shots. A tint marks a change from the shot before.',
                },
              )}
            />
          </Section>
        </>
      )}
    </View>
  );

  const head = shots.length > 0 && <DialInHead display={display} />;
  const newBag = (
    <Button grows label={t`New bag of this coffee`} onPress={() => openItemEditor('beans', { after: id })} />
  );
  return (
    <Screen
      onBack={goBack}
      title={t`Bean`}
      scrolls={false}
      actions={
        <>
          {!bean.archived && <Button kind="plain" label={t`Finish bag`} onPress={() => finish(bean)} />}
          <IconButton icon="pencil-outline" name={t`Edit`} onPress={() => openItemEditor('beans', { id })} />
        </>
      }
      footer={
        <Columns least={115} gap={8}>
          {newBag}
          {!bean.archived && (
            <Button grows kind="main" label={t`New shot`} onPress={() => openShotEditor({ bean: id })} />
          )}
        </Columns>
      }
    >
      <List
        data={isNewestFirst ? [...shots].reverse() : shots}
        keyExtractor={(shot) => shot.id}
        ListHeaderComponent={
          <>
            {header}
            {head}
          </>
        }
        onScroll={({ nativeEvent }) => setHeadPinned(nativeEvent.contentOffset.y > headTop)}
        renderItem={({ item, index }) => {
          const position = isNewestFirst ? shots.length - 1 - index : index;
          const above = shots[position + (isNewestFirst ? 1 : -1)];
          const startsDay = !above || localDayOf(above) !== localDayOf(item);
          return (
            <DialInRow
              shot={item}
              before={shots[position - 1]}
              number={firstNumber + position}
              isBest={item.id === best?.id}
              caption={joinFacts(
                startsDay && formatRecentDay(localDayOf(item), display),
                namesGrinder && equipmentNameOf(item.grinderId, grinders),
              )}
              display={display}
            />
          );
        }}
      />
      {/* The list's own sticky header can come too early, and cover the charts. */}
      {isHeadPinned && <View style={PINNED}>{head}</View>}
    </Screen>
  );
}
