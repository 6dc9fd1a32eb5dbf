import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { hasControl, RecordField } from '@/components/fields/RecordField';
import { UnlikelyValuesDialog } from '@/components/fields/UnlikelyValuesDialog';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { SwitchRow } from '@/components/ui/Rows';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useItemDraft } from '@/hooks/useItemDraft';
import { useUnsavedPhotos } from '@/hooks/usePhotos';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { toastShown } from '@/redux/app/toastSlice';
import { changesApi } from '@/redux/changes/changesApi';
import { libraryApi } from '@/redux/library/libraryApi';
import { describeItem } from '@/redux/model/display/itemText';
import { describeUnlikelyValues } from '@/redux/model/display/unlikelyValues';
import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { BeanFields } from './BeanFields';
import { DeleteItemDialog } from './DeleteItemDialog';
import { MergeSheet } from './MergeSheet';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Bean, LibraryKind, Records } from '@/redux/model/records/records' */

/** @param {{ title: string, kind: LibraryKind, base: Records[LibraryKind], isStored: boolean, beans: Bean[], draft: { id: string, changes: FormValues }, isForLog: boolean }} props */
export function ItemForm({ title, kind, base, isStored, beans, draft, isForLog }) {
  const dispatch = useAppDispatch();
  const { changesState, discard } = useItemDraft(draft);
  const form = useForm(kind, base, changesState);
  const [{ photos = [] }, setChanges] = changesState;
  const photoStrip = useUnsavedPhotos(photos, (update) =>
    setChanges((changes) => ({ ...changes, photos: update(changes.photos ?? []) })),
  );
  const isChanged = form.isChanged || photos.length > 0;
  const guard = useDiscardGuard(isChanged, discard);
  const [isRestored] = useState(isChanged);
  const previousBag = isStored ? undefined : beans.find(({ id }) => id === form.values.previousBagId);
  const { run, error } = useAction('inline');
  const [archivesPrevious, setArchivesPrevious] = useState(false);
  const [isMerging, setMerging] = useState(false);
  const [asksToDelete, setAsksToDelete] = useState(false);
  const [unlikely, setUnlikely] = useState(/** @type {{ text: string, archived: boolean } | null} */ (null));

  /** Archiving and restoring save the form too, so that nothing typed is lost. */
  const save = (archived = base.archived, isConfirmed = false) =>
    run(async () => {
      setAsksToDelete(false);
      setUnlikely(null);
      const record = form.submit();
      if (!record) return;
      const text = !isConfirmed && describeUnlikelyValues(kind, base, record);
      if (text) return setUnlikely({ text, archived });
      const isUnlinked = kind === 'beans' && !isStored && !previousBag;
      const archiveId = archivesPrevious ? previousBag?.id : null;
      await dispatch(
        libraryApi.endpoints.saveItem.initiate({
          kind,
          item: { ...record, archived, ...(isUnlinked && { previousBagId: null }) },
          archiveId,
          draftId: draft.id,
          photos,
        }),
      ).unwrap();
      if (isForLog) dispatch(preferencesChanged({ lastBeanId: record.id }));
      const { name } = record;
      if (archived !== base.archived) dispatch(toastShown(archived ? t`Archived: ${name}` : t`Restored: ${name}`));
      guard.leave('previousBagId' in base && base.previousBagId && !isStored ? () => router.dismissTo('/') : goBack);
    });

  const remove = () =>
    run(async () => {
      setAsksToDelete(false);
      await dispatch(changesApi.endpoints.deleteItem.initiate({ kind, id: base.id })).unwrap();
      guard.leave(() => router.dismissTo('/library'));
    });

  const footer = <SaveBar failure={error ?? form.blocker} busy={photoStrip.isAdding} onSave={save} />;
  return (
    <Screen onCancel={goBack} title={title} footer={footer}>
      {isRestored && <Footnote text={t`Your unsaved entries were restored.`} />}
      {previousBag?.archived && <Footnote text={t`A new bag of ${{ name: previousBag.name }}.`} />}
      {previousBag && !previousBag.archived && (
        <Card>
          <SwitchRow
            title={t`Archive the previous bag`}
            detail={describeItem(previousBag)}
            value={archivesPrevious}
            onChange={setArchivesPrevious}
          />
        </Card>
      )}
      {kind === 'beans' ? (
        <BeanFields
          form={/** @type {Parameters<typeof BeanFields>[0]['form']} */ (form)}
          beans={beans}
          focusesName={base.name === null}
          offersCoffees={!isStored && !previousBag}
        />
      ) : (
        ENTITY_FIELDS[kind]
          .filter(hasControl)
          .map((field) => (
            <RecordField
              key={field.key}
              field={field}
              autoFocus={field.key === 'name' && base.name === null}
              {...form.field(/** @type {'name'} */ (field.key))}
            />
          ))
      )}
      {kind === 'beans' && !isStored && <PhotoStrip {...photoStrip} />}
      {isStored && (
        <Columns gap={8}>
          <Button
            icon={base.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
            label={base.archived ? t`Restore` : t`Archive`}
            onPress={() => save(!base.archived)}
          />
          <Button kind="danger" icon="delete-outline" label={t`Delete`} onPress={() => setAsksToDelete(true)} />
        </Columns>
      )}
      {isStored && (
        <Button
          icon="compare-horizontal"
          label={t`Merge into…`}
          disabled={form.isChanged}
          onPress={() => setMerging(true)}
        />
      )}
      <Footnote text={isStored && form.isChanged && t`Save or discard your changes before merging.`} />
      {isMerging && (
        <MergeSheet
          kind={kind}
          source={base}
          onMerged={() => guard.leave(() => router.dismissTo('/library'))}
          onDismiss={() => setMerging(false)}
        />
      )}
      {asksToDelete && (
        <DeleteItemDialog
          kind={kind}
          item={base}
          onDelete={remove}
          onArchive={() => save(true)}
          onDismiss={() => setAsksToDelete(false)}
        />
      )}
      {unlikely && (
        <UnlikelyValuesDialog
          text={unlikely.text}
          onConfirm={() => save(unlikely.archived, true)}
          onDismiss={() => setUnlikely(null)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
