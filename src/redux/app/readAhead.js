import { wait } from '@/redux/model/values/wait';

/** If the database is busy for longer than this, the screen opens without its data. */
const LONGEST_WAIT_MS = 50;

/** How long to wait for the other queries once the first has answered. Drawing the screen twice would take longer. */
const GRACE_MS = 12;

/** How long the results stay in the cache. By then the screen has subscribed to them itself. */
const CACHED_MS = 1000;

/**
 * Waits until one of some readings has ended, but not for so long that the tap seems lost.
 * @param {...Promise<unknown>} readings
 */
export const waitBriefly = async (...readings) => void (await Promise.race([...readings, wait(LONGEST_WAIT_MS)]));

/**
 * Reads what a screen is about to show, so that it is drawn once, and not empty first.
 * @param {...any} starts Actions from endpoints' `initiate`. The first is the query for the screen's main part.
 * @returns {import('@/redux/store').Thunk<Promise<void>>}
 */
export const readAhead =
  (...starts) =>
  async (dispatch) => {
    const queries = starts.map((start) => dispatch(start));
    const read = Promise.all(queries);
    read.then(() => wait(CACHED_MS)).then(() => queries.forEach((query) => query.unsubscribe()));
    await waitBriefly(
      read,
      queries[0].then(() => wait(GRACE_MS)),
    );
  };
