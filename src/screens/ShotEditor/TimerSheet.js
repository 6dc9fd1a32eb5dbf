import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { TOUCH } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { FactRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { useScaleState } from '@/hooks/useScale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { listRecipeFigures } from '@/redux/model/display/bagRecipe';
import { formatRecipe } from '@/redux/model/display/format';
import { joinFacts } from '@/redux/model/values/text';
import { holdsTime } from '@/redux/model/values/timer';
import { markFirstDrip, pauseTimer, resetTimer, startTimer, stopTimer } from '@/redux/shots/editor/timerThunks';
import { Elapsed } from './Elapsed';
import { GrowingCurve } from './GrowingCurve';
import { referencesOf } from './guideText';
import { ScaleFigures } from './ScaleFigures';
import { ScaleNotices } from './ScaleNotices';
import { isReady } from './useShotScale';

/** @import { Guide } from '@/redux/shots/editor/startSql' */

export const InterruptedNotice = () => <Notice text={t`Paused: app left foreground`} />;

/**
 * The large button is always the next step of a shot, and never wipes a reading. The other steps are links, and show
 * only while they can be taken.
 * @param {object} props
 * @param {Guide} props.guide
 * @param {string | null} props.beanId
 * @param {number | null} props.doseG For the yield that the bag's recipe gives.
 * @param {string | undefined} props.firstDrip As the form has it, when the editor shows that field.
 * @param {import('@/redux/scale/session').ScaleSession | null} props.scale
 * @param {() => void} props.onUse
 * @param {() => void} props.onClose
 */
export function TimerSheet({ guide, beanId, doseG, firstDrip, scale, onUse, onClose }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const timer = useAppSelector((state) => state.timer);
  const isWeighed = useAppSelector(({ editor }) => editor?.draft.weighed !== undefined);
  const isConnected = useScaleState(scale, isReady);
  const showsScale = scale && (holdsTime(timer) ? isWeighed : isConnected);

  const start = { icon: /** @type {const} */ ('play'), label: t`Start`, onPress: () => dispatch(startTimer()) };
  const use = { icon: /** @type {const} */ ('check'), label: t`Use time`, onPress: onUse };
  const pause = { label: t`Pause`, onPress: () => dispatch(pauseTimer()) };
  const stop = { label: t`Stop`, onPress: () => dispatch(stopTimer()) };
  const reset = { label: t`Reset`, onPress: () => dispatch(resetTimer()) };
  const state = timer.status !== 'idle' ? timer.status : holdsTime(timer) ? 'stopped' : 'ready';
  const { status, next, others } = {
    ready: { status: t`Ready`, next: start, others: [] },
    running: { status: t`Running`, next: use, others: [pause, stop] },
    paused: { status: t`Paused`, next: { ...start, label: t`Resume` }, others: [use, stop] },
    stopped: { status: t`Stopped`, next: use, others: [reset, start] },
  }[state];
  const nextButton = (
    <Button kind="main" tall {...next}>
      {state === 'running' && (
        <Text variant="small" tone="onAction" style={styles.hint}>{t`Stops the timer and fills in Time`}</Text>
      )}
    </Button>
  );
  const references = referencesOf(guide, beanId);
  const bean = display.bags?.get(beanId ?? '')?.bean;
  const recipe = bean && joinFacts(...listRecipeFigures(bean, display, doseG));

  return (
    <Sheet title={t`Timer`} onDismiss={onClose} footer={nextButton}>
      {timer.leftForeground && <InterruptedNotice />}
      <ScaleNotices scale={scale} />
      <Card>
        <View style={{ alignItems: 'center', paddingVertical: showsScale ? 6 : 14 }}>
          <Text variant="caption">{joinFacts(t`Seconds`, status)}</Text>
          <Elapsed role="timer" aria-live="off" variant="timer" style={layout.centered} />
        </View>
        {showsScale && <ScaleFigures scale={scale} doseG={doseG} />}
        {showsScale && <GrowingCurve references={references.shots} />}
        {recipe ? <FactRow label={t`Recipe`} value={recipe} /> : null}
        {references.shots.map(({ name, shot }) => (
          <FactRow key={name} label={name} value={formatRecipe(shot, display)} />
        ))}
      </Card>
      <Footnote text={references.source} />
      {scale && holdsTime(timer) && !isWeighed && (
        <Footnote text={t`The scale gave no weight at Start, so this shot is not weighed.`} />
      )}
      {firstDrip !== undefined && (
        <Button
          label={firstDrip ? t`First drip: ${firstDrip} s` : t`First drip`}
          disabled={timer.status !== 'running'}
          onPress={() => dispatch(markFirstDrip())}
        />
      )}
      <View style={[layout.wrap, styles.others, state === 'stopped' && styles.apart]}>
        {others.map(({ label, onPress }, index) => (
          <Button key={index} kind="plain" label={label} onPress={onPress} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { width: '100%', textAlign: 'center' },
  // The row keeps its height when it is empty, so that the digits stay where they are.
  others: { minHeight: TOUCH, marginVertical: -8, justifyContent: 'center' },
  // Reset and Start wipe the reading, so neither appears where Stop was just tapped.
  apart: { justifyContent: 'space-between' },
});
