/**
 * A log repeats few values many times, so each is worked out once. lodash's memoize takes several times as long to find one.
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
