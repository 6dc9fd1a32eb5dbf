/**
 * Caches a function's result for each argument, since a log repeats a few values many times. lodash's memoize takes
 * several times as long to look one up.
 * @template Key, Result
 * @param {(key: Key) => Result} work
 * @returns {(key: Key) => Result}
 */
export function onceForEach(work) {
  const results = new Map();
  return (key) => {
    const known = results.get(key);
    return known !== undefined ? known : results.set(key, work(key)).get(key);
  };
}
