import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import { useState } from 'react';
import { View } from 'react-native';

import { ItemPicker } from '@/components/fields/ItemPicker';
import { hasControl, RecordField } from '@/components/fields/RecordField';
import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { addItemAction, goBack } from '@/hooks/routes';
import { useAddedItem } from '@/hooks/useAddedItem';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisplay } from '@/hooks/useDisplay';
import { useForm } from '@/hooks/useForm';
import { useAppDispatch } from '@/hooks/useStore';
import { toastShown } from '@/redux/app/toastSlice';
import { ENTITY_FIELDS } from '@/redux/model/records/fields';
import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { salvageRecord } from '@/redux/model/records/salvage';
import { scaleOf } from '@/redux/model/values/units';
import { ItemFrame } from './ItemFrame';
import { describeReleased } from './quarantineText';

/** @import { Job } from '@/hooks/useDataJob' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { Entity, Library } from '@/redux/model/records/records' */

/**
 * @param {Field} field
 * @param {string | null} value
 */
function describeOriginal(field, value) {
  if (value === null) return t`The file has none.`;
  if (field.refersTo) return t`The one in the file is not in the library.`;
  const shown = truncate(value, { length: 60, omission: '…' });
  return field.kind === 'temperature' ? t`In the file, as °C: ${shown}` : t`In the file: ${{ value: shown }}`;
}

/** @param {Parameters<typeof RecordField>[0] & { library: Library }} props */
function Control({ field, library, ...input }) {
  const kind = field.refersTo;
  if (!kind) return <RecordField field={field} {...input} />;
  const onClear = field.required ? undefined : () => input.onChange(null);
  return (
    <ItemPicker
      offersArchived
      kind={kind}
      items={library[kind]}
      add={addItemAction(kind)}
      onClear={onClear}
      {...input}
    />
  );
}

/** @param {Entity} entity */
const describeTakenId = (entity) =>
  ({
    beans: t`Your log has a bean with this id. Retry adds this one beside it.`,
    machines: t`Your log has a machine with this id. Retry adds this one beside it.`,
    grinders: t`Your log has a grinder with this id. Retry adds this one beside it.`,
    baskets: t`Your log has a basket with this id. Retry adds this one beside it.`,
    shots: t`Your log has a shot with this id. Retry adds this one beside it.`,
    portions: t`Your log has a portion with this id. Retry adds this one beside it.`,
    tags: t`Your log has a tag with this id. Retry adds this one beside it.`,
    events: t`Your log has an event with this id. Retry adds this one beside it.`,
    curves: t`Your log has a curve with this id. Retry adds this one beside it.`,
    photos: t`Your log has a photo with this id. Retry adds this one beside it.`,
  })[entity];

/** @param {{ item: import('@/redux/transfer/quarantine/listSql').ShownItem, library: Library, job: Job }} props */
export function CorrectionForm({ item, library, job }) {
  const dispatch = useAppDispatch();
  const entity = /** @type {Entity} */ (item.entity);
  const { tempUnit } = useDisplay();
  const [{ base, changes, faults }] = useState(() => salvageRecord(entity, item.record, library, item, tempUnit));
  const changesState = useState(changes);
  const form = useForm(entity, base, changesState, tempUnit);
  useAddedItem(library, (kind, id) => form.change({ [REFERENCE_KEYS[kind]]: id }));
  const guard = useDiscardGuard(!isEqual(changesState[0], changes));
  const [faulty, sound] = partition(ENTITY_FIELDS[entity].filter(hasControl), ({ key }) => key in faults);

  function retry() {
    const record = form.submit();
    if (!record) return;
    job.run(async (jobs) => {
      dispatch(toastShown(describeReleased(await dispatch(jobs.retryQuarantineItem(item.id, entity, record)))));
      guard.leave(goBack);
    });
  }

  /** @param {typeof faulty} fields */
  const controls = (fields) => (
    <View style={layout.stack}>
      {fields.map((field) => (
        <View key={field.key} style={layout.tight}>
          <Control
            field={{ ...field, unit: scaleOf(field, tempUnit).unit }}
            library={library}
            {...form.field(/** @type {any} */ (field.key))}
            error={form.errors[field.key]}
          />
          {field.key in faults && faults[field.key] !== form.values[field.key] && (
            <Text variant="hint" tone="muted">
              {describeOriginal(field, faults[field.key])}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
  const action = <Button kind="main" icon="refresh" label={t`Retry`} busy={job.isBusy} onPress={retry} />;

  return (
    <ItemFrame item={item} job={job} action={action} blocker={form.blocker} onDiscarded={() => guard.leave(goBack)}>
      {item.isIdTaken && <Notice text={describeTakenId(entity)} />}
      {faulty.length > 0 && <Section title={t`To correct`}>{controls(faulty)}</Section>}
      {sound.length > 0 && <Section title={faulty.length > 0 ? t`Other fields` : t`Fields`}>{controls(sound)}</Section>}
      {guard.dialog}
    </ItemFrame>
  );
}
