import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { useShotDetail } from './useShotDetail';

export default function ShotDetailScreen() {
  const { id, saved } = /** @type {{ id: string, saved?: string }} */ (useLocalSearchParams());
  // After Duplicate and Save this screen shows another shot, from its top.
  return <ShotPage key={id} id={id} isJustSaved={Boolean(saved)} />;
}

/** @param {{ id: string, isJustSaved: boolean }} props */
function ShotPage({ id, isJustSaved }) {
  const shot = useShotDetail(id, goBack, isJustSaved);
  return (
    <Screen widens onBack={goBack} title={t`Shot`} actions={shot.actions} footer={shot.footer}>
      {shot.content}
    </Screen>
  );
}
