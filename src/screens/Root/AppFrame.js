// Loaded now, so that it hears the browser's back button before the navigator does.
import '@/hooks/useBrowserBack';

import { StatusBar } from 'expo-status-bar';
import { startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';

import { makeStyles } from '@/components/theme/theme';
import { ThemeProvider } from '@/components/theme/ThemeProvider';
import { useAppDispatch } from '@/hooks/useStore';
import { install } from '@/redux/app/installationSlice';
import { getAppStore } from '@/redux/start/appStore';
import { DOUBLE_TAP_GUARD } from './doubleTap';
import { Toast } from './Toast';
import { useCalendar } from './useCalendar';
import { useLocale } from './useLocale';

/** Storing the app for use offline waits until the first screen has drawn. */
const INSTALL_DELAY_MS = 700;

/** @typedef {{ children: import('react').ReactNode }} Props */

/** @param {Props} props */
function Ground({ children }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timeout = setTimeout(() => dispatch(install()), INSTALL_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [dispatch]);
  useCalendar();
  const chosenLocale = useLocale();
  // The navigators mount after the router. Otherwise it would not record their keys in the browser's first history
  // entry, and going back to that entry would rebuild every page.
  const [locale, setLocale] = useState('');
  // A transition is drawn in short stretches, between which the log's queries go on.
  useEffect(() => startTransition(() => setLocale(chosenLocale)), [chosenLocale]);
  return (
    // Components keep the texts that they have rendered, so a change of language remounts them all.
    <View key={locale} style={styles.ground} {...DOUBLE_TAP_GUARD}>
      {locale !== '' && children}
      <Toast />
    </View>
  );
}

/**
 * What surrounds every screen.
 * @param {Props} props
 */
export const AppFrame = ({ children }) => (
  <Provider store={getAppStore()}>
    <ThemeProvider>
      <StatusBar style="auto" />
      <Ground>{children}</Ground>
    </ThemeProvider>
  </Provider>
);

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.ground },
}));
