import { ConfirmDialog } from '../../components/ConfirmDialog';
import { describeCounts } from '../../redux/model/counts';
import { Tallies } from './Tallies';

/**
 * @param {object} props
 * @param {import('../../redux/importing/importThunks').Preview} props.preview
 * @param {import('../../redux/model/importing/plan').Mode} props.mode
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onDismiss
 */
export function ConfirmImport({ preview, mode, ...dialog }) {
  const replaces = mode === 'replace';
  const plan = preview[mode];
  const effect = replaces
    ? `The log on this device (${describeCounts(preview.localCounts)}) is removed, and the file’s records and settings take its place.`
    : 'Nothing on this device is removed.';
  return (
    <ConfirmDialog
      title={replaces ? 'Replace your log?' : 'Merge into your log?'}
      text={`${effect} A snapshot is taken first, and Recovery can restore it.`}
      confirmLabel="Confirm"
      destroys={replaces}
      {...dialog}
    >
      {plan && <Tallies outcome={plan.outcome} />}
    </ConfirmDialog>
  );
}
