import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';

/** Each screen draws its own title. */
const NO_HEADER = { headerShown: false };

/** From iOS 26 on, a swipe anywhere goes back. On these screens it reads a curve, and only one from the edge goes back. */
const WITH_CURVES = ['shot/[id]', 'compare'];

export const ScreenStack = () => (
  <Stack
    screenOptions={({ route }) =>
      WITH_CURVES.includes(route.name) ? { ...NO_HEADER, fullScreenGestureEnabled: false } : NO_HEADER
    }
  />
);

/**
 * @param {object} props
 * @param {string[]} props.names The routes, the first of which Back returns to.
 * @param {(bar: { current: string, onChoose: (name: string) => void }) => import('react').ReactNode} props.renderBar
 */
export const TabPages = ({ names, renderBar }) => (
  <Tabs
    screenOptions={NO_HEADER}
    tabBar={({ state, navigation }) =>
      renderBar({ current: state.routes[state.index].name, onChoose: (name) => navigation.navigate(name) })
    }
  >
    {names.map((name) => (
      <Tabs.Screen key={name} name={name} />
    ))}
  </Tabs>
);
