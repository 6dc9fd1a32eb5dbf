import { elapsedAt, formatElapsed } from '@/redux/model/values/timer';
import { appLeftForeground, timerPaused, timerReset, timerSlice, timerStarted, timerStopped } from './timerSlice';

test.each([
  ['a pause does not count', [timerStarted(100), timerPaused(1100), timerStarted(5000)], 'running', 6000],
  ['the background pauses', [timerStarted(100), appLeftForeground(2100)], 'paused', 2000],
  [
    'the background leaves a stopped timer alone',
    [timerStarted(0), timerStopped(700), appLeftForeground(900)],
    'idle',
    700,
  ],
  ['Start after Stop begins at 0', [timerStarted(0), timerStopped(700), timerStarted(9000)], 'running', 1000],
  ['a second Start changes nothing', [timerStarted(0), timerStarted(500)], 'running', 10_000],
  ['Reset clears the time', [timerStarted(0), timerPaused(700), timerReset()], 'idle', 0],
])('%s', (_, events, status, elapsedMs) => {
  const timer = events.reduce(timerSlice.reducer, undefined);
  expect([timer.status, elapsedAt(timer, 10_000)]).toEqual([status, elapsedMs]);
});

test('tenths are cut, not rounded', () => {
  expect([0, 99, 27_999, 60_000].map(formatElapsed)).toEqual(['0.0', '0.0', '27.9', '60.0']);
});
