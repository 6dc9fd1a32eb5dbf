import { AppState } from 'react-native';

import { nextTurn } from './nextTurn';

// Timers stand still here, as Android's do in the background.
jest.useFakeTimers();

async function hasSettled(turn) {
  let isSettled = false;
  turn.then(() => (isSettled = true));
  await Promise.resolve();
  return isSettled;
}

test('a job waits for a turn in front, and goes on when the app leaves it and while it is away', async () => {
  const listeners = new Set();
  AppState.addEventListener = (_, listener) => listeners.add(listener) && { remove: () => listeners.delete(listener) };
  AppState.currentState = 'active';
  const inFront = nextTurn();
  expect(await hasSettled(inFront)).toBe(false);
  jest.runOnlyPendingTimers();
  expect(await hasSettled(inFront)).toBe(true);

  const whileLeaving = nextTurn();
  AppState.currentState = 'background';
  for (const listener of listeners) listener('background');
  expect([await hasSettled(whileLeaving), await hasSettled(nextTurn()), listeners.size]).toEqual([true, true, 0]);
});
