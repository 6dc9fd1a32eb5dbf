import { useIsFocused } from 'expo-router';
import isEmpty from 'lodash/isEmpty';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { openShotEditor } from '../../components/routes';
import { useDisplay } from '../../hooks/useDisplay';
import { useAppSelector } from '../../hooks/useStore';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { formatInstant } from '../../redux/model/dateText';
import { joinFacts } from '../../redux/model/text';

/** Drafts that were open when the app was closed. */
export function UnsavedShots() {
  const display = useDisplay();
  const isFocused = useIsFocused();
  // Behind an open editor, a draft changes with every keystroke.
  const drafts = useAppSelector((state) => (isFocused ? state.shotDrafts : null));
  const beans = useLibraryQuery(undefined, { skip: isEmpty(drafts) }).data?.beans;
  return Object.entries(drafts ?? {}).map(([key, { target, openedAt, changes, carryOver }]) => (
    <Notice
      key={key}
      text={joinFacts(
        target.edit ? 'Unsaved edit' : 'Unsaved shot',
        beans?.find(({ id }) => id === (changes.beanId ?? target.bean ?? carryOver?.carried.beanId))?.name,
        formatInstant(openedAt, display),
      )}
      action={<Button kind="plain" label="Resume" onPress={() => openShotEditor(target)} />}
    />
  ));
}
