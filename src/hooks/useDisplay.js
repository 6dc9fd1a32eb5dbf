import { useMemo } from 'react';

import { useLibraryQuery } from '@/redux/library/libraryApi';
import { nameBags } from '@/redux/model/display/itemText';
import { tagNamesOf } from '@/redux/model/display/tagText';
import { useAppSelector } from './useStore';

/**
 * How the user wants numbers and times shown.
 * @returns {import('@/redux/model/display/format').ScreenDisplay}
 */
export function useDisplay() {
  const tempUnit = useAppSelector((state) => state.preferences.tempUnit);
  const decimals = useAppSelector((state) => state.preferences.decimals);
  const today = useAppSelector((state) => state.today);
  const { beans, events, tags } = useLibraryQuery().data ?? {};
  return useMemo(
    () => ({
      tempUnit,
      decimals,
      today,
      bags: beans && nameBags(beans),
      events,
      tagNames: tagNamesOf(tags),
    }),
    [tempUnit, decimals, today, beans, events, tags],
  );
}
