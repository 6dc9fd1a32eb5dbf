import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { confirmByTouch } from '../../redux/timer/timerEffects';
import {
  elapsedAt,
  formatElapsed,
  holdsTime,
  timerPaused,
  timerReset,
  timerStarted,
  timerStopped,
} from '../../redux/timer/timerSlice';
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
  const status = { running: 'Running', paused: 'Paused', idle: hasTime ? 'Stopped' : 'Ready' }[timer.status];

  /** @param {(now: number) => import('@reduxjs/toolkit').UnknownAction} event */
  function send(event) {
    const now = performance.now();
    dispatch(event(now));
    dispatch(confirmByTouch());
    return now;
  }

  return (
    <Sheet title="Timer" onDismiss={() => onClose(isMeasured ? formatElapsed(timer.elapsedMs) : null, false)}>
      {timer.leftForeground && <Notice text="Paused: app left foreground" />}
      <Card padded>
        <View style={{ alignItems: 'center', paddingVertical: 6 }}>
          <Text variant="caption">{`Seconds · ${status}`}</Text>
          <Elapsed role="timer" aria-live="off" variant="timer" style={layout.centered} />
        </View>
      </Card>
      <Columns least={90} gap={8}>
        <Button label="Reset" disabled={!hasTime} onPress={() => send(() => timerReset())} />
        <Button label="Stop" disabled={timer.status === 'idle'} onPress={() => send(timerStopped)} />
        <Button
          label="Use time"
          disabled={!hasTime}
          onPress={() => onClose(formatElapsed(elapsedAt(timer, send(timerStopped))), true)}
        />
      </Columns>
      <Button
        kind="main"
        tall
        icon={isRunning ? 'pause' : 'play'}
        label={isRunning ? 'Pause' : 'Start'}
        onPress={() => send(isRunning ? timerPaused : timerStarted)}
      />
    </Sheet>
  );
}
