import { useEffect, useState } from 'react';

import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { elapsedAt, formatElapsed } from '@/redux/model/values/timer';

/**
 * The timer's digits: all that redraws while it runs.
 * @param {Parameters<typeof Text>[0]} props
 */
export function Elapsed(props) {
  const timer = useAppSelector((state) => state.timer);
  const [tick, setTick] = useState({ timer, digits: '' });
  useEffect(() => {
    if (timer.status !== 'running') return;
    const interval = setInterval(() => {
      const digits = formatElapsed(elapsedAt(timer, performance.now()));
      setTick((before) => (before.digits === digits && before.timer === timer ? before : { timer, digits }));
    }, 25);
    return () => clearInterval(interval);
  }, [timer]);
  return <Text {...props}>{(tick.timer === timer && tick.digits) || formatElapsed(timer.elapsedMs)}</Text>;
}
