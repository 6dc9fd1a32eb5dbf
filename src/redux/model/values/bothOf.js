/**
 * As `Promise.all`, but a failure waits for the other one, which so does nothing after its job has been cleared away.
 * @template A, B
 * @param {A} first
 * @param {B} second
 */
export const bothOf = (first, second) => Promise.allSettled([first, second]).then(() => Promise.all([first, second]));
