import omit from 'lodash/omit';

import { momentNow, readDraftForm } from '@/redux/model/records/shotDraft';
import { elapsedAt, formatElapsed, holdsTime } from '@/redux/model/values/timer';
import { changeDraft, changeFields } from './editDraft';
import { draftChanged, editorOf } from './editorSlice';
import { timerPaused, timerReset, timerStarted, timerStopped } from './timerSlice';
import { dropWeighed } from './weighed';

/** @import { Timer } from '@/redux/model/values/timer' */
/** @import { Thunk } from '@/redux/store' */

/**
 * @param {(now: number) => import('@reduxjs/toolkit').UnknownAction} event
 * @returns {Thunk}
 */
const press =
  (event) =>
  (dispatch, _getState, { device }) => {
    dispatch(event(performance.now()));
    device.tick();
  };

/**
 * What was marked or weighed belongs to its run. What was typed stays.
 * @returns {Thunk}
 */
const dropRun = () => (dispatch, getState) => {
  dispatch(dropWeighed());
  const { changes, markedDrip } = editorOf(getState()).draft;
  if (markedDrip && changes.firstDripS === markedDrip) dispatch(draftChanged({ changes: omit(changes, 'firstDripS') }));
};

/**
 * Starts or resumes.
 * @returns {Thunk}
 */
export const startTimer = () => (dispatch, getState) => {
  if (getState().timer.status === 'idle') dispatch(dropRun());
  dispatch(press(timerStarted));
  dispatch(changeDraft({ timedAt: momentNow() }));
};

export const pauseTimer = () => press(timerPaused);
export const stopTimer = () => press(timerStopped);

/** @returns {Thunk} */
export const resetTimer = () => (dispatch) => {
  dispatch(press(() => timerReset()));
  dispatch(dropRun());
  dispatch(changeDraft({ timedAt: null }));
};

/**
 * The timer's digits now, or null when it holds none.
 * @param {{ timer: Timer }} state
 */
export const readingOf = ({ timer }) => (holdsTime(timer) ? formatElapsed(elapsedAt(timer, performance.now())) : null);

/**
 * Stops the timer, and fills in the time.
 * @returns {Thunk}
 */
export const takeTime = () => (dispatch, getState) => {
  dispatch(stopTimer());
  dispatch(changeFields({ timeS: formatElapsed(getState().timer.elapsedMs) }));
};

/**
 * Fills a blank time with a reading that the user has stopped or paused. One that the background cut short is no measurement.
 * @returns {Thunk}
 */
export const fillBlankTime = () => (dispatch, getState) => {
  const state = getState();
  const timeS = state.timer.status !== 'running' && !state.timer.leftForeground && readingOf(state);
  if (timeS && readDraftForm(editorOf(state), momentNow()).values.timeS.trim() === '')
    dispatch(changeFields({ timeS }));
};

/** @returns {Thunk} */
export const markFirstDrip =
  () =>
  (dispatch, getState, { device }) => {
    const firstDripS = readingOf(getState()) ?? '';
    dispatch(changeFields({ firstDripS }));
    dispatch(draftChanged({ markedDrip: firstDripS }));
    device.tick();
  };

/**
 * Auto-lock would send the app to the background, and so pause the shot.
 * @param {boolean} isAwake
 * @returns {Thunk}
 */
export const keepScreenAwake =
  (isAwake) =>
  (_dispatch, _getState, { device }) => {
    device.setScreenAwake(isAwake);
  };
