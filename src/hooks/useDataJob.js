import { useEffect, useRef, useState } from 'react';

import { describeError } from '../redux/model/errors';
import { toastShown } from '../redux/toast/toastSlice';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

/** @import { OnProgress, Progress } from '../redux/backup/progress' */

/**
 * `useAction` for an export, import or restore, which can show progress and outlast its screen.
 * The screen shows `error`; once the screen is gone, a toast does.
 */
export function useDataJob() {
  const dispatch = useAppDispatch();
  const action = useAction('inline');
  const [progress, setProgress] = useState(/** @type {Progress | null} */ (null));
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** @param {unknown} error */
  function report(error) {
    if (!isMounted.current) dispatch(toastShown(describeError(error)));
    throw error;
  }

  /** @param {(onProgress: OnProgress) => Promise<unknown>} job */
  const run = (job) =>
    action.run(() =>
      job(setProgress)
        .catch(report)
        .finally(() => setProgress(null)),
    );

  return { ...action, run, progress };
}
