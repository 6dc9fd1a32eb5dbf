import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { goBack } from '@/hooks/routes';

export default function NotFoundScreen() {
  return (
    <Screen onBack={goBack} title={t`Not found`}>
      <EmptyState icon="magnify" title={t`There is no page at this address`}>
        <Button label={t`Open the log`} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
