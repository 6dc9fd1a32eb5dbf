import { t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';
import sumBy from 'lodash/sumBy';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { DateField } from '@/components/fields/DateField';
import { NumberField, TextField } from '@/components/fields/TextField';
import { PortionPicker } from '@/components/fields/PortionPicker';
import { Columns } from '@/components/ui/Columns';
import { Footnote } from '@/components/ui/Footnote';
import { SaveBar } from '@/components/ui/SaveBar';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Heading } from '@/components/ui/Text';
import { goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisplay } from '@/hooks/useDisplay';
import { useItemDraft } from '@/hooks/useItemDraft';
import { useAppDispatch } from '@/hooks/useStore';
import { newId } from '@/redux/app/newId';
import { changesApi } from '@/redux/changes/changesApi';
import { describeSplit, formatGrams } from '@/redux/model/display/freezerText';
import { bagNameOf } from '@/redux/model/display/itemText';
import { FIELD } from '@/redux/model/records/fields';
import { readFreezing } from '@/redux/model/records/freezing';
import { portionsThatAre } from '@/redux/model/records/stock';

/** @import { FormValues } from '@/redux/model/records/form' */
/** @import { Bean } from '@/redux/model/records/records' */
/** @import { Stock } from '@/redux/model/records/stock' */

/** @param {{ bean: Bean, stock: Stock, draft: { id: string, changes: FormValues } }} props */
export function FreezeForm({ draft, ...asked }) {
  const dispatch = useAppDispatch();
  const display = useDisplay();
  // While the form closes, it goes on showing the bag as it was before the save.
  const [saved, setSaved] = useState(/** @type {typeof asked | null} */ (null));
  const { bean, stock } = saved ?? asked;
  const { changesState, discard } = useItemDraft(draft);
  const [changes, setChanges] = changesState;
  const { values, source, errors, portions } = readFreezing({ bean, stock }, changes, display.today);
  const guard = useDiscardGuard(
    Object.keys(changes).some((key) => key !== 'amount'),
    discard,
  );
  const { run, error } = useAction('inline');
  const [wasSubmitted, setSubmitted] = useState(false);
  const weightInput = useRef(/** @type {import('react-native').TextInput | null} */ (null));

  /** @param {string} key */
  const field = (key) => ({
    value: values[key],
    error: wasSubmitted ? errors[key] : undefined,
    onChange: (/** @type {unknown} */ value) => setChanges((before) => ({ ...before, [key]: value })),
  });
  const save = () =>
    run(async () => {
      setSubmitted(true);
      if (portions.length === 0) return;
      setSaved({ bean, stock });
      const withIds = portions.map((portion) => ({ ...portion, id: dispatch(newId()) }));
      await dispatch(changesApi.endpoints.freeze.initiate({ portions: withIds, draftId: draft.id })).unwrap();
      guard.leave(goBack);
    });

  const isSplit = values.amount === 'portions';
  const thawed = portionsThatAre(stock, 'thawed');
  const [first, last] = [portions.at(0)?.label, portions.at(-1)?.label];
  const labelHint = first !== last ? t`Numbered from ${{ first: String(first) }} to ${{ last: String(last) }}` : null;
  const failure = error ?? (wasSubmitted ? Object.values(errors)[0] : undefined);
  return (
    <Screen onCancel={goBack} title={t`Freeze`} footer={<SaveBar failure={failure} onSave={save} />}>
      {!isEmpty(draft.changes) && <Footnote text={t`Your unsaved entries were restored.`} />}
      <View>
        <Heading>{bagNameOf({ beanId: bean.id, beanName: bean.name }, display)}</Heading>
        <Footnote text={source.leftG !== null && t`${{ weight: formatGrams(source.leftG) }} left`} />
      </View>
      {thawed.length > 0 && <PortionPicker label={t`Taken from`} portions={thawed} {...field('fromPortionId')} />}
      <FieldFrame label={t`What to freeze`} error={field('amount').error}>
        <Segments
          label={t`What to freeze`}
          options={[
            { value: 'all', label: source.id ? t`All of it` : t`Whole bag` },
            { value: 'portions', label: t`Portions` },
          ]}
          value={values.amount}
          onChange={field('amount').onChange}
        />
      </FieldFrame>
      {isSplit && (
        <View style={{ gap: 6 }}>
          <Columns gap={8}>
            <NumberField large label={t`How many`} inputMode="numeric" next={weightInput} {...field('count')} />
            <NumberField large ref={weightInput} label={t`Each`} unit="g" {...field('weightG')} />
          </Columns>
          <Footnote text={portions.length > 0 && describeSplit(source.leftG, sumBy(portions, 'weightG'))} />
        </View>
      )}
      <View style={{ gap: 6 }}>
        <TextField label={FIELD.label.label()} placeholder={t`Optional`} {...field('label')} />
        <Footnote text={labelHint} />
      </View>
      <DateField label={FIELD.frozenDate.label()} {...field('frozenDate')} />
      <TextField multiline label={FIELD.notes.label()} {...field('notes')} />
      {guard.dialog}
    </Screen>
  );
}
