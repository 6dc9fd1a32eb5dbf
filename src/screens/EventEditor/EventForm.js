import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { RecordField } from '@/components/fields/RecordField';
import { NumberField, TextField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footnote } from '@/components/ui/Footnote';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useItemDraft } from '@/hooks/useItemDraft';
import { useAppDispatch } from '@/hooks/useStore';
import { changesApi } from '@/redux/changes/changesApi';
import { libraryApi } from '@/redux/library/libraryApi';
import { FIELD, REPEAT_KEYS } from '@/redux/model/records/fields';
import { repeatOfSeries } from '@/redux/model/records/upkeep';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { EquipmentEvent } from '@/redux/model/records/records' */

/** @param {{ title: string, base: EquipmentEvent, isStored: boolean, events: EquipmentEvent[], draft: { id: string, changes: FormValues } }} props */
export function EventForm({ title, base, isStored, events, draft }) {
  const dispatch = useAppDispatch();
  const { changesState, discard } = useItemDraft(draft);
  const repeat = !isStored && repeatOfSeries({ ...base, name: changesState[0].name ?? base.name }, events);
  const form = useForm('events', { ...base, ...repeat }, changesState);
  const guard = useDiscardGuard(form.isChanged, discard);
  const [isRestored] = useState(form.isChanged);
  const { run, error } = useAction('inline');
  const [asksToDelete, setAsksToDelete] = useState(false);

  const save = () =>
    run(async () => {
      const event = form.submit();
      if (!event) return;
      await dispatch(libraryApi.endpoints.saveEvent.initiate({ event, draftId: draft.id })).unwrap();
      guard.leave(goBack);
    });
  const remove = () =>
    run(async () => {
      setAsksToDelete(false);
      await dispatch(changesApi.endpoints.deleteItem.initiate({ kind: 'events', id: base.id })).unwrap();
      guard.leave(goBack);
    });

  const footer = <SaveBar failure={error ?? form.blocker} onSave={save} />;
  return (
    <Screen onCancel={goBack} title={title} footer={footer}>
      {isRestored && <Footnote text={t`Your unsaved entries were restored.`} />}
      <TextField
        label={FIELD.name.label()}
        placeholder={t`Burrs changed`}
        autoFocus={base.name === null}
        {...form.field('name')}
      />
      <RecordField field={FIELD.happenedAt} {...form.field('happenedAt')} />
      <Section title={t`Repeat after`}>
        <Columns gap={8}>
          {REPEAT_KEYS.map((key) => (
            <NumberField key={key} label={FIELD[key].label()} inputMode="numeric" {...form.field(key)} />
          ))}
        </Columns>
        <Footnote text={t`Optional. Log and the equipment’s page will show the count. There are no notifications.`} />
      </Section>
      {isStored && (
        <Button kind="danger" icon="delete-outline" label={t`Delete`} onPress={() => setAsksToDelete(true)} />
      )}
      {asksToDelete && (
        <ConfirmDialog
          destroys
          title={t`Delete this event?`}
          text={base.name}
          confirmLabel={t`Delete`}
          onConfirm={remove}
          onDismiss={() => setAsksToDelete(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
