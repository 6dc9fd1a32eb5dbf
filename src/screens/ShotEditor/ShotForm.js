import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { DateField } from '@/components/fields/DateField';
import { ItemPicker } from '@/components/fields/ItemPicker';
import { Ratings } from '@/components/fields/RatingField';
import { TextField } from '@/components/fields/TextField';
import { layout } from '@/components/theme/layout';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Later } from '@/components/ui/Later';
import { afterOverlayCloses } from '@/components/ui/nativeModals';
import { Notice } from '@/components/ui/Notice';
import { Panes } from '@/components/ui/Panes';
import { SwitchRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { addItemAction, goBack } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useScaleState } from '@/hooks/useScale';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { FIELD } from '@/redux/model/records/fields';
import { isInEditor } from '@/redux/model/records/preferences';
import { holdsTime } from '@/redux/model/values/timer';
import { chooseGrind } from '@/redux/shots/editor/editDraft';
import { discardDraft } from '@/redux/shots/editor/openEditor';
import { fillBlankTime, startTimer, takeTime } from '@/redux/shots/editor/timerThunks';
import { EditorNotices } from './EditorNotices';
import { Elapsed } from './Elapsed';
import { EquipmentFields } from './EquipmentFields';
import { GrindField } from './GrindField';
import { GrindTools } from './GrindTools';
import { MoreFields } from './MoreFields';
import { PortionField } from './PortionField';
import { RecipeFields } from './RecipeFields';
import { Reminders } from './Reminders';
import { SaveDialog } from './SaveDialog';
import { ScaleNotices } from './ScaleNotices';
import { ScaleRow } from './ScaleRow';
import { SetupTags } from './SetupTags';
import { InterruptedNotice, TimerSheet } from './TimerSheet';
import { useGrindTools } from './useGrindTools';
import { useSaveShot } from './useSaveShot';
import { useShotForm } from './useShotForm';
import { isReady, useShotScale } from './useShotScale';
import { useShotTimer } from './useShotTimer';

/** @import { Library } from '@/redux/model/records/records' */
/** @import { Editor } from '@/redux/shots/editor/editorSlice' */

/** @param {{ title: string, editor: Editor, library: Library }} props */
export function ShotForm({ title, editor, library }) {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const form = useShotForm(editor, library);
  const editorFields = useAppSelector((state) => state.preferences.editorFields);
  const hasTime = useAppSelector(({ timer }) => holdsTime(timer));
  const wasInterrupted = useAppSelector(({ timer }) => timer.leftForeground);
  const guard = useDiscardGuard(!editor.isClosed && (form.isChanged || hasTime), () =>
    run(() => dispatch(discardDraft())),
  );
  const saving = useSaveShot(guard.leave);
  const grindTools = useGrindTools(editor.guide.grinds);
  useShotTimer();

  const [showsTimer, setShowsTimer] = useState(editor.draft.timer.leftForeground);
  const scale = useShotScale(editor.draft, () => setShowsTimer(false));
  const offersStart = useScaleState(scale.session, isReady) === true && !hasTime;
  const yieldInput = useRef(/** @type {import('react-native').TextInput | null} */ (null));

  function openTimer() {
    Keyboard.dismiss();
    grindTools.hide();
    setShowsTimer(true);
  }
  function start() {
    dispatch(startTimer());
    openTimer();
  }
  function closeTimer() {
    setShowsTimer(false);
    dispatch(fillBlankTime());
  }
  function takeReading() {
    dispatch(takeTime());
    setShowsTimer(false);
    // While the scale is heard, it fills in the yield.
    if (!editor.draft.weighed?.hasCoffee || scale.session?.feed.get().flowGPerS === null)
      afterOverlayCloses(() => yieldInput.current?.focus());
  }
  function save() {
    scale.session?.takeYield();
    if (form.submit()) saving.save();
  }

  const failure = saving.error ?? form.blocker;
  const footer = (
    <>
      {failure ? <Notice isError text={t`Not saved. ${{ cause: failure }}`} /> : null}
      {wasInterrupted && !showsTimer && <InterruptedNotice />}
      <GrindTools
        tools={grindTools}
        value={form.values.grindSetting}
        onChange={(grindSetting) => dispatch(chooseGrind(grindSetting))}
      />
      <Columns least={70} gap={8}>
        {offersStart ? (
          <Button kind="main" icon="play" label={t`Start`} onPress={start} />
        ) : (
          <Button grows icon="timer-outline" label={t`Timer`} onPress={openTimer}>
            {hasTime && <Elapsed variant="number" />}
          </Button>
        )}
        <Button grows={offersStart} kind={offersStart ? 'outlined' : 'main'} label={t`Save`} onPress={save} />
      </Columns>
    </>
  );

  return (
    <Screen widens onCancel={goBack} title={title} footer={footer}>
      <Panes>
        <>
          <View style={layout.stack}>
            <EditorNotices editor={editor} form={form} />
            <ItemPicker
              prominent
              kind="beans"
              placeholder={t`Choose a bean`}
              items={library.beans}
              add={addItemAction('beans')}
              {...form.field('beanId')}
              onChange={(id) => form.choose('beans', id)}
            />
            <GrindField form={form} guide={editor.guide} grinders={library.grinders} tools={grindTools} />
            <RecipeFields
              form={form}
              guide={editor.guide}
              doseInput={grindTools.next}
              yieldInput={yieldInput}
              onFocus={grindTools.hide}
            />
            {scale.name !== undefined && <ScaleRow name={scale.name} scale={scale.session} />}
            {!showsTimer && <ScaleNotices scale={scale.session} />}
            <Reminders shot={form.valid} last={editor.guide.last} library={library} />
          </View>
          <SetupTags value={form.valid.setupTagIds} />
          <MoreFields form={form} tempUnit={editor.draft.tempUnit} editorFields={editorFields} />
        </>
        <>
          <Ratings shot={form.valid} editorFields={editorFields} onChange={form.change} />
          <Later>
            <TextField multiline label={FIELD.notes.label()} {...form.field('notes')} />
            <Card>
              <SwitchRow
                title={FIELD.isPersonalBest.label()}
                detail={t`Each bean can have one personal best`}
                {...form.field('isPersonalBest')}
              />
            </Card>
            <DateField withTime label={FIELD.pulledAt.label()} {...form.field('pulledAt')} />
            <PortionField form={form} guide={editor.guide} />
            <EquipmentFields
              library={library}
              machineId={form.valid.machineId}
              basketId={form.valid.basketId}
              onChoose={form.choose}
            />
          </Later>
        </>
      </Panes>

      {showsTimer && (
        <TimerSheet
          guide={editor.guide}
          beanId={form.values.beanId}
          doseG={form.valid.doseG}
          firstDrip={isInEditor(FIELD.firstDripS, editorFields) ? form.values.firstDripS : undefined}
          scale={scale.session}
          onUse={takeReading}
          onClose={closeTimer}
        />
      )}
      {saving.question && (
        <SaveDialog
          question={saving.question}
          timeS={form.values.timeS}
          onAnswer={saving.answer}
          onDismiss={saving.cancel}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
