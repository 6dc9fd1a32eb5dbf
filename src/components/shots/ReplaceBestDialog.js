import { t } from '@lingui/core/macro';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** @param {{ onConfirm: () => void, onDismiss: () => void }} props */
export const ReplaceBestDialog = (props) => (
  <ConfirmDialog
    title={t`Replace current personal best?`}
    text={t`Each bean has one personal best. The current one stays in your log but loses its mark.`}
    confirmLabel={t`Replace`}
    {...props}
  />
);
