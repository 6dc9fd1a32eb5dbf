import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch } from '@/hooks/useStore';
import { describeProblem } from '@/redux/model/problems/problems';

/** @import { Job } from '@/hooks/useDataJob' */
/** @import { Problem } from '@/redux/model/problems/problems' */

/** @param {{ fault: { problem: Problem, isUnreadable: boolean }, job: Job }} props */
export function LogFault({ fault: { problem, isUnreadable }, job }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const cause = describeProblem(problem);
  if (!isUnreadable) return <Notice isError text={cause} />;
  return (
    <>
      <Notice
        isError
        text={t`${cause} Restore a snapshot, or start an empty log and import a backup.`}
        action={
          <Button kind="plain" label={t`Start an empty log`} disabled={job.isBusy} onPress={() => setAsking(true)} />
        }
      />
      {isAsking && (
        <ConfirmDialog
          title={t`Start an empty log?`}
          text={t`The database that cannot be read is set aside, unchanged, and the app no longer opens it. Snapshots stay.`}
          confirmLabel={t`Start`}
          onDismiss={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            job.run((jobs) => dispatch(jobs.startEmptyLog()));
          }}
        />
      )}
    </>
  );
}
