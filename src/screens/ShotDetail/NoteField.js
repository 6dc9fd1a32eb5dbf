import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { FoldedText, isLongText } from '@/components/ui/FoldedText';
import { useAppDispatch } from '@/hooks/useStore';
import { describeError } from '@/redux/model/problems/errors';
import { FIELD } from '@/redux/model/records/fields';
import { readForm } from '@/redux/model/records/form';
import { noteFinished, storeNote } from '@/redux/shots/shotsApi';

/** @import { Shot } from '@/redux/model/records/records' */

const REFRESH_MS = 400;

/**
 * A shot's note, edited in place. Each keystroke is stored, so there is nothing to save or to lose.
 * @param {{ shot: Shot }} props
 */
export function NoteField({ shot }) {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(/** @type {string | null} */ (null));
  const [failure, setFailure] = useState(/** @type {string | undefined} */ (undefined));
  const [isUnfolded, setUnfolded] = useState(false);
  const [refresh] = useState(() => debounce(() => dispatch(noteFinished()), REFRESH_MS));
  useEffect(() => () => void refresh.flush(), [refresh]);
  // The editor, which opens in front, can change the note too.
  if (!useIsFocused() && typed !== null && !failure) setTyped(null);

  /** @param {string} notes */
  async function store(notes) {
    setTyped(notes);
    const { record, errors } = readForm('shots', shot, { notes }, 'C');
    if (!record) return setFailure(t`Not saved. ${{ cause: errors.notes }}`);
    await dispatch(storeNote(shot.id, record.notes)).then(
      () => setFailure(undefined),
      (error) => setFailure(t`Not saved. ${{ cause: describeError(error) }}`),
    );
    refresh();
  }

  const text = typed ?? shot.notes ?? '';
  const label = FIELD.notes.label();
  return (
    <View style={{ padding: 14 }}>
      {typed === null && !isUnfolded && isLongText(text) ? (
        <FieldFrame label={label}>
          <FoldedText text={text} onUnfold={() => setUnfolded(true)} />
        </FieldFrame>
      ) : (
        <TextField multiline label={label} value={text} error={failure} onChange={store} />
      )}
    </View>
  );
}
