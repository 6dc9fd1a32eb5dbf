import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { JobStatus } from '@/components/ui/JobStatus';
import { LinkRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useOpenShots } from '@/hooks/useOpenShots';
import { useAppDispatch } from '@/hooks/useStore';
import { changesApi } from '@/redux/changes/changesApi';
import { tagsApi } from '@/redux/changes/tagsApi';
import { describeTagType } from '@/redux/model/display/tagText';
import { FIELD } from '@/redux/model/records/fields';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { tagNameError, tidyTagName } from '@/redux/model/records/tags';
import { countOf } from '@/redux/model/values/countOf';
import { MergeTagSheet } from './MergeTagSheet';

/** @import { Tag } from '@/redux/model/records/records' */

/** @param {string} name @param {number} shots */
const describeDeletion = (name, shots) =>
  shots > 0
    ? plural(shots, { one: `${name} is taken off # shot.`, other: `${name} is taken off # shots.` })
    : t`No shot uses ${name}.`;

/**
 * Renames, archives, merges or deletes a tag.
 * @param {{ tag: Tag, tags: Tag[], shots: number, onDismiss: () => void }} props
 */
export function EditTagSheet({ tag, tags, shots, onDismiss }) {
  const dispatch = useAppDispatch();
  const openShots = useOpenShots();
  const { run, isBusy, error } = useAction('inline');
  const [step, setStep] = useState(/** @type {'merge' | 'delete' | null} */ (null));
  const [typed, setTyped] = useState(tag.name);
  const { id, type, archived } = tag;
  const name = tidyTagName(typed);
  const [isRenamed, fault] = [typed !== tag.name, tagNameError(name)];
  const others = tags.filter((other) => other.type === type && other !== tag);
  const back = () => setStep(null);

  /** A typed name is saved first, so that it is not lost. @param {() => unknown} [action] */
  const finish = (action) =>
    fault ??
    run(async () => {
      if (isRenamed) await dispatch(tagsApi.endpoints.renameTag.initiate({ id, name })).unwrap();
      await action?.();
      onDismiss();
    });
  const archive = () =>
    dispatch(changesApi.endpoints.archiveItems.initiate({ kind: 'tags', ids: [id], archived: !archived })).unwrap();
  const remove = () =>
    run(() =>
      dispatch(changesApi.endpoints.deleteItem.initiate({ kind: 'tags', id }))
        .unwrap()
        .then(onDismiss)
        .finally(back),
    );

  if (step === 'merge')
    return <MergeTagSheet tag={tag} others={others} shots={shots} onMerged={onDismiss} onDismiss={back} />;
  if (step === 'delete')
    return (
      <ConfirmDialog
        destroys
        title={t`Delete this tag?`}
        text={`${describeDeletion(tag.name, shots)} ${t`This can be undone.`}`}
        confirmLabel={t`Delete`}
        onConfirm={remove}
        onDismiss={back}
      />
    );

  const footer = (
    <>
      <JobStatus error={error && t`Not saved. ${{ cause: error }}`} />
      <Button kind="main" label={t`Save`} busy={isBusy} onPress={() => finish()} />
    </>
  );
  return (
    <Sheet title={t`Edit tag`} onDismiss={onDismiss} footer={footer}>
      <TextField
        label={FIELD.name.label()}
        autoCapitalize="none"
        value={typed}
        error={fault ?? undefined}
        onChange={setTyped}
        onSubmitEditing={() => finish()}
      />
      <Footnote text={describeTagType(type)} />
      {shots > 0 && (
        <Card>
          <LinkRow
            icon="history"
            title={countOf(shots, 'shots')}
            onPress={() => finish(() => openShots({ ...NO_FILTER, withTags: id }))}
          />
        </Card>
      )}
      <Columns gap={8}>
        <Button
          icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          label={archived ? t`Restore` : t`Archive`}
          onPress={() => finish(archive)}
        />
        <Button kind="danger" icon="delete-outline" label={t`Delete`} onPress={() => setStep('delete')} />
      </Columns>
      {others.length > 0 && (
        <Button icon="compare-horizontal" label={t`Merge into…`} onPress={() => setStep('merge')} />
      )}
    </Sheet>
  );
}
