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
    // A browser opens its file chooser only just after a tap. If this fails, `run` tries again and reports.
    loadJobs().catch(() => {});
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** @param {unknown} error */
  function report(error) {
    if (!isMounted.current) dispatch(toastShown(describeError(error)));
    throw error;
  }

  /** @param {(jobs: Jobs, onProgress: OnProgress) => Promise<unknown>} job */
  const run = (job) =>
    action.run(() =>
      loadJobs()
        .then((jobs) => job(jobs, setProgress))
        .catch(report)
        .finally(() => setProgress(null)),
    );

  return { ...action, run, progress };
}
