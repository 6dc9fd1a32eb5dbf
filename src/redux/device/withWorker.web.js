import { UserError } from '@/redux/model/problems/errors';

/** @typedef {(step: import('./bytesWorker.web').Step, value?: unknown, handOver?: Transferable[]) => Promise<any>} Take */

/**
 * Gives a job a worker of its own, which takes one step at a time.
 * @template T
 * @param {(take: Take) => Promise<T>} job
 */
export function withWorker(job) {
  const worker = new Worker(new URL('./bytesWorker.web', window.location.href));
  /** @type {Take} */
  const take = (step, value, handOver = []) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data: { result, error } }) =>
        error ? reject(Object.assign(new Error(), error)) : resolve(result);
      worker.onerror = () => reject(new UserError({ code: 'appNotLoaded' }));
      worker.postMessage([step, value], handOver);
    });
  return job(take).finally(() => worker.terminate());
}
