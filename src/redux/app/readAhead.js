import { wait } from '@/redux/model/values/wait';

/** Behind a long job of the database, a screen opens without its data. */
const LONGEST_WAIT_MS = 50;

/** For the other queries, once the first is read: less than drawing the screen twice would cost. */
const GRACE_MS = 12;

/** By then the screen has asked for the data itself. */
const HELD_MS = 1000;

/**
 * Reads what a screen is about to show, so that it is drawn once, and not empty first.
 * @param {...any} starts Each what an endpoint's `initiate` gives, the screen's main part first.
 * @returns {import('@/redux/store').Thunk<Promise<void>>}
 */
export const readAhead =
  (...starts) =>
  async (dispatch) => {
    const queries = starts.map((start) => dispatch(start));
    const read = Promise.all(queries);
    read.then(() => wait(HELD_MS)).then(() => queries.forEach((query) => query.unsubscribe()));
    await Promise.race([read, queries[0].then(() => wait(GRACE_MS)), wait(LONGEST_WAIT_MS)]);
  };
