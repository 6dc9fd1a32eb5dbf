import { t } from '@lingui/core/macro';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { describeCounts } from '@/redux/model/records/counts';
import { Tallies } from './Tallies';

/**
 * @param {object} props
 * @param {import('@/redux/transfer/import/importThunks').Preview} props.preview
 * @param {import('@/redux/model/readers/plan/plan').Mode} props.mode
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onDismiss
 */
export function ConfirmImport({ preview, mode, ...dialog }) {
  const replaces = mode === 'replace';
  const plan = preview[mode];
  const effect = replaces
    ? t`The log on this device (${{ counts: describeCounts(preview.localCounts) }}) will be replaced by the file’s records and settings.`
    : t`Nothing on this device will be removed.`;
  return (
    <ConfirmDialog
      title={replaces ? t`Replace your log?` : t`Merge into your log?`}
      text={`${effect} ${t`A snapshot is taken first, and Recovery can restore it.`}`}
      confirmLabel={t`Confirm`}
      destroys={replaces}
      {...dialog}
    >
      {plan && <Tallies outcome={plan.outcome} />}
    </ConfirmDialog>
  );
}
