import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PALETTES } from '../../components/theme';
import { describeError } from '../../redux/model/errors';

/**
 * Shown in place of the app, outside its theme, when a screen throws.
 * @param {import('expo-router').ErrorBoundaryProps} props
 */
export const CrashScreen = ({ error, retry }) => (
  <ScrollView style={{ backgroundColor: PALETTES.light.ground }} contentContainerStyle={{ flexGrow: 1 }}>
    <EmptyState
      icon="alert-circle-outline"
      title="This screen failed"
      text={`Saved shots are not affected. ${describeError(error)}`}
    >
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  </ScrollView>
);
