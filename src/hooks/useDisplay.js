import { useMemo } from 'react';

import { readClockStyle } from '@/redux/app/preferencesSlice';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { nameBags } from '@/redux/model/display/itemText';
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
  const { beans, events } = useLibraryQuery().data ?? {};
  return useMemo(
    () => ({
      tempUnit,
      decimals,
      today,
      bags: beans && nameBags(beans),
      events,
      uses24HourClock: dispatch(readClockStyle()),
    }),
    [tempUnit, decimals, today, beans, events, dispatch],
  );
}
