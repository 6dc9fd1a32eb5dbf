import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { goBack } from '../../components/routes';
import { SwitchRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch } from '../../hooks/useStore';
import { libraryApi } from '../../redux/library/libraryApi';
import { ENTITY_FIELDS } from '../../redux/model/fields';
import { describeItem } from '../../redux/model/itemText';
import { preferencesChanged } from '../../redux/preferences/preferencesSlice';
import { toastShown } from '../../redux/toast/toastSlice';
import { DeleteItemDialog } from './DeleteItemDialog';
import { ItemField } from './ItemField';

/** @import { Bean, LibraryKind, Records } from '../../redux/model/records' */

/** @param {{ title: string, kind: LibraryKind, base: Records[LibraryKind], isStored: boolean, previousBag?: Bean }} props */
export function ItemForm({ title, kind, base, isStored, previousBag }) {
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
      if (kind === 'beans' && !isStored) dispatch(preferencesChanged({ lastBeanId: record.id }));
      if (archived !== base.archived) dispatch(toastShown(`${archived ? 'Archived' : 'Restored'}: ${record.name}`));
      guard.leave(previousBag ? () => router.dismissTo('/') : goBack);
    });

  const remove = () =>
    run(async () => {
      setAsksToDelete(false);
      await dispatch(libraryApi.endpoints.deleteItem.initiate({ kind, id: base.id })).unwrap();
      dispatch(toastShown(`Deleted: ${base.name}`));
      guard.leave(() => router.dismissTo('/library'));
    });

  const failure = error ?? form.blocker;
  const footer = (
    <>
      {failure ? <Notice isError text={`Not saved. ${failure}`} /> : null}
      <Button kind="main" label="Save" onPress={save} />
    </>
  );
  return (
    <Screen kind="form" title={title} footer={footer}>
      {previousBag && (
        <Card>
          <SwitchRow
            title="Archive the previous bag"
            detail={describeItem(previousBag)}
            value={archivesPrevious}
            onChange={setArchivesPrevious}
          />
        </Card>
      )}
      {ENTITY_FIELDS[kind].map((field) => (
        <ItemField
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
            label={base.archived ? 'Restore' : 'Archive'}
            onPress={() => save(!base.archived)}
          />
          <Button kind="danger" icon="delete-outline" label="Delete" onPress={() => setAsksToDelete(true)} />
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
