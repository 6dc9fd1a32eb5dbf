import { feedbackWorkChanged } from './feedbackSlices';

/**
 * Runs a job on the feedback draft. Does nothing while screenshots are being added or the draft is being sent.
 * @param {'adding' | 'sending'} work
 * @param {() => Promise<void>} job
 * @returns {import('@/redux/store').Thunk<Promise<void>>}
 */
export const unlessBusy = (work, job) => async (dispatch, getState) => {
  if (getState().feedbackWork !== null) return;
  dispatch(feedbackWorkChanged(work));
  try {
    await job();
  } finally {
    dispatch(feedbackWorkChanged(null));
  }
};
