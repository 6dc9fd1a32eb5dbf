import { t } from '@lingui/core/macro';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** @param {{ onConfirm: () => void, onDismiss: () => void }} props */
export const ReplaceBestDialog = (props) => (
  <ConfirmDialog
    title={t`Replace current personal best?`}
    text={t`A bean has one personal best. The shot that is marked now stays in the log, without the mark.`}
    confirmLabel={t`Replace`}
    {...props}
  />
);
