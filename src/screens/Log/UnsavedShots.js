import { useIsFocused } from 'expo-router';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { openShotEditor } from '../../components/routes';
import { useDisplay } from '../../hooks/useDisplay';
import { useAppSelector } from '../../hooks/useStore';
import { formatInstant } from '../../redux/model/dateText';

/** Drafts that were open when the app was closed. */
export function UnsavedShots() {
  const display = useDisplay();
  const isFocused = useIsFocused();
  // Behind an open editor, a draft changes with every keystroke.
  const drafts = useAppSelector((state) => (isFocused ? state.shotDrafts : null));
  return Object.entries(drafts ?? {}).map(([key, { target, openedAt }]) => (
    <Notice
      key={key}
      text={`Unsaved ${target.edit ? 'edit' : 'shot'} · ${formatInstant(openedAt, display)}`}
      action={<Button kind="plain" label="Resume" onPress={() => openShotEditor(target)} />}
    />
  ));
}
