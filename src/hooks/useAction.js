import { useRef, useState } from 'react';

import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { useAppDispatch } from './useStore';

/**
 * Runs what a tap starts: one at a time, so that a double tap does it once, and with any failure shown.
 * @param {'toast' | 'inline'} [showsFailure] With 'inline', the screen shows `error` itself.
 */
export function useAction(showsFailure = 'toast') {
  const dispatch = useAppDispatch();
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, error: /** @type {string | null} */ (null) });

  /** @param {() => Promise<unknown>} action */
  async function run(action) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    const error = await action().then(() => null, describeError);
    isRunning.current = false;
    setState({ isBusy: false, error });
    if (error && showsFailure === 'toast') dispatch(toastShown(error));
  }

  return { run, ...state };
}
