import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { JobStatus } from '@/components/ui/JobStatus';
import { LinkRow, OptionRow } from '@/components/ui/Rows';
import { useDataJob } from '@/hooks/useDataJob';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';

/** @param {{ onClose: () => void }} props */
function DeleteDialog({ onClose }) {
  const dispatch = useAppDispatch();
  const job = useDataJob();
  const [erases, setErases] = useState(false);
  const confirm = () =>
    job.run(async (jobs, onProgress) => {
      await dispatch(erases ? jobs.eraseEverything() : jobs.deleteAllData(onProgress));
      dispatch(toastShown(erases ? t`All data erased` : t`All data deleted. Recovery has a snapshot.`));
      onClose();
    });
  const after = erases
    ? t`No copy is kept, so this cannot be undone.`
    : t`A snapshot is taken first, and Recovery can restore it.`;

  return (
    <ConfirmDialog
      title={t`Delete all data?`}
      text={`${t`Every shot, bean and piece of equipment is deleted.`} ${after}`}
      confirmLabel={t`Delete`}
      destroys
      onConfirm={confirm}
      // Once it has begun, closing the dialog would look like stopping it.
      onDismiss={() => job.isBusy || onClose()}
    >
      <Card>
        <OptionRow
          many
          title={t`Erase every copy too`}
          detail={t`Automatic copies, snapshots, earlier logs, quarantine, drafts and cached exports`}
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
      <LinkRow icon="delete-outline" tone="danger" title={t`Delete all data`} onPress={() => setAsking(true)} />
      {isAsking && <DeleteDialog onClose={() => setAsking(false)} />}
    </>
  );
}
