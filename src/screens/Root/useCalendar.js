import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import { dayChecked } from '@/redux/app/todaySlice';
import { today } from '@/redux/model/values/time';

/** Looks at the date once a minute, and when the app comes back: timers stand still in the background. */
export function useCalendar() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const check = () => dispatch(dayChecked(today()));
    const interval = setInterval(check, 60_000);
    const listener = AppState.addEventListener('change', check);
    return () => {
      clearInterval(interval);
      listener.remove();
    };
  }, [dispatch]);
}
