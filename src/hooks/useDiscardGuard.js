import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { goBack } from './routes';
import { useBrowserBack } from './useBrowserBack';

/**
 * Asks before a form with unsaved edits closes, whether by Cancel, a swipe or a back button.
 * @param {boolean} hasEdits
 * @param {() => unknown} [discardDraft] For a form that keeps a draft, and so loses nothing in a reload.
 */
export function useDiscardGuard(hasEdits, discardDraft) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  const [blockedExit, setBlockedExit] = useState(/** @type {{ proceed: () => void } | null} */ (null));

  usePreventRemove(hasEdits, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (mayLeave.current) proceed();
    else setBlockedExit({ proceed });
  });

  useBrowserBack(
    hasEdits,
    () => {
      if (!mayLeave.current) setBlockedExit({ proceed: goBack });
      return !mayLeave.current;
    },
    !discardDraft,
  );

  /** Navigates without the question. */
  const leave = (/** @type {() => void} */ navigate) => {
    mayLeave.current = true;
    navigate();
  };

  const dialog = blockedExit && (
    <ConfirmDialog
      title={t`Discard unsaved changes?`}
      text={t`What you entered here has not been saved.`}
      dismissLabel={t`Keep editing`}
      confirmLabel={t`Discard`}
      destroys
      onDismiss={() => setBlockedExit(null)}
      onConfirm={() => {
        setBlockedExit(null);
        discardDraft?.();
        leave(blockedExit.proceed);
      }}
    />
  );

  return { leave, dialog };
}
