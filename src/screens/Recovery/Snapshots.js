import { t } from '@lingui/core/macro';

import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MOST_SNAPSHOTS, NEWEST_COPIES } from '@/redux/model/formats/snapshots';
import { describeError } from '@/redux/model/problems/errors';
import { useCopiesQuery, useSnapshotsQuery } from '@/redux/transfer/recoveryApi';
import { SnapshotRow } from './SnapshotRow';

/** @import { Job } from '@/hooks/useDataJob' */
/** @typedef {import('@/redux/model/formats/snapshots').Snapshot & { size: number }} Snapshot */
/** @typedef {{ job: Job, canRestore: boolean }} Props */

/** @param {Props & { title: string, about: string, none: string, query: { data?: Snapshot[], error?: unknown } }} props */
function Shelf({ title, about, none, query: { data: snapshots, error }, ...props }) {
  // If the whole storage fails, the notice at the top of the screen says so already.
  if (error && !props.canRestore) return null;
  return (
    <Section title={title}>
      <Footnote text={about} />
      {error ? <Notice isError text={t`These cannot be listed. ${{ cause: describeError(error) }}`} /> : null}
      {snapshots && (
        <Card padded={snapshots.length === 0}>
          {snapshots.length === 0 && <Text tone="muted">{none}</Text>}
          {snapshots.map((snapshot) => (
            <SnapshotRow key={snapshot.filePath} snapshot={snapshot} {...props} />
          ))}
        </Card>
      )}
    </Section>
  );
}

/** @param {Props} props */
export const AutomaticCopies = (props) => (
  <Shelf
    title={t`Automatic copies`}
    about={`${t`Made on this device after the first shot, then daily if anything has changed. The last ${NEWEST_COPIES} are kept, plus the one with the most shots.`} ${t`Every save in between is copied too, in case the database is lost.`}`}
    none={t`No copies yet`}
    query={useCopiesQuery()}
    {...props}
  />
);

/** @param {Props} props */
export const Snapshots = (props) => (
  <Shelf
    title={t`Snapshots`}
    about={t`Taken on this device before each import, restore and “Delete all data”. The last ${MOST_SNAPSHOTS} are kept.`}
    none={t`No snapshots yet`}
    query={useSnapshotsQuery()}
    {...props}
  />
);
