import { ConfirmDialog } from './ConfirmDialog';

/** @param {{ onConfirm: () => void, onDismiss: () => void }} props */
export const ReplaceBestDialog = (props) => (
  <ConfirmDialog
    title="Replace current personal best?"
    text="A bean has one personal best. The shot that is marked now stays in the log, without the mark."
    confirmLabel="Replace"
    {...props}
  />
);
