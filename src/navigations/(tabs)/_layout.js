import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '../../components/TabBar';

/** @type {import('../../components/TabBar').Tab[]} */
const TABS = [
  { name: 'index', label: 'Log', icon: 'coffee-outline' },
  { name: 'history', label: 'History', icon: 'history' },
  { name: 'library', label: 'Library', icon: 'package-variant-closed' },
  { name: 'settings', label: 'Settings', icon: 'cog-outline' },
];

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          current={state.routes[state.index].name}
          onChoose={(name) => navigation.navigate(name)}
          onIdle={() => navigation.preload('history')}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
