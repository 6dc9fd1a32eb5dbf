import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { Text } from '@/components/ui/Text';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { formatInstant } from '@/redux/model/display/dateText';
import { formatSize } from '@/redux/model/display/storageText';
import { isAutomatic } from '@/redux/model/formats/snapshots';
import { describeCounts } from '@/redux/model/records/counts';
import { joinFacts } from '@/redux/model/values/text';
import { SavedRow } from './SavedRow';

/** @import { Job } from '@/hooks/useDataJob' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { RestorePreview } from '@/redux/transfer/recovery/restoreThunks' */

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

/** @param {RestorePreview} preview */
function describeRemoval({ removedShots }) {
  if (removedShots === null)
    return t`Shots that were saved later are left out. “Recover the log” brings those back too.`;
  if (removedShots === 0) return t`No shot is removed.`;
  return plural(removedShots, { one: 'This removes # later shot.', other: 'This removes # later shots.' });
}

/** @param {{ snapshot: Snapshot & { size: number }, job: Job, canRestore: boolean }} props */
export function SnapshotRow({ snapshot, job, canRestore }) {
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState(/** @type {RestorePreview | null} */ (null));
  const [asksToDelete, setAsksToDelete] = useState(false);
  const when = formatInstant(snapshot.createdAt, useDisplay());
  const counts = describeCounts(snapshot.counts);
  const contents = joinFacts(formatSize(snapshot.size), counts);
  const words = wordsFor(snapshot, when, counts);
  const before =
    preview?.removedShots === null
      ? t`What is left of the current log is set aside, unchanged.`
      : t`A snapshot of the current log is taken first.`;

  const askToRestore = () =>
    job.run(async (jobs, onProgress) => setPreview(await dispatch(jobs.previewRestore(snapshot, onProgress))));

  /** @param {RestorePreview} confirmed */
  function restore(confirmed) {
    setPreview(null);
    job.run(async (jobs, onProgress) => {
      await dispatch(jobs.restoreSnapshot(snapshot, onProgress, confirmed));
      dispatch(toastShown(words.done));
    });
  }

  function remove() {
    setAsksToDelete(false);
    job.run(async (jobs) => {
      await dispatch(jobs.deleteSnapshot(snapshot));
      dispatch(toastShown(t`Snapshot deleted`));
    });
  }

  return (
    <SavedRow
      caption={captionOf(snapshot)}
      title={when}
      detail={snapshot.precedes ? `${t`With ${{ file: snapshot.precedes }}`}\n${contents}` : contents}
      use={{ label: t`Restore`, name: words.restore, disabled: job.isBusy || !canRestore, onPress: askToRestore }}
      share={{ name: words.share, onPress: () => job.run((jobs) => dispatch(jobs.exportSnapshot(snapshot))) }}
      remove={
        isAutomatic(snapshot)
          ? undefined
          : { name: t`Delete snapshot of ${when}, ${counts}`, onPress: () => job.isBusy || setAsksToDelete(true) }
      }
    >
      {preview && (
        <ConfirmDialog
          title={words.question}
          text={t`Your log goes back to how it was then: ${counts}. Your settings stay as they are. ${before}`}
          confirmLabel={t`Restore`}
          onConfirm={() => restore(preview)}
          onDismiss={() => setPreview(null)}
        >
          <Text variant="strong">{describeRemoval(preview)}</Text>
        </ConfirmDialog>
      )}
      {asksToDelete && (
        <ConfirmDialog
          title={t`Delete this snapshot?`}
          text={t`Your log stays as it is. This cannot be undone.`}
          confirmLabel={t`Delete`}
          destroys
          onConfirm={remove}
          onDismiss={() => setAsksToDelete(false)}
        >
          <View>
            <Text variant="strong">{when}</Text>
            <Footnote text={contents} />
          </View>
        </ConfirmDialog>
      )}
    </SavedRow>
  );
}
