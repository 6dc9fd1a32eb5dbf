import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { FactRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatRecipe } from '@/redux/model/display/format';
import { joinFacts } from '@/redux/model/values/text';
import { holdsTime } from '@/redux/model/values/timer';
import { markFirstDrip, pauseTimer, resetTimer, startTimer, stopTimer } from '@/redux/shots/editor/timerThunks';
import { Elapsed } from './Elapsed';
import { referencesOf } from './guideText';

/** @import { Guide } from '@/redux/shots/editor/startSql' */

export const InterruptedNotice = () => <Notice text={t`Paused: app left foreground`} />;

/**
 * The large button is always the next step of a shot, and never wipes a reading.
 * @param {object} props
 * @param {Guide} props.guide
 * @param {string | null} props.beanId
 * @param {string | undefined} props.firstDrip As the form has it, when the editor shows that field.
 * @param {() => void} props.onUse
 * @param {() => void} props.onClose
 */
export function TimerSheet({ guide, beanId, firstDrip, onUse, onClose }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const timer = useAppSelector((state) => state.timer);
  const hasTime = holdsTime(timer);

  const start = { icon: /** @type {const} */ ('play'), label: t`Start`, onPress: () => dispatch(startTimer()) };
  const pause = { icon: /** @type {const} */ ('pause'), label: t`Pause`, onPress: () => dispatch(pauseTimer()) };
  const use = { icon: /** @type {const} */ ('check'), label: t`Use time`, onPress: onUse };
  const { status, large, small } = {
    ready: { status: t`Ready`, large: start, small: pause },
    running: { status: t`Running`, large: use, small: pause },
    paused: { status: t`Paused`, large: { ...start, label: t`Resume` }, small: use },
    stopped: { status: t`Stopped`, large: use, small: start },
  }[timer.status !== 'idle' ? timer.status : hasTime ? 'stopped' : 'ready'];
  const references = referencesOf(guide, beanId);

  return (
    <Sheet title={t`Timer`} onDismiss={onClose} footer={<Button kind="main" tall {...large} />}>
      {timer.leftForeground && <InterruptedNotice />}
      <Card>
        <View style={{ alignItems: 'center', paddingVertical: 14 }}>
          <Text variant="caption">{joinFacts(t`Seconds`, status)}</Text>
          <Elapsed role="timer" aria-live="off" variant="timer" style={layout.centered} />
        </View>
        {references.shots.map(({ name, shot }) => (
          <FactRow key={name} label={name} value={formatRecipe(shot, display)} />
        ))}
      </Card>
      <Footnote text={references.source} />
      {firstDrip !== undefined && (
        <Button
          label={firstDrip ? t`First drip: ${firstDrip} s` : t`First drip`}
          disabled={timer.status !== 'running'}
          onPress={() => dispatch(markFirstDrip())}
        />
      )}
      <Columns least={84} gap={8}>
        <Button grows label={t`Reset`} disabled={!hasTime} onPress={() => dispatch(resetTimer())} />
        <Button grows label={t`Stop`} disabled={timer.status === 'idle'} onPress={() => dispatch(stopTimer())} />
        <Button grows label={small.label} disabled={!hasTime && timer.status === 'idle'} onPress={small.onPress} />
      </Columns>
    </Sheet>
  );
}
