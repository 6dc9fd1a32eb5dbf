import { t } from '@lingui/core/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useAppDispatch } from '@/hooks/useStore';
import { newId } from '@/redux/app/newId';
import { useItemDraftQuery, useLibraryQuery } from '@/redux/library/libraryApi';
import { wordsFor } from '@/redux/model/display/kindWords';
import { followingBag } from '@/redux/model/records/coffees';
import { blankRecord } from '@/redux/model/records/fields';
import { LIBRARY_KINDS } from '@/redux/model/records/records';
import { ItemForm } from './ItemForm';

/** @import { LibraryKind, Records } from '@/redux/model/records/records' */

/** Finds the record that the form starts from: a stored item, a blank one, or the next bag of a bean. */
export default function ItemEditorScreen() {
  const dispatch = useAppDispatch();
  const params = /** @type {{ kind: string, id?: string, after?: string, forLog?: string }} */ (useLocalSearchParams());
  const query = useLibraryQuery();
  const draftId = params.id ?? `${params.kind}:${params.after ?? ''}`;
  const draft = useItemDraftQuery(draftId, { refetchOnMountOrArgChange: true });
  const [lastStored, setLastStored] = useState(/** @type {Records[LibraryKind] | undefined} */ (undefined));
  const [stamps] = useState(() => {
    const now = new Date().toISOString();
    return { id: dispatch(newId()), createdAt: now, updatedAt: now };
  });

  const kind = LIBRARY_KINDS.find((each) => each === params.kind);
  if (!kind) return <Redirect href="/library" />;

  const words = wordsFor(kind);
  const title = params.id ? words.edit : params.after ? t`New bag` : words.create;
  const previousBag = query.data?.beans.find(({ id }) => id === params.after);
  const nextBag = previousBag && followingBag(previousBag);
  const stored = query.data?.[kind].find(({ id }) => id === params.id);
  // An item that is deleted or merged here stays on screen until the editor has closed.
  if (stored && stored !== lastStored) setLastStored(stored);
  const base = params.id ? (stored ?? lastStored) : blankRecord(kind, { ...nextBag, ...stamps });

  if (!query.data || !base || !draft.data || draft.isFetching) {
    return (
      <Screen onCancel={goBack} title={title}>
        <Unloaded
          query={draft.error ? draft : query}
          missing={base ? undefined : words.gone}
          onOpenRecovery={openRecovery}
        />
      </Screen>
    );
  }
  return (
    <ItemForm
      title={title}
      kind={kind}
      base={base}
      isStored={Boolean(params.id)}
      beans={query.data.beans}
      draft={{ id: draftId, changes: draft.data }}
      isForLog={Boolean(params.forLog || previousBag)}
    />
  );
}
