import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { joinFacts } from '@/redux/model/values/text';
import { confirmByTouch } from '@/redux/shots/timerEffects';
import {
  elapsedAt,
  formatElapsed,
  holdsTime,
  timerPaused,
  timerReset,
  timerStarted,
  timerStopped,
} from '@/redux/shots/timerSlice';
import { Elapsed } from './Elapsed';

/**
 * @param {{ onClose: (seconds: string | null, isAsked: boolean) => void }} props There are no seconds while the timer
 *   runs, or when the background cut it short. `isAsked` is for "Use time".
 */
export function TimerSheet({ onClose }) {
  const dispatch = useAppDispatch();
  const timer = useAppSelector((state) => state.timer);
  const isRunning = timer.status === 'running';
  const hasTime = holdsTime(timer);
  const isMeasured = hasTime && !isRunning && !timer.leftForeground;
  const status = { running: t`Running`, paused: t`Paused`, idle: hasTime ? t`Stopped` : t`Ready` }[timer.status];

  /** @param {(now: number) => import('@reduxjs/toolkit').UnknownAction} event */
  function send(event) {
    const now = performance.now();
    dispatch(event(now));
    dispatch(confirmByTouch());
    return now;
  }

  return (
    <Sheet title={t`Timer`} onDismiss={() => onClose(isMeasured ? formatElapsed(timer.elapsedMs) : null, false)}>
      {timer.leftForeground && <Notice text={t`Paused: app left foreground`} />}
      <Card padded>
        <View style={{ alignItems: 'center', paddingVertical: 6 }}>
          <Text variant="caption">{joinFacts(t`Seconds`, status)}</Text>
          <Elapsed role="timer" aria-live="off" variant="timer" style={layout.centered} />
        </View>
      </Card>
      <Columns least={90} gap={8}>
        <Button label={t`Reset`} disabled={!hasTime} onPress={() => send(() => timerReset())} />
        <Button label={t`Stop`} disabled={timer.status === 'idle'} onPress={() => send(timerStopped)} />
        <Button
          label={t`Use time`}
          disabled={!hasTime}
          onPress={() => onClose(formatElapsed(elapsedAt(timer, send(timerStopped))), true)}
        />
      </Columns>
      <Button
        kind="main"
        tall
        icon={isRunning ? 'pause' : 'play'}
        label={isRunning ? t`Pause` : t`Start`}
        onPress={() => send(isRunning ? timerPaused : timerStarted)}
      />
    </Sheet>
  );
}
