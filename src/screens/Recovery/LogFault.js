import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { LongNotice } from '@/components/ui/LongNotice';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useStore';
import { describeProblem } from '@/redux/model/problems/problems';

/** @import { Job } from '@/hooks/useDataJob' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Findings } from '@/redux/transfer/recovery/faultThunks' */

/**
 * @param {object} props
 * @param {{ problem: Problem, isUnreadable: boolean }} props.fault
 * @param {Job} props.job
 * @param {{ busy: boolean, onPress: () => void }} props.retry
 * @param {(findings: Findings | null) => void} props.onRecovered
 */
export function LogFault({ fault: { problem, isUnreadable }, job, retry, onRecovered }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const cause = describeProblem(problem);
  if (!isUnreadable) {
    return <LongNotice isError text={cause} action={<Button kind="plain" label={t`Try again`} {...retry} />} />;
  }

  const recover = () =>
    job.run(async (jobs, onProgress) => {
      onRecovered(await dispatch(jobs.recoverLog(onProgress)));
      return t`Log recovered`;
    });
  function startEmpty() {
    setAsking(false);
    job.run((jobs) => dispatch(jobs.startEmptyLog()).then(() => t`An empty log was started`));
  }

  return (
    <>
      <Notice isError text={cause} />
      <Card padded>
        <Text>{t`Recovering keeps every record that can still be read and takes the rest from the newest copy. Nothing is overwritten.`}</Text>
        <Button
          kind="filled"
          icon="backup-restore"
          label={t`Recover the log`}
          disabled={job.isBusy}
          onPress={recover}
        />
        <Button label={t`Start an empty log`} disabled={job.isBusy} onPress={() => setAsking(true)} />
      </Card>
      {isAsking && (
        <ConfirmDialog
          title={t`Start an empty log?`}
          text={t`What is left of the current log is set aside, unchanged, and Recovery can bring it back. Copies and snapshots stay.`}
          confirmLabel={t`Start`}
          onDismiss={() => setAsking(false)}
          onConfirm={startEmpty}
        />
      )}
    </>
  );
}
