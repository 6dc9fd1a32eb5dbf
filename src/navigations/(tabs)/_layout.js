import { t } from '@lingui/core/macro';

import { TabPages } from '@/screens/Root/navigators';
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
  return <TabPages names={tabs().map(({ name }) => name)} renderBar={(bar) => <TabBar tabs={tabs()} {...bar} />} />;
}
