import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { forText } from '../../components/theme';
import { useDisplay } from '../../hooks/useDisplay';
import { useAppDispatch } from '../../hooks/useStore';
import { exportSnapshot, restoreSnapshot } from '../../redux/dataJobs';
import { describeCounts } from '../../redux/model/counts';
import { formatInstant } from '../../redux/model/dateText';
import { describeError } from '../../redux/model/errors';
import { MOST_SNAPSHOTS } from '../../redux/model/snapshots';
import { useSnapshotsQuery } from '../../redux/recovery/recoveryApi';
import { toastShown } from '../../redux/toast/toastSlice';

/** @import { Snapshot } from '../../redux/model/snapshots' */
/** @typedef {ReturnType<typeof import('../../hooks/useDataJob').useDataJob>} Job */

const REASONS = {
  before_merge: 'Before a merge',
  before_replace: 'Before replacing or deleting',
  manual: 'Taken by you',
};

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
    job.run(async (onProgress) => {
      await dispatch(restoreSnapshot(snapshot, onProgress));
      dispatch(toastShown('Snapshot restored'));
    });
  }

  const before = isUnreadable
    ? 'The database that cannot be read is set aside, unchanged.'
    : 'A snapshot of the present log is taken first.';
  return (
    <View style={[layout.wrap, ROW]}>
      <View accessible style={TITLES}>
        <Text variant="caption">{REASONS[snapshot.reason]}</Text>
        <Text variant="number">{when}</Text>
      </View>
      <View style={[layout.row, { gap: 0 }]}>
        <Button
          kind="plain"
          label="Restore"
          name={`Restore snapshot of ${when}, ${counts}`}
          disabled={job.isBusy || !canRestore}
          onPress={() => setAsking(true)}
        />
        <IconButton
          icon="tray-arrow-up"
          name={`Export snapshot of ${when}, ${counts}`}
          onPress={() => job.run(() => dispatch(exportSnapshot(snapshot)))}
        />
      </View>
      <Text variant="small" tone="muted" style={COUNTS}>
        {counts}
      </Text>
      {isAsking && (
        <ConfirmDialog
          title="Restore this snapshot?"
          text={`Your log becomes what it was then: ${counts}. ${before}`}
          confirmLabel="Restore"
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
    <Section title="Snapshots">
      <Footnote
        text={`Copies of your log on this device, taken before each import, restore and “Delete all data”. The last ${MOST_SNAPSHOTS} are kept.`}
      />
      {error && <Notice isError text={`Snapshots cannot be listed. ${describeError(error)}`} />}
      {snapshots && (
        <Card padded={snapshots.length === 0}>
          {snapshots.length === 0 && <Text tone="muted">No snapshots yet</Text>}
          {snapshots.map((snapshot) => (
            <SnapshotRow key={snapshot.id} snapshot={snapshot} {...props} />
          ))}
        </Card>
      )}
    </Section>
  );
}
