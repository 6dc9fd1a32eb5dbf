/** Behind a long job of the database, a screen opens without its data. */
const LONGEST_WAIT_MS = 50;

/** By then the screen has asked for the data itself. */
const HELD_MS = 1000;

/**
 * Reads what a screen is about to show, so that it is drawn once, and not empty first.
 * @param {...any} starts Each what an endpoint's `initiate` gives.
 * @returns {import('@/redux/store').Thunk<Promise<void>>}
 */
export const readAhead =
  (...starts) =>
  async (dispatch) => {
    const queries = starts.map((start) => dispatch(start));
    const read = Promise.all(queries);
    read.then(() => setTimeout(() => queries.forEach((query) => query.unsubscribe()), HELD_MS));
    await Promise.race([read, new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS))]);
  };
