import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Later } from '@/components/ui/Later';
import { Panes } from '@/components/ui/Panes';
import { Screen } from '@/components/ui/Screen';
import { Unloaded } from '@/components/ui/Unloaded';
import { addItemAction, openRecovery, openShotEditor } from '@/hooks/routes';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSelector } from '@/hooks/useStore';
import { useWhileFocused } from '@/hooks/useWhileFocused';
import { useLibraryQuery } from '@/redux/library/libraryApi';
import { useLogQuery } from '@/redux/shots/shotsApi';
import { ActiveBean } from './ActiveBean';
import { BackupNotice } from './BackupNotice';
import { BagShots } from './BagShots';
import { OpenBags, useOpenBags } from './OpenBags';
import { RecentShots } from './RecentShots';
import { UnsavedShots } from './UnsavedShots';
import { UpdateNotice } from './UpdateNotice';

const NoBean = () => (
  <EmptyState
    icon="seed-outline"
    title={t`Add a bean to start`}
    text={
      useLibraryQuery().data?.beans.length
        ? t`Every bean is archived. Library can restore one.`
        : t`Each shot belongs to a bag of coffee. Your log stays on this device.`
    }
  >
    <Button kind="main" icon="plus" {...addItemAction('beans', { forLog: 'yes' })} />
    <Button kind="plain" icon="tray-arrow-down" label={t`Import a log`} onPress={() => router.push('/import')} />
  </EmptyState>
);

export default function LogScreen() {
  const display = useDisplay();
  const query = useLogQuery(
    useAppSelector((state) => state.preferences.lastBeanId),
    useWhileFocused(),
  );
  // On coming back, Log shows its earlier data until the new data is read, unless that bean was archived or deleted.
  const isGone = useLibraryQuery().data?.beans.every(({ id, archived }) => id !== query.data?.bean.id || archived);
  const log = query.error || (isGone && query.currentData === undefined) ? undefined : query.data;
  const bags = useOpenBags(log);

  if (!log) {
    return (
      <Screen title={t`Log`}>
        <UpdateNotice />
        {log === null ? <NoBean /> : <Unloaded query={query} onOpenRecovery={openRecovery} />}
      </Screen>
    );
  }

  const { bean, recent, best } = log;
  const showsBags = bags.length > 1;
  // Just after another bean was chosen, Log still shows the old one. No bean is passed then, so that the editor uses
  // the newly chosen one.
  const target = query.currentData ? { bean: bean.id } : {};
  return (
    <Screen
      widens
      title={t`Log`}
      footer={<Button kind="main" icon="plus" label={t`New shot`} onPress={() => openShotEditor(target)} />}
    >
      <UpdateNotice />
      <UnsavedShots />
      <BackupNotice />
      <ActiveBean bean={bean} recentBags={showsBags ? [] : log.recentBags} doses={log} display={display} />
      {showsBags && <OpenBags bags={bags} activeId={bean.id} />}
      {!showsBags && recent.length < 2 && <BagShots log={log} display={display} />}
      {!showsBags && recent.length > 1 && (
        <Panes>
          <BagShots log={log} display={display} />
          <Later>
            <RecentShots shots={recent} shotCount={log.shotCount} bestId={best?.id} display={display} />
          </Later>
        </Panes>
      )}
    </Screen>
  );
}
