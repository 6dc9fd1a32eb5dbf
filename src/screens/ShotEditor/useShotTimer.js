import { useEffect, useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { keepScreenAwake } from '@/redux/shots/timerEffects';
import { appLeftForeground, timerReset, timerRestored } from '@/redux/shots/timerSlice';

/**
 * Ties the timer to an open editor, whether or not its sheet is showing.
 * @param {import('@/redux/shots/shotDraftsSlice').ShotDraft['timer']} stored
 */
export function useShotTimer(stored) {
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector((state) => state.timer.status === 'running');

  useLayoutEffect(() => {
    dispatch(timerRestored(stored));
    return () => void dispatch(timerReset());
  }, [stored, dispatch]);

  useEffect(() => {
    if (!isRunning) return;
    dispatch(keepScreenAwake(true));
    // iOS is `inactive` under a notification or the control centre, and the shot runs on.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') dispatch(appLeftForeground(performance.now()));
    });
    return () => {
      listener.remove();
      dispatch(keepScreenAwake(false));
    };
  }, [isRunning, dispatch]);
}
