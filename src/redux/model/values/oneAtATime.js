/** A queue: each job starts once the one before it has ended, however that ended. */
export function oneAtATime() {
  /** @type {Promise<unknown>} */
  let last = Promise.resolve();
  /**
   * @template T
   * @param {() => Promise<T>} job
   */
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
