import { t } from '@lingui/core/macro';
import { ScrollView } from 'react-native';

import { PALETTES } from '@/components/theme/theme';
import { TextSizeProvider } from '@/components/theme/ThemeProvider';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeError } from '@/redux/model/problems/errors';

/**
 * Shown in place of the app, outside its theme, when a screen throws.
 * @param {import('expo-router').ErrorBoundaryProps} props
 */
export const CrashScreen = ({ error, retry }) => (
  <TextSizeProvider>
    <ScrollView style={{ backgroundColor: PALETTES.light.ground }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="alert-circle-outline"
        title={t`This screen ran into a problem`}
        text={t`Saved shots are not affected. ${{ cause: describeError(error) }}`}
      >
        <Button label={t`Try again`} onPress={retry} />
      </EmptyState>
    </ScrollView>
  </TextSizeProvider>
);
