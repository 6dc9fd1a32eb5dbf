import { plural, t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { RecordField } from '@/components/fields/RecordField';
import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Heading } from '@/components/ui/Text';
import { goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisplay } from '@/hooks/useDisplay';
import { useForm } from '@/hooks/useForm';
import { useItemDraft } from '@/hooks/useItemDraft';
import { useAppDispatch } from '@/hooks/useStore';
import { changesApi } from '@/redux/changes/changesApi';
import { freezerApi } from '@/redux/library/freezerApi';
import { bagNameOf } from '@/redux/model/display/itemText';
import { FIELD } from '@/redux/model/records/fields';
import { findPortionErrors } from '@/redux/model/records/freezing';
import { isWholeBag } from '@/redux/model/records/portions';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Bean, Portion } from '@/redux/model/records/records' */
/** @import { Stock } from '@/redux/model/records/stock' */

/** @param {{ portion: Portion, bean: Bean, stock: Stock, draft: { id: string, changes: FormValues } }} props */
export function PortionForm({ portion, bean, stock, draft }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  const { changesState, discard } = useItemDraft(draft);
  const form = useForm('portions', portion, changesState);
  const guard = useDiscardGuard(form.isChanged, discard);
  const [isRestored] = useState(form.isChanged);
  const { run, error } = useAction('inline');
  const [wasSubmitted, setSubmitted] = useState(false);
  const { id } = portion;

  const errors = findPortionErrors(portion, form.valid, display.today);
  /** @param {'weightG' | 'frozenDate' | 'thawedDate'} key */
  const field = (key) => ({
    ...form.field(key),
    error: form.field(key).error ?? (wasSubmitted ? errors[key] : undefined),
  });
  const save = () =>
    run(async () => {
      setSubmitted(true);
      const record = form.submit();
      if (!record || Object.keys(errors).length > 0) return;
      await dispatch(
        freezerApi.endpoints.changePortion.initiate({ id, changes: pick(record, form.changedKeys) }),
      ).unwrap();
      guard.leave(goBack);
    });
  const remove = () =>
    run(async () => {
      await dispatch(changesApi.endpoints.deletePortion.initiate(id)).unwrap();
      guard.leave(goBack);
    });

  const shots = stock.portions.find((each) => each.id === id)?.shots ?? 0;
  const changesDates = ['frozenDate', 'thawedDate'].some((key) => form.changedKeys.includes(key));
  const failure = error ?? form.blocker ?? (wasSubmitted ? Object.values(errors)[0] : undefined);
  return (
    <Screen
      onCancel={goBack}
      title={isWholeBag(portion) ? t`Whole bag` : t`Portion`}
      footer={<SaveBar failure={failure} onSave={save} />}
    >
      {isRestored && <Footnote text={t`Your unsaved entries were restored.`} />}
      <Heading>{bagNameOf({ beanId: bean.id, beanName: bean.name }, display)}</Heading>
      <TextField label={FIELD.label.label()} {...form.field('label')} />
      {!isWholeBag(portion) && <RecordField field={FIELD.weightG} {...field('weightG')} />}
      <DateField label={FIELD.frozenDate.label()} {...field('frozenDate')} />
      <DateField optional label={FIELD.thawedDate.label()} {...field('thawedDate')} />
      {changesDates && (shots > 0 || isWholeBag(portion)) && (
        <Notice text={t`The age of the shots from this coffee follows these dates.`} />
      )}
      {!isWholeBag(portion) && (
        <Card>
          <SwitchRow
            title={FIELD.isUsedUp.label()}
            detail={t`For coffee that was given away or brewed another way`}
            {...form.field('isUsedUp')}
          />
        </Card>
      )}
      <RecordField field={FIELD.notes} {...form.field('notes')} />
      {shots > 0 ? (
        <Footnote
          text={plural(shots, {
            one: '# shot came from this portion, so it cannot be deleted.',
            other: '# shots came from this portion, so it cannot be deleted.',
          })}
        />
      ) : (
        <Button kind="danger" icon="delete-outline" label={t`Delete`} onPress={remove} />
      )}
      {guard.dialog}
    </Screen>
  );
}
