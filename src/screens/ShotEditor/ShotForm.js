import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DateField } from '@/components/fields/DateField';
import { ItemPicker } from '@/components/fields/ItemPicker';
import { Ratings } from '@/components/fields/RatingField';
import { TextField } from '@/components/fields/TextField';
import { ReplaceBestDialog } from '@/components/shots/ReplaceBestDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Later } from '@/components/ui/Later';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { addItemAction, goBack } from '@/hooks/routes';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDisplay } from '@/hooks/useDisplay';
import { useForm } from '@/hooks/useForm';
import { useAppSelector } from '@/hooks/useStore';
import { formatInstant } from '@/redux/model/display/dateText';
import { FIELD } from '@/redux/model/records/fields';
import { REFERENCE_KEYS } from '@/redux/model/records/records';
import { holdsTime } from '@/redux/shots/timerSlice';
import { Elapsed } from './Elapsed';
import { EquipmentFields } from './EquipmentFields';
import { RecipeFields } from './RecipeFields';
import { TimerSheet } from './TimerSheet';
import { useAddedItem } from './useAddedItem';
import { useSaveShot } from './useSaveShot';
import { useStoredDraft } from './useStoredDraft';

/** @import { Library, Shot } from '@/redux/model/records/records' */

/**
 * @param {object} props
 * @param {string} props.title
 * @param {Shot} props.base
 
 * @param {Library} props.library
 * @param {import('@/redux/shots/shotDraftsSlice').ShotDraft} props.draft
 * @param {boolean} props.isRestored
 * @param {Parameters<typeof useForm>[2]} props.changesState
 */
export function ShotForm({ title, base, library, draft, isRestored, changesState }) {
  const display = useDisplay();
  const form = useForm('shots', base, changesState, draft.tempUnit);
  const stored = useStoredDraft(draft, changesState[0], form.isChanged);
  const guard = useDiscardGuard(stored.hasEdits, stored.close);
  const saving = useSaveShot(Boolean(draft.target.edit), (navigate) => {
    stored.close();
    guard.leave(navigate);
  });
  const hasTime = useAppSelector(({ timer }) => holdsTime(timer));
  const [showsTimer, setShowsTimer] = useState(draft.timer.leftForeground);

  const { change } = form;
  const chooseBean = (/** @type {string} */ beanId) =>
    change(base.isPersonalBest ? { beanId, isPersonalBest: beanId === base.beanId } : { beanId });
  useAddedItem(library, (kind, id) => (kind === 'beans' ? chooseBean(id) : change({ [REFERENCE_KEYS[kind]]: id })));
  const losesMark = base.isPersonalBest && form.values.beanId !== base.beanId && !form.values.isPersonalBest;
  const failure = saving.error ?? form.blocker;

  const openTimer = () => {
    Keyboard.dismiss();
    setShowsTimer(true);
  };
  // A reading that the user stopped is not lost by closing the sheet, but it replaces no typed time unasked.
  const filledTime = useRef('');
  const closeTimer = (/** @type {string | null} */ timeS, /** @type {boolean} */ isAsked) => {
    setShowsTimer(false);
    if (timeS === null || !(isAsked || form.values.timeS === '' || form.values.timeS === filledTime.current)) return;
    filledTime.current = timeS;
    change({ timeS });
  };
  const footer = (
    <>
      {failure ? <Notice isError text={t`Not saved. ${{ cause: failure }}`} /> : null}
      <Columns least={70} gap={8}>
        <Button grows icon="timer-outline" label={t`Timer`} onPress={openTimer}>
          {hasTime && <Elapsed variant="number" />}
        </Button>
        <Button kind="main" label={t`Save`} onPress={() => saving.save(form.submit())} />
      </Columns>
    </>
  );

  return (
    <Screen onCancel={goBack} title={title} footer={footer}>
      {isRestored && (
        <Notice text={t`Your unsaved entries are back, from ${{ when: formatInstant(draft.openedAt, display) }}.`} />
      )}
      <ItemPicker
        prominent
        kind="beans"
        placeholder={t`Choose a bean`}
        items={library.beans}
        add={addItemAction('beans')}
        {...form.field('beanId')}
        onChange={chooseBean}
      />
      {losesMark && <Notice text={t`Moving this shot to another bean clears its personal best mark.`} />}
      <RecipeFields form={form} last={draft.carryOver?.last} tempUnit={draft.tempUnit} />
      <Ratings shot={form.valid} onChange={change} />
      <Later>
        <TextField multiline label={FIELD.notes.label()} {...form.field('notes')} />
        <Card>
          <SwitchRow
            title={FIELD.isPersonalBest.label()}
            detail={t`At most one shot of a bean has the mark`}
            {...form.field('isPersonalBest')}
          />
        </Card>
        <DateField withTime label={FIELD.pulledAt.label()} {...form.field('pulledAt')} />
        <EquipmentFields
          library={library}
          {...pick(form.valid, 'machineId', 'grinderId', 'basketId')}
          onChange={change}
        />
      </Later>

      {showsTimer && <TimerSheet onClose={closeTimer} />}
      {saving.asksAboutBest && (
        <ReplaceBestDialog onConfirm={() => saving.save(form.record, true)} onDismiss={saving.keepBest} />
      )}
      {guard.dialog}
    </Screen>
  );
}
