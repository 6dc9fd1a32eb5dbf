import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { TagPicker } from '@/components/fields/TagPicker';
import { Button } from '@/components/ui/Button';
import { JobStatus } from '@/components/ui/JobStatus';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { changesApi } from '@/redux/changes/changesApi';

/** @import { Tag } from '@/redux/model/records/records' */

/** @param {{ tag: Tag, others: Tag[], shots: number, onMerged: () => void, onDismiss: () => void }} props */
export function MergeTagSheet({ tag: { id: sourceId, name }, others, shots, onMerged, onDismiss }) {
  const dispatch = useAppDispatch();
  const { run, isBusy, error } = useAction('inline');
  const [targetId, setTargetId] = useState('');
  const into = others.find(({ id }) => id === targetId)?.name;
  const merge = () =>
    run(() =>
      dispatch(changesApi.endpoints.mergeItems.initiate({ kind: 'tags', sourceId, targetId }))
        .unwrap()
        .then(onMerged),
    );
  const footer = (
    <>
      <JobStatus error={error && t`Nothing was changed. ${{ cause: error }}`} />
      <Button kind="main" label={t`Confirm`} disabled={!into} busy={isBusy} onPress={merge} />
    </>
  );
  const effect =
    into &&
    plural(shots, {
      one: `# shot moves to ${into}, and ${name} is deleted.`,
      other: `# shots move to ${into}, and ${name} is deleted.`,
    });
  return (
    <Sheet title={t`Merge into…`} onDismiss={onDismiss} footer={footer}>
      <TagPicker label={t`Tag`} placeholder={t`Choose`} tags={others} value={targetId} onChange={setTargetId} />
      {effect ? <Notice text={`${effect} ${t`This can be undone.`}`} /> : null}
    </Sheet>
  );
}
