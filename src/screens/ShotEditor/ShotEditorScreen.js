import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useLayoutEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { editorLeft } from '@/redux/shots/editor/editorSlice';
import { discardDraft, isOpenFor, openEditor } from '@/redux/shots/editor/openEditor';
import { ShotForm } from './ShotForm';

/** @import { EditorTarget } from '@/redux/shots/editor/openEditor' */

/** Shows the form of the draft that the address asks for, and opens that draft unless the tap on the way here has. */
export default function ShotEditorScreen() {
  const dispatch = useAppDispatch();
  const [target] = useState(/** @type {EditorTarget} */ (useLocalSearchParams()));
  const [wasOpenedAhead] = useState(() => dispatch(isOpenFor(target)));
  const [opening, setOpening] = useState({
    isSuccess: wasOpenedAhead,
    isFetching: false,
    error: /** @type {unknown} */ (null),
  });
  useLayoutEffect(() => {
    if (!wasOpenedAhead)
      dispatch(openEditor(target)).then(
        () => setOpening({ isSuccess: true, isFetching: false, error: null }),
        (error) => setOpening({ isSuccess: false, isFetching: false, error }),
      );
    return () => void dispatch(editorLeft());
  }, [dispatch, target, wasOpenedAhead]);
  const editor = useAppSelector((state) => (opening.isSuccess ? state.editor : null));
  const libraryQuery = useLibraryQuery();
  const { run } = useAction();

  const title = (editor?.draft.isEdit ?? target.edit) ? t`Edit shot` : t`New shot`;
  const isGone = editor?.draft.isEdit && !editor.edited;
  if (editor && libraryQuery.data && !isGone)
    return <ShotForm title={title} editor={editor} library={libraryQuery.data} />;

  const discard = () => run(() => dispatch(discardDraft()).then(goBack));
  return (
    <Screen
      title={title}
      onCancel={goBack}
      footer={isGone && editor.isRestored && <Button label={t`Discard the edit`} onPress={discard} />}
    >
      <Unloaded
        query={libraryQuery.error ? libraryQuery : opening}
        missing={isGone ? t`This shot is no longer in the log` : undefined}
        onOpenRecovery={openRecovery}
      />
    </Screen>
  );
}
