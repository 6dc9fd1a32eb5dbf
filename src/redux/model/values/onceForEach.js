/**
 * Caches a function's result for each argument, since a log repeats a few values many times. lodash's memoize takes
 * several times as long to look one up.
 * @template Key, Result
 * @param {(key: Key) => Result} work
 * @param {number} [most] With this many results, it starts afresh. A cache that outlives a file needs that.
 * @returns {(key: Key) => Result}
 */
export function onceForEach(work, most = Infinity) {
  const results = new Map();
  return (key) => {
    const known = results.get(key);
    if (known !== undefined) return known;
    if (results.size >= most) results.clear();
    return results.set(key, work(key)).get(key);
  };
}
