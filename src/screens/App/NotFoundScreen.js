import { router } from 'expo-router';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export default function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState icon="magnify" title="Nothing is at this address">
        <Button label="Open the log" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
