import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useColorScheme } from 'react-native';
// Importing MD3DarkTheme would bundle all of Paper, whose Babel plugin does not know that name.
import { DefaultTheme as paper, PaperProvider } from 'react-native-paper';

import { useFontScale } from './fontScale';
import { Icon } from './Icon';
import { TextSizeContext, textSizeFor } from './textSize';
import { ColorsContext, PALETTES, RADIUS } from './theme';

/** @param {'light' | 'dark'} scheme */
function themesOf(scheme) {
  const colors = PALETTES[scheme];
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    colors,
    navigation: { ...navigation, colors: { ...navigation.colors, background: colors.ground } },
    paper: {
      ...paper,
      dark: scheme === 'dark',
      roundness: RADIUS,
      colors: {
        ...paper.colors,
        primary: colors.accent,
        onPrimary: colors.onAction,
        background: colors.paper,
        surface: colors.paper,
        surfaceVariant: colors.tint,
        onSurface: colors.ink,
        onSurfaceVariant: colors.muted,
        surfaceDisabled: colors.rule,
        onSurfaceDisabled: colors.muted,
        outline: colors.edge,
        error: colors.danger,
        backdrop: colors.backdrop,
        inverseSurface: colors.ink,
        inverseOnSurface: colors.ground,
        inversePrimary: PALETTES[scheme === 'dark' ? 'light' : 'dark'].accent,
      },
    },
  };
}

const THEMES = { light: themesOf('light'), dark: themesOf('dark') };

/** Paper's own icon is an image without a name on the web. */
const PAPER_SETTINGS = {
  icon: (/** @type {any} */ { name, size, color }) => <Icon name={name} size={size} color={color} />,
};

/** @typedef {{ children: import('react').ReactNode }} Props */

/** @param {Props} props */
export function TextSizeProvider({ children }) {
  return <TextSizeContext value={textSizeFor(useFontScale())}>{children}</TextSizeContext>;
}

/**
 * Light or dark as the system is, for the app's own parts, Paper's and the navigator's.
 * @param {Props} props
 */
export function ThemeProvider({ children }) {
  const { colors, navigation, paper } = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <ColorsContext value={colors}>
      <NavigationThemeProvider value={navigation}>
        <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
          <TextSizeProvider>{children}</TextSizeProvider>
        </PaperProvider>
      </NavigationThemeProvider>
    </ColorsContext>
  );
}
