import { t } from '@lingui/core/macro';
import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/screens/Root/TabBar';

/** @import { Tab } from '@/screens/Root/TabBar' */

/** @returns {Tab[]} */
const tabs = () => [
  { name: 'index', label: t`Log`, icon: 'coffee-outline' },
  { name: 'history', label: t`History`, icon: 'history' },
  { name: 'library', label: t`Library`, icon: 'package-variant-closed' },
  { name: 'settings', label: t`Settings`, icon: 'cog-outline' },
];

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar tabs={tabs()} current={state.routes[state.index].name} onChoose={(name) => navigation.navigate(name)} />
      )}
    >
      {tabs().map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
