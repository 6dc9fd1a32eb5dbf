import { useEffect, useRef } from 'react';

import { useDataJob } from '@/hooks/useDataJob';

/** @import { ReadableFile } from '@/redux/transfer/import/openImport' */

/**
 * Runs the screen's jobs, and closes the open file when another takes its place, or once the screen is left and its
 * last job has ended.
 */
export function useOpenFile() {
  const job = useDataJob();
  const open = useRef({ file: /** @type {ReadableFile | null} */ (null), jobs: Promise.resolve() });
  useEffect(() => {
    const { current } = open;
    return () => void current.jobs.then(() => current.file?.close());
  }, []);

  /** @type {typeof job.run} */
  function run(work) {
    const { jobs } = open.current;
    const running = job.run(work);
    open.current.jobs = running.then(() => jobs);
    return running;
  }

  /** @param {ReadableFile | null} next */
  async function setOpenFile(next) {
    const { file } = open.current;
    open.current.file = next;
    await file?.close();
  }

  return { job: { ...job, run }, setOpenFile };
}
