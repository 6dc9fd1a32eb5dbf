import { t } from '@lingui/core/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useAppDispatch } from '@/hooks/useStore';
import { newId } from '@/redux/app/newId';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { wordsFor } from '@/redux/model/display/kindWords';
import { blankRecord } from '@/redux/model/records/fields';
import { LIBRARY_KINDS } from '@/redux/model/records/records';
import { ItemForm } from './ItemForm';

/** Finds the record that the form starts from: a stored item, a blank one, or the next bag of a bean. */
export default function ItemEditorScreen() {
  const dispatch = useAppDispatch();
  const params = /** @type {{ kind: string, id?: string, after?: string, forLog?: string }} */ (useLocalSearchParams());
  const query = useLibraryQuery();
  const [stamps] = useState(() => {
    const now = new Date().toISOString();
    return { id: dispatch(newId()), createdAt: now, updatedAt: now };
  });

  const kind = LIBRARY_KINDS.find((each) => each === params.kind);
  if (!kind) return <Redirect href="/library" />;

  const words = wordsFor(kind);
  const title = params.id ? words.edit : params.after ? t`New bag` : words.create;
  const previousBag = query.data?.beans.find(({ id }) => id === params.after);
  const nextBag = previousBag && { ...previousBag, roastDate: null, archived: false, previousBagId: previousBag.id };
  const base = params.id
    ? query.data?.[kind].find(({ id }) => id === params.id)
    : blankRecord(kind, { ...nextBag, ...stamps });

  if (!query.data || !base) {
    return (
      <Screen onCancel={goBack} title={title}>
        <Unloaded query={query} missing={words.gone} onOpenRecovery={openRecovery} />
      </Screen>
    );
  }
  return (
    <ItemForm
      title={title}
      kind={kind}
      base={base}
      isStored={Boolean(params.id)}
      previousBag={previousBag}
      isForLog={Boolean(params.forLog || previousBag)}
    />
  );
}
