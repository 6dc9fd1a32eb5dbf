import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import truncate from 'lodash/truncate';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { goBack } from '../../components/routes';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useAppDispatch } from '../../hooks/useStore';
import { retryQuarantineItem } from '../../redux/dataJobs';
import { ENTITY_FIELDS } from '../../redux/model/fields';
import { ENTITY_NAMES } from '../../redux/model/records';
import { kindReferredTo, salvageRecord } from '../../redux/model/salvage';
import { toastShown } from '../../redux/toast/toastSlice';
import { CorrectionField, isCorrectable } from './CorrectionField';
import { ItemFrame } from './ItemFrame';
import { describeReleased } from './quarantineText';

/** @import { Field } from '../../redux/model/fields' */
/** @import { Entity, Library } from '../../redux/model/records' */

/**
 * @param {Field} field
 * @param {string | null} value
 */
function describeOriginal(field, value) {
  if (value === null) return 'The file has none.';
  if (kindReferredTo(field)) return 'The one in the file is not in the library.';
  return `In the file: ${truncate(value, { length: 60, omission: '…' })}`;
}

/** @param {{ item: import('../../redux/recovery/recoverySql').ShownItem, library: Library, job: import('./Snapshots').Job }} props */
export function CorrectionForm({ item, library, job }) {
  const dispatch = useAppDispatch();
  const entity = /** @type {Entity} */ (item.entity);
  const [{ base, changes, faults }] = useState(() => salvageRecord(entity, JSON.parse(item.rawJson), library, item));
  const changesState = useState(changes);
  const form = useForm(entity, base, changesState);
  const guard = useDiscardGuard(!isEqual(changesState[0], changes));
  const [faulty, sound] = partition(ENTITY_FIELDS[entity].filter(isCorrectable), ({ key }) => key in faults);

  function retry() {
    const record = form.submit();
    if (!record) return;
    job.run(async () => {
      dispatch(toastShown(describeReleased(await dispatch(retryQuarantineItem(item.id, entity, record)))));
      guard.leave(goBack);
    });
  }

  /** @param {typeof faulty} fields */
  const controls = (fields) => (
    <View style={layout.stack}>
      {fields.map((field) => (
        <View key={field.key} style={layout.tight}>
          <CorrectionField
            field={field}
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
  const action = <Button kind="main" icon="refresh" label="Retry" busy={job.isBusy} onPress={retry} />;

  return (
    <ItemFrame item={item} job={job} action={action} blocker={form.blocker} onDiscarded={() => guard.leave(goBack)}>
      {item.isIdTaken && (
        <Notice text={`Your log has a ${ENTITY_NAMES[entity].one} with this id. Retry adds this one beside it.`} />
      )}
      {faulty.length > 0 && <Section title="To correct">{controls(faulty)}</Section>}
      {sound.length > 0 && <Section title={faulty.length > 0 ? 'Other fields' : 'Fields'}>{controls(sound)}</Section>}
      {guard.dialog}
    </ItemFrame>
  );
}
