import { useEffect, useEffectEvent } from 'react';

import { useAction } from '@/hooks/useAction';
import { useSelection } from '@/hooks/useSelection';
import { useAppDispatch } from '@/hooks/useStore';
import { readMatchingIds } from '@/redux/history/historyApi';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */

/**
 * The shots that are ticked in History. One that leaves the list leaves the selection, and one that comes later does not join it.
 * @param {HistoryFilter} filter
 * @param {number | undefined} readAt When the list was last read.
 */
export function useChosenShots(filter, readAt) {
  const dispatch = useAppDispatch();
  const choosing = useSelection(filter);
  const { run } = useAction();

  const dropUnlisted = useEffectEvent(async () => {
    const { ids } = choosing;
    if (ids.length === 0) return;
    // The list itself says why the log cannot be read.
    const listed = new Set(await dispatch(readMatchingIds(filter, ids)).catch(() => ids));
    choosing.untick(ids.filter((id) => !listed.has(id)));
  });
  useEffect(() => void dropUnlisted(), [readAt]);

  return { ...choosing, selectAll: () => run(() => dispatch(readMatchingIds(filter)).then(choosing.tick)) };
}
