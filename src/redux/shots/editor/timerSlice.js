// Actions carry the monotonic clock's reading. Ticks stay out of the store.
import { createSlice } from '@reduxjs/toolkit';

import { elapsedAt } from '@/redux/model/values/timer';
import { editorClosed, editorOpened } from './editorSlice';

/** @import { Timer } from '@/redux/model/values/timer' */
/** @typedef {{ payload: number }} At */

/** @type {Timer} */
const RESET = { status: 'idle', elapsedMs: 0, startedAt: 0, leftForeground: false };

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
    /** A scale found that the flow ended at this reading. */
    timerEnded: (_, /** @type {{ payload: number }} */ { payload: elapsedMs }) => ({ ...RESET, elapsedMs }),
    /** The flow had only stalled, so the timer is as it was before. */
    timerWentOn: (_, /** @type {{ payload: Timer }} */ { payload }) => payload,
  },
  extraReducers: (builder) => {
    builder.addCase(editorOpened, (_, { payload }) => ({ ...RESET, ...payload.draft.timer }));
    builder.addCase(editorClosed, () => RESET);
  },
});

export const { timerStarted, timerPaused, appLeftForeground, timerStopped, timerReset, timerEnded, timerWentOn } =
  timerSlice.actions;
