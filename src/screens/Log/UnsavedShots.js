import { t } from '@lingui/core/macro';
import { useIsFocused } from 'expo-router';
import isEmpty from 'lodash/isEmpty';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSelector } from '@/hooks/useStore';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { formatInstant } from '@/redux/model/display/dateText';
import { joinFacts } from '@/redux/model/values/text';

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
        target.edit ? t`Unsaved edit` : t`Unsaved shot`,
        beans?.find(({ id }) => id === (changes.beanId ?? target.bean ?? carryOver?.carried.beanId))?.name,
        formatInstant(openedAt, display),
      )}
      action={<Button kind="plain" label={t`Resume`} onPress={() => openShotEditor(target)} />}
    />
  ));
}
