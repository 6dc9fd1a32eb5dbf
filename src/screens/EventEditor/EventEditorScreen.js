import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useAppDispatch } from '@/hooks/useStore';
import { newId } from '@/redux/app/newId';
import { useItemDraftQuery, useLibraryQuery } from '@/redux/library/libraryApi';
import { blankRecord } from '@/redux/model/records/fields';
import { EQUIPMENT_KINDS, REFERENCE_KEYS } from '@/redux/model/records/records';
import { EventForm } from './EventForm';

/** @import { EquipmentEvent } from '@/redux/model/records/records' */

/** Finds the event that the form starts from: a stored one, or one that happens now. */
export default function EventEditorScreen() {
  const dispatch = useAppDispatch();
  const params = /** @type {{ id?: string, kind?: string, itemId?: string, again?: string }} */ (
    useLocalSearchParams()
  );
  const query = useLibraryQuery();
  const draftId = params.id ?? `events:${params.again ?? params.itemId}`;
  const draft = useItemDraftQuery(draftId, { refetchOnMountOrArgChange: true });
  const [base, setBase] = useState(/** @type {EquipmentEvent | undefined} */ (undefined));
  const [stamps] = useState(() => {
    const now = new Date().toISOString();
    return { id: dispatch(newId()), happenedAt: now, createdAt: now, updatedAt: now };
  });

  const kind = EQUIPMENT_KINDS.find((each) => each === params.kind);
  const name = query.data?.events.find(({ id }) => id === params.again)?.name;
  const found =
    kind && query.data?.[kind].some(({ id }) => id === params.itemId)
      ? blankRecord('events', { ...stamps, ...(name && { name }), [REFERENCE_KEYS[kind]]: params.itemId })
      : query.data?.events.find(({ id }) => id === params.id);
  // An event that is deleted here stays on screen until the editor has closed.
  if (found && !base) setBase(found);

  const title = params.id ? t`Edit event` : t`New event`;
  if (base && draft.data && !draft.isFetching) {
    return (
      <EventForm
        title={title}
        base={base}
        isStored={Boolean(params.id)}
        events={query.data?.events ?? []}
        draft={{ id: draftId, changes: draft.data }}
      />
    );
  }
  return (
    <Screen onCancel={goBack} title={title}>
      <Unloaded
        query={draft.error ? draft : query}
        missing={base ? undefined : t`This event is no longer in the log`}
        onOpenRecovery={openRecovery}
      />
    </Screen>
  );
}
