import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../hooks/useStore';
import { startEmptyLog } from '../../redux/dataJobs';

/** @param {{ fault: { message: string, isUnreadable: boolean }, job: import('./Snapshots').Job }} props */
export function LogFault({ fault: { message, isUnreadable }, job }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  if (!isUnreadable) return <Notice isError text={message} />;
  return (
    <>
      <Notice
        isError
        text={`${message.replace(/\.?$/, '.')} Restore a snapshot, or start an empty log and import a backup.`}
        action={
          <Button kind="plain" label="Start an empty log" disabled={job.isBusy} onPress={() => setAsking(true)} />
        }
      />
      {isAsking && (
        <ConfirmDialog
          title="Start an empty log?"
          text="The database that cannot be read is set aside, unchanged, and the app no longer opens it. Snapshots stay."
          confirmLabel="Start"
          onDismiss={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            job.run(() => dispatch(startEmptyLog()));
          }}
        />
      )}
    </>
  );
}
