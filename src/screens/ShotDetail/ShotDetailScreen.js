import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';
import { useShotDetail } from './useShotDetail';

export default function ShotDetailScreen() {
  const { id } = /** @type {{ id: string }} */ (useLocalSearchParams());
  // After Duplicate and Save this screen shows another shot, from its top.
  return <ShotPage key={id} id={id} />;
}

/** @param {{ id: string }} props */
function ShotPage({ id }) {
  const shot = useShotDetail(id, goBack);
  return (
    <Screen widens onBack={goBack} title={t`Shot`} actions={shot.actions} footer={shot.footer}>
      {shot.content}
    </Screen>
  );
}
