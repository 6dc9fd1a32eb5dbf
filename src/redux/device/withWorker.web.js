import { UserError } from '@/redux/model/problems/errors';

/** @typedef {(step: import('./bytesWorker.web').Step, value?: unknown, handOver?: Transferable[]) => Promise<any>} Take */

/** Starting a worker takes longer than writing a photo, so one waits this long for the next job. */
const SPARE_MS = 1000;

/** A worker seldom collects the bytes that it was handed, so it is replaced after this many. */
const MOST_BYTES = 4_000_000;

/** @type {{ started: ReturnType<typeof startWorker>, timeout: ReturnType<typeof setTimeout> } | null} */
let spare = null;

function startWorker() {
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
  let bytes = 0;
  /** @type {Take} */
  const take = (step, value, handOver) => {
    if (value instanceof Uint8Array) bytes += value.length;
    return Promise.race([ask(step, value, handOver), failure]);
  };
  return { take, isSpent: () => bytes > MOST_BYTES, end: () => worker.terminate() };
}

function takeSpare() {
  const taken = spare;
  spare = null;
  clearTimeout(taken?.timeout);
  return taken?.started;
}

/**
 * Gives a job a worker to itself, which takes one step at a time.
 * @template T
 * @param {(take: Take) => Promise<T>} job
 */
export async function withWorker(job) {
  const started = takeSpare() ?? startWorker();
  const result = await job(started.take).catch((error) => {
    started.end();
    throw error;
  });
  if (spare || started.isSpent()) started.end();
  else spare = { started, timeout: setTimeout(() => takeSpare()?.end(), SPARE_MS) };
  return result;
}
