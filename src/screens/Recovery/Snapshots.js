import { t } from '@lingui/core/macro';

import { Card, Section } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { formatInstant } from '@/redux/model/display/dateText';
import { isAutomatic, MOST_SNAPSHOTS, NEWEST_COPIES } from '@/redux/model/formats/snapshots';
import { describeError } from '@/redux/model/problems/errors';
import { describeCounts } from '@/redux/model/records/counts';
import { useCopiesQuery, useSnapshotsQuery } from '@/redux/transfer/recoveryApi';
import { SavedRow } from './SavedRow';

/** @import { Job } from '@/hooks/useDataJob' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @typedef {{ job: Job, canRestore: boolean, isUnreadable: boolean }} Props */

/** @param {Snapshot} snapshot */
const captionOf = ({ reason, precedes }) =>
  ({
    before_merge: t`Before a merge`,
    before_replace: precedes ? t`Before replacing` : t`Before replacing or deleting`,
    manual: t`Taken by you`,
    at_rest: t`Automatic`,
    before_update: t`Before an update`,
  })[reason];

/**
 * @param {Snapshot} snapshot
 * @param {string} when
 * @param {string} counts
 */
const wordsFor = (snapshot, when, counts) =>
  isAutomatic(snapshot)
    ? {
        restore: t`Restore copy of ${when}, ${counts}`,
        share: t`Export copy of ${when}, ${counts}`,
        question: t`Restore this copy?`,
        done: t`Copy restored`,
      }
    : {
        restore: t`Restore snapshot of ${when}, ${counts}`,
        share: t`Export snapshot of ${when}, ${counts}`,
        question: t`Restore this snapshot?`,
        done: t`Snapshot restored`,
      };

/** @param {Props & { snapshot: Snapshot }} props */
function SnapshotRow({ snapshot, job, canRestore, isUnreadable }) {
  const dispatch = useAppDispatch();
  const when = formatInstant(snapshot.createdAt, useDisplay());
  const counts = describeCounts(snapshot.counts);
  const words = wordsFor(snapshot, when, counts);
  const before = isUnreadable
    ? t`What is left of the present log is set aside, unchanged.`
    : t`A snapshot of the present log is taken first.`;
  const restore = () =>
    job.run(async (jobs, onProgress) => {
      await dispatch(jobs.restoreSnapshot(snapshot, onProgress));
      dispatch(toastShown(words.done));
    });

  return (
    <SavedRow
      caption={captionOf(snapshot)}
      title={when}
      detail={snapshot.precedes ? `${t`With ${{ file: snapshot.precedes }}`}\n${counts}` : counts}
      use={{
        label: t`Restore`,
        name: words.restore,
        question: words.question,
        effect: t`Your log becomes what it was then: ${counts}. Your settings stay as they are. ${before}`,
        disabled: job.isBusy || !canRestore,
        run: restore,
      }}
      share={{ name: words.share, onPress: () => job.run((jobs) => dispatch(jobs.exportSnapshot(snapshot))) }}
    />
  );
}

/** @param {Props & { title: string, about: string, none: string, query: { data?: Snapshot[], error?: unknown } }} props */
function Shelf({ title, about, none, query: { data: snapshots, error }, ...props }) {
  // Storage that fails as a whole is named once, above.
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
    about={t`Made on this device after the first shot, then daily when something changed. The last ${NEWEST_COPIES} are kept, and the one with the most shots.`}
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
