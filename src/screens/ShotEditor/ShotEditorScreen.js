import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { goBack } from '../../components/routes';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useAppDispatch } from '../../hooks/useStore';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { blankRecord } from '../../redux/model/fields';
import { openDraft } from '../../redux/shots/openDraft';
import { shotDraftClosed } from '../../redux/shots/shotDraftsSlice';
import { useCarryOverQuery, useShotQuery } from '../../redux/shots/shotsApi';
import { ShotForm } from './ShotForm';
import { useShotTimer } from './useShotTimer';

/** Finds the record that the form starts from. */
export default function ShotEditorScreen() {
  const dispatch = useAppDispatch();
  const target = /** @type {import('../../redux/shots/shotDraftsSlice').EditorTarget} */ (useLocalSearchParams());
  const [{ draft, isRestored }] = useState(() => dispatch(openDraft(target)));
  const changesState = useState(draft.changes);
  useShotTimer(draft.timer);

  const { edit, copy, bean } = draft.target;
  const library = useLibraryQuery();
  const edited = useShotQuery(edit ?? '', { skip: !edit });
  // Choosing another bean carries over from that bean, into the fields that are still untouched.
  const carryOver = useCarryOverQuery(
    { beanId: changesState[0].beanId ?? bean ?? null, copyId: copy },
    { skip: Boolean(edit) },
  );

  const carried = carryOver.data?.carried;
  const fresh = useMemo(() => {
    const { id, openedAt, utcOffsetMinutes } = draft;
    const stamps = { id, pulledAt: openedAt, utcOffsetMinutes, createdAt: openedAt, updatedAt: openedAt };
    return carried && blankRecord('shots', { ...carried, ...stamps, beanId: bean ?? carried.beanId });
  }, [carried, draft, bean]);

  const title = edit ? 'Edit shot' : 'New shot';
  const base = edit ? edited.data : fresh;
  if (!base || !library.data) {
    const discard = () => {
      dispatch(shotDraftClosed(draft.target));
      goBack();
    };
    return (
      <Screen
        kind="form"
        title={title}
        footer={edited.data === null && isRestored && <Button label="Discard the edit" onPress={discard} />}
      >
        <Unloaded
          query={edit ? edited : carryOver}
          missing={edited.data === null ? 'This shot is no longer in the log' : undefined}
        />
      </Screen>
    );
  }
  return (
    <ShotForm
      title={title}
      base={base}
      earlier={carryOver.data?.earlier}
      library={library.data}
      draft={draft}
      isRestored={isRestored}
      changesState={changesState}
    />
  );
}
