import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PersonalBest } from '@/components/shots/PersonalBest';
import { layout } from '@/components/theme/layout';
import { GUTTER, useIsWide } from '@/components/theme/theme';
import { Button, IconButton } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openItemEditor, openRecovery, openShot, openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useFinishBag } from '@/hooks/useFinishBag';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { formatCount } from '@/redux/model/values/text';
import { useBeanPageQuery } from '@/redux/shots/shotsApi';
import { BagActions } from './BagActions';
import { BagFreezer } from './BagFreezer';
import { BagPhotos } from './BagPhotos';
import { BeanCharts } from './BeanCharts';
import { BeanFacts } from './BeanFacts';
import { BeanHeading } from './BeanHeading';
import { DialInList } from './DialInList';
import { OtherBags } from './OtherBags';
import { WeighDialog } from './WeighDialog';

/** A phone shows the table, the charts or the details. A tablet has the last two beside the table. */
export default function BeanScreen() {
  const display = useDisplay();
  const { id, part: firstPart = 'table' } = /** @type {{ id: string, part?: string }} */ (useLocalSearchParams());
  const [isWhole, setWhole] = useState(false);
  const query = useBeanPageQuery({ beanId: id, isWhole }, useWhileFocused());
  const finish = useFinishBag();
  const isWide = useIsWide();
  const [chosenPart, choosePart] = useState(firstPart);
  // Not within the details, which move to another column when a tablet is turned.
  const [isWeighing, setWeighing] = useState(false);

  if (!query.data) {
    return (
      <Screen onBack={goBack} title={t`Bean`}>
        <Unloaded query={query} missing={t`This bean is no longer in the library`} onOpenRecovery={openRecovery} />
      </Screen>
    );
  }
  const { bean, stock, shots, best, shotCount } = query.data;
  const hasShots = shots.length > 0;
  const part = !hasShots ? 'details' : isWide ? 'table' : chosenPart;
  const shown = { firstNumber: shotCount - shots.length + 1, bestId: best?.id, display };

  const charts = <BeanCharts bean={bean} shots={shots} {...shown} />;
  const details = (
    <>
      <BeanFacts bean={bean} doses={query.data} display={display} />
      {!bean.archived && <BagActions bean={bean} onWeigh={() => setWeighing(true)} />}
      <BagPhotos beanId={id} />
      {stock && <BagFreezer bean={bean} stock={stock} />}
      {hasShots ? (
        <PersonalBest
          onRepeat={(shot) => openShotEditor({ copy: shot.id })}
          best={best}
          display={display}
          onOpen={openShot}
        />
      ) : (
        <Text tone="muted">{t`No shots yet. They will appear here in a table and charts.`}</Text>
      )}
      <OtherBags bean={bean} display={display} />
    </>
  );
  const newBag = (
    <Button
      grows
      label={t`New bag`}
      name={t`New bag of this coffee`}
      onPress={() => openItemEditor('beans', { after: id })}
    />
  );
  return (
    <Screen
      onBack={goBack}
      title={t`Bean`}
      widens={hasShots}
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
      <View style={styles.panes}>
        <DialInList shots={part === 'table' ? shots : []} {...shown}>
          <BeanHeading bean={bean} display={display} />
          {hasShots && !isWide && (
            <Segments
              label={t`Show`}
              options={[
                { value: 'table', label: t`Dial-in` },
                { value: 'charts', label: t`Charts` },
                { value: 'details', label: t`Details` },
              ]}
              value={part}
              onChange={choosePart}
            />
          )}
          {shown.firstNumber > 1 && part !== 'details' && (
            <Notice
              text={t`The charts and the table show the shots from number ${{ number: formatCount(shown.firstNumber) }} on.`}
              action={
                <Button kind="plain" label={t`Show all`} busy={query.isFetching} onPress={() => setWhole(true)} />
              }
            />
          )}
          {part === 'charts' && charts}
          {part === 'details' && details}
        </DialInList>
        {hasShots && isWide && (
          <ScrollView style={layout.fill} contentContainerStyle={styles.beside} keyboardShouldPersistTaps="handled">
            {charts}
            {details}
          </ScrollView>
        )}
      </View>
      {isWeighing && (
        <WeighDialog bean={bean} hasPortions={Boolean(stock?.portions.length)} onClose={() => setWeighing(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  beside: { gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 24 },
});
