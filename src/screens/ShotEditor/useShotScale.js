import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useScale } from '@/hooks/useScale';
import { useAppSelector } from '@/hooks/useStore';

/** @param {import('@/redux/scale/feed').ScaleState} state */
export const isReady = ({ status, problem }) => status === 'connected' && !problem;

/**
 * The scale for a new shot, or null for an edit and for someone without one.
 * @param {import('@/redux/model/records/shotDraft').ShotDraft} draft
 * @param {() => void} onEnd The flow's end has stopped the timer.
 */
export function useShotScale({ isEdit, weighed }, onEnd) {
  const name = useAppSelector((state) => (isEdit ? undefined : state.scale.chosen?.name));
  const session = useScale(name !== undefined);

  const hasEnded = weighed?.hasEnded;
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    if (hasEnded) end();
  }, [hasEnded]);

  useEffect(() => {
    if (!session) return;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') session.leaveForeground();
    });
    return () => listener.remove();
  }, [session]);

  return { name, session };
}
