import { t } from '@lingui/core/macro';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

/** @param {{ text: string, onConfirm: () => void, onDismiss: () => void }} props */
export const UnlikelyValuesDialog = (props) => (
  <ConfirmDialog title={t`Save as entered?`} dismissLabel={t`Keep editing`} confirmLabel={t`Save anyway`} {...props} />
);
