import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { Card, Section } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { describeCounts } from '@/redux/model/records/counts';
import { useSetAsideQuery } from '@/redux/transfer/recoveryApi';
import { SavedRow } from './SavedRow';

/** @import { Job } from '@/hooks/useDataJob' */
/** @import { SetAside } from '@/redux/transfer/recovery/setAsideThunks' */

/** @param {{ log: SetAside, job: Job, canMerge: boolean }} props */
function EarlierLog({ log, job, canMerge }) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const title = t`Earlier log ${{ number: log.number }}`;
  /** @param {string} outcome @param {boolean} isWhole */
  const tell = (outcome, isWhole) =>
    dispatch(toastShown(isWhole ? outcome : t`${outcome} Some records of that log cannot be read.`));

  const bringBack = () =>
    job.run(async (jobs, onProgress) => {
      const { shots, isWhole } = await dispatch(jobs.bringBack(log, onProgress));
      tell(plural(shots, { one: '# shot came back.', other: '# shots came back.' }), isWhole);
    });
  const share = () =>
    job.run(async (jobs, onProgress) => {
      const { shots, isWhole } = await dispatch(jobs.exportSetAside(log, onProgress));
      tell(plural(shots, { one: 'The file holds # shot.', other: 'The file holds # shots.' }), isWhole);
    });

  return (
    <SavedRow
      caption={t`Set aside`}
      title={title}
      detail={log.counts ? describeCounts(log.counts) : t`Its records cannot be counted.`}
      use={{
        label: t`Bring back`,
        name: t`Bring back ${title}`,
        disabled: job.isBusy || !canMerge,
        onPress: () => setAsking(true),
      }}
      share={{ name: t`Export ${title}`, onPress: share }}
    >
      {isAsking && (
        <ConfirmDialog
          title={t`Bring this log back?`}
          text={t`Every record that can be read is merged into your log, and nothing is removed. A snapshot is taken first.`}
          confirmLabel={t`Bring back`}
          onConfirm={() => {
            setAsking(false);
            bringBack();
          }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </SavedRow>
  );
}

/** @param {{ job: Job, canMerge: boolean }} props */
export function EarlierLogs(props) {
  const logs = useSetAsideQuery().data;
  if (!logs?.length) return null;
  return (
    <Section title={t`Earlier logs`}>
      <Footnote text={t`Database files that were set aside and kept unchanged.`} />
      <Card>
        {logs.map((log) => (
          <EarlierLog key={log.number} log={log} {...props} />
        ))}
      </Card>
    </Section>
  );
}
