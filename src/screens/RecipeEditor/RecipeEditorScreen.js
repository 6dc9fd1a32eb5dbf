import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { goBack, openRecovery } from '@/hooks/routes';
import { useItemDraftQuery, useLibraryQuery } from '@/redux/library/libraryApi';
import { wordsFor } from '@/redux/model/display/kindWords';
import { onlyOpenBag } from '@/redux/model/records/coffees';
import { useShotQuery } from '@/redux/shots/shotsApi';
import { RecipeForm } from './RecipeForm';

/** Finds the bag whose recipe is edited, and the shot that it starts from, if any. */
export default function RecipeEditorScreen() {
  const params = /** @type {{ bean?: string, shot?: string }} */ (useLocalSearchParams());
  const library = useLibraryQuery();
  const shot = useShotQuery(params.shot ?? null);
  const draftId = `recipe:${params.shot ?? params.bean}`;
  const draft = useItemDraftQuery(draftId, { refetchOnMountOrArgChange: true });
  const beans = library.data?.beans ?? [];
  const asked = beans.find(({ id }) => id === params.bean);
  // A shot of a finished bag gives its recipe to the bag that is in use now.
  const bean = (asked?.archived && onlyOpenBag(asked.id, beans)) || asked;

  if (bean && shot.data !== undefined && draft.data && !draft.isFetching) {
    return <RecipeForm bean={bean} shot={shot.data} draft={{ id: draftId, changes: draft.data }} />;
  }
  return (
    <Screen onCancel={goBack} title={t`Recipe`}>
      <Unloaded
        query={[draft, shot].find(({ error }) => error) ?? library}
        missing={bean ? undefined : wordsFor('beans').gone}
        onOpenRecovery={openRecovery}
      />
    </Screen>
  );
}
