import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { hasControl, RecordField } from '@/components/fields/RecordField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useAppDispatch } from '@/hooks/useStore';
import { preferencesChanged } from '@/redux/app/preferencesSlice';
import { toastShown } from '@/redux/app/toastSlice';
import { libraryApi } from '@/redux/library/libraryApi';
import { describeItem } from '@/redux/model/display/itemText';
import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { DeleteItemDialog } from './DeleteItemDialog';

/** @import { Bean, LibraryKind, Records } from '@/redux/model/records/records' */

/** @param {{ title: string, kind: LibraryKind, base: Records[LibraryKind], isStored: boolean, previousBag?: Bean, isForLog: boolean }} props */
export function ItemForm({ title, kind, base, isStored, previousBag, isForLog }) {
  const dispatch = useAppDispatch();
  const form = useForm(kind, base, useState({}));
  const guard = useDiscardGuard(form.isChanged);
  const { run, error } = useAction('inline');
  const [archivesPrevious, setArchivesPrevious] = useState(false);
  const [asksToDelete, setAsksToDelete] = useState(false);

  /** Archiving and restoring save the form too, so that nothing typed is lost. */
  const save = (archived = base.archived) =>
    run(async () => {
      setAsksToDelete(false);
      const record = form.submit();
      if (!record) return;
      const archiveId = archivesPrevious ? previousBag?.id : null;
      await dispatch(
        libraryApi.endpoints.saveItem.initiate({ kind, item: { ...record, archived }, archiveId }),
      ).unwrap();
      if (isForLog) dispatch(preferencesChanged({ lastBeanId: record.id }));
      const { name } = record;
      if (archived !== base.archived) dispatch(toastShown(archived ? t`Archived: ${name}` : t`Restored: ${name}`));
      guard.leave(previousBag ? () => router.dismissTo('/') : goBack);
    });

  const remove = () =>
    run(async () => {
      setAsksToDelete(false);
      await dispatch(libraryApi.endpoints.deleteItem.initiate({ kind, id: base.id })).unwrap();
      dispatch(toastShown(t`Deleted: ${{ name: base.name }}`));
      guard.leave(() => router.dismissTo('/library'));
    });

  const failure = error ?? form.blocker;
  const footer = (
    <>
      {failure ? <Notice isError text={t`Not saved. ${{ cause: failure }}`} /> : null}
      <Button kind="main" label={t`Save`} onPress={save} />
    </>
  );
  return (
    <Screen onCancel={goBack} title={title} footer={footer}>
      {previousBag && (
        <Card>
          <SwitchRow
            title={t`Archive the previous bag`}
            detail={describeItem(previousBag)}
            value={archivesPrevious}
            onChange={setArchivesPrevious}
          />
        </Card>
      )}
      {ENTITY_FIELDS[kind].filter(hasControl).map((field) => (
        <RecordField
          key={field.key}
          field={field}
          autoFocus={field.key === 'name' && base.name === null}
          {...form.field(/** @type {'name'} */ (field.key))}
        />
      ))}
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
      {asksToDelete && (
        <DeleteItemDialog
          kind={kind}
          item={base}
          onDelete={remove}
          onArchive={() => save(true)}
          onDismiss={() => setAsksToDelete(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
