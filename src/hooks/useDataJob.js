import { useEffect, useState } from 'react';

import { preloadDataJobs } from '../redux/dataJobs';
import { useAction } from './useAction';

/** @import { OnProgress, Progress } from '../redux/backup/progress' */

/**
 * `useAction` for an export, import or restore, which can take long enough to show progress.
 * @param {'toast' | 'inline'} [showsFailure]
 */
export function useDataJob(showsFailure = 'inline') {
  const action = useAction(showsFailure);
  const [progress, setProgress] = useState(/** @type {Progress | null} */ (null));
  useEffect(preloadDataJobs, []);

  /** @param {(onProgress: OnProgress) => Promise<unknown>} job */
  const run = (job) => action.run(() => job(setProgress).finally(() => setProgress(null)));

  return { ...action, run, progress };
}
