import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useAppDispatch } from '@/hooks/useStore';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { withKnownItems } from '@/redux/model/records/records';
import { openDraft } from '@/redux/shots/openDraft';
import { shotDraftClosed } from '@/redux/shots/shotDraftsSlice';
import { ShotForm } from './ShotForm';
import { useShotTimer } from './useShotTimer';
import { useStartingPoint } from './useStartingPoint';

export default function ShotEditorScreen() {
  const dispatch = useAppDispatch();
  const target = /** @type {import('@/redux/shots/shotDraftsSlice').EditorTarget} */ (useLocalSearchParams());
  const [opened] = useState(() => dispatch(openDraft(target)));
  const [changes, setChanges] = useState(opened.draft.changes);
  const { draft, base, query } = useStartingPoint(opened.draft, changes.beanId);
  const libraryQuery = useLibraryQuery();
  useShotTimer(opened.draft.timer);

  const title = draft.target.edit ? t`Edit shot` : t`New shot`;
  const library = libraryQuery.data;
  if (!base || !library) {
    const isGone = base === null;
    const discard = () => {
      dispatch(shotDraftClosed(draft.target));
      goBack();
    };
    return (
      <Screen
        onCancel={goBack}
        title={title}
        footer={isGone && opened.isRestored && <Button label={t`Discard the edit`} onPress={discard} />}
      >
        <Unloaded
          query={libraryQuery.error ? libraryQuery : query}
          missing={isGone ? t`This shot is no longer in the log` : undefined}
          onOpenRecovery={openRecovery}
        />
      </Screen>
    );
  }
  return (
    <ShotForm
      title={title}
      base={withKnownItems(base, library)}
      library={library}
      draft={draft}
      isRestored={opened.isRestored}
      changesState={[withKnownItems(changes, library), setChanges]}
    />
  );
}
