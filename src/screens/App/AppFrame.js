import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { Provider } from 'react-redux';

import { layout } from '../../components/layout';
import { COLUMN, makeStyles } from '../../components/theme';
import { ThemeProvider } from '../../components/ThemeProvider';
import { useAppSelector } from '../../hooks/useStore';
import { getAppStore } from '../../redux/appStore';
import { Toast } from './Toast';

/** @typedef {{ children: import('react').ReactNode }} Props */

/** @param {Props} props */
function Column({ children }) {
  const styles = useStyles();
  const isLoaded = useAppSelector((state) => state.stored.isLoaded);
  return (
    <View style={styles.ground}>
      <View style={[layout.fill, styles.column]}>
        {isLoaded && children}
        <Toast />
      </View>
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
      <Column>{children}</Column>
    </ThemeProvider>
  </Provider>
);

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { width: '100%', maxWidth: COLUMN },
}));
