import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { usePortionQuery } from '@/redux/library/freezerApi';
import { useItemDraftQuery } from '@/redux/library/libraryApi';
import { PortionForm } from './PortionForm';

export default function PortionEditorScreen() {
  const { id = '' } = /** @type {{ id?: string }} */ (useLocalSearchParams());
  const query = usePortionQuery(id);
  const draft = useItemDraftQuery(id, { refetchOnMountOrArgChange: true });
  const [found, setFound] = useState(/** @type {typeof query.data} */ (undefined));
  // A portion that is deleted here stays on screen until the editor has closed.
  if (query.data && !query.isFetching && !found) setFound(query.data);

  if (found && draft.data && !draft.isFetching) return <PortionForm {...found} draft={{ id, changes: draft.data }} />;
  return (
    <Screen onCancel={goBack} title={t`Portion`}>
      <Unloaded
        query={draft.error ? draft : query}
        missing={query.data ? undefined : t`This portion is no longer in the log`}
        onOpenRecovery={openRecovery}
      />
    </Screen>
  );
}
