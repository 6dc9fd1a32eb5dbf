// Actions carry the monotonic clock's reading. Ticks stay out of the store.
import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Timer
 * @property {'idle' | 'running' | 'paused'} status
 * @property {number} elapsedMs The time counted before `startedAt`.
 * @property {number} startedAt
 * @property {boolean} leftForeground Whether that is what paused it.
 */
/** @typedef {{ payload: number }} At */

/** @type {Timer} */
const RESET = { status: 'idle', elapsedMs: 0, startedAt: 0, leftForeground: false };

/**
 * @param {Timer} timer
 * @param {number} now
 */
export const elapsedAt = (timer, now) => timer.elapsedMs + (timer.status === 'running' ? now - timer.startedAt : 0);

/** @param {Timer} timer */
export const holdsTime = (timer) => timer.status === 'running' || timer.elapsedMs > 0;

/**
 * Seconds with tenths, cut as a stopwatch cuts them.
 * @param {number} elapsedMs
 */
export const formatElapsed = (elapsedMs) => (Math.floor(elapsedMs / 100) / 10).toFixed(1);

/**
 * @param {Timer} timer
 * @param {number} now
 * @param {boolean} leftForeground
 * @returns {Timer}
 */
const pause = (timer, now, leftForeground) =>
  timer.status === 'running' ? { ...RESET, status: 'paused', elapsedMs: elapsedAt(timer, now), leftForeground } : timer;

export const timerSlice = createSlice({
  name: 'timer',
  initialState: RESET,
  reducers: {
    timerStarted: (timer, /** @type {At} */ { payload }) =>
      timer.status === 'running'
        ? timer
        : {
            ...RESET,
            status: 'running',
            startedAt: payload,
            elapsedMs: timer.status === 'paused' ? timer.elapsedMs : 0,
          },
    timerPaused: (timer, /** @type {At} */ { payload }) => pause(timer, payload, false),
    appLeftForeground: (timer, /** @type {At} */ { payload }) => pause(timer, payload, true),
    timerStopped: (timer, /** @type {At} */ { payload }) => ({ ...RESET, elapsedMs: elapsedAt(timer, payload) }),
    timerReset: () => RESET,
    timerRestored: (_, /** @type {{ payload: { elapsedMs: number, leftForeground: boolean } }} */ { payload }) =>
      payload.elapsedMs > 0 ? { ...RESET, ...payload, status: 'paused' } : RESET,
  },
});

export const { timerStarted, timerPaused, appLeftForeground, timerStopped, timerReset, timerRestored } =
  timerSlice.actions;
