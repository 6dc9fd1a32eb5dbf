import { Stack } from 'expo-router';

import { AppFrame } from '@/screens/Root/AppFrame';

export { CrashScreen as ErrorBoundary } from '@/screens/Root/CrashScreen';

// A screen that is opened by its address has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

// In a browser, a card takes the screen behind it out of the layout, and a long list there loses its place.
const SCREEN_OPTIONS = /** @type {const} */ ({
  headerShown: false,
  presentation: process.env.EXPO_OS === 'web' ? 'transparentModal' : 'card',
});

export default function RootLayout() {
  return (
    <AppFrame>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </AppFrame>
  );
}
