import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useAppDispatch } from '../../hooks/useStore';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { blankRecord } from '../../redux/model/fields';
import { ENTITY_NAMES, LIBRARY_KINDS } from '../../redux/model/records';
import { newId } from '../../redux/newId';
import { ItemForm } from './ItemForm';

/** Finds the record that the form starts from: a stored item, a blank one, or the next bag of a bean. */
export default function ItemEditorScreen() {
  const dispatch = useAppDispatch();
  const params = /** @type {{ kind: string, id?: string, after?: string }} */ (useLocalSearchParams());
  const query = useLibraryQuery();
  const [stamps] = useState(() => {
    const now = new Date().toISOString();
    return { id: dispatch(newId()), createdAt: now, updatedAt: now };
  });

  const kind = LIBRARY_KINDS.find((each) => each === params.kind);
  if (!kind) return <Redirect href="/library" />;

  const { one } = ENTITY_NAMES[kind];
  const title = params.id ? `Edit ${one}` : params.after ? 'New bag' : `New ${one}`;
  const previousBag = query.data?.beans.find(({ id }) => id === params.after);
  const nextBag = previousBag && { ...previousBag, roastDate: null, archived: false, previousBagId: previousBag.id };
  const base = params.id
    ? query.data?.[kind].find(({ id }) => id === params.id)
    : blankRecord(kind, { ...nextBag, ...stamps });

  if (!query.data || !base) {
    return (
      <Screen kind="form" title={title}>
        <Unloaded query={query} missing={`This ${one} is no longer in the library`} />
      </Screen>
    );
  }
  return <ItemForm title={title} kind={kind} base={base} isStored={Boolean(params.id)} previousBag={previousBag} />;
}
