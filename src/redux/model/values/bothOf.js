/**
 * Like `Promise.all` of two, but if one fails it still waits for the other. Otherwise the other could go on using a
 * file or the database after the caller has cleaned up.
 * @template A, B
 * @param {A} first
 * @param {B} second
 */
export async function bothOf(first, second) {
  await Promise.all([first, second].map((one) => Promise.resolve(one).catch(() => {})));
  return Promise.all([first, second]);
}
