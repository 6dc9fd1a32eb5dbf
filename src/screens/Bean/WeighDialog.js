import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { NumberField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useForm } from '@/hooks/useForm';
import { useAppDispatch } from '@/hooks/useStore';
import { changesApi } from '@/redux/changes/changesApi';
import { FIELD } from '@/redux/model/records/fields';

/** @param {{ bean: import('@/redux/model/records/records').Bean, hasPortions: boolean, onClose: () => void }} props */
export function WeighDialog({ bean, hasPortions, onClose }) {
  const dispatch = useAppDispatch();
  const form = useForm('beans', { ...bean, weighedG: null }, useState({}));
  const { run, error } = useAction('inline');
  const [isBlankRefused, setBlankRefused] = useState(false);

  /** @param {number | null} weighedG */
  const store = (weighedG) =>
    run(async () => {
      await dispatch(changesApi.endpoints.weighBag.initiate({ beanId: bean.id, weighedG })).unwrap();
      onClose();
    });
  function save() {
    const weighedG = form.submit()?.weighedG;
    setBlankRefused(weighedG === null);
    if (typeof weighedG === 'number') store(weighedG);
  }

  const field = form.field('weighedG');
  return (
    <ConfirmDialog
      title={t`Weigh the bag`}
      text={[
        t`Weigh the beans without the packaging. Later doses come off this figure, and the bag’s weight and price stay as they are.`,
        hasPortions && t`Portions are counted separately.`,
      ]
        .filter(Boolean)
        .join(' ')}
      confirmLabel={t`Save`}
      onConfirm={save}
      onDismiss={onClose}
    >
      <NumberField
        large
        autoFocus
        label={FIELD.weighedG.label()}
        unit={FIELD.weighedG.unit}
        {...field}
        error={field.error ?? error ?? (isBlankRefused && !field.value ? t`Enter the weight.` : undefined)}
        onSubmitEditing={save}
      />
      {bean.weighedG !== null && (
        <Button kind="plain" label={t`Remove the last weighing`} onPress={() => store(null)} />
      )}
    </ConfirmDialog>
  );
}
