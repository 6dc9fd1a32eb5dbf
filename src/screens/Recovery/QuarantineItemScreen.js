import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useDataJob } from '@/hooks/useDataJob';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { useQuarantineItemQuery } from '@/redux/transfer/recoveryApi';
import { CorrectionForm } from './CorrectionForm';
import { holdsRecord, ItemFrame } from './ItemFrame';

export function QuarantineItemScreen() {
  const query = useQuarantineItemQuery(String(useLocalSearchParams().id));
  const libraryQuery = useLibraryQuery();
  const job = useDataJob();
  const [item, library] = [query.currentData, libraryQuery.data];

  if (!item || !library) {
    return (
      <Screen onBack={goBack} title={t`In quarantine`}>
        <Unloaded
          query={item ? libraryQuery : query}
          missing={t`This item is no longer in quarantine`}
          onOpenRecovery={openRecovery}
        />
      </Screen>
    );
  }
  if (!holdsRecord(item)) return <ItemFrame item={item} job={job} onDiscarded={goBack} />;
  return <CorrectionForm key={item.id} item={item} library={library} job={job} />;
}
