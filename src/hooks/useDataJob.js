import { useEffect, useRef, useState } from 'react';

import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { loadJobs } from '@/redux/transfer/loadJobs';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

/** @import { OnProgress, Progress } from '@/redux/transfer/job/progress' */
/** @import { Jobs } from '@/redux/transfer/loadJobs' */
/** @typedef {ReturnType<typeof useDataJob>} Job */

/**
 * `useAction` for an export, import or restore, which can show progress and outlast its screen. The screen
 * shows `error` and the result. Once it is gone, a toast shows the error, or the sentence that the job returns.
 * @param {{ isIncidental?: boolean }} [options] On a screen that is for something else, the jobs' code loads
 *   only on a tap, and an error is always a toast.
 */
export function useDataJob({ isIncidental = false } = {}) {
  const dispatch = useAppDispatch();
  const action = useAction(isIncidental ? 'toast' : 'inline');
  const [progress, setProgress] = useState(/** @type {Progress | null} */ (null));
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    // Loaded ahead, since a browser opens its file chooser only right after a tap. If this fails, `run` tries again and
    // reports.
    if (!isIncidental) loadJobs().catch(() => {});
    return () => {
      isMounted.current = false;
    };
  }, [isIncidental]);

  /** @param {unknown} ending */
  function tell(ending) {
    if (!isMounted.current && typeof ending === 'string') dispatch(toastShown(ending));
  }

  /** @param {(jobs: Jobs, onProgress: OnProgress) => Promise<unknown>} job */
  const run = (job) =>
    action.run(() =>
      loadJobs()
        .then((jobs) => job(jobs, setProgress))
        .then(tell, (error) => {
          tell(describeError(error));
          throw error;
        })
        .finally(() => setProgress(null)),
    );

  return { ...action, run, progress };
}
