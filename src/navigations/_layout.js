import { AppFrame } from '@/screens/Root/AppFrame';
import { ScreenStack } from '@/screens/Root/navigators';

export { CrashScreen as ErrorBoundary } from '@/screens/Root/CrashScreen';

// A screen that is opened by its address has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppFrame>
      <ScreenStack />
    </AppFrame>
  );
}
