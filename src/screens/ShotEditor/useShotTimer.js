import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { appLeftForeground } from '@/redux/shots/editor/timerSlice';
import { keepScreenAwake } from '@/redux/shots/editor/timerThunks';

/** Keeps the screen awake while the timer runs, and pauses it in the background, whether or not its sheet is showing. */
export function useShotTimer() {
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector((state) => state.timer.status === 'running');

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
