import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import debounce from 'lodash/debounce';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { FoldedText, isLongText } from '@/components/ui/FoldedText';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { newId } from '@/redux/app/newId';
import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';
import { FIELD } from '@/redux/model/records/fields';
import { readForm } from '@/redux/model/records/form';
import { noteFinished, storeNote } from '@/redux/shots/shotsApi';
import { noteNotSaved, noteSaved, textToSave } from '@/redux/shots/unsavedNotes';

/** @import { Shot } from '@/redux/model/records/records' */

const REFRESH_MS = 400;

/**
 * A shot's note, edited in place. Each keystroke is saved. Text that cannot be saved is still there at the next visit.
 * @param {{ shot: Shot }} props
 */
export function NoteField({ shot }) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(/** @type {string | null} */ (null));
  const unsaved = useAppSelector((state) => state.unsavedNotes[shot.id]);
  const [isUnfolded, setUnfolded] = useState(false);
  const [noteEdit] = useState(() => dispatch(newId()).slice(0, 8));
  const [refresh] = useState(() => debounce(() => dispatch(noteFinished()), REFRESH_MS));
  const onLeave = useEffectEvent(() => {
    refresh.flush();
    if (unsaved) dispatch(toastShown(t`The note is not saved yet. Open the shot to try again.`));
  });
  useEffect(() => () => onLeave(), []);
  // The editor, which opens in front, can change the note too.
  if (!useIsFocused() && typed !== null) setTyped(null);

  /** @param {string} text */
  async function store(text) {
    setTyped(text);
    /** @param {string} cause */
    const keep = (cause) => dispatch(noteNotSaved({ id: shot.id, text, replaces: shot.notes, cause }));
    const { record, errors } = readForm('shots', shot, { notes: text }, 'C');
    if (!record) return keep(errors.notes);
    await dispatch(storeNote(shot.id, record.notes, noteEdit)).then(
      () => dispatch(noteSaved(shot.id)),
      (error) => keep(describeError(error)),
    );
    refresh();
  }

  const text = typed ?? (unsaved ? textToSave(unsaved, shot.notes) : (shot.notes ?? ''));
  const label = FIELD.notes.label();
  return (
    <View style={{ padding: 14, gap: 8 }}>
      {typed === null && !unsaved && !isUnfolded && isLongText(text) ? (
        <FieldFrame label={label}>
          <FoldedText text={text} onUnfold={() => setUnfolded(true)} />
        </FieldFrame>
      ) : (
        <TextField
          multiline
          label={label}
          value={text}
          error={unsaved && t`Not saved. ${{ cause: unsaved.cause }}`}
          onChange={store}
        />
      )}
      {unsaved && <Button icon="refresh" label={t`Try again`} onPress={() => store(text)} />}
    </View>
  );
}
