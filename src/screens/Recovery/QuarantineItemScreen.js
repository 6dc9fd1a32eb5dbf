import { useLocalSearchParams } from 'expo-router';

import { goBack } from '../../components/routes';
import { Screen } from '../../components/Screen';
import { Unloaded } from '../../components/Unloaded';
import { useDataJob } from '../../hooks/useDataJob';
import { useLibraryQuery } from '../../redux/library/libraryApi';
import { useQuarantineItemQuery } from '../../redux/recovery/recoveryApi';
import { CorrectionForm } from './CorrectionForm';
import { holdsRecord, ItemFrame } from './ItemFrame';

export function QuarantineItemScreen() {
  const query = useQuarantineItemQuery(String(useLocalSearchParams().id));
  const libraryQuery = useLibraryQuery();
  const job = useDataJob();
  const [item, library] = [query.currentData, libraryQuery.data];

  if (!item || !library) {
    return (
      <Screen title="In quarantine">
        <Unloaded query={item ? libraryQuery : query} missing="This item is no longer in quarantine" />
      </Screen>
    );
  }
  if (!holdsRecord(item)) return <ItemFrame item={item} job={job} onDiscarded={goBack} />;
  return <CorrectionForm key={item.id} item={item} library={library} job={job} />;
}
