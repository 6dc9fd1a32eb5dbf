import { feedbackWorkChanged } from './feedbackSlices';

/**
 * Runs a job on the draft, unless another is under way.
 * @param {'adding' | 'sending'} work
 * @param {() => Promise<void>} job
 * @returns {import('@/redux/store').Thunk<Promise<void>>}
 */
export const alone = (work, job) => async (dispatch, getState) => {
  if (getState().feedbackWork !== null) return;
  dispatch(feedbackWorkChanged(work));
  try {
    await job();
  } finally {
    dispatch(feedbackWorkChanged(null));
  }
};
