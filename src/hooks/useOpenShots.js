import { router } from 'expo-router';

import { shotsListed } from '@/redux/history/filterSlice';
import { useAppDispatch } from './useStore';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/** Returns a way to open a list of the shots that match a filter. */
export function useOpenShots() {
  const dispatch = useAppDispatch();
  return (/** @type {HistoryFilter} */ filter) => {
    dispatch(shotsListed(filter));
    router.navigate('/shots');
  };
}
