import { t } from '@lingui/core/macro';
import { Tabs } from 'expo-router/js-tabs';

import { readHistoryAhead } from '@/redux/history/historyApi';
import { getAppStore } from '@/redux/start/appStore';
import { TabBar } from '@/screens/Root/TabBar';

/** @import { Tab } from '@/screens/Root/TabBar' */

/** @returns {Tab[]} */
const tabs = () => [
  { name: 'index', label: t`Log`, icon: 'coffee-outline' },
  { name: 'history', label: t`History`, icon: 'history' },
  { name: 'library', label: t`Library`, icon: 'package-variant-closed' },
  { name: 'settings', label: t`Settings`, icon: 'cog-outline' },
];

/** @param {string} name */
async function readTabAhead(name) {
  const { dispatch, getState } = getAppStore();
  if (name === 'history') await dispatch(readHistoryAhead(getState().filter));
}

export default function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={tabs()}
          current={state.routes[state.index].name}
          onChoose={(name) => readTabAhead(name).then(() => navigation.navigate(name))}
        />
      )}
    >
      {tabs().map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
