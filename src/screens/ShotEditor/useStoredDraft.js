import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { shotDraftChanged, shotDraftClosed } from '@/redux/shots/shotDraftsSlice';
import { elapsedAt, holdsTime } from '@/redux/shots/timerSlice';

/** @import { ShotDraft } from '@/redux/shots/shotDraftsSlice' */

const RUNNING_SAVE_MS = 500;

/**
 * Keeps the stored draft in step with the form and the timer, for as long as there is something to lose.
 * @param {ShotDraft} opened
 * @param {ShotDraft['changes']} changes
 * @param {boolean} isChanged
 */
export function useStoredDraft(opened, changes, isChanged) {
  const dispatch = useAppDispatch();
  const timer = useAppSelector((state) => state.timer);
  const isClosed = useRef(false);
  const hasEdits = isChanged || holdsTime(timer);

  useEffect(() => {
    function store() {
      if (isClosed.current) return;
      const reading = {
        elapsedMs: elapsedAt(timer, performance.now()),
        leftForeground: timer.leftForeground || timer.status === 'running',
      };
      dispatch(hasEdits ? shotDraftChanged({ ...opened, changes, timer: reading }) : shotDraftClosed(opened.target));
    }
    store();
    // A crash gives no notice, so a running timer is stored as it goes.
    const interval = timer.status === 'running' ? setInterval(store, RUNNING_SAVE_MS) : undefined;
    return () => clearInterval(interval);
  }, [opened, changes, hasEdits, timer, dispatch]);

  function close() {
    isClosed.current = true;
    dispatch(shotDraftClosed(opened.target));
  }

  return { hasEdits, close };
}
