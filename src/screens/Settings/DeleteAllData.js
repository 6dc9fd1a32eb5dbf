import { useState } from 'react';

import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { JobStatus } from '../../components/JobStatus';
import { LinkRow, OptionRow } from '../../components/Rows';
import { useDataJob } from '../../hooks/useDataJob';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteAllData, eraseEverything } from '../../redux/dataJobs';
import { toastShown } from '../../redux/toast/toastSlice';

/** @param {{ onClose: () => void }} props */
function DeleteDialog({ onClose }) {
  const dispatch = useAppDispatch();
  const job = useDataJob();
  const [erases, setErases] = useState(false);
  const confirm = () =>
    job.run(async (onProgress) => {
      await dispatch(erases ? eraseEverything() : deleteAllData(onProgress));
      dispatch(toastShown(erases ? 'All data erased' : 'All data deleted. Recovery has a snapshot.'));
      onClose();
    });
  const after = erases
    ? 'No snapshot is kept, so this cannot be undone.'
    : 'A snapshot is taken first, and Recovery can restore it.';

  return (
    <ConfirmDialog
      title="Delete all data?"
      text={`Every shot, bean and piece of equipment is deleted. ${after}`}
      confirmLabel="Delete"
      destroys
      onConfirm={confirm}
      // Once it has begun, closing the dialog would look like stopping it.
      onDismiss={() => job.isBusy || onClose()}
    >
      <Card>
        <OptionRow
          many
          title="Erase every copy too"
          detail="Snapshots, quarantine, drafts and cached exports"
          checked={erases}
          onPress={() => job.isBusy || setErases(!erases)}
        />
      </Card>
      <JobStatus progress={job.progress} error={job.error} />
    </ConfirmDialog>
  );
}

export function DeleteAllData() {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <LinkRow icon="delete-outline" tone="danger" title="Delete all data" onPress={() => setAsking(true)} />
      {isAsking && <DeleteDialog onClose={() => setAsking(false)} />}
    </>
  );
}
