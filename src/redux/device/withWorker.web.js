import { UserError } from '@/redux/model/problems/errors';

/** @typedef {(step: import('./bytesWorker.web').Step, value?: unknown, handOver?: Transferable[]) => Promise<any>} Take */

/**
 * Gives a job a worker of its own, which takes one step at a time.
 * @template T
 * @param {(take: Take) => Promise<T>} job
 */
export function withWorker(job) {
  const worker = new Worker(new URL('./bytesWorker.web', window.location.href));
  // A worker that did not load says so once, and answers no step.
  const failure = new Promise((_, reject) => (worker.onerror = () => reject(new UserError({ code: 'appNotLoaded' }))));
  /** @type {Take} */
  const ask = (step, value, handOver = []) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data: { result, error } }) =>
        error ? reject(Object.assign(new Error(), error)) : resolve(result);
      worker.postMessage([step, value], handOver);
    });
  return job((...step) => Promise.race([ask(...step), failure])).finally(() => worker.terminate());
}
