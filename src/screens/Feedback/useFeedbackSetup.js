import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/useStore';
import { readFeedbackSetup } from '@/redux/feedback/sending';
import { describeError } from '@/redux/model/problems/errors';

/**
 * What the build and the device offer. It is read again when the user returns to the app, as they may have added a mail
 * account.
 */
export function useFeedbackSetup() {
  const dispatch = useAppDispatch();
  const [setup, setSetup] = useState(/** @type {import('@/redux/feedback/sending').FeedbackSetup | null} */ (null));
  const [error, setError] = useState(/** @type {string | null} */ (null));

  useEffect(() => {
    if (error) return;
    const read = () => dispatch(readFeedbackSetup()).then(setSetup, (cause) => setError(describeError(cause)));
    read();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => subscription.remove();
  }, [dispatch, error]);

  return { setup, error, retry: () => setError(null) };
}
