// A test's app is never closed. Its timers, such as that of the automatic copy, would fire during the next test file.
const pending = new Set();
const { setTimeout: start, clearTimeout: stop } = globalThis;

globalThis.setTimeout = Object.assign((...args) => {
  const timeout = start(...args);
  pending.add(timeout);
  return timeout;
}, start);

afterAll(() => pending.forEach(stop));
