import { readAhead } from './readAhead';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const done = () => Object.assign(Promise.resolve(), { unsubscribe: jest.fn() });
const endless = () => new Promise(() => {});

test.each([
  ['all is read', [done(), done()], 0],
  ['only its main part is read', [done(), endless()], 12],
  ['nothing is read', [endless(), endless()], 50],
])('a screen opens when %s', async (_, queries, waitedMs) => {
  const start = Date.now();
  const opened = readAhead(...queries)((query) => query).then(() => Date.now() - start);
  await jest.advanceTimersByTimeAsync(100);
  expect(await opened).toBe(waitedMs);
});
