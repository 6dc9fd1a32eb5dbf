import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/theme/layout';
import { forText } from '@/components/theme/theme';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { formatInstant } from '@/redux/model/display/dateText';
import { MOST_SNAPSHOTS } from '@/redux/model/formats/snapshots';
import { describeError } from '@/redux/model/problems/errors';
import { describeCounts } from '@/redux/model/records/counts';
import { useSnapshotsQuery } from '@/redux/transfer/recoveryApi';

/** @import { Job } from '@/hooks/useDataJob' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */

const reasonNames = () => ({
  before_merge: t`Before a merge`,
  before_replace: t`Before replacing or deleting`,
  manual: t`Taken by you`,
});

const ROW = { justifyContent: /** @type {const} */ ('flex-end'), gap: 0, paddingLeft: 14 };
const TITLES = { flexGrow: 1, flexShrink: 1, flexBasis: forText(150), paddingTop: 10 };
const COUNTS = { width: /** @type {const} */ ('100%'), paddingRight: 14, paddingBottom: 10 };

/** @param {{ snapshot: Snapshot, job: Job, canRestore: boolean, isUnreadable: boolean }} props */
function SnapshotRow({ snapshot, job, canRestore, isUnreadable }) {
  const dispatch = useAppDispatch();
  const when = formatInstant(snapshot.createdAt, useDisplay());
  const counts = describeCounts(snapshot.counts);
  const [isAsking, setAsking] = useState(false);

  function restore() {
    setAsking(false);
    job.run(async (jobs, onProgress) => {
      await dispatch(jobs.restoreSnapshot(snapshot, onProgress));
      dispatch(toastShown(t`Snapshot restored`));
    });
  }

  const before = isUnreadable
    ? t`The database that cannot be read is set aside, unchanged.`
    : t`A snapshot of the present log is taken first.`;
  return (
    <View style={[layout.wrap, ROW]}>
      <View accessible style={TITLES}>
        <Text variant="caption">{reasonNames()[snapshot.reason]}</Text>
        <Text variant="number">{when}</Text>
      </View>
      <View style={[layout.row, { gap: 0 }]}>
        <Button
          kind="plain"
          label={t`Restore`}
          name={t`Restore snapshot of ${when}, ${counts}`}
          disabled={job.isBusy || !canRestore}
          onPress={() => setAsking(true)}
        />
        <IconButton
          icon="tray-arrow-up"
          name={t`Export snapshot of ${when}, ${counts}`}
          onPress={() => job.run((jobs) => dispatch(jobs.exportSnapshot(snapshot)))}
        />
      </View>
      <Footnote text={counts} style={COUNTS} />
      {isAsking && (
        <ConfirmDialog
          title={t`Restore this snapshot?`}
          text={t`Your log becomes what it was then: ${counts}. ${before}`}
          confirmLabel={t`Restore`}
          onConfirm={restore}
          onDismiss={() => setAsking(false)}
        />
      )}
    </View>
  );
}

/** @param {Omit<Parameters<typeof SnapshotRow>[0], 'snapshot'>} props */
export function Snapshots(props) {
  const { data: snapshots, error } = useSnapshotsQuery();
  return (
    <Section title={t`Snapshots`}>
      <Footnote
        text={t`Copies of your log on this device, taken before each import, restore and “Delete all data”. The last ${MOST_SNAPSHOTS} are kept.`}
      />
      {error && <Notice isError text={t`Snapshots cannot be listed. ${{ cause: describeError(error) }}`} />}
      {snapshots && (
        <Card padded={snapshots.length === 0}>
          {snapshots.length === 0 && <Text tone="muted">{t`No snapshots yet`}</Text>}
          {snapshots.map((snapshot) => (
            <SnapshotRow key={snapshot.id} snapshot={snapshot} {...props} />
          ))}
        </Card>
      )}
    </Section>
  );
}
