import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useStockedBagQuery } from '@/redux/library/freezerApi';
import { useItemDraftQuery } from '@/redux/library/libraryApi';
import { wordsFor } from '@/redux/model/display/kindWords';
import { FreezeForm } from './FreezeForm';

/** Finds the bag to freeze, and what was typed for it before. */
export default function FreezeScreen() {
  const { bean = '' } = /** @type {{ bean?: string }} */ (useLocalSearchParams());
  const query = useStockedBagQuery(bean);
  const draftId = `freeze:${bean}`;
  const draft = useItemDraftQuery(draftId, { refetchOnMountOrArgChange: true });

  if (query.data && draft.data && !draft.isFetching)
    return <FreezeForm {...query.data} draft={{ id: draftId, changes: draft.data }} />;
  return (
    <Screen onCancel={goBack} title={t`Freeze`}>
      <Unloaded
        query={draft.error ? draft : query}
        missing={query.data ? undefined : wordsFor('beans').gone}
        onOpenRecovery={openRecovery}
      />
    </Screen>
  );
}
