/**
 * As `Promise.all`, but a failure waits for the other one, which so does nothing after its job has been cleared away.
 * @template A, B
 * @param {A} first
 * @param {B} second
 */
export async function bothOf(first, second) {
  await Promise.all([first, second].map((one) => Promise.resolve(one).catch(() => {})));
  return Promise.all([first, second]);
}
