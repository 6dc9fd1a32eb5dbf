import { Stack } from 'expo-router';

import { AppFrame } from '../screens/App/AppFrame';

export { CrashScreen as ErrorBoundary } from '../screens/App/CrashScreen';

// A screen that is opened by its address has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
