import { useMemo } from 'react';

import { readClockStyle } from '@/redux/app/preferencesSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/**
 * How the user wants numbers and times shown.
 * @returns {import('@/redux/model/display/format').ScreenDisplay}
 */
export function useDisplay() {
  const dispatch = useAppDispatch();
  const tempUnit = useAppSelector((state) => state.preferences.tempUnit);
  const decimals = useAppSelector((state) => state.preferences.decimals);
  const today = useAppSelector((state) => state.today);
  return useMemo(
    () => ({ tempUnit, decimals, today, uses24HourClock: dispatch(readClockStyle()) }),
    [tempUnit, decimals, today, dispatch],
  );
}
